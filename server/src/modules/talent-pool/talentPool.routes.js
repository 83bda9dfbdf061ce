import { poolMemberSchema, poolMembershipSchema, skillTagSchema } from '@lingban/domain/referrals/schemas';
import { idSchema } from '@lingban/domain/validation/fields';
import { buildPageQuerySchema, searchSchema, sequenceIdSchema } from '../../http/pagination.js';
import { ALL_USERS, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import {
  endPoolMembership,
  getPoolAccess,
  getPoolFilters,
  getPoolMember,
  joinPool,
  listPoolMembers,
  updatePoolMember,
} from './talentPool.service.js';

export const routes = [
  {
    method: 'get',
    path: '/pool-members',
    summary: 'Search the talent pool by name, phone, skill tag and referrer',
    roles: MANAGERS,
    query: buildPageQuerySchema(sequenceIdSchema).extend({
      search: searchSchema,
      skillTag: skillTagSchema.optional(),
      referrerUserId: idSchema.optional(),
    }),
    handler: (context, { query }) => listPoolMembers(context, query),
  },
  {
    method: 'get',
    path: '/pool-members/filters',
    summary: "Get the pool's most frequent skill tags and referrers",
    roles: MANAGERS,
    handler: getPoolFilters,
  },
  {
    method: 'get',
    path: '/pool-members/:id',
    summary: 'Get a pool member by user ID',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getPoolMember(context, params.id),
  },
  {
    method: 'patch',
    path: '/pool-members/:id',
    summary: "Change a pool member's skill tags or partner",
    roles: MANAGERS,
    params: idParamsSchema,
    body: poolMemberSchema,
    handler: (context, { params, body }) => updatePoolMember(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/pool-members/:id',
    summary: 'Remove a member, who then needs an invitation to join again',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => endPoolMembership(context, params.id, 'removed'),
  },
  {
    method: 'post',
    path: '/pool-membership',
    summary: 'Consent to joining the talent pool',
    roles: ALL_USERS,
    body: poolMembershipSchema,
    status: 201,
    handler: async (context, { body }) => {
      await joinPool(context, body);
      return getPoolAccess(context, context.actor.userId);
    },
  },
  {
    method: 'put',
    path: '/pool-membership',
    summary: "Change the user's own skill tags",
    roles: ALL_USERS,
    body: poolMemberSchema.pick({ skillTags: true }),
    handler: async (context, { body }) => {
      await updatePoolMember(context, context.actor.userId, body);
      return getPoolAccess(context, context.actor.userId);
    },
  },
  {
    method: 'delete',
    path: '/pool-membership',
    summary: 'Leave the talent pool',
    roles: ALL_USERS,
    handler: context => endPoolMembership(context, context.actor.userId, 'left'),
  },
];
