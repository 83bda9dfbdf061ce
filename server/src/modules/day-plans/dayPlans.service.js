import { buildCalendar } from '@lingban/domain/calendar/calendar';
import { buildDayPlans } from '@lingban/domain/scheduling/dayPlans';
import { selectDayPlanInputs, selectEmployedIds } from './dayPlans.queries.js';

/** The number of employees whose plans a caller holds in memory at once. */
export const PLAN_BATCH_SIZE = 200;

/**
 * Returns the argument of buildDayPlans.
 * `includesDrafts` gives the assignments as they will be once the drafts are published.
 */
export async function loadDayPlanInputs({ db }, { employeeIds, from, to, includesDrafts = false }) {
  const { calendarDays, ...inputs } = await selectDayPlanInputs(db, {
    employeeIds,
    from,
    to,
    includesDrafts,
  });
  return { calendar: buildCalendar(calendarDays), from, to, ...inputs };
}

/** Returns a Map of employee ID to one plan per date. `selection` is that of loadDayPlanInputs. */
export async function listDayPlans(context, selection) {
  return buildDayPlans(await loadDayPlanInputs(context, selection));
}

/** Returns everyone employed on a day from `from` to `to`, in `departmentIds` if given. */
export function listEmployedIds({ db }, { from, to, departmentIds }) {
  return selectEmployedIds(db, { from, to, departmentIds });
}
