import { addMonths, getLaterDate, getMonth } from '../dates.js';
import { findEmploymentTerms } from './earnedItems.js';
import { listPaySegments } from './paySegments.js';

/** An earlier month is owed in full if it precedes the first pay line and HR has named it, or if its regular run is approved. */
function isOwedInFull(month, run, { history, openingBalances }) {
  if (month < (history.firstMonth ?? run.month)) {
    return openingBalances.some(({ owedFromMonth }) => owedFromMonth && owedFromMonth <= month);
  }
  return run.closedMonths.includes(month);
}

/**
 * All wages are due on the last day (工资支付暂行规定 art. 9), so final pay also holds the previous month if that is
 * the company's next regular run. After a longer gap, the company may be paying outside the app.
 */
function isDueWithFinalPay(month, run, { employmentPeriods }) {
  return (
    run.kind === 'off_cycle' &&
    month === addMonths(run.month, -1) &&
    run.closedMonths.includes(addMonths(month, -1)) &&
    run.closedMonths.every(closedMonth => closedMonth < month) &&
    employmentPeriods.some(
      ({ hireDate, exitDate }) => exitDate === run.throughDate && getMonth(hireDate) <= month,
    )
  );
}

function findOwedThroughDate(payMonth, run, employee) {
  if (payMonth.month === run.month) {
    // Once the regular run is approved, no later run would pay the days after throughDate.
    return run.closedMonths.includes(run.month) ? payMonth.endDate : run.throughDate;
  }
  const isOwed =
    isOwedInFull(payMonth.month, run, employee) || isDueWithFinalPay(payMonth.month, run, employee);
  return isOwed ? payMonth.endDate : undefined;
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
