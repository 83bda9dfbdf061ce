// Each query returns only the totals that can exceed a limit, so that a compliant company transfers no rows.
import {
  DAILY_WORK_LIMIT_MIN,
  MAX_WEEKLY_DAY_COUNT,
  MONTHLY_OVERTIME_LIMIT_MIN,
  PARTTIME_WEEKLY_LIMIT_MIN,
} from '@lingban/domain/compliance/workingHours';
import sql from 'sql-template-tag';

// A day that has not finished counts with its published shift.
const WORK_MIN = sql`
  CASE WHEN open_until > (SELECT business_now()) THEN greatest(worked_min, scheduled_min - leave_min) ELSE worked_min END
`;

/** `from` is a Monday. Each week has `longDays`, which are its days over the daily limit. */
export function selectExcessiveWeeks(db, { from, to }) {
  return db.queryRows(sql`
    SELECT week.*,
      (
        SELECT worker_type
        FROM employment_terms
        WHERE employee_id = week.employee_id AND from_month <= to_char(week.first_date, 'YYYY-MM')
        ORDER BY from_month DESC
        LIMIT 1
      ) AS worker_type,
      (
        SELECT coalesce(json_agg(json_build_object('date', date, 'workedMin', ${WORK_MIN})), '[]')
        FROM attendance_days
        WHERE employee_id = week.employee_id AND date BETWEEN week.first_date AND week."from" + 6
          AND ${WORK_MIN} > ${DAILY_WORK_LIMIT_MIN}
      ) AS long_days
    FROM (
      SELECT employee_id, week_start AS "from", min(date) AS first_date,
        count(*)::integer AS worked_day_count, sum(work_min)::integer AS worked_min
      FROM (
        SELECT employee_id, date, date - (date - ${from}::date) % 7 AS week_start, ${WORK_MIN} AS work_min
        FROM attendance_days
        WHERE date BETWEEN ${from} AND ${to}
      ) days
      WHERE work_min > 0
      GROUP BY employee_id, week_start
      HAVING count(*) > ${MAX_WEEKLY_DAY_COUNT} OR max(work_min) > ${DAILY_WORK_LIMIT_MIN}
        OR sum(work_min) > ${PARTTIME_WEEKLY_LIMIT_MIN}
          AND employee_id IN (SELECT id FROM employees WHERE worker_type = 'parttime')
    ) week
  `);
}

/** Returns the months over the limit, and every month with overtime for `includedIds`. */
export function selectOvertimeMonths(db, { from, to, includedIds }) {
  return db.queryRows(sql`
    SELECT employee_id, to_char(min(date), 'YYYY-MM') AS month,
      sum(workday_overtime_min + rest_day_overtime_min + holiday_overtime_min)::integer AS overtime_min
    FROM attendance_days
    WHERE date BETWEEN ${from} AND ${to} AND workday_overtime_min + rest_day_overtime_min + holiday_overtime_min > 0
    GROUP BY employee_id, date_trunc('month', date::timestamp)
    HAVING sum(workday_overtime_min + rest_day_overtime_min + holiday_overtime_min) > ${MONTHLY_OVERTIME_LIMIT_MIN}
      OR employee_id = ANY (${includedIds})
  `);
}

/** Returns the employees with comprehensive hours that are totalled over one month. */
export function selectMonthlyPeriodEmployeeIds(db, { from, to }) {
  return db.queryValue(sql`
    SELECT coalesce(json_agg(DISTINCT employee_id), '[]')
    FROM attendance_days
    WHERE date BETWEEN ${from} AND ${to} AND period_end - period_start < 31
  `);
}
