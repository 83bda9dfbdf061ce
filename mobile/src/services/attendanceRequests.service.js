import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';

const CREATION_PATHS = {
  leave: '/leave-requests',
  correction: '/clock-corrections',
  overtime: '/overtime-requests',
};

export function useAttendanceRequests(filters) {
  return usePagedQuery('/attendance-requests', filters);
}

export function useAttendanceRequest(requestId) {
  return useApiQuery(`/attendance-requests/${requestId}`);
}

export function useCreateRequest(kind) {
  return useApiMutation((httpClient, body) => httpClient.post(CREATION_PATHS[kind], body));
}

/** The mutation takes `{ ids, decision, note? }`. */
export function useReviewRequests() {
  return useApiMutation((httpClient, review) => httpClient.post('/attendance-requests/reviews', review));
}

export function useCancelRequest(requestId) {
  return useApiMutation(httpClient => httpClient.post(`/attendance-requests/${requestId}/cancel`));
}
