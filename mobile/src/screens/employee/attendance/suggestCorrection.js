import { toBusinessDate, toBusinessTime } from '@lingban/domain/dates';

/** Returns the correction form's initial values: the end of the shift after a clock-in, else its start. */
export function suggestCorrection({ date, plan, day }) {
  const shiftEndAt = plan.shifts.at(-1)?.endAt;
  // A clock-in after the shift was tapped when leaving.
  const hasArrival = day?.firstInAt && (!shiftEndAt || day.firstInAt < shiftEndAt);
  const clockKind = hasArrival && day.status !== 'late' ? 'out' : 'in';
  const instant = clockKind === 'in' ? plan.shifts[0]?.startAt : shiftEndAt;
  return instant
    ? { clockKind, date: toBusinessDate(instant), time: toBusinessTime(instant) }
    : { clockKind, date };
}
