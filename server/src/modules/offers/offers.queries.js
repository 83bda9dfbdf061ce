import sql from 'sql-template-tag';

/** Omits an attendance rule that has been deleted since the offer was sent. */
export function findOffer(db, candidateId) {
  return db.queryRow(sql`
    SELECT offers.id, worker_type, pay_basis, base_salary, hire_date, tax_city, status, sent_at, responded_at,
      partner_id, partners.name AS partner_name, rules.id AS attendance_rule_id, rules.name AS attendance_rule_name
    FROM offers
    LEFT JOIN partners ON partners.id = offers.partner_id
    LEFT JOIN attendance_rules rules ON rules.id = offers.attendance_rule_id AND NOT rules.is_archived
    WHERE candidate_id = ${candidateId}
  `);
}

export function insertOffer(db, candidateId, offer) {
  const { workerType, payBasis, baseSalary, hireDate, taxCity, partnerId, attendanceRuleId } = offer;
  return db.executeStatement(sql`
    INSERT INTO offers (
      candidate_id, worker_type, pay_basis, base_salary, hire_date, tax_city, partner_id, attendance_rule_id
    )
    VALUES (
      ${candidateId}, ${workerType}, ${payBasis}, ${baseSalary}, ${hireDate}, ${taxCity}, ${partnerId},
      ${attendanceRuleId}
    )
  `);
}

export function deleteOffer(db, candidateId) {
  return db.executeStatement(sql`DELETE FROM offers WHERE candidate_id = ${candidateId}`);
}

export function updateOfferStatus(db, offerId, status) {
  return db.executeStatement(
    sql`UPDATE offers SET status = ${status}, responded_at = business_now() WHERE id = ${offerId}`,
  );
}

export function findOnboardingDetails(db, candidateId) {
  return db.queryRow(sql`
    SELECT fields_encrypted, id_number_consented_at, bank_account_consented_at
    FROM onboarding_details
    WHERE candidate_id = ${candidateId}
  `);
}

export function upsertOnboardingDetails(db, candidateId, { fieldsEncrypted, idNumberHash, hasBankAccount }) {
  return db.executeStatement(sql`
    INSERT INTO onboarding_details (
      candidate_id, fields_encrypted, id_number_hash, id_number_consented_at, bank_account_consented_at
    )
    VALUES (
      ${candidateId}, ${fieldsEncrypted}, ${idNumberHash}, business_now(),
      CASE WHEN ${hasBankAccount} THEN business_now() END
    )
    ON CONFLICT (company_id, candidate_id) DO UPDATE
    SET fields_encrypted = excluded.fields_encrypted, id_number_hash = excluded.id_number_hash,
      id_number_consented_at = excluded.id_number_consented_at,
      bank_account_consented_at = excluded.bank_account_consented_at
  `);
}

export function clearOnboardingFields(db, candidateId) {
  return db.executeStatement(sql`
    UPDATE onboarding_details SET fields_encrypted = NULL, id_number_hash = NULL WHERE candidate_id = ${candidateId}
  `);
}

export function deleteOnboardingDetails(db, candidateId) {
  return db.executeStatement(sql`DELETE FROM onboarding_details WHERE candidate_id = ${candidateId}`);
}
