import sql from 'sql-template-tag';

export function insertUser(db, { phone, name, role, employeeId }) {
  return db.queryValue(sql`
    WITH new_user AS (
      INSERT INTO users (phone, name, role, employee_id)
      VALUES (${phone}, ${name}, ${role}, ${employeeId})
      RETURNING company_id, id, phone
    )
    INSERT INTO memberships (company_id, user_id, phone)
    SELECT * FROM new_user
    RETURNING user_id
  `);
}

export function selectUsersByPhoneOrEmployee(db, phones, employeeIds) {
  return db.queryRows(sql`
    SELECT id, phone, role, employee_id
    FROM users
    WHERE removed_at IS NULL AND (phone = ANY (${phones}) OR employee_id = ANY (${employeeIds}))
  `);
}

export function updateUserAccess(db, userId, { role, employeeId }) {
  return db.executeStatement(
    sql`UPDATE users SET role = ${role}, employee_id = ${employeeId} WHERE id = ${userId}`,
  );
}
