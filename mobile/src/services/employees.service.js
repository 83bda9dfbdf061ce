import { useApiMutation, useApiQuery, useListQuery, usePagedQuery } from './apiHooks';
import { BULK_REQUEST_CONFIG } from './httpClient';

export function useEmployees(filters) {
  return usePagedQuery('/employees', filters);
}

export function useEmployee(employeeId) {
  return useApiQuery(`/employees/${employeeId}`, undefined, { enabled: Boolean(employeeId) });
}

export function useTaxCities() {
  return useListQuery('/tax-cities');
}

export function useCreateEmployee() {
  return useApiMutation((httpClient, employee) => httpClient.post('/employees', employee));
}

export function useUpdateEmployee(employeeId) {
  return useApiMutation((httpClient, changes) => httpClient.patch(`/employees/${employeeId}`, changes));
}

export function useDeleteEmployee(employeeId) {
  return useApiMutation(httpClient => httpClient.delete(`/employees/${employeeId}`));
}

export function useUpdatePayoutAccounts(employeeId) {
  return useApiMutation((httpClient, accounts) =>
    httpClient.patch(`/employees/${employeeId}/payout-accounts`, accounts),
  );
}

/** A mutation, so that the full number stays out of the query cache and each reveal is audited. */
export function useRevealField(employeeId) {
  return useApiMutation((httpClient, field) => httpClient.post(`/employees/${employeeId}/reveal`, { field }));
}

export function useAssignAttendanceRule() {
  return useApiMutation((httpClient, assignment) =>
    httpClient.post('/attendance-rule-assignments', assignment, BULK_REQUEST_CONFIG),
  );
}
