import Big from 'big.js';
import { toAmount } from '../money.js';
import { PAY_ITEM_KINDS } from './payItemKinds.js';

export const PAYSLIP_SECTIONS = ['earnings', 'contributions', 'tax', 'adjustments'];

/** Returns the part of the payslip to which a stored item belongs. */
export function getItemSection({ code, kind }) {
  if (code === 'contribution') {
    return 'contributions';
  }
  return PAY_ITEM_KINDS[kind]?.taxMethod === 'none' ? 'adjustments' : 'earnings';
}

function negateAmount(amount) {
  return toAmount(new Big(amount).neg());
}

/**
 * Returns a line's `{ section, month?, amount, item }` entries. Each `amount` is signed by its effect on the
 * employee, so that together they add up to `transferAmount`.
 */
export function listPayslipItems({ breakdown, carriedIn, carriedForward }) {
  const monthEntries = breakdown.months.flatMap(({ month, items }) =>
    items.map(item => {
      const section = getItemSection(item);
      return {
        section,
        month,
        amount: section === 'contributions' ? negateAmount(item.amount) : item.amount,
        item,
      };
    }),
  );
  const taxEntries = Object.entries(breakdown.taxes).map(([type, tax]) => ({
    section: 'tax',
    amount: negateAmount(tax.amount),
    item: { code: 'tax', type, ...tax },
  }));
  const carriedEntries = [
    { section: 'adjustments', amount: carriedIn, item: { code: 'carried_in', balance: carriedIn } },
    {
      section: 'adjustments',
      amount: negateAmount(carriedForward),
      item: { code: 'carried_forward', balance: carriedForward },
    },
  ].filter(entry => Number(entry.amount) !== 0);
  return [...monthEntries, ...taxEntries, ...carriedEntries];
}
