import { findWorkDate, listShiftSpans } from '@lingban/domain/clock/pairing';
import { addDays, toInstant } from '@lingban/domain/dates';
import { buildShift } from '@lingban/domain/scheduling/shifts';
import { assertEmployeeAccess } from '../../http/authentication.js';
import { ConflictError, ForbiddenError, ValidationError } from '../../http/errors.js';
import { filterReviewable } from '../attendance-days/dayDecisions.service.js';
import { addAttendanceRecords } from '../attendance-days/recalculation.service.js';
import { createNotifications, notifyManagers } from '../notifications/notifications.service.js';
import { insertRequest } from './attendanceRequests.queries.js';
import {
  auditRequests,
  buildRequestNotification,
  getRequest,
  listEmployeeRequests,
} from './attendanceRequests.service.js';

export function assertEmployed(plans, from, to) {
  const plan = plans.find(({ date, isEmployed }) => date >= from && date <= to && !isEmployed);
  if (plan) {
    throw new ForbiddenError('date_outside_employment', { date: plan.date });
  }
}

/** Returns the work date of a clock event, and refuses one outside the employment. */
export function requireWorkDate(event, plans) {
  const date = findWorkDate(event, listShiftSpans(plans));
  const { isEmployed } = plans.find(plan => plan.date === date);
  // Work on the last day can end after midnight, also without a shift.
  const workDate = !isEmployed && event.kind === 'out' ? addDays(date, -1) : date;
  assertEmployed(plans, workDate, workDate);
  return workDate;
}

async function announceRequest(context, request) {
  const action = request.status === 'pending' ? 'attendance_request_submitted' : 'attendance_request_entered';
  const notification = buildRequestNotification(action, request);
  await auditRequests(context, action, [request]);
  if (request.status === 'pending') {
    await notifyManagers(context, notification);
  } else if (request.employeeId !== context.actor.employeeId) {
    await createNotifications(context, [{ ...notification, employeeId: request.employeeId }]);
  }
}

/**
 * Creates the request that `buildRequest({ employeeId, plans })` returns, for the actor unless `range` names an
 * employee. A request entered by someone who may review it is approved at once.
 */
export async function createRequest(context, range, buildRequest) {
  const { db, actor, now } = context;
  const employeeId = range.employeeId ?? actor.employeeId;
  if (!employeeId) {
    throw new ValidationError('request_employee_required', {}, { field: 'employeeId' });
  }
  assertEmployeeAccess(context, employeeId);
  const isApproved = actor.isManager && (await filterReviewable(context, [{ employeeId }])).length > 0;
  const review = isApproved
    ? { status: 'approved', reviewedBy: actor.userId, reviewedAt: now }
    : { status: 'pending' };

  const requestId = await addAttendanceRecords(
    context,
    { ...range, employeeIds: [employeeId] },
    async plansByEmployeeId => {
      const plans = plansByEmployeeId.get(employeeId);
      const fields = await buildRequest({ employeeId, plans });
      assertEmployed(plans, fields.fromDate, fields.toDate);
      return insertRequest(db, { ...fields, ...review, employeeId, createdBy: actor.userId });
    },
  );
  if (!requestId) {
    throw new ConflictError('leave_overlaps', {}, { field: 'fromDate' });
  }
  const request = await getRequest(context, requestId);
  await announceRequest(context, request);
  return request;
}

async function assertNotRequested(context, employeeId, { kind, fromDate, startAt }, field) {
  const requests = await listEmployeeRequests(context, {
    employeeId,
    kinds: [kind],
    from: fromDate,
    to: fromDate,
  });
  if (
    requests.some(
      request => request.status !== 'rejected' && request.startAt?.getTime() === startAt.getTime(),
    )
  ) {
    throw new ConflictError('attendance_request_exists', {}, { field });
  }
}

export function createCorrection(context, { date, time, clockKind, reason, ...range }) {
  const startAt = toInstant(date, time);
  if (startAt > context.now) {
    throw new ValidationError('correction_in_future', {}, { field: 'time' });
  }
  return createRequest(context, { ...range, from: date, to: date }, async ({ employeeId, plans }) => {
    const workDate = requireWorkDate({ kind: clockKind, at: startAt }, plans);
    const request = { kind: 'correction', fromDate: workDate, toDate: workDate, clockKind, startAt, reason };
    await assertNotRequested(context, employeeId, request, 'time');
    return request;
  });
}

export function createOvertimeRequest(context, { date, start, end, reason, ...range }) {
  const { startAt, endAt, workMin } = buildShift({ start, end, breakMin: 0 }, date);
  const request = {
    kind: 'overtime',
    fromDate: date,
    toDate: date,
    startAt,
    endAt,
    overtimeMin: workMin,
    reason,
  };
  return createRequest(context, { ...range, from: date, to: date }, async ({ employeeId }) => {
    await assertNotRequested(context, employeeId, request, 'start');
    return request;
  });
}

/** Adds an invalid clock event to the approval queue, and returns the request's ID. */
export function requestClockEventReview({ db }, event, workDate) {
  return insertRequest(db, {
    employeeId: event.employeeId,
    kind: 'clock_event',
    status: 'pending',
    fromDate: workDate,
    toDate: workDate,
    clockKind: event.kind,
    startAt: event.at,
    clockEventId: event.id,
  });
}
