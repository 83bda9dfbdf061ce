import { getDistanceM } from '@lingban/domain/sites/sites';
import { ForbiddenError, NotFoundError, requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { describeChanges } from '../audit/audit.service.js';
import { toFileUrl } from '../files/files.service.js';
import { insertInspection, selectInspectionPage } from './gigInspections.queries.js';
import {
  attachPhotos,
  canSupervise,
  getTaskSite,
  lockUnsettledTask,
  notifyWorkers,
  recordTaskChange,
} from './gigRecords.js';
import { findTask } from './gigTasks.queries.js';

/** Only Admin and HR users, and the inspector, get the position and the photos. */
export function formatInspection(actor, { photoFileIds, lat, lng, ...inspection }) {
  const hasFullAccess = actor.isManager || inspection.inspectorId === actor.userId;
  return hasFullAccess
    ? { ...inspection, lat, lng, photoUrls: photoFileIds.map(toFileUrl) }
    : { ...inspection, photoUrls: [] };
}

async function assertSupervisor(context, taskId) {
  requireRecord(await findTask(context.db, taskId));
  if (!(await canSupervise(context, taskId))) {
    throw new NotFoundError();
  }
}

export async function listInspections(context, taskId, query) {
  await assertSupervisor(context, taskId);
  const rows = await selectInspectionPage(context.db, taskId, query);
  const inspections = rows.map(row => formatInspection(context.actor, row));
  return buildPage(inspections, query.limit, inspection => [inspection.sequenceId]);
}

export async function createInspection(context, taskId, fields) {
  const { db, actor } = context;
  await assertSupervisor(context, taskId);
  if (fields.workerId === actor.userId) {
    throw new ForbiddenError('gig_own_inspection');
  }
  const task = await lockUnsettledTask(context, taskId);
  const hasPosition = Number.isFinite(fields.lat) && Number.isFinite(fields.lng);
  const inspection = await insertInspection(db, {
    ...fields,
    taskId,
    inspectorId: actor.userId,
    distanceM: hasPosition ? getDistanceM(getTaskSite(task), fields) : null,
    photoFileIds: await attachPhotos(context, fields.photoUrls),
  });

  const { workerId, workerName, result, notes } = inspection;
  await recordTaskChange(
    context,
    'gig_inspected',
    task,
    describeChanges({}, { workerName, inspectionResult: result }),
  );
  if (workerId && result === 'fail') {
    await notifyWorkers(context, task, [workerId], 'gig_inspection_failed', notes);
  }
  return formatInspection(actor, inspection);
}
