import Big from 'big.js';
import { addDays } from '../dates.js';
import { getSeveranceMultiplier } from '../exits/settlement.js';
import { divideToFen } from '../money.js';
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
  return divideToFen(new Big(baseSalary).times(payableMin), HOURS_PER_PAY_UNIT[payBasis] * 60);
}

/** 工资支付暂行规定 art. 9. `exit` is past its last day, and its settlement or final pay is still open. */
export function findFinalPayAlert(exit) {
  const { employeeId, exitDate, finalRunId, approvedAmount, settlement } = exit;
  const areWagesSent = Boolean(finalRunId) && !approvedAmount;
  if (areWagesSent && !settlement && getSeveranceMultiplier(exit) === 0) {
    return null;
  }
  const employee = { id: employeeId };
  return { kind: 'final_pay_overdue', employee, dueDate: exitDate, areWagesSent, approvedAmount, settlement };
}

/** Returns the approved final pay, else the confirmed severance and leave pay, else null. */
export function calculateUnpaidFinalPay({ approvedAmount, settlement }) {
  return approvedAmount ?? (Number(settlement?.total) > 0 ? settlement.total : null);
}
