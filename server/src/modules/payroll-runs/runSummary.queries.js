import { addMonths, getMonthStart } from '@lingban/domain/dates';
import sql, { empty } from 'sql-template-tag';

/** Matches the rows of `employees` in the run's scope whom a partner pays. */
function buildExcludedCondition({ month, throughDate, employeeIds }) {
  return sql`
    (
      SELECT payroll_treatment = 'excluded' AND EXISTS (
        SELECT FROM employment_periods
        WHERE employee_id = employees.id AND is_arrival_confirmed AND hire_date <= ${throughDate}
          AND (exit_date IS NULL OR exit_date >= ${getMonthStart(month)})
      )
      FROM employment_terms
      WHERE employee_id = employees.id AND from_month <= ${month}
      ORDER BY from_month DESC
      LIMIT 1
    )
    ${employeeIds ? sql`AND employees.id = ANY (${employeeIds})` : empty}
  `;
}

export function selectExcludedEmployeePage(db, run, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT id, name, name_pinyin, worker_type,
      (SELECT name FROM partners WHERE id = employees.partner_id) AS partner_name
    FROM employees
    WHERE ${buildExcludedCondition(run)}
      ${cursor ? sql`AND (name_pinyin, id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY name_pinyin, id
    LIMIT ${limit + 1}
  `);
}

function buildCodeCountsQuery(runId, column) {
  return sql`
    SELECT coalesce(json_object_agg(code, line_count), '{}')
    FROM (
      SELECT unnest(${column}) AS code, count(*) AS line_count FROM pay_lines WHERE run_id = ${runId} GROUP BY code
    ) counts
  `;
}

/** Selects the IDs of the one-off pay items of any earlier month that no run holds. */
function buildOmittedItemIdsQuery({ month }) {
  return sql`
    WITH earlier_items AS (SELECT id, employee_id FROM pay_items WHERE month < ${month} AND NOT is_recurring)
    SELECT id FROM earlier_items
    EXCEPT
    SELECT unnest(pay_item_ids)
    FROM pay_lines
    WHERE employee_id IN (SELECT employee_id FROM earlier_items)
      AND run_id NOT IN (SELECT id FROM payroll_runs WHERE state = 'voided')
  `;
}

export function selectRunSummary(db, run) {
  return db.queryRow(sql`
    SELECT count(*)::integer AS line_count,
      count(*) FILTER (WHERE transfer_amount > 0)::integer AS payee_count,
      coalesce(sum(gross), 0.00) AS gross_total, coalesce(sum(si_employee), 0.00) AS si_employee_total,
      coalesce(sum(hf_employee), 0.00) AS hf_employee_total, coalesce(sum(tax), 0.00) AS tax_total,
      coalesce(sum(net), 0.00) AS net_total, coalesce(sum(transfer_amount), 0.00) AS transfer_total,
      coalesce(sum(gross + si_employer + hf_employer), 0.00) AS employer_cost_total,
      array_remove(array_agg(DISTINCT city_without_rates), NULL) AS cities_without_rates,
      (${buildCodeCountsQuery(run.id, sql`blockers`)}) AS blocker_counts,
      (${buildCodeCountsQuery(run.id, sql`flags`)}) AS flag_counts,
      (
        SELECT count(*)::integer
        FROM (SELECT DISTINCT employee_id AS id FROM employment_terms WHERE payroll_treatment = 'excluded') employees
        WHERE ${buildExcludedCondition(run)}
      ) AS excluded_count,
      (
        SELECT sum((summary ->> 'grossTotal')::numeric)
        FROM payroll_runs
        WHERE state = 'approved' AND kind = 'regular' AND month = ${addMonths(run.month, -1)}
      ) AS previous_gross_total,
      (
        SELECT max(month) FROM payroll_runs WHERE state <> 'voided' AND kind = 'regular' AND month < ${run.month}
      ) AS previous_run_month,
      (SELECT count(*)::integer FROM (${buildOmittedItemIdsQuery(run)}) omitted) AS omitted_item_count
    FROM pay_lines
    WHERE run_id = ${run.id}
  `);
}
