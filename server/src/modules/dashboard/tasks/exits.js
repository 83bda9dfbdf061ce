import sql from 'sql-template-tag';

export const exitsTask = {
  kind: 'exits',
  icon: 'log-out',
  statement: sql`
    SELECT employees.id, employees.name, exit.exit_date
    FROM exit_statuses exit
    JOIN employees ON employees.id = exit.employee_id
    WHERE exit.is_arrival_confirmed AND (exit.exit_date >= business_today() OR exit.stage <> 'complete')
    ORDER BY exit.exit_date, employees.name_pinyin
  `,
  getTarget: employee => ({ screen: 'Exit', params: { employeeId: employee.id } }),
  listTarget: { screen: 'Exits' },
};
