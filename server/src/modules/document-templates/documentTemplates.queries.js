import sql from 'sql-template-tag';

export function selectTemplates(db) {
  return db.queryRows(sql`SELECT id, kind, title, body FROM document_templates ORDER BY title, id`);
}

export function upsertTemplate(db, { id, kind, title, body }) {
  return db.executeStatement(sql`
    INSERT INTO document_templates (id, kind, title, body)
    VALUES (${id}, ${kind}, ${title}, ${body})
    ON CONFLICT (company_id, id) DO UPDATE SET kind = excluded.kind, title = excluded.title, body = excluded.body
  `);
}

export function deleteTemplateRow(db, templateId) {
  return db.executeStatement(sql`DELETE FROM document_templates WHERE id = ${templateId}`);
}
