import sql from 'sql-template-tag';

export const unsignedContractsTask = {
  kind: 'unsigned_contracts',
  icon: 'edit-3',
  statement: sql`
    SELECT documents.id, employees.name, documents.sent_at
    FROM documents
    JOIN employees ON employees.id = documents.employee_id
    WHERE documents.kind = 'contract' AND documents.status IN ('draft', 'sent')
      AND documents.employee_id NOT IN (SELECT employee_id FROM employment_statuses WHERE status = 'left')
    ORDER BY documents.sequence_id
  `,
  getTarget: document => ({ screen: 'Document', params: { documentId: document.id } }),
  listTarget: { screen: 'Documents', params: { kind: 'contract', status: 'unsigned' } },
};
