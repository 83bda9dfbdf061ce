import {
  poolInvitationSchema,
  positionInvitationSchema,
  REWARD_STATUSES,
} from '@lingban/domain/referrals/schemas';
import { idSchema } from '@lingban/domain/validation/fields';
import { z } from 'zod';
import { buildPageQuerySchema, searchSchema, sequenceIdSchema } from '../../http/pagination.js';
import { ALL_USERS, MANAGERS } from '../../http/roles.js';
import { idParamsSchema } from '../../http/validation.js';
import { inviteToPool, inviteToPosition } from './poolInvitations.service.js';
import { getCompanyLink, getPersonalLink } from './referralCodes.service.js';
import { approveReward, getReferral, getRewardTotals, listReferrals } from './referrals.service.js';

export const routes = [
  {
    method: 'get',
    path: '/referral-link',
    summary: "Get the user's personal code and its link",
    roles: ALL_USERS,
    handler: getPersonalLink,
  },
  {
    method: 'get',
    path: '/pool-link',
    summary: "Get the company's link for joining the talent pool, which credits nobody",
    roles: MANAGERS,
    handler: getCompanyLink,
  },
  {
    method: 'get',
    path: '/referrals',
    summary: 'List referred people; a user who is not Admin or HR gets only their own',
    roles: ALL_USERS,
    query: buildPageQuerySchema(sequenceIdSchema).extend({
      referrerUserId: idSchema.optional(),
      rewardStatus: z.enum(REWARD_STATUSES).optional(),
      search: searchSchema,
    }),
    handler: (context, { query }) => listReferrals(context, query),
  },
  {
    method: 'get',
    path: '/referrals/totals',
    summary: 'Get the totals of pending, earned and paid rewards',
    roles: ALL_USERS,
    query: z.object({ referrerUserId: idSchema.optional() }),
    handler: (context, { query }) => getRewardTotals(context, query),
  },
  {
    method: 'get',
    path: '/referrals/:id',
    summary: 'Get a referral',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => getReferral(context, params.id),
  },
  {
    method: 'post',
    path: '/referrals/:id/approve',
    summary: 'Approve an earned reward, for payroll or for payment as a fee batch',
    roles: MANAGERS,
    params: idParamsSchema,
    handler: (context, { params }) => approveReward(context, params.id),
  },
  {
    method: 'post',
    path: '/pool-invitations',
    summary: 'Send the link for joining the talent pool by SMS',
    roles: MANAGERS,
    body: poolInvitationSchema,
    handler: (context, { body }) => inviteToPool(context, body.phone),
  },
  {
    method: 'post',
    path: '/pool-members/:id/position-invitations',
    summary: 'Invite a pool member by SMS to apply for a position',
    roles: MANAGERS,
    params: idParamsSchema,
    body: positionInvitationSchema,
    handler: (context, { params, body }) => inviteToPosition(context, params.id, body.positionId),
  },
];
