import { z } from 'zod';
import { countDaysBetween } from '../dates.js';
import { checkDateRange, dateRangeSchema } from '../validation/dateRange.js';
import { describeIssue } from '../validation/errorMap.js';
import { dateSchema } from '../validation/fields.js';
import { DAY_TYPES } from './calendar.js';

const MAX_DAY_COUNT = 366;

function isWithinOneYear(days) {
  const dates = days.map(day => day.date).sort();
  return countDaysBetween(dates[0], dates.at(-1)) < MAX_DAY_COUNT;
}

export const calendarYearSchema = z.object({ year: z.coerce.number().int().min(2000).max(2099) });

export const calendarDaysSchema = z.object({
  days: z
    .array(z.object({ date: dateSchema, dayType: z.enum(DAY_TYPES) }))
    .min(1)
    .max(MAX_DAY_COUNT)
    .refine(
      isWithinOneYear,
      describeIssue({ zh: '一次只能修改一年之内的日期', en: 'Change dates within one year at a time' }),
    ),
});

export const calendarPeriodSchema = dateRangeSchema
  .extend({ dayType: z.enum(DAY_TYPES) })
  .check(checkDateRange(MAX_DAY_COUNT));
