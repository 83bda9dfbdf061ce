import { getMonth } from '@lingban/domain/dates';
import sql, { empty } from 'sql-template-tag';
import { buildEmployeeIdQuery } from '../../db/search.js';

// An approved line with nothing to transfer has no payment, and counts as sent.
const PAY_STATUS = sql`coalesce(payment.status, CASE run.state WHEN 'approved' THEN 'sent' ELSE 'pending' END)`;

const LINE_COLUMNS = sql`
  line.id, line.run_id, line.month, line.tax_month, run.kind AS run_kind, run.state AS run_state, run.through_date,
  run.pay_date, run.approval_number, line.employee_id, line.employee_name, line.name_pinyin, line.department_id,
  line.department_name, line.worker_type, line.tax_city, line.gross, line.overtime_pay, line.si_employee,
  line.hf_employee, line.si_employer, line.hf_employer, line.tax, line.ytd_taxable, line.net, line.after_tax_total,
  line.carried_in, line.carried_forward, line.transfer_amount, line.previous_gross, line.blockers, line.flags,
  ${PAY_STATUS} AS pay_status, payment.payment_id IS NOT NULL AS has_payment,
  coalesce(payment.is_started, false) AS is_payment_started, payment.reason_code, payment.reason_detail
`;

// The limits keep both joins index look-ups for the rows of one page.
const FROM_LINES = sql`
  FROM pay_lines line
  CROSS JOIN LATERAL (SELECT * FROM payroll_runs WHERE id = line.run_id LIMIT 1) run
  LEFT JOIN LATERAL (SELECT * FROM payment_statuses WHERE payment_id = line.id LIMIT 1) payment ON true
`;

export function findPayLine(db, payLineId) {
  return db.queryRow(sql`SELECT ${LINE_COLUMNS}, line.breakdown ${FROM_LINES} WHERE line.id = ${payLineId}`);
}

export function selectRunLinePage(db, runId, { flag, blocker, payStatus, search, cursor, limit }) {
  // The IDs come first, so that runs and payments are read only for the rows of the page.
  // The subquery hides runId from the planner, which would expect one line for a run that its statistics lack.
  const pageIdQuery = sql`
    SELECT line.id ${payStatus ? FROM_LINES : sql`FROM pay_lines line`}
    WHERE line.run_id = (SELECT ${runId}::uuid)
      ${search ? sql`AND line.employee_id = ANY (ARRAY(${buildEmployeeIdQuery(search)}))` : empty}
      ${flag ? sql`AND ${flag} = ANY (line.flags)` : empty}
      ${blocker ? sql`AND ${blocker} = ANY (line.blockers)` : empty}
      ${payStatus ? sql`AND ${PAY_STATUS} = ${payStatus}` : empty}
      ${cursor ? sql`AND (line.name_pinyin, line.id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY line.name_pinyin, line.id
    LIMIT ${limit + 1}
  `;
  return db.queryRows(sql`
    SELECT ${LINE_COLUMNS} ${FROM_LINES}
    WHERE line.id = ANY (ARRAY(${pageIdQuery}))
    ORDER BY line.name_pinyin, line.id
  `);
}

export function selectApprovedLinePage(db, employeeId, { cursor, limit }) {
  return db.queryRows(sql`
    SELECT ${LINE_COLUMNS} ${FROM_LINES}
    WHERE line.employee_id = ${employeeId} AND run.state = 'approved'
      ${cursor ? sql`AND run.approval_number < ${cursor[0]}` : empty}
    ORDER BY run.approval_number DESC
    LIMIT ${limit + 1}
  `);
}

export function selectBlockedLines(db, runId, blocker) {
  return db.queryRows(
    sql`SELECT employee_id, net FROM pay_lines WHERE run_id = ${runId} AND ${blocker} = ANY (blockers)`,
  );
}

export function selectLineTransfers(db, runId) {
  return db.queryRows(
    sql`SELECT id, employee_id, transfer_amount AS amount FROM pay_lines WHERE run_id = ${runId}`,
  );
}

export function deleteRunLines(db, runId) {
  return db.queryRows(sql`DELETE FROM pay_lines WHERE run_id = ${runId} RETURNING id, employee_id`);
}

/**
 * Each of `lines` is `{ id, json, breakdownJson }`, as the caller has serialized it for the fingerprint.
 * The breakdown is a parameter of its own, because json_to_recordset would parse it twice.
 */
export function insertPayLines(db, run, lines) {
  return db.prepared.executeStatement(sql`
    INSERT INTO pay_lines (
      run_id, month, tax_month, id, employee_id,
      gross, overtime_pay, pay_item_total, wage_income, annual_bonus, severance,
      si_employee, hf_employee, si_employer, hf_employer,
      tax, wage_tax, annual_bonus_tax, severance_tax, ytd_taxable,
      net, after_tax_total, carried_in, carried_forward, transfer_amount, previous_gross,
      employee_name, name_pinyin, department_id, department_name, worker_type, tax_city,
      blockers, flags, city_without_rates, item_months, pay_item_ids, breakdown
    )
    SELECT ${run.id}, ${run.month}, ${getMonth(run.payDate)}, *
    FROM ROWS FROM (
      unnest(${lines.map(line => line.id)}::uuid[]),
      json_to_recordset(${`[${lines.map(line => line.json).join()}]`}) AS (
        "employeeId" uuid,
        gross numeric, "overtimePay" numeric, "payItemTotal" numeric, "wageIncome" numeric, "annualBonus" numeric,
        severance numeric, "siEmployee" numeric, "hfEmployee" numeric, "siEmployer" numeric, "hfEmployer" numeric,
        tax numeric, "wageTax" numeric, "annualBonusTax" numeric, "severanceTax" numeric, "ytdTaxable" numeric,
        net numeric, "afterTaxTotal" numeric, "carriedIn" numeric, "carriedForward" numeric,
        "transferAmount" numeric, "previousGross" numeric,
        "employeeName" text, "namePinyin" text, "departmentId" uuid, "departmentName" text, "workerType" text,
        "taxCity" text, blockers text[], flags text[], "cityWithoutRates" text, "itemMonths" text[],
        "payItemIds" uuid[]
      ),
      unnest(string_to_array(${lines.map(line => line.breakdownJson).join('\n')}, chr(10))::json[])
    )
  `);
}

export function deleteContributionOverride(db, { employeeId, month }) {
  return db.executeStatement(
    sql`DELETE FROM contribution_overrides WHERE employee_id = ${employeeId} AND month = ${month}`,
  );
}

export function insertContributionOverride(db, { employeeId, month }, override) {
  return db.executeStatement(sql`
    INSERT INTO contribution_overrides (employee_id, month, si_employee, si_employer, hf_employee, hf_employer, reason)
    VALUES (${employeeId}, ${month}, ${override.siEmployee}, ${override.siEmployer}, ${override.hfEmployee},
      ${override.hfEmployer}, ${override.reason})
  `);
}
