import notifee, { EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, Platform } from 'react-native';
import Config from 'react-native-config';
import Share from 'react-native-share';
import { readConfig } from './config';
import { getInitialUrl, openUrl, watchUrls } from './links';
import { watchConnection } from './network';
import { registerNotificationHandlers, showNotification, watchPresses } from './notifications';
import { shareFile, shareText } from './sharing';
import { getItem, removeItem, setItem } from './storage';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-config', () => ({ API_BASE_URL: '' }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

describe('config', () => {
  test.each([
    ['https://hr.example.com/api/', 'https://hr.example.com/api'],
    [undefined, 'http://localhost:3000'],
  ])('reads API_BASE_URL %s as %s', (value, expectedUrl) => {
    Config.API_BASE_URL = value;

    expect(readConfig()).toEqual({ apiBaseUrl: expectedUrl });
  });
});

describe('storage', () => {
  test('returns a stored item', async () => {
    await setItem('session', 'token');

    expect(await getItem('session')).toBe('token');
  });

  test('returns null for a removed item', async () => {
    await setItem('session', 'token');
    await removeItem('session');

    expect(await getItem('session')).toBeNull();
  });

  test('rejects when a write fails', async () => {
    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await expect(setItem('queue', '[]')).rejects.toThrow('Disk full');
  });
});

describe('network', () => {
  test.each([
    [{ isConnected: true, isInternetReachable: false }, true],
    [{ isConnected: null }, true],
    [{ isConnected: false }, false],
  ])('maps %j to isOnline %s', (state, expectedIsOnline) => {
    const listener = jest.fn();
    watchConnection(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState(state);

    expect(listener).toHaveBeenCalledWith(expectedIsOnline);
  });

  test('disables the reachability request', () => {
    const [configuration] = NetInfo.configure.mock.lastCall;

    expect(configuration.reachabilityShouldRun()).toBe(false);
  });

  test('refreshes the state when the app returns to the foreground', () => {
    watchConnection(jest.fn());
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;

    emitAppState('background');
    emitAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});

describe('links', () => {
  const INVITATION_URL = 'lingban://join/ABCD2345';

  test('returns the URL that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(INVITATION_URL);

    expect(await getInitialUrl()).toBe(INVITATION_URL);
  });

  test('reports a URL that is opened while the app runs', () => {
    const listener = jest.fn();
    watchUrls(listener);
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;

    emitUrl({ url: INVITATION_URL });

    expect(listener).toHaveBeenCalledWith(INVITATION_URL);
  });

  test('rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(openUrl('tel:13800000000')).rejects.toThrow('No Activity found');
  });
});

describe('sharing', () => {
  const FILE = { uri: 'file:///cache/payslip.pdf', name: 'payslip.pdf', mediaType: 'application/pdf' };

  test('shares a file with failOnCancel disabled', async () => {
    await shareFile(FILE);

    expect(Share.open).toHaveBeenLastCalledWith({ url: FILE.uri, type: FILE.mediaType, failOnCancel: false });
  });

  test('shares text with failOnCancel disabled', async () => {
    await shareText('邀请码 ABCD2345');

    expect(Share.open).toHaveBeenLastCalledWith({ message: '邀请码 ABCD2345', failOnCancel: false });
  });

  test('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValueOnce(new Error('not_available'));

    await expect(shareFile(FILE)).rejects.toThrow('not_available');
  });
});

describe('notifications', () => {
  const NOTIFICATION = { id: '1', title: '新排班', body: 'R&D <夜班>', data: { screen: 'Schedule' } };
  const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: NOTIFICATION } };

  /** Returns the data of each press that a listener receives while `eventSource` emits `event`. */
  async function collectPresses(eventSource, event) {
    const presses = [];
    const unsubscribe = watchPresses(data => presses.push(data));
    const [emitEvent] = notifee[eventSource].mock.lastCall;
    await emitEvent(event);
    unsubscribe();
    return presses;
  }

  beforeAll(registerNotificationHandlers);

  beforeEach(async () => {
    notifee.getInitialNotification.mockResolvedValue(null);
    await showNotification(NOTIFICATION);
  });

  test.each([
    ['android', 'R&amp;D &lt;夜班>'],
    ['ios', 'R&D <夜班>'],
  ])('on %s, passes the body as %s', async (platform, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await showNotification(NOTIFICATION);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      ...NOTIFICATION,
      body: expectedBody,
    });
  });

  test('rejects when the notification cannot be displayed', async () => {
    notifee.displayNotification.mockRejectedValueOnce(new Error('Not authorized'));

    await expect(showNotification(NOTIFICATION)).rejects.toThrow('Not authorized');
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a press from %s', async eventSource => {
    expect(await collectPresses(eventSource, PRESS_EVENT)).toEqual([NOTIFICATION.data]);
  });

  test('ignores a dismissal', async () => {
    expect(await collectPresses('onForegroundEvent', { ...PRESS_EVENT, type: EventType.DISMISSED })).toEqual(
      [],
    );
  });

  test('reports the launching press when its event preceded the listener', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });
    const [emitEvent] = notifee.onBackgroundEvent.mock.lastCall;
    await emitEvent(PRESS_EVENT);

    expect(await collectPresses('onForegroundEvent', { type: EventType.DELIVERED })).toEqual([
      NOTIFICATION.data,
    ]);
  });

  test('reports the launching press once when it also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce({ notification: NOTIFICATION });

    expect(await collectPresses('onForegroundEvent', PRESS_EVENT)).toEqual([NOTIFICATION.data]);
  });
});
