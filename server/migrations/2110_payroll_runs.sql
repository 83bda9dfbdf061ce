-- Up Migration
CREATE TABLE payroll_runs (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('regular', 'off_cycle')),
  month text NOT NULL,
  through_date date NOT NULL,
  employee_ids uuid[] CHECK ((employee_ids IS NOT NULL) = (kind = 'off_cycle')),
  pay_date date NOT NULL,
  -- The status of an approved run follows from its payments: see payroll_run_statuses.
  state text NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'approved', 'voided')),
  -- Increases whenever a calculation gives another fingerprint, which is a hash of all the lines.
  revision integer NOT NULL DEFAULT 0,
  fingerprint text,
  summary jsonb,
  -- Maps an employee ID to the negative net that HR has confirmed.
  confirmed_nets jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT business_now(),
  approval_number integer CHECK ((approval_number IS NULL) = (state = 'draft')),
  approved_at timestamptz,
  void_reason text CHECK ((void_reason IS NOT NULL) = (state = 'voided')),
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, approval_number)
);
CREATE UNIQUE INDEX ON payroll_runs (company_id, month) WHERE kind = 'regular' AND state <> 'voided';
CREATE TRIGGER payroll_runs_approved_immutable
  BEFORE UPDATE OF kind, month, through_date, pay_date, revision, summary, approval_number OR DELETE ON payroll_runs
  FOR EACH ROW WHEN (OLD.state <> 'draft') EXECUTE FUNCTION reject_change();
CREATE TRIGGER payroll_runs_state_irreversible BEFORE UPDATE OF state ON payroll_runs
  FOR EACH ROW WHEN (NEW.state = 'draft' OR OLD.state = 'voided') EXECUTE FUNCTION reject_change();
CALL enable_tenant_isolation('payroll_runs');

CREATE TABLE pay_lines (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  run_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  -- Copied from the run, so that year-to-date totals need no join.
  month text COLLATE "C" NOT NULL,
  tax_month text COLLATE "C" NOT NULL,

  gross numeric(14, 2) NOT NULL CHECK (gross = wage_income + annual_bonus + severance),
  overtime_pay numeric(14, 2) NOT NULL,
  pay_item_total numeric(14, 2) NOT NULL,
  wage_income numeric(14, 2) NOT NULL,
  annual_bonus numeric(14, 2) NOT NULL,
  severance numeric(14, 2) NOT NULL,
  si_employee numeric(14, 2) NOT NULL,
  hf_employee numeric(14, 2) NOT NULL,
  si_employer numeric(14, 2) NOT NULL,
  hf_employer numeric(14, 2) NOT NULL,
  tax numeric(14, 2) NOT NULL CHECK (tax = wage_tax + annual_bonus_tax + severance_tax),
  wage_tax numeric(14, 2) NOT NULL,
  annual_bonus_tax numeric(14, 2) NOT NULL,
  severance_tax numeric(14, 2) NOT NULL,
  ytd_taxable numeric(14, 2) NOT NULL,
  net numeric(14, 2) NOT NULL CHECK (net = gross - si_employee - hf_employee - tax),
  after_tax_total numeric(14, 2) NOT NULL,
  carried_in numeric(14, 2) NOT NULL,
  carried_forward numeric(14, 2) NOT NULL,
  transfer_amount numeric(14, 2) NOT NULL
    CHECK (transfer_amount >= 0 AND transfer_amount = net + after_tax_total + carried_in - carried_forward),
  previous_gross numeric(14, 2),

  -- The employee at the time of the run. The department has no foreign key, because it may be deleted.
  employee_name text NOT NULL,
  name_pinyin text COLLATE "C" NOT NULL,
  department_id uuid,
  department_name text,
  worker_type text NOT NULL,
  tax_city text NOT NULL,

  blockers text[] NOT NULL,
  flags text[] NOT NULL,
  city_without_rates text,
  -- The months and pay items that `breakdown` holds.
  item_months text[] NOT NULL,
  pay_item_ids uuid[] NOT NULL,
  -- { months: [{ month, throughDate, items }], taxes }. Always read whole, so json is cheaper than jsonb.
  breakdown json NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, employee_id, run_id),
  FOREIGN KEY (company_id, run_id) REFERENCES payroll_runs ON DELETE CASCADE,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees
);
CREATE INDEX ON pay_lines (company_id, run_id, name_pinyin, id);
CALL enable_tenant_isolation('pay_lines');

CREATE FUNCTION reject_approved_line_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (
    SELECT FROM payroll_runs WHERE state <> 'draft' AND id = ANY (ARRAY(SELECT DISTINCT run_id FROM changed_lines))
  ) THEN
    RAISE EXCEPTION '% on pay_lines is rejected: the lines of an approved run are immutable', TG_OP;
  END IF;
  RETURN NULL;
END $$;

-- A recalculation replaces a draft's lines, so no line is ever updated.
CREATE TRIGGER pay_lines_immutable BEFORE UPDATE ON pay_lines FOR EACH ROW EXECUTE FUNCTION reject_change();
CREATE TRIGGER pay_lines_insert_into_draft AFTER INSERT ON pay_lines REFERENCING NEW TABLE AS changed_lines
  FOR EACH STATEMENT EXECUTE FUNCTION reject_approved_line_change();
CREATE TRIGGER pay_lines_delete_from_draft AFTER DELETE ON pay_lines REFERENCING OLD TABLE AS changed_lines
  FOR EACH STATEMENT EXECUTE FUNCTION reject_approved_line_change();

CREATE TABLE payslip_confirmations (
  company_id uuid NOT NULL,
  pay_line_id uuid NOT NULL,
  confirmed_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, pay_line_id),
  FOREIGN KEY (company_id, pay_line_id) REFERENCES pay_lines
);
CALL enable_tenant_isolation('payslip_confirmations');

CREATE TABLE payslip_questions (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  pay_line_id uuid NOT NULL,
  question text NOT NULL,
  asked_at timestamptz NOT NULL DEFAULT business_now(),
  answer text,
  answered_at timestamptz CHECK ((answered_at IS NULL) = (answer IS NULL)),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, pay_line_id) REFERENCES pay_lines
);
CREATE INDEX ON payslip_questions (company_id, pay_line_id);
CREATE UNIQUE INDEX ON payslip_questions (company_id, pay_line_id) WHERE answer IS NULL;
CALL enable_tenant_isolation('payslip_questions');

-- A run or a line with nothing to transfer has no payment, and counts as paid once it is approved.
CREATE VIEW payroll_run_statuses WITH (security_invoker = true) AS
SELECT company_id, id, sequence_number, kind, month, through_date, pay_date, revision, summary, created_at,
  approval_number, approved_at, void_reason,
  CASE state WHEN 'approved' THEN replace(get_batch_status(id), 'unpaid', 'approved') ELSE state END AS status
FROM payroll_runs;

CREATE VIEW approved_pay_lines WITH (security_invoker = true) AS
SELECT pay_lines.*, payroll_runs.kind AS run_kind, payroll_runs.through_date, payroll_runs.pay_date,
  payroll_runs.approval_number
FROM pay_lines
JOIN payroll_runs ON payroll_runs.id = pay_lines.run_id
WHERE payroll_runs.state = 'approved';

-- A recurring item has the status of its latest line.
CREATE VIEW pay_item_statuses WITH (security_invoker = true) AS
SELECT company_id, id AS pay_item_id, source_reference,
  coalesce(
    (
      SELECT CASE WHEN payment.status <> 'sent' THEN 'approved' ELSE 'paid' END
      FROM approved_pay_lines line
      LEFT JOIN payment_statuses payment ON payment.payment_id = line.id
      WHERE line.employee_id = pay_items.employee_id AND pay_items.id = ANY (line.pay_item_ids)
      ORDER BY line.approval_number DESC
      LIMIT 1
    ),
    'pending'
  ) AS status
FROM pay_items;
