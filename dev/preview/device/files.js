import axios from 'axios';
import { permissions } from './permissions.js';

// An HTTP error status is a result; only a network failure rejects.
const transferClient = axios.create({ validateStatus: null });
const downloadUris = new Set();

function createLocalFile(blob, name) {
  return { uri: URL.createObjectURL(blob), name, mediaType: blob.type };
}

async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

function pickFile(acceptedTypes) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: acceptedTypes,
      hidden: true,
    });
    function handleClose() {
      const [file] = input.files;
      input.remove();
      resolve(file ? createLocalFile(file, file.name) : null);
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    document.body.append(input);
    input.click();
  });
}

function pickDocument() {
  return pickFile('*/*');
}

async function pickPhoto(source) {
  if (source === 'camera' && (await permissions.requestPermission('camera')) !== 'granted') {
    throw Object.assign(new Error('The camera permission is blocked'), { code: 'permission_denied' });
  }
  return pickFile('image/jpeg,image/png');
}

async function saveDataUrl(dataUrl, name) {
  return createLocalFile(await readBlob(dataUrl), name);
}

async function uploadFile({ url, headers, file, onProgress }) {
  const form = new FormData();
  form.append('file', await readBlob(file.uri), file.name);
  const { status, data } = await transferClient.post(url, form, {
    headers,
    onUploadProgress: ({ progress }) => onProgress?.(progress),
  });
  return { status, body: data };
}

async function downloadFile({ url, headers, name }) {
  const { status, data: blob } = await transferClient.get(url, { headers, responseType: 'blob' });
  if (status >= 300) {
    return { status, body: blob.type === 'application/json' ? JSON.parse(await blob.text()) : null };
  }
  const file = createLocalFile(blob, name);
  downloadUris.add(file.uri);
  return { status, file };
}

async function clearDownloads() {
  downloadUris.forEach(uri => URL.revokeObjectURL(uri));
  downloadUris.clear();
}

export const files = { pickDocument, pickPhoto, saveDataUrl, uploadFile, downloadFile, clearDownloads };
