import { addDays, getWeekStart } from '@lingban/domain/dates';
import { reviseChargedDates } from '@lingban/domain/leave/leaveTime';
import { mergeRanges, splitRangesIntoBatches } from '../attendance-days/dateRanges.js';
import { lockAttendance, recalculateAttendance } from '../attendance-days/recalculation.service.js';
import { listDayPlans } from '../day-plans/dayPlans.service.js';
import { selectLeavesInWeeks, updateChargedDates } from './leave.queries.js';

function addWeekRange(leave) {
  return { ...leave, from: getWeekStart(leave.fromDate), to: addDays(getWeekStart(leave.toDate), 6) };
}

/** Returns those of `leaves` whose `chargedDates` change, with the new dates. */
async function listRevisedLeaves(context, leaves) {
  const revisedLeaves = [];
  for (const batch of splitRangesIntoBatches(leaves.map(addWeekRange))) {
    const employeeIds = [...new Set(batch.map(leave => leave.employeeId))];
    const plansByEmployeeId = await listDayPlans(context, { employeeIds, ...mergeRanges(batch) });
    for (const leave of batch) {
      const chargedDates = reviseChargedDates(plansByEmployeeId.get(leave.employeeId), leave);
      if (chargedDates.join() !== leave.chargedDates.join()) {
        revisedLeaves.push({ ...leave, chargedDates });
      }
    }
  }
  return revisedLeaves;
}

/** Updates the days that leave charges, then attendance, after the plans of `{ employeeId, from, to? }` changed. */
export async function applyPlanChanges(context, ranges) {
  await lockAttendance(
    context,
    ranges.map(range => range.employeeId),
  );
  const revisedLeaves = await listRevisedLeaves(context, await selectLeavesInWeeks(context.db, ranges));
  await updateChargedDates(context.db, revisedLeaves);
  await recalculateAttendance(context, [
    ...ranges,
    ...revisedLeaves.map(({ employeeId, fromDate, toDate }) => ({ employeeId, from: fromDate, to: toDate })),
  ]);
}
