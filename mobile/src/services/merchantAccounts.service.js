import { useApiMutation, useListQuery } from './apiHooks';
import { useUploadFile } from './files.service';

const TEST_POLL_MS = 1000;

export function useMerchantAccounts() {
  return useListQuery('/merchant-accounts', undefined, {
    refetchInterval: ({ state }) =>
      state.data?.some(account => account.connectionStatus === 'testing') ? TEST_POLL_MS : false,
  });
}

export function useSaveMerchantAccount(provider) {
  return useApiMutation((httpClient, body) => httpClient.put(`/merchant-accounts/${provider}`, body));
}

export function useTestMerchantAccount(provider) {
  return useApiMutation(httpClient => httpClient.post(`/merchant-accounts/${provider}/test`));
}

export function useRemoveMerchantAccount(provider) {
  return useApiMutation(httpClient => httpClient.delete(`/merchant-accounts/${provider}`));
}

/** Resolves to `{ token }`, which stands for the file's content when the account is saved. */
export function useUploadCredential() {
  return useUploadFile('/merchant-accounts/credential-tokens');
}
