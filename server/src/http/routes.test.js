import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql from 'sql-template-tag';
import { messages } from '../i18n/translate.js';
import { routes } from './routes.js';

const backend = await startTestBackend();
const admin = await backend.createCompany();
const formerWorker = await backend.createWorker(admin, { role: 'hr' });
await backend.runAsUser(admin, ({ db }) =>
  db.executeStatement(
    sql`UPDATE employment_periods SET exit_date = '2026-02-01', exit_reason = 'resignation'`,
  ),
);

const callers = [
  { roles: [], client: await backend.signIn() },
  { roles: ['admin'], client: admin },
  { roles: ['hr'], client: await backend.inviteUser(admin, { role: 'hr' }) },
  { roles: ['interviewer'], client: await backend.inviteUser(admin, { role: 'interviewer' }) },
  { roles: ['leader'], client: await backend.inviteUser(admin, { role: 'leader' }) },
  { roles: ['employee', 'staff'], client: await backend.createWorker(admin) },
  { roles: ['former'], client: formerWorker },
];
const publicRoutes = routes.filter(route => route.roles.includes('public'));
const protectedRoutes = routes.filter(route => !route.roles.includes('public'));

function describeRoute(route) {
  return `${route.method.toUpperCase()} ${route.path}`;
}

async function listRoutesWithOtherStatus(client, routesToCall, expectedStatus) {
  const mismatches = [];
  for (const route of routesToCall) {
    const { status } = await client.sendRequest(route.method, route.path.replace(/:\w+/g, randomUUID()));
    if (status !== expectedStatus) {
      mismatches.push(`${describeRoute(route)} returned ${status}`);
    }
  }
  return mismatches;
}

test('every protected route refuses a missing token', async () => {
  assert.deepEqual(await listRoutesWithOtherStatus(backend.anonymous, protectedRoutes, 401), []);
});

for (const { roles, client } of callers) {
  test(`every route that excludes the roles [${roles}] refuses them`, async () => {
    const forbiddenRoutes = protectedRoutes.filter(
      route => !['account', ...roles].some(role => route.roles.includes(role)),
    );

    assert.deepEqual(await listRoutesWithOtherStatus(client, forbiddenRoutes, 403), []);
  });
}

test('every public route has a rate limit', () => {
  assert.deepEqual(publicRoutes.filter(route => !route.requestsPerHour).map(describeRoute), []);
});

test('every path parameter has a schema', () => {
  assert.deepEqual(routes.filter(route => route.path.includes(':') && !route.params).map(describeRoute), []);
});

test('the OpenAPI document has one operation per route', async () => {
  const { paths } = await backend.anonymous.get('/openapi.json');

  assert.equal(Object.values(paths).flatMap(Object.keys).length, routes.length);
});

test('every message has a Chinese and an English text', () => {
  assert.deepEqual(
    [...messages].filter(([, texts]) => !texts.zh || !texts.en),
    [],
  );
});

test('refuses a client address that is over the rate limit', async () => {
  await backend.dependencies.pool.query(
    `UPDATE rate_limits SET points = 1000000 WHERE key LIKE 'post /auth/verify%'`,
  );

  const response = await backend.anonymous.sendRequest('post', '/auth/verify', {});

  assert.equal(response.status, 429);
});
