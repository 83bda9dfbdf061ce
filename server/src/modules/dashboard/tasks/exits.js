import sql from 'sql-template-tag';

// An imported last day has no reason and no prepared exit until HR completes it in the profile.
export const exitsTask = {
  kind: 'exits',
  icon: 'log-out',
  statement: sql`
    SELECT employees.id, employees.name, exit.exit_date, exit.is_prepared
    FROM (
      SELECT employee_id, exit_date, true AS is_prepared
      FROM exit_statuses
      WHERE exit_date >= business_today() OR (NOT is_closed AND stage <> 'complete')
      UNION ALL
      SELECT employee_id, exit_date, false
      FROM employment_periods
      WHERE exit_date >= (SELECT business_today()) AND exit_reason IS NULL AND is_arrival_confirmed
    ) exit
    JOIN employees ON employees.id = exit.employee_id
    ORDER BY exit.exit_date, employees.name_pinyin
  `,
  getTarget: ({ id: employeeId, isPrepared }) =>
    isPrepared
      ? { screen: 'Exit', params: { employeeId } }
      : { screen: 'EmployeeProfile', params: { employeeId, tab: 'job' } },
  listTarget: { screen: 'Exits' },
};
