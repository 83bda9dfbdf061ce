import { useState } from 'react';
import { useConsentRequest } from '../../../components/useConsentRequest';
import { useGrantConsent } from '../../../services/consents.service';

/**
 * Location consent that does not wait for the server, so that a first clock-in works without a connection.
 * While `hasRecordedConsent` is false, the clock event queue records the consent before it sends an event.
 */
export function useLocationConsent() {
  const { hasConsent: hasRecordedConsent = false, confirmConsent } = useConsentRequest('location');
  const grantConsent = useGrantConsent({ onError: () => {} });
  const [hasUnrecordedConsent, setUnrecordedConsent] = useState(false);
  const hasConsent = hasRecordedConsent || hasUnrecordedConsent;

  // Once the server has the consent, only its record counts, so that a withdrawal takes effect.
  if (hasRecordedConsent && hasUnrecordedConsent) {
    setUnrecordedConsent(false);
  }

  async function requestConsent() {
    if (hasRecordedConsent) {
      return true;
    }
    const isConfirmed = hasUnrecordedConsent || (await confirmConsent());
    if (isConfirmed) {
      setUnrecordedConsent(true);
      grantConsent.mutate('location');
    }
    return isConfirmed;
  }

  return { hasConsent, hasRecordedConsent, requestConsent };
}
