// graphile-worker keeps the jobs of a killed process locked for 4 hours. Each runner therefore renews a
// lease on the jobs that it is running, and unlocks the workers that hold a job without a lease.
import { setTimeout as sleep } from 'node:timers/promises';

const RENEWAL_INTERVAL_MS = 5000;
const LEASE_DURATION = '30 seconds';

export async function renewLeases(pool, jobIds) {
  await pool.query(
    `INSERT INTO job_leases (job_id, expires_at)
     SELECT unnest($1::bigint[]), now() + $2::interval
     ON CONFLICT (job_id) DO UPDATE SET expires_at = excluded.expires_at`,
    [jobIds, LEASE_DURATION],
  );
}

export async function unlockAbandonedJobs({ pool, logger }) {
  await pool.query('DELETE FROM job_leases WHERE expires_at < now()');
  const { rows: abandonedJobs } = await pool.query(
    `SELECT id, task_identifier, locked_by
     FROM graphile_worker.jobs
     WHERE locked_at < now() - $1::interval AND id NOT IN (SELECT job_id FROM job_leases)`,
    [LEASE_DURATION],
  );
  if (abandonedJobs.length > 0) {
    const workerIds = abandonedJobs.map(job => job.locked_by);
    await pool.query('SELECT graphile_worker.force_unlock_workers($1)', [workerIds]);
    logger.warn({ abandonedJobs }, 'Unlocked jobs whose lease expired');
  }
}

/** Maintains the leases of the runner that emits `events`, until `signal` is aborted. */
export async function maintainLeases({ pool, logger }, events, signal) {
  const runningJobIds = new Set();
  events.on('job:start', ({ job }) => runningJobIds.add(job.id));
  events.on('job:complete', ({ job }) => runningJobIds.delete(job.id));

  while (!signal.aborted) {
    try {
      await renewLeases(pool, [...runningJobIds]);
      await unlockAbandonedJobs({ pool, logger });
    } catch (error) {
      logger.warn({ err: error }, 'Job leases could not be renewed');
    }
    await Promise.allSettled([sleep(RENEWAL_INTERVAL_MS, undefined, { signal })]);
  }
}
