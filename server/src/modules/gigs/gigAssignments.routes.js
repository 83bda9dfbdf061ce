import { proofSchema, rejectionSchema } from '@lingban/domain/gigs/schemas';
import { ACTIVE_STATUSES } from '@lingban/domain/gigs/statuses';
import { idSchema } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { buildPageQuerySchema, searchSchema, sequenceIdSchema } from '../../http/pagination.js';
import { ALL_USERS, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { getAssignment, listAssignments } from './gigAssignments.service.js';
import { reviewAssignment } from './gigReviews.service.js';
import { removeWorker, restoreWorker } from './gigStaffing.service.js';
import { getGigOverview, submitProof, takeGigTask, withdrawFromTask } from './gigWork.service.js';

export const routes = [
  {
    method: 'get',
    path: '/gig-overview',
    summary: "Get the user's pool membership, and their current gigs with sites and clock events",
    roles: ALL_USERS,
    handler: getGigOverview,
  },
  {
    method: 'post',
    path: '/gig-tasks/:id/assignments',
    summary: 'Take a gig task',
    roles: ALL_USERS,
    params: idParamsSchema,
    status: 201,
    handler: (context, { params }) => takeGigTask(context, params.id),
  },
  {
    method: 'get',
    path: '/gig-assignments',
    summary: 'List assignments; a user gets only their own, unless they supervise taskId',
    roles: ALL_USERS,
    query: buildPageQuerySchema(sequenceIdSchema).extend({
      taskId: idSchema.optional(),
      workerId: idSchema.optional(),
      status: z.enum(ACTIVE_STATUSES).optional(),
      search: searchSchema,
    }),
    handler: (context, { query }) => listAssignments(context, query),
  },
  {
    method: 'get',
    path: '/gig-assignments/:id',
    summary: 'Get an assignment with its clock events, proof and inspections',
    roles: ALL_USERS,
    params: idParamsSchema,
    handler: (context, { params }) => getAssignment(context, params.id),
  },
  {
    method: 'post',
    path: '/gig-assignments/:id/withdraw',
    summary: 'Withdraw from a task',
    roles: ALL_USERS,
    params: idParamsSchema,
    handler: (context, { params }) => withdrawFromTask(context, params.id),
  },
  {
    method: 'post',
    path: '/gig-assignments/:id/submit',
    summary: 'Submit or resubmit proof photos',
    roles: ALL_USERS,
    params: idParamsSchema,
    body: proofSchema,
    handler: (context, { params, body }) => submitProof(context, params.id, body),
  },
  {
    method: 'post',
    path: '/gig-assignments/:id/accept',
    summary: "Accept one worker's work, with or without proof",
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => reviewAssignment(context, params.id, { status: 'accepted' }),
  },
  {
    method: 'post',
    path: '/gig-assignments/:id/reject',
    summary: "Reject one worker's work, which they can resubmit",
    roles: MANAGERS,
    params: idParamsSchema,
    body: rejectionSchema,
    handler: (context, { params, body }) =>
      reviewAssignment(context, params.id, { ...body, status: 'rejected' }),
  },
  {
    method: 'post',
    path: '/gig-assignments/:id/remove',
    summary: 'Remove a worker who has not finished, such as a no-show',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => removeWorker(context, params.id),
  },
  {
    method: 'post',
    path: '/gig-assignments/:id/restore',
    summary: 'Undo a removal or a withdrawal',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => restoreWorker(context, params.id),
  },
];
