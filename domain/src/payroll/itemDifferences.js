import { groupBy } from '../collections.js';
import { sumAmounts, toAmount } from '../money.js';

export function sumItems(items, field = 'amount') {
  return sumAmounts(items.map(item => item[field] ?? 0));
}

function getItemKey({ code, type, payItemId, scheme }) {
  return `${code}:${type ?? payItemId ?? scheme ?? ''}`;
}

function listDifferences(earnedItems, approvedItems) {
  if (approvedItems.length === 0) {
    return earnedItems;
  }
  const amount = sumItems(earnedItems).minus(sumItems(approvedItems));
  const employerAmount = sumItems(earnedItems, 'employerAmount').minus(
    sumItems(approvedItems, 'employerAmount'),
  );
  if (amount.eq(0) && employerAmount.eq(0)) {
    return [];
  }
  const { code, type, payItemId, kind, name, scheme } = approvedItems[0];
  return [
    {
      code,
      type,
      payItemId,
      kind,
      name,
      scheme,
      amount: toAmount(amount),
      employerAmount: scheme && toAmount(employerAmount),
      earnedItems,
      approvedAmount: toAmount(sumItems(approvedItems)),
    },
  ];
}

/**
 * Returns what is still due for one month. An item that an approved run already holds becomes its
 * difference, with `earnedItems` and `approvedAmount`.
 */
export function subtractApprovedItems(earnedItems, approvedItems) {
  if (approvedItems.length === 0) {
    return earnedItems;
  }
  const earnedByKey = groupBy(earnedItems, getItemKey);
  const approvedByKey = groupBy(approvedItems, getItemKey);
  return [...new Set([...earnedByKey.keys(), ...approvedByKey.keys()])].flatMap(key =>
    listDifferences(earnedByKey.get(key) ?? [], approvedByKey.get(key) ?? []),
  );
}
