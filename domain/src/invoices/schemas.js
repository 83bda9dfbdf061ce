import { z } from 'zod';
import { describeIssue } from '../validation/errorMap.js';
import {
  amountSchema,
  buildTextSchema,
  dateSchema,
  fileUrlSchema,
  identifierSchema,
  makeOptional,
} from '../validation/fields.js';

export const INVOICE_TYPES = ['special', 'ordinary'];

// The length is not checked, because receipts from outside the VAT system have other formats.
const invoiceNumberSchema = buildTextSchema(50)
  .overwrite(text => text.normalize('NFKC').replace(/\s/g, ''))
  .refine(
    text => /^[0-9a-z][\w./-]*$/i.test(text),
    describeIssue({ zh: '发票号码只能包含数字和字母', en: 'An invoice number has only digits and letters' }),
  );

const invoiceCodeSchema = identifierSchema.refine(
  code => /^(\d{10}|\d{12})$/.test(code),
  describeIssue({ zh: '发票代码为 10 位或 12 位数字', en: 'An invoice code has 10 or 12 digits' }),
);

/** `amount` includes VAT. */
export const invoiceSchema = z.object({
  invoiceNo: invoiceNumberSchema,
  invoiceCode: makeOptional(invoiceCodeSchema),
  invoiceType: makeOptional(z.enum(INVOICE_TYPES)),
  issuer: makeOptional(buildTextSchema(100)),
  issueDate: makeOptional(dateSchema),
  amount: makeOptional(amountSchema),
  vatAmount: makeOptional(amountSchema),
  attachmentUrl: makeOptional(fileUrlSchema),
});

/** The server asks for a missing `invoiceNo`, after it has checked that the task is accepted. */
export const settlementSchema = invoiceSchema.extend({ invoiceNo: makeOptional(invoiceNumberSchema) });
