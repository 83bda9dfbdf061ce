import { listedDaysDecisionSchema, rangeDecisionSchema } from '@lingban/domain/attendance/schemas';
import { dateSchema, idSchema, makeOptional } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { buildPageQuerySchema, searchSchema } from '../../http/pagination.js';
import { MANAGERS, STAFF } from '../../http/roles.js';
import { listAttendanceDays } from './attendanceDays.service.js';
import { decideAttendanceDays, decideListedDays } from './dayDecisions.service.js';

export const routes = [
  {
    method: 'get',
    path: '/attendance-days',
    summary: 'List attendance days in date order',
    roles: [...MANAGERS, ...STAFF],
    query: buildPageQuerySchema(dateSchema, idSchema).extend({
      employeeId: makeOptional(idSchema),
      from: makeOptional(dateSchema),
      to: makeOptional(dateSchema),
      isUndecided: makeOptional(z.stringbool()),
      search: searchSchema,
    }),
    handler: (context, { query }) => listAttendanceDays(context, query),
  },
  {
    method: 'post',
    path: '/attendance-days/decisions',
    summary: 'Pay or dock every undecided absent or missing day in a date range',
    roles: MANAGERS,
    body: rangeDecisionSchema,
    handler: (context, { body }) => decideAttendanceDays(context, body),
  },
  {
    method: 'put',
    path: '/attendance-days/decisions',
    summary: 'Pay or dock the listed absent or missing days',
    roles: MANAGERS,
    body: listedDaysDecisionSchema,
    handler: (context, { body }) => decideListedDays(context, body),
  },
];
