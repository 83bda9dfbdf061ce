import { z } from 'zod';
import { checkResidentId, idNumberSchema } from '../employees/schemas.js';
import { ID_TYPES } from '../employees/workerTypes.js';
import { describeIssue } from '../validation/errorMap.js';
import {
  alipayAccountSchema,
  bankAccountSchema,
  buildTextSchema,
  dateSchema,
  fileUrlSchema,
  idSchema,
  makeOptional,
  positiveAmountSchema,
} from '../validation/fields.js';
import { BANK_FILE_LAYOUTS, PAYMENT_CHANNELS } from './channels.js';

export const MAX_CREDENTIAL_LENGTH = 32_000;

/** Maps each Alipay transfer scene to the `info_type` that Alipay requires with it. */
export const ALIPAY_TRANSFER_SCENES = { 佣金报酬: '佣金报酬说明', 业务结算: '结算款项名称' };

const paymentIdsSchema = z.array(idSchema).min(1).max(20_000);

export const disbursementSchema = z.object({ channel: z.enum(PAYMENT_CHANNELS) });

export const retrySchema = z.object({ channel: makeOptional(z.enum(PAYMENT_CHANNELS)) });

export const externalPaymentSchema = z.object({
  note: buildTextSchema(100),
  paidDate: dateSchema.optional(),
  paymentIds: paymentIdsSchema.optional(),
});

export const bankFileSchema = z.object({
  batchId: idSchema,
  layout: z.enum(BANK_FILE_LAYOUTS).default('generic'),
});

export const bankResultSchema = z.object({
  status: z.enum(['sent', 'failed']),
  paymentIds: paymentIdsSchema.optional(),
});

export const bankResultImportSchema = z.object({ fileUrl: fileUrlSchema, dryRun: z.boolean() });

function buildMerchantIdSchema(pattern, texts) {
  return z
    .string()
    .trim()
    .refine(text => pattern.test(text), describeIssue(texts));
}

// Pasted text, or the token of an uploaded file. A blank credential keeps the stored one.
const credentialSchema = makeOptional(
  z.union([
    buildTextSchema(MAX_CREDENTIAL_LENGTH),
    z.object({ token: z.string().max(10 * MAX_CREDENTIAL_LENGTH) }),
  ]),
);

export const alipayMerchantSchema = z.object({
  appId: buildMerchantIdSchema(/^\d{16,32}$/, { zh: 'APPID 应为 16 位数字', en: 'An app ID has 16 digits' }),
  transferScene: makeOptional(z.enum(Object.keys(ALIPAY_TRANSFER_SCENES))),
  isBankCardEnabled: z.boolean().optional(),
  privateKey: credentialSchema,
  appCertificate: credentialSchema,
  alipayCertificate: credentialSchema,
  rootCertificate: credentialSchema,
});

export const wechatMerchantSchema = z.object({
  merchantId: buildMerchantIdSchema(/^\d{8,15}$/, {
    zh: '商户号应为 8 至 15 位数字',
    en: 'A merchant ID has 8 to 15 digits',
  }),
  appId: buildMerchantIdSchema(/^wx[0-9a-z]{16}$/, {
    zh: 'AppID 以 wx 开头，共 18 位',
    en: 'An app ID starts with wx and has 18 characters',
  }),
  publicKeyId: buildMerchantIdSchema(/^PUB_KEY_ID_\w{1,60}$/, {
    zh: '公钥 ID 以 PUB_KEY_ID_ 开头',
    en: 'A public key ID starts with PUB_KEY_ID_',
  }),
  transferSceneId: buildMerchantIdSchema(/^\d{4}$/, {
    zh: '场景 ID 应为 4 位数字',
    en: 'A scene ID has 4 digits',
  }),
  transferLimit: positiveAmountSchema,
  payeeDailyLimit: positiveAmountSchema,
  appSecret: makeOptional(buildTextSchema(100)),
  privateKey: credentialSchema,
  merchantCertificate: credentialSchema,
  publicKey: credentialSchema,
});

/** A missing ID type, ID number or account keeps the stored one, and a blank account removes it. */
export const payeeProfileSchema = z
  .object({
    legalName: buildTextSchema(50),
    idType: z.enum(ID_TYPES).optional(),
    idNumber: idNumberSchema.optional(),
    alipayAccount: makeOptional(alipayAccountSchema),
    bankAccount: makeOptional(bankAccountSchema),
    bankName: makeOptional(buildTextSchema(100)),
  })
  .superRefine(checkResidentId);
