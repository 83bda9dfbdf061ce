import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { waitForAll } from './waitForAll.js';

test('rejects only after the other promises have settled', async () => {
  const results = [];
  const slowStep = yieldToEventLoop('finished').then(result => results.push(result));

  await assert.rejects(waitForAll([Promise.reject(new Error('statement failed')), slowStep]));

  assert.deepEqual(results, ['finished']);
});

test('rejects with the earliest error, which is the cause of the later ones', async () => {
  const laterFailure = yieldToEventLoop().then(() => Promise.reject(new Error('transaction is aborted')));

  await assert.rejects(
    waitForAll([laterFailure, Promise.reject(new Error('statement failed'))]),
    /statement failed/,
  );
});
