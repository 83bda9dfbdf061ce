import { invitationAcceptanceSchema, invitationSchema } from '@lingban/domain/accounts/schemas';
import { ANY_ACCOUNT, MANAGERS } from '../../http/roles.js';
import { acceptInvitation, createInvitations } from './invitations.service.js';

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
      return invitation;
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
];
