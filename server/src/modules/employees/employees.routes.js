import { newEmployeeSchema, payoutAccountsSchema } from '@lingban/domain/employees/schemas';
import { EMPLOYEE_STATUSES, WORKER_TYPES } from '@lingban/domain/employees/workerTypes';
import { buildTextSchema, idSchema, makeOptional } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { assertEmployeeAccess } from '../../http/authentication.js';
import {
  buildPageQuerySchema,
  offsetPageQuerySchema,
  searchSchema,
  slicePage,
} from '../../http/pagination.js';
import { MANAGERS, STAFF } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  createEmployee,
  getEmployee,
  listEmployees,
  listTaxCities,
  revealEmployeeField,
} from './employees.service.js';
import { updateEmployee } from './employeeUpdates.service.js';

const employeeQuerySchema = buildPageQuerySchema(buildTextSchema(400), idSchema).extend({
  search: searchSchema,
  workerType: makeOptional(z.enum(WORKER_TYPES)),
  status: makeOptional(z.enum([...EMPLOYEE_STATUSES, 'current'])),
  departmentId: makeOptional(idSchema),
  includesSubdepartments: z
    .enum(['true', 'false'])
    .default('true')
    .transform(text => text === 'true'),
  partnerId: makeOptional(idSchema),
});

export const routes = [
  {
    method: 'get',
    path: '/employees',
    summary: 'List employees in pinyin order',
    roles: MANAGERS,
    query: employeeQuerySchema,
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
  {
    method: 'post',
    path: '/employees/:id/reveal',
    summary: 'Get one full ID or account number, and audit the access',
    roles: [...MANAGERS, ...STAFF],
    params: idParamsSchema,
    body: z.object({ field: z.enum(['idNumber', 'bankAccount', 'alipayAccount']) }),
    handler: (context, { params, body }) => {
      assertEmployeeAccess(context, params.id);
      return revealEmployeeField(context, params.id, body.field);
    },
  },
  {
    method: 'patch',
    path: '/employees/:id/payout-accounts',
    summary: 'Change payout accounts, and announce the change to the worker by SMS',
    roles: [...MANAGERS, ...STAFF],
    params: idParamsSchema,
    body: payoutAccountsSchema,
    handler: (context, { params, body }) => {
      assertEmployeeAccess(context, params.id);
      return updateEmployee(context, params.id, body);
    },
  },
  {
    method: 'get',
    path: '/tax-cities',
    summary: "List the employees' cities, the most common first",
    roles: MANAGERS,
    query: offsetPageQuerySchema,
    handler: async (context, { query }) => slicePage(await listTaxCities(context), query),
  },
];
