import { useApiMutation, useApiQuery, useListQuery } from './apiHooks';

export function useLeaveTypes() {
  return useListQuery('/leave-types');
}

export function useSaveLeaveType(leaveTypeId) {
  return useApiMutation((httpClient, leaveType) =>
    leaveTypeId
      ? httpClient.put(`/leave-types/${leaveTypeId}`, leaveType)
      : httpClient.post('/leave-types', leaveType),
  );
}

export function useAnnualLeave(employeeId, year) {
  return useApiQuery(`/employees/${employeeId}/annual-leave`, { year }, { enabled: Boolean(employeeId) });
}
