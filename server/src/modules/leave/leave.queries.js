import sql from 'sql-template-tag';
import { buildOpaqueIdArray } from '../../db/fragments.js';

const TYPE_COLUMNS = sql`id, name, category, pay_percent, is_enabled`;

export function selectLeaveTypes(db) {
  return db.queryRows(sql`SELECT ${TYPE_COLUMNS} FROM leave_types ORDER BY sort_order`);
}

/** Skips a name that exists, and returns the new rows. */
export function insertLeaveTypes(db, leaveTypes) {
  return db.queryRows(sql`
    INSERT INTO leave_types (name, category, pay_percent, is_enabled)
    SELECT * FROM json_to_recordset(${JSON.stringify(leaveTypes)}) AS input (
      name text, category text, "payPercent" integer, "isEnabled" boolean
    )
    ON CONFLICT (company_id, name) DO NOTHING
    RETURNING ${TYPE_COLUMNS}
  `);
}

export function updateLeaveTypeRow(db, leaveTypeId, { name, category, payPercent, isEnabled }) {
  return db.queryRow(sql`
    UPDATE leave_types
    SET name = ${name}, category = ${category}, pay_percent = ${payPercent}, is_enabled = ${isEnabled}
    WHERE id = ${leaveTypeId}
    RETURNING ${TYPE_COLUMNS}
  `);
}

export function selectApprovedLeaves(db, { employeeIds, from, to }) {
  return db.prepared.queryRows(sql`
    SELECT employee_id, from_date, to_date, portion
    FROM attendance_requests
    WHERE employee_id = ANY (${buildOpaqueIdArray(employeeIds)}) AND kind = 'leave' AND status = 'approved'
      AND to_date >= ${from} AND from_date <= ${to}
    ORDER BY sequence_number
  `);
}

/** Returns the pending and approved leaves that share a week with one of the `{ employeeId, from, to? }` ranges. */
export function selectLeavesInWeeks(db, ranges) {
  return db.queryRows(sql`
    SELECT id, employee_id, from_date, to_date,
      to_json(charged_dates) AS charged_dates, to_json(estimated_dates) AS estimated_dates
    FROM attendance_requests
    WHERE kind = 'leave' AND status IN ('pending', 'approved')
      AND EXISTS (
        SELECT FROM json_to_recordset(${JSON.stringify(ranges)}) AS range ("employeeId" uuid, "from" date, "to" date)
        WHERE "employeeId" = employee_id AND to_date >= date_trunc('week', "from"::timestamp)
          AND date_trunc('week', from_date::timestamp) <= coalesce("to", 'infinity')
      )
  `);
}

export function updateChargedDates(db, leaves) {
  return db.executeStatement(sql`
    UPDATE attendance_requests SET charged_dates = leave."chargedDates"
    FROM json_to_recordset(${JSON.stringify(leaves)}) AS leave (id uuid, "chargedDates" date[])
    WHERE attendance_requests.id = leave.id
  `);
}

/** Returns the employment that applies on `date`, with the annual leave used during it in that year. */
export function findAnnualLeaveUsage(db, employeeId, date) {
  return db.queryRow(sql`
    SELECT career_start_date, hire_date, exit_date, usage.*
    FROM employees
    JOIN employment_periods ON employee_id = employees.id,
    LATERAL (
      SELECT coalesce(sum(day_count) FILTER (WHERE status = 'approved'), 0)::float AS taken_days,
        coalesce(sum(day_count) FILTER (WHERE status = 'pending'), 0)::float AS pending_days
      FROM (
        SELECT status, unnest(charged_dates) AS date, CASE portion WHEN 'full' THEN 1 ELSE 0.5 END AS day_count
        FROM attendance_requests
        WHERE employee_id = employees.id AND leave_category = 'annual'
      ) leave_day
      WHERE extract(year FROM date) = extract(year FROM ${date}::date)
        AND date BETWEEN hire_date AND coalesce(exit_date, date)
    ) usage
    WHERE employees.id = ${employeeId}
    ORDER BY hire_date <= ${date} DESC, hire_date DESC
    LIMIT 1
  `);
}
