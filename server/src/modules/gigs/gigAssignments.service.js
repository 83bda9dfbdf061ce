import { groupBy } from '@lingban/domain/collections';
import { ACTIVE_STATUSES, canChangeStatus, PREVIOUS_STATUSES } from '@lingban/domain/gigs/statuses';
import { waitForAll } from '../../db/waitForAll.js';
import { ConflictError, NotFoundError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { toFileUrl } from '../files/files.service.js';
import {
  findAssignment,
  selectAssignmentEvents,
  selectAssignments,
  updateAssignmentStatuses,
  upsertAssignments,
} from './gigAssignments.queries.js';
import { selectAssignmentInspections } from './gigInspections.queries.js';
import { formatInspection } from './gigInspections.service.js';
import { selectUnpayableUsers } from './gigPeople.queries.js';
import { canSupervise, lockUnsettledTask, recordAssignmentChanges } from './gigRecords.js';

/** A supervisor gets no proof photos, and a worker only the results and notes of their inspections. */
function formatAssignment(actor, { proofFileIds, ...assignment }, { clockEvents = [], inspections = [] }) {
  const isOwn = assignment.workerId === actor.userId;
  return {
    ...assignment,
    proofUrls: isOwn || actor.isManager ? proofFileIds.map(toFileUrl) : [],
    inspectionNotes:
      inspections
        .map(({ notes }) => notes)
        .filter(Boolean)
        .join('\n') || null,
    clockEvents,
    inspections:
      isOwn && !actor.isManager
        ? inspections.map(({ id, inspectedAt, result, notes }) => ({
            id,
            inspectedAt,
            result,
            notes,
            photoUrls: [],
          }))
        : inspections.map(inspection => formatInspection(actor, inspection)),
  };
}

/** Returns the assignments of `filter` with their clock events and inspections, without an access check. */
export async function loadAssignments({ db, actor }, filter) {
  const rows = await selectAssignments(db, filter);
  const assignmentIds = rows.map(row => row.id);
  const [events, inspections] = await waitForAll([
    selectAssignmentEvents(db, assignmentIds),
    selectAssignmentInspections(db, assignmentIds),
  ]);
  const eventsById = groupBy(events, event => event.assignmentId);
  const inspectionsById = groupBy(inspections, inspection => inspection.assignmentId);
  return rows.map(row =>
    formatAssignment(actor, row, {
      clockEvents: eventsById.get(row.id),
      inspections: inspectionsById.get(row.id),
    }),
  );
}

/** Sets `needsPayeeProfile` where the company pays the worker directly and has no account for them. */
async function addPayeeFlags(db, assignments) {
  const feeAssignments = assignments.filter(
    ({ mode, status }) => mode === 'crowdsource' && ACTIVE_STATUSES.includes(status),
  );
  const users = await selectUnpayableUsers(
    db,
    feeAssignments.map(({ workerId }) => workerId),
  );
  const userIds = new Set(users.map(user => user.id));
  return assignments.map(assignment => ({
    ...assignment,
    needsPayeeProfile: userIds.has(assignment.workerId),
  }));
}

export async function listAssignments(context, { status, ...query }) {
  const workerId = (await canSupervise(context, query.taskId)) ? query.workerId : context.actor.userId;
  const assignments = await loadAssignments(context, { ...query, workerId, statuses: status && [status] });
  return buildPage(await addPayeeFlags(context.db, assignments), query.limit, assignment => [
    assignment.sequenceId,
  ]);
}

export async function getAssignment(context, assignmentId) {
  const [assignment] = await loadAssignments(context, { assignmentId });
  const { workerId, taskId } = requireRecord(assignment);
  if (workerId !== context.actor.userId && !(await canSupervise(context, taskId))) {
    throw new NotFoundError();
  }
  return assignment;
}

/** Locks the assignment's task and returns it. Refuses unless the assignment can change to `status`. */
export async function lockAssignmentTask(context, assignmentId, status) {
  const { taskId } = requireRecord(await findAssignment(context.db, assignmentId));
  const task = await lockUnsettledTask(context, taskId);
  const assignment = await findAssignment(context.db, assignmentId);
  if (!canChangeStatus(assignment, status)) {
    throw new ConflictError(`gig_work_is_${assignment.status}`);
  }
  return task;
}

/**
 * Applies `change`, which is `{ status, reason? }`, to the locked task's assignments that match `filter`, and
 * returns them. The caller then calls refreshTask.
 */
export async function changeAssignments(context, task, filter, change) {
  const fullFilter = { taskId: task.id, fromStatuses: PREVIOUS_STATUSES[change.status], ...filter };
  const assignments = await updateAssignmentStatuses(context.db, fullFilter, change);
  await recordAssignmentChanges(context, task, assignments, change);
  return assignments;
}

/** Puts `workerIds` on the locked task, and returns the changed assignments. The caller then calls refreshTask. */
export async function assignWorkers(context, task, workerIds) {
  const assignments = await upsertAssignments(context.db, task.id, workerIds);
  const workerCount = task.workerCount + assignments.length;
  if (workerCount > task.headcount) {
    throw new ConflictError('gig_headcount_exceeded', { headcount: task.headcount, workerCount });
  }
  await recordAssignmentChanges(context, task, assignments, { status: 'assigned' });
  return assignments;
}
