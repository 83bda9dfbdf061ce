import { createHash } from 'node:crypto';
import { runPdfTask } from '../../adapters/pdf/runPdfTask.js';
import { ConflictError, ForbiddenError, ValidationError } from '../../http/errors.js';
import { getCompany } from '../companies/companies.service.js';
import { attachUpload, readFile, storeFiles } from '../files/files.service.js';
import { PDF_TYPE } from '../files/mediaTypes.js';
import { notifyManagers } from '../notifications/notifications.service.js';
import { consumeOneTimeCode, sendOneTimeCode } from '../one-time-codes/oneTimeCodes.service.js';
import { markDocumentSigned } from './documents.queries.js';
import {
  DOCUMENT_FILE_READERS,
  getDocument,
  isRecipient,
  lockDocument,
  recordDocumentChanges,
} from './documents.service.js';

/** Refuses unless the document awaits the actor's signature, and `sha256` is the hash of its PDF. */
async function lockForSigning(context, documentId, sha256) {
  if (!isRecipient(context.actor, await getDocument(context, documentId))) {
    throw new ForbiddenError('document_signer_required');
  }
  const document = await lockDocument(context, documentId, 'sent');
  if (document.sha256 !== sha256) {
    throw new ConflictError('document_changed');
  }
  return document;
}

function buildCodeScope({ actor }, { sha256 }) {
  return { phone: actor.phone, purpose: `sign_document:${sha256}` };
}

export async function sendSigningCode(context, documentId, { sha256 }) {
  const document = await lockForSigning(context, documentId, sha256);
  await sendOneTimeCode(context, {
    ...buildCodeScope(context, document),
    messageKey: 'sms_signing_code',
    parameters: { title: document.title, hasCustomTitle: document.hasCustomTitle },
  });
}

async function readOriginal(context, { fileId, sha256 }) {
  const { content } = await readFile(context, fileId);
  const storedSha256 = createHash('sha256').update(content).digest('hex');
  if (storedSha256 !== sha256) {
    throw new Error(`Stored file ${fileId} has SHA-256 ${storedSha256}, expected ${sha256}`);
  }
  return content;
}

async function storeSignedPdf(context, document, signatureFileId) {
  const { title, verificationCode, sentAt, recipientName } = document;
  const company = await getCompany(context);
  const signedPdf = await runPdfTask('renderSignedPdf', {
    original: await readOriginal(context, document),
    signatureImage: (await readFile(context, signatureFileId)).content,
    signatureTop: document.signatureTop,
    seal: context.config.documentSeal,
    evidence: {
      title,
      verificationCode,
      sentAt,
      companyName: company.name,
      signerName: recipientName,
      signerPhone: context.actor.phone,
      signedAt: context.now,
      clientAddress: context.clientAddress,
      originalSha256: document.sha256,
    },
  });
  if (!signedPdf) {
    throw new ValidationError('signature_unreadable', {}, { field: 'signatureUrl' });
  }
  const [file] = await storeFiles(context, [
    {
      ...signedPdf,
      name: `${title}-${recipientName}.pdf`,
      mediaType: PDF_TYPE,
      readers: DOCUMENT_FILE_READERS,
    },
  ]);
  return file;
}

export async function signDocument(context, documentId, { sha256, signatureUrl, code }) {
  const document = await lockForSigning(context, documentId, sha256);
  await consumeOneTimeCode(context, { ...buildCodeScope(context, document), code });
  // Only the signer can download the bare signature.
  const signatureFile = await attachUpload(context, signatureUrl, { readers: {}, mediaTypes: ['image/png'] });
  const signedFile = await storeSignedPdf(context, document, signatureFile.id);
  await markDocumentSigned(context.db, documentId, {
    signatureFileId: signatureFile.id,
    signedFileId: signedFile.id,
  });
  await recordDocumentChanges(context, 'document_signed', [document]);
  // A batch shows its own count of signatures, instead of up to thousands of notifications.
  if (!document.batchId) {
    await notifyManagers(context, {
      kind: 'document_signed',
      parameters: {
        title: document.title,
        hasCustomTitle: document.hasCustomTitle,
        name: document.recipientName,
      },
      target: { screen: 'Document', params: { documentId } },
    });
  }
  return getDocument(context, documentId);
}
