import sql from 'sql-template-tag';

export function insertFiles(db, files) {
  return db.executeStatement(sql`
    INSERT INTO files (
      id, name, media_type, byte_count, sha256, uploaded_by,
      is_attached, reader_roles, reader_user_ids, reader_employee_ids
    )
    SELECT * FROM json_to_recordset(${JSON.stringify(files)}) AS file (
      id uuid, name text, "mediaType" text, "byteCount" integer, sha256 text, "uploadedBy" uuid,
      "isAttached" boolean, roles text[], "userIds" uuid[], "employeeIds" uuid[]
    )
  `);
}

export function findFile(db, fileId) {
  return db.queryRow(sql`
    SELECT id, name, media_type, byte_count, sha256, uploaded_by, reader_roles, reader_user_ids, reader_employee_ids
    FROM files
    WHERE id = ${fileId}
  `);
}

export function appendFileReaders(db, fileIds, { roles, userIds, employeeIds }) {
  return db.executeStatement(sql`
    UPDATE files
    SET is_attached = true,
      reader_roles = reader_roles || ${roles}::text[],
      reader_user_ids = reader_user_ids || ${userIds}::uuid[],
      reader_employee_ids = reader_employee_ids || ${employeeIds}::uuid[]
    WHERE id = ANY (${fileIds})
  `);
}

export function deleteFileRows(db, fileIds) {
  return db.executeStatement(sql`DELETE FROM files WHERE id = ANY (${fileIds})`);
}

/** The lock makes a concurrent attachment either finish first or find no file. */
export async function lockUnattachedFileIds(db, { createdBefore, uploadedBy }) {
  const rows = await db.queryRows(sql`
    SELECT id
    FROM files
    WHERE NOT is_attached AND (created_at < ${createdBefore} OR uploaded_by = ${uploadedBy})
    FOR UPDATE
  `);
  return rows.map(row => row.id);
}
