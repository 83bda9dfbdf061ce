import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Returns 11 digits for a mainland mobile number, E.164 for another region's, or null if invalid. */
export function normalizePhone(text) {
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC'), 'CN');
  if (!phoneNumber?.isValid()) {
    return null;
  }
  return phoneNumber.country === 'CN' ? phoneNumber.nationalNumber : phoneNumber.number;
}
