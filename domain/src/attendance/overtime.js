import { getDayType } from '../calendar/calendar.js';
import { addDays, toInstant } from '../dates.js';
import { STANDARD_DAY_MIN } from './expectedWork.js';
import { intersectIntervals, subtractIntervals, sumIntervals, toInterval } from './intervals.js';

const MIN_DETECTED_OVERTIME_MIN = 30;

/** Returns the part of `part` that `requests` cover: by their times, or by their minutes if they were detected. */
function selectCoveredPart(part, requests) {
  const timedRequests = requests.filter(request => request.startAt);
  const detectedMin = requests
    .filter(request => !request.startAt)
    .reduce((total, request) => total + request.overtimeMin, 0);
  const requested = subtractIntervals(
    part.intervals,
    subtractIntervals(part.intervals, timedRequests.map(toInterval)),
  );
  return {
    intervals: detectedMin > 0 ? part.intervals : requested,
    minutes: Math.min(part.minutes, sumIntervals(requested) + detectedMin),
  };
}

/**
 * Returns the parts of `workedTime` outside the base that are paid.
 * A request is `{ status, overtimeMin, startAt, endAt }`; one that was detected from clock events has no times.
 */
export function listApprovedParts({ extra, voluntary }, requests) {
  const approvedRequests = requests.filter(request => request.status === 'approved');
  if (approvedRequests.length === 0) {
    return [];
  }
  const timedRequests = approvedRequests.filter(request => request.startAt);
  return [selectCoveredPart(extra, approvedRequests), selectCoveredPart(voluntary, timedRequests)];
}

/** Returns the extra minutes that no request covers, or 0 when they are too few for the approval queue. */
export function detectOvertimeMin({ extra }, requests) {
  const coveringRequests = requests.filter(request => request.startAt || request.status !== 'pending');
  const uncoveredMin = extra.minutes - selectCoveredPart(extra, coveringRequests).minutes;
  return uncoveredMin >= MIN_DETECTED_OVERTIME_MIN ? uncoveredMin : 0;
}

// A break has no time of day, so it is shared in proportion between holiday and other minutes.
function sumHolidayMin(parts, calendar, date) {
  const holidayIntervals = [addDays(date, -1), date, addDays(date, 1)]
    .filter(candidate => getDayType(calendar, candidate) === 'statutory_holiday')
    .map(holiday => toInterval({ startAt: toInstant(holiday), endAt: toInstant(addDays(holiday, 1)) }));
  return parts.reduce((total, { intervals, minutes }) => {
    const share = sumIntervals(intersectIntervals(intervals, holidayIntervals)) / sumIntervals(intervals);
    return total + Math.round(minutes * share);
  }, 0);
}

/** Part-timers, and comprehensive hours, have no daily or weekly overtime. */
export function hasDailyOvertime(plan, isPartTime) {
  return !isPartTime && plan.rule?.system !== 'comprehensive';
}

function isRestDayWork({ date, dayType, isRostered }, calendar) {
  // The minutes of a holiday's shift that are not holiday minutes lie in the next day.
  const effectiveDayType = dayType === 'statutory_holiday' ? getDayType(calendar, addDays(date, 1)) : dayType;
  return !isRostered && effectiveDayType === 'rest_day';
}

/** Divides the minutes of `paidParts` into regular time and the three classes of overtime. */
export function classifyPaidTime({ plan, calendar, paidParts, isPartTime }) {
  const paidTime = { regularMin: 0, workdayOvertimeMin: 0, restDayOvertimeMin: 0, holidayOvertimeMin: 0 };
  const parts = paidParts.filter(part => part.minutes > 0);
  if (parts.length === 0) {
    return paidTime;
  }
  paidTime.holidayOvertimeMin = sumHolidayMin(parts, calendar, plan.date);
  const otherMin = parts.reduce((total, part) => total + part.minutes, 0) - paidTime.holidayOvertimeMin;

  if (!hasDailyOvertime(plan, isPartTime)) {
    paidTime.regularMin = otherMin;
  } else if (isRestDayWork(plan, calendar)) {
    paidTime.restDayOvertimeMin = otherMin;
  } else {
    paidTime.regularMin = Math.min(otherMin, STANDARD_DAY_MIN);
    paidTime.workdayOvertimeMin = otherMin - paidTime.regularMin;
  }
  return paidTime;
}
