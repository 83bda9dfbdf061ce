import { signInSchema } from '@lingban/domain/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, useSchemaForm } from '../../components/form';
import { OneTimeCodeFields } from '../../components/OneTimeCodeFields';
import { ActionButton, AppText, useConfirmation } from '../../components/ui';
import { useSendSignInCode, useSignIn } from '../../services/auth.service';
import { IdNumberSuffixInput } from './IdNumberSuffixInput';

export function CodeEntryScreen({ route }) {
  const { phone } = route.params;
  const { t } = useTranslation();
  const form = useSchemaForm(signInSchema, { phone, code: '', idNumberSuffix: '' });
  const sendCode = useSendSignInCode();
  const signIn = useSignIn();
  const requestConfirmation = useConfirmation();
  const [needsIdNumberSuffix, setNeedsIdNumberSuffix] = useState(false);

  function handleRefusal(error) {
    if (error.code === 'id_number_suffix_required') {
      setNeedsIdNumberSuffix(true);
    }
  }

  async function signInAsNewOwner() {
    const isConfirmed = await requestConfirmation({
      title: t('auth.newPhoneOwner'),
      message: t('auth.newPhoneOwnerMessage'),
      confirmLabel: t('common.confirm'),
    });
    if (isConfirmed) {
      signIn.mutate({ phone, code: form.getValues('code'), isNewPhoneOwner: true });
    }
  }

  return (
    <FormScreen
      title={t('auth.codeTitle')}
      form={form}
      submitLabel={t('auth.signIn')}
      onSubmit={values => signIn.mutateAsync(values, { onError: handleRefusal })}
    >
      <AppText color="secondary" className="px-1">
        {t('auth.codeSent', { phone })}
      </AppText>
      <OneTimeCodeFields onResend={() => sendCode.mutate(phone)} />
      {needsIdNumberSuffix && (
        <>
          <IdNumberSuffixInput />
          <ActionButton variant="text" label={t('auth.newPhoneOwner')} onPress={signInAsNewOwner} />
        </>
      )}
    </FormScreen>
  );
}
