import sql from 'sql-template-tag';

const RATE_COLUMNS = sql`id, city, effective_from, schemes, monthly_minimum_wage, hourly_minimum_wage`;

export function selectContributionRates(db) {
  return db.queryRows(sql`SELECT ${RATE_COLUMNS} FROM contribution_rates ORDER BY city, effective_from`);
}

export function upsertContributionRates(db, rates) {
  return db.queryRow(sql`
    INSERT INTO contribution_rates (city, effective_from, schemes, monthly_minimum_wage, hourly_minimum_wage)
    VALUES (${rates.city}, ${rates.effectiveFrom}, ${JSON.stringify(rates.schemes)},
      ${rates.monthlyMinimumWage}, ${rates.hourlyMinimumWage})
    ON CONFLICT (company_id, city, effective_from) DO UPDATE
    SET schemes = excluded.schemes, monthly_minimum_wage = excluded.monthly_minimum_wage,
      hourly_minimum_wage = excluded.hourly_minimum_wage
    RETURNING ${RATE_COLUMNS}
  `);
}

export function deleteContributionRatesRow(db, ratesId) {
  return db.queryRow(sql`DELETE FROM contribution_rates WHERE id = ${ratesId} RETURNING ${RATE_COLUMNS}`);
}
