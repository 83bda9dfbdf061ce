import sql, { empty } from 'sql-template-tag';
import { buildEmployeeFilter } from '../../db/fragments.js';

function buildAlertFilter({ kind, employeeIds }) {
  return sql`${buildEmployeeFilter(employeeIds)} ${kind ? sql`AND kind = ${kind}` : empty}`;
}

export function selectAlertPage(db, { cursor, limit, ...filter }) {
  return db.queryRows(sql`
    SELECT sort_key, alert, (SELECT name FROM employees WHERE id = employee_id) AS employee_name
    FROM cached_compliance_alerts
    WHERE ${buildAlertFilter(filter)} ${cursor ? sql`AND sort_key > ${cursor[0]}` : empty}
    ORDER BY sort_key
    LIMIT ${limit + 1}
  `);
}

export function countAlerts(db, filter) {
  return db.queryValue(
    sql`SELECT count(*)::integer FROM cached_compliance_alerts WHERE ${buildAlertFilter(filter)}`,
  );
}

export function deleteAlerts(db, employeeIds) {
  return db.executeStatement(
    sql`DELETE FROM cached_compliance_alerts WHERE ${buildEmployeeFilter(employeeIds)}`,
  );
}

/** Each of `rows` is `{ sortKey, kind, employeeId?, alert }`. */
export function insertAlerts(db, rows) {
  return db.executeStatement(sql`
    INSERT INTO cached_compliance_alerts (sort_key, kind, employee_id, alert)
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)})
      AS input ("sortKey" text, kind text, "employeeId" uuid, alert json)
  `);
}
