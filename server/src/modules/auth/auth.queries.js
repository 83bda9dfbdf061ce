import sql from 'sql-template-tag';

/** The most recently used membership comes first. */
export function selectMemberships(db, phone) {
  return db.queryRows(sql`
    SELECT company_id, companies.name AS company_name, user_id, last_active_at
    FROM memberships
    JOIN companies ON companies.id = memberships.company_id
    WHERE phone = ${phone}
    ORDER BY last_active_at DESC
  `);
}

export function insertSession(db, { tokenHash, previousTokenHash, phone, companyId, userId }) {
  return db.executeStatement(sql`
    WITH activity AS (
      UPDATE memberships SET last_active_at = business_now()
      WHERE company_id = ${companyId} AND user_id = ${userId}
    )
    INSERT INTO sessions (token_hash, phone, company_id, user_id, sign_in_id)
    VALUES (
      ${tokenHash}, ${phone}, ${companyId}, ${userId},
      coalesce((SELECT sign_in_id FROM sessions WHERE token_hash = ${previousTokenHash}), gen_random_uuid())
    )
  `);
}

export function deleteDeviceSessions(db, { phone, tokenHash }) {
  return db.executeStatement(sql`
    DELETE FROM sessions
    WHERE phone = ${phone} AND sign_in_id = (SELECT sign_in_id FROM sessions WHERE token_hash = ${tokenHash})
  `);
}

export function deletePhoneSessions(db, phone) {
  return db.executeStatement(sql`DELETE FROM sessions WHERE phone = ${phone}`);
}

export function findEncryptedIdNumber(db, userId) {
  return db.queryValue(sql`
    SELECT coalesce(employees.id_number_encrypted, payee_profiles.id_number_encrypted)
    FROM users
    LEFT JOIN employees ON employees.id = users.employee_id
    LEFT JOIN payee_profiles ON payee_profiles.user_id = users.id
    WHERE users.id = ${userId}
  `);
}

export function findSessionUser(db, userId) {
  return db.queryRow(sql`
    SELECT users.id, users.company_id, companies.name AS company_name, users.phone, users.role,
      coalesce(employees.name, users.name) AS name, users.employee_id,
      coalesce(employment.status = 'left', false) AS has_left
    FROM users
    JOIN companies ON companies.id = users.company_id
    LEFT JOIN employees ON employees.id = users.employee_id
    LEFT JOIN employment_statuses employment ON employment.employee_id = users.employee_id
    WHERE users.id = ${userId}
  `);
}

export function deleteExpiredCredentials(db) {
  return db.executeStatement(sql`
    WITH expired_sessions AS (
      DELETE FROM sessions WHERE last_used_at < business_now() - interval '30 days'
    ), expired_codes AS (
      DELETE FROM one_time_codes WHERE created_at < business_now() - interval '1 day'
    ), expired_attempts AS (
      DELETE FROM code_attempts
      WHERE coalesce(locked_until, '-infinity') < business_now()
        AND NOT EXISTS (SELECT FROM one_time_codes WHERE phone = code_attempts.phone)
        AND NOT EXISTS (SELECT FROM memberships WHERE phone = code_attempts.phone)
    )
    DELETE FROM rate_limits WHERE to_timestamp(expire / 1000) < business_now() - interval '1 day'
  `);
}
