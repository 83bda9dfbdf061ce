import { getInputRange } from '@lingban/domain/attendance/attendanceDays';
import { indexBy } from '@lingban/domain/collections';
import { addDays, toInstant } from '@lingban/domain/dates';
import { waitForAll } from '../../db/waitForAll.js';
import { requireRecord } from '../../http/errors.js';
import { listDayPlans } from '../day-plans/dayPlans.service.js';
import { invalidatePayroll } from '../payroll-invalidations/payrollInvalidations.service.js';
import { selectRangesToLastPlannedDate } from './attendanceDays.queries.js';
import { addAffectedDays, mergeRanges, mergeRangesByEmployee, splitRangesIntoBatches } from './dateRanges.js';
import { compareDays } from './dayChanges.js';
import {
  claimUnfinalizedRanges,
  deleteDays,
  lockEmployees,
  mergeDetectedOvertime,
  selectAttendanceRecords,
  upsertDays,
} from './recalculation.queries.js';

function getBatchInputs(ranges) {
  const { from, to } = mergeRanges(ranges);
  return { employeeIds: ranges.map(range => range.employeeId), ...getInputRange(from, to) };
}

async function saveChanges(context, comparisons) {
  const { db } = context;
  const changedDays = comparisons.filter(({ isChanged, day }) => isChanged && day);
  const removedDays = comparisons.filter(({ day }) => !day);
  const overtimeChanges = comparisons.filter(comparison => comparison.isOvertimeChanged);
  // A comprehensive period is paid in the month of its end.
  const payRanges = comparisons
    .filter(comparison => comparison.isPayChanged)
    .map(({ employeeId, date, periodEnd }) => ({ employeeId, from: date, to: periodEnd ?? date }));

  if (changedDays.length > 0) {
    await upsertDays(
      db,
      changedDays.map(({ employeeId, day }) => ({ employeeId, ...day })),
    );
  }
  if (removedDays.length > 0) {
    await deleteDays(db, removedDays);
  }
  if (overtimeChanges.length > 0) {
    await mergeDetectedOvertime(db, overtimeChanges);
  }
  if (payRanges.length > 0) {
    await invalidatePayroll(context, mergeRangesByEmployee(payRanges));
  }
}

async function recalculateBatch(context, { ranges, inputs, plansByEmployeeId }) {
  const { db, now, today } = context;
  const rangesByEmployeeId = indexBy(ranges, range => range.employeeId);
  const employeeRecords = await selectAttendanceRecords(db, {
    fromAt: toInstant(inputs.from),
    toAt: toInstant(addDays(inputs.to, 1)),
    ...inputs,
  });
  const comparisons = employeeRecords.flatMap(records => {
    const { from, to } = rangesByEmployeeId.get(records.employeeId);
    return compareDays(records, { from, to, plans: plansByEmployeeId.get(records.employeeId), now, today });
  });
  await saveChanges(context, comparisons);
}

/** A caller that changes existing requests or decisions takes this lock first, to keep one lock order. */
export async function lockAttendance({ db }, employeeIds) {
  await lockEmployees(db, employeeIds);
}

/** Recalculates each `{ employeeId, from, to? }`. Without `to`, a range includes every later planned day. */
export async function recalculateAttendance(context, changedRanges) {
  if (changedRanges.length === 0) {
    return;
  }
  const { db, today } = context;
  const openRanges = changedRanges.filter(range => !range.to);
  const closedRanges = [
    ...changedRanges.filter(range => range.to),
    ...(openRanges.length > 0 ? await selectRangesToLastPlannedDate(db, openRanges) : []),
  ];
  const allRanges = mergeRangesByEmployee(closedRanges).map(range => addAffectedDays(range, today));
  await lockEmployees(
    db,
    allRanges.map(range => range.employeeId),
  );

  for (const ranges of splitRangesIntoBatches(allRanges)) {
    const inputs = getBatchInputs(ranges);
    await recalculateBatch(context, {
      ranges,
      inputs,
      plansByEmployeeId: await listDayPlans(context, inputs),
    });
  }
}

/**
 * Calls `insertRecords(plansByEmployeeId)` under the employees' locks, recalculates `from` to `to` with the same
 * plans, and returns the callback's result. The plans cover at least the whole weeks of those dates.
 */
export async function addAttendanceRecords(context, { employeeIds, from, to }, insertRecords) {
  const affectedRange = addAffectedDays({ from, to }, context.today);
  const ranges = employeeIds.map(employeeId => ({ ...affectedRange, employeeId }));
  const inputs = getBatchInputs(ranges);
  const [, plansByEmployeeId] = await waitForAll([
    lockEmployees(context.db, employeeIds),
    listDayPlans(context, inputs),
  ]);
  employeeIds.forEach(employeeId => requireRecord(plansByEmployeeId.get(employeeId)));
  const result = await insertRecords(plansByEmployeeId);
  await recalculateBatch(context, { ranges, inputs, plansByEmployeeId });
  return result;
}

/** Calculates every day that has finished since the last call, for `employeeIds` or for everyone. */
export async function finalizeAttendance(context, { employeeIds } = {}) {
  await recalculateAttendance(context, await claimUnfinalizedRanges(context.db, employeeIds));
}
