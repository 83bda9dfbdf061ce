import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { eraseCandidate } from './erasure.service.js';

export const routes = [
  {
    method: 'delete',
    path: '/candidates/:id',
    summary: "Erase a rejected candidate's data before its retention period ends",
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => eraseCandidate(context, params.id),
  },
];
