import { addDays, addMonths, getMonth, getMonthEnd, getMonthStart, listMonths } from '../dates.js';
import { toAmount } from '../money.js';
import { sumItems } from './itemDifferences.js';
import { findPayRate, getMonthlyWage } from './payRates.js';

/**
 * Averages the whole months of employment among the 12 that end by `date`. `paidMonths` holds
 * `{ month, wage, overtimePay }`; a month that was paid outside the app counts at its pay rate.
 */
export function calculateAverageWage({ date, hireDate, payRates, paidMonths }) {
  const getRatePay = rateDate => ({ wage: getMonthlyWage(findPayRate(payRates, rateDate)) });
  const lastMonth = addMonths(getMonth(addDays(date, 1)), -1);
  const wholeMonths = listMonths(addMonths(lastMonth, -11), lastMonth)
    .filter(month => getMonthStart(month) >= hireDate)
    .map(month => paidMonths.find(paid => paid.month === month) ?? getRatePay(getMonthEnd(month)));
  const months = wholeMonths.length > 0 ? wholeMonths : [getRatePay(date)];
  const totalWage = sumItems(months, 'wage');
  return {
    averageMonthlyWage: toAmount(totalWage.div(months.length)),
    averageWithoutOvertime: toAmount(totalWage.minus(sumItems(months, 'overtimePay')).div(months.length)),
    lastMonthWage: months.at(-1).wage,
  };
}
