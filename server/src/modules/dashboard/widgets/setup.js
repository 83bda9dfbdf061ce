import { MANAGER_ROLES } from '@lingban/domain/accounts/roles';
import sql from 'sql-template-tag';

// One column per step, in the order in which a new company takes them.
const SELECT_COMPLETED_STEPS = sql`
  SELECT
    EXISTS (SELECT FROM departments) AS department,
    EXISTS (SELECT FROM attendance_rules) AS attendance_rule,
    EXISTS (SELECT FROM employees) AS employee,
    EXISTS (SELECT FROM attendance_rule_assignments) AS rule_assignment,
    EXISTS (
      SELECT FROM users WHERE employee_id IS NOT NULL
      UNION ALL
      SELECT FROM invitations WHERE employee_id IS NOT NULL
    ) AS invitation,
    EXISTS (SELECT FROM clock_events) AS clock_in,
    EXISTS (SELECT FROM contribution_rates) AS contribution_rates,
    EXISTS (SELECT FROM payroll_runs WHERE state = 'approved') AS payroll_run,
    EXISTS (SELECT FROM payments WHERE status = 'sent') AS payment
`;

async function loadSetupSteps({ db }) {
  const completedSteps = await db.queryRow(SELECT_COMPLETED_STEPS);
  return Object.entries(completedSteps).map(([step, isDone]) => ({ step, isDone }));
}

export const setupWidget = { roles: MANAGER_ROLES, isVisibleByDefault: true, loadData: loadSetupSteps };
