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

export function updateFileReaders(db, fileIds, { roles, userIds, employeeIds }) {
  return db.executeStatement(sql`
    UPDATE files
    SET reader_roles = ${roles}, reader_user_ids = ${userIds}, reader_employee_ids = ${employeeIds}
    WHERE id = ANY (${fileIds})
  `);
}
