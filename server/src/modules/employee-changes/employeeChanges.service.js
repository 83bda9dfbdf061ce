// Changes of an employee that also concern attendance, invitations or contracts, which depend on the employees module.
import {
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  getMonth,
  getMonthStart,
} from '@lingban/domain/dates';
import { findChanges } from '@lingban/domain/employees/changes';
import { NotFoundError, ValidationError } from '../../http/errors.js';
import { recalculateAttendance } from '../attendance-days/recalculation.service.js';
import { getAttendanceRule } from '../attendance-rules/attendanceRules.service.js';
import { describeChanges, recordAuditEntries } from '../audit/audit.service.js';
import { listSubtreeIds } from '../departments/departments.service.js';
import { moveDraftContracts } from '../documents/drafts.service.js';
import { buildEmployeeAuditEntry, lockEmployee } from '../employees/employees.service.js';
import { updateEmployee } from '../employees/employeeUpdates.service.js';
import { confirmArrival } from '../employees/employment.service.js';
import { revokeInvitationsToReplacedPhones } from '../invitations/invitations.service.js';
import { applyPlanChanges } from '../leave/planChanges.service.js';
import { replaceRuleAssignments, selectAssignees } from './ruleAssignments.queries.js';

const MAX_BACKDATED_DAYS = 92;

/** A null `attendanceRuleId` ends the current assignment. */
export async function assignAttendanceRule(
  context,
  { attendanceRuleId, departmentId, employeeIds = [], effectiveFrom },
) {
  const { db, today } = context;
  const date = effectiveFrom ?? today;
  if (countDaysBetween(date, today) > MAX_BACKDATED_DAYS) {
    throw new ValidationError(
      'rule_assignment_too_early',
      { dayCount: MAX_BACKDATED_DAYS },
      { field: 'effectiveFrom' },
    );
  }
  await db.acquireLock('employees');
  const attendanceRuleName = attendanceRuleId && (await getAttendanceRule(context, attendanceRuleId)).name;
  const departmentIds = departmentId ? await listSubtreeIds(context, departmentId) : [];
  const assignees = await selectAssignees(db, { employeeIds, departmentIds, date });
  const assigneeIds = new Set(assignees.map(assignee => assignee.id));
  if (!employeeIds.every(employeeId => assigneeIds.has(employeeId))) {
    throw new NotFoundError();
  }

  await replaceRuleAssignments(db, { employeeIds: [...assigneeIds], attendanceRuleId, effectiveFrom: date });
  const auditEntries = assignees.map(assignee => {
    // The entry names the rule even if the employee already has it.
    const before = assignee.attendanceRuleName === attendanceRuleName ? {} : assignee;
    const changes = describeChanges(before, { attendanceRuleName, effectiveDate: date });
    return buildEmployeeAuditEntry('employee_rule_assigned', assignee.id, changes);
  });
  await recordAuditEntries(context, auditEntries);
  await applyPlanChanges(
    context,
    assignees.map(({ id }) => ({ employeeId: id, from: date })),
  );
  return { assignedCount: assignees.length };
}

/** The hire date bounds attendance, and the worker type decides overtime. */
function recalculateUpdatedAttendance(context, updates, effectiveMonth) {
  const ranges = [];
  for (const { employee, changes } of updates) {
    const employeeId = employee.id;
    if (changes.hireDate) {
      const hireDates = [employee.hireDate, changes.hireDate];
      ranges.push({ employeeId, from: getEarlierDate(...hireDates), to: getLaterDate(...hireDates) });
    }
    if (changes.workerType) {
      ranges.push({ employeeId, from: getMonthStart(effectiveMonth ?? getMonth(context.today)) });
    }
  }
  return recalculateAttendance(context, ranges);
}

/** Applies each stored update, `{ employee, changes }`, to attendance, invitations and draft contracts. */
export async function propagateUpdates(context, updates, effectiveMonth) {
  await recalculateUpdatedAttendance(context, updates, effectiveMonth);
  await revokeInvitationsToReplacedPhones(context, updates);
  await moveDraftContracts(context, updates);
}

export async function changeEmployee(context, employeeId, { attendanceRuleId, ...fields }) {
  const employee = await lockEmployee(context, employeeId);
  if (attendanceRuleId !== undefined && attendanceRuleId !== employee.attendanceRuleId) {
    await assignAttendanceRule(context, { attendanceRuleId, employeeIds: [employeeId] });
  }
  const updatedEmployee = await updateEmployee(context, employeeId, fields);
  const update = { employee, changes: findChanges(employee, fields) };
  await propagateUpdates(context, [update], fields.effectiveMonth);
  return updatedEmployee;
}

export async function confirmEmployeeArrival(context, employeeId, arrival) {
  const joiner = await lockEmployee(context, employeeId);
  const employee = await confirmArrival(context, employeeId, arrival);
  await recalculateAttendance(context, [
    { employeeId, from: getEarlierDate(joiner.hireDate, employee.hireDate) },
  ]);
  await moveDraftContracts(context, [{ employee: joiner, changes: findChanges(joiner, arrival) }]);
  return employee;
}
