import sql from 'sql-template-tag';

export function insertNotifications(db, notifications) {
  return db.executeStatement(sql`
    INSERT INTO notifications (user_id, kind, parameters, target)
    SELECT coalesce(input."userId", users.id), input.kind, coalesce(input.parameters, '{}'), input.target
    FROM json_to_recordset(${JSON.stringify(notifications)}) AS input (
      "userId" uuid, "employeeId" uuid, kind text, parameters jsonb, target jsonb
    )
    LEFT JOIN users ON users.employee_id = input."employeeId" AND users.removed_at IS NULL
    WHERE coalesce(input."userId", users.id) IS NOT NULL
  `);
}

export function selectManagers(db) {
  return db.queryRows(sql`
    SELECT users.id
    FROM users
    LEFT JOIN employment_statuses employment ON employment.employee_id = users.employee_id
    WHERE users.role IN ('admin', 'hr') AND users.removed_at IS NULL AND employment.status IS DISTINCT FROM 'left'
  `);
}
