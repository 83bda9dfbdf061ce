// Each query returns only the totals that can exceed a limit, so that a compliant company transfers no rows.
import {
  DAILY_WORK_LIMIT_MIN,
  MONTHLY_OVERTIME_LIMIT_MIN,
  PARTTIME_WEEKLY_LIMIT_MIN,
} from '@lingban/domain/compliance/workingHours';
import sql, { raw } from 'sql-template-tag';
import { buildEmployeeFilter } from '../../db/fragments.js';

// A day that has not finished counts with its published shift.
const WORK_MIN = sql`
  CASE WHEN open_until > (SELECT business_now()) THEN greatest(worked_min, scheduled_min - leave_min) ELSE worked_min END
`;

/** Returns the next time at which WORK_MIN changes without a write, or null. */
export function findNextDayFinish(db) {
  return db.queryValue(
    sql`SELECT min(open_until) FROM attendance_days WHERE open_until > (SELECT business_now())`,
  );
}

// The limit is inlined, because a prepared plan cannot match a parameter to the partial index.
export function selectLongDays(db, employeeIds, { from, to }) {
  return db.queryRows(sql`
    SELECT employee_id, date, ${WORK_MIN} AS worked_min
    FROM attendance_days
    WHERE date BETWEEN ${from} AND ${to} AND greatest(worked_min, scheduled_min) > ${raw(String(DAILY_WORK_LIMIT_MIN))}
      AND ${buildEmployeeFilter(employeeIds)}
  `);
}

/** Returns the weeks that have a stored day for each date. `from` is a Monday. */
export function selectFullWeeks(db, employeeIds, { from, to }) {
  // One look-up per day: without statistics, PostgreSQL reads a range of dates from everyone's rows.
  return db.queryRows(sql`
    SELECT employee_id, "from",
      (
        SELECT count(*)::integer
        FROM generate_series(0, 6) AS day_offset
        WHERE (
          SELECT ${WORK_MIN} > 0 FROM attendance_days WHERE employee_id = week.employee_id AND date = "from" + day_offset
        )
      ) AS worked_day_count
    FROM (
      SELECT employee_id, min(date) AS "from"
      FROM attendance_days
      WHERE date BETWEEN ${from} AND ${to} AND ${buildEmployeeFilter(employeeIds)}
      GROUP BY employee_id, (date - ${from}::date) / 7
      HAVING count(*) = 7
    ) week
  `);
}

/** `from` is a Monday. Each week has the worker type of its month. */
export function selectLongParttimeWeeks(db, employeeIds, { from, to }) {
  return db.queryRows(sql`
    SELECT week.employee_id, week."from", week.worked_min,
      (
        SELECT worker_type
        FROM employment_terms
        WHERE employee_id = week.employee_id AND from_month <= to_char(week.first_date, 'YYYY-MM')
        ORDER BY from_month DESC
        LIMIT 1
      ) AS worker_type
    FROM (
      SELECT employee_id, date - (date - ${from}::date) % 7 AS "from", min(date) AS first_date,
        sum(${WORK_MIN})::integer AS worked_min
      FROM attendance_days
      WHERE employee_id = ANY (${employeeIds}) AND date BETWEEN ${from} AND ${to}
      GROUP BY employee_id, "from"
    ) week
    WHERE week.worked_min > ${PARTTIME_WEEKLY_LIMIT_MIN}
  `);
}

/** Returns the months over the limit, and every month with overtime for `includedIds`. */
export function selectOvertimeMonths(db, employeeIds, { from, to, includedIds }) {
  return db.queryRows(sql`
    SELECT employee_id, to_char(min(date), 'YYYY-MM') AS month,
      sum(workday_overtime_min + rest_day_overtime_min + holiday_overtime_min)::integer AS overtime_min
    FROM attendance_days
    WHERE date BETWEEN ${from} AND ${to} AND workday_overtime_min + rest_day_overtime_min + holiday_overtime_min > 0
      AND ${buildEmployeeFilter(employeeIds)}
    GROUP BY employee_id, date_trunc('month', date::timestamp)
    HAVING sum(workday_overtime_min + rest_day_overtime_min + holiday_overtime_min) > ${MONTHLY_OVERTIME_LIMIT_MIN}
      OR employee_id IN (SELECT unnest(${includedIds}::uuid[]))
  `);
}

/** Returns the employees with comprehensive hours that are totalled over one month. */
export function selectMonthlyPeriodEmployeeIds(db, employeeIds, { from, to }) {
  return db.queryValue(sql`
    SELECT coalesce(json_agg(DISTINCT employee_id), '[]')
    FROM attendance_days
    WHERE date BETWEEN ${from} AND ${to} AND period_end - period_start < 31 AND ${buildEmployeeFilter(employeeIds)}
  `);
}
