import { getCancellationKind } from '@lingban/domain/attendance/requests';
import { ConflictError, ForbiddenError, NotFoundError } from '../../http/errors.js';
import { filterReviewable } from '../attendance-days/dayDecisions.service.js';
import { lockAttendance, recalculateAttendance } from '../attendance-days/recalculation.service.js';
import { createNotifications } from '../notifications/notifications.service.js';
import { selectRequestsByIds, updateRequestStatuses } from './attendanceRequests.queries.js';
import { auditRequests, buildRequestNotification, getRequest } from './attendanceRequests.service.js';

/** Returns the requests as they are once their employees are locked. */
async function lockRequests(context, requestIds) {
  const unlockedRequests = await selectRequestsByIds(context.db, requestIds);
  await lockAttendance(
    context,
    unlockedRequests.map(request => request.employeeId),
  );
  const requests = await selectRequestsByIds(context.db, requestIds);
  if (requests.length < new Set(requestIds).size) {
    throw new NotFoundError();
  }
  return requests;
}

async function changeStatuses(context, requestIds, { action, status, note }) {
  const { db, actor, now } = context;
  const review = status === 'pending' ? {} : { reviewedBy: actor.userId, reviewedAt: now, reviewNote: note };
  await updateRequestStatuses(db, requestIds, { status, ...review });
  const requests = await selectRequestsByIds(db, requestIds);
  await recalculateAttendance(
    context,
    requests.map(({ employeeId, fromDate, toDate }) => ({ employeeId, from: fromDate, to: toDate })),
  );
  await auditRequests(context, action, requests);
  await createNotifications(
    context,
    requests
      .filter(request => request.employeeId !== actor.employeeId)
      .map(request => ({ ...buildRequestNotification(action, request), employeeId: request.employeeId })),
  );
  return requests;
}

/** Approves or rejects all of `ids`, or none. */
export async function reviewRequests(context, { ids, decision, note }) {
  const requests = await lockRequests(context, ids);
  if ((await filterReviewable(context, requests)).length < requests.length) {
    throw new ForbiddenError('own_attendance_review');
  }
  const closedRequest = requests.find(request => request.status !== 'pending');
  if (closedRequest) {
    throw new ConflictError('attendance_request_closed', closedRequest);
  }
  const items = await changeStatuses(context, ids, {
    action: `attendance_request_${decision}`,
    status: decision,
    note,
  });
  return { items, nextCursor: null };
}

/**
 * Withdraws a pending request, or lets a reviewer undo a decision. An invalid clock event or detected overtime
 * then returns to the queue.
 */
export async function cancelRequest(context, requestId) {
  const { canReview } = await getRequest(context, requestId);
  const [request] = await lockRequests(context, [requestId]);
  const cancellationKind = getCancellationKind(request);
  if (!cancellationKind) {
    throw new ConflictError('attendance_request_not_cancellable');
  }
  if (cancellationKind === 'reversal' && !canReview) {
    throw new ForbiddenError('attendance_reversal_forbidden');
  }
  const status = request.kind === 'clock_event' ? 'pending' : 'cancelled';
  await changeStatuses(context, [requestId], { action: 'attendance_request_cancelled', status });
  return getRequest(context, requestId);
}
