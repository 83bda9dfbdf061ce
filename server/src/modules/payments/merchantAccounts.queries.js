import sql from 'sql-template-tag';

export function selectMerchantAccounts(db) {
  return db.queryRows(sql`
    SELECT provider, settings, secrets_encrypted, revision, is_verified, connection_status,
      connection_reason_code AS reason_code, connection_reason_detail AS reason_detail
    FROM merchant_accounts
  `);
}

export function upsertMerchantAccount(db, { provider, settings, secretsEncrypted, isVerified }) {
  return db.executeStatement(sql`
    INSERT INTO merchant_accounts (provider, settings, secrets_encrypted, is_verified)
    VALUES (${provider}, ${settings}, ${secretsEncrypted}, ${isVerified})
    ON CONFLICT (company_id, provider) DO UPDATE
    SET settings = excluded.settings, secrets_encrypted = excluded.secrets_encrypted,
      is_verified = excluded.is_verified, revision = merchant_accounts.revision + 1
  `);
}

export function deleteMerchantAccount(db, provider) {
  return db.executeStatement(sql`DELETE FROM merchant_accounts WHERE provider = ${provider}`);
}

export function resetConnectionStatus(db, provider) {
  return db.executeStatement(sql`
    UPDATE merchant_accounts
    SET connection_status = 'testing', connection_reason_code = NULL, connection_reason_detail = NULL
    WHERE provider = ${provider}
  `);
}

export function updateConnectionStatus(db, { provider, revision }, { status, reasonCode, reasonDetail }) {
  return db.executeStatement(sql`
    UPDATE merchant_accounts
    SET connection_status = ${status}, connection_reason_code = ${reasonCode},
      connection_reason_detail = ${reasonDetail}, is_verified = is_verified OR ${status === 'connected'}
    WHERE provider = ${provider} AND revision = ${revision}
  `);
}

export function countUnresolvedAttempts(db, methods) {
  return db.queryValue(sql`
    SELECT count(*)::integer
    FROM payment_attempts attempt
    JOIN payments payment ON payment.id = attempt.payment_id
    WHERE attempt.method = ANY (${methods}) AND attempt.state IN ('open', 'queued')
      AND (payment.status = 'pending' OR attempt.unanswered_send_count > 0)
  `);
}
