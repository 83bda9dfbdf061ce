import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';

export function useInvitations(filters) {
  return usePagedQuery('/invitations', filters);
}

export function useInvitation(invitationId) {
  return useApiQuery(`/invitations/${invitationId}`);
}

export function useCreateInvitation() {
  return useApiMutation((httpClient, invitation) => httpClient.post('/invitations', invitation));
}

export function useRevokeInvitation(invitationId) {
  return useApiMutation(httpClient => httpClient.delete(`/invitations/${invitationId}`));
}

export function useInviteDepartment() {
  return useApiMutation((httpClient, { departmentId }) =>
    httpClient.post(`/departments/${departmentId}/invitations`),
  );
}
