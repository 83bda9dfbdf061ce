import { departmentSchema } from '@lingban/domain/employees/schemas';
import { offsetPageQuerySchema, slicePage } from '../../http/pagination.js';
import { MANAGERS } from '../../http/roles.js';
import { createDepartment, listDepartments } from './departments.service.js';

export const routes = [
  {
    method: 'get',
    path: '/departments',
    summary: 'List departments',
    roles: MANAGERS,
    query: offsetPageQuerySchema,
    handler: async (context, { query }) => slicePage(await listDepartments(context), query),
  },
  {
    method: 'post',
    path: '/departments',
    summary: 'Create a department',
    roles: MANAGERS,
    body: departmentSchema,
    status: 201,
    handler: (context, { body }) => createDepartment(context, body),
  },
];
