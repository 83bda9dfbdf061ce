import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Stores each file once, under a `key` that the server generates. A file is never overwritten. */
export function createDiskFileStorage(directory) {
  async function writeFile(key, content) {
    const path = join(directory, key);
    await fs.mkdir(dirname(path), { recursive: true });
    await fs.writeFile(path, content, { flag: 'wx', mode: 0o600, flush: true });
  }

  function readFile(key) {
    return fs.readFile(join(directory, key));
  }

  function deleteFile(key) {
    return fs.rm(join(directory, key), { force: true });
  }

  return { writeFile, readFile, deleteFile };
}
