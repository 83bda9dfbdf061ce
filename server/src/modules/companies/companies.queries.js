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

export function updateCurrentCompany(db, { name, taxId, address, legalRepresentative, language }) {
  return db.executeStatement(sql`
    UPDATE companies
    SET name = ${name}, tax_id = ${taxId}, address = ${address},
      legal_representative = ${legalRepresentative}, language = ${language}
    WHERE id = current_company_id()
  `);
}
