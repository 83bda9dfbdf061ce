import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { startApi } from '@lingban/dev/startApi';
import { createBackendDriver } from '@lingban/dev/testing/backendDriver';
import { buildResidentId } from '@lingban/dev/testing/fictionalData';
import { createPaymentDriver, linkWechat } from '@lingban/dev/testing/paymentBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql from 'sql-template-tag';
import { claimDueAttempts } from './attempts.queries.js';
import { applyAttemptAction, recordSend } from './attemptTransitions.js';
import { cancelBatch, createPayments } from './payments.service.js';

const backend = await startTestBackend();
// A job that one test leaves would consume the next test's provider faults.
afterEach(backend.runPendingJobs);
const { ledger, setFaults, deliverDelayedTransfers, runDuringOutage } = backend.paymentProviders;
const {
  createPayingCompany,
  generateAccounts,
  createPaymentTo,
  createPayment,
  requestDisbursement,
  requestRetry,
  disbursePayment,
  retryFailedPayment,
  reconcilePayment,
  listTransfers,
} = createPaymentDriver(backend);

async function createCompanyWithPayment({ behavior = 'succeed', ...fields } = {}) {
  const admin = await createPayingCompany();
  const payment = await createPayment(admin, fields);
  await ledger.setBehavior(payment.alipayAccount ?? payment.bankAccount, behavior);
  return { admin, payment };
}

function listAttemptStates(admin, payment) {
  return backend.runAsUser(admin, ({ db }) =>
    db.queryValue(
      sql`SELECT array_agg(state ORDER BY state) FROM payment_attempts WHERE payment_id = ${payment.id}`,
    ),
  );
}

function recordExternalPayment(admin, { batchId }) {
  return admin.sendRequest('post', `/payment-batches/${batchId}/external-payments`, { note: 'Cash' });
}

describe('disbursement', () => {
  test('pays the Alipay account and gives a receipt', async () => {
    const { admin, payment } = await createCompanyWithPayment();

    const { status, receipt } = await disbursePayment(admin, payment);

    assert.equal(status, 'sent');
    assert.equal(receipt.account, `****${payment.alipayAccount.slice(-4)}`);
    assert.deepEqual(await listTransfers(payment), [{ account: payment.alipayAccount, amount: '8152.50' }]);
  });

  test('the request creates the attempt and calls no provider', async () => {
    const { admin, payment } = await createCompanyWithPayment();

    const summary = await requestDisbursement(admin, payment);

    assert.equal(summary.status, 'disbursing');
    assert.deepEqual(await listAttemptStates(admin, payment), ['open']);
    assert.deepEqual(await listTransfers(payment), []);
  });

  test('pays the bank card of a payee without an Alipay account', async () => {
    const { admin, payment } = await createCompanyWithPayment({ alipayAccount: null });

    await disbursePayment(admin, payment);

    assert.deepEqual(await listTransfers(payment), [{ account: payment.bankAccount, amount: '8152.50' }]);
  });

  test('a payee without an account fails, and the others are paid', async () => {
    const { admin, payment } = await createCompanyWithPayment();
    const otherPayment = await createPayment(admin, {
      batchId: payment.batchId,
      alipayAccount: null,
      bankAccount: null,
    });

    const { reason } = await disbursePayment(admin, otherPayment);

    const { status, sentCount, failedCount } = await admin.get(`/payment-batches/${payment.batchId}`);
    assert.equal(reason, 'No Alipay account is on file.');
    assert.deepEqual({ status, sentCount, failedCount }, { status: 'failed', sentCount: 1, failedCount: 1 });
  });

  test("pays a partner's bank account", async () => {
    const admin = await createPayingCompany();
    const accounts = generateAccounts();
    const partner = await admin.post('/partners', {
      name: '安捷劳务',
      kind: 'vendor',
      bankName: '招商银行',
      ...accounts,
    });

    await disbursePayment(admin, await createPaymentTo(admin, { partnerId: partner.id }), 'bank');

    assert.deepEqual(await listTransfers(accounts), [{ account: accounts.bankAccount, amount: '8152.50' }]);
  });

  test('refuses a channel without credentials', async () => {
    const admin = await backend.createCompany();

    await assert.rejects(requestDisbursement(admin, await createPayment(admin)), {
      code: 'alipay_channel_unavailable',
    });
  });

  test('offers only the bank file without credentials, and gives the reason', async () => {
    const admin = await backend.createCompany();
    const { batchId } = await createPayment(admin);

    const { items } = await admin.get(`/payment-batches/${batchId}/channels`);

    assert.deepEqual(
      items.filter(item => item.isAvailable).map(item => item.channel),
      ['bank_file'],
    );
    assert.match(items[0].reason, /Alipay is not connected/);
  });

  test("a channel's preview totals only the payees that it can pay", async () => {
    const { admin, payment } = await createCompanyWithPayment();
    await createPayment(admin, { batchId: payment.batchId, alipayAccount: null, bankAccount: null });

    const { items } = await admin.get(`/payment-batches/${payment.batchId}/channels`);

    assert.deepEqual([items[0].amount, items[0].payeeCount, items[0].blockedCount], ['8152.50', 1, 1]);
  });

  test('a record cannot have a second payment', async () => {
    const { admin, payment } = await createCompanyWithPayment();
    const batch = { batchId: payment.employeeId, title: 'Other batch', payments: [payment] };

    await assert.rejects(
      backend.runAsUser(admin, context => createPayments(context, batch)),
      { constraint: 'payments_pkey' },
    );
  });

  test("a worker reads their own payment and not another's", async () => {
    const { admin, payment } = await createCompanyWithPayment();
    const worker = await backend.createWorker(admin);
    const ownPayment = await createPaymentTo(admin, { employeeId: worker.employee.id });

    assert.equal((await worker.get(`/payments/${ownPayment.id}`)).amount, '8152.50');
    assert.equal((await worker.sendRequest('get', `/payments/${payment.id}`)).status, 404);
  });
});

describe('retry', () => {
  test('a refused payment fails with the reason and its attempt stays open', async () => {
    const { admin, payment } = await createCompanyWithPayment({ behavior: 'refuse' });

    const { status, reasonCode } = await disbursePayment(admin, payment);

    assert.deepEqual([status, reasonCode], ['failed', 'payee_not_found']);
    assert.deepEqual(await listAttemptStates(admin, payment), ['open']);
  });

  test('reuses the transfer number for the same account', async () => {
    const { admin, payment } = await createCompanyWithPayment({ behavior: 'refuse' });
    await disbursePayment(admin, payment);
    await admin.put(`/dev/payment-accounts/${payment.alipayAccount}`, { behavior: 'succeed' });

    await retryFailedPayment(admin, payment);

    assert.deepEqual(await listAttemptStates(admin, payment), ['succeeded']);
  });

  test('pays a corrected account at once when every send was refused', async () => {
    const { admin, payment } = await createCompanyWithPayment({ behavior: 'refuse' });
    await disbursePayment(admin, payment);
    const { alipayAccount } = generateAccounts();
    await admin.patch(`/employees/${payment.employeeId}/payout-accounts`, { alipayAccount });

    await retryFailedPayment(admin, payment);

    assert.deepEqual(await listTransfers({ alipayAccount }), [{ account: alipayAccount, amount: '8152.50' }]);
    assert.deepEqual(await listAttemptStates(admin, payment), ['closed', 'succeeded']);
  });

  test('after an unreachable provider, another channel waits 10 minutes', async () => {
    const { admin, payment } = await createCompanyWithPayment();
    await runDuringOutage(() => disbursePayment(admin, payment));
    await retryFailedPayment(admin, payment, 'bank');

    const afterNineMinutes = await reconcilePayment(admin, payment, { afterMinutes: 9 });
    const afterTenMinutes = await reconcilePayment(admin, payment, { afterMinutes: 1 });

    assert.equal(afterNineMinutes.reasonCode, 'verifying_earlier_transfer');
    assert.equal(afterTenMinutes.receipt.method, 'bank_card');
  });

  test('one transfer when the provider pays and drops the response, and HR retries twice', async () => {
    const { admin, payment } = await createCompanyWithPayment({ behavior: 'drop_response' });
    await disbursePayment(admin, payment);

    await assert.rejects(requestRetry(admin, payment), { code: 'payment_not_failed' });
    await assert.rejects(requestRetry(admin, payment, 'bank'), { code: 'payment_not_failed' });

    assert.equal((await reconcilePayment(admin, payment)).status, 'sent');
    assert.equal((await listTransfers(payment)).length, 1);
  });

  test('a delayed send that arrives after a change of channel cancels the change', async () => {
    const { admin, payment } = await createCompanyWithPayment({ behavior: 'refuse' });
    setFaults(['delay_request']);
    await disbursePayment(admin, payment);
    await reconcilePayment(admin, payment);
    await retryFailedPayment(admin, payment, 'bank');

    await deliverDelayedTransfers();
    await reconcilePayment(admin, payment, { afterMinutes: 11 });

    assert.deepEqual(await listTransfers(payment), [{ account: payment.alipayAccount, amount: '8152.50' }]);
  });

  test('concurrent requests and jobs on two servers give one transfer', async t => {
    const secondApi = await startApi({ databaseUrl: backend.databaseUrl });
    t.after(secondApi.stop);
    secondApi.dependencies.clock.setTime(backend.dependencies.clock.getTime());
    const servers = [backend, createBackendDriver(secondApi)];
    const runOnServers = callback => Promise.allSettled([...servers, ...servers].map(callback));
    const { admin, payment } = await createCompanyWithPayment({ behavior: 'drop_response' });

    const requests = await runOnServers(server =>
      createPaymentDriver(server).requestDisbursement(admin, payment),
    );
    await runOnServers(server => server.runJob('reconcile-payments'));

    assert.equal(requests.filter(request => request.status === 'fulfilled').length, 1);
    assert.equal((await listTransfers(payment)).length, 1);
  });
});

describe('reconciliation', () => {
  async function claimAttempt(admin) {
    const [attempt] = await backend.runAsUser(admin, ({ db }) => claimDueAttempts(db, 1));
    return attempt;
  }

  test('sends an attempt whose process ended after recording the send', async () => {
    const { admin, payment } = await createCompanyWithPayment();
    await requestDisbursement(admin, payment);
    const attempt = await claimAttempt(admin);
    await backend.runAsUser(admin, context => recordSend(context, attempt));

    await reconcilePayment(admin, payment);

    assert.equal((await listTransfers(payment)).length, 1);
  });

  test('does not close an attempt that another process has sent since the query', async () => {
    const { admin, payment } = await createCompanyWithPayment();
    await requestDisbursement(admin, payment);
    const attempt = await claimAttempt(admin);
    await backend.runAsUser(admin, context => recordSend(context, attempt));

    await backend.runAsUser(admin, context =>
      applyAttemptAction(context, attempt, 'close', { outcome: 'not_found' }),
    );

    assert.deepEqual(await listAttemptStates(admin, payment), ['open']);
  });

  test("a bank's later return moves the payment back to failed", async () => {
    const { admin, payment } = await createCompanyWithPayment();
    await disbursePayment(admin, payment, 'bank');
    await ledger.changeTransferStates({ account: payment.bankAccount, from: 'paid', to: 'returned' });

    const { status, reasonCode } = await reconcilePayment(admin, payment, { afterMinutes: 2 * 24 * 60 });

    assert.deepEqual([status, reasonCode], ['failed', 'bank_returned']);
  });
});

describe('payment outside the app', () => {
  test('replaces a refused attempt', async () => {
    const { admin, payment } = await createCompanyWithPayment({ behavior: 'refuse' });
    await disbursePayment(admin, payment);

    const { body } = await recordExternalPayment(admin, payment);

    assert.equal(body.status, 'paid');
    assert.equal((await admin.get(`/payments/${payment.id}`)).receipt.reference, 'Cash');
  });

  test('is refused while an earlier send may still arrive', async () => {
    const { admin, payment } = await createCompanyWithPayment();
    await runDuringOutage(() => disbursePayment(admin, payment));

    const { body } = await recordExternalPayment(admin, payment);

    assert.equal(body.code, 'payment_unresolved');
  });

  test('is accepted once the provider has confirmed that the send did not arrive', async () => {
    const { admin, payment } = await createCompanyWithPayment();
    const beforeConfirmation = await runDuringOutage(() => disbursePayment(admin, payment));

    const afterConfirmation = await reconcilePayment(admin, payment, { afterMinutes: 10 });

    assert.deepEqual([beforeConfirmation.isUnresolved, afterConfirmation.isUnresolved], [true, false]);
    assert.equal((await recordExternalPayment(admin, payment)).body.status, 'paid');
  });

  test('prevents a later disbursement', async () => {
    const { admin, payment } = await createCompanyWithPayment();
    await recordExternalPayment(admin, payment);

    await assert.rejects(requestDisbursement(admin, payment), { code: 'payment_not_payable' });
  });
});

describe('cancellation', () => {
  test('deletes bank payments that are in no file yet', async () => {
    const { admin, payment } = await createCompanyWithPayment();
    await disbursePayment(admin, payment, 'bank_file');

    await backend.runAsUser(admin, context => cancelBatch(context, payment.batchId));

    assert.equal((await admin.get(`/payment-batches/${payment.batchId}`)).paymentCount, 0);
  });

  test('is refused after a transfer was attempted', async () => {
    const { admin, payment } = await createCompanyWithPayment({ behavior: 'refuse' });
    await disbursePayment(admin, payment);

    await assert.rejects(
      backend.runAsUser(admin, context => cancelBatch(context, payment.batchId)),
      {
        code: 'payment_batch_attempted',
      },
    );
  });
});

describe('WeChat', () => {
  async function createWechatPayment(options) {
    const admin = await createPayingCompany();
    const worker = await backend.createWorker(admin);
    const openId = await linkWechat(worker);
    return {
      admin,
      worker,
      openId,
      payment: await createPaymentTo(admin, { employeeId: worker.employee.id }, options),
    };
  }

  test('fails for a payee who has not linked WeChat', async () => {
    const { admin, payment } = await createCompanyWithPayment();

    assert.equal((await disbursePayment(admin, payment, 'wechat')).reasonCode, 'wechat_not_linked');
  });

  test('a link cannot be used for a second WeChat account', async () => {
    const { admin, worker, payment } = await createWechatPayment();
    const { url } = await worker.post('/wechat-link/requests');

    await fetch(`${url}/callback?code=code-first`);
    await fetch(`${url}/callback?code=code-second`);

    await disbursePayment(admin, payment, 'wechat');
    await admin.post('/dev/wechat-confirmations');
    assert.equal((await listTransfers({ openId: 'openid-first' })).length, 1);
  });

  test('an authorization that WeChat refuses links nothing', async () => {
    const admin = await createPayingCompany();
    const { url } = await admin.post('/wechat-link/requests');

    const response = await fetch(`${url}/callback?code=invalid`);

    assert.match(await response.text(), /微信授权没有成功/);
    assert.equal((await admin.get('/wechat-link')).isLinked, false);
  });

  test('the linking page keeps the chosen language after authorization', async () => {
    const admin = await createPayingCompany();
    const { url } = await admin.post('/wechat-link/requests');
    const page = await (await fetch(`${url}?lang=en`)).text();
    const authorizationUrl = page.match(/class="button" href="([^"]+)"/)[1].replaceAll('&amp;', '&');

    const response = await fetch(authorizationUrl);

    assert.match(await response.text(), /<html lang="en">.*class="alert success"/s);
  });

  test('a link expires after 15 minutes', async () => {
    const admin = await createPayingCompany();
    const { url, expiresAt } = await admin.post('/wechat-link/requests');

    await backend.setTime(expiresAt);

    assert.equal((await fetch(url)).status, 404);
  });

  test('sends the payee the confirmation page once, also after a dropped response', async () => {
    const { admin, worker, payment } = await createWechatPayment();
    setFaults(['drop_response']);
    await disbursePayment(admin, payment, 'wechat');

    await reconcilePayment(admin, payment);
    await reconcilePayment(admin, payment);

    const { confirmationUrl } = await worker.get(`/payments/${payment.id}`);
    const { items } = await admin.get('/dev/sms-messages', { phone: worker.employee.phone });
    assert.equal(items.filter(({ text }) => text.includes('/wechat/transfers/')).length, 1);
    assert.match(await (await fetch(confirmationUrl)).text(), /data-package-info="package-\d+"/);
  });

  test("the page's report of a confirmation does not mark the payment sent", async () => {
    const { admin, worker, payment } = await createWechatPayment();
    await disbursePayment(admin, payment, 'wechat');
    const { confirmationUrl } = await worker.get(`/payments/${payment.id}`);

    await fetch(confirmationUrl, { method: 'POST' });

    assert.equal((await reconcilePayment(admin, payment)).reasonCode, 'awaiting_payee');
  });

  test('is sent once the payee has accepted it', async () => {
    const { admin, openId, payment } = await createWechatPayment({ amount: '2019.99' });
    await disbursePayment(admin, payment, 'wechat');

    await admin.post('/dev/wechat-confirmations');

    assert.equal((await reconcilePayment(admin, payment)).status, 'sent');
    assert.deepEqual(await listTransfers({ openId }), [{ account: openId, amount: '2019.99' }]);
  });

  test('fails and closes the attempt when the payee does not accept it', async () => {
    const { admin, openId, payment } = await createWechatPayment();
    await disbursePayment(admin, payment, 'wechat');

    await ledger.changeTransferStates({ account: openId, from: 'processing', to: 'failed' });

    assert.equal((await reconcilePayment(admin, payment)).reasonCode, 'confirmation_expired');
    assert.deepEqual(await listAttemptStates(admin, payment), ['closed']);
  });

  test("counts another batch toward the payee's daily limit", async () => {
    const { admin, payment } = await createWechatPayment({ amount: '15000.00' });
    await disbursePayment(admin, payment, 'wechat');
    const secondPayment = await createPaymentTo(
      admin,
      { employeeId: payment.employeeId },
      { amount: '5000.01' },
    );

    const { reason } = await disbursePayment(admin, secondPayment, 'wechat');

    assert.equal(reason, 'Over the WeChat limit of ¥20,000.00 a person a day.');
  });
});

describe('payee profile', () => {
  async function createPayee() {
    const admin = await createPayingCompany();
    const leader = await backend.inviteUser(admin, { role: 'leader' });
    const accounts = generateAccounts();
    await leader.put('/payee-profile', { legalName: '马兰', idNumber: buildResidentId(1), ...accounts });
    return { admin, leader, accounts };
  }

  test('lets a user without an employee record be paid', async () => {
    const { admin, leader, accounts } = await createPayee();

    await disbursePayment(admin, await createPaymentTo(admin, { userId: leader.session.user.id }));

    assert.deepEqual(await listTransfers(accounts), [{ account: accounts.alipayAccount, amount: '8152.50' }]);
  });

  test('keeps omitted numbers, removes a blank one and masks the rest', async () => {
    const { leader, accounts } = await createPayee();

    const { idNumber, alipayAccount, bankAccount } = await leader.put('/payee-profile', {
      legalName: '马兰',
      bankAccount: '',
    });

    assert.deepEqual(
      [idNumber, alipayAccount, bankAccount],
      [`****${buildResidentId(1).slice(-4)}`, `****${accounts.alipayAccount.slice(-4)}`, null],
    );
  });

  test("keeps a passport holder's idType when an update omits it", async () => {
    const { leader } = await createPayee();
    await leader.put('/payee-profile', { legalName: 'Leon Liu', idType: 'passport', idNumber: 'E12345678' });

    const profile = await leader.put('/payee-profile', { legalName: 'Leon Liu', bankName: 'ICBC' });

    assert.equal(profile.idType, 'passport');
  });

  test("checks a new profile's idNumber as a resident ID when idType is omitted", async () => {
    const admin = await backend.createCompany();
    const fields = { legalName: '马兰', idNumber: 'E12345678' };

    const { body } = await admin.sendRequest('put', '/payee-profile', fields);

    assert.deepEqual(body.fields, { idNumber: 'This is not a valid resident ID number' });
  });

  test('needs an ID number the first time', async () => {
    const admin = await backend.createCompany();

    const { body } = await admin.sendRequest('put', '/payee-profile', { legalName: '马兰' });

    assert.deepEqual(body.fields, { idNumber: 'Enter the ID number.' });
  });
});
