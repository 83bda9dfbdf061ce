-- Up Migration
CREATE TABLE contribution_rates (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  city text NOT NULL,
  effective_from date NOT NULL,
  schemes jsonb NOT NULL,
  monthly_minimum_wage numeric(14, 2),
  hourly_minimum_wage numeric(14, 2),
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, city, effective_from)
);
CALL enable_tenant_isolation('contribution_rates');

CREATE TABLE contribution_bases (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  employee_id uuid NOT NULL,
  from_month text NOT NULL,
  si_base numeric(14, 2) NOT NULL CHECK (si_base > 0),
  -- NULL when it equals si_base.
  hf_base numeric(14, 2) CHECK (hf_base > 0),
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, employee_id, from_month),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE CASCADE
);
CALL enable_tenant_isolation('contribution_bases');

-- Kept per month, not per line, so that a later recalculation of the month does not reverse it.
CREATE TABLE contribution_overrides (
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  month text NOT NULL,
  si_employee numeric(14, 2) NOT NULL,
  si_employer numeric(14, 2) NOT NULL,
  hf_employee numeric(14, 2) NOT NULL,
  hf_employer numeric(14, 2) NOT NULL,
  reason text NOT NULL,
  PRIMARY KEY (company_id, employee_id, month),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE CASCADE
);
CALL enable_tenant_isolation('contribution_overrides');

CREATE TABLE tax_deductions (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  employee_id uuid NOT NULL,
  category text NOT NULL,
  monthly_amount numeric(14, 2) NOT NULL CHECK (monthly_amount > 0),
  from_month text NOT NULL,
  to_month text CHECK (to_month >= from_month),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE CASCADE
);
CREATE INDEX ON tax_deductions (company_id, employee_id);
CALL enable_tenant_isolation('tax_deductions');

CREATE TABLE basic_deductions (
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  tax_year integer NOT NULL,
  method text NOT NULL CHECK (method IN ('monthly', 'first_job', 'upfront')),
  PRIMARY KEY (company_id, employee_id, tax_year),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE CASCADE
);
CALL enable_tenant_isolation('basic_deductions');

-- What this company paid outside the app in a tax year.
CREATE TABLE opening_balances (
  company_id uuid NOT NULL,
  employee_id uuid NOT NULL,
  tax_year integer NOT NULL,
  month_count integer NOT NULL CHECK (month_count BETWEEN 0 AND 12),
  gross numeric(14, 2) NOT NULL,
  contributions numeric(14, 2) NOT NULL,
  -- NULL applies the employee's tax_deductions to these months.
  special_deductions numeric(14, 2),
  tax numeric(14, 2) NOT NULL,
  owed_from_month text,
  PRIMARY KEY (company_id, employee_id, tax_year),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE CASCADE
);
CALL enable_tenant_isolation('opening_balances');

CREATE TABLE pay_items (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  employee_id uuid NOT NULL,
  kind text NOT NULL,
  name text NOT NULL,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  month text NOT NULL,
  is_recurring boolean NOT NULL,
  to_month text CHECK (to_month IS NULL OR (is_recurring AND to_month >= month)),
  tax_exempt_amount numeric(14, 2) CHECK ((tax_exempt_amount IS NOT NULL) = (kind = 'severance')),
  -- The record of another module that this item pays, such as "gig_assignment:<id>".
  source_reference text,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, source_reference),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees
);
CREATE INDEX ON pay_items (company_id, employee_id, month);
CREATE INDEX ON pay_items (company_id, sequence_number);
CALL enable_tenant_isolation('pay_items');
