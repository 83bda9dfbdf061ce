import { listDates } from '@lingban/domain/dates';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RootNavigator } from '../../navigation/RootNavigator';
import { buildList } from '../../testing/apiStub';
import { buildSession, renderScreen, renderWithProviders } from '../../testing/renderScreen';
import { GigScreen } from './gigs/GigScreen';
import { GigsScreen } from './gigs/GigsScreen';
import { MyHomeScreen } from './home/MyHomeScreen';
import { MyShiftsScreen } from './shifts/MyShiftsScreen';

const MEMBER_SESSION = buildSession({ role: 'employee' });
const TASK = {
  id: 'task-1',
  title: 'Stocktake',
  mode: 'crowdsource',
  siteName: 'the depot',
  fee: '260.00',
  headcount: 5,
  workerCount: 1,
  start: '2026-03-03',
  end: '2026-03-03',
};

describe('My Shifts', () => {
  function renderShiftsWithLeave(...portions) {
    const shifts = [{ name: 'Day', start: '09:00', end: '18:00' }];
    const days = listDates('2026-03-01', '2026-04-06').map(date => ({ date, shifts, scheduledMin: 480 }));
    const leaveRequests = portions.map(portion => ({
      portion,
      fromDate: '2026-03-03',
      toDate: '2026-03-03',
    }));
    return renderScreen(MyShiftsScreen, {
      session: buildSession({ role: 'employee', employeeId: 'employee-1' }),
      responses: { 'GET /my-shifts': buildList(days), 'GET /attendance-requests': buildList(leaveRequests) },
    });
  }

  test('marks a day of approved leave in the calendar', async () => {
    await renderShiftsWithLeave('full');

    expect(await screen.findByLabelText('3 Mar: Leave')).toBeOnTheScreen();
  });

  test('names the half of a shift that is leave', async () => {
    await renderShiftsWithLeave('second_half');

    expect(await screen.findByText('Second half off')).toBeOnTheScreen();
  });

  test('counts leave for both halves as a whole day', async () => {
    await renderShiftsWithLeave('first_half', 'second_half');

    expect(await screen.findByLabelText('3 Mar: Leave')).toBeOnTheScreen();
  });
});

describe('a gig that starts tomorrow', () => {
  const assignment = {
    ...TASK,
    id: 'assignment-1',
    taskId: TASK.id,
    status: 'assigned',
    site: {},
    clockEvents: [],
    inspections: [],
  };

  test('has no clock-in on My Home', async () => {
    await renderScreen(MyHomeScreen, {
      session: MEMBER_SESSION,
      responses: { 'GET /gig-overview': { assignments: [assignment] } },
    });

    await screen.findByText('Stocktake');
    expect(screen.queryByRole('button', { name: 'Clock in or out' })).toBeNull();
  });

  test('shows its start date instead of the work actions', async () => {
    await renderScreen(GigScreen, {
      session: MEMBER_SESSION,
      params: { taskId: TASK.id },
      responses: { 'GET /gig-tasks/task-1': { ...TASK, assignment } },
    });

    expect(await screen.findByRole('button', { name: 'Starts on Tue 3 Mar' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Submit proof' })).toBeNull();
  });
});

test("a gig with a vacancy is listed as open after another worker's work is rejected", async () => {
  await renderScreen(GigsScreen, {
    session: MEMBER_SESSION,
    responses: { 'GET /gig-tasks': buildList([{ ...TASK, status: 'rejected' }]) },
  });

  expect(await screen.findByText('Open')).toBeOnTheScreen();
});

test('My Home shows a document that was sent while another screen was open', async () => {
  const { api } = await renderWithProviders(<RootNavigator />, {
    session: MEMBER_SESSION,
    responses: { 'GET /documents': buildList([]) },
  });
  await waitFor(() => expect(api.listRequests('GET /documents')).not.toEqual([]));
  fireEvent.press(screen.getByLabelText('Account'));
  await screen.findByText('Switch company');
  api.responses['GET /documents'] = buildList([{ id: 'document-1' }]);

  fireEvent.press(screen.getByLabelText('My Home'));

  expect(await screen.findByText('To sign')).toBeOnTheScreen();
});
