import sql, { empty } from 'sql-template-tag';
import { buildAnyMatchCondition, searchPartners, searchTable, searchUsers } from '../../db/search.js';
import { waitForAll } from '../../db/waitForAll.js';

export const EARNER_JOINS = sql`
  LEFT JOIN users ON users.id = fee.user_id
  LEFT JOIN employees employee ON employee.id = users.employee_id
  LEFT JOIN payee_profiles profile ON profile.user_id = fee.user_id
`;
export const EARNER_NAME = sql`coalesce(employee.name, profile.legal_name, users.name, users.phone)`;
const PAYEE_NAME = sql`coalesce(partner.name, ${EARNER_NAME})`;

async function buildSearchCondition(db, search) {
  const [userIds, partnerIds, feeIds] = await waitForAll([
    searchUsers(db, search),
    searchPartners(db, search),
    searchTable(db, 'service_fees', search),
  ]);
  return buildAnyMatchCondition({ 'fee.id': feeIds, 'fee.user_id': userIds, 'fee.partner_id': partnerIds });
}

/** Without `limit`, returns every fee that matches. */
export async function selectFees(db, { batchId, userId, month, isPayable, search, cursor, limit }) {
  return db.queryRows(sql`
    SELECT fee.*, ${PAYEE_NAME} AS payee_name
    FROM service_fee_statuses fee
    ${EARNER_JOINS}
    LEFT JOIN partners partner ON partner.id = fee.partner_id
    WHERE true
      ${batchId ? sql`AND fee.batch_id = ${batchId}` : empty}
      ${userId ? sql`AND fee.user_id = ${userId}` : empty}
      ${month ? sql`AND fee.month = ${month}` : empty}
      ${isPayable ? sql`AND fee.method <> 'payroll' AND fee.status IN ('unpaid', 'failed')` : empty}
      ${search ? sql`AND ${await buildSearchCondition(db, search)}` : empty}
      ${cursor ? sql`AND fee.sequence_id < ${cursor[0]}` : empty}
    ORDER BY fee.sequence_id DESC
    ${limit ? sql`LIMIT ${limit + 1}` : empty}
  `);
}

export function findFeeBatchId(db, feeId) {
  return db.queryValue(sql`SELECT batch_id FROM service_fees WHERE id = ${feeId}`);
}

export function selectBatchTotals(db, batchId) {
  return db.queryRow(sql`
    SELECT ${batchId}::uuid AS batch_id, min(title) AS title, count(*)::integer AS fee_count,
      coalesce(sum(gross), 0.00) AS gross,
      coalesce(sum(tax), 0.00) AS tax,
      coalesce(sum(gross) FILTER (WHERE method = 'payroll'), 0.00) AS payroll_amount,
      coalesce(sum(gross) FILTER (WHERE method <> 'payroll'), 0.00) AS invoiceable_amount,
      coalesce(sum(net) FILTER (WHERE method <> 'payroll'), 0.00) AS transfer_amount,
      count(*) FILTER (WHERE method <> 'payroll')::integer AS transfer_count,
      count(*) FILTER (WHERE method <> 'payroll' AND paid_at IS NULL)::integer AS unpaid_count
    FROM service_fee_statuses
    WHERE batch_id = ${batchId}
  `);
}

/** Returns each user's `employeeId`, and `isOnPayroll`: whether they are at work and payroll pays them in `month`. */
export function selectEarners(db, userIds, month) {
  return db.queryRows(sql`
    SELECT users.id AS user_id, employment.employee_id,
      (employment.status IN ('active', 'leaving') AND terms.payroll_treatment <> 'excluded') IS TRUE AS is_on_payroll
    FROM users
    LEFT JOIN payee_profiles profile ON profile.user_id = users.id
    -- A pool member who is hired has no link to the employee record until they accept the invitation.
    LEFT JOIN employees unlinked ON unlinked.id_number_hash = profile.id_number_hash AND unlinked.phone = users.phone
    LEFT JOIN employment_statuses employment ON employment.employee_id = coalesce(users.employee_id, unlinked.id)
    LEFT JOIN LATERAL (
      SELECT payroll_treatment
      FROM employment_terms
      WHERE employee_id = employment.employee_id AND from_month <= ${month}
      ORDER BY from_month DESC
      LIMIT 1
    ) terms ON true
    WHERE users.id = ANY (${userIds})
  `);
}

/** Returns the fees that did not exist yet. */
export function insertFees(db, { batchId, kind, title, month, fees }) {
  return db.queryRows(sql`
    INSERT INTO service_fees (batch_id, kind, title, month, id, method, user_id, employee_id, partner_id, gross)
    SELECT ${batchId}, ${kind}, ${title}, ${month}, input.*
    FROM json_to_recordset(${JSON.stringify(fees)}) AS input (
      id uuid, method text, "userId" uuid, "employeeId" uuid, "partnerId" uuid, gross numeric
    )
    ON CONFLICT (company_id, id) DO NOTHING
    RETURNING id, method, user_id, employee_id, partner_id, gross
  `);
}

export function deleteBatchFees(db, batchId) {
  return db.executeStatement(sql`DELETE FROM service_fees WHERE batch_id = ${batchId}`);
}
