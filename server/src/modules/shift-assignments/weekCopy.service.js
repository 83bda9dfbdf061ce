import { addDays, getWeekStart, listDates } from '@lingban/domain/dates';
import { findEmploymentPeriod } from '@lingban/domain/scheduling/dayPlans';
import { findEditViolation, listDayAssignments } from '@lingban/domain/scheduling/scheduleEdits';
import { describeViolation } from '@lingban/domain/scheduling/violationMessages';
import { resolveScope } from './drafts.service.js';
import { loadCheckInputs } from './scheduleChecks.js';
import { replaceDraftDays, selectScheduledEmployees } from './shiftAssignments.queries.js';
import { getActiveTemplateIds } from './shiftAssignments.service.js';

function listCopiedDays({ id, assignedDays, employmentPeriods }, sourceDates, activeTemplateIds) {
  return sourceDates
    .map(sourceDate => ({
      employeeId: id,
      date: addDays(sourceDate, 7),
      templateIds: assignedDays[sourceDate],
    }))
    .filter(({ date }) => !assignedDays[date] && findEmploymentPeriod(employmentPeriods, date))
    .filter(({ templateIds }) => templateIds.every(templateId => activeTemplateIds.has(templateId)));
}

/**
 * Fills the unassigned days of the week of `date` from the week before, as drafts.
 * An employee whose copy would break the schedule rule is left out and listed in `skipped`.
 */
export async function copyPreviousWeek(context, { date, departmentId }) {
  const { db, language } = context;
  await db.acquireLock('schedule');
  const weekStart = getWeekStart(date);
  const sourceScope = await resolveScope(context, {
    from: addDays(weekStart, -7),
    to: addDays(weekStart, -1),
    departmentId,
  });
  const sourceEmployees = await selectScheduledEmployees(db, sourceScope);
  const activeTemplateIds = await getActiveTemplateIds(context);
  const { employeesById, getShift, scheduleRule } = await loadCheckInputs(context, {
    employeeIds: sourceEmployees.map(employee => employee.id),
    dates: listDates(sourceScope.from, addDays(weekStart, 6)),
    includesDrafts: true,
  });

  const copies = sourceEmployees.map(({ id, dates }) => {
    const employee = employeesById.get(id);
    const days = listCopiedDays(employee, dates, activeTemplateIds);
    const assignments = days.flatMap(day => listDayAssignments(id, day.date, day.templateIds));
    const violation = findEditViolation({ employee, edits: { assignments }, getShift, scheduleRule });
    return { employee, days, assignments, violation };
  });
  const validCopies = copies.filter(copy => !copy.violation);
  const copiedDays = validCopies.flatMap(copy => copy.days);
  await replaceDraftDays(
    db,
    copiedDays,
    validCopies.flatMap(copy => copy.assignments),
  );
  return {
    dayCount: copiedDays.length,
    skipped: copies
      .filter(copy => copy.violation)
      .map(({ employee, violation }) => ({
        employeeId: employee.id,
        message: describeViolation(violation, employee.name, language),
      })),
  };
}
