import { z } from 'zod';
import { describeIssue, LANGUAGES } from '../validation/errorMap.js';
import {
  buildTextSchema,
  identifierSchema,
  idSchema,
  makeOptional,
  oneTimeCodeSchema,
  phoneSchema,
} from '../validation/fields.js';
import { USER_ROLES } from './roles.js';

export const codeRequestSchema = z.object({ phone: phoneSchema });

const idNumberSuffixSchema = identifierSchema.refine(
  suffix => /^[0-9A-Z]{6}$/.test(suffix),
  describeIssue({ zh: '请输入证件号码后 6 位', en: 'Enter the last 6 characters of your ID number' }),
);

export const signInSchema = z.object({
  phone: phoneSchema,
  code: oneTimeCodeSchema,
  idNumberSuffix: makeOptional(idNumberSuffixSchema),
  // Signs in without a company, for someone who was given a recycled number.
  isNewPhoneOwner: z.boolean().optional(),
});

export const idNumberCheckSchema = z.object({ idNumberSuffix: idNumberSuffixSchema });

export const companySwitchSchema = z.object({
  companyId: idSchema,
  idNumberSuffix: makeOptional(idNumberSuffixSchema),
});

export const phoneChangeSchema = z.object({ phone: phoneSchema, code: oneTimeCodeSchema });

// A wrong checksum never blocks sign-up: the app asks for confirmation with isValidTaxId.
export const taxIdSchema = identifierSchema.refine(
  taxId => /^[0-9A-Z]{1,30}$/.test(taxId),
  describeIssue({ zh: '税号只能包含数字和字母，最多 30 位', en: 'A tax ID has up to 30 letters and digits' }),
);

export const companySchema = z.object({
  name: buildTextSchema(100),
  taxId: taxIdSchema,
  address: makeOptional(buildTextSchema(200)),
  legalRepresentative: makeOptional(buildTextSchema(50)),
});

export const companySettingsSchema = companySchema.extend({ language: z.enum(LANGUAGES) }).partial();

export const displayNameSchema = z.object({ name: buildTextSchema(50) });

export const userAccessSchema = z.object({
  role: z.enum(USER_ROLES).optional(),
  employeeId: makeOptional(idSchema),
});

export const invitationSchema = z.object({
  phone: phoneSchema,
  role: z.enum(USER_ROLES),
  employeeId: makeOptional(idSchema),
  name: makeOptional(buildTextSchema(50)),
});

export const departmentInvitationSchema = z.object({ departmentId: idSchema });

export const invitationAcceptanceSchema = z.object({ code: identifierSchema.min(1) });

export const CONSENT_KINDS = ['location', 'id_number', 'payout_account'];

export const consentSchema = z.object({ kind: z.enum(CONSENT_KINDS) });
