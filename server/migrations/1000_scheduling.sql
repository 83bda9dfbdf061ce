-- Up Migration
-- A company's differences from the national calendar.
CREATE TABLE calendar_days (
  company_id uuid NOT NULL REFERENCES companies,
  date date NOT NULL,
  day_type text NOT NULL CHECK (day_type IN ('workday', 'rest_day', 'statutory_holiday')),
  PRIMARY KEY (company_id, date)
);
CALL enable_tenant_isolation('calendar_days');

-- Years outside the national calendar whose holidays the Admin has finished entering.
CREATE TABLE calendar_years (
  company_id uuid NOT NULL REFERENCES companies,
  year integer NOT NULL,
  PRIMARY KEY (company_id, year)
);
CALL enable_tenant_isolation('calendar_years');

CREATE TABLE shift_templates (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  sort_order integer NOT NULL,
  -- A deleted template's row stays, because past shifts refer to it.
  is_archived boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, id)
);
CALL enable_tenant_isolation('shift_templates');

-- The earliest version also covers earlier dates.
CREATE TABLE shift_template_versions (
  company_id uuid NOT NULL,
  template_id uuid NOT NULL,
  effective_from date NOT NULL,
  start_time time NOT NULL,
  end_time time NOT NULL,
  break_min integer NOT NULL CHECK (break_min >= 0),
  PRIMARY KEY (company_id, template_id, effective_from),
  FOREIGN KEY (company_id, template_id) REFERENCES shift_templates
);
CALL enable_tenant_isolation('shift_template_versions');

CREATE TABLE attendance_rules (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL,
  -- A deleted rule's row stays, because past days refer to it.
  is_archived boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, id)
);
CALL enable_tenant_isolation('attendance_rules');

-- The earliest version also covers earlier dates.
CREATE TABLE attendance_rule_versions (
  company_id uuid NOT NULL,
  rule_id uuid NOT NULL,
  effective_from date NOT NULL,
  system text NOT NULL CHECK (system IN ('standard', 'flexible', 'comprehensive')),
  daily_hours numeric(4, 2) NOT NULL CHECK (daily_hours > 0),
  core_start time,
  core_end time,
  grace_min integer NOT NULL CHECK (grace_min >= 0),
  period_months integer NOT NULL CHECK (period_months IN (1, 2, 3, 4, 6, 12)),
  break_min integer CHECK (break_min >= 0),
  default_shift_template_id uuid,
  -- [{ name, lat, lng, radiusM }] in WGS-84.
  sites jsonb NOT NULL CHECK (jsonb_array_length(sites) > 0),
  PRIMARY KEY (company_id, rule_id, effective_from),
  FOREIGN KEY (company_id, rule_id) REFERENCES attendance_rules,
  FOREIGN KEY (company_id, default_shift_template_id) REFERENCES shift_templates,
  CHECK ((core_start IS NULL) = (core_end IS NULL))
);
CALL enable_tenant_isolation('attendance_rule_versions');

ALTER TABLE attendance_rule_assignments
  ADD FOREIGN KEY (company_id, attendance_rule_id) REFERENCES attendance_rules;

-- NULL sets no limit.
CREATE TABLE schedule_rules (
  company_id uuid PRIMARY KEY REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  max_consecutive_days integer CHECK (max_consecutive_days > 0),
  min_rest_hours integer CHECK (min_rest_hours >= 0)
);
CALL enable_tenant_isolation('schedule_rules');

-- Workers and attendance use the rows that are `published`. Managers edit the rows that are not
-- `is_removed`. Publishing makes the two sets equal.
CREATE TABLE shift_assignments (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  employee_id uuid NOT NULL,
  date date NOT NULL,
  -- NULL is a rest day, which replaces the rule's default shift or flexible hours.
  template_id uuid,
  published boolean NOT NULL DEFAULT false,
  is_removed boolean NOT NULL DEFAULT false CHECK (published OR NOT is_removed),
  PRIMARY KEY (company_id, id),
  UNIQUE NULLS NOT DISTINCT (company_id, employee_id, date, template_id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE CASCADE,
  FOREIGN KEY (company_id, template_id) REFERENCES shift_templates
);
CREATE INDEX ON shift_assignments (company_id, date, employee_id) WHERE published;
CREATE INDEX shift_assignment_drafts ON shift_assignments (company_id, date) WHERE is_removed OR NOT published;
CALL enable_tenant_isolation('shift_assignments');
