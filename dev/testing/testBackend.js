import { after, beforeEach } from 'node:test';
import { createTemporaryDatabase } from '../database.js';
import { startApi } from '../startApi.js';
import { createBackendDriver } from './backendDriver.js';

/**
 * Starts the API on a temporary database for one test file. Each test starts at `now` and creates its
 * own company. No job runs until the test calls `runPendingJobs` or `runJob`.
 */
export async function startTestBackend({ now = '2026-03-02T08:00:00+08:00' } = {}) {
  const database = await createTemporaryDatabase();
  const api = await startApi({ databaseUrl: database.url });
  api.dependencies.clock.setTime(now);
  beforeEach(() => api.dependencies.clock.setTime(now));
  after(async () => {
    await api.stop();
    await database.drop();
  });
  return { ...createBackendDriver(api), databaseUrl: database.url };
}
