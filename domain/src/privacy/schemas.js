import { z } from 'zod';
import { checkDateRange, dateRangeSchema } from '../validation/dateRange.js';
import { describeIssue } from '../validation/errorMap.js';
import { idSchema, makeOptional, oneTimeCodeSchema } from '../validation/fields.js';

export const MAX_EVIDENCE_DAYS = 3660;

/** Adds the person of an evidence export: `employeeId`, or `userId` for a gig worker who is not an employee. */
export function addEvidenceSubject(objectSchema) {
  return objectSchema
    .extend({ employeeId: makeOptional(idSchema), userId: makeOptional(idSchema) })
    .refine(
      ({ employeeId, userId }) => Boolean(employeeId) !== Boolean(userId),
      describeIssue({ zh: '请选择一个人', en: 'Choose one person' }, ['employeeId']),
    );
}

export const evidenceExportSchema = addEvidenceSubject(dateRangeSchema).check(
  checkDateRange(MAX_EVIDENCE_DAYS),
);

export const accountClosureSchema = z.object({ code: oneTimeCodeSchema });
