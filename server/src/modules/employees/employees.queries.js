import sql, { empty } from 'sql-template-tag';
import { buildContainsPattern } from '../../db/search.js';

// Before the hire date, the rate that starts on the hire date is the current one.
const SELECT_EMPLOYEES = sql`
  SELECT employees.id, employees.name, employees.name_pinyin, employees.job_title, employees.phone,
    employees.department_id, departments.name AS department_name, employees.partner_id,
    employees.worker_type, employees.payroll_treatment, employees.tax_city, employees.career_start_date,
    employees.address, employees.emergency_contact_name, employees.emergency_contact_phone,
    employees.id_type, employees.id_number_encrypted,
    employees.bank_account_encrypted, employees.bank_name, employees.alipay_account_encrypted,
    employment.status, employment.hire_date, employment.exit_date, employment.exit_reason,
    pay_rate.pay_basis, pay_rate.base_salary, rule_assignment.attendance_rule_id
  FROM employees
  JOIN employment_statuses employment ON employment.employee_id = employees.id
  LEFT JOIN departments ON departments.id = employees.department_id
  LEFT JOIN LATERAL (
    SELECT pay_basis, base_salary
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

function buildSearchCondition(search) {
  const pattern = buildContainsPattern(search.toLowerCase());
  return sql`AND (
    employees.name ILIKE ${pattern} OR employees.name_pinyin LIKE ${pattern}
    OR employees.name_initials LIKE ${pattern} OR employees.phone LIKE ${pattern}
  )`;
}

export function selectEmployeePage(db, { search, cursor, limit }) {
  return db.queryRows(sql`
    ${SELECT_EMPLOYEES}
    WHERE true
      ${search ? buildSearchCondition(search) : empty}
      ${cursor ? sql`AND (employees.name_pinyin, employees.id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY employees.name_pinyin, employees.id
    LIMIT ${limit + 1}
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

/** Inserts each employee with a first employment period, pay rate and attendance rule. */
export function insertEmployees(db, employees) {
  return db.executeStatement(sql`
    WITH input AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(employees)}) AS input (
        id uuid, "departmentId" uuid, "partnerId" uuid, name text, "namePinyin" text, "nameInitials" text,
        "jobTitle" text, "workerType" text, "payrollTreatment" text, "taxCity" text, "careerStartDate" date,
        phone text, address text, "emergencyContactName" text, "emergencyContactPhone" text,
        "idType" text, "idNumberEncrypted" text, "idNumberHash" text,
        "bankAccountEncrypted" text, "bankName" text, "alipayAccountEncrypted" text,
        "hireDate" date, "isArrivalConfirmed" boolean, "payBasis" text, "baseSalary" numeric,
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
      INSERT INTO employment_periods (employee_id, hire_date, is_arrival_confirmed)
      SELECT id, "hireDate", "isArrivalConfirmed" FROM input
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
