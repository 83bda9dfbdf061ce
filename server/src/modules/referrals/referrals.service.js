import { ConflictError, ForbiddenError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { translateMessage } from '../../i18n/translate.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { getCompanyLanguage } from '../companies/companies.service.js';
import { createNotifications, listOtherManagers } from '../notifications/notifications.service.js';
import { createFees } from '../service-fees/serviceFees.service.js';
import { findReferral, selectReferralPage, selectRewardTotals } from './referrals.queries.js';

function limitToOwnReferrals(actor, query) {
  return actor.isManager ? query : { ...query, referrerUserId: actor.userId };
}

export async function listReferrals({ db, actor }, { search, ...query }) {
  // `search` also matches phones and legal names, which it would reveal to a referrer one character at a time.
  const searchFilter = actor.isManager ? { search } : { nameSearch: search };
  const rows = await selectReferralPage(db, { ...limitToOwnReferrals(actor, query), ...searchFilter });
  return buildPage(rows, query.limit, referral => [referral.sequenceId]);
}

export function getRewardTotals({ db, actor }, query) {
  return selectRewardTotals(db, limitToOwnReferrals(actor, query));
}

export async function getReferral({ db }, referralId) {
  return requireRecord(await findReferral(db, referralId));
}

/** Turns an earned reward into a fee: a pay item, or a payment in the batch that has the referral's ID. */
export async function approveReward(context, referralId) {
  await context.db.acquireLock(`referral:${referralId}`);
  const { name, referrerUserId, referrerName, reward, rewardStatus, feeStatus } = await getReferral(
    context,
    referralId,
  );
  if (feeStatus) {
    throw new ConflictError('reward_already_approved');
  }
  if (rewardStatus !== 'earned') {
    throw new ConflictError('reward_not_earned');
  }
  if (referrerUserId === context.actor.userId && (await listOtherManagers(context)).length > 0) {
    throw new ForbiddenError('own_reward_approval');
  }

  await createFees(context, {
    batchId: referralId,
    kind: 'referral_reward',
    title: translateMessage(await getCompanyLanguage(context), 'reward_title', { name }),
    fees: [{ id: referralId, userId: referrerUserId, gross: reward }],
  });
  await recordAuditEntry(context, {
    action: 'reward_approved',
    recordType: 'referral',
    recordId: referralId,
    recordName: name,
    changes: describeChanges({}, { referrerName, reward }),
  });
  await createNotifications(context, [
    {
      userId: referrerUserId,
      kind: 'reward_approved',
      parameters: { name, reward },
      target: { screen: 'MyFees' },
    },
  ]);
  return getReferral(context, referralId);
}
