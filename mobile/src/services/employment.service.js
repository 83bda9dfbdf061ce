import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery, useListQuery } from './apiHooks';
import { markRecordDeleted, markRecordRestored } from './deletedRecords';

/** The exit belongs to the latest employment period, so a rehire also removes it. */
export function markExitDeleted(queryClient, employeeId) {
  markRecordDeleted(queryClient, `/employees/${employeeId}/exit`, 'exit_not_found');
}

export function markExitRestored(queryClient, employeeId) {
  markRecordRestored(queryClient, `/employees/${employeeId}/exit`);
}

export function useEmploymentHistory(employeeId) {
  return useApiQuery(`/employees/${employeeId}/employment-history`);
}

export function usePayRates(employeeId) {
  return useListQuery(`/employees/${employeeId}/pay-rates`);
}

export function useSetPayRate(employeeId) {
  return useApiMutation((httpClient, payRate) =>
    httpClient.post(`/employees/${employeeId}/pay-rates`, payRate),
  );
}

export function useDeletePayRate(employeeId) {
  return useApiMutation((httpClient, effectiveFrom) =>
    httpClient.delete(`/employees/${employeeId}/pay-rates/${effectiveFrom}`),
  );
}

export function useConfirmArrival(employeeId) {
  return useApiMutation((httpClient, arrival) =>
    httpClient.post(`/employees/${employeeId}/confirm-arrival`, arrival),
  );
}

export function useStartExit(employeeId) {
  const queryClient = useQueryClient();
  return useApiMutation((httpClient, exit) => httpClient.post(`/employees/${employeeId}/exit`, exit), {
    onSuccess: () => markExitRestored(queryClient, employeeId),
  });
}

export function useCancelExit(employeeId) {
  const queryClient = useQueryClient();
  return useApiMutation(httpClient => httpClient.delete(`/employees/${employeeId}/exit`), {
    onSuccess: () => markExitDeleted(queryClient, employeeId),
  });
}

export function useRehireEmployee(employeeId) {
  const queryClient = useQueryClient();
  return useApiMutation((httpClient, rehire) => httpClient.post(`/employees/${employeeId}/rehire`, rehire), {
    onSuccess: async () => {
      markExitDeleted(queryClient, employeeId);
      // Wait for react-query to notify components: the Exit screen would otherwise regain focus first, and refetch.
      await new Promise(resolve => notifyManager.schedule(resolve));
    },
  });
}
