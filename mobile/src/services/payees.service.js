import { useApiMutation, useApiQuery } from './apiHooks';

const LINKING_POLL_MS = 2000;

export function usePayeeProfile() {
  return useApiQuery('/payee-profile');
}

export function useSavePayeeProfile() {
  return useApiMutation((httpClient, profile) => httpClient.put('/payee-profile', profile));
}

export function useWechatLink({ isLinking }) {
  return useApiQuery('/wechat-link', undefined, {
    refetchInterval: ({ state }) => (isLinking && !state.data?.isLinked ? LINKING_POLL_MS : false),
  });
}

export function useCreateWechatLinkRequest() {
  return useApiMutation(httpClient => httpClient.post('/wechat-link/requests'));
}

export function useUnlinkWechat() {
  return useApiMutation(httpClient => httpClient.delete('/wechat-link'));
}
