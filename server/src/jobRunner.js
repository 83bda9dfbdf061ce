import { parseCronItems, run, runOnce } from 'graphile-worker';
import { importModules } from './importModules.js';
import { createJobLogger } from './jobs/jobLogger.js';

const CONCURRENCY = 4;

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

/** Resolves to a runner whose `stop()` waits for the running jobs. */
export function startJobRunner(dependencies) {
  const cronItems = jobs
    .filter(job => job.cron)
    .map(job => ({ task: job.name, match: job.cron, options: { maxAttempts: 5 } }));
  return run({
    ...buildRunnerOptions(dependencies),
    concurrency: CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs the jobs that are due, until none is left. */
export function runPendingJobs(dependencies) {
  return runOnce(buildRunnerOptions(dependencies));
}
