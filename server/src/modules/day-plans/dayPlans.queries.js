import sql, { empty } from 'sql-template-tag';
import { buildOpaqueIdArray } from '../../db/fragments.js';

/** Reads every input of buildDayPlans in one statement. */
export function selectDayPlanInputs(db, { employeeIds, from, to, includesDrafts }) {
  const assignmentCondition = includesDrafts ? sql`NOT is_removed` : sql`published`;
  return db.prepared.queryRow(sql`
    SELECT
      (
        SELECT coalesce(json_agg(employee), '[]')
        FROM (
          SELECT id, name,
            ARRAY(
              SELECT json_build_object(
                'hireDate', hire_date, 'exitDate', exit_date, 'isArrivalConfirmed', is_arrival_confirmed
              )
              FROM employment_periods
              WHERE employee_id = employees.id
            ) AS "employmentPeriods",
            ARRAY(
              SELECT json_build_object('effectiveFrom', effective_from, 'ruleId', attendance_rule_id)
              FROM attendance_rule_assignments
              WHERE employee_id = employees.id
              ORDER BY effective_from
            ) AS "ruleAssignments",
            (
              SELECT coalesce(json_agg(assignment), '[]')
              FROM (
                SELECT date, template_id AS "templateId"
                FROM shift_assignments
                WHERE employee_id = employees.id AND date BETWEEN ${from} AND ${to} AND ${assignmentCondition}
              ) assignment
            ) AS assignments
          FROM employees
          WHERE id = ANY (${buildOpaqueIdArray(employeeIds)})
        ) employee
      ) AS employees,
      (
        SELECT coalesce(json_agg(version ORDER BY "effectiveFrom"), '[]')
        FROM (
          SELECT rules.id, rules.name, effective_from AS "effectiveFrom", system, daily_hours AS "dailyHours",
            left(core_start::text, 5) AS "coreStart", left(core_end::text, 5) AS "coreEnd",
            grace_min AS "graceMin", period_months AS "periodMonths", break_min AS "breakMin",
            default_shift_template_id AS "defaultShiftTemplateId", sites
          FROM attendance_rules rules
          JOIN attendance_rule_versions ON rule_id = rules.id
        ) version
      ) AS rule_versions,
      (
        SELECT coalesce(json_agg(version ORDER BY "effectiveFrom"), '[]')
        FROM (
          SELECT templates.id, templates.name, effective_from AS "effectiveFrom",
            left(start_time::text, 5) AS start, left(end_time::text, 5) AS "end", break_min AS "breakMin"
          FROM shift_templates templates
          JOIN shift_template_versions ON template_id = templates.id
        ) version
      ) AS template_versions,
      (
        SELECT coalesce(json_agg(json_build_object('date', date, 'dayType', day_type)), '[]')
        FROM calendar_days
        WHERE date BETWEEN ${from} AND ${to}
      ) AS calendar_days
  `);
}

export function selectEmployedIds(db, { from, to, departmentIds }) {
  return db.queryValue(sql`
    SELECT coalesce(json_agg(DISTINCT employee_id), '[]')
    FROM employment_periods
    WHERE hire_date <= ${to} AND (exit_date IS NULL OR exit_date >= ${from})
      ${departmentIds ? sql`AND employee_id IN (SELECT id FROM employees WHERE department_id = ANY (${departmentIds}))` : empty}
  `);
}
