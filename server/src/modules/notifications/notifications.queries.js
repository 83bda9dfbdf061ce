import sql, { empty } from 'sql-template-tag';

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

export function selectNotifications(db, userId, { isUnreadOnly, cursor, limit }) {
  const cursorRow = sql`SELECT created_at, id FROM notifications WHERE user_id = ${userId} AND id = ${cursor?.[0]}`;
  return db.queryRows(sql`
    SELECT id, kind, parameters, target, created_at, read_at
    FROM notifications
    WHERE user_id = ${userId}
      ${isUnreadOnly ? sql`AND read_at IS NULL` : empty}
      ${cursor ? sql`AND (created_at, id) < (${cursorRow})` : empty}
    ORDER BY created_at DESC, id DESC
    LIMIT ${limit}
  `);
}

export function countUnreadNotifications(db, userId) {
  return db.queryValue(sql`
    SELECT count(*)::integer FROM notifications WHERE user_id = ${userId} AND read_at IS NULL
  `);
}

/** Returns undefined if the notification is not the user's. */
export function updateNotificationReadTime(db, userId, notificationId) {
  return db.queryRow(sql`
    UPDATE notifications SET read_at = coalesce(read_at, business_now())
    WHERE user_id = ${userId} AND id = ${notificationId}
    RETURNING id, kind, parameters, target, created_at, read_at
  `);
}

export function updateAllNotificationReadTimes(db, userId) {
  return db.executeStatement(sql`
    UPDATE notifications SET read_at = business_now() WHERE user_id = ${userId} AND read_at IS NULL
  `);
}

export function deleteNotificationsOlderThan(db, dayCount) {
  return db.executeStatement(
    sql`DELETE FROM notifications WHERE created_at < business_now() - make_interval(days => ${dayCount})`,
  );
}
