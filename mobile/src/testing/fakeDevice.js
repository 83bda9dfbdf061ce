import { View } from 'react-native';

function createMemoryStorage() {
  const entries = new Map();
  return {
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, text) => {
      entries.set(key, text);
    },
    removeItem: async key => {
      entries.delete(key);
    },
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  let isOnline = true;
  return {
    watchConnection(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}

/** A test drives it with `fireEvent(screen.getByTestId('QrScanner'), 'scan', text)`. */
function createFakeComponent(testID) {
  return props => <View testID={testID} {...props} />;
}

function createFakeSubscription() {
  return jest.fn(() => jest.fn());
}

export function createFakeDevice({ now = '2026-03-02T08:55:00+08:00', languageTag = 'en-US' } = {}) {
  const position = { lat: 31.2304, lng: 121.4737, accuracyM: 10, isLocationMocked: false };
  return {
    config: {},
    clock: { getTime: jest.fn(() => new Date(now)) },
    locale: { getLanguageTag: () => languageTag },
    storage: createMemoryStorage(),
    network: createFakeNetwork(),
    permissions: {
      checkPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: jest.fn(),
    },
    location: {
      getPosition: jest.fn(async () => position),
      watchPosition: jest.fn(listener => {
        listener(position);
        return jest.fn();
      }),
    },
    files: {
      pickDocument: jest.fn(),
      pickPhoto: jest.fn(),
      saveDataUrl: jest.fn(),
      uploadFile: jest.fn(),
      downloadFile: jest.fn(),
      clearDownloads: jest.fn(),
    },
    sharing: { shareFile: jest.fn(), shareText: jest.fn() },
    notifications: { showNotification: jest.fn(), watchPresses: createFakeSubscription() },
    links: {
      getInitialUrl: jest.fn(async () => null),
      watchUrls: createFakeSubscription(),
      openUrl: jest.fn(),
    },
    components: Object.fromEntries(
      ['DateTimePicker', 'PdfViewer', 'QrScanner', 'SignaturePad', 'WebView'].map(name => [
        name,
        createFakeComponent(name),
      ]),
    ),
  };
}
