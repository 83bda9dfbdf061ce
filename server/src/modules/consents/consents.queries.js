import sql from 'sql-template-tag';

export function selectActiveConsents(db, userId) {
  return db.queryRows(sql`
    SELECT id, kind, granted_at
    FROM consents
    WHERE user_id = ${userId} AND withdrawn_at IS NULL
    ORDER BY kind
  `);
}

export function upsertConsent(db, userId, kind) {
  return db.queryRow(sql`
    INSERT INTO consents (user_id, kind) VALUES (${userId}, ${kind})
    ON CONFLICT (company_id, user_id, kind) WHERE withdrawn_at IS NULL DO UPDATE SET kind = excluded.kind
    RETURNING id, kind, granted_at
  `);
}

export function markConsentWithdrawn(db, userId, kind) {
  return db.executeStatement(sql`
    UPDATE consents
    SET withdrawn_at = business_now()
    WHERE user_id = ${userId} AND kind = ${kind} AND withdrawn_at IS NULL
  `);
}

/** An earlier user of the employee may have withdrawn these consents, so only the first user receives them. */
export function insertOnboardingConsents(db, { userId, employeeId }) {
  return db.executeStatement(sql`
    INSERT INTO consents (user_id, kind, granted_at)
    SELECT ${userId}::uuid, consent.kind, consent.granted_at
    FROM candidates
    JOIN onboarding_details details ON details.candidate_id = candidates.id
    CROSS JOIN LATERAL (
      VALUES ('id_number', details.id_number_consented_at), ('payout_account', details.bank_account_consented_at)
    ) consent (kind, granted_at)
    WHERE candidates.employee_id = ${employeeId} AND consent.granted_at IS NOT NULL
      AND NOT EXISTS (SELECT FROM users WHERE employee_id = ${employeeId} AND id <> ${userId})
    ON CONFLICT DO NOTHING
  `);
}
