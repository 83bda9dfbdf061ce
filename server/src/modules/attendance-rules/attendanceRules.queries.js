import sql from 'sql-template-tag';

export function selectRuleVersions(db) {
  return db.queryRows(sql`
    SELECT rules.id, name, created_at, effective_from, system, daily_hours::float8,
      left(core_start::text, 5) AS core_start, left(core_end::text, 5) AS core_end,
      grace_min, period_months, break_min, default_shift_template_id, sites
    FROM attendance_rules rules
    JOIN attendance_rule_versions ON rule_id = rules.id
    WHERE NOT is_archived
    ORDER BY created_at, rules.id, effective_from
  `);
}

/** Returns `{ ruleId, employeeCount }` for the latest assignments of those who have not left. */
export function countEmployeesByRule(db) {
  return db.queryRows(sql`
    SELECT latest.attendance_rule_id AS rule_id, count(*)::integer AS employee_count
    FROM (
      SELECT DISTINCT ON (employee_id) employee_id, attendance_rule_id
      FROM attendance_rule_assignments
      ORDER BY employee_id, effective_from DESC
    ) latest
    WHERE latest.employee_id NOT IN (SELECT employee_id FROM employment_statuses WHERE status = 'left')
    GROUP BY latest.attendance_rule_id
  `);
}

export function selectRuleEmployeeIds(db, ruleIds) {
  return db.queryValue(sql`
    SELECT ARRAY(
      SELECT DISTINCT employee_id FROM attendance_rule_assignments WHERE attendance_rule_id = ANY (${ruleIds})
    )
  `);
}

export function insertRule(db, name) {
  return db.queryValue(sql`INSERT INTO attendance_rules (name) VALUES (${name}) RETURNING id`);
}

export function updateRuleName(db, ruleId, name) {
  return db.executeStatement(sql`UPDATE attendance_rules SET name = ${name} WHERE id = ${ruleId}`);
}

/** Replaces the versions from `effectiveFrom` onward. */
export async function replaceRuleVersions(db, ruleId, effectiveFrom, rule) {
  await db.executeStatement(sql`
    DELETE FROM attendance_rule_versions WHERE rule_id = ${ruleId} AND effective_from >= ${effectiveFrom}
  `);
  await db.executeStatement(sql`
    INSERT INTO attendance_rule_versions (
      rule_id, effective_from, system, daily_hours, core_start, core_end,
      grace_min, period_months, break_min, default_shift_template_id, sites
    )
    VALUES (
      ${ruleId}, ${effectiveFrom}, ${rule.system}, ${rule.dailyHours}, ${rule.coreStart}, ${rule.coreEnd},
      ${rule.graceMin}, ${rule.periodMonths}, ${rule.breakMin}, ${rule.defaultShiftTemplateId},
      ${JSON.stringify(rule.sites)}
    )
  `);
}

export function archiveRule(db, ruleId) {
  return db.executeStatement(sql`UPDATE attendance_rules SET is_archived = true WHERE id = ${ruleId}`);
}
