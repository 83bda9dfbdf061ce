import { dateSchema, positiveAmountSchema } from '../validation/fields.js';

const TYPES_BY_CODE = new Map([
  ['31', 'special'],
  ['01', 'special'],
  ['08', 'special'],
  ['32', 'ordinary'],
  ['04', 'ordinary'],
  ['10', 'ordinary'],
]);

// 01,<type>,<invoice code>,<number>,<amount>,<YYYYMMDD>, then check codes that only the tax bureau can verify.
const QR_TEXT_PATTERN = /^01,(\d\d),(\d{10}|\d{12})?,(\d{20}|\d{8}),([\d.]+),(\d{4})(\d\d)(\d\d)(,|$)/;
const DIGITAL_NUMBER_LENGTH = 20;

/**
 * Returns the fields of invoiceSchema that a VAT invoice's QR text holds, or null for any other text.
 * A legacy invoice's text omits the VAT, so it gives `amountBeforeVat` in place of `amount`.
 */
export function parseInvoiceQrCode(text) {
  const match = text.replace(/\s/g, '').match(QR_TEXT_PATTERN);
  if (!match) {
    return null;
  }
  const [, typeCode, invoiceCode = null, invoiceNo, amountText, year, month, day] = match;
  const amount = positiveAmountSchema.safeParse(amountText).data;
  const issueDate = dateSchema.safeParse(`${year}-${month}-${day}`).data;
  if (!amount || !issueDate) {
    return null;
  }
  const includesVat = invoiceNo.length === DIGITAL_NUMBER_LENGTH;
  return {
    invoiceNo,
    invoiceCode,
    invoiceType: TYPES_BY_CODE.get(typeCode) ?? null,
    issueDate,
    amount: includesVat ? amount : null,
    amountBeforeVat: includesVat ? null : amount,
  };
}
