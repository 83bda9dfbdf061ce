import { useApiMutation, useApiQuery, useListQuery, usePagedQuery } from './apiHooks';
import { BULK_REQUEST_CONFIG } from './httpClient';

export function useBankFiles(batchId) {
  return useListQuery('/bank-files', { batchId });
}

export function useBankFile(bankFileId) {
  return useApiQuery(`/bank-files/${bankFileId}`);
}

export function useBankFileLines(bankFileId, search) {
  return usePagedQuery(`/bank-files/${bankFileId}/lines`, { search });
}

export function useCreateBankFile(batchId) {
  return useApiMutation((httpClient, layout) =>
    httpClient.post('/bank-files', { batchId, layout }, BULK_REQUEST_CONFIG),
  );
}

export function useWithdrawBankPayments(batchId) {
  return useApiMutation(httpClient => httpClient.post(`/payment-batches/${batchId}/withdraw-unexported`));
}

export function useConfirmBankResults(bankFileId) {
  return useApiMutation((httpClient, body) =>
    httpClient.post(`/bank-files/${bankFileId}/results`, body, BULK_REQUEST_CONFIG),
  );
}

export function useImportBankResults(bankFileId) {
  return useApiMutation((httpClient, body) =>
    httpClient.post(`/bank-files/${bankFileId}/result-imports`, body, BULK_REQUEST_CONFIG),
  );
}

export function useRecordBankReturn(bankFileId) {
  return useApiMutation((httpClient, paymentId) =>
    httpClient.post(`/bank-files/${bankFileId}/returns`, { paymentId }),
  );
}
