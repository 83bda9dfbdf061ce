import { indexBy } from '../collections.js';
import { addMonths, getMonth, listMonths } from '../dates.js';

const REPORT_MONTH_COUNT = 12;

/** Returns the 12 months that end with the month of `today`. */
export function listReportMonths(today) {
  return listMonths(addMonths(getMonth(today), 1 - REPORT_MONTH_COUNT), getMonth(today));
}

/** Returns one row for each of `months`: `defaults`, overwritten by that month's row in each of `rowLists`. */
export function mergeMonthRows(months, defaults, ...rowLists) {
  const rowMaps = rowLists.map(rows => indexBy(rows, row => row.month));
  return months.map(month => Object.assign({ month, ...defaults }, ...rowMaps.map(rows => rows.get(month))));
}
