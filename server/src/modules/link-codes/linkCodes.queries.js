import sql from 'sql-template-tag';

export function insertLinkCodes(db, codeHashes, recordIds) {
  return db.executeStatement(sql`
    INSERT INTO link_codes (code_hash, record_id)
    SELECT * FROM unnest(${codeHashes}::text[], ${recordIds}::uuid[])
  `);
}

export function findLinkCode(db, codeHash) {
  return db.queryRow(sql`SELECT company_id, record_id FROM link_codes WHERE code_hash = ${codeHash}`);
}
