import { validate as validateResidentId } from 'stdnum/lib/cjs/cn/ric.js';

const TAX_ID_ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';

/** Converts full-width characters, removes spaces and hyphens, and converts to upper case. */
export function normalizeIdentifier(text) {
  return text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}

// stdnum rejects every valid unified social credit code whose check character is 0.
export function isValidTaxId(taxId) {
  const values = [...taxId].map(character => TAX_ID_ALPHABET.indexOf(character));
  if (values.length !== 18 || values.includes(-1)) {
    return false;
  }
  const weightedSum = values.slice(0, 17).reduce((sum, value, index) => sum + value * (3 ** index % 31), 0);
  return values[17] === (31 - (weightedSum % 31)) % 31;
}

export function isValidResidentId(idNumber) {
  return validateResidentId(idNumber).isValid;
}

export function getResidentIdBirthDate(idNumber) {
  return `${idNumber.slice(6, 10)}-${idNumber.slice(10, 12)}-${idNumber.slice(12, 14)}`;
}

/** Keeps at most the last four characters, and never more than half of `identifier`. */
export function maskIdentifier(identifier) {
  const visibleLength = Math.min(4, Math.floor(identifier.length / 2));
  return `****${identifier.slice(identifier.length - visibleLength)}`;
}

/** Masks a bank account number, or an Alipay account, which is a phone number or an email address. */
export function maskAccount(account) {
  const [localPart, emailDomain] = account.split('@');
  return emailDomain ? `${localPart.slice(0, 1)}****@${emailDomain}` : maskIdentifier(account);
}
