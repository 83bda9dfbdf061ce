// Labour Law arts. 38 and 41, and Labour Contract Law art. 68.
import { STANDARD_DAY_MIN } from '../attendance/expectedWork.js';
import { groupBy } from '../collections.js';
import { addDays, getMonth, getMonthEnd, getMonthStart, getWeekStart } from '../dates.js';

const DAILY_OVERTIME_LIMIT_MIN = 3 * 60;
const MONTHLY_OVERTIME_LIMIT_MIN = 36 * 60;
const PARTTIME_WEEKLY_LIMIT_MIN = 24 * 60;

function sumField(days, field) {
  return days.reduce((total, day) => total + day[field], 0);
}

function listWeeks(days) {
  return [...groupBy(days, day => getWeekStart(day.date))].map(([from, weekDays]) => ({
    from,
    to: addDays(from, 6),
    weekDays,
  }));
}

function findExcesses(kind, period, limitMin, totals) {
  return totals
    .filter(total => total.actualMin > limitMin)
    .map(total => ({ kind, period, ...total, limitMin }));
}

function findDailyOvertimeExcesses(days) {
  const totals = days.map(({ date, workedMin }) => ({
    from: date,
    to: date,
    actualMin: workedMin - STANDARD_DAY_MIN,
  }));
  return findExcesses('overtime_limit_exceeded', 'day', DAILY_OVERTIME_LIMIT_MIN, totals);
}

function findMonthlyOvertimeExcesses(days) {
  const totals = [...groupBy(days, day => getMonth(day.date))].map(([month, monthDays]) => ({
    from: getMonthStart(month),
    to: getMonthEnd(month),
    actualMin: sumField(monthDays, 'overtimeMin'),
  }));
  return findExcesses('overtime_limit_exceeded', 'month', MONTHLY_OVERTIME_LIMIT_MIN, totals);
}

function findParttimeExcesses(weeks) {
  const totals = weeks.map(({ from, to, weekDays }) => ({
    from,
    to,
    actualMin: sumField(weekDays, 'workedMin'),
  }));
  return findExcesses('parttime_hours_exceeded', 'week', PARTTIME_WEEKLY_LIMIT_MIN, totals);
}

function findWeeksWithoutRest(weeks) {
  return weeks
    .filter(({ weekDays }) => weekDays.filter(day => day.workedMin > 0).length === 7)
    .map(({ from, to }) => ({ kind: 'weekly_rest_missing', period: 'week', from, to }));
}

/**
 * Returns `{ kind, period, from, to, actualMin?, limitMin? }` for each statutory limit that is exceeded.
 * `days` is one employee's worked or planned `{ date, workedMin, overtimeMin }`. Weeks start on Monday.
 */
export function findWorkingHourFindings({ workerType, days }) {
  const weeks = listWeeks(days);
  return [
    ...findDailyOvertimeExcesses(days),
    ...findMonthlyOvertimeExcesses(days),
    ...findWeeksWithoutRest(weeks),
    ...(workerType === 'parttime' ? findParttimeExcesses(weeks) : []),
  ];
}
