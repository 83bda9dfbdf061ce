// An interval is `{ start, end }` in epoch minutes, `end` excluded. A list of intervals is sorted and disjoint.
import { MINUTE_MS } from '../dates.js';

/** Drops the seconds of `instant`. */
export function toEpochMinute(instant) {
  return Math.floor(new Date(instant).getTime() / MINUTE_MS);
}

export function toInterval({ startAt, endAt }) {
  return { start: toEpochMinute(startAt), end: toEpochMinute(endAt) };
}

function isNotEmpty({ start, end }) {
  return start < end;
}

export function sumIntervals(intervals) {
  return intervals.reduce((total, { start, end }) => total + end - start, 0);
}

export function intersectIntervals(intervals, bounds) {
  return intervals.flatMap(({ start, end }) =>
    bounds
      .map(bound => ({ start: Math.max(start, bound.start), end: Math.min(end, bound.end) }))
      .filter(isNotEmpty),
  );
}

/** `exclusions` may overlap each other and be in any order. */
export function subtractIntervals(intervals, exclusions) {
  let remainder = intervals;
  for (const exclusion of exclusions) {
    remainder = remainder
      .flatMap(({ start, end }) => [
        { start, end: Math.min(end, exclusion.start) },
        { start: Math.max(start, exclusion.end), end },
      ])
      .filter(isNotEmpty);
  }
  return remainder;
}

export function listGaps(intervals) {
  return intervals.slice(1).map((interval, index) => ({ start: intervals[index].end, end: interval.start }));
}

export function takeFirstMinutes(intervals, minuteCount) {
  return intervals
    .map(({ start, end }, index) => ({
      start,
      end: Math.min(end, start + minuteCount - sumIntervals(intervals.slice(0, index))),
    }))
    .filter(isNotEmpty);
}

export function takeLastMinutes(intervals, minuteCount) {
  return subtractIntervals(intervals, takeFirstMinutes(intervals, sumIntervals(intervals) - minuteCount));
}
