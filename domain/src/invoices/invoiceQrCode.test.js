import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInvoiceQrCode } from './invoiceQrCode.js';

test('reads a fully digital invoice, whose amount includes VAT', () => {
  assert.deepEqual(parseInvoiceQrCode('01,31,,26312000000012345678,3180.5,20260309,,A1B2'), {
    invoiceNo: '26312000000012345678',
    invoiceCode: null,
    invoiceType: 'special',
    issueDate: '2026-03-09',
    amount: '3180.50',
    amountBeforeVat: null,
  });
});

test('reads a legacy invoice, whose amount omits VAT', () => {
  assert.deepEqual(
    parseInvoiceQrCode('01,04,031002200111,00123456,3000.00,20260309,12345678901234567890,0F3C,\r\n'),
    {
      invoiceNo: '00123456',
      invoiceCode: '031002200111',
      invoiceType: 'ordinary',
      issueDate: '2026-03-09',
      amount: null,
      amountBeforeVat: '3000.00',
    },
  );
});

test('leaves the type empty for an unknown type code', () => {
  assert.equal(parseInvoiceQrCode('01,51,,26312000000012345678,100.00,20260309,,A1B2').invoiceType, null);
});

for (const [description, text] of [
  ['a link', 'https://example.com/refer/ABCD'],
  ['a credit note', '01,31,,26312000000012345678,-100.00,20260309,,A1B2'],
  ['an impossible date', '01,31,,26312000000012345678,100.00,20260231,,A1B2'],
  ['a truncated number', '01,31,,263120000000,100.00,20260309,,A1B2'],
]) {
  test(`returns null for ${description}`, () => {
    assert.equal(parseInvoiceQrCode(text), null);
  });
}
