import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import pg from 'pg';
import { createJobLogger } from '../jobs/jobLogger.js';
import { CONNECTION_TIMEOUT_MS } from './pool.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
export const MINIMUM_SERVER_VERSION = 150000;

const UNDEFINED_TABLE = '42P01';

// A superuser bypasses row-level security, so begin_application_scope switches its transactions to
// lingban_app. This is not a migration, because a restored database needs the role and its grants again.
const GRANT_APPLICATION_ROLE = `
  DO $$
  BEGIN
    IF current_setting('is_superuser')::boolean THEN
      PERFORM pg_advisory_xact_lock(hashtext('lingban_app'));
      BEGIN
        CREATE ROLE lingban_app NOLOGIN;
      EXCEPTION WHEN duplicate_object OR unique_violation THEN
        NULL;
      END;
      GRANT USAGE ON SCHEMA public TO lingban_app;
      GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO lingban_app;
      GRANT USAGE ON ALL SEQUENCES IN SCHEMA public TO lingban_app;
    END IF;
  END $$
`;

/** Runs one statement on a connection of its own, and returns its rows. */
async function queryDatabase(databaseUrl, statement) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch(cause => {
    const address = `${client.user}@${client.host}:${client.port}/${client.database}`;
    throw new Error(`Cannot connect to DATABASE_URL (${address}): ${cause.message || cause.code}`, { cause });
  });
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

async function assertDatabaseSupported(databaseUrl) {
  const [{ version, encoding }] = await queryDatabase(
    databaseUrl,
    `SELECT current_setting('server_version_num')::integer AS version, getdatabaseencoding() AS encoding`,
  );
  if (version < MINIMUM_SERVER_VERSION || encoding !== 'UTF8') {
    throw new Error(
      `DATABASE_URL must name a UTF8 database on PostgreSQL 15 or later, received ${encoding} on version ${version}`,
    );
  }
}

export async function migrateDatabase({ databaseUrl, logger }) {
  // Loaded here, because the server imports this module only to check the migrations.
  const { runner: runSqlMigrations } = await import('node-pg-migrate');
  await assertDatabaseSupported(databaseUrl);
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
  await queryDatabase(databaseUrl, GRANT_APPLICATION_ROLE);
  // A release can change the rules or the format of a cached result without adding a migration.
  await queryDatabase(databaseUrl, 'TRUNCATE caches');
  logger.info({ migrationCount: appliedMigrations.length }, 'Database is migrated');
}

async function listAppliedMigrations(databaseUrl) {
  try {
    return (await queryDatabase(databaseUrl, 'SELECT name FROM migrations')).map(row => row.name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE) {
      return [];
    }
    throw error;
  }
}

export async function assertDatabaseMigrated(databaseUrl) {
  const appliedNames = await listAppliedMigrations(databaseUrl);
  const pendingFileName = readdirSync(MIGRATIONS_DIRECTORY)
    .sort()
    .find(fileName => fileName.endsWith('.sql') && !appliedNames.includes(basename(fileName, '.sql')));
  if (pendingFileName) {
    throw new Error(`The database at DATABASE_URL lacks migration ${pendingFileName}. Run: npm run migrate`);
  }
}
