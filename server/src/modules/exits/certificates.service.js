import { addDays } from '@lingban/domain/dates';
import { getDocument } from '../documents/documents.service.js';
import { createDraft, deleteDraft } from '../documents/drafts.service.js';
import { sendCompleteDrafts } from '../documents/sending.service.js';
import { lockCertificateDrafts, updateExitRow } from './exits.queries.js';
import { assertOnPayroll, findExitForUpdate, lockExit } from './exits.service.js';

/** Returns the exit's leaving certificate, and drafts one if there is none or it was voided. */
export async function prepareCertificate(context, employeeId) {
  const exit = await lockExit(context, employeeId);
  assertOnPayroll(exit);
  if (exit.certificateId && exit.certificateStatus !== 'voided') {
    return getDocument(context, exit.certificateId);
  }
  const certificate = await createDraft(context, { templateId: 'leaving_certificate', employeeId });
  await updateExitRow(context.db, { ...exit, certificateId: certificate.id });
  return certificate;
}

/** Call it before a rehire, after which the draft would be filled from the new employment. */
export async function discardCertificateDraft(context, employeeId) {
  const exit = await findExitForUpdate(context, employeeId);
  if (exit?.certificateStatus === 'draft') {
    await deleteDraft(context, exit.certificateId);
  }
}

/** Sends the certificates of yesterday's leavers, whose exits can no longer be cancelled. */
export async function sendDueCertificates(context) {
  const drafts = await lockCertificateDrafts(context.db, addDays(context.today, -1));
  if (drafts.length > 0) {
    await sendCompleteDrafts(
      context,
      drafts.map(draft => draft.id),
    );
  }
}
