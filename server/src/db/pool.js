import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 60_000;

// pg would parse `date` to midnight in the process's time zone; business dates stay YYYY-MM-DD text.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);

export function createPool({ databaseUrl, logger, maxConnections = 12 }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
  });
  // An error event without a listener would end the process. The pool replaces the connection.
  const logError = error => logger.warn({ message: error.message }, 'PostgreSQL connection failed');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}
