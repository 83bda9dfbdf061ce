import sql, { empty } from 'sql-template-tag';
import { buildOpaqueIdArray } from '../../db/fragments.js';
import {
  buildAnyMatchCondition,
  buildEmployeeSearchFilter,
  buildPartnerIdQuery,
  buildUserIdQuery,
} from '../../db/search.js';

const PAYEE_JOINS = sql`
  LEFT JOIN employees employee ON employee.id = payment.employee_id
  LEFT JOIN partners partner ON partner.id = payment.partner_id
  LEFT JOIN users ON users.id = payment.user_id
  LEFT JOIN payee_profiles profile ON profile.user_id = payment.user_id
`;
const PAYEE_NAME = sql`coalesce(employee.name, partner.name, profile.legal_name, users.name, users.phone)`;
const PAYEE_ID = sql`coalesce(payment.employee_id, payment.user_id, payment.partner_id)`;
const PAYMENT_TERMS = sql`id uuid, amount numeric, "employeeId" uuid, "userId" uuid, "partnerId" uuid`;
const IS_PAYABLE = sql`(payment.status = 'failed' OR payment.channel IS NULL)`;
// Pending on a provider or a payee, as opposed to being sent now or belonging to a bank file.
const IS_WAITING = sql`
  payment.status = 'pending' AND payment.reason_code NOT IN ('awaiting_export', 'awaiting_bank_result')
`;

const PAYMENT_RECORDS = sql`
  SELECT payment.id, payment.batch_id, payment.title, ${PAYEE_NAME} AS payee_name, payment.employee_id,
    payment.user_id, payment.partner_id, payment.amount, payment.status, payment.channel IS NOT NULL AS is_started,
    payment.channel, payment.reason_code, payment.reason_detail, payment.paid_at,
    attempt.method, attempt.account_encrypted, attempt.bank_name, attempt.transfer_number, attempt.reference,
    attempt.confirmation_code_encrypted,
    (attempt.state = 'open' AND attempt.unanswered_send_count > 0) IS TRUE AS is_unresolved
  FROM payments payment
  ${PAYEE_JOINS}
  LEFT JOIN payment_attempts attempt ON attempt.payment_id = payment.id AND attempt.state IN ('open', 'succeeded')
`;

function buildBatchFilter({ batchId, paymentIds }) {
  return sql`payment.batch_id = ${batchId} ${paymentIds ? sql`AND payment.id = ANY (${paymentIds})` : empty}`;
}

function buildStatusFilter(status) {
  return status === 'waiting' ? IS_WAITING : sql`payment.status = ${status}`;
}

export function insertPayments(db, { batchId, title, payments }) {
  return db.executeStatement(sql`
    INSERT INTO payments (batch_id, title, id, amount, employee_id, user_id, partner_id)
    SELECT ${batchId}, ${title}, input.*
    FROM json_to_recordset(${JSON.stringify(payments)}) AS input (${PAYMENT_TERMS})
  `);
}

// A payment's terms are immutable, so the row is replaced. The attempts' foreign key includes the amount.
export function replacePaymentRows(db, payments) {
  return db.executeStatement(sql`
    WITH replaced AS (
      DELETE FROM payments payment
      USING json_to_recordset(${JSON.stringify(payments)}) AS input (${PAYMENT_TERMS})
      WHERE payment.id = input.id AND NOT EXISTS (SELECT FROM payment_attempts WHERE payment_id = input.id)
        AND (payment.amount, ${PAYEE_ID})
          <> (input.amount, coalesce(input."employeeId", input."userId", input."partnerId"))
      RETURNING batch_id, title, status, channel, reason_code, reason_detail, input.*
    )
    INSERT INTO payments (
      batch_id, title, status, channel, reason_code, reason_detail, id, amount, employee_id, user_id, partner_id
    )
    SELECT * FROM replaced
  `);
}

export function selectPaymentsByIds(db, paymentIds) {
  return db.queryRows(sql`${PAYMENT_RECORDS} WHERE payment.id = ANY (${paymentIds})`);
}

/** Matches the rows of `payments payment` by their payee. */
export async function buildPayeeSearchCondition(db, search) {
  // The last two queries run only for a batch that pays someone other than employees.
  return sql`(
    ${await buildEmployeeSearchFilter(db, sql`payment.employee_id`, search)}
    OR payment.employee_id IS NULL AND ${buildAnyMatchCondition({
      'payment.user_id': buildUserIdQuery(search),
      'payment.partner_id': buildPartnerIdQuery(search),
    })}
  )`;
}

export async function selectPaymentPage(db, { batchId, status, search, cursor, limit }) {
  const paymentIds = await db.queryValue(sql`
    SELECT ARRAY(
      SELECT id
      FROM payments payment
      WHERE batch_id = ${batchId}
        ${status ? sql`AND ${buildStatusFilter(status)}` : empty}
        ${search ? sql`AND ${await buildPayeeSearchCondition(db, search)}` : empty}
        ${cursor ? sql`AND id > ${cursor[0]}` : empty}
      ORDER BY id
      LIMIT ${limit + 1}
    )
  `);
  return db.prepared.queryRows(
    sql`${PAYMENT_RECORDS} WHERE payment.id = ANY (${buildOpaqueIdArray(paymentIds)}) ORDER BY payment.id`,
  );
}

/** Locks the payments that are unstarted or failed, and returns their IDs. */
export async function lockPayablePayments(db, filter) {
  const rows = await db.queryRows(sql`
    SELECT id FROM payments payment WHERE ${buildBatchFilter(filter)} AND ${IS_PAYABLE} FOR NO KEY UPDATE
  `);
  return rows.map(row => row.id);
}

/** Returns the payments that are unstarted or failed, with their payees' current accounts. */
export function selectPayablePayments(db, filter, wechatAppId) {
  return db.queryRows(sql`
    SELECT payment.id, payment.title, payment.amount, ${PAYEE_ID} AS payee_id, ${PAYEE_NAME} AS payee_name,
      coalesce(employee.alipay_account_encrypted, partner.alipay_account_encrypted, profile.alipay_account_encrypted)
        AS alipay_account_encrypted,
      coalesce(employee.bank_account_encrypted, partner.bank_account_encrypted, profile.bank_account_encrypted)
        AS bank_account_encrypted,
      coalesce(employee.bank_name, partner.bank_name, profile.bank_name) AS bank_name,
      link.open_id_encrypted
    FROM payments payment
    ${PAYEE_JOINS}
    LEFT JOIN users employee_user ON employee_user.employee_id = payment.employee_id AND employee_user.removed_at IS NULL
    LEFT JOIN wechat_links link ON link.user_id = coalesce(payment.user_id, employee_user.id) AND link.app_id = ${wechatAppId}
    WHERE ${buildBatchFilter(filter)} AND ${IS_PAYABLE}
    ORDER BY payment.id
  `);
}

export function selectWechatAmountsSince(db, instant) {
  return db.queryRows(sql`
    SELECT ${PAYEE_ID} AS payee_id, sum(payment.amount) AS amount
    FROM payment_attempts attempt
    JOIN payments payment ON payment.id = attempt.payment_id
    WHERE attempt.method = 'wechat' AND attempt.state <> 'closed' AND payment.status <> 'failed'
      AND coalesce(attempt.last_sent_at, attempt.created_at) >= ${instant}
    GROUP BY 1
  `);
}

export function selectBatchSummary(db, batchId) {
  return db.queryRow(sql`
    SELECT ${batchId}::uuid AS batch_id, min(title) AS title,
      get_batch_status(${batchId}) AS status,
      count(*)::integer AS payment_count,
      coalesce(sum(amount), 0.00) AS total_amount,
      count(*) FILTER (WHERE status = 'sent')::integer AS sent_count,
      coalesce(sum(amount) FILTER (WHERE status = 'sent'), 0.00) AS sent_amount,
      count(*) FILTER (WHERE status = 'pending')::integer AS pending_count,
      count(*) FILTER (WHERE status = 'failed')::integer AS failed_count,
      count(*) FILTER (WHERE ${IS_PAYABLE})::integer AS payable_count,
      coalesce(sum(amount) FILTER (WHERE ${IS_PAYABLE}), 0.00) AS payable_amount,
      count(*) FILTER (WHERE reason_code = 'awaiting_export')::integer AS unexported_count,
      coalesce(sum(amount) FILTER (WHERE reason_code = 'awaiting_export'), 0.00) AS unexported_amount,
      count(*) FILTER (WHERE status = 'pending' AND channel IS NOT NULL AND reason_code IS NULL)::integer AS sending_count,
      count(*) FILTER (WHERE ${IS_WAITING})::integer AS waiting_count,
      EXISTS (
        SELECT FROM payments attempted
        JOIN payment_attempts attempt ON attempt.payment_id = attempted.id
        WHERE attempted.batch_id = ${batchId} AND (attempt.method <> 'bank_file' OR attempt.bank_file_id IS NOT NULL)
      ) AS is_attempted
    FROM payments payment
    WHERE batch_id = ${batchId}
  `);
}

export function updatePaymentChannel(db, paymentIds, channel) {
  return db.executeStatement(sql`UPDATE payments SET channel = ${channel} WHERE id = ANY (${paymentIds})`);
}

/** Each update is `{ id, status, reasonCode?, reasonDetail?, paidAt? }`. Returns the updated payments. */
export function updatePaymentStatuses(db, updates) {
  return db.queryRows(sql`
    UPDATE payments payment
    SET status = input.status, reason_code = input."reasonCode", reason_detail = left(input."reasonDetail", 200),
      paid_at = CASE WHEN input.status = 'sent' THEN coalesce(input."paidAt", business_now()) END
    FROM json_to_recordset(${JSON.stringify(updates)}) AS input (
      id uuid, status text, "reasonCode" text, "reasonDetail" text, "paidAt" timestamptz
    )
    WHERE payment.id = input.id
    RETURNING payment.id, payment.status, payment.title, payment.amount, payment.employee_id, payment.user_id
  `);
}

export async function deleteBatch(db, batchId) {
  await db.executeStatement(sql`
    DELETE FROM payment_attempts WHERE payment_id IN (SELECT id FROM payments WHERE batch_id = ${batchId})
  `);
  await db.executeStatement(sql`DELETE FROM payments WHERE batch_id = ${batchId}`);
}
