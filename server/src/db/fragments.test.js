import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPageLimit } from './fragments.js';

test('buildPageLimit gives 10 statement texts for the limits from 1 to 500', () => {
  const texts = Array.from({ length: 500 }, (_, index) => buildPageLimit(index + 1).text);

  assert.equal(new Set(texts).size, 10);
});

test('buildPageLimit selects at least one row more than limit', () => {
  const texts = [1, 50, 51].map(limit => buildPageLimit(limit).text);

  assert.deepEqual(texts, ['LIMIT 51', 'LIMIT 51', 'LIMIT 101']);
});
