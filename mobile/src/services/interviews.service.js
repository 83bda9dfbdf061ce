import { useApiMutation, useApiQuery, useListQuery, usePagedQuery } from './apiHooks';

export function useInterviews(dateRange) {
  return usePagedQuery('/interviews', dateRange);
}

export function useInterview(interviewId) {
  return useApiQuery(`/interviews/${interviewId}`);
}

export function useInterviewers() {
  return useListQuery('/interviewers');
}

/** Creates an interview if `interviewId` is undefined. */
export function useSaveInterview(interviewId) {
  return useApiMutation((httpClient, schedule) =>
    interviewId
      ? httpClient.put(`/interviews/${interviewId}`, schedule)
      : httpClient.post('/interviews', schedule),
  );
}

export function useCancelInterview(interviewId) {
  return useApiMutation(httpClient => httpClient.post(`/interviews/${interviewId}/cancel`));
}

export function useSaveFeedback(interviewId) {
  return useApiMutation((httpClient, feedback) =>
    httpClient.put(`/interviews/${interviewId}/feedback`, feedback),
  );
}

export function useSetInterviewResult(interviewId) {
  return useApiMutation((httpClient, result) =>
    httpClient.put(`/interviews/${interviewId}/result`, { result }),
  );
}
