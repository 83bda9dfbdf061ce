import { getDailyMin, isSalariedDay } from '../attendance/expectedWork.js';
import { groupBy } from '../collections.js';
import { getWeekStart } from '../dates.js';

export function getDayFraction(portion) {
  return portion === 'full' ? 1 : 0.5;
}

export function listLeavesOn(leaves, date) {
  return leaves.filter(leave => leave.fromDate <= date && leave.toDate >= date);
}

function listLeavePlans(plans, { fromDate, toDate }) {
  return plans.filter(plan => plan.date >= fromDate && plan.date <= toDate && isSalariedDay(plan));
}

/** Returns by how many days a week's shifts fall short of its calendar workdays. */
function countUnfilledDays(weekPlans) {
  const workdayCount = weekPlans.filter(plan => plan.dayType === 'workday').length;
  const shiftDayCount = weekPlans.filter(plan => plan.isWorkExpected && isSalariedDay(plan)).length;
  return Math.max(0, workdayCount - shiftDayCount);
}

function selectDatesByWeek(plans, selectPlans) {
  return [...groupBy(plans, plan => getWeekStart(plan.date)).values()]
    .flatMap(selectPlans)
    .map(plan => plan.date)
    .sort();
}

function listChargedPlansOfWeek(weekPlans, leave) {
  const leavePlans = listLeavePlans(weekPlans, leave);
  const scheduledPlans = leavePlans.filter(plan => plan.isWorkExpected);
  if (scheduledPlans.length > 0) {
    return scheduledPlans;
  }
  // No shift is published on these dates, so the leave fills a rostered week up to its calendar workdays.
  const rosteredPlans = leavePlans.filter(plan => plan.isRostered);
  return [
    ...rosteredPlans.filter(plan => plan.dayType === 'workday'),
    ...rosteredPlans.filter(plan => plan.dayType === 'rest_day' && plan.rule),
  ].slice(0, countUnfilledDays(weekPlans));
}

/**
 * Returns `chargedDates`, the working dates that a new leave uses, and `estimatedDates`, those of them without a
 * published shift. `plans` cover the whole weeks of `{ fromDate, toDate }`.
 */
export function calculateLeaveCharge(plans, leave) {
  const chargedDates = selectDatesByWeek(plans, weekPlans => listChargedPlansOfWeek(weekPlans, leave));
  const estimatedPlans = plans.filter(plan => !plan.isWorkExpected && chargedDates.includes(plan.date));
  return { chargedDates, estimatedDates: estimatedPlans.map(plan => plan.date) };
}

function listRevisedPlansOfWeek(weekPlans, leave) {
  const leavePlans = listLeavePlans(weekPlans, leave);
  const scheduledPlans = leavePlans.filter(plan => plan.isWorkExpected);
  // A date after an exit keeps its charge, because the exit can be cancelled.
  const isUnscheduled = plan => !plan.isWorkExpected && (plan.isRostered || !plan.isEmployed);
  const isEstimated = plan => leave.estimatedDates.includes(plan.date);

  // A shift that was given to a colleague stays charged, unless another shift inside the leave replaces it.
  const previousShiftPlans = leavePlans.filter(
    plan => leave.chargedDates.includes(plan.date) && !isEstimated(plan),
  );
  const removedShiftPlans = previousShiftPlans
    .filter(isUnscheduled)
    .slice(0, Math.max(0, previousShiftPlans.length - scheduledPlans.length));
  const estimatedPlans = leavePlans
    .filter(plan => isEstimated(plan) && isUnscheduled(plan))
    .slice(0, Math.max(0, countUnfilledDays(weekPlans) - removedShiftPlans.length));
  return [...scheduledPlans, ...removedShiftPlans, ...estimatedPlans];
}

/** Returns the `chargedDates` of an existing leave after its `plans` have changed. */
export function reviseChargedDates(plans, leave) {
  return selectDatesByWeek(plans, weekPlans => listRevisedPlansOfWeek(weekPlans, leave));
}

export function sumDayFractions(leaves) {
  return leaves.reduce((total, leave) => total + getDayFraction(leave.portion), 0);
}

function reducesPay(leave) {
  return leave.payPercent < 100;
}

/** Returns the share of the leave on reduced pay that remains once paid work during the leave has replaced it. */
function getUnworkedShare(leaves, scheduledMin, regularMin) {
  const workedLeaveMin = regularMin - Math.ceil(scheduledMin * (1 - sumDayFractions(leaves)));
  const reducedPayMin = scheduledMin * sumDayFractions(leaves.filter(reducesPay));
  return workedLeaveMin > 0 ? Math.max(0, 1 - workedLeaveMin / reducedPayMin) : 1;
}

/**
 * Returns the leave minutes of one day, and `scheduledMin`, which is the rule's daily hours when the leave took
 * the place of an unpublished shift. A leave is `{ portion, payPercent, isSick, chargedDates }`.
 */
export function calculateLeaveTime(plan, leaves, regularMin) {
  const chargedLeaves = leaves.filter(leave => isSalariedDay(plan) && leave.chargedDates.includes(plan.date));
  const replacesShift = chargedLeaves.length > 0 && plan.isRostered && !plan.isWorkExpected;
  const scheduledMin = replacesShift ? getDailyMin(plan.rule) : plan.scheduledMin;
  const sickLeaves = chargedLeaves.filter(leave => leave.isSick);
  const otherLeaves = chargedLeaves.filter(leave => !leave.isSick);
  const unworkedShare = getUnworkedShare(chargedLeaves, scheduledMin, regularMin);
  const getTakenFraction = leave => getDayFraction(leave.portion) * (reducesPay(leave) ? unworkedShare : 1);

  function sumMinutes(selectedLeaves, getPercent) {
    const percent = selectedLeaves.reduce(
      (total, leave) => total + getTakenFraction(leave) * getPercent(leave),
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
