import { getLaterDate } from '@lingban/domain/dates';
import { upsertInvalidations } from './payrollInvalidations.queries.js';

/**
 * Records that pay inputs changed, so that the next run recalculates those months if they are approved.
 * Each range is `{ employeeId, from, to? }` in business dates; `to` defaults to today.
 */
export async function invalidatePayroll({ db, today }, ranges) {
  await upsertInvalidations(
    db,
    ranges.map(({ employeeId, from, to }) => ({ employeeId, from, to: to ?? getLaterDate(from, today) })),
  );
}
