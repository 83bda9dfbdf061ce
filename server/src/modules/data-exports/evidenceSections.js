import { toBusinessDate } from '@lingban/domain/dates';
import { fileTypeFromBuffer } from 'file-type';
import { translateMessage } from '../../i18n/translate.js';
import { MANAGER_ONLY_ACTIONS } from '../activity/activity.service.js';
import { finalizeAttendance } from '../attendance-days/recalculation.service.js';
import { getAuditEntries } from '../audit/audit.service.js';
import { readFile } from '../files/files.service.js';
import { listPaymentsByIds } from '../payments/payments.service.js';
import { getPayslip, getPayslipPdf } from '../payslips/payslips.service.js';
import {
  selectAttendanceDays,
  selectAuditEntryIds,
  selectClockEvents,
  selectGigAssignments,
  selectPayslipIds,
  selectRequests,
  selectSentPaymentIds,
  selectSignedDocuments,
} from './evidence.queries.js';
import {
  APPROVAL_COLUMNS,
  ATTENDANCE_COLUMNS,
  AUDIT_COLUMNS,
  CLOCK_EVENT_COLUMNS,
  DOCUMENT_COLUMNS,
  GIG_COLUMNS,
  PAYSLIP_COLUMNS,
  PAYSLIP_QUESTION_COLUMNS,
  RECEIPT_COLUMNS,
} from './evidenceColumns.js';
import { buildTableEntry, formatTimestamp } from './tables.js';

/** Returns the archive entry of a stored file. Its extension follows from its content, not from a user's text. */
export async function buildFileEntry(context, fileId, { basePath, title }) {
  const { content } = await readFile(context, fileId);
  const extension = (await fileTypeFromBuffer(content))?.ext.replace('cfb', 'doc') ?? 'txt';
  return { path: `${basePath}.${extension}`, title, content };
}

async function buildDocumentEntries(context, subject) {
  const rows = [];
  const fileEntries = [];
  for (const [index, document] of (await selectSignedDocuments(context.db, subject)).entries()) {
    const fileEntry = await buildFileEntry(context, document.signedFileId, {
      basePath: `documents/${toBusinessDate(document.signedAt)}_${index + 1}`,
      title: translateMessage(context.language, 'data_export_document_title', document),
    });
    fileEntries.push(fileEntry);
    rows.push({ ...document, path: fileEntry.path });
  }
  return [await buildTableEntry(context, 'documents', DOCUMENT_COLUMNS, rows), ...fileEntries];
}

async function buildClockEventEntries(context, subject) {
  const events = await selectClockEvents(context.db, subject);
  return [await buildTableEntry(context, 'clock_events', CLOCK_EVENT_COLUMNS, events)];
}

async function buildAttendanceEntries(context, subject) {
  if (!subject.employeeId) {
    return [];
  }
  await finalizeAttendance(context, { employeeIds: [subject.employeeId] });
  const days = await selectAttendanceDays(context.db, subject);
  const requests = await selectRequests(context.db, subject);
  return [
    await buildTableEntry(context, 'attendance', ATTENDANCE_COLUMNS, days),
    await buildTableEntry(context, 'approvals', APPROVAL_COLUMNS, requests),
  ];
}

async function buildGigEntries(context, subject) {
  const assignments = await selectGigAssignments(context.db, subject);
  if (assignments.length === 0) {
    return [];
  }
  const photoEntries = [];
  for (const { title, proofFileIds } of assignments) {
    for (const fileId of proofFileIds) {
      const basePath = `gig_photos/${photoEntries.length + 1}`;
      photoEntries.push(await buildFileEntry(context, fileId, { basePath, title }));
    }
  }
  return [await buildTableEntry(context, 'gigs', GIG_COLUMNS, assignments), ...photoEntries];
}

async function buildPayslipEntries(context, subject) {
  if (!subject.employeeId) {
    return [];
  }
  const rows = [];
  const fileEntries = [];
  for (const [index, payslipId] of (await selectPayslipIds(context.db, subject)).entries()) {
    const payslip = await getPayslip(context, payslipId);
    const { content } = await getPayslipPdf(context, payslipId);
    const path = `payslips/${payslip.month}_${index + 1}.pdf`;
    const title = translateMessage(context.language, 'data_export_payslip_title', {
      title: translateMessage(context.language, 'payslip_title', payslip),
      confirmedAt: payslip.confirmedAt && formatTimestamp(payslip.confirmedAt),
    });
    fileEntries.push({ path, title, content });
    rows.push({ ...payslip, path });
  }
  const questions = rows.flatMap(row => row.questions.map(question => ({ ...question, month: row.month })));
  return [
    await buildTableEntry(context, 'payslips', PAYSLIP_COLUMNS, rows),
    ...fileEntries,
    await buildTableEntry(context, 'payslip_questions', PAYSLIP_QUESTION_COLUMNS, questions),
  ];
}

async function buildReceiptEntries(context, subject) {
  const payments = await listPaymentsByIds(context, await selectSentPaymentIds(context.db, subject));
  const receipts = payments
    .map(payment => ({ ...payment, ...payment.receipt }))
    .sort((first, second) => first.paidAt - second.paidAt);
  return [await buildTableEntry(context, 'payment_receipts', RECEIPT_COLUMNS, receipts)];
}

function formatChanges(changes) {
  return (
    changes
      // When a user is linked to another employee record, this field holds the other employee's name.
      .filter(({ field, from, to }) => field !== 'employeeName' && (from || to))
      .map(({ label, from, to }) => (from ? `${label}: ${from} → ${to ?? '—'}` : `${label}: ${to}`))
      .join('; ')
  );
}

async function buildAuditLogEntries(context, subject) {
  const excludedActions = subject.kind === 'personal' ? MANAGER_ONLY_ACTIONS : [];
  const entries = await getAuditEntries(
    context,
    await selectAuditEntryIds(context.db, subject, excludedActions),
  );
  const rows = entries
    .sort((first, second) => first.createdAt - second.createdAt || first.id - second.id)
    .map(entry => ({
      ...entry,
      at: entry.createdAt,
      action: entry.title,
      changes: formatChanges(entry.changes),
    }));
  return [await buildTableEntry(context, 'audit_log', AUDIT_COLUMNS, rows)];
}

export const EVIDENCE_SECTIONS = [
  buildDocumentEntries,
  buildClockEventEntries,
  buildAttendanceEntries,
  buildGigEntries,
  buildPayslipEntries,
  buildReceiptEntries,
  buildAuditLogEntries,
];
