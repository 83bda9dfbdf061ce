import sql, { empty } from 'sql-template-tag';
import { buildMatchCondition, resolveMatches } from '../../db/search.js';
import { buildPayeeSearchCondition } from './payments.queries.js';

// A subquery per row, because a join of rows that have no statistics yet is planned as a quadratic loop.
function buildUnexportedFilter(batchId) {
  return sql`
    method = 'bank_file' AND state = 'open' AND bank_file_id IS NULL
    AND (SELECT batch_id FROM payments WHERE payments.id = payment_id) = ${batchId}
  `;
}

function buildBankFileQuery(condition) {
  return sql`
    SELECT file.id, file.batch_id, file.layout, file.created_at,
      count(*)::integer AS line_count, sum(attempt.amount) AS total_amount,
      count(*) FILTER (WHERE attempt.state = 'open')::integer AS pending_count,
      coalesce(sum(attempt.amount) FILTER (WHERE attempt.state = 'open'), 0.00) AS pending_amount,
      count(*) FILTER (WHERE attempt.state = 'succeeded')::integer AS sent_count,
      count(*) FILTER (WHERE attempt.state = 'closed')::integer AS failed_count
    FROM bank_files file
    JOIN payment_attempts attempt ON attempt.bank_file_id = file.id
    WHERE ${condition}
    GROUP BY file.company_id, file.id
    ORDER BY file.created_at
  `;
}

export function insertBankFile(db, { batchId, layout }) {
  return db.queryValue(
    sql`INSERT INTO bank_files (batch_id, layout) VALUES (${batchId}, ${layout}) RETURNING id`,
  );
}

export function attachUnexportedAttempts(db, batchId, bankFileId) {
  return db.queryRows(sql`
    UPDATE payment_attempts SET bank_file_id = ${bankFileId} WHERE ${buildUnexportedFilter(batchId)} RETURNING payment_id
  `);
}

export function deleteUnexportedAttempts(db, batchId) {
  return db.queryRows(
    sql`DELETE FROM payment_attempts WHERE ${buildUnexportedFilter(batchId)} RETURNING payment_id`,
  );
}

export function selectBankFiles(db, batchId) {
  return db.queryRows(buildBankFileQuery(sql`file.batch_id = ${batchId}`));
}

export function findBankFile(db, bankFileId) {
  return db.queryRow(buildBankFileQuery(sql`file.id = ${bankFileId}`));
}

export function findBankFileBatchId(db, bankFileId) {
  return db.queryValue(sql`SELECT batch_id FROM bank_files WHERE id = ${bankFileId}`);
}

// The subquery hides batchId from the planner, which would expect one payment for a batch that its statistics lack.
async function buildSearchCondition(db, batchId, search) {
  const idQuery = sql`
    SELECT id FROM payments payment
    WHERE batch_id = (SELECT ${batchId}::uuid) AND ${await buildPayeeSearchCondition(db, search)}
  `;
  return sql`AND ${buildMatchCondition(sql`attempt.payment_id`, await resolveMatches(db, idQuery))}`;
}

/** Without `limit`, returns every line. `search` needs the file's `batchId`. */
export async function selectBankFileLines(db, bankFileId, { batchId, search, cursor, limit } = {}) {
  return db.queryRows(sql`
    SELECT attempt.id, attempt.payment_id, attempt.payee_name, attempt.account_encrypted, attempt.bank_name,
      attempt.amount, (SELECT title FROM payments WHERE id = attempt.payment_id) AS title,
      CASE attempt.state WHEN 'open' THEN 'pending' WHEN 'succeeded' THEN 'sent' ELSE 'failed' END AS status
    FROM payment_attempts attempt
    WHERE attempt.bank_file_id = ${bankFileId}
      ${search ? await buildSearchCondition(db, batchId, search) : empty}
      ${cursor ? sql`AND (attempt.payee_name, attempt.id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY attempt.payee_name, attempt.id
    ${limit ? sql`LIMIT ${limit + 1}` : empty}
  `);
}
