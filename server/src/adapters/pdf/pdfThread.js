// The worker thread of runPdfTask. An error ends the thread and rejects the task.
import { parentPort } from 'node:worker_threads';

// Loaded on demand, so that sending documents does not load the libraries for signing.
const TASK_MODULES = { renderOriginalPdf: './originalPdf.js', renderSignedPdf: './signedPdf.js' };

parentPort.on('message', async ({ taskName, input }) => {
  const taskModule = await import(TASK_MODULES[taskName]);
  parentPort.postMessage(await taskModule[taskName](input));
});
