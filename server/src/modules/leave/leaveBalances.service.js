import { getEarlierDate, getLaterDate, getYear } from '@lingban/domain/dates';
import { calculateAnnualLeave } from '@lingban/domain/leave/annualLeave';
import { requireRecord } from '../../http/errors.js';
import { findAnnualLeaveUsage } from './leave.queries.js';

/** Returns the balance of the year of `date`, with the entitlement that the career has earned by `date` or the exit. */
export async function getAnnualLeaveBalanceOn({ db }, employeeId, date) {
  const usage = requireRecord(await findAnnualLeaveUsage(db, employeeId, date));
  const { takenDays, pendingDays, exitDate } = usage;
  const isExitYear = exitDate !== null && getYear(exitDate) === getYear(date);
  const balance = calculateAnnualLeave({ ...usage, date: isExitYear ? exitDate : date });
  return { year: getYear(date), ...balance, takenDays, pendingDays };
}

/** Returns `{ year, entitlementDays, takenDays, pendingDays, remainingDays }`. Pending days are not subtracted. */
export function getAnnualLeaveBalance(context, employeeId, year) {
  const nearestDate = getEarlierDate(getLaterDate(context.today, `${year}-01-01`), `${year}-12-31`);
  return getAnnualLeaveBalanceOn(context, employeeId, nearestDate);
}
