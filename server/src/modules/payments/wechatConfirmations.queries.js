import sql from 'sql-template-tag';

export function updateAttemptConfirmation(db, attemptId, { packageInfo, codeEncrypted }) {
  return db.executeStatement(sql`
    UPDATE payment_attempts
    SET wechat_package_info = ${packageInfo}, confirmation_code_encrypted = ${codeEncrypted}
    WHERE id = ${attemptId}
  `);
}

export function findPayeeUser(db, paymentId) {
  return db.queryRow(sql`
    SELECT users.id, users.phone
    FROM payments payment
    JOIN users ON users.id = payment.user_id OR users.employee_id = payment.employee_id
    WHERE payment.id = ${paymentId} AND users.removed_at IS NULL
  `);
}

export function findConfirmation(db, attemptId) {
  return db.queryRow(sql`
    SELECT attempt.payment_id, attempt.state, attempt.amount, attempt.wechat_package_info AS package_info,
      payment.title, payment.status AS payment_status, company.name AS company_name
    FROM payment_attempts attempt
    JOIN payments payment ON payment.id = attempt.payment_id
    JOIN companies company ON company.id = payment.company_id
    WHERE attempt.id = ${attemptId}
  `);
}
