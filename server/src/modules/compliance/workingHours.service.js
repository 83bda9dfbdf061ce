import { groupBy, sumField } from '@lingban/domain/collections';
import { buildWorkingHourAlerts, findExceededLimits } from '@lingban/domain/compliance/workingHours';
import { addDays, getMonth, getMonthStart, getWeekStart } from '@lingban/domain/dates';
import { listPeriodBalances } from '../attendance-days/periodBalances.service.js';
import {
  selectExcessiveWeeks,
  selectMonthlyPeriodEmployeeIds,
  selectOvertimeMonths,
} from './workingHours.queries.js';

// Work that is done cannot be undone, so its alert lapses. Published shifts are checked equally far ahead.
const WINDOW_DAYS = 30;

/** Returns `{ employeeId, month, overtimeMin }`: approved overtime plus the excess of a one-month period. */
async function listOvertimeMonths(context, range) {
  const employeeIds = await selectMonthlyPeriodEmployeeIds(context.db, range);
  const balances = employeeIds.length > 0 ? await listPeriodBalances(context, { ...range, employeeIds }) : [];
  const parts = [
    ...(await selectOvertimeMonths(context.db, { ...range, includedIds: employeeIds })),
    ...balances
      .filter(({ from, to }) => getMonth(from) === getMonth(to))
      .map(balance => ({ ...balance, month: getMonth(balance.to) })),
  ];
  return [...groupBy(parts, ({ employeeId, month }) => employeeId + month).values()].map(monthParts => ({
    ...monthParts[0],
    overtimeMin: sumField(monthParts, 'overtimeMin'),
  }));
}

export async function listWorkingHourAlerts(context, employeesById) {
  const { db, today } = context;
  const firstDate = addDays(today, -WINDOW_DAYS);
  const lastSunday = addDays(getWeekStart(addDays(today, WINDOW_DAYS)), 6);
  const allWeeks = await selectExcessiveWeeks(db, { from: getWeekStart(firstDate), to: lastSunday });
  const allMonths = await listOvertimeMonths(context, {
    from: getMonthStart(getMonth(firstDate)),
    to: today,
  });
  const weeksById = groupBy(allWeeks, week => week.employeeId);
  const monthsById = groupBy(allMonths, month => month.employeeId);

  return [...employeesById.values()]
    .filter(({ id }) => weeksById.has(id) || monthsById.has(id))
    .flatMap(employee => {
      const weeks = weeksById.get(employee.id) ?? [];
      const months = monthsById.get(employee.id) ?? [];
      const findings = findExceededLimits({ days: weeks.flatMap(week => week.longDays), weeks, months });
      return buildWorkingHourAlerts(
        employee,
        findings.filter(({ to }) => to >= firstDate),
        today,
      );
    });
}
