import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';

export function usePendingChecklists(filters) {
  return usePagedQuery('/onboarding-checklists', filters);
}

export function useChecklist(employeeId) {
  return useApiQuery(`/employees/${employeeId}/onboarding-checklist`);
}

export function useWithdrawHire(employeeId) {
  return useApiMutation(httpClient => httpClient.post(`/employees/${employeeId}/withdraw-hire`));
}
