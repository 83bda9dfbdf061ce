import { useApiMutation, useListQuery } from './apiHooks';

export function useContributionRates() {
  return useListQuery('/contribution-rates');
}

export function useSaveContributionRates() {
  return useApiMutation((httpClient, rates) => httpClient.post('/contribution-rates', rates));
}

export function useDeleteContributionRates(ratesId) {
  return useApiMutation(httpClient => httpClient.delete(`/contribution-rates/${ratesId}`));
}
