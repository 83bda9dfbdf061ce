import { addDays, getEarlierDate, getMonth, getMonthEnd } from '@lingban/domain/dates';

function buildProfileAction(name, { employee }, tab) {
  return { name, screen: 'EmployeeProfile', params: { employeeId: employee.id, tab } };
}

function getContributionAction({ cause, employee }) {
  if (cause === 'no_rates') {
    return { name: 'add_rates', screen: 'ContributionRates', params: { missingCity: employee.taxCity } };
  }
  return cause === 'injury_only'
    ? { name: 'edit_employee', screen: 'EmployeeForm', params: { employeeId: employee.id } }
    : { name: 'open_payroll', screen: 'PayrollRuns' };
}

function getWorkingHoursAction({ employee, period, from, to }, today) {
  if (to < today) {
    const params = { employeeId: employee.id, month: getMonth(from) };
    return { name: 'check_attendance', screen: 'EmployeeAttendance', params };
  }
  const params = { view: period === 'month' ? 'month' : 'week', date: from };
  return { name: 'edit_schedule', screen: 'Schedule', params };
}

function getParttimePayAction({ employee, unpaidFrom, unsentRunId }, today) {
  if (unsentRunId) {
    return { name: 'open_payroll', screen: 'PayrollRun', params: { runId: unsentRunId } };
  }
  const month = getMonth(unpaidFrom);
  const throughDate = getEarlierDate(getMonthEnd(month), addDays(today, -1));
  const params = { kind: 'off_cycle', month, employeeIds: [employee.id], throughDate };
  return { name: 'create_run', screen: 'PayrollRunForm', params };
}

const ACTION_GETTERS = {
  contract_unsigned: alert => buildProfileAction('sign_contract', alert, 'documents'),
  contract_expiring: alert => buildProfileAction('renew_contract', alert, 'documents'),
  probation_ending: alert => buildProfileAction('open_job', alert, 'job'),
  contributions_missing: getContributionAction,
  below_minimum_wage: alert => buildProfileAction('change_pay', alert, 'job'),
  overtime_limit_exceeded: getWorkingHoursAction,
  weekly_rest_missing: getWorkingHoursAction,
  parttime_hours_exceeded: getWorkingHoursAction,
  parttime_pay_overdue: getParttimePayAction,
  dispatch_ratio_exceeded: () => ({
    name: 'list_dispatched',
    screen: 'Tabs',
    params: { screen: 'PeopleTab', params: { view: 'directory', filters: { workerType: 'dispatched' } } },
  }),
  final_pay_overdue: ({ employee }) => ({
    name: 'open_exit',
    screen: 'Exit',
    params: { employeeId: employee.id },
  }),
  contribution_rates_outdated: ({ city }) => ({
    name: 'update_rates',
    screen: 'ContributionRates',
    params: { missingCity: city },
  }),
  calendar_year_missing: () => ({ name: 'open_calendar', screen: 'HolidayCalendar' }),
};

/** Returns `{ name, screen, params? }`: the message `alert_action_<name>`, and the screen that fixes the alert. */
export function getAlertAction(alert, today) {
  return ACTION_GETTERS[alert.kind](alert, today);
}
