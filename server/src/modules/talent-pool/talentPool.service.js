import { ForbiddenError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { buildNameSearchKeys } from '../employees/nameSearchKeys.js';
import { getUser } from '../users/users.service.js';
import {
  clearRemoval,
  deactivateMember,
  findMember,
  findMembership,
  selectMemberPage,
  selectMemberPhones,
  selectReferrers,
  selectSkillTags,
  updateMemberRow,
  upsertActiveMember,
} from './talentPool.queries.js';

function isParticipant({ role, employeeId, isStaff, poolStatus }) {
  if (isStaff || poolStatus === 'active') {
    return true;
  }
  // A user whom HR invited without an employee record, such as a group leader, needs no membership.
  return !employeeId && (role !== 'employee' || poolStatus === null);
}

/** Returns `{ poolStatus, skillTags, partnerId, isStaff, isParticipant }`. A participant takes gigs and refers. */
export async function getPoolAccess({ db }, userId) {
  const membership = await findMembership(db, userId);
  return { ...membership, isParticipant: Boolean(membership) && isParticipant(membership) };
}

export async function requireParticipant(context) {
  const access = await getPoolAccess(context, context.actor.userId);
  if (!access.isParticipant) {
    throw new ForbiddenError('pool_membership_required');
  }
  return access;
}

export async function getPoolMember({ db }, userId) {
  return requireRecord(await findMember(db, userId));
}

/** Returns `{ id, phone }` for each of `userIds` that is a member. */
export function listMemberPhones({ db }, userIds) {
  return selectMemberPhones(db, userIds);
}

export async function listPoolMembers({ db }, query) {
  const rows = await selectMemberPage(db, query);
  return buildPage(rows, query.limit, member => [member.sequenceId]);
}

export async function getPoolFilters({ db }) {
  return { skillTags: await selectSkillTags(db), referrers: await selectReferrers(db) };
}

function buildSearchKeys(name, skillTags) {
  const nameKeys = name ? [name, ...Object.values(buildNameSearchKeys(name))] : [];
  return [...nameKeys, ...skillTags].join('\n');
}

function recordMemberChange(context, action, { id, name, employeeId }, changes) {
  return recordAuditEntry(context, {
    action,
    recordType: 'pool_member',
    recordId: id,
    recordName: name,
    employeeId,
    changes,
  });
}

/** Adds the actor, whose own request is their consent. A current member stays as they are. */
export async function joinPool(context, { skillTags, referrerUserId }) {
  const { userId } = context.actor;
  const { poolStatus } = await getPoolAccess(context, userId);
  if (poolStatus === 'removed') {
    throw new ForbiddenError('pool_invitation_required');
  }
  if (poolStatus !== 'active') {
    const user = await getUser(context, userId);
    const searchKeys = buildSearchKeys(user.name, skillTags);
    await upsertActiveMember(context.db, { userId, searchKeys, skillTags, referrerUserId });
    await recordMemberChange(context, 'pool_joined', user);
  }
}

export async function updatePoolMember(context, userId, fields) {
  const before = await getPoolMember(context, userId);
  const { name, skillTags, partnerId } = { ...before, ...fields };
  await updateMemberRow(context.db, userId, {
    searchKeys: buildSearchKeys(name, skillTags),
    skillTags,
    partnerId,
  });
  const member = await getPoolMember(context, userId);
  const changes = describeChanges(before, { skillTags, partnerName: member.partnerName });
  await recordMemberChange(context, 'pool_member_updated', member, changes);
  return member;
}

/** `status` is "left" or "removed". The user keeps their own fees, documents and unfinished assignments. */
export async function endPoolMembership(context, userId, status) {
  const member = await getPoolMember(context, userId);
  await deactivateMember(context.db, userId, status);
  await recordMemberChange(context, `pool_member_${status}`, member);
}

export async function allowRejoining({ db }, phone) {
  await clearRemoval(db, phone);
}
