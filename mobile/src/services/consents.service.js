import { PERSISTED_QUERY_OPTIONS, useApiMutation, useListQuery } from './apiHooks';

export function useConsents() {
  return useListQuery('/consents', undefined, PERSISTED_QUERY_OPTIONS);
}

export function useGrantConsent() {
  return useApiMutation((httpClient, kind) => httpClient.post('/consents', { kind }));
}
