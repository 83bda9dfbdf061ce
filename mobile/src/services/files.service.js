import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { useApiMutation } from './apiHooks';
import { ApiError, buildRequestHeaders } from './httpClient';

/** Returns a function that runs a device transfer with the session's headers, and rejects like httpClient. */
function useFileTransfer() {
  const { httpClient, session } = useSession();
  const { language } = useTranslation().i18n;

  return async function runTransfer(transferFile, { url, params, ...options }) {
    const headers = buildRequestHeaders({ token: session.token, language });
    const response = await transferFile({
      url: httpClient.getUri({ url, params }),
      headers,
      ...options,
    }).catch(() => {
      throw new ApiError({ code: 'offline' });
    });
    if (response.status >= 300) {
      throw new ApiError({ ...response.body, status: response.status });
    }
    return response;
  };
}

/** The mutation takes a local file and resolves to `{ url, name, mediaType }`. `progress` is from 0 to 1. */
export function useUploadFile(url = '/files') {
  const { files } = useDevice();
  const runTransfer = useFileTransfer();
  const [progress, setProgress] = useState(0);
  const mutation = useApiMutation(async (httpClient, file) => {
    setProgress(0);
    const { body } = await runTransfer(files.uploadFile, { url, file, onProgress: setProgress });
    return body;
  });
  return { ...mutation, progress };
}

/** `data` is the local copy of the API's file at `url`. */
export function useDownloadedFile({ url, name }) {
  const { files } = useDevice();
  const { user } = useSession();
  const runTransfer = useFileTransfer();
  return useQuery({
    queryKey: [user.id, url, 'file'],
    queryFn: async () => (await runTransfer(files.downloadFile, { url, name })).file,
    staleTime: 'static',
    gcTime: 0,
  });
}

/** The mutation takes `{ url, params?, name }`, downloads the file and opens the share sheet. */
export function useShareDownload() {
  const { files, sharing } = useDevice();
  const runTransfer = useFileTransfer();
  return useApiMutation(async (httpClient, download) => {
    const { file } = await runTransfer(files.downloadFile, download);
    await sharing.shareFile(file);
  });
}
