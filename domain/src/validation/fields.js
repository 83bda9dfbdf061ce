// Field schemas shared by the app's forms and the server's routes. Each one accepts its own output,
// because a value is parsed once by the form and again by the server.
import { z } from 'zod';
import { normalizeIdentifier } from '../identifiers/identifiers.js';
import { normalizePhone } from '../identifiers/phone.js';
import { toAmount } from '../money.js';
import { describeIssue } from './errorMap.js';

// PostgreSQL rejects NUL and unpaired surrogates, and XML (.xlsx) rejects the other control characters.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTER = /[\u0000-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF]/u;

export function buildTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .min(1)
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER.test(text),
      describeIssue({ zh: '包含无法保存的特殊字符', en: 'Contains a character that cannot be saved' }),
    );
}

/** Accepts a missing value, null and blank text. Blank text becomes null. */
export function makeOptional(schema) {
  return z
    .preprocess(value => (typeof value === 'string' && value.trim() === '' ? null : value), schema.nullable())
    .optional();
}

export const idSchema = z.uuid().toLowerCase();

export const dateSchema = z.iso
  .date({ abort: true })
  .refine(date => date >= '1900-01-01' && date <= '2099-12-31', {
    ...describeIssue({ zh: '年份应在 1900 至 2099 之间', en: 'The year must be from 1900 to 2099' }),
    abort: true,
  });

export const monthSchema = z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, { abort: true });

export const timeSchema = z.iso.time({ precision: -1, abort: true });

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(instant => instant >= '1970' && instant < '2100', {
    ...describeIssue({ zh: '年份应在 1970 至 2099 之间', en: 'The year must be from 1970 to 2099' }),
    abort: true,
  });

export const signedAmountSchema = z
  .union([z.string().trim(), z.number()])
  .refine(value => /^-?\d{1,9}(\.\d{1,2})?$/.test(String(value)), {
    ...describeIssue({ zh: '请输入金额，最多两位小数', en: 'Enter an amount with at most two decimals' }),
    abort: true,
  })
  .transform(toAmount);

export const amountSchema = signedAmountSchema.refine(
  amount => Number(amount) >= 0,
  describeIssue({ zh: '金额不能为负数', en: 'The amount cannot be negative' }),
);

export const positiveAmountSchema = signedAmountSchema.refine(
  amount => Number(amount) > 0,
  describeIssue({ zh: '金额必须大于 0', en: 'The amount must be more than 0' }),
);

/** Returns a transform that reports `texts` when `normalizeText` returns null. */
function buildNormalizer(normalizeText, texts) {
  return (text, context) => {
    const normalizedText = normalizeText(text);
    if (normalizedText === null) {
      context.addIssue({ ...describeIssue(texts), input: text });
    }
    return normalizedText;
  };
}

export const phoneSchema = z
  .string()
  .max(40)
  .transform(
    buildNormalizer(normalizePhone, { zh: '请输入有效的手机号', en: 'Enter a valid mobile number' }),
  );

export const identifierSchema = z.string().max(60).overwrite(normalizeIdentifier);

export const oneTimeCodeSchema = identifierSchema.refine(
  code => /^\d{6}$/.test(code),
  describeIssue({ zh: '请输入 6 位验证码', en: 'Enter the 6-digit code' }),
);

export const bankAccountSchema = identifierSchema.refine(
  account => /^\d{8,30}$/.test(account),
  describeIssue({ zh: '银行卡号应为 8 至 30 位数字', en: 'A bank account has 8 to 30 digits' }),
);

function normalizeAlipayAccount(account) {
  if (account.includes('@')) {
    return z.regexes.email.test(account) ? account : null;
  }
  return normalizePhone(account);
}

export const alipayAccountSchema = z
  .string()
  .trim()
  .max(100)
  .transform(
    buildNormalizer(normalizeAlipayAccount, {
      zh: '请输入支付宝绑定的手机号或邮箱',
      en: 'Enter the Alipay phone number or email',
    }),
  );

/** The `url` that POST /files returns. */
export const fileUrlSchema = z.string().regex(/^\/files\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);
