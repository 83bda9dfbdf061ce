// The bodies of the public pages' HTML forms, in which a ticked checkbox is "on".
import { z } from 'zod';
import { employeeFieldsSchema, idNumberSchema } from '../employees/schemas.js';
import { describeIssue } from '../validation/errorMap.js';
import {
  buildTextSchema,
  idSchema,
  makeOptional,
  oneTimeCodeSchema,
  phoneSchema,
} from '../validation/fields.js';
import { candidateSchema } from './schemas.js';

const CONSENT_MISSING = { zh: '请勾选同意后再提交', en: 'Tick the box to continue' };

const consentSchema = z
  .string()
  .prefault('off')
  .refine(value => value === 'on', describeIssue(CONSENT_MISSING));

export const applicationSchema = candidateSchema.omit({ resumeUrl: true }).extend({ consent: consentSchema });

export const candidateCodeRequestSchema = z.object({ phone: phoneSchema });

export const candidateVerificationSchema = candidateCodeRequestSchema.extend({ code: oneTimeCodeSchema });

export const candidateNoteSchema = z.object({ note: makeOptional(buildTextSchema(1000)) });

export const offerResponseSchema = z.object({ offerId: idSchema, status: z.enum(['accepted', 'declined']) });

export const onboardingDetailsSchema = employeeFieldsSchema
  .pick({ name: true, idType: true, bankAccount: true, bankName: true })
  .extend({
    idNumber: idNumberSchema,
    idNumberConsent: consentSchema,
    address: buildTextSchema(200),
    bankAccountConsent: z.literal('on').optional(),
    emergencyContactName: buildTextSchema(50),
    emergencyContactPhone: phoneSchema,
  })
  .refine(
    ({ bankAccount, bankAccountConsent }) => !bankAccount || bankAccountConsent,
    describeIssue(CONSENT_MISSING, ['bankAccountConsent']),
  );
