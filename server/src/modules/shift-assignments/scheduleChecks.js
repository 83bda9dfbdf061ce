import { splitIntoBatches } from '@lingban/domain/collections';
import { addDays, getEarlierDate, getLaterDate } from '@lingban/domain/dates';
import { buildAssignedDays, findChangeViolation } from '@lingban/domain/scheduling/scheduleEdits';
import { getCheckMarginDays } from '@lingban/domain/scheduling/scheduleRules';
import { createShiftResolver } from '@lingban/domain/scheduling/versions';
import { getViolationCode } from '@lingban/domain/scheduling/violationMessages';
import { ValidationError } from '../../http/errors.js';
import { loadDayPlanInputs, PLAN_BATCH_SIZE } from '../day-plans/dayPlans.service.js';
import { getScheduleRule } from '../schedule-rule/scheduleRule.service.js';

/** Loads what the schedule rule needs to check the employees' shifts on `dates`, which is not empty. */
export async function loadCheckInputs(context, { employeeIds, dates, includesDrafts }) {
  const scheduleRule = await getScheduleRule(context);
  const marginDays = getCheckMarginDays(scheduleRule);
  const { employees, templateVersions } = await loadDayPlanInputs(context, {
    employeeIds,
    from: addDays(dates.reduce(getEarlierDate), -marginDays),
    to: addDays(dates.reduce(getLaterDate), marginDays),
    includesDrafts,
  });
  return {
    scheduleRule,
    getShift: createShiftResolver(templateVersions),
    employeesById: new Map(
      employees.map(({ assignments, ...employee }) => [
        employee.id,
        { ...employee, assignedDays: buildAssignedDays(assignments) },
      ]),
    ),
  };
}

export function assertNoViolation(violation, employee) {
  if (violation) {
    throw new ValidationError(getViolationCode(violation), { ...violation, employeeName: employee.name });
  }
}

/** Checks the stored schedule around each `{ id, name, dates }` of `changedEmployees`. */
export async function assertStoredScheduleValid(context, changedEmployees, { includesDrafts }) {
  for (const batch of splitIntoBatches(changedEmployees, PLAN_BATCH_SIZE)) {
    const { employeesById, getShift, scheduleRule } = await loadCheckInputs(context, {
      employeeIds: batch.map(employee => employee.id),
      dates: batch.flatMap(employee => employee.dates),
      includesDrafts,
    });
    for (const employee of batch) {
      const { assignedDays } = employeesById.get(employee.id);
      const violation = findChangeViolation({
        assignedDays,
        changedDates: employee.dates,
        getShift,
        scheduleRule,
      });
      assertNoViolation(violation, employee);
    }
  }
}
