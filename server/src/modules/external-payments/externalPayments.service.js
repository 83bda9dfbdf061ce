import { toInstant } from '@lingban/domain/dates';
import { ValidationError } from '../../http/errors.js';
import { recordExternalPayments } from '../payments/payments.service.js';
import { assertSameTaxYear } from '../payroll-runs/runDisbursement.service.js';
import { recalculateWithholding } from '../service-fees/withholding.service.js';

/** `batchId` is a payroll run, a gig task or a referral reward. Each tax rule ignores the other kinds. */
export async function confirmExternalPayments(context, batchId, { paidDate = context.today, ...fields }) {
  if (paidDate > context.today) {
    throw new ValidationError('payment_date_in_future', {}, { field: 'paidDate' });
  }
  await assertSameTaxYear(context, batchId, paidDate);
  await recalculateWithholding(context, { batchId, feeIds: fields.paymentIds });
  const paidAt = paidDate === context.today ? context.now : toInstant(paidDate);
  return recordExternalPayments(context, { ...fields, batchId, paidAt });
}
