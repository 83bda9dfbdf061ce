import { attendanceRuleSchema } from '@lingban/domain/scheduling/ruleSchemas';
import { offsetPageQuerySchema, slicePage } from '../../http/pagination.js';
import { ADMINS, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  createAttendanceRule,
  deleteAttendanceRule,
  getAttendanceRule,
  listAttendanceRules,
} from './attendanceRules.service.js';

export const routes = [
  {
    method: 'get',
    path: '/attendance-rules',
    summary: 'List attendance rules',
    roles: MANAGERS,
    query: offsetPageQuerySchema,
    handler: async (context, { query }) => slicePage(await listAttendanceRules(context), query),
  },
  {
    method: 'post',
    path: '/attendance-rules',
    summary: 'Create an attendance rule',
    roles: ADMINS,
    body: attendanceRuleSchema,
    status: 201,
    handler: (context, { body }) => createAttendanceRule(context, body),
  },
  {
    method: 'get',
    path: '/attendance-rules/:id',
    summary: 'Get an attendance rule',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getAttendanceRule(context, params.id),
  },
  {
    method: 'delete',
    path: '/attendance-rules/:id',
    summary: 'Delete an attendance rule that no current employee has',
    roles: ADMINS,
    params: idParamsSchema,
    handler: (context, { params }) => deleteAttendanceRule(context, params.id),
  },
];
