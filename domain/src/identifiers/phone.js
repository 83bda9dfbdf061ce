import { parsePhoneNumberFromString, PhoneNumber } from 'libphonenumber-js/mobile';

/** Returns 11 digits for a mainland mobile number, E.164 for another region's, or null if invalid. */
export function normalizePhone(text) {
  // Parsing takes four times as long as validating, which adds up in a roster.
  if (/^1\d{10}$/.test(text)) {
    return new PhoneNumber(`+86${text}`).isValid() ? text : null;
  }
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC'), 'CN');
  if (!phoneNumber?.isValid()) {
    return null;
  }
  return phoneNumber.country === 'CN' ? phoneNumber.nationalNumber : phoneNumber.number;
}
