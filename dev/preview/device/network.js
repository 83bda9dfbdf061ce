import { getSettings, watchSettings } from '../settings.js';

function watchConnection(listener) {
  // Not navigator.onLine, which is false on a computer without a network although the loopback API answers.
  let hasNetwork = true;
  let wasOnline;
  function reportChange() {
    const isOnline = hasNetwork && !getSettings().isOffline;
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      listener(isOnline);
    }
  }

  function handleNetworkEvent(event) {
    hasNetwork = event.type === 'online';
    reportChange();
  }

  const unwatchSettings = watchSettings(reportChange);
  window.addEventListener('online', handleNetworkEvent);
  window.addEventListener('offline', handleNetworkEvent);
  reportChange();
  return () => {
    unwatchSettings();
    window.removeEventListener('online', handleNetworkEvent);
    window.removeEventListener('offline', handleNetworkEvent);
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
