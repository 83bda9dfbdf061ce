import { getSettings, GRANTED_PERMISSIONS, setPermission, updateSettings } from '../settings.js';

async function checkPermission(name) {
  return getSettings().permissions[name];
}

/** Simulates a user who accepts the system prompt. A blocked permission shows no prompt. */
async function requestPermission(name) {
  if ((await checkPermission(name)) === 'requestable') {
    setPermission(name, 'granted');
  }
  return checkPermission(name);
}

/** Simulates a user who grants every permission in the system settings and returns to the app. */
async function openSettings() {
  updateSettings({ permissions: GRANTED_PERMISSIONS });
  // react-native-web reports this event as AppState 'active'.
  document.dispatchEvent(new Event('visibilitychange'));
}

export const permissions = { checkPermission, requestPermission, openSettings };
