import { fileURLToPath } from 'node:url';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runSqlMigrations } from 'node-pg-migrate';
import { createJobLogger } from '../jobs/jobLogger.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase({ databaseUrl, logger }) {
  await runJobQueueMigrations({ connectionString: databaseUrl, logger: createJobLogger(logger) });
  const appliedMigrations = await runSqlMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
  logger.info({ migrationCount: appliedMigrations.length }, 'Database is migrated');
}
