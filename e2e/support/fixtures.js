import { createTemporaryDatabase } from '@lingban/dev/database';
import { startPreview } from '@lingban/dev/preview/startPreview';
import { startBackend } from '@lingban/dev/startBackend';
import { createBackendDriver } from '@lingban/dev/testing/backendDriver';
import { test as baseTest } from '@playwright/test';
import { openApp, setTime } from './app.js';

export { expect } from '@playwright/test';

const START_TIME = '2026-03-02T08:00:00+08:00';
const WORKER_SCOPE = { scope: 'worker', timeout: 120_000 };

// Each worker has its own database and servers, so a test that sets the clock affects no other test.
export const test = baseTest.extend({
  databaseUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
    async ({}, provideFixture) => {
      const database = await createTemporaryDatabase();
      await provideFixture(database.url);
      await database.drop();
    },
    WORKER_SCOPE,
  ],

  workerBackend: [
    async ({ databaseUrl }, provideFixture) => {
      const backend = await startBackend({ databaseUrl, isQuiet: true });
      await provideFixture(createBackendDriver(backend));
      await backend.stop();
    },
    WORKER_SCOPE,
  ],

  previewUrl: [
    async ({ workerBackend }, provideFixture) => {
      const preview = await startPreview({ apiUrl: workerBackend.url, isRelease: true });
      await provideFixture(preview.url);
      await preview.stop();
    },
    WORKER_SCOPE,
  ],

  baseURL: ({ previewUrl }, provideFixture) => provideFixture(previewUrl),

  // Every test starts at START_TIME, so none depends on the real date.
  backend: [
    async ({ workerBackend }, provideFixture) => {
      await workerBackend.setTime(START_TIME);
      await provideFixture(workerBackend);
    },
    { auto: true },
  ],

  openApp: ({ backend }, provideFixture) =>
    provideFixture((page, options) => openApp(backend, page, options)),

  setTime: ({ backend }, provideFixture) => provideFixture((page, now) => setTime(backend, page, now)),
});
