import { listWorkdays } from '../calendar/calendar.js';
import { listShiftSpans, pairClockEvents } from '../clock/pairing.js';
import { groupBy, indexBy } from '../collections.js';
import { addDays, getEarlierDate, getLaterDate, getMonth, getWeekStart } from '../dates.js';
import { listLeavesOn } from '../leave/leaveTime.js';
import { calculateAttendanceDay } from './attendanceDay.js';
import { STANDARD_DAY_MIN } from './expectedWork.js';
import { hasDailyOvertime } from './overtime.js';

// A day's events can lie this many days from it, because a clock-out may follow a 24-hour shift.
const PAIRING_MARGIN_DAYS = 2;

/** Returns the dates whose plans and events the days from `from` to `to` depend on. It covers whole weeks. */
export function getInputRange(from, to) {
  return {
    from: getEarlierDate(getWeekStart(from), addDays(from, -PAIRING_MARGIN_DAYS)),
    to: getLaterDate(addDays(getWeekStart(to), 6), addDays(to, PAIRING_MARGIN_DAYS)),
  };
}

function isPartTimeOn(terms, date) {
  const currentTerms = terms.findLast(({ fromMonth }) => fromMonth <= getMonth(date)) ?? terms[0];
  return currentTerms.workerType === 'parttime';
}

/** Moves the regular minutes of `day` that exceed its week's limit to rest day overtime. */
function applyWeeklyLimit(day, previousDays, calendar) {
  const weekStart = getWeekStart(day.date);
  const limitMin = listWorkdays(calendar, weekStart, addDays(weekStart, 6)).length * STANDARD_DAY_MIN;
  const previousMin = previousDays
    .slice(-6)
    .filter(previousDay => previousDay.date >= weekStart)
    .reduce((total, previousDay) => total + previousDay.regularMin, 0);
  const regularMin = Math.min(day.regularMin, Math.max(0, limitMin - previousMin));
  return { ...day, regularMin, restDayOvertimeMin: day.regularMin - regularMin };
}

/**
 * Returns one employee's attendance for each day of employment from `from` to `to`.
 *   plans, events     cover getInputRange(from, to); `events` holds only those that count
 *   leaves            approved, each with `fromDate` and `toDate`
 *   overtimeRequests  not cancelled, each with `fromDate`
 *   storedDays        in date order from the Monday before `from`, for HR's decisions and the weekly limit
 *   terms             `{ fromMonth, workerType }` in order
 */
export function calculateAttendanceDays(inputs) {
  const { from, to, plans, events, leaves, overtimeRequests, storedDays, terms, now } = inputs;
  const calendar = new Map(plans.map(plan => [plan.date, plan.dayType]));
  const pairsByDate = groupBy(pairClockEvents(events, listShiftSpans(plans)), pair => pair.date);
  const storedDaysByDate = indexBy(storedDays, day => day.date);
  const days = storedDays.filter(day => day.date < from);

  for (const plan of plans.filter(({ date, isEmployed }) => isEmployed && date >= from && date <= to)) {
    const { date } = plan;
    const isPartTime = isPartTimeOn(terms, date);
    const day = calculateAttendanceDay({
      plan,
      calendar,
      pairs: pairsByDate.get(date) ?? [],
      leaves: listLeavesOn(leaves, date),
      overtimeRequests: overtimeRequests.filter(request => request.startAt || request.fromDate === date),
      storedDay: storedDaysByDate.get(date),
      isPartTime,
      now,
    });
    const hasWeeklyLimit = plan.isRostered && hasDailyOvertime(plan, isPartTime);
    days.push(hasWeeklyLimit && day.regularMin > 0 ? applyWeeklyLimit(day, days, calendar) : day);
  }
  return days.filter(day => day.date >= from);
}
