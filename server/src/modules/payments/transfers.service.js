// The only code that sends money. It runs in jobs, and holds no transaction while it waits for a provider.
import { decideAfterQuery, decideAfterSend, isProviderAnswer } from '@lingban/domain/payments/attemptActions';
import { METHOD_PROVIDERS } from '@lingban/domain/payments/channels';
import { decryptField } from '../../db/encryption.js';
import { runInCompany } from '../../db/transaction.js';
import { claimDueAttempts, markUnresolvedAttemptsDue } from './attempts.queries.js';
import { applyAttemptAction, recordSend } from './attemptTransitions.js';
import { enqueueTransfers } from './enqueueTransfers.js';
import { findMerchant } from './merchantAccounts.service.js';

// A job ends after this many attempts, so that a large payroll does not delay other companies' jobs.
const ATTEMPTS_PER_JOB = 100;
const CONCURRENT_REQUEST_COUNT = 8;
// WeChat Pay's limit for a remark, which is lower than Alipay's.
const MAX_TITLE_LENGTH = 32;

const NO_CREDENTIALS_RESULT = { outcome: 'refused', reasonCode: 'credentials_invalid' };

/** Also resumes the attempts that a terminated process had claimed. */
export async function reconcilePayments(context) {
  if ((await markUnresolvedAttemptsDue(context.db)) > 0) {
    await enqueueTransfers(context);
  }
}

function classifyRetry(config, attempt) {
  const { queuedAttempt } = attempt;
  if (!queuedAttempt) {
    return null;
  }
  const isSameDestination =
    ['method', 'payeeName', 'bankName'].every(field => queuedAttempt[field] === attempt[field]) &&
    decryptField(config, queuedAttempt.accountEncrypted) === decryptField(config, attempt.accountEncrypted);
  return isSameDestination ? 'same_destination' : 'new_destination';
}

function buildTransfer(
  config,
  { transferNumber, method, accountEncrypted, payeeName, bankName, isCorporate, amount, title },
) {
  return {
    transferNumber,
    method,
    account: decryptField(config, accountEncrypted),
    payeeName,
    bankName,
    isCorporate,
    amount,
    title: [...title].slice(0, MAX_TITLE_LENGTH).join(''),
  };
}

/** Returns the claimed attempts, each with its `transfer` and its provider's `client`, if that has credentials. */
async function claimAttempts(context) {
  const { db, config, paymentChannels } = context;
  const attempts = await claimDueAttempts(db, ATTEMPTS_PER_JOB);
  const clients = {};
  for (const provider of new Set(attempts.map(attempt => METHOD_PROVIDERS[attempt.method]))) {
    const merchant = await findMerchant(context, provider);
    clients[provider] = merchant && (await paymentChannels[provider].createClient(merchant));
  }
  return attempts.map(attempt => ({
    ...attempt,
    retry: classifyRetry(config, attempt),
    transfer: buildTransfer(config, attempt),
    client: clients[METHOD_PROVIDERS[attempt.method]],
  }));
}

async function sendAttempt(runTransaction, claimedAttempt) {
  const attempt = await runTransaction(context => recordSend(context, claimedAttempt));
  if (!attempt) {
    return;
  }
  const result = await attempt.client.sendTransfer(attempt.transfer);
  if (isProviderAnswer(result)) {
    attempt.unansweredSendCount -= 1;
  }
  await runTransaction(context =>
    applyAttemptAction(context, attempt, decideAfterSend(attempt, result), result),
  );
}

async function queryAttempt(runTransaction, attempt) {
  const result = attempt.client
    ? await attempt.client.queryTransfer(attempt.transfer)
    : NO_CREDENTIALS_RESULT;
  const action = decideAfterQuery(attempt, result, attempt.lastCheckedAt);
  if (action === 'send') {
    await sendAttempt(runTransaction, attempt);
  } else {
    await runTransaction(context => applyAttemptAction(context, attempt, action, result));
  }
}

export async function processTransfers(dependencies, { companyId }) {
  const runTransaction = callback => runInCompany(dependencies, companyId, callback);
  const remainingAttempts = await runTransaction(claimAttempts);
  if (remainingAttempts.length === 0) {
    return;
  }

  async function processRemainingAttempts() {
    while (remainingAttempts.length > 0) {
      const attempt = remainingAttempts.shift();
      const processAttempt = attempt.lastSentAt ? queryAttempt : sendAttempt;
      await processAttempt(runTransaction, attempt).catch(error =>
        dependencies.logger.error(
          { err: error, attemptId: attempt.id },
          'Attempt is left to reconcile-payments',
        ),
      );
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, processRemainingAttempts));
  await runTransaction(enqueueTransfers);
}
