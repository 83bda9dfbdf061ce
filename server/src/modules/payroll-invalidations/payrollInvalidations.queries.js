import sql from 'sql-template-tag';

export function upsertInvalidations(db, ranges) {
  return db.executeStatement(
    sql`
    INSERT INTO payroll_invalidations (employee_id, month)
    SELECT DISTINCT range."employeeId", to_char(month_start, 'YYYY-MM')
    FROM json_to_recordset(${JSON.stringify(ranges)}) AS range ("employeeId" uuid, "from" date, "to" date),
      generate_series(date_trunc('month', range."from"::timestamp), range."to"::timestamp, '1 month') AS month_start
    ORDER BY 1, 2
    ON CONFLICT (company_id, employee_id, month) DO UPDATE SET revision = payroll_invalidations.revision + 1
  `,
    { name: 'upsert-payroll-invalidations' },
  );
}
