import { createHash } from 'node:crypto';
import sql from 'sql-template-tag';

const camelCaseNames = new Map();
const statementNames = new Map();

function toCamelCase(columnName) {
  if (!camelCaseNames.has(columnName)) {
    camelCaseNames.set(
      columnName,
      columnName.replace(/_([a-z0-9])/g, (_, character) => character.toUpperCase()),
    );
  }
  return camelCaseNames.get(columnName);
}

export function buildRecords({ fields, rows }) {
  const keys = fields.map(field => toCamelCase(field.name));
  // Adding many computed keys to an empty object would make V8 store it as a slow dictionary.
  const emptyRecord = Object.fromEntries(keys.map(key => [key, null]));
  return rows.map(row => {
    const record = { ...emptyRecord };
    keys.forEach((key, index) => {
      record[key] = row[index];
    });
    return record;
  });
}

function getStatementName(text) {
  if (!statementNames.has(text)) {
    statementNames.set(text, createHash('sha256').update(text).digest('base64url'));
  }
  return statementNames.get(text);
}

function buildLockKey(lockName) {
  return sql`hashtextextended(current_company_id() || ${lockName}::text, 0)`;
}

function createQueryFunctions(client, { shouldPrepare }) {
  function runStatement({ text, values }) {
    const name = shouldPrepare ? getStatementName(text) : undefined;
    return client.query({ text, values, name, rowMode: 'array' });
  }

  async function queryRows(statement) {
    return buildRecords(await runStatement(statement));
  }

  /** Returns the first row, or undefined. */
  async function queryRow(statement) {
    const [row] = await queryRows(statement);
    return row;
  }

  /** Returns the first column of the first row, or undefined. */
  async function queryValue(statement) {
    const { rows } = await runStatement(statement);
    return rows[0]?.[0];
  }

  /** Returns the number of affected rows. */
  async function executeStatement(statement) {
    const { rowCount } = await runStatement(statement);
    return rowCount;
  }

  /** Serializes the company's transactions that lock the same `lockName`. */
  async function acquireLock(lockName) {
    await runStatement(sql`SELECT pg_advisory_xact_lock(${buildLockKey(lockName)})`);
  }

  /** Returns false instead of waiting if another transaction holds the lock. */
  function tryAcquireLock(lockName) {
    return queryValue(sql`SELECT pg_try_advisory_xact_lock(${buildLockKey(lockName)})`);
  }

  return { queryRows, queryRow, queryValue, executeStatement, acquireLock, tryAcquireLock };
}

/**
 * Wraps the pg client of one transaction. A `statement` is a `sql` template, and rows have camelCase keys.
 * `prepared` has the same functions, which parse a statement once per connection and let PostgreSQL reuse its
 * plan. They are for frequent statements whose best plan does not depend on the values.
 */
export function createDatabase(client) {
  const db = createQueryFunctions(client, { shouldPrepare: false });
  db.prepared = createQueryFunctions(client, { shouldPrepare: true });
  // A caller may pass `db.prepared` on as `db`.
  db.prepared.prepared = db.prepared;
  return db;
}
