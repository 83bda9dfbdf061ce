import { once } from 'node:events';
import { prepareDevelopmentDatabase } from './database.js';
import { startPreview } from './preview/startPreview.js';
import { printTestLogins } from './seed/testLogins.js';
import { runCommand } from './SetupError.js';
import { startBackend } from './startBackend.js';
import { startMetro } from './startMetro.js';

const { DEV_HOST: host = '127.0.0.1', PORT = 3000, PREVIEW_PORT = 3001, RCT_METRO_PORT = 8081 } = process.env;

await runCommand(async () => {
  const databaseUrl = await prepareDevelopmentDatabase();
  const backend = await startBackend({ databaseUrl, host, port: Number(PORT), shouldSeed: true });
  const preview = await startPreview({ apiUrl: backend.url, host, port: Number(PREVIEW_PORT) });
  const metro = await startMetro({ host, port: Number(RCT_METRO_PORT) });

  printTestLogins(backend.testLogins);
  console.log(`
App in a browser:  ${preview.url}
API:               ${backend.url}
Metro for phones:  ${metro.url}

Press Ctrl-C to stop.`);

  // In a terminal Metro reads the keyboard, so Ctrl-C reaches only Metro.
  await Promise.race([metro.waitForQuit(), once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await Promise.all([preview.stop(), backend.stop()]);
  process.exit();
});
