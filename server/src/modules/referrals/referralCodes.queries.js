import sql from 'sql-template-tag';

export function findCodeByUser(db, userId) {
  return db.queryValue(sql`
    SELECT code FROM referral_codes WHERE ${userId ? sql`user_id = ${userId}` : sql`user_id IS NULL`}
  `);
}

/** Unlike user_names, the name never falls back to the phone number, because a public page shows it. */
export function findCodeOwner(db, codeId) {
  return db.queryRow(sql`
    SELECT referral_codes.user_id, coalesce(employees.name, users.name) AS name
    FROM referral_codes
    LEFT JOIN users ON users.id = referral_codes.user_id
    LEFT JOIN employees ON employees.id = users.employee_id
    WHERE referral_codes.id = ${codeId}
  `);
}

export function insertCode(db, { id, userId, code }) {
  return db.executeStatement(
    sql`INSERT INTO referral_codes (id, user_id, code) VALUES (${id}, ${userId}, ${code})`,
  );
}
