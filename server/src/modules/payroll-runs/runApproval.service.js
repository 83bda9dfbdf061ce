import { getMonth } from '@lingban/domain/dates';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { translateMessage } from '../../i18n/translate.js';
import { describeChanges } from '../audit/audit.service.js';
import { getCompanyLanguage } from '../companies/companies.service.js';
import { createNotifications } from '../notifications/notifications.service.js';
import { cancelBatch, createPayments, getBatchSummary } from '../payments/payments.service.js';
import {
  clearInvalidations,
  invalidateRunMonths,
} from '../payroll-invalidations/payrollInvalidations.service.js';
import { selectLineTransfers } from './payLines.queries.js';
import {
  findOutOfOrderRun,
  findStoredRun,
  markRunApproved,
  markRunVoided,
  selectApprovedRuns,
} from './payrollRuns.queries.js';
import { getPayrollRun, lockDraft, recordRunAuditEntry } from './payrollRuns.service.js';
import { storeCalculation, verifyCalculation } from './runCalculation.service.js';

async function assertTaxMonthOrder(db, run) {
  const otherRun = await findOutOfOrderRun(db, getMonth(run.payDate));
  if (otherRun) {
    throw new ConflictError(
      otherRun.state === 'draft' ? 'payroll_earlier_draft' : 'payroll_later_run_approved',
      otherRun,
    );
  }
}

async function publishLines(context, { id: runId, month }) {
  const lines = await selectLineTransfers(context.db, runId);
  await createPayments(context, {
    batchId: runId,
    title: translateMessage(await getCompanyLanguage(context), 'payroll_payment_title', { month }),
    payments: lines.filter(line => Number(line.amount) > 0),
  });
  await createNotifications(
    context,
    lines.map(({ id, employeeId }) => ({
      employeeId,
      kind: 'payslip_ready',
      parameters: { month },
      target: { screen: 'Payslip', params: { payslipId: id } },
    })),
  );
}

export async function approvePayrollRun(context, runId, { revision }) {
  const run = await lockDraft(context, runId, revision);
  await assertTaxMonthOrder(context.db, run);

  const { isCurrent, invalidations } = await verifyCalculation(context, run);
  if (!isCurrent) {
    await storeCalculation(context, run);
    // The refusal commits, so that HR sees the new figures.
    throw new ConflictError('payroll_run_changed', {}, { shouldCommit: true });
  }
  const { blockers, transferTotal } = await getPayrollRun(context, runId);
  if (blockers.length > 0) {
    throw new ConflictError('payroll_run_blocked', blockers[0]);
  }

  await markRunApproved(context.db, runId);
  await publishLines(context, run);
  await clearInvalidations(context, invalidations);
  await recordRunAuditEntry(context, 'payroll_run_approved', run, describeChanges({}, { transferTotal }));
  return getPayrollRun(context, runId);
}

async function isLatestApprovedRun(db, runId) {
  return (await selectApprovedRuns(db)).at(-1)?.id === runId;
}

export async function isRunVoidable(context, runId) {
  return (
    (await isLatestApprovedRun(context.db, runId)) && !(await getBatchSummary(context, runId)).isAttempted
  );
}

/** Only the latest approved run can be voided, because each later run's tax and back pay depend on it. */
export async function voidPayrollRun(context, runId, { reason }) {
  const { db } = context;
  await db.acquireLock('payroll');
  const run = requireRecord(await findStoredRun(db, runId));
  if (!(await isLatestApprovedRun(db, runId))) {
    throw new ConflictError('payroll_run_not_latest');
  }
  await cancelBatch(context, runId);
  await invalidateRunMonths(context, runId);
  await markRunVoided(db, runId, reason);
  await createNotifications(
    context,
    (await selectLineTransfers(db, runId)).map(({ employeeId }) => ({
      employeeId,
      kind: 'payslip_voided',
      parameters: { month: run.month },
      target: { screen: 'Payslips' },
    })),
  );
  await recordRunAuditEntry(context, 'payroll_run_voided', run, describeChanges({}, { reason }));
  return getPayrollRun(context, runId);
}
