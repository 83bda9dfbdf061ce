import { indexBy } from '@lingban/domain/collections';
import { getMonth } from '@lingban/domain/dates';
import { ConflictError, NotFoundError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { createSourcedPayItems } from '../pay-items/payItems.service.js';
import {
  cancelBatch,
  createPayments,
  disburseBatch,
  getBatchSummary,
  retryPayment,
} from '../payments/payments.service.js';
import {
  deleteBatchFees,
  findFeeBatchId,
  insertFees,
  selectBatchTotals,
  selectEarners,
  selectFees,
} from './serviceFees.queries.js';
import { recalculateWithholding } from './withholding.service.js';

// The limit of WeChat Pay's transfer_remark.
const MAX_PAYMENT_TITLE_LENGTH = 32;

async function assignMethods(db, fees, month) {
  const earners = await selectEarners(
    db,
    fees.map(fee => fee.userId),
    month,
  );
  const earnersByUserId = indexBy(earners, earner => earner.userId);
  return fees.map(fee => {
    if (fee.partnerId) {
      return { ...fee, method: 'partner' };
    }
    const { employeeId, isOnPayroll } = earnersByUserId.get(fee.userId);
    return { ...fee, employeeId, method: isOnPayroll ? 'payroll' : 'individual' };
  });
}

/**
 * Records each `{ id, gross, userId | partnerId }` of `fees`, once per `id`. An employee on the payroll gets a
 * pay item, and anyone else a payment that waits for the batch's disbursement.
 */
export async function createFees(context, { batchId, kind, title, fees }) {
  const { db, today } = context;
  const month = getMonth(today);
  const newFees = await insertFees(db, {
    batchId,
    kind,
    title,
    month,
    fees: await assignMethods(db, fees, month),
  });
  const payItems = newFees
    .filter(fee => fee.method === 'payroll')
    .map(({ id, employeeId, gross }) => ({
      employeeId,
      kind,
      name: title,
      amount: gross,
      sourceReference: `service_fee:${id}`,
    }));
  const payments = newFees
    .filter(fee => fee.method !== 'payroll')
    .map(({ id, userId, partnerId, gross }) => ({ id, userId, partnerId, amount: gross }));
  await createSourcedPayItems(context, payItems);
  await createPayments(context, {
    batchId,
    title: [...title].slice(0, MAX_PAYMENT_TITLE_LENGTH).join(''),
    payments,
  });
  await recalculateWithholding(context, { batchId });
}

export async function deletePartnerFee(context, batchId) {
  if ((await getBatchSummary(context, batchId)).isAttempted) {
    throw new ConflictError('partner_fee_attempted');
  }
  await cancelBatch(context, batchId);
  await deleteBatchFees(context.db, batchId);
}

export function getFeeTotals({ db }, batchId) {
  return selectBatchTotals(db, batchId);
}

export async function listFees({ db, actor }, query) {
  const rows = await selectFees(db, actor.isManager ? query : { ...query, userId: actor.userId });
  return buildPage(rows, query.limit, fee => [fee.sequenceId]);
}

export async function recalculateFeeBatch(context, batchId) {
  await recalculateWithholding(context, { batchId });
  const totals = await getFeeTotals(context, batchId);
  if (totals.feeCount === 0) {
    throw new NotFoundError();
  }
  return totals;
}

/** A batch whose fees all went to payroll has nothing to transfer, which is not an error. */
export async function disburseFees(context, batchId, channel) {
  const totals = await recalculateFeeBatch(context, batchId);
  if (totals.transferCount > 0) {
    await disburseBatch(context, batchId, channel);
  }
  return totals;
}

export async function retryFee(context, feeId, channel) {
  const batchId = requireRecord(await findFeeBatchId(context.db, feeId));
  await recalculateWithholding(context, { batchId, feeIds: [feeId] });
  return retryPayment(context, feeId, channel);
}
