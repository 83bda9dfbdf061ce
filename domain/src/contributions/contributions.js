import Big from 'big.js';
import { parseConstant, sumAmounts } from '../money.js';

const ROUNDING_DECIMALS = { 0.01: 2, '0.10': 1, '1.00': 0 };
export const ROUNDING_UNITS = Object.keys(ROUNDING_DECIMALS);

/** Employment on this date makes a month's contributions due, at the rates in force on it. */
export function getContributionDate(month) {
  return `${month}-15`;
}

export function isHousingFund({ scheme }) {
  return scheme === 'housing_fund';
}

function clampBase(base, { baseMin, baseMax }) {
  if (Number(base) < Number(baseMin)) {
    return { base: baseMin, limit: 'min' };
  }
  return Number(base) > Number(baseMax) ? { base: baseMax, limit: 'max' } : { base };
}

function calculateShare(baseAmount, rate, roundingUnit) {
  return baseAmount
    .times(parseConstant(rate))
    .round(ROUNDING_DECIMALS[roundingUnit ?? '0.01'], Big.roundHalfUp);
}

function calculateScheme(schemeRates, unclampedBase) {
  const { scheme, employeeRate, employerRate, fixedAmount, roundingUnit } = schemeRates;
  const { base, limit } = clampBase(unclampedBase, schemeRates);
  const baseAmount = new Big(base);
  const employeeShare = calculateShare(baseAmount, employeeRate, roundingUnit);
  return {
    scheme,
    base,
    limit,
    rate: employeeRate,
    fixedAmount: fixedAmount ?? undefined,
    amount: (fixedAmount ? employeeShare.plus(fixedAmount) : employeeShare).toFixed(2),
    employerAmount: calculateShare(baseAmount, employerRate, roundingUnit).toFixed(2),
  };
}

/** Returns one month's contributions per scheme. `amount` is the employee's share. */
export function calculateContributions({ schemes, payrollTreatment, monthlyWage, declaredBase }) {
  const siBase = declaredBase?.siBase ?? monthlyWage;
  const hfBase = declaredBase?.hfBase ?? siBase;
  if (payrollTreatment === 'injury_only') {
    return schemes
      .filter(({ scheme }) => scheme === 'injury')
      .map(injury => calculateScheme({ ...injury, employeeRate: '0', fixedAmount: null }, siBase));
  }
  return schemes.map(scheme => calculateScheme(scheme, isHousingFund(scheme) ? hfBase : siBase));
}

function overrideGroup(contributions, { scheme, amount, employerAmount, reason }) {
  const isUnchanged =
    sumAmounts(contributions.map(contribution => contribution.amount)).eq(amount) &&
    sumAmounts(contributions.map(contribution => contribution.employerAmount)).eq(employerAmount);
  return isUnchanged ? contributions : [{ scheme, amount, employerAmount, overrideReason: reason }];
}

/** Replaces the insurance schemes, or the housing fund, where the totals of `override` differ. */
export function overrideContributions(
  contributions,
  { siEmployee, siEmployer, hfEmployee, hfEmployer, reason },
) {
  const insurance = contributions.filter(contribution => !isHousingFund(contribution));
  const housingFund = contributions.filter(isHousingFund);
  return [
    ...overrideGroup(insurance, {
      scheme: 'social_insurance',
      amount: siEmployee,
      employerAmount: siEmployer,
      reason,
    }),
    ...overrideGroup(housingFund, {
      scheme: 'housing_fund',
      amount: hfEmployee,
      employerAmount: hfEmployer,
      reason,
    }),
  ];
}
