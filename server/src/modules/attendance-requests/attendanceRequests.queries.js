import sql, { empty } from 'sql-template-tag';
import { buildEmployeeSearchFilter } from '../../db/search.js';

const SELECT_REQUESTS = sql`
  SELECT requests.id, sequence_number, requests.employee_id, employees.name AS employee_name,
    requests.kind, status, from_date, to_date, reason, requests.created_by IS NULL AS is_automatic,
    leave_type_id, (SELECT name FROM leave_types WHERE id = leave_type_id) AS leave_type_name,
    portion, pay_percent,
    cardinality(charged_dates) * CASE portion WHEN 'full' THEN 1 ELSE 0.5 END::float AS day_count,
    clock_kind, start_at, end_at, overtime_min,
    clock_event_id, event.review_reason, event.distance_m, event.accuracy_m, event.received_at,
    requests.created_at, reviewed_by, reviewed_at, review_note
  FROM attendance_requests requests
  JOIN employees ON employees.id = requests.employee_id
  LEFT JOIN clock_events event ON event.id = clock_event_id
`;

export function selectRequestsByIds(db, requestIds) {
  return db.queryRows(sql`
    SELECT request.*, user_names.name AS reviewer_name
    FROM (${SELECT_REQUESTS} WHERE requests.id = ANY (${requestIds})) request
    LEFT JOIN user_names ON user_names.user_id = request.reviewed_by
  `);
}

function buildStatusCondition(status) {
  return status === 'closed' ? sql`AND status <> 'pending'` : sql`AND status = ${status}`;
}

export async function selectRequestPage(db, { employeeId, kind, status, from, to, search, cursor, limit }) {
  return db.queryRows(sql`
    ${SELECT_REQUESTS}
    WHERE ${await buildEmployeeSearchFilter(db, sql`requests.employee_id`, search)}
      ${employeeId ? sql`AND requests.employee_id = ${employeeId}` : empty}
      ${kind ? sql`AND requests.kind = ${kind}` : empty}
      ${status ? buildStatusCondition(status) : empty}
      ${from ? sql`AND to_date >= ${from}` : empty}
      ${to ? sql`AND from_date <= ${to}` : empty}
      ${cursor ? sql`AND sequence_number < ${cursor[0]}` : empty}
    ORDER BY sequence_number DESC
    LIMIT ${limit + 1}
  `);
}

export function selectEmployeeRequests(db, { employeeId, kinds, from, to }) {
  return db.queryRows(sql`
    ${SELECT_REQUESTS}
    WHERE requests.employee_id = ${employeeId} AND requests.kind = ANY (${kinds}) AND status <> 'cancelled'
      AND to_date >= ${from} AND from_date <= ${to}
    ORDER BY sequence_number
  `);
}

/** Returns the new ID, or undefined if the request is a leave that overlaps another. */
export function insertRequest(db, request) {
  return db.queryValue(sql`
    INSERT INTO attendance_requests (
      employee_id, kind, status, from_date, to_date, reason,
      leave_type_id, leave_category, portion, pay_percent, charged_dates, estimated_dates,
      clock_kind, start_at, end_at, overtime_min, clock_event_id, created_by, reviewed_by, reviewed_at
    )
    VALUES (
      ${request.employeeId}, ${request.kind}, ${request.status}, ${request.fromDate}, ${request.toDate},
      ${request.reason}, ${request.leaveTypeId}, ${request.leaveCategory}, ${request.portion},
      ${request.payPercent}, ${request.chargedDates}, ${request.estimatedDates},
      ${request.clockKind}, ${request.startAt}, ${request.endAt},
      ${request.overtimeMin}, ${request.clockEventId}, ${request.createdBy}, ${request.reviewedBy},
      ${request.reviewedAt}
    )
    ON CONFLICT ON CONSTRAINT leave_does_not_overlap DO NOTHING
    RETURNING id
  `);
}

export function updateRequestStatuses(db, requestIds, { status, reviewedBy, reviewedAt, reviewNote }) {
  return db.executeStatement(sql`
    UPDATE attendance_requests
    SET status = ${status}, reviewed_by = ${reviewedBy}, reviewed_at = ${reviewedAt}, review_note = ${reviewNote}
    WHERE id = ANY (${requestIds})
  `);
}
