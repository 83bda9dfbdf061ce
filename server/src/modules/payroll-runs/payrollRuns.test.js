import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  approvePendingRequests,
  clockShift,
  createAttendanceCompany,
  findLeaveType,
} from '@lingban/dev/testing/attendanceBuilders';
import {
  approveMonth,
  approveRun,
  createMonthEndDraft,
  createSimpleRates,
  listRunLines,
  setZeroOpeningBalances,
} from '@lingban/dev/testing/payrollBuilders';
import {
  createAttendanceRule,
  createShiftTemplate,
  createStandardRule,
  publishShifts,
} from '@lingban/dev/testing/schedulingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { listDates, toBusinessDate } from '@lingban/domain/dates';
import sql from 'sql-template-tag';
import { getAverageMonthlyWage } from './payrollRuns.service.js';

const backend = await startTestBackend({ now: '2026-01-01T08:00:00+08:00' });

async function createPayrollCompany(employeeFields) {
  const admin = await backend.createCompany();
  await createSimpleRates(admin);
  const { id: employeeId } = await backend.createEmployee(admin, employeeFields);
  return { admin, employeeId };
}

async function getRefusal(client, path, body) {
  const response = await client.sendRequest('post', path, body);
  return [response.status, response.body.code];
}

function getApprovalRefusal(admin, { id, revision }) {
  return getRefusal(admin, `/payroll-runs/${id}/approve`, { revision });
}

function listBlockerCodes(run) {
  return run.blockers.map(blocker => blocker.code);
}

function addPayItem(admin, employeeId, fields) {
  return admin.post('/pay-items', {
    employeeId,
    month: '2026-01',
    kind: 'bonus',
    name: 'Bonus',
    amount: '1000',
    ...fields,
  });
}

function setSalary(admin, employeeId, effectiveFrom, baseSalary) {
  return admin.post(`/employees/${employeeId}/pay-rates`, { effectiveFrom, baseSalary });
}

describe('drafts', () => {
  test('repeating the request keeps the run, its revision and its line IDs', async () => {
    const { admin } = await createPayrollCompany();
    const draft = await createMonthEndDraft(backend, admin, '2026-01');

    assert.deepEqual(await createMonthEndDraft(backend, admin, '2026-01'), draft);
  });

  test('lists dispatched staff as excluded instead of paying them', async () => {
    const { admin, employeeId } = await createPayrollCompany({ workerType: 'dispatched' });

    const draft = await createMonthEndDraft(backend, admin, '2026-01');

    const { items } = await admin.get(`/payroll-runs/${draft.id}/excluded-employees`);
    assert.deepEqual([draft.lineCount, draft.excludedCount, items[0].id], [0, 1, employeeId]);
  });

  test('gives a leaver no line in the month after their last day', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    await admin.post(`/employees/${employeeId}/exit`, { exitDate: '2026-01-20', exitReason: 'resignation' });
    await approveMonth(backend, admin, '2026-01');

    assert.deepEqual((await createMonthEndDraft(backend, admin, '2026-02')).lines, []);
  });

  test('deleting a draft frees its month', async () => {
    const { admin } = await createPayrollCompany();
    const draft = await createMonthEndDraft(backend, admin, '2026-01');

    await admin.delete(`/payroll-runs/${draft.id}`);

    assert.notEqual((await createMonthEndDraft(backend, admin, '2026-01')).id, draft.id);
  });

  test('flags a changed payout account until a run has been approved with it', async () => {
    const { admin, employeeId } = await createPayrollCompany({ alipayAccount: 'old@example.com' });
    await admin.patch(`/employees/${employeeId}`, { alipayAccount: 'new@example.com' });

    assert.equal((await approveMonth(backend, admin, '2026-01')).flagCounts.account_changed, 1);
    assert.deepEqual((await createMonthEndDraft(backend, admin, '2026-02')).flagCounts, {});
  });
});

describe('attendance', () => {
  async function createMarchCompany(createRule, employeeFields) {
    const company = await createAttendanceCompany(backend, createRule, {
      hireDate: '2026-03-30',
      ...employeeFields,
    });
    await createSimpleRates(company.admin);
    await backend.setTime('2026-04-01T12:00:00+08:00');
    return company;
  }

  async function getMarchGross(admin) {
    const [line] = await listRunLines(admin, await admin.post('/payroll-runs', { month: '2026-03' }));
    return line.gross;
  }

  test('an absent day blocks approval until HR docks it', async () => {
    const { admin, worker } = await createMarchCompany(createStandardRule);
    await clockShift(backend, worker, '2026-03-30', '09:00', '18:00');
    const draft = await admin.post('/payroll-runs', { month: '2026-03' });
    assert.deepEqual(listBlockerCodes(draft), ['undecided_days']);
    assert.deepEqual(await getApprovalRefusal(admin, draft), [409, 'payroll_run_blocked']);

    await admin.post('/attendance-days/decisions', {
      decision: 'dock',
      from: '2026-03-01',
      to: '2026-03-31',
    });

    assert.equal(await getMarchGross(admin), '459.77');
  });

  test('pays a daily rate for each shift, and overtime once it is approved', async () => {
    const { admin, worker } = await createMarchCompany(createStandardRule, {
      payBasis: 'daily',
      baseSalary: '200',
    });
    await clockShift(backend, worker, '2026-03-30', '09:00', '18:00');
    await clockShift(backend, worker, '2026-03-31', '09:00', '20:00');
    assert.deepEqual(listBlockerCodes(await admin.post('/payroll-runs', { month: '2026-03' })), [
      'pending_requests',
    ]);

    await approvePendingRequests(admin);

    assert.equal(await getMarchGross(admin), '475.00');
  });

  test('pays the excess of a comprehensive period as overtime', async () => {
    const createRule = admin =>
      createAttendanceRule(admin, { system: 'comprehensive', periodMonths: 1, dailyHours: 8 });
    const { admin, worker } = await createMarchCompany(createRule, { payBasis: 'hourly', baseSalary: '30' });
    for (const date of listDates('2026-03-30', '2026-03-31')) {
      await clockShift(backend, worker, date, '08:00', '18:00');
    }

    assert.equal(await getMarchGross(admin), '660.00');
  });

  test('docks a rostered shift by scheduled minutes, and an unpublished day by 21.75', async () => {
    const { admin, employeeId } = await createAttendanceCompany(backend, createAttendanceRule, {
      hireDate: '2026-03-01',
    });
    const { id: templateId } = await createShiftTemplate(admin);
    const { id: leaveTypeId } = await findLeaveType(admin, 'Personal leave');
    for (const date of ['2026-03-02', '2026-03-09']) {
      await admin.post('/leave-requests', { employeeId, leaveTypeId, fromDate: date, toDate: date });
    }
    await publishShifts(
      admin,
      listDates('2026-03-09', '2026-03-27').map(date => ({ employeeId, date, templateId })),
    );
    await backend.setTime('2026-03-10T08:00:00+08:00');

    // 10,000 / 20 scheduled days, and 10,000 / 21.75.
    assert.equal(await getMarchGross(admin), '9040.23');
  });

  test('docks unpaid leave that was still to come at approval in the next run', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    const { id: leaveTypeId } = await findLeaveType(admin, 'Personal leave');
    await admin.post('/leave-requests', {
      employeeId,
      leaveTypeId,
      fromDate: '2026-01-29',
      toDate: '2026-01-29',
    });
    const january = await approveRun(admin, await admin.post('/payroll-runs', { month: '2026-01' }));

    const february = await createMonthEndDraft(backend, admin, '2026-02');

    assert.deepEqual([january.grossTotal, february.grossTotal], ['10000.00', '9540.23']);
  });
});

describe('tax across runs', () => {
  test('an opening balance applies to its own tax year only', async () => {
    const { admin, employeeId } = await createPayrollCompany({ baseSalary: '20000' });
    await admin.post('/opening-balances', {
      employeeId,
      taxYear: 2026,
      monthCount: 9,
      gross: '180000',
      contributions: '31500',
      tax: '7830',
    });

    assert.equal((await approveMonth(backend, admin, '2026-10')).taxTotal, '1150.00');
    assert.equal((await approveMonth(backend, admin, '2027-01')).taxTotal, '345.00');
  });

  test("taxes December's work paid on 10 January as the first month of the new year", async () => {
    const { admin } = await createPayrollCompany({ hireDate: '2026-11-01', baseSalary: '40000' });
    await approveMonth(backend, admin, '2026-11');

    const december = await approveMonth(backend, admin, '2026-12', { payDate: '2027-01-10' });

    assert.deepEqual([december.taxMonth, december.lines[0].ytdTaxable], ['2027-01', '28000.00']);
  });

  test('two months paid in one tax month share one 5,000 deduction', async () => {
    const { admin } = await createPayrollCompany();
    await approveMonth(backend, admin, '2026-01', { payDate: '2026-02-05' });

    assert.equal((await approveMonth(backend, admin, '2026-02')).lines[0].ytdTaxable, '11500.00');
  });

  test('a backdated special deduction catches up in the next run', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    await approveMonth(backend, admin, '2026-01');
    await admin.post('/tax-deductions', {
      employeeId,
      category: 'rent',
      monthlyAmount: '1500',
      fromMonth: '2026-01',
    });

    assert.equal((await approveMonth(backend, admin, '2026-02')).taxTotal, '7.50');
  });

  test("exempts severance up to 12 times the city's pension ceiling by default", async () => {
    const { admin, employeeId } = await createPayrollCompany();
    await addPayItem(admin, employeeId, { kind: 'severance', amount: '610000' });

    assert.equal((await approveMonth(backend, admin, '2026-01')).taxTotal, '397.50');
  });
});

describe('back pay', () => {
  test('labels a backdated raise, and leaves the approved month unchanged', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    const january = await approveMonth(backend, admin, '2026-01');
    await setSalary(admin, employeeId, '2026-01-01', '11000');

    const february = await approveMonth(backend, admin, '2026-02');

    const { items } = await admin.get(`/pay-lines/${february.lines[0].id}`);
    assert.equal(items.find(item => item.label === 'Back pay for Jan 2026: Base pay').amount, '1000.00');
    assert.equal((await listRunLines(admin, january))[0].gross, '10000.00');
  });

  test('pays the difference to someone who has left', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    await admin.post(`/employees/${employeeId}/exit`, { exitDate: '2026-01-31', exitReason: 'resignation' });
    await approveMonth(backend, admin, '2026-01');
    await addPayItem(admin, employeeId);

    assert.equal((await approveMonth(backend, admin, '2026-02')).grossTotal, '1000.00');
  });

  test('recalculates a month that was approved before it started', async () => {
    const { admin, employeeId } = await createPayrollCompany({ hireDate: '2026-02-01' });
    await approveRun(admin, await admin.post('/payroll-runs', { month: '2026-02' }));
    await addPayItem(admin, employeeId, { isRecurring: true });

    assert.equal((await approveMonth(backend, admin, '2026-03')).grossTotal, '12000.00');
  });

  test('charges a backdated contribution floor in the next run', async () => {
    const { admin } = await createPayrollCompany();
    await approveMonth(backend, admin, '2026-01');
    await approveMonth(backend, admin, '2026-02');
    await createSimpleRates(admin, { baseMin: '11000' });

    assert.equal((await approveMonth(backend, admin, '2026-03')).siEmployeeTotal, '1365.00');
  });

  test('blocks a later import until its opening balance is set, and pays it no back pay', async () => {
    const { admin } = await createPayrollCompany();
    await approveMonth(backend, admin, '2026-01');
    await approveMonth(backend, admin, '2026-02');
    const { id } = await backend.createEmployee(admin, { hireDate: '2024-05-01' });
    await setSalary(admin, id, '2025-06-01', '12000');

    const draft = await createMonthEndDraft(backend, admin, '2026-03');

    assert.deepEqual(listBlockerCodes(draft), ['missing_opening_balance']);
    assert.equal(
      (await approveRun(admin, await setZeroOpeningBalances(admin, draft))).grossTotal,
      '22000.00',
    );
  });

  test('pays from the month that an opening balance names as still owed', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    await createMonthEndDraft(backend, admin, '2026-03');
    await admin.post('/opening-balances', { employeeId, taxYear: 2026, owedFromMonth: '2026-02' });

    assert.equal((await approveMonth(backend, admin, '2026-03')).grossTotal, '20000.00');
  });

  test('the regular run pays what an off-cycle run left', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    const offCycle = await approveMonth(backend, admin, '2026-01', {
      kind: 'off_cycle',
      employeeIds: [employeeId],
      throughDate: '2026-01-15',
    });

    const regular = await approveMonth(backend, admin, '2026-01');

    assert.deepEqual([offCycle.netTotal, regular.netTotal], ['3307.47', '4845.03']);
  });

  test("an off-cycle run through a leaver's last day pays the unpaid previous month, once", async () => {
    const { admin, employeeId } = await createPayrollCompany();
    await approveMonth(backend, admin, '2026-01');
    await admin.post(`/employees/${employeeId}/exit`, { exitDate: '2026-03-02', exitReason: 'resignation' });

    const finalRun = await approveMonth(backend, admin, '2026-03', {
      kind: 'off_cycle',
      employeeIds: [employeeId],
      throughDate: '2026-03-02',
    });

    const february = await admin.post('/payroll-runs', { month: '2026-02' });
    assert.deepEqual([finalRun.grossTotal, february.lineCount], ['10459.77', 0]);
  });

  test('a recalculation of the month keeps its contribution override', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    const { lines } = await createMonthEndDraft(backend, admin, '2026-01');
    const override = {
      siEmployee: '0',
      siEmployer: '0',
      hfEmployee: '700',
      hfEmployer: '700',
      reason: 'Paid elsewhere',
    };
    const january = await approveRun(
      admin,
      await admin.put(`/pay-lines/${lines[0].id}/contribution-override`, override),
    );
    await addPayItem(admin, employeeId);

    const february = await approveMonth(backend, admin, '2026-02');

    assert.deepEqual([january.siEmployeeTotal, february.siEmployeeTotal], ['0.00', '1050.00']);
  });

  test('counts a pay item of a month without a run as omitted, however old it is', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    await addPayItem(admin, employeeId);
    await admin.post('/opening-balances', { employeeId, taxYear: 2026 });
    await addPayItem(admin, employeeId, { month: '2026-02' });
    await approveMonth(backend, admin, '2026-02');

    assert.equal((await createMonthEndDraft(backend, admin, '2026-09')).omittedItemCount, 1);
  });

  test('a draft names the last month that has a run, which a voided run is not', async () => {
    const { admin } = await createPayrollCompany();
    await approveMonth(backend, admin, '2026-01');
    const february = await approveMonth(backend, admin, '2026-02');
    await admin.post(`/payroll-runs/${february.id}/void`, { reason: 'Mistake' });

    assert.equal((await createMonthEndDraft(backend, admin, '2026-03')).previousRunMonth, '2026-01');
  });
});

describe('approval', () => {
  test('a city without rates blocks it, until rates are added under any spelling', async () => {
    const { admin } = await createPayrollCompany({ taxCity: '北京市' });
    const draft = await createMonthEndDraft(backend, admin, '2026-01');
    assert.equal(draft.blockers[0].message, 'There are no contribution rates for Beijing.');

    await createSimpleRates(admin, { city: 'beijing', effectiveFrom: '2026-07-01' });

    assert.equal((await approveMonth(backend, admin, '2026-01')).status, 'approved');
  });

  test('a confirmed negative net transfers nothing, and the run is paid', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    await addPayItem(admin, employeeId, { kind: 'deduction', amount: '10000' });
    const draft = await createMonthEndDraft(backend, admin, '2026-01');
    assert.deepEqual(listBlockerCodes(draft), ['negative_net']);

    const run = await approveRun(
      admin,
      await admin.post(`/payroll-runs/${draft.id}/confirm-negative-nets`, { revision: draft.revision }),
    );

    assert.deepEqual([run.status, (await listRunLines(admin, run))[0].payStatus], ['paid', 'sent']);
    assert.equal((await createMonthEndDraft(backend, admin, '2026-02')).lines[0].carriedIn, '-1750.00');
  });

  test('refuses a stale revision', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    const draft = await createMonthEndDraft(backend, admin, '2026-01');
    await addPayItem(admin, employeeId);
    await admin.post(`/payroll-runs/${draft.id}/recalculate`);

    assert.deepEqual(await getApprovalRefusal(admin, draft), [409, 'payroll_run_changed']);
  });

  test('refuses changed inputs, and stores the new figures for review', async () => {
    const { admin, employeeId } = await createPayrollCompany();
    const draft = await createMonthEndDraft(backend, admin, '2026-01');
    await addPayItem(admin, employeeId);

    assert.deepEqual(await getApprovalRefusal(admin, draft), [409, 'payroll_run_changed']);
    assert.equal(
      (await approveRun(admin, await admin.get(`/payroll-runs/${draft.id}`))).grossTotal,
      '11000.00',
    );
  });

  test('refuses a run while a draft has an earlier tax month', async () => {
    const { admin } = await createPayrollCompany();
    await createMonthEndDraft(backend, admin, '2026-01');

    const february = await createMonthEndDraft(backend, admin, '2026-02');

    assert.deepEqual(await getApprovalRefusal(admin, february), [409, 'payroll_earlier_draft']);
  });

  test('refuses a run whose tax month precedes an approved one', async () => {
    const { admin } = await createPayrollCompany();
    await approveMonth(backend, admin, '2026-01', { payDate: '2026-03-05' });

    const february = await createMonthEndDraft(backend, admin, '2026-02');

    assert.deepEqual(await getApprovalRefusal(admin, february), [409, 'payroll_later_run_approved']);
  });

  test('a failure at line 40 of 50 leaves a draft, with no payslip or notification', async testContext => {
    const { admin } = await createPayrollCompany();
    const worker = await backend.createWorker(admin);
    for (let index = 2; index < 50; index += 1) {
      await backend.createEmployee(admin, { departmentId: worker.employee.departmentId });
    }
    const draft = await createMonthEndDraft(backend, admin, '2026-01');
    const { pool } = backend.dependencies;
    await pool.query(
      `CREATE UNIQUE INDEX failing_line ON payments ((true)) WHERE id IN ('${draft.lines[38].id}', '${draft.lines[39].id}')`,
    );
    testContext.after(() => pool.query('DROP INDEX failing_line'));

    await assert.rejects(approveRun(admin, draft), /duplicate_record/);

    assert.equal((await admin.get(`/payroll-runs/${draft.id}`)).status, 'draft');
    assert.deepEqual(
      [(await worker.get('/payslips')).items, (await worker.get('/notifications')).items],
      [[], []],
    );
  });

  test('the API and the database both lock an approved run', async () => {
    const { admin } = await createPayrollCompany();
    const run = await approveMonth(backend, admin, '2026-01');

    assert.deepEqual(await getRefusal(admin, `/payroll-runs/${run.id}/recalculate`), [
      409,
      'payroll_run_locked',
    ]);
    assert.deepEqual(await getRefusal(admin, '/payroll-runs', { month: '2026-01' }), [
      409,
      'payroll_month_approved',
    ]);
    for (const statement of [
      sql`UPDATE pay_lines SET si_employer = 1`,
      sql`DELETE FROM pay_lines`,
      sql`UPDATE payroll_runs SET state = 'draft'`,
      sql`DELETE FROM payroll_runs`,
    ]) {
      await assert.rejects(
        backend.runAsUser(admin, ({ db }) => db.executeStatement(statement)),
        /immutable/,
      );
    }
  });
});

describe('voiding and disbursement', () => {
  test("a voided run's back pay returns in its replacement", async () => {
    const { admin, employeeId } = await createPayrollCompany();
    await approveMonth(backend, admin, '2026-01');
    await addPayItem(admin, employeeId);
    const february = await approveMonth(backend, admin, '2026-02');

    await admin.post(`/payroll-runs/${february.id}/void`, { reason: 'Wrong pay date' });

    assert.equal((await approveMonth(backend, admin, '2026-02')).netTotal, february.netTotal);
  });

  test('refuses to void a run that is not the latest', async () => {
    const { admin } = await createPayrollCompany();
    const january = await approveMonth(backend, admin, '2026-01');
    await approveMonth(backend, admin, '2026-02');

    assert.deepEqual(await getRefusal(admin, `/payroll-runs/${january.id}/void`, { reason: 'Mistake' }), [
      409,
      'payroll_run_not_latest',
    ]);
  });

  test('refuses to void a run whose bank file was exported', async () => {
    const { admin } = await createPayrollCompany({
      bankAccount: '6217001234567890123',
      bankName: '中国建设银行',
    });
    const run = await approveMonth(backend, admin, '2026-01');
    await admin.post(`/payroll-runs/${run.id}/disburse`, { channel: 'bank_file' });
    await admin.post('/bank-files', { batchId: run.id });

    assert.deepEqual(await getRefusal(admin, `/payroll-runs/${run.id}/void`, { reason: 'Mistake' }), [
      409,
      'payment_batch_attempted',
    ]);
  });

  test('refuses to disburse a draft', async () => {
    const { admin } = await createPayrollCompany();
    const draft = await createMonthEndDraft(backend, admin, '2026-01');

    assert.deepEqual(await getRefusal(admin, `/payroll-runs/${draft.id}/disburse`, { channel: 'bank' }), [
      409,
      'payroll_run_is_draft',
    ]);
  });
});

describe('a December run that is unpaid on 4 January', () => {
  async function createDecemberRun() {
    const { admin } = await createPayrollCompany({ hireDate: '2026-12-01' });
    const run = await approveMonth(backend, admin, '2026-12');
    await backend.setTime('2027-01-04T10:00:00+08:00');
    return { admin, run, externalPath: `/payment-batches/${run.id}/external-payments` };
  }

  test('cannot be disbursed', async () => {
    const { admin, run } = await createDecemberRun();

    assert.deepEqual(await getRefusal(admin, `/payroll-runs/${run.id}/disburse`, { channel: 'bank' }), [
      409,
      'payroll_tax_year_changed',
    ]);
  });

  test('cannot be recorded as paid elsewhere today', async () => {
    const { admin, externalPath } = await createDecemberRun();

    assert.deepEqual(await getRefusal(admin, externalPath, { note: 'Cash' }), [
      409,
      'payroll_tax_year_changed',
    ]);
  });

  test('cannot be recorded as paid elsewhere tomorrow', async () => {
    const { admin, externalPath } = await createDecemberRun();

    assert.deepEqual(await getRefusal(admin, externalPath, { note: 'Cash', paidDate: '2027-01-05' }), [
      422,
      'payment_date_in_future',
    ]);
  });

  test('can be recorded as paid elsewhere on 31 December', async () => {
    const { admin, run, externalPath } = await createDecemberRun();

    await admin.post(externalPath, { note: 'Cash', paidDate: '2026-12-31' });

    assert.equal(toBusinessDate((await admin.get(`/payments/${run.lines[0].id}`)).paidAt), '2026-12-31');
  });
});

test('the average wage counts approved months as paid, and other whole months at the pay rate', async () => {
  const { admin, employeeId } = await createPayrollCompany({ hireDate: '2025-10-20' });
  await addPayItem(admin, employeeId, { amount: '3000' });
  await approveMonth(backend, admin, '2026-01');

  const wages = await backend.runAsUser(admin, context =>
    getAverageMonthlyWage(context, employeeId, '2026-02-10'),
  );

  assert.deepEqual([wages.averageMonthlyWage, wages.lastMonthWage], ['11000.00', '13000.00']);
});

test("a payment's title is in the company's language, whatever the approver's", async () => {
  const { admin } = await createPayrollCompany();
  await admin.patch('/company', { language: 'zh' });

  const run = await approveMonth(backend, admin, '2026-01');

  assert.equal((await admin.get(`/payment-batches/${run.id}`)).title, '2026年1月工资');
});
