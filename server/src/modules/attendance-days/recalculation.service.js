import { getInputRange } from '@lingban/domain/attendance/attendanceDays';
import { groupBy, indexBy, splitIntoBatches } from '@lingban/domain/collections';
import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  getWeekStart,
  toInstant,
} from '@lingban/domain/dates';
import { requireRecord } from '../../http/errors.js';
import { listDayPlans } from '../day-plans/dayPlans.service.js';
import { invalidatePayroll } from '../payroll-invalidations/payrollInvalidations.service.js';
import { findLastPlannedDate } from './attendanceDays.queries.js';
import { compareDays } from './dayChanges.js';
import {
  claimUnfinalizedRanges,
  deleteDays,
  lockEmployees,
  mergeDetectedOvertime,
  selectAttendanceRecords,
  upsertDays,
} from './recalculation.queries.js';

// Bounds the memory of one batch.
const MAX_BATCH_EMPLOYEE_DAYS = 10_000;

function mergeRanges(ranges) {
  return {
    from: ranges.map(range => range.from).reduce(getEarlierDate),
    to: ranges.map(range => range.to).reduce(getLaterDate),
  };
}

function mergeRangesByEmployee(ranges) {
  return [...groupBy(ranges, range => range.employeeId)].map(([employeeId, employeeRanges]) => ({
    employeeId,
    ...mergeRanges(employeeRanges),
  }));
}

// A change can move events to a neighbouring day, and the weekly overtime limit to any later day of its week.
function addAffectedDays({ employeeId, from, to }, today) {
  const lastWorkedDate = getEarlierDate(addDays(getWeekStart(to), 6), today);
  return { employeeId, from: addDays(from, -1), to: getLaterDate(addDays(to, 1), lastWorkedDate) };
}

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
    ...inputs,
    fromAt: toInstant(inputs.from),
    toAt: toInstant(addDays(inputs.to, 1)),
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
  const unboundedIds = changedRanges.filter(range => !range.to).map(range => range.employeeId);
  const lastDate = unboundedIds.length > 0 && (await findLastPlannedDate(db, unboundedIds));
  const boundedRanges = changedRanges.map(range => ({
    ...range,
    to: range.to ?? getLaterDate(range.from, lastDate),
  }));
  const allRanges = mergeRangesByEmployee(boundedRanges).map(range => addAffectedDays(range, today));
  const { employeeIds, from, to } = getBatchInputs(allRanges);
  await lockEmployees(db, employeeIds);

  const batchSize = Math.ceil(MAX_BATCH_EMPLOYEE_DAYS / countDaysBetween(from, to));
  for (const ranges of splitIntoBatches(allRanges, batchSize)) {
    const inputs = getBatchInputs(ranges);
    await recalculateBatch(context, {
      ranges,
      inputs,
      plansByEmployeeId: await listDayPlans(context, inputs),
    });
  }
}

/**
 * Calls `insertRecord(plans)` under the employee's lock, recalculates `{ employeeId, from, to }` with the same
 * plans, and returns the callback's result. The plans cover at least the range's whole weeks.
 */
export async function addAttendanceRecord(context, changedRange, insertRecord) {
  const ranges = [addAffectedDays(changedRange, context.today)];
  const inputs = getBatchInputs(ranges);
  const [employee] = await lockEmployees(context.db, inputs.employeeIds);
  const plansByEmployeeId = await listDayPlans(context, inputs);
  const result = await insertRecord(plansByEmployeeId.get(requireRecord(employee).id));
  await recalculateBatch(context, { ranges, inputs, plansByEmployeeId });
  return result;
}

/** Calculates every day that has finished since the last call, for `employeeIds` or for everyone. */
export async function finalizeAttendance(context, { employeeIds } = {}) {
  await recalculateAttendance(context, await claimUnfinalizedRanges(context.db, employeeIds));
}
