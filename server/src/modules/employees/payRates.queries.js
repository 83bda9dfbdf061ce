import sql from 'sql-template-tag';

export function selectPayRates(db, employeeId) {
  return db.queryRows(sql`
    SELECT employee_id, effective_from, pay_basis, base_salary,
      effective_from IN (SELECT hire_date FROM employment_periods WHERE employee_id = ${employeeId}) AS is_starting_rate
    FROM pay_rates
    WHERE employee_id = ${employeeId}
    ORDER BY effective_from DESC
  `);
}

export function selectFuturePayRates(db) {
  return db.queryRows(
    sql`SELECT employee_id, pay_basis, base_salary FROM pay_rates WHERE effective_from > business_today()`,
  );
}

export function upsertPayRates(db, payRates) {
  return db.executeStatement(sql`
    INSERT INTO pay_rates (employee_id, effective_from, pay_basis, base_salary)
    SELECT * FROM json_to_recordset(${JSON.stringify(payRates)}) AS input (
      "employeeId" uuid, "effectiveFrom" date, "payBasis" text, "baseSalary" numeric
    )
    ON CONFLICT (company_id, employee_id, effective_from)
    DO UPDATE SET pay_basis = excluded.pay_basis, base_salary = excluded.base_salary
  `);
}

/** Deletes the rates that start from `from` through `to`, or without an end if `to` is null. */
export function deletePayRates(db, { employeeId, from, to }) {
  return db.executeStatement(sql`
    DELETE FROM pay_rates WHERE employee_id = ${employeeId} AND effective_from <@ daterange(${from}, ${to}, '[]')
  `);
}

/** For each `{ employeeId, hireDate, from, to }`, the last rate from `from` through `to` replaces them all on `hireDate`. */
export function moveStartingPayRates(db, hireDateChanges) {
  return db.executeStatement(sql`
    WITH removed AS (
      DELETE FROM pay_rates
      USING json_to_recordset(${JSON.stringify(hireDateChanges)}) AS input (
        "employeeId" uuid, "hireDate" date, "from" date, "to" date
      )
      WHERE employee_id = "employeeId" AND effective_from BETWEEN "from" AND "to"
      RETURNING employee_id, effective_from, "hireDate", pay_basis, base_salary
    )
    INSERT INTO pay_rates (employee_id, effective_from, pay_basis, base_salary)
    SELECT DISTINCT ON (employee_id) employee_id, "hireDate", pay_basis, base_salary
    FROM removed
    ORDER BY employee_id, effective_from DESC
  `);
}
