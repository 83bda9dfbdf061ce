import sql from 'sql-template-tag';

export const onboardingTask = {
  kind: 'onboarding',
  icon: 'user-plus',
  statement: sql`
    SELECT employees.id, employees.name, employment.hire_date
    FROM employment_statuses employment
    JOIN employees ON employees.id = employment.employee_id
    WHERE employment.status = 'onboarding'
    ORDER BY employment.hire_date, employees.name_pinyin
  `,
  getTarget: employee => ({ screen: 'EmployeeProfile', params: { employeeId: employee.id, tab: 'job' } }),
  listTarget: { screen: 'PeopleTab', params: { view: 'directory', filters: { status: 'onboarding' } } },
};
