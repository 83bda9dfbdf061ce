-- Up Migration
CREATE TABLE invoices (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_id bigint GENERATED ALWAYS AS IDENTITY,
  invoice_no text NOT NULL,
  -- invoice_no in half-width upper case, without separators.
  number_key text NOT NULL,
  -- Only a legacy invoice has a code, and its number is unique only within that code.
  invoice_code text,
  invoice_type text CHECK (invoice_type IN ('special', 'ordinary')),
  issuer text,
  issue_date date,
  -- Includes VAT.
  amount numeric(14, 2) NOT NULL,
  vat_amount numeric(14, 2) CHECK (vat_amount BETWEEN 0 AND amount),
  used_amount numeric(14, 2) NOT NULL DEFAULT 0 CHECK (used_amount BETWEEN 0 AND amount),
  attachment_file_id uuid,
  created_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, id),
  UNIQUE NULLS NOT DISTINCT (company_id, number_key, invoice_code),
  FOREIGN KEY (company_id, attachment_file_id) REFERENCES files
);
CREATE INDEX ON invoices (company_id, sequence_id);
CALL enable_tenant_isolation('invoices');

CREATE TABLE gig_tasks (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  sequence_id bigint GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  description text,
  mode text NOT NULL CHECK (mode IN ('subcontract', 'crowdsource')),
  partner_id uuid CHECK (partner_id IS NULL OR mode = 'subcontract'),
  site_name text,
  site_lat double precision NOT NULL,
  site_lng double precision NOT NULL,
  radius_m integer NOT NULL,
  -- Per worker for crowdsource, and the partner's total for subcontract.
  fee numeric(14, 2) NOT NULL CHECK (fee > 0),
  headcount integer NOT NULL CHECK (headcount > 0),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  -- These three columns summarize gig_assignments, and are written under this row's lock.
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'in_progress', 'submitted', 'accepted', 'rejected', 'settled')),
  worker_count integer NOT NULL DEFAULT 0 CHECK (worker_count <= headcount),
  assignment_counts jsonb NOT NULL DEFAULT '{}',
  -- Whether HR has accepted the task as a whole.
  is_closed boolean NOT NULL DEFAULT false,
  invoice_id uuid,
  settled_at timestamptz,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, partner_id) REFERENCES partners,
  FOREIGN KEY (company_id, invoice_id) REFERENCES invoices,
  CHECK ((status = 'settled') = (invoice_id IS NOT NULL))
);
CREATE INDEX ON gig_tasks (company_id, sequence_id);
CREATE INDEX ON gig_tasks (company_id, status, sequence_id);
CREATE INDEX ON gig_tasks (company_id, invoice_id);
CALL enable_tenant_isolation('gig_tasks');

ALTER TABLE clock_events ADD FOREIGN KEY (company_id, gig_task_id) REFERENCES gig_tasks;

CREATE TABLE gig_supervisors (
  company_id uuid NOT NULL,
  task_id uuid NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (company_id, task_id, user_id),
  FOREIGN KEY (company_id, task_id) REFERENCES gig_tasks ON DELETE CASCADE,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON gig_supervisors (company_id, user_id);
CALL enable_tenant_isolation('gig_supervisors');

CREATE TABLE gig_invitations (
  company_id uuid NOT NULL,
  task_id uuid NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (company_id, task_id, user_id),
  FOREIGN KEY (company_id, task_id) REFERENCES gig_tasks ON DELETE CASCADE,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CALL enable_tenant_isolation('gig_invitations');

CREATE TABLE gig_assignments (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_id bigint GENERATED ALWAYS AS IDENTITY,
  task_id uuid NOT NULL,
  -- A user, who need not have an employee record.
  worker_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'assigned'
    CHECK (status IN ('assigned', 'in_progress', 'submitted', 'accepted', 'rejected', 'withdrawn', 'removed')),
  proof_file_ids uuid[] NOT NULL DEFAULT '{}',
  -- The photos of earlier submissions, which are erased with the worker's other records.
  earlier_file_ids uuid[] NOT NULL DEFAULT '{}',
  proof_note text,
  submitted_at timestamptz,
  rejection_reason text,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, task_id, worker_id),
  FOREIGN KEY (company_id, task_id) REFERENCES gig_tasks ON DELETE CASCADE,
  FOREIGN KEY (company_id, worker_id) REFERENCES users
);
CREATE INDEX ON gig_assignments (company_id, sequence_id);
CREATE INDEX ON gig_assignments (company_id, task_id, sequence_id);
CREATE INDEX ON gig_assignments (company_id, worker_id, sequence_id);
CREATE TRIGGER gig_assignments_accepted_immutable BEFORE UPDATE OF status OR DELETE ON gig_assignments
  FOR EACH ROW WHEN (OLD.status = 'accepted') EXECUTE FUNCTION reject_change();
CALL enable_tenant_isolation('gig_assignments');

CREATE TABLE gig_inspections (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_id bigint GENERATED ALWAYS AS IDENTITY,
  task_id uuid NOT NULL,
  -- NULL for an inspection of the whole site.
  worker_id uuid,
  inspector_id uuid NOT NULL,
  inspected_at timestamptz NOT NULL DEFAULT business_now(),
  lat double precision,
  lng double precision,
  distance_m integer,
  is_location_mocked boolean NOT NULL,
  result text NOT NULL CHECK (result IN ('pass', 'fail')),
  notes text,
  photo_file_ids uuid[] NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, task_id) REFERENCES gig_tasks,
  FOREIGN KEY (company_id, task_id, worker_id) REFERENCES gig_assignments (company_id, task_id, worker_id),
  FOREIGN KEY (company_id, inspector_id) REFERENCES users
);
CREATE INDEX ON gig_inspections (company_id, task_id, worker_id);
CALL enable_tenant_isolation('gig_inspections');

-- Unsettled tasks whose fees are all paid or passed to payroll. Work accepted per worker can be paid in_progress.
CREATE VIEW uninvoiced_gig_tasks WITH (security_invoker = true) AS
SELECT company_id, id, title, end_date
FROM gig_tasks task
WHERE status IN ('in_progress', 'accepted') AND (
  SELECT bool_and(fee.method = 'payroll' OR fee.paid_at IS NOT NULL)
  FROM service_fee_statuses fee
  WHERE fee.batch_id = task.id
);
