import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { copyFile, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { parseEnv } from 'node:util';
import { signInThroughGateway, startSmsGateway } from '@lingban/dev/fakes/smsGateway';
import { createApiClient } from '@lingban/dev/testing/apiClient';
import { generatePhone } from '@lingban/dev/testing/fictionalData';
import { createEmptyDatabase, isSuperuser, startEntryPoint } from '@lingban/dev/testing/productionProcess';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { waitUntil } from '@lingban/dev/testing/waitUntil';
import sql from 'sql-template-tag';
import { runInTransaction } from './db/transaction.js';
import { serverEnvironmentSchema } from './environment.js';
import { renewLeases, unlockAbandonedJobs } from './jobs/jobLeases.js';

const EXAMPLE_FILE_URL = new URL('../../.env.example', import.meta.url);

const backend = await startTestBackend();
const { config, pool } = backend.dependencies;
const smsGateway = await startSmsGateway();
const workingDirectory = await mkdtemp(join(tmpdir(), 'lingban-'));
const baseEnvironment = {
  DATABASE_URL: backend.databaseUrl,
  PORT: '0',
  PUBLIC_BASE_URL: 'http://127.0.0.1',
  OPERATOR_NAME: config.operator.name,
  OPERATOR_CONTACT: config.operator.contact,
  TRUSTED_PROXY_COUNT: '1',
  DATA_ENCRYPTION_KEYS: `1:${randomBytes(32).toString('base64')}`,
  DATA_HMAC_KEY: randomBytes(32).toString('base64'),
  DOCUMENT_SEAL_KEY: btoa(config.documentSeal.privateKey),
  DOCUMENT_SEAL_CERTIFICATE: btoa(config.documentSeal.certificate),
  FILE_STORAGE_DIRECTORY: join(workingDirectory, 'files'),
  SMS_GATEWAY_URL: smsGateway.url,
  SMS_GATEWAY_TOKEN: 'gateway-token',
};
// Only a superuser can create the other kind of role.
const roleKinds = (await isSuperuser())
  ? [
      { description: 'a superuser', hasOwnRole: false },
      { description: 'a plain owner', hasOwnRole: true },
    ]
  : [{ description: 'a plain owner', hasOwnRole: false }];

after(async () => {
  smsGateway.stop();
  await rm(workingDirectory, { recursive: true });
});

function startProcess(entryName, variables) {
  return startEntryPoint(entryName, { environment: { ...baseEnvironment, ...variables }, workingDirectory });
}

async function startServer(variables) {
  const server = startProcess('main', variables);
  const { port } = await server.waitForLogEntry('msg', 'Server has started');
  return {
    ...server,
    port,
    createClient: session => createApiClient(`http://127.0.0.1:${port}`, { session }),
  };
}

async function createCompany({ createClient }) {
  const account = createClient(await signInThroughGateway(createClient(), smsGateway, generatePhone()));
  return createClient(await account.post('/companies', { name: 'Qinghe', taxId: '91350100M000100Y43' }));
}

for (const { description, hasOwnRole } of roleKinds) {
  describe(`migrated and started as ${description}`, () => {
    let database;
    let server;

    before(async () => {
      database = await createEmptyDatabase({ hasOwnRole });
      const migration = await startProcess('migrate', { DATABASE_URL: database.url }).waitForExit();
      assert.deepEqual(migration, { exitCode: 0, errorOutput: '' });
      server = await startServer({ DATABASE_URL: database.url });
    });

    after(async () => {
      await server?.stop();
      await database.drop();
    });

    test('is healthy and ready', async () => {
      assert.deepEqual(await server.createClient().get('/health'), { status: 'ok' });
      assert.deepEqual(await server.createClient().get('/ready'), { status: 'ready' });
    });

    test('signs in with a code that it posts to the SMS gateway', async () => {
      const phone = generatePhone();

      const session = await signInThroughGateway(server.createClient(), smsGateway, phone);

      assert.ok(session.token);
      assert.equal(smsGateway.findMessage(phone).token, 'gateway-token');
    });

    test("hides a company's records from another company", async () => {
      const admin = await createCompany(server);
      await admin.post('/departments', { name: 'Kitchen' });

      const otherAdmin = await createCompany(server);

      assert.deepEqual((await otherAdmin.get('/departments')).items, []);
    });

    test('finishes a request in progress after SIGTERM, then exits with code 0', async () => {
      const phone = generatePhone();
      smsGateway.setBehavior('delay');
      const codeRequest = server.createClient().post('/auth/code', { phone });
      await waitUntil(() => smsGateway.findMessage(phone, 'pending'));

      const exit = server.stop();
      await server.waitForLogEntry('msg', 'Server is stopping');
      smsGateway.setBehavior('succeed');

      await assert.doesNotReject(codeRequest);
      assert.deepEqual(await exit, { exitCode: 0, errorOutput: '' });
    });
  });
}

describe('an api process behind a proxy', () => {
  let server;

  before(async () => {
    server = await startServer({ PROCESS_TYPE: 'api' });
  });

  after(() => server.stop());

  test('has no development routes', async () => {
    assert.equal((await server.createClient().sendRequest('get', '/dev/sms-messages')).status, 404);
  });

  test("logs a request under the proxy's request ID", async () => {
    await server.createClient().sendRequest('get', '/company').set('X-Request-Id', 'proxy-request-1');

    const { route, status } = await server.waitForLogEntry('requestId', 'proxy-request-1');

    assert.deepEqual({ route, status }, { route: '/company', status: 401 });
  });

  test('counts requests by the address that the proxy appended', async () => {
    await server
      .createClient()
      .sendRequest('post', '/auth/verify', {})
      .set('X-Forwarded-For', '192.0.2.1, 192.0.2.2');

    const { rows } = await pool.query(`SELECT key FROM rate_limits WHERE key LIKE '%192.0.2.%'`);

    assert.deepEqual(rows, [{ key: 'post /auth/verify:192.0.2.2' }]);
  });

  test('leaves its jobs to a jobs process, which opens no port', async context => {
    const admin = await createCompany(server);
    const phone = generatePhone();
    await admin.post('/invitations', { phone, role: 'hr' });

    const jobProcess = await startServer({ PROCESS_TYPE: 'jobs', SMS_GATEWAY_TOKEN: 'jobs-token' });
    context.after(() => jobProcess.stop());

    assert.equal((await waitUntil(() => smsGateway.findMessage(phone))).token, 'jobs-token');
    assert.equal(jobProcess.port, undefined);
  });
});

describe('a start that fails', () => {
  test('names every variable that a copy of .env.example leaves empty', async () => {
    const directory = await mkdtemp(join(workingDirectory, 'example-'));
    await copyFile(EXAMPLE_FILE_URL, join(directory, '.env'));
    const exampleText = await readFile(EXAMPLE_FILE_URL, 'utf8');
    const exampleVariables = parseEnv(exampleText);
    const expectedLines = Object.keys(serverEnvironmentSchema.shape)
      .filter(name => !exampleVariables[name] && !exampleText.includes(`# ${name}=`))
      .map(name => `  ${name}: is required\n`);

    const exit = await startEntryPoint('main', {
      environment: {},
      workingDirectory: directory,
    }).waitForExit();

    assert.deepEqual(exit, { exitCode: 1, errorOutput: `Invalid environment:\n${expectedLines.join('')}` });
  });

  test('names the command that migrates the database', async context => {
    const database = await createEmptyDatabase();
    context.after(database.drop);

    const exit = await startProcess('main', { DATABASE_URL: database.url }).waitForExit();

    assert.deepEqual(exit, {
      exitCode: 1,
      errorOutput: 'The database at DATABASE_URL lacks migration 0100_foundation.sql. Run: npm run migrate\n',
    });
  });

  test('names an unreachable database in one line, without its password', async () => {
    const databaseUrl = `postgres://lingban:secret@localhost/lingban?host=${workingDirectory}`;

    const { exitCode, errorOutput } = await startProcess('main', { DATABASE_URL: databaseUrl }).waitForExit();

    assert.equal(exitCode, 1);
    assert.match(errorOutput, /^Cannot connect to DATABASE_URL \(lingban@.+\): connect ENOENT .+\n$/);
    assert.doesNotMatch(errorOutput, /secret/);
  });
});

describe('database connections', () => {
  test('have a statement timeout and an idle transaction timeout', async () => {
    const { rows } = await pool.query(`
      SELECT current_setting('statement_timeout') AS statement,
        current_setting('idle_in_transaction_session_timeout') AS idle
    `);

    assert.deepEqual(rows, [{ statement: '1min', idle: '1min' }]);
  });

  test('fail a transaction with 503 when they are lost', async () => {
    const transaction = runInTransaction(backend.dependencies, async ({ db }) => {
      await db.executeStatement(sql`RESET ROLE`);
      await db.executeStatement(sql`SELECT pg_terminate_backend(pg_backend_pid())`);
    });

    await assert.rejects(transaction, { status: 503, code: 'service_unavailable' });
  });
});

describe('job leases', () => {
  async function createLockedJob(lockAge) {
    const { rows } = await pool.query(`SELECT id FROM graphile_worker.add_job('lease-test')`);
    await pool.query(
      `UPDATE graphile_worker._private_jobs SET locked_by = id, locked_at = now() - $2::interval WHERE id = $1`,
      [rows[0].id, lockAge],
    );
    return rows[0].id;
  }

  async function isLockedAfterRecovery(jobId) {
    await unlockAbandonedJobs(backend.dependencies);
    const { rows } = await pool.query('SELECT locked_by FROM graphile_worker.jobs WHERE id = $1', [jobId]);
    return rows[0].locked_by !== null;
  }

  test('unlock a job that has had no lease for a minute', async () => {
    assert.equal(await isLockedAfterRecovery(await createLockedJob('1 minute')), false);
  });

  test('keep a job locked that has just started', async () => {
    assert.equal(await isLockedAfterRecovery(await createLockedJob('0 seconds')), true);
  });

  test('keep a long job locked while its lease is renewed', async () => {
    const jobId = await createLockedJob('1 hour');

    await renewLeases(pool, [jobId]);

    assert.equal(await isLockedAfterRecovery(jobId), true);
  });
});
