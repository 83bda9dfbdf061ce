import { readdirSync } from 'node:fs';
import { after, describe } from 'node:test';

const SOURCE_DIRECTORY_URL = new URL('./', import.meta.resolve('@lingban/server/app'));
const SHARD_COUNT = 2;

// The suite confines the file's top-level hooks to the file's own tests.
function runTestFile(path) {
  return new Promise(resolve => {
    describe(path, async () => {
      after(() => resolve());
      await import(new URL(path, SOURCE_DIRECTORY_URL));
    });
  });
}

/**
 * Runs one shard of the server's test files in this process, one file at a time.
 * A process per file would spend most of its time on loading and compiling the server again.
 */
export async function runShard(shardIndex) {
  const paths = readdirSync(SOURCE_DIRECTORY_URL, { recursive: true })
    .filter(path => path.endsWith('.test.js'))
    .sort()
    .filter((path, index) => index % SHARD_COUNT === shardIndex);
  for (const path of paths) {
    await runTestFile(path);
  }
}
