import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildList, buildRefusal } from '../../../testing/apiStub';
import { buildSession, renderScreen } from '../../../testing/renderScreen';
import { AttendanceRequestScreen } from '../../employee/requests/AttendanceRequestScreen';
import { LeaveFormScreen } from '../../employee/requests/LeaveFormScreen';
import { MyRequestsScreen } from '../../employee/requests/MyRequestsScreen';
import { OvertimeFormScreen } from '../../employee/requests/OvertimeFormScreen';
import { PartnerHoursScreen } from '../attendance/PartnerHoursScreen';
import { ApprovalsScreen } from './ApprovalsScreen';

const EMPLOYEE_ID = '6f1e0c5a-3b1d-4c58-9a51-0d1f6f0a1b01';
const LEAVE_TYPE = {
  id: '6f1e0c5a-3b1d-4c58-9a51-0d1f6f0a1b02',
  name: 'Personal leave',
  payPercent: 0,
  isEnabled: true,
};

function buildRequest(id, fields) {
  return {
    id,
    employeeName: 'Jack Wang',
    kind: 'overtime',
    status: 'pending',
    fromDate: '2026-03-02',
    toDate: '2026-03-02',
    overtimeMin: 90,
    createdAt: '2026-03-02T12:00:00Z',
    canReview: true,
    ...fields,
  };
}

async function pressButtons(...names) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('button', { name }));
  }
}

async function waitForBody(api, key) {
  await waitFor(() => expect(api.listRequests(key)).toHaveLength(1));
  return api.listRequests(key)[0].body;
}

function waitForSelectionEnd() {
  return screen.findByText('Select several');
}

test("a bulk approval leaves out the reviewer's own request", async () => {
  const requests = [buildRequest('first'), buildRequest('own', { canReview: false }), buildRequest('second')];
  const { api } = await renderScreen(ApprovalsScreen, {
    responses: { 'GET /attendance-requests': buildList(requests), 'POST /attendance-requests/reviews': {} },
  });

  await pressButtons('Select several', 'Select all', 'Approve', 'Approve all');
  await waitForSelectionEnd();

  expect(await waitForBody(api, 'POST /attendance-requests/reviews')).toEqual({
    ids: ['first', 'second'],
    decision: 'approved',
  });
});

test('docks only the ticked days', async () => {
  const days = ['2026-03-02', '2026-03-03'].map(date => ({ employeeId: EMPLOYEE_ID, date }));
  const { api } = await renderScreen(ApprovalsScreen, {
    params: { tab: 'days' },
    responses: {
      'GET /attendance-days': buildList(days.map(day => ({ ...day, status: 'absent' }))),
      'PUT /attendance-days/decisions': {},
    },
  });

  await pressButtons('Select several');
  fireEvent.press(screen.getByRole('checkbox', { name: /3 Mar/ }));
  await pressButtons('Dock pay', 'Confirm');
  await waitForSelectionEnd();

  expect(await waitForBody(api, 'PUT /attendance-days/decisions')).toEqual({
    decision: 'dock',
    days: [days[1]],
  });
});

test('does not dock a selected day that the search hides', async () => {
  const jackDay = { employeeId: 'jack', employeeName: 'Jack Wang', date: '2026-03-02', status: 'absent' };
  const ninaDay = { ...jackDay, employeeId: 'nina', employeeName: 'Nina Li' };
  const { api } = await renderScreen(ApprovalsScreen, {
    params: { tab: 'days' },
    responses: {
      'GET /attendance-days': ({ query }) => buildList(query.search ? [ninaDay] : [jackDay, ninaDay]),
      'PUT /attendance-days/decisions': {},
    },
  });
  await pressButtons('Select several', 'Select all');

  fireEvent.changeText(screen.getByLabelText('Search'), 'Nina');
  await screen.findByText('1 selected');
  await pressButtons('Dock pay', 'Confirm');
  await screen.findByText('Saved');

  const { days } = await waitForBody(api, 'PUT /attendance-days/decisions');
  expect(days).toEqual([{ employeeId: 'nina', date: '2026-03-02' }]);
});

test('a rejection sends its note', async () => {
  const { api } = await renderScreen(AttendanceRequestScreen, {
    params: { requestId: 'first' },
    responses: {
      'GET /attendance-requests/first': buildRequest('first'),
      'POST /attendance-requests/reviews': {},
    },
  });

  await pressButtons('Reject');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Not agreed');
  await pressButtons('Confirm rejection');

  expect(await waitForBody(api, 'POST /attendance-requests/reviews')).toEqual({
    ids: ['first'],
    decision: 'rejected',
    note: 'Not agreed',
  });
});

test("HR's entry requires an employee", async () => {
  await renderScreen(OvertimeFormScreen, { params: { start: '18:00', end: '20:00' } });

  await pressButtons('Save');

  expect(await screen.findByText('This is required')).toBeOnTheScreen();
});

test('a later first day of leave moves the last day with it', async () => {
  const { api } = await renderScreen(LeaveFormScreen, {
    params: { employeeId: EMPLOYEE_ID, leaveTypeId: LEAVE_TYPE.id },
    session: buildSession({ role: 'employee', employeeId: EMPLOYEE_ID }),
    responses: { 'GET /leave-types': buildList([LEAVE_TYPE]), 'POST /leave-requests': { status: 'pending' } },
  });

  await pressButtons(/First day/);
  fireEvent(screen.getByTestId('DateTimePicker'), 'confirm', '2026-03-10');
  await pressButtons('Send request');

  expect(await waitForBody(api, 'POST /leave-requests')).toMatchObject({
    fromDate: '2026-03-10',
    toDate: '2026-03-10',
  });
});

test('the queue offers a retry when it cannot be loaded', async () => {
  const { api } = await renderScreen(ApprovalsScreen, {
    responses: { 'GET /attendance-requests': buildRefusal(429, { message: 'Too many attempts.' }) },
  });
  await screen.findByText('Too many attempts.');
  api.responses['GET /attendance-requests'] = buildList([]);

  await pressButtons('Try again');

  expect(await screen.findByText('Nothing to approve')).toBeOnTheScreen();
});

test('pull to refresh updates the annual leave balance', async () => {
  const balanceKey = `GET /employees/${EMPLOYEE_ID}/annual-leave`;
  const { api } = await renderScreen(MyRequestsScreen, {
    session: buildSession({ role: 'employee', employeeId: EMPLOYEE_ID }),
    responses: { 'GET /attendance-requests': buildList([]), [balanceKey]: { remainingDays: 5 } },
  });
  await screen.findByLabelText('Left: 5');
  api.responses[balanceKey] = { remainingDays: 3 };

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByLabelText('Left: 3')).toBeOnTheScreen();
});

test("a partner's export has the partner's name in its file name", async () => {
  const partner = { partnerId: 'partner-1', partnerName: 'Yuanfan', employeeCount: 1, workedMin: 60 };
  const { device } = await renderScreen(PartnerHoursScreen, {
    params: { month: '2026-02' },
    responses: { 'GET /partner-hours': buildList([partner]) },
  });
  device.files.downloadFile.mockImplementation(async ({ name }) => ({ status: 200, file: { name } }));

  await pressButtons("Export this partner's hours");

  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith({ name: 'Yuanfan hours 2026-02.xlsx' }),
  );
});
