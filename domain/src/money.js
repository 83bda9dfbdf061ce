// Amounts are Big values in calculations and decimal strings ("8152.50") everywhere else.
import Big from 'big.js';

const ZERO = new Big(0);

export function roundToFen(value) {
  return new Big(value).round(2, Big.roundHalfUp);
}

export function toAmount(value) {
  const rounded = roundToFen(value);
  return rounded.eq(ZERO) ? '0.00' : rounded.toFixed(2);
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
