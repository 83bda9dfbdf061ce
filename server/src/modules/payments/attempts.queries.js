import sql from 'sql-template-tag';

const IS_ONLINE = sql`method IN ('alipay_account', 'bank_card', 'wechat')`;

/**
 * An attempt is queued if its payment already has an open attempt, and open otherwise.
 * Returns each `{ id, paymentId, method, state }`.
 */
export function insertAttempts(db, attempts) {
  return db.queryRows(sql`
    INSERT INTO payment_attempts (payment_id, method, payee_name, account_encrypted, bank_name, amount, state)
    SELECT input.*, CASE WHEN earlier.id IS NULL THEN 'open' ELSE 'queued' END
    FROM json_to_recordset(${JSON.stringify(attempts)}) AS input (
      "paymentId" uuid, method text, "payeeName" text, "accountEncrypted" text, "bankName" text, amount numeric
    )
    LEFT JOIN payment_attempts earlier ON earlier.payment_id = input."paymentId" AND earlier.state = 'open'
    RETURNING id, payment_id, method, state
  `);
}

export function markAttemptsDue(db, paymentIds) {
  return db.executeStatement(sql`
    UPDATE payment_attempts
    SET is_due = true, revision = revision + 1
    WHERE payment_id = ANY (${paymentIds}) AND state = 'open' AND ${IS_ONLINE}
  `);
}

/** Marks the attempts whose result may still change. A bank can return a transfer days after it succeeded. */
export function markUnresolvedAttemptsDue(db) {
  return db.executeStatement(sql`
    UPDATE payment_attempts SET is_due = true
    WHERE id = ANY (ARRAY(
      SELECT attempt.id
      FROM payment_attempts attempt
      JOIN payments payment ON payment.id = attempt.payment_id
      WHERE (${IS_ONLINE} AND state = 'open' AND (payment.status = 'pending' OR unanswered_send_count > 0))
        OR (
          method = 'bank_card' AND state = 'succeeded' AND last_sent_at > business_now() - interval '14 days'
          AND last_checked_at < business_now() - interval '6 hours'
        )
      FOR UPDATE OF attempt SKIP LOCKED
    ))
  `);
}

/** Takes up to `limit` due attempts, each with its payment and the destination of a queued retry. */
export async function claimDueAttempts(db, limit) {
  const claimedRows = await db.queryRows(sql`
    UPDATE payment_attempts SET is_due = false, last_checked_at = business_now()
    WHERE id = ANY (ARRAY(
      SELECT id FROM payment_attempts WHERE is_due ORDER BY last_checked_at NULLS FIRST LIMIT ${limit}
      FOR UPDATE SKIP LOCKED
    ))
    RETURNING id
  `);
  // A second statement, so that the payment and the retry are read after the attempt's lock was acquired.
  return db.queryRows(sql`
    SELECT attempt.id, attempt.payment_id, attempt.transfer_number, attempt.method, attempt.payee_name,
      attempt.account_encrypted, attempt.bank_name, attempt.amount, attempt.state, attempt.revision,
      attempt.last_checked_at, attempt.last_sent_at, attempt.unanswered_send_count, attempt.is_accepted,
      attempt.wechat_package_info, payment.title, payment.status AS payment_status, payment.reason_detail,
      payment.partner_id IS NOT NULL AS is_corporate,
      (
        SELECT json_build_object(
          'method', method, 'payeeName', payee_name, 'accountEncrypted', account_encrypted, 'bankName', bank_name
        )
        FROM payment_attempts queued
        WHERE queued.payment_id = attempt.payment_id AND queued.state = 'queued'
      ) AS queued_attempt
    FROM payment_attempts attempt
    JOIN payments payment ON payment.id = attempt.payment_id
    WHERE attempt.id = ANY (${claimedRows.map(row => row.id)}) AND attempt.state <> 'closed'
  `);
}

/** Locks the payment, which every change to its attempts requires, and returns the attempt's `{ state, revision }`. */
export async function lockAttempt(db, { id, paymentId }) {
  await db.executeStatement(sql`SELECT FROM payments WHERE id = ${paymentId} FOR NO KEY UPDATE`);
  return db.queryRow(sql`SELECT state, revision FROM payment_attempts WHERE id = ${id} FOR NO KEY UPDATE`);
}

/** Returns the changed columns, or undefined if the attempt has changed since it was read. */
export function updateAttemptBeforeSend(db, { id, revision }) {
  return db.queryRow(sql`
    UPDATE payment_attempts
    SET last_sent_at = business_now(), unanswered_send_count = unanswered_send_count + 1, revision = revision + 1
    WHERE id = ${id} AND revision = ${revision} AND state = 'open'
    RETURNING last_sent_at, unanswered_send_count, revision
  `);
}

export function updateAttempt(db, { id, state, unansweredSendCount, isAccepted, reference }) {
  return db.executeStatement(sql`
    UPDATE payment_attempts
    SET state = ${state}, unanswered_send_count = ${unansweredSendCount}, is_accepted = ${isAccepted},
      reference = coalesce(${reference}, reference), revision = revision + 1
    WHERE id = ${id}
  `);
}

export function updateAttemptStates(db, attemptIds, state, reference) {
  return db.executeStatement(sql`
    UPDATE payment_attempts
    SET state = ${state}, reference = ${reference}, revision = revision + 1
    WHERE id = ANY (${attemptIds})
  `);
}

export function selectOpenAttempts(db, paymentIds) {
  return db.queryRows(sql`
    SELECT id, payee_name, unanswered_send_count
    FROM payment_attempts
    WHERE payment_id = ANY (${paymentIds}) AND state = 'open'
  `);
}

export function deleteQueuedAttempt(db, paymentId) {
  return db.executeStatement(
    sql`DELETE FROM payment_attempts WHERE payment_id = ${paymentId} AND state = 'queued'`,
  );
}

/** Returns the opened attempt's `{ paymentId, method, state }`, or undefined if none was queued. */
export function openQueuedAttempt(db, paymentId) {
  return db.queryRow(sql`
    UPDATE payment_attempts SET state = 'open', is_due = ${IS_ONLINE}
    WHERE payment_id = ${paymentId} AND state = 'queued'
    RETURNING payment_id, method, state
  `);
}
