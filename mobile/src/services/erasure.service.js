import { useApiMutation } from './apiHooks';

export function useEraseCandidate(candidateId) {
  return useApiMutation(httpClient => httpClient.delete(`/candidates/${candidateId}`));
}
