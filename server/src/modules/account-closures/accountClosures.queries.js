import sql from 'sql-template-tag';

const HAS_ACCOUNT = sql`num_nonnulls(bank_account_encrypted, alipay_account_encrypted) > 0`;

export function findClosureConditions(db, { userId, employeeId }) {
  return db.queryRow(sql`
    SELECT
      EXISTS (SELECT FROM users WHERE removed_at IS NULL AND id <> ${userId})
        OR EXISTS (SELECT FROM employment_statuses WHERE status <> 'left' AND employee_id IS DISTINCT FROM ${employeeId})
        OR EXISTS (SELECT FROM exit_statuses WHERE stage <> 'complete')
        OR EXISTS (SELECT FROM payments WHERE status <> 'sent') AS is_company_in_use,
      EXISTS (SELECT FROM wechat_links WHERE user_id = ${userId}) AS has_wechat_link,
      EXISTS (SELECT FROM payments WHERE user_id = ${userId} AND status <> 'sent') AS has_unsent_fee,
      EXISTS (SELECT FROM employees WHERE id = ${employeeId} AND ${HAS_ACCOUNT}) AS has_employee_account,
      EXISTS (SELECT FROM payee_profiles WHERE user_id = ${userId} AND ${HAS_ACCOUNT}) AS has_payee_account
  `);
}

export function insertClosure(db, { userId, employeeId }) {
  return db.executeStatement(sql`
    INSERT INTO account_closures (user_id, employee_id, review_date) VALUES (${userId}, ${employeeId}, business_today())
  `);
}

/** An employee who has a user again keeps their record, so their earlier closure covers only the earlier user. */
export function detachReturnedEmployees(db) {
  return db.executeStatement(sql`
    UPDATE account_closures
    SET employee_id = NULL
    WHERE employee_id IN (SELECT employee_id FROM users WHERE removed_at IS NULL)
  `);
}

export function selectDueClosures(db) {
  return db.queryRows(
    sql`SELECT user_id, employee_id FROM account_closures WHERE review_date <= business_today()`,
  );
}

/** Deletes each closure whose `reviewDate` is null, because nothing is left to erase. */
export function updateReviewDates(db, reviews) {
  return db.executeStatement(sql`
    WITH review AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(reviews)}) AS review ("userId" uuid, "reviewDate" date)
    ), finished AS (
      DELETE FROM account_closures WHERE user_id IN (SELECT "userId" FROM review WHERE "reviewDate" IS NULL)
    )
    UPDATE account_closures
    SET review_date = "reviewDate"
    FROM review
    WHERE user_id = "userId" AND "reviewDate" IS NOT NULL
  `);
}

/** Stops a company without users from collecting data, and starts the retention period of its candidates. */
export function deactivateCompany(db) {
  return db.executeStatement(sql`
    WITH deleted_invitations AS (
      DELETE FROM invitations
    ), deleted_referral_codes AS (
      DELETE FROM referral_codes
    ), deleted_merchant_accounts AS (
      DELETE FROM merchant_accounts
    ), closed_positions AS (
      UPDATE positions SET status = 'closed'
    )
    UPDATE candidates
    SET stage = 'rejected', stage_changed_at = business_now(), rejected_at = coalesce(rejected_at, business_now())
    WHERE stage NOT IN ('hired', 'rejected')
  `);
}
