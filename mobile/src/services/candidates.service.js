import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';
import { markExitDeleted } from './employment.service';

export function useCandidates(filters) {
  return usePagedQuery('/candidates', filters);
}

export function useCandidate(candidateId) {
  return useApiQuery(`/candidates/${candidateId}`, undefined, { enabled: Boolean(candidateId) });
}

/** Creates a candidate if `candidateId` is undefined. */
export function useSaveCandidate(candidateId) {
  return useApiMutation((httpClient, fields) =>
    candidateId
      ? httpClient.patch(`/candidates/${candidateId}`, fields)
      : httpClient.post('/candidates', fields),
  );
}

export function useMoveCandidate() {
  return useApiMutation((httpClient, { candidateId, stage }) =>
    httpClient.put(`/candidates/${candidateId}/stage`, { stage }),
  );
}

export function useSendOffer(candidateId) {
  return useApiMutation((httpClient, offer) => httpClient.put(`/candidates/${candidateId}/offer`, offer));
}

export function useHireCandidate(candidateId) {
  const queryClient = useQueryClient();
  return useApiMutation(httpClient => httpClient.post(`/candidates/${candidateId}/hire`), {
    onSuccess: ({ employeeId }) => markExitDeleted(queryClient, employeeId),
  });
}
