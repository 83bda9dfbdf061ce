/** ANALYZE needs the tables' owner, so it runs on the pool, outside the application's transaction. */
export function analyzeEmployeeTables(pool) {
  return pool.query(`
    ANALYZE (SKIP_LOCKED) employees (company_id), employment_periods (company_id), employment_terms (company_id),
      pay_rates (company_id), departments (company_id)
  `);
}
