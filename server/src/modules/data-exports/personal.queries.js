// `subject` is `{ employeeId, userId }`. `employeeId` can be null.
import sql from 'sql-template-tag';

export function findProfile(db, { employeeId, userId }) {
  return db.queryRow(sql`
    SELECT coalesce(employee.name, payee.legal_name, users.name) AS name, users.phone AS sign_in_phone, users.role,
      users.created_at AS joined_at, employee.phone, employee.address, employee.emergency_contact_name,
      employee.emergency_contact_phone, employee.job_title, employee.worker_type, employee.tax_city,
      employee.career_start_date,
      coalesce(employee.id_number_encrypted, payee.id_number_encrypted) AS id_number_encrypted,
      coalesce(employee.bank_account_encrypted, payee.bank_account_encrypted) AS bank_account_encrypted,
      coalesce(employee.bank_name, payee.bank_name) AS bank_name,
      coalesce(employee.alipay_account_encrypted, payee.alipay_account_encrypted) AS alipay_account_encrypted,
      (SELECT name FROM departments WHERE id = employee.department_id) AS department_name,
      (SELECT linked_at FROM wechat_links WHERE user_id = users.id) AS wechat_linked_at,
      (SELECT array_to_string(skill_tags, ', ') FROM pool_members WHERE user_id = users.id) AS skill_tags
    FROM users
    LEFT JOIN employees employee ON employee.id = ${employeeId}
    LEFT JOIN payee_profiles payee ON payee.user_id = users.id
    WHERE users.id = ${userId}
  `);
}

export function selectConsentHistory(db, { userId }) {
  return db.queryRows(sql`
    SELECT kind, granted_at, withdrawn_at FROM consents WHERE user_id = ${userId} ORDER BY granted_at
  `);
}

export function selectEmploymentPeriods(db, { employeeId }) {
  return db.queryRows(sql`
    SELECT hire_date AS from_date, exit_date AS to_date, exit_reason
    FROM employment_periods
    WHERE employee_id = ${employeeId}
    ORDER BY hire_date
  `);
}

export function selectPayRates(db, { employeeId }) {
  return db.queryRows(sql`
    SELECT effective_from AS from_date, pay_basis, base_salary AS amount
    FROM pay_rates
    WHERE employee_id = ${employeeId}
    ORDER BY effective_from
  `);
}

export function selectTaxDeductions(db, { employeeId }) {
  return db.queryRows(sql`
    SELECT category AS kind, monthly_amount, from_month, to_month
    FROM tax_deductions
    WHERE employee_id = ${employeeId}
    ORDER BY from_month
  `);
}

export function selectPublishedShifts(db, { employeeId }) {
  return db.queryRows(sql`
    SELECT assignment.date, template.name AS title
    FROM shift_assignments assignment
    JOIN shift_templates template ON template.id = assignment.template_id
    WHERE assignment.employee_id = ${employeeId} AND assignment.published
    ORDER BY assignment.date
  `);
}

/** Omits the names of the referred people. */
export function selectReferrals(db, { userId }) {
  return db.queryRows(sql`
    SELECT created_at, reward AS amount, reward_status = 'paid' AS is_paid,
      (SELECT title FROM positions WHERE id = position_id) AS job_title
    FROM referral_statuses
    WHERE referrer_user_id = ${userId}
    ORDER BY sequence_id
  `);
}

export function selectApplications(db, { employeeId }) {
  return db.queryRows(sql`
    SELECT applied_at AS created_at, introduction AS note,
      (SELECT title FROM positions WHERE id = position_id) AS job_title
    FROM candidates
    WHERE employee_id = ${employeeId}
    ORDER BY sequence_id
  `);
}

export function selectResumes(db, { employeeId }) {
  return db.queryRows(sql`
    SELECT id, name
    FROM files
    WHERE id IN (SELECT resume_file_id FROM candidates WHERE employee_id = ${employeeId})
    ORDER BY created_at
  `);
}
