import sql, { empty } from 'sql-template-tag';
import { buildAnyMatchCondition, searchEmployees, searchTable } from '../../db/search.js';
import { waitForAll } from '../../db/waitForAll.js';

const SELECT_INVITATIONS = sql`
  SELECT invitations.id, invitations.phone, coalesce(employees.name, invitations.name) AS name,
    invitations.role, invitations.employee_id, invitations.code_encrypted, invitations.created_at,
    invitations.expires_at, invitations.expires_at <= business_now() AS is_expired
  FROM invitations
  LEFT JOIN employees ON employees.id = invitations.employee_id
`;

async function buildSearchCondition(db, search) {
  const [invitationIds, employeeIds] = await waitForAll([
    searchTable(db, 'invitations', search),
    searchEmployees(db, search),
  ]);
  return buildAnyMatchCondition({ 'invitations.id': invitationIds, 'invitations.employee_id': employeeIds });
}

export async function selectInvitationPage(db, { search, cursor, limit }) {
  return db.queryRows(sql`
    ${SELECT_INVITATIONS}
    WHERE true
      ${search ? sql`AND ${await buildSearchCondition(db, search)}` : empty}
      ${cursor ? sql`AND (invitations.created_at, invitations.id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY invitations.created_at DESC, invitations.id DESC
    LIMIT ${limit + 1}
  `);
}

export function findInvitation(db, invitationId) {
  return db.queryRow(sql`${SELECT_INVITATIONS} WHERE invitations.id = ${invitationId}`);
}

export function deleteInvitation(db, invitationId) {
  return db.executeStatement(sql`DELETE FROM invitations WHERE id = ${invitationId}`);
}

/** Returns the deleted invitations. */
export function deleteInvitationsByInvitee(db, phones, employeeIds) {
  return db.queryRows(sql`
    DELETE FROM invitations
    WHERE phone = ANY (${phones}) OR employee_id = ANY (${employeeIds})
    RETURNING role, expires_at <= business_now() AS is_expired
  `);
}

export function insertInvitations(db, createdBy, invitations) {
  return db.executeStatement(sql`
    INSERT INTO invitations (id, phone, name, role, employee_id, code_encrypted, expires_at, created_by)
    SELECT invitation.*, ${createdBy}
    FROM json_to_recordset(${JSON.stringify(invitations)}) AS invitation (
      id uuid, phone text, name text, role text, "employeeId" uuid, "codeEncrypted" text, "expiresAt" timestamptz
    )
  `);
}

/**
 * Deletes and returns the invitation, if it is for `phone` and has not expired.
 * `inviterRole` is null once the inviter has been removed or has left.
 */
export function consumeInvitation(db, invitationId, phone) {
  return db.queryRow(sql`
    DELETE FROM invitations
    WHERE invitations.id = ${invitationId}
      AND invitations.phone = ${phone}
      AND invitations.expires_at > business_now()
    RETURNING invitations.phone, invitations.name, invitations.role, invitations.employee_id,
      (
        SELECT inviter.role
        FROM users inviter
        LEFT JOIN employment_statuses employment ON employment.employee_id = inviter.employee_id
        WHERE inviter.id = invitations.created_by
          AND inviter.removed_at IS NULL AND employment.status IS DISTINCT FROM 'left'
      ) AS inviter_role
  `);
}

export function selectDepartmentInvitees(db, departmentIds) {
  return db.queryRows(sql`
    WITH pending_invitations AS (
      SELECT phone, employee_id FROM invitations WHERE expires_at > business_now()
    )
    SELECT employees.id AS employee_id, employees.name, employees.phone,
      employee_user.id IS NOT NULL AS has_account,
      phone_user.role AS phone_user_role, phone_user.employee_id AS phone_user_employee_id,
      (
        employees.id IN (SELECT employee_id FROM pending_invitations)
        OR employees.phone IN (SELECT phone FROM pending_invitations)
      ) IS TRUE AS is_invited
    FROM employees
    JOIN employment_statuses employment ON employment.employee_id = employees.id
    LEFT JOIN users employee_user ON employee_user.employee_id = employees.id AND employee_user.removed_at IS NULL
    LEFT JOIN users phone_user ON phone_user.phone = employees.phone AND phone_user.removed_at IS NULL
    WHERE employees.department_id = ANY (${departmentIds}) AND employment.status <> 'left'
    ORDER BY employees.name_pinyin, employees.id
  `);
}

/** Deletes and returns the invitations that link one of `employees`, each `{ id, phone }`, to that phone. */
export function deleteEmployeeInvitations(db, employees) {
  return db.queryRows(sql`
    DELETE FROM invitations
    USING json_to_recordset(${JSON.stringify(employees)}) AS employee (id uuid, phone text)
    WHERE employee.id = invitations.employee_id AND employee.phone = invitations.phone
    RETURNING invitations.id, invitations.phone, invitations.role, invitations.employee_id
  `);
}
