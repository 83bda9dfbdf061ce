import sql, { empty } from 'sql-template-tag';

/** `at` is cut to milliseconds, as in a cursor, and an audit entry's ID is padded so that it sorts as text. */
export function selectActivityPage(db, employeeId, { excludedActions, cursor, limit }) {
  return db.queryRows(sql`
    SELECT *
    FROM (
      SELECT lpad(id::text, 19, '0') AS id, created_at AS at, id AS audit_entry_id, NULL::json AS clock_event
      FROM audit_entries
      WHERE employee_id = ${employeeId} AND action <> ALL (${excludedActions})
      UNION ALL
      SELECT clock_events.id::text, date_trunc('milliseconds', at), NULL,
        json_build_object(
          'kind', clock_events.kind, 'valid', valid, 'distanceM', distance_m, 'reviewStatus', review.status
        )
      FROM clock_events
      LEFT JOIN attendance_requests review ON review.clock_event_id = clock_events.id
      WHERE clock_events.employee_id = ${employeeId} AND gig_task_id IS NULL
    ) activity
    ${cursor ? sql`WHERE (at, id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY at DESC, id DESC
    LIMIT ${limit + 1}
  `);
}
