import { maskIdentifier } from '@lingban/domain/identifiers/identifiers';
import { enterCompany } from '../../db/transaction.js';
import { ConflictError, ValidationError } from '../../http/errors.js';
import { consumeOneTimeCode, sendOneTimeCode } from '../one-time-codes/oneTimeCodes.service.js';
import { enqueueSmsMessages } from '../sms/sms.service.js';
import { findUsers, setUserPhone } from '../users/users.service.js';
import { createSession, listMemberships, signOutEverywhere } from './auth.service.js';

function buildCodePurpose({ actor }) {
  return `phone_change:${actor.userId}`;
}

export async function sendPhoneChangeCode(context, phone) {
  if (phone === context.actor.phone) {
    throw new ValidationError('phone_unchanged', {}, { field: 'phone' });
  }
  await sendOneTimeCode(context, {
    phone,
    purpose: buildCodePurpose(context),
    messageKey: 'sms_phone_change_code',
  });
}

async function changeMembershipPhone(context, { companyId, companyName, userId }, phone) {
  const companyContext = await enterCompany({ ...context, actor: { userId } }, companyId);
  const [phoneUser] = await findUsers(companyContext, { phones: [phone] });
  if (phoneUser) {
    throw new ConflictError('phone_taken_in_company', { companyName });
  }
  await setUserPhone(companyContext, userId, phone);
}

/**
 * Changes the actor's phone in each of their companies, and returns a new session. A membership that needs
 * the ID check is left alone, because it may be that of the number's previous owner.
 */
export async function changePhone(context, { phone, code }) {
  const { actor, companyId } = context;
  await consumeOneTimeCode(context, { phone, purpose: buildCodePurpose(context), code });
  const memberships = await listMemberships(context);
  for (const membership of memberships.filter(candidate => !candidate.needsIdNumberSuffix)) {
    await changeMembershipPhone(context, membership, phone);
  }
  await signOutEverywhere(context);
  await enqueueSmsMessages(context, [
    {
      phone: actor.phone,
      messageKey: 'sms_phone_changed',
      parameters: { maskedPhone: maskIdentifier(phone) },
    },
  ]);
  return createSession(await enterCompany(context, companyId), { phone, userId: actor.userId });
}
