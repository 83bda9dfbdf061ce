-- Up Migration
-- What has been prepared for the exit that ends an employment period.
CREATE TABLE exits (
  company_id uuid NOT NULL,
  employment_period_id uuid NOT NULL,
  -- When the current last day was recorded.
  recorded_at timestamptz NOT NULL DEFAULT business_now(),
  -- The inputs, calculation and amounts of severance and unused leave. NULL until HR confirms them.
  settlement jsonb,
  -- Set when a calculation on or after the last day found nothing that approved runs do not hold.
  is_pay_covered boolean NOT NULL DEFAULT false,
  certificate_id uuid,
  -- Set when HR has handled the remaining steps outside the app.
  is_closed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, employment_period_id),
  FOREIGN KEY (company_id, employment_period_id) REFERENCES employment_periods,
  FOREIGN KEY (company_id, certificate_id) REFERENCES documents ON DELETE SET NULL (certificate_id)
);
CREATE INDEX ON exits (company_id, certificate_id);
CALL enable_tenant_isolation('exits');

-- `stage` is the first step that is still open.
CREATE VIEW exit_statuses WITH (security_invoker = true) AS
SELECT exits.company_id, exits.employment_period_id, employment.employee_id, employment.exit_date,
  employment.exit_reason, exits.recorded_at, exits.settlement, exits.is_closed,
  exits.is_pay_covered, exits.certificate_id, certificate.status AS certificate_status, final_line.run_id AS final_run_id,
  CASE
    WHEN exits.is_closed OR employees.payroll_treatment = 'excluded' THEN 'complete'
    WHEN exits.settlement IS NULL THEN 'settlement'
    WHEN NOT coalesce(final_line.is_sent, exits.is_pay_covered)
      OR EXISTS (
        SELECT FROM pay_item_statuses
        WHERE status <> 'paid' AND source_reference IN (
          'exit_severance:' || exits.employment_period_id, 'exit_unused_leave:' || exits.employment_period_id
        )
      )
      THEN 'final_pay'
    WHEN certificate.status IN ('sent', 'signed') THEN 'complete'
    ELSE 'certificate'
  END AS stage
FROM exits
JOIN employment_statuses employment ON employment.employment_period_id = exits.employment_period_id
JOIN employees ON employees.id = employment.employee_id
LEFT JOIN documents certificate ON certificate.id = exits.certificate_id
LEFT JOIN LATERAL (
  SELECT pay_basis
  FROM pay_rates
  WHERE employee_id = employment.employee_id AND effective_from <= employment.exit_date
  ORDER BY effective_from DESC
  LIMIT 1
) pay_rate ON true
-- A line is final if its run knew the last day. Daily and hourly pay omit days still to come.
LEFT JOIN LATERAL (
  SELECT line.run_id, coalesce(payment.status, 'sent') = 'sent' AS is_sent
  FROM approved_pay_lines line
  JOIN payroll_runs run ON run.id = line.run_id
  LEFT JOIN payment_statuses payment ON payment.payment_id = line.id
  WHERE line.employee_id = employment.employee_id AND (
    exits.is_pay_covered
    OR line.through_date >= employment.exit_date AND run.approved_at >= exits.recorded_at
      AND (pay_rate.pay_basis = 'monthly' OR run.approved_at AT TIME ZONE 'Asia/Shanghai' >= employment.exit_date)
  )
  ORDER BY line.approval_number DESC
  LIMIT 1
) final_line ON true;
