import { consentSchema } from '@lingban/domain/accounts/schemas';
import { offsetPageQuerySchema, slicePage } from '../../http/pagination.js';
import { ALL_USERS } from '../../http/roles.js';
import { grantConsent, listConsents, withdrawConsent } from './consents.service.js';

export const routes = [
  {
    method: 'get',
    path: '/consents',
    summary: "List the user's active consents",
    roles: ALL_USERS,
    query: offsetPageQuerySchema,
    handler: async (context, { query }) => slicePage(await listConsents(context), query),
  },
  {
    method: 'post',
    path: '/consents',
    summary: 'Consent to the use of one kind of sensitive data',
    roles: ALL_USERS,
    body: consentSchema,
    status: 201,
    handler: (context, { body }) => grantConsent(context, body.kind),
  },
  {
    method: 'delete',
    path: '/consents/:kind',
    summary: 'Withdraw a consent, and erase the data that depends on it',
    roles: ALL_USERS,
    params: consentSchema,
    handler: (context, { params }) => withdrawConsent(context, params.kind),
  },
];
