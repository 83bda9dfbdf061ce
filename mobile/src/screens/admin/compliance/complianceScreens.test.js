import { fireEvent, screen } from '@testing-library/react-native';
import { buildList } from '../../../testing/apiStub';
import { buildSession, renderScreen } from '../../../testing/renderScreen';
import { ComplianceAlertsScreen } from './ComplianceAlertsScreen';

function buildAlert(fields) {
  return {
    id: 'alert-1',
    kind: 'contract_unsigned',
    employeeId: 'leo',
    employeeName: 'Leo Zhao',
    dueDate: '2026-01-31',
    isOverdue: true,
    detail: 'Working without a signed contract.',
    rule: 'A written contract is due within one month.',
    action: { label: 'Send a contract', screen: 'EmployeeProfile', params: { employeeId: 'leo' } },
    ...fields,
  };
}

function renderAlerts(alert, user) {
  return renderScreen(ComplianceAlertsScreen, {
    session: buildSession(user),
    responses: { 'GET /compliance-alerts': buildList([alert]) },
  });
}

test('lists the person, the deadline and the money at risk', async () => {
  await renderAlerts(buildAlert({ amountAtRisk: '10000.00' }));

  expect(await screen.findByRole('button', { name: /Leo Zhao/ })).toHaveTextContent(
    /Was due 31 Jan 2026¥10,000.00 at risk/,
  );
});

test('opens the screen that fixes an alert', async () => {
  const { onNavigate } = await renderAlerts(buildAlert());

  fireEvent.press(await screen.findByRole('button', { name: /Leo Zhao/ }));
  fireEvent.press(screen.getByText('Send a contract'));

  expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
    name: 'EmployeeProfile',
    params: { employeeId: 'leo' },
  });
});

describe.each(['ContributionRates', 'HolidayCalendar'])('an action that opens %s', screenName => {
  const alert = buildAlert({ action: { label: 'Enter the figures', screen: screenName } });

  test('is offered to an Admin', async () => {
    await renderAlerts(alert, { role: 'admin' });

    fireEvent.press(await screen.findByRole('button', { name: /Leo Zhao/ }));

    expect(screen.getByText('Enter the figures')).toBeOnTheScreen();
  });

  test('is replaced for HR by a message to ask an Admin', async () => {
    await renderAlerts(alert, { role: 'hr' });

    fireEvent.press(await screen.findByRole('button', { name: /Leo Zhao/ }));

    expect(screen.getByText(/Ask an Admin/)).toBeOnTheScreen();
    expect(screen.queryByText('Enter the figures')).toBeNull();
  });
});

test('removes a probation alert once it is confirmed', async () => {
  const { api } = await renderAlerts(buildAlert({ kind: 'probation_ending' }));
  fireEvent.press(await screen.findByRole('button', { name: /Leo Zhao/ }));
  api.responses['POST /employees/leo/confirm-probation'] = () => {
    api.responses['GET /compliance-alerts'] = buildList([]);
    return {};
  };

  fireEvent.press(screen.getByText('Confirm that they passed'));

  expect(await screen.findByText('No compliance risks found')).toBeOnTheScreen();
});
