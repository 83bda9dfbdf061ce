// What the gig services share. Every change to a task or its assignments holds the task's row lock.
import { MANAGER_ROLES } from '@lingban/domain/accounts/roles';
import { ACTIVE_STATUSES, countAssignments, getTaskStatus } from '@lingban/domain/gigs/statuses';
import { ConflictError, requireRecord } from '../../http/errors.js';
import { describeChanges, recordAuditEntries, recordAuditEntry } from '../audit/audit.service.js';
import { getCompany } from '../companies/companies.service.js';
import { attachUpload } from '../files/files.service.js';
import { IMAGE_TYPES } from '../files/mediaTypes.js';
import { createNotifications } from '../notifications/notifications.service.js';
import { createFees } from '../service-fees/serviceFees.service.js';
import { enqueueSmsMessages } from '../sms/sms.service.js';
import { selectSupervisors } from './gigPeople.queries.js';
import { lockTaskRow, selectAssignmentCounts, updateTaskProgress } from './gigTasks.queries.js';

export function getTaskSite({ siteName, siteLat, siteLng, radiusM }) {
  return { name: siteName, lat: siteLat, lng: siteLng, radiusM };
}

export async function lockUnsettledTask({ db }, taskId) {
  const task = requireRecord(await lockTaskRow(db, taskId));
  if (task.status === 'settled') {
    throw new ConflictError('gig_task_settled');
  }
  return task;
}

/** Admin and HR users supervise every task. Someone who has left supervises none. */
export async function canSupervise({ db, actor }, taskId) {
  if (actor.isManager || actor.role === 'former') {
    return actor.isManager;
  }
  const supervisors = await selectSupervisors(db, taskId);
  return supervisors.some(supervisor => supervisor.id === actor.userId);
}

export function createTaskFees(context, task, fees) {
  return createFees(context, { batchId: task.id, kind: 'gig_fee', title: task.title, fees });
}

/** Derives the task's status from its assignments. An accepted subcontract gets its partner's fee. */
export async function refreshTask(context, task) {
  const assignmentCounts = await selectAssignmentCounts(context.db, task.id);
  const status = getTaskStatus({ ...task, assignmentCounts });
  const isClosed = task.isClosed || status === 'accepted';
  const workerCount = countAssignments(assignmentCounts, ACTIVE_STATUSES);
  await updateTaskProgress(context.db, task.id, { status, workerCount, assignmentCounts, isClosed });
  if (isClosed && task.partnerId) {
    await createTaskFees(context, task, [{ id: task.id, partnerId: task.partnerId, gross: task.fee }]);
  }
}

function buildAuditEntry(action, task, changes) {
  return { action, recordType: 'gig_task', recordId: task.id, recordName: task.title, changes };
}

export function recordTaskChange(context, action, task, changes) {
  return recordAuditEntry(context, buildAuditEntry(action, task, changes));
}

export function recordAssignmentChanges(context, task, assignments, { status, reason }) {
  return recordAuditEntries(
    context,
    assignments.map(({ workerName, employeeId }) => ({
      ...buildAuditEntry(`gig_work_${status}`, task, describeChanges({}, { workerName, reason })),
      employeeId,
    })),
  );
}

export function notifyWorkers(context, task, userIds, kind, reason) {
  const { id: taskId, title, start, end } = task;
  const target = kind === 'gig_cancelled' ? { screen: 'Gigs' } : { screen: 'Gig', params: { taskId } };
  return createNotifications(
    context,
    userIds.map(userId => ({ userId, kind, parameters: { title, start, end, reason }, target })),
  );
}

/** Also sends an SMS to each `{ id, phone }`, because a notification cannot reach a closed app. */
export async function notifyWorkersBySms(context, task, workers, kind) {
  const { name: companyName } = await getCompany(context);
  await notifyWorkers(
    context,
    task,
    workers.map(worker => worker.id),
    kind,
  );
  await enqueueSmsMessages(
    context,
    workers.map(({ phone }) => ({ phone, messageKey: `sms_${kind}`, parameters: { ...task, companyName } })),
  );
}

/** Returns the file IDs of the actor's own photos, which Admin and HR users may then read. */
export async function attachPhotos(context, photoUrls) {
  const fileIds = [];
  for (const url of new Set(photoUrls)) {
    const file = await attachUpload(context, url, {
      readers: { roles: MANAGER_ROLES },
      mediaTypes: IMAGE_TYPES,
    });
    fileIds.push(file.id);
  }
  return fileIds;
}
