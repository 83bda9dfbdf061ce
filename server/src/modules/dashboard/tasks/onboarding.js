import sql from 'sql-template-tag';

export const onboardingTask = {
  kind: 'onboarding',
  icon: 'user-plus',
  statement: sql`
    SELECT employee_id AS id, name, hire_date, open_steps
    FROM onboarding_checklists
    WHERE is_pending
    ORDER BY hire_date, name_pinyin
  `,
  getTarget: employee => ({ screen: 'Onboarding', params: { employeeId: employee.id } }),
  listTarget: { screen: 'OnboardingList' },
};
