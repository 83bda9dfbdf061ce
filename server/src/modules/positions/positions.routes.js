import { positionChangesSchema, positionSchema } from '@lingban/domain/recruiting/schemas';
import { POSITION_STATUSES } from '@lingban/domain/recruiting/stages';
import { z } from 'zod';
import { buildPageQuerySchema, searchSchema, sequenceIdSchema } from '../../http/pagination.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { createPosition, getPositionWithCounts, listPositions, updatePosition } from './positions.service.js';

export const routes = [
  {
    method: 'get',
    path: '/positions',
    summary: 'List positions with their pipeline counts, newest first',
    roles: MANAGERS,
    query: buildPageQuerySchema(sequenceIdSchema).extend({
      status: z.enum(POSITION_STATUSES).optional(),
      search: searchSchema,
    }),
    handler: (context, { query }) => listPositions(context, query),
  },
  {
    method: 'post',
    path: '/positions',
    summary: 'Open a position and its public application form',
    roles: MANAGERS,
    body: positionSchema,
    status: 201,
    handler: (context, { body }) => createPosition(context, body),
  },
  {
    method: 'get',
    path: '/positions/:id',
    summary: 'Get a position with its pipeline counts',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getPositionWithCounts(context, params.id),
  },
  {
    method: 'patch',
    path: '/positions/:id',
    summary: 'Change, close or reopen a position',
    roles: MANAGERS,
    params: idParamsSchema,
    body: positionChangesSchema,
    handler: (context, { params, body }) => updatePosition(context, params.id, body),
  },
];
