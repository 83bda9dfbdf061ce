import { offerSchema } from '@lingban/domain/recruiting/schemas';
import { MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { sendOffer } from './offers.service.js';

export const routes = [
  {
    method: 'put',
    path: '/candidates/:id/offer',
    summary: 'Send an offer, or replace the earlier one',
    roles: MANAGERS,
    params: idParamsSchema,
    body: offerSchema,
    handler: (context, { params, body }) => sendOffer(context, params.id, body),
  },
];
