import sql from 'sql-template-tag';

/** Returns `employeeIds`, and everyone in `departmentIds` who has not left, with the name of their rule on `date`. */
export function selectAssignees(db, { employeeIds, departmentIds, date }) {
  return db.queryRows(sql`
    SELECT employees.id, (
      SELECT rules.name
      FROM attendance_rule_assignments assignments
      LEFT JOIN attendance_rules rules ON rules.id = assignments.attendance_rule_id
      WHERE assignments.employee_id = employees.id AND effective_from <= ${date}
      ORDER BY effective_from DESC
      LIMIT 1
    ) AS attendance_rule_name
    FROM employees
    JOIN employment_statuses employment ON employment.employee_id = employees.id
    WHERE employees.id = ANY (${employeeIds}) OR (department_id = ANY (${departmentIds}) AND status <> 'left')
  `);
}

/** Replaces every assignment of `employeeIds` from `effectiveFrom` on. */
export function replaceRuleAssignments(db, { employeeIds, attendanceRuleId, effectiveFrom }) {
  return db.executeStatement(sql`
    WITH superseded AS (
      DELETE FROM attendance_rule_assignments
      WHERE employee_id = ANY (${employeeIds}) AND effective_from > ${effectiveFrom}
    )
    INSERT INTO attendance_rule_assignments (employee_id, effective_from, attendance_rule_id)
    SELECT unnest(${employeeIds}::uuid[]), ${effectiveFrom}::date, ${attendanceRuleId}::uuid
    ON CONFLICT (company_id, employee_id, effective_from)
    DO UPDATE SET attendance_rule_id = excluded.attendance_rule_id
  `);
}
