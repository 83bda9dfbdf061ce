import Big from 'big.js';
import { applyTaxTable, LABOUR_REMUNERATION_TAX_TABLE } from './taxTables.js';

const FIXED_EXPENSE = 800;
const FIXED_EXPENSE_INCOME_LIMIT = 4000;
const TAXABLE_SHARE = '0.8';

/** Returns the tax on the total that one individual outside the staff is paid in a month. */
export function calculateLabourRemunerationTax(monthTotal) {
  const total = new Big(monthTotal);
  const taxableIncome = total.lte(FIXED_EXPENSE_INCOME_LIMIT)
    ? total.minus(FIXED_EXPENSE)
    : total.times(TAXABLE_SHARE);
  return applyTaxTable(LABOUR_REMUNERATION_TAX_TABLE, taxableIncome).amount;
}
