import {
  addDays,
  getLaterDate,
  getMonth,
  getMonthEnd,
  getMonthStart,
  getWeekStart,
} from '@lingban/domain/dates';
import { buildShift } from '@lingban/domain/scheduling/shifts';
import {
  listAttendanceRules,
  listRuleEmployeeIds,
  saveAttendanceRule,
} from '../attendance-rules/attendanceRules.service.js';
import { saveCalendarDays } from '../calendar/calendar.service.js';
import { listDayPlans, listEmployedIds } from '../day-plans/dayPlans.service.js';
import { applyPlanChanges } from '../leave/planChanges.service.js';
import { invalidatePayroll } from '../payroll-invalidations/payrollInvalidations.service.js';
import { checkTemplateShifts } from '../shift-assignments/shiftAssignments.service.js';
import { saveShiftTemplate } from '../shift-templates/shiftTemplates.service.js';
import { isShortNotice, sendShiftNotices } from './shiftNotices.js';

function recalculateFrom(context, employeeIds, from) {
  return applyPlanChanges(
    context,
    employeeIds.map(employeeId => ({ employeeId, from })),
  );
}

export async function updateAttendanceRule(context, ruleId, changes) {
  const rule = await saveAttendanceRule(context, ruleId, changes);
  await recalculateFrom(context, await listRuleEmployeeIds(context, [ruleId]), context.today);
  return rule;
}

async function listDefaultShiftEmployeeIds(context, templateId) {
  const rules = await listAttendanceRules(context);
  const ruleIds = rules.filter(rule => rule.defaultShiftTemplateId === templateId).map(rule => rule.id);
  return listRuleEmployeeIds(context, ruleIds);
}

async function announceNewHours(context, previousTemplate, employees) {
  const { now, today } = context;
  const employeeIds = employees.map(employee => employee.id);
  const plansByEmployeeId = await listDayPlans(context, { employeeIds, from: today, to: addDays(today, 2) });
  const listShortNoticePlans = ({ id, dates }) =>
    plansByEmployeeId.get(id).filter(plan => {
      const previousPlan = { ...plan, shifts: [buildShift(previousTemplate, plan.date)] };
      return dates.includes(plan.date) && isShortNotice({ previousPlan, plan }, now);
    });
  await sendShiftNotices(
    context,
    employees.map(employee => ({ ...employee, shortNoticePlans: listShortNoticePlans(employee) })),
  );
}

/** New hours reach the published shifts that have not started, whose employees are notified. */
export async function updateShiftTemplate(context, templateId, changes) {
  const { previous, template, hasNewHours } = await saveShiftTemplate(context, templateId, changes);
  if (hasNewHours) {
    const { effectiveFrom } = template;
    const employees = await checkTemplateShifts(context, templateId, effectiveFrom);
    const employeeIds = [
      ...employees.map(({ id }) => id),
      ...(await listDefaultShiftEmployeeIds(context, templateId)),
    ];
    await recalculateFrom(context, employeeIds, effectiveFrom);
    await announceNewHours(context, previous, employees);
  }
  return template;
}

export async function updateCalendarDays(context, days) {
  const changedDays = await saveCalendarDays(context, days);
  const dates = changedDays.map(day => day.date).sort();
  if (dates.length > 0) {
    // A day's type also sets the overtime threshold of its week, and the hours of its accounting period.
    const [from, to] = [getWeekStart(dates[0]), dates.at(-1)];
    const payRange = {
      from: getMonthStart(getMonth(dates[0])),
      to: getLaterDate(getMonthEnd(getMonth(to)), context.today),
    };
    const employeeIds = await listEmployedIds(context, { ...payRange, from: getWeekStart(payRange.from) });
    await applyPlanChanges(
      context,
      employeeIds.map(employeeId => ({ employeeId, from, to })),
    );
    await invalidatePayroll(
      context,
      employeeIds.map(employeeId => ({ employeeId, ...payRange })),
    );
  }
  return { items: days, nextCursor: null };
}
