// Every function that changes payments holds the company's "payments" lock, and none of them calls a provider.
import { sumAmounts, toAmount } from '@lingban/domain/money';
import { METHOD_PROVIDERS } from '@lingban/domain/payments/channels';
import { decryptField, encryptField } from '../../db/encryption.js';
import { ConflictError, NotFoundError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import {
  insertAttempts,
  markAttemptsDue,
  selectOpenAttempts,
  updateAttemptStates,
} from './attempts.queries.js';
import { maskDestination, planPayments } from './destinations.js';
import { enqueueTransfers } from './enqueueTransfers.js';
import { describePaymentReason } from './paymentReasons.js';
import {
  deleteBatch,
  insertPayments,
  lockPayablePayments,
  replacePaymentRows,
  selectBatchSummary,
  selectPaymentPage,
  selectPaymentsByIds,
  updatePaymentChannel,
} from './payments.queries.js';
import { buildPendingUpdate, setPaymentStatuses } from './paymentStatuses.js';
import { buildConfirmationUrl } from './wechatConfirmations.service.js';

export { describePaymentReason };

function isPayee(actor, { employeeId, userId }) {
  return userId === actor?.userId || (employeeId !== null && employeeId === actor?.employeeId);
}

function buildPayment({ config, language, actor }, row) {
  const { method, accountEncrypted, bankName, transferNumber, reference, ...fields } = row;
  const { reasonDetail, confirmationCodeEncrypted, ...payment } = fields;
  const receipt = {
    method,
    account: maskDestination({ method, account: decryptField(config, accountEncrypted) }),
    bankName,
    transferNumber: METHOD_PROVIDERS[method] ? transferNumber : null,
    reference,
  };
  const canConfirm = payment.reasonCode === 'awaiting_payee' && isPayee(actor, payment);
  return {
    ...payment,
    reason: describePaymentReason(language, row),
    receipt: payment.status === 'sent' ? receipt : null,
    confirmationUrl: canConfirm
      ? buildConfirmationUrl(config, decryptField(config, confirmationCodeEncrypted))
      : null,
  };
}

/** Each payment is `{ id, amount }` with one of `employeeId`, `userId` and `partnerId`. The payee sees `title`. */
export async function createPayments({ db }, { batchId, title, payments }) {
  await insertPayments(db, { batchId, title, payments });
}

/** Sets the amount and payee of each of `payments`, as for createPayments, that has no attempt yet. */
export async function replacePayments({ db }, payments) {
  await db.acquireLock('payments');
  await replacePaymentRows(db, payments);
}

export async function listPaymentsByIds(context, paymentIds) {
  const rows = await selectPaymentsByIds(context.db, paymentIds);
  return rows.map(row => buildPayment(context, row));
}

export async function getPayment(context, paymentId) {
  const [payment] = await listPaymentsByIds(context, [paymentId]);
  return requireRecord(payment);
}

export async function getAccessiblePayment(context, paymentId) {
  const payment = await getPayment(context, paymentId);
  if (!context.actor.isManager && !isPayee(context.actor, payment)) {
    throw new NotFoundError();
  }
  return payment;
}

export async function listPayments(context, query) {
  const rows = await selectPaymentPage(context.db, query);
  return buildPage(
    rows.map(row => buildPayment(context, row)),
    query.limit,
    payment => [payment.id],
  );
}

export function getBatchSummary({ db }, batchId) {
  return selectBatchSummary(db, batchId);
}

async function lockPayments({ db }, filter) {
  await db.acquireLock('payments');
  const paymentIds = await lockPayablePayments(db, filter);
  if (paymentIds.length === 0 || paymentIds.length < new Set(filter.paymentIds).size) {
    throw new ConflictError('payment_not_payable');
  }
  return paymentIds;
}

function recordBatchAudit(context, action, { batchId, payments, ...details }) {
  const amount = toAmount(sumAmounts(payments.map(payment => payment.amount)));
  const payeeName = payments.length === 1 ? payments[0].payeeName : undefined;
  return recordAuditEntry(context, {
    action,
    recordType: 'payment_batch',
    recordId: batchId,
    recordName: payments[0].title,
    changes: describeChanges({}, { ...details, payeeName, paymentCount: payments.length, amount }),
  });
}

function buildAttempt(config, { id, payeeName, amount, destination }) {
  const { method, account, bankName } = destination;
  return {
    paymentId: id,
    method,
    payeeName,
    accountEncrypted: encryptField(config, account),
    bankName,
    amount,
  };
}

async function startPayments(context, { batchId, paymentIds: requestedIds }, channel) {
  const { db, config } = context;
  const paymentIds = await lockPayments(context, { batchId, paymentIds: requestedIds });
  const payments = await planPayments(context, { batchId, paymentIds }, channel);
  const routedPayments = payments.filter(payment => payment.destination.method);
  const blockedPayments = payments.filter(payment => !payment.destination.method);

  const attempts = await insertAttempts(
    db,
    routedPayments.map(payment => buildAttempt(config, payment)),
  );
  await updatePaymentChannel(db, paymentIds, channel);
  await setPaymentStatuses(context, [
    ...attempts.map(buildPendingUpdate),
    ...blockedPayments.map(({ id, destination }) => ({ id, status: 'failed', ...destination })),
  ]);
  await recordBatchAudit(context, 'payments_started', { batchId, payments, channel });
  await markAttemptsDue(
    db,
    routedPayments.map(payment => payment.id),
  );
  await enqueueTransfers(context);
}

/** Starts every payment of the batch that is unstarted or failed. */
export async function disburseBatch(context, batchId, channel) {
  await startPayments(context, { batchId }, channel);
  return getBatchSummary(context, batchId);
}

/** Retries a failed payment to the payee's current account, on `channel` or else on its last channel. */
export async function retryPayment(context, paymentId, channel) {
  const payment = await getPayment(context, paymentId);
  if (payment.status !== 'failed') {
    throw new ConflictError('payment_not_failed');
  }
  await startPayments(
    context,
    { batchId: payment.batchId, paymentIds: [paymentId] },
    channel ?? payment.channel,
  );
  return getPayment(context, paymentId);
}

async function closeRefusedAttempts({ db }, paymentIds) {
  const openAttempts = await selectOpenAttempts(db, paymentIds);
  const unresolvedAttempt = openAttempts.find(attempt => attempt.unansweredSendCount > 0);
  if (unresolvedAttempt) {
    throw new ConflictError('payment_unresolved', { name: unresolvedAttempt.payeeName });
  }
  await updateAttemptStates(
    db,
    openAttempts.map(attempt => attempt.id),
    'closed',
  );
}

/** Records `paymentIds`, or else every unstarted or failed payment of the batch, as paid outside the app. */
export async function recordExternalPayments(context, { batchId, paymentIds: requestedIds, note, paidAt }) {
  const { db } = context;
  const paymentIds = await lockPayments(context, { batchId, paymentIds: requestedIds });
  await closeRefusedAttempts(context, paymentIds);

  const payments = await selectPaymentsByIds(db, paymentIds);
  const attempts = await insertAttempts(
    db,
    payments.map(({ id, payeeName, amount }) => ({ paymentId: id, method: 'external', payeeName, amount })),
  );
  await updateAttemptStates(
    db,
    attempts.map(attempt => attempt.id),
    'succeeded',
    note,
  );
  await updatePaymentChannel(db, paymentIds, 'external');
  await setPaymentStatuses(
    context,
    paymentIds.map(id => ({ id, status: 'sent', paidAt })),
  );
  await recordBatchAudit(context, 'payments_recorded_external', { batchId, payments, note });
  return getBatchSummary(context, batchId);
}

/** Deletes the batch's payments, unless one was attempted, exported or recorded as paid. */
export async function cancelBatch({ db }, batchId) {
  await db.acquireLock('payments');
  const { isAttempted } = await selectBatchSummary(db, batchId);
  if (isAttempted) {
    throw new ConflictError('payment_batch_attempted');
  }
  await deleteBatch(db, batchId);
}
