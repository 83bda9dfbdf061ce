import { getNextReviewDate, listRetainedData, RETENTION_CATEGORIES } from '@lingban/domain/privacy/retention';
import { ConflictError } from '../../http/errors.js';
import { translateMessage } from '../../i18n/translate.js';
import { recordAuditEntry } from '../audit/audit.service.js';
import { getCompany } from '../companies/companies.service.js';
import { deletePersonalExports } from '../data-exports/dataExports.service.js';
import { eraseAccount, eraseCategory } from '../erasure/erasure.service.js';
import { notifyManagers } from '../notifications/notifications.service.js';
import { consumeOneTimeCode, sendOneTimeCode } from '../one-time-codes/oneTimeCodes.service.js';
import { enqueueSmsMessages } from '../sms/sms.service.js';
import { getUser, hasOtherAdmin, revokeUserAccess } from '../users/users.service.js';
import {
  deactivateCompany,
  detachReturnedEmployees,
  findClosureConditions,
  insertClosure,
  selectDueClosures,
  updateReviewDates,
} from './accountClosures.queries.js';
import { selectRetentionFacts } from './retentionFacts.queries.js';

/** A WeChat transfer needs the user. HR can enter an employee's account later, but not a payee profile. */
function canBePaidAfterClosing({ employeeId }, conditions) {
  if ((!employeeId || conditions.hasUnsentFee) && !conditions.hasPayeeAccount) {
    return false;
  }
  return !employeeId || !conditions.hasWechatLink || conditions.hasEmployeeAccount;
}

function findRefusalCode(actor, { isLastAdmin, isPayExpected, conditions }) {
  if (isLastAdmin) {
    return conditions.isCompanyInUse ? 'closure_last_admin' : null;
  }
  return isPayExpected && !canBePaidAfterClosing(actor, conditions)
    ? 'closure_payout_account_required'
    : null;
}

/** Returns what closing the actor's account would keep, and the `refusal` if it cannot be closed. */
export async function previewClosure(context) {
  const { db, actor, language, today } = context;
  const isLastAdmin = !(await hasOtherAdmin(context, actor.userId));
  const [facts] = await selectRetentionFacts(db, [actor]);
  const isPayExpected = facts.isEmployed || facts.isPayOwed;
  const conditions = await findClosureConditions(db, actor);
  const code = findRefusalCode(actor, { isLastAdmin, isPayExpected, conditions });
  return {
    refusal: code && { code, message: translateMessage(language, code) },
    isLastAdmin,
    isPayExpected,
    retainedData: listRetainedData(facts, today),
  };
}

async function requireClosable(context) {
  const preview = await previewClosure(context);
  if (preview.refusal) {
    throw new ConflictError(preview.refusal.code);
  }
  return preview;
}

function buildCodeRequest({ actor }) {
  return { phone: actor.phone, purpose: `account_closure:${actor.userId}` };
}

export async function sendClosureCode(context) {
  await requireClosable(context);
  await sendOneTimeCode(context, { ...buildCodeRequest(context), messageKey: 'sms_closure_code' });
}

/** Erases each category that no period protects today, and returns each account's `retainedData`. */
async function applyRetention(context, accounts) {
  const { db, today } = context;
  const reviews = (await selectRetentionFacts(db, accounts)).map(({ userId, employeeId, ...facts }) => {
    const retainedData = listRetainedData(facts, today);
    return { userId, employeeId, retainedData, reviewDate: getNextReviewDate(retainedData, today) };
  });
  for (const category of RETENTION_CATEGORIES) {
    const expiredReviews = reviews.filter(review =>
      review.retainedData.every(data => data.category !== category),
    );
    await eraseCategory(context, category, expiredReviews);
  }
  await updateReviewDates(db, reviews);
  return reviews;
}

async function announceClosure(context, user, { isPayExpected, retainedData }) {
  const { id: recordId, employeeId, phone } = user;
  await recordAuditEntry(context, { action: 'account_closed', recordType: 'user', recordId, employeeId });
  if (isPayExpected && employeeId) {
    await notifyManagers(context, {
      kind: 'account_closed',
      parameters: { name: user.name },
      target: { screen: 'EmployeeProfile', params: { employeeId } },
    });
  }
  const receipt = { companyName: (await getCompany(context)).name, retainedData };
  await enqueueSmsMessages(context, [{ phone, messageKey: 'sms_account_closed', parameters: receipt }]);
  return receipt;
}

/** Closes the actor's account in the current company, and returns `{ companyName, retainedData }`. */
export async function closeAccount(context, { code }) {
  const { db, actor } = context;
  await consumeOneTimeCode(context, { ...buildCodeRequest(context), code });
  // A rehire must not commit between reading the facts and erasing.
  await db.acquireLock('employees');
  const { isLastAdmin, isPayExpected } = await requireClosable(context);
  const user = await getUser(context, actor.userId);

  await revokeUserAccess(context, user.id);
  if (isLastAdmin) {
    await deactivateCompany(db);
  }
  await deletePersonalExports(context, user.id);
  await eraseAccount(context, actor);
  await insertClosure(db, actor);
  const [{ retainedData }] = await applyRetention(context, [actor]);
  return announceClosure(context, user, { isPayExpected, retainedData });
}

export async function eraseExpiredRecords(context) {
  await context.db.acquireLock('employees');
  await detachReturnedEmployees(context.db);
  const accounts = await selectDueClosures(context.db);
  if (accounts.length > 0) {
    await applyRetention(context, accounts);
  }
}
