import { useApiMutation, usePagedQuery } from './apiHooks';

export function usePayItems(filters) {
  return usePagedQuery('/pay-items', filters);
}

export function useSavePayItem(payItemId) {
  return useApiMutation((httpClient, payItem) =>
    payItemId ? httpClient.put(`/pay-items/${payItemId}`, payItem) : httpClient.post('/pay-items', payItem),
  );
}

export function useDeletePayItem(payItemId) {
  return useApiMutation(httpClient => httpClient.delete(`/pay-items/${payItemId}`));
}
