import { signInSchema } from '@lingban/domain/accounts/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormTextInput, useSchemaForm } from '../../components/form';
import { OneTimeCodeFields } from '../../components/OneTimeCodeFields';
import { AppText } from '../../components/ui';
import { useSendSignInCode, useSignIn } from '../../services/auth.service';

export function CodeEntryScreen({ route }) {
  const { phone } = route.params;
  const { t } = useTranslation();
  const form = useSchemaForm(signInSchema, { phone, code: '', idNumberSuffix: '' });
  const sendCode = useSendSignInCode();
  const signIn = useSignIn();
  const [needsIdNumberSuffix, setNeedsIdNumberSuffix] = useState(false);

  function handleRefusal(error) {
    if (error.code === 'id_number_suffix_required') {
      setNeedsIdNumberSuffix(true);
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
      {needsIdNumberSuffix && (
        <FormTextInput
          name="idNumberSuffix"
          label={t('auth.idNumberSuffix')}
          autoCapitalize="characters"
          maxLength={6}
        />
      )}
      <OneTimeCodeFields onResend={() => sendCode.mutate(phone)} />
    </FormScreen>
  );
}
