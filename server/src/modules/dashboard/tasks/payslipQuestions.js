import sql from 'sql-template-tag';

export const payslipQuestionsTask = {
  kind: 'payslip_questions',
  icon: 'help-circle',
  statement: sql`
    SELECT line.id, line.employee_name AS name, line.month
    FROM payslip_questions question
    JOIN approved_pay_lines line ON line.id = question.pay_line_id
    WHERE question.answer IS NULL
    ORDER BY question.asked_at
  `,
  getTarget: line => ({ screen: 'PayLine', params: { payLineId: line.id } }),
  listTarget: { screen: 'PayrollRuns' },
};
