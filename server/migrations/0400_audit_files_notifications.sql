-- Up Migration
CREATE TABLE audit_entries (
  company_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  -- NULL for a job or a public page.
  actor_user_id uuid,
  action text NOT NULL,
  record_type text NOT NULL,
  record_id uuid,
  record_name text,
  -- The employee whose Activity tab shows this entry. No foreign key, because the entry outlives a deleted employee.
  employee_id uuid,
  changes jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, actor_user_id) REFERENCES users
);
CREATE INDEX ON audit_entries (company_id, created_at, id);
CREATE INDEX ON audit_entries (company_id, employee_id, id) WHERE employee_id IS NOT NULL;
CREATE TRIGGER audit_entries_immutable BEFORE UPDATE OR DELETE ON audit_entries
  FOR EACH ROW EXECUTE FUNCTION reject_change();
CALL enable_tenant_isolation('audit_entries');

CREATE TABLE files (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  name text NOT NULL,
  media_type text NOT NULL,
  byte_count integer NOT NULL,
  sha256 text NOT NULL,
  uploaded_by uuid,
  is_attached boolean NOT NULL DEFAULT false,
  reader_roles text[] NOT NULL DEFAULT '{}',
  reader_user_ids uuid[] NOT NULL DEFAULT '{}',
  reader_employee_ids uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, uploaded_by) REFERENCES users
);
CREATE TRIGGER files_content_immutable BEFORE UPDATE OF id, sha256, byte_count ON files
  FOR EACH ROW EXECUTE FUNCTION reject_change();
CALL enable_tenant_isolation('files');

CREATE TABLE notifications (
  company_id uuid NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL,
  -- The text is rendered from kind and parameters in the reader's language.
  kind text NOT NULL,
  parameters jsonb NOT NULL,
  target jsonb,
  created_at timestamptz NOT NULL DEFAULT business_now(),
  read_at timestamptz,
  PRIMARY KEY (company_id, user_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON notifications (company_id, user_id, created_at, id);
CREATE INDEX ON notifications (company_id, user_id, created_at, id) WHERE read_at IS NULL;
CALL enable_tenant_isolation('notifications');
