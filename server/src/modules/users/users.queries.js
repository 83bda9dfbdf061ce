import sql, { empty } from 'sql-template-tag';
import { buildAnyMatchCondition, searchEmployees, searchTable } from '../../db/search.js';
import { waitForAll } from '../../db/waitForAll.js';

const SELECT_USERS = sql`
  SELECT users.id, users.company_id, users.phone, coalesce(employees.name, users.name) AS name,
    users.role, users.role_rank, users.employee_id, employment.status AS employee_status, users.created_at
  FROM users
  LEFT JOIN employees ON employees.id = users.employee_id
  LEFT JOIN employment_statuses employment ON employment.employee_id = users.employee_id
  WHERE users.removed_at IS NULL
`;

async function buildSearchCondition(db, search) {
  const [employeeIds, userIds] = await waitForAll([
    searchEmployees(db, search),
    searchTable(db, 'users', search),
  ]);
  return buildAnyMatchCondition({ 'users.id': userIds, 'users.employee_id': employeeIds });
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
  return db.queryRows(sql`${SELECT_USERS} AND users.role = 'admin' AND employment.exit_date IS NULL`);
}
