import sql, { empty } from 'sql-template-tag';
import { buildEmployeeFilter } from '../../db/fragments.js';
import { buildEmployeeSearchFilter } from '../../db/search.js';

const IS_UNDECIDED = sql`status IN ('absent', 'missing') AND decision IS NULL`;

export async function selectDayPage(db, { employeeId, from, to, isUndecided, search, cursor, limit }) {
  return db.queryRows(sql`
    SELECT employee_id, (SELECT name FROM employees WHERE id = employee_id) AS employee_name,
      date, status, decision, open_until IS NULL AS is_final, first_in_at, last_out_at,
      scheduled_min, worked_min, late_min, early_min, regular_min,
      workday_overtime_min, rest_day_overtime_min, holiday_overtime_min, leave_min, unpaid_min::float
    FROM attendance_days
    WHERE ${isUndecided ? IS_UNDECIDED : sql`status IS NOT NULL`}
      ${employeeId ? sql`AND employee_id = ${employeeId}` : empty}
      ${from ? sql`AND date >= ${from}` : empty}
      ${to ? sql`AND date <= ${to}` : empty}
      AND ${await buildEmployeeSearchFilter(db, sql`employee_id`, search)}
      ${cursor ? sql`AND (date, employee_id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY date, employee_id
    LIMIT ${limit + 1}
  `);
}

export function selectUndecidedDays(db, { from, to, employeeIds }) {
  return db.queryRows(sql`
    SELECT employee_id, date
    FROM attendance_days
    WHERE ${IS_UNDECIDED} AND date BETWEEN ${from} AND ${to} AND ${buildEmployeeFilter(employeeIds)}
  `);
}

/** Returns the days that are still absent or missing, which are the only ones changed. */
export function updateDecisions(db, days, decision) {
  return db.queryRows(sql`
    UPDATE attendance_days SET decision = ${decision}
    FROM json_to_recordset(${JSON.stringify(days)}) AS day ("employeeId" uuid, date date)
    WHERE employee_id = day."employeeId" AND attendance_days.date = day.date AND status IN ('absent', 'missing')
    RETURNING employee_id, attendance_days.date
  `);
}

/** Gives each `{ employeeId, from }` a `to`: the employee's last stored day, shift or approved request. */
export function selectRangesToLastPlannedDate(db, ranges) {
  return db.queryRows(sql`
    SELECT "employeeId" AS employee_id, "from",
      greatest(
        "from",
        business_today(),
        (SELECT max(date) FROM attendance_days WHERE employee_id = "employeeId"),
        (SELECT max(date) FROM shift_assignments WHERE employee_id = "employeeId"),
        (SELECT max(to_date) FROM attendance_requests WHERE employee_id = "employeeId" AND status = 'approved')
      ) AS "to"
    FROM json_to_recordset(${JSON.stringify(ranges)}) AS range ("employeeId" uuid, "from" date)
  `);
}

/**
 * Returns the comprehensive periods that overlap `from` and `to`, each limited to the days of one employment
 * under one rule. Consecutive assignments of the same rule count as one.
 */
export function selectPeriodTotals(db, { from, to, employeeIds }) {
  return db.prepared.queryRows(sql`
    WITH totals AS (
      SELECT employee_id, first_date, last_date, credited_min,
        greatest(period_start, hire_date) AS start_date, least(period_end, exit_date) AS end_date
      FROM employment_periods employment, LATERAL (
        SELECT period_start, period_end, min(date) AS first_date, max(date) AS last_date,
          round(sum(regular_min) + sum(paid_leave_min) + sum(sick_leave_min))::integer AS credited_min
        FROM attendance_days
        WHERE employee_id = employment.employee_id AND period_end >= ${from} AND period_start <= ${to}
          AND date >= hire_date AND (exit_date IS NULL OR date <= exit_date)
        GROUP BY period_start, period_end
      ) period
      WHERE ${buildEmployeeFilter(employeeIds)}
    )
    SELECT employee_id, credited_min,
      (SELECT period_daily_min FROM attendance_days WHERE employee_id = totals.employee_id AND date = last_date)
        AS daily_min,
      greatest(start_date, rule_changes.previous_date) AS "from", least(end_date, rule_changes.next_date - 1) AS "to"
    FROM totals, LATERAL (
      SELECT max(effective_from) FILTER (WHERE effective_from <= first_date) AS previous_date,
        min(effective_from) FILTER (WHERE effective_from > last_date) AS next_date
      FROM (
        SELECT effective_from, attendance_rule_id IS DISTINCT FROM
          lag(attendance_rule_id, 1, attendance_rule_id) OVER (ORDER BY effective_from) AS is_change
        FROM attendance_rule_assignments
        WHERE employee_id = totals.employee_id
      ) assignments
      WHERE is_change
    ) rule_changes
    ORDER BY "from"
  `);
}
