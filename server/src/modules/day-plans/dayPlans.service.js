import { buildCalendar } from '@lingban/domain/calendar/calendar';
import { buildDayPlans } from '@lingban/domain/scheduling/dayPlans';
import { selectDayPlanInputs } from './dayPlans.queries.js';

/**
 * Returns a Map of employee ID to one plan per date; see buildDayPlans.
 * `includesDrafts` gives the plans as they will be once the drafts are published.
 */
export async function listDayPlans({ db }, { employeeIds, from, to, includesDrafts = false }) {
  const { calendarDays, ...inputs } = await selectDayPlanInputs(db, {
    employeeIds,
    from,
    to,
    includesDrafts,
  });
  return buildDayPlans({ ...inputs, calendar: buildCalendar(calendarDays), from, to });
}
