import Big from 'big.js';
import { parseConstant, subtractAmounts, sumAmounts, toAmount } from '../money.js';
import { ANNUAL_TAX_TABLE, applyTaxTable, findTaxBracket } from './taxTables.js';

export const MONTHLY_BASIC_DEDUCTION = 5000;
const NO_OPENING_BALANCE = {
  monthCount: 0,
  gross: '0',
  contributions: '0',
  specialDeductions: null,
  tax: '0',
};

function getMonthNumber(month) {
  return Number(month.slice(5));
}

function countBasicDeductionMonths(basicDeductionMethod, taxMonth, paidMonthCount) {
  if (basicDeductionMethod === 'upfront') {
    return 12;
  }
  const calendarMonthCount = getMonthNumber(taxMonth);
  return basicDeductionMethod === 'first_job'
    ? calendarMonthCount
    : Math.min(paidMonthCount, calendarMonthCount);
}

/** An opening balance covers the months that directly precede `firstTaxMonth` in its year. */
function listOpeningMonths(firstTaxMonth, monthCount) {
  const firstMonthNumber = getMonthNumber(firstTaxMonth);
  return Array.from(
    { length: Math.min(monthCount, firstMonthNumber - 1) },
    (_, index) => `${firstTaxMonth.slice(0, 5)}${String(firstMonthNumber - 1 - index).padStart(2, '0')}`,
  );
}

function sumDeductionsByCategory(deductions, months) {
  const totals = {};
  for (const { category, monthlyAmount, fromMonth, toMonth } of deductions) {
    const monthCount = months.filter(month => month >= fromMonth && (!toMonth || month <= toMonth)).length;
    if (monthCount > 0) {
      totals[category] = toAmount(new Big(monthlyAmount).times(monthCount).plus(totals[category] ?? 0));
    }
  }
  return totals;
}

function describeIncrease({ amount, rate }, income, previousMonth) {
  if (!previousMonth || Number(amount) <= Number(previousMonth.tax)) {
    return undefined;
  }
  const previousTax = previousMonth.tax;
  const previousRate = findTaxBracket(ANNUAL_TAX_TABLE, previousMonth.taxable).rate;
  if (Number(rate) > Number(previousRate)) {
    return { cause: 'bracket', previousTax, previousRate };
  }
  return { cause: Number(income) > Number(previousMonth.income) ? 'income' : 'cumulative', previousTax };
}

/**
 * Cumulative withholding on one payment of `income`, from which `contributions` are deducted.
 * `history` holds this year's earlier payments: `{ taxMonths, income, contributions, tax, previousMonth? }`.
 * Returns the tax as `amount`, with the year-to-date figures behind it.
 */
export function calculateWageTax({
  taxMonth,
  income,
  contributions,
  history,
  openingBalance = NO_OPENING_BALANCE,
  deductions = [],
  basicDeductionMethod = 'monthly',
}) {
  const taxMonths = [...new Set([...history.taxMonths, taxMonth])].sort();
  const monthCount = countBasicDeductionMonths(
    basicDeductionMethod,
    taxMonth,
    openingBalance.monthCount + taxMonths.length,
  );
  // Without an entered total, the declared deductions also apply to the months of the opening balance.
  const openingMonths = openingBalance.specialDeductions
    ? []
    : listOpeningMonths(taxMonths[0], openingBalance.monthCount);
  const deductionsByCategory = sumDeductionsByCategory(deductions, [...openingMonths, ...taxMonths]);

  const totalIncome = sumAmounts([openingBalance.gross, history.income, income]);
  const totalContributions = sumAmounts([openingBalance.contributions, history.contributions, contributions]);
  const specialDeductions = sumAmounts([
    openingBalance.specialDeductions ?? 0,
    ...Object.values(deductionsByCategory),
  ]);
  const basicDeduction = parseConstant(MONTHLY_BASIC_DEDUCTION * monthCount);
  const tax = applyTaxTable(
    ANNUAL_TAX_TABLE,
    subtractAmounts(totalIncome, [basicDeduction, totalContributions, specialDeductions]),
    toAmount(sumAmounts([openingBalance.tax, history.tax])),
  );

  return {
    income: toAmount(totalIncome),
    monthCount,
    basicDeduction: toAmount(basicDeduction),
    contributions: toAmount(totalContributions),
    specialDeductions: toAmount(specialDeductions),
    deductionsByCategory,
    increase: describeIncrease(tax, income, history.previousMonth),
    ...tax,
  };
}
