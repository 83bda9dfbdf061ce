import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';

export function useExits(filters) {
  return usePagedQuery('/exits', filters);
}

export function useExit(employeeId) {
  return useApiQuery(`/employees/${employeeId}/exit`);
}

export function useConfirmSettlement(employeeId) {
  return useApiMutation((httpClient, inputs) =>
    httpClient.put(`/employees/${employeeId}/exit/settlement`, inputs),
  );
}

export function usePrepareFinalPay(employeeId) {
  return useApiMutation(httpClient => httpClient.post(`/employees/${employeeId}/exit/final-pay`));
}

export function usePrepareCertificate(employeeId) {
  return useApiMutation(httpClient => httpClient.post(`/employees/${employeeId}/exit/certificate`));
}

export function useCloseExit(employeeId) {
  return useApiMutation(httpClient => httpClient.post(`/employees/${employeeId}/exit/close`));
}
