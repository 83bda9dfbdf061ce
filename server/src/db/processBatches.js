import { waitForAll } from './waitForAll.js';

// Async, so that a synchronous error is also thrown only after the other stages have finished.
async function runStage(stage, value) {
  return value === undefined ? undefined : stage(value);
}

/**
 * Reads, transforms and writes `batches` in order. While one is transformed, the next one is read and the previous
 * one is written, so that Node and PostgreSQL work at the same time.
 */
export async function processBatches(batches, { readBatch = batch => batch, transformBatch, writeBatch }) {
  let input;
  let output;
  // The last batch needs 2 more iterations after its read: one to transform it and one to write it.
  for (let index = 0; index < batches.length + 2; index += 1) {
    [input, , output] = await waitForAll([
      runStage(readBatch, batches[index]),
      runStage(writeBatch, output),
      runStage(transformBatch, input),
    ]);
  }
}
