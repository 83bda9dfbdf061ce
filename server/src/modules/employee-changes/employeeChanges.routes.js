import { employeeChangesSchema, ruleAssignmentSchema } from '@lingban/domain/employees/schemas';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { assignAttendanceRule, changeEmployee, confirmEmployeeArrival } from './employeeChanges.service.js';

export const routes = [
  {
    method: 'patch',
    path: '/employees/:id',
    summary: 'Change an employee; pay, worker type, payroll treatment and city change from effectiveMonth',
    roles: MANAGERS,
    params: idParamsSchema,
    body: employeeChangesSchema,
    handler: (context, { params, body }) => changeEmployee(context, params.id, body),
  },
  {
    method: 'post',
    path: '/employees/:id/confirm-arrival',
    summary: 'Confirm that a hired candidate has started work',
    roles: MANAGERS,
    params: idParamsSchema,
    body: employeeChangesSchema.pick({ hireDate: true }),
    handler: (context, { params, body }) => confirmEmployeeArrival(context, params.id, body),
  },
  {
    method: 'post',
    path: '/attendance-rule-assignments',
    summary: 'Assign an attendance rule to employees, or to a department and those below it',
    roles: MANAGERS,
    body: ruleAssignmentSchema,
    handler: (context, { body }) => assignAttendanceRule(context, body),
  },
];
