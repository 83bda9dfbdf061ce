import { addMonths, getYear } from '@lingban/domain/dates';
import sql from 'sql-template-tag';

// The range keeps a batch of adjacent IDs on its index before a table has statistics, as after an import.
function buildBatchCondition(employeeIds, column = sql`employee_id`) {
  const sortedIds = employeeIds.toSorted();
  // pg would escape each element, for each of a batch's statements.
  const arrayLiteral = `{${sortedIds.join()}}`;
  return sql`${column} = ANY (${arrayLiteral}) AND ${column} BETWEEN ${sortedIds[0]} AND ${sortedIds.at(-1)}`;
}

export function selectCandidateIds(db, { month, startDate, endDate }) {
  return db.queryValue(sql`
    SELECT to_json(ARRAY(
      SELECT employee_id FROM employment_periods
      WHERE is_arrival_confirmed AND hire_date <= ${endDate} AND (exit_date IS NULL OR exit_date >= ${startDate})
      UNION
      SELECT employee_id FROM pay_items WHERE month = ${month}
      UNION
      SELECT employee_id FROM payroll_invalidations WHERE month <= ${month}
      ORDER BY 1
    ))
  `);
}

export function selectPayees(db, employeeIds) {
  return db.queryRows(sql`
    SELECT id, name, name_pinyin, department_id, payout_account_changed_at,
      (SELECT jsonb_object_agg(id, name) FROM departments) ->> department_id::text AS department_name
    FROM employees
    WHERE ${buildBatchCondition(employeeIds, sql`id`)}
    ORDER BY id
  `);
}

export function selectEmploymentPeriods(db, employeeIds) {
  return db.queryRows(sql`
    SELECT employee_id, hire_date, least(exit_date, partner_paid_from - 1) AS exit_date
    FROM employment_periods
    WHERE ${buildBatchCondition(employeeIds)} AND is_arrival_confirmed
      AND (partner_paid_from IS NULL OR hire_date < partner_paid_from)
    ORDER BY hire_date
  `);
}

export function selectPayRates(db, employeeIds) {
  return db.queryRows(sql`
    SELECT employee_id, effective_from, pay_basis, base_salary
    FROM pay_rates
    WHERE ${buildBatchCondition(employeeIds)}
    ORDER BY effective_from
  `);
}

export function selectTerms(db, employeeIds) {
  return db.queryRows(sql`
    SELECT employee_id, from_month, worker_type, payroll_treatment, tax_city
    FROM employment_terms
    WHERE ${buildBatchCondition(employeeIds)}
    ORDER BY from_month
  `);
}

export function selectContributionOverrides(db, employeeIds) {
  return db.queryRows(sql`
    SELECT employee_id, month, si_employee, si_employer, hf_employee, hf_employer, reason
    FROM contribution_overrides
    WHERE ${buildBatchCondition(employeeIds)}
  `);
}

export function selectPayHistories(db, employeeIds, { month, taxMonth, approvedRunIds }) {
  const yearStart = `${getYear(taxMonth)}-01`;
  const inTaxYear = sql`tax_month BETWEEN ${yearStart} AND ${taxMonth}`;
  return db.queryRows(sql`
    SELECT employee_id, min(month) AS first_month, max(run_position) - 1 AS last_run_index,
      coalesce(sum(carried_forward - carried_in) FILTER (WHERE carried_forward <> carried_in), 0.00) AS carried_balance,
      string_agg(tax_month, ',') FILTER (WHERE in_tax_year) AS tax_months,
      coalesce(sum(wage_income) FILTER (WHERE in_tax_year), 0) AS wage_income,
      coalesce(sum(si_employee + hf_employee) FILTER (WHERE in_tax_year), 0) AS contributions,
      coalesce(sum(wage_tax) FILTER (WHERE in_tax_year), 0) AS wage_tax,
      coalesce(sum(annual_bonus) FILTER (WHERE has_bonus), 0.00) AS annual_bonus,
      coalesce(sum(annual_bonus_tax) FILTER (WHERE has_bonus), 0.00) AS annual_bonus_tax,
      min(tax_month) FILTER (WHERE has_bonus) AS annual_bonus_tax_month,
      coalesce(sum(severance) FILTER (WHERE has_severance), 0.00) AS severance,
      coalesce(sum(severance_tax) FILTER (WHERE has_severance), 0.00) AS severance_tax,
      sum(wage_income) FILTER (WHERE in_previous_tax_month) AS previous_income,
      sum(wage_tax) FILTER (WHERE in_previous_tax_month) AS previous_tax,
      max(ytd_taxable) FILTER (WHERE in_previous_tax_month) AS previous_taxable,
      sum(gross) FILTER (WHERE in_previous_month) AS previous_gross,
      sum(overtime_pay) FILTER (WHERE in_previous_month) AS previous_overtime_pay,
      sum(pay_item_total) FILTER (WHERE in_previous_month) AS previous_pay_item_total,
      sum(gross) FILTER (WHERE in_month) AS gross,
      sum(overtime_pay) FILTER (WHERE in_month) AS overtime_pay,
      sum(pay_item_total) FILTER (WHERE in_month) AS pay_item_total
    FROM (
      SELECT *, array_position(${approvedRunIds}::uuid[], run_id) AS run_position, ${inTaxYear} AS in_tax_year,
        annual_bonus > 0 AND ${inTaxYear} AS has_bonus, severance > 0 AND ${inTaxYear} AS has_severance,
        tax_month = ${addMonths(taxMonth, -1)} AND tax_month >= ${yearStart} AS in_previous_tax_month,
        month = ${addMonths(month, -1)} AS in_previous_month, month = ${month} AS in_month
      FROM pay_lines
      WHERE ${buildBatchCondition(employeeIds)}
      -- The order of the index. It also keeps the subquery, so that each condition is evaluated once per row.
      ORDER BY employee_id
    ) line
    WHERE run_position IS NOT NULL
    GROUP BY employee_id
  `);
}

/** `monthsByEmployee` maps an employee ID to the months whose items are needed. */
export function selectLineBreakdowns(db, monthsByEmployee, runIds) {
  return db.queryRows(sql`
    SELECT employee_id, breakdown
    FROM pay_lines
    WHERE ${buildBatchCondition(Object.keys(monthsByEmployee))}
      -- "run_id = ANY" could use the run index, which would read every employee's lines for each batch.
      AND array_position(${runIds}::uuid[], run_id) IS NOT NULL
      AND ${JSON.stringify(monthsByEmployee)}::jsonb -> employee_id::text ?| item_months
    ORDER BY array_position(${runIds}::uuid[], run_id)
  `);
}

/** Returns one row per segment, in their order. Days after today count only toward scheduled_min. */
export function selectAttendanceTotals(db, segments, today) {
  const listValues = field => segments.map(segment => segment[field]);
  const isPast = sql`date <= ${today}`;
  const isInSegment = sql`employee_id = segment.employee_id AND date BETWEEN segment.from_date AND segment.to_date`;
  return db.queryRows(sql`
    SELECT work.*, absence.*
    FROM unnest(
      ${listValues('employeeId')}::uuid[], ${listValues('from')}::date[], ${listValues('to')}::date[],
      ${listValues('payBasis')}::text[]
    ) WITH ORDINALITY AS segment (employee_id, from_date, to_date, pay_basis, position)
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(scheduled_min), 0)::integer AS scheduled_min,
        count(*) FILTER (WHERE ${isPast} AND regular_min > 0)::integer AS worked_day_count,
        coalesce(sum(paid_min) FILTER (WHERE ${isPast} AND pay_basis = 'hourly'), 0)::float8 AS paid_min,
        coalesce(sum(paid_min / shift_min) FILTER (WHERE ${isPast} AND pay_basis = 'daily'), 0)::float8
          AS paid_shift_count,
        coalesce(sum(workday_overtime_min) FILTER (WHERE ${isPast}), 0)::integer AS workday_overtime_min,
        coalesce(sum(rest_day_overtime_min) FILTER (WHERE ${isPast}), 0)::integer AS rest_day_overtime_min,
        coalesce(sum(holiday_overtime_min) FILTER (WHERE ${isPast}), 0)::integer AS holiday_overtime_min
      FROM (
        SELECT *, regular_min + paid_leave_min + paid_sick_leave_min AS paid_min,
          -- A daily rate is for the whole shift, up to 8 hours.
          least(nullif(scheduled_min, 0), 480) AS shift_min
        FROM attendance_days
        WHERE ${isInSegment}
      ) day
    ) work
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(docked_min) FILTER (WHERE is_rostered), 0)::float8 AS rostered_unpaid_min,
        coalesce(sum(docked_min / day_min), 0)::float8 AS unpaid_day_count,
        coalesce(sum(sick_leave_min), 0)::float8 AS sick_min,
        coalesce(sum(paid_sick_leave_min), 0)::float8 AS paid_sick_min,
        coalesce(sum(sick_leave_min) FILTER (WHERE is_rostered), 0)::float8 AS rostered_sick_min,
        coalesce(sum(sick_leave_min / day_min), 0)::float8 AS sick_day_count
      FROM (
        SELECT *, unpaid_min + sick_leave_min - paid_sick_leave_min AS docked_min,
          -- NULL for a rostered shift, which is docked by the minute.
          CASE WHEN NOT is_rostered THEN nullif(scheduled_min, 0) END AS day_min
        FROM attendance_days
        WHERE ${isInSegment} AND ${isPast} AND (unpaid_min > 0 OR sick_leave_min > 0)
      ) day
    ) absence
    ORDER BY segment.position
  `);
}

export function selectUndecidedAttendance(db, { employeeIds, from, to }) {
  return db.queryRows(sql`
    SELECT employee_id, kind, from_date, to_date
    FROM undecided_attendance
    WHERE ${buildBatchCondition(employeeIds)} AND from_date <= ${to} AND to_date >= ${from}
  `);
}

/** Omits a month of which only the first days are paid. */
export function selectPaidMonths(db, employeeId) {
  return db.queryRows(sql`
    SELECT month, sum(gross - severance) AS wage, sum(overtime_pay) AS overtime_pay
    FROM approved_pay_lines
    WHERE employee_id = ${employeeId}
    GROUP BY month
    HAVING to_char(max(through_date) + 1, 'YYYY-MM') > month
  `);
}
