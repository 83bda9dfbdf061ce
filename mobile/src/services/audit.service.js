import { usePagedQuery } from './apiHooks';

export function useAuditEntries(filters) {
  return usePagedQuery('/audit-entries', filters);
}

export function useEmployeeActivity(employeeId) {
  return usePagedQuery(`/employees/${employeeId}/activity`);
}
