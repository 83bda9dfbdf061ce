import sql, { empty } from 'sql-template-tag';
import { EARNER_JOINS, EARNER_NAME } from './serviceFees.queries.js';

// One person can have had several users, so the ID number identifies the taxpayer once it is known.
const TAXPAYER_KEY = sql`coalesce(employee.id_number_hash, profile.id_number_hash, fee.user_id::text)`;
const HAS_ATTEMPT = sql`EXISTS (SELECT FROM payment_attempts WHERE payment_id = fee.id)`;

/** Someone with an employee record is paid through a payee profile once they have left, or if only it has an account. */
export function selectUnattemptedFees(db, { batchId, feeIds }) {
  return db.queryRows(sql`
    SELECT fee.id, fee.gross, fee.user_id, users.employee_id, ${TAXPAYER_KEY} AS taxpayer_key,
      employee.id IS NULL OR (
        num_nonnulls(profile.alipay_account_encrypted, profile.bank_account_encrypted) > 0 AND (
          employment.status = 'left'
          OR num_nonnulls(employee.alipay_account_encrypted, employee.bank_account_encrypted) = 0
        )
      ) AS uses_payee_profile
    FROM service_fees fee
    ${EARNER_JOINS}
    LEFT JOIN employment_statuses employment ON employment.employee_id = employee.id
    WHERE fee.batch_id = ${batchId} AND fee.method = 'individual' AND NOT ${HAS_ATTEMPT}
      ${feeIds ? sql`AND fee.id = ANY (${feeIds})` : empty}
    ORDER BY fee.sequence_id
  `);
}

/** Returns one row per person, for the fees whose withholding is final. */
export function selectWithheldTotals(db, month, taxpayerKeys) {
  return db.queryRows(sql`
    SELECT ${TAXPAYER_KEY} AS taxpayer_key, min(${EARNER_NAME}) AS payee_name,
      min(CASE WHEN employee.id_number_hash IS NULL THEN profile.id_type ELSE employee.id_type END) AS id_type,
      min(coalesce(employee.id_number_encrypted, profile.id_number_encrypted)) AS id_number_encrypted,
      sum(fee.gross) AS gross, sum(fee.tax) AS tax, sum(fee.net) AS net,
      coalesce(sum(fee.net) FILTER (WHERE fee.paid_at IS NULL), 0.00) AS unpaid_amount
    FROM service_fee_statuses fee
    ${EARNER_JOINS}
    WHERE fee.month = ${month} AND fee.method = 'individual' AND ${HAS_ATTEMPT}
      ${taxpayerKeys ? sql`AND ${TAXPAYER_KEY} = ANY (${taxpayerKeys})` : empty}
    GROUP BY 1
    ORDER BY min(fee.sequence_id)
  `);
}

export function updateFeeTaxes(db, month, fees) {
  return db.executeStatement(sql`
    UPDATE service_fees fee
    SET month = ${month}, tax = input.tax
    FROM json_to_recordset(${JSON.stringify(fees)}) AS input (id uuid, tax numeric)
    WHERE fee.id = input.id AND (fee.month <> ${month} OR fee.tax <> input.tax)
  `);
}
