import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { UnavailableError } from '../http/errors.js';

function throwUnavailableError(cause) {
  throw new UnavailableError('file_storage_unavailable', cause);
}

/** Stores each file once, under a `key` that the server generates. A file is never overwritten. */
export function createDiskFileStorage(directory) {
  async function writeFile(key, content) {
    const path = join(directory, key);
    await fs.mkdir(dirname(path), { recursive: true }).catch(throwUnavailableError);
    await fs.writeFile(path, content, { flag: 'wx', mode: 0o600, flush: true }).catch(throwUnavailableError);
  }

  function readFile(key) {
    return fs.readFile(join(directory, key)).catch(throwUnavailableError);
  }

  function deleteFile(key) {
    return fs.rm(join(directory, key), { force: true }).catch(throwUnavailableError);
  }

  return { writeFile, readFile, deleteFile };
}

export async function assertStorageWritable(fileStorage) {
  const key = `write-check-${randomUUID()}`;
  await fileStorage.writeFile(key, '').catch(({ cause }) => {
    throw new Error(`FILE_STORAGE_DIRECTORY is not writable: ${cause.message}`, { cause });
  });
  await fileStorage.deleteFile(key);
}
