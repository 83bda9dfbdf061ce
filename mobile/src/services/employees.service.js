import { useApiQuery, usePagedQuery } from './apiHooks';

export function useEmployees(filters) {
  return usePagedQuery('/employees', filters);
}

export function useEmployee(employeeId) {
  return useApiQuery(`/employees/${employeeId}`, undefined, { enabled: Boolean(employeeId) });
}
