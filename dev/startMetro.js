import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { listenOnPort } from './listenOnPort.js';

const CLI_PATH = path.join(createRequire(import.meta.url).resolve('react-native/package.json'), '../cli.js');

/**
 * Runs Metro in this terminal, so that its keyboard shortcuts work, until this process exits.
 * Returns `{ url, waitForQuit }`.
 */
export async function startMetro({ host, port }) {
  // On a port in use, Metro exits with code 0 and suggests an option that `npm run dev` does not have.
  const { server, url } = await listenOnPort({ host, port, portVariable: 'RCT_METRO_PORT' });
  await once(server.close(), 'close');

  const childProcess = spawn(process.execPath, [CLI_PATH, 'start', '--host', host, '--port', String(port)], {
    cwd: path.join(import.meta.dirname, '../mobile'),
    stdio: 'inherit',
  });
  process.on('exit', () => childProcess.kill());

  /** Resolves when the user quits Metro. It stays pending after a crash: the preview does not need Metro. */
  function waitForQuit() {
    return new Promise(resolve => {
      childProcess.on('exit', exitCode => {
        if (exitCode) {
          console.error(`Metro exited with code ${exitCode}. The API and the preview are still running.`);
        } else {
          resolve();
        }
      });
    });
  }

  return { url, waitForQuit };
}
