// Income that is taxed apart from wages. `history` is this year's earlier `{ income, tax }` of the same kind.
import { sumAmounts, toAmount } from '../money.js';
import { ANNUAL_BONUS_TAX_TABLE, ANNUAL_TAX_TABLE, applyTaxTable } from './taxTables.js';

const LAST_SEPARATE_BONUS_MONTH = '2027-12';

/** The method applies in one tax month of a year. `usedTaxMonth` is that month, if there is one already. */
export function canTaxBonusSeparately(taxMonth, usedTaxMonth) {
  return taxMonth <= LAST_SEPARATE_BONUS_MONTH && (usedTaxMonth ?? taxMonth) === taxMonth;
}

export function calculateAnnualBonusTax({ income, history }) {
  const totalIncome = sumAmounts([history.income, income]);
  return applyTaxTable(ANNUAL_BONUS_TAX_TABLE, totalIncome, history.tax);
}

export function calculateSeveranceTax({ income, exemptAmount, history }) {
  const totalIncome = sumAmounts([history.income, income]);
  return {
    ...applyTaxTable(ANNUAL_TAX_TABLE, totalIncome.minus(exemptAmount), history.tax),
    income: toAmount(totalIncome),
    exemptAmount,
  };
}
