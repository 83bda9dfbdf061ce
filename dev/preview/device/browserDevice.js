import { config } from '../config.js';
import { publishEvent, watchEvents } from '../events.js';
import { getSettings } from '../settings.js';
import { DateTimePicker } from './DateTimePicker.js';
import { files } from './files.js';
import { location } from './location.js';
import { network } from './network.js';
import { PdfViewer } from './PdfViewer.js';
import { permissions } from './permissions.js';
import { QrScanner } from './QrScanner.js';
import { sharing } from './sharing.js';
import { SignaturePad } from './SignaturePad.js';
import { WebView } from './WebView.js';

export const browserDevice = {
  config,
  clock: { getTime: () => new Date(Date.now() + getSettings().clockOffsetMs) },
  locale: { getLanguageTag: () => navigator.language },
  storage: {
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, text) => localStorage.setItem(key, text),
    removeItem: async key => localStorage.removeItem(key),
  },
  network,
  permissions,
  location,
  files,
  sharing,
  notifications: {
    showNotification: async notification => publishEvent('notificationShown', notification),
    watchPresses: listener => watchEvents('notificationPressed', listener),
  },
  links: {
    getInitialUrl: async () => new URLSearchParams(window.location.search).get('initialUrl'),
    watchUrls: listener => watchEvents('linkOpened', listener),
    openUrl: async url => window.open(url, '_blank', 'noopener'),
  },
  components: { DateTimePicker, QrScanner, PdfViewer, SignaturePad, WebView },
};
