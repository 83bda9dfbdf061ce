import { addMonths, getMonth, getMonthEnd, getMonthStart } from '../dates.js';

/** Returns the comprehensive accounting period that contains `date`. Periods align to January. */
export function getAccountingPeriod(date, periodMonths) {
  const monthIndex = Number(date.slice(5, 7)) - 1;
  const firstMonth = addMonths(getMonth(date), -(monthIndex % periodMonths));
  return { from: getMonthStart(firstMonth), to: getMonthEnd(addMonths(firstMonth, periodMonths - 1)) };
}

/** `creditedMin` is the period's worked and paid-leave minutes, and `workdayCount` covers the days employed. */
export function calculatePeriodBalance({ creditedMin, workdayCount, dailyMin }) {
  const requiredMin = workdayCount * dailyMin;
  return { creditedMin, requiredMin, overtimeMin: Math.max(0, creditedMin - requiredMin) };
}
