import { enqueueJob } from '../../jobs/enqueueJob.js';

/** Enqueues the job that processes the company's due attempts, unless one is already waiting. */
export function enqueueTransfers(context) {
  return enqueueJob(context, 'process-transfers', {}, { jobKey: 'process-transfers' });
}
