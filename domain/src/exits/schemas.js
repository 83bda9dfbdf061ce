import { z } from 'zod';
import { amountSchema, makeOptional, positiveAmountSchema } from '../validation/fields.js';

export const settlementInputsSchema = z.object({
  averageMonthlyWage: amountSchema,
  lastMonthWage: amountSchema,
  localAverageWage: makeOptional(positiveAmountSchema),
  agreedSeverance: makeOptional(amountSchema),
  unusedLeaveDays: z.number().min(0).max(100),
  averageWithoutOvertime: amountSchema,
  agreedLeavePay: makeOptional(amountSchema),
});
