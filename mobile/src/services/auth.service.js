import { useSession } from '../context/SessionContext';
import { useApiMutation, useListQuery } from './apiHooks';

function useSessionMutation(path) {
  const { startSession } = useSession();
  return useApiMutation((httpClient, body) => httpClient.post(path, body), {
    meta: { replacesSession: true },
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

export function useOwnCompanies() {
  return useListQuery('/auth/companies');
}

export function useSwitchCompany() {
  return useSessionMutation('/auth/switch');
}

export function useSendPhoneChangeCode() {
  return useApiMutation((httpClient, phone) => httpClient.post('/auth/phone/code', { phone }));
}

export function useChangePhone() {
  return useSessionMutation('/auth/phone');
}

export function useSignOutEverywhere() {
  const { signOut } = useSession();
  return useApiMutation(httpClient => httpClient.delete('/auth/sessions'), {
    meta: { replacesSession: true },
    onSuccess: signOut,
  });
}
