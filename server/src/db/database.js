import sql from 'sql-template-tag';

const camelCaseNames = new Map();

function toCamelCase(columnName) {
  if (!camelCaseNames.has(columnName)) {
    camelCaseNames.set(
      columnName,
      columnName.replace(/_([a-z0-9])/g, (_, character) => character.toUpperCase()),
    );
  }
  return camelCaseNames.get(columnName);
}

function buildRecords({ fields, rows }) {
  const keys = fields.map(field => toCamelCase(field.name));
  return rows.map(row => {
    const record = {};
    keys.forEach((key, index) => {
      record[key] = row[index];
    });
    return record;
  });
}

/**
 * Wraps the pg client of one transaction. A `statement` is a `sql` template, and rows have camelCase keys.
 * `options.name` prepares a statement of constant text once per connection.
 */
export function createDatabase(client) {
  function runStatement(statement, options) {
    return client.query({
      text: statement.text,
      values: statement.values,
      rowMode: 'array',
      name: options?.name,
    });
  }

  async function queryRows(statement, options) {
    return buildRecords(await runStatement(statement, options));
  }

  /** Returns the first row, or undefined. */
  async function queryRow(statement, options) {
    const [row] = await queryRows(statement, options);
    return row;
  }

  /** Returns the first column of the first row, or undefined. */
  async function queryValue(statement, options) {
    const { rows } = await runStatement(statement, options);
    return rows[0]?.[0];
  }

  /** Returns the number of affected rows. */
  async function executeStatement(statement, options) {
    const { rowCount } = await runStatement(statement, options);
    return rowCount;
  }

  /** Serializes the company's transactions that lock the same `lockName`. */
  async function acquireLock(lockName) {
    await runStatement(
      sql`SELECT pg_advisory_xact_lock(hashtextextended(current_company_id() || ${lockName}::text, 0))`,
    );
  }

  return { queryRows, queryRow, queryValue, executeStatement, acquireLock };
}
