import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';

export function useMembers(filters) {
  return usePagedQuery('/users', filters);
}

export function useMember(userId) {
  return useApiQuery(`/users/${userId}`);
}

export function useChangeMemberAccess(userId) {
  return useApiMutation((httpClient, access) => httpClient.patch(`/users/${userId}`, access));
}

export function useRemoveMember(userId) {
  return useApiMutation(httpClient => httpClient.delete(`/users/${userId}`));
}

export function useChangeDisplayName() {
  return useApiMutation((httpClient, body) => httpClient.patch('/users/me', body));
}
