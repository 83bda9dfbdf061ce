// A range is `{ employeeId, from, to }` in business dates, both included.
import { groupBy, splitIntoBatches } from '@lingban/domain/collections';
import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  getWeekStart,
  getYear,
} from '@lingban/domain/dates';

// Bounds the memory of one batch.
const MAX_BATCH_EMPLOYEE_DAYS = 10_000;
const MIN_LOADED_DAY_COUNT = 10;

export function mergeRanges(ranges) {
  return {
    from: ranges.map(range => range.from).reduce(getEarlierDate),
    to: ranges.map(range => range.to).reduce(getLaterDate),
  };
}

export function mergeRangesByEmployee(ranges) {
  return [...groupBy(ranges, range => range.employeeId)].map(([employeeId, employeeRanges]) => ({
    employeeId,
    ...mergeRanges(employeeRanges),
  }));
}

// A change can move events to a neighbouring day, and the weekly overtime limit to any later day of its week.
export function addAffectedDays({ employeeId, from, to }, today) {
  const lastWorkedDate = getEarlierDate(addDays(getWeekStart(to), 6), today);
  return { employeeId, from: addDays(from, -1), to: getLaterDate(addDays(to, 1), lastWorkedDate) };
}

/** A batch loads the dates of all its ranges, so a range in distant years does not share one with the others. */
export function splitRangesIntoBatches(ranges) {
  const groups = groupBy(ranges, ({ from, to }) => `${getYear(from)} ${getYear(to)}`);
  return [...groups.values()].flatMap(group => {
    const { from, to } = mergeRanges(group);
    return splitIntoBatches(
      group,
      Math.ceil(MAX_BATCH_EMPLOYEE_DAYS / Math.max(MIN_LOADED_DAY_COUNT, countDaysBetween(from, to))),
    );
  });
}
