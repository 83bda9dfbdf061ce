import sql, { empty } from 'sql-template-tag';
import { buildEmployeeFilter } from '../../db/fragments.js';
import { buildEmployeeIdQuery } from '../../db/search.js';

/** Returns `{ rows, totalCount }` from one statement, so that no refresh can commit between them. */
export function selectAlertPage(db, { kind, search, cursor, limit }) {
  const filter = sql`true
    ${kind ? sql`AND kind = ${kind}` : empty}
    ${search ? sql`AND employee_id = ANY (ARRAY(SELECT id FROM matching_employees))` : empty}
  `;
  return db.queryValue(sql`
    ${search ? sql`WITH matching_employees AS (${buildEmployeeIdQuery(search)})` : empty}
    SELECT json_build_object(
      'rows', coalesce(json_agg(page ORDER BY "sortKey"), '[]'),
      'totalCount', (SELECT count(*) FROM cached_compliance_alerts WHERE ${filter})
    )
    FROM (
      SELECT sort_key AS "sortKey", alert, (SELECT name FROM employees WHERE id = employee_id) AS "employeeName"
      FROM cached_compliance_alerts
      WHERE ${filter} ${cursor ? sql`AND sort_key > ${cursor[0]}` : empty}
      ORDER BY sort_key
      LIMIT ${limit + 1}
    ) page
  `);
}

export function deleteEmployeeAlerts(db, employeeIds) {
  return db.executeStatement(
    sql`DELETE FROM cached_compliance_alerts WHERE employee_id IS NOT NULL AND ${buildEmployeeFilter(employeeIds)}`,
  );
}

export function deleteCompanyAlerts(db) {
  return db.executeStatement(sql`DELETE FROM cached_compliance_alerts WHERE employee_id IS NULL`);
}

/** Each of `rows` is `{ sortKey, kind, employeeId?, alert }`. */
export function insertAlerts(db, rows) {
  return db.executeStatement(sql`
    INSERT INTO cached_compliance_alerts (sort_key, kind, employee_id, alert)
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)})
      AS input ("sortKey" text, kind text, "employeeId" uuid, alert json)
  `);
}
