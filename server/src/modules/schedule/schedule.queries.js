import sql, { empty } from 'sql-template-tag';
import { buildEmployedCondition } from '../../db/fragments.js';
import { buildEmployeeLookupFilter } from '../../db/search.js';

export async function selectScheduleRowPage(db, { from, to, departmentIds, search, cursor, limit }) {
  return db.queryRows(sql`
    SELECT id, name_pinyin,
      (
        SELECT coalesce(json_agg(DISTINCT date ORDER BY date), '[]')
        FROM shift_assignments
        WHERE employee_id = employees.id AND date BETWEEN ${from} AND ${to} AND (is_removed OR NOT published)
      ) AS draft_dates
    FROM employees
    WHERE ${buildEmployedCondition(from, to)}
      ${departmentIds ? sql`AND department_id = ANY (${departmentIds})` : empty}
      AND ${await buildEmployeeLookupFilter(db, search)}
      ${cursor ? sql`AND (name_pinyin, id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY name_pinyin, id
    LIMIT ${limit + 1}
  `);
}
