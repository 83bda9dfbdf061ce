import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { processBatches } from './processBatches.js';

test('writes every batch once, in order', async () => {
  const outputs = [];

  await processBatches(['a', 'b', 'c'], {
    readBatch: async batch => `${batch} read`,
    transformBatch: async input => input.toUpperCase(),
    writeBatch: async output => outputs.push(output),
  });

  assert.deepEqual(outputs, ['A READ', 'B READ', 'C READ']);
});

test('a failed transform rejects only after the running read has finished', async () => {
  const finishedReads = [];

  const processing = processBatches(['a', 'b', 'c'], {
    readBatch: async batch => finishedReads.push(await yieldToEventLoop(batch)),
    transformBatch: () => Promise.reject(new Error('transformBatch failed')),
  });

  await assert.rejects(processing, /transformBatch failed/);
  assert.deepEqual(finishedReads, ['a', 'b']);
});

test('a transform that throws synchronously rejects only after the running write has finished', async () => {
  const finishedWrites = [];

  const processing = processBatches(['1', 'invalid JSON'], {
    transformBatch: JSON.parse,
    writeBatch: async output => finishedWrites.push(await yieldToEventLoop(output)),
  });

  await assert.rejects(processing, SyntaxError);
  assert.deepEqual(finishedWrites, [1]);
});
