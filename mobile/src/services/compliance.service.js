import { useApiMutation, usePagedQuery } from './apiHooks';

export function useComplianceAlerts(filters) {
  return usePagedQuery('/compliance-alerts', filters);
}

export function useConfirmProbation(employeeId) {
  return useApiMutation(httpClient => httpClient.post(`/employees/${employeeId}/confirm-probation`));
}
