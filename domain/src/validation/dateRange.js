import { z } from 'zod';
import { countDaysBetween } from '../dates.js';
import { describeIssue } from './errorMap.js';
import { dateSchema } from './fields.js';

export const dateRangeSchema = z.object({ from: dateSchema, to: dateSchema });

/** Returns a zod check for an object whose `fromField` and `toField` are dates. */
export function checkDateRange(maxDayCount, fromField = 'from', toField = 'to') {
  return z.superRefine(({ [fromField]: from, [toField]: to }, context) => {
    if (to < from) {
      context.addIssue(
        describeIssue({ zh: '结束日期不能早于开始日期', en: 'The end cannot be before the start' }, [
          toField,
        ]),
      );
    } else if (countDaysBetween(from, to) >= maxDayCount) {
      context.addIssue(
        describeIssue({ zh: `一次最多 ${maxDayCount} 天`, en: `Choose at most ${maxDayCount} days` }, [
          toField,
        ]),
      );
    }
  });
}
