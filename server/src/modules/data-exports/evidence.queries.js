// `subject` is `{ employeeId, userId, from, to }`. One of the two IDs can be null.
import { addDays, getMonth, toInstant } from '@lingban/domain/dates';
import sql from 'sql-template-tag';

function buildPeriodCondition(column, { from, to }) {
  return sql`(${column} >= ${toInstant(from)} AND ${column} < ${toInstant(addDays(to, 1))})`;
}

function buildPayslipCondition({ employeeId, from, to }) {
  return sql`line.employee_id = ${employeeId} AND line.month BETWEEN ${getMonth(from)} AND ${getMonth(to)}`;
}

function buildGigCondition({ userId, from, to }) {
  return sql`assignment.worker_id = ${userId} AND task.start_date <= ${to} AND task.end_date >= ${from}`;
}

/** Returns the documents that were signed in the period, or that applied during it. */
export function selectSignedDocuments(db, { employeeId, userId, from, to }) {
  return db.queryRows(sql`
    SELECT title, term_start, term_end, signed_at, voided_at, void_reason, verification_code, signed_file_id
    FROM documents
    WHERE (employee_id = ${employeeId} OR user_id = ${userId}) AND signed_file_id IS NOT NULL
      AND (signed_at < ${toInstant(addDays(to, 1))} OR term_start <= ${to})
      AND (term_end IS NULL OR term_end >= ${from} OR signed_at >= ${toInstant(from)})
      AND (voided_at IS NULL OR voided_at >= ${toInstant(from)})
    ORDER BY signed_at, sequence_id
  `);
}

/** Includes the clock-out of a night shift that starts on the period's last day. */
export function selectClockEvents(db, { employeeId, userId, from, to }) {
  return db.queryRows(sql`
    SELECT at, kind AS clock_kind, received_at, lat, lng, accuracy_m, distance_m, review_reason,
      gig_task_id IS NOT NULL AS is_gig
    FROM clock_events
    WHERE (
        gig_task_id IS NULL AND employee_id = ${employeeId}
        OR gig_task_id IS NOT NULL AND (employee_id = ${employeeId} OR user_id = ${userId})
      )
      AND at >= ${toInstant(from)}
      AND (
        at < ${toInstant(addDays(to, 1))}
        OR date_trunc('minute', at)
          <= (SELECT last_out_at FROM attendance_days WHERE employee_id = ${employeeId} AND date = ${to})
      )
    ORDER BY at
  `);
}

export function selectAttendanceDays(db, { employeeId, from, to }) {
  return db.queryRows(sql`
    SELECT date, status, decision, first_in_at, last_out_at, scheduled_min, worked_min, late_min, early_min,
      workday_overtime_min, rest_day_overtime_min, holiday_overtime_min, leave_min
    FROM attendance_days
    WHERE employee_id = ${employeeId} AND date BETWEEN ${from} AND ${to} AND status IS NOT NULL
    ORDER BY date
  `);
}

export function selectRequests(db, { employeeId, from, to }) {
  return db.queryRows(sql`
    SELECT kind, status, from_date, to_date, portion, clock_kind, start_at, end_at, overtime_min, reason,
      created_at, reviewed_at, review_note,
      (SELECT name FROM leave_types WHERE id = leave_type_id) AS leave_type_name,
      (SELECT name FROM user_names WHERE user_id = created_by) AS creator_name,
      (SELECT name FROM user_names WHERE user_id = reviewed_by) AS reviewer_name
    FROM attendance_requests
    WHERE employee_id = ${employeeId} AND from_date <= ${to} AND to_date >= ${from}
    ORDER BY from_date, sequence_number
  `);
}

export function selectGigAssignments(db, subject) {
  return db.queryRows(sql`
    SELECT task.title, task.start_date AS from_date, task.end_date AS to_date, assignment.submitted_at AS created_at,
      assignment.proof_note AS note, assignment.proof_file_ids, assignment.status = 'accepted' AS is_accepted,
      assignment.rejection_reason AS review_note, fee.gross, fee.tax
    FROM gig_assignments assignment
    JOIN gig_tasks task ON task.id = assignment.task_id
    LEFT JOIN service_fees fee ON fee.id = assignment.id
    WHERE ${buildGigCondition(subject)}
    ORDER BY assignment.sequence_id
  `);
}

export function selectPayslipIds(db, subject) {
  return db.queryValue(sql`
    SELECT ARRAY(
      SELECT id FROM approved_pay_lines line WHERE ${buildPayslipCondition(subject)} ORDER BY approval_number
    )
  `);
}

/** Returns the payments that were made in the period, or that pay one of its payslips or gigs. */
export function selectSentPaymentIds(db, subject) {
  return db.queryValue(sql`
    SELECT ARRAY(
      SELECT id
      FROM payments
      WHERE (employee_id = ${subject.employeeId} OR user_id = ${subject.userId}) AND status = 'sent'
        AND (
          ${buildPeriodCondition(sql`paid_at`, subject)}
          OR id IN (SELECT line.id FROM approved_pay_lines line WHERE ${buildPayslipCondition(subject)})
          OR id IN (
            SELECT assignment.id
            FROM gig_assignments assignment
            JOIN gig_tasks task ON task.id = assignment.task_id
            WHERE ${buildGigCondition(subject)}
          )
        )
    )
  `);
}

export function selectAuditEntryIds(db, subject, excludedActions) {
  return db.queryValue(sql`
    SELECT ARRAY(
      SELECT id
      FROM audit_entries
      WHERE (employee_id = ${subject.employeeId} OR employee_id IS NULL AND record_id = ${subject.userId})
        AND action <> ALL (${excludedActions}) AND ${buildPeriodCondition(sql`created_at`, subject)}
    )
  `);
}
