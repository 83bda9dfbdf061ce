import { migrateDatabase } from './db/migrations.js';
import { databaseEnvironmentSchema, readEnvironment } from './environment.js';
import { createLogger } from './logger.js';

try {
  const environment = readEnvironment(databaseEnvironmentSchema);
  await migrateDatabase({
    databaseUrl: environment.DATABASE_URL,
    logger: createLogger(environment.LOG_LEVEL),
  });
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
