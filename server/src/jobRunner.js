import { MINUTE_MS } from '@lingban/domain/dates';
import { parseCronItems, run, runOnce } from 'graphile-worker';
import { createPool } from './db/pool.js';
import { importModules } from './importModules.js';
import { maintainLeases } from './jobs/jobLeases.js';
import { createJobLogger } from './jobs/jobLogger.js';

const CONCURRENCY = 4;
const MAX_CONNECTIONS = 10;
const BACKFILL_PERIOD_MS = 6 * 60 * MINUTE_MS;

const jobModules = await importModules(new URL('./modules/', import.meta.url), '.jobs.js');

/** Each job is `{ name, cron?, handler(dependencies, payload) }`. `cron` is in UTC. */
export const jobs = jobModules.flatMap(jobModule => jobModule.jobs);

function buildRunnerOptions(dependencies) {
  return {
    pgPool: dependencies.pool,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      jobs.map(job => [
        job.name,
        async payload => {
          await job.handler(dependencies, payload);
        },
      ]),
    ),
  };
}

function buildCronItems() {
  // `jobKey` merges the runs that were missed while no runner was active into one.
  const cronItems = jobs
    .filter(job => job.cron)
    .map(job => ({
      task: job.name,
      match: job.cron,
      options: { maxAttempts: 5, backfillPeriod: BACKFILL_PERIOD_MS, jobKey: job.name },
    }));
  return parseCronItems(cronItems);
}

/**
 * Runs jobs on a pool of their own, so that they take no connection from requests.
 * Returns `{ stop, waitForFailure }`. `stop` waits for the running jobs.
 */
export async function startJobRunner(sharedDependencies, databaseUrl) {
  const pool = createPool({
    databaseUrl,
    logger: sharedDependencies.logger,
    maxConnections: MAX_CONNECTIONS,
  });
  const dependencies = { ...sharedDependencies, pool };
  const runner = await run({
    ...buildRunnerOptions(dependencies),
    concurrency: CONCURRENCY,
    parsedCronItems: buildCronItems(),
    // Only batched results are retried. Otherwise a lost connection is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const leaseController = new AbortController();
  const leaseMaintenance = maintainLeases(dependencies, runner.events, leaseController.signal);

  async function stopRunner() {
    await runner.stop();
    leaseController.abort();
    await leaseMaintenance;
    await pool.end();
  }

  /** Rejects when the runner ends, which it does by itself once it has exhausted those retries. */
  async function waitForFailure() {
    await runner.promise;
    throw new Error('The job runner ended because it could not store the result of a job');
  }

  return { stop: stopRunner, waitForFailure };
}

/** Runs the jobs that are due, until none is left. */
export function runPendingJobs(dependencies) {
  return runOnce(buildRunnerOptions(dependencies));
}
