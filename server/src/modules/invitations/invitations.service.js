import { randomUUID } from 'node:crypto';
import { canManageRole } from '@lingban/domain/accounts/roles';
import { indexBy } from '@lingban/domain/collections';
import { DAY_MS } from '@lingban/domain/dates';
import { decryptField, encryptField } from '../../db/encryption.js';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { describeChanges, recordAuditEntries, recordAuditEntry } from '../audit/audit.service.js';
import { getCompany } from '../companies/companies.service.js';
import { listSubtreeIds } from '../departments/departments.service.js';
import { createLinkCodes } from '../link-codes/linkCodes.service.js';
import { enqueueSmsMessages } from '../sms/sms.service.js';
import { assertCanManageRoles, findUsers } from '../users/users.service.js';
import {
  deleteEmployeeInvitations,
  deleteInvitation,
  deleteInvitationsByInvitee,
  findInvitation,
  insertInvitations,
  selectDepartmentInvitees,
  selectInvitationPage,
} from './invitations.queries.js';

export const LINK_KIND = 'invitation';
const CODE_LENGTH = 8;
const LIFETIME_MS = 7 * DAY_MS;

function buildAuditEntry(action, { id, name, phone, role, employeeId }) {
  const changes = describeChanges({}, { phone, role });
  return { action, recordType: 'invitation', recordId: id, recordName: name, employeeId, changes };
}

export function assertInvitationAllowed(
  { phone, role, employeeId },
  { inviterRole, phoneUser, employeeUser },
) {
  assertCanManageRoles(inviterRole, [role, phoneUser?.role]);
  if (employeeId && employeeUser) {
    throw new ConflictError('employee_already_linked', {}, { field: 'employeeId' });
  }
  // An existing user can be invited only to link a first employee record, as when a pool member is hired.
  if (phoneUser && (phoneUser.employeeId || !employeeId)) {
    throw new ConflictError('phone_already_member', { phone }, { field: 'phone' });
  }
}

/** Each invitee is `{ phone, role, employeeId?, name? }`. A new invitation replaces an earlier one. */
export async function createInvitations(context, invitees) {
  const { db, config, actor, now } = context;
  const phones = invitees.map(invitee => invitee.phone);
  const employeeIds = invitees.map(invitee => invitee.employeeId).filter(Boolean);
  const users = await findUsers(context, { phones, employeeIds });
  const usersByPhone = indexBy(users, user => user.phone);
  const usersByEmployeeId = indexBy(users, user => user.employeeId);
  for (const invitee of invitees) {
    assertInvitationAllowed(invitee, {
      inviterRole: actor.role,
      phoneUser: usersByPhone.get(invitee.phone),
      employeeUser: usersByEmployeeId.get(invitee.employeeId),
    });
  }

  const ids = invitees.map(() => randomUUID());
  const codes = await createLinkCodes(context, LINK_KIND, ids, CODE_LENGTH);
  const expiresAt = new Date(now.getTime() + LIFETIME_MS);
  const invitations = invitees.map((invitee, index) => ({
    ...invitee,
    id: ids[index],
    code: codes[index],
    expiresAt,
  }));
  const replacedInvitations = await deleteInvitationsByInvitee(db, phones, employeeIds);
  assertCanManageRoles(
    actor.role,
    replacedInvitations.filter(invitation => !invitation.isExpired).map(invitation => invitation.role),
  );
  await insertInvitations(
    db,
    actor.userId,
    invitations.map(({ code, ...invitation }) => ({
      ...invitation,
      codeEncrypted: encryptField(config, code),
    })),
  );

  const { name: companyName } = await getCompany(context);
  await enqueueSmsMessages(
    context,
    invitations.map(({ phone, code }) => ({
      phone,
      messageKey: 'sms_invitation',
      parameters: { companyName, code },
    })),
  );
  await recordAuditEntries(
    context,
    invitations.map(invitation => buildAuditEntry('invitation_created', invitation)),
  );
  return invitations;
}

function findSkipReason(invitee, inviterRole) {
  if (invitee.hasAccount) {
    return 'has_account';
  }
  if (invitee.isInvited) {
    return 'already_invited';
  }
  if (!invitee.phone) {
    return 'no_phone';
  }
  if (invitee.phoneUserEmployeeId) {
    return 'phone_in_use';
  }
  return canManageRole(inviterRole, invitee.phoneUserRole) ? null : 'admin_required';
}

/** Invites the current employees of a department and of its descendants. */
export async function inviteDepartment(context, departmentId) {
  const departmentIds = await listSubtreeIds(context, departmentId);
  const invitees = [];
  const skipped = [];
  for (const invitee of await selectDepartmentInvitees(context.db, departmentIds)) {
    const { employeeId, name, phone } = invitee;
    const reason = findSkipReason(invitee, context.actor.role);
    if (reason) {
      skipped.push({ employeeId, name, reason });
    } else {
      invitees.push({ employeeId, phone, role: 'employee' });
    }
  }
  await createInvitations(context, invitees);
  return { invitedCount: invitees.length, skipped };
}

function decryptInvitation(config, { codeEncrypted, ...invitation }) {
  return { ...invitation, code: decryptField(config, codeEncrypted) };
}

export async function getInvitation({ db, config }, invitationId) {
  return decryptInvitation(config, requireRecord(await findInvitation(db, invitationId)));
}

export async function listInvitations({ db, config }, query) {
  const rows = await selectInvitationPage(db, query);
  const invitations = rows.map(row => decryptInvitation(config, row));
  return buildPage(invitations, query.limit, invitation => [invitation.createdAt, invitation.id]);
}

export async function revokeInvitation(context, invitationId) {
  const invitation = await getInvitation(context, invitationId);
  assertCanManageRoles(context.actor.role, [invitation.role]);
  await deleteInvitation(context.db, invitationId);
  await recordAuditEntry(context, buildAuditEntry('invitation_revoked', invitation));
}

/** Each update is `{ employee, changes }`. A replaced phone may be a stranger's, who must not get the record. */
export async function revokeInvitationsToReplacedPhones(context, updates) {
  const employees = updates
    .filter(({ changes }) => 'phone' in changes)
    .map(({ employee: { id, phone } }) => ({ id, phone }));
  const invitations = await deleteEmployeeInvitations(context.db, employees);
  await recordAuditEntries(
    context,
    invitations.map(invitation => buildAuditEntry('invitation_revoked', invitation)),
  );
}
