import { getDailyMin, isSalariedDay } from '../attendance/expectedWork.js';
import { groupBy } from '../collections.js';
import { getWeekStart } from '../dates.js';

export function getDayFraction(portion) {
  return portion === 'full' ? 1 : 0.5;
}

function listChargedPlansOfWeek(weekPlans, { fromDate, toDate }) {
  const leavePlans = weekPlans.filter(
    plan => plan.date >= fromDate && plan.date <= toDate && isSalariedDay(plan),
  );
  const scheduledPlans = leavePlans.filter(plan => plan.isWorkExpected);
  if (scheduledPlans.length > 0) {
    return scheduledPlans;
  }
  // No shift is published on these dates, so the leave fills a rostered week up to its calendar workdays.
  const workdayCount = weekPlans.filter(plan => plan.dayType === 'workday').length;
  const shiftDayCount = weekPlans.filter(plan => plan.isWorkExpected && isSalariedDay(plan)).length;
  const rosteredPlans = leavePlans.filter(plan => plan.isRostered);
  return [
    ...rosteredPlans.filter(plan => plan.dayType === 'workday'),
    ...rosteredPlans.filter(plan => plan.dayType === 'rest_day' && plan.rule),
  ].slice(0, Math.max(0, workdayCount - shiftDayCount));
}

/** Returns the working dates that a leave uses. `plans` cover the whole weeks of `{ fromDate, toDate }`. */
export function listChargedDates(plans, leave) {
  return [...groupBy(plans, plan => getWeekStart(plan.date)).values()]
    .flatMap(weekPlans => listChargedPlansOfWeek(weekPlans, leave))
    .map(plan => plan.date)
    .sort();
}

/**
 * Returns the leave minutes of one day, and `scheduledMin`, which is the rule's daily hours when the leave took
 * the place of an unpublished shift. A leave is `{ portion, payPercent, isSick, chargedDates }`.
 */
export function calculateLeaveTime(plan, leaves) {
  const chargedLeaves = leaves.filter(leave => isSalariedDay(plan) && leave.chargedDates.includes(plan.date));
  const replacesShift = chargedLeaves.length > 0 && plan.isRostered && !plan.isWorkExpected;
  const scheduledMin = replacesShift ? getDailyMin(plan.rule) : plan.scheduledMin;
  const sickLeaves = chargedLeaves.filter(leave => leave.isSick);
  const otherLeaves = chargedLeaves.filter(leave => !leave.isSick);

  function sumMinutes(selectedLeaves, getPercent) {
    const percent = selectedLeaves.reduce(
      (total, leave) => total + getDayFraction(leave.portion) * getPercent(leave),
      0,
    );
    return Math.round(scheduledMin * percent) / 100;
  }

  return {
    scheduledMin,
    leaveMin: Math.round(sumMinutes(chargedLeaves, () => 100)),
    paidLeaveMin: sumMinutes(otherLeaves, leave => leave.payPercent),
    unpaidLeaveMin: sumMinutes(otherLeaves, leave => 100 - leave.payPercent),
    sickLeaveMin: sumMinutes(sickLeaves, () => 100),
    paidSickLeaveMin: sumMinutes(sickLeaves, leave => leave.payPercent),
  };
}
