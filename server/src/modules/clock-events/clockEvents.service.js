import { evaluateClockEvent } from '@lingban/domain/clock/validity';
import { addDays, toBusinessDate, toInstant } from '@lingban/domain/dates';
import { ConflictError } from '../../http/errors.js';
import { addAttendanceRecords } from '../attendance-days/recalculation.service.js';
import { listEmployeeRequests } from '../attendance-requests/attendanceRequests.service.js';
import { requestClockEventReview, requireWorkDate } from '../attendance-requests/requestCreation.service.js';
import { findClockEvent, insertClockEvents, selectClockEvents } from './clockEvents.queries.js';

function buildStoredEvent({ actor, event, receivedAt }, sites) {
  const { id, kind, gigTaskId = null, lat = null, lng = null, accuracyM = null } = event;
  const { distanceM, reviewReason } = evaluateClockEvent(event, { sites, receivedAt });
  return {
    id,
    userId: actor.userId,
    employeeId: actor.employeeId,
    gigTaskId,
    kind,
    at: new Date(event.at),
    sentAt: new Date(event.sentAt),
    receivedAt,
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

/** Returns the stored form of each of `newEvents`, which for a repeated ID is the earlier event. */
async function storeEvents(db, newEvents) {
  const insertedIds = await insertClockEvents(db, newEvents);
  const storedEvents = [];
  for (const { id, userId } of newEvents) {
    const storedEvent = insertedIds.includes(id)
      ? newEvents.find(event => event.id === id)
      : await findClockEvent(db, id);
    if (storedEvent.userId !== userId) {
      throw new ConflictError('duplicate_record');
    }
    storedEvents.push(storedEvent);
  }
  return storedEvents;
}

/** Stores the actor's `event`, checked against `sites`. Repeating an ID returns the stored event. */
export async function storeClockEvent({ db, actor, now }, event, sites) {
  const [storedEvent] = await storeEvents(db, [buildStoredEvent({ actor, event, receivedAt: now }, sites)]);
  return storedEvent;
}

async function storeAttendanceEvents(context, submissions, plansByEmployeeId) {
  const entries = submissions.map(submission => {
    const plans = plansByEmployeeId.get(submission.actor.employeeId);
    const workDate = requireWorkDate(submission.event, plans);
    const { rule } = plans.find(plan => plan.date === workDate);
    return { workDate, newEvent: buildStoredEvent(submission, rule?.sites ?? []) };
  });
  const storedEvents = await storeEvents(
    context.db,
    entries.map(entry => entry.newEvent),
  );

  const reviewsByEventId = new Map();
  for (const [index, event] of storedEvents.entries()) {
    if (!event.valid && !event.requestId && !event.gigTaskId && !reviewsByEventId.has(event.id)) {
      const requestId = await requestClockEventReview(context, event, entries[index].workDate);
      reviewsByEventId.set(event.id, { requestId, reviewStatus: 'pending' });
    }
  }
  return storedEvents.map(event => ({ ...event, ...reviewsByEventId.get(event.id) }));
}

/**
 * Stores each `{ actor, event, receivedAt }`, queues the invalid events for review, and recalculates their days.
 * The events are of one business date. Returns the stored events.
 */
export async function recordAttendanceEvents(context, submissions) {
  const employeeIds = [...new Set(submissions.map(({ actor }) => actor.employeeId))];
  const date = toBusinessDate(submissions[0].event.at);
  return addAttendanceRecords(context, { employeeIds, from: date, to: date }, plansByEmployeeId =>
    storeAttendanceEvents(context, submissions, plansByEmployeeId),
  );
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
