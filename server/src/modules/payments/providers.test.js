import assert from 'node:assert/strict';
import { createPrivateKey, randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { ALIPAY_MERCHANT, WECHAT_MERCHANT } from '@lingban/dev/fakes/paymentProviders/credentials';
import { createPaymentDriver } from '@lingban/dev/testing/paymentBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql from 'sql-template-tag';
import { createPaymentChannels } from '../../adapters/paymentChannels.js';

const backend = await startTestBackend();
const { urls, ledger, setFaults, runDuringOutage } = backend.paymentProviders;
const { createPayingCompany, createPayment, disbursePayment } = createPaymentDriver(backend);

// Alipay's SDK repeats a request after a dropped connection, so those faults are listed twice.
const SEND_OUTCOMES = [
  { faults: ['process_later'], expectedOutcome: 'processing' },
  { faults: ['refuse'], expectedOutcome: 'refused' },
  { faults: ['refuse_credentials'], expectedOutcome: 'refused' },
  { faults: ['drop_response', 'drop_response'], expectedOutcome: 'unknown' },
  { faults: ['drop_request', 'refuse'], expectedOutcome: 'unknown' },
  { faults: ['server_error'], expectedOutcome: 'unknown' },
  { faults: ['bad_gateway'], expectedOutcome: 'unknown' },
  { faults: ['bad_signature'], expectedOutcome: 'unknown' },
  { faults: ['other_transfer'], expectedOutcome: 'unknown' },
];

for (const { provider, merchant, method } of [
  { provider: 'alipay', merchant: ALIPAY_MERCHANT, method: 'bank_card' },
  { provider: 'wechat', merchant: WECHAT_MERCHANT, method: 'wechat' },
]) {
  const client = await backend.dependencies.paymentChannels[provider].createClient(merchant);

  describe(`${provider} adapter`, () => {
    function buildTransfer() {
      const transferNumber = randomUUID().replaceAll('-', '');
      return {
        transferNumber,
        method,
        account: transferNumber,
        payeeName: '王喆',
        amount: '0.10',
        title: '3月工资',
      };
    }

    for (const { faults, expectedOutcome } of SEND_OUTCOMES) {
      test(`a send that meets ${faults.join(', ')} is ${expectedOutcome}`, async t => {
        setFaults(faults);
        t.after(() => setFaults([]));

        assert.equal((await client.sendTransfer(buildTransfer())).outcome, expectedOutcome);
      });
    }

    test('a send that times out is unknown', async () => {
      const transfer = buildTransfer();
      await ledger.setBehavior(transfer.account, 'timeout');
      const channels = createPaymentChannels({ urls, timeoutMs: 100 });
      const shortTimeoutClient = await channels[provider].createClient(merchant);

      assert.equal((await shortTimeoutClient.sendTransfer(transfer)).outcome, 'unknown');
    });

    test('a refused connection is unreachable', async () => {
      assert.equal(
        (await runDuringOutage(() => client.sendTransfer(buildTransfer()))).outcome,
        'unreachable',
      );
    });

    test('a query for an unused number is not_found', async () => {
      assert.equal((await client.queryTransfer(buildTransfer())).outcome, 'not_found');
    });

    for (const [state, expectedOutcome] of Object.entries({ paid: 'succeeded', failed: 'failed' })) {
      test(`a query for a ${state} transfer is ${expectedOutcome}`, async () => {
        const transfer = buildTransfer();
        await ledger.createTransfer({ ...transfer, number: transfer.transferNumber, state });

        assert.equal((await client.queryTransfer(transfer)).outcome, expectedOutcome);
      });
    }
  });
}

describe('merchant accounts', () => {
  function saveAlipay(admin, fields) {
    return admin.sendRequest('put', '/merchant-accounts/alipay', { ...ALIPAY_MERCHANT, ...fields });
  }

  async function connectAlipay(admin, fields) {
    await saveAlipay(admin, fields);
    await backend.runPendingJobs();
    return (await admin.get('/merchant-accounts')).items[0];
  }

  async function uploadPrivateKey(admin) {
    const content = Buffer.from(`\uFEFF${ALIPAY_MERCHANT.privateKey.replaceAll('\n', '\r\n')}`);
    const { body } = await admin
      .sendRequest('post', '/merchant-accounts/credential-tokens')
      .attach('file', content, 'key.txt');
    return body;
  }

  const PASTED_KEYS = {
    'without line breaks': ALIPAY_MERCHANT.privateKey.replaceAll('\n', ' '),
    'without BEGIN and END lines': ALIPAY_MERCHANT.privateKey.replace(/-----.+-----|\n/g, ''),
    'in PKCS#1': createPrivateKey(ALIPAY_MERCHANT.privateKey).export({ type: 'pkcs1', format: 'pem' }),
    'in PKCS#1 without BEGIN and END lines': createPrivateKey(ALIPAY_MERCHANT.privateKey)
      .export({ type: 'pkcs1', format: 'der' })
      .toString('base64'),
  };
  for (const [description, privateKey] of Object.entries(PASTED_KEYS)) {
    test(`connects with a key pasted ${description}`, async () => {
      const account = await connectAlipay(await backend.createCompany(), { privateKey });

      assert.equal(account.connectionStatus, 'connected');
    });
  }

  test('keeps isBankCardEnabled when an update omits it', async () => {
    const admin = await backend.createCompany();
    await connectAlipay(admin, { isBankCardEnabled: true });

    const account = await connectAlipay(admin, { isBankCardEnabled: undefined });

    assert.equal(account.settings.isBankCardEnabled, true);
  });

  test('connects with an uploaded key, and stores no file', async () => {
    const admin = await backend.createCompany();

    const account = await connectAlipay(admin, { privateKey: await uploadPrivateKey(admin) });

    assert.equal(account.connectionStatus, 'connected');
    assert.deepEqual(await backend.runAsUser(admin, ({ db }) => db.queryRows(sql`SELECT id FROM files`)), []);
  });

  test("refuses another company's uploaded key", async () => {
    const privateKey = await uploadPrivateKey(await backend.createCompany());

    const { body } = await saveAlipay(await backend.createCompany(), { privateKey });

    assert.equal(body.code, 'credential_not_private_key');
  });

  const MISPLACED_CREDENTIALS = [
    { field: 'privateKey', source: 'appCertificate', expectedCode: 'credential_not_private_key' },
    { field: 'rootCertificate', source: 'privateKey', expectedCode: 'credential_not_certificate' },
    { field: 'appCertificate', source: 'alipayCertificate', expectedCode: 'credential_key_mismatch' },
    {
      field: 'alipayCertificate',
      source: 'appCertificate',
      expectedCode: 'credential_not_alipay_certificate',
    },
    {
      field: 'alipayCertificate',
      source: 'rootCertificate',
      expectedCode: 'credential_not_alipay_certificate',
    },
  ];
  for (const { field, source, expectedCode } of MISPLACED_CREDENTIALS) {
    test(`refuses ${source} as ${field}`, async () => {
      const { body } = await saveAlipay(await backend.createCompany(), { [field]: ALIPAY_MERCHANT[source] });

      assert.equal(body.code, expectedCode);
    });
  }

  test('a failed connection test gives the reason and leaves the channel disabled', async () => {
    const admin = await backend.createCompany();

    const account = await connectAlipay(admin, { appId: '2021000000000002' });

    assert.match(account.connectionReason, /rejected the company's key/);
    await assert.rejects(disbursePayment(admin, await createPayment(admin)), {
      code: 'alipay_channel_unavailable',
    });
  });

  test('blank secrets keep the stored ones', async () => {
    const admin = await createPayingCompany();

    const account = await connectAlipay(admin, {
      isBankCardEnabled: false,
      privateKey: '',
      appCertificate: undefined,
    });

    assert.deepEqual([account.connectionStatus, account.settings.isBankCardEnabled], ['connected', false]);
  });

  test('no secret is returned, audited or stored as plain text', async () => {
    const admin = await createPayingCompany();

    const exposedData = [
      await admin.get('/merchant-accounts'),
      await backend.runAsUser(admin, ({ db }) =>
        db.queryRows(sql`SELECT * FROM merchant_accounts, audit_entries`),
      ),
    ];

    assert.doesNotMatch(JSON.stringify(exposedData), new RegExp(`PRIVATE KEY|${WECHAT_MERCHANT.appSecret}`));
  });

  test('the merchant cannot be replaced or removed while a transfer has no result', async () => {
    const admin = await createPayingCompany();
    setFaults(['server_error']);
    await disbursePayment(admin, await createPayment(admin));

    const replacement = await saveAlipay(admin, { appId: '2021000000000002' });
    const removal = await admin.sendRequest('delete', '/merchant-accounts/alipay');

    assert.deepEqual([replacement.status, removal.status], [409, 409]);
  });
});
