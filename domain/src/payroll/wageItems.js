// A segment is a result of listPaySegments with `attendance`: the totals of its days, shaped like NO_ATTENDANCE.
import Big from 'big.js';
import { divideToFen, multiplyToFen, toAmount } from '../money.js';
import { getMonthlyWage, HOURS_PER_PAY_UNIT, PAID_DAYS_PER_MONTH } from './payRates.js';

export const NO_ATTENDANCE = {
  scheduledMin: 0,
  workedDayCount: 0,
  // Non-overtime work and the paid share of leave, in minutes and in whole shifts.
  paidMin: 0,
  paidShiftCount: 0,
  // Docked absence and the unpaid share of leave: in minutes of rostered shifts, and in other days.
  rosteredUnpaidMin: 0,
  unpaidDayCount: 0,
  sickMin: 0,
  paidSickMin: 0,
  // sickMin, split in the same way.
  rosteredSickMin: 0,
  sickDayCount: 0,
  workdayOvertimeMin: 0,
  restDayOvertimeMin: 0,
  holidayOvertimeMin: 0,
  // The excess of a comprehensive period. It is also part of paidMin, in this month or an earlier one.
  periodOvertimeMin: 0,
  hasUndecidedDay: false,
  hasPendingRequest: false,
};

const OVERTIME_TYPES = [
  { type: 'workday', field: 'workdayOvertimeMin', multiplier: 1.5 },
  { type: 'rest_day', field: 'restDayOvertimeMin', multiplier: 2 },
  { type: 'holiday', field: 'holidayOvertimeMin', multiplier: 3 },
  { type: 'period', field: 'periodOvertimeMin', multiplier: 1.5 },
];
const SICK_PAY_FLOOR_RATIO = '0.8';

function prorateAmount(amount, numerator, denominator) {
  return numerator === denominator
    ? toAmount(amount)
    : divideToFen(new Big(amount).times(numerator), denominator);
}

function calculateMinutesPay({ payBasis, baseSalary }, minutes) {
  return prorateAmount(baseSalary, minutes, HOURS_PER_PAY_UNIT[payBasis] * 60);
}

function sumSegments(segments, getValue) {
  return segments.reduce((total, segment) => total + getValue(segment), 0);
}

function buildBasePayItem({ from, to, baseSalary }, method, quantity, divisor) {
  const amount = prorateAmount(baseSalary, quantity, divisor);
  return { code: 'base_pay', method, from, to, baseSalary, quantity, divisor, amount };
}

function listTimeRateItems(segment) {
  const { payBasis, baseSalary, attendance } = segment;
  const basePay =
    payBasis === 'daily'
      ? buildBasePayItem(segment, 'daily', attendance.paidShiftCount, 1)
      : buildBasePayItem(segment, 'hourly', attendance.paidMin, 60);
  const minutes = attendance.periodOvertimeMin;
  if (minutes === 0) {
    return [basePay];
  }
  const amount = calculateMinutesPay(segment, -minutes);
  return [basePay, { code: 'period_overtime_offset', payBasis, baseSalary, minutes, amount }];
}

function countEmployedDays({ paidDayCount, attendance }, isWholeMonth) {
  return isWholeMonth ? paidDayCount : Math.max(paidDayCount, attendance.workedDayCount);
}

function summarizeMonth(segments, monthPaidDayCount) {
  const isWholeMonth =
    monthPaidDayCount > 0 && sumSegments(segments, segment => segment.paidDayCount) === monthPaidDayCount;
  const employedDayCount = sumSegments(segments, segment => countEmployedDays(segment, isWholeMonth));
  return {
    isWholeMonth,
    isMostlyUnpaid:
      sumSegments(segments, segment => segment.attendance.unpaidDayCount) > monthPaidDayCount / 2,
    // A divisor above 21.75 caps a joiner's or leaver's pay at the salary.
    divisor: isWholeMonth ? monthPaidDayCount : Math.max(PAID_DAYS_PER_MONTH, employedDayCount),
  };
}

function buildUnpaidTimeItem(method, baseAmount, quantity, divisor) {
  const amount = prorateAmount(baseAmount, -quantity, divisor);
  return { code: 'unpaid_time', method, baseAmount, quantity, divisor, amount };
}

function listSalaryItems(segment, { isWholeMonth, isMostlyUnpaid, divisor }) {
  const { unpaidDayCount, rosteredUnpaidMin, scheduledMin } = segment.attendance;
  const dayCount = countEmployedDays(segment, isWholeMonth);
  const fullPay = buildBasePayItem(
    segment,
    isWholeMonth ? 'whole_month' : 'partial_month',
    dayCount,
    divisor,
  );
  const paidDayCount = Math.max(0, dayCount - unpaidDayCount);
  const items = [
    isMostlyUnpaid ? buildBasePayItem(segment, 'mostly_unpaid', paidDayCount, PAID_DAYS_PER_MONTH) : fullPay,
  ];
  if (unpaidDayCount > 0 && !isMostlyUnpaid) {
    items.push(buildUnpaidTimeItem('days', segment.baseSalary, unpaidDayCount, PAID_DAYS_PER_MONTH));
  }
  if (rosteredUnpaidMin > 0) {
    items.push(buildUnpaidTimeItem('rostered', fullPay.amount, rosteredUnpaidMin, scheduledMin));
  }
  return items;
}

function calculateFullSickPay({ payBasis, baseSalary, attendance }, basePay) {
  const { scheduledMin, sickMin, rosteredSickMin, sickDayCount } = attendance;
  if (payBasis !== 'monthly') {
    return new Big(baseSalary).times(sickMin).div(HOURS_PER_PAY_UNIT[payBasis] * 60);
  }
  const rosteredPay =
    rosteredSickMin > 0 ? new Big(basePay.amount).times(rosteredSickMin).div(scheduledMin) : 0;
  return new Big(baseSalary).times(sickDayCount).div(PAID_DAYS_PER_MONTH).plus(rosteredPay);
}

/** Raises sick pay to 80% of the minimum wage for that time, but never above the employee's normal pay. */
function listSickPayItems(segment, basePay, minimumWage) {
  const { sickMin, paidSickMin } = segment.attendance;
  if (sickMin === 0 || !minimumWage || Number(segment.baseSalary) === 0) {
    return [];
  }
  const monthlyFloor = new Big(minimumWage).times(SICK_PAY_FLOOR_RATIO);
  const monthlyWage = new Big(getMonthlyWage(segment));
  // paidSickMin / sickMin >= floorRatio, without the divisions, which are slow.
  if (monthlyWage.times(paidSickMin).gte(monthlyFloor.times(sickMin))) {
    return [];
  }
  const floorRatio = monthlyFloor.div(monthlyWage);
  const missingRatio = new Big(floorRatio.gt(1) ? 1 : floorRatio).minus(new Big(paidSickMin).div(sickMin));
  const amount = multiplyToFen(missingRatio, calculateFullSickPay(segment, basePay));
  return Number(amount) > 0 ? [{ code: 'sick_pay_supplement', minutes: sickMin, minimumWage, amount }] : [];
}

function listOvertimeItems(segment) {
  const { payBasis, baseSalary, attendance } = segment;
  return OVERTIME_TYPES.filter(({ field }) => attendance[field] > 0).map(({ type, field, multiplier }) => {
    const minutes = attendance[field];
    const amount = calculateMinutesPay(segment, minutes * multiplier);
    return { code: 'overtime', type, payBasis, baseSalary, minutes, multiplier, amount };
  });
}

/** Returns one month's base pay, unpaid time, sick pay supplement and overtime. */
export function calculateWageItems({ segments, monthPaidDayCount, monthlyMinimumWage }) {
  const monthSummary = summarizeMonth(segments, monthPaidDayCount);
  return segments.flatMap(segment => {
    const items =
      segment.payBasis === 'monthly' ? listSalaryItems(segment, monthSummary) : listTimeRateItems(segment);
    return [
      ...items,
      ...listSickPayItems(segment, items[0], monthlyMinimumWage),
      ...listOvertimeItems(segment),
    ];
  });
}
