import { toBusinessDate } from '@lingban/domain/dates';
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import { UnavailableError } from '../http/errors.js';
import { buildRecords, createDatabase } from './database.js';

// Literals, because several statements share a round trip only without parameters.
function buildScopeStatement(now) {
  return `SELECT begin_application_scope('${now.toISOString()}', '${toBusinessDate(now)}')`;
}

/** Runs `statement`, which is SQL text, as a transaction of one round trip. Returns its first row. */
export async function queryRowInTransaction({ pool, clock }, statement) {
  const results = await pool
    .query({ text: `${buildScopeStatement(clock.getTime())}; ${statement}`, rowMode: 'array' })
    .catch(cause => {
      throw new UnavailableError('service_unavailable', cause);
    });
  return buildRecords(results.at(-1))[0];
}

/**
 * Calls `callback(context)` in one transaction. The context holds the dependencies, `db`, `now`, `today`
 * and `runAfterCommit(action)`, whose action runs once the connection is back in the pool.
 * An error rolls the transaction back, unless its `shouldCommit` is true.
 * `firstStatement` is SQL text that shares the round trip of BEGIN. Its first row is the callback's second argument.
 */
export async function runInTransaction(dependencies, callback, firstStatement = '') {
  const client = await dependencies.pool.connect().catch(cause => {
    throw new UnavailableError('service_unavailable', cause);
  });
  const now = dependencies.clock.getTime();
  const today = toBusinessDate(now);
  const afterCommitActions = [];
  let result;
  let connectionError;

  try {
    const results = await client.query({
      text: `BEGIN; ${buildScopeStatement(now)}; ${firstStatement}`,
      rowMode: 'array',
    });
    // V8 is several times slower to add properties after a spread, and every request passes here.
    const context = Object.assign({}, dependencies, {
      db: createDatabase(client),
      now,
      today,
      runAfterCommit: action => afterCommitActions.push(action),
    });
    result = await callback(context, firstStatement ? buildRecords(results.at(-1))[0] : undefined);
    const { command } = await client.query('COMMIT');
    if (command !== 'COMMIT') {
      throw new Error('COMMIT rolled back: the callback ignored a failed statement');
    }
  } catch (error) {
    await client.query(error.shouldCommit ? 'COMMIT' : 'ROLLBACK').catch(endError => {
      connectionError = endError;
    });
    throw connectionError ? new UnavailableError('service_unavailable', error) : error;
  } finally {
    client.release(connectionError);
  }

  for (const action of afterCommitActions) {
    await action();
  }
  return result;
}

function buildCompanyStatement(companyId) {
  return `
    SELECT id, language, set_config('app.company_id', id::text, true)
    FROM companies
    WHERE id = ${pg.escapeLiteral(companyId)}
  `;
}

function buildCompanyContext(context, company) {
  return Object.assign({}, context, {
    companyId: company.id,
    language: context.language ?? company.language,
  });
}

/** Limits the rest of the transaction to the rows of `companyId`, and returns the context for it. */
export async function enterCompany(context, companyId) {
  return buildCompanyContext(context, await context.db.queryRow(raw(buildCompanyStatement(companyId))));
}

export function runInCompany(dependencies, companyId, callback) {
  return runInTransaction(
    dependencies,
    (context, company) => callback(buildCompanyContext(context, company)),
    buildCompanyStatement(companyId),
  );
}

/** Runs one transaction per company. A company that fails does not stop the others. */
export async function runInEachCompany(dependencies, callback) {
  const { rows: companies } = await dependencies.pool.query('SELECT id FROM companies ORDER BY created_at');
  const errors = [];
  for (const company of companies) {
    await runInCompany(dependencies, company.id, callback).catch(error => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${companies.length} companies failed: ${errors[0].message}`,
    );
  }
}

export async function assertRowSecurityActive(dependencies) {
  const isActive = await runInTransaction(dependencies, ({ db }) =>
    db.queryValue(sql`SELECT row_security_active('employees') AND NOT EXISTS (SELECT FROM employees)`),
  ).catch(cause => {
    throw new Error(
      `The role in DATABASE_URL cannot read the tables (${cause.message}). Run: npm run migrate`,
      { cause },
    );
  });
  if (!isActive) {
    throw new Error('Row-level security is inactive: DATABASE_URL must not name a role with BYPASSRLS');
  }
}
