import { useApiMutation, useApiQuery } from './apiHooks';

const LINKING_POLL_MS = 2000;

export function usePayeeProfile() {
  return useApiQuery('/payee-profile');
}

/** The server keeps each omitted field, except that it requires `legalName`. */
export function useSavePayeeProfile({ legalName }) {
  return useApiMutation((httpClient, fields) => httpClient.put('/payee-profile', { legalName, ...fields }));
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
