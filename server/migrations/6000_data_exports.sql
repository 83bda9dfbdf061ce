-- Up Migration
CREATE TABLE data_exports (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_id bigint GENERATED ALWAYS AS IDENTITY,
  -- evidence: one person and period, for Admin and HR users. personal: all of the requester's own data.
  kind text NOT NULL CHECK (kind IN ('evidence', 'personal')),
  requested_by uuid NOT NULL,
  -- No foreign key: the row outlives a deleted employee, so that its file is still deleted at expiry.
  employee_id uuid,
  -- The person's user, which their gigs and fees belong to.
  user_id uuid,
  from_date date,
  to_date date CHECK (to_date >= from_date),
  language text NOT NULL CHECK (language IN ('zh', 'en')),
  status text NOT NULL DEFAULT 'running' CHECK (status IN ('running', 'ready', 'failed')),
  progress_percent integer NOT NULL DEFAULT 0 CHECK (progress_percent BETWEEN 0 AND 100),
  file_id uuid,
  created_at timestamptz NOT NULL DEFAULT business_now(),
  updated_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, requested_by) REFERENCES users,
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, file_id) REFERENCES files,
  CHECK (num_nonnulls(employee_id, user_id) > 0),
  CHECK (kind = 'personal' OR num_nulls(from_date, to_date) = 0),
  CHECK ((status = 'ready') = (file_id IS NOT NULL))
);
CALL enable_tenant_isolation('data_exports');
