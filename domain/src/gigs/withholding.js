import Big from 'big.js';
import { indexBy } from '../collections.js';
import { toAmount } from '../money.js';
import { MIN_TRANSFER_AMOUNT } from '../payments/channels.js';
import { calculateLabourRemunerationTax } from '../tax/labourRemuneration.js';

/** Withholding refunds nothing, and leaves an amount that can be transferred. */
function clampTax(tax, gross) {
  const maxTax = new Big(gross).minus(MIN_TRANSFER_AMOUNT);
  const cappedTax = tax.gt(maxTax) ? maxTax : tax;
  return toAmount(cappedTax.lt(0) ? 0 : cappedTax);
}

/**
 * Adds `tax` to each `{ taxpayerKey, gross }` of `fees`: the tax on that person's total for the month, less what
 * is already withheld. `paidTotals` has one `{ taxpayerKey, gross, tax }` per person paid earlier in the month.
 */
export function applyWithholding(fees, paidTotals) {
  const totalsByTaxpayer = indexBy(paidTotals, totals => totals.taxpayerKey);
  return fees.map(fee => {
    const earlier = totalsByTaxpayer.get(fee.taxpayerKey) ?? { gross: 0, tax: 0 };
    const monthGross = new Big(earlier.gross).plus(fee.gross);
    const tax = clampTax(new Big(calculateLabourRemunerationTax(monthGross)).minus(earlier.tax), fee.gross);
    totalsByTaxpayer.set(fee.taxpayerKey, { gross: monthGross, tax: new Big(earlier.tax).plus(tax) });
    return { ...fee, tax, net: toAmount(new Big(fee.gross).minus(tax)) };
  });
}
