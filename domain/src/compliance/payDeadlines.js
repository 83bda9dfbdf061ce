import Big from 'big.js';
import { addDays } from '../dates.js';
import { sumAmounts, toAmount } from '../money.js';
import { HOURS_PER_PAY_UNIT } from '../payroll/payRates.js';

// 劳动合同法 art. 72.
const PARTTIME_PAY_CYCLE_DAYS = 15;

/** `unpaidWork.unpaidFrom` is the first unpaid day, or null if nothing is owed. */
export function findParttimePayAlert(employee, unpaidWork, today) {
  const dueDate = unpaidWork.unpaidFrom && addDays(unpaidWork.unpaidFrom, PARTTIME_PAY_CYCLE_DAYS);
  return dueDate && dueDate < today
    ? { kind: 'parttime_pay_overdue', employee, dueDate, ...unpaidWork }
    : null;
}

/** `payableMin` counts a holiday minute three times. Returns null for monthly pay, which does not follow from it. */
export function calculateUnpaidWages({ employee: { payBasis, baseSalary }, payableMin }) {
  if (payBasis === 'monthly') {
    return null;
  }
  return toAmount(new Big(baseSalary).times(payableMin).div(HOURS_PER_PAY_UNIT[payBasis] * 60));
}

/** Returns the approved final pay, else the confirmed severance and leave pay, else null. */
export function calculateUnpaidFinalPay({ approvedAmount, settlement }) {
  if (approvedAmount) {
    return approvedAmount;
  }
  const total = sumAmounts(settlement ? [settlement.severance.amount, settlement.unusedLeave.amount] : []);
  return total.gt(0) ? toAmount(total) : null;
}
