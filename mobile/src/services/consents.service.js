import { useQueryClient } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { PERSISTED_QUERY_OPTIONS, useApiMutation, useListQuery } from './apiHooks';

export function useConsents() {
  return useListQuery('/consents', undefined, PERSISTED_QUERY_OPTIONS);
}

export function useGrantConsent(options) {
  return useApiMutation((httpClient, kind) => httpClient.post('/consents', { kind }), options);
}

export function useWithdrawConsent(kind) {
  const queryClient = useQueryClient();
  const { user } = useSession();
  return useApiMutation(httpClient => httpClient.delete(`/consents/${kind}`), {
    // The cached consents allow location readings offline, so they must not depend on the refetch.
    onSuccess: () =>
      queryClient.setQueriesData({ queryKey: [user.id, '/consents'] }, consents =>
        consents?.filter(consent => consent.kind !== kind),
      ),
  });
}
