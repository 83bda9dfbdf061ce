import { useApiMutation } from './apiHooks';

export function useEraseCandidate() {
  return useApiMutation((httpClient, candidateId) => httpClient.delete(`/candidates/${candidateId}`));
}
