import sql from 'sql-template-tag';

/**
 * Returns the named employees, and the departments' current employees of `workerTypes`.
 * The order is reversed, because lists show the newest document first.
 */
export function selectBatchRecipients(db, { employeeIds, departmentIds, workerTypes }) {
  return db.queryRows(sql`
    SELECT employees.id AS employee_id, employment.hire_date
    FROM employees
    JOIN employment_statuses employment ON employment.employee_id = employees.id
    WHERE employees.id = ANY (${employeeIds}) OR (
      employees.department_id = ANY (${departmentIds}) AND employment.status <> 'left'
      AND employees.worker_type = ANY (${workerTypes})
    )
    ORDER BY employees.name_pinyin DESC
  `);
}

export function findBatch(db, batchId) {
  return db.queryRow(sql`
    SELECT batch_id AS id, min(title) AS title, bool_or(has_custom_title) AS has_custom_title,
      count(*)::integer AS total_count,
      count(*) FILTER (WHERE status = 'draft' AND NOT is_queued)::integer AS draft_count,
      count(*) FILTER (WHERE is_queued)::integer AS queued_count,
      count(*) FILTER (WHERE status = 'sent')::integer AS sent_count,
      count(*) FILTER (WHERE status = 'signed')::integer AS signed_count
    FROM documents
    WHERE batch_id = ${batchId}
    GROUP BY batch_id
  `);
}

export function queueBatchDrafts(db, batchId) {
  return db.executeStatement(
    sql`UPDATE documents SET is_queued = true WHERE batch_id = ${batchId} AND status = 'draft'`,
  );
}

export function dequeueDrafts(db, batchId, limit) {
  return db.queryRows(sql`
    UPDATE documents
    SET is_queued = false
    WHERE id = ANY (ARRAY(
      SELECT id FROM documents WHERE batch_id = ${batchId} AND is_queued ORDER BY sequence_id DESC LIMIT ${limit} FOR UPDATE
    ))
    RETURNING id
  `);
}

export function deleteBatchDraftRows(db, batchId) {
  return db.executeStatement(sql`DELETE FROM documents WHERE batch_id = ${batchId} AND status = 'draft'`);
}
