import { evaluateClockEvent } from '@lingban/domain/clock/validity';
import { addDays, toBusinessDate, toInstant } from '@lingban/domain/dates';
import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { addAttendanceRecord } from '../attendance-days/recalculation.service.js';
import { listEmployeeRequests } from '../attendance-requests/attendanceRequests.service.js';
import { requestClockEventReview, requireWorkDate } from '../attendance-requests/requestCreation.service.js';
import { findClockEvent, insertClockEvent, selectClockEvents } from './clockEvents.queries.js';

function buildStoredEvent({ actor, now }, event, sites) {
  const { id, kind, gigTaskId = null, lat = null, lng = null, accuracyM = null } = event;
  const { distanceM, reviewReason } = evaluateClockEvent(event, { sites, receivedAt: now });
  return {
    id,
    userId: actor.userId,
    employeeId: actor.employeeId,
    gigTaskId,
    kind,
    at: new Date(event.at),
    sentAt: new Date(event.sentAt),
    receivedAt: now,
    lat,
    lng,
    accuracyM,
    isLocationMocked: Boolean(event.isLocationMocked),
    distanceM,
    valid: reviewReason === null,
    reviewReason,
    requestId: null,
    reviewStatus: null,
  };
}

/** Stores the actor's `event`, checked against `sites`. Repeating an ID returns the stored event. */
export async function storeClockEvent(context, event, sites) {
  const { db, actor } = context;
  const newEvent = buildStoredEvent(context, event, sites);
  const insertedCount = await insertClockEvent(db, newEvent);
  const storedEvent = insertedCount > 0 ? newEvent : await findClockEvent(db, event.id);
  if (storedEvent.userId !== actor.userId) {
    throw new ConflictError('duplicate_record');
  }
  return storedEvent;
}

/** Stores an attendance event, queues it for review if it is invalid, and recalculates its day. */
export function recordAttendanceEvent(context, event) {
  const { employeeId } = context.actor;
  if (!employeeId) {
    throw new ForbiddenError('employee_record_required');
  }
  const date = toBusinessDate(event.at);
  return addAttendanceRecord(context, { employeeId, from: date, to: date }, async plans => {
    const workDate = requireWorkDate(event, plans);
    const { rule } = plans.find(plan => plan.date === workDate);
    const storedEvent = await storeClockEvent(context, event, rule?.sites ?? []);
    if (storedEvent.valid || storedEvent.requestId || storedEvent.gigTaskId) {
      return storedEvent;
    }
    const requestId = await requestClockEventReview(context, storedEvent, workDate);
    return { ...storedEvent, requestId, reviewStatus: 'pending' };
  });
}

export function listClockEvents({ db }, { from, to, ...filter }) {
  return selectClockEvents(db, { ...filter, fromAt: toInstant(from), toAt: toInstant(addDays(to, 1)) });
}

/** Returns the device events and the corrections of `{ employeeId, from, to }` as one list in time order. */
export async function listEventsAndCorrections(context, filter) {
  const events = await listClockEvents(context, filter);
  const requests = await listEmployeeRequests(context, { ...filter, kinds: ['correction'] });
  const corrections = requests.map(({ id, clockKind, startAt, status }) => ({
    id,
    kind: clockKind,
    at: startAt,
    isCorrection: true,
    requestId: id,
    reviewStatus: status,
  }));
  return [...events, ...corrections].sort((first, second) => first.at - second.at);
}
