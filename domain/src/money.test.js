import assert from 'node:assert/strict';
import { test } from 'node:test';
import { divideToFen, formatYuan, multiplyToFen, subtractAmounts, sumAmounts, toAmount } from './money.js';

test('rounds half a fen up', () => {
  assert.equal(toAmount('1.005'), '1.01');
});

test('drops leading zeros', () => {
  assert.equal(toAmount('007.50'), '7.50');
});

test('drops the sign of "-0.00"', () => {
  assert.equal(toAmount('-0.00'), '0.00');
});

test('subtracts several amounts exactly', () => {
  assert.equal(subtractAmounts('0.30', ['0.10', '0.00', '0.15']).toString(), '0.05');
});

test('drops the sign of an amount that rounds to zero', () => {
  assert.equal(toAmount('-0.001'), '0.00');
});

test('rounds a quotient of half a fen away from zero', () => {
  assert.deepEqual([divideToFen('2.01', 2), divideToFen('-2.01', 2)], ['1.01', '-1.01']);
});

test('rounds half a fen up when a factor is a repeating decimal', () => {
  assert.equal(multiplyToFen('0.33333333333333333333', '3.015'), '1.01');
});

test('sums amounts without binary rounding error', () => {
  assert.equal(sumAmounts(['0.10', '0.20']).toString(), '0.3');
});

test('formats a negative amount with thousands separators', () => {
  assert.equal(formatYuan('-1234567.5'), '-¥1,234,567.50');
});
