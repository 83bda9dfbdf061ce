import { PAY_ITEM_STATUSES, payItemSchema } from '@lingban/domain/payroll/schemas';
import { idSchema, makeOptional, monthSchema } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { buildPageQuerySchema, searchSchema, sequenceIdSchema } from '../../http/pagination.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  createPayItems,
  deletePayItem,
  getPayItem,
  listPayItems,
  updatePayItem,
} from './payItems.service.js';

export const routes = [
  {
    method: 'get',
    path: '/pay-items',
    summary: 'List pay items, newest first',
    roles: MANAGERS,
    query: buildPageQuerySchema(sequenceIdSchema).extend({
      employeeId: makeOptional(idSchema),
      month: makeOptional(monthSchema),
      status: makeOptional(z.enum(PAY_ITEM_STATUSES)),
      search: searchSchema,
    }),
    handler: (context, { query }) => listPayItems(context, query),
  },
  {
    method: 'post',
    path: '/pay-items',
    summary: 'Add a one-off or recurring pay item',
    roles: MANAGERS,
    body: payItemSchema,
    status: 201,
    handler: async (context, { body }) => {
      const [payItemId] = await createPayItems(context, [body]);
      return getPayItem(context, payItemId);
    },
  },
  {
    method: 'put',
    path: '/pay-items/:id',
    summary: 'Replace a pay item, or end an approved recurring one',
    roles: MANAGERS,
    params: idParamsSchema,
    body: payItemSchema,
    handler: (context, { params, body }) => updatePayItem(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/pay-items/:id',
    summary: 'Delete a pay item that no approved run holds',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => deletePayItem(context, params.id),
  },
];
