// 劳动合同法 arts. 10, 69 and 82. An `employee` has `hasContract`, and `contractEnd`, which is the last day
// of the latest signed contract of this employment, or null for an open-ended one.
import Big from 'big.js';
import { addDays, addMonthsToDate, countDaysBetween, getLaterDate } from '../dates.js';
import { getPeriodEnd } from '../documents/probation.js';
import { toAmount } from '../money.js';
import { getMonthlyWage } from '../payroll/payRates.js';
import { isWithinNotice } from './alerts.js';
import { isOwnEmployee } from './workforce.js';

const EXPIRY_NOTICE_DAYS = 30;
const MAX_DOUBLE_WAGE_MONTHS = 11;

function isEmployedAfter({ exitDate }, date) {
  return !exitDate || exitDate > date;
}

function findUnsignedAlert(employee, today) {
  const { hireDate, contractEnd, workerType } = employee;
  if (workerType === 'parttime') {
    return null;
  }
  const uncoveredFrom = contractEnd ? getLaterDate(addDays(contractEnd, 1), hireDate) : hireDate;
  const dueDate = getPeriodEnd(uncoveredFrom, 1);
  // After an expired contract, this alert follows contract_expiring without a gap.
  const isDue = Boolean(contractEnd) || isWithinNotice(dueDate, today);
  return isDue && isEmployedAfter(employee, dueDate)
    ? { kind: 'contract_unsigned', employee, dueDate, uncoveredFrom }
    : null;
}

function findExpiryAlert(employee, today) {
  const dueDate = employee.contractEnd;
  return dueDate && isWithinNotice(dueDate, today, EXPIRY_NOTICE_DAYS) && isEmployedAfter(employee, dueDate)
    ? { kind: 'contract_expiring', employee, dueDate }
    : null;
}

export function findContractAlert(employee, today) {
  if (!isOwnEmployee(employee)) {
    return null;
  }
  const isCovered = employee.hasContract && (!employee.contractEnd || employee.contractEnd >= today);
  return isCovered ? findExpiryAlert(employee, today) : findUnsignedAlert(employee, today);
}

/** `employee.probationEnd` is null without a probation, and once HR has confirmed it. */
export function findProbationAlert(employee, today) {
  const dueDate = employee.probationEnd;
  return dueDate && dueDate >= today && isWithinNotice(dueDate, today) && !employee.exitDate
    ? { kind: 'probation_ending', employee, dueDate }
    : null;
}

/** Returns the extra wages from the deadline through yesterday: at least one month's, and at most 11. */
export function calculateDoubleWages({ employee, dueDate }, today) {
  const monthlyWage = new Big(getMonthlyWage(employee));
  const monthStarts = Array.from({ length: MAX_DOUBLE_WAGE_MONTHS + 1 }, (_, index) =>
    addMonthsToDate(addDays(dueDate, 1), index),
  );
  const wholeMonthCount = monthStarts.findLastIndex(monthStart => monthStart <= today);
  if (wholeMonthCount < 1 || wholeMonthCount === MAX_DOUBLE_WAGE_MONTHS) {
    return toAmount(monthlyWage.times(Math.max(wholeMonthCount, 1)));
  }
  const [partStart, partEnd] = monthStarts.slice(wholeMonthCount);
  const partWage = monthlyWage
    .times(countDaysBetween(partStart, today))
    .div(countDaysBetween(partStart, partEnd));
  return toAmount(monthlyWage.times(wholeMonthCount).plus(partWage));
}
