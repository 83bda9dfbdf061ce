// Storing the search suffixes would double the time of a roster import, so a job does it. Until then, a search scans
// those employees.
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { markEmployeesIndexed } from './employees.queries.js';

// Bounds the time for which an edit waits for a row lock.
const INDEX_BATCH_SIZE = 200;

export function enqueueEmployeeIndexing(context) {
  return enqueueJob(context, 'index-employees', {});
}

export async function indexEmployeeBatch(context) {
  if ((await markEmployeesIndexed(context.db, INDEX_BATCH_SIZE)) === INDEX_BATCH_SIZE) {
    await enqueueEmployeeIndexing(context);
  }
}
