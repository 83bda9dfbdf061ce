import {
  PERSISTED_QUERY_OPTIONS,
  useApiMutation,
  useApiQuery,
  useListQuery,
  usePagedQuery,
} from './apiHooks';
import { BULK_REQUEST_CONFIG } from './httpClient';

export function useClockStatus() {
  return useApiQuery('/clock-status', undefined, PERSISTED_QUERY_OPTIONS);
}

export function useAttendanceMonth(employeeId, month) {
  return useApiQuery(`/employees/${employeeId}/attendance-months/${month}`);
}

export function useAttendanceDay(employeeId, date) {
  return useApiQuery(`/employees/${employeeId}/attendance-days/${date}`);
}

export function useDailyAttendance(filters) {
  return usePagedQuery('/daily-attendance', filters);
}

export function useAttendanceCounts(date) {
  return useApiQuery('/daily-attendance/counts', { date });
}

export function useAttendanceSummaries(filters) {
  return usePagedQuery('/attendance-summaries', filters);
}

export function usePartnerHours(month) {
  return useListQuery('/partner-hours', { month });
}

export function useUndecidedDays(filters) {
  return usePagedQuery('/attendance-days', { ...filters, isUndecided: true });
}

/** The mutation takes `{ decision, days }`. */
export function useDecideDays() {
  return useApiMutation((httpClient, body) =>
    httpClient.put('/attendance-days/decisions', body, BULK_REQUEST_CONFIG),
  );
}
