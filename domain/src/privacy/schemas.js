import { z } from 'zod';
import { checkDateRange, dateRangeSchema } from '../validation/dateRange.js';
import { idSchema, oneTimeCodeSchema } from '../validation/fields.js';

export const MAX_EVIDENCE_DAYS = 3660;

export const evidenceExportSchema = dateRangeSchema
  .extend({ employeeId: idSchema })
  .check(checkDateRange(MAX_EVIDENCE_DAYS));

export const accountClosureSchema = z.object({ code: oneTimeCodeSchema });
