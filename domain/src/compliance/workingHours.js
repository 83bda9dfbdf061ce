// Labour Law arts. 38 and 41, and Labour Contract Law art. 68.
import { STANDARD_DAY_MIN } from '../attendance/expectedWork.js';
import { groupBy, sumField } from '../collections.js';
import { addDays, getMonth, getMonthEnd, getMonthStart, getWeekStart } from '../dates.js';

const DAILY_OVERTIME_LIMIT_MIN = 3 * 60;
export const DAILY_WORK_LIMIT_MIN = STANDARD_DAY_MIN + DAILY_OVERTIME_LIMIT_MIN;
export const MONTHLY_OVERTIME_LIMIT_MIN = 36 * 60;
export const PARTTIME_WEEKLY_LIMIT_MIN = 24 * 60;

function findExcesses(kind, period, limitMin, totals) {
  return totals
    .filter(total => total.actualMin > limitMin)
    .map(total => ({ kind, period, ...total, limitMin }));
}

export function findDailyOvertimeExcesses(days) {
  const totals = days.map(({ date, workedMin }) => ({
    from: date,
    to: date,
    actualMin: workedMin - STANDARD_DAY_MIN,
  }));
  return findExcesses('overtime_limit_exceeded', 'day', DAILY_OVERTIME_LIMIT_MIN, totals);
}

export function findMonthlyOvertimeExcesses(months) {
  const totals = months.map(({ month, overtimeMin }) => ({
    from: getMonthStart(month),
    to: getMonthEnd(month),
    actualMin: overtimeMin,
  }));
  return findExcesses('overtime_limit_exceeded', 'month', MONTHLY_OVERTIME_LIMIT_MIN, totals);
}

export function findParttimeExcesses(weeks) {
  const totals = weeks
    .filter(week => week.workerType === 'parttime')
    .map(({ from, workedMin }) => ({ from, to: addDays(from, 6), actualMin: workedMin }));
  return findExcesses('parttime_hours_exceeded', 'week', PARTTIME_WEEKLY_LIMIT_MIN, totals);
}

export function findWeeksWithoutRest(weeks) {
  return weeks
    .filter(week => week.workedDayCount === 7)
    .map(({ from }) => ({ kind: 'weekly_rest_missing', period: 'week', from, to: addDays(from, 6) }));
}

/**
 * Returns `{ kind, period, from, to, actualMin?, limitMin? }` for each statutory limit that is exceeded.
 * `days` is one employee's worked or planned `{ date, workedMin, overtimeMin }`. Weeks start on Monday.
 */
export function findWorkingHourFindings({ workerType, days }) {
  const weeks = [...groupBy(days, day => getWeekStart(day.date))].map(([from, weekDays]) => ({
    from,
    workerType,
    workedMin: sumField(weekDays, 'workedMin'),
    workedDayCount: weekDays.filter(day => day.workedMin > 0).length,
  }));
  const months = [...groupBy(days, day => getMonth(day.date))].map(([month, monthDays]) => ({
    month,
    overtimeMin: sumField(monthDays, 'overtimeMin'),
  }));
  return [
    ...findDailyOvertimeExcesses(days),
    ...findMonthlyOvertimeExcesses(months),
    ...findWeeksWithoutRest(weeks),
    ...findParttimeExcesses(weeks),
  ];
}

/** Merges the findings of one limit into an alert on the next one that can still be changed, else the latest. */
export function buildWorkingHourAlert(employee, findings, today) {
  const sortedFindings = findings.toSorted((first, second) => (first.to < second.to ? -1 : 1));
  const finding = sortedFindings.find(({ to }) => to >= today) ?? sortedFindings.at(-1);
  return finding ? { ...finding, employee, dueDate: finding.to, occurrenceCount: findings.length } : null;
}
