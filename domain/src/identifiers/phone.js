// The CommonJS build of libphonenumber-js/mobile does not bind its metadata to PhoneNumber.
import { parsePhoneNumberFromString, PhoneNumber } from 'libphonenumber-js/core';
import metadata from 'libphonenumber-js/mobile/metadata';

/** Returns 11 digits for a mainland mobile number, E.164 for another region's, or null if invalid. */
export function normalizePhone(text) {
  // Parsing takes four times as long as validating, which adds up in a roster.
  if (/^1\d{10}$/.test(text)) {
    return new PhoneNumber(`+86${text}`, metadata).isValid() ? text : null;
  }
  const phoneNumber = parsePhoneNumberFromString(text.normalize('NFKC'), 'CN', metadata);
  if (!phoneNumber?.isValid()) {
    return null;
  }
  return phoneNumber.country === 'CN' ? phoneNumber.nationalNumber : phoneNumber.number;
}
