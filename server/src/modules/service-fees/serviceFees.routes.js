// A fee batch is the fees of one gig task, or the reward of one referral, and has that record's ID.
import { disbursementSchema, retrySchema } from '@lingban/domain/payments/schemas';
import { idSchema, monthSchema } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { buildPageQuerySchema, searchSchema, sequenceIdSchema } from '../../http/pagination.js';
import { respondWithFile } from '../../http/responses.js';
import { ALL_USERS, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { exportFees } from './feeExports.service.js';
import { disburseFees, listFees, recalculateFeeBatch, retryFee } from './serviceFees.service.js';

export const routes = [
  {
    method: 'get',
    path: '/service-fees',
    summary: 'List gig fees and referral rewards; a user who is not Admin or HR gets only their own',
    roles: ALL_USERS,
    query: buildPageQuerySchema(sequenceIdSchema).extend({
      batchId: idSchema.optional(),
      userId: idSchema.optional(),
      month: monthSchema.optional(),
      isPayable: z.stringbool().optional(),
      search: searchSchema,
    }),
    handler: (context, { query }) => listFees(context, query),
  },
  {
    method: 'get',
    path: '/service-fees/export',
    summary: "Export a month's fees, or its withholding per person",
    roles: MANAGERS,
    query: z.object({ month: monthSchema, kind: z.enum(['fees', 'withholding']).default('fees') }),
    handler: async (context, { query }) => respondWithFile(await exportFees(context, query)),
  },
  {
    method: 'post',
    path: '/service-fees/:id/retry',
    summary: "Retry a fee's failed payment",
    roles: MANAGERS,
    params: idParamsSchema,
    body: retrySchema,
    handler: (context, { params, body }) => retryFee(context, params.id, body.channel),
  },
  {
    method: 'post',
    path: '/fee-batches/:id/recalculate',
    summary: "Recalculate a batch's withholding for payment today, and return its totals",
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => recalculateFeeBatch(context, params.id),
  },
  {
    method: 'post',
    path: '/fee-batches/:id/disburse',
    summary: "Pay a batch's unpaid and failed fees",
    roles: MANAGERS,
    params: idParamsSchema,
    body: disbursementSchema,
    handler: (context, { params, body }) => disburseFees(context, params.id, body.channel),
  },
];
