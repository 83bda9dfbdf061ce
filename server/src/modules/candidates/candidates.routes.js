import { candidateSchema, newCandidateSchema } from '@lingban/domain/recruiting/schemas';
import { CANDIDATE_STAGES } from '@lingban/domain/recruiting/stages';
import { idSchema } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { buildPageQuerySchema, searchSchema, sequenceIdSchema } from '../../http/pagination.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { createCandidate, listCandidates, updateCandidate } from './candidates.service.js';

export const routes = [
  {
    method: 'get',
    path: '/candidates',
    summary: 'List candidates, newest first. The stage "active" is anyone neither hired nor rejected',
    roles: MANAGERS,
    query: buildPageQuerySchema(sequenceIdSchema).extend({
      positionId: idSchema.optional(),
      stage: z.enum([...CANDIDATE_STAGES, 'active']).optional(),
      search: searchSchema,
    }),
    handler: (context, { query }) => listCandidates(context, query),
  },
  {
    method: 'post',
    path: '/candidates',
    summary: 'Add a candidate to a position',
    roles: MANAGERS,
    body: newCandidateSchema,
    status: 201,
    handler: (context, { body }) => createCandidate(context, body),
  },
  {
    method: 'patch',
    path: '/candidates/:id',
    summary: 'Correct the details or résumé of a candidate who is not hired',
    roles: MANAGERS,
    params: idParamsSchema,
    body: candidateSchema.partial(),
    handler: (context, { params, body }) => updateCandidate(context, params.id, body),
  },
];
