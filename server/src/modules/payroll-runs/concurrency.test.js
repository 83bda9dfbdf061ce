import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as waitFor } from 'node:timers/promises';
import { startServerProcess } from '@lingban/dev/bench/serverProcess';
import { createApiClient } from '@lingban/dev/testing/apiClient';
import { createSimpleRates, listRunLines } from '@lingban/dev/testing/payrollBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';

const NOW = '2026-01-31T10:00:00+08:00';
const ACCOUNTS = Array.from({ length: 6 }, (_, index) => `payee${index}@example.com`);
const STATUS_TIMEOUT_MS = 90_000;

const backend = await startTestBackend({ now: NOW });

/** Starts an API with its own job runner in a child process, and returns a client of it. */
async function connectToNewProcess(testContext, { session }) {
  const server = await startServerProcess('./measuredServer.js', backend.databaseUrl);
  testContext.after(server.stop);
  const client = createApiClient(server.devUrl, { session });
  await client.put('/dev/clock', { now: NOW });
  return client;
}

/** Sends the request three times to each process at once, and returns the bodies of those that succeed. */
async function postConcurrently(clients, path, body) {
  const responses = await Promise.all(
    [...clients, ...clients, ...clients].map(client => client.sendRequest('post', path, body)),
  );
  assert.deepEqual(
    responses.filter(response => !response.ok && response.status !== 409).map(response => response.body),
    [],
  );
  return responses.filter(response => response.ok).map(response => response.body);
}

async function waitForStatus(admin, runId, expectedStatus) {
  const signal = AbortSignal.timeout(STATUS_TIMEOUT_MS);
  while ((await admin.get(`/payroll-runs/${runId}`)).status !== expectedStatus) {
    await waitFor(50, undefined, { signal });
  }
}

test('concurrent create, approve, disburse and retry on two processes give one run and one transfer per line', async testContext => {
  const admin = await backend.createCompany();
  await createSimpleRates(admin);
  for (const alipayAccount of ACCOUNTS) {
    await backend.createEmployee(admin, { alipayAccount });
  }
  await admin.post('/dev/payment-credentials');
  await backend.runPendingJobs();
  await admin.put(`/dev/payment-accounts/${ACCOUNTS[0]}`, { behavior: 'refuse' });
  const clients = await Promise.all([
    connectToNewProcess(testContext, admin),
    connectToNewProcess(testContext, admin),
  ]);

  const [run] = await postConcurrently(clients, '/payroll-runs', { month: '2026-01' });
  const approvals = await postConcurrently(clients, `/payroll-runs/${run.id}/approve`, {
    revision: run.revision,
  });
  await postConcurrently(clients, `/payroll-runs/${run.id}/disburse`, { channel: 'alipay' });
  await waitForStatus(admin, run.id, 'failed');
  const [failedLine] = await listRunLines(admin, run, { payStatus: 'failed' });
  await admin.put(`/dev/payment-accounts/${ACCOUNTS[0]}`, { behavior: 'succeed' });
  await postConcurrently(clients, `/pay-lines/${failedLine.id}/retry`, {});
  await waitForStatus(admin, run.id, 'paid');

  const transfers = (await admin.get('/dev/transfers')).items;
  assert.equal((await admin.get('/payroll-runs')).items.length, 1);
  assert.equal(approvals.length, 1);
  assert.deepEqual(
    transfers.map(({ account, amount }) => `${account} ${amount}`).sort(),
    ACCOUNTS.map(account => `${account} 8152.50`),
  );
});
