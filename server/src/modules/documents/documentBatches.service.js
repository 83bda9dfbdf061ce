import { randomUUID } from 'node:crypto';
import { DEFAULT_PAYROLL_TREATMENTS, WORKER_TYPES } from '@lingban/domain/employees/workerTypes';
import { NotFoundError, requireRecord, ValidationError } from '../../http/errors.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { listSubtreeIds } from '../departments/departments.service.js';
import { getTemplate } from '../document-templates/documentTemplates.service.js';
import {
  deleteBatchDraftRows,
  dequeueDrafts,
  findBatch,
  queueBatchDrafts,
  selectBatchRecipients,
} from './documentBatches.queries.js';
import { assertTermOrdered } from './documents.service.js';
import { insertDrafts } from './drafts.queries.js';
import { sendCompleteDrafts } from './sending.service.js';

const DOCUMENTS_PER_JOB = 20;

export async function getBatch({ db }, batchId) {
  return requireRecord(await findBatch(db, batchId));
}

function recordBatchChange(context, action, { id, title, hasCustomTitle }, documentCount) {
  return recordAuditEntry(context, {
    action,
    recordType: hasCustomTitle ? 'custom_document_batch' : 'document_batch',
    recordId: id,
    recordName: title,
    changes: describeChanges({}, { documentCount }),
  });
}

/** The company is not the employer of a partner's staff, so it gives them no contract or certificate. */
function listSuitableWorkerTypes({ kind, workerTypes = WORKER_TYPES }) {
  const isForOwnStaff = kind === 'contract' || kind === 'certificate';
  return workerTypes.filter(
    workerType => !isForOwnStaff || DEFAULT_PAYROLL_TREATMENTS[workerType] !== 'excluded',
  );
}

async function listRecipients(context, { employeeIds, departmentId, template }) {
  const workerTypes = listSuitableWorkerTypes(template);
  const departmentIds = departmentId ? await listSubtreeIds(context, departmentId) : [];
  const recipients = await selectBatchRecipients(context.db, { employeeIds, departmentIds, workerTypes });
  const recipientIds = new Set(recipients.map(recipient => recipient.employeeId));
  if (!employeeIds.every(employeeId => recipientIds.has(employeeId))) {
    throw new NotFoundError();
  }
  if (recipients.length === 0) {
    throw new ValidationError('document_batch_empty', {}, { field: 'departmentId' });
  }
  return recipients;
}

/** Creates one draft per recipient. A contract without `termStart` starts on each person's hire date. */
export async function createBatch(context, { templateId, employeeIds, departmentId, termStart, ...content }) {
  const template = await getTemplate(context, templateId);
  const employees = await listRecipients(context, { employeeIds, departmentId, template });
  const recipients = employees.map(({ employeeId, hireDate }) => ({
    employeeId,
    termStart: termStart ?? (template.kind === 'contract' ? hireDate : null),
  }));
  recipients.forEach(recipient => assertTermOrdered({ ...content, ...recipient }));

  const batchId = randomUUID();
  await insertDrafts(context.db, { ...content, template, recipients, batchId });
  const batch = await getBatch(context, batchId);
  await recordBatchChange(context, 'document_batch_created', batch, batch.totalCount);
  return batch;
}

function enqueueSending(context, batchId) {
  return enqueueJob(context, 'send-document-batch', { batchId, userId: context.actor.userId });
}

export async function startSendingBatch(context, batchId) {
  await queueBatchDrafts(context.db, batchId);
  await enqueueSending(context, batchId);
  return getBatch(context, batchId);
}

/**
 * Sends the next queued drafts; one with a problem stays a draft. Each job enqueues its successor, so a batch
 * occupies one job slot and leaves the others to payments and text messages.
 */
export async function sendQueuedDrafts(context, batchId) {
  const rows = await dequeueDrafts(context.db, batchId, DOCUMENTS_PER_JOB);
  if (rows.length === 0) {
    return;
  }
  await sendCompleteDrafts(
    context,
    rows.map(row => row.id),
  );
  await enqueueSending(context, batchId);
}

export async function deleteBatchDrafts(context, batchId) {
  const batch = await getBatch(context, batchId);
  await recordBatchChange(
    context,
    'document_batch_deleted',
    batch,
    await deleteBatchDraftRows(context.db, batchId),
  );
}
