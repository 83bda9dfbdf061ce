import { Platform } from 'react-native';
import Permissions from 'react-native-permissions';
import { checkPermission, requestPermission } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, CAMERA } = Permissions.PERMISSIONS.ANDROID;

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('maps the camera result %s to %s', async (result, expectedStatus) => {
    Permissions.request.mockResolvedValueOnce(result);

    expect(await requestPermission('camera')).toBe(expectedStatus);
    expect(Permissions.request).toHaveBeenLastCalledWith(CAMERA);
  });

  test('keeps location requestable when only approximate location is granted', async () => {
    Permissions.requestMultiple.mockResolvedValueOnce({
      [ACCESS_FINE_LOCATION]: 'denied',
      [ACCESS_COARSE_LOCATION]: 'granted',
    });

    expect(await requestPermission('location')).toBe('requestable');
  });

  test('requests fine and coarse location together', async () => {
    expect(await requestPermission('location')).toBe('granted');
    expect(Permissions.requestMultiple).toHaveBeenLastCalledWith([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
  });

  test.each([
    ['denied', 'blocked'],
    ['granted', 'granted'],
  ])('after a blocked request, maps the check result %s to %s', async (result, expectedStatus) => {
    Permissions.requestNotifications.mockResolvedValueOnce({ status: 'blocked' });
    Permissions.checkNotifications.mockResolvedValueOnce({ status: result });

    await requestPermission('notifications');

    expect(await checkPermission('notifications')).toBe(expectedStatus);
  });
});

describe('on iOS', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    // A granted request clears the blocked state that an earlier test left in the module.
    await requestPermission('location');
  });

  test.each([
    ['full', 'granted'],
    ['reduced', 'requestable'],
  ])('maps location with %s accuracy to %s', async (accuracy, expectedStatus) => {
    Permissions.checkLocationAccuracy.mockResolvedValueOnce(accuracy);

    expect(await checkPermission('location')).toBe(expectedStatus);
  });

  test('reports location as blocked when the user declines it', async () => {
    Permissions.request.mockResolvedValueOnce('blocked');

    expect(await requestPermission('location')).toBe('blocked');
  });

  test('reports location as blocked when the user declines full accuracy', async () => {
    Permissions.requestLocationAccuracy.mockResolvedValueOnce('reduced');

    expect(await requestPermission('location')).toBe('blocked');
  });

  test('reports location as blocked when location services are off', async () => {
    Permissions.check.mockResolvedValueOnce('unavailable');

    expect(await checkPermission('location')).toBe('blocked');
  });
});
