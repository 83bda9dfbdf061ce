import { z } from 'zod';
import { checkDateRange, dateRangeSchema } from '../validation/dateRange.js';
import { describeIssue } from '../validation/errorMap.js';
import { dateSchema, idSchema, makeOptional } from '../validation/fields.js';

const MAX_EDIT_COUNT = 10_000;

const employeeDaySchema = z.object({ employeeId: idSchema, date: dateSchema });

export const scheduleEditsSchema = z
  .object({
    assignments: z
      .array(employeeDaySchema.extend({ templateId: idSchema.nullable() }))
      .max(MAX_EDIT_COUNT)
      .default([]),
    removals: z.array(employeeDaySchema).max(MAX_EDIT_COUNT).default([]),
  })
  .refine(
    ({ assignments, removals }) => assignments.length + removals.length > 0,
    describeIssue({ zh: '请至少安排一个班次', en: 'Add at least one shift' }, ['assignments']),
  );

/** `departmentId` includes the department's descendants. */
export const scheduleScopeSchema = dateRangeSchema.extend({ departmentId: makeOptional(idSchema) });

/** `date` is any day of the week to fill. */
export const copyWeekSchema = z.object({ date: dateSchema, departmentId: makeOptional(idSchema) });

export const shiftEntrySchema = dateRangeSchema
  .extend({
    employeeIds: z.array(idSchema).min(1).max(80),
    weekdays: z.array(z.int().min(1).max(7)).min(1),
    templateIds: z.array(idSchema).min(1),
  })
  .check(checkDateRange(31));
