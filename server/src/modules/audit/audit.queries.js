import sql, { empty } from 'sql-template-tag';
import { buildContainsPattern } from '../../db/search.js';

const DELETED_EMPLOYEES = sql`
  (SELECT employee_id AS id, record_name AS name FROM audit_entries WHERE action = 'employee_deleted') deleted_employees
`;

// Subqueries instead of joins, so that names are read only for the rows of one page.
const SELECT_AUDIT_ENTRIES = sql`
  SELECT id, action, record_type, record_name, employee_id, changes, created_at,
    (SELECT name FROM user_names WHERE user_id = audit_entries.actor_user_id) AS actor_name,
    coalesce(
      (SELECT name FROM employees WHERE employees.id = audit_entries.employee_id),
      (SELECT name FROM ${DELETED_EMPLOYEES} WHERE deleted_employees.id = audit_entries.employee_id)
    ) AS employee_name
  FROM audit_entries
`;

export function insertAuditEntries(db, actorUserId, entries) {
  return db.executeStatement(sql`
    INSERT INTO audit_entries (actor_user_id, action, record_type, record_id, record_name, employee_id, changes)
    SELECT ${actorUserId}, action, "recordType", "recordId", "recordName", "employeeId", coalesce(changes, '{}')
    FROM json_to_recordset(${JSON.stringify(entries)}) AS entry (
      action text, "recordType" text, "recordId" uuid, "recordName" text, "employeeId" uuid, changes jsonb
    )
  `);
}

function buildSearchCondition(search, matchingActions) {
  const pattern = buildContainsPattern(search.toLowerCase());
  const matchingEmployeeIds = sql`
    SELECT id FROM employees
    WHERE name ILIKE ${pattern} OR name_pinyin LIKE ${pattern} OR name_initials LIKE ${pattern}
  `;
  return sql`AND (
    action = ANY (${matchingActions})
    OR record_name ILIKE ${pattern}
    OR employee_id IN (${matchingEmployeeIds})
    OR employee_id IN (SELECT id FROM ${DELETED_EMPLOYEES} WHERE name ILIKE ${pattern})
    OR actor_user_id IN (
      SELECT id FROM users
      WHERE name ILIKE ${pattern} OR phone LIKE ${pattern} OR users.employee_id IN (${matchingEmployeeIds})
    )
  )`;
}

export function selectAuditEntryPage(db, { search, matchingActions, cursor, limit }) {
  const cursorRow = sql`SELECT created_at, id FROM audit_entries WHERE id = ${cursor?.[0]}`;
  return db.queryRows(sql`
    ${SELECT_AUDIT_ENTRIES}
    WHERE true
      ${search ? buildSearchCondition(search, matchingActions) : empty}
      ${cursor ? sql`AND (created_at, id) < (${cursorRow})` : empty}
    ORDER BY created_at DESC, id DESC
    LIMIT ${limit + 1}
  `);
}

export function selectAuditEntriesByIds(db, entryIds) {
  return db.queryRows(sql`${SELECT_AUDIT_ENTRIES} WHERE id = ANY (${entryIds})`);
}
