import { getYear } from '@lingban/domain/dates';
import { ConflictError } from '../../http/errors.js';
import { disburseBatch, getBatchSummary, retryPayment } from '../payments/payments.service.js';
import { getPayLine } from './payLines.service.js';
import { findStoredRun } from './payrollRuns.queries.js';
import { getPayrollRun } from './payrollRuns.service.js';

/**
 * Wages are taxed in the year in which they are paid, so a run's first payment must fall in the year of its
 * `payDate`. Any `paidDate` passes for a batch that is not a payroll run.
 */
export async function assertSameTaxYear(context, batchId, paidDate) {
  const run = await findStoredRun(context.db, batchId);
  const isOtherYear = run && getYear(run.payDate) !== getYear(paidDate);
  if (isOtherYear && !(await getBatchSummary(context, batchId)).isAttempted) {
    throw new ConflictError('payroll_tax_year_changed', run);
  }
}

export async function disbursePayrollRun(context, runId, { channel }) {
  await context.db.acquireLock('payroll');
  const run = await getPayrollRun(context, runId);
  // A run with nothing to transfer has been paid since its approval.
  if (run.status === 'paid' && run.payeeCount === 0) {
    return run;
  }
  if (!['approved', 'failed'].includes(run.status)) {
    throw new ConflictError(`payroll_run_is_${run.status}`);
  }
  await assertSameTaxYear(context, runId, context.today);
  await disburseBatch(context, runId, channel);
  return getPayrollRun(context, runId);
}

export async function retryPayLine(context, payLineId, { channel }) {
  const line = await getPayLine(context, payLineId);
  if (line.payStatus !== 'failed') {
    throw new ConflictError('pay_line_not_failed');
  }
  await assertSameTaxYear(context, line.runId, context.today);
  await retryPayment(context, payLineId, channel);
  return getPayLine(context, payLineId);
}
