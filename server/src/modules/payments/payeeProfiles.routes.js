import { payeeProfileSchema } from '@lingban/domain/payments/schemas';
import { ALL_USERS } from '../../http/roles.js';
import { getPayeeProfile, savePayeeProfile } from './payeeProfiles.service.js';

export const routes = [
  {
    method: 'get',
    path: '/payee-profile',
    summary: "Get the user's details for gig fees and rewards, with numbers masked",
    roles: ALL_USERS,
    handler: getPayeeProfile,
  },
  {
    method: 'put',
    path: '/payee-profile',
    summary: "Save the user's legal name, ID number and payout accounts",
    roles: ALL_USERS,
    body: payeeProfileSchema,
    handler: (context, { body }) => savePayeeProfile(context, body),
  },
];
