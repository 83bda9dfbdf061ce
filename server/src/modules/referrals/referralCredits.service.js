// What a referral link's public page does. `link` is from resolveReferralCode.
import { hashField } from '../../db/encryption.js';
import { ConflictError } from '../../http/errors.js';
import { submitApplication } from '../applications/applications.service.js';
import { needsIdNumberCheck } from '../auth/auth.service.js';
import { getCompany } from '../companies/companies.service.js';
import { consumeOneTimeCode, sendOneTimeCode } from '../one-time-codes/oneTimeCodes.service.js';
import { joinPool } from '../talent-pool/talentPool.service.js';
import { createUser, findUsers } from '../users/users.service.js';
import {
  findReferralByPhone,
  insertReferral,
  insertReferralApplication,
  isPhoneKnown,
  updateReferralUser,
} from './referrals.queries.js';

/** Returns the person's referral, which has no `id` if it is new, or undefined if nobody is credited. */
async function resolveReferral({ db, config }, { referrerUserId }, phone) {
  await db.acquireLock(`referral:${phone}`);
  const phoneHash = hashField(config, phone);
  const firstReferral = await findReferralByPhone(db, { phone, phoneHash });
  if (firstReferral || !referrerUserId || (await isPhoneKnown(db, { phone, referrerUserId }))) {
    return firstReferral;
  }
  return { referrerUserId, phoneHash };
}

async function storeReferral(db, referral) {
  return referral.id ?? insertReferral(db, referral);
}

function buildCodePurpose({ companyId }) {
  return `join_pool:${companyId}`;
}

export async function sendJoiningCode(context, phone) {
  const { name: companyName } = await getCompany(context);
  await sendOneTimeCode(context, {
    phone,
    purpose: buildCodePurpose(context),
    messageKey: 'sms_pool_code',
    parameters: { companyName },
  });
}

/** Creates no session, and leaves an existing user's name, role and employee record as they are. */
export async function registerPoolMember(context, link, { name, phone, skillTags, code }) {
  await consumeOneTimeCode(context, { phone, purpose: buildCodePurpose(context), code });
  if (await needsIdNumberCheck(context, phone)) {
    throw new ConflictError('pool_account_inactive');
  }
  const referral = await resolveReferral(context, link, phone);
  const [user] = await findUsers(context, { phones: [phone] });
  const userId = user?.id ?? (await createUser(context, { phone, name, role: 'employee' }));
  await joinPool({ ...context, actor: { userId } }, { skillTags, referrerUserId: referral?.referrerUserId });
  if (referral) {
    await updateReferralUser(context.db, await storeReferral(context.db, referral), userId);
  }
}

export async function submitReferredApplication(context, link, { position, application, file }) {
  const referral = await resolveReferral(context, link, application.phone);
  const referrerUserId = referral?.referrerUserId;
  const candidateId = await submitApplication(context, position, { ...application, referrerUserId }, file);
  if (referral && candidateId) {
    await insertReferralApplication(context.db, {
      referralId: await storeReferral(context.db, referral),
      candidateId,
      reward: position.referralReward ?? 0,
    });
  }
}
