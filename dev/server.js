import { parseArgs } from 'node:util';
import { prepareDevelopmentDatabase } from './database.js';
import { printTestLogins } from './seed/testLogins.js';
import { runCommand } from './SetupError.js';
import { startBackend } from './startBackend.js';

await runCommand(async () => {
  const { values: options } = parseArgs({ options: { 'no-seed': { type: 'boolean' } } });
  const backend = await startBackend({
    databaseUrl: await prepareDevelopmentDatabase(),
    host: process.env.DEV_HOST,
    port: Number(process.env.PORT ?? 3000),
    shouldSeed: !options['no-seed'],
  });
  console.log(`API: ${backend.url}`);
  printTestLogins(backend.testLogins);
});
