-- Up Migration
-- What the company owes for accepted gig work and approved referral rewards.
CREATE TABLE service_fees (
  company_id uuid NOT NULL,
  -- The ID of the assignment, subcontracted task or referral, so that none of them can have two fees.
  id uuid NOT NULL,
  sequence_id bigint GENERATED ALWAYS AS IDENTITY,
  -- The ID of the task or referral.
  batch_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('gig_fee', 'referral_reward')),
  title text NOT NULL,
  -- payroll: a pay item, taxed as wages. individual: a payment after withholding. partner: a payment in full.
  method text NOT NULL CHECK (method IN ('payroll', 'individual', 'partner')),
  user_id uuid,
  employee_id uuid,
  partner_id uuid,
  gross numeric(14, 2) NOT NULL CHECK (gross > 0),
  -- These two columns are recalculated until the payment has an attempt.
  month text NOT NULL CHECK (month ~ '^\d{4}-\d{2}$'),
  tax numeric(14, 2) NOT NULL DEFAULT 0 CHECK (tax >= 0 AND tax < gross),
  created_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, employee_id) REFERENCES employees,
  FOREIGN KEY (company_id, partner_id) REFERENCES partners,
  CHECK (num_nonnulls(user_id, partner_id) = 1),
  CHECK ((method = 'partner') = (partner_id IS NOT NULL)),
  CHECK (method <> 'payroll' OR employee_id IS NOT NULL),
  CHECK (method = 'individual' OR tax = 0)
);
CREATE INDEX ON service_fees (company_id, sequence_id);
CREATE INDEX ON service_fees (company_id, batch_id, sequence_id);
CREATE INDEX ON service_fees (company_id, month, sequence_id);
CREATE INDEX ON service_fees (company_id, user_id, sequence_id);
CREATE TRIGGER service_fees_terms_immutable BEFORE UPDATE OF method, user_id, partner_id, gross ON service_fees
  FOR EACH ROW EXECUTE FUNCTION reject_change();
CALL enable_tenant_isolation('service_fees');

CREATE VIEW service_fee_statuses WITH (security_invoker = true) AS
SELECT fee.company_id, fee.id, fee.sequence_id, fee.batch_id, fee.kind, fee.title, fee.method,
  fee.user_id, fee.employee_id, fee.partner_id, fee.month, fee.gross, fee.tax, fee.gross - fee.tax AS net,
  payment.channel, payment.paid_at,
  CASE
    WHEN fee.method = 'payroll' THEN (
      SELECT CASE WHEN item.status = 'paid' THEN 'paid' ELSE 'in_payroll' END
      FROM pay_item_statuses item
      WHERE item.source_reference = 'service_fee:' || fee.id
    )
    WHEN payment.status = 'sent' THEN 'paid'
    WHEN payment.is_started THEN payment.status
    ELSE 'unpaid'
  END AS status
FROM service_fees fee
-- The limit keeps this an index look-up. A join may read every payment, and most of those are wages.
LEFT JOIN LATERAL (SELECT * FROM payment_statuses WHERE payment_id = fee.id LIMIT 1) payment ON true;
