import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addMonthsToDate,
  getMonthEnd,
  getWeekStart,
  listDates,
  listMonths,
  toBusinessDate,
  toBusinessTime,
  toInstant,
} from './dates.js';

test('starts the next business date at 16:00 UTC', () => {
  assert.equal(toBusinessDate('2026-03-01T15:59:59Z'), '2026-03-01');
  assert.equal(toBusinessDate('2026-03-01T16:00:00Z'), '2026-03-02');
});

test('formats an instant as a UTC+8 time without seconds', () => {
  assert.equal(toBusinessTime('2026-03-02T01:07:59Z'), '09:07');
});

test('converts a business date and time to an instant', () => {
  assert.equal(toInstant('2026-03-02', '09:00').toISOString(), '2026-03-02T01:00:00.000Z');
});

test('clamps month addition to the end of a shorter month', () => {
  assert.equal(addMonthsToDate('2026-01-31', 1), '2026-02-28');
});

test('ends February on the 29th in a leap year', () => {
  assert.equal(getMonthEnd('2028-02'), '2028-02-29');
});

test('starts the week of a Sunday on the preceding Monday', () => {
  assert.equal(getWeekStart('2026-03-08'), '2026-03-02');
});

test('lists no dates when from is after to', () => {
  assert.deepEqual(listDates('2026-03-05', '2026-03-01'), []);
});

test('lists months across a year boundary', () => {
  assert.deepEqual(listMonths('2026-11', '2027-01'), ['2026-11', '2026-12', '2027-01']);
});
