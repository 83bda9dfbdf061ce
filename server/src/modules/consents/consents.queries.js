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
