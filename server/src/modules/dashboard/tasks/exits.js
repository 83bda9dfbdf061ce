import sql from 'sql-template-tag';

export const exitsTask = {
  kind: 'exits',
  icon: 'log-out',
  statement: sql`
    SELECT employees.id, employees.name, employment.exit_date
    FROM employment_statuses employment
    JOIN employees ON employees.id = employment.employee_id
    WHERE employment.exit_date >= business_today()
    ORDER BY employment.exit_date, employees.name_pinyin
  `,
  getTarget: employee => ({ screen: 'EmployeeProfile', params: { employeeId: employee.id, tab: 'job' } }),
  listTarget: { screen: 'Exits' },
};
