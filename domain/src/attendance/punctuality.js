import { intersectIntervals, listGaps, sumIntervals, toEpochMinute } from './intervals.js';

// An open clock-in is assumed to last until the end of its shift.
function toVisit({ inEvent, outEvent, shiftSpan }) {
  const endAt = outEvent?.at ?? shiftSpan?.endMs;
  return { start: toEpochMinute(inEvent.at), end: endAt ? toEpochMinute(endAt) : Infinity };
}

function measureShifts({ visits, requiredIntervals, graceMin, now }) {
  let lateMin = 0;
  let earlyMin = 0;
  for (const required of requiredIntervals) {
    const attended = intersectIntervals(visits, [required]);
    if (attended.length > 0) {
      const delayMin = attended[0].start - required.start;
      lateMin += delayMin > graceMin ? delayMin : 0;
      earlyMin += required.end - attended.at(-1).end;
    } else if (required.end <= visits[0].start) {
      lateMin += required.end - required.start;
    } else if (required.end <= toEpochMinute(now)) {
      earlyMin += required.end - required.start;
    }
  }
  return { lateMin, earlyMin };
}

function getCoreShortfallMin(visits, coreIntervals, breakMin) {
  const afterDeparture = intersectIntervals(coreIntervals, [{ start: visits.at(-1).end, end: Infinity }]);
  const clockedOutMin = sumIntervals(intersectIntervals(listGaps(visits), coreIntervals));
  return sumIntervals(afterDeparture) + Math.max(0, clockedOutMin - breakMin);
}

function measureFlexibleDay({ visits, requiredIntervals, expectedMin, workedMin, rule }) {
  const [core] = requiredIntervals;
  const delayMin = core ? visits[0].start - core.start : 0;
  const isClockedIn = visits.at(-1).end === Infinity;
  const coreShortfallMin = getCoreShortfallMin(visits, requiredIntervals, rule.breakMin ?? 0);
  return {
    lateMin: delayMin > rule.graceMin ? delayMin : 0,
    earlyMin: isClockedIn ? 0 : Math.max(coreShortfallMin, expectedMin - workedMin),
  };
}

/** Returns `{ lateMin, earlyMin }`. */
export function measurePunctuality({ plan, pairs, expectedWork, workedMin, now }) {
  const { expectedMin, requiredIntervals } = expectedWork;
  const visits = pairs.filter(pair => pair.inEvent).map(toVisit);
  if (visits.length === 0 || expectedMin === 0) {
    return { lateMin: 0, earlyMin: 0 };
  }
  return plan.shifts.length > 0
    ? measureShifts({ visits, requiredIntervals, graceMin: plan.rule?.graceMin ?? 0, now })
    : measureFlexibleDay({ visits, requiredIntervals, expectedMin, workedMin, rule: plan.rule });
}

/** Someone who forgot to clock in is offered a clock-in when leaving, which a corrected clock-out supersedes. */
function isSupersededClockIn({ inEvent, shiftSpan }, previousPair) {
  const isAfterShift = Boolean(shiftSpan) && new Date(inEvent.at) >= shiftSpan.endMs;
  return isAfterShift && previousPair?.shiftSpan === shiftSpan && previousPair.outEvent?.isCorrection;
}

export function hasMissingClockOut(pairs) {
  return pairs.some((pair, index) => !pair.outEvent && !isSupersededClockIn(pair, pairs[index - 1]));
}

/** An unmatched clock-out means a missing clock-in, unless no required time precedes it since the last pair. */
export function hasMissingClockIn(pairs, requiredIntervals) {
  const hasClockIn = pairs.some(pair => pair.inEvent);
  return pairs.some((pair, index) => {
    const previousOut = pairs.slice(0, index).findLast(({ inEvent }) => inEvent)?.outEvent;
    if (pair.inEvent || previousOut?.isCorrection) {
      return false;
    }
    const unrecorded = {
      start: previousOut ? toEpochMinute(previousOut.at) : -Infinity,
      end: toEpochMinute(pair.outEvent.at),
    };
    return !hasClockIn || intersectIntervals(requiredIntervals, [unrecorded]).length > 0;
  });
}
