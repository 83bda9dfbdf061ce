import sql from 'sql-template-tag';

const BASE_COLUMNS = sql`id, employee_id, from_month, si_base, hf_base`;
const DEDUCTION_COLUMNS = sql`id, employee_id, category, monthly_amount, from_month, to_month`;

export function selectContributionBases(db, employeeIds) {
  return db.queryRows(sql`
    SELECT ${BASE_COLUMNS} FROM contribution_bases WHERE employee_id = ANY (${employeeIds}) ORDER BY from_month
  `);
}

export function upsertContributionBase(db, { employeeId, fromMonth, siBase, hfBase }) {
  return db.queryRow(sql`
    INSERT INTO contribution_bases (employee_id, from_month, si_base, hf_base)
    VALUES (${employeeId}, ${fromMonth}, ${siBase}, ${hfBase})
    ON CONFLICT (company_id, employee_id, from_month) DO UPDATE
    SET si_base = excluded.si_base, hf_base = excluded.hf_base
    RETURNING ${BASE_COLUMNS}
  `);
}

export function deleteContributionBaseRow(db, baseId) {
  return db.queryRow(sql`DELETE FROM contribution_bases WHERE id = ${baseId} RETURNING ${BASE_COLUMNS}`);
}

export function selectTaxDeductions(db, employeeIds) {
  return db.queryRows(sql`
    SELECT ${DEDUCTION_COLUMNS} FROM tax_deductions WHERE employee_id = ANY (${employeeIds}) ORDER BY from_month, id
  `);
}

export function insertTaxDeduction(db, { id, employeeId, category, monthlyAmount, fromMonth, toMonth }) {
  return db.queryRow(sql`
    INSERT INTO tax_deductions (id, employee_id, category, monthly_amount, from_month, to_month)
    VALUES (${id}, ${employeeId}, ${category}, ${monthlyAmount}, ${fromMonth}, ${toMonth})
    RETURNING ${DEDUCTION_COLUMNS}
  `);
}

export function deleteTaxDeductionRow(db, deductionId) {
  return db.queryRow(
    sql`DELETE FROM tax_deductions WHERE id = ${deductionId} RETURNING ${DEDUCTION_COLUMNS}`,
  );
}

export function selectBasicDeductions(db, employeeIds) {
  return db.queryRows(sql`
    SELECT employee_id, tax_year, method FROM basic_deductions WHERE employee_id = ANY (${employeeIds})
  `);
}

export function upsertBasicDeduction(db, { employeeId, taxYear, method }) {
  return db.executeStatement(sql`
    INSERT INTO basic_deductions (employee_id, tax_year, method)
    VALUES (${employeeId}, ${taxYear}, ${method})
    ON CONFLICT (company_id, employee_id, tax_year) DO UPDATE SET method = excluded.method
  `);
}
