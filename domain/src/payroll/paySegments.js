import { listPaidDays } from '../calendar/calendar.js';
import { addDays, getEarlierDate, getLaterDate, getMonthEnd, getMonthStart } from '../dates.js';
import { findPayRate } from './payRates.js';

/** Returns the dates of a month that are the same for every employee. */
export function buildPayMonth(calendar, month) {
  const startDate = getMonthStart(month);
  const endDate = getMonthEnd(month);
  return { month, startDate, endDate, paidDays: listPaidDays(calendar, startDate, endDate) };
}

export function isEmployedBetween(employmentPeriods, from, to) {
  return employmentPeriods.some(
    ({ hireDate, exitDate }) => hireDate <= to && (!exitDate || exitDate >= from),
  );
}

function splitByPayRate(payRates, from, to) {
  const changeDates = payRates
    .map(payRate => payRate.effectiveFrom)
    .filter(date => date > from && date <= to);
  return [from, ...changeDates].map((startDate, index) => {
    const { payBasis, baseSalary } = findPayRate(payRates, startDate);
    const endDate = index < changeDates.length ? addDays(changeDates[index], -1) : to;
    return { from: startDate, to: endDate, payBasis, baseSalary };
  });
}

/** Splits a month, up to `throughDate`, into the ranges in which the employee was employed at one pay rate. */
export function listPaySegments({ employmentPeriods, payRates }, payMonth, throughDate) {
  return employmentPeriods
    .filter(period => isEmployedBetween([period], payMonth.startDate, throughDate))
    .flatMap(({ hireDate, exitDate }) =>
      splitByPayRate(
        payRates,
        getLaterDate(hireDate, payMonth.startDate),
        getEarlierDate(exitDate ?? throughDate, throughDate),
      ),
    )
    .map(segment => ({
      paidDayCount: payMonth.paidDays.filter(date => date >= segment.from && date <= segment.to).length,
      ...segment,
    }));
}
