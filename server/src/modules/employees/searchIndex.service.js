// Storing the search suffixes would double the time of a roster import, so a job does it. Until then, a search scans
// those employees.
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { hasUnindexedEmployees, markEmployeesIndexed } from './employees.queries.js';

// Bounds the time for which an edit waits for a row lock.
const INDEX_BATCH_SIZE = 200;
const RETRY_DELAY_MS = 5000;

export function enqueueEmployeeIndexing(context, options) {
  return enqueueJob(context, 'index-employees', {}, options);
}

export async function indexEmployeeBatch(context) {
  if ((await markEmployeesIndexed(context.db, INDEX_BATCH_SIZE)) === INDEX_BATCH_SIZE) {
    await enqueueEmployeeIndexing(context);
  } else if (await hasUnindexedEmployees(context.db)) {
    // The batch skipped rows that another transaction has locked.
    await enqueueEmployeeIndexing(context, { delayMs: RETRY_DELAY_MS });
  }
}
