import sql, { empty } from 'sql-template-tag';
import { buildMatchCondition, searchTable } from '../../db/search.js';

const STAGE_TIME_COLUMNS = {
  applied: sql`applied_at`,
  interview: sql`interview_at`,
  offer: sql`offer_at`,
  hired: sql`hired_at`,
  rejected: sql`rejected_at`,
};

const SELECT_CANDIDATES = sql`
  SELECT candidates.id, candidates.sequence_id, position_id, positions.title AS position_title, candidates.name, phone,
    introduction, resume_file_id, referrer_user_id, consented_at, stage, stage_changed_at,
    applied_at, interview_at, offer_at, hired_at, rejected_at, employee_id,
    (SELECT name FROM files WHERE id = resume_file_id) AS resume_name,
    (SELECT name FROM user_names WHERE user_id = referrer_user_id) AS referrer_name,
    (SELECT status FROM offers WHERE candidate_id = candidates.id) AS offer_status
  FROM candidates
  JOIN positions ON positions.id = candidates.position_id
`;

export function findCandidate(db, candidateId) {
  return db.queryRow(sql`${SELECT_CANDIDATES} WHERE candidates.id = ${candidateId}`);
}

export function findCandidateByPhone(db, positionId, phone) {
  return db.queryRow(
    sql`SELECT id, name FROM candidates WHERE position_id = ${positionId} AND phone = ${phone}`,
  );
}

export function findCandidateBySession(db, positionId, tokenHash) {
  return db.queryRow(sql`
    ${SELECT_CANDIDATES}
    WHERE position_id = ${positionId} AND session_token_hash = ${tokenHash} AND session_expires_at > business_now()
  `);
}

// Only an equality reads the index of positions and stages in page order.
function buildStageCondition(stages) {
  return stages.length === 1 ? sql`AND stage = ${stages[0]}` : sql`AND stage = ANY (${stages})`;
}

export async function selectCandidatePage(db, { positionId, stages, search, cursor, limit }) {
  const candidateIds = search && (await searchTable(db, 'candidates', search));
  return db.queryRows(sql`
    ${SELECT_CANDIDATES}
    WHERE true
      ${positionId ? sql`AND position_id = ${positionId}` : empty}
      ${stages ? buildStageCondition(stages) : empty}
      ${search ? sql`AND ${buildMatchCondition(sql`candidates.id`, candidateIds)}` : empty}
      ${cursor ? sql`AND candidates.sequence_id < ${cursor[0]}` : empty}
    ORDER BY candidates.sequence_id DESC
    LIMIT ${limit + 1}
  `);
}

/** Returns the IDs of the inserted rows, and skips a phone that has applied for the position. */
export function insertCandidates(db, candidates) {
  return db.queryRows(sql`
    INSERT INTO candidates (
      position_id, name, phone, search_keys, introduction, resume_file_id, referrer_user_id, consented_at
    )
    SELECT * FROM json_to_recordset(${JSON.stringify(candidates)}) AS input (
      "positionId" uuid, name text, phone text, "searchKeys" text, introduction text, "resumeFileId" uuid,
      "referrerUserId" uuid, "consentedAt" timestamptz
    )
    ON CONFLICT (company_id, position_id, phone) DO NOTHING
    RETURNING id
  `);
}

/** A changed phone ends the session that the previous phone opened. */
export function updateCandidateRow(db, { id, name, phone, searchKeys, introduction, resumeFileId }) {
  return db.executeStatement(sql`
    UPDATE candidates
    SET name = ${name}, phone = ${phone}, search_keys = ${searchKeys}, introduction = ${introduction},
      resume_file_id = ${resumeFileId},
      session_token_hash = CASE WHEN phone = ${phone} THEN session_token_hash END
    WHERE id = ${id}
  `);
}

export function updateResume(db, candidateId, fileId) {
  return db.executeStatement(sql`UPDATE candidates SET resume_file_id = ${fileId} WHERE id = ${candidateId}`);
}

export function isResumeInUse(db, fileId) {
  return db.queryValue(sql`SELECT EXISTS (SELECT FROM candidates WHERE resume_file_id = ${fileId})`);
}

export function updateStage(db, candidateId, { stage, employeeId }) {
  const timeColumn = STAGE_TIME_COLUMNS[stage];
  return db.executeStatement(sql`
    UPDATE candidates
    SET stage = ${stage}, employee_id = ${employeeId}, stage_changed_at = business_now(),
      ${timeColumn} = coalesce(${timeColumn}, business_now())
    WHERE id = ${candidateId}
  `);
}

export function updateSession(db, candidateId, { tokenHash, expiresAt }) {
  return db.executeStatement(sql`
    UPDATE candidates SET session_token_hash = ${tokenHash}, session_expires_at = ${expiresAt} WHERE id = ${candidateId}
  `);
}
