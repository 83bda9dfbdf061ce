import sql from 'sql-template-tag';

export function selectDepartments(db) {
  return db.queryRows(
    sql`SELECT id, company_id, parent_id, name, sort_order FROM departments ORDER BY sort_order, id`,
  );
}

/** Counts the people directly in each department. `employeeCount` also includes those who are onboarding. */
export function selectDepartmentCounts(db) {
  return db.queryRows(sql`
    SELECT department_id, count(*)::integer AS employee_count,
      (count(*) FILTER (WHERE status <> 'onboarding'))::integer AS headcount
    FROM employees
    JOIN employment_statuses ON employee_id = employees.id
    WHERE status <> 'left'
    GROUP BY department_id
  `);
}

/** The row lock conflicts with the foreign key check of an employee who is being added to the department. */
export function lockDepartment(db, departmentId) {
  return db.queryRow(sql`SELECT id FROM departments WHERE id = ${departmentId} FOR UPDATE`);
}

/** Appends each `{ id, parentId, name }` to its siblings. */
export function insertDepartments(db, departments) {
  return db.executeStatement(sql`
    INSERT INTO departments (id, parent_id, name, sort_order)
    SELECT id, "parentId", name,
      row_number() OVER (PARTITION BY "parentId" ORDER BY ordinality) + (
        SELECT coalesce(max(sort_order), -1) FROM departments WHERE parent_id IS NOT DISTINCT FROM "parentId"
      )
    FROM ROWS FROM (
      json_to_recordset(${JSON.stringify(departments)}) AS (id uuid, "parentId" uuid, name text)
    ) WITH ORDINALITY AS input
  `);
}

export function updateDepartmentRow(db, { id, name, parentId }) {
  return db.executeStatement(
    sql`UPDATE departments SET name = ${name}, parent_id = ${parentId} WHERE id = ${id}`,
  );
}

export function updateSortOrders(db, orderedIds) {
  return db.executeStatement(sql`
    UPDATE departments
    SET sort_order = ordered.ordinality - 1
    FROM unnest(${orderedIds}::uuid[]) WITH ORDINALITY AS ordered (id, ordinality)
    WHERE departments.id = ordered.id
  `);
}

export function deleteDepartmentRow(db, departmentId) {
  return db.executeStatement(sql`DELETE FROM departments WHERE id = ${departmentId}`);
}
