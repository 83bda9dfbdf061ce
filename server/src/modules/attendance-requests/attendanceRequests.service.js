import { assertEmployeeAccess } from '../../http/authentication.js';
import { requireRecord } from '../../http/errors.js';
import { buildPage } from '../../http/pagination.js';
import { resolveEmployeeFilter } from '../attendance-days/attendanceDays.service.js';
import { filterReviewable } from '../attendance-days/dayDecisions.service.js';
import { describeChanges, recordAuditEntries } from '../audit/audit.service.js';
import {
  selectEmployeeRequests,
  selectRequestPage,
  selectRequestsByIds,
} from './attendanceRequests.queries.js';

async function markReviewable(context, requests) {
  const reviewableRequests = new Set(
    context.actor.isManager ? await filterReviewable(context, requests) : [],
  );
  return requests.map(request => ({ ...request, canReview: reviewableRequests.has(request) }));
}

export async function getRequest(context, requestId) {
  const [request] = await markReviewable(context, await selectRequestsByIds(context.db, [requestId]));
  assertEmployeeAccess(context, requireRecord(request).employeeId);
  return request;
}

export async function listRequests(context, query) {
  const employeeId = resolveEmployeeFilter(context, query.employeeId);
  const requests = await selectRequestPage(context.db, { ...query, employeeId });
  return buildPage(await markReviewable(context, requests), query.limit, request => [request.sequenceNumber]);
}

/** Returns the requests of `{ employeeId, kinds, from, to }` that are not cancelled. */
export function listEmployeeRequests({ db }, filter) {
  return selectEmployeeRequests(db, filter);
}

export function auditRequests(context, action, requests) {
  return recordAuditEntries(
    context,
    requests.map(
      ({ id, employeeId, kind, leaveTypeName, fromDate, toDate, startAt, overtimeMin, reviewNote }) => ({
        action,
        recordType: 'attendance_request',
        recordId: id,
        recordName: leaveTypeName,
        employeeId,
        changes: describeChanges(
          {},
          {
            requestKind: kind,
            fromDate,
            toDate: toDate === fromDate ? null : toDate,
            startAt: startAt?.toISOString(),
            overtimeMin,
            reviewNote,
          },
        ),
      }),
    ),
  );
}

export function buildRequestNotification(kind, request) {
  const { id, employeeName, fromDate, reviewNote } = request;
  return {
    kind,
    parameters: { requestKind: request.kind, employeeName, fromDate, reviewNote },
    target: { screen: 'AttendanceRequest', params: { requestId: id } },
  };
}
