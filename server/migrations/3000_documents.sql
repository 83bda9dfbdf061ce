-- Up Migration
-- A company's own templates, and its edits of the built-in ones, whose id is a name such as "confirmation".
CREATE TABLE document_templates (
  company_id uuid NOT NULL REFERENCES companies,
  id text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('contract', 'certificate', 'confirmation', 'other')),
  title text NOT NULL,
  body text NOT NULL,
  PRIMARY KEY (company_id, id)
);
CALL enable_tenant_isolation('document_templates');

CREATE TABLE documents (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_id bigint GENERATED ALWAYS AS IDENTITY,
  -- The recipient: an employee, or a user who is not on the staff.
  employee_id uuid,
  user_id uuid,
  kind text NOT NULL CHECK (kind IN ('contract', 'certificate', 'confirmation', 'other')),
  status text NOT NULL CHECK (status IN ('draft', 'sent', 'signed', 'voided')),
  title text NOT NULL,
  -- True if a user typed the title. Only a built-in title is translated for display.
  has_custom_title boolean NOT NULL,
  -- A copy of the template's text. NULL for an uploaded paper document.
  body text,
  fields jsonb NOT NULL DEFAULT '{}',
  term_start date,
  -- NULL for an open-ended contract.
  term_end date CHECK (term_end >= term_start),
  probation_end date CHECK (probation_end BETWEEN term_start AND term_end),
  batch_id uuid,
  is_queued boolean NOT NULL DEFAULT false,
  verification_code text,
  original_file_id uuid,
  -- Where the signature goes: points from the top of the original's last page.
  signature_top real,
  signature_file_id uuid,
  signed_file_id uuid,
  created_at timestamptz NOT NULL DEFAULT business_now(),
  sent_at timestamptz,
  reminded_at timestamptz,
  signed_at timestamptz,
  voided_at timestamptz,
  void_reason text,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees,
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, original_file_id) REFERENCES files,
  FOREIGN KEY (company_id, signature_file_id) REFERENCES files,
  FOREIGN KEY (company_id, signed_file_id) REFERENCES files,
  CHECK (num_nonnulls(employee_id, user_id) = 1),
  CHECK (kind <> 'contract' OR (employee_id IS NOT NULL AND term_start IS NOT NULL)),
  CHECK (status = 'draft' OR NOT is_queued),
  CHECK (status <> 'sent' OR num_nulls(verification_code, original_file_id, signature_top, sent_at) = 0),
  CHECK ((status IN ('signed', 'voided')) = (num_nulls(signed_file_id, signed_at) = 0)),
  CHECK ((status = 'voided') = (num_nulls(voided_at, void_reason) = 0))
);
CREATE INDEX ON documents (company_id, sequence_id);
CREATE INDEX ON documents (company_id, status, sequence_id);
CREATE INDEX ON documents (company_id, employee_id);
CREATE INDEX ON documents (company_id, user_id) WHERE user_id IS NOT NULL;
CREATE INDEX ON documents (company_id, batch_id) WHERE batch_id IS NOT NULL;
CALL enable_tenant_isolation('documents');

CREATE TRIGGER documents_only_drafts_deletable BEFORE DELETE ON documents
  FOR EACH ROW WHEN (OLD.status <> 'draft') EXECUTE FUNCTION reject_change();

-- What was sent is what gets signed, unless it is withdrawn first.
CREATE TRIGGER documents_sent_content_immutable
  BEFORE UPDATE OF employee_id, user_id, kind, title, body, fields, term_start, term_end, probation_end,
    verification_code, original_file_id
  ON documents
  FOR EACH ROW WHEN (OLD.status = 'sent' AND NEW.status <> 'draft') EXECUTE FUNCTION reject_change();

-- The only change to a signed document is to void it.
CREATE TRIGGER documents_signed_immutable BEFORE UPDATE ON documents
  FOR EACH ROW WHEN (
    OLD.status = 'voided'
    OR OLD.status = 'signed' AND (
      NEW.status <> 'voided'
      OR to_jsonb(OLD) - '{status,voided_at,void_reason}'::text[]
        <> to_jsonb(NEW) - '{status,voided_at,void_reason}'::text[]
    )
  )
  EXECUTE FUNCTION reject_change();
