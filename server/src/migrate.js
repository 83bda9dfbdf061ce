import { migrateDatabase } from './db/migrations.js';
import { databaseEnvironmentSchema, parseEnvironment } from './environment.js';
import { createLogger } from './logger.js';

const environment = parseEnvironment(databaseEnvironmentSchema, process.env);
await migrateDatabase({ databaseUrl: environment.DATABASE_URL, logger: createLogger(environment.LOG_LEVEL) });
