import { getYear } from '@lingban/domain/dates';
import { leaveRequestSchema, leaveTypeChangesSchema, leaveTypeSchema } from '@lingban/domain/leave/schemas';
import { z } from 'zod';
import { assertEmployeeAccess } from '../../http/authentication.js';
import { offsetPageQuerySchema, slicePage } from '../../http/pagination.js';
import { MANAGERS, STAFF } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { getAnnualLeaveBalance } from './leaveBalances.service.js';
import { createLeaveRequest } from './leaveRequests.service.js';
import { createLeaveType, listLeaveTypes, updateLeaveType } from './leaveTypes.service.js';

export const routes = [
  {
    method: 'get',
    path: '/leave-types',
    summary: 'List leave types',
    roles: [...MANAGERS, ...STAFF],
    query: offsetPageQuerySchema,
    handler: async (context, { query }) => slicePage(await listLeaveTypes(context), query),
  },
  {
    method: 'post',
    path: '/leave-types',
    summary: 'Create a leave type',
    roles: MANAGERS,
    body: leaveTypeSchema,
    status: 201,
    handler: (context, { body }) => createLeaveType(context, body),
  },
  {
    method: 'put',
    path: '/leave-types/:id',
    summary: 'Change or disable a leave type for future requests',
    roles: MANAGERS,
    params: idParamsSchema,
    body: leaveTypeChangesSchema,
    handler: (context, { params, body }) => updateLeaveType(context, params.id, body),
  },
  {
    method: 'post',
    path: '/leave-requests',
    summary: "Request leave; HR's entry for another employee is approved at once",
    roles: [...MANAGERS, ...STAFF],
    body: leaveRequestSchema,
    status: 201,
    handler: (context, { body }) => createLeaveRequest(context, body),
  },
  {
    method: 'get',
    path: '/employees/:id/annual-leave',
    summary: "Get an employee's statutory annual leave balance",
    roles: [...MANAGERS, ...STAFF],
    params: idParamsSchema,
    query: z.object({ year: z.coerce.number().int().min(1900).max(2099).optional() }),
    handler: (context, { params, query }) => {
      assertEmployeeAccess(context, params.id);
      return getAnnualLeaveBalance(context, params.id, query.year ?? getYear(context.today));
    },
  },
];
