// How HR decides who is on a task.
import { ACTIVE_STATUSES, findUnavailableReason } from '@lingban/domain/gigs/statuses';
import { ConflictError, NotFoundError } from '../../http/errors.js';
import { describeChanges } from '../audit/audit.service.js';
import { listMemberPhones } from '../talent-pool/talentPool.service.js';
import { findAssignment } from './gigAssignments.queries.js';
import { assignWorkers, getAssignment, lockAssignmentTask } from './gigAssignments.service.js';
import { insertInvitations, selectWorkerPhones } from './gigPeople.queries.js';
import {
  lockUnsettledTask,
  notifyWorkers,
  notifyWorkersBySms,
  recordTaskChange,
  refreshTask,
} from './gigRecords.js';
import { applyDecision } from './gigReviews.service.js';
import { getGigTask } from './gigTasks.service.js';

export function assertTaskAvailable(task, today) {
  const reason = findUnavailableReason(task, today);
  if (reason) {
    throw new ConflictError(`gig_task_${reason}`, task);
  }
}

/** Returns `{ id, phone }` for each of `userIds` who is not on the task. All of them must be pool members. */
async function listUnassignedMembers(context, taskId, userIds) {
  const members = await listMemberPhones(context, userIds);
  if (members.length < new Set(userIds).size) {
    throw new NotFoundError();
  }
  const workers = await selectWorkerPhones(context.db, taskId, ACTIVE_STATUSES);
  const workerIds = new Set(workers.map(worker => worker.id));
  return members.filter(member => !workerIds.has(member.id));
}

/** An invitation also admits a pool member to a subcontract. */
export async function inviteToGigTask(context, taskId, userIds) {
  const task = await lockUnsettledTask(context, taskId);
  assertTaskAvailable(task, context.today);
  const members = await listUnassignedMembers(context, taskId, userIds);
  await insertInvitations(context.db, taskId, userIds);
  await notifyWorkersBySms(context, task, members, 'gig_invitation');
  await recordTaskChange(
    context,
    'gig_invitations_sent',
    task,
    describeChanges({}, { invitedCount: members.length }),
  );
}

/** Works until settlement, so that someone who worked without signing up can still be paid. */
export async function addWorkers(context, taskId, userIds) {
  const task = await lockUnsettledTask(context, taskId);
  const members = await listUnassignedMembers(context, taskId, userIds);
  await assignWorkers(
    context,
    task,
    members.map(member => member.id),
  );
  await notifyWorkersBySms(context, task, members, 'gig_added');
  await refreshTask(context, task);
  return getGigTask(context, taskId);
}

/** Frees a no-show's share of the headcount for another worker. */
export async function removeWorker(context, assignmentId) {
  const task = await lockAssignmentTask(context, assignmentId, 'removed');
  await applyDecision(context, task, { assignmentId }, { status: 'removed' });
  await refreshTask(context, task);
  return getAssignment(context, assignmentId);
}

export async function restoreWorker(context, assignmentId) {
  const task = await lockAssignmentTask(context, assignmentId, 'assigned');
  const { workerId } = await findAssignment(context.db, assignmentId);
  await assignWorkers(context, task, [workerId]);
  await notifyWorkers(context, task, [workerId], 'gig_work_assigned');
  await refreshTask(context, task);
  return getAssignment(context, assignmentId);
}
