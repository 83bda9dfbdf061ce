import { formatMonth } from '@lingban/domain/formatting';
import sql from 'sql-template-tag';

function buildPayrollRunTask({ kind, icon, status }) {
  return {
    kind,
    icon,
    statement: sql`
      SELECT id, kind, month, pay_date FROM payroll_run_statuses WHERE status = ${status} ORDER BY sequence_number
    `,
    formatName: (run, language) => formatMonth(run.month, language),
    getTarget: run => ({ screen: 'PayrollRun', params: { runId: run.id } }),
    listTarget: { screen: 'PayrollRuns' },
  };
}

export const payrollApprovalTask = buildPayrollRunTask({
  kind: 'payroll_approval',
  icon: 'credit-card',
  status: 'draft',
});

export const payrollDisbursementTask = buildPayrollRunTask({
  kind: 'payroll_disbursement',
  icon: 'send',
  status: 'approved',
});
