import sql from 'sql-template-tag';

export function insertCompany(db, { name, taxId, address, legalRepresentative, language }) {
  return db.queryValue(sql`
    INSERT INTO companies (name, tax_id, address, legal_representative, language)
    VALUES (${name}, ${taxId}, ${address}, ${legalRepresentative}, ${language})
    RETURNING id
  `);
}

export function findCurrentCompany(db) {
  return db.queryRow(sql`
    SELECT id, name, tax_id, address, legal_representative, language, created_at
    FROM companies
    WHERE id = current_company_id()
  `);
}
