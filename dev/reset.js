import {
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
  hasDatabase,
  prepareDevelopmentDatabase,
  runOnDatabaseServer,
} from './database.js';
import { seedOnce } from './seed/seed.js';
import { readSeedState } from './seed/seedState.js';
import { runCommand, SetupError } from './SetupError.js';

await runCommand(async () => {
  const databaseUrl = getDatabaseUrl();
  const databaseName = getDatabaseName(databaseUrl);
  const isPresent = await runOnDatabaseServer(client => hasDatabase(client, databaseName));
  if (isPresent && !(await readSeedState(databaseUrl))) {
    throw new SetupError(
      `Database "${databaseName}" was not seeded with demo data, so it is left unchanged. Set DATABASE_URL to another database.`,
    );
  }
  await dropDatabase(databaseUrl);
  await seedOnce(await prepareDevelopmentDatabase());
  console.log(`Recreated the demo data in "${databaseName}".`);
});
