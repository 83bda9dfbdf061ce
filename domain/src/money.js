// Amounts are Big values in calculations and decimal strings ("8152.50") everywhere else.
import Big from 'big.js';

const ZERO = new Big(0);
const AMOUNT_PATTERN = /^-?(0|[1-9]\d*)\.\d\d$/;

// A quantity such as 478/480 of a shift is inexact, so an amount of exactly half a fen can come out just below it.
// Rounding to this many decimals first removes that error.
const EXACT_DECIMAL_COUNT = 10;

const parsedConstants = new Map();

function toBig(value) {
  return value instanceof Big ? value : new Big(value);
}

/** For a rate or limit that is the same for many employees. It is parsed once, and kept. */
export function parseConstant(value) {
  if (!parsedConstants.has(value)) {
    parsedConstants.set(value, new Big(value));
  }
  return parsedConstants.get(value);
}

export function roundToFen(value) {
  return new Big(value).round(2, Big.roundHalfUp);
}

export function divideToFen(dividend, divisor) {
  return toAmount(toBig(dividend).div(divisor).round(EXACT_DECIMAL_COUNT));
}

/** For factors that are the results of divisions. */
export function multiplyToFen(first, second) {
  return toAmount(toBig(first).times(second).round(EXACT_DECIMAL_COUNT));
}

// Most of a pay line's totals are zero, and parsing or formatting is the slowest part of big.js.
function isKnownZero(value) {
  return value === ZERO || value === '0.00' || value === '0' || value === 0;
}

export function toAmount(value) {
  if (isKnownZero(value)) {
    return '0.00';
  }
  const isFormatted = typeof value === 'string' && AMOUNT_PATTERN.test(value);
  const amount = isFormatted ? value : toBig(value).toFixed(2, Big.roundHalfUp);
  return amount === '-0.00' ? '0.00' : amount;
}

export function sumAmounts(values) {
  let total = ZERO;
  for (const value of values) {
    if (!isKnownZero(value)) {
      total = total === ZERO ? toBig(value) : total.plus(value);
    }
  }
  return total;
}

export function subtractAmounts(minuend, values) {
  const total = sumAmounts(values);
  return total === ZERO ? toBig(minuend) : toBig(minuend).minus(total);
}

/** Formats for display: "-1750" becomes "-¥1,750.00". */
export function formatYuan(value) {
  const amount = toAmount(value);
  const sign = amount.startsWith('-') ? '-' : '';
  return `${sign}¥${amount.replace('-', '').replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}
