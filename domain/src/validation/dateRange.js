import { z } from 'zod';
import { countDaysBetween } from '../dates.js';
import { describeIssue } from './errorMap.js';
import { dateSchema } from './fields.js';

export const dateRangeSchema = z.object({ from: dateSchema, to: dateSchema });

/** Returns a zod check for an object with the dates `from` and `to`. */
export function checkDateRange(maxDayCount) {
  return z.superRefine(({ from, to }, context) => {
    if (to < from) {
      context.addIssue(
        describeIssue({ zh: '结束日期不能早于开始日期', en: 'The end cannot be before the start' }, ['to']),
      );
    } else if (countDaysBetween(from, to) >= maxDayCount) {
      context.addIssue(
        describeIssue({ zh: `一次最多 ${maxDayCount} 天`, en: `Choose at most ${maxDayCount} days` }, ['to']),
      );
    }
  });
}
