import sql, { empty } from 'sql-template-tag';
import { buildContainsCondition } from '../../db/search.js';

const SELECT_INVOICES = sql`
  SELECT id, sequence_id, invoice_no, invoice_code, invoice_type, issuer, issue_date, amount, vat_amount,
    used_amount, attachment_file_id, created_at,
    (SELECT name FROM files WHERE id = invoices.attachment_file_id) AS attachment_name,
    ARRAY(SELECT title FROM gig_tasks WHERE invoice_id = invoices.id ORDER BY gig_tasks.sequence_id) AS task_titles
  FROM invoices
`;

export function findInvoice(db, invoiceId) {
  return db.queryRow(sql`${SELECT_INVOICES} WHERE id = ${invoiceId}`);
}

/** Two invoices with one number differ only if both have a code, and the codes differ. */
export function findInvoiceByNumber(db, { numberKey, invoiceCode, excludedId }) {
  return db.queryRow(sql`
    ${SELECT_INVOICES}
    WHERE number_key = ${numberKey} AND (invoice_code = ${invoiceCode}) IS NOT FALSE
      AND id IS DISTINCT FROM ${excludedId}
    ORDER BY sequence_id DESC
    LIMIT 1
  `);
}

/** Without `limit`, returns every invoice that matches. */
export function selectInvoices(db, { search, cursor, limit }) {
  return db.queryRows(sql`
    ${SELECT_INVOICES}
    WHERE true
      ${search ? sql`AND ${buildContainsCondition([sql`invoice_no`, sql`issuer`], search)}` : empty}
      ${cursor ? sql`AND sequence_id < ${cursor[0]}` : empty}
    ORDER BY sequence_id DESC
    ${limit ? sql`LIMIT ${limit + 1}` : empty}
  `);
}

export function upsertInvoice(db, invoice) {
  return db.executeStatement(sql`
    INSERT INTO invoices (
      id, invoice_no, number_key, invoice_code, invoice_type, issuer, issue_date,
      amount, vat_amount, used_amount, attachment_file_id
    )
    VALUES (
      ${invoice.id}, ${invoice.invoiceNo}, ${invoice.numberKey}, ${invoice.invoiceCode}, ${invoice.invoiceType},
      ${invoice.issuer}, ${invoice.issueDate}, ${invoice.amount}, ${invoice.vatAmount}, ${invoice.usedAmount},
      ${invoice.attachmentFileId}
    )
    ON CONFLICT (company_id, id) DO UPDATE
    SET invoice_no = excluded.invoice_no, number_key = excluded.number_key, invoice_code = excluded.invoice_code,
      invoice_type = excluded.invoice_type, issuer = excluded.issuer, issue_date = excluded.issue_date,
      amount = excluded.amount, vat_amount = excluded.vat_amount, used_amount = excluded.used_amount,
      attachment_file_id = excluded.attachment_file_id
  `);
}
