import sql from 'sql-template-tag';

/**
 * Enqueues one job per payload in the current transaction, and adds `companyId` to each payload.
 * A job with the `jobKey` of a waiting job of the same company replaces that job.
 * Due jobs run in ascending order of `priority`.
 */
export async function enqueueJobs(
  { db, companyId },
  jobName,
  payloads,
  { delayMs = 0, jobKey, priority = 0 } = {},
) {
  await db.executeStatement(sql`
    SELECT enqueue_job(${jobName}, payload, ${`${delayMs} milliseconds`}, ${jobKey ? `${companyId}:${jobKey}` : null}, ${priority})
    FROM json_array_elements(${JSON.stringify(payloads.map(payload => ({ ...payload, companyId })))}) AS payload
  `);
}

export function enqueueJob(context, jobName, payload, options) {
  return enqueueJobs(context, jobName, [payload], options);
}
