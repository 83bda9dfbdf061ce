import sql from 'sql-template-tag';

/** The most recently used membership comes first. */
export function selectMemberships(db, phone) {
  return db.queryRows(sql`
    SELECT company_id, user_id, last_active_at
    FROM memberships
    WHERE phone = ${phone}
    ORDER BY last_active_at DESC
  `);
}

export function insertSession(db, { tokenHash, phone, companyId, userId }) {
  return db.executeStatement(sql`
    WITH activity AS (
      UPDATE memberships SET last_active_at = business_now()
      WHERE company_id = ${companyId} AND user_id = ${userId}
    )
    INSERT INTO sessions (token_hash, phone, company_id, user_id)
    VALUES (${tokenHash}, ${phone}, ${companyId}, ${userId})
  `);
}

export function deleteSession(db, tokenHash) {
  return db.executeStatement(sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`);
}

export function findEncryptedIdNumber(db, userId) {
  return db.queryValue(sql`
    SELECT employees.id_number_encrypted
    FROM users
    JOIN employees ON employees.id = users.employee_id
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
    )
    DELETE FROM rate_limits WHERE to_timestamp(expire / 1000) < business_now() - interval '1 day'
  `);
}
