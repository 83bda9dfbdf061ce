import { DAY_MS } from '@lingban/domain/dates';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../context/DeviceContext';
import { DeletedRecordError, discardMissingRecord } from './deletedRecords';

// A refusal is final, and after a timeout the user decides whether to retry.
function shouldRetryQuery(failureCount, error) {
  return failureCount < 1 && (error.code === 'offline' || error.status >= 500);
}

function shouldRefetchQuery(query) {
  return !(query.state.error instanceof DeletedRecordError);
}

function createQueryClient() {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: shouldRetryQuery,
        refetchOnWindowFocus: shouldRefetchQuery,
        refetchOnReconnect: shouldRefetchQuery,
      },
      // A write fails at once without a connection, instead of running later unobserved.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({ onError: discardMissingRecord }),
    // One write can change counts, tasks and pay on many screens, so each write refetches every mounted query.
    mutationCache: new MutationCache({
      onSettled: (data, error, variables, onMutateResult, mutation) => {
        // A new session remounts every screen, and the mounted queries still hold the previous token.
        const refetchType = mutation.meta?.replacesSession ? 'none' : 'active';
        queryClient.invalidateQueries({ predicate: shouldRefetchQuery, refetchType });
      },
    }),
  });
  return queryClient;
}

function buildPersistOptions(storage) {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'lingban.queryCache' }),
    maxAge: 30 * DAY_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query => Boolean(query.meta?.isPersisted) && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}

export function QueryProvider({ children }) {
  const { storage } = useDevice();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => buildPersistOptions(storage));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
