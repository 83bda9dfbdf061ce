import sql from 'sql-template-tag';

export function findPayeeProfile(db, userId) {
  return db.queryRow(sql`
    SELECT legal_name, id_type, id_number_encrypted, bank_account_encrypted, bank_name, alipay_account_encrypted
    FROM payee_profiles
    WHERE user_id = ${userId}
  `);
}

export function upsertPayeeProfile(db, userId, profile) {
  return db.executeStatement(sql`
    INSERT INTO payee_profiles (
      user_id, legal_name, id_type, id_number_encrypted, id_number_hash,
      bank_account_encrypted, bank_name, alipay_account_encrypted
    )
    VALUES (
      ${userId}, ${profile.legalName}, ${profile.idType}, ${profile.idNumberEncrypted}, ${profile.idNumberHash},
      ${profile.bankAccountEncrypted}, ${profile.bankName}, ${profile.alipayAccountEncrypted}
    )
    ON CONFLICT (company_id, user_id) DO UPDATE
    SET legal_name = excluded.legal_name, id_type = excluded.id_type,
      id_number_encrypted = excluded.id_number_encrypted, id_number_hash = excluded.id_number_hash,
      bank_account_encrypted = excluded.bank_account_encrypted, bank_name = excluded.bank_name,
      alipay_account_encrypted = excluded.alipay_account_encrypted
  `);
}
