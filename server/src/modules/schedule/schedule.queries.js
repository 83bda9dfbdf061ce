import sql, { empty } from 'sql-template-tag';
import { buildEmployeeSearchCondition } from '../../db/search.js';

export function selectScheduleRowPage(db, { from, to, departmentIds, search, cursor, limit }) {
  return db.queryRows(sql`
    SELECT id, name_pinyin,
      (
        SELECT coalesce(json_agg(DISTINCT date ORDER BY date), '[]')
        FROM shift_assignments
        WHERE employee_id = employees.id AND date BETWEEN ${from} AND ${to} AND (is_removed OR NOT published)
      ) AS draft_dates
    FROM employees
    WHERE EXISTS (
        SELECT FROM employment_periods
        WHERE employee_id = employees.id AND hire_date <= ${to} AND (exit_date IS NULL OR exit_date >= ${from})
      )
      ${departmentIds ? sql`AND department_id = ANY (${departmentIds})` : empty}
      ${search ? sql`AND ${buildEmployeeSearchCondition(search)}` : empty}
      ${cursor ? sql`AND (name_pinyin, id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY name_pinyin, id
    LIMIT ${limit + 1}
  `);
}
