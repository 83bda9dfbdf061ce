import { z } from 'zod';
import { getIsoWeekday, listDates } from '../dates.js';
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

export function listEntryDates({ from, to, weekdays }) {
  return listDates(from, to).filter(date => weekdays.includes(getIsoWeekday(date)));
}

export const shiftEntrySchema = dateRangeSchema
  .extend({
    employeeIds: z.array(idSchema).min(1).max(80),
    weekdays: z.array(z.int().min(1).max(7)).min(1),
    templateIds: z.array(idSchema).min(1),
  })
  .check(checkDateRange(31))
  .refine(
    entry => entry.to < entry.from || listEntryDates(entry).length > 0,
    describeIssue({ zh: '所选日期内没有这些星期', en: 'None of these weekdays is within the dates' }, [
      'weekdays',
    ]),
  );
