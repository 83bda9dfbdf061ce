const CONNECT_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH', 'ENETUNREACH'];

/** `providerCodesByReason` maps each of this app's reason codes to a provider's error codes. */
export function findReasonCode(providerCodesByReason, providerCode) {
  return Object.keys(providerCodesByReason).find(reasonCode =>
    providerCodesByReason[reasonCode].includes(providerCode),
  );
}

/** Only a 4xx response with a known `reasonCode` is a refusal. Any other response may hide a payment. */
export function classifyProviderError({ status, providerCode, reasonCode, networkCode }) {
  if (CONNECT_ERROR_CODES.includes(networkCode)) {
    return { outcome: 'unreachable', reasonCode: 'provider_unreachable' };
  }
  if (status >= 400 && status < 500 && reasonCode) {
    return { outcome: 'refused', reasonCode, providerCode };
  }
  return { outcome: 'unknown', providerCode };
}
