import { getMonth } from '@lingban/domain/dates';
import { applyWithholding } from '@lingban/domain/gigs/withholding';
import { replacePayments } from '../payments/payments.service.js';
import { selectUnattemptedFees, selectWithheldTotals, updateFeeTaxes } from './withholding.queries.js';

function buildPayment({ id, net, usesPayeeProfile, userId, employeeId }) {
  return usesPayeeProfile ? { id, amount: net, userId } : { id, amount: net, employeeId };
}

/**
 * Calculates the tax of the fees of `{ batchId, feeIds? }` as if they were paid now, unless they have a payment
 * attempt. Attempts are created under the same lock, so concurrent disbursements each include the other's fees.
 */
export async function recalculateWithholding(context, filter) {
  const { db, today } = context;
  const month = getMonth(today);
  await db.acquireLock('payments');
  const fees = await selectUnattemptedFees(db, filter);
  const taxpayerKeys = fees.map(fee => fee.taxpayerKey);
  const taxedFees = applyWithholding(fees, await selectWithheldTotals(db, month, taxpayerKeys));
  await updateFeeTaxes(db, month, taxedFees);
  await replacePayments(context, taxedFees.map(buildPayment));
}
