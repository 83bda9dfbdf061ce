import { startJobRunner } from '@lingban/server/jobRunner';
import { createLoggingSmsSender } from './fakes/loggingSmsSender.js';
import { seedOnce } from './seed/seed.js';
import { listTestLogins } from './seed/testLogins.js';
import { startApi } from './startApi.js';

function printSmsMessage({ phone, text }) {
  console.log(`SMS to ${phone}: ${text}`);
}

/** Starts the API and the job runner. Returns `{ url, dependencies, testLogins, stop }`. */
export async function startBackend({ databaseUrl, host, port, shouldSeed = false, isQuiet = false }) {
  const hasDemoData = shouldSeed && (await seedOnce(databaseUrl));
  const api = await startApi({
    databaseUrl,
    host,
    port,
    smsSender: createLoggingSmsSender(isQuiet ? undefined : printSmsMessage),
  });
  const jobRunner = await startJobRunner(api.dependencies, databaseUrl);

  async function stopBackend() {
    await jobRunner.stop();
    await api.stop();
  }

  return { ...api, testLogins: hasDemoData ? listTestLogins() : [], stop: stopBackend };
}
