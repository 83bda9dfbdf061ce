import { calculateAttendanceDays, getInputRange } from '../attendance/attendanceDays.js';
import { getDailyMin } from '../attendance/expectedWork.js';
import { addDays, getMonth, getMonthEnd, getMonthStart, toInstant } from '../dates.js';
import { isScheduledToWork } from '../scheduling/dayPlans.js';
import { findScheduleViolations } from '../scheduling/scheduleRules.js';
import { findWorkingHourFindings } from './workingHours.js';

/** Returns the dates whose plans findScheduleWarnings needs for changes from `from` to `to`. */
export function getWarningInputRange(from, to) {
  return getInputRange(getMonthStart(getMonth(from)), getMonthEnd(getMonth(to)));
}

// A month's comprehensive overtime is the sum of these. A longer period can still even out in other months.
function getMonthlyBalanceMin({ rule, dayType }, regularMin) {
  if (rule?.system !== 'comprehensive' || rule.periodMonths > 1) {
    return 0;
  }
  return regularMin - (dayType === 'workday' ? getDailyMin(rule) : 0);
}

/** Returns the days of findWorkingHourFindings for someone who clocks in and out exactly as planned. */
function simulateWorkedDays(plans, workerType) {
  const [from, to] = [plans[0].date, plans.at(-1).date];
  const events = plans
    .flatMap(plan => plan.shifts)
    .flatMap(({ startAt, endAt }) => [
      { kind: 'in', at: startAt },
      { kind: 'out', at: endAt },
    ]);
  const attendanceDays = calculateAttendanceDays({
    from,
    to,
    plans,
    events,
    leaves: [],
    overtimeRequests: [],
    storedDays: [],
    terms: [{ workerType }],
    now: toInstant(addDays(to, 2)),
  });
  return plans
    .filter(plan => plan.isEmployed)
    .map((plan, index) => {
      const { regularMin, workdayOvertimeMin, restDayOvertimeMin, holidayOvertimeMin } =
        attendanceDays[index];
      const overtimeMin =
        workdayOvertimeMin + restDayOvertimeMin + holidayOvertimeMin + getMonthlyBalanceMin(plan, regularMin);
      return { date: plan.date, workedMin: isScheduledToWork(plan) ? plan.scheduledMin : 0, overtimeMin };
    });
}

/**
 * Returns the statutory findings, and the schedule rule violations, to which work on `changedDates`
 * contributes. The violations involve default shifts, which the check of an edit leaves out.
 */
export function findScheduleWarnings({ plans, workerType, scheduleRule, changedDates }) {
  const workingPlans = plans.filter(isScheduledToWork);
  const workingDates = workingPlans.map(plan => plan.date).filter(date => changedDates.includes(date));
  return [
    ...findWorkingHourFindings({ workerType, days: simulateWorkedDays(plans, workerType) }),
    ...findScheduleViolations(workingPlans, scheduleRule),
  ].filter(({ from, to }) => workingDates.some(date => date >= from && date <= to));
}
