// `readers` is `{ roles?, userIds?, employeeIds? }`: who may download a file besides its uploader.
import { createHash, randomUUID } from 'node:crypto';
import { NotFoundError, requireRecord, ValidationError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import {
  appendFileReaders,
  deleteFileRows,
  findFile,
  insertFiles,
  lockUnattachedFileIds,
} from './files.queries.js';
import { detectMediaType } from './mediaTypes.js';

const NO_READERS = { roles: [], userIds: [], employeeIds: [] };
const MAX_NAME_LENGTH = 200;

export function toFileUrl(fileId) {
  return fileId && `/files/${fileId}`;
}

function buildStorageKey({ companyId }, fileId) {
  return `${companyId}/${fileId}`;
}

/** Stores each `{ name, mediaType, content, readers?, uploadedBy? }`. A file without `readers` is unattached. */
export async function storeFiles(context, files) {
  const rows = [];
  for (const { name, mediaType, content, readers, uploadedBy } of files) {
    const id = randomUUID();
    await context.fileStorage.writeFile(buildStorageKey(context, id), content);
    rows.push({
      id,
      name: name
        .replace(/[\p{Cc}/\\]/gu, '_')
        .slice(-MAX_NAME_LENGTH)
        .toWellFormed(),
      mediaType,
      byteCount: content.length,
      sha256: createHash('sha256').update(content).digest('hex'),
      uploadedBy,
      isAttached: Boolean(readers),
      ...NO_READERS,
      ...readers,
    });
  }
  await insertFiles(context.db, rows);
  return rows.map(({ id, name, mediaType, byteCount, sha256 }) => ({
    id,
    url: toFileUrl(id),
    name,
    mediaType,
    byteCount,
    sha256,
  }));
}

/** Checks the type of a route's `file` by content, and returns the file with its `mediaType`. */
export async function validateUpload(file, field) {
  if (!file?.content.length) {
    throw new ValidationError('file_missing', {}, { field });
  }
  const mediaType = await detectMediaType(file);
  if (!mediaType) {
    throw new ValidationError('file_type_unsupported', {}, { field });
  }
  return { ...file, mediaType };
}

export async function storeUpload(context, file) {
  const [storedFile] = await storeFiles(context, [
    { ...(await validateUpload(file, 'file')), uploadedBy: context.actor?.userId },
  ]);
  return storedFile;
}

/** Returns the actor's own upload. `mediaTypes` optionally limits its type. */
export async function getOwnUpload({ db, actor }, fileUrl, mediaTypes) {
  const file = await findFile(db, fileUrl.split('/').at(-1));
  if (file?.uploadedBy !== actor.userId) {
    throw new NotFoundError();
  }
  if (mediaTypes && !mediaTypes.includes(file.mediaType)) {
    throw new ValidationError('file_type_unexpected', { name: file.name });
  }
  return file;
}

/** Attaches the actor's own upload to a record, and returns the file. */
export async function attachUpload(context, fileUrl, { readers, mediaTypes }) {
  const file = await getOwnUpload(context, fileUrl, mediaTypes);
  await appendFileReaders(context.db, [file.id], { ...NO_READERS, ...readers });
  return file;
}

async function loadContent(context, file) {
  return { ...file, content: await context.fileStorage.readFile(buildStorageKey(context, file.id)) };
}

/** Returns the file with its `content`, without an access check. */
export async function readFile(context, fileId) {
  return loadContent(context, requireRecord(await findFile(context.db, fileId)));
}

function canReadFile(actor, file) {
  return (
    file.uploadedBy === actor.userId ||
    file.readerRoles.includes(actor.role) ||
    file.readerUserIds.includes(actor.userId) ||
    file.readerEmployeeIds.includes(actor.employeeId)
  );
}

export async function downloadFile(context, fileId) {
  const file = await findFile(context.db, fileId);
  if (!file || !canReadFile(context.actor, file)) {
    throw new NotFoundError();
  }
  return loadContent(context, file);
}

/** A job deletes the contents, so a rollback loses no file and a storage failure is retried. */
export async function deleteFiles(context, fileIds) {
  if (fileIds.length > 0) {
    await deleteFileRows(context.db, fileIds);
    const storageKeys = fileIds.map(fileId => buildStorageKey(context, fileId));
    await enqueueJob(context, 'delete-file-contents', { storageKeys });
  }
}

/** `filter` is `{ createdBefore }` or `{ uploadedBy }`. */
export async function deleteUnattachedUploads(context, filter) {
  await deleteFiles(context, await lockUnattachedFileIds(context.db, filter));
}
