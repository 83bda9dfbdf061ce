import { displayNameSchema } from '@lingban/domain/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextInput, useSchemaForm } from '../../components/form';
import { useSession } from '../../context/SessionContext';
import { useChangeDisplayName } from '../../services/members.service';

export function DisplayNameSheet({ onClose }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const form = useSchemaForm(displayNameSchema, { name: user.name ?? '' });
  const changeDisplayName = useChangeDisplayName();
  return (
    <FormSheet
      title={t('members.account.displayName')}
      form={form}
      onSubmit={changeDisplayName.mutateAsync}
      onClose={onClose}
    >
      <FormTextInput
        name="name"
        label={t('members.name')}
        hint={t('members.account.displayNameHint')}
        autoComplete="name"
        autoFocus
      />
    </FormSheet>
  );
}
