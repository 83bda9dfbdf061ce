import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitIntoBatches } from '@lingban/domain/collections';
import {
  buildExampleRequest,
  listExtremeRequests,
  listInvalidRequests,
  listOperations,
} from '@lingban/dev/testing/generatedInput/requests';
import { sendHttpRequest } from '@lingban/dev/testing/generatedInput/sendHttpRequest';
import { createSimpleRates, listRunLines } from '@lingban/dev/testing/payrollBuilders';
import { createStandardRule } from '@lingban/dev/testing/schedulingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';

const INVALID_INPUT_STATUSES = [400, 413, 422];

const backend = await startTestBackend({ now: '2026-01-31T20:00:00+08:00' });
const operations = listOperations(await backend.anonymous.get('/openapi.json'));
const admin = await backend.createCompany();
const { id: attendanceRuleId } = await createStandardRule(admin);
const worker = await backend.createWorker(admin, { attendanceRuleId });
const clientsByRole = {
  public: admin,
  account: admin,
  admin,
  staff: worker,
  employee: worker,
  leader: await backend.inviteUser(admin, { role: 'leader' }),
  interviewer: await backend.inviteUser(admin, { role: 'interviewer' }),
};

async function sendRequest({ method, path, roles }, { label, url, ...payload }) {
  const role = Object.keys(clientsByRole).find(candidate => roles.includes(candidate));
  const { token } = clientsByRole[role].session;
  const response = await sendHttpRequest(backend.url + url, { method, token, ...payload });
  return { route: `${method} ${path}`, label, ...response };
}

/** Maps the path of each collection that has or accepts a record to that record's ID or public link code. */
async function collectSamples() {
  // The requests change this worker, so that no caller loses a role.
  const { employee, session } = await backend.createWorker(admin, { attendanceRuleId });
  await createSimpleRates(admin);
  const [payLine] = await listRunLines(admin, await admin.post('/payroll-runs', { month: '2026-01' }));
  const samples = new Map([
    ['/employees', employee.id],
    ['/departments', employee.departmentId],
    ['/users', session.user.id],
    ['/pay-lines', payLine.id],
  ]);
  const collectionPaths = operations
    .filter(({ query }) => query.schema.properties.cursor)
    .map(({ path }) => path);

  for (const operation of operations.filter(({ method }) => ['GET', 'POST'].includes(method))) {
    if (collectionPaths.includes(operation.path) && !samples.get(operation.path)) {
      const { body } = await sendRequest(operation, buildExampleRequest(operation, samples));
      const record = body?.items?.[0] ?? body ?? {};
      samples.set(operation.path, record.id);
      for (const [, linkPath, code] of JSON.stringify(record).matchAll(
        `${backend.url}([/\\w]+)/([\\w-]+)"`,
      )) {
        samples.set(linkPath, code);
      }
    }
  }
  return samples;
}

const samples = await collectSamples();

async function sendBatch(operation, requests) {
  if (operation.roles.includes('public')) {
    await backend.dependencies.pool.query('DELETE FROM rate_limits');
  }
  return Promise.all(requests.map(request => sendRequest(operation, request)));
}

/** Sends the requests of every operation, and describes each one whose response is not expected. */
async function listFailures(context, { listRequests, isExpected, concurrency }) {
  const results = [];
  for (const operation of operations) {
    for (const requests of splitIntoBatches(listRequests(operation, samples), concurrency)) {
      results.push(...(await sendBatch(operation, requests)));
    }
  }
  context.diagnostic(`${results.length} requests to ${operations.length} routes`);
  assert.ok(results.length > operations.length);
  return results
    .filter(result => !isExpected(result))
    .map(({ route, label, status }) => `${route} with ${label} returned ${status}`);
}

function isClearRefusal({ label, status, isPage, body }) {
  // An invalid path is a 404, and so is any input to a page whose link code has no sample.
  const isUnknownRecord = status === 404 && (isPage || label.startsWith('params'));
  const hasMessage = isPage || (Boolean(body?.message) && !/undefined|\[object/.test(body.message));
  return hasMessage && (isUnknownRecord || INVALID_INPUT_STATUSES.includes(status));
}

// If a request ended the caller's session, the remaining requests would test nothing.
function isHandled({ status, body }) {
  return status < 500 && body?.code !== 'unauthenticated';
}

test('every route refuses malformed, oversized and wrong-type input with a message', async context => {
  const options = { listRequests: listInvalidRequests, isExpected: isClearRefusal, concurrency: 8 };

  assert.deepEqual(await listFailures(context, options), []);
});

test('no route fails on special characters, extreme values or unusual files', async context => {
  // These requests change records, so they run in a fixed order.
  const options = { listRequests: listExtremeRequests, isExpected: isHandled, concurrency: 1 };

  assert.deepEqual(await listFailures(context, options), []);
});
