import { Platform } from 'react-native';
import Permissions, { PERMISSIONS, RESULTS } from 'react-native-permissions';

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const PRECISE_LOCATION_PURPOSE_KEY = 'WorkSiteDistance';

// Android reports BLOCKED only from a request. A later check reports DENIED for the same permission.
const blockedNames = new Set();

function getCameraPermission() {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
}

// Approximate location is off by kilometres, so only precise location counts as GRANTED.
async function checkLocation() {
  if (Platform.OS === 'android') {
    return Permissions.check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION);
  }
  const result = await Permissions.check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  if (result !== RESULTS.GRANTED) {
    return result;
  }
  const accuracy = await Permissions.checkLocationAccuracy();
  return accuracy === 'full' ? RESULTS.GRANTED : RESULTS.DENIED;
}

async function requestLocation() {
  if (Platform.OS === 'android') {
    // Android 12 ignores a request for ACCESS_FINE_LOCATION that omits ACCESS_COARSE_LOCATION.
    const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
    const results = await Permissions.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
    return results[ACCESS_FINE_LOCATION];
  }
  const result = await Permissions.request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  if (result !== RESULTS.GRANTED) {
    return result;
  }
  const accuracy = await Permissions.requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY });
  return accuracy === 'full' ? RESULTS.GRANTED : RESULTS.BLOCKED;
}

const HANDLERS = {
  location: { check: checkLocation, request: requestLocation },
  camera: {
    check: () => Permissions.check(getCameraPermission()),
    request: () => Permissions.request(getCameraPermission()),
  },
  notifications: {
    check: async () => (await Permissions.checkNotifications()).status,
    request: async () => (await Permissions.requestNotifications(['alert', 'sound'])).status,
  },
};

function toStatus(result) {
  if (result === RESULTS.GRANTED) {
    return 'granted';
  }
  return result === RESULTS.DENIED ? 'requestable' : 'blocked';
}

export async function checkPermission(name) {
  const status = toStatus(await HANDLERS[name].check());
  return status === 'requestable' && blockedNames.has(name) ? 'blocked' : status;
}

export async function requestPermission(name) {
  const status = toStatus(await HANDLERS[name].request());
  if (status === 'blocked') {
    blockedNames.add(name);
  } else {
    blockedNames.delete(name);
  }
  return status;
}

export function openSettings() {
  return Permissions.openSettings();
}
