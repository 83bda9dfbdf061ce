import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure, renderAsync, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { AppProviders } from '../AppProviders';
import { SESSION_STORAGE_KEY } from '../context/SessionContext';
import { AppNavigationContainer } from '../navigation/AppNavigationContainer';
import { startApiStub } from './apiStub';
import { createFakeDevice } from './fakeDevice';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

const Stack = createNativeStackNavigator();

configure({ asyncUtilTimeout: 60_000 });
notifyManager.setNotifyFunction(notify => act(notify));
// The cache's garbage collection timers must not keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timeout => clearTimeout(timeout),
  clearInterval: interval => clearInterval(interval),
});

// These tests use real sockets and timers, whose updates cannot be wrapped in act. They wait with findBy instead.
beforeAll(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// A toast stays until its test ends, so that no assertion depends on its lifetime.
const showToast = Toast.show;
beforeEach(() => {
  jest.spyOn(Toast, 'show').mockImplementation(options => showToast({ ...options, autoHide: false }));
});
afterEach(() => {
  Toast.show.mock.lastCall?.[0].onHide?.();
});

export function buildSession(user = {}) {
  return {
    token: 'token-1',
    phone: '13800138000',
    user: {
      id: 'user-1',
      companyId: 'company-1',
      phone: '13800138000',
      name: 'Tina Lin',
      role: 'admin',
      employeeId: null,
      hasLeft: false,
      ...user,
    },
    company: { id: 'company-1', name: 'Test Company' },
  };
}

/** Renders `element` inside the app's providers, against a stub API. */
export async function renderWithProviders(
  element,
  { responses = {}, session = buildSession(), device = createFakeDevice() } = {},
) {
  const api = await startApiStub({ 'GET /auth/session': session, ...responses });
  device.config.apiBaseUrl = api.url;
  await device.storage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
  await renderAsync(
    <AppProviders device={device} windowMetrics={WINDOW_METRICS}>
      {element}
    </AppProviders>,
  );
  return { api, device };
}

/** Takes the options of renderWithProviders. `onNavigate` receives each navigation action that leaves the screen. */
export async function renderScreen(Screen, { params, ...options } = {}) {
  const onNavigate = jest.fn();
  const navigationRef = createNavigationContainerRef();
  const { api, device } = await renderWithProviders(
    <AppNavigationContainer ref={navigationRef} onUnhandledAction={onNavigate}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
      </Stack.Navigator>
    </AppNavigationContainer>,
    options,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { api, device, onNavigate };
}
