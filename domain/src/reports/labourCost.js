import { sumAmounts, toAmount } from '../money.js';

export const COST_PARTS = ['wages', 'employerContributions', 'gigFees'];

/** Returns each of COST_PARTS over `rows`, and their `total`. A row may omit a part. */
export function sumCosts(rows) {
  const parts = COST_PARTS.map(part => [part, toAmount(sumAmounts(rows.map(row => row[part] ?? 0)))]);
  return { ...Object.fromEntries(parts), total: toAmount(sumAmounts(parts.map(([, amount]) => amount))) };
}
