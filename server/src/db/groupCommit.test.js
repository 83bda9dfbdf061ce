import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql from 'sql-template-tag';
import { createGroupCommit } from './groupCommit.js';

const backend = await startTestBackend();

const commitDepartment = createGroupCommit(({ db }, names) =>
  db.queryRows(sql`
    INSERT INTO departments (name, sort_order)
    SELECT unnest(${names}::text[]), 0
    RETURNING name, company_id, pg_current_xact_id() AS transaction_id
  `),
);

async function createCompany() {
  const admin = await backend.createCompany();
  const logger = { warn: mock.fn() };
  return { admin, context: { ...backend.dependencies, logger, companyId: admin.session.company.id } };
}

function commitConcurrently(context, names) {
  return names.map(name => commitDepartment(context, 'key', name));
}

test('concurrent items share one transaction', async () => {
  const { context } = await createCompany();

  const [first, second] = await Promise.all(commitConcurrently(context, ['Sales', 'Kitchen']));

  assert.equal(first.transactionId, second.transactionId);
});

test('each item gets its own result, in more groups than can run at once', async () => {
  const { context } = await createCompany();
  const names = Array.from({ length: 350 }, (_, index) => `Store ${index}`);

  const results = await Promise.all(commitConcurrently(context, names));

  assert.deepEqual(
    results.map(result => result.name),
    names,
  );
});

test('items with different group keys do not share a transaction', async () => {
  const { context } = await createCompany();

  const [first, second] = await Promise.all(['a', 'b'].map(key => commitDepartment(context, key, key)));

  assert.notEqual(first.transactionId, second.transactionId);
});

test('each item is stored in its own company', async () => {
  const contexts = [(await createCompany()).context, (await createCompany()).context];

  const results = await Promise.all(contexts.map(context => commitDepartment(context, 'key', 'Sales')));

  assert.deepEqual(
    results.map(result => result.companyId),
    contexts.map(context => context.companyId),
  );
});

test('an invalid item does not fail the others', async () => {
  const { context } = await createCompany();

  const outcomes = await Promise.allSettled(commitConcurrently(context, ['Sales', null, 'Kitchen']));

  assert.deepEqual(
    outcomes.map(outcome => outcome.status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
});

test('logs the error of a failed group', async () => {
  const { context } = await createCompany();

  await Promise.allSettled(commitConcurrently(context, ['Sales', null]));

  assert.deepEqual(
    context.logger.warn.mock.calls.map(call => call.arguments[0].err.column),
    ['name'],
  );
});

test("does not pass a caller's actor to storeItems", async () => {
  const { context } = await createCompany();
  const commitItem = createGroupCommit(async ({ actor }, items) => items.map(() => actor));

  const actor = await commitItem({ ...context, actor: { role: 'admin' } }, 'key', 'item');

  assert.equal(actor, undefined);
});

test('rejects an item if storeItems returns no results', async () => {
  const { context } = await createCompany();
  const commitItem = createGroupCommit(async () => {});

  await assert.rejects(commitItem(context, 'key', 'item'), TypeError);
});

test('an item commits while another of its group waits for a lock', async () => {
  const { admin, context } = await createCompany();
  await admin.post('/departments', { name: 'Sales' });
  let blockedCommit;

  const unblockedResult = await backend.runAsUser(admin, async ({ db }) => {
    await db.executeStatement(sql`DELETE FROM departments`);
    const commits = commitConcurrently(context, ['Sales', 'Kitchen']);
    [blockedCommit] = commits;
    return commits[1];
  });

  assert.deepEqual([unblockedResult.name, (await blockedCommit).name], ['Kitchen', 'Sales']);
});
