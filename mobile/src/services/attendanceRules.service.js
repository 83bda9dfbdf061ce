import { useApiMutation, useApiQuery, useListQuery } from './apiHooks';

export function useAttendanceRules() {
  return useListQuery('/attendance-rules');
}

export function useAttendanceRule(ruleId) {
  return useApiQuery(`/attendance-rules/${ruleId}`);
}

/** Creates a rule, or updates the one with `ruleId`. */
export function useSaveAttendanceRule(ruleId) {
  return useApiMutation((httpClient, rule) =>
    ruleId
      ? httpClient.patch(`/attendance-rules/${ruleId}`, rule)
      : httpClient.post('/attendance-rules', rule),
  );
}

export function useDeleteAttendanceRule() {
  return useApiMutation((httpClient, ruleId) => httpClient.delete(`/attendance-rules/${ruleId}`));
}
