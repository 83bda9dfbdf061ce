import { z } from 'zod';
import { dateSchema } from '../validation/fields.js';
import { DAY_TYPES } from './calendar.js';

export const calendarYearSchema = z.object({ year: z.coerce.number().int().min(2000).max(2099) });

export const calendarDaysSchema = z.object({
  days: z
    .array(z.object({ date: dateSchema, dayType: z.enum(DAY_TYPES) }))
    .min(1)
    .max(62),
});
