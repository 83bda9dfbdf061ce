import { useQuery } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext';
import { useApiMutation, usePagedQuery } from './apiHooks';
import { BULK_REQUEST_CONFIG } from './httpClient';

export function useServiceFees(filters) {
  return usePagedQuery('/service-fees', filters);
}

/** Withholding depends on the day and on the month's other payments, so every fetch recalculates it. */
export function useFeeBatch(batchId) {
  const { httpClient, user } = useSession();
  const path = `/fee-batches/${batchId}/recalculate`;
  return useQuery({ queryKey: [user.id, path], queryFn: () => httpClient.post(path), gcTime: 0 });
}

export function useDisburseFees(batchId) {
  return useApiMutation((httpClient, channel) =>
    httpClient.post(`/fee-batches/${batchId}/disburse`, { channel }, BULK_REQUEST_CONFIG),
  );
}

export function useRetryFee() {
  return useApiMutation((httpClient, { feeId, channel }) =>
    httpClient.post(`/service-fees/${feeId}/retry`, { channel }),
  );
}
