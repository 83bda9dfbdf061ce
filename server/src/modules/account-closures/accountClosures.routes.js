import { accountClosureSchema } from '@lingban/domain/privacy/schemas';
import { ALL_USERS } from '../../http/roles.js';
import { closeAccount, previewClosure, sendClosureCode } from './accountClosures.service.js';

export const routes = [
  {
    method: 'get',
    path: '/account-closure',
    summary: "Preview what closing the user's account would keep, and until when",
    roles: ALL_USERS,
    handler: context => previewClosure(context),
  },
  {
    method: 'post',
    path: '/account-closure/code',
    summary: 'Send the code that confirms closing the account',
    roles: ALL_USERS,
    requestsPerHour: 100,
    handler: context => sendClosureCode(context),
  },
  {
    method: 'post',
    path: '/account-closure',
    summary: "Close the user's account in this company",
    roles: ALL_USERS,
    body: accountClosureSchema,
    handler: (context, { body }) => closeAccount(context, body),
  },
];
