import sql from 'sql-template-tag';

/** Returns the first kind of record that prevents the deletion of the employee, or null. */
export function findBlockingRecordKind(db, employeeId) {
  return db.queryValue(sql`
    SELECT CASE
      WHEN EXISTS (
        SELECT FROM pay_lines
        JOIN payroll_runs ON payroll_runs.id = pay_lines.run_id
        WHERE employee_id = ${employeeId} AND state <> 'draft'
      ) OR EXISTS (SELECT FROM service_fees WHERE employee_id = ${employeeId}) THEN 'pay'
      WHEN EXISTS (SELECT FROM clock_events WHERE employee_id = ${employeeId})
        OR EXISTS (SELECT FROM attendance_requests WHERE employee_id = ${employeeId}) THEN 'attendance'
      WHEN EXISTS (SELECT FROM documents WHERE employee_id = ${employeeId} AND status <> 'draft') THEN 'documents'
      WHEN EXISTS (SELECT FROM candidates WHERE employee_id = ${employeeId}) THEN 'application'
      WHEN EXISTS (SELECT FROM pay_items WHERE employee_id = ${employeeId}) THEN 'pay_items'
      WHEN EXISTS (SELECT FROM users WHERE employee_id = ${employeeId} AND removed_at IS NULL) THEN 'user'
    END
  `);
}

export function selectDraftIds(db, employeeId) {
  return db.queryRow(sql`
    SELECT ARRAY(SELECT id FROM documents WHERE employee_id = ${employeeId}) AS document_ids,
      ARRAY(SELECT run_id FROM pay_lines WHERE employee_id = ${employeeId}) AS run_ids
  `);
}

/** Foreign keys cascade to the employee's terms, settings, shifts, attendance days and invitation. */
export async function deleteEmployeeRows(db, employeeId) {
  await db.executeStatement(sql`DELETE FROM pay_lines WHERE employee_id = ${employeeId}`);
  await db.executeStatement(sql`DELETE FROM employees WHERE id = ${employeeId}`);
}
