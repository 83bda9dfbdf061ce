import { useTranslation } from 'react-i18next';
import { useConsents, useGrantConsent } from '../services/consents.service';
import { useConfirmation } from './ui';

/**
 * `requestConsent()` asks once for `kind`, records the answer and resolves to whether consent is given.
 * `confirmConsent()` only asks, for a caller that records the answer itself.
 */
export function useConsentRequest(kind) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { data: consents } = useConsents();
  const grantConsent = useGrantConsent();
  // Undefined until the consents have loaded.
  const hasConsent = consents?.some(consent => consent.kind === kind);

  function confirmConsent() {
    return requestConfirmation({
      title: t(`common.consent.${kind}.title`),
      message: t(`common.consent.${kind}.message`),
      confirmLabel: t('common.consent.agree'),
    });
  }

  async function requestConsent() {
    if (hasConsent) {
      return true;
    }
    return (
      (await confirmConsent()) &&
      grantConsent.mutateAsync(kind).then(
        () => true,
        () => false,
      )
    );
  }

  return { hasConsent, confirmConsent, requestConsent };
}
