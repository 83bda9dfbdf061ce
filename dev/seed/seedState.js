// The state is the database's comment, so that the production schema holds nothing for development.
import pg from 'pg';
import { getDatabaseName, runOnDatabaseServer } from '../database.js';

const COMMENT_PREFIX = 'Lingban demo data: ';

/** Returns "started", "complete", or undefined for a database that was never seeded. */
export async function readSeedState(databaseUrl) {
  const { rows } = await runOnDatabaseServer(client =>
    client.query(
      `SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1`,
      [getDatabaseName(databaseUrl)],
    ),
  );
  return rows[0]?.comment?.split(COMMENT_PREFIX)[1];
}

export async function writeSeedState(databaseUrl, state) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runOnDatabaseServer(client =>
    client.query(`COMMENT ON DATABASE ${identifier} IS ${pg.escapeLiteral(COMMENT_PREFIX + state)}`),
  );
}
