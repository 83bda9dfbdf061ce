import { partnerSchema } from '@lingban/domain/employees/schemas';
import { offsetPageQuerySchema, slicePage } from '../../http/pagination.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { createPartner, deletePartner, getPartner, listPartners, updatePartner } from './partners.service.js';

export const routes = [
  {
    method: 'get',
    path: '/partners',
    summary: 'List agencies and vendors',
    roles: MANAGERS,
    query: offsetPageQuerySchema,
    handler: async (context, { query }) => slicePage(await listPartners(context), query),
  },
  {
    method: 'post',
    path: '/partners',
    summary: 'Create a partner',
    roles: MANAGERS,
    body: partnerSchema,
    status: 201,
    handler: (context, { body }) => createPartner(context, body),
  },
  {
    method: 'get',
    path: '/partners/:id',
    summary: 'Get a partner, with account numbers masked',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getPartner(context, params.id),
  },
  {
    method: 'patch',
    path: '/partners/:id',
    summary: 'Change a partner',
    roles: MANAGERS,
    params: idParamsSchema,
    body: partnerSchema.partial(),
    handler: (context, { params, body }) => updatePartner(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/partners/:id',
    summary: 'Delete a partner that no record refers to',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => deletePartner(context, params.id),
  },
];
