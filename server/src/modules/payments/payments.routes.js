// The routes that start or record a payment belong to the modules above, which check their own rules first.
import { idSchema } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import {
  buildPageQuerySchema,
  offsetPageQuerySchema,
  searchSchema,
  slicePage,
} from '../../http/pagination.js';
import { ALL_USERS, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { previewChannels } from './destinations.js';
import { getAccessiblePayment, getBatchSummary, listPayments } from './payments.service.js';

export const routes = [
  {
    method: 'get',
    path: '/payments',
    summary: "List a batch's payments",
    roles: MANAGERS,
    query: buildPageQuerySchema(idSchema).extend({
      batchId: idSchema,
      status: z.enum(['pending', 'waiting', 'sent', 'failed']).optional(),
      search: searchSchema,
    }),
    handler: (context, { query }) => listPayments(context, query),
  },
  {
    method: 'get',
    path: '/payments/:id',
    summary: 'Get a payment with its reason or receipt',
    roles: ALL_USERS,
    params: idParamsSchema,
    handler: (context, { params }) => getAccessiblePayment(context, params.id),
  },
  {
    method: 'get',
    path: '/payment-batches/:id',
    summary: "Get the progress of a payroll run's or a gig task's payments",
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getBatchSummary(context, params.id),
  },
  {
    method: 'get',
    path: '/payment-batches/:id/channels',
    summary: 'Preview what each channel would pay of a batch, or of one of its payments',
    roles: MANAGERS,
    params: idParamsSchema,
    query: offsetPageQuerySchema.extend({ paymentId: idSchema.optional() }),
    handler: async (context, { params, query }) => {
      const filter = { batchId: params.id, paymentIds: query.paymentId && [query.paymentId] };
      return slicePage(await previewChannels(context, filter), query);
    },
  },
];
