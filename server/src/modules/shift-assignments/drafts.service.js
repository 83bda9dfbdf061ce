// A `scope` is `{ from, to, departmentId? }`.
import { listSubtreeIds } from '../departments/departments.service.js';
import { assertStoredScheduleValid } from './scheduleChecks.js';
import {
  applyDrafts,
  countDraftDays,
  revertDrafts,
  selectEmployeesWithDrafts,
} from './shiftAssignments.queries.js';

/** Adds `departmentIds`, which is null for the whole company. */
export async function resolveScope(context, scope) {
  return {
    ...scope,
    departmentIds: scope.departmentId ? await listSubtreeIds(context, scope.departmentId) : null,
  };
}

export async function getDraftDayCount(context, scope) {
  return countDraftDays(context.db, await resolveScope(context, scope));
}

/** Each employee has `dates`, the sorted days that publishing would change. */
export async function listEmployeesWithDrafts(context, scope) {
  return selectEmployeesWithDrafts(context.db, await resolveScope(context, scope));
}

export function countChanges(employees) {
  return {
    employeeCount: employees.length,
    dayCount: employees.reduce((total, employee) => total + employee.dates.length, 0),
  };
}

/**
 * The caller holds the "schedule" lock, and `employees` is the result of listEmployeesWithDrafts.
 * Valid drafts are checked again, because one can depend on a removal outside `scope`.
 */
export async function publishDrafts(context, scope, employees) {
  await applyDrafts(context.db, await resolveScope(context, scope));
  await assertStoredScheduleValid(context, employees, { includesDrafts: false });
}

export async function discardDrafts(context, scope) {
  await context.db.acquireLock('schedule');
  const employees = await listEmployeesWithDrafts(context, scope);
  await revertDrafts(context.db, await resolveScope(context, scope));
  return countChanges(employees);
}
