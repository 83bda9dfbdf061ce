// An invoice is created by settling a gig task.
import { invoiceSchema } from '@lingban/domain/invoices/schemas';
import { buildPageQuerySchema, searchSchema, sequenceIdSchema } from '../../http/pagination.js';
import { respondWithFile } from '../../http/responses.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { exportInvoices, getInvoice, listInvoices, updateInvoice } from './invoices.service.js';

export const routes = [
  {
    method: 'get',
    path: '/invoices',
    summary: 'List the recorded invoices, newest first',
    roles: MANAGERS,
    query: buildPageQuerySchema(sequenceIdSchema).extend({ search: searchSchema }),
    handler: (context, { query }) => listInvoices(context, query),
  },
  {
    method: 'get',
    path: '/invoices/export',
    summary: 'Export the recorded invoices',
    roles: MANAGERS,
    handler: async context => respondWithFile(await exportInvoices(context)),
  },
  {
    method: 'get',
    path: '/invoices/:id',
    summary: 'Get an invoice',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getInvoice(context, params.id),
  },
  {
    method: 'patch',
    path: '/invoices/:id',
    summary: 'Correct an invoice, or attach its file',
    roles: MANAGERS,
    params: idParamsSchema,
    body: invoiceSchema.partial(),
    handler: (context, { params, body }) => updateInvoice(context, params.id, body),
  },
];
