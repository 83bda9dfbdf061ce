import { z } from 'zod';
import { describeIssue } from '../validation/errorMap.js';
import {
  buildTextSchema,
  dateSchema,
  fileUrlSchema,
  idSchema,
  makeOptional,
  oneTimeCodeSchema,
} from '../validation/fields.js';

export const DOCUMENT_KINDS = ['contract', 'certificate', 'confirmation', 'other'];
export const DOCUMENT_STATUSES = ['draft', 'sent', 'signed', 'voided'];

/** A UUID, or the name of a built-in template. */
export const templateIdSchema = z.string().regex(/^[a-z0-9_-]{1,36}$/);

export const templateSchema = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  title: buildTextSchema(60),
  body: buildTextSchema(20_000),
});

const termShape = {
  termStart: makeOptional(dateSchema),
  termEnd: makeOptional(dateSchema),
  probationEnd: makeOptional(dateSchema),
};

export const draftContentSchema = z.object({
  ...termShape,
  fields: z.record(buildTextSchema(40), makeOptional(buildTextSchema(2000))).default({}),
});

export const newDraftSchema = draftContentSchema
  .extend({
    templateId: templateIdSchema,
    employeeId: makeOptional(idSchema),
    userId: makeOptional(idSchema),
  })
  .refine(
    ({ employeeId, userId }) => Boolean(employeeId) !== Boolean(userId),
    describeIssue({ zh: '请选择一位签署人', en: 'Choose one signer' }, ['employeeId']),
  );

export const documentBatchSchema = draftContentSchema
  .extend({
    templateId: templateIdSchema,
    employeeIds: z.array(idSchema).max(20_000).default([]),
    departmentId: makeOptional(idSchema),
  })
  .refine(
    ({ employeeIds, departmentId }) => employeeIds.length > 0 || Boolean(departmentId),
    describeIssue({ zh: '请选择员工或部门', en: 'Choose people or a department' }, ['employeeIds']),
  );

export const paperDocumentSchema = z.object({
  employeeId: idSchema,
  kind: z.enum(DOCUMENT_KINDS),
  title: buildTextSchema(60),
  fileUrl: fileUrlSchema,
  signedDate: makeOptional(dateSchema),
  ...termShape,
});

export const voidingSchema = z.object({ reason: buildTextSchema(200) });

/** `sha256` is the hash of the PDF that the signer has read. */
export const signingCodeRequestSchema = z.object({ sha256: z.string().regex(/^[0-9a-f]{64}$/) });

export const signingSchema = signingCodeRequestSchema.extend({
  agreesToElectronicForm: z
    .boolean()
    .refine(
      Boolean,
      describeIssue({ zh: '请先同意以电子形式签署', en: 'Agree to sign electronically first' }),
    ),
  signatureUrl: fileUrlSchema,
  code: oneTimeCodeSchema,
});
