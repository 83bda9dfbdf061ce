import sql, { raw } from 'sql-template-tag';

export function findDashboardLayout(db, userId) {
  return db.queryValue(sql`SELECT dashboard_layout FROM users WHERE id = ${userId}`);
}

export function updateDashboardLayout(db, userId, layout) {
  return db.executeStatement(
    sql`UPDATE users SET dashboard_layout = ${JSON.stringify(layout)} WHERE id = ${userId}`,
  );
}

/**
 * Returns the row count of `statement` and its first `limit` rows. `limit` is a constant and is inlined, so that
 * a prepared statement without parameters is planned only once.
 */
export async function selectFirstRecords(db, statement, limit) {
  const rows = await db.queryRows(sql`
    SELECT *, (count(*) OVER ())::integer AS total_count FROM (${statement}) record LIMIT ${raw(String(limit))}
  `);
  return { count: rows[0]?.totalCount ?? 0, records: rows.map(({ totalCount, ...record }) => record) };
}
