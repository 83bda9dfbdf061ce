import sql from 'sql-template-tag';

/** Creates the row if it is absent, and locks it, so that concurrent attempts are counted one by one. */
export function lockCodeAttempts(db, phone) {
  return db.queryRow(sql`
    INSERT INTO code_attempts (phone) VALUES (${phone})
    ON CONFLICT (phone) DO UPDATE SET phone = excluded.phone
    RETURNING failure_count, locked_until
  `);
}

export function updateCodeAttempts(db, phone, { failureCount, lockedUntil }) {
  return db.executeStatement(sql`
    UPDATE code_attempts
    SET failure_count = ${failureCount}, locked_until = ${lockedUntil}
    WHERE phone = ${phone}
  `);
}

export function countCodesInLastHour(db, phone) {
  return db.queryValue(sql`
    SELECT count(*)::integer
    FROM one_time_codes
    WHERE phone = ${phone}
      AND created_at BETWEEN business_now() - interval '1 hour' AND business_now() + interval '1 minute'
  `);
}

export function insertCode(db, { phone, purpose, codeHash }) {
  return db.executeStatement(sql`
    INSERT INTO one_time_codes (phone, purpose, code_hash)
    VALUES (${phone}, ${purpose}, ${codeHash})
  `);
}

export function findLatestCode(db, phone, purpose) {
  return db.queryRow(sql`
    SELECT id, code_hash, is_used, created_at
    FROM one_time_codes
    WHERE phone = ${phone} AND purpose = ${purpose}
    ORDER BY id DESC
    LIMIT 1
  `);
}

export function markCodeUsed(db, codeId) {
  return db.executeStatement(sql`UPDATE one_time_codes SET is_used = true WHERE id = ${codeId}`);
}
