import { toInstant } from '../dates.js';
import { sumIntervals, takeFirstMinutes, takeLastMinutes, toInterval } from './intervals.js';

export const STANDARD_DAY_MIN = 8 * 60;

export function getDailyMin(rule) {
  return rule ? Math.round(rule.dailyHours * 60) : STANDARD_DAY_MIN;
}

/** The base salary covers the day, so leave or absence on it changes pay. Work on any other day is overtime. */
export function isSalariedDay({ dayType, isRostered }) {
  return dayType === 'workday' || (isRostered && dayType === 'rest_day');
}

function listCoreIntervals({ date, rule, scheduledMin }) {
  if (scheduledMin === 0 || !rule.coreStart) {
    return [];
  }
  return [toInterval({ startAt: toInstant(date, rule.coreStart), endAt: toInstant(date, rule.coreEnd) })];
}

/**
 * Returns what remains of `plan` after `leaves`: `expectedMin` of work, and `requiredIntervals` of presence,
 * which are the shifts or a flexible rule's core hours.
 */
export function getExpectedWork(plan, leaves) {
  const hasShifts = plan.shifts.length > 0;
  const intervals = hasShifts ? plan.shifts.map(toInterval) : listCoreIntervals(plan);
  const isFirstHalfOff = leaves.some(leave => leave.portion !== 'second_half');
  const isSecondHalfOff = leaves.some(leave => leave.portion !== 'first_half');

  if (isFirstHalfOff && isSecondHalfOff) {
    return { expectedMin: 0, requiredIntervals: [], isHalfDay: false };
  }
  if (!isFirstHalfOff && !isSecondHalfOff) {
    return { expectedMin: plan.scheduledMin, requiredIntervals: intervals, isHalfDay: false };
  }
  const expectedMin = Math.ceil(plan.scheduledMin / 2);
  const requiredMin = hasShifts ? expectedMin : Math.ceil(sumIntervals(intervals) / 2);
  const takeMinutes = isFirstHalfOff ? takeLastMinutes : takeFirstMinutes;
  return { expectedMin, requiredIntervals: takeMinutes(intervals, requiredMin), isHalfDay: true };
}
