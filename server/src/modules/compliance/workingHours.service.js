import { groupBy, sumField } from '@lingban/domain/collections';
import {
  buildWorkingHourAlert,
  findDailyOvertimeExcesses,
  findMonthlyOvertimeExcesses,
  findParttimeExcesses,
  findWeeksWithoutRest,
} from '@lingban/domain/compliance/workingHours';
import { addDays, getMonth, getMonthStart, getWeekStart } from '@lingban/domain/dates';
import { waitForAll } from '../../db/waitForAll.js';
import { listPeriodBalances } from '../attendance-days/periodBalances.service.js';
import {
  selectFullWeeks,
  selectLongDays,
  selectLongParttimeWeeks,
  selectMonthlyPeriodEmployeeIds,
  selectOvertimeMonths,
} from './workingHours.queries.js';

// Work that is done cannot be undone, so its alert lapses. Published shifts are checked equally far ahead.
const WINDOW_DAYS = 30;

/** Returns `{ employeeId, month, overtimeMin }`: approved overtime plus the excess of a one-month period. */
async function listOvertimeMonths(context, employeeIds, range) {
  const monthlyPeriodIds = await selectMonthlyPeriodEmployeeIds(context.db, employeeIds, range);
  const balances =
    monthlyPeriodIds.length > 0
      ? await listPeriodBalances(context, { ...range, employeeIds: monthlyPeriodIds })
      : [];
  const parts = [
    ...(await selectOvertimeMonths(context.db, employeeIds, { ...range, includedIds: monthlyPeriodIds })),
    ...balances
      .filter(({ from, to }) => getMonth(from) === getMonth(to))
      .map(balance => ({ ...balance, month: getMonth(balance.to) })),
  ];
  return [...groupBy(parts, ({ employeeId, month }) => employeeId + month).values()].map(monthParts => ({
    ...monthParts[0],
    overtimeMin: sumField(monthParts, 'overtimeMin'),
  }));
}

export async function listWorkingHourAlerts(context, employeesById, employeeIds) {
  const { db, today } = context;
  const firstDate = addDays(today, -WINDOW_DAYS);
  const weekRange = {
    from: getWeekStart(firstDate),
    to: addDays(getWeekStart(addDays(today, WINDOW_DAYS)), 6),
  };
  const monthRange = { from: getMonthStart(getMonth(firstDate)), to: today };
  const parttimerIds = [...employeesById.values()]
    .filter(({ workerType }) => workerType === 'parttime')
    .map(({ id }) => id);

  function buildAlerts(findExcesses, totals) {
    return [...groupBy(totals, total => total.employeeId)]
      .filter(([employeeId]) => employeesById.has(employeeId))
      .map(([employeeId, employeeTotals]) =>
        buildWorkingHourAlert(employeesById.get(employeeId), findExcesses(employeeTotals), today),
      )
      .filter(Boolean);
  }

  const [longDays, overtimeMonths, fullWeeks, parttimeWeeks] = await waitForAll([
    selectLongDays(db, employeeIds, { ...weekRange, from: firstDate }),
    listOvertimeMonths(context, employeeIds, monthRange),
    selectFullWeeks(db, employeeIds, weekRange),
    selectLongParttimeWeeks(db, parttimerIds, weekRange),
  ]);
  return [
    ...buildAlerts(findDailyOvertimeExcesses, longDays),
    ...buildAlerts(findMonthlyOvertimeExcesses, overtimeMonths),
    ...buildAlerts(findWeeksWithoutRest, fullWeeks),
    ...buildAlerts(findParttimeExcesses, parttimeWeeks),
  ];
}
