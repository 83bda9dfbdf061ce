import { createNotifications } from '../notifications/notifications.service.js';
import { updatePaymentStatuses } from './payments.queries.js';

export function buildPaymentTarget(paymentId) {
  return { screen: 'PaymentDetail', params: { paymentId } };
}

/** Returns the status update for a payment whose attempt has just been created or opened. */
export function buildPendingUpdate({ paymentId, method, state }) {
  const isAwaitingExport = method === 'bank_file' && state === 'open';
  return { id: paymentId, status: 'pending', reasonCode: isAwaitingExport ? 'awaiting_export' : null };
}

/** Stores each `{ id, status, reasonCode?, reasonDetail?, paidAt? }`, and notifies the people who were paid. */
export async function setPaymentStatuses(context, updates) {
  const payments = await updatePaymentStatuses(context.db, updates);
  const notifications = payments
    .filter(payment => payment.status === 'sent')
    .map(({ id, employeeId, userId, title, amount }) => ({
      employeeId,
      userId,
      kind: 'payment_sent',
      parameters: { title, amount },
      target: buildPaymentTarget(id),
    }));
  if (notifications.length > 0) {
    await createNotifications(context, notifications);
  }
}
