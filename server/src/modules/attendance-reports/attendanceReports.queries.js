import sql, { empty } from 'sql-template-tag';
import { buildEmployedCondition } from '../../db/fragments.js';
import { buildEmployeeLookupFilter } from '../../db/search.js';

/** Matches the employees of the filter who were employed at some time from `from` to `to`. */
async function buildEmployeeCondition(
  db,
  { from, to, employeeId, departmentIds, partnerId, hasPartner, search, cursor },
) {
  return sql`
    ${buildEmployedCondition(from, to)}
    ${employeeId ? sql`AND employees.id = ${employeeId}` : empty}
    ${departmentIds ? sql`AND employees.department_id = ANY (${departmentIds})` : empty}
    ${partnerId ? sql`AND employees.partner_id = ${partnerId}` : empty}
    ${hasPartner ? sql`AND employees.partner_id IS NOT NULL` : empty}
    AND ${await buildEmployeeLookupFilter(db, search)}
    ${cursor ? sql`AND (employees.name_pinyin, employees.id) > (${cursor[0]}, ${cursor[1]})` : empty}
  `;
}

export function countDaysByStatus(db, date) {
  return db.queryRows(sql`
    SELECT status, count(*)::integer AS day_count
    FROM attendance_days
    WHERE date = ${date} AND status IS NOT NULL
    GROUP BY status
  `);
}

/** Groups the employees without a status by the inputs of their day plan, and returns one member of each group. */
export function selectUnrecordedGroups(db, date) {
  return db.queryRows(sql`
    SELECT (array_agg(employee_id))[1] AS employee_id, count(*)::integer AS day_count
    FROM (
      SELECT employee_id, array_agg(input) AS plan_inputs
      FROM (
        (
          SELECT DISTINCT ON (employee_id) employee_id, attendance_rule_id::text AS input
          FROM attendance_rule_assignments
          WHERE effective_from <= ${date}
          ORDER BY employee_id DESC, effective_from DESC
        )
        UNION ALL
        SELECT employee_id, coalesce(template_id::text, 'rest') FROM shift_assignments WHERE date = ${date} AND published
        UNION ALL
        SELECT employee_id, 'employed'
        FROM employment_periods
        WHERE is_arrival_confirmed AND hire_date <= ${date} AND (exit_date IS NULL OR exit_date >= ${date})
        UNION ALL
        SELECT employee_id, 'recorded' FROM attendance_days WHERE date = ${date} AND status IS NOT NULL
      ) inputs
      GROUP BY employee_id
      HAVING NOT bool_or(input = 'recorded')
    ) employee
    GROUP BY plan_inputs
  `);
}

/** `statuses` limits the stored status; its "none" matches an employee without one. */
export async function selectDailyRows(db, { date, statuses, search, limit, ...filter }) {
  // The employees are searched and sorted first, so that the look-ups stop at `limit`.
  // LIMIT 1 keeps one look-up per employee. A plain join is quadratic for a `date` that the statistics lack.
  return db.queryRows(sql`
    SELECT employees.id AS employee_id, employees.name AS employee_name, employees.name_pinyin,
      (SELECT name FROM departments WHERE id = employees.department_id) AS department_name,
      status, decision, first_in_at, last_out_at, worked_min, late_min, early_min
    FROM (
      SELECT * FROM employees WHERE ${await buildEmployeeLookupFilter(db, search)} ORDER BY name_pinyin, id
    ) employees
    LEFT JOIN LATERAL (
      SELECT * FROM attendance_days WHERE employee_id = employees.id AND date = ${date} LIMIT 1
    ) day ON true
    WHERE ${await buildEmployeeCondition(db, { ...filter, from: date, to: date })}
      ${statuses ? sql`AND coalesce(status, 'none') = ANY (${statuses})` : empty}
    ORDER BY employees.name_pinyin, employees.id
    LIMIT ${limit}
  `);
}

/** Returns one row of totals per employee. Without `limit`, returns every employee of the filter. */
export async function selectSummaries(db, { limit, ...filter }) {
  return db.queryRows(sql`
    SELECT employee.id AS employee_id, employee.name AS employee_name, name_pinyin, partner_id,
      (SELECT name FROM departments WHERE id = department_id) AS department_name,
      (SELECT name FROM partners WHERE id = partner_id) AS partner_name,
      totals.*
    FROM (
      SELECT id, name, name_pinyin, department_id, partner_id
      FROM employees
      WHERE ${await buildEmployeeCondition(db, filter)}
      ORDER BY name_pinyin, id
      ${limit ? sql`LIMIT ${limit + 1}` : empty}
    ) employee,
    LATERAL (
      SELECT count(*) FILTER (WHERE worked_min > 0)::integer AS worked_day_count,
        count(*) FILTER (WHERE late_min > 0)::integer AS late_count,
        count(*) FILTER (WHERE early_min > 0)::integer AS early_count,
        count(*) FILTER (WHERE status = 'absent')::integer AS absent_count,
        count(*) FILTER (WHERE status = 'missing')::integer AS missing_count,
        coalesce(sum(worked_min), 0)::integer AS worked_min,
        coalesce(sum(late_min), 0)::integer AS late_min,
        coalesce(sum(leave_min), 0)::integer AS leave_min,
        coalesce(sum(regular_min), 0)::integer AS regular_min,
        coalesce(sum(workday_overtime_min), 0)::integer AS workday_overtime_min,
        coalesce(sum(rest_day_overtime_min), 0)::integer AS rest_day_overtime_min,
        coalesce(sum(holiday_overtime_min), 0)::integer AS holiday_overtime_min
      FROM attendance_days
      WHERE employee_id = employee.id AND date BETWEEN ${filter.from} AND ${filter.to}
    ) totals
    ORDER BY name_pinyin, employee.id
  `);
}

/** Returns each employee's days as JSON text, which takes far less memory than one row per day. */
export async function selectExportedDays(db, filter) {
  return db.queryRows(sql`
    SELECT name AS employee_name,
      (
        SELECT coalesce(json_agg(day), '[]')::text
        FROM (
          SELECT date, status, first_in_at AS "firstInAt", last_out_at AS "lastOutAt",
            worked_min AS "workedMin", late_min AS "lateMin", early_min AS "earlyMin"
          FROM attendance_days
          WHERE employee_id = employees.id AND date BETWEEN ${filter.from} AND ${filter.to} AND status IS NOT NULL
          ORDER BY date
        ) day
      ) AS days_json
    FROM employees
    WHERE ${await buildEmployeeCondition(db, filter)}
    ORDER BY name_pinyin, id
  `);
}
