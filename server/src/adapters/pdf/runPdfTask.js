// Laying out and sealing a PDF takes tens of milliseconds of CPU, so one worker thread does it.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const IDLE_TIMEOUT_MS = 60_000;
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 16 };

let worker;
let idleTimeout;
let previousTask = Promise.resolve();

function stopWorker() {
  worker?.terminate();
  worker = undefined;
}

async function executeTask(task) {
  clearTimeout(idleTimeout);
  worker ??= new Worker(new URL('./pdfThread.js', import.meta.url), { resourceLimits: RESOURCE_LIMITS });
  worker.ref();
  try {
    worker.postMessage(task);
    const [result] = await once(worker, 'message');
    worker.unref();
    idleTimeout = setTimeout(stopWorker, IDLE_TIMEOUT_MS).unref();
    return result && { ...result, content: Buffer.from(result.content) };
  } catch (error) {
    stopWorker();
    throw error;
  }
}

/** Calls the function `taskName` of pdfThread.js with `input`, after the tasks that were requested earlier. */
export function runPdfTask(taskName, input) {
  const task = previousTask.then(() => executeTask({ taskName, input }));
  previousTask = Promise.allSettled([task]);
  return task;
}
