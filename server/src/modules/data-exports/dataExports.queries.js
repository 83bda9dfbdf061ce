import { EXPORT_RETENTION_DAYS } from '@lingban/domain/privacy/retention';
import sql, { empty } from 'sql-template-tag';

const EXPIRES_AT = sql`export.updated_at + make_interval(days => ${EXPORT_RETENTION_DAYS})`;

// A job whose server stopped cannot record its failure, so an export without recent progress counts as failed.
const STATUS = sql`
  CASE
    WHEN export.status = 'running' AND export.updated_at < business_now() - interval '10 minutes' THEN 'failed'
    ELSE export.status
  END
`;

const SELECT_EXPORTS = sql`
  SELECT export.id, export.sequence_id, export.kind, export.requested_by, export.employee_id, export.user_id,
    export.from_date AS "from", export.to_date AS "to", export.language, ${STATUS} AS status,
    export.progress_percent, export.created_at, ${EXPIRES_AT} AS expires_at,
    export.file_id, files.name AS file_name, files.sha256
  FROM data_exports export
  LEFT JOIN files ON files.id = export.file_id
  WHERE ${EXPIRES_AT} > business_now()
`;

function buildOwnerCondition({ kind, employeeId, userId }) {
  return kind === 'evidence'
    ? sql`export.kind = 'evidence' AND (export.employee_id = ${employeeId} OR export.user_id = ${userId})`
    : sql`export.kind = 'personal' AND export.user_id = ${userId}
        AND export.employee_id IS NOT DISTINCT FROM ${employeeId}`;
}

/** Includes a removed user, because a dispute often follows the closing of an account. */
export function findLatestUser(db, { employeeId, userId }) {
  return db.queryRow(sql`
    SELECT id AS user_id, employee_id
    FROM users
    WHERE employee_id = ${employeeId} OR id = ${userId}
    ORDER BY removed_at DESC NULLS FIRST
    LIMIT 1
  `);
}

export function findExport(db, exportId) {
  return db.queryRow(sql`${SELECT_EXPORTS} AND export.id = ${exportId}`);
}

export function lockExport(db, exportId) {
  return db.queryRow(sql`${SELECT_EXPORTS} AND export.id = ${exportId} FOR UPDATE OF export`);
}

export function findRunningExport(db, { from, to, ...owner }) {
  return db.queryRow(sql`
    ${SELECT_EXPORTS} AND ${buildOwnerCondition(owner)} AND ${STATUS} = 'running'
      AND export.from_date IS NOT DISTINCT FROM ${from} AND export.to_date IS NOT DISTINCT FROM ${to}
  `);
}

export function selectExportPage(db, { cursor, limit, ...owner }) {
  return db.queryRows(sql`
    ${SELECT_EXPORTS} AND ${buildOwnerCondition(owner)}
      ${cursor ? sql`AND export.sequence_id < ${cursor[0]}` : empty}
    ORDER BY export.sequence_id DESC
    LIMIT ${limit + 1}
  `);
}

export function insertExport(db, { kind, requestedBy, employeeId, userId, from, to, language }) {
  return db.queryValue(sql`
    INSERT INTO data_exports (kind, requested_by, employee_id, user_id, from_date, to_date, language)
    VALUES (${kind}, ${requestedBy}, ${employeeId}, ${userId}, ${from}, ${to}, ${language})
    RETURNING id
  `);
}

/** Leaves a ready export unchanged. */
export function updateExportStatus(db, exportId, { status, progressPercent = 0, fileId = null }) {
  return db.executeStatement(sql`
    UPDATE data_exports
    SET status = ${status}, progress_percent = ${progressPercent}, file_id = ${fileId}, updated_at = business_now()
    WHERE id = ${exportId} AND status <> 'ready'
  `);
}

export function deleteExpiredExportRows(db) {
  return db.queryRows(
    sql`DELETE FROM data_exports export WHERE ${EXPIRES_AT} <= business_now() RETURNING file_id`,
  );
}

export function deletePersonalExportRows(db, userId) {
  return db.queryRows(
    sql`DELETE FROM data_exports WHERE kind = 'personal' AND user_id = ${userId} RETURNING file_id`,
  );
}

export function findExportNames(db, exportId) {
  return db.queryRow(sql`
    SELECT
      coalesce(
        (SELECT name FROM employees WHERE id = export.employee_id),
        (SELECT name FROM user_names WHERE user_id = export.user_id)
      ) AS name,
      (SELECT name FROM user_names WHERE user_id = export.requested_by) AS requester_name
    FROM data_exports export
    WHERE export.id = ${exportId}
  `);
}
