-- Up Migration
CREATE TABLE merchant_accounts (
  company_id uuid NOT NULL REFERENCES companies,
  provider text NOT NULL CHECK (provider IN ('alipay', 'wechat')),
  settings jsonb NOT NULL,
  secrets_encrypted text NOT NULL,
  -- Lets a connection test discard its result if the account was saved again meanwhile.
  revision integer NOT NULL DEFAULT 1,
  connection_status text NOT NULL DEFAULT 'testing' CHECK (connection_status IN ('testing', 'connected', 'failed')),
  connection_reason_code text,
  connection_reason_detail text,
  -- Whether a connection test has ever passed for this merchant ID.
  is_verified boolean NOT NULL DEFAULT false,
  PRIMARY KEY (company_id, provider)
);
CALL enable_tenant_isolation('merchant_accounts');

-- The payout details of a user who has no employee record.
CREATE TABLE payee_profiles (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  legal_name text NOT NULL,
  id_type text NOT NULL CHECK (id_type IN ('resident_id', 'passport', 'residence_permit')),
  id_number_encrypted text NOT NULL,
  id_number_hash text NOT NULL,
  bank_account_encrypted text,
  bank_name text,
  alipay_account_encrypted text,
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CALL enable_tenant_isolation('payee_profiles');

CREATE TABLE wechat_links (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- An openid is valid only for the service account that issued it.
  app_id text NOT NULL,
  open_id_encrypted text NOT NULL,
  linked_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CALL enable_tenant_isolation('wechat_links');

CREATE TABLE wechat_link_requests (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'failed', 'linked')),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CALL enable_tenant_isolation('wechat_link_requests');

CREATE TABLE payments (
  company_id uuid NOT NULL,
  -- The ID of the pay line, gig fee or reward, so that none of them can have two payments.
  id uuid NOT NULL,
  -- The ID of the record whose payments are disbursed together, such as a payroll run.
  batch_id uuid NOT NULL,
  title text NOT NULL,
  employee_id uuid,
  user_id uuid,
  partner_id uuid,
  amount numeric(14, 2) NOT NULL CHECK (amount > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sent', 'failed')),
  -- The channel that was last requested. NULL until the payment is disbursed.
  channel text CHECK (channel IN ('alipay', 'wechat', 'bank', 'bank_file', 'external')),
  reason_code text,
  -- The provider's error code, or the bank's own words.
  reason_detail text,
  paid_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, id, amount),
  FOREIGN KEY (company_id, employee_id) REFERENCES employees,
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, partner_id) REFERENCES partners,
  CHECK (num_nonnulls(employee_id, user_id, partner_id) = 1),
  CHECK ((status = 'sent') = (paid_at IS NOT NULL))
);
CREATE INDEX ON payments (company_id, batch_id, id);
CREATE INDEX ON payments (company_id, batch_id, status, channel) WHERE status <> 'sent';
CREATE INDEX ON payments (company_id, employee_id, batch_id);
CREATE TRIGGER payments_terms_immutable BEFORE UPDATE OF batch_id, employee_id, user_id, partner_id, amount ON payments
  FOR EACH ROW EXECUTE FUNCTION reject_change();
CALL enable_tenant_isolation('payments');

CREATE TABLE bank_files (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  batch_id uuid NOT NULL,
  layout text NOT NULL CHECK (layout IN ('generic', 'ccb', 'cmb')),
  created_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON bank_files (company_id, batch_id);
CALL enable_tenant_isolation('bank_files');

CREATE TABLE payment_attempts (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  payment_id uuid NOT NULL,
  transfer_number text NOT NULL GENERATED ALWAYS AS (replace(id::text, '-', '')) STORED,
  method text NOT NULL CHECK (method IN ('alipay_account', 'bank_card', 'wechat', 'bank_file', 'external')),
  payee_name text NOT NULL,
  account_encrypted text,
  bank_name text,
  amount numeric(14, 2) NOT NULL,
  -- queued: waits for the open attempt to close. open: may still pay. closed: confirmed as not paid.
  state text NOT NULL CHECK (state IN ('queued', 'open', 'succeeded', 'closed')),
  -- Increases with every change, so that a provider's response to an earlier state is discarded.
  revision integer NOT NULL DEFAULT 0,
  is_due boolean NOT NULL DEFAULT false,
  last_checked_at timestamptz,
  last_sent_at timestamptz,
  unanswered_send_count integer NOT NULL DEFAULT 0 CHECK (unanswered_send_count >= 0),
  -- Whether the provider has reported the transfer as in progress.
  is_accepted boolean NOT NULL DEFAULT false,
  -- The provider's order number, or the note on a payment made outside the app.
  reference text,
  wechat_package_info text,
  confirmation_code_encrypted text,
  bank_file_id uuid,
  created_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, payment_id, amount) REFERENCES payments (company_id, id, amount),
  FOREIGN KEY (company_id, bank_file_id) REFERENCES bank_files,
  CHECK (state <> 'queued' OR (last_sent_at IS NULL AND bank_file_id IS NULL))
);
CREATE UNIQUE INDEX payment_attempts_one_active ON payment_attempts (company_id, payment_id)
  WHERE state IN ('open', 'succeeded');
CREATE UNIQUE INDEX payment_attempts_one_queued ON payment_attempts (company_id, payment_id) WHERE state = 'queued';
CREATE INDEX ON payment_attempts (company_id, payment_id);
CREATE INDEX ON payment_attempts (company_id, last_checked_at NULLS FIRST) WHERE is_due;
CREATE INDEX ON payment_attempts (company_id, method, state, last_sent_at);
CREATE INDEX ON payment_attempts (company_id, bank_file_id, payee_name, id) WHERE bank_file_id IS NOT NULL;
CREATE TRIGGER payment_attempts_terms_immutable
  BEFORE UPDATE OF id, payment_id, method, payee_name, amount ON payment_attempts
  FOR EACH ROW EXECUTE FUNCTION reject_change();
CREATE TRIGGER payment_attempts_history_immutable BEFORE DELETE ON payment_attempts
  FOR EACH ROW WHEN (OLD.last_sent_at IS NOT NULL OR OLD.bank_file_id IS NOT NULL OR OLD.state = 'succeeded')
  EXECUTE FUNCTION reject_change();
CALL enable_tenant_isolation('payment_attempts');

CREATE VIEW payment_statuses WITH (security_invoker = true) AS
SELECT company_id, id AS payment_id, batch_id, status, channel IS NOT NULL AS is_started, channel,
  reason_code, reason_detail, paid_at
FROM payments;

-- Each condition is one index look-up, so a list of batches does not read their payments.
CREATE FUNCTION get_batch_status(requested_batch_id uuid) RETURNS text LANGUAGE sql STABLE AS $$
  WITH unsent AS NOT MATERIALIZED (
    SELECT status, channel FROM payments WHERE batch_id = requested_batch_id AND status <> 'sent'
  )
  SELECT CASE
    WHEN NOT EXISTS (SELECT FROM unsent) THEN 'paid'
    WHEN EXISTS (SELECT FROM unsent WHERE status = 'pending' AND channel IS NOT NULL) THEN 'disbursing'
    WHEN EXISTS (SELECT FROM unsent WHERE status = 'failed') THEN 'failed'
    ELSE 'unpaid'
  END
$$;
