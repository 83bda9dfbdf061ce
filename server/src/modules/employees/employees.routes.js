import { newEmployeeSchema } from '@lingban/domain/employees/schemas';
import { buildTextSchema, idSchema } from '@lingban/domain/validation/fields';
import { assertEmployeeAccess } from '../../http/authentication.js';
import { buildPageQuerySchema, searchSchema } from '../../http/pagination.js';
import { MANAGERS, STAFF } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { createEmployee, getEmployee, listEmployees } from './employees.service.js';

export const routes = [
  {
    method: 'get',
    path: '/employees',
    summary: 'List employees in pinyin order',
    roles: MANAGERS,
    query: buildPageQuerySchema(buildTextSchema(400), idSchema).extend({ search: searchSchema }),
    handler: (context, { query }) => listEmployees(context, query),
  },
  {
    method: 'post',
    path: '/employees',
    summary: 'Create an employee',
    roles: MANAGERS,
    body: newEmployeeSchema,
    status: 201,
    handler: (context, { body }) => createEmployee(context, body),
  },
  {
    method: 'get',
    path: '/employees/:id',
    summary: 'Get an employee, with ID and account numbers masked',
    roles: [...MANAGERS, ...STAFF],
    params: idParamsSchema,
    handler: (context, { params }) => {
      assertEmployeeAccess(context, params.id);
      return getEmployee(context, params.id);
    },
  },
];
