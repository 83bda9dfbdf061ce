import { useShowClosureReceipt } from '../context/ClosureReceiptContext';
import { useSession } from '../context/SessionContext';
import { useApiMutation, useApiQuery } from './apiHooks';

export function useClosurePreview() {
  return useApiQuery('/account-closure', undefined, { gcTime: 0 });
}

export function useSendClosureCode() {
  return useApiMutation(httpClient => httpClient.post('/account-closure/code'));
}

export function useCloseAccount() {
  const { startSession } = useSession();
  const showReceipt = useShowClosureReceipt();
  return useApiMutation((httpClient, body) => httpClient.post('/account-closure', body), {
    meta: { replacesSession: true },
    onSuccess: receipt => {
      showReceipt(receipt);
      startSession(null);
    },
  });
}
