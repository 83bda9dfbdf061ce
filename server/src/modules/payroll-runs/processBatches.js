import { waitForAll } from '../../db/waitForAll.js';

/**
 * Reads, transforms and writes `batches` in order. While one is transformed, the previous one is written and the
 * next one is read, so that Node and PostgreSQL work at the same time. No two reads or writes overlap.
 */
export async function processBatches(batches, { readBatch, transformBatch, writeBatch }) {
  async function writeThenRead(output, nextBatch) {
    if (output) {
      await writeBatch(output);
    }
    return nextBatch && readBatch(nextBatch);
  }

  let output;
  let input = await writeThenRead(output, batches[0]);
  for (let index = 0; index < batches.length; index += 1) {
    [input, output] = await waitForAll([writeThenRead(output, batches[index + 1]), transformBatch(input)]);
  }
  await writeThenRead(output);
}
