import { codeRequestSchema, signInSchema } from '@lingban/domain/accounts/schemas';
import { ANY_ACCOUNT, PUBLIC } from '../../http/roles.js';
import { describeSession, sendSignInCode, signIn, signOut } from './auth.service.js';

// High enough for a whole shift that signs in on one Wi-Fi network.
const SIGN_INS_PER_HOUR = 2000;

export const routes = [
  {
    method: 'post',
    path: '/auth/code',
    summary: 'Send a sign-in code by SMS',
    roles: PUBLIC,
    requestsPerHour: SIGN_INS_PER_HOUR,
    body: codeRequestSchema,
    handler: async (context, { body }) => {
      await sendSignInCode(context, body.phone);
      return { phone: body.phone };
    },
  },
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a token',
    roles: PUBLIC,
    requestsPerHour: 2 * SIGN_INS_PER_HOUR,
    body: signInSchema,
    handler: (context, { body }) => signIn(context, body),
  },
  {
    method: 'get',
    path: '/auth/session',
    summary: "Get the token's user and company",
    roles: ANY_ACCOUNT,
    handler: context => describeSession(context, context.actor),
  },
  {
    method: 'delete',
    path: '/auth/session',
    summary: 'Revoke the token',
    roles: ANY_ACCOUNT,
    handler: context => signOut(context),
  },
];
