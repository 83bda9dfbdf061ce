import sql from 'sql-template-tag';

/** Matches the rows of `employeeIds`, or every row if `employeeIds` is undefined. */
export function buildEmployeeFilter(employeeIds, column = sql`employee_id`) {
  return employeeIds ? sql`${column} = ANY (${employeeIds})` : sql`true`;
}
