import { getSettings, watchSettings } from '../settings.js';

function watchConnection(listener) {
  let wasOnline;
  function reportChange() {
    const isOnline = navigator.onLine && !getSettings().isOffline;
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      listener(isOnline);
    }
  }

  const unwatchSettings = watchSettings(reportChange);
  window.addEventListener('online', reportChange);
  window.addEventListener('offline', reportChange);
  reportChange();
  return () => {
    unwatchSettings();
    window.removeEventListener('online', reportChange);
    window.removeEventListener('offline', reportChange);
  };
}

export const network = { watchConnection };

/** While `isOffline` is set, every XMLHttpRequest (the transport of axios) ends in a network error. */
export function blockRequestsWhileOffline() {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    open(method, url, ...options) {
      super.open(method, getSettings().isOffline ? 'about:invalid' : url, ...options);
    }
  };
}
