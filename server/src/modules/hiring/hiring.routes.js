import { candidateStageSchema } from '@lingban/domain/recruiting/schemas';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { hireCandidate } from './hiring.service.js';
import { getCandidateDetail, moveCandidate } from './pipeline.service.js';

export const routes = [
  {
    method: 'get',
    path: '/candidates/:id',
    summary: 'Get a candidate with interviews, offer and masked onboarding details',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getCandidateDetail(context, params.id),
  },
  {
    method: 'put',
    path: '/candidates/:id/stage',
    summary: 'Move a candidate to applied, interview or rejected',
    roles: MANAGERS,
    params: idParamsSchema,
    body: candidateStageSchema,
    handler: (context, { params, body }) => moveCandidate(context, params.id, body.stage),
  },
  {
    method: 'post',
    path: '/candidates/:id/hire',
    summary: 'Create the employee, invitation and draft contract from the offer',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => hireCandidate(context, params.id),
  },
];
