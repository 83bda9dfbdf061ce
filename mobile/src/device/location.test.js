import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { getPosition, watchPosition } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const EXPECTED_POSITION = { lat: 31.23, lng: 121.47, accuracyM: 12, isLocationMocked: false };

function buildFix({ accuracy = 12.4, ageMs = 0, mocked = false } = {}) {
  return { coords: { latitude: 31.23, longitude: 121.47, accuracy }, timestamp: Date.now() - ageMs, mocked };
}

function buildError(codeName) {
  return { code: ERROR_CODES[codeName], ...ERROR_CODES };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

describe('on Android', () => {
  function queueFix(fix) {
    Geolocation.getCurrentPosition.mockImplementationOnce(onFix => onFix(fix));
  }

  function queueError(codeName) {
    Geolocation.getCurrentPosition.mockImplementationOnce((_onFix, onError) => onError(buildError(codeName)));
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('getPosition returns the GPS fix', async () => {
    queueFix(buildFix());

    expect(await getPosition()).toEqual(EXPECTED_POSITION);
  });

  test('getPosition flags a fix from a mock provider', async () => {
    queueFix(buildFix({ mocked: true }));

    expect(await getPosition()).toMatchObject({ isLocationMocked: true });
  });

  test('getPosition retries with low accuracy after a GPS timeout', async () => {
    queueError('TIMEOUT');
    queueFix(buildFix({ accuracy: 60 }));

    expect(await getPosition()).toMatchObject({ accuracyM: 60 });
    expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({ enableHighAccuracy: false });
  });

  test.each(Object.keys(ERROR_CODES))(
    'getPosition returns null after %s from both providers',
    async codeName => {
      queueError(codeName);
      queueError(codeName);

      expect(await getPosition()).toBeNull();
    },
  );

  test('concurrent getPosition calls share one request', async () => {
    queueFix(buildFix());

    expect(await Promise.all([getPosition(), getPosition()])).toEqual([EXPECTED_POSITION, EXPECTED_POSITION]);
    expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
  });

  test('watchPosition reports null, then the position once there is a fix', async () => {
    queueError('TIMEOUT');
    queueError('TIMEOUT');
    queueFix(buildFix());
    const listener = jest.fn();

    const stopWatching = watchPosition(listener);
    await jest.advanceTimersByTimeAsync(2_000);
    stopWatching();

    expect(listener.mock.calls).toEqual([[null], [EXPECTED_POSITION]]);
  });

  test('watchPosition neither reports nor polls after it is stopped during a request', async () => {
    queueFix(buildFix());
    const listener = jest.fn();

    const stopWatching = watchPosition(listener);
    stopWatching();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listener).not.toHaveBeenCalled();
    expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  const WATCH_ID = 1000;

  function startRequest() {
    Geolocation.watchPosition.mockReturnValue(WATCH_ID);
    const positionPromise = getPosition();
    const [emitFix, emitError] = Geolocation.watchPosition.mock.lastCall;
    return { positionPromise, emitFix, emitError };
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('getPosition stops location updates at the first accurate fix', async () => {
    const { positionPromise, emitFix } = startRequest();

    emitFix(buildFix({ accuracy: 1400 }));
    emitFix(buildFix());

    expect(await positionPromise).toEqual(EXPECTED_POSITION);
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
  });

  test('getPosition returns an inaccurate fix when no better one arrives', async () => {
    const { positionPromise, emitFix } = startRequest();

    emitFix(buildFix({ accuracy: 1400 }));
    jest.advanceTimersByTime(12_000);

    expect(await positionPromise).toMatchObject({ accuracyM: 1400 });
  });

  test.each([
    ['cached an hour ago', { ageMs: 3_600_000 }],
    ['with a negative accuracy', { accuracy: -1 }],
  ])('getPosition ignores a fix %s', async (_description, fixOptions) => {
    const { positionPromise, emitFix } = startRequest();

    emitFix(buildFix(fixOptions));
    jest.advanceTimersByTime(12_000);

    expect(await positionPromise).toBeNull();
  });

  test('getPosition keeps waiting after POSITION_UNAVAILABLE', async () => {
    const { positionPromise, emitFix, emitError } = startRequest();

    emitError(buildError('POSITION_UNAVAILABLE'));
    emitFix(buildFix());

    expect(await positionPromise).toEqual(EXPECTED_POSITION);
  });

  test('getPosition returns null immediately after PERMISSION_DENIED', async () => {
    const { positionPromise, emitError } = startRequest();

    emitError(buildError('PERMISSION_DENIED'));

    expect(await positionPromise).toBeNull();
  });
});
