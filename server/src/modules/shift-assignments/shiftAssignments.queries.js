import sql, { empty } from 'sql-template-tag';

// A draft is a row that publishing changes. The text matches the index shift_assignment_drafts.
const IS_DRAFT = sql`(is_removed OR NOT published)`;

function buildScopeCondition({ from, to, departmentIds }) {
  return sql`
    date BETWEEN ${from} AND ${to}
    ${departmentIds ? sql`AND employee_id IN (SELECT id FROM employees WHERE department_id = ANY (${departmentIds}))` : empty}
  `;
}

export function selectAssignmentPage(db, { employeeId, from, to, includesDrafts, cursor, limit }) {
  return db.queryRows(sql`
    SELECT id, employee_id, date, template_id, published
    FROM shift_assignments
    WHERE ${includesDrafts ? sql`NOT is_removed` : sql`published`}
      ${employeeId ? sql`AND employee_id = ${employeeId}` : empty}
      ${from ? sql`AND date >= ${from}` : empty}
      ${to ? sql`AND date <= ${to}` : empty}
      ${cursor ? sql`AND (employee_id, date, id) > (${cursor[0]}, ${cursor[1]}, ${cursor[2]})` : empty}
    ORDER BY employee_id, date, id
    LIMIT ${limit + 1}
  `);
}

/** Makes `assignments` the draft content of `days`, and returns their rows. Published rows stay published. */
export async function replaceDraftDays(db, days, assignments) {
  await db.executeStatement(sql`
    WITH days AS (
      SELECT * FROM unnest(${days.map(day => day.employeeId)}::uuid[], ${days.map(day => day.date)}::date[])
    ), deleted_drafts AS (
      DELETE FROM shift_assignments WHERE NOT published AND (employee_id, date) IN (TABLE days)
    )
    UPDATE shift_assignments SET is_removed = true WHERE published AND (employee_id, date) IN (TABLE days)
  `);
  return db.queryRows(sql`
    INSERT INTO shift_assignments (employee_id, date, template_id)
    SELECT * FROM json_to_recordset(${JSON.stringify(assignments)}) AS input (
      "employeeId" uuid, date date, "templateId" uuid
    )
    ON CONFLICT (company_id, employee_id, date, template_id) DO UPDATE SET is_removed = false
    RETURNING id, employee_id, date, template_id, published
  `);
}

export function countDraftDays(db, scope) {
  return db.queryValue(sql`
    SELECT count(*)::integer
    FROM (
      SELECT DISTINCT employee_id, date FROM shift_assignments WHERE ${IS_DRAFT} AND ${buildScopeCondition(scope)}
    ) days
  `);
}

function selectEmployeeDates(db, condition) {
  return db.queryRows(sql`
    SELECT employees.id, employees.name, employees.worker_type,
      coalesce(users.phone, employees.phone) AS phone, days.dates
    FROM (
      SELECT employee_id, to_json(array_agg(DISTINCT date ORDER BY date)) AS dates
      FROM shift_assignments
      WHERE ${condition}
      GROUP BY employee_id
    ) days
    JOIN employees ON employees.id = days.employee_id
    LEFT JOIN users ON users.employee_id = employees.id AND users.removed_at IS NULL
    ORDER BY employees.name_pinyin, employees.id
  `);
}

export function selectScheduledEmployees(db, scope) {
  return selectEmployeeDates(db, sql`NOT is_removed AND ${buildScopeCondition(scope)}`);
}

export function selectEmployeesWithDrafts(db, scope) {
  return selectEmployeeDates(db, sql`${IS_DRAFT} AND ${buildScopeCondition(scope)}`);
}

export function selectEmployeesWithTemplate(db, { templateId, from, includesDrafts }) {
  return selectEmployeeDates(
    db,
    sql`template_id = ${templateId} AND date >= ${from} AND ${includesDrafts ? sql`NOT is_removed` : sql`published`}`,
  );
}

export function applyDrafts(db, scope) {
  return db.executeStatement(sql`
    WITH removed AS (
      DELETE FROM shift_assignments WHERE is_removed AND ${buildScopeCondition(scope)}
    )
    UPDATE shift_assignments SET published = true WHERE NOT published AND ${buildScopeCondition(scope)}
  `);
}

export function revertDrafts(db, scope) {
  return db.executeStatement(sql`
    WITH discarded AS (
      DELETE FROM shift_assignments WHERE NOT published AND ${buildScopeCondition(scope)}
    )
    UPDATE shift_assignments SET is_removed = false WHERE is_removed AND ${buildScopeCondition(scope)}
  `);
}

export function deleteAssignmentsAfter(db, employeeId, date) {
  return db.executeStatement(
    sql`DELETE FROM shift_assignments WHERE employee_id = ${employeeId} AND date > ${date}`,
  );
}
