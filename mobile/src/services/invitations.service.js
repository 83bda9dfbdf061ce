import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';
import { markRecordDeleted } from './deletedRecords';
import { BULK_REQUEST_CONFIG } from './httpClient';

export function useInvitations(filters) {
  return usePagedQuery('/invitations', filters);
}

export function useInvitation(invitationId) {
  return useApiQuery(`/invitations/${invitationId}`);
}

export function useCreateInvitation() {
  return useApiMutation((httpClient, invitation) => httpClient.post('/invitations', invitation));
}

/** The server deletes the invitation with `id`, and responds with its replacement. */
export function useResendInvitation({ id, phone, name, role, employeeId }) {
  const queryClient = useQueryClient();
  return useApiMutation(httpClient => httpClient.post('/invitations', { phone, name, role, employeeId }), {
    onSuccess: () => markRecordDeleted(queryClient, `/invitations/${id}`),
  });
}

export function useRevokeInvitation(invitationId) {
  return useApiMutation(httpClient => httpClient.delete(`/invitations/${invitationId}`));
}

export function useInviteDepartment() {
  return useApiMutation((httpClient, { departmentId }) =>
    httpClient.post(`/departments/${departmentId}/invitations`, undefined, BULK_REQUEST_CONFIG),
  );
}
