import { z } from 'zod';
import { checkDateRange } from '../validation/dateRange.js';
import { describeIssue } from '../validation/errorMap.js';
import { buildTextSchema, dateSchema, idSchema, makeOptional } from '../validation/fields.js';

export const LEAVE_CATEGORIES = ['annual', 'sick', 'other'];
export const LEAVE_PORTIONS = ['full', 'first_half', 'second_half'];
const MAX_LEAVE_DAY_COUNT = 366;

export const leaveTypeChangesSchema = z.object({
  name: buildTextSchema(50),
  category: z.enum(LEAVE_CATEGORIES).optional(),
  payPercent: z.int().min(0).max(100),
  isEnabled: z.boolean().optional(),
});

export const leaveTypeSchema = leaveTypeChangesSchema
  .extend({ category: z.enum(LEAVE_CATEGORIES).default('other'), isEnabled: z.boolean().default(true) })
  .refine(
    ({ category, payPercent }) => category !== 'annual' || payPercent === 100,
    describeIssue({ zh: '法定年假必须全薪', en: 'Statutory annual leave is paid in full' }, ['payPercent']),
  );

export const leaveRequestSchema = z
  .object({
    employeeId: makeOptional(idSchema),
    leaveTypeId: idSchema,
    fromDate: dateSchema,
    toDate: dateSchema,
    portion: z.enum(LEAVE_PORTIONS).default('full'),
    reason: makeOptional(buildTextSchema(500)),
  })
  .check(checkDateRange(MAX_LEAVE_DAY_COUNT, 'fromDate', 'toDate'));
