import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';

export function usePoolMembers(filters) {
  return usePagedQuery('/pool-members', filters);
}

export function usePoolFilters() {
  return useApiQuery('/pool-members/filters');
}

export function usePoolMember(userId) {
  return useApiQuery(`/pool-members/${userId}`);
}

export function useUpdatePoolMember(userId) {
  return useApiMutation((httpClient, fields) => httpClient.patch(`/pool-members/${userId}`, fields));
}

export function useRemovePoolMember(userId) {
  return useApiMutation(httpClient => httpClient.delete(`/pool-members/${userId}`));
}

export function usePoolLink() {
  return useApiQuery('/pool-link');
}

export function useInviteToPool() {
  return useApiMutation((httpClient, invitation) => httpClient.post('/pool-invitations', invitation));
}

export function useInviteToPosition(userId) {
  return useApiMutation((httpClient, positionId) =>
    httpClient.post(`/pool-members/${userId}/position-invitations`, { positionId }),
  );
}

/** Joins the pool, unless `isMember`. */
export function useSavePoolMembership(isMember) {
  return useApiMutation((httpClient, fields) =>
    isMember ? httpClient.put('/pool-membership', fields) : httpClient.post('/pool-membership', fields),
  );
}

export function useLeavePool() {
  return useApiMutation(httpClient => httpClient.delete('/pool-membership'));
}
