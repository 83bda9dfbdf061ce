import { phoneChangeSchema } from '@lingban/domain/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { FormScreen, useSchemaForm } from '../../components/form';
import { OneTimeCodeFields } from '../../components/OneTimeCodeFields';
import { AppText } from '../../components/ui';
import { useChangePhone, useSendPhoneChangeCode } from '../../services/auth.service';
import { showSuccessToast } from '../../utils/toast';

export function PhoneChangeCodeScreen({ route }) {
  const { phone } = route.params;
  const { t } = useTranslation();
  const form = useSchemaForm(phoneChangeSchema, { phone, code: '' });
  const sendCode = useSendPhoneChangeCode();
  const changePhone = useChangePhone();

  async function submitCode(values) {
    await changePhone.mutateAsync(values);
    showSuccessToast(t('members.account.phoneChanged', { phone }));
  }

  return (
    <FormScreen
      title={t('auth.codeTitle')}
      form={form}
      submitLabel={t('members.account.changePhone')}
      onSubmit={submitCode}
    >
      <AppText color="secondary" className="px-1">
        {t('auth.codeSent', { phone })}
      </AppText>
      <OneTimeCodeFields onResend={() => sendCode.mutate(phone)} />
    </FormScreen>
  );
}
