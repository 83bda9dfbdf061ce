import { documentBatchSchema } from '@lingban/domain/documents/schemas';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { createBatch, deleteBatchDrafts, getBatch, startSendingBatch } from './documentBatches.service.js';

export const routes = [
  {
    method: 'post',
    path: '/document-batches',
    summary: 'Draft one template for many employees',
    roles: MANAGERS,
    body: documentBatchSchema,
    status: 201,
    handler: (context, { body }) => createBatch(context, body),
  },
  {
    method: 'get',
    path: '/document-batches/:id',
    summary: "Get a batch's progress",
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getBatch(context, params.id),
  },
  {
    method: 'post',
    path: '/document-batches/:id/send',
    summary: "Send a batch's drafts in the background",
    roles: MANAGERS,
    params: idParamsSchema,
    status: 202,
    handler: (context, { params }) => startSendingBatch(context, params.id),
  },
  {
    method: 'delete',
    path: '/document-batches/:id/drafts',
    summary: "Delete a batch's unsent drafts",
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => deleteBatchDrafts(context, params.id),
  },
];
