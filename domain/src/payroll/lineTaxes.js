import { getYear } from '../dates.js';
import { subtractAmounts, toAmount } from '../money.js';
import {
  calculateAnnualBonusTax,
  calculateSeveranceTax,
  canTaxBonusSeparately,
} from '../tax/separateTaxes.js';
import { calculateWageTax } from '../tax/wageTax.js';
import { sumItems } from './itemDifferences.js';
import { PAY_ITEM_KINDS } from './payItemKinds.js';

function filterByTaxMethod(items, taxMethod) {
  return items.filter(item => PAY_ITEM_KINDS[item.kind]?.taxMethod === taxMethod && Number(item.amount) > 0);
}

/** Splits `earnings`, whose sum is `gross`, by tax method. `taxes` holds the calculation of each method that applies. */
export function calculateLineTaxes({ taxMonth, earnings, gross, contributions, employee }) {
  const { history } = employee;
  const bonusItems = canTaxBonusSeparately(taxMonth, history.annualBonusTaxMonth)
    ? filterByTaxMethod(earnings, 'annual_bonus')
    : [];
  const severanceItems = filterByTaxMethod(earnings, 'severance');
  const annualBonus = sumItems(bonusItems);
  const severance = sumItems(severanceItems);
  const wageIncome = toAmount(subtractAmounts(gross, [annualBonus, severance]));

  const taxes = {
    wages: calculateWageTax({
      taxMonth,
      income: wageIncome,
      contributions,
      history: history.wages,
      openingBalance: employee.openingBalances.find(({ taxYear }) => taxYear === getYear(taxMonth)),
      deductions: employee.taxDeductions,
      basicDeductionMethod: employee.basicDeductionMethod,
    }),
  };
  if (bonusItems.length > 0) {
    taxes.annualBonus = calculateAnnualBonusTax({
      income: toAmount(annualBonus),
      history: history.annualBonus,
    });
  }
  if (severanceItems.length > 0) {
    const exemptAmount = toAmount(Math.max(...severanceItems.map(item => item.taxExemptAmount ?? 0)));
    taxes.severance = calculateSeveranceTax({
      income: toAmount(severance),
      exemptAmount,
      history: history.severance,
    });
  }
  return { wageIncome, annualBonus: toAmount(annualBonus), severance: toAmount(severance), taxes };
}
