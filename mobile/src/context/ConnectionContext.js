import { onlineManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { createHttpClient } from '../services/httpClient';
import { useDevice } from './DeviceContext';

const PROBE_INTERVAL_MS = 5000;

const ConnectionContext = createContext(null);

/** The app is online when the device has a network and the last request reached the server. */
export function ConnectionProvider({ children }) {
  const { config, network } = useDevice();
  const [hasNetwork, setHasNetwork] = useState(true);
  const [isServerReachable, setServerReachable] = useState(true);
  const isOnline = hasNetwork && isServerReachable;

  useEffect(
    () =>
      network.watchConnection(isConnected => {
        setHasNetwork(isConnected);
        setServerReachable(true);
      }),
    [network],
  );

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    if (!hasNetwork || isServerReachable) {
      return undefined;
    }
    const httpClient = createHttpClient({
      baseUrl: config.apiBaseUrl,
      onReachabilityChange: setServerReachable,
    });
    // A failed probe leaves the state unchanged.
    const interval = setInterval(() => httpClient.get('/health').catch(() => {}), PROBE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [config, hasNetwork, isServerReachable]);

  const connection = useMemo(() => ({ isOnline, setServerReachable }), [isOnline]);
  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}

export function useConnection() {
  return useContext(ConnectionContext);
}
