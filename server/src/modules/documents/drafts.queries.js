import sql from 'sql-template-tag';
import { JOIN_RECIPIENT } from './documents.queries.js';

/** Inserts one draft for each `{ employeeId | userId, termStart }` of `recipients`. */
export function insertDrafts(db, { template, recipients, termEnd, probationEnd, fields, batchId }) {
  return db.queryRows(sql`
    INSERT INTO documents (
      status, employee_id, user_id, kind, title, has_custom_title, body, fields, term_start, term_end, probation_end,
      batch_id
    )
    SELECT 'draft', "employeeId", "userId", ${template.kind}, ${template.title}, ${template.hasCustomTitle},
      ${template.body}, ${JSON.stringify(fields)}, "termStart", ${termEnd}, ${probationEnd}, ${batchId}
    FROM json_to_recordset(${JSON.stringify(recipients)}) AS recipient (
      "employeeId" uuid, "userId" uuid, "termStart" date
    )
    RETURNING id, employee_id, title, has_custom_title
  `);
}

export function updateDraftContent(db, documentId, { termStart, termEnd, probationEnd, fields }) {
  return db.executeStatement(sql`
    UPDATE documents
    SET term_start = ${termStart}, term_end = ${termEnd}, probation_end = ${probationEnd},
      fields = ${JSON.stringify(fields)}
    WHERE id = ${documentId}
  `);
}

/** Returns the draft contracts that start on `from`, for each `{ employeeId, from, to }`. */
export function lockDraftContracts(db, hireDateChanges) {
  return db.queryRows(sql`
    SELECT id, term_start, term_end, probation_end, "to" AS new_start
    FROM json_to_recordset(${JSON.stringify(hireDateChanges)}) AS input ("employeeId" uuid, "from" date, "to" date)
    JOIN documents ON employee_id = "employeeId" AND term_start = "from"
    WHERE kind = 'contract' AND status = 'draft'
    FOR UPDATE OF documents
  `);
}

export function updateDraftTerms(db, terms) {
  return db.executeStatement(sql`
    UPDATE documents
    SET term_start = "termStart", term_end = "termEnd", probation_end = "probationEnd"
    FROM json_to_recordset(${JSON.stringify(terms)}) AS input (
      id uuid, "termStart" date, "termEnd" date, "probationEnd" date
    )
    WHERE documents.id = input.id
  `);
}

export function deleteDraftRow(db, documentId) {
  return db.executeStatement(sql`DELETE FROM documents WHERE id = ${documentId}`);
}

/** Returns each draft with the parts of its recipient's record that a template can name. */
export function selectDrafts(db, documentIds) {
  return db.queryRows(sql`
    SELECT documents.id, documents.employee_id, documents.user_id, documents.title, documents.body,
      documents.fields, documents.term_start, documents.term_end, documents.probation_end, documents.has_custom_title,
      coalesce(employees.name, payee_profiles.legal_name) AS legal_name,
      coalesce(employees.id_number_encrypted, payee_profiles.id_number_encrypted) AS id_number_encrypted,
      coalesce(signers.phone, employees.phone) AS phone,
      employees.address, employees.job_title, employees.worker_type, employees.tax_city,
      departments.name AS department_name, employment.hire_date, employment.exit_date,
      pay_rate.pay_basis, pay_rate.base_salary,
      contract.term_start AS contract_start, contract.term_end AS contract_end,
      EXISTS (
        SELECT FROM documents other
        WHERE other.employee_id = documents.employee_id AND other.status IN ('sent', 'signed')
          AND other.probation_end IS NOT NULL AND other.term_start <> documents.term_start
      ) AS has_other_probation
    FROM documents
    ${JOIN_RECIPIENT}
    LEFT JOIN departments ON departments.id = employees.department_id
    LEFT JOIN employment_statuses employment ON employment.employee_id = documents.employee_id
    LEFT JOIN LATERAL (
      SELECT pay_basis, base_salary
      FROM pay_rates
      WHERE employee_id = documents.employee_id AND effective_from <= least(
        greatest(business_today(), employment.hire_date, documents.term_start), employment.exit_date
      )
      ORDER BY effective_from DESC
      LIMIT 1
    ) pay_rate ON true
    LEFT JOIN LATERAL (
      SELECT term_start, term_end
      FROM documents signed
      WHERE signed.employee_id = documents.employee_id AND signed.kind = 'contract' AND signed.status = 'signed'
        AND daterange(signed.term_start, signed.term_end, '[]')
          && daterange(employment.hire_date, employment.exit_date, '[]')
      ORDER BY signed.term_start DESC
      LIMIT 1
    ) contract ON true
    WHERE documents.id = ANY (${documentIds})
  `);
}
