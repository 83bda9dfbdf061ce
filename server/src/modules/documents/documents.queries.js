import sql, { empty, join } from 'sql-template-tag';
import { buildOpaqueIdArray } from '../../db/fragments.js';
import {
  buildAnyMatchCondition,
  buildSuffixQuery,
  resolveMatches,
  searchEmployees,
  searchUsers,
} from '../../db/search.js';
import { waitForAll } from '../../db/waitForAll.js';

/**
 * Joins the recipient of `documents` as `employees`, their current user as `signers`, and `payee_profiles`.
 * Under row-level security, a join on CASE can use an index and a join on coalesce cannot.
 */
export const JOIN_RECIPIENT = sql`
  LEFT JOIN employees ON employees.id = documents.employee_id
  LEFT JOIN users employee_users
    ON employee_users.employee_id = documents.employee_id AND employee_users.removed_at IS NULL
  LEFT JOIN users signers
    ON signers.id = CASE WHEN documents.user_id IS NULL THEN employee_users.id ELSE documents.user_id END
  LEFT JOIN payee_profiles ON payee_profiles.user_id = documents.user_id
`;

const SELECT_DOCUMENTS = sql`
  SELECT documents.id, documents.sequence_id, documents.employee_id, documents.user_id,
    documents.kind, documents.status, documents.title, documents.body IS NULL AS is_paper,
    documents.term_start, documents.term_end, documents.probation_end, documents.batch_id, documents.is_queued,
    documents.verification_code, documents.created_at, documents.sent_at, documents.reminded_at,
    documents.signed_at, documents.voided_at, documents.void_reason, documents.has_custom_title,
    coalesce(employees.name, payee_profiles.legal_name, signers.name, signers.phone) AS recipient_name,
    coalesce(signers.phone, employees.phone) AS recipient_phone, signers.id AS signer_user_id,
    files.id AS file_id, files.name AS file_name, files.sha256
  FROM documents
  ${JOIN_RECIPIENT}
  LEFT JOIN files ON files.id = CASE WHEN signed_file_id IS NULL THEN original_file_id ELSE signed_file_id END
`;

export function findDocument(db, documentId) {
  return db.queryRow(sql`${SELECT_DOCUMENTS} WHERE documents.id = ${documentId}`);
}

export function lockDocumentRow(db, documentId) {
  return db.queryRow(sql`SELECT signature_top FROM documents WHERE id = ${documentId} FOR UPDATE`);
}

export function lockSentContractsAfter(db, employeeId, date) {
  return db.queryRows(sql`
    SELECT id
    FROM documents
    WHERE employee_id = ${employeeId} AND kind = 'contract' AND status = 'sent' AND term_start > ${date}
    FOR UPDATE
  `);
}

async function buildSearchCondition(db, search, matchingTitles) {
  const titleQueries = [search, ...matchingTitles].map(text => buildSuffixQuery('documents', text));
  const [employeeIds, userIds, documentIds] = await waitForAll([
    searchEmployees(db, search),
    searchUsers(db, search),
    resolveMatches(db, join(titleQueries, ' UNION ALL ')),
  ]);
  return buildAnyMatchCondition({
    'documents.id': documentIds,
    'documents.employee_id': employeeIds,
    'documents.user_id': userIds,
  });
}

function buildRecipientCondition({ employeeId, userId }) {
  return sql`
    AND documents.status <> 'draft' AND (documents.employee_id = ${employeeId} OR documents.user_id = ${userId})
  `;
}

export async function selectDocumentKeyPage(
  db,
  { recipient, employeeId, batchId, kind, status, search, matchingTitles, cursor, limit },
) {
  return db.queryRows(sql`
    SELECT id, sequence_id
    FROM documents
    WHERE true
      ${recipient ? buildRecipientCondition(recipient) : empty}
      ${employeeId ? sql`AND employee_id = ${employeeId}` : empty}
      ${batchId ? sql`AND batch_id = ${batchId}` : empty}
      ${kind ? sql`AND kind = ${kind}` : empty}
      ${status ? sql`AND status = ANY (${status === 'unsigned' ? ['draft', 'sent'] : [status]})` : empty}
      ${search ? sql`AND ${await buildSearchCondition(db, search, matchingTitles)}` : empty}
      ${cursor ? sql`AND sequence_id < ${cursor[0]}` : empty}
    ORDER BY sequence_id DESC
    LIMIT ${limit + 1}
  `);
}

export function selectSortedDocuments(db, documentIds) {
  return db.prepared.queryRows(sql`
    ${SELECT_DOCUMENTS}
    WHERE documents.id = ANY (${buildOpaqueIdArray(documentIds)})
    ORDER BY documents.sequence_id DESC
  `);
}

export function insertPaperDocument(db, document) {
  const { employeeId, kind, title, termStart, termEnd, probationEnd, fileId, signedAt } = document;
  return db.queryValue(sql`
    INSERT INTO documents (
      status, employee_id, kind, title, has_custom_title, term_start, term_end, probation_end, signed_file_id, signed_at
    )
    VALUES (
      'signed', ${employeeId}, ${kind}, ${title}, true, ${termStart}, ${termEnd}, ${probationEnd}, ${fileId}, ${signedAt}
    )
    RETURNING id
  `);
}

export function markDocumentsSent(db, sentDocuments) {
  return db.executeStatement(sql`
    UPDATE documents
    SET status = 'sent', is_queued = false, sent_at = business_now(),
      verification_code = "verificationCode", original_file_id = "fileId", signature_top = "signatureTop"
    FROM json_to_recordset(${JSON.stringify(sentDocuments)}) AS input (
      id uuid, "verificationCode" text, "fileId" uuid, "signatureTop" real
    )
    WHERE documents.id = input.id
  `);
}

export function markDocumentReminded(db, documentId) {
  return db.executeStatement(sql`UPDATE documents SET reminded_at = business_now() WHERE id = ${documentId}`);
}

export function markDocumentWithdrawn(db, documentId) {
  return db.executeStatement(sql`
    UPDATE documents
    SET status = 'draft', sent_at = NULL, reminded_at = NULL,
      verification_code = NULL, original_file_id = NULL, signature_top = NULL
    WHERE id = ${documentId}
  `);
}

export function markDocumentSigned(db, documentId, { signatureFileId, signedFileId }) {
  return db.executeStatement(sql`
    UPDATE documents
    SET status = 'signed', signed_at = business_now(),
      signature_file_id = ${signatureFileId}, signed_file_id = ${signedFileId}
    WHERE id = ${documentId}
  `);
}

export function markDocumentVoided(db, documentId, reason) {
  return db.executeStatement(sql`
    UPDATE documents SET status = 'voided', voided_at = business_now(), void_reason = ${reason} WHERE id = ${documentId}
  `);
}

export function findVerification(db, documentId, verificationCode) {
  return db.queryRow(sql`
    SELECT kind, status, sent_at, signed_at, voided_at,
      original_files.sha256 AS original_sha256, signed_files.sha256 AS signed_sha256
    FROM documents
    JOIN files original_files ON original_files.id = documents.original_file_id
    LEFT JOIN files signed_files ON signed_files.id = documents.signed_file_id
    WHERE documents.id = ${documentId} AND verification_code = ${verificationCode}
  `);
}
