import { addDays, toInstant } from '@lingban/domain/dates';
import { ACTIVE_STATUSES } from '@lingban/domain/gigs/statuses';
import { NotFoundError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { getFeeTotals } from '../service-fees/serviceFees.service.js';
import { getPoolAccess } from '../talent-pool/talentPool.service.js';
import { loadAssignments } from './gigAssignments.service.js';
import { selectInspectionCounts } from './gigInspections.queries.js';
import { selectSupervisors } from './gigPeople.queries.js';
import { canSupervise } from './gigRecords.js';
import { countFlaggedSubmissions, selectDuplicateWorkers } from './gigReviews.queries.js';
import { findTask, isTaskOffered, selectTaskPage } from './gigTasks.queries.js';

/** A worker sees the fee that they would earn. They never see a partner's total, and a supervisor sees no fee. */
function hideFinancialFields({ invoiceId, ...task }, { isWorker }) {
  return { ...task, invoiceNo: null, fee: isWorker && task.mode === 'crowdsource' ? task.fee : null };
}

export async function isOfferedToActor(context, taskId) {
  const { userId } = context.actor;
  const { isParticipant, partnerId } = await getPoolAccess(context, userId);
  return isParticipant && isTaskOffered(context.db, taskId, { userId, partnerId });
}

/** Adds the actor's own `assignment`, or null, and whether the task `isOffered` to them. */
export async function getGigTask(context, taskId) {
  const { db, actor } = context;
  const row = requireRecord(await findTask(db, taskId));
  const [assignment = null] = await loadAssignments(context, { taskId, workerId: actor.userId });
  const isOffered = await isOfferedToActor(context, taskId);
  const isSupervisor = await canSupervise(context, taskId);
  if (!assignment && !isOffered && !isSupervisor) {
    throw new NotFoundError();
  }
  const inspectionCounts = isSupervisor ? await selectInspectionCounts(db, taskId) : null;
  const task = { ...row, assignment, isOffered, inspectionCounts };
  if (!actor.isManager) {
    return hideFinancialFields(task, { isWorker: isOffered || assignment !== null });
  }
  const period = { fromAt: toInstant(task.start), toAt: toInstant(addDays(task.end, 1)) };
  return {
    ...task,
    flaggedCount: await countFlaggedSubmissions(db, taskId, period),
    duplicateWorkers: await selectDuplicateWorkers(db, taskId, ACTIVE_STATUSES),
    supervisors: await selectSupervisors(db, taskId),
    feeTotals: await getFeeTotals(context, taskId),
  };
}

async function selectAvailableTasks(context, query) {
  const { userId } = context.actor;
  const { isParticipant, partnerId } = await getPoolAccess(context, userId);
  const tasks = isParticipant
    ? await selectTaskPage(context.db, { ...query, availableTo: { userId, partnerId } })
    : [];
  return tasks.map(task => hideFinancialFields(task, { isWorker: true }));
}

async function selectSupervisedTasks({ db, actor }, query) {
  const tasks =
    actor.role === 'former' ? [] : await selectTaskPage(db, { ...query, supervisorId: actor.userId });
  return tasks.map(task => hideFinancialFields(task, { isWorker: false }));
}

function selectVisibleTasks(context, { scope, needsInvoice, ...query }) {
  if (scope === 'supervised') {
    return selectSupervisedTasks(context, query);
  }
  if (scope === 'available' || !context.actor.isManager) {
    return selectAvailableTasks(context, query);
  }
  return selectTaskPage(context.db, { ...query, needsInvoice });
}

export async function listGigTasks(context, query) {
  return buildPage(await selectVisibleTasks(context, query), query.limit, task => [task.sequenceId]);
}
