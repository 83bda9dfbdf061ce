import { exitSchema, rehireSchema } from '@lingban/domain/employees/schemas';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { deleteEmployee } from './employeeDeletion.service.js';
import { cancelExit, rehireEmployee, startExit } from './offboarding.service.js';

export const routes = [
  {
    method: 'post',
    path: '/employees/:id/exit',
    summary: "Record or correct an employee's last day and exit reason",
    roles: MANAGERS,
    params: idParamsSchema,
    body: exitSchema,
    handler: (context, { params, body }) => startExit(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/employees/:id/exit',
    summary: 'Cancel an exit whose last day has not passed',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => cancelExit(context, params.id),
  },
  {
    method: 'post',
    path: '/employees/:id/rehire',
    summary: 'Start a new employment period for someone who has left',
    roles: MANAGERS,
    params: idParamsSchema,
    body: rehireSchema,
    handler: (context, { params, body }) => rehireEmployee(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/employees/:id',
    summary: 'Delete an employee who has no pay, clock events, requests, sent documents or user',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => deleteEmployee(context, params.id),
  },
];
