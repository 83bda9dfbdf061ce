-- Up Migration
CREATE TABLE departments (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  parent_id uuid,
  name text NOT NULL,
  sort_order integer NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, parent_id) REFERENCES departments,
  UNIQUE NULLS NOT DISTINCT (company_id, parent_id, name)
);
CALL enable_tenant_isolation('departments');

CREATE TABLE partners (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('agency', 'vendor')),
  tax_id text,
  contact_name text,
  contact_phone text,
  bank_account_encrypted text,
  bank_name text,
  alipay_account_encrypted text,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, name)
);
CALL enable_tenant_isolation('partners');

CREATE TABLE employees (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- NULL only for someone who has left and whose department was then deleted.
  department_id uuid,
  partner_id uuid,
  name text NOT NULL,
  name_pinyin text COLLATE "C" NOT NULL,
  name_initials text COLLATE "C" NOT NULL,
  job_title text,
  -- These three columns repeat the latest row of employment_terms, for lists and filters.
  worker_type text NOT NULL
    CHECK (worker_type IN ('fulltime', 'temp', 'dispatched', 'parttime', 'outsourced', 'posted')),
  payroll_treatment text NOT NULL CHECK (payroll_treatment IN ('full', 'injury_only', 'excluded')),
  tax_city text NOT NULL,
  -- The first day of work at any employer, which sets the annual leave entitlement.
  career_start_date date,
  phone text,
  address text,
  emergency_contact_name text,
  emergency_contact_phone text,
  id_type text NOT NULL CHECK (id_type IN ('resident_id', 'passport', 'residence_permit')),
  id_number_encrypted text,
  id_number_hash text,
  bank_account_encrypted text,
  bank_name text,
  alipay_account_encrypted text,
  payout_account_changed_at timestamptz,
  -- Until a job sets this, a search scans search_text. Afterwards it looks up the suffixes of search_keys.
  is_search_indexed boolean NOT NULL DEFAULT false,
  -- chr(31) separates the values, because normalization removes white space.
  search_text text COLLATE "C" GENERATED ALWAYS AS (
    normalize_search_text(
      name COLLATE "default" || chr(31) || name_pinyin || chr(31) || name_initials || chr(31) || coalesce(phone, '')
    )
  ) STORED,
  search_keys text GENERATED ALWAYS AS (
    CASE WHEN is_search_indexed
      THEN name || chr(10) || name_pinyin || chr(10) || name_initials || chr(10) || coalesce(phone, '')
    END
  ) STORED,
  created_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, department_id) REFERENCES departments ON DELETE SET NULL (department_id),
  FOREIGN KEY (company_id, partner_id) REFERENCES partners,
  UNIQUE (company_id, id_number_hash)
);
-- The lists in name order filter in this index alone.
CREATE INDEX ON employees (company_id, name_pinyin, id) INCLUDE (name, worker_type, department_id, partner_id);
CREATE INDEX ON employees (company_id, search_text) INCLUDE (id) WHERE NOT is_search_indexed;
CREATE INDEX ON employees (company_id, department_id);
CREATE INDEX ON employees (company_id, phone);
CREATE INDEX ON employees (company_id, partner_id) WHERE partner_id IS NOT NULL;
CALL enable_tenant_isolation('employees');

CREATE TABLE employment_periods (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  employee_id uuid NOT NULL,
  hire_date date NOT NULL,
  -- The last day of employment.
  exit_date date CHECK (exit_date >= hire_date),
  exit_reason text CHECK (exit_reason IN (
    'resignation', 'mutual_agreement', 'contract_end', 'no_fault_dismissal', 'no_fault_dismissal_without_notice',
    'misconduct_dismissal', 'unlawful_dismissal', 'retirement'
  )),
  is_arrival_confirmed boolean NOT NULL,
  is_latest boolean NOT NULL DEFAULT true,
  -- A partner pays the days from this date on, although a rehire has put their month on the company's payroll.
  partner_paid_from date,
  -- For a rehire: the job fields that it replaced and their effectiveMonth, which its withdrawal restores.
  previous_job jsonb,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE CASCADE,
  -- The cast keeps look-ups by employee_id on the B-tree indexes, which are several times faster.
  EXCLUDE USING gist ((employee_id::text COLLATE "C") WITH =, daterange(hire_date, exit_date, '[]') WITH &&)
);
CREATE UNIQUE INDEX ON employment_periods (company_id, employee_id) WHERE is_latest;
CREATE INDEX ON employment_periods (company_id, employee_id, hire_date);
CREATE INDEX ON employment_periods (company_id, hire_date) WHERE is_latest;
CREATE INDEX ON employment_periods (company_id, exit_date, employee_id) WHERE exit_date IS NOT NULL;
CREATE INDEX ON employment_periods (company_id) WHERE NOT is_arrival_confirmed;
CALL enable_tenant_isolation('employment_periods');

CREATE TABLE pay_rates (
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  effective_from date NOT NULL,
  pay_basis text NOT NULL CHECK (pay_basis IN ('monthly', 'daily', 'hourly')),
  base_salary numeric(14, 2) NOT NULL CHECK (base_salary >= 0),
  PRIMARY KEY (company_id, employee_id, effective_from),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE CASCADE
);
CALL enable_tenant_isolation('pay_rates');

-- A month is paid under the latest row whose from_month is not after it.
CREATE TABLE employment_terms (
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  from_month text NOT NULL CHECK (from_month ~ '^\d{4}-\d{2}$'),
  worker_type text NOT NULL
    CHECK (worker_type IN ('fulltime', 'temp', 'dispatched', 'parttime', 'outsourced', 'posted')),
  payroll_treatment text NOT NULL CHECK (payroll_treatment IN ('full', 'injury_only', 'excluded')),
  tax_city text NOT NULL,
  PRIMARY KEY (company_id, employee_id, from_month),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE CASCADE
);
CALL enable_tenant_isolation('employment_terms');

CREATE TABLE attendance_rule_assignments (
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  effective_from date NOT NULL,
  -- NULL ends the previous assignment. The foreign key is added with attendance_rules.
  attendance_rule_id uuid,
  PRIMARY KEY (company_id, employee_id, effective_from),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE CASCADE
);
CALL enable_tenant_isolation('attendance_rule_assignments');

-- The status follows from the dates, so it changes at midnight without a job.
CREATE VIEW employment_statuses WITH (security_invoker = true) AS
SELECT company_id, employee_id, id AS employment_period_id, hire_date, exit_date, exit_reason, is_arrival_confirmed,
  CASE
    WHEN exit_date < (SELECT business_today()) THEN 'left'
    WHEN NOT is_arrival_confirmed OR hire_date > (SELECT business_today()) THEN 'onboarding'
    WHEN exit_date IS NOT NULL THEN 'leaving'
    ELSE 'active'
  END AS status
FROM employment_periods
WHERE is_latest;

-- Months whose pay inputs changed. `revision` lets an approval delete only the rows that it has read.
CREATE TABLE payroll_invalidations (
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  month text NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  PRIMARY KEY (company_id, employee_id, month),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE CASCADE
);
CALL enable_tenant_isolation('payroll_invalidations');
