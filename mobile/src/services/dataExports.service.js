import { useApiMutation, useListQuery } from './apiHooks';

const POLL_INTERVAL_MS = 1000;

const POLLING_OPTIONS = {
  refetchInterval: query =>
    query.state.data?.some(({ status }) => status === 'running') ? POLL_INTERVAL_MS : false,
};

export function useEvidenceExports({ employeeId, userId }) {
  return useListQuery('/evidence-exports', { employeeId, userId }, POLLING_OPTIONS);
}

export function useStartEvidenceExport() {
  return useApiMutation((httpClient, body) => httpClient.post('/evidence-exports', body));
}

export function usePersonalExports() {
  return useListQuery('/personal-exports', undefined, POLLING_OPTIONS);
}

export function useStartPersonalExport() {
  return useApiMutation(httpClient => httpClient.post('/personal-exports'));
}

export function useRetryExport() {
  return useApiMutation((httpClient, exportId) => httpClient.post(`/data-exports/${exportId}/retry`));
}
