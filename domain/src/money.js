// Amounts are Big values in calculations and decimal strings ("8152.50") everywhere else.
import Big from 'big.js';

const ZERO = new Big(0);

export function roundToFen(value) {
  return new Big(value).round(2, Big.roundHalfUp);
}

export function toAmount(value) {
  const amount = new Big(value).toFixed(2, Big.roundHalfUp);
  return amount === '-0.00' ? '0.00' : amount;
}

export function sumAmounts(values) {
  return values.reduce((total, value) => total.plus(value), ZERO);
}

/** Formats for display: "-1750" becomes "-¥1,750.00". */
export function formatYuan(value) {
  const amount = toAmount(value);
  const sign = amount.startsWith('-') ? '-' : '';
  return `${sign}¥${amount.replace('-', '').replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}
