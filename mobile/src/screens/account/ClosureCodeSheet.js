import { accountClosureSchema } from '@lingban/domain/privacy/schemas';
import { useTranslation } from 'react-i18next';
import { FormSheet, useSchemaForm } from '../../components/form';
import { OneTimeCodeFields } from '../../components/OneTimeCodeFields';
import { AppText } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useCloseAccount } from '../../services/accountClosure.service';

export function ClosureCodeSheet({ onResend, onClose }) {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const form = useSchemaForm(accountClosureSchema, { code: '' });
  const closeAccount = useCloseAccount();
  return (
    <FormSheet
      title={t('auth.codeTitle')}
      form={form}
      submitLabel={t('privacy.closure.confirm')}
      isDestructive
      onSubmit={closeAccount.mutateAsync}
      onClose={onClose}
    >
      <AppText color="secondary" className="px-1">
        {t('privacy.closure.codeMessage', { phone: user.phone, companyName: company.name })}
      </AppText>
      <OneTimeCodeFields onResend={onResend} />
    </FormSheet>
  );
}
