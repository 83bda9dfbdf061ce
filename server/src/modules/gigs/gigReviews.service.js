import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { listOtherManagers } from '../notifications/notifications.service.js';
import { changeAssignments, getAssignment, lockAssignmentTask } from './gigAssignments.service.js';
import { selectUnpayableUsers } from './gigPeople.queries.js';
import {
  createTaskFees,
  lockUnsettledTask,
  notifyWorkers,
  notifyWorkersBySms,
  recordTaskChange,
  refreshTask,
} from './gigRecords.js';
import { getGigTask } from './gigTasks.service.js';

/** Changes the assignments, tells their workers, and creates the fees of accepted crowdsourced work. */
export async function applyDecision(context, task, filter, decision) {
  const assignments = await changeAssignments(context, task, filter, decision);
  const workerIds = assignments.map(assignment => assignment.workerId);
  await notifyWorkers(context, task, workerIds, `gig_work_${decision.status}`, decision.reason);
  if (decision.status === 'accepted' && task.mode === 'crowdsource') {
    const fees = assignments.map(({ id, workerId }) => ({ id, userId: workerId, gross: task.fee }));
    await createTaskFees(context, task, fees);
    const unpayableWorkers = await selectUnpayableUsers(context.db, workerIds);
    await notifyWorkersBySms(context, task, unpayableWorkers, 'gig_payee_missing');
  }
  return assignments;
}

/** Leaves out the actor's own work while another Admin or HR user can review it. `filter` must match some work. */
async function reviewWork(context, task, filter, decision) {
  const hasOtherReviewer = (await listOtherManagers(context)).length > 0;
  const excludedWorkerId = hasOtherReviewer ? context.actor.userId : undefined;
  const assignments = await applyDecision(context, task, { ...filter, excludedWorkerId }, decision);
  if (assignments.length === 0) {
    throw new ForbiddenError('gig_own_review');
  }
}

/** `decision` is `{ status: "accepted" }` or `{ status: "rejected", reason }`. Acceptance needs no proof. */
export async function reviewAssignment(context, assignmentId, decision) {
  const task = await lockAssignmentTask(context, assignmentId, decision.status);
  await reviewWork(context, task, { assignmentId }, decision);
  await refreshTask(context, task);
  return getAssignment(context, assignmentId);
}

/** Accepts all submitted work, and closes the task to new workers. Its other workers can submit until settlement. */
export async function acceptGigTask(context, taskId, { submittedCount }) {
  const task = await lockUnsettledTask(context, taskId);
  const { submitted = 0, accepted } = task.assignmentCounts;
  if (submittedCount !== undefined && submitted > submittedCount) {
    throw new ConflictError('gig_submissions_changed');
  }
  if (!submitted && !accepted) {
    throw new ConflictError('gig_nothing_submitted');
  }
  if (submitted) {
    await reviewWork(context, task, { fromStatuses: ['submitted'] }, { status: 'accepted' });
  }
  if (!task.isClosed) {
    await recordTaskChange(context, 'gig_task_accepted', task);
  }
  await refreshTask(context, { ...task, isClosed: true });
  return getGigTask(context, taskId);
}

export async function rejectGigTask(context, taskId, reason) {
  const task = await lockUnsettledTask(context, taskId);
  if (!task.assignmentCounts.submitted) {
    throw new ConflictError('gig_nothing_submitted');
  }
  await reviewWork(context, task, {}, { status: 'rejected', reason });
  await refreshTask(context, task);
  return getGigTask(context, taskId);
}
