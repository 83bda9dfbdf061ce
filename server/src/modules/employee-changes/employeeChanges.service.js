// Changes of an employee that also concern attendance, which depends on the employees module.
import { countDaysBetween } from '@lingban/domain/dates';
import { NotFoundError, ValidationError } from '../../http/errors.js';
import { getAttendanceRule } from '../attendance-rules/attendanceRules.service.js';
import { describeChanges, recordAuditEntries } from '../audit/audit.service.js';
import { listSubtreeIds } from '../departments/departments.service.js';
import { buildEmployeeAuditEntry, lockEmployee } from '../employees/employees.service.js';
import { updateEmployee } from '../employees/employeeUpdates.service.js';
import { confirmArrival } from '../employees/employment.service.js';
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
    const changes = describeChanges(assignee, { attendanceRuleName, effectiveDate: date });
    return buildEmployeeAuditEntry('employee_rule_assigned', assignee.id, changes);
  });
  await recordAuditEntries(context, auditEntries);
  return { assignedCount: assignees.length };
}

export async function changeEmployee(context, employeeId, { attendanceRuleId, ...fields }) {
  const before = await lockEmployee(context, employeeId);
  if (attendanceRuleId !== undefined && attendanceRuleId !== before.attendanceRuleId) {
    await assignAttendanceRule(context, { attendanceRuleId, employeeIds: [employeeId] });
  }
  const after = await updateEmployee(context, employeeId, fields);
  return after;
}

export async function confirmEmployeeArrival(context, employeeId, arrival) {
  const after = await confirmArrival(context, employeeId, arrival);
  return after;
}
