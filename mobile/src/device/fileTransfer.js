import BlobUtil from 'react-native-blob-util';
import { createCachePath, toFilePath, toFileUri } from './fileCache';

const IDLE_TIMEOUT_MS = 30_000;

// On Android, react-native-blob-util applies no timeout to a transfer that has started.
async function waitForResponse(task, onUploadProgress) {
  let timeoutId;

  function restartIdleTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => task.cancel(), IDLE_TIMEOUT_MS);
  }

  restartIdleTimeout();
  task.progress(restartIdleTimeout);
  task.uploadProgress((sentBytes, totalBytes) => {
    restartIdleTimeout();
    onUploadProgress?.(sentBytes / totalBytes);
  });

  try {
    return await task;
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Returns null for a body that is not JSON, such as a proxy's 413 or 502 page. */
async function readJsonBody(response) {
  try {
    return await response.json();
  } catch {
    return null;
  }
}

function getMediaType(headers) {
  const headerName = Object.keys(headers).find(name => name.toLowerCase() === 'content-type');
  return headerName ? headers[headerName].split(';')[0] : 'application/octet-stream';
}

export async function uploadFile({ url, headers, file, onProgress }) {
  const part = {
    name: 'file',
    // react-native-blob-util writes `filename` into Content-Disposition without escaping it.
    filename: file.name.replace(/["\\\r\n]/g, '_'),
    type: file.mediaType,
    data: BlobUtil.wrap(toFilePath(file.uri)),
  };
  const response = await waitForResponse(BlobUtil.config({}).fetch('POST', url, headers, [part]), onProgress);
  return { status: response.info().status, body: await readJsonBody(response) };
}

export async function downloadFile({ url, headers, name }) {
  const path = await createCachePath(name);
  const response = await waitForResponse(BlobUtil.config({ path }).fetch('GET', url, headers));
  const { status, headers: responseHeaders } = response.info();
  if (status < 200 || status >= 300) {
    return { status, body: await readJsonBody(response) };
  }
  return { status, file: { uri: toFileUri(path), name, mediaType: getMediaType(responseHeaders) } };
}
