import sql from 'sql-template-tag';

export function selectEmploymentPeriods(db, employeeId) {
  return db.queryRows(sql`
    SELECT id, hire_date, exit_date, exit_reason
    FROM employment_periods
    WHERE employee_id = ${employeeId}
    ORDER BY hire_date DESC
  `);
}

export function selectPreviousExitDates(db) {
  return db.queryRows(sql`
    SELECT employee_id, max(exit_date) AS exit_date FROM employment_periods WHERE NOT is_latest GROUP BY employee_id
  `);
}

export function updateHireDates(db, hireDateChanges) {
  return db.executeStatement(sql`
    UPDATE employment_periods
    SET hire_date = "hireDate"
    FROM json_to_recordset(${JSON.stringify(hireDateChanges)}) AS input ("employeeId" uuid, "hireDate" date)
    WHERE employee_id = "employeeId" AND is_latest
  `);
}

export function updateExit(db, employeeId, { exitDate, exitReason }) {
  return db.executeStatement(sql`
    UPDATE employment_periods
    SET exit_date = ${exitDate}, exit_reason = ${exitReason}
    WHERE employee_id = ${employeeId} AND is_latest
  `);
}

export function markArrivalConfirmed(db, employeeId) {
  return db.executeStatement(sql`
    UPDATE employment_periods SET is_arrival_confirmed = true WHERE employee_id = ${employeeId} AND is_latest
  `);
}

export async function insertLatestPeriod(db, employeeId, { hireDate, isArrivalConfirmed, previousJob }) {
  await db.executeStatement(
    sql`UPDATE employment_periods SET is_latest = false WHERE employee_id = ${employeeId}`,
  );
  await db.executeStatement(sql`
    INSERT INTO employment_periods (employee_id, hire_date, is_arrival_confirmed, previous_job)
    VALUES (${employeeId}, ${hireDate}, ${isArrivalConfirmed}, ${previousJob})
  `);
}

/** Omits a row that repeats the terms before it. */
export function selectEmploymentTerms(db, employeeId) {
  return db.queryRows(sql`
    SELECT from_month, worker_type, payroll_treatment, tax_city
    FROM (
      SELECT *, lag(ARRAY[worker_type, payroll_treatment, tax_city]) OVER (ORDER BY from_month) AS previous_values
      FROM employment_terms
      WHERE employee_id = ${employeeId}
    ) terms
    WHERE previous_values IS DISTINCT FROM ARRAY[worker_type, payroll_treatment, tax_city]
    ORDER BY from_month DESC
  `);
}

/** For each `{ employeeId, from, to }`, starts the terms of `to` in the month of `from`, unless terms start there. */
export function extendEmploymentTerms(db, ranges) {
  return db.executeStatement(sql`
    INSERT INTO employment_terms (employee_id, from_month, worker_type, payroll_treatment, tax_city)
    SELECT DISTINCT ON (employee_id) employee_id, left("from", 7), worker_type, payroll_treatment, tax_city
    FROM json_to_recordset(${JSON.stringify(ranges)}) AS input ("employeeId" uuid, "from" text, "to" text)
    JOIN employment_terms ON employee_id = "employeeId" AND from_month <= left("to", 7)
    ORDER BY employee_id, from_month DESC
    ON CONFLICT DO NOTHING
  `);
}

/** Applies each `{ employeeId, fromMonth, workerType?, payrollTreatment?, taxCity? }` to that month and later ones. */
export async function updateEmploymentTerms(db, termsChanges) {
  await extendEmploymentTerms(
    db,
    termsChanges.map(({ employeeId, fromMonth }) => ({ employeeId, from: fromMonth, to: fromMonth })),
  );
  await db.executeStatement(sql`
    UPDATE employment_terms
    SET worker_type = coalesce("workerType", worker_type),
      payroll_treatment = coalesce("payrollTreatment", payroll_treatment),
      tax_city = coalesce("taxCity", tax_city)
    FROM json_to_recordset(${JSON.stringify(termsChanges)}) AS input (
      "employeeId" uuid, "fromMonth" text, "workerType" text, "payrollTreatment" text, "taxCity" text
    )
    WHERE employee_id = "employeeId" AND from_month >= "fromMonth"
  `);
}

export function closeUnstartedPeriod(db, periodId) {
  return db.executeStatement(sql`
    UPDATE employment_periods SET exit_date = hire_date, is_arrival_confirmed = false WHERE id = ${periodId}
  `);
}

/** A department or partner that has been deleted since the rehire is null. */
export function findPreviousJob(db, periodId) {
  return db.queryValue(sql`
    SELECT previous_job || jsonb_build_object(
      'departmentId', (SELECT id FROM departments WHERE id = (previous_job ->> 'departmentId')::uuid),
      'partnerId', (SELECT id FROM partners WHERE id = (previous_job ->> 'partnerId')::uuid)
    )
    FROM employment_periods
    WHERE id = ${periodId}
  `);
}

export async function restorePreviousPeriod(db, latestPeriodId, previousPeriodId) {
  await db.executeStatement(sql`DELETE FROM employment_periods WHERE id = ${latestPeriodId}`);
  await db.executeStatement(
    sql`UPDATE employment_periods SET is_latest = true WHERE id = ${previousPeriodId}`,
  );
}

export function markExitMonthPartnerPaid(db, employeeId) {
  return db.executeStatement(sql`
    UPDATE employment_periods SET partner_paid_from = date_trunc('month', exit_date)
    WHERE employee_id = ${employeeId} AND is_latest
  `);
}
