import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';
import { markRecordDeleted } from './deletedRecords';
import { markExitRestored } from './employment.service';

export function usePendingChecklists(filters) {
  return usePagedQuery('/onboarding-checklists', filters);
}

export function useChecklist(employeeId) {
  return useApiQuery(`/employees/${employeeId}/onboarding-checklist`);
}

export function useWithdrawHire(employeeId) {
  const queryClient = useQueryClient();
  return useApiMutation(httpClient => httpClient.post(`/employees/${employeeId}/withdraw-hire`), {
    onSuccess: () => {
      markRecordDeleted(queryClient, `/employees/${employeeId}/onboarding-checklist`);
      markExitRestored(queryClient, employeeId);
    },
  });
}
