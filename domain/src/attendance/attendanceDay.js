import { DAY_MS, HOUR_MS, toInstant } from '../dates.js';
import { calculateLeaveTime } from '../leave/leaveTime.js';
import { getDailyMin, getExpectedWork, isSalariedDay, STANDARD_DAY_MIN } from './expectedWork.js';
import { classifyPaidTime, detectOvertimeMin, hasDailyOvertime, listApprovedParts } from './overtime.js';
import { getAccountingPeriod } from './periods.js';
import { hasMissingClockIn, hasMissingClockOut, measurePunctuality } from './punctuality.js';
import { calculateWorkedTime } from './workedTime.js';

// A clock-in without a shift keeps its day open for this long, so unscheduled night work is not missing at 02:00.
const UNSCHEDULED_WORK_MS = 12 * HOUR_MS;

export function needsDecision(status) {
  return status === 'absent' || status === 'missing';
}

function getShiftEndMs(plan) {
  return plan.shifts.at(-1)?.endAt.getTime() ?? 0;
}

function getFinishMs(plan, pairs) {
  const unscheduledEnds = pairs
    .filter(pair => !pair.outEvent && !pair.shiftSpan)
    .map(pair => new Date(pair.inEvent.at).getTime() + UNSCHEDULED_WORK_MS);
  return Math.max(toInstant(plan.date).getTime() + DAY_MS, getShiftEndMs(plan), ...unscheduledEnds);
}

/** Nobody is absent before their arrival is confirmed and their rule is assigned. */
function isAttendanceRequired(plan) {
  return plan.isWorkExpected && plan.isRuleAssigned && plan.isArrivalConfirmed;
}

/** Returns the live status of a day that has no record: "not_clocked_in", then "absent" once its shift is over. */
export function getUnrecordedStatus(plan, now) {
  if (!isAttendanceRequired(plan)) {
    return null;
  }
  const endMs = plan.shifts.length > 0 ? getShiftEndMs(plan) : getFinishMs(plan, []);
  return now >= endMs ? 'absent' : 'not_clocked_in';
}

function getStatus({ plan, pairs, leaves, expectedWork, lateMin, earlyMin, isFinished, now }) {
  if (pairs.length === 0 && isFinished && expectedWork.expectedMin > 0 && isAttendanceRequired(plan)) {
    return 'absent';
  }
  const isClockOutMissing = isFinished && hasMissingClockOut(pairs);
  const isClockInMissing =
    now >= getShiftEndMs(plan) && hasMissingClockIn(pairs, expectedWork.requiredIntervals);
  if (isClockOutMissing || isClockInMissing) {
    return 'missing';
  }
  if (lateMin > 0) {
    return 'late';
  }
  if (earlyMin > 0) {
    return 'early';
  }
  const hasClockIn = pairs.some(pair => pair.inEvent);
  const isOnLeave = leaves.some(leave => plan.isWorkExpected || leave.chargedDates.includes(plan.date));
  if (isOnLeave && (expectedWork.expectedMin === 0 || !hasClockIn)) {
    return 'leave';
  }
  return hasClockIn ? 'normal' : null;
}

/** A missing day that HR pays counts as its whole shift. A paid absence earns regular time only. */
function calculatePaidTime({
  plan,
  calendar,
  isPartTime,
  expectedWork,
  workedTime,
  overtimeRequests,
  status,
  decision,
}) {
  const { expectedMin, requiredIntervals } = expectedWork;
  const isShiftCredited =
    decision === 'pay' &&
    status === 'missing' &&
    plan.shifts.length > 0 &&
    workedTime.base.minutes < expectedMin;
  const base = isShiftCredited ? { intervals: requiredIntervals, minutes: expectedMin } : workedTime.base;
  const paidParts = [base, ...listApprovedParts(workedTime, overtimeRequests)];
  const paidTime = classifyPaidTime({ plan, calendar, paidParts, isPartTime });

  if (decision === 'pay' && !isShiftCredited && isSalariedDay(plan)) {
    const creditedMin = hasDailyOvertime(plan, isPartTime)
      ? Math.min(expectedMin, STANDARD_DAY_MIN)
      : expectedMin;
    paidTime.regularMin = Math.max(paidTime.regularMin, creditedMin);
  }
  return paidTime;
}

/**
 * Derives the attendance of `plan.date` from its clock event pairs, approved leaves and overtime requests.
 * HR's decision in `storedDay` lasts while the day keeps the status for which it was made.
 */
export function calculateAttendanceDay(inputs) {
  const { plan, calendar, pairs, leaves, overtimeRequests, storedDay, isPartTime, now } = inputs;
  const expectedWork = getExpectedWork(plan, leaves);
  const workedTime = calculateWorkedTime({ plan, pairs, expectedWork });
  const { workedMin } = workedTime;
  const { lateMin, earlyMin } = measurePunctuality({ plan, pairs, expectedWork, workedMin, now });
  const finishMs = getFinishMs(plan, pairs);
  const isFinished = now >= finishMs;
  const status = getStatus({ plan, pairs, leaves, expectedWork, lateMin, earlyMin, isFinished, now });

  const decision = storedDay?.status === status ? storedDay.decision : null;
  const isDocked = decision === 'dock' && isSalariedDay(plan);
  const dockedMin = isDocked ? Math.max(0, expectedWork.expectedMin - workedTime.base.minutes) : 0;
  const paidTime = calculatePaidTime({
    plan,
    calendar,
    isPartTime,
    expectedWork,
    workedTime,
    overtimeRequests,
    status,
    decision,
  });
  const { unpaidLeaveMin, ...leaveTime } = calculateLeaveTime(plan, leaves, paidTime.regularMin);
  const hasPeriod = plan.rule?.system === 'comprehensive' && !isPartTime && status !== null;
  const period = hasPeriod ? getAccountingPeriod(plan.date, plan.rule.periodMonths) : null;

  return {
    date: plan.date,
    status,
    decision,
    openUntil: isFinished ? null : new Date(finishMs),
    firstInAt: pairs.find(pair => pair.inEvent)?.inEvent.at ?? null,
    lastOutAt: pairs.findLast(pair => pair.outEvent)?.outEvent.at ?? null,
    // Without a shift, unpaid time is a fraction of a day instead of a share of the month's roster.
    isRostered: plan.isRostered && plan.isWorkExpected,
    workedMin,
    lateMin,
    earlyMin,
    unpaidMin: Math.round((unpaidLeaveMin + dockedMin) * 100) / 100,
    detectedOvertimeMin: detectOvertimeMin(workedTime, overtimeRequests),
    periodStart: period?.from ?? null,
    periodEnd: period?.to ?? null,
    periodDailyMin: period && getDailyMin(plan.rule),
    ...leaveTime,
    ...paidTime,
  };
}
