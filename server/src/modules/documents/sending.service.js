import { toBusinessDate } from '@lingban/domain/dates';
import { runPdfTask } from '../../adapters/pdf/runPdfTask.js';
import { ConflictError, ValidationError } from '../../http/errors.js';
import { describeChanges } from '../audit/audit.service.js';
import { getCompany } from '../companies/companies.service.js';
import { deleteFiles, storeFiles } from '../files/files.service.js';
import { PDF_TYPE } from '../files/mediaTypes.js';
import { createLinkCodes } from '../link-codes/linkCodes.service.js';
import { createNotifications } from '../notifications/notifications.service.js';
import { enqueueSmsMessages } from '../sms/sms.service.js';
import {
  lockSentContractsAfter,
  markDocumentReminded,
  markDocumentsSent,
  markDocumentVoided,
  markDocumentWithdrawn,
} from './documents.queries.js';
import {
  DOCUMENT_FILE_READERS,
  getDocument,
  lockDocument,
  recordDocumentChanges,
} from './documents.service.js';
import { loadDrafts } from './draftContent.service.js';

function buildNotification(kind, { id, employeeId, userId, title, hasCustomTitle }) {
  return {
    employeeId,
    userId,
    kind,
    parameters: { title, hasCustomTitle },
    target: { screen: 'Document', params: { documentId: id } },
  };
}

/** Each document has its recipient's `phone`. */
async function requestSignatures(context, company, documents) {
  await createNotifications(
    context,
    documents.map(document => buildNotification('document_sent', document)),
  );
  await enqueueSmsMessages(
    context,
    documents.map(({ phone, title, hasCustomTitle }) => ({
      phone,
      messageKey: 'sms_signing_request',
      parameters: { companyName: company.name, title, hasCustomTitle },
    })),
  );
}

function renderDraft({ config, now }, company, { title, lines }, code) {
  return runPdfTask('renderOriginalPdf', {
    title,
    lines,
    companyName: company.name,
    createdAt: now,
    verification: { code, url: `${config.publicBaseUrl}/verify/${code}` },
  });
}

/** Freezes each draft's PDF and asks its recipient to sign. The drafts are locked and have no problems. */
async function sendDrafts(context, drafts) {
  const company = await getCompany(context);
  const codes = await createLinkCodes(
    context,
    'document',
    drafts.map(draft => draft.id),
  );
  const pdfs = [];
  // One at a time, so that someone who is signing waits for one PDF and not for all of them.
  for (const [index, draft] of drafts.entries()) {
    const pdf = await renderDraft(context, company, draft, codes[index]);
    pdfs.push({ ...pdf, name: `${draft.title}.pdf`, mediaType: PDF_TYPE, readers: DOCUMENT_FILE_READERS });
  }
  const files = await storeFiles(context, pdfs);
  await markDocumentsSent(
    context.db,
    drafts.map(({ id }, index) => ({
      id,
      verificationCode: codes[index],
      fileId: files[index].id,
      signatureTop: pdfs[index].signatureTop,
    })),
  );
  await recordDocumentChanges(context, 'document_sent', drafts);
  await requestSignatures(context, company, drafts);
}

/** Sends the locked drafts that have no problems, and leaves the others. */
export async function sendCompleteDrafts(context, documentIds) {
  const drafts = await loadDrafts(context, documentIds);
  await sendDrafts(
    context,
    drafts.filter(draft => draft.problems.length === 0),
  );
}

export async function sendDocument(context, documentId) {
  await lockDocument(context, documentId, 'draft');
  const [draft] = await loadDrafts(context, [documentId]);
  const [problem] = draft.problems;
  if (problem) {
    throw new ValidationError(problem.code, problem.parameters);
  }
  await sendDrafts(context, [draft]);
  return getDocument(context, documentId);
}

export async function remindSigner(context, documentId) {
  const document = await lockDocument(context, documentId, 'sent');
  if (document.remindedAt && toBusinessDate(document.remindedAt) === context.today) {
    throw new ConflictError('document_already_reminded');
  }
  if (!document.recipientPhone) {
    throw new ValidationError('document_phone_missing', { name: document.recipientName });
  }
  await markDocumentReminded(context.db, documentId);
  await recordDocumentChanges(context, 'document_reminded', [document]);
  await requestSignatures(context, await getCompany(context), [
    { ...document, phone: document.recipientPhone },
  ]);
  return getDocument(context, documentId);
}

/** Turns a sent document back into a draft. Its PDF, QR code and signing codes are no longer valid. */
export async function withdrawDocument(context, documentId) {
  const document = await lockDocument(context, documentId, 'sent');
  await markDocumentWithdrawn(context.db, documentId);
  await deleteFiles(context, [document.fileId]);
  await recordDocumentChanges(context, 'document_withdrawn', [document]);
  await createNotifications(context, [
    { ...buildNotification('document_withdrawn', document), target: { screen: 'MyDocuments' } },
  ]);
  return getDocument(context, documentId);
}

/** Withdraws the employee's unsigned contracts that start after `date`, which a signature would still make binding. */
export async function withdrawContractsAfter(context, employeeId, date) {
  for (const { id } of await lockSentContractsAfter(context.db, employeeId, date)) {
    await withdrawDocument(context, id);
  }
}

export async function voidDocument(context, documentId, reason) {
  const document = await lockDocument(context, documentId, 'signed');
  await markDocumentVoided(context.db, documentId, reason);
  await recordDocumentChanges(
    context,
    'document_voided',
    [document],
    describeChanges({}, { voidReason: reason }),
  );
  await createNotifications(context, [buildNotification('document_voided', document)]);
  return getDocument(context, documentId);
}
