import sql, { empty } from 'sql-template-tag';

const SELECT_EVENTS = sql`
  SELECT id, user_id, employee_id, gig_task_id, kind, at, sent_at, received_at,
    lat, lng, accuracy_m, is_location_mocked, distance_m, valid, review_reason, request_id, review_status
  FROM clock_events
  LEFT JOIN (
    SELECT clock_event_id, id AS request_id, status AS review_status FROM attendance_requests
  ) review ON review.clock_event_id = clock_events.id
`;

/** Returns the IDs of the inserted events. It skips an ID that is stored already, or is earlier in `events`. */
export async function insertClockEvents(db, events) {
  const rows = await db.prepared.queryRows(sql`
    INSERT INTO clock_events (
      id, user_id, employee_id, gig_task_id, kind, at, sent_at, received_at,
      lat, lng, accuracy_m, is_location_mocked, distance_m, review_reason
    )
    SELECT * FROM json_to_recordset(${JSON.stringify(events)}) AS event (
      id uuid, "userId" uuid, "employeeId" uuid, "gigTaskId" uuid, kind text,
      at timestamptz, "sentAt" timestamptz, "receivedAt" timestamptz,
      lat float8, lng float8, "accuracyM" float8, "isLocationMocked" boolean, "distanceM" integer, "reviewReason" text
    )
    ON CONFLICT (company_id, id) DO NOTHING
    RETURNING id
  `);
  return rows.map(row => row.id);
}

export function findClockEvent(db, eventId) {
  return db.queryRow(sql`${SELECT_EVENTS} WHERE id = ${eventId}`);
}

/** Without `limit`, returns every attendance event of the employee from `fromAt` until before `toAt`. */
export function selectClockEvents(db, { employeeId, fromAt, toAt, cursor, limit }) {
  return db.queryRows(sql`
    ${SELECT_EVENTS}
    WHERE employee_id = ${employeeId} AND gig_task_id IS NULL AND at >= ${fromAt} AND at < ${toAt}
      ${cursor ? sql`AND (at, id) > (${new Date(cursor[0])}, ${cursor[1]})` : empty}
    ORDER BY at, id
    ${limit ? sql`LIMIT ${limit + 1}` : empty}
  `);
}
