import { groupBy } from '@lingban/domain/collections';
import { addMonthsToDate } from '@lingban/domain/dates';
import {
  applyScheduleEdits,
  findEditViolation,
  listDayAssignments,
} from '@lingban/domain/scheduling/scheduleEdits';
import { NotFoundError, requireRecord, ValidationError } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { listShiftTemplates } from '../shift-templates/shiftTemplates.service.js';
import { assertNoViolation, assertStoredScheduleValid, loadCheckInputs } from './scheduleChecks.js';
import {
  deleteAssignmentsAfter,
  replaceDraftDays,
  selectAssignmentPage,
  selectEmployeesWithTemplate,
} from './shiftAssignments.queries.js';

// Recalculation runs through an employee's last shift, so a mistyped year would slow every later change.
const MAX_YEARS_AHEAD = 2;

/** Managers see the schedule with its drafts. Workers see their own published shifts. */
export async function listShiftAssignments({ db, actor }, query) {
  const rows = await selectAssignmentPage(db, {
    ...query,
    employeeId: actor.isManager ? query.employeeId : actor.employeeId,
    includesDrafts: actor.isManager,
  });
  return buildPage(rows, query.limit, row => [row.employeeId, row.date, row.id]);
}

export async function getActiveTemplateIds(context) {
  const templates = await listShiftTemplates(context);
  return new Set(templates.map(template => template.id));
}

/** Saves all of the edits as drafts, or none; see applyScheduleEdits. Returns the assignments of the edited days. */
export async function saveShiftAssignments(context, { assignments, removals = [] }) {
  const lastAllowedDate = addMonthsToDate(context.today, 12 * MAX_YEARS_AHEAD);
  if (assignments.some(({ date }) => date > lastAllowedDate)) {
    throw new ValidationError('schedule_too_far_ahead', { yearCount: MAX_YEARS_AHEAD });
  }
  await context.db.acquireLock('schedule');
  const templateIds = await getActiveTemplateIds(context);
  if (assignments.some(({ templateId }) => templateId && !templateIds.has(templateId))) {
    throw new NotFoundError();
  }
  const editedDays = [...removals, ...assignments];
  const assignmentsByEmployeeId = groupBy(assignments, assignment => assignment.employeeId);
  const removalsByEmployeeId = groupBy(removals, removal => removal.employeeId);
  const employeeIds = [...new Set(editedDays.map(day => day.employeeId))];
  const { employeesById, getShift, scheduleRule } = await loadCheckInputs(context, {
    employeeIds,
    dates: editedDays.map(day => day.date),
    includesDrafts: true,
  });

  const savedAssignments = employeeIds.flatMap(employeeId => {
    const employee = requireRecord(employeesById.get(employeeId));
    const edits = {
      assignments: assignmentsByEmployeeId.get(employeeId) ?? [],
      removals: removalsByEmployeeId.get(employeeId) ?? [],
    };
    assertNoViolation(findEditViolation({ employee, edits, getShift, scheduleRule }), employee);
    const assignedDays = applyScheduleEdits(employee.assignedDays, edits);
    const dates = new Set(edits.assignments.map(assignment => assignment.date));
    return [...dates].flatMap(date => listDayAssignments(employeeId, date, assignedDays[date]));
  });
  return { items: await replaceDraftDays(context.db, editedDays, savedAssignments), nextCursor: null };
}

/**
 * Checks the shifts that take a template's new hours from `from` onward, both as drafted and as published.
 * Returns the employees who have published ones, each with their `dates`.
 */
export async function checkTemplateShifts(context, templateId, from) {
  const { db } = context;
  const draftEmployees = await selectEmployeesWithTemplate(db, { templateId, from, includesDrafts: true });
  await assertStoredScheduleValid(context, draftEmployees, { includesDrafts: true });
  const publishedEmployees = await selectEmployeesWithTemplate(db, {
    templateId,
    from,
    includesDrafts: false,
  });
  await assertStoredScheduleValid(context, publishedEmployees, { includesDrafts: false });
  return publishedEmployees;
}

/** Deletes the employee's drafts and published shifts after `date`, and returns their count. */
export async function removeShiftsAfter({ db }, employeeId, date) {
  await db.acquireLock('schedule');
  return deleteAssignmentsAfter(db, employeeId, date);
}
