// What a worker does with a task.
import { addDays } from '@lingban/domain/dates';
import { canChangeStatus, UNFINISHED_STATUSES } from '@lingban/domain/gigs/statuses';
import { ConflictError, ForbiddenError, NotFoundError, requireRecord } from '../../http/errors.js';
import { storeClockEvent } from '../clock-events/clockEvents.service.js';
import { notifyManagers } from '../notifications/notifications.service.js';
import { getPoolAccess, requireParticipant } from '../talent-pool/talentPool.service.js';
import { findAssignment, findWorkerAssignment, updateProof } from './gigAssignments.queries.js';
import {
  assignWorkers,
  changeAssignments,
  getAssignment,
  loadAssignments,
  lockAssignmentTask,
} from './gigAssignments.service.js';
import { hasSupervisedTasks, selectUnpayableUsers } from './gigPeople.queries.js';
import { attachPhotos, getTaskSite, lockUnsettledTask, refreshTask } from './gigRecords.js';
import { assertTaskAvailable } from './gigStaffing.service.js';
import { findTask, lockTaskRow } from './gigTasks.queries.js';
import { isOfferedToActor } from './gigTasks.service.js';

// How long after its last day a task stays on the worker's home screen, unless the work is accepted.
const RECENT_DAY_COUNT = 14;

export async function takeGigTask(context, taskId) {
  const { db, actor, today } = context;
  const task = await lockUnsettledTask(context, taskId);
  await requireParticipant(context);
  if (!(await isOfferedToActor(context, taskId))) {
    throw new ForbiddenError('gig_task_not_offered');
  }
  const earlierAssignment = await findWorkerAssignment(db, taskId, actor.userId);
  if (earlierAssignment && earlierAssignment.status !== 'withdrawn') {
    throw new ConflictError(
      earlierAssignment.status === 'removed' ? 'gig_work_is_removed' : 'gig_task_already_taken',
    );
  }
  assertTaskAvailable(task, today);

  const [assignment] = await assignWorkers(context, task, [actor.userId]);
  await refreshTask(context, task);
  return getAssignment(context, assignment.id);
}

/** Returns the task as it was before the change. */
async function changeOwnAssignment(context, assignmentId, status) {
  const assignment = await findAssignment(context.db, assignmentId);
  if (assignment?.workerId !== context.actor.userId) {
    throw new NotFoundError();
  }
  const task = await lockAssignmentTask(context, assignmentId, status);
  await changeAssignments(context, task, { assignmentId }, { status });
  await refreshTask(context, task);
  return task;
}

export async function withdrawFromTask(context, assignmentId) {
  await changeOwnAssignment(context, assignmentId, 'withdrawn');
  return getAssignment(context, assignmentId);
}

/** Replaces any earlier proof, until the work is accepted. */
export async function submitProof(context, assignmentId, { proofUrls, proofNote }) {
  const task = await changeOwnAssignment(context, assignmentId, 'submitted');
  await updateProof(context.db, assignmentId, { fileIds: await attachPhotos(context, proofUrls), proofNote });
  // One notification per review, however many workers submit.
  if (task.status !== 'submitted') {
    await notifyManagers(context, {
      kind: 'gig_work_submitted',
      parameters: { title: task.title },
      target: { screen: 'GigTask', params: { taskId: task.id } },
    });
  }
  return getAssignment(context, assignmentId);
}

async function markWorkStarted(context, taskId, assignmentId) {
  const task = await lockTaskRow(context.db, taskId);
  const startedAssignments = await changeAssignments(
    context,
    task,
    { assignmentId },
    { status: 'in_progress' },
  );
  if (startedAssignments.length > 0) {
    await refreshTask(context, task);
  }
}

/** Accepts the event whatever the assignment's status, because a device may send it days after it was queued. */
export async function recordGigEvent(context, event) {
  const { db, actor } = context;
  const task = requireRecord(await findTask(db, event.gigTaskId));
  const assignment = await findWorkerAssignment(db, task.id, actor.userId);
  if (!assignment) {
    throw new ForbiddenError('gig_task_not_taken');
  }
  const storedEvent = await storeClockEvent(context, event, [getTaskSite(task)]);
  if (storedEvent.gigTaskId === task.id && canChangeStatus(assignment, 'in_progress')) {
    await markWorkStarted(context, task.id, assignment.id);
  }
  return storedEvent;
}

function pickCachedFields({ id, taskId, status, title, start, end, site, clockEvents }) {
  const events = clockEvents.map(({ distanceM, ...event }) => event);
  return { id, taskId, status, title, start, end, site, clockEvents: events };
}

/** Returns what the app caches for its menu, and to clock in without a connection. It holds no amounts. */
export async function getGigOverview(context) {
  const { db, actor, today } = context;
  const { isParticipant, poolStatus, skillTags } = await getPoolAccess(context, actor.userId);
  const assignments = await loadAssignments(context, {
    workerId: actor.userId,
    statuses: [...UNFINISHED_STATUSES, 'submitted'],
    minEndDate: addDays(today, -RECENT_DAY_COUNT),
  });
  return {
    isParticipant,
    poolStatus,
    skillTags,
    needsPayeeProfile: (await selectUnpayableUsers(db, [actor.userId])).length > 0,
    isSupervisor: actor.role !== 'former' && (await hasSupervisedTasks(db, actor.userId)),
    assignments: assignments.map(pickCachedFields),
  };
}
