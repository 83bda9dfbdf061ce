import sql from 'sql-template-tag';

// A fee of the company's own employee has no payment of its own: it is part of a pay line's gross.
const PAID_GIG_FEES = sql`
  SELECT to_char(payment.paid_at AT TIME ZONE 'Asia/Shanghai', 'YYYY-MM') AS month, fee.gross
  FROM service_fees fee
  JOIN payment_statuses payment ON payment.payment_id = fee.id
  WHERE fee.kind = 'gig_fee' AND payment.status = 'sent'
`;

/** Reads each run's stored summary, so the cost does not grow with the number of pay lines. */
export function selectRunCosts(db, months) {
  return db.queryRows(sql`
    SELECT month, kind AS run_kind, summary ->> 'grossTotal' AS wages,
      (summary ->> 'employerCostTotal')::numeric - (summary ->> 'grossTotal')::numeric AS employer_contributions
    FROM payroll_runs
    WHERE state = 'approved' AND month = ANY (${months})
  `);
}

export function selectGigCosts(db, months) {
  return db.queryRows(sql`
    SELECT month, sum(gross) AS gig_fees FROM (${PAID_GIG_FEES}) fee WHERE month = ANY (${months}) GROUP BY month
  `);
}

/** The rows of the most recent run come first, so a renamed department's first row has its latest name. */
export function selectLineCosts(db, months) {
  return db.queryRows(sql`
    SELECT department_id, department_name, worker_type,
      sum(gross) AS wages, sum(si_employer + hf_employer) AS employer_contributions
    FROM approved_pay_lines
    WHERE run_id IN (SELECT id FROM payroll_runs WHERE month = ANY (${months}))
    GROUP BY department_id, department_name, worker_type
    ORDER BY max(approval_number) DESC
  `);
}
