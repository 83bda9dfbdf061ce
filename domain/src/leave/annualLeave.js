import Big from 'big.js';
import { addMonthsToDate, countDaysBetween, getEarlierDate, getLaterDate, getYear } from '../dates.js';
import { toAmount } from '../money.js';
import { PAID_DAYS_PER_MONTH } from '../payroll/payRates.js';

const ENTITLEMENT_TIERS = [
  { careerYears: 20, dayCount: 15 },
  { careerYears: 10, dayCount: 10 },
  { careerYears: 1, dayCount: 5 },
];
const DAYS_PER_YEAR = 365;
// An unused day is paid at 300%, of which the salary has covered 100%.
const UNUSED_DAY_MULTIPLIER = 2;

/** Returns the statutory annual leave of the year of `date`, for the length of the career on `date`. */
export function calculateAnnualLeave({ date, careerStartDate, hireDate, exitDate, takenDays = 0 }) {
  const startDate = getEarlierDate(careerStartDate ?? hireDate, hireDate);
  const tier = ENTITLEMENT_TIERS.find(
    ({ careerYears }) => addMonthsToDate(startDate, careerYears * 12) <= date,
  );
  const yearEnd = `${getYear(date)}-12-31`;
  const from = getLaterDate(hireDate, `${getYear(date)}-01-01`);
  const to = getEarlierDate(exitDate ?? yearEnd, yearEnd);
  const employedDayCount = Math.max(0, countDaysBetween(from, to) + 1);

  const accruedDays = (employedDayCount * (tier?.dayCount ?? 0)) / DAYS_PER_YEAR;
  const entitlementDays = Math.floor(accruedDays);
  // A leaver's balance is rounded down after the days taken are subtracted.
  const remainingDays = to === exitDate ? Math.floor(accruedDays - takenDays) : entitlementDays - takenDays;
  return { entitlementDays, remainingDays: Math.max(0, remainingDays) };
}

export function calculateUnusedLeavePay(dayCount, averageMonthlyWage) {
  return toAmount(
    new Big(averageMonthlyWage).times(dayCount * UNUSED_DAY_MULTIPLIER).div(PAID_DAYS_PER_MONTH),
  );
}
