// Every picked, drawn or downloaded file lives under one directory, which sign-out deletes.
// A local file's `uri` is percent-encoded, whereas react-native-blob-util takes unencoded paths.
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

const CACHE_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/files`;

// Includes %, because react-native-pdf percent-decodes a path twice on iOS.
const RESERVED_CHARACTERS = /[\\/:*?"<>|%\r\n\t]/g;

// File systems allow 255 bytes per name, and a character takes up to 4 bytes in UTF-8.
const MAX_NAME_LENGTH = 63;
const PRESERVED_SUFFIX_LENGTH = 10;

function sanitizeFileName(name) {
  const characters = Array.from(name.replace(RESERVED_CHARACTERS, '_'));
  const excessLength = Math.max(characters.length - MAX_NAME_LENGTH, 0);
  return characters.toSpliced(MAX_NAME_LENGTH - PRESERVED_SUFFIX_LENGTH, excessLength).join('');
}

export function toFileUri(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function toFilePath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Each file gets its own directory, so it keeps `name` when shared and overwrites no other file. */
export async function createCachePath(name) {
  const directory = `${CACHE_DIRECTORY}/${createUuid()}`;
  await BlobUtil.fs.mkdir(directory);
  return `${directory}/${sanitizeFileName(name)}`;
}

export async function moveToCache({ uri, name, mediaType }) {
  const path = await createCachePath(name);
  await BlobUtil.fs.mv(toFilePath(uri), path);
  return { uri: toFileUri(path), name, mediaType };
}

export async function saveDataUrl(dataUrl, name) {
  const [mediaType, base64] = dataUrl.replace(/^data:/, '').split(';base64,');
  const path = await createCachePath(name);
  await BlobUtil.fs.writeFile(path, base64, 'base64');
  return { uri: toFileUri(path), name, mediaType };
}

export async function clearDownloads() {
  if (await BlobUtil.fs.exists(CACHE_DIRECTORY)) {
    await BlobUtil.fs.unlink(CACHE_DIRECTORY);
  }
}
