import { getMonth } from '@lingban/domain/dates';
import {
  deleteInvalidations,
  selectInvalidations,
  upsertCityInvalidations,
  selectLastPaidMonths,
  upsertInvalidations,
  upsertRunInvalidations,
} from './payrollInvalidations.queries.js';

/**
 * Records that pay inputs changed, so that the next run recalculates those months if they are approved.
 * Each range is `{ employeeId, from, to? }` in business dates; without `to` it covers every later month.
 */
export async function invalidatePayroll({ db }, ranges) {
  await upsertInvalidations(
    db,
    ranges.map(({ employeeId, from, to }) => ({ employeeId, from, to })),
  );
}

/** Marks the approved months of a city's employees from `fromMonth`, or all of them if it is null. */
export async function invalidateCityPayroll({ db }, city, fromMonth) {
  await upsertCityInvalidations(db, city, fromMonth);
}

/** Marks every month that an approved run pays, back pay included. */
export async function invalidateRunMonths({ db }, runId) {
  await upsertRunInvalidations(db, runId);
}

export function listInvalidations({ db }, employeeIds, toMonth) {
  return selectInvalidations(db, employeeIds, toMonth);
}

/**
 * Deletes the `invalidations` that an approval has read, unless one has changed since. An unfinished month
 * keeps its mark, because its days still to come were not calculated from attendance.
 */
export async function clearInvalidations({ db, today }, invalidations) {
  await deleteInvalidations(
    db,
    invalidations.filter(({ month }) => month < getMonth(today)),
  );
}

/** Maps each of `employeeIds` that has an approved pay line to the latest such month. */
export async function getLastPaidMonths({ db }, employeeIds) {
  const rows = await selectLastPaidMonths(db, employeeIds);
  return new Map(rows.map(({ employeeId, month }) => [employeeId, month]));
}
