import { getLaterDate } from '../dates.js';
import { findEmploymentTerms } from './earnedItems.js';
import { listPaySegments } from './paySegments.js';

/** An earlier month is owed in full if it precedes the first pay line and HR has named it, or if its regular run is approved. */
function isOwedInFull(month, run, { history, openingBalances }) {
  if (month < (history.firstMonth ?? run.month)) {
    return openingBalances.some(({ owedFromMonth }) => owedFromMonth && owedFromMonth <= month);
  }
  return run.closedMonths.includes(month);
}

function findOwedThroughDate(payMonth, run, employee) {
  if (payMonth.month === run.month) {
    // Once the regular run is approved, no later run would pay the days after throughDate.
    return run.closedMonths.includes(run.month) ? payMonth.endDate : run.throughDate;
  }
  return isOwedInFull(payMonth.month, run, employee) ? payMonth.endDate : undefined;
}

/**
 * Returns the months that a run calculates for one employee: its own, and earlier ones whose inputs changed.
 * `getPayMonth(month)` returns a result of buildPayMonth. The caller adds `attendance` to each segment.
 */
export function planPayMonths(run, employee, getPayMonth) {
  const earlierMonths = employee.invalidatedMonths.filter(month => month < run.month).sort();
  return [run.month, ...earlierMonths].flatMap(month => {
    const payMonth = getPayMonth(month);
    const approvedMonths = employee.approvedMonths.filter(approved => approved.month === month);
    // A day that an approved run has paid stays inside the range, so that it is never taken back.
    const throughDates = [
      findOwedThroughDate(payMonth, run, employee),
      ...approvedMonths.map(approved => approved.throughDate),
    ].filter(Boolean);
    if (throughDates.length === 0) {
      return [];
    }
    const throughDate = throughDates.reduce(getLaterDate);
    const isExcluded = findEmploymentTerms(employee.terms, month).payrollTreatment === 'excluded';
    return {
      month,
      throughDate,
      monthPaidDayCount: payMonth.paidDays.length,
      segments: isExcluded ? [] : listPaySegments(employee, payMonth, throughDate),
      approvedItems: approvedMonths.flatMap(approved => approved.items),
    };
  });
}
