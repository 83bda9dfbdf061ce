import { useApiMutation, useListQuery } from './apiHooks';

export function useDepartments() {
  return useListQuery('/departments');
}

export function useCreateDepartment() {
  return useApiMutation((httpClient, department) => httpClient.post('/departments', department));
}
