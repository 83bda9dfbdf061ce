import { useApiMutation, useApiQuery, useListQuery } from './apiHooks';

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
  return useApiMutation((httpClient, exit) => httpClient.post(`/employees/${employeeId}/exit`, exit));
}

export function useCancelExit(employeeId) {
  return useApiMutation(httpClient => httpClient.delete(`/employees/${employeeId}/exit`));
}

export function useRehireEmployee(employeeId) {
  return useApiMutation((httpClient, rehire) => httpClient.post(`/employees/${employeeId}/rehire`, rehire));
}
