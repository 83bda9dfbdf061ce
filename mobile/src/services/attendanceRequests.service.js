import { useApiMutation, useApiQuery, useListQuery, usePagedQuery } from './apiHooks';
import { BULK_REQUEST_CONFIG } from './httpClient';

const CREATION_PATHS = {
  leave: '/leave-requests',
  correction: '/clock-corrections',
  overtime: '/overtime-requests',
};

export function useAttendanceRequests(filters) {
  return usePagedQuery('/attendance-requests', filters);
}

/** The approved leave requests that overlap `{ from, to }`. */
export function useApprovedLeave(employeeId, range) {
  return useListQuery('/attendance-requests', { employeeId, kind: 'leave', status: 'approved', ...range });
}

export function useAttendanceRequest(requestId) {
  return useApiQuery(`/attendance-requests/${requestId}`);
}

export function useCreateRequest(kind) {
  return useApiMutation((httpClient, body) => httpClient.post(CREATION_PATHS[kind], body));
}

/** The mutation takes `{ ids, decision, note? }`. */
export function useReviewRequests() {
  return useApiMutation((httpClient, review) =>
    httpClient.post('/attendance-requests/reviews', review, BULK_REQUEST_CONFIG),
  );
}

export function useCancelRequest(requestId) {
  return useApiMutation(httpClient => httpClient.post(`/attendance-requests/${requestId}/cancel`));
}
