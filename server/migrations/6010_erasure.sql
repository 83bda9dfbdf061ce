-- Up Migration
-- A closed account whose data is not fully erased yet.
CREATE TABLE account_closures (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- Becomes NULL if the employee gets a new user.
  employee_id uuid,
  -- The next date on which a retention period may have ended.
  review_date date NOT NULL,
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees ON DELETE SET NULL (employee_id)
);
CALL enable_tenant_isolation('account_closures');

CREATE INDEX ON files (company_id, created_at) WHERE NOT is_attached;

-- Erasure is the one exception to immutability. It can delete clock events and documents and replace names, but
-- it cannot change an amount, a clock reading or a signed document.
CREATE FUNCTION is_erasure_enabled() RETURNS boolean LANGUAGE sql STABLE
AS $$ SELECT current_setting('app.erasure', true) IS NOT DISTINCT FROM 'on' $$;

-- The trigger's arguments are the columns that erasure may change.
CREATE FUNCTION reject_change_except_erasure() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' AND is_erasure_enabled() AND to_jsonb(OLD) - TG_ARGV = to_jsonb(NEW) - TG_ARGV THEN
    RETURN NEW;
  END IF;
  RAISE EXCEPTION '% on % is rejected: the data is immutable', TG_OP, TG_TABLE_NAME;
END $$;

CREATE OR REPLACE TRIGGER audit_entries_immutable BEFORE UPDATE OR DELETE ON audit_entries
  FOR EACH ROW EXECUTE FUNCTION reject_change_except_erasure('record_name', 'changes');

CREATE OR REPLACE TRIGGER pay_lines_immutable BEFORE UPDATE ON pay_lines
  FOR EACH ROW EXECUTE FUNCTION reject_change_except_erasure('employee_name', 'name_pinyin');

CREATE OR REPLACE TRIGGER payment_attempts_terms_immutable
  BEFORE UPDATE OF id, payment_id, method, amount ON payment_attempts
  FOR EACH ROW EXECUTE FUNCTION reject_change();
CREATE TRIGGER payment_attempts_payee_immutable BEFORE UPDATE OF payee_name ON payment_attempts
  FOR EACH ROW WHEN (NOT is_erasure_enabled()) EXECUTE FUNCTION reject_change();

CREATE OR REPLACE TRIGGER clock_events_immutable BEFORE UPDATE ON clock_events
  FOR EACH ROW EXECUTE FUNCTION reject_change();
CREATE TRIGGER clock_events_not_deletable BEFORE DELETE ON clock_events
  FOR EACH ROW WHEN (NOT is_erasure_enabled()) EXECUTE FUNCTION reject_change();

CREATE OR REPLACE TRIGGER documents_only_drafts_deletable BEFORE DELETE ON documents
  FOR EACH ROW WHEN (OLD.status <> 'draft' AND NOT is_erasure_enabled()) EXECUTE FUNCTION reject_change();
