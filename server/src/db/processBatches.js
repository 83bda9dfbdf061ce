import { waitForAll } from './waitForAll.js';

/**
 * Reads, transforms and writes `batches` in order. While one is transformed, the next one is read and the previous
 * one is written, so that Node and PostgreSQL work at the same time.
 */
export async function processBatches(batches, { readBatch = batch => batch, transformBatch, writeBatch }) {
  let input;
  let output;
  for (let index = 0; index < batches.length + 2; index += 1) {
    [input, , output] = await waitForAll([
      batches[index] && readBatch(batches[index]),
      output && writeBatch(output),
      input && transformBatch(input),
    ]);
  }
}
