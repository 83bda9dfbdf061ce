import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { moveToCache } from './fileCache';

const DEFAULT_NAME = 'document';

// Android returns a content:// URI whose read permission can expire before an upload is retried.
async function copyToCache({ uri, name, type }) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: DEFAULT_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${name}: ${copy.copyError}`);
  }
  return moveToCache({
    uri: copy.localUri,
    name: name ?? DEFAULT_NAME,
    mediaType: type ?? 'application/octet-stream',
  });
}

export async function pickDocument() {
  try {
    // No `type` filter: Android file managers report inconsistent media types for CSV and Excel files.
    const [document] = await pick();
    return await copyToCache(document);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
