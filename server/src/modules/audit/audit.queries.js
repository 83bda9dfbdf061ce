import sql, { empty, join } from 'sql-template-tag';
import { buildOpaqueIdArray } from '../../db/fragments.js';
import {
  buildAnyMatchCondition,
  buildMatchCondition,
  buildSuffixQuery,
  resolveMatches,
  searchEmployees,
  searchUsers,
} from '../../db/search.js';
import { waitForAll } from '../../db/waitForAll.js';

// Subqueries instead of joins, so that names are read only for the rows of one page.
const SELECT_AUDIT_ENTRIES = sql`
  SELECT id, action, record_type, record_name, employee_id, changes, created_at,
    (SELECT name FROM user_names WHERE user_id = audit_entries.actor_user_id) AS actor_name,
    coalesce(
      (SELECT name FROM employees WHERE employees.id = audit_entries.employee_id),
      (
        SELECT record_name FROM audit_entries deletion
        WHERE deletion.action = 'employee_deleted' AND deletion.employee_id = audit_entries.employee_id
      )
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

async function buildSearchCondition(db, search, { matchingActions, matchingTitles }) {
  const nameQueries = [search, ...matchingTitles].map(text =>
    buildSuffixQuery('audit_entries', text, sql`bigint`),
  );
  const [employeeIds, userIds, entryIds] = await waitForAll([
    searchEmployees(db, search),
    searchUsers(db, search),
    resolveMatches(db, join(nameQueries, ' UNION ALL ')),
  ]);
  const deletedEmployeeIds = await resolveMatches(
    db,
    sql`SELECT employee_id FROM audit_entries WHERE action = 'employee_deleted' AND ${buildMatchCondition(sql`id`, entryIds)}`,
  );
  const condition = buildAnyMatchCondition({
    id: entryIds,
    action: matchingActions,
    actor_user_id: userIds,
    employee_id: employeeIds,
  });
  return sql`(${condition} OR ${buildMatchCondition(sql`employee_id`, deletedEmployeeIds)})`;
}

export function selectAuditEntriesByIds(db, entryIds) {
  return db.prepared.queryRows(sql`
    ${SELECT_AUDIT_ENTRIES}
    WHERE id = ANY (${buildOpaqueIdArray(entryIds, sql`bigint`)})
    ORDER BY created_at DESC, id DESC
  `);
}

export async function selectAuditEntryPage(db, { search, cursor, limit, ...translatedMatches }) {
  const cursorRow = sql`SELECT created_at, id FROM audit_entries WHERE id = ${cursor?.[0]}`;
  const entryIds = await db.queryValue(sql`
    SELECT ARRAY(
      SELECT id
      FROM audit_entries
      WHERE true
        ${search ? sql`AND ${await buildSearchCondition(db, search, translatedMatches)}` : empty}
        ${cursor ? sql`AND (created_at, id) < (${cursorRow})` : empty}
      ORDER BY created_at DESC, id DESC
      LIMIT ${limit + 1}
    )
  `);
  return selectAuditEntriesByIds(db, entryIds);
}
