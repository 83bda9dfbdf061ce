import sql, { empty } from 'sql-template-tag';
import { buildLookupCondition, searchEmployees, searchTable } from '../../db/search.js';
import { waitForAll } from '../../db/waitForAll.js';

// Subqueries instead of joins, so that they run only for the rows of one page.
const SELECT_USERS = sql`
  SELECT id, company_id, phone, role, role_rank, employee_id, created_at,
    coalesce((SELECT name FROM employees WHERE id = users.employee_id), name) AS name,
    (SELECT status FROM employment_statuses WHERE employee_id = users.employee_id) AS employee_status
  FROM users
  WHERE users.removed_at IS NULL
`;

async function buildSearchCondition(db, search) {
  const [employeeIds, userIds] = await waitForAll([
    searchEmployees(db, search),
    searchTable(db, 'users', search),
  ]);
  return sql`(
    ${buildLookupCondition(sql`users.id`, userIds)} OR ${buildLookupCondition(sql`users.employee_id`, employeeIds)}
  )`;
}

export async function selectUserPage(db, { search, role, cursor, limit }) {
  return db.queryRows(sql`
    ${SELECT_USERS}
      ${search ? sql`AND ${await buildSearchCondition(db, search)}` : empty}
      ${role ? sql`AND users.role = ${role}` : empty}
      ${cursor ? sql`AND (users.role_rank, users.phone) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY users.role_rank, users.phone
    LIMIT ${limit + 1}
  `);
}

export function findUser(db, userId) {
  return db.queryRow(sql`${SELECT_USERS} AND users.id = ${userId}`);
}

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

export function updateUserName(db, userId, name) {
  return db.executeStatement(sql`UPDATE users SET name = ${name} WHERE id = ${userId}`);
}

export function updateUserPhone(db, userId, phone) {
  return db.executeStatement(sql`UPDATE users SET phone = ${phone} WHERE id = ${userId}`);
}

/** Deleting the membership cascades to the user's sessions. */
export function markUserRemoved(db, userId) {
  return db.executeStatement(sql`
    WITH removed_user AS (
      UPDATE users SET removed_at = business_now() WHERE id = ${userId}
    )
    DELETE FROM memberships WHERE company_id = current_company_id() AND user_id = ${userId}
  `);
}

export function selectAdminsWithoutExit(db) {
  return db.queryRows(sql`
    ${SELECT_USERS} AND users.role = 'admin'
      AND (SELECT exit_date FROM employment_statuses WHERE employee_id = users.employee_id) IS NULL
  `);
}
