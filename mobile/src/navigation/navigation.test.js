import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccountScreen } from '../screens/account/AccountScreen';
import { buildList, buildRefusal } from '../testing/apiStub';
import { createFakeDevice } from '../testing/fakeDevice';
import { buildSession, renderScreen, renderWithProviders } from '../testing/renderScreen';
import { RootNavigator } from './RootNavigator';

const INVITATION_URL = 'lingban://join/ABCD2345';

function buildNotification(id, target = { screen: 'AuditLog' }) {
  return { id, title: `Title ${id}`, body: 'Body', target, createdAt: '2026-03-02T00:00:00Z', readAt: null };
}

function buildInboxResponses(notifications) {
  return {
    'GET /notifications': buildList(notifications),
    'GET /notifications/summary': { unreadCount: notifications.length, latestUnread: notifications },
    'POST /notifications/1/read': {},
  };
}

function renderApp({ responses, ...options } = {}) {
  return renderWithProviders(<RootNavigator />, {
    responses: { 'GET /dashboard': { layout: [], widgets: {} }, ...responses },
    ...options,
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('session', () => {
  test('labels a user without an employee record as a member of the talent pool', async () => {
    await renderScreen(AccountScreen, { session: buildSession({ role: 'employee', employeeId: null }) });

    expect(await screen.findByText(/Talent pool/)).toBeOnTheScreen();
  });

  test('returns to sign-in after a 401', async () => {
    await renderApp({ responses: { 'GET /dashboard': buildRefusal(401, { code: 'unauthenticated' }) } });

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  test("opens the other company's dashboard after the ID check of a switch", async () => {
    const otherSession = {
      ...buildSession({ id: 'user-2' }),
      token: 'token-2',
      company: { id: 'company-2', name: 'Second Company' },
    };
    const { api } = await renderApp({
      responses: {
        'GET /auth/companies': buildList([{ id: 'company-2', name: 'S****', needsIdNumberSuffix: true }]),
        'POST /auth/switch': otherSession,
      },
    });
    fireEvent.press(await screen.findByLabelText('Account'));
    await pressButton(/Switch company/);
    fireEvent.press(await screen.findByText('S****'));
    api.responses['GET /auth/session'] = otherSession;

    fireEvent.changeText(screen.getByLabelText('Last 6 characters of your ID number'), '04906X');
    await pressButton('Confirm');

    expect(await screen.findByText('Second Company')).toBeOnTheScreen();
  });

  test('sends no request with the revoked token after a phone change', async () => {
    const { api } = await renderApp({
      responses: { 'POST /auth/phone/code': {}, 'POST /auth/phone': { ...buildSession(), token: 'token-2' } },
    });
    fireEvent.press(await screen.findByLabelText('Account'));
    await pressButton(/Sign-in number/);
    fireEvent.changeText(await screen.findByLabelText('New mobile number'), '13700137000');
    await pressButton('Send code');
    fireEvent.changeText(await screen.findByLabelText('Code'), '123456');
    await waitFor(() => expect(api.listRequests('GET /dashboard')).toHaveLength(2));

    await pressButton('Change number');

    await waitFor(() => expect(api.listRequests('GET /dashboard')).toHaveLength(3));
    expect(api.listRequests('GET /dashboard')[2].headers.authorization).toBe('Bearer token-2');
  });
});

describe('invitation link', () => {
  async function openLinkWhileSignedIn() {
    const { device } = await renderApp();
    await screen.findByText('Test Company');
    const [urlListener] = device.links.watchUrls.mock.lastCall;
    act(() => urlListener(INVITATION_URL));
  }

  test('opens the join form with its code', async () => {
    await openLinkWhileSignedIn();

    expect(await screen.findByDisplayValue('ABCD2345')).toBeOnTheScreen();
  });

  test('opens the join form after sign-in when it launched the app', async () => {
    const device = createFakeDevice();
    device.links.getInitialUrl.mockResolvedValue(INVITATION_URL);
    const session = { token: 'token-1', phone: '13800138000', user: null, company: null };
    await renderApp({
      device,
      session: null,
      responses: { 'POST /auth/code': {}, 'POST /auth/verify': session, 'GET /auth/session': session },
    });

    fireEvent.changeText(await screen.findByLabelText('Mobile number'), session.phone);
    await pressButton('Send code');
    fireEvent.changeText(await screen.findByLabelText('Code'), '123456');
    await pressButton('Sign in');

    expect(await screen.findByDisplayValue('ABCD2345')).toBeOnTheScreen();
  });

  test('requests confirmation before leaving the edited join form', async () => {
    await openLinkWhileSignedIn();
    fireEvent.changeText(await screen.findByLabelText('Invitation code'), 'WXYZ');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  async function renderShownNotification() {
    const { api, device } = await renderApp({ responses: buildInboxResponses([buildNotification('1')]) });
    await waitFor(() => expect(device.notifications.showNotification).toHaveBeenCalled());
    return { api, device };
  }

  test('requests no permission before the first notification', async () => {
    const { device } = await renderApp({ responses: buildInboxResponses([]) });

    await pressButton('Notifications');

    await screen.findByText('No notifications yet');
    expect(device.permissions.requestPermission).not.toHaveBeenCalled();
  });

  test('shows each notification once across syncs', async () => {
    const { api, device } = await renderShownNotification();
    Object.assign(api.responses, buildInboxResponses([buildNotification('2'), buildNotification('1')]));

    act(() => device.network.setOnline(false));
    act(() => device.network.setOnline(true));

    const { calls } = device.notifications.showNotification.mock;
    await waitFor(() => expect(calls.map(([notification]) => notification.id)).toEqual(['1', '2']));
  });

  test('opens the target of a pressed system notification', async () => {
    const { device } = await renderShownNotification();
    const [{ data }] = device.notifications.showNotification.mock.lastCall;
    const [pressListener] = device.notifications.watchPresses.mock.lastCall;

    act(() => pressListener(data));

    expect(await screen.findByRole('heading', { name: 'Audit log' })).toBeOnTheScreen();
  });

  test('marks a notification as read when it is opened from the inbox', async () => {
    const { api } = await renderShownNotification();

    await pressButton('Notifications, 1 unread');
    await pressButton(/Title 1/);

    await waitFor(() => expect(api.listRequests('POST /notifications/1/read')).toHaveLength(1));
  });

  test("keeps a former employee's shift notification in the inbox", async () => {
    const { api } = await renderApp({
      session: buildSession({ role: 'employee', employeeId: 'employee-1', hasLeft: true }),
      responses: buildInboxResponses([buildNotification('1', { screen: 'MyShifts' })]),
    });

    await pressButton('Notifications, 1 unread');
    await pressButton(/Title 1/);

    await waitFor(() => expect(api.listRequests('POST /notifications/1/read')).toHaveLength(1));
    expect(screen.queryByRole('heading', { name: 'My shifts' })).toBeNull();
  });

  test('offers no retry for a target that no longer exists', async () => {
    const refusal = buildRefusal(404, { code: 'not_found', message: 'It was deleted.' });
    await renderApp({
      responses: { ...buildInboxResponses([buildNotification('1')]), 'GET /audit-entries': refusal },
    });

    await pressButton('Notifications, 1 unread');
    await pressButton(/Title 1/);

    await screen.findByText('It was deleted.');
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });

  test('offers the phone settings in the inbox when the permission is blocked', async () => {
    const device = createFakeDevice();
    device.permissions.checkPermission.mockResolvedValue('blocked');
    await renderApp({ device, responses: buildInboxResponses([]) });

    await pressButton('Notifications');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});
