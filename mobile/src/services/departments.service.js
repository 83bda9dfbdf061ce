import { useApiMutation, useListQuery } from './apiHooks';

export function useDepartments() {
  return useListQuery('/departments');
}

export function useCreateDepartment() {
  return useApiMutation((httpClient, department) => httpClient.post('/departments', department));
}

export function useUpdateDepartment() {
  return useApiMutation((httpClient, { id, ...changes }) => httpClient.patch(`/departments/${id}`, changes));
}

export function useDeleteDepartment() {
  return useApiMutation((httpClient, departmentId) => httpClient.delete(`/departments/${departmentId}`));
}
