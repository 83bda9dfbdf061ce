import { USER_ROLES } from '@lingban/domain/accounts/roles';
import { displayNameSchema, userAccessSchema } from '@lingban/domain/accounts/schemas';
import { buildTextSchema, makeOptional } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { buildPageQuerySchema, searchSchema } from '../../http/pagination.js';
import { CURRENT_USERS, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { changeUserAccess, getUser, listUsers, removeUser, renameUser } from './users.service.js';

const userQuerySchema = buildPageQuerySchema(z.int32(), buildTextSchema(100)).extend({
  search: searchSchema,
  role: makeOptional(z.enum(USER_ROLES)),
});

export const routes = [
  {
    method: 'get',
    path: '/users',
    summary: "List the company's users by role",
    roles: MANAGERS,
    query: userQuerySchema,
    handler: (context, { query }) => listUsers(context, query),
  },
  {
    method: 'patch',
    path: '/users/me',
    summary: 'Set the display name of a caller who has no employee record',
    roles: CURRENT_USERS,
    body: displayNameSchema,
    handler: (context, { body }) => renameUser(context, context.actor.userId, body.name),
  },
  {
    method: 'get',
    path: '/users/:id',
    summary: 'Get a user',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getUser(context, params.id),
  },
  {
    method: 'patch',
    path: '/users/:id',
    summary: "Change a user's role, or link or unlink their employee record",
    roles: MANAGERS,
    params: idParamsSchema,
    body: userAccessSchema,
    handler: (context, { params, body }) => changeUserAccess(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/users/:id',
    summary: 'Remove a user from the company and revoke their tokens',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => removeUser(context, params.id),
  },
];
