import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ValidationError } from '../../http/errors.js';
import { MAX_ROW_COUNT, PARSER_HEAP_MB, PARSER_TIMEOUT_MS } from './limits.js';

const LIMIT_ERROR_CODES = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];
const IDLE_TIMEOUT_MS = 30_000;
const MAX_IDLE_HEAP_LIMIT_MB = 128;

// An import follows a dry run of the same file, and a new thread would take longer to start than to parse it.
let idleThread;

function getHeapLimitMb(content) {
  const { min, perFileMb, max } = PARSER_HEAP_MB;
  return Math.min(max, min + Math.ceil((content.length / 2 ** 20) * perFileMb));
}

function takeThread(heapLimitMb) {
  if (idleThread?.heapLimitMb === heapLimitMb) {
    const { worker, timeout } = idleThread;
    clearTimeout(timeout);
    idleThread = undefined;
    worker.ref();
    return worker;
  }
  return new Worker(new URL('./parserThread.js', import.meta.url), {
    resourceLimits: { maxOldGenerationSizeMb: heapLimitMb, maxYoungGenerationSizeMb: 16 },
  });
}

function stopIdleThread() {
  clearTimeout(idleThread?.timeout);
  idleThread?.worker.terminate();
  idleThread = undefined;
}

function keepIdleThread(worker, heapLimitMb) {
  stopIdleThread();
  worker.unref();
  idleThread = { worker, heapLimitMb, timeout: setTimeout(stopIdleThread, IDLE_TIMEOUT_MS).unref() };
}

// A thread keeps clock-ins responsive during parsing, and bounds the memory and time that one file can take.
async function runParserThread(content) {
  const heapLimitMb = getHeapLimitMb(content);
  const worker = takeThread(heapLimitMb);
  let result;
  try {
    worker.postMessage(content);
    [result] = await once(worker, 'message', { signal: AbortSignal.timeout(PARSER_TIMEOUT_MS) });
    return result;
  } catch (error) {
    if (LIMIT_ERROR_CODES.includes(error.code)) {
      return { refusalCode: 'spreadsheet_too_large' };
    }
    throw error;
  } finally {
    if (result?.sheets && heapLimitMb <= MAX_IDLE_HEAP_LIMIT_MB) {
      keepIdleThread(worker, heapLimitMb);
    } else {
      await worker.terminate();
    }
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
