import sql from 'sql-template-tag';

export function selectDepartments(db) {
  return db.queryRows(sql`SELECT id, parent_id, name, sort_order FROM departments ORDER BY sort_order, id`);
}

/** Returns 1 for a top-level department, and 0 if `departmentId` is null or unknown. */
export function getDepartmentDepth(db, departmentId) {
  return db.queryValue(sql`
    WITH RECURSIVE ancestors AS (
      SELECT parent_id FROM departments WHERE id = ${departmentId}
      UNION ALL
      SELECT departments.parent_id FROM departments JOIN ancestors ON departments.id = ancestors.parent_id
    )
    SELECT count(*)::integer FROM ancestors
  `);
}

/** Returns undefined if a sibling has the same name. */
export function insertDepartment(db, { name, parentId }) {
  return db.queryRow(sql`
    INSERT INTO departments (name, parent_id, sort_order)
    SELECT ${name}, ${parentId}::uuid, coalesce(max(sort_order) + 1, 0)
    FROM departments
    WHERE parent_id IS NOT DISTINCT FROM ${parentId}::uuid
    ON CONFLICT DO NOTHING
    RETURNING id, parent_id, name, sort_order
  `);
}
