// Recovery is left to the servers' own job runners and cron, so these tests mostly wait.
import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { signInThroughGateway } from '../fakes/smsGateway.js';
import { generatePhone } from '../testing/fictionalData.js';
import { waitUntil } from '../testing/waitUntil.js';
import { runClockInSurge } from './clockInSurge.js';
import { createCluster } from './cluster.js';
import { findPayingServerName, runDisbursement } from './disbursement.js';

const MONTH = '2026-01';
const OUTAGE_DURATION_MS = 3000;
const SUITE_OPTIONS = { timeout: 360_000 };
const FILE_CONTENT = Buffer.from('姓名\n王喆\n');

const cluster = await createCluster({ now: `${MONTH}-31T20:00:00+08:00` });
const { backend, servers, smsGateway } = cluster;

beforeEach(async () => {
  smsGateway.setBehavior('succeed');
  await cluster.startStoppedServers();
});

after(cluster.stop);

async function assertNoClockEventLost(context, injectFault, expectedFailures) {
  const { acknowledgedCount, storedCount, lostCount, failures } = await runClockInSurge(cluster, injectFault);

  context.diagnostic(
    `${acknowledgedCount} clock events acknowledged, ${failures.length} requests sent again`,
  );
  context.diagnostic(`Acknowledged clock events lost: ${lostCount}`);
  assert.equal(lostCount, 0);
  assert.equal(storedCount, acknowledgedCount);
  assert.deepEqual([...new Set(failures)], expectedFailures);
}

async function assertEachLinePaidOnce(context, injectFault) {
  const { lineCount, transferCountAtFault, ...counts } = await runDisbursement(cluster, MONTH, injectFault);

  context.diagnostic(`${transferCountAtFault} of ${lineCount} lines were paid before the fault`);
  context.diagnostic(`Duplicate transfers: ${counts.duplicateCount}`);
  context.diagnostic(`Lines left unresolved: ${counts.unresolvedCount}`);
  assert.ok(transferCountAtFault < lineCount, 'The disbursement ended before the fault');
  assert.deepEqual(counts, { duplicateCount: 0, unresolvedCount: 0, wrongAmountCount: 0 });
}

/** Enqueues a text message, and returns its recipient. */
async function inviteNewPhone() {
  const admin = await backend.createCompany();
  const phone = generatePhone();
  await admin.post('/invitations', { phone, role: 'hr' });
  return phone;
}

async function getOutcome(request) {
  const { status, body } = await request;
  return `${status} ${body.code ?? body.status}`;
}

describe('a server is killed', SUITE_OPTIONS, () => {
  test('during a clock-in surge', async context => {
    await assertNoClockEventLost(context, servers[0].kill, ['no response']);
  });

  test('during disbursement', async context => {
    await assertEachLinePaidOnce(context, async () => {
      await cluster.killServer(await findPayingServerName(cluster));
      await cluster.startStoppedServers();
    });
  });

  test('during a job, which the other server then runs', async () => {
    smsGateway.setBehavior('delay');
    const phone = await inviteNewPhone();
    const { token: killedServerName } = await waitUntil(() => smsGateway.findMessage(phone, 'pending'));

    await cluster.killServer(killedServerName);
    await waitUntil(() => smsGateway.findMessage(phone, 'pending').token !== killedServerName);
    smsGateway.setBehavior('succeed');

    assert.notEqual(smsGateway.findMessage(phone).token, killedServerName);
  });
});

describe('the database connections are cut', SUITE_OPTIONS, () => {
  function interruptDatabase() {
    return cluster.runWithoutDatabase(() => sleep(OUTAGE_DURATION_MS));
  }

  function probeServer() {
    const client = servers[0].createClient();
    return Promise.all(['/health', '/ready'].map(path => getOutcome(client.sendRequest('get', path))));
  }

  test('during a clock-in surge', async context => {
    await assertNoClockEventLost(context, interruptDatabase, [503]);

    assert.equal(cluster.listRunningServers().length, servers.length);
  });

  test('during disbursement', async context => {
    await assertEachLinePaidOnce(context, interruptDatabase);

    assert.equal(cluster.listRunningServers().length, servers.length);
  });

  test('a server stays healthy, and is ready again afterwards', async () => {
    assert.deepEqual(await cluster.runWithoutDatabase(probeServer), ['200 ok', '503 service_unavailable']);
    assert.deepEqual(await probeServer(), ['200 ok', '200 ready']);
  });
});

describe('the SMS gateway fails', SUITE_OPTIONS, () => {
  test('sign-in says so, and works afterwards', async () => {
    const client = servers[0].createClient();
    const phone = generatePhone();

    smsGateway.setBehavior('refuse');
    const outcome = await getOutcome(client.sendRequest('post', '/auth/code', { phone }));
    smsGateway.setBehavior('succeed');

    assert.equal(outcome, '503 sms_unavailable');
    assert.ok((await signInThroughGateway(client, smsGateway, phone)).token);
  });

  test('an invitation is delivered afterwards', async () => {
    smsGateway.setBehavior('refuse');
    const phone = await inviteNewPhone();
    const refusedMessage = await waitUntil(() => smsGateway.findMessage(phone, 'refused'));

    smsGateway.setBehavior('succeed');

    assert.equal((await waitUntil(() => smsGateway.findMessage(phone))).text, refusedMessage.text);
  });

  test("clock-ins continue while the workers' invitations get no response", async context => {
    smsGateway.setBehavior('delay');

    await assertNoClockEventLost(context, () => smsGateway.setBehavior('refuse'), []);
  });
});

describe('the file storage fails', SUITE_OPTIONS, () => {
  async function createCompanyWithFile() {
    const admin = servers[0].createClient((await backend.createCompany()).session);
    return { admin, file: await admin.uploadFile('roster.csv', FILE_CONTENT) };
  }

  test('an upload says so, and leaves no record', async () => {
    const { admin } = await createCompanyWithFile();

    const outcome = await cluster.runWithoutFileStorage(() =>
      getOutcome(admin.sendRequest('post', '/files').attach('file', FILE_CONTENT, 'refused.csv')),
    );

    assert.equal(outcome, '503 file_storage_unavailable');
    assert.deepEqual(await backend.runAsUser(admin, ({ db }) => db.queryRows(sql`SELECT name FROM files`)), [
      { name: 'roster.csv' },
    ]);
  });

  test('a download says so, and works afterwards on the other server', async () => {
    const { admin, file } = await createCompanyWithFile();

    const outcome = await cluster.runWithoutFileStorage(() => getOutcome(admin.sendRequest('get', file.url)));

    assert.equal(outcome, '503 file_storage_unavailable');
    assert.deepEqual(await servers[1].createClient(admin.session).downloadFile(file.url), FILE_CONTENT);
  });
});
