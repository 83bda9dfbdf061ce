// `people` is `{ employeeIds, userIds }`. Every statement can be repeated without further effect.
import sql from 'sql-template-tag';

const CONTACT_AUDIT_FIELDS = [
  'phone',
  'address',
  'emergencyContactName',
  'emergencyContactPhone',
  'bankAccount',
  'bankName',
  'alipayAccount',
];
const NAME_AUDIT_FIELDS = ['payeeName', 'workerName', 'referrerName'];

function buildOwnerCondition({ employeeIds, userIds }) {
  return sql`(employee_id = ANY (${employeeIds}) OR employee_id IS NULL AND user_id = ANY (${userIds}))`;
}

function buildAuditCondition({ employeeIds, userIds }) {
  return sql`(employee_id = ANY (${employeeIds}) OR record_id = ANY (${userIds}))`;
}

// An employee can have earlier users, which were removed when the phone number changed.
function buildRemovedUserCondition({ employeeIds, userIds }) {
  return sql`(removed_at IS NOT NULL AND (id = ANY (${userIds}) OR employee_id = ANY (${employeeIds})))`;
}

/** Lets the rest of the transaction erase immutable records: see the migration that defines is_erasure_enabled. */
export function enableErasure(db) {
  return db.executeStatement(sql`SELECT set_config('app.erasure', 'on', true)`);
}

/** Erases what only serves the use of the app. `fallbackName` replaces a missing name. */
export function clearAccount(db, { userId, employeeId, phone, fallbackName }) {
  return db.executeStatement(sql`
    WITH deleted_notifications AS (
      DELETE FROM notifications WHERE user_id = ${userId}
    ), deleted_invitations AS (
      DELETE FROM invitations WHERE phone = ${phone} OR employee_id = ${employeeId}
    ), deleted_sessions AS (
      DELETE FROM sessions WHERE phone = ${phone} AND company_id IS NULL
    ), deleted_link_requests AS (
      DELETE FROM wechat_link_requests WHERE user_id = ${userId}
    ), deleted_links AS (
      DELETE FROM wechat_links WHERE user_id = ${userId}
    ), withdrawn_consents AS (
      UPDATE consents SET withdrawn_at = business_now() WHERE user_id = ${userId} AND withdrawn_at IS NULL
    ), cleared_pool_member AS (
      UPDATE pool_members SET status = 'left', search_keys = '', skill_tags = '{}' WHERE user_id = ${userId}
    )
    UPDATE users
    SET phone = '', name = coalesce(name, ${fallbackName}), dashboard_layout = NULL
    WHERE ${buildRemovedUserCondition({ employeeIds: [employeeId], userIds: [userId] })}
  `);
}

export function clearPayoutAccounts(db, { employeeIds, userIds }) {
  return db.executeStatement(sql`
    WITH cleared_employees AS (
      UPDATE employees SET bank_account_encrypted = NULL, bank_name = NULL, alipay_account_encrypted = NULL
      WHERE id = ANY (${employeeIds})
    ), cleared_profiles AS (
      UPDATE payee_profiles SET bank_account_encrypted = NULL, bank_name = NULL, alipay_account_encrypted = NULL
      WHERE user_id = ANY (${userIds})
    ), deleted_link_requests AS (
      DELETE FROM wechat_link_requests WHERE user_id = ANY (${userIds})
    )
    DELETE FROM wechat_links WHERE user_id = ANY (${userIds})
  `);
}

/** A profile with a payment is part of the tax records, and stays. */
export function deleteUnpaidPayeeProfile(db, userId) {
  return db.executeStatement(sql`
    DELETE FROM payee_profiles WHERE user_id = ${userId} AND NOT EXISTS (SELECT FROM payments WHERE user_id = ${userId})
  `);
}

export function clearContactDetails(db, people) {
  return db.executeStatement(sql`
    WITH cleared_entries AS (
      UPDATE audit_entries SET changes = changes - ${CONTACT_AUDIT_FIELDS}::text[]
      WHERE ${buildAuditCondition(people)} AND changes ?| ${CONTACT_AUDIT_FIELDS}::text[]
    )
    UPDATE employees
    SET phone = NULL, address = NULL, emergency_contact_name = NULL, emergency_contact_phone = NULL
    WHERE id = ANY (${people.employeeIds})
  `);
}

/** Returns the IDs of the files to delete. A scan that is also filed for another person stays. */
export function deleteDocuments(db, people) {
  return db.queryValue(sql`
    WITH deleted AS (
      DELETE FROM documents WHERE ${buildOwnerCondition(people)}
      RETURNING id, original_file_id, signature_file_id, signed_file_id
    ), deleted_confirmations AS (
      DELETE FROM probation_confirmations WHERE document_id IN (SELECT id FROM deleted)
    ), closed_exits AS (
      -- Without its certificate, a finished exit would be pending again.
      UPDATE exits SET is_closed = true WHERE certificate_id IN (SELECT id FROM deleted)
    )
    SELECT ARRAY(
      SELECT unnest(array_remove(ARRAY[original_file_id, signature_file_id, signed_file_id], NULL)) FROM deleted
      EXCEPT
      SELECT signed_file_id FROM documents WHERE id NOT IN (SELECT id FROM deleted)
    )
  `);
}

/** Keeps each day's minutes: payroll recalculates approved months from them. */
export function deleteAttendanceRecords(db, people) {
  return db.executeStatement(sql`
    WITH deleted_requests AS (
      DELETE FROM attendance_requests WHERE employee_id = ANY (${people.employeeIds})
    ), cleared_entries AS (
      UPDATE audit_entries SET record_name = NULL, changes = '{}'
      WHERE employee_id = ANY (${people.employeeIds}) AND record_type = 'attendance_request'
    ), cleared_days AS (
      UPDATE attendance_days SET first_in_at = NULL, last_out_at = NULL WHERE employee_id = ANY (${people.employeeIds})
    ), cleared_inspections AS (
      UPDATE gig_inspections SET lat = NULL, lng = NULL WHERE inspector_id = ANY (${people.userIds})
    )
    DELETE FROM clock_events
    WHERE gig_task_id IS NULL AND employee_id = ANY (${people.employeeIds})
      OR gig_task_id IS NOT NULL AND ${buildOwnerCondition(people)}
  `);
}

/** Returns the IDs of the files to delete. The final SELECT reads the rows as they were before the updates. */
export function clearGigRecords(db, { userIds }) {
  return db.queryValue(sql`
    WITH cleared_assignments AS (
      UPDATE gig_assignments
      SET proof_file_ids = '{}', earlier_file_ids = '{}', proof_note = NULL, rejection_reason = NULL
      WHERE worker_id = ANY (${userIds})
    ), cleared_inspections AS (
      UPDATE gig_inspections SET photo_file_ids = '{}', notes = NULL WHERE worker_id = ANY (${userIds})
    )
    SELECT ARRAY(
      SELECT unnest(proof_file_ids || earlier_file_ids) FROM gig_assignments WHERE worker_id = ANY (${userIds})
      UNION
      SELECT unnest(photo_file_ids) FROM gig_inspections WHERE worker_id = ANY (${userIds})
    )
  `);
}

/** Keeps the amounts, because the company's totals consist of them. */
export function clearPayRecords(db, people) {
  const { employeeIds, userIds } = people;
  return db.executeStatement(sql`
    WITH deleted_profiles AS (
      DELETE FROM payee_profiles WHERE user_id = ANY (${userIds})
    ), deleted_deductions AS (
      DELETE FROM tax_deductions WHERE employee_id = ANY (${employeeIds})
    ), deleted_questions AS (
      DELETE FROM payslip_questions
      WHERE pay_line_id IN (SELECT id FROM pay_lines WHERE employee_id = ANY (${employeeIds}))
    ), cleared_attempts AS (
      UPDATE payment_attempts SET account_encrypted = NULL, bank_name = NULL, reference = NULL
      WHERE state IN ('succeeded', 'closed')
        AND payment_id IN (SELECT id FROM payments WHERE ${buildOwnerCondition(people)})
    ), cleared_entries AS (
      UPDATE audit_entries SET changes = changes - 'idNumber' WHERE ${buildAuditCondition(people)} AND changes ? 'idNumber'
    )
    UPDATE employees SET id_number_encrypted = NULL, id_number_hash = NULL, career_start_date = NULL
    WHERE id = ANY (${employeeIds})
  `);
}

export function replaceNames(db, people, { name, namePinyin, nameInitials }) {
  const { employeeIds, userIds } = people;
  return db.executeStatement(sql`
    WITH renamed_employees AS (
      UPDATE employees SET name = ${name}, name_pinyin = ${namePinyin}, name_initials = ${nameInitials}, job_title = NULL
      WHERE id = ANY (${employeeIds})
    ), renamed_users AS (
      UPDATE users SET name = ${name} WHERE ${buildRemovedUserCondition(people)}
    ), renamed_lines AS (
      UPDATE pay_lines SET employee_name = ${name}, name_pinyin = ${namePinyin} WHERE employee_id = ANY (${employeeIds})
    ), renamed_attempts AS (
      UPDATE payment_attempts SET payee_name = ${name}
      WHERE payment_id IN (SELECT id FROM payments WHERE ${buildOwnerCondition(people)})
    ), cleared_referrals AS (
      UPDATE referrals SET phone_hash = id WHERE user_id = ANY (${userIds})
    )
    DELETE FROM consents WHERE user_id = ANY (${userIds})
  `);
}

/** Call it before replaceNames: an entry about a shared record is linked to the person only by their name. */
export function clearAuditEntries(db, people) {
  const { employeeIds, userIds } = people;
  return db.executeStatement(sql`
    WITH own_payments AS (
      SELECT id, batch_id FROM payments WHERE ${buildOwnerCondition(people)}
    ), names AS (
      SELECT name FROM employees WHERE id = ANY (${employeeIds})
      UNION SELECT name FROM users WHERE id = ANY (${userIds})
      UNION SELECT payee_name FROM payment_attempts WHERE payment_id IN (SELECT id FROM own_payments)
    ), shared_records AS (
      SELECT batch_id AS id FROM own_payments
      UNION SELECT task_id FROM gig_assignments WHERE worker_id = ANY (${userIds})
      UNION SELECT id FROM referrals WHERE referrer_user_id = ANY (${userIds})
    ), own_entries AS (
      UPDATE audit_entries SET record_name = NULL, changes = '{}'
      WHERE ${buildAuditCondition(people)}
        OR record_type IN ('invitation', 'referral') AND employee_id IS NULL AND record_name IN (SELECT name FROM names)
      RETURNING id
    )
    UPDATE audit_entries SET changes = changes - ${NAME_AUDIT_FIELDS}::text[]
    WHERE record_id IN (SELECT id FROM shared_records) AND id NOT IN (SELECT id FROM own_entries)
      AND EXISTS (
        SELECT FROM unnest(${NAME_AUDIT_FIELDS}::text[]) field WHERE changes -> field ->> 'to' IN (SELECT name FROM names)
      )
  `);
}
