import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import {
  createTemporaryDatabase,
  getDatabaseName,
  getFileStorageDirectory,
  runOnDatabaseServer,
} from '../database.js';
import { startSmsGateway } from '../fakes/smsGateway.js';
import { startApi } from '../startApi.js';
import { createApiClient } from '../testing/apiClient.js';
import { createBackendDriver } from '../testing/backendDriver.js';

const SERVER_NAMES = ['server-a', 'server-b'];
const LOG_FILE_URL = new URL('../../.data/faults.log', import.meta.url);
const START_TIMEOUT_MS = 60_000;

/** The server's `name` is its application name in PostgreSQL, and its token at the SMS gateway. */
function createServer(options, logFile) {
  let child;
  let url;

  async function startServer() {
    child = fork(new URL('./serverEntry.js', import.meta.url), {
      env: { ...process.env, PGAPPNAME: options.name, SERVER_OPTIONS: JSON.stringify(options) },
      stdio: ['ignore', logFile.fd, logFile.fd, 'ipc'],
    });
    [{ url }] = await once(child, 'message', { signal: AbortSignal.timeout(START_TIMEOUT_MS) });
  }

  function isRunning() {
    return child?.exitCode === null && child.signalCode === null;
  }

  async function killServer() {
    if (isRunning()) {
      child.kill('SIGKILL');
      await once(child, 'exit');
    }
  }

  function createClient(session) {
    return createApiClient(url, { session });
  }

  return { name: options.name, start: startServer, kill: killServer, isRunning, createClient };
}

/**
 * Prepares two server processes on one temporary database, with their clocks at `now`.
 * `backend` is an API in this process that runs no jobs. It creates the data and reads the results.
 */
export async function createCluster({ now }) {
  const database = await createTemporaryDatabase();
  const databaseName = getDatabaseName(database.url);
  const smsGateway = await startSmsGateway();
  const backend = createBackendDriver(await startApi({ databaseUrl: database.url }));
  backend.dependencies.logger.level = 'error';
  backend.dependencies.clock.setTime(now);

  await mkdir(new URL('.', LOG_FILE_URL), { recursive: true });
  const logFile = await open(LOG_FILE_URL, 'w');
  const options = {
    databaseUrl: database.url,
    smsGatewayUrl: smsGateway.url,
    clockOffsetMs: Date.parse(now) - Date.now(),
  };
  const servers = SERVER_NAMES.map(name => createServer({ ...options, name }, logFile));

  function listRunningServers() {
    return servers.filter(server => server.isRunning());
  }

  async function startStoppedServers() {
    await Promise.all(servers.filter(server => !server.isRunning()).map(server => server.start()));
  }

  function killServer(name) {
    return servers.find(server => server.name === name).kill();
  }

  /** Terminates every connection to the temporary database, and refuses new ones while `callback` runs. */
  function runWithoutDatabase(callback) {
    return runOnDatabaseServer(async client => {
      await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
      try {
        await client.query(
          'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
          [databaseName],
        );
        return await callback();
      } finally {
        await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
      }
    });
  }

  /** Replaces the storage directory with a file while `callback` runs. Permissions would not stop root. */
  async function runWithoutFileStorage(callback) {
    const directory = getFileStorageDirectory(database.url);
    await rename(directory, `${directory}.detached`);
    await writeFile(directory, '');
    try {
      return await callback();
    } finally {
      await rm(directory);
      await rename(`${directory}.detached`, directory);
    }
  }

  async function stopCluster() {
    await Promise.all(servers.map(server => server.kill()));
    smsGateway.stop();
    await backend.stop();
    await logFile.close();
    await database.drop();
  }

  return {
    backend,
    smsGateway,
    servers,
    listRunningServers,
    startStoppedServers,
    killServer,
    runWithoutDatabase,
    runWithoutFileStorage,
    stop: stopCluster,
  };
}
