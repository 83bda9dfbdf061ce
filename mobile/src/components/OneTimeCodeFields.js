import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextInput } from './form';
import { ActionButton, AppText } from './ui';

const RESEND_DELAY_SECONDS = 60;

/** The `code` input of a form, shown once a code has been sent. */
export function OneTimeCodeFields({ onResend }) {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const interval = setInterval(() => setSeconds(current => Math.max(current - 1, 0)), 1000);
    return () => clearInterval(interval);
  }, []);

  function resendCode() {
    setSeconds(RESEND_DELAY_SECONDS);
    onResend();
  }

  return (
    <>
      <FormTextInput
        name="code"
        label={t('common.code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={6}
        autoFocus
      />
      {seconds > 0 ? (
        <AppText color="secondary" className="py-3 text-center">
          {t('common.code.resendIn', { seconds })}
        </AppText>
      ) : (
        <ActionButton variant="text" label={t('common.code.resend')} onPress={resendCode} />
      )}
    </>
  );
}
