import { DAY_MS } from '@lingban/domain/dates';
import { UNATTACHED_UPLOAD_RETENTION_DAYS } from '@lingban/domain/privacy/retention';
import { runInEachCompany } from '../../db/transaction.js';
import { deleteUnattachedUploads } from './files.service.js';

async function deleteFileContents({ fileStorage }, { storageKeys }) {
  for (const storageKey of storageKeys) {
    await fileStorage.deleteFile(storageKey);
  }
}

function deleteExpiredUploads(context) {
  const createdBefore = new Date(context.now - UNATTACHED_UPLOAD_RETENTION_DAYS * DAY_MS);
  return deleteUnattachedUploads(context, { createdBefore });
}

export const jobs = [
  { name: 'delete-file-contents', handler: deleteFileContents },
  {
    name: 'delete-unattached-uploads',
    cron: '45 19 * * *', // 03:45 in UTC+8
    handler: dependencies => runInEachCompany(dependencies, deleteExpiredUploads),
  },
];
