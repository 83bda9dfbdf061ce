import { countDaysBetween, MINUTE_MS } from '../dates.js';

function countMinutes(from, to) {
  return (to - from) / MINUTE_MS;
}

function findSplitShiftViolation({ date, shifts }, minRestHours) {
  if (shifts.some((shift, index) => index > 0 && shift.startAt < shifts[index - 1].endAt)) {
    return { kind: 'shifts_overlap', from: date, to: date };
  }
  const spanMin = countMinutes(shifts[0].startAt, shifts.at(-1).endAt);
  if (shifts.length > 1 && spanMin > (24 - minRestHours) * 60) {
    return { kind: 'split_shift_span', from: date, to: date, spanMin, minRestHours };
  }
  return null;
}

function findRestViolation(previousDay, day, minRestHours) {
  const restMin = countMinutes(previousDay.shifts.at(-1).endAt, day.shifts[0].startAt);
  const dates = { from: previousDay.date, to: day.date };
  if (restMin < 0) {
    return { kind: 'shifts_overlap', ...dates };
  }
  return restMin < minRestHours * 60 ? { kind: 'min_rest_hours', ...dates, restMin, minRestHours } : null;
}

/** Groups sorted `dates` into runs of consecutive days, each `{ from, to, dayCount }`. */
function listConsecutiveRuns(dates) {
  const runs = [];
  for (const date of dates) {
    const run = runs.at(-1);
    if (run && countDaysBetween(run.to, date) === 1) {
      run.to = date;
      run.dayCount += 1;
    } else {
      runs.push({ from: date, to: date, dayCount: 1 });
    }
  }
  return runs;
}

/**
 * Returns each violation of `scheduleRule` as `{ kind, from, to, ...figures }`, where `from` and `to` are
 * the dates involved. `days` is one employee's `{ date, shifts }`, sorted by date and by start.
 */
export function findScheduleViolations(days, scheduleRule) {
  const minRestHours = scheduleRule.minRestHours ?? 0;
  const maxConsecutiveDays = scheduleRule.maxConsecutiveDays ?? Infinity;
  const workingDays = days.filter(day => day.shifts.length > 0);
  return [
    ...workingDays.map(day => findSplitShiftViolation(day, minRestHours)),
    ...workingDays.slice(1).map((day, index) => findRestViolation(workingDays[index], day, minRestHours)),
    ...listConsecutiveRuns(workingDays.map(day => day.date))
      .filter(run => run.dayCount > maxConsecutiveDays)
      .map(run => ({ kind: 'max_consecutive_days', ...run, maxConsecutiveDays })),
  ].filter(Boolean);
}

/** Returns how many days before and after a date can affect its check. */
export function getCheckMarginDays({ maxConsecutiveDays, minRestHours }) {
  // A shift can end on the day after its date.
  return Math.max(maxConsecutiveDays ?? 0, Math.ceil((minRestHours ?? 0) / 24) + 1);
}
