import sql from 'sql-template-tag';

const INCREMENT_ON_CONFLICT = sql`
  ON CONFLICT (company_id, employee_id, month) DO UPDATE SET revision = payroll_invalidations.revision + 1
`;

// A run can be approved before its month starts, so an open range extends to the latest run.
export function upsertInvalidations(db, ranges) {
  return db.prepared.executeStatement(sql`
    INSERT INTO payroll_invalidations (employee_id, month)
    SELECT DISTINCT range."employeeId", to_char(month_start, 'YYYY-MM')
    FROM json_to_recordset(${JSON.stringify(ranges)}) AS range ("employeeId" uuid, "from" date, "to" date),
      generate_series(
        date_trunc('month', range."from"::timestamp),
        coalesce(
          range."to",
          greatest(range."from", business_today(), (SELECT max(through_date) FROM payroll_runs))
        )::timestamp,
        '1 month'
      ) AS month_start
    ORDER BY 1, 2
    ${INCREMENT_ON_CONFLICT}
  `);
}

function upsertLineInvalidations(db, condition) {
  return db.executeStatement(sql`
    INSERT INTO payroll_invalidations (employee_id, month)
    SELECT DISTINCT employee_id, item_month
    FROM approved_pay_lines, unnest(item_months) AS item_month
    WHERE ${condition}
    ORDER BY 1, 2
    ${INCREMENT_ON_CONFLICT}
  `);
}

export function upsertCityInvalidations(db, city, fromMonth) {
  return upsertLineInvalidations(
    db,
    sql`item_month >= ${fromMonth ?? ''}
      AND employee_id IN (SELECT employee_id FROM employment_terms WHERE tax_city = ${city})`,
  );
}

export function upsertRunInvalidations(db, runId) {
  return upsertLineInvalidations(db, sql`run_id = ${runId}`);
}

export function selectInvalidations(db, employeeIds, toMonth) {
  return db.queryRows(sql`
    SELECT employee_id, month, revision
    FROM payroll_invalidations
    WHERE employee_id = ANY (${employeeIds}) AND month <= ${toMonth}
  `);
}

export function deleteInvalidations(db, invalidations) {
  const revisions = Object.fromEntries(
    invalidations.map(({ employeeId, month, revision }) => [employeeId + month, revision]),
  );
  return db.executeStatement(sql`
    DELETE FROM payroll_invalidations
    WHERE employee_id = ANY (${invalidations.map(invalidation => invalidation.employeeId)})
      AND revision = (${JSON.stringify(revisions)}::jsonb -> (employee_id || month))::integer
  `);
}

export function selectLastPaidMonths(db, employeeIds) {
  return db.queryRows(sql`
    SELECT employee_id, max(month) AS month
    FROM approved_pay_lines
    WHERE employee_id = ANY (${employeeIds})
    GROUP BY employee_id
  `);
}
