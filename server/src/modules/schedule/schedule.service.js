import { getExpectedWork } from '@lingban/domain/attendance/expectedWork';
import { getDayType } from '@lingban/domain/calendar/calendar';
import { indexBy, splitIntoBatches } from '@lingban/domain/collections';
import { addDays, listDates } from '@lingban/domain/dates';
import { listLeavesOn } from '@lingban/domain/leave/leaveTime';
import { buildDayPlans, isScheduledToWork } from '@lingban/domain/scheduling/dayPlans';
import { buildAssignedDays } from '@lingban/domain/scheduling/scheduleEdits';
import { getCheckMarginDays } from '@lingban/domain/scheduling/scheduleRules';
import { waitForAll } from '../../db/waitForAll.js';
import { buildPage } from '../../http/pagination.js';
import { getCompanyCalendar } from '../calendar/calendar.service.js';
import {
  listDayPlans,
  listEmployedIds,
  loadDayPlanInputs,
  PLAN_BATCH_SIZE,
} from '../day-plans/dayPlans.service.js';
import { listApprovedLeaves } from '../leave/leaveRequests.service.js';
import { getScheduleRule } from '../schedule-rule/scheduleRule.service.js';
import { getDraftDayCount, resolveScope } from '../shift-assignments/drafts.service.js';
import { listTemplateVersions } from '../shift-templates/shiftTemplates.service.js';
import { selectScheduleRowPage } from './schedule.queries.js';

function buildDefaultDays(plans) {
  return Object.fromEntries(
    plans.filter(isScheduledToWork).map(plan => [plan.date, plan.shifts[0]?.templateId ?? null]),
  );
}

async function listCalendarDays(context, { from, to }) {
  const calendar = await getCompanyCalendar(context);
  return listDates(from, to).map(date => ({ date, dayType: getDayType(calendar, date) }));
}

/**
 * Returns one row per employee. `assignedDays` extends beyond the period as far as the schedule rule
 * looks, so that the app can check an edit. `defaultDays` maps the dates on which the attendance rule
 * expects work to its default template ID, or to null for flexible hours.
 */
export async function listScheduleRows(context, query) {
  const { from, to, limit } = query;
  const [rows, scheduleRule, templateVersions, days] = await waitForAll([
    selectScheduleRowPage(context.db, await resolveScope(context, query)),
    getScheduleRule(context),
    listTemplateVersions(context),
    listCalendarDays(context, query),
  ]);
  const { items, nextCursor } = buildPage(rows, limit, row => [row.namePinyin, row.id]);
  const marginDays = getCheckMarginDays(scheduleRule);
  const employeeIds = items.map(row => row.id);
  const [leavesByEmployeeId, inputs] = await waitForAll([
    listApprovedLeaves(context, { employeeIds, from, to }),
    loadDayPlanInputs(context, {
      employeeIds,
      from: addDays(from, -marginDays),
      to: addDays(to, marginDays),
      includesDrafts: true,
    }),
  ]);
  const employeesById = indexBy(inputs.employees, employee => employee.id);
  const unassignedEmployees = inputs.employees.map(employee => ({ ...employee, assignments: [] }));
  const defaultPlans = buildDayPlans({ ...inputs, employees: unassignedEmployees, from, to });

  function buildRow({ id, draftDates }) {
    const { name, employmentPeriods, assignments } = employeesById.get(id);
    return {
      id,
      name,
      employmentPeriods,
      assignedDays: buildAssignedDays(assignments),
      defaultDays: buildDefaultDays(defaultPlans.get(id)),
      draftDates,
      leaves: leavesByEmployeeId.get(id) ?? [],
    };
  }

  return {
    items: items.map(buildRow),
    nextCursor,
    scheduleRule,
    templateVersions,
    days,
  };
}

function isOnDuty(plan, leaves = []) {
  const dayLeaves = listLeavesOn(leaves, plan.date);
  const isOnLeaveAllDay = dayLeaves.length > 0 && getExpectedWork(plan, dayLeaves).expectedMin === 0;
  return isScheduledToWork(plan) && !isOnLeaveAllDay;
}

async function listDailyTotals(context, scope) {
  const { from, to } = scope;
  const days = (await listCalendarDays(context, scope)).map(day => ({ ...day, employeeCount: 0 }));
  const employedIds = await listEmployedIds(context, await resolveScope(context, scope));
  for (const employeeIds of splitIntoBatches(employedIds, PLAN_BATCH_SIZE)) {
    const plansByEmployeeId = await listDayPlans(context, { employeeIds, from, to, includesDrafts: true });
    const leavesByEmployeeId = await listApprovedLeaves(context, { employeeIds, from, to });
    for (const [employeeId, plans] of plansByEmployeeId) {
      plans.forEach((plan, index) => {
        days[index].employeeCount += Number(isOnDuty(plan, leavesByEmployeeId.get(employeeId)));
      });
    }
  }
  return days;
}

/** The daily totals count drafts and default shifts, and omit people who are on leave all day. */
export async function getScheduleSummary(context, scope) {
  return {
    days: await listDailyTotals(context, scope),
    draftDayCount: await getDraftDayCount(context, scope),
  };
}

export async function listOwnShifts(context, { from, to }) {
  const { employeeId } = context.actor;
  const plansByEmployeeId = await listDayPlans(context, { employeeIds: [employeeId], from, to });
  const items = plansByEmployeeId.get(employeeId).map(plan => {
    const { date, dayType, rule, shifts, scheduledMin } = plan;
    if (!isScheduledToWork(plan)) {
      return { date, dayType, shifts: [], scheduledMin: 0, coreHours: null };
    }
    const coreHours =
      shifts.length === 0 && rule.coreStart ? { start: rule.coreStart, end: rule.coreEnd } : null;
    return { date, dayType, shifts, scheduledMin, coreHours };
  });
  return { items, nextCursor: null };
}
