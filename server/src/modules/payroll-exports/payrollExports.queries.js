import sql, { empty } from 'sql-template-tag';

export function selectExportLines(db, runId, { afterLine, limit }) {
  return db.queryRows(sql`
    SELECT id, employee_id, employee_name, name_pinyin, department_name, worker_type, tax_city,
      gross - overtime_pay - pay_item_total AS base_pay, overtime_pay, pay_item_total, gross,
      wage_income, annual_bonus, severance, si_employee, hf_employee, tax, net, after_tax_total,
      carried_in, carried_forward, transfer_amount, si_employer, hf_employer,
      gross + si_employer + hf_employer AS employer_cost, breakdown
    FROM pay_lines
    WHERE run_id = ${runId}
      ${afterLine ? sql`AND (name_pinyin, id) > (${afterLine.namePinyin}, ${afterLine.id})` : empty}
    ORDER BY name_pinyin, id
    LIMIT ${limit}
  `);
}

export function selectDepartmentCosts(db, runId) {
  return db.queryRows(sql`
    SELECT department_name, count(*)::integer AS employee_count, sum(gross) AS gross,
      sum(overtime_pay) AS overtime_pay, sum(si_employer) AS si_employer, sum(hf_employer) AS hf_employer,
      sum(gross + si_employer + hf_employer) AS employer_cost
    FROM pay_lines
    WHERE run_id = ${runId}
    GROUP BY department_id, department_name
    ORDER BY employer_cost DESC
  `);
}

/** Returns `run` and the approved runs of its tax month, in order of approval. */
export function selectTaxMonthRuns(db, run) {
  return db.queryRows(sql`
    SELECT id
    FROM payroll_runs
    WHERE id = ${run.id} OR (state = 'approved' AND to_char(pay_date, 'YYYY-MM') = ${run.taxMonth})
    ORDER BY approval_number NULLS LAST
  `);
}
