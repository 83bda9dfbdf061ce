import { codeRequestSchema } from '@lingban/domain/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormTextInput, useSchemaForm } from '../../components/form';
import { InlineAlert } from '../../components/ui';
import { useSendPhoneChangeCode } from '../../services/auth.service';

export function PhoneChangeScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useSchemaForm(codeRequestSchema, { phone: '' });
  const sendCode = useSendPhoneChangeCode();

  async function submitPhone({ phone }) {
    await sendCode.mutateAsync(phone);
    navigation.navigate('PhoneChangeCode', { phone });
  }

  return (
    <FormScreen
      title={t('members.account.changePhone')}
      form={form}
      submitLabel={t('auth.sendCode')}
      onSubmit={submitPhone}
    >
      <FormTextInput name="phone" label={t('members.account.newPhone')} inputMode="tel" autoFocus />
      <InlineAlert message={t('members.account.changePhoneMessage')} />
    </FormScreen>
  );
}
