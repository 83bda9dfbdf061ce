import sql from 'sql-template-tag';

export const failedPaymentsTask = {
  kind: 'failed_payments',
  icon: 'alert-circle',
  statement: sql`
    SELECT line.id, line.employee_name AS name, line.run_id, line.month, line.transfer_amount
    FROM payment_statuses payment
    JOIN pay_lines line ON line.id = payment.payment_id
    WHERE payment.status = 'failed'
    ORDER BY line.month, line.name_pinyin
  `,
  getTarget: line => ({ screen: 'PayrollRun', params: { runId: line.runId } }),
  listTarget: { screen: 'PayrollRuns' },
};
