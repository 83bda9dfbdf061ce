import {
  intersectIntervals,
  listGaps,
  subtractIntervals,
  sumIntervals,
  toEpochMinute,
  toInterval,
} from './intervals.js';

const MIN_WORKED_AFTER_BREAK_MIN = 4 * 60;

function toPairInterval({ inEvent, outEvent }) {
  return toInterval({ startAt: inEvent.at, endAt: outEvent.at });
}

function getUnclockedBreakMin({ rule, shifts }, presence) {
  const gaps = listGaps(presence);
  const attendedShifts = shifts.filter(shift => intersectIntervals(presence, [toInterval(shift)]).length > 0);
  if (attendedShifts.length === 0) {
    return Math.max(0, (rule?.breakMin ?? 0) - sumIntervals(gaps));
  }
  const breakMin = attendedShifts.reduce((total, shift) => total + shift.breakMin, 0);
  return Math.max(0, breakMin - sumIntervals(intersectIntervals(gaps, attendedShifts.map(toInterval))));
}

function listEarlyArrivals(closedPairs, shifts) {
  return closedPairs.flatMap(pair => {
    const shiftStart = toEpochMinute(pair.shiftSpan?.startMs ?? shifts[0].startAt);
    return intersectIntervals([toPairInterval(pair)], [{ start: -Infinity, end: shiftStart }]);
  });
}

/**
 * Returns `presence`, `workedMin` and its three parts, each `{ intervals, minutes }` net of the break:
 *   base       is paid without a request
 *   extra      is after the shift or on a day off, and enters the approval queue by itself
 *   voluntary  is before the shift or during a half day's leave, and is paid only on request
 */
export function calculateWorkedTime({ plan, pairs, expectedWork }) {
  const { expectedMin, requiredIntervals, isHalfDay } = expectedWork;
  const closedPairs = pairs.filter(pair => pair.inEvent && pair.outEvent);
  const presence = closedPairs.map(toPairInterval);
  const breakMin = getUnclockedBreakMin(plan, presence);
  // Half a shift has no break.
  const floorMin = Math.max(MIN_WORKED_AFTER_BREAK_MIN, isHalfDay ? expectedMin : 0);

  function deductBreak(intervals) {
    const presenceMin = sumIntervals(intervals);
    return Math.max(presenceMin - breakMin, Math.min(presenceMin, floorMin));
  }

  const workedMin = deductBreak(presence);
  const isAllPaid = plan.rule?.system === 'comprehensive' && plan.dayType !== 'statutory_holiday';
  if (isAllPaid || plan.shifts.length === 0 || expectedMin === 0) {
    const baseMin = isAllPaid ? workedMin : Math.min(workedMin, expectedMin);
    return {
      presence,
      workedMin,
      base: { intervals: presence, minutes: baseMin },
      extra: { intervals: presence, minutes: workedMin - baseMin },
      voluntary: { intervals: [], minutes: 0 },
    };
  }

  const baseIntervals = intersectIntervals(presence, requiredIntervals);
  const extraIntervals = subtractIntervals(presence, [
    ...plan.shifts.map(toInterval),
    ...listEarlyArrivals(closedPairs, plan.shifts),
  ]);
  const baseMin = deductBreak(baseIntervals);
  const extraMin = Math.min(sumIntervals(extraIntervals), workedMin - baseMin);
  return {
    presence,
    workedMin,
    base: { intervals: baseIntervals, minutes: baseMin },
    extra: { intervals: extraIntervals, minutes: extraMin },
    voluntary: {
      intervals: subtractIntervals(presence, [...baseIntervals, ...extraIntervals]),
      minutes: workedMin - baseMin - extraMin,
    },
  };
}
