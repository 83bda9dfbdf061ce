import sql from 'sql-template-tag';

export function insertAuditEntries(db, actorUserId, entries) {
  return db.executeStatement(sql`
    INSERT INTO audit_entries (actor_user_id, action, record_type, record_id, record_name, employee_id, changes)
    SELECT ${actorUserId}, action, "recordType", "recordId", "recordName", "employeeId", coalesce(changes, '{}')
    FROM json_to_recordset(${JSON.stringify(entries)}) AS entry (
      action text, "recordType" text, "recordId" uuid, "recordName" text, "employeeId" uuid, changes jsonb
    )
  `);
}
