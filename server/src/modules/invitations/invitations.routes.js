import { invitationAcceptanceSchema, invitationSchema } from '@lingban/domain/accounts/schemas';
import { idSchema, instantSchema } from '@lingban/domain/validation/fields';
import { buildPageQuerySchema, searchSchema } from '../../http/pagination.js';
import { ANY_ACCOUNT, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { acceptInvitation } from './acceptance.service.js';
import {
  createInvitations,
  getInvitation,
  inviteDepartment,
  listInvitations,
  revokeInvitation,
} from './invitations.service.js';

export const routes = [
  {
    method: 'post',
    path: '/invitations',
    summary: 'Invite a phone number to the company',
    roles: MANAGERS,
    body: invitationSchema,
    status: 201,
    handler: async (context, { body }) => {
      const [invitation] = await createInvitations(context, [body]);
      return getInvitation(context, invitation.id);
    },
  },
  {
    method: 'post',
    path: '/invitations/accept',
    summary: 'Join a company with an invitation code',
    roles: ANY_ACCOUNT,
    body: invitationAcceptanceSchema,
    handler: (context, { body }) => acceptInvitation(context, body.code),
  },
  {
    method: 'get',
    path: '/invitations',
    summary: 'List the invitations that have not been accepted, newest first',
    roles: MANAGERS,
    query: buildPageQuerySchema(instantSchema, idSchema).extend({ search: searchSchema }),
    handler: (context, { query }) => listInvitations(context, query),
  },
  {
    method: 'get',
    path: '/invitations/:id',
    summary: 'Get an invitation with its code',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getInvitation(context, params.id),
  },
  {
    method: 'delete',
    path: '/invitations/:id',
    summary: 'Revoke an invitation',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => revokeInvitation(context, params.id),
  },
  {
    method: 'post',
    path: '/departments/:id/invitations',
    summary: 'Invite the employees of a department and its descendants',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => inviteDepartment(context, params.id),
  },
];
