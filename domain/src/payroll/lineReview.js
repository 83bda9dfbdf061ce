// What HR must resolve, or should look at, before approving a line. `review` is
// `{ run, employee, line, earnedMonths }`, and the first of `earnedMonths` is the run's own month.
import { findWageShortfall, MINIMUM_WAGE_ITEM_KINDS } from '../compliance/minimumWage.js';
import { findMinimumWage } from '../contributions/cityRates.js';
import { getContributionDate } from '../contributions/contributions.js';
import { getMonth, getYear } from '../dates.js';
import { findEmploymentTerms } from './earnedItems.js';
import { sumItems } from './itemDifferences.js';

const LARGE_CHANGE_RATIO = 0.2;
const LARGE_CHANGE_AMOUNT = 500;

function hasUndecidedAttendance({ earnedMonths }, field) {
  return earnedMonths.some(({ segments }) => segments.some(({ attendance }) => attendance[field]));
}

function needsOpeningBalance({ run, employee, line }) {
  const isFirstLine = !employee.history.firstMonth && line.breakdown.months.length > 0;
  return (
    isFirstLine &&
    !run.skipsOpeningBalances &&
    employee.employmentPeriods.some(({ hireDate }) => getMonth(hireDate) < run.month) &&
    !employee.openingBalances.some(({ taxYear }) => taxYear === getYear(run.taxMonth))
  );
}

const BLOCKER_CHECKS = {
  undecided_days: review => hasUndecidedAttendance(review, 'hasUndecidedDay'),
  pending_requests: review => hasUndecidedAttendance(review, 'hasPendingRequest'),
  missing_contribution_rates: ({ earnedMonths }) => earnedMonths.some(month => month.cityWithoutRates),
  missing_opening_balance: needsOpeningBalance,
  negative_net: ({ run, employee, line }) =>
    Number(line.net) < 0 && run.confirmedNets[employee.id] !== line.net,
};

/** Returns the part of the month's gross that changed most, if the whole changed by 20% and ¥500 or more. */
function findLargeChangeCause({ run, employee, line }) {
  const { previousMonthPay, sameMonthPay } = employee.history;
  if (run.kind !== 'regular' || !previousMonthPay) {
    return undefined;
  }
  const getChange = field =>
    Number(line[field]) + Number(sameMonthPay?.[field] ?? 0) - Number(previousMonthPay[field]);
  if (
    Math.abs(getChange('gross')) < Math.max(LARGE_CHANGE_AMOUNT, previousMonthPay.gross * LARGE_CHANGE_RATIO)
  ) {
    return undefined;
  }
  const changes = {
    basePay: getChange('gross') - getChange('overtimePay') - getChange('payItemTotal'),
    overtime: getChange('overtimePay'),
    payItems: getChange('payItemTotal'),
  };
  return Object.keys(changes).sort(
    (first, second) => Math.abs(changes[second]) - Math.abs(changes[first]),
  )[0];
}

function isBelowMinimumWage({ run, employee, earnedMonths: [{ segments, items }] }) {
  const { taxCity, workerType } = findEmploymentTerms(employee.terms, run.month);
  const minimumWage = findMinimumWage(run.companyRates, taxCity, getContributionDate(run.month));
  const payItemTotal = sumItems(items.filter(item => MINIMUM_WAGE_ITEM_KINDS.includes(item.kind)));
  const contributionTotal = sumItems(items.filter(item => item.code === 'contribution'));
  return segments.some(payRate =>
    findWageShortfall({ workerType, payRate, minimumWage, payItemTotal, contributionTotal }),
  );
}

function hasPayRateChange({ run, employee: { payRates, employmentPeriods } }) {
  return payRates.some(
    ({ effectiveFrom }) =>
      getMonth(effectiveFrom) === run.month &&
      !employmentPeriods.some(({ hireDate }) => hireDate === effectiveFrom),
  );
}

function hasAccountChange({ employee: { payoutAccountChangedAt, history } }) {
  return (
    Boolean(payoutAccountChangedAt) &&
    (!history.lastApprovedAt || payoutAccountChangedAt > history.lastApprovedAt)
  );
}

/** No later pay would recover the balance. */
function hasLeftOwingBalance({ run, employee, line }) {
  return (
    Number(line.carriedForward) < 0 &&
    employee.employmentPeriods.every(({ exitDate }) => exitDate && getMonth(exitDate) <= run.month)
  );
}

const FLAG_CHECKS = {
  account_changed: hasAccountChange,
  below_minimum_wage: isBelowMinimumWage,
  joiner: ({ run, employee }) =>
    employee.employmentPeriods.some(({ hireDate }) => hireDate.startsWith(run.month)),
  leaver: ({ run, employee }) =>
    employee.employmentPeriods.some(({ exitDate }) => exitDate?.startsWith(run.month)),
  leaver_owes_balance: hasLeftOwingBalance,
  pay_rate_changed: hasPayRateChange,
  back_pay: ({ run, line }) => line.breakdown.months.some(({ month }) => month < run.month),
  base_pay_difference: review => findLargeChangeCause(review) === 'basePay',
  overtime_difference: review => findLargeChangeCause(review) === 'overtime',
  pay_item_difference: review => findLargeChangeCause(review) === 'payItems',
  tax_bracket_changed: ({ line }) => line.breakdown.taxes.wages.increase?.cause === 'bracket',
};

export const BLOCKER_CODES = Object.keys(BLOCKER_CHECKS);
export const REVIEW_FLAGS = Object.keys(FLAG_CHECKS);

export function listBlockers(review) {
  return BLOCKER_CODES.filter(code => BLOCKER_CHECKS[code](review));
}

export function listReviewFlags(review) {
  return REVIEW_FLAGS.filter(flag => FLAG_CHECKS[flag](review));
}
