// Stores the actions that @lingban/domain/payments/attemptActions decides.
import { notifyManagers } from '../notifications/notifications.service.js';
import {
  deleteQueuedAttempt,
  lockAttempt,
  openQueuedAttempt,
  updateAttempt,
  updateAttemptBeforeSend,
} from './attempts.queries.js';
import { buildPaymentTarget, buildPendingUpdate, setPaymentStatuses } from './paymentStatuses.js';
import { requestPayeeConfirmation } from './wechatConfirmations.service.js';

function setStatus(context, attempt, status, { reasonCode, providerCode } = {}) {
  return setPaymentStatuses(context, [
    { id: attempt.paymentId, status, reasonCode, reasonDetail: providerCode },
  ]);
}

async function succeedAttempt(context, attempt, { reference }) {
  await updateAttempt(context.db, { ...attempt, state: 'succeeded', reference });
  await deleteQueuedAttempt(context.db, attempt.paymentId);
  await setStatus(context, attempt, 'sent');
}

async function acceptAttempt(context, attempt, { isAwaitingPayee, packageInfo }) {
  await updateAttempt(context.db, { ...attempt, isAccepted: true });
  await deleteQueuedAttempt(context.db, attempt.paymentId);
  if (packageInfo && !attempt.wechatPackageInfo) {
    await requestPayeeConfirmation(context, attempt, packageInfo);
  }
  const canPayeeConfirm = isAwaitingPayee && (packageInfo || attempt.wechatPackageInfo);
  await setStatus(context, attempt, 'pending', {
    reasonCode: canPayeeConfirm ? 'awaiting_payee' : 'processing',
  });
}

async function failAttempt(context, attempt, result) {
  await updateAttempt(context.db, { ...attempt, isAccepted: false });
  await deleteQueuedAttempt(context.db, attempt.paymentId);
  await setStatus(context, attempt, 'failed', {
    reasonCode: result.reasonCode ?? 'no_response',
    providerCode: result.providerCode ?? attempt.reasonDetail,
  });
}

async function closeAttempt(context, attempt, result) {
  await updateAttempt(context.db, { ...attempt, state: 'closed' });
  const nextAttempt = await openQueuedAttempt(context.db, attempt.paymentId);
  if (nextAttempt) {
    await setPaymentStatuses(context, [buildPendingUpdate(nextAttempt)]);
  } else {
    await setStatus(context, attempt, 'failed', result);
  }
}

async function returnAttempt(context, attempt, result) {
  await closeAttempt(context, attempt, result);
  await notifyManagers(context, {
    kind: 'payment_returned',
    parameters: { name: attempt.payeeName, title: attempt.title, amount: attempt.amount },
    target: buildPaymentTarget(attempt.paymentId),
  });
}

function expireSends(context, attempt) {
  return updateAttempt(context.db, { ...attempt, unansweredSendCount: 0 });
}

async function recordWaitReason(context, attempt, { providerCode }) {
  if (attempt.paymentStatus === 'pending' && !attempt.isAccepted) {
    const reasonCode = attempt.retry ? 'verifying_earlier_transfer' : 'outcome_unknown';
    await setStatus(context, attempt, 'pending', { reasonCode, providerCode });
  }
}

const TRANSITIONS = {
  succeed: succeedAttempt,
  accept: acceptAttempt,
  fail: failAttempt,
  close: closeAttempt,
  return: returnAttempt,
  expire: expireSends,
  wait: recordWaitReason,
};

/**
 * `attempt` is the state on which `action` was decided. If another process or a retry has changed the attempt
 * since, the action is discarded and the next reconciliation decides again. A success holds in any open state.
 */
export async function applyAttemptAction(context, attempt, action, result) {
  const { state, revision } = await lockAttempt(context.db, attempt);
  if (revision === attempt.revision || (action === 'succeed' && state === 'open')) {
    await TRANSITIONS[action](context, attempt, result);
  } else if (action === 'succeed' && state === 'closed') {
    throw new Error(`Provider reports transferNumber ${attempt.transferNumber} as paid after it was closed`);
  }
}

/** Returns the attempt with its send recorded, or null if it has changed since it was read and must not be sent. */
export async function recordSend(context, attempt) {
  await lockAttempt(context.db, attempt);
  const changes = await updateAttemptBeforeSend(context.db, attempt);
  if (!changes) {
    return null;
  }
  if (attempt.retry) {
    await deleteQueuedAttempt(context.db, attempt.paymentId);
  }
  return { ...attempt, ...changes, retry: null };
}
