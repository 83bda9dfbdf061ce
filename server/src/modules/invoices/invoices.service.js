import { randomUUID } from 'node:crypto';
import { MANAGER_ROLES } from '@lingban/domain/accounts/roles';
import { normalizeIdentifier } from '@lingban/domain/identifiers/identifiers';
import { sumAmounts, toAmount } from '@lingban/domain/money';
import { writeSpreadsheet } from '../../adapters/spreadsheets/writeSpreadsheet.js';
import { ConflictError, requireRecord, ValidationError } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { translateMessage } from '../../i18n/translate.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { attachUpload, toFileUrl } from '../files/files.service.js';
import { IMAGE_TYPES, PDF_TYPE } from '../files/mediaTypes.js';
import { findInvoice, findInvoiceByNumber, selectInvoices, upsertInvoice } from './invoices.queries.js';

const INVOICES_LOCK = 'invoices';

const EXPORT_COLUMN_TYPES = {
  invoiceNo: 'text',
  invoiceCode: 'text',
  invoiceType: 'text',
  issuer: 'text',
  issueDate: 'date',
  amount: 'amount',
  vatAmount: 'amount',
  usedAmount: 'amount',
  taskTitles: 'text',
};

function formatInvoice(invoice) {
  return { ...invoice, attachmentUrl: toFileUrl(invoice.attachmentFileId) };
}

export async function getInvoice({ db }, invoiceId) {
  return formatInvoice(requireRecord(await findInvoice(db, invoiceId)));
}

export async function listInvoices({ db }, query) {
  const rows = await selectInvoices(db, query);
  return buildPage(rows.map(formatInvoice), query.limit, invoice => [invoice.sequenceId]);
}

function findSameInvoice(db, { id, invoiceNo, invoiceCode }) {
  return findInvoiceByNumber(db, { numberKey: normalizeIdentifier(invoiceNo), invoiceCode, excludedId: id });
}

function assertAmountsValid({ invoiceNo, amount, vatAmount, usedAmount }) {
  if (Number(usedAmount) > Number(amount)) {
    throw new ConflictError(
      'invoice_amount_exceeded',
      { invoiceNo, amount, usedAmount },
      { field: 'amount' },
    );
  }
  if (Number(vatAmount) > Number(amount)) {
    throw new ValidationError('invoice_vat_too_large', {}, { field: 'vatAmount' });
  }
}

/** An undefined `attachmentUrl` keeps the stored file, and null removes it. */
async function resolveAttachmentFileId(context, storedFileId, attachmentUrl) {
  if (attachmentUrl === undefined || attachmentUrl === toFileUrl(storedFileId)) {
    return storedFileId;
  }
  const options = { readers: { roles: MANAGER_ROLES }, mediaTypes: [PDF_TYPE, ...IMAGE_TYPES] };
  return attachmentUrl && (await attachUpload(context, attachmentUrl, options)).id;
}

async function storeInvoice(context, before, { attachmentUrl, ...fields }) {
  const invoice = { ...before, ...fields };
  assertAmountsValid(invoice);
  await upsertInvoice(context.db, {
    ...invoice,
    numberKey: normalizeIdentifier(invoice.invoiceNo),
    attachmentFileId: await resolveAttachmentFileId(context, before.attachmentFileId, attachmentUrl),
  });
  await recordAuditEntry(context, {
    action: 'invoice_saved',
    recordType: 'invoice',
    recordId: invoice.id,
    recordName: invoice.invoiceNo,
    changes: describeChanges(before, fields),
  });
  return getInvoice(context, invoice.id);
}

/**
 * Uses `feeAmount` of the invoice that `fields` describe. A new invoice without an `amount` covers exactly that.
 * A known invoice keeps its stored values, and `fields` only fill the missing ones.
 */
export async function allocateInvoice(context, fields, feeAmount) {
  await context.db.acquireLock(INVOICES_LOCK);
  const storedInvoice = await findSameInvoice(context.db, fields);
  if (!storedInvoice) {
    const amounts = { amount: fields.amount ?? feeAmount, usedAmount: feeAmount };
    return storeInvoice(context, { id: randomUUID() }, { ...fields, ...amounts });
  }
  const before = formatInvoice(storedInvoice);
  if (fields.amount && fields.amount !== before.amount) {
    throw new ConflictError('invoice_amount_differs', before, { field: 'amount' });
  }
  const missingFields = Object.entries(fields).filter(([field]) => before[field] === null);
  const usedAmount = toAmount(sumAmounts([before.usedAmount, feeAmount]));
  return storeInvoice(context, before, { ...Object.fromEntries(missingFields), usedAmount });
}

export async function updateInvoice(context, invoiceId, fields) {
  await context.db.acquireLock(INVOICES_LOCK);
  const before = await getInvoice(context, invoiceId);
  if (await findSameInvoice(context.db, { ...before, ...fields })) {
    throw new ConflictError('invoice_number_taken', {}, { field: 'invoiceNo' });
  }
  return storeInvoice(context, before, { ...fields, amount: fields.amount ?? before.amount });
}

export async function exportInvoices({ db, language }) {
  const name = translateMessage(language, 'invoice_export');
  const columns = Object.entries(EXPORT_COLUMN_TYPES).map(([key, type]) => ({
    key,
    type,
    header: translateMessage(language, `audit_field_invoice_${key}`),
    width: 24,
  }));
  const invoices = await selectInvoices(db, {});
  const rows = invoices.map(invoice => ({
    ...invoice,
    invoiceType:
      invoice.invoiceType && translateMessage(language, `audit_value_invoiceType_${invoice.invoiceType}`),
    taskTitles: invoice.taskTitles.join('; '),
  }));
  return writeSpreadsheet(name, [{ name, columns, rows }]);
}
