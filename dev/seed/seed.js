import { addMonths, getMonth, getMonthStart, toBusinessDate } from '@lingban/domain/dates';
import { importModules } from '@lingban/server/importModules';
import { SetupError } from '../SetupError.js';
import { startApi } from '../startApi.js';
import { createBackendDriver } from '../testing/backendDriver.js';
import { DEMO_LANGUAGES } from './demoPeople.js';
import { readSeedState, writeSeedState } from './seedState.js';

const HISTORY_MONTH_COUNT = 3;

/**
 * Runs the files in steps/ in name order. Each exports `seedStep(demo)`, may set the clock, and adds
 * what later steps need to `demo`.
 */
async function seedCompany(backend, { language, now }) {
  const today = toBusinessDate(now);
  const demo = {
    backend,
    language,
    now,
    today,
    startDate: getMonthStart(addMonths(getMonth(today), -HISTORY_MONTH_COUNT)),
    selectText: (zh, en) => (language === 'zh' ? zh : en),
  };
  for (const { seedStep } of await importModules(new URL('./steps/', import.meta.url), '.js')) {
    await seedStep(demo);
    await backend.runPendingJobs();
    await backend.setTime(now);
  }
}

/** Seeds a database that has no company with history up to `now`. Returns whether the database holds the demo data. */
export async function seedOnce(databaseUrl, { now = new Date() } = {}) {
  const seedState = await readSeedState(databaseUrl);
  if (seedState === 'complete') {
    return true;
  }
  if (seedState === 'started') {
    throw new SetupError(
      'The demo data is incomplete, because seeding was interrupted. Run: npm run dev:reset',
    );
  }

  const api = await startApi({ databaseUrl });
  try {
    const { rowCount } = await api.dependencies.pool.query('SELECT FROM companies LIMIT 1');
    if (rowCount > 0) {
      return false;
    }
    console.log('Creating the demo data...');
    await writeSeedState(databaseUrl, 'started');
    for (const language of DEMO_LANGUAGES) {
      await seedCompany(createBackendDriver(api, { language }), { language, now });
    }
    await writeSeedState(databaseUrl, 'complete');
    return true;
  } finally {
    await api.stop();
  }
}
