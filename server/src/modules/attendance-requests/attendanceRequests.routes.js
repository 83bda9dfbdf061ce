import {
  correctionSchema,
  overtimeRequestSchema,
  REQUEST_KINDS,
  reviewSchema,
} from '@lingban/domain/attendance/schemas';
import { dateSchema, idSchema, makeOptional } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { buildPageQuerySchema, searchSchema, sequenceIdSchema } from '../../http/pagination.js';
import { MANAGERS, STAFF } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { getRequest, listRequests } from './attendanceRequests.service.js';
import { createCorrection, createOvertimeRequest } from './requestCreation.service.js';
import { cancelRequest, reviewRequests } from './requestReviews.service.js';

export const routes = [
  {
    method: 'get',
    path: '/attendance-requests',
    summary: 'List leave, corrections, overtime and invalid clock events, newest first',
    roles: [...MANAGERS, ...STAFF],
    query: buildPageQuerySchema(sequenceIdSchema).extend({
      employeeId: makeOptional(idSchema),
      kind: makeOptional(z.enum(REQUEST_KINDS)),
      status: makeOptional(z.enum(['pending', 'approved', 'rejected', 'cancelled', 'closed'])),
      from: makeOptional(dateSchema),
      to: makeOptional(dateSchema),
      search: searchSchema,
    }),
    handler: (context, { query }) => listRequests(context, query),
  },
  {
    method: 'get',
    path: '/attendance-requests/:id',
    summary: 'Get a request',
    roles: [...MANAGERS, ...STAFF],
    params: idParamsSchema,
    handler: (context, { params }) => getRequest(context, params.id),
  },
  {
    method: 'post',
    path: '/attendance-requests/reviews',
    summary: 'Approve or reject pending requests, all or none',
    roles: MANAGERS,
    body: reviewSchema,
    handler: (context, { body }) => reviewRequests(context, body),
  },
  {
    method: 'post',
    path: '/attendance-requests/:id/cancel',
    summary: 'Withdraw a pending request, or undo a decision',
    roles: [...MANAGERS, ...STAFF],
    params: idParamsSchema,
    handler: (context, { params }) => cancelRequest(context, params.id),
  },
  {
    method: 'post',
    path: '/clock-corrections',
    summary: "Request a clock correction; HR's entry for another employee is approved at once",
    roles: [...MANAGERS, ...STAFF],
    body: correctionSchema,
    status: 201,
    handler: (context, { body }) => createCorrection(context, body),
  },
  {
    method: 'post',
    path: '/overtime-requests',
    summary: "Request overtime; HR's entry for another employee is approved at once",
    roles: [...MANAGERS, ...STAFF],
    body: overtimeRequestSchema,
    status: 201,
    handler: (context, { body }) => createOvertimeRequest(context, body),
  },
];
