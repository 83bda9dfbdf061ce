import sql from 'sql-template-tag';

const SELECT_PARTNERS = sql`
  SELECT id, name, kind, tax_id, contact_name, contact_phone,
    bank_account_encrypted, bank_name, alipay_account_encrypted, coalesce(staff.headcount, 0) AS headcount
  FROM partners
  LEFT JOIN (
    SELECT partner_id, count(*)::integer AS headcount
    FROM employees
    JOIN employment_statuses ON employee_id = employees.id
    WHERE partner_id IS NOT NULL AND status IN ('active', 'leaving')
    GROUP BY partner_id
  ) staff ON staff.partner_id = partners.id
`;

export function selectPartners(db) {
  return db.queryRows(sql`${SELECT_PARTNERS} ORDER BY kind, name`);
}

export function findPartner(db, partnerId) {
  return db.queryRow(sql`${SELECT_PARTNERS} WHERE id = ${partnerId}`);
}

export function findPartnerIdByName(db, name) {
  return db.queryValue(sql`SELECT id FROM partners WHERE name = ${name}`);
}

export function upsertPartner(db, partner) {
  return db.executeStatement(sql`
    INSERT INTO partners (
      id, name, kind, tax_id, contact_name, contact_phone,
      bank_account_encrypted, bank_name, alipay_account_encrypted
    )
    VALUES (
      ${partner.id}, ${partner.name}, ${partner.kind}, ${partner.taxId}, ${partner.contactName},
      ${partner.contactPhone}, ${partner.bankAccountEncrypted}, ${partner.bankName}, ${partner.alipayAccountEncrypted}
    )
    ON CONFLICT (company_id, id) DO UPDATE
    SET name = excluded.name, kind = excluded.kind, tax_id = excluded.tax_id, contact_name = excluded.contact_name,
      contact_phone = excluded.contact_phone, bank_account_encrypted = excluded.bank_account_encrypted,
      bank_name = excluded.bank_name, alipay_account_encrypted = excluded.alipay_account_encrypted
  `);
}

export function deletePartnerRow(db, partnerId) {
  return db.executeStatement(sql`DELETE FROM partners WHERE id = ${partnerId}`);
}
