-- Up Migration
CREATE TABLE positions (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_id bigint GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  -- NULL once the department is deleted.
  department_id uuid,
  openings integer NOT NULL CHECK (openings > 0),
  description text,
  referral_reward numeric(14, 2) CHECK (referral_reward >= 0),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  application_code text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, department_id) REFERENCES departments ON DELETE SET NULL (department_id)
);
CREATE INDEX ON positions (company_id, sequence_id);
CALL enable_tenant_isolation('positions');

CREATE TABLE candidates (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_id bigint GENERATED ALWAYS AS IDENTITY,
  position_id uuid NOT NULL,
  name text NOT NULL,
  phone text NOT NULL,
  -- The name, its pinyin and initials, and the phone, one per line.
  search_keys text NOT NULL,
  introduction text,
  resume_file_id uuid,
  referrer_user_id uuid,
  -- NULL for a candidate whom HR entered.
  consented_at timestamptz,
  stage text NOT NULL DEFAULT 'applied' CHECK (stage IN ('applied', 'interview', 'offer', 'hired', 'rejected')),
  stage_changed_at timestamptz NOT NULL DEFAULT business_now(),
  -- The time at which each stage was first reached.
  applied_at timestamptz NOT NULL DEFAULT business_now(),
  interview_at timestamptz,
  offer_at timestamptz,
  hired_at timestamptz,
  rejected_at timestamptz,
  employee_id uuid,
  -- The candidate's session on the public pages, opened with an SMS code.
  session_token_hash text,
  session_expires_at timestamptz,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, position_id, phone),
  FOREIGN KEY (company_id, position_id) REFERENCES positions,
  FOREIGN KEY (company_id, resume_file_id) REFERENCES files,
  FOREIGN KEY (company_id, referrer_user_id) REFERENCES users,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees,
  CHECK ((stage = 'hired') = (employee_id IS NOT NULL))
);
CREATE INDEX ON candidates (company_id, position_id, stage, sequence_id);
CREATE INDEX ON candidates (company_id, sequence_id);
CREATE INDEX ON candidates (company_id, employee_id) WHERE employee_id IS NOT NULL;
CREATE INDEX ON candidates (company_id, session_token_hash) WHERE session_token_hash IS NOT NULL;
CALL enable_tenant_isolation('candidates');

-- A changed offer is a new row, so a response always refers to the terms that the candidate read.
CREATE TABLE offers (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  candidate_id uuid NOT NULL,
  worker_type text NOT NULL
    CHECK (worker_type IN ('fulltime', 'temp', 'dispatched', 'parttime', 'outsourced', 'posted')),
  pay_basis text NOT NULL CHECK (pay_basis IN ('monthly', 'daily', 'hourly')),
  base_salary numeric(14, 2) NOT NULL CHECK (base_salary >= 0),
  hire_date date NOT NULL,
  tax_city text NOT NULL,
  partner_id uuid,
  attendance_rule_id uuid,
  status text NOT NULL DEFAULT 'sent' CHECK (status IN ('sent', 'accepted', 'declined')),
  sent_at timestamptz NOT NULL DEFAULT business_now(),
  responded_at timestamptz,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, candidate_id),
  FOREIGN KEY (company_id, candidate_id) REFERENCES candidates ON DELETE CASCADE,
  FOREIGN KEY (company_id, partner_id) REFERENCES partners ON DELETE SET NULL (partner_id),
  FOREIGN KEY (company_id, attendance_rule_id) REFERENCES attendance_rules ON DELETE SET NULL (attendance_rule_id),
  CHECK ((status = 'sent') = (responded_at IS NULL))
);
CALL enable_tenant_isolation('offers');

CREATE TABLE onboarding_details (
  company_id uuid NOT NULL,
  candidate_id uuid NOT NULL,
  -- JSON. It and id_number_hash become NULL at hiring, when the employee record holds the values.
  fields_encrypted text,
  id_number_hash text,
  id_number_consented_at timestamptz NOT NULL,
  bank_account_consented_at timestamptz,
  PRIMARY KEY (company_id, candidate_id),
  FOREIGN KEY (company_id, candidate_id) REFERENCES candidates ON DELETE CASCADE
);
CALL enable_tenant_isolation('onboarding_details');

CREATE TABLE interviews (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  candidate_id uuid NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at > start_at),
  -- A location or a meeting link.
  place text NOT NULL,
  result text NOT NULL DEFAULT 'pending' CHECK (result IN ('pending', 'pass', 'fail')),
  -- The planned time of an invitation that is not sent yet.
  invite_at timestamptz,
  invited_at timestamptz,
  signed_in_at timestamptz,
  candidate_note text,
  cancelled_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, candidate_id) REFERENCES candidates ON DELETE CASCADE
);
CREATE INDEX ON interviews (company_id, start_at, id);
CREATE INDEX ON interviews (company_id, candidate_id);
CREATE INDEX ON interviews (company_id, invite_at) WHERE invite_at IS NOT NULL;
CALL enable_tenant_isolation('interviews');

CREATE TABLE interview_assignments (
  company_id uuid NOT NULL,
  interview_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- Repeats the interview's times for the exclusion constraint. NULL once it is cancelled.
  reserved_period tstzrange,
  score integer CHECK (score BETWEEN 1 AND 5),
  notes text,
  PRIMARY KEY (company_id, interview_id, user_id),
  FOREIGN KEY (company_id, interview_id) REFERENCES interviews ON DELETE CASCADE,
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  EXCLUDE USING gist (user_id WITH =, reserved_period WITH &&)
);
CALL enable_tenant_isolation('interview_assignments');

-- One row for everyone who has not started, or who started in the last 30 days.
CREATE VIEW onboarding_checklists WITH (security_invoker = true) AS
SELECT *, status = 'onboarding' OR (candidate_id IS NOT NULL AND open_steps <> '{}') AS is_pending
FROM (
  SELECT employees.company_id, employees.id AS employee_id, employees.name, employees.name_pinyin,
    employees.phone, employees.job_title,
    employment.status, employment.hire_date, candidate.id AS candidate_id, details.missing_fields,
    invitations.id AS invitation_id, invitations.expires_at <= business_now() AS is_invitation_expired,
    contract.id AS contract_id, contract.status AS contract_status,
    array_remove(ARRAY[
      CASE WHEN details.missing_fields <> '{}' THEN 'details' END,
      CASE WHEN users.id IS NULL THEN 'invitation' END,
      CASE WHEN contract.status IS DISTINCT FROM 'signed' AND worker_type NOT IN ('dispatched', 'outsourced')
        THEN 'contract' END,
      CASE WHEN NOT employment.is_arrival_confirmed THEN 'arrival' END
    ], NULL) AS open_steps
  FROM employment_statuses employment
  JOIN employees ON employees.id = employment.employee_id
  CROSS JOIN LATERAL (
    SELECT array_remove(ARRAY[
      CASE WHEN id_number_hash IS NULL THEN 'idNumber' END,
      CASE WHEN address IS NULL THEN 'address' END,
      CASE WHEN num_nonnulls(bank_account_encrypted, alipay_account_encrypted) = 0 AND payroll_treatment <> 'excluded'
        THEN 'payoutAccount' END,
      CASE WHEN emergency_contact_phone IS NULL THEN 'emergencyContact' END
    ], NULL) AS missing_fields
  ) details
  -- The contracts and applications of an earlier employment do not count.
  CROSS JOIN LATERAL (
    SELECT coalesce(max(exit_date), '-infinity') AS exit_date
    FROM employment_periods
    WHERE employee_id = employees.id AND NOT is_latest
  ) previous_period
  LEFT JOIN LATERAL (
    SELECT candidates.id
    FROM candidates
    JOIN offers ON offers.candidate_id = candidates.id
    WHERE employee_id = employees.id AND offers.hire_date > previous_period.exit_date
    ORDER BY stage_changed_at DESC
    LIMIT 1
  ) candidate ON true
  LEFT JOIN LATERAL (
    SELECT id, status
    FROM documents
    WHERE employee_id = employees.id AND kind = 'contract' AND status <> 'voided'
      AND term_start > previous_period.exit_date
    ORDER BY status = 'signed' DESC, sequence_id DESC
    LIMIT 1
  ) contract ON true
  LEFT JOIN invitations ON invitations.employee_id = employees.id
  LEFT JOIN users ON users.employee_id = employees.id AND users.removed_at IS NULL
  WHERE (NOT employment.is_arrival_confirmed OR employment.hire_date > business_today() - 30)
    AND employment.status <> 'left'
) checklists;
