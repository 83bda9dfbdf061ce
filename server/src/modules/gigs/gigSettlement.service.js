import { ConflictError, requireRecord, ValidationError } from '../../http/errors.js';
import { describeChanges } from '../audit/audit.service.js';
import { allocateInvoice } from '../invoices/invoices.service.js';
import { disburseFees, getFeeTotals } from '../service-fees/serviceFees.service.js';
import { lockUnsettledTask, recordTaskChange, refreshTask } from './gigRecords.js';
import { applyDecision } from './gigReviews.service.js';
import { lockTaskRow, markTaskSettled } from './gigTasks.queries.js';
import { getGigTask } from './gigTasks.service.js';

function assertPartnerNamed({ mode, partnerId }) {
  if (mode === 'subcontract' && !partnerId) {
    throw new ConflictError('gig_partner_required');
  }
}

/** A settled task can be disbursed too, because a bank can return a transfer later. */
export async function disburseGigTask(context, taskId, channel) {
  assertPartnerNamed(requireRecord(await lockTaskRow(context.db, taskId)));
  const { feeCount } = await getFeeTotals(context, taskId);
  if (feeCount === 0) {
    throw new ConflictError('gig_task_not_accepted');
  }
  await disburseFees(context, taskId, channel);
  return getGigTask(context, taskId);
}

/** Moves no money. The invoice covers the fees before tax, except those that are paid as wages. */
export async function settleGigTask(context, taskId, invoiceFields) {
  const task = await lockUnsettledTask(context, taskId);
  if (task.status !== 'accepted') {
    throw new ConflictError('gig_task_not_accepted');
  }
  if (!invoiceFields.invoiceNo) {
    throw new ValidationError('invoice_number_required', {}, { field: 'invoiceNo' });
  }
  assertPartnerNamed(task);
  const { unpaidCount, invoiceableAmount } = await getFeeTotals(context, taskId);
  if (unpaidCount > 0) {
    throw new ConflictError('gig_fees_unpaid', { unpaidCount });
  }

  const { id: invoiceId, invoiceNo } = await allocateInvoice(context, invoiceFields, invoiceableAmount);
  await applyDecision(context, task, {}, { status: 'removed' });
  await refreshTask(context, task);
  await markTaskSettled(context.db, taskId, invoiceId);
  await recordTaskChange(context, 'gig_task_settled', task, describeChanges({}, { invoiceNo }));
  return getGigTask(context, taskId);
}
