import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read, utils } from '@e965/xlsx';
import { createPaymentDriver } from '@lingban/dev/testing/paymentBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { cancelBatch } from './payments.service.js';

const backend = await startTestBackend();
const { createPayingCompany, createPayment, disbursePayment, requestRetry, retryFailedPayment } =
  createPaymentDriver(backend);

async function createBankFile({ layout, ...employeeFields } = {}) {
  const admin = await backend.createCompany();
  const first = await createPayment(admin, { name: 'A', bankName: '建设银行上海分行', ...employeeFields });
  const { batchId } = first;
  const second = await createPayment(admin, { name: 'B', bankName: '招商银行', batchId, amount: '100.00' });
  await disbursePayment(admin, first, 'bank');
  const bankFile = await admin.post('/bank-files', { batchId, layout });
  return { admin, first, second, batchId, path: `/bank-files/${bankFile.id}`, reference: bankFile.reference };
}

async function downloadRows(admin, path) {
  const { Sheets, SheetNames } = read(await admin.downloadFile(`${path}/export`));
  return utils.sheet_to_json(Sheets[SheetNames[0]], { header: 1, defval: '' });
}

async function importResults({ admin, path }, rows, { dryRun = false } = {}) {
  const content = ['收款账号,交易金额,处理结果,失败原因', ...rows].join('\r\n');
  const { url } = await admin.uploadFile('结果.csv', Buffer.from(content));
  return admin.sendRequest('post', `${path}/result-imports`, { fileUrl: url, dryRun });
}

test('exports a 19-digit account and a name that starts with = as unchanged text', async () => {
  const { admin, path, reference } = await createBankFile({
    name: '=1+1',
    bankAccount: '6217001234567890123',
  });

  const rows = await downloadRows(admin, path);

  assert.deepEqual(rows.slice(0, 2), [
    ['序号', '账号', '户名', '金额', '开户行', '备注'],
    [1, '6217001234567890123', '=1+1', 8152.5, '建设银行上海分行', `${reference} 3月工资`],
  ]);
});

test("China Construction Bank's layout flags the accounts at other banks", async () => {
  const { admin, path } = await createBankFile({ layout: 'ccb' });

  const rows = await downloadRows(admin, path);

  assert.deepEqual(
    rows.map(row => row[4]),
    ['跨行标识', '0', '1'],
  );
});

test("China Merchants Bank's layout has its own columns", async () => {
  const { admin, path } = await createBankFile({ layout: 'cmb' });

  const [headers] = await downloadRows(admin, path);

  assert.deepEqual(headers, ['账号', '户名', '金额', '开户行', '开户地', '汇款备注']);
});

test('a new file omits the lines that wait for a result', async () => {
  const { admin, path, second, batchId } = await createBankFile();
  await admin.post(`${path}/results`, { status: 'failed', paymentIds: [second.id] });
  await requestRetry(admin, second);

  const { lineCount, totalAmount } = await admin.post('/bank-files', { batchId });

  assert.deepEqual([lineCount, totalAmount], [1, '100.00']);
});

test('a payment enters no file while its online transfer may still arrive', async () => {
  const admin = await createPayingCompany();
  const payment = await createPayment(admin);
  await backend.paymentProviders.runDuringOutage(() => disbursePayment(admin, payment));
  await retryFailedPayment(admin, payment, 'bank_file');

  const { body } = await admin.sendRequest('post', '/bank-files', { batchId: payment.batchId });

  assert.equal(body.code, 'bank_file_empty');
});

test('a refused online transfer can move to a file', async () => {
  const admin = await createPayingCompany();
  const payment = await createPayment(admin);
  await admin.put(`/dev/payment-accounts/${payment.alipayAccount}`, { behavior: 'refuse' });
  await disbursePayment(admin, payment);

  await retryFailedPayment(admin, payment, 'bank_file');

  assert.equal((await admin.post('/bank-files', { batchId: payment.batchId })).lineCount, 1);
});

test('payments that are in no file yet can be withdrawn', async () => {
  const admin = await backend.createCompany();
  const payment = await createPayment(admin);
  await disbursePayment(admin, payment, 'bank');

  const summary = await admin.post(`/payment-batches/${payment.batchId}/withdraw-unexported`);

  assert.deepEqual([summary.status, summary.payableCount], ['unpaid', 1]);
});

test('a batch with a file cannot be cancelled', async () => {
  const { admin, batchId } = await createBankFile();

  await assert.rejects(
    backend.runAsUser(admin, context => cancelBatch(context, batchId)),
    { code: 'payment_batch_attempted' },
  );
});

test('a file with a result cannot be exported again', async () => {
  const { admin, path, first } = await createBankFile();
  await admin.post(`${path}/results`, { status: 'sent', paymentIds: [first.id] });

  assert.equal((await admin.sendRequest('get', `${path}/export`)).body.code, 'bank_file_has_results');
});

test('confirming every line by hand makes the batch paid', async () => {
  const { admin, path, batchId } = await createBankFile();

  await admin.post(`${path}/results`, { status: 'sent' });

  assert.equal((await admin.get(`/payment-batches/${batchId}`)).status, 'paid');
});

test('a recorded return moves a paid line back to failed', async () => {
  const { admin, path, first } = await createBankFile();
  await admin.post(`${path}/results`, { status: 'sent' });

  await admin.post(`${path}/returns`, { paymentId: first.id });

  assert.equal((await admin.get(`/payments/${first.id}`)).reasonCode, 'bank_returned');
});

test('a preview reports the results and records none', async () => {
  const bankFile = await createBankFile();

  const { body } = await importResults(bankFile, [`${bankFile.first.bankAccount},8152.5,成功,`], {
    dryRun: true,
  });

  assert.deepEqual([body.sentCount, body.sentAmount, body.pendingCount], [1, '8152.50', 1]);
  assert.equal((await bankFile.admin.get(bankFile.path)).pendingCount, 2);
});

test("an import records each result, with the bank's reason", async () => {
  const bankFile = await createBankFile();
  const { admin, first, second } = bankFile;

  await importResults(bankFile, [
    `${first.bankAccount},"8,152.50",交易成功,`,
    `${second.bankAccount},100,失败,户名不符`,
  ]);

  assert.equal((await admin.get(`/payments/${first.id}`)).status, 'sent');
  assert.equal((await admin.get(`/payments/${second.id}`)).reason, 'The bank did not pay (户名不符).');
});

test('an import with an unmatched row names it and records nothing', async () => {
  const bankFile = await createBankFile();
  const { admin, first, second, path } = bankFile;

  const { body } = await importResults(bankFile, [
    `${first.bankAccount},8152.50,成功,`,
    `${second.bankAccount},99,成功,`,
  ]);

  assert.match(body.message, /Row 3, "收款账号": The bank file has no line/);
  assert.equal((await admin.get(path)).pendingCount, 2);
});
