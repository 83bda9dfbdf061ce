-- Up Migration
CREATE TABLE users (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  phone text NOT NULL,
  name text,
  role text NOT NULL CHECK (role IN ('admin', 'hr', 'interviewer', 'employee', 'leader')),
  -- Sorts the member list, with the few users who have extra permissions first.
  role_rank integer GENERATED ALWAYS AS (
    array_position(ARRAY['admin', 'hr', 'interviewer', 'leader', 'employee'], role)
  ) STORED,
  employee_id uuid,
  dashboard_layout jsonb,
  created_at timestamptz NOT NULL DEFAULT business_now(),
  -- A removed user's row stays, because audit entries and reviews refer to it.
  removed_at timestamptz,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, id, phone),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE SET NULL (employee_id)
);
CREATE UNIQUE INDEX ON users (company_id, phone) WHERE removed_at IS NULL;
CREATE UNIQUE INDEX ON users (company_id, employee_id) WHERE removed_at IS NULL;
CREATE INDEX ON users (company_id, role_rank, phone) WHERE removed_at IS NULL;
CREATE INDEX ON users (company_id, role) WHERE role <> 'employee';
CALL enable_tenant_isolation('users');

CREATE VIEW user_names WITH (security_invoker = true) AS
SELECT users.company_id, users.id AS user_id, coalesce(employees.name, users.name, users.phone) AS name
FROM users
LEFT JOIN employees ON employees.id = users.employee_id;

CREATE TABLE invitations (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  phone text NOT NULL,
  name text,
  role text NOT NULL CHECK (role IN ('admin', 'hr', 'interviewer', 'employee', 'leader')),
  employee_id uuid,
  code_encrypted text NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL DEFAULT business_now(),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, phone),
  UNIQUE (company_id, employee_id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE CASCADE,
  FOREIGN KEY (company_id, created_by) REFERENCES users
);
CREATE INDEX ON invitations (company_id, created_at, id);
CALL enable_tenant_isolation('invitations');

CREATE TABLE consents (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('location', 'id_number', 'payout_account')),
  granted_at timestamptz NOT NULL DEFAULT business_now(),
  withdrawn_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE UNIQUE INDEX ON consents (company_id, user_id, kind) WHERE withdrawn_at IS NULL;
CALL enable_tenant_isolation('consents');

-- The tables below are read before the company is known, so they are outside row-level security.

CREATE TABLE memberships (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  phone text NOT NULL,
  last_active_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, user_id),
  UNIQUE (phone, company_id),
  FOREIGN KEY (company_id, user_id, phone) REFERENCES users (company_id, id, phone) ON UPDATE CASCADE
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  -- Shared by the tokens that one device gets by switching company, so that sign-out revokes them all.
  sign_in_id uuid NOT NULL DEFAULT gen_random_uuid(),
  phone text NOT NULL,
  -- NULL until the phone creates or joins a company.
  company_id uuid,
  user_id uuid,
  last_used_at timestamptz NOT NULL DEFAULT business_now(),
  FOREIGN KEY (company_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON sessions (phone);
CREATE INDEX ON sessions (company_id, user_id);

CREATE TABLE one_time_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  phone text NOT NULL,
  purpose text NOT NULL,
  code_hash text NOT NULL,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT business_now()
);
CREATE INDEX ON one_time_codes (phone, id);

CREATE TABLE code_attempts (
  phone text PRIMARY KEY,
  failure_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz
);

-- Maps the code of an invitation or a public link to its company and record.
CREATE TABLE link_codes (
  code_hash text PRIMARY KEY,
  company_id uuid NOT NULL DEFAULT current_company_id() REFERENCES companies,
  record_id uuid NOT NULL
);

-- Resolves a token and enters its company in one round trip, because every request does both.
CREATE FUNCTION authenticate_session(bearer_token_hash text)
RETURNS TABLE (phone text, company_id uuid, user_id uuid, role text, employee_id uuid)
LANGUAGE plpgsql AS $$
DECLARE
  bearer sessions;
BEGIN
  SELECT * INTO bearer
  FROM sessions
  WHERE token_hash = bearer_token_hash AND last_used_at > business_now() - interval '30 days';
  IF NOT FOUND THEN
    RETURN;
  END IF;

  -- One write an hour is enough for the 30-day idle timeout.
  IF bearer.last_used_at < business_now() - interval '1 hour' THEN
    UPDATE memberships SET last_active_at = business_now()
    WHERE memberships.company_id = bearer.company_id AND memberships.user_id = bearer.user_id;
    UPDATE sessions SET last_used_at = business_now() WHERE token_hash = bearer_token_hash;
  END IF;

  PERFORM set_config('app.company_id', coalesce(bearer.company_id::text, ''), true);
  phone := bearer.phone;
  company_id := bearer.company_id;
  user_id := bearer.user_id;
  SELECT CASE WHEN employment.status = 'left' THEN 'former' ELSE users.role END, users.employee_id
  INTO role, employee_id
  FROM users
  LEFT JOIN employment_statuses employment ON employment.employee_id = users.employee_id
  WHERE users.id = bearer.user_id;
  RETURN NEXT;
END $$;
