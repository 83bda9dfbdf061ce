import { MINIMUM_WAGE_ITEM_KINDS } from '@lingban/domain/compliance/minimumWage';
import sql from 'sql-template-tag';
import { buildEmployeeFilter } from '../../db/fragments.js';

/** Returns those in the headcount, with their latest terms and today's pay rate. */
export function selectCurrentEmployees(db, employeeIds) {
  return db.queryRows(
    sql`
      SELECT employees.id, worker_type, payroll_treatment, tax_city, hire_date, exit_date, pay_basis, base_salary
      FROM employment_statuses employment
      JOIN employees ON employees.id = employment.employee_id
      CROSS JOIN LATERAL (
        SELECT pay_basis, base_salary
        FROM pay_rates
        WHERE employee_id = employees.id AND effective_from <= (SELECT business_today())
        ORDER BY effective_from DESC
        LIMIT 1
      ) pay_rate
      -- NOT IN, because the planner then expects most rows to match.
      WHERE employment.status NOT IN ('onboarding', 'left') AND ${buildEmployeeFilter(employeeIds)}
    `,
  );
}

/** `contractEnd` is null for an open-ended contract. */
export function selectContractEnds(db, employeeIds) {
  return db.queryRows(sql`
    SELECT employee_id, nullif(max(coalesce(term_end, 'infinity')), 'infinity') AS contract_end
    FROM current_contracts
    WHERE ${buildEmployeeFilter(employeeIds)}
    GROUP BY employee_id
  `);
}

export function selectZeroOverrideMonths(db, employeeIds, fromMonth) {
  return db.queryRows(sql`
    SELECT employee_id, max(month) AS month
    FROM contribution_overrides
    WHERE month >= ${fromMonth} AND si_employee = 0 AND si_employer = 0 AND ${buildEmployeeFilter(employeeIds)}
    GROUP BY employee_id
  `);
}

/** Returns the sum of each employee's pay items that count toward the minimum wage of `month`. */
export function selectPayItemTotals(db, employeeIds, month) {
  return db.queryRows(sql`
    SELECT employee_id, sum(CASE kind WHEN 'deduction' THEN -amount ELSE amount END) AS total
    FROM pay_items
    WHERE kind = ANY (${MINIMUM_WAGE_ITEM_KINDS}) AND month <= ${month} AND ${buildEmployeeFilter(employeeIds)}
      AND (month = ${month} OR is_recurring AND (to_month IS NULL OR to_month >= ${month}))
    GROUP BY employee_id
  `);
}

export function selectDeclaredBases(db, employeeIds, month) {
  return db.queryRows(sql`
    SELECT DISTINCT ON (employee_id) employee_id, si_base, hf_base
    FROM contribution_bases
    WHERE from_month <= ${month} AND ${buildEmployeeFilter(employeeIds)}
    ORDER BY employee_id, from_month DESC
  `);
}

/** Returns, by pay basis, the minutes of each employee's longest shift (up to 8 hours) and fullest month. */
export function selectScheduledMinutes(db, employeeIds, from) {
  return db.queryRows(sql`
    SELECT employee_id, least(max(day_min), 480) AS daily, max(month_min) AS monthly
    FROM (
      SELECT employee_id, max(scheduled_min) AS day_min, sum(scheduled_min)::integer AS month_min
      FROM attendance_days
      WHERE employee_id = ANY (${employeeIds}) AND date >= ${from}
      GROUP BY employee_id, to_char(date, 'YYYY-MM')
    ) months
    GROUP BY employee_id
  `);
}
