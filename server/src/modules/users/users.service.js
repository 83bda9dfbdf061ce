import { canManageRole } from '@lingban/domain/accounts/roles';
import { maskIdentifier } from '@lingban/domain/identifiers/identifiers';
import { ConflictError, ForbiddenError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { createNotifications } from '../notifications/notifications.service.js';
import {
  findUser,
  insertUser,
  markUserRemoved,
  selectAdminsWithoutExit,
  selectUserPage,
  selectUsersByPhoneOrEmployee,
  updateUserAccess,
  updateUserName,
  updateUserPhone,
} from './users.queries.js';

const ACCESS_LOCK = 'user_access';

/** Returns the ID of the new user. */
export function createUser({ db }, { phone, name = null, role, employeeId = null }) {
  return insertUser(db, { phone, name, role, employeeId });
}

export function findUsers({ db }, { phones = [], employeeIds = [] }) {
  return selectUsersByPhoneOrEmployee(db, phones, employeeIds);
}

export async function getUser({ db }, userId) {
  return requireRecord(await findUser(db, userId));
}

export async function listUsers({ db }, query) {
  return buildPage(await selectUserPage(db, query), query.limit, user => [user.roleRank, user.phone]);
}

export function assertCanManageRoles(managerRole, roles) {
  if (!roles.every(role => canManageRole(managerRole, role))) {
    throw new ForbiddenError('admin_required');
  }
}

/**
 * Refuses unless the company has an Admin without an exit. Call it after changing a user, or before
 * recording the exit of `employeeId`.
 */
export async function assertAdminRemains({ db }, { employeeId } = {}) {
  await db.acquireLock(ACCESS_LOCK);
  const admins = await selectAdminsWithoutExit(db);
  if (!admins.some(admin => admin.employeeId !== employeeId)) {
    throw new ConflictError('last_admin');
  }
}

/** Holds the access lock, so the result stays valid until the transaction ends. */
export async function hasOtherAdmin({ db }, userId) {
  await db.acquireLock(ACCESS_LOCK);
  const admins = await selectAdminsWithoutExit(db);
  return admins.some(admin => admin.id !== userId);
}

/** Removes the user and revokes their tokens, without checking that an Admin remains. */
export async function revokeUserAccess({ db }, userId) {
  await markUserRemoved(db, userId);
}

export async function setUserAccess(context, userId, access) {
  await context.db.acquireLock(ACCESS_LOCK);
  await updateUserAccess(context.db, userId, access);
  await assertAdminRemains(context);
}

function recordUserChange(context, action, user, changes) {
  return recordAuditEntry(context, {
    action,
    recordType: 'user',
    recordId: user.id,
    recordName: user.name ?? maskIdentifier(user.phone),
    employeeId: user.employeeId,
    changes,
  });
}

async function lockManagedUser(context, userId) {
  await context.db.acquireLock(ACCESS_LOCK);
  const user = await getUser(context, userId);
  assertCanManageRoles(context.actor.role, [user.role]);
  return user;
}

function describeAccess({ role, employeeId, name }) {
  return { role, employeeName: employeeId && name };
}

/** An omitted field keeps its value, and an `employeeId` of null unlinks the employee record. */
export async function changeUserAccess(context, userId, access) {
  const user = await lockManagedUser(context, userId);
  const { employeeId = user.employeeId } = access;
  // Only the link to their employee record keeps someone who has left from using their earlier role.
  const isUnlinkingFormerEmployee = user.employeeStatus === 'left' && employeeId !== user.employeeId;
  const role = access.role ?? (isUnlinkingFormerEmployee ? 'employee' : user.role);
  assertCanManageRoles(context.actor.role, [role]);
  const [employeeUser] = await findUsers(context, { employeeIds: [employeeId] });
  if (employeeUser && employeeUser.id !== userId) {
    throw new ConflictError('employee_already_linked', {}, { field: 'employeeId' });
  }
  await setUserAccess(context, userId, { role, employeeId });
  const updatedUser = await getUser(context, userId);
  await recordUserChange(
    context,
    'user_access_changed',
    employeeId ? updatedUser : user,
    describeChanges(describeAccess(user), describeAccess(updatedUser)),
  );
  if (role !== user.role) {
    await createNotifications(context, [{ userId, kind: 'role_changed', parameters: { role } }]);
  }
  return updatedUser;
}

export async function removeUser(context, userId) {
  const user = await lockManagedUser(context, userId);
  await markUserRemoved(context.db, userId);
  await assertAdminRemains(context);
  await recordUserChange(context, 'user_removed', user);
}

export async function renameUser(context, userId, name) {
  const user = await getUser(context, userId);
  if (user.employeeId) {
    throw new ConflictError('name_from_employee_record', {}, { field: 'name' });
  }
  await updateUserName(context.db, userId, name);
  await recordUserChange(context, 'user_renamed', { ...user, name }, describeChanges(user, { name }));
  return { ...user, name };
}

export async function setUserPhone(context, userId, phone) {
  const user = await getUser(context, userId);
  await updateUserPhone(context.db, userId, phone);
  await recordUserChange(context, 'user_phone_changed', user, describeChanges(user, { phone }));
}
