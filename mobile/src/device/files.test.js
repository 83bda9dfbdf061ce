import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import Permissions from 'react-native-permissions';
import { pickDocument } from './documentPicker';
import { clearDownloads, createCachePath, saveDataUrl } from './fileCache';
import { downloadFile, uploadFile } from './fileTransfer';
import { pickPhoto } from './photoPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('uuid', () => ({ v4: () => 'uuid' }));

const DIRECTORY = '/cache/files/uuid';
const REQUEST = { url: 'https://api.example.com/files', headers: { Authorization: 'Bearer token' } };
const ROSTER_FILE = {
  uri: `file://${DIRECTORY}/%E5%90%8D%E5%86%8C%20%231.csv`,
  name: '名册 #1.csv',
  mediaType: 'text/csv',
};

/** Makes the next request return a task that stays pending until the test settles it. */
function stubTransfer() {
  const transfer = {};
  const task = new Promise((resolve, reject) => {
    transfer.rejectRequest = reject;
    transfer.sendResponse = ({ status, headers = {}, text = '' }) =>
      resolve({ info: () => ({ status, headers }), json: () => JSON.parse(text) });
  });
  task.cancel = () => transfer.rejectRequest(new Error('canceled'));
  task.progress = listener => (transfer.emitDownloadProgress = listener);
  task.uploadProgress = listener => (transfer.emitUploadProgress = listener);
  transfer.fetch = jest.fn(() => task);
  BlobUtil.config.mockReturnValueOnce({ fetch: transfer.fetch });
  return transfer;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('the file cache', () => {
  test('replaces path separators and percent signs in a name', async () => {
    expect(await createCachePath('../研发/提成5%.pdf')).toBe(`${DIRECTORY}/.._研发_提成5_.pdf`);
  });

  test('shortens a name over 255 bytes and keeps its extension', async () => {
    expect(await createCachePath(`${'𠮷'.repeat(100)}.pdf`)).toBe(`${DIRECTORY}/${'𠮷'.repeat(59)}.pdf`);
  });

  test('saveDataUrl writes the base64 payload', async () => {
    const file = await saveDataUrl('data:image/png;base64,iVBORw0K', 'signature.png');

    expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(`${DIRECTORY}/signature.png`, 'iVBORw0K', 'base64');
    expect(file).toEqual({
      uri: `file://${DIRECTORY}/signature.png`,
      name: 'signature.png',
      mediaType: 'image/png',
    });
  });

  test('clearDownloads deletes the cache directory', async () => {
    BlobUtil.fs.exists.mockResolvedValueOnce(true);

    await clearDownloads();

    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/files');
  });

  test('clearDownloads skips a missing directory, which unlink rejects on Android', async () => {
    BlobUtil.fs.exists.mockResolvedValueOnce(false);

    await clearDownloads();

    expect(BlobUtil.fs.unlink).not.toHaveBeenCalled();
  });
});

describe('pickDocument', () => {
  const DOCUMENT = { uri: 'content://downloads/document/42', name: '名册 #1.csv', type: 'text/csv' };

  test('copies a content:// document to the cache under its own name', async () => {
    pick.mockResolvedValueOnce([DOCUMENT]);
    keepLocalCopy.mockResolvedValueOnce([{ status: 'success', localUri: 'file:///cache/copy/document' }]);

    expect(await pickDocument()).toEqual(ROSTER_FILE);
    expect(BlobUtil.fs.mv).toHaveBeenCalledWith('/cache/copy/document', `${DIRECTORY}/名册 #1.csv`);
  });

  test('returns null when cancelled', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await pickDocument()).toBeNull();
  });

  test('rejects when the document cannot be copied', async () => {
    pick.mockResolvedValueOnce([DOCUMENT]);
    keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No space left' }]);

    await expect(pickDocument()).rejects.toThrow('No space left');
  });
});

describe('pickPhoto', () => {
  test.each([
    ['image/jpg', 'image/jpeg'],
    ['image/heic', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('returns a library photo labelled %s as %s', async (type, expectedMediaType) => {
    launchImageLibrary.mockResolvedValueOnce({ assets: [{ uri: 'file:///tmp/photo', type }] });

    expect(await pickPhoto('library')).toMatchObject({ mediaType: expectedMediaType });
  });

  test('names a photo after the local time', async () => {
    jest.setSystemTime(new Date(2026, 2, 2, 9, 7, 30));
    launchCamera.mockResolvedValueOnce({ assets: [{ uri: 'file:///tmp/photo', type: 'image/jpeg' }] });

    expect(await pickPhoto('camera')).toMatchObject({ name: 'IMG_20260302_090730.jpeg' });
  });

  test('rejects with permission_denied when the camera is denied', async () => {
    Permissions.request.mockResolvedValueOnce('denied');

    await expect(pickPhoto('camera')).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('returns null when cancelled', async () => {
    launchCamera.mockResolvedValueOnce({ didCancel: true });

    expect(await pickPhoto('camera')).toBeNull();
  });

  test('rejects when the camera is unavailable', async () => {
    launchCamera.mockResolvedValueOnce({ errorCode: 'camera_unavailable' });

    await expect(pickPhoto('camera')).rejects.toThrow('camera_unavailable');
  });
});

describe('uploadFile', () => {
  test('posts the decoded path as the multipart field file', async () => {
    const transfer = stubTransfer();
    transfer.sendResponse({ status: 201, text: '{"url":"/files/1"}' });

    const result = await uploadFile({ ...REQUEST, file: ROSTER_FILE });

    expect(result).toEqual({ status: 201, body: { url: '/files/1' } });
    expect(transfer.fetch).toHaveBeenCalledWith('POST', REQUEST.url, REQUEST.headers, [
      {
        name: 'file',
        filename: '名册 #1.csv',
        type: 'text/csv',
        data: `ReactNativeBlobUtil-file://${DIRECTORY}/名册 #1.csv`,
      },
    ]);
  });

  test('keeps quotes and line breaks out of the multipart header', async () => {
    const transfer = stubTransfer();
    transfer.sendResponse({ status: 201 });

    await uploadFile({ ...REQUEST, file: { ...ROSTER_FILE, name: '"名册"\r\n.csv' } });

    expect(transfer.fetch.mock.lastCall[3]).toMatchObject([{ filename: '_名册___.csv' }]);
  });

  test('reports progress as a fraction', () => {
    const transfer = stubTransfer();
    const onProgress = jest.fn();

    uploadFile({ ...REQUEST, file: ROSTER_FILE, onProgress });
    transfer.emitUploadProgress(50, 200);

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test("returns a null body for a proxy's HTML error page", async () => {
    stubTransfer().sendResponse({ status: 413, text: '<html>Too large</html>' });

    expect(await uploadFile({ ...REQUEST, file: ROSTER_FILE })).toEqual({ status: 413, body: null });
  });

  test('rejects on a network failure', async () => {
    stubTransfer().rejectRequest(new Error('Connection reset'));

    await expect(uploadFile({ ...REQUEST, file: ROSTER_FILE })).rejects.toThrow('Connection reset');
  });
});

describe('downloadFile', () => {
  const DOWNLOAD = { ...REQUEST, name: ROSTER_FILE.name };

  test.each(['Content-Type', 'content-type'])('takes mediaType from the %s header', async headerName => {
    stubTransfer().sendResponse({ status: 200, headers: { [headerName]: 'text/csv; charset=utf-8' } });

    expect(await downloadFile(DOWNLOAD)).toEqual({ status: 200, file: ROSTER_FILE });
  });

  test('returns the body of a refusal instead of a file', async () => {
    stubTransfer().sendResponse({ status: 403, text: '{"message":"没有权限"}' });

    expect(await downloadFile(DOWNLOAD)).toEqual({ status: 403, body: { message: '没有权限' } });
  });

  test('cancels a transfer that is idle for 30 seconds', async () => {
    stubTransfer();

    const errorPromise = downloadFile(DOWNLOAD).catch(error => error);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(await errorPromise).toEqual(new Error('canceled'));
  });

  test('continues past 30 seconds while data arrives', async () => {
    const transfer = stubTransfer();

    const resultPromise = downloadFile(DOWNLOAD);
    await jest.advanceTimersByTimeAsync(20_000);
    transfer.emitDownloadProgress(50, 200);
    await jest.advanceTimersByTimeAsync(20_000);
    transfer.sendResponse({ status: 200 });

    expect(await resultPromise).toMatchObject({ status: 200 });
  });
});
