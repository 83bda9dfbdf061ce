import { z } from 'zod';
import { checkDateRange, dateRangeSchema } from '../validation/dateRange.js';
import { dateSchema } from '../validation/fields.js';
import { DAY_TYPES } from './calendar.js';

const MAX_DAY_COUNT = 62;

export const calendarYearSchema = z.object({ year: z.coerce.number().int().min(2000).max(2099) });

export const calendarDaysSchema = z.object({
  days: z
    .array(z.object({ date: dateSchema, dayType: z.enum(DAY_TYPES) }))
    .min(1)
    .max(MAX_DAY_COUNT),
});

export const calendarPeriodSchema = dateRangeSchema
  .extend({ dayType: z.enum(DAY_TYPES) })
  .check(checkDateRange(MAX_DAY_COUNT));
