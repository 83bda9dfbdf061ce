import sql from 'sql-template-tag';

const BALANCE_COLUMNS = sql`
  employee_id, tax_year, month_count, gross, contributions, special_deductions, tax, owed_from_month
`;

export function selectOpeningBalances(db, employeeIds) {
  return db.queryRows(sql`
    SELECT ${BALANCE_COLUMNS} FROM opening_balances WHERE employee_id = ANY (${employeeIds}) ORDER BY tax_year
  `);
}

export function upsertOpeningBalances(db, balances) {
  return db.queryRows(sql`
    INSERT INTO opening_balances (${BALANCE_COLUMNS})
    SELECT * FROM json_to_recordset(${JSON.stringify(balances)}) AS input (
      "employeeId" uuid, "taxYear" integer, "monthCount" integer, gross numeric, contributions numeric,
      "specialDeductions" numeric, tax numeric, "owedFromMonth" text
    )
    ON CONFLICT (company_id, employee_id, tax_year) DO UPDATE
    SET month_count = excluded.month_count, gross = excluded.gross, contributions = excluded.contributions,
      special_deductions = excluded.special_deductions, tax = excluded.tax,
      owed_from_month = excluded.owed_from_month
    RETURNING ${BALANCE_COLUMNS}
  `);
}

export function selectEmployeeIdentities(db) {
  return db.queryRows(sql`SELECT id, name, id_number_hash FROM employees`);
}
