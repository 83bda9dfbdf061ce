import { groupBy } from '@lingban/domain/collections';
import { getYear } from '@lingban/domain/dates';
import { calculateLeaveCharge, getDayFraction } from '@lingban/domain/leave/leaveTime';
import { ValidationError } from '../../http/errors.js';
import { assertEmployed, createRequest } from '../attendance-requests/requestCreation.service.js';
import { selectApprovedLeaves } from './leave.queries.js';
import { getAnnualLeaveBalanceOn } from './leaveBalances.service.js';
import { getLeaveType } from './leaveTypes.service.js';

/** Returns a Map of employee ID to the approved leaves that overlap `{ employeeIds, from, to }`. */
export async function listApprovedLeaves({ db }, filter) {
  return groupBy(await selectApprovedLeaves(db, filter), leave => leave.employeeId);
}

async function assertAnnualLeaveAvailable(context, { employeeId, chargedDates, portion }) {
  for (const [year, dates] of groupBy(chargedDates, getYear)) {
    const { remainingDays, pendingDays } = await getAnnualLeaveBalanceOn(context, employeeId, dates.at(-1));
    const availableDays = Math.max(0, remainingDays - pendingDays);
    const requestedDays = dates.length * getDayFraction(portion);
    if (requestedDays > availableDays) {
      throw new ValidationError(
        'annual_leave_exceeded',
        { year, availableDays, requestedDays },
        { field: 'toDate' },
      );
    }
  }
}

export async function createLeaveRequest(context, leave) {
  const { fromDate, toDate, portion } = leave;
  const { category, payPercent, isEnabled } = await getLeaveType(context, leave.leaveTypeId);
  if (!isEnabled) {
    throw new ValidationError('leave_type_disabled', {}, { field: 'leaveTypeId' });
  }
  const range = { employeeId: leave.employeeId, from: fromDate, to: toDate };
  return createRequest(context, range, async ({ employeeId, plans }) => {
    assertEmployed(plans, fromDate, toDate);
    const { chargedDates, estimatedDates } = calculateLeaveCharge(plans, leave);
    if (chargedDates.length === 0) {
      throw new ValidationError('leave_has_no_workday', {}, { field: 'toDate' });
    }
    if (category === 'annual') {
      await assertAnnualLeaveAvailable(context, { employeeId, chargedDates, portion });
    }
    return { ...leave, kind: 'leave', leaveCategory: category, payPercent, chargedDates, estimatedDates };
  });
}
