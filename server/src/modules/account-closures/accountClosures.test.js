import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAcceptedTask, createGigTask, createPoolMember } from '@lingban/dev/testing/gigBuilders';
import { linkWechat } from '@lingban/dev/testing/paymentBuilders';
import { approveMonth, approveRun, listRunLines } from '@lingban/dev/testing/payrollBuilders';
import {
  closeAccount,
  createEmployer,
  createWorkerWithRecords,
  isFileStored,
  listTablesContaining,
  payMonth,
} from '@lingban/dev/testing/privacyBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql from 'sql-template-tag';
import { enableErasure } from '../erasure/erasure.queries.js';

const backend = await startTestBackend({ now: '2026-01-07T08:00:00+08:00' });

/** Returns a worker whose last day is 31 January 2026, and the Admin. */
async function createLeaver(name = '王喆') {
  const admin = await createEmployer(backend);
  const worker = await createWorkerWithRecords(backend, admin, { name });
  await admin.post(`/employees/${worker.employeeId}/exit`, {
    exitDate: '2026-01-31',
    exitReason: 'resignation',
  });
  return { admin, worker, employeePath: `/employees/${worker.employeeId}` };
}

async function createClosedLeaver(name) {
  const { admin, worker, employeePath } = await createLeaver(name);
  const run = await payMonth(backend, admin, '2026-01');
  await admin.post(`${employeePath}/exit/close`);
  return { admin, worker, employeePath, run, receipt: await closeAccount(backend, worker) };
}

async function createUnpaidGigWorker(name) {
  const admin = await createEmployer(backend);
  const member = await createPoolMember(backend, admin, { name });
  return { admin, member, task: await createAcceptedTask(backend, admin, [member]) };
}

async function payTask(admin, task) {
  await admin.post(`/gig-tasks/${task.id}/disburse`, { channel: 'alipay' });
  await backend.runPendingJobs();
}

async function runErasureOn(date) {
  await backend.setTime(`${date}T04:00:00+08:00`);
  await backend.runJob('erase-closed-accounts');
}

test('refuses a wrong code and keeps the account', async () => {
  const worker = await backend.createWorker(await backend.createCompany());
  const signInCode = backend.getLatestCode(worker.session.phone);

  await assert.rejects(worker.post('/account-closure', { code: signInCode }), /code_incorrect/);

  assert.equal((await worker.get('/auth/session')).user.id, worker.session.user.id);
});

test("revokes the account's tokens, and keeps the phone's account in another company", async () => {
  const worker = await backend.createWorker(await backend.createCompany());
  const otherAccount = await backend.createCompany({ phone: worker.session.phone });

  await closeAccount(backend, worker);

  await assert.rejects(worker.get('/auth/session'), /401/);
  assert.equal((await otherAccount.get('/auth/companies')).items.length, 1);
});

test('refuses the last Admin of a company that has an employee', async () => {
  const admin = await backend.createCompany();
  await backend.createEmployee(admin);

  await assert.rejects(closeAccount(backend, admin), /409.*closure_last_admin/);
});

test('lets only one of two Admins close at the same time', async () => {
  const admin = await backend.createCompany();
  const secondAdmin = await backend.inviteUser(admin, { role: 'admin' });
  await backend.inviteUser(admin, { role: 'leader' });

  const results = await Promise.allSettled([
    closeAccount(backend, admin),
    closeAccount(backend, secondAdmin),
  ]);

  assert.deepEqual(results.map(result => result.status).sort(), ['fulfilled', 'rejected']);
});

test('lets an Admin who is alone close, and revokes the open invitations', async () => {
  const admin = await backend.createCompany();
  const invitee = await backend.signIn();
  const { code } = await admin.post('/invitations', { phone: invitee.session.phone, role: 'leader' });

  await closeAccount(backend, admin);

  await assert.rejects(invitee.post('/invitations/accept', { code }), /invitation_invalid/);
});

test('erases the name of a member without records at once', async () => {
  const leader = await backend.inviteUser(await backend.createCompany(), { role: 'leader', name: '司徒静' });

  const { retainedData } = await closeAccount(backend, leader);

  assert.deepEqual(retainedData, []);
  assert.deepEqual(await listTablesContaining(backend, '司徒静'), []);
});

test('leaves the phone number in no table once its codes have expired', async () => {
  const leader = await backend.inviteUser(await backend.createCompany(), { role: 'leader' });
  await closeAccount(backend, leader);

  for (const date of ['2026-01-09', '2026-01-10']) {
    await backend.setTime(`${date}T03:30:00+08:00`);
    await backend.runJob('delete-expired-credentials');
  }

  assert.deepEqual(await listTablesContaining(backend, leader.session.phone), []);
});

test('notifies HR when a current employee closes their account', async () => {
  const admin = await backend.createCompany();

  await closeAccount(backend, await backend.createWorker(admin));

  assert.equal((await admin.get('/notifications')).items[0].title, '王喆 closed their account');
});

test('pays the wages of an employee who closed their account', async () => {
  const { admin, worker } = await createLeaver();
  await closeAccount(backend, worker);

  const run = await payMonth(backend, admin, '2026-01');

  assert.equal((await admin.get(`/payments/${run.lines[0].id}`)).status, 'sent');
});

test('pays a leaver whose wages are still owed months after closing', async () => {
  const { admin, worker, employeePath } = await createLeaver();
  await closeAccount(backend, worker);
  await backend.setTime('2026-02-02T08:00:00+08:00');
  const run = await approveRun(admin, await admin.post('/payroll-runs', { month: '2026-01' }));
  await admin.post(`${employeePath}/exit/close`);
  await runErasureOn('2026-09-01');

  await admin.post(`/payroll-runs/${run.id}/disburse`, { channel: 'alipay' });
  await backend.runPendingJobs();

  const [line] = await listRunLines(admin, run);
  assert.equal((await admin.get(`/payments/${line.id}`)).status, 'sent');
});

test('refuses an employee whose only payout account is WeChat', async () => {
  const worker = await backend.createWorker(await createEmployer(backend));
  await linkWechat(worker);

  await assert.rejects(closeAccount(backend, worker), /closure_payout_account_required/);
});

test('returns what is kept and until when', async () => {
  const { receipt } = await createClosedLeaver();

  assert.deepEqual(receipt.retainedData, [
    { category: 'contact', keepUntil: '2026-03-03' },
    { category: 'documents', keepUntil: '2028-01-31' },
    { category: 'attendance', keepUntil: '2029-01-31' },
    { category: 'pay', keepUntil: '2036-12-31' },
    { category: 'name', keepUntil: '2036-12-31' },
  ]);
});

test('sends what is kept by SMS', async () => {
  const worker = await backend.createWorker(await backend.createCompany());
  await backend.runPendingJobs();

  await closeAccount(backend, worker);
  await backend.runPendingJobs();

  const [{ text }] = backend.dependencies.smsSender.listMessages(worker.session.phone);
  assert.match(text, /Contracts and other documents: Kept for 2 years/);
});

test('erases each category on the day after its period ends', async testContext => {
  const { admin, worker, employeePath, run } = await createClosedLeaver('上官云');
  const contractFileId = worker.contract.fileUrl.split('/').at(-1);
  const countClockEvents = () =>
    backend.runAsUser(admin, ({ db }) => db.queryValue(sql`SELECT count(*)::integer FROM clock_events`));

  await testContext.test('contact details and payout accounts', async () => {
    await runErasureOn('2026-03-03');
    assert.equal((await admin.get(employeePath)).phone, worker.session.phone);

    await runErasureOn('2026-03-04');

    const { phone, address, alipayAccount } = await admin.get(employeePath);
    assert.deepEqual([phone, address, alipayAccount], [null, null, null]);
  });

  await testContext.test('documents, from file storage too', async () => {
    await runErasureOn('2028-01-31');
    assert.equal(await isFileStored(backend, admin, contractFileId), true);

    await runErasureOn('2028-02-01');

    assert.equal(await isFileStored(backend, admin, contractFileId), false);
  });

  await testContext.test('clock events', async () => {
    await runErasureOn('2029-01-31');
    assert.equal(await countClockEvents(), 2);

    await runErasureOn('2029-02-01');

    assert.equal(await countClockEvents(), 0);
  });

  await testContext.test('the ID number and the name, from every table', async () => {
    await runErasureOn('2036-12-31');
    assert.equal((await admin.get(employeePath)).name, '上官云');

    await runErasureOn('2037-01-01');
    await backend.runJob('delete-old-notifications');

    assert.equal((await admin.get(employeePath)).idNumber, null);
    assert.deepEqual(await listTablesContaining(backend, '上官云'), []);
  });

  await testContext.test('but no amount', async () => {
    const { payeeName, amount } = await admin.get(`/payments/${run.lines[0].id}`);

    assert.deepEqual([payeeName, amount], ['Closed account', run.lines[0].transferAmount]);
  });
});

test('keeps an exit complete when its certificate is erased', async () => {
  const { admin, worker, employeePath } = await createLeaver();
  const exitPath = `${employeePath}/exit`;
  await admin.put(`${exitPath}/settlement`, (await admin.get(exitPath)).settlement.inputs);
  await payMonth(backend, admin, '2026-01');
  const { id: certificateId } = await admin.post(`${exitPath}/certificate`);
  await admin.post(`/documents/${certificateId}/send`);
  assert.equal((await admin.get(exitPath)).stage, 'complete');
  await closeAccount(backend, worker);

  await runErasureOn('2028-02-02');

  assert.equal((await admin.get(exitPath)).stage, 'complete');
});

test("erases an inspector's position", async () => {
  const admin = await backend.createCompany();
  const inspector = await backend.inviteUser(admin, { role: 'hr' });
  const task = await createGigTask(backend, admin);
  await inspector.post(`/gig-tasks/${task.id}/inspections`, { result: 'pass', lat: 31.98765, lng: 121.5 });
  assert.deepEqual(await listTablesContaining(backend, '31.98765'), ['gig_inspections']);

  await closeAccount(backend, inspector);

  assert.deepEqual(await listTablesContaining(backend, '31.98765'), []);
});

test('pays a gig worker who closed their account', async () => {
  const { admin, member, task } = await createUnpaidGigWorker('Liu Yang');
  await closeAccount(backend, member);

  await payTask(admin, task);

  const { items } = await admin.get('/dev/transfers');
  assert.equal(items.find(({ account }) => account === member.session.phone).amount, '300.00');
});

test('refuses an unpaid gig worker who has no payout account', async () => {
  const { member } = await createUnpaidGigWorker('Liu Yang');
  await member.post('/consents', { kind: 'payout_account' });
  await member.delete('/consents/payout_account');

  await assert.rejects(closeAccount(backend, member), /closure_payout_account_required/);
});

test("erases a paid gig worker's name and photos when the periods have ended", async () => {
  const { admin, member, task } = await createUnpaidGigWorker('诸葛青');
  await payTask(admin, task);
  await closeAccount(backend, member);
  const photoId = await backend.runAsUser(admin, ({ db }) => db.queryValue(sql`SELECT id FROM files`));
  assert.equal(await isFileStored(backend, admin, photoId), true);

  await runErasureOn('2037-01-01');

  assert.deepEqual(await listTablesContaining(backend, '诸葛青'), []);
  assert.equal(await isFileStored(backend, admin, photoId), false);
});

test('erases nothing of an employee who was rehired', async () => {
  const { admin, worker, employeePath } = await createClosedLeaver();
  await admin.post(`${employeePath}/rehire`, { hireDate: '2026-02-09' });

  await runErasureOn('2026-03-04');

  assert.equal((await admin.get(employeePath)).phone, worker.session.phone);
});

test('erases nothing of an employee who has a new account', async () => {
  const { admin, worker, employeePath } = await createLeaver();
  await closeAccount(backend, worker);
  await backend.inviteUser(admin, { role: 'employee', employeeId: worker.employeeId });
  await backend.setTime('2026-02-02T08:00:00+08:00');
  await admin.post(`${employeePath}/exit/close`);

  await runErasureOn('2040-01-01');

  assert.equal((await admin.get(employeePath)).name, '王喆');
});

test('lets HR delete a mistaken employee who has an export and a closed account', async () => {
  const admin = await backend.createCompany();
  const worker = await backend.createWorker(admin);
  const employeeId = worker.employee.id;
  await admin.post('/evidence-exports', { employeeId, from: '2026-01-01', to: '2026-01-07' });
  await closeAccount(backend, worker);

  await admin.delete(`/employees/${employeeId}`);

  await assert.rejects(admin.get(`/employees/${employeeId}`), /404/);
});

test('rejects a change of an approved amount during erasure', async () => {
  const admin = await createEmployer(backend);
  await backend.createEmployee(admin);
  await approveMonth(backend, admin, '2026-01');

  const update = backend.runAsUser(admin, async ({ db }) => {
    await enableErasure(db);
    await db.executeStatement(sql`UPDATE pay_lines SET si_employer = si_employer + 1`);
  });

  await assert.rejects(update, /immutable/);
});
