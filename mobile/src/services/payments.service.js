import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiMutation, useApiQuery, useListQuery, usePagedQuery } from './apiHooks';
import { BULK_REQUEST_CONFIG } from './httpClient';

const SENDING_POLL_MS = 1000;
const WAITING_POLL_MS = 5000;

function selectPollInterval({ isSending, isWaiting }) {
  if (isSending) {
    return SENDING_POLL_MS;
  }
  return isWaiting ? WAITING_POLL_MS : false;
}

// A job changes payments without a write from this app, and the screen's run or task shows their status too.
function useRefetchOnChange(value) {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (value) {
      queryClient.invalidateQueries();
    }
  }, [queryClient, value]);
}

export function usePaymentBatch(batchId, options) {
  return useApiQuery(`/payment-batches/${batchId}`, undefined, options);
}

export function useLivePaymentBatch(batchId) {
  const query = usePaymentBatch(batchId, {
    refetchInterval: ({ state: { data } }) =>
      selectPollInterval({ isSending: data?.sendingCount > 0, isWaiting: data?.status === 'disbursing' }),
  });
  useRefetchOnChange(query.data);
  return query;
}

export function useLivePayment(paymentId) {
  const query = useApiQuery(`/payments/${paymentId}`, undefined, {
    refetchInterval: ({ state: { data } }) => {
      const isWaiting = data?.status === 'pending' && data.isStarted;
      return selectPollInterval({ isSending: isWaiting && !data.reasonCode, isWaiting });
    },
  });
  useRefetchOnChange(query.data?.status);
  return query;
}

export function usePayments(filter) {
  return usePagedQuery('/payments', filter);
}

export function usePaymentChannels(batchId, paymentId) {
  // Not cached, so that a confirmation never names an earlier total or account.
  return useListQuery(`/payment-batches/${batchId}/channels`, { paymentId }, { gcTime: 0 });
}

export function useRecordExternalPayments(batchId) {
  return useApiMutation((httpClient, body) =>
    httpClient.post(`/payment-batches/${batchId}/external-payments`, body, BULK_REQUEST_CONFIG),
  );
}
