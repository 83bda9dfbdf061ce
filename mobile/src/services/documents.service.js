import { useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../context/DeviceContext';
import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks';
import { markRecordDeleted } from './deletedRecords';
import { useUploadFile } from './files.service';
import { BULK_REQUEST_CONFIG } from './httpClient';

const PROGRESS_INTERVAL_MS = 1000;

export function useDocuments(filters) {
  return usePagedQuery('/documents', filters);
}

export function useDocument(documentId) {
  return useApiQuery(`/documents/${documentId}`);
}

export function useCreateDraft() {
  return useApiMutation((httpClient, draft) => httpClient.post('/documents', draft));
}

export function useUpdateDraft(documentId) {
  return useApiMutation((httpClient, content) => httpClient.put(`/documents/${documentId}`, content));
}

export function useDeleteDraft(documentId) {
  return useApiMutation(httpClient => httpClient.delete(`/documents/${documentId}`));
}

export function useFilePaperDocument() {
  return useApiMutation((httpClient, document) => httpClient.post('/documents/paper', document));
}

export function useSendDocument(documentId) {
  return useApiMutation(httpClient => httpClient.post(`/documents/${documentId}/send`));
}

export function useRemindSigner(documentId) {
  return useApiMutation(httpClient => httpClient.post(`/documents/${documentId}/remind`));
}

export function useWithdrawDocument(documentId) {
  return useApiMutation(httpClient => httpClient.post(`/documents/${documentId}/withdraw`));
}

export function useVoidDocument(documentId) {
  return useApiMutation((httpClient, voiding) => httpClient.post(`/documents/${documentId}/void`, voiding));
}

export function useSendSigningCode(documentId, sha256) {
  return useApiMutation(httpClient => httpClient.post(`/documents/${documentId}/signing-code`, { sha256 }));
}

/** The mutation uploads a drawn signature, requests the signing code, and resolves to the signature's URL. */
export function usePrepareSigning(documentId, sha256) {
  const { files } = useDevice();
  const uploadFile = useUploadFile();
  const sendCode = useSendSigningCode(documentId, sha256);
  return useApiMutation(async (httpClient, signatureDataUrl) => {
    const { url } = await uploadFile.mutateAsync(await files.saveDataUrl(signatureDataUrl, 'signature.png'));
    await sendCode.mutateAsync();
    return url;
  });
}

export function useSignDocument(documentId) {
  return useApiMutation((httpClient, signing) => httpClient.post(`/documents/${documentId}/sign`, signing));
}

export function useDocumentBatch(batchId) {
  return useApiQuery(`/document-batches/${batchId}`, undefined, {
    refetchInterval: query => query.state.data?.queuedCount > 0 && PROGRESS_INTERVAL_MS,
  });
}

export function useCreateDocumentBatch() {
  return useApiMutation((httpClient, batch) =>
    httpClient.post('/document-batches', batch, BULK_REQUEST_CONFIG),
  );
}

export function useSendDocumentBatch(batchId) {
  return useApiMutation(httpClient => httpClient.post(`/document-batches/${batchId}/send`));
}

/** A batch that `hasOnlyDrafts` no longer exists afterwards. */
export function useDeleteBatchDrafts(batchId, hasOnlyDrafts) {
  const queryClient = useQueryClient();
  return useApiMutation(async httpClient => {
    await httpClient.delete(`/document-batches/${batchId}/drafts`);
    if (hasOnlyDrafts) {
      markRecordDeleted(queryClient, `/document-batches/${batchId}`);
    }
  });
}
