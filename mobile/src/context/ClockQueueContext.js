import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { createClockEventQueue } from '../services/clockEventQueue';
import { createHttpClient } from '../services/httpClient';
import { useConnection } from './ConnectionContext';
import { useDevice } from './DeviceContext';
import { useSession } from './SessionContext';

const RETRY_INTERVAL_MS = 20_000;

const ClockQueueContext = createContext(null);

/** Sends every user's queued clock events whenever the app is running, also while nobody is signed in. */
export function ClockQueueProvider({ children }) {
  const { clock, config, storage } = useDevice();
  const { isOnline, setServerReachable } = useConnection();
  const { session, user } = useSession();
  const { language } = useTranslation().i18n;
  const queryClient = useQueryClient();
  const [entries, setEntries] = useState([]);
  const [queue] = useState(() => createClockEventQueue({ storage, clock, onChange: setEntries }));
  const userId = user?.id;
  const token = session?.token;
  const latestReadyEventId = entries.findLast(entry => !entry.isLocating)?.event.id;

  const syncQueue = useEffectEvent(() => {
    async function postEvent(entryToken, { isConsentUnrecorded, ...body }) {
      const httpClient = createHttpClient({
        baseUrl: config.apiBaseUrl,
        token: entryToken,
        language,
        onReachabilityChange: setServerReachable,
      });
      if (isConsentUnrecorded) {
        await httpClient.post('/consents', { kind: 'location' });
      }
      const event = await httpClient.post('/clock-events', body);
      queryClient.invalidateQueries();
      return event;
    }

    // A storage failure leaves the queue as it was, and the next interval tries again.
    queue
      .renewToken(userId, token)
      .then(() => isOnline && queue.flushQueue(postEvent))
      .catch(() => {});
  });

  useEffect(() => {
    syncQueue();
    const interval = setInterval(() => syncQueue(), RETRY_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => syncQueue());
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [isOnline, latestReadyEventId, token]);

  const value = useMemo(
    () => ({
      entries: entries.filter(entry => entry.userId === userId),
      enqueueEvent: entry => queue.enqueueEvent({ ...entry, userId, token }),
      addPosition: queue.addPosition,
      dismissRefusal: queue.dismissRefusal,
    }),
    [entries, queue, token, userId],
  );
  return <ClockQueueContext value={value}>{children}</ClockQueueContext>;
}

/** Returns the signed-in user's `entries`, and the queue's enqueueEvent, addPosition and dismissRefusal. */
export function useClockQueue() {
  return useContext(ClockQueueContext);
}
