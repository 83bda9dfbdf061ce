import sql, { raw } from 'sql-template-tag';

const PAGE_LIMIT_STEP = 50;

/** Matches the rows of `employeeIds`, or every row if `employeeIds` is undefined. */
export function buildEmployeeFilter(employeeIds, column = sql`employee_id`) {
  return employeeIds ? sql`${column} = ANY (${employeeIds})` : sql`true`;
}

/**
 * Matches the rows of `employees` that were employed on a day from `from` to `to`. Unlike EXISTS, a scalar subquery
 * makes PostgreSQL read in page order and stop at the end of the page.
 */
export function buildEmployedCondition(from, to) {
  return sql`(
    SELECT exit_date IS NULL OR exit_date >= ${from}
    FROM employment_periods
    WHERE employee_id = employees.id AND hire_date <= ${to}
    ORDER BY hire_date DESC
    LIMIT 1
  )`;
}

/**
 * Returns the operand of `= ANY (…)` for a prepared statement. It hides the number of `ids` from the planner, which
 * then reuses one plan of index look-ups instead of planning for each array.
 */
export function buildOpaqueIdArray(ids, idType = sql`uuid`) {
  return sql`(SELECT ${ids}::${idType}[])::${idType}[]`;
}

/**
 * Returns a page's LIMIT clause for a prepared statement, which a parameter would have planned anew each time.
 * `limit` is rounded up, because a connection keeps a plan for each statement text. buildPage drops the extra rows.
 */
export function buildPageLimit(limit) {
  return raw(`LIMIT ${Math.ceil(limit / PAGE_LIMIT_STEP) * PAGE_LIMIT_STEP + 1}`);
}
