import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ValidationError } from '../../http/errors.js';
import { MAX_ROW_COUNT, PARSER_HEAP_MB, PARSER_TIMEOUT_MS } from './limits.js';

const LIMIT_ERROR_CODES = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

function getHeapLimitMb(content) {
  const { min, perFileMb, max } = PARSER_HEAP_MB;
  return Math.min(max, min + Math.ceil((content.length / 2 ** 20) * perFileMb));
}

// A thread keeps clock-ins responsive during parsing, and bounds the memory and time that one file can take.
async function runParserThread(content) {
  const worker = new Worker(new URL('./parserThread.js', import.meta.url), {
    workerData: content,
    resourceLimits: { maxOldGenerationSizeMb: getHeapLimitMb(content), maxYoungGenerationSizeMb: 16 },
  });
  try {
    const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(PARSER_TIMEOUT_MS) });
    return result;
  } catch (error) {
    if (LIMIT_ERROR_CODES.includes(error.code)) {
      return { refusalCode: 'spreadsheet_too_large' };
    }
    throw error;
  } finally {
    await worker.terminate();
  }
}

/**
 * Returns the visible sheets as `{ name, rows: [{ rowNumber, cells }] }`, without blank rows.
 * A cell is trimmed text, a number, or undefined. A date cell is YYYY-MM-DD text.
 */
export async function parseWorkbook(content) {
  const { sheets, refusalCode } = await runParserThread(content);
  if (refusalCode) {
    throw new ValidationError(refusalCode, { maxRowCount: MAX_ROW_COUNT });
  }
  return sheets;
}
