import { calculatePeriodBalance } from '@lingban/domain/attendance/periods';
import { listWorkdays } from '@lingban/domain/calendar/calendar';
import { groupBy } from '@lingban/domain/collections';
import { waitForAll } from '../../db/waitForAll.js';
import { getCompanyCalendar } from '../calendar/calendar.service.js';
import { selectPeriodTotals } from './attendanceDays.queries.js';

/**
 * Returns `{ employeeId, from, to, creditedMin, requiredMin, overtimeMin }` for each comprehensive period that
 * overlaps `{ from, to, employeeIds? }`.
 */
export async function listPeriodBalances(context, filter) {
  const [periods, calendar] = await waitForAll([
    selectPeriodTotals(context.db, filter),
    getCompanyCalendar(context),
  ]);
  return [...groupBy(periods, ({ from, to }) => from + to).values()].flatMap(equalPeriods => {
    const [{ from, to }] = equalPeriods;
    const workdayCount = listWorkdays(calendar, from, to).length;
    return equalPeriods.map(({ employeeId, creditedMin, dailyMin }) => ({
      employeeId,
      from,
      to,
      ...calculatePeriodBalance({ creditedMin, dailyMin, workdayCount }),
    }));
  });
}

/** Returns `{ employeeId, date, overtimeMin }` for each period with overtime that ends inside the filter's dates. */
export async function listPeriodSettlements(context, filter) {
  const balances = await listPeriodBalances(context, filter);
  return balances
    .filter(({ to, overtimeMin }) => to >= filter.from && to <= filter.to && overtimeMin > 0)
    .map(({ employeeId, to, overtimeMin }) => ({ employeeId, date: to, overtimeMin }));
}
