import { toBusinessDate, toBusinessTime } from '@lingban/domain/dates';

/** Returns the correction form's initial values: the end of the shift after a clock-in, else its start. */
export function suggestCorrection({ date, plan, day }) {
  const clockKind = day?.firstInAt && day.status !== 'late' ? 'out' : 'in';
  const instant = clockKind === 'in' ? plan.shifts[0]?.startAt : plan.shifts.at(-1)?.endAt;
  return instant
    ? { clockKind, date: toBusinessDate(instant), time: toBusinessTime(instant) }
    : { clockKind, date };
}
