// The state of the simulated phone. It lives in localStorage, so the side panel, the app's frame and
// Playwright share it.
import { DEMO_SITE } from '../seed/demoSite.js';
import { buildPosition } from './positions.js';

export const SETTINGS_KEY = 'lingban.preview';

export const GRANTED_PERMISSIONS = { location: 'granted', camera: 'granted', notifications: 'granted' };

const DEFAULT_SETTINGS = {
  position: buildPosition(DEMO_SITE),
  permissions: { location: 'requestable', camera: 'requestable', notifications: 'requestable' },
  clockOffsetMs: 0,
  isOffline: false,
  screenWidth: 390,
};

export function getSettings() {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(SETTINGS_KEY)) };
}

export function updateSettings(changes) {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify({ ...getSettings(), ...changes }));
  // The browser dispatches the storage event only to other frames.
  window.dispatchEvent(new StorageEvent('storage', { key: SETTINGS_KEY }));
}

export function setPermission(name, status) {
  updateSettings({ permissions: { ...getSettings().permissions, [name]: status } });
}

/** Calls `listener(settings)` after every change. Returns the unsubscribe function. */
export function watchSettings(listener) {
  function handleStorage(event) {
    if (event.key === SETTINGS_KEY) {
      listener(getSettings());
    }
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
