import sql, { empty } from 'sql-template-tag';

/**
 * An audit entry's ID is padded so that it sorts as text.
 * `workDate` is the previous day while a shift of that day lasts past midnight.
 */
export function selectActivityPage(db, employeeId, { excludedActions, cursor, limit }) {
  const pageClauses = sql`
    ${cursor ? sql`WHERE (at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY at DESC, id DESC
    LIMIT ${limit + 1}
  `;
  // The clock events have a limit of their own, so that their index scan stops at the end of the page.
  return db.queryRows(sql`
    SELECT activity.*, coalesce(
      (
        SELECT date FROM attendance_days
        WHERE employee_id = ${employeeId} AND date = calendar_date - 1 AND last_out_at >= date_trunc('minute', at)
      ),
      calendar_date
    ) AS work_date
    FROM (
      SELECT lpad(id::text, 19, '0') AS id, created_at AS at, id AS audit_entry_id, NULL::json AS clock_event
      FROM audit_entries
      WHERE employee_id = ${employeeId} AND action <> ALL (${excludedActions})
      UNION ALL (
        SELECT id, at, NULL, json_build_object(
          'kind', kind, 'valid', valid, 'distanceM', distance_m,
          'reviewStatus', (SELECT status FROM attendance_requests WHERE clock_event_id = event.id::uuid)
        )
        FROM (
          SELECT id::text, at, kind, valid, distance_m
          FROM clock_events
          WHERE employee_id = ${employeeId} AND gig_task_id IS NULL
        ) event
        ${pageClauses}
      )
    ) activity
    CROSS JOIN LATERAL (SELECT (at AT TIME ZONE 'Asia/Shanghai')::date AS calendar_date) calendar
    ${pageClauses}
  `);
}
