import { dateSchema, idSchema } from '@lingban/domain/validation/fields';
import { buildPageQuerySchema, searchSchema } from '../../http/pagination.js';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { getChecklist, listPendingChecklists, withdrawHire } from './onboarding.service.js';

export const routes = [
  {
    method: 'get',
    path: '/onboarding-checklists',
    summary: 'List the people whose onboarding is not complete, by hire date',
    roles: MANAGERS,
    query: buildPageQuerySchema(dateSchema, idSchema).extend({ search: searchSchema }),
    handler: (context, { query }) => listPendingChecklists(context, query),
  },
  {
    method: 'get',
    path: '/employees/:id/onboarding-checklist',
    summary: 'Get the checklist of someone who has not started, or who started in the last 30 days',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getChecklist(context, params.id),
  },
  {
    method: 'post',
    path: '/employees/:id/withdraw-hire',
    summary: 'Withdraw the hire of someone who never started work',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => withdrawHire(context, params.id),
  },
];
