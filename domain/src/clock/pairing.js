// An event is `{ id, kind, at, isCorrection? }`. Instants are Dates or ISO timestamps.
import { HOUR_MS, MINUTE_MS, toBusinessDate } from '../dates.js';

const SHIFT_MARGIN_MS = 4 * HOUR_MS;
const CLOCK_OUT_TIMEOUT_AFTER_SHIFT_MS = 8 * HOUR_MS;
const CLOCK_OUT_TIMEOUT_WITHOUT_SHIFT_MS = 18 * HOUR_MS;
const DEBOUNCE_MS = MINUTE_MS;

function toTimestamp(instant) {
  return new Date(instant).getTime();
}

/** Returns the `shiftSpans` argument of this module's functions for the day plans `plans`. */
export function listShiftSpans(plans) {
  return plans.flatMap(({ date, shifts }) =>
    shifts.map(shift => ({ date, startMs: toTimestamp(shift.startAt), endMs: toTimestamp(shift.endAt) })),
  );
}

function findNearestShiftSpan({ kind, at }, shiftSpans) {
  const timestamp = toTimestamp(at);
  const endMarginMs = kind === 'in' ? SHIFT_MARGIN_MS : CLOCK_OUT_TIMEOUT_AFTER_SHIFT_MS;
  const getDistanceMs = ({ startMs, endMs }) => Math.max(startMs - timestamp, timestamp - endMs, 0);
  const candidates = shiftSpans.filter(
    ({ startMs, endMs }) => timestamp >= startMs - SHIFT_MARGIN_MS && timestamp <= endMs + endMarginMs,
  );
  const minDistanceMs = Math.min(...candidates.map(getDistanceMs));
  const nearestSpans = candidates.filter(span => getDistanceMs(span) === minDistanceMs);
  // Between two shifts, an `in` starts the later one and an `out` ends the earlier one.
  return kind === 'in' ? nearestSpans.at(-1) : nearestSpans[0];
}

/** Returns the date of the event's nearest shift, else its calendar date. */
export function findWorkDate(event, shiftSpans) {
  return findNearestShiftSpan(event, shiftSpans)?.date ?? toBusinessDate(event.at);
}

function createPair(event, shiftSpans) {
  const shiftSpan = findNearestShiftSpan(event, shiftSpans);
  return {
    date: shiftSpan?.date ?? toBusinessDate(event.at),
    shiftSpan,
    inEvent: event.kind === 'in' ? event : null,
    outEvent: event.kind === 'out' ? event : null,
  };
}

function acceptsClockOut({ shiftSpan, inEvent }, instant) {
  const deadline = shiftSpan
    ? shiftSpan.endMs + CLOCK_OUT_TIMEOUT_AFTER_SHIFT_MS
    : toTimestamp(inEvent.at) + CLOCK_OUT_TIMEOUT_WITHOUT_SHIFT_MS;
  return toTimestamp(instant) <= deadline;
}

function isDebounced({ inEvent, outEvent }, instant) {
  return toTimestamp(instant) - toTimestamp((outEvent ?? inEvent).at) <= DEBOUNCE_MS;
}

function compareEvents(first, second) {
  const difference = toTimestamp(first.at) - toTimestamp(second.at);
  return difference || (first.kind + first.id < second.kind + second.id ? -1 : 1);
}

/**
 * Returns `{ date, shiftSpan, inEvent, outEvent }` pairs in time order, whatever the order of `events`.
 * An unmatched event has a pair whose other event is null.
 */
export function pairClockEvents(events, shiftSpans) {
  const pairs = [];
  let currentPair;
  for (const event of events.toSorted(compareEvents)) {
    if (currentPair && isDebounced(currentPair, event.at)) {
      continue;
    }
    const isOpen = currentPair?.outEvent === null;
    const newPair = createPair(event, shiftSpans);
    const isSameShift = newPair.shiftSpan === currentPair?.shiftSpan && newPair.date === currentPair?.date;
    // A corrected clock-out replaces an earlier one that was made by mistake.
    const canClose = isOpen || (event.isCorrection && isSameShift);

    if (event.kind === 'out' && canClose && acceptsClockOut(currentPair, event.at)) {
      currentPair.outEvent = event;
    } else if (event.kind === 'out') {
      pairs.push(newPair);
    } else if (!(isOpen && isSameShift)) {
      pairs.push(newPair);
      currentPair = newPair;
    }
  }
  return pairs;
}

/** Returns those of `events` that belong to `date`, including the ones that pairing ignores. */
export function listEventsOfWorkDate(events, plans, date) {
  const shiftSpans = listShiftSpans(plans);
  const pairDates = new Map(pairClockEvents(events, shiftSpans).map(pair => [pair.outEvent, pair.date]));
  return events.filter(event => (pairDates.get(event) ?? findWorkDate(event, shiftSpans)) === date);
}

function findUpcomingWorkDate(plans, now) {
  const unfinishedSpans = listShiftSpans(plans).filter(span => span.endMs > toTimestamp(now));
  return findWorkDate({ kind: 'in', at: now }, unfinishedSpans);
}

/** Returns the kind of event to offer at `now`, and whether an event at `now` would be ignored as a repeat. */
export function getClockState({ events, plans, now }) {
  const pastEvents = events.filter(event => toTimestamp(event.at) <= toTimestamp(now));
  const pair = pairClockEvents(pastEvents, listShiftSpans(plans)).findLast(({ inEvent }) => inEvent);
  const isClockedIn = pair?.outEvent === null && acceptsClockOut(pair, now);
  return {
    nextKind: isClockedIn ? 'out' : 'in',
    clockedInAt: isClockedIn ? pair.inEvent.at : null,
    workDate: isClockedIn ? pair.date : findUpcomingWorkDate(plans, now),
    isDebouncing: Boolean(pair) && isDebounced(pair, now),
  };
}
