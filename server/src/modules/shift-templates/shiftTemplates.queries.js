import sql from 'sql-template-tag';

export function selectTemplateVersions(db) {
  return db.prepared.queryRows(sql`
    SELECT templates.id, name, sort_order, is_archived, effective_from,
      left(start_time::text, 5) AS start, left(end_time::text, 5) AS "end", break_min
    FROM shift_templates templates
    JOIN shift_template_versions ON template_id = templates.id
    ORDER BY sort_order, templates.id, effective_from
  `);
}

export function insertTemplate(db, name) {
  return db.queryValue(sql`
    INSERT INTO shift_templates (name, sort_order)
    SELECT ${name}, count(*) FROM shift_templates
    RETURNING id
  `);
}

export function updateTemplateName(db, templateId, name) {
  return db.executeStatement(sql`UPDATE shift_templates SET name = ${name} WHERE id = ${templateId}`);
}

/** Replaces the versions from `effectiveFrom` onward. */
export async function replaceTemplateVersions(db, templateId, effectiveFrom, { start, end, breakMin }) {
  await db.executeStatement(sql`
    DELETE FROM shift_template_versions WHERE template_id = ${templateId} AND effective_from >= ${effectiveFrom}
  `);
  await db.executeStatement(sql`
    INSERT INTO shift_template_versions (template_id, effective_from, start_time, end_time, break_min)
    VALUES (${templateId}, ${effectiveFrom}, ${start}, ${end}, ${breakMin})
  `);
}

/** Returns the name of a rule whose default shift this is, and the count of its upcoming and draft shifts. */
export function selectTemplateUsage(db, templateId) {
  return db.queryRow(sql`
    SELECT
      (
        SELECT min(rules.name)
        FROM attendance_rules rules
        JOIN attendance_rule_versions versions ON versions.rule_id = rules.id
        WHERE NOT rules.is_archived AND versions.default_shift_template_id = ${templateId}
          AND NOT EXISTS (
            SELECT FROM attendance_rule_versions
            WHERE rule_id = rules.id AND effective_from > versions.effective_from
          )
      ) AS rule_name,
      (
        SELECT count(*)::integer
        FROM shift_assignments
        WHERE template_id = ${templateId} AND (date >= business_today() OR NOT published)
      ) AS shift_count
  `);
}

export function isTemplateReferenced(db, templateId) {
  return db.queryValue(sql`
    SELECT EXISTS (SELECT FROM attendance_rule_versions WHERE default_shift_template_id = ${templateId})
      OR EXISTS (SELECT FROM shift_assignments WHERE template_id = ${templateId})
  `);
}

export function archiveTemplate(db, templateId) {
  return db.executeStatement(sql`UPDATE shift_templates SET is_archived = true WHERE id = ${templateId}`);
}
