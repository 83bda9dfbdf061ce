// `minimumWage` is a result of findMinimumWage, and null for an unknown city.
import Big from 'big.js';
import { findCityRates } from '../contributions/cityRates.js';
import { calculateContributions } from '../contributions/contributions.js';
import { sumAmounts, toAmount } from '../money.js';
import { getMonthlyWage, HOURS_PER_PAY_UNIT } from '../payroll/payRates.js';

/** The kinds of pay item that count toward the minimum wage. Overtime never does. */
export const MINIMUM_WAGE_ITEM_KINDS = ['bonus', 'allowance', 'commission', 'deduction'];

// Contributions on a wage of this multiple of the minimum leave more than the minimum.
const SCREENING_RATIO = 2;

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
  const wage = new Big(getMonthlyWage(payRate))
    .plus(payItemTotal)
    .minus(minimumWage.isNet ? contributionTotal : 0);
  return wage.lt(minimumWage.monthly)
    ? { unit: 'month', wage: toAmount(wage), requiredWage: minimumWage.monthly }
    : null;
}

/** A cheap test of whose pay items and contributions findMinimumWageAlert needs. */
export function isNearMinimumWage({ workerType, payrollTreatment, payBasis, baseSalary }, minimumWage) {
  if (payrollTreatment === 'excluded' || !minimumWage) {
    return false;
  }
  const hourlyWage = baseSalary / HOURS_PER_PAY_UNIT[payBasis];
  return workerType === 'parttime'
    ? hourlyWage < Number(minimumWage.hourly)
    : hourlyWage * HOURS_PER_PAY_UNIT.monthly < minimumWage.monthly * SCREENING_RATIO;
}

/** `employee` includes this month's `payItemTotal` and `declaredBase`. */
export function findMinimumWageAlert(employee, { minimumWage, companyRates, today }) {
  const { workerType, payrollTreatment, taxCity, declaredBase, payItemTotal } = employee;
  const contributions = calculateContributions({
    schemes: findCityRates(companyRates, taxCity, today)?.schemes ?? [],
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
