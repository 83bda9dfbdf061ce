// `minimumWage` is a result of findMinimumWage, and null for an unknown city.
import Big from 'big.js';
import { calculateContributions } from '../contributions/contributions.js';
import { parseConstant, sumAmounts, toAmount } from '../money.js';
import { getMonthlyWage, HOURS_PER_PAY_UNIT } from '../payroll/payRates.js';

/** The kinds of pay item that count toward the minimum wage. Overtime never does. */
export const MINIMUM_WAGE_ITEM_KINDS = ['bonus', 'allowance', 'commission', 'deduction'];

// Exceeds the rounding of one amount, in yuan.
const ROUNDING_MARGIN = 1;

/**
 * Returns `{ unit, wage, requiredWage }` if the pay for full attendance is below the minimum, else null.
 * Part-timers have the hourly minimum. `payItemTotal` and `contributionTotal` are the month's amounts.
 */
export function findWageShortfall({ workerType, payRate, minimumWage, payItemTotal, contributionTotal }) {
  if (workerType === 'parttime') {
    return payRate.payBasis === 'hourly' && Number(payRate.baseSalary) < Number(minimumWage?.hourly)
      ? { unit: 'hour', wage: payRate.baseSalary, requiredWage: minimumWage.hourly }
      : null;
  }
  if (!minimumWage?.monthly) {
    return null;
  }
  const grossWage = sumAmounts([getMonthlyWage(payRate), payItemTotal]);
  const wage = minimumWage.isNet ? grossWage.minus(contributionTotal) : grossWage;
  return wage.lt(parseConstant(minimumWage.monthly))
    ? { unit: 'month', wage: toAmount(wage), requiredWage: minimumWage.monthly }
    : null;
}

/** Returns a part-timer's daily or monthly pay as an hourly rate. `scheduledMin` is the work that it pays for. */
export function convertToHourlyRate({ baseSalary }, scheduledMin) {
  return { payBasis: 'hourly', baseSalary: toAmount(new Big(baseSalary).times(60).div(scheduledMin)) };
}

/** Overestimates the contributions in floating point, because big.js is too slow to check every employee. */
function canBeBelowMinimum(employee, { minimumWage, schemes }) {
  const { workerType, payBasis, baseSalary, payItemTotal, declaredBase } = employee;
  const hourlyWage = baseSalary / HOURS_PER_PAY_UNIT[payBasis];
  if (workerType === 'parttime') {
    return hourlyWage < Number(minimumWage.hourly);
  }
  const monthlyWage = hourlyWage * HOURS_PER_PAY_UNIT.monthly;
  const highestBase = Math.max(monthlyWage, declaredBase?.siBase ?? 0, declaredBase?.hfBase ?? 0);
  let lowestWage = monthlyWage + Number(payItemTotal) - ROUNDING_MARGIN;
  for (const { employeeRate, baseMin, fixedAmount } of schemes) {
    lowestWage -= employeeRate * Math.max(highestBase, baseMin) + Number(fixedAmount ?? 0) + ROUNDING_MARGIN;
  }
  return lowestWage < Number(minimumWage.monthly);
}

/** `employee` includes this month's `payItemTotal` and `declaredBase`. `schemes` are the rates of their city. */
export function findMinimumWageAlert(employee, { minimumWage, schemes }) {
  if (!minimumWage || !canBeBelowMinimum(employee, { minimumWage, schemes })) {
    return null;
  }
  const { workerType, payrollTreatment, declaredBase, payItemTotal } = employee;
  const contributions = calculateContributions({
    schemes,
    payrollTreatment,
    monthlyWage: getMonthlyWage(employee),
    declaredBase,
  });
  const contributionTotal = sumAmounts(contributions.map(contribution => contribution.amount));
  const shortfall = findWageShortfall({
    workerType,
    payRate: employee,
    minimumWage,
    payItemTotal,
    contributionTotal,
  });
  return (
    shortfall && {
      kind: 'below_minimum_wage',
      employee,
      ...shortfall,
      isNet: shortfall.unit === 'month' && minimumWage.isNet && contributionTotal.gt(0),
    }
  );
}

/** Returns the shortfall for one `unit`. */
export function calculateWageShortfall({ wage, requiredWage }) {
  return toAmount(new Big(requiredWage).minus(wage));
}
