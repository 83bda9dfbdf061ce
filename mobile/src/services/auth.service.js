import { useSession } from '../context/SessionContext';
import { useApiMutation } from './apiHooks';

function useSessionMutation(path) {
  const { startSession } = useSession();
  return useApiMutation((httpClient, body) => httpClient.post(path, body), {
    onSuccess: session => startSession(session),
  });
}

export function useSendSignInCode() {
  return useApiMutation((httpClient, phone) => httpClient.post('/auth/code', { phone }));
}

export function useSignIn() {
  return useSessionMutation('/auth/verify');
}

export function useCreateCompany() {
  return useSessionMutation('/companies');
}

export function useAcceptInvitation() {
  return useSessionMutation('/invitations/accept');
}
