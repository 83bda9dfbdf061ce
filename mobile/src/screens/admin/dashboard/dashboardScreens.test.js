import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSession, renderScreen } from '../../../testing/renderScreen';
import { DashboardLayoutScreen } from './DashboardLayoutScreen';
import { DashboardScreen } from './DashboardScreen';

function buildLayout(widgets) {
  return widgets.map(widget => ({ widget, isVisible: true }));
}

function renderDashboard(widgets, user) {
  return renderScreen(DashboardScreen, {
    session: buildSession(user),
    responses: { 'GET /dashboard': { layout: buildLayout(Object.keys(widgets)), widgets } },
  });
}

function buildExitsGroup(names) {
  const records = names.map(name => ({
    id: name,
    name,
    detail: 'Last day 31 Mar',
    target: { screen: 'EmployeeProfile', params: { employeeId: name } },
  }));
  return { kind: 'exits', icon: 'log-out', title: 'Exits', count: names.length, records };
}

test('opens the only record of a task directly', async () => {
  const { onNavigate } = await renderDashboard({ tasks: [buildExitsGroup(['Leo'])] });

  fireEvent.press(await screen.findByRole('button', { name: /Exits/ }));

  expect(onNavigate.mock.lastCall[0].payload.params).toEqual({ employeeId: 'Leo' });
});

test('opens the selected record of a task with several records', async () => {
  const { onNavigate } = await renderDashboard({ tasks: [buildExitsGroup(['Leo', 'Nina'])] });

  fireEvent.press(await screen.findByRole('button', { name: /Exits/ }));
  fireEvent.press(screen.getByText('Nina'));

  expect(onNavigate.mock.lastCall[0].payload.params).toEqual({ employeeId: 'Nina' });
});

test('opens the screen of an incomplete set-up step', async () => {
  const { onNavigate } = await renderDashboard({ setup: [{ step: 'attendanceRule', isDone: false }] });

  fireEvent.press(await screen.findByText('Create an attendance rule'));

  expect(onNavigate.mock.lastCall[0].payload.name).toBe('AttendanceRules');
});

test('refers HR to an Admin for a set-up step that needs one', async () => {
  await renderDashboard({ setup: [{ step: 'attendanceRule', isDone: false }] }, { role: 'hr' });

  expect(await screen.findByText('Ask an Admin to do this step')).toBeOnTheScreen();
});

test('omits the set-up checklist once every step is done', async () => {
  await renderDashboard({ setup: [{ step: 'department', isDone: true }], tasks: [] });

  await screen.findByText('Nothing is waiting for you');

  expect(screen.queryByText('Getting started')).toBeNull();
});

test('ignores an unknown widget', async () => {
  await renderDashboard({ weather: {} });

  expect(await screen.findByRole('button', { name: 'Choose widgets' })).toBeOnTheScreen();
});

test('saves a reordered layout', async () => {
  const { api, onNavigate } = await renderScreen(DashboardLayoutScreen, {
    params: { layout: buildLayout(['tasks', 'headcount']) },
    responses: { 'PUT /dashboard/layout': {} },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Move Headcount up' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(api.listRequests('PUT /dashboard/layout')[0].body.layout).toEqual(
    buildLayout(['headcount', 'tasks']),
  );
});
