import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { read, utils } from '@e965/xlsx';
import { buildResidentId, generatePhone } from '@lingban/dev/testing/fictionalData';
import {
  createAcceptedTask,
  createGigTask,
  createPoolMember,
  drawProofPhoto,
  savePayeeProfile,
  submitWork,
  takeTask,
} from '@lingban/dev/testing/gigBuilders';
import { createPaymentDriver } from '@lingban/dev/testing/paymentBuilders';
import { createMonthEndDraft, createSimpleRates } from '@lingban/dev/testing/payrollBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';

const backend = await startTestBackend();
const { createPayingCompany, listTransfers } = createPaymentDriver(backend);
const INVOICE_NO = '26312000000012345678';

async function createCompanyWithMember() {
  const admin = await createPayingCompany();
  const member = await createPoolMember(backend, admin);
  return { admin, member, acceptTask: fields => createAcceptedTask(backend, admin, [member], fields) };
}

function requestDisbursement(admin, task) {
  return admin.sendRequest('post', `/gig-tasks/${task.id}/disburse`, { channel: 'alipay' });
}

async function payTask(admin, task) {
  assert.equal((await requestDisbursement(admin, task)).status, 200);
  await backend.runPendingJobs();
  return task;
}

function requestSettlement(admin, task, fields) {
  return admin.sendRequest('post', `/gig-tasks/${task.id}/settle`, { invoiceNo: INVOICE_NO, ...fields });
}

async function listReceivedAmounts(alipayAccount) {
  const transfers = await listTransfers({ alipayAccount });
  return transfers.map(transfer => transfer.amount).sort();
}

async function readExportRows(admin, path) {
  const workbook = read(await admin.downloadFile(path));
  return utils.sheet_to_json(workbook.Sheets[workbook.SheetNames[0]]);
}

describe('withholding', () => {
  test('two fees of 20,000 that are disbursed concurrently withhold 7,600 in total', async () => {
    const { admin, member, acceptTask } = await createCompanyWithMember();
    const tasks = [await acceptTask({ fee: 20_000 }), await acceptTask({ fee: 20_000 })];

    await Promise.all([...tasks, ...tasks].map(task => requestDisbursement(admin, task)));
    await backend.runPendingJobs();

    assert.deepEqual(await listReceivedAmounts(member.session.phone), ['15600.00', '16800.00']);
  });

  test('a fee that is accepted but unpaid does not raise the tax of another', async () => {
    const { admin, member, acceptTask } = await createCompanyWithMember();
    await acceptTask({ fee: 30_000 });

    await payTask(admin, await acceptTask({ fee: 3000 }));

    assert.deepEqual(await listReceivedAmounts(member.session.phone), ['2560.00']);
  });

  test('a fee is taxed in the month of its payment, not of its acceptance', async () => {
    const { admin, member, acceptTask } = await createCompanyWithMember();
    await payTask(admin, await acceptTask({ fee: 3000 }));
    const task = await acceptTask({ fee: 3000 });

    await backend.setTime('2026-04-01T00:01:00+08:00');
    await payTask(admin, task);

    assert.deepEqual(await listReceivedAmounts(member.session.phone), ['2560.00', '2560.00']);
  });

  test('fees that are recorded as paid elsewhere share the monthly total', async () => {
    const { admin, member, acceptTask } = await createCompanyWithMember();
    const tasks = [await acceptTask({ fee: 20_000 }), await acceptTask({ fee: 20_000 })];

    for (const task of tasks) {
      await admin.post(`/payment-batches/${task.id}/external-payments`, { note: 'Cash' });
    }

    const { items } = await member.get('/service-fees');
    assert.deepEqual(
      items.map(fee => fee.tax),
      ['4400.00', '3200.00'],
    );
  });

  test('a refused transfer keeps its amount, and is paid once at its retry', async () => {
    const { admin, member, acceptTask } = await createCompanyWithMember();
    const accountPath = `/dev/payment-accounts/${member.session.phone}`;
    await admin.put(accountPath, { behavior: 'refuse' });
    const refusedTask = await payTask(admin, await acceptTask({ fee: 1000 }));
    await admin.put(accountPath, { behavior: 'succeed' });
    await payTask(admin, await acceptTask({ fee: 500 }));

    await payTask(admin, refusedTask);

    assert.deepEqual(await listReceivedAmounts(member.session.phone), ['400.00', '960.00']);
  });

  test('a refused transfer that is retried in a later month stays in the month that was filed', async () => {
    const { admin, member, acceptTask } = await createCompanyWithMember();
    const accountPath = `/dev/payment-accounts/${member.session.phone}`;
    await admin.put(accountPath, { behavior: 'refuse' });
    const task = await payTask(admin, await acceptTask({ fee: 1000 }));
    await admin.put(accountPath, { behavior: 'succeed' });

    await backend.setTime('2026-04-01T00:01:00+08:00');
    await payTask(admin, task);

    const [{ month, tax, status }] = (await admin.get('/service-fees')).items;
    assert.deepEqual([month, tax, status], ['2026-03', '40.00', 'paid']);
  });

  test('two users with one ID number share the monthly total', async () => {
    const { admin, member } = await createCompanyWithMember();
    const users = [member, await createPoolMember(backend, admin)];
    await Promise.all(users.map(user => savePayeeProfile(user, { idNumber: buildResidentId(7) })));

    const task = await createAcceptedTask(backend, admin, users, { fee: 800 });

    assert.equal(task.feeTotals.tax, '160.00');
  });

  test('a fee that failed for lack of an account is taxed at its retry', async () => {
    const { admin, member, acceptTask } = await createCompanyWithMember();
    await savePayeeProfile(member, { alipayAccount: '' });
    await payTask(admin, await acceptTask({ fee: 800 }));
    const {
      items: [failedFee],
    } = await admin.get('/service-fees', { isPayable: true });
    await savePayeeProfile(member);
    await payTask(admin, await acceptTask({ fee: 800 }));

    await admin.post(`/service-fees/${failedFee.id}/retry`);
    await backend.runPendingJobs();

    assert.deepEqual(await listReceivedAmounts(member.session.phone), ['640.00', '800.00']);
  });

  test("the exports list each fee, and each person's monthly total with the ID number", async () => {
    const { admin, member, acceptTask } = await createCompanyWithMember();
    await savePayeeProfile(member, { idNumber: buildResidentId(7) });
    await payTask(admin, await acceptTask({ fee: 1000 }));
    await payTask(admin, await acceptTask({ fee: 2000 }));

    const feeRows = await readExportRows(admin, '/service-fees/export?month=2026-03');
    const taxRows = await readExportRows(admin, '/service-fees/export?month=2026-03&kind=withholding');

    assert.deepEqual(
      feeRows.map(row => [row.Net, row.Status]),
      [
        [960, 'Paid'],
        [1600, 'Paid'],
      ],
    );
    assert.deepEqual(
      taxRows.map(row => [row['ID number'], row.Gross, row['Tax withheld']]),
      [[buildResidentId(7), 3000, 440]],
    );
  });
});

describe('people with an employee record', () => {
  async function createCompanyWithEmployee(fields) {
    const admin = await createPayingCompany();
    const alipayAccount = generatePhone();
    return { admin, alipayAccount, worker: await backend.createWorker(admin, { alipayAccount, ...fields }) };
  }

  test("an employee's fee enters payroll once, and is not transferred", async () => {
    const { admin, worker, alipayAccount } = await createCompanyWithEmployee();
    await createSimpleRates(admin);
    const task = await createGigTask(backend, admin, { fee: 3000 });
    await submitWork(worker, await takeTask(worker, task));

    await Promise.all([task, task].map(({ id }) => admin.post(`/gig-tasks/${id}/accept`)));
    await payTask(admin, task);

    const { lines } = await createMonthEndDraft(backend, admin, '2026-03');
    assert.equal(lines[0].gross, '13000.00');
    assert.deepEqual(await listReceivedAmounts(alipayAccount), []);
  });

  test('a fee that is passed to payroll does not hold up settlement', async () => {
    const { admin, worker } = await createCompanyWithEmployee();

    const response = await requestSettlement(admin, await createAcceptedTask(backend, admin, [worker]));

    assert.equal(response.body.status, 'settled');
  });

  test('a pool member who is hired is paid through payroll before their account is linked', async () => {
    const { admin, member, acceptTask } = await createCompanyWithMember();
    const idNumber = buildResidentId(7);
    await savePayeeProfile(member, { idNumber });
    await backend.createEmployee(admin, { phone: member.session.phone, idNumber });

    const { feeTotals } = await acceptTask();

    assert.equal(feeTotals.payrollAmount, '300.00');
  });

  test('a dispatched worker, whom payroll excludes, is paid as an individual', async () => {
    const { admin, worker, alipayAccount } = await createCompanyWithEmployee({ workerType: 'dispatched' });

    await payTask(admin, await createAcceptedTask(backend, admin, [worker], { fee: 3000 }));

    assert.deepEqual(await listReceivedAmounts(alipayAccount), ['2560.00']);
  });

  test('someone who has left is paid to the account that they entered last', async () => {
    const { admin, worker } = await createCompanyWithEmployee();
    await admin.post(`/employees/${worker.employee.id}/exit`, {
      exitDate: '2026-02-27',
      exitReason: 'resignation',
    });
    await worker.post('/pool-membership');
    const task = await createAcceptedTask(backend, admin, [worker], { fee: 3000 });
    await savePayeeProfile(worker);

    await payTask(admin, task);

    assert.deepEqual(await listReceivedAmounts(worker.session.phone), ['2560.00']);
  });
});

describe('a subcontract', () => {
  async function namePartner(admin, task) {
    const alipayAccount = generatePhone();
    const partner = await admin.post('/partners', {
      name: `Vendor ${alipayAccount}`,
      kind: 'vendor',
      alipayAccount,
    });
    const response = await admin.sendRequest('patch', `/gig-tasks/${task.id}`, { partnerId: partner.id });
    return { alipayAccount, response };
  }

  test('is neither paid nor settled before its partner is named', async () => {
    const { admin, acceptTask } = await createCompanyWithMember();
    const task = await acceptTask({ mode: 'subcontract' });

    assert.equal((await requestDisbursement(admin, task)).body.code, 'gig_partner_required');
    assert.equal((await requestSettlement(admin, task)).body.code, 'gig_partner_required');
  });

  test('pays the partner that was named last in full, and its workers nothing', async () => {
    const { admin, member, acceptTask } = await createCompanyWithMember();
    const task = await acceptTask({ mode: 'subcontract', fee: 30_000 });
    await namePartner(admin, task);
    const { alipayAccount } = await namePartner(admin, task);

    await payTask(admin, task);

    assert.deepEqual(await listReceivedAmounts(alipayAccount), ['30000.00']);
    assert.deepEqual(await listReceivedAmounts(member.session.phone), []);
  });

  test('keeps its partner once it is paid', async () => {
    const { admin, acceptTask } = await createCompanyWithMember();
    const task = await acceptTask({ mode: 'subcontract' });
    await namePartner(admin, task);
    await payTask(admin, task);

    const { response } = await namePartner(admin, task);

    assert.equal(response.body.code, 'partner_fee_attempted');
  });
});

describe('settling', () => {
  test('needs acceptance, then the invoice number, then paid fees', async () => {
    const { admin, member } = await createCompanyWithMember();
    const task = await createGigTask(backend, admin);
    await submitWork(member, await takeTask(member, task));
    const withoutNumber = { invoiceNo: undefined };

    assert.equal((await requestSettlement(admin, task, withoutNumber)).body.code, 'gig_task_not_accepted');
    await admin.post(`/gig-tasks/${task.id}/accept`);
    assert.equal((await requestSettlement(admin, task, withoutNumber)).body.code, 'invoice_number_required');
    assert.equal((await requestSettlement(admin, task)).body.code, 'gig_fees_unpaid');
    await admin.post(`/payment-batches/${task.id}/external-payments`, { note: 'Cash' });
    const { status, invoiceNo } = (await requestSettlement(admin, task)).body;
    assert.deepEqual([status, invoiceNo], ['settled', INVOICE_NO]);
  });

  test('the dashboard follows a task from review through payment to its invoice', async () => {
    const { admin, member } = await createCompanyWithMember();
    const task = await createGigTask(backend, admin);
    const listTaskKinds = async () => (await admin.get('/dashboard')).widgets.tasks.map(group => group.kind);

    await submitWork(member, await takeTask(member, task));
    assert.deepEqual(await listTaskKinds(), ['gig_reviews']);
    await admin.post(`/gig-tasks/${task.id}/accept`);
    assert.deepEqual(await listTaskKinds(), ['unpaid_fees']);
    await payTask(admin, task);
    assert.deepEqual(await listTaskKinds(), ['missing_invoices']);
    await requestSettlement(admin, task);
    assert.deepEqual(await listTaskKinds(), []);
  });

  test('the register lists a task whose workers were accepted and paid singly', async () => {
    const { admin, member } = await createCompanyWithMember();
    const task = await createGigTask(backend, admin);
    const assignment = await submitWork(member, await takeTask(member, task));
    await admin.post(`/gig-assignments/${assignment.id}/accept`);
    await payTask(admin, task);

    const { items } = await admin.get('/gig-tasks', { needsInvoice: true });

    assert.equal(items[0].id, task.id);
  });

  test('the register lists only paid tasks without an invoice', async () => {
    const { admin, acceptTask } = await createCompanyWithMember();
    await acceptTask({ title: 'Unpaid' });
    await payTask(admin, await acceptTask({ title: 'Paid' }));

    const { items } = await admin.get('/gig-tasks', { needsInvoice: true });

    assert.deepEqual(
      items.map(task => [task.title, task.invoiceableAmount]),
      [['Paid', '300.00']],
    );
  });
});

describe('an invoice for two paid tasks of 1,000 each', () => {
  async function createPaidTasks() {
    const { admin, acceptTask } = await createCompanyWithMember();
    const createPaidTask = async () => payTask(admin, await acceptTask({ fee: 1000 }));
    return { admin, tasks: [await createPaidTask(), await createPaidTask()] };
  }

  for (const [amount, expectedStatuses] of [
    ['2000.00', [200, 200]],
    ['1999.99', [200, 409]],
    [undefined, [200, 409]],
  ]) {
    test(`with the amount ${amount}, concurrent settlements return ${expectedStatuses}`, async () => {
      const { admin, tasks } = await createPaidTasks();

      const responses = await Promise.all(tasks.map(task => requestSettlement(admin, task, { amount })));

      assert.deepEqual(responses.map(response => response.status).sort(), expectedStatuses);
    });
  }

  test('is recognized however its number is typed', async () => {
    const { admin, tasks } = await createPaidTasks();
    await requestSettlement(admin, tasks[0], { invoiceNo: '00123456', invoiceCode: '031002200111' });

    const response = await requestSettlement(admin, tasks[1], { invoiceNo: '００１２-３４ ５６' });

    assert.equal(response.body.code, 'invoice_amount_exceeded');
  });

  test('cannot be given a larger amount at its second use', async () => {
    const { admin, tasks } = await createPaidTasks();
    await requestSettlement(admin, tasks[0], { amount: 1000 });

    assert.equal(
      (await requestSettlement(admin, tasks[1], { amount: 2000 })).body.code,
      'invoice_amount_differs',
    );
  });

  test('cannot be corrected to less than is used', async () => {
    const { admin, tasks } = await createPaidTasks();
    const { invoiceId } = (await requestSettlement(admin, tasks[0])).body;

    const response = await admin.sendRequest('patch', `/invoices/${invoiceId}`, { amount: 999 });

    assert.equal(response.body.code, 'invoice_amount_exceeded');
  });

  test('has an attachment that another HR user can read', async () => {
    const { admin, tasks } = await createPaidTasks();
    const hr = await backend.inviteUser(admin, { role: 'hr' });
    const { url: attachmentUrl } = await admin.uploadFile('invoice.png', drawProofPhoto());

    await requestSettlement(admin, tasks[0], { attachmentUrl });

    const { items } = await hr.get('/invoices');
    assert.deepEqual(await hr.downloadFile(items[0].attachmentUrl), drawProofPhoto());
  });

  test('is exported with its number as text', async () => {
    const { admin, tasks } = await createPaidTasks();
    await requestSettlement(admin, tasks[0], {
      invoiceType: 'special',
      issuer: 'Vendor',
      amount: 1060,
      vatAmount: 60,
    });

    assert.deepEqual(await readExportRows(admin, '/invoices/export'), [
      {
        'Invoice number': INVOICE_NO,
        Type: 'Special VAT invoice',
        Issuer: 'Vendor',
        'Total with VAT': 1060,
        VAT: 60,
        'Amount used': 1000,
        Tasks: 'Stocktake',
      },
    ]);
  });
});
