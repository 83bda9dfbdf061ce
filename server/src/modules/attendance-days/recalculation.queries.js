import sql from 'sql-template-tag';
import { buildEmployeeFilter, buildOpaqueIdArray } from '../../db/fragments.js';

/** Serializes changes to the attendance of `employeeIds`. */
export function lockEmployees(db, employeeIds) {
  return db.prepared.executeStatement(sql`
    SELECT FROM employees WHERE id = ANY (${buildOpaqueIdArray(employeeIds)}) ORDER BY id FOR NO KEY UPDATE
  `);
}

/** Returns each employee's valid events, requests, stored days and terms between `from` and `to`. */
export function selectAttendanceRecords(db, { employeeIds, from, to, fromAt, toAt }) {
  return db.prepared.queryRows(sql`
    SELECT id AS employee_id,
      (
        SELECT coalesce(json_agg(event), '[]')
        FROM (
          SELECT id, kind, at
          FROM clock_events
          WHERE employee_id = employees.id AND at BETWEEN ${fromAt} AND ${toAt} AND gig_task_id IS NULL AND valid
        ) event
      ) AS events,
      (
        SELECT coalesce(json_agg(request), '[]')
        FROM (
          SELECT id, kind, status, from_date AS "fromDate", to_date AS "toDate", portion,
            pay_percent AS "payPercent", charged_dates AS "chargedDates", leave_category = 'sick' AS "isSick",
            clock_kind AS "clockKind", start_at AS "startAt", end_at AS "endAt", overtime_min AS "overtimeMin"
          FROM attendance_requests
          WHERE employee_id = employees.id AND to_date >= ${from} AND from_date <= ${to} AND status <> 'cancelled'
        ) request
      ) AS requests,
      (
        SELECT coalesce(json_agg(day), '[]')
        FROM (
          SELECT date, status, decision, open_until AS "openUntil", first_in_at AS "firstInAt",
            last_out_at AS "lastOutAt", is_rostered AS "isRostered", scheduled_min AS "scheduledMin",
            worked_min AS "workedMin", late_min AS "lateMin", early_min AS "earlyMin",
            regular_min AS "regularMin", workday_overtime_min AS "workdayOvertimeMin",
            rest_day_overtime_min AS "restDayOvertimeMin", holiday_overtime_min AS "holidayOvertimeMin",
            leave_min AS "leaveMin", paid_leave_min AS "paidLeaveMin", sick_leave_min AS "sickLeaveMin",
            paid_sick_leave_min AS "paidSickLeaveMin", unpaid_min AS "unpaidMin",
            period_start AS "periodStart", period_end AS "periodEnd", period_daily_min AS "periodDailyMin"
          FROM attendance_days
          WHERE employee_id = employees.id AND date BETWEEN ${from} AND ${to}
          ORDER BY date
        ) day
      ) AS stored_days,
      (
        SELECT json_agg(terms)
        FROM (
          SELECT from_month AS "fromMonth", worker_type AS "workerType"
          FROM employment_terms
          WHERE employee_id = employees.id
          ORDER BY from_month
        ) terms
      ) AS terms
    FROM employees
    WHERE id = ANY (${buildOpaqueIdArray(employeeIds)})
  `);
}

export function upsertDays(db, days) {
  return db.prepared.executeStatement(sql`
    INSERT INTO attendance_days (
      employee_id, date, status, decision, open_until, first_in_at, last_out_at, is_rostered,
      scheduled_min, worked_min, late_min, early_min,
      regular_min, workday_overtime_min, rest_day_overtime_min, holiday_overtime_min,
      leave_min, paid_leave_min, sick_leave_min, paid_sick_leave_min, unpaid_min,
      period_start, period_end, period_daily_min
    )
    SELECT * FROM json_to_recordset(${JSON.stringify(days)}) AS day (
      "employeeId" uuid, date date, status text, decision text, "openUntil" timestamptz,
      "firstInAt" timestamptz, "lastOutAt" timestamptz, "isRostered" boolean,
      "scheduledMin" integer, "workedMin" integer, "lateMin" integer, "earlyMin" integer,
      "regularMin" integer, "workdayOvertimeMin" integer, "restDayOvertimeMin" integer,
      "holidayOvertimeMin" integer, "leaveMin" integer, "paidLeaveMin" numeric, "sickLeaveMin" numeric,
      "paidSickLeaveMin" numeric, "unpaidMin" numeric,
      "periodStart" date, "periodEnd" date, "periodDailyMin" integer
    )
    ON CONFLICT (company_id, employee_id, date) DO UPDATE SET
      status = excluded.status, decision = excluded.decision, open_until = excluded.open_until,
      first_in_at = excluded.first_in_at, last_out_at = excluded.last_out_at,
      is_rostered = excluded.is_rostered, scheduled_min = excluded.scheduled_min,
      worked_min = excluded.worked_min, late_min = excluded.late_min, early_min = excluded.early_min,
      regular_min = excluded.regular_min, workday_overtime_min = excluded.workday_overtime_min,
      rest_day_overtime_min = excluded.rest_day_overtime_min,
      holiday_overtime_min = excluded.holiday_overtime_min, leave_min = excluded.leave_min,
      paid_leave_min = excluded.paid_leave_min, sick_leave_min = excluded.sick_leave_min,
      paid_sick_leave_min = excluded.paid_sick_leave_min, unpaid_min = excluded.unpaid_min,
      period_start = excluded.period_start, period_end = excluded.period_end,
      period_daily_min = excluded.period_daily_min
  `);
}

export function deleteDays(db, days) {
  return db.executeStatement(sql`
    DELETE FROM attendance_days
    USING json_to_recordset(${JSON.stringify(days)}) AS day ("employeeId" uuid, date date)
    WHERE employee_id = day."employeeId" AND attendance_days.date = day.date
  `);
}

/** Makes each day's pending detected overtime equal to `overtimeMin`; 0 removes it from the queue. */
export function mergeDetectedOvertime(db, days) {
  return db.executeStatement(sql`
    MERGE INTO attendance_requests request
    USING json_to_recordset(${JSON.stringify(days)}) AS day ("employeeId" uuid, date date, "overtimeMin" integer)
    ON request.employee_id = day."employeeId" AND request.from_date = day.date
      AND request.kind = 'overtime' AND request.status = 'pending' AND request.created_by IS NULL
    WHEN MATCHED AND day."overtimeMin" = 0 THEN DELETE
    WHEN MATCHED THEN UPDATE SET overtime_min = day."overtimeMin"
    WHEN NOT MATCHED THEN INSERT (employee_id, kind, from_date, to_date, overtime_min)
      VALUES (day."employeeId", 'overtime', day.date, day.date, day."overtimeMin")
  `);
}

/** Moves the checkpoints to yesterday. Returns the ranges that they passed and the open days that have finished. */
export function claimUnfinalizedRanges(db, employeeIds) {
  const employeeCondition = buildEmployeeFilter(employeeIds);
  return db.queryRows(sql`
    WITH unchecked AS (
      SELECT periods.id, employee_id,
        greatest(hire_date, first_assignment.date, checked_through + 1) AS "from",
        least(exit_date, business_today() - 1) AS "to"
      FROM employment_periods periods
      JOIN (
        SELECT employee_id, min(effective_from) AS date
        FROM attendance_rule_assignments
        WHERE ${employeeCondition}
        GROUP BY employee_id
      ) first_assignment USING (employee_id)
      LEFT JOIN attendance_checkpoints ON employment_period_id = periods.id
      WHERE is_arrival_confirmed AND ${employeeCondition}
    ), new_checkpoints AS (
      INSERT INTO attendance_checkpoints (employment_period_id, checked_through)
      SELECT id, "to" FROM unchecked WHERE "from" <= "to" ORDER BY id
      ON CONFLICT (company_id, employment_period_id) DO UPDATE SET checked_through = excluded.checked_through
    )
    SELECT employee_id, "from", "to" FROM unchecked WHERE "from" <= "to"
    UNION ALL
    SELECT employee_id, date, date FROM attendance_days WHERE open_until <= business_now() AND ${employeeCondition}
  `);
}
