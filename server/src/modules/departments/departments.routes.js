import { departmentChangesSchema, departmentSchema } from '@lingban/domain/employees/schemas';
import { offsetPageQuerySchema, slicePage } from '../../http/pagination.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  createDepartment,
  deleteDepartment,
  listDepartments,
  updateDepartment,
} from './departments.service.js';

export const routes = [
  {
    method: 'get',
    path: '/departments',
    summary: 'List departments in tree order, with subtree headcounts',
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
  {
    method: 'patch',
    path: '/departments/:id',
    summary: 'Rename, move or reorder a department',
    roles: MANAGERS,
    params: idParamsSchema,
    body: departmentChangesSchema,
    handler: (context, { params, body }) => updateDepartment(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/departments/:id',
    summary: 'Delete a department that has no employees and no child departments',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => deleteDepartment(context, params.id),
  },
];
