import sql, { empty } from 'sql-template-tag';
import { buildEmployeeLookupFilter } from '../../db/search.js';

// Before the hire date, the rate that starts on the hire date is the current one.
const SELECT_EMPLOYEES = sql`
  SELECT employees.id, employees.company_id, employees.name, employees.name_pinyin, employees.job_title, employees.phone,
    employees.department_id, departments.name AS department_name,
    employees.partner_id, partners.name AS partner_name,
    employees.worker_type, employees.payroll_treatment, employees.tax_city, employees.career_start_date,
    employees.address, employees.emergency_contact_name, employees.emergency_contact_phone,
    employees.id_type, employees.id_number_encrypted,
    employees.bank_account_encrypted, employees.bank_name, employees.alipay_account_encrypted,
    employment.status, employment.hire_date, employment.exit_date, employment.exit_reason,
    employment.is_arrival_confirmed, pay_rate.pay_basis, pay_rate.base_salary,
    pay_rate.effective_from AS pay_rate_effective_from, rule_assignment.attendance_rule_id,
    (SELECT count(*) > 0 FROM users WHERE employee_id = employees.id AND removed_at IS NULL) AS has_user
  FROM employees
  JOIN employment_statuses employment ON employment.employee_id = employees.id
  LEFT JOIN departments ON departments.id = employees.department_id
  LEFT JOIN partners ON partners.id = employees.partner_id
  LEFT JOIN LATERAL (
    SELECT effective_from, pay_basis, base_salary
    FROM pay_rates
    WHERE employee_id = employees.id AND effective_from <= greatest(business_today(), employment.hire_date)
    ORDER BY effective_from DESC
    LIMIT 1
  ) pay_rate ON true
  LEFT JOIN LATERAL (
    SELECT attendance_rule_id
    FROM attendance_rule_assignments
    WHERE employee_id = employees.id
    ORDER BY effective_from DESC
    LIMIT 1
  ) rule_assignment ON true
`;

export function selectEmployeesByIds(db, employeeIds) {
  return db.queryRows(sql`${SELECT_EMPLOYEES} WHERE employees.id = ANY (${employeeIds})`);
}

// PostgreSQL estimates every computed status as rare. For the common ones, a scalar subquery makes it read in
// name order and stop at the end of the page.
function buildStatusCondition(status) {
  const rowStatus = sql`(SELECT status FROM employment_statuses WHERE employee_id = employees.id)`;
  switch (status) {
    case 'current':
      return sql`AND ${rowStatus} <> 'left'`;
    case 'active':
      return sql`AND ${rowStatus} NOT IN ('onboarding', 'leaving', 'left')`;
    default:
      return sql`AND id IN (SELECT employee_id FROM employment_statuses WHERE status = ${status})`;
  }
}

async function buildFilterConditions(db, { search, workerType, status, departmentIds, partnerId }) {
  return sql`true
    AND ${await buildEmployeeLookupFilter(db, search)}
    ${workerType ? sql`AND worker_type = ${workerType}` : empty}
    ${departmentIds ? sql`AND department_id = ANY (${departmentIds})` : empty}
    ${partnerId ? sql`AND partner_id = ${partnerId}` : empty}
    ${status ? buildStatusCondition(status) : empty}
  `;
}

export async function selectEmployeeKeyPage(db, { cursor, limit, ...filters }) {
  return db.queryRows(sql`
    SELECT name_pinyin, id
    FROM employees
    WHERE ${await buildFilterConditions(db, filters)}
      ${cursor ? sql`AND (name_pinyin, id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY name_pinyin, id
    LIMIT ${limit + 1}
  `);
}

// Planning the joins takes longer than running them for one page, so they are a prepared statement of their own.
export function selectSortedEmployees(db, employeeIds) {
  return db.prepared.queryRows(
    sql`${SELECT_EMPLOYEES} WHERE employees.id = ANY (${employeeIds}) ORDER BY name_pinyin, employees.id`,
  );
}

export function selectAllEmployees(db) {
  return db.queryRows(sql`${SELECT_EMPLOYEES} ORDER BY employees.name_pinyin, employees.id`);
}

export function selectTaxCities(db) {
  return db.queryRows(
    sql`SELECT tax_city AS city FROM employees GROUP BY tax_city ORDER BY count(*) DESC, tax_city`,
  );
}

export function selectHeadcounts(db) {
  return db.queryRows(sql`
    SELECT worker_type, payroll_treatment, tax_city, count(*)::integer AS headcount
    FROM employees
    WHERE id NOT IN (SELECT employee_id FROM employment_statuses WHERE status IN ('onboarding', 'left'))
    GROUP BY worker_type, payroll_treatment, tax_city
  `);
}

export function findEmployeeByIdNumberHash(db, idNumberHash) {
  return db.queryRow(sql`SELECT id, name FROM employees WHERE id_number_hash = ${idNumberHash}`);
}

export function findCurrentEmployeeByPhone(db, phone) {
  return db.queryRow(sql`
    SELECT employees.id, employees.name
    FROM employees
    JOIN employment_statuses employment ON employment.employee_id = employees.id
    WHERE employees.phone = ${phone} AND employment.status <> 'left'
  `);
}

const EMPLOYEE_INPUT_COLUMNS = sql`
  id uuid, "departmentId" uuid, "partnerId" uuid, name text, "namePinyin" text, "nameInitials" text,
  "jobTitle" text, "workerType" text, "payrollTreatment" text, "taxCity" text, "careerStartDate" date,
  phone text, address text, "emergencyContactName" text, "emergencyContactPhone" text,
  "idType" text, "idNumberEncrypted" text, "idNumberHash" text,
  "bankAccountEncrypted" text, "bankName" text, "alipayAccountEncrypted" text
`;

/** Inserts each employee with a first employment period, terms, pay rate and attendance rule. */
export function insertEmployees(db, employees) {
  return db.executeStatement(sql`
    WITH input AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(employees)}) AS input (
        ${EMPLOYEE_INPUT_COLUMNS},
        "hireDate" date, "exitDate" date, "isArrivalConfirmed" boolean, "payBasis" text, "baseSalary" numeric,
        "attendanceRuleId" uuid
      )
    ), new_employees AS (
      INSERT INTO employees (
        id, department_id, partner_id, name, name_pinyin, name_initials,
        job_title, worker_type, payroll_treatment, tax_city, career_start_date,
        phone, address, emergency_contact_name, emergency_contact_phone,
        id_type, id_number_encrypted, id_number_hash,
        bank_account_encrypted, bank_name, alipay_account_encrypted
      )
      SELECT id, "departmentId", "partnerId", name, "namePinyin", "nameInitials",
        "jobTitle", "workerType", "payrollTreatment", "taxCity", "careerStartDate",
        phone, address, "emergencyContactName", "emergencyContactPhone",
        "idType", "idNumberEncrypted", "idNumberHash",
        "bankAccountEncrypted", "bankName", "alipayAccountEncrypted"
      FROM input
    ), new_periods AS (
      INSERT INTO employment_periods (employee_id, hire_date, exit_date, is_arrival_confirmed)
      SELECT id, "hireDate", "exitDate", "isArrivalConfirmed" FROM input
    ), new_terms AS (
      INSERT INTO employment_terms (employee_id, from_month, worker_type, payroll_treatment, tax_city)
      SELECT id, to_char("hireDate", 'YYYY-MM'), "workerType", "payrollTreatment", "taxCity" FROM input
    ), new_pay_rates AS (
      INSERT INTO pay_rates (employee_id, effective_from, pay_basis, base_salary)
      SELECT id, "hireDate", "payBasis", "baseSalary" FROM input
    )
    INSERT INTO attendance_rule_assignments (employee_id, effective_from, attendance_rule_id)
    SELECT id, business_today(), "attendanceRuleId" FROM input WHERE "attendanceRuleId" IS NOT NULL
  `);
}

export function updateEmployeeRows(db, employees) {
  return db.executeStatement(sql`
    UPDATE employees
    SET department_id = "departmentId", partner_id = "partnerId", name = input.name, name_pinyin = "namePinyin",
      name_initials = "nameInitials", job_title = "jobTitle", worker_type = "workerType",
      payroll_treatment = "payrollTreatment", tax_city = "taxCity", career_start_date = "careerStartDate",
      phone = input.phone, address = input.address, emergency_contact_name = "emergencyContactName",
      emergency_contact_phone = "emergencyContactPhone", id_type = "idType",
      id_number_encrypted = "idNumberEncrypted", id_number_hash = "idNumberHash",
      bank_account_encrypted = "bankAccountEncrypted", bank_name = "bankName",
      alipay_account_encrypted = "alipayAccountEncrypted",
      payout_account_changed_at = coalesce("payoutAccountChangedAt", payout_account_changed_at),
      is_search_indexed = is_search_indexed AND NOT "isSearchTextChanged"
    FROM json_to_recordset(${JSON.stringify(employees)}) AS input (
      ${EMPLOYEE_INPUT_COLUMNS}, "payoutAccountChangedAt" timestamptz, "isSearchTextChanged" boolean
    )
    WHERE employees.id = input.id
  `);
}

/** Returns the number of marked employees. A trigger stores their suffixes. */
export function markEmployeesIndexed(db, limit) {
  // Waiting for a locked row could deadlock with an import, which updates its rows in another order.
  return db.executeStatement(sql`
    UPDATE employees
    SET is_search_indexed = true
    WHERE id = ANY (ARRAY(
      SELECT id FROM employees WHERE NOT is_search_indexed LIMIT ${limit} FOR NO KEY UPDATE SKIP LOCKED
    ))
  `);
}

export function hasUnindexedEmployees(db) {
  return db.queryValue(sql`SELECT EXISTS (SELECT FROM employees WHERE NOT is_search_indexed)`);
}
