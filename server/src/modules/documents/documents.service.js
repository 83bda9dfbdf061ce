import { toInstant } from '@lingban/domain/dates';
import { findTitlesByTranslation } from '@lingban/domain/documents/documentTitles';
import { ConflictError, NotFoundError, requireRecord, ValidationError } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { translateMessage } from '../../i18n/translate.js';
import { recordAuditEntries } from '../audit/audit.service.js';
import { listFormFields } from '../document-templates/templateText.js';
import { getEmployee } from '../employees/employees.service.js';
import { attachUpload, readFile } from '../files/files.service.js';
import {
  findDocument,
  insertPaperDocument,
  lockDocumentRow,
  selectDocumentKeyPage,
  selectSortedDocuments,
} from './documents.queries.js';
import { loadDrafts } from './draftContent.service.js';

/** GET /files/:id serves a document's file to nobody but its uploader, so that downloadDocumentFile can audit. */
export const DOCUMENT_FILE_READERS = {};

function formatDocument({ fileId, ...document }) {
  return { ...document, fileUrl: fileId && `/documents/${document.id}/files/${fileId}` };
}

export function isRecipient(actor, { employeeId, userId }) {
  return employeeId ? employeeId === actor.employeeId : userId === actor.userId;
}

export function recordDocumentChanges(context, action, documents, changes) {
  return recordAuditEntries(
    context,
    documents.map(document => ({
      action,
      // The audit log translates the title of a "document" only.
      recordType: document.hasCustomTitle ? 'custom_document' : 'document',
      recordId: document.id,
      recordName: document.title,
      employeeId: document.employeeId,
      changes,
    })),
  );
}

export function assertTermOrdered({ termStart, termEnd, probationEnd }) {
  if (termStart && termEnd && termEnd < termStart) {
    throw new ValidationError('term_end_before_start', { termStart }, { field: 'termEnd' });
  }
  if (probationEnd && (!termStart || probationEnd < termStart || (termEnd && probationEnd > termEnd))) {
    throw new ValidationError('probation_outside_term', {}, { field: 'probationEnd' });
  }
}

/** Locks the document, and refuses unless its status is `expectedStatus`. */
export async function lockDocument({ db }, documentId, expectedStatus) {
  const lockedRow = requireRecord(await lockDocumentRow(db, documentId));
  const document = await findDocument(db, documentId);
  if (document.status !== expectedStatus) {
    throw new ConflictError(`document_is_${document.status}`);
  }
  return { ...document, ...lockedRow };
}

async function describeDraft(context, documentId) {
  const [{ body, fields, problems }] = await loadDrafts(context, [documentId]);
  return {
    fields,
    formFields: listFormFields(body, context.language),
    problems: problems.map(({ target, code, parameters }) => ({
      target,
      code,
      message: translateMessage(context.language, code, parameters),
    })),
  };
}

/** A draft is hidden from its recipient. */
async function loadVisibleDocument({ db, actor }, documentId) {
  const document = requireRecord(await findDocument(db, documentId));
  if (!actor.isManager && !isRecipient(actor, document)) {
    throw new NotFoundError();
  }
  if (!actor.isManager && document.status === 'draft') {
    throw new NotFoundError('document_is_draft');
  }
  return document;
}

/** A draft also has `fields`, `formFields` and `problems`. */
export async function getDocument(context, documentId) {
  const document = formatDocument(await loadVisibleDocument(context, documentId));
  return document.status === 'draft'
    ? { ...document, ...(await describeDraft(context, documentId)) }
    : document;
}

/** The file can hold the full ID number, so a download by anyone but the recipient is audited. */
export async function downloadDocumentFile(context, documentId, fileId) {
  const document = await loadVisibleDocument(context, documentId);
  if (document.fileId !== fileId) {
    throw new NotFoundError('document_changed');
  }
  if (!isRecipient(context.actor, document)) {
    await recordDocumentChanges(context, 'document_downloaded', [document]);
  }
  return readFile(context, fileId);
}

export async function listDocuments({ db, actor, language }, query) {
  const recipient = actor.isManager && !query.isOwn ? undefined : actor;
  const matchingTitles = query.search && findTitlesByTranslation(query.search, language);
  const keys = await selectDocumentKeyPage(db, { ...query, recipient, matchingTitles });
  // nextCursor comes from the keys, because a draft can be deleted before the rows are read.
  const { items, nextCursor } = buildPage(keys, query.limit, key => [key.sequenceId]);
  const documentIds = items.map(key => key.id);
  const rows = await selectSortedDocuments(db, documentIds);
  // A document that was withdrawn in between is a draft again, which its recipient may not see.
  return { items: rows.filter(row => !recipient || row.status !== 'draft').map(formatDocument), nextCursor };
}

/** Files a document that was signed on paper. Its probation is a fact, so it is recorded even if unlawful. */
export async function filePaperDocument(
  context,
  { fileUrl, signedDate, termStart, termEnd, probationEnd, ...document },
) {
  const { hireDate } = await getEmployee(context, document.employeeId);
  const term =
    document.kind === 'contract' ? { termStart: termStart ?? hireDate, termEnd, probationEnd } : {};
  assertTermOrdered(term);
  if (signedDate && signedDate > context.today) {
    throw new ValidationError('signed_date_in_future', {}, { field: 'signedDate' });
  }
  const file = await attachUpload(context, fileUrl, { readers: DOCUMENT_FILE_READERS });
  const signedAt = signedDate ? toInstant(signedDate) : context.now;
  const id = await insertPaperDocument(context.db, { ...document, ...term, fileId: file.id, signedAt });
  await recordDocumentChanges(context, 'document_uploaded', [{ ...document, id, hasCustomTitle: true }]);
  return getDocument(context, id);
}
