import { ValidationError } from '../../http/errors.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { createSession } from '../auth/auth.service.js';
import { copyOnboardingConsents } from '../consents/consents.service.js';
import { resolveLinkCode } from '../link-codes/linkCodes.service.js';
import { createUser, findUsers, setUserAccess } from '../users/users.service.js';
import { consumeInvitation } from './invitations.queries.js';
import { assertInvitationAllowed, LINK_KIND } from './invitations.service.js';

async function applyInvitation(context, invitation) {
  const { phone, role, employeeId, inviterRole } = invitation;
  const users = await findUsers(context, { phones: [phone], employeeIds: [employeeId] });
  const phoneUser = users.find(user => user.phone === phone);
  const employeeUser = users.find(user => user.employeeId === employeeId);
  assertInvitationAllowed(invitation, { inviterRole, phoneUser, employeeUser });
  if (!phoneUser) {
    return createUser(context, invitation);
  }
  // The default role never replaces one that the user already has.
  await setUserAccess(context, phoneUser.id, {
    role: role === 'employee' ? phoneUser.role : role,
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
  await copyOnboardingConsents(link.companyContext, { userId, employeeId: invitation.employeeId });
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
