import { formatDate } from '@lingban/domain/formatting';
import { ConflictError, NotFoundError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { getEmployee } from '../employees/employees.service.js';
import { deleteFiles, readFile } from '../files/files.service.js';
import {
  deleteExpiredExportRows,
  deletePersonalExportRows,
  findExport,
  findExportNames,
  findLatestUser,
  findRunningExport,
  insertExport,
  lockExport,
  selectExportPage,
  updateExportStatus,
} from './dataExports.queries.js';

export function formatPeriod({ from, to }, language) {
  return `${formatDate(from, language)} – ${formatDate(to, language)}`;
}

/** Without an employee, the entry names the person and has their user's ID, by which erasure finds it. */
async function recordExportAuditEntry(context, event, dataExport, changes) {
  const { id, kind, employeeId, userId, from } = dataExport;
  const name = !employeeId && kind === 'evidence' && (await findExportNames(context.db, id)).name;
  const period = from && formatPeriod(dataExport, context.language);
  await recordAuditEntry(context, {
    action: `${kind}_export_${event}`,
    recordType: 'data_export',
    recordId: employeeId ? id : userId,
    recordName: name ? `${name} · ${period}` : period,
    employeeId,
    changes,
  });
}

function enqueueBuild(context, exportId) {
  return enqueueJob(context, 'build-data-export', { exportId }, { jobKey: `data_export:${exportId}` });
}

function deleteExportFiles(context, deletedRows) {
  return deleteFiles(context, deletedRows.map(row => row.fileId).filter(Boolean));
}

export async function deleteExpiredExports(context) {
  await deleteExportFiles(context, await deleteExpiredExportRows(context.db));
}

export async function deletePersonalExports(context, userId) {
  await deleteExportFiles(context, await deletePersonalExportRows(context.db, userId));
}

/** A repeated request returns the export that is still running. A personal export replaces the previous one. */
async function startExport(context, fields) {
  const { db, actor, language } = context;
  const request = { ...fields, requestedBy: actor.userId, language };
  await db.acquireLock('data_exports');
  const runningExport = await findRunningExport(db, request);
  if (runningExport) {
    return runningExport;
  }
  if (request.kind === 'personal') {
    await deletePersonalExports(context, actor.userId);
  }
  const dataExport = await findExport(db, await insertExport(db, request));
  await recordExportAuditEntry(context, 'requested', dataExport);
  await enqueueBuild(context, dataExport.id);
  return dataExport;
}

export async function startEvidenceExport(context, { employeeId, userId, from, to }) {
  const user = await findLatestUser(context.db, { employeeId, userId });
  const subject = employeeId
    ? { employeeId: (await getEmployee(context, employeeId)).id, userId: user?.userId }
    : requireRecord(user);
  return startExport(context, { kind: 'evidence', ...subject, from, to });
}

export function startPersonalExport(context) {
  const { employeeId, userId } = context.actor;
  return startExport(context, { kind: 'personal', employeeId, userId });
}

async function listExports(db, query) {
  return buildPage(await selectExportPage(db, query), query.limit, row => [row.sequenceId]);
}

export function listEvidenceExports({ db }, query) {
  return listExports(db, { ...query, kind: 'evidence' });
}

export function listPersonalExports({ db, actor: { userId, employeeId } }, query) {
  return listExports(db, { ...query, kind: 'personal', userId, employeeId });
}

function canAccessExport(actor, { kind, userId, employeeId }) {
  // employeeId is compared too, because a user can be unlinked from the employee record that was exported.
  return kind === 'evidence' ? actor.isManager : userId === actor.userId && employeeId === actor.employeeId;
}

async function lockAccessibleExport({ db, actor }, exportId) {
  const dataExport = await lockExport(db, exportId);
  if (!dataExport || !canAccessExport(actor, dataExport)) {
    throw new NotFoundError();
  }
  return dataExport;
}

export async function retryExport(context, exportId) {
  const dataExport = await lockAccessibleExport(context, exportId);
  if (dataExport.status !== 'failed') {
    throw new ConflictError('data_export_not_failed');
  }
  await updateExportStatus(context.db, exportId, { status: 'running' });
  await enqueueBuild(context, exportId);
  return findExport(context.db, exportId);
}

export async function downloadExport(context, exportId) {
  const dataExport = await lockAccessibleExport(context, exportId);
  if (dataExport.status !== 'ready') {
    throw new ConflictError('data_export_not_ready');
  }
  const changes = describeChanges({}, { sha256: dataExport.sha256 });
  await recordExportAuditEntry(context, 'downloaded', dataExport, changes);
  return readFile(context, dataExport.fileId);
}
