import {
  acceptanceSchema,
  gigTaskFieldsSchema,
  gigTaskSchema,
  inspectionSchema,
  memberSelectionSchema,
  rejectionSchema,
} from '@lingban/domain/gigs/schemas';
import { TASK_STATUSES } from '@lingban/domain/gigs/statuses';
import { settlementSchema } from '@lingban/domain/invoices/schemas';
import { disbursementSchema } from '@lingban/domain/payments/schemas';
import { z } from 'zod';
import { buildPageQuerySchema, searchSchema, sequenceIdSchema } from '../../http/pagination.js';
import { ALL_USERS, CURRENT_USERS, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { createInspection, listInspections } from './gigInspections.service.js';
import { acceptGigTask, rejectGigTask } from './gigReviews.service.js';
import { disburseGigTask, settleGigTask } from './gigSettlement.service.js';
import { addWorkers, inviteToGigTask } from './gigStaffing.service.js';
import { cancelGigTask, createGigTask, updateGigTask } from './gigTaskChanges.service.js';
import { getGigTask, listGigTasks } from './gigTasks.service.js';

export const routes = [
  {
    method: 'get',
    path: '/gig-tasks',
    summary:
      'List gig tasks: by default all of them for Admin and HR, and the available ones for other users',
    roles: ALL_USERS,
    query: buildPageQuerySchema(sequenceIdSchema).extend({
      scope: z.enum(['available', 'supervised']).optional(),
      status: z.enum(TASK_STATUSES).optional(),
      hasVacancy: z.stringbool().optional(),
      needsInvoice: z.stringbool().optional(),
      search: searchSchema,
    }),
    handler: (context, { query }) => listGigTasks(context, query),
  },
  {
    method: 'post',
    path: '/gig-tasks',
    summary: 'Post a gig task',
    roles: MANAGERS,
    body: gigTaskSchema,
    status: 201,
    handler: (context, { body }) => createGigTask(context, body),
  },
  {
    method: 'get',
    path: '/gig-tasks/:id',
    summary: "Get a gig task, with the user's own assignment",
    roles: ALL_USERS,
    params: idParamsSchema,
    handler: (context, { params }) => getGigTask(context, params.id),
  },
  {
    method: 'patch',
    path: '/gig-tasks/:id',
    summary: 'Change a gig task, or name its partner',
    roles: MANAGERS,
    params: idParamsSchema,
    body: gigTaskFieldsSchema.partial(),
    handler: (context, { params, body }) => updateGigTask(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/gig-tasks/:id',
    summary: 'Cancel a gig task on which no work is recorded',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => cancelGigTask(context, params.id),
  },
  {
    method: 'post',
    path: '/gig-tasks/:id/invitations',
    summary: 'Invite pool members to a gig task',
    roles: MANAGERS,
    params: idParamsSchema,
    body: memberSelectionSchema,
    handler: (context, { params, body }) => inviteToGigTask(context, params.id, body.userIds),
  },
  {
    method: 'post',
    path: '/gig-tasks/:id/workers',
    summary: 'Put pool members on a gig task',
    roles: MANAGERS,
    params: idParamsSchema,
    body: memberSelectionSchema,
    handler: (context, { params, body }) => addWorkers(context, params.id, body.userIds),
  },
  {
    method: 'get',
    path: '/gig-tasks/:id/inspections',
    summary: "List a task's patrol inspections, for its supervisors",
    roles: CURRENT_USERS,
    params: idParamsSchema,
    query: buildPageQuerySchema(sequenceIdSchema),
    handler: (context, { params, query }) => listInspections(context, params.id, query),
  },
  {
    method: 'post',
    path: '/gig-tasks/:id/inspections',
    summary: 'Log a patrol inspection of the site, or of one worker',
    roles: CURRENT_USERS,
    params: idParamsSchema,
    body: inspectionSchema,
    status: 201,
    handler: (context, { params, body }) => createInspection(context, params.id, body),
  },
  {
    method: 'post',
    path: '/gig-tasks/:id/accept',
    summary: 'Accept all submitted work, and close the task to new workers',
    roles: MANAGERS,
    params: idParamsSchema,
    body: acceptanceSchema,
    handler: (context, { params, body }) => acceptGigTask(context, params.id, body),
  },
  {
    method: 'post',
    path: '/gig-tasks/:id/reject',
    summary: 'Reject all submitted work',
    roles: MANAGERS,
    params: idParamsSchema,
    body: rejectionSchema,
    handler: (context, { params, body }) => rejectGigTask(context, params.id, body.reason),
  },
  {
    method: 'post',
    path: '/gig-tasks/:id/disburse',
    summary: 'Pay the fees of the accepted work',
    roles: MANAGERS,
    params: idParamsSchema,
    body: disbursementSchema,
    handler: (context, { params, body }) => disburseGigTask(context, params.id, body.channel),
  },
  {
    method: 'post',
    path: '/gig-tasks/:id/settle',
    summary: 'Record the invoice of an accepted task whose fees are paid',
    roles: MANAGERS,
    params: idParamsSchema,
    body: settlementSchema,
    handler: (context, { params, body }) => settleGigTask(context, params.id, body),
  },
];
