import { ConflictError } from '../../http/errors.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { getCompany } from '../companies/companies.service.js';
import { getPosition } from '../positions/positions.service.js';
import { enqueueSmsMessages } from '../sms/sms.service.js';
import { allowRejoining, getPoolMember } from '../talent-pool/talentPool.service.js';
import { getCompanyLink } from './referralCodes.service.js';

async function sendLink(context, { phone, messageKey, path = '', title }) {
  const { name: companyName } = await getCompany(context);
  const { url } = await getCompanyLink(context);
  await enqueueSmsMessages(context, [
    { phone, messageKey, parameters: { companyName, title, url: url + path } },
  ]);
}

/** Only the person can consent, so HR sends them the joining page. */
export async function inviteToPool(context, phone) {
  await allowRejoining(context, phone);
  await sendLink(context, { phone, messageKey: 'sms_pool_invitation' });
  await recordAuditEntry(context, {
    action: 'pool_invitation_sent',
    recordType: 'pool_member',
    changes: describeChanges({}, { phone }),
  });
}

/** The link is a referral page, so that the member's first referrer is credited with the application. */
export async function inviteToPosition(context, userId, positionId) {
  const { name, phone } = await getPoolMember(context, userId);
  const { title, status } = await getPosition(context, positionId);
  if (status === 'closed') {
    throw new ConflictError('position_closed');
  }
  await sendLink(context, {
    phone,
    messageKey: 'sms_position_invitation',
    path: `/positions/${positionId}`,
    title,
  });
  await recordAuditEntry(context, {
    action: 'position_invitation_sent',
    recordType: 'pool_member',
    recordId: userId,
    recordName: name,
    changes: describeChanges({}, { positionTitle: title }),
  });
}
