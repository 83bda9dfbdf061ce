import { randomUUID } from 'node:crypto';
import { gigTaskSchema } from '@lingban/domain/gigs/schemas';
import { UNFINISHED_STATUSES } from '@lingban/domain/gigs/statuses';
import { DEFAULT_RADIUS_M } from '@lingban/domain/sites/schemas';
import { ConflictError, ValidationError } from '../../http/errors.js';
import { parseInput } from '../../http/validation.js';
import { describeChanges } from '../audit/audit.service.js';
import { createNotifications } from '../notifications/notifications.service.js';
import { deletePartnerFee } from '../service-fees/serviceFees.service.js';
import { hasInactiveUser, replaceSupervisors, selectWorkerPhones } from './gigPeople.queries.js';
import { lockUnsettledTask, notifyWorkersBySms, recordTaskChange, refreshTask } from './gigRecords.js';
import { deleteTaskRow, hasWorkRecords, upsertTask } from './gigTasks.queries.js';
import { getGigTask } from './gigTasks.service.js';

function pickAuditedFields(task) {
  const { title, description, mode, partnerName, siteName, radiusM, fee, headcount, start, end } = task;
  return {
    title,
    description,
    gigMode: mode,
    partnerName,
    siteName,
    position: `${task.siteLat}, ${task.siteLng}`,
    radiusM,
    fee,
    headcount,
    start,
    end,
    supervisorNames: task.supervisors.map(supervisor => supervisor.name).join(', ') || null,
  };
}

function applyFields(task, fields) {
  const changedTask = { ...task, ...fields };
  return changedTask.mode === 'subcontract' ? changedTask : { ...changedTask, partnerId: null };
}

async function assignSupervisors(context, { id: taskId, title, start, end, supervisorIds }) {
  const addedUserIds = await replaceSupervisors(context.db, taskId, supervisorIds);
  if (await hasInactiveUser(context.db, addedUserIds)) {
    throw new ValidationError('gig_supervisor_inactive', {}, { field: 'supervisorIds' });
  }
  const target = { screen: 'SupervisedTask', params: { taskId } };
  await createNotifications(
    context,
    addedUserIds.map(userId => ({
      userId,
      kind: 'gig_supervision',
      parameters: { title, start, end },
      target,
    })),
  );
}

async function storeTask(context, task) {
  await upsertTask(context.db, task);
  if (task.supervisorIds) {
    await assignSupervisors(context, task);
  }
}

export async function createGigTask(context, fields) {
  const id = randomUUID();
  await storeTask(context, applyFields({ id, radiusM: DEFAULT_RADIUS_M }, fields));
  const task = await getGigTask(context, id);
  await recordTaskChange(context, 'gig_task_created', task, describeChanges({}, pickAuditedFields(task)));
  return task;
}

/** Workers keep the terms on which they took the task, except that the fee may rise until work is accepted. */
function assertTermsUnchanged({ workerCount, assignmentCounts, ...before }, task) {
  if (task.headcount < workerCount) {
    throw new ConflictError('gig_headcount_too_low', { workerCount }, { field: 'headcount' });
  }
  if (workerCount > 0 && task.mode !== before.mode) {
    throw new ConflictError('gig_mode_locked', {}, { field: 'mode' });
  }
  const isFeeLocked = Number(task.fee) < Number(before.fee) ? workerCount > 0 : assignmentCounts.accepted > 0;
  if (task.mode === 'crowdsource' && task.fee !== before.fee && isFeeLocked) {
    throw new ConflictError('gig_fee_locked', {}, { field: 'fee' });
  }
}

async function notifyUnfinishedWorkers(context, task, kind) {
  const workers = await selectWorkerPhones(context.db, task.id, UNFINISHED_STATUSES);
  await notifyWorkersBySms(context, task, workers, kind);
}

export async function updateGigTask(context, taskId, fields) {
  await lockUnsettledTask(context, taskId);
  const before = await getGigTask(context, taskId);
  const changedTask = applyFields(before, fields);
  parseInput(gigTaskSchema, changedTask, context.language);
  assertTermsUnchanged(before, changedTask);
  if (before.partnerId && (changedTask.partnerId !== before.partnerId || changedTask.fee !== before.fee)) {
    await deletePartnerFee(context, taskId);
  }
  await storeTask(context, changedTask);
  await refreshTask(context, changedTask);

  const task = await getGigTask(context, taskId);
  const changes = describeChanges(pickAuditedFields(before), pickAuditedFields(task));
  await recordTaskChange(context, 'gig_task_updated', task, changes);
  if (changes.start || changes.end || changes.position) {
    await notifyUnfinishedWorkers(context, task, 'gig_changed');
  }
  return task;
}

export async function cancelGigTask(context, taskId) {
  const task = await lockUnsettledTask(context, taskId);
  if (await hasWorkRecords(context.db, taskId)) {
    throw new ConflictError('gig_task_has_work');
  }
  await notifyUnfinishedWorkers(context, task, 'gig_cancelled');
  await deleteTaskRow(context.db, taskId);
  await recordTaskChange(context, 'gig_task_cancelled', task);
}
