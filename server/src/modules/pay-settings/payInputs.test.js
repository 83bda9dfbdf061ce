import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildResidentId } from '@lingban/dev/testing/fictionalData';
import { approveMonth, createSimpleRates } from '@lingban/dev/testing/payrollBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { CITY_PRESETS } from '@lingban/domain/contributions/presets';
import {
  createSourcedPayItems,
  deleteSourcedPayItems,
  getPayItemStatuses,
} from '../pay-items/payItems.service.js';

const backend = await startTestBackend({ now: '2026-01-05T08:00:00+08:00' });

async function createPayrollCompany(employeeFields) {
  const admin = await backend.createCompany();
  await createSimpleRates(admin);
  const { id: employeeId } = await backend.createEmployee(admin, employeeFields);
  return { admin, employeeId };
}

describe('contribution rates', () => {
  test('accepts every preset', async () => {
    const admin = await backend.createCompany();
    for (const preset of CITY_PRESETS) {
      await admin.post('/contribution-rates', preset);
    }

    const { items } = await admin.get('/contribution-rates');

    assert.deepEqual(items.map(rates => rates.siRate).sort(), [
      '0.102',
      '0.102',
      '0.102',
      '0.104',
      '0.105',
      '0.105',
      '0.105',
    ]);
  });

  test('refuses a percentage in place of a rate', async () => {
    await assert.rejects(
      createSimpleRates(await backend.createCompany(), { siRate: '10.5' }),
      /422.*"siRate"/,
    );
  });

  test('a declared base applies until it is deleted', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    const base = await admin.post('/contribution-bases', {
      employeeId,
      fromMonth: '2026-01',
      siBase: '8000',
    });
    assert.equal((await approveMonth(backend, admin, '2026-01')).siEmployeeTotal, '840.00');

    await admin.delete(`/contribution-bases/${base.id}`);

    assert.equal((await approveMonth(backend, admin, '2026-02')).siEmployeeTotal, '1260.00');
  });
});

test('refuses a second elder care deduction for the same months', async () => {
  const { admin, employeeId } = await createPayrollCompany();
  const deduction = { employeeId, category: 'elder_care', monthlyAmount: '3000', fromMonth: '2026-01' };
  await admin.post('/tax-deductions', deduction);

  await assert.rejects(admin.post('/tax-deductions', deduction), /tax_deduction_overlaps/);
});

describe('pay items', () => {
  const ALLOWANCE = { month: '2026-01', kind: 'allowance', name: 'Meals', amount: '500', isRecurring: true };
  const GIG_FEE = {
    kind: 'gig_fee',
    name: 'Stocktake',
    amount: '300.00',
    sourceReference: 'gig_assignment:1',
  };

  async function getGigFeeStatus(admin) {
    const statuses = await backend.runAsUser(admin, context =>
      getPayItemStatuses(context, [GIG_FEE.sourceReference]),
    );
    return statuses.get(GIG_FEE.sourceReference);
  }

  function addGigFee(admin, employeeId) {
    return backend.runAsUser(admin, context => createSourcedPayItems(context, [{ ...GIG_FEE, employeeId }]));
  }

  test('refuses an item for someone whom a partner pays', async () => {
    const { admin, employeeId } = await createPayrollCompany({ workerType: 'outsourced' });

    await assert.rejects(
      admin.post('/pay-items', { ...ALLOWANCE, employeeId }),
      /pay_item_employee_excluded/,
    );
  });

  test('an approved recurring item can be ended, but not changed or deleted', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    const payItem = await admin.post('/pay-items', { ...ALLOWANCE, employeeId });
    const path = `/pay-items/${payItem.id}`;
    await approveMonth(backend, admin, '2026-01');

    await assert.rejects(admin.put(path, { ...payItem, amount: '600' }), /pay_item_approved/);
    await assert.rejects(admin.delete(path), /pay_item_approved/);
    await admin.put(path, { ...payItem, toMonth: '2026-01' });
    assert.deepEqual((await admin.get('/pay-items', { month: '2026-02' })).items, []);
  });

  test('adds one item per source reference', async () => {
    const { admin, employeeId } = await createPayrollCompany();

    await Promise.all([addGigFee(admin, employeeId), addGigFee(admin, employeeId)]);

    assert.equal((await admin.get('/pay-items')).items.length, 1);
  });

  test("an item's status follows its run and its payment", async () => {
    const { admin, employeeId } = await createPayrollCompany({ alipayAccount: 'gig@example.com' });
    await admin.post('/dev/payment-credentials');
    await backend.runPendingJobs();
    await addGigFee(admin, employeeId);
    assert.equal(await getGigFeeStatus(admin), 'pending');

    const run = await approveMonth(backend, admin, '2026-01');
    assert.equal(await getGigFeeStatus(admin), 'approved');

    await admin.post(`/payroll-runs/${run.id}/disburse`, { channel: 'alipay' });
    await backend.runPendingJobs();
    assert.equal(await getGigFeeStatus(admin), 'paid');
  });

  test('its source can delete a pending item, and HR cannot', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    await addGigFee(admin, employeeId);
    const [payItem] = (await admin.get('/pay-items')).items;
    await assert.rejects(admin.delete(`/pay-items/${payItem.id}`), /pay_item_has_source/);

    await backend.runAsUser(admin, context => deleteSourcedPayItems(context, [GIG_FEE.sourceReference]));

    assert.equal(await getGigFeeStatus(admin), undefined);
  });
});

describe('opening balance import', () => {
  async function importRows(admin, rows, dryRun = false) {
    const content = ['姓名,证件号码,已发月数,累计收入,累计社保公积金,累计已缴个税', ...rows].join('\n');
    const { url } = await admin.uploadFile('balances.csv', Buffer.from(content));
    return admin.post('/opening-balance-imports', { fileUrl: url, taxYear: 2026, dryRun });
  }

  async function listBalances(admin, employeeId) {
    return (await admin.get(`/employees/${employeeId}/pay-settings`)).openingBalances;
  }

  test('tells namesakes apart by ID number, and replaces a balance when repeated', async () => {
    const { admin, employeeId } = await createPayrollCompany({ idNumber: buildResidentId(1) });
    await backend.createEmployee(admin, { idNumber: buildResidentId(2) });
    const rows = [`王喆,${buildResidentId(1)},9,"¥180,000.00",31500,7830`];
    await importRows(admin, rows);

    const { createdCount, updatedCount } = await importRows(admin, rows);

    assert.deepEqual([createdCount, updatedCount], [0, 1]);
    assert.deepEqual(
      (await listBalances(admin, employeeId)).map(balance => balance.gross),
      ['180000.00'],
    );
  });

  test('a preview writes nothing', async () => {
    const { admin, employeeId } = await createPayrollCompany();

    assert.equal((await importRows(admin, ['王喆,,1,9000,900,90'], true)).createdCount, 1);
    assert.deepEqual(await listBalances(admin, employeeId), []);
  });

  test('names the row and column of each error, and writes no row', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    await backend.createEmployee(admin, { name: '李娜' });

    const { errors } = await importRows(admin, ['王喆,,1,9000,900,90', '无名,,1,1,0,0', '李娜,,13,1,0,0']);

    assert.deepEqual(
      errors.map(({ rowNumber, columnName }) => `${rowNumber} ${columnName}`),
      ['3 姓名', '4 已发月数'],
    );
    assert.deepEqual(await listBalances(admin, employeeId), []);
  });
});
