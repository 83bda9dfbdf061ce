import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDate, formatDateTime, formatDuration } from './formatting.js';

test('formats a Chinese date without leading zeros', () => {
  assert.equal(formatDate('2026-03-02', 'zh'), '2026年3月2日');
});

test('formats an instant in UTC+8', () => {
  assert.equal(formatDateTime('2026-03-01T16:30:00Z', 'en'), '2 Mar 2026 00:30');
});

test('formats a negative duration in hours and minutes', () => {
  assert.equal(formatDuration(-90, 'en'), '-1 h 30 min');
});
