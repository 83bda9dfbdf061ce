import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/DeviceContext';
import { FormTextInput } from './form';
import { ActionButton, AppText } from './ui';

const RESEND_DELAY_SECONDS = 60;

/** The `code` input of a form, shown once a code has been sent. */
export function OneTimeCodeFields({ onResend }) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [sentAt, setSentAt] = useState(() => clock.getTime());
  const [seconds, setSeconds] = useState(RESEND_DELAY_SECONDS);

  // Timers pause while the user reads the SMS in another app, so each tick reads the clock.
  useEffect(() => {
    function updateSeconds() {
      const elapsedSeconds = Math.round((clock.getTime() - sentAt) / 1000);
      setSeconds(Math.max(RESEND_DELAY_SECONDS - elapsedSeconds, 0));
    }
    const interval = setInterval(updateSeconds, 1000);
    return () => clearInterval(interval);
  }, [clock, sentAt]);

  function resendCode() {
    setSentAt(clock.getTime());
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
