import { randomUUID } from 'node:crypto';
import { isManagerRole } from '@lingban/domain/accounts/roles';
import { indexBy } from '@lingban/domain/collections';
import { DAY_MS } from '@lingban/domain/dates';
import { encryptField } from '../../db/encryption.js';
import { ConflictError, ForbiddenError, ValidationError } from '../../http/errors.js';
import { describeChanges, recordAuditEntries, recordAuditEntry } from '../audit/audit.service.js';
import { createSession } from '../auth/auth.service.js';
import { getCompany } from '../companies/companies.service.js';
import { createLinkCodes, resolveLinkCode } from '../link-codes/linkCodes.service.js';
import { enqueueSmsMessages } from '../sms/sms.service.js';
import { createUser, findUsers, setUserAccess } from '../users/users.service.js';
import { consumeInvitation, deleteInvitationsByInvitee, insertInvitations } from './invitations.queries.js';

const LINK_KIND = 'invitation';
const CODE_LENGTH = 8;
const LIFETIME_MS = 7 * DAY_MS;

function assertInvitationAllowed({ phone, role, employeeId }, { inviterRole, phoneUser, employeeUser }) {
  if (inviterRole !== 'admin' && (isManagerRole(role) || isManagerRole(phoneUser?.role))) {
    throw new ForbiddenError('admin_required');
  }
  if (employeeId && employeeUser) {
    throw new ConflictError('employee_already_linked');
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
  await deleteInvitationsByInvitee(db, phones, employeeIds);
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
    invitations.map(({ id, phone, role, employeeId }) => ({
      action: 'invitation_created',
      recordType: 'invitation',
      recordId: id,
      employeeId,
      changes: describeChanges({}, { phone, role }),
    })),
  );
  return invitations;
}

async function applyInvitation(context, invitation) {
  const { phone, role, employeeId, inviterRole } = invitation;
  const users = await findUsers(context, { phones: [phone], employeeIds: [employeeId] });
  const phoneUser = users.find(user => user.phone === phone);
  const employeeUser = users.find(user => user.employeeId === employeeId);
  assertInvitationAllowed(invitation, { inviterRole, phoneUser, employeeUser });
  if (!phoneUser) {
    return createUser(context, invitation);
  }
  // Linking an employee record never removes a role that the user already has.
  await setUserAccess(context, phoneUser.id, {
    role: phoneUser.role === 'employee' ? role : phoneUser.role,
    employeeId,
  });
  return phoneUser.id;
}

/** Returns a session in the inviting company. */
export async function acceptInvitation(context, code) {
  const { phone } = context.actor;
  const link = await resolveLinkCode(context, LINK_KIND, code);
  const invitation = link && (await consumeInvitation(context.db, link.recordId, phone));
  if (!invitation) {
    throw new ValidationError('invitation_invalid', {}, { field: 'code' });
  }
  const userId = await applyInvitation(link.companyContext, invitation);
  await recordAuditEntry(
    { ...link.companyContext, actor: { userId } },
    {
      action: 'invitation_accepted',
      recordType: 'user',
      recordId: userId,
      employeeId: invitation.employeeId,
    },
  );
  return createSession(link.companyContext, { phone, userId });
}
