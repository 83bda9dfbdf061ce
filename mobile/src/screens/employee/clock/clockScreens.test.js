import { buildShift } from '@lingban/domain/scheduling/shifts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildList, buildRefusal, DROP_CONNECTION } from '../../../testing/apiStub';
import { createFakeDevice } from '../../../testing/fakeDevice';
import { buildSession, renderScreen } from '../../../testing/renderScreen';
import { AccountScreen } from '../../account/AccountScreen';
import { MyHomeScreen } from '../home/MyHomeScreen';
import { ClockInScreen } from './ClockInScreen';

const SESSION = buildSession({ role: 'employee', employeeId: 'employee-1' });
const PLAN = {
  date: '2026-03-02',
  isEmployed: true,
  shifts: [buildShift({ name: 'Day', start: '09:00', end: '18:00', breakMin: 60 }, '2026-03-02')],
  rule: { sites: [{ name: 'the shop', lat: 31.2304, lng: 121.4737, radiusM: 200 }] },
};
const RESPONSES = {
  'GET /clock-status': { plans: [PLAN], events: [] },
  'GET /consents': buildList([{ kind: 'location' }]),
  'POST /clock-events': ({ body }) => body,
};

function renderClockIn({ responses, ...options } = {}) {
  return renderScreen(ClockInScreen, {
    session: SESSION,
    responses: { ...RESPONSES, ...responses },
    ...options,
  });
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function waitForDistance() {
  return screen.findByText('0 m from the shop');
}

async function queueEventOffline() {
  const { device } = await renderClockIn();
  await waitForDistance();
  act(() => device.network.setOnline(false));
  pressButton('Clock in');
  await screen.findByText('Queued');
  await screen.unmountAsync();
  device.network.setOnline(true);
  return device;
}

test('records one event for a double tap', async () => {
  const { api } = await renderClockIn();
  await waitForDistance();

  pressButton('Clock in');
  pressButton('Clock in');

  await screen.findByText('Synced');
  expect(api.listRequests('POST /clock-events')).toHaveLength(1);
});

test('clocks in without a position when there is no fix', async () => {
  const device = createFakeDevice();
  device.location.watchPosition.mockReturnValue(jest.fn());
  device.location.getPosition.mockResolvedValue(null);
  const { api } = await renderClockIn({ device });
  await screen.findByText('Shift: Day');
  await waitFor(() => expect(device.location.watchPosition).toHaveBeenCalled());

  pressButton('Clock in');

  await screen.findByText('Synced');
  expect(Object.keys(api.listRequests('POST /clock-events')[0].body)).toEqual(['id', 'kind', 'at', 'sentAt']);
});

test("stores the tap's time before a slow position arrives, then sends both", async () => {
  let resolvePosition;
  const device = createFakeDevice();
  device.location.watchPosition.mockReturnValue(jest.fn());
  device.location.getPosition.mockReturnValue(new Promise(resolve => (resolvePosition = resolve)));
  const { api } = await renderClockIn({ device });
  await waitFor(() => expect(device.location.watchPosition).toHaveBeenCalled());
  pressButton('Clock in');
  await screen.findByText(/^Time saved/);

  device.clock.getTime.mockReturnValue(new Date('2026-03-02T08:55:12+08:00'));
  await act(async () => resolvePosition({ lat: 31, lng: 121 }));

  await screen.findByText('Synced');
  expect(api.listRequests('POST /clock-events')).toMatchObject([
    { body: { at: '2026-03-02T00:55:00.000Z', lat: 31 } },
  ]);
});

test('a first clock-in without a connection records its consent when it syncs', async () => {
  const device = createFakeDevice();
  device.network.setOnline(false);
  const { api } = await renderClockIn({
    device,
    responses: { 'GET /consents': buildList([]), 'POST /consents': DROP_CONNECTION },
  });
  pressButton('Clock in');
  fireEvent.press(await screen.findByRole('button', { name: 'I agree' }));
  await screen.findByText('Queued');
  const grantConsent = jest.fn(({ body }) => body);
  api.responses['POST /consents'] = grantConsent;

  act(() => device.network.setOnline(true));

  await screen.findByText('Synced');
  expect(grantConsent).toHaveReturnedWith({ kind: 'location' });
});

test('signing out with a queued event asks first', async () => {
  const device = await queueEventOffline();
  const { api } = await renderScreen(AccountScreen, {
    device,
    session: SESSION,
    responses: { 'POST /clock-events': buildRefusal(500, { code: 'internal_error' }) },
  });
  await waitFor(() => expect(api.listRequests('POST /clock-events')).not.toEqual([]));

  pressButton('Sign out');

  expect(await screen.findByText('1 clock event is not synced')).toBeOnTheScreen();
});

test('a denied permission disables clocking in and offers the settings', async () => {
  const device = createFakeDevice();
  device.permissions.checkPermission.mockResolvedValue('blocked');
  await renderClockIn({ device });

  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(device.permissions.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeDisabled();
});

test('reads no position before the user consents', async () => {
  const { device } = await renderClockIn({ responses: { 'GET /consents': buildList([]) } });
  await screen.findByText('Shift: Day');

  pressButton('Clock in');

  expect(await screen.findByText('Use of your location')).toBeOnTheScreen();
  expect(device.location.watchPosition).not.toHaveBeenCalled();
  expect(device.location.getPosition).not.toHaveBeenCalled();
});

test('stops watching the position in the background', async () => {
  const setAppState = state =>
    act(async () => {
      AppState.currentState = state;
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
    });
  AppState.addEventListener.mockClear();
  const { device } = await renderClockIn();
  await waitForDistance();
  const stopWatching = device.location.watchPosition.mock.results[0].value;

  await setAppState('background');

  expect(stopWatching).toHaveBeenCalled();
  await setAppState('active');
});

test('works from a cold start without a connection', async () => {
  const { device } = await renderClockIn();
  await waitForDistance();
  await waitFor(async () =>
    expect(await device.storage.getItem('lingban.queryCache')).toMatch(/(?=.*the shop)(?=.*location)/),
  );
  await screen.unmountAsync();
  device.network.setOnline(false);
  await renderScreen(ClockInScreen, { session: SESSION, device });
  await waitForDistance();

  pressButton('Clock in');

  expect(await screen.findByText('Queued')).toBeOnTheScreen();
});

test("sends a queued event with its own user's token while another company is open", async () => {
  const device = await queueEventOffline();
  const session = { ...buildSession({ id: 'user-2', employeeId: 'employee-2' }), token: 'token-2' };

  const { api } = await renderClockIn({ device, session });

  await waitFor(() => expect(api.listRequests('POST /clock-events')).toHaveLength(1));
  await waitForDistance();
  expect(api.listRequests('POST /clock-events')[0].headers.authorization).toBe('Bearer token-1');
  expect(screen.queryByText('Clock events')).toBeNull();
});

test("a former employee's home shows a refused event and no clock action", async () => {
  const device = await queueEventOffline();
  const refusal = buildRefusal(403, { code: 'date_outside_employment', message: 'Outside the employment.' });

  await renderScreen(MyHomeScreen, {
    device,
    session: buildSession({ ...SESSION.user, hasLeft: true }),
    responses: { 'POST /clock-events': refusal },
  });

  expect(await screen.findByText('Outside the employment.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Go to clock-in' })).toBeNull();
});

test('the home of a user without an employee record requests no shifts', async () => {
  const { api } = await renderScreen(MyHomeScreen, { session: buildSession({ role: 'leader' }) });

  expect(await screen.findByText('Test Company')).toBeOnTheScreen();
  expect(api.listRequests('GET /clock-status')).toEqual([]);
});

describe('before the first day', () => {
  const responses = {
    'GET /clock-status': { plans: [{ ...PLAN, isEmployed: false }], events: [] },
    'GET /employees/employee-1': { hireDate: '2026-03-09' },
  };

  test.each([
    ['Go to clock-in', MyHomeScreen],
    ['Clock in', ClockInScreen],
  ])('the hire date replaces the "%s" button', async (name, Screen) => {
    await renderScreen(Screen, { session: SESSION, responses });

    expect(await screen.findByText('Your first day is Mon 9 Mar')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  test('a cached plan does not block an offline clock-in', async () => {
    const { device } = await renderClockIn({ responses });
    await waitFor(async () => {
      const cacheText = await device.storage.getItem('lingban.queryCache');
      expect(cacheText).toContain('/clock-status');
      expect(cacheText).toContain('/consents');
    });
    await screen.unmountAsync();
    device.network.setOnline(false);

    await renderClockIn({ device, responses });
    await waitForDistance();
    pressButton('Clock in');

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
  });
});
