// Runs the production entry points on empty databases. Without merchant credentials, they call no provider.
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { buildDatabaseUrl, dropDatabase, runOnDatabaseServer } from '../database.js';
import { waitUntil } from './waitUntil.js';

function executeStatement(statement) {
  return runOnDatabaseServer(client => client.query(statement));
}

export async function isSuperuser() {
  const { rows } = await executeStatement('SHOW is_superuser');
  return rows[0].is_superuser === 'on';
}

/** Returns `{ url, drop }`. With `hasOwnRole`, the URL names a new role that has no privilege but ownership. */
export async function createEmptyDatabase({ hasOwnRole = false } = {}) {
  const name = `lingban_test_${randomBytes(6).toString('hex')}`;
  const url = new URL(buildDatabaseUrl(name));
  await executeStatement(`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`);
  if (hasOwnRole) {
    url.username = name;
    url.password = randomBytes(12).toString('hex');
    await executeStatement(
      `CREATE ROLE ${name} LOGIN PASSWORD '${url.password}'; ALTER DATABASE ${name} OWNER TO ${name}`,
    );
  }

  async function dropDatabaseAndRole() {
    await dropDatabase(url.href);
    if (hasOwnRole) {
      await executeStatement(`DROP ROLE ${name}`);
    }
  }

  return { url: url.href, drop: dropDatabaseAndRole };
}

/** Starts `entryName`, "main" or "migrate", with `environment` as its only variables. */
export function startEntryPoint(entryName, { environment, workingDirectory }) {
  const entryPath = fileURLToPath(import.meta.resolve(`@lingban/server/${entryName}`));
  const child = spawn(process.execPath, [entryPath], { env: environment, cwd: workingDirectory });
  const completion = Promise.all([once(child, 'close'), text(child.stderr)]);
  const logEntries = [];
  createInterface(child.stdout).on('line', line => logEntries.push(JSON.parse(line)));

  async function waitForExit() {
    const [[exitCode], errorOutput] = await completion;
    return { exitCode, errorOutput };
  }

  /** Returns the first log entry whose `field` equals `value`. */
  function waitForLogEntry(field, value) {
    return waitUntil(async () => {
      const logEntry = logEntries.find(entry => entry[field] === value);
      if (!logEntry && child.stdout.readableEnded) {
        throw new Error(
          `${entryName} exited without logging "${value}": ${(await waitForExit()).errorOutput}`,
        );
      }
      return logEntry;
    });
  }

  function stopProcess() {
    child.kill('SIGTERM');
    return waitForExit();
  }

  return { waitForExit, waitForLogEntry, stop: stopProcess };
}
