-- Up Migration
CREATE TABLE pool_members (
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  sequence_id bigint GENERATED ALWAYS AS IDENTITY,
  -- Someone who left may join again. Someone whom HR removed needs a new invitation.
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'left', 'removed')),
  -- The name, its pinyin and initials, and the skill tags, one per line.
  search_keys text NOT NULL,
  skill_tags text[] NOT NULL,
  referrer_user_id uuid,
  -- The partner whose subcontracts this member may join.
  partner_id uuid,
  consented_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users,
  FOREIGN KEY (company_id, referrer_user_id) REFERENCES users,
  FOREIGN KEY (company_id, partner_id) REFERENCES partners ON DELETE SET NULL (partner_id)
);
CREATE INDEX ON pool_members (company_id, sequence_id);
CREATE INDEX ON pool_members (company_id, referrer_user_id, sequence_id);
CALL enable_tenant_isolation('pool_members');

CREATE TABLE referral_codes (
  company_id uuid NOT NULL REFERENCES companies,
  id uuid NOT NULL,
  -- NULL for the company's own code, which credits nobody.
  user_id uuid,
  code text NOT NULL,
  PRIMARY KEY (company_id, id),
  UNIQUE NULLS NOT DISTINCT (company_id, user_id),
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CALL enable_tenant_isolation('referral_codes');

-- One row per referred person, so the first referrer keeps the credit and there is at most one reward.
CREATE TABLE referrals (
  company_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence_id bigint GENERATED ALWAYS AS IDENTITY,
  referrer_user_id uuid NOT NULL,
  phone_hash text NOT NULL,
  -- Set once the person joins the talent pool.
  user_id uuid CHECK (user_id <> referrer_user_id),
  created_at timestamptz NOT NULL DEFAULT business_now(),
  PRIMARY KEY (company_id, id),
  UNIQUE (company_id, phone_hash),
  UNIQUE (company_id, user_id),
  FOREIGN KEY (company_id, referrer_user_id) REFERENCES users,
  FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON referrals (company_id, sequence_id);
CREATE INDEX ON referrals (company_id, referrer_user_id, sequence_id);
CALL enable_tenant_isolation('referrals');

CREATE TABLE referral_applications (
  company_id uuid NOT NULL,
  candidate_id uuid NOT NULL,
  referral_id uuid NOT NULL,
  -- Copied from the position when the person applies.
  reward numeric(14, 2) NOT NULL CHECK (reward >= 0),
  PRIMARY KEY (company_id, candidate_id),
  FOREIGN KEY (company_id, candidate_id) REFERENCES candidates ON DELETE CASCADE,
  FOREIGN KEY (company_id, referral_id) REFERENCES referrals
);
CREATE INDEX ON referral_applications (company_id, referral_id);
CALL enable_tenant_isolation('referral_applications');

-- The application that decides each referral. It follows from the dates, so a reward is earned without a job.
CREATE VIEW referral_outcomes WITH (security_invoker = true) AS
SELECT DISTINCT ON (referral_id) *
FROM (
  SELECT application.company_id, application.referral_id, application.candidate_id, application.reward,
    candidate.name, candidate.position_id, candidate.applied_at, period.hire_date + 30 AS reward_date,
    CASE WHEN period.exit_date < period.hire_date + 30 THEN 'left_early' ELSE candidate.stage END AS status,
    (
      application.reward > 0 AND period.is_arrival_confirmed
      AND period.hire_date + 30 <= least((SELECT business_today()), period.exit_date)
    ) IS TRUE AS is_earned
  FROM referral_applications application
  JOIN candidates candidate ON candidate.id = application.candidate_id
  -- The employment that this hiring started, not an earlier or a later one.
  LEFT JOIN LATERAL (
    SELECT hire_date, exit_date, is_arrival_confirmed
    FROM employment_periods
    WHERE employee_id = candidate.employee_id
      AND coalesce(exit_date, 'infinity') >= (candidate.applied_at AT TIME ZONE INTERVAL '+08:00')::date
    ORDER BY hire_date
    LIMIT 1
  ) period ON true
  -- Excludes a referrer who applied under a second phone number.
  WHERE NOT EXISTS (
    SELECT FROM users WHERE id = candidate.referrer_user_id AND employee_id = candidate.employee_id
  )
  -- Excludes the rehire of someone who was already referred under another phone number.
  AND NOT EXISTS (
    SELECT FROM candidates earlier
    JOIN referral_applications earlier_application ON earlier_application.candidate_id = earlier.id
    WHERE earlier.employee_id = candidate.employee_id AND earlier.hired_at < candidate.hired_at
      AND earlier_application.referral_id <> application.referral_id
  )
) outcome
ORDER BY referral_id, is_earned DESC,
  array_position(ARRAY['hired', 'offer', 'interview', 'applied'], status), reward_date, applied_at DESC;

CREATE VIEW referral_statuses WITH (security_invoker = true) AS
SELECT referral.company_id, referral.id, referral.sequence_id, referral.referrer_user_id, referral.user_id,
  referral.created_at, outcome.candidate_id, outcome.name AS candidate_name, outcome.position_id,
  coalesce(outcome.status, 'in_pool') AS status, outcome.reward_date,
  coalesce(fee.gross, outcome.reward, 0.00) AS reward, fee.status AS fee_status,
  (fee.id IS NOT NULL OR (outcome.reward > 0 AND outcome.status NOT IN ('rejected', 'left_early'))) IS TRUE
    AS has_reward,
  CASE
    WHEN fee.status = 'paid' THEN 'paid'
    WHEN fee.id IS NOT NULL OR outcome.is_earned THEN 'earned'
    ELSE 'pending'
  END AS reward_status
FROM referrals referral
-- The limits keep both joins index look-ups for the rows of one page.
LEFT JOIN LATERAL (SELECT * FROM referral_outcomes WHERE referral_id = referral.id LIMIT 1) outcome ON true
LEFT JOIN LATERAL (SELECT * FROM service_fee_statuses WHERE id = referral.id LIMIT 1) fee ON true
WHERE num_nonnulls(referral.user_id, outcome.candidate_id, fee.id) > 0;
