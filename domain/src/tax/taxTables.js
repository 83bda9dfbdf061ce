import Big from 'big.js';
import { parseConstant, toAmount } from '../money.js';

function buildTaxTable(rows) {
  return rows.map(([upperBound, rate, quickDeduction]) => ({ upperBound, rate, quickDeduction }));
}

export const ANNUAL_TAX_TABLE = buildTaxTable([
  [36_000, '0.03', '0'],
  [144_000, '0.1', '2520'],
  [300_000, '0.2', '16920'],
  [420_000, '0.25', '31920'],
  [660_000, '0.3', '52920'],
  [960_000, '0.35', '85920'],
  [Infinity, '0.45', '181920'],
]);

// The monthly table, with each bound multiplied by 12 so that it applies to the whole bonus.
export const ANNUAL_BONUS_TAX_TABLE = buildTaxTable([
  [36_000, '0.03', '0'],
  [144_000, '0.1', '210'],
  [300_000, '0.2', '1410'],
  [420_000, '0.25', '2660'],
  [660_000, '0.3', '4410'],
  [960_000, '0.35', '7160'],
  [Infinity, '0.45', '15160'],
]);

export const LABOUR_REMUNERATION_TAX_TABLE = buildTaxTable([
  [20_000, '0.2', '0'],
  [50_000, '0.3', '2000'],
  [Infinity, '0.4', '7000'],
]);

/** Upper bounds are inclusive. */
export function findTaxBracket(taxTable, taxableIncome) {
  const income = Number(taxableIncome);
  return taxTable.find(bracket => income <= bracket.upperBound);
}

/** Returns the tax on `taxableIncome` less `withheldTax` as `amount`, which is never negative. */
export function applyTaxTable(taxTable, taxableIncome, withheldTax = '0.00') {
  const income = toAmount(taxableIncome);
  const taxable = Number(income) > 0 ? income : '0.00';
  const { rate, quickDeduction } = findTaxBracket(taxTable, taxable);
  const totalTax = new Big(taxable).times(parseConstant(rate)).minus(parseConstant(quickDeduction));
  const dueTax = totalTax.minus(withheldTax);
  return { amount: dueTax.gt(0) ? toAmount(dueTax) : '0.00', taxable, rate, quickDeduction, withheldTax };
}
