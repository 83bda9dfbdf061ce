-- Up Migration
-- HR's decision that an employee has passed the probation of a contract.
CREATE TABLE probation_confirmations (
  company_id uuid NOT NULL,
  document_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  PRIMARY KEY (company_id, document_id),
  FOREIGN KEY (company_id, document_id) REFERENCES documents,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees
);
CALL enable_tenant_isolation('probation_confirmations');

-- Alerts are calculated from these indexes.
CREATE INDEX ON documents (company_id, employee_id) INCLUDE (term_start, term_end)
  WHERE kind = 'contract' AND status = 'signed';
CREATE INDEX ON documents (company_id, probation_end) WHERE probation_end IS NOT NULL;
CREATE INDEX ON employment_periods (company_id, employee_id, exit_date) WHERE NOT is_latest;
-- 660 is DAILY_WORK_LIMIT_MIN.
CREATE INDEX ON attendance_days (company_id, date) WHERE greatest(worked_min, scheduled_min) > 660;
CREATE INDEX ON attendance_days (company_id, date) WHERE period_end - period_start < 31;

-- The signed contracts of each employee's latest employment.
CREATE VIEW current_contracts WITH (security_invoker = true) AS
SELECT company_id, id, employee_id, term_end, probation_end
FROM documents
WHERE kind = 'contract' AND status = 'signed'
  AND NOT EXISTS (
    SELECT FROM employment_periods
    WHERE employee_id = documents.employee_id AND NOT is_latest AND exit_date >= documents.term_start
  );
