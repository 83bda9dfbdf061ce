import { z } from 'zod';
import { CLOCK_KINDS } from '../clock/schemas.js';
import { checkDateRange } from '../validation/dateRange.js';
import { describeIssue } from '../validation/errorMap.js';
import { buildTextSchema, dateSchema, idSchema, makeOptional, timeSchema } from '../validation/fields.js';

export const REQUEST_KINDS = ['leave', 'correction', 'overtime', 'clock_event'];
export const DAILY_FILTERS = ['present', 'late', 'early', 'missing', 'absent', 'not_clocked_in', 'leave'];
export const MAX_BULK_COUNT = 500;
const MAX_RANGE_DAY_COUNT = 366;

export const correctionSchema = z.object({
  employeeId: makeOptional(idSchema),
  clockKind: z.enum(CLOCK_KINDS),
  date: dateSchema,
  time: timeSchema,
  reason: buildTextSchema(500),
});

/** An `end` before `start` is on the next day. */
export const overtimeRequestSchema = z
  .object({
    employeeId: makeOptional(idSchema),
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
    reason: makeOptional(buildTextSchema(500)),
  })
  .refine(
    ({ start, end }) => start !== end,
    describeIssue({ zh: '结束时间不能与开始时间相同', en: 'The end cannot be the same as the start' }, [
      'end',
    ]),
  );

export const reviewSchema = z.object({
  ids: z.array(idSchema).min(1).max(MAX_BULK_COUNT),
  decision: z.enum(['approved', 'rejected']),
  note: makeOptional(buildTextSchema(500)),
});

const dayDecisionSchema = z.enum(['pay', 'dock']);

export const rangeDecisionSchema = z
  .object({
    decision: dayDecisionSchema,
    from: dateSchema,
    to: dateSchema,
    employeeIds: makeOptional(z.array(idSchema).max(20_000)),
  })
  .check(checkDateRange(MAX_RANGE_DAY_COUNT));

export const listedDaysDecisionSchema = z.object({
  decision: dayDecisionSchema,
  days: z
    .array(z.object({ employeeId: idSchema, date: dateSchema }))
    .min(1)
    .max(MAX_BULK_COUNT),
});
