import { translateMessage } from '../../i18n/translate.js';

/** Returns why a payment failed or what it waits for, in the user's words, or null. */
export function describePaymentReason(language, { reasonCode, reasonDetail }) {
  return reasonCode
    ? translateMessage(language, `payment_reason_${reasonCode}`, { detail: reasonDetail })
    : null;
}
