import sql, { raw } from 'sql-template-tag';

const PAGE_LIMIT_STEP = 50;

/** Matches the rows of `employeeIds`, or every row if `employeeIds` is undefined. */
export function buildEmployeeFilter(employeeIds, column = sql`employee_id`) {
  return employeeIds ? sql`${column} = ANY (${employeeIds})` : sql`true`;
}

/**
 * Returns the operand of `= ANY (…)` for a prepared statement. It hides the number of `ids` from the planner, which
 * then reuses one plan of index look-ups instead of planning for each array.
 */
export function buildOpaqueIdArray(ids) {
  return sql`(SELECT ${ids}::uuid[])::uuid[]`;
}

/**
 * Returns a page's LIMIT clause for a prepared statement, which a parameter would have planned anew each time.
 * `limit` is rounded up, because a connection keeps a plan for each statement text. buildPage drops the extra rows.
 */
export function buildPageLimit(limit) {
  return raw(`LIMIT ${Math.ceil(limit / PAGE_LIMIT_STEP) * PAGE_LIMIT_STEP + 1}`);
}
