import { getMonthStart, toInstant } from '@lingban/domain/dates';
import sql from 'sql-template-tag';

/** The row without a month holds the changes before `firstMonth`. A person leaves once their last day is over. */
export function selectStaffChangeCounts(db, firstMonth) {
  return db.queryRows(sql`
    SELECT to_char(date, 'YYYY-MM') AS month,
      sum(joiner_count)::integer AS joiner_count, sum(leaver_count)::integer AS leaver_count
    FROM (
      SELECT CASE WHEN hire_date >= ${getMonthStart(firstMonth)} THEN hire_date END, 1, 0
      FROM employment_periods
      WHERE is_arrival_confirmed AND hire_date <= (SELECT business_today())
      UNION ALL
      SELECT CASE WHEN exit_date >= ${getMonthStart(firstMonth)} THEN exit_date END, 0, 1
      FROM employment_periods
      WHERE is_arrival_confirmed AND exit_date < (SELECT business_today())
    ) change (date, joiner_count, leaver_count)
    GROUP BY month
  `);
}

export function selectOvertimeMinutes(db, firstMonth) {
  return db.queryRows(sql`
    SELECT to_char(date, 'YYYY-MM') AS month, sum(workday_min)::integer AS workday_overtime_min,
      sum(rest_day_min)::integer AS rest_day_overtime_min, sum(holiday_min)::integer AS holiday_overtime_min
    FROM (
      SELECT date, sum(workday_overtime_min), sum(rest_day_overtime_min), sum(holiday_overtime_min)
      FROM attendance_days
      WHERE date >= ${getMonthStart(firstMonth)} AND workday_overtime_min + rest_day_overtime_min + holiday_overtime_min > 0
      GROUP BY date
    ) days (date, workday_min, rest_day_min, holiday_min)
    GROUP BY month
  `);
}

export function selectOvertimePay(db, firstMonth) {
  return db.queryRows(sql`
    SELECT month, coalesce(sum(overtime.pay), 0.00) AS overtime_pay
    FROM payroll_runs run,
      LATERAL (SELECT sum(overtime_pay) AS pay FROM pay_lines WHERE run_id = run.id AND overtime_pay <> 0) overtime
    WHERE state = 'approved' AND month >= ${firstMonth}
    GROUP BY month
  `);
}

export function selectPeriodOvertime(db) {
  return db.queryRows(sql`SELECT month, overtime_min AS period_overtime_min FROM period_overtime_totals`);
}

export function upsertPeriodOvertime(db, totals) {
  return db.executeStatement(sql`
    INSERT INTO period_overtime_totals (month, overtime_min)
    SELECT * FROM json_to_recordset(${JSON.stringify(totals)}) AS total (month text, "overtimeMin" integer)
    ON CONFLICT (company_id, month) DO UPDATE SET overtime_min = excluded.overtime_min
  `);
}

/** Counts the applications of each month by the stages that they have reached or passed. */
export function selectFunnelCounts(db, firstMonth) {
  return db.queryRows(sql`
    SELECT month, count(*)::integer AS applied_count,
      count(*) FILTER (WHERE has_interview OR has_offer OR is_hired)::integer AS interview_count,
      count(*) FILTER (WHERE has_offer OR is_hired)::integer AS offer_count,
      count(*) FILTER (WHERE is_hired)::integer AS hired_count
    FROM (
      SELECT to_char(applied_at AT TIME ZONE 'Asia/Shanghai', 'YYYY-MM'),
        interview_at IS NOT NULL, offer_at IS NOT NULL, stage = 'hired'
      FROM candidates
      WHERE applied_at >= ${toInstant(getMonthStart(firstMonth))}
      UNION ALL
      SELECT month, has_interview, has_offer, is_hired FROM deleted_applications WHERE month >= ${firstMonth}
    ) application (month, has_interview, has_offer, is_hired)
    GROUP BY month
  `);
}
