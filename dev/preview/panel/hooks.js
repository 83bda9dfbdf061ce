import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { watchEvents } from '../events.js';
import { getSettings, watchSettings } from '../settings.js';
import { devApi, getSessionToken } from './devApi.js';

const POLL_INTERVAL_MS = 2000;

function watchStorage(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export function useSessionToken() {
  return useSyncExternalStore(watchStorage, getSessionToken);
}

export function usePolledQuery(path, { enabled = true } = {}) {
  return useQuery({
    queryKey: [path],
    queryFn: () => devApi.get(path),
    refetchInterval: POLL_INTERVAL_MS,
    enabled,
  });
}

export function useSettings() {
  const [settings, setSettings] = useState(getSettings);
  useEffect(() => watchSettings(setSettings), []);
  return settings;
}

/** Returns `{ key, payload }` for each event of `type` since the page loaded, newest first. */
export function useEventLog(type) {
  const [entries, setEntries] = useState([]);
  useEffect(
    () =>
      watchEvents(type, payload => setEntries(previous => [{ key: previous.length, payload }, ...previous])),
    [type],
  );
  return entries;
}
