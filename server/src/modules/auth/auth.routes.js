import {
  codeRequestSchema,
  companySwitchSchema,
  phoneChangeSchema,
  signInSchema,
} from '@lingban/domain/accounts/schemas';
import { offsetPageQuerySchema, slicePage } from '../../http/pagination.js';
import { ALL_USERS, ANY_ACCOUNT, PUBLIC } from '../../http/roles.js';
import {
  describeSession,
  listOwnCompanies,
  sendSignInCode,
  signIn,
  signOut,
  signOutEverywhere,
  switchCompany,
} from './auth.service.js';
import { changePhone, sendPhoneChangeCode } from './phoneChange.service.js';

// High enough for a whole shift that signs in on one Wi-Fi network.
const SIGN_INS_PER_HOUR = 2000;
const PHONE_CHANGES_PER_HOUR = 100;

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
    summary: "Revoke the token, and the same device's tokens for other companies",
    roles: ANY_ACCOUNT,
    handler: context => signOut(context),
  },
  {
    method: 'delete',
    path: '/auth/sessions',
    summary: 'Revoke every token of the phone number',
    roles: ANY_ACCOUNT,
    handler: context => signOutEverywhere(context),
  },
  {
    method: 'get',
    path: '/auth/companies',
    summary: 'List the companies of the phone number',
    roles: ANY_ACCOUNT,
    query: offsetPageQuerySchema,
    handler: async (context, { query }) => slicePage(await listOwnCompanies(context), query),
  },
  {
    method: 'post',
    path: '/auth/switch',
    summary: 'Get a token for another company of the phone number',
    roles: ANY_ACCOUNT,
    body: companySwitchSchema,
    handler: (context, { body }) => switchCompany(context, body),
  },
  {
    method: 'post',
    path: '/auth/phone/code',
    summary: 'Send a code to a new sign-in phone number',
    roles: ALL_USERS,
    requestsPerHour: PHONE_CHANGES_PER_HOUR,
    body: codeRequestSchema,
    handler: async (context, { body }) => {
      await sendPhoneChangeCode(context, body.phone);
      return { phone: body.phone };
    },
  },
  {
    method: 'post',
    path: '/auth/phone',
    summary: 'Change the sign-in phone number, which revokes every earlier token',
    roles: ALL_USERS,
    body: phoneChangeSchema,
    handler: (context, { body }) => changePhone(context, body),
  },
];
