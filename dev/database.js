import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { migrateDatabase, MIGRATIONS_DIRECTORY, MINIMUM_SERVER_VERSION } from '@lingban/server/db/migrations';
import { createLogger } from '@lingban/server/logger';
import pg from 'pg';
import { SetupError } from './SetupError.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/lingban';
const INVALID_AUTHORIZATION_CLASS = '28';

export function getDatabaseUrl() {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function buildDatabaseUrl(databaseName) {
  const url = new URL(getDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export function getFileStorageDirectory(databaseUrl) {
  return join(fileURLToPath(new URL('../.data/files', import.meta.url)), getDatabaseName(databaseUrl));
}

function describeConnectionError(error) {
  const { host, username } = new URL(getDatabaseUrl());
  const example = 'DATABASE_URL=postgres://<user>:<password>@<host>:5432/lingban';
  if (error.code?.startsWith(INVALID_AUTHORIZATION_CLASS) || error.message.startsWith('SASL')) {
    return `PostgreSQL at ${host} rejected the login of "${username}". Set ${example} to a login that it accepts.`;
  }
  return `PostgreSQL is not reachable at ${host} (${error.code ?? error.message}). Start PostgreSQL 15 or later there, or set ${example}.`;
}

/** Calls `callback(client)` on the server's maintenance database. */
export async function runOnDatabaseServer(callback) {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new SetupError(describeConnectionError(error));
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

async function assertCanCreateDatabase(client) {
  const {
    rows: [role],
  } = await client.query(`
    SELECT rolname, rolsuper OR rolcreatedb AS can_create, current_setting('server_version_num')::integer AS version
    FROM pg_roles
    WHERE rolname = current_user
  `);
  if (role.version < MINIMUM_SERVER_VERSION) {
    throw new SetupError(
      `PostgreSQL reports version ${role.version}. Set DATABASE_URL to a server of version 15 or later.`,
    );
  }
  if (!role.can_create) {
    throw new SetupError(
      `PostgreSQL role "${role.rolname}" cannot create databases. As a superuser, run: ALTER ROLE ${pg.escapeIdentifier(role.rolname)} CREATEDB;`,
    );
  }
}

export function checkDatabaseServer() {
  return runOnDatabaseServer(assertCanCreateDatabase);
}

export async function hasDatabase(client, databaseName) {
  const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return rowCount > 0;
}

export async function dropDatabase(databaseUrl) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runOnDatabaseServer(client => client.query(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`));
  await rm(getFileStorageDirectory(databaseUrl), { recursive: true, force: true });
}

/** Creates the database at DATABASE_URL if it is absent, migrates it and returns its URL. */
export async function prepareDevelopmentDatabase() {
  const databaseUrl = getDatabaseUrl();
  const databaseName = getDatabaseName(databaseUrl);
  await runOnDatabaseServer(async client => {
    if (!(await hasDatabase(client, databaseName))) {
      await assertCanCreateDatabase(client);
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
      );
    }
  });
  await migrateDatabase({ databaseUrl, logger: createLogger('warn') });
  return databaseUrl;
}

// Each checkout and role has its own template, so replacing it affects nobody else on the server.
function getTemplatePrefix() {
  const hash = createHash('sha256').update(MIGRATIONS_DIRECTORY).update(new URL(getDatabaseUrl()).username);
  return `lingban_template_${hash.digest('hex').slice(0, 8)}_`;
}

function getTemplateName() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY).sort()) {
    hash.update(fileName).update(readFileSync(join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return getTemplatePrefix() + hash.digest('hex').slice(0, 12);
}

async function dropOutdatedTemplates(client) {
  const { rows } = await client.query('SELECT datname FROM pg_database WHERE starts_with(datname, $1)', [
    getTemplatePrefix(),
  ]);
  for (const { datname } of rows) {
    await client.query(`DROP DATABASE ${pg.escapeIdentifier(datname)} WITH (FORCE)`);
  }
}

// The template gets its final name only once it is migrated, so a failed migration is never cloned.
async function prepareTemplate(client, templateName) {
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [getTemplatePrefix()]);
  if (!(await hasDatabase(client, templateName))) {
    const draftName = `${templateName}_draft`;
    await dropOutdatedTemplates(client);
    await client.query(`CREATE DATABASE ${draftName} ENCODING 'UTF8' TEMPLATE template0`);
    await migrateDatabase({ databaseUrl: buildDatabaseUrl(draftName), logger: createLogger('warn') });
    await client.query(`ALTER DATABASE ${draftName} RENAME TO ${templateName}`);
  }
  await client.query('SELECT pg_advisory_unlock_all()');
}

/** Clones the migrated template database, and returns `{ url, drop }`. */
export async function createTemporaryDatabase() {
  const templateName = getTemplateName();
  const databaseName = `lingban_test_${randomBytes(6).toString('hex')}`;
  await runOnDatabaseServer(async client => {
    await prepareTemplate(client, templateName);
    await client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  });
  const url = buildDatabaseUrl(databaseName);
  return { url, drop: () => dropDatabase(url) };
}
