import Big from 'big.js';
import { toAmount } from '../money.js';

export const PAID_DAYS_PER_MONTH = 21.75;

/** The hours that one `baseSalary` pays for. */
export const HOURS_PER_PAY_UNIT = { monthly: 174, daily: 8, hourly: 1 };

/** `payRates` is in order of `effectiveFrom`. The first rate also covers earlier dates. */
export function findPayRate(payRates, date) {
  return payRates.findLast(payRate => payRate.effectiveFrom <= date) ?? payRates[0];
}

export function getMonthlyWage({ payBasis, baseSalary }) {
  const unitCount = HOURS_PER_PAY_UNIT.monthly / HOURS_PER_PAY_UNIT[payBasis];
  return toAmount(unitCount === 1 ? baseSalary : new Big(baseSalary).times(unitCount));
}
