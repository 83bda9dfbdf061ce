import { useApiMutation, useApiQuery } from './apiHooks';

export function useCompany() {
  return useApiQuery('/company');
}

export function useUpdateCompany() {
  return useApiMutation((httpClient, settings) => httpClient.patch('/company', settings));
}
