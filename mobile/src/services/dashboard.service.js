import { useApiMutation, useApiQuery } from './apiHooks';

export function useDashboard() {
  return useApiQuery('/dashboard');
}

export function useSaveDashboardLayout() {
  return useApiMutation((httpClient, body) => httpClient.put('/dashboard/layout', body));
}
