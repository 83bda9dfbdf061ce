import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

const FIX_TIMEOUT_MS = 12_000;
const GPS_TIMEOUT_MS = 8_000;
const MAX_FIX_AGE_MS = 15_000;
const TARGET_ACCURACY_M = 100;
const POLL_INTERVAL_MS = 2_000;

// Many phones in China have no Google Play services, hence locationProvider 'android'.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

let pendingFix = null;

function requestAndroidFix(options) {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(resolve, () => resolve(null), { maximumAge: MAX_FIX_AGE_MS, ...options });
  });
}

// High accuracy uses GPS alone, which has no signal indoors. Low accuracy uses Wi-Fi and cell towers.
async function readAndroidFix() {
  const gpsFix = await requestAndroidFix({ enableHighAccuracy: true, timeout: GPS_TIMEOUT_MS });
  return gpsFix ?? requestAndroidFix({ enableHighAccuracy: false, timeout: FIX_TIMEOUT_MS - GPS_TIMEOUT_MS });
}

// On iOS, getCurrentPosition returns Core Location's first update, which can be a cached fix of any age.
function readIosFix() {
  return new Promise(resolve => {
    let latestFix = null;
    const timeoutId = setTimeout(resolveLatestFix, FIX_TIMEOUT_MS);
    const watchId = Geolocation.watchPosition(handleFix, handleError, {
      enableHighAccuracy: true,
      distanceFilter: 0,
    });

    function resolveLatestFix() {
      clearTimeout(timeoutId);
      Geolocation.clearWatch(watchId);
      resolve(latestFix);
    }

    function handleFix(fix) {
      // Core Location marks invalid coordinates with a negative accuracy.
      if (Date.now() - fix.timestamp > MAX_FIX_AGE_MS || fix.coords.accuracy < 0) {
        return;
      }
      latestFix = fix;
      if (fix.coords.accuracy <= TARGET_ACCURACY_M) {
        resolveLatestFix();
      }
    }

    // Core Location keeps trying after every error except PERMISSION_DENIED.
    function handleError(error) {
      if (error.code === error.PERMISSION_DENIED) {
        resolveLatestFix();
      }
    }
  });
}

function readFix() {
  return Platform.OS === 'ios' ? readIosFix() : readAndroidFix();
}

function toPosition({ coords, mocked }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: Math.round(coords.accuracy),
    isLocationMocked: mocked,
  };
}

/** Resolves to null when there is no fix within FIX_TIMEOUT_MS. Concurrent calls share one request. */
export async function getPosition() {
  pendingFix ??= readFix().finally(() => {
    pendingFix = null;
  });
  const fix = await pendingFix;
  return fix && toPosition(fix);
}

// Polls, because Geolocation.watchPosition on Android has neither a timeout nor a low-accuracy fallback.
export function watchPosition(listener) {
  let isStopped = false;
  let timeoutId;

  async function pollPosition() {
    const position = await getPosition();
    if (!isStopped) {
      timeoutId = setTimeout(pollPosition, POLL_INTERVAL_MS);
      listener(position);
    }
  }

  pollPosition();
  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
  };
}
