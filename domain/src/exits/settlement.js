import Big from 'big.js';
import { calculateUnusedLeavePay } from '../leave/annualLeave.js';
import { sumAmounts, toAmount } from '../money.js';
import { getServiceLength } from './serviceLength.js';

// 劳动合同法 arts. 40, 46, 47 and 87. Any other reason earns no severance.
const SEVERANCE_MULTIPLIERS = {
  mutual_agreement: 1,
  contract_end: 1,
  no_fault_dismissal: 1,
  no_fault_dismissal_without_notice: 1,
  unlawful_dismissal: 2,
};
const WAGE_CAP_MULTIPLE = 3;
const MAX_CAPPED_YEAR_COUNT = 12;
const TAX_EXEMPT_MONTH_COUNT = 3 * 12;

function countSeveranceYears({ years, months, days }) {
  if (months >= 6) {
    return years + 1;
  }
  return months > 0 || days > 0 ? years + 0.5 : years;
}

/** Returns the `monthlyWage` that severance uses, and the `wageLimit` that set it, if any. */
function limitWage({ averageMonthlyWage, localAverageWage }, minimumWage) {
  const wageCap = localAverageWage && new Big(localAverageWage).times(WAGE_CAP_MULTIPLE);
  if (wageCap?.lt(averageMonthlyWage)) {
    return { monthlyWage: toAmount(wageCap), wageLimit: 'cap' };
  }
  // 实施条例 art. 27.
  if (minimumWage && new Big(minimumWage).gt(averageMonthlyWage)) {
    return { monthlyWage: toAmount(minimumWage), wageLimit: 'minimum' };
  }
  return { monthlyWage: toAmount(averageMonthlyWage), wageLimit: null };
}

export function getSeveranceMultiplier({ workerType, exitReason }) {
  return workerType === 'parttime' ? 0 : (SEVERANCE_MULTIPLIERS[exitReason] ?? 0);
}

function calculateSeverance({ workerType, exitReason, hireDate, exitDate, minimumWage }, inputs) {
  const multiplier = getSeveranceMultiplier({ workerType, exitReason });
  const { monthlyWage, wageLimit } = limitWage(inputs, minimumWage);
  const serviceLength = getServiceLength(hireDate, exitDate);
  const yearCount = Math.min(
    countSeveranceYears(serviceLength),
    wageLimit === 'cap' ? MAX_CAPPED_YEAR_COUNT : Infinity,
  );
  const hasNoticePay = multiplier > 0 && exitReason === 'no_fault_dismissal_without_notice';
  const servicePay = toAmount(new Big(monthlyWage).times(yearCount * multiplier));
  const noticePay = toAmount(hasNoticePay ? inputs.lastMonthWage : 0);
  const amount = inputs.agreedSeverance ?? toAmount(sumAmounts([servicePay, noticePay]));
  return { serviceLength, yearCount, multiplier, monthlyWage, wageLimit, servicePay, noticePay, amount };
}

/**
 * `exit` is `{ workerType, exitReason, hireDate, exitDate, minimumWage? }`, and `inputs` the output of
 * settlementInputsSchema. An agreed amount replaces the calculated one.
 */
export function calculateSettlement(exit, inputs) {
  const severance = calculateSeverance(exit, inputs);
  const leavePay = calculateUnusedLeavePay(inputs.unusedLeaveDays, inputs.averageWithoutOvertime);
  const unusedLeave = { calculatedPay: leavePay, amount: inputs.agreedLeavePay ?? leavePay };
  return {
    inputs,
    severance,
    unusedLeave,
    total: toAmount(sumAmounts([severance.amount, unusedLeave.amount])),
  };
}

export function calculateTaxExemption(localAverageWage) {
  return toAmount(new Big(localAverageWage).times(TAX_EXEMPT_MONTH_COUNT));
}

export function deriveLocalAverageWage(taxExemption) {
  return toAmount(new Big(taxExemption).div(TAX_EXEMPT_MONTH_COUNT));
}
