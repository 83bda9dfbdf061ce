// Objects built once per employee put a spread last: V8 is far slower to add properties after a leading one.
import { isHousingFund } from '../contributions/contributions.js';
import { parseConstant, subtractAmounts, sumAmounts, toAmount } from '../money.js';
import { MIN_TRANSFER_AMOUNT } from '../payments/channels.js';
import { calculateEarnedItems } from './earnedItems.js';
import { subtractApprovedItems, sumItems } from './itemDifferences.js';
import { listBlockers, listReviewFlags } from './lineReview.js';
import { calculateLineTaxes } from './lineTaxes.js';
import { getItemSection } from './payslipItems.js';

/** The totals of an employee's approved lines, for someone who has none. */
export const NO_PAY_HISTORY = {
  firstMonth: null,
  lastApprovedAt: null,
  carriedBalance: '0.00',
  // These three cover the run's tax year.
  wages: { taxMonths: [], income: '0.00', contributions: '0.00', tax: '0.00', previousMonth: null },
  annualBonus: { income: '0.00', tax: '0.00' },
  severance: { income: '0.00', tax: '0.00' },
  annualBonusTaxMonth: null,
  // `{ gross, overtimePay, payItemTotal }` of the runs for the month before the run's, and for its own.
  previousMonthPay: null,
  sameMonthPay: null,
};

export function sumContributions(items) {
  const insurance = items.filter(item => item.code === 'contribution' && !isHousingFund(item));
  const housingFund = items.filter(isHousingFund);
  return {
    siEmployee: toAmount(sumItems(insurance)),
    hfEmployee: toAmount(sumItems(housingFund)),
    siEmployer: toAmount(sumItems(insurance, 'employerAmount')),
    hfEmployer: toAmount(sumItems(housingFund, 'employerAmount')),
  };
}

function calculateTransfer(net, items, carriedIn) {
  const afterTaxTotal = sumItems(items.filter(item => getItemSection(item) === 'adjustments'));
  const balance = sumAmounts([net, afterTaxTotal, carriedIn]);
  const isTransferable = balance.gte(parseConstant(MIN_TRANSFER_AMOUNT));
  return {
    afterTaxTotal: toAmount(afterTaxTotal),
    carriedIn,
    carriedForward: isTransferable ? '0.00' : toAmount(balance),
    transferAmount: isTransferable ? toAmount(balance) : '0.00',
  };
}

function calculateAmounts(run, employee, months) {
  const items = months.flatMap(month => month.items);
  const earnings = items.filter(item => getItemSection(item) === 'earnings');
  const gross = sumItems(earnings);
  const { siEmployee, hfEmployee, siEmployer, hfEmployer } = sumContributions(items);
  const contributions = sumAmounts([siEmployee, hfEmployee]);
  const { wageIncome, annualBonus, severance, taxes } = calculateLineTaxes({
    taxMonth: run.taxMonth,
    earnings,
    gross,
    contributions,
    employee,
  });
  const tax = sumItems(Object.values(taxes));
  const net = subtractAmounts(gross, [contributions, tax]);
  return {
    gross: toAmount(gross),
    overtimePay: toAmount(sumItems(earnings.filter(item => item.code === 'overtime'))),
    payItemTotal: toAmount(sumItems(earnings.filter(item => item.code === 'pay_item'))),
    siEmployee,
    hfEmployee,
    siEmployer,
    hfEmployer,
    wageIncome,
    annualBonus,
    severance,
    wageTax: taxes.wages.amount,
    annualBonusTax: taxes.annualBonus?.amount ?? '0.00',
    severanceTax: taxes.severance?.amount ?? '0.00',
    tax: toAmount(tax),
    ytdTaxable: taxes.wages.taxable,
    net: toAmount(net),
    breakdown: { months, taxes },
    ...calculateTransfer(net, items, employee.history.carriedBalance),
  };
}

/**
 * Calculates one employee's line: what they have earned in each of `monthPlans` (see planPayMonths), less
 * what approved runs hold. Returns null if nothing is due and nothing waits for a decision.
 */
export function calculatePayLine(run, employee, monthPlans) {
  const earnedMonths = monthPlans.map(plan => {
    const { items, cityWithoutRates } = calculateEarnedItems(employee, plan, run.companyRates);
    return { items, cityWithoutRates, ...plan };
  });
  const dueMonths = earnedMonths
    .map(({ month, throughDate, items, approvedItems }) => ({
      month,
      throughDate,
      items: subtractApprovedItems(items, approvedItems),
    }))
    .filter(({ items }) => items.length > 0);
  const line = calculateAmounts(run, employee, dueMonths);
  const review = { run, employee, line, earnedMonths };
  const blockers = listBlockers(review);
  if (dueMonths.length === 0 && blockers.length === 0) {
    return null;
  }
  return {
    blockers,
    flags: listReviewFlags(review),
    cityWithoutRates: earnedMonths.find(month => month.cityWithoutRates)?.cityWithoutRates,
    previousGross: employee.history.previousMonthPay?.gross,
    ...line,
  };
}
