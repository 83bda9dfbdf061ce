import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ui/ToastHost';
import { ClockQueueProvider } from './context/ClockQueueContext';
import { ConnectionProvider } from './context/ConnectionContext';
import { DeviceContext } from './context/DeviceContext';
import { SessionProvider } from './context/SessionContext';
import { LanguageProvider } from './i18n/LanguageProvider';
import { QueryProvider } from './services/QueryProvider';

export function AppProviders({ device, windowMetrics = initialWindowMetrics, children }) {
  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={windowMetrics}>
          <StatusBar barStyle="dark-content" />
          <LanguageProvider>
            <ErrorBoundary>
              <QueryProvider>
                <ConnectionProvider>
                  <SessionProvider>
                    <ClockQueueProvider>{children}</ClockQueueProvider>
                  </SessionProvider>
                </ConnectionProvider>
              </QueryProvider>
            </ErrorBoundary>
            <ToastHost />
          </LanguageProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}
