import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { approvePendingRequests, clockShift } from '@lingban/dev/testing/attendanceBuilders';
import { uploadPaperContract } from '@lingban/dev/testing/documentBuilders';
import {
  approveMonth,
  approveRun,
  createMonthEndDraft,
  createSimpleRates,
} from '@lingban/dev/testing/payrollBuilders';
import {
  createAttendanceRule,
  createShiftTemplate,
  publishShifts,
} from '@lingban/dev/testing/schedulingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { listDates, toInstant } from '@lingban/domain/dates';
import { listComplianceAlerts } from './compliance.service.js';

const backend = await startTestBackend({ now: '2026-03-02T06:00:00+08:00' });
const PARTTIME = { workerType: 'parttime', payBasis: 'hourly', baseSalary: '30' };
let admin;

beforeEach(async () => {
  admin = await backend.createCompany();
});

async function listAlerts(kind) {
  return (await admin.get('/compliance-alerts', { kind })).items;
}

async function listDetails(kind) {
  return (await listAlerts(kind)).map(alert => alert.detail);
}

function setDate(date) {
  return backend.setTime(toInstant(date, '12:00'));
}

async function createRosteredWorker(employeeFields, ruleFields) {
  const rule = await createAttendanceRule(admin, ruleFields);
  return backend.createWorker(admin, {
    attendanceRuleId: rule.id,
    hireDate: '2026-03-01',
    ...employeeFields,
  });
}

/** Publishes a shift from 08:00 to `end` on each of `dates`. */
async function scheduleShifts({ employee }, dates, end) {
  const { id: templateId } = await createShiftTemplate(admin, {
    name: end,
    start: '08:00',
    end,
    breakMin: 0,
  });
  await publishShifts(
    admin,
    dates.map(date => ({ employeeId: employee.id, date, templateId })),
  );
}

async function clockShifts(worker, dates, end) {
  for (const date of dates) {
    await clockShift(backend, worker, date, '08:00', end);
  }
}

function recordPayment(run) {
  return admin.post(`/payment-batches/${run.id}/external-payments`, { note: 'Cash' });
}

describe('the list', () => {
  test('is empty for a new company', async () => {
    assert.deepEqual(await admin.get('/compliance-alerts'), { items: [], nextCursor: null, totalCount: 0 });
  });

  test('is empty for an employee with a contract and contribution rates', async () => {
    await createSimpleRates(admin);
    await uploadPaperContract(admin, (await backend.createEmployee(admin)).id);

    assert.deepEqual(await listAlerts(), []);
  });

  test('is refused to an employee', async () => {
    const worker = await backend.createWorker(admin);

    await worker.sendRequest('get', '/compliance-alerts').expect(403);
  });

  test('finds a person by pinyin', async () => {
    await backend.createEmployee(admin, { name: '王喆' });
    await backend.createEmployee(admin, { name: '李娜' });

    const { items } = await admin.get('/compliance-alerts', { kind: 'contract_unsigned', search: 'li na' });

    assert.deepEqual(
      items.map(alert => alert.employeeName),
      ['李娜'],
    );
  });

  test('continues from its cursor', async () => {
    await backend.createEmployee(admin);
    const firstPage = await admin.get('/compliance-alerts', { limit: 1 });

    const secondPage = await admin.get('/compliance-alerts', { cursor: firstPage.nextCursor });

    assert.deepEqual(
      secondPage.items.map(alert => alert.kind),
      ['contributions_missing'],
    );
  });

  test('gives the dashboard three alerts and the total count', async () => {
    await backend.createEmployee(admin);
    await backend.createEmployee(admin);

    const { items, totalCount } = (await admin.get('/dashboard')).widgets.compliance;

    assert.deepEqual([items.length, totalCount], [3, 4]);
  });
});

describe('contracts', () => {
  let employeeId;

  beforeEach(async () => {
    employeeId = (await backend.createEmployee(admin, { name: '王喆', hireDate: '2026-01-01' })).id;
  });

  test('contract_unsigned names the person, deadline, amount and fixing screen', async () => {
    const [{ employeeName, dueDate, amountAtRisk, action }] = await listAlerts('contract_unsigned');

    // February, and 1 of 31 days in March.
    assert.deepEqual([employeeName, dueDate, amountAtRisk], ['王喆', '2026-01-31', '10322.58']);
    assert.deepEqual([action.screen, action.params], ['EmployeeProfile', { employeeId, tab: 'documents' }]);
  });

  test('contract_unsigned returns when the contract is voided', async () => {
    const { id } = await uploadPaperContract(admin, employeeId);

    await admin.post(`/documents/${id}/void`, { reason: 'Wrong person' });

    assert.equal((await listAlerts('contract_unsigned')).length, 1);
  });

  test('contract_unsigned ignores the contract of an earlier employment', async () => {
    await uploadPaperContract(admin, employeeId);
    await admin.post(`/employees/${employeeId}/exit`, { exitDate: '2026-01-20', exitReason: 'resignation' });
    await admin.post(`/employees/${employeeId}/exit/close`);
    await admin.post(`/employees/${employeeId}/rehire`, { hireDate: '2026-02-01' });

    assert.deepEqual(await listDetails('contract_unsigned'), [
      'Working without a signed contract since 1 Feb 2026.',
    ]);
  });

  test('contract_expiring lasts until a renewal is signed', async () => {
    await uploadPaperContract(admin, employeeId, { termEnd: '2026-03-31' });
    assert.equal((await listAlerts('contract_expiring'))[0].dueDate, '2026-03-31');

    await uploadPaperContract(admin, employeeId, { termStart: '2026-04-01', termEnd: '2027-03-31' });

    assert.deepEqual(await listAlerts('contract_expiring'), []);
  });

  test('probation_ending lasts until HR confirms the probation', async () => {
    await uploadPaperContract(admin, employeeId, { probationEnd: '2026-03-10' });
    assert.equal((await listAlerts('probation_ending'))[0].dueDate, '2026-03-10');

    await admin.post(`/employees/${employeeId}/confirm-probation`);

    assert.deepEqual(await listAlerts('probation_ending'), []);
  });

  test('refuses to confirm the probation of someone who has none', async () => {
    await admin.sendRequest('post', `/employees/${employeeId}/confirm-probation`).expect(409);
  });
});

describe('contributions and wages', () => {
  test("contributions_missing lasts until the city's rates are added", async () => {
    const { id } = await backend.createEmployee(admin);
    assert.equal((await listAlerts('contributions_missing'))[0].employeeId, id);

    await createSimpleRates(admin);

    assert.deepEqual(await listAlerts('contributions_missing'), []);
  });

  test('contributions_missing reports insurance that HR has set to zero', async () => {
    await backend.createEmployee(admin);
    await createSimpleRates(admin);
    const { lines } = await createMonthEndDraft(backend, admin, '2026-03');
    const zeroAmounts = { siEmployee: '0', siEmployer: '0', hfEmployee: '0', hfEmployer: '0' };

    await admin.put(`/pay-lines/${lines[0].id}/contribution-override`, {
      ...zeroAmounts,
      reason: 'Opted out',
    });

    assert.deepEqual(await listDetails('contributions_missing'), [
      'Social insurance for Mar 2026 was set to zero by hand.',
    ]);
  });

  test('contribution_rates_outdated lasts until newer rates are added', async () => {
    await backend.createEmployee(admin);
    await createSimpleRates(admin, { effectiveFrom: '2025-03-01' });
    assert.equal((await listAlerts('contribution_rates_outdated'))[0].dueDate, '2026-03-01');

    await createSimpleRates(admin, { effectiveFrom: '2026-03-01' });

    assert.deepEqual(await listAlerts('contribution_rates_outdated'), []);
  });

  test('below_minimum_wage lasts until a raise takes effect', async () => {
    const { id } = await backend.createEmployee(admin, { ...PARTTIME, baseSalary: '24' });
    assert.deepEqual(await listDetails('below_minimum_wage'), [
      'Earns ¥24.00 per hour. The minimum in Shanghai is ¥25.00.',
    ]);

    await admin.post(`/employees/${id}/pay-rates`, {
      effectiveFrom: '2026-03-02',
      payBasis: 'hourly',
      baseSalary: '25',
    });

    assert.deepEqual(await listAlerts('below_minimum_wage'), []);
  });

  for (const [payBasis, baseSalary, expectedShortfalls] of [
    ['daily', '100', []],
    ['daily', '96', ['1.00']],
    ['monthly', '200', []],
    ['monthly', '192', ['1.00']],
  ]) {
    test(`a part-timer's ${payBasis} pay of ${baseSalary} with two 4-hour shifts gives ${expectedShortfalls.length} below_minimum_wage`, async () => {
      const worker = await createRosteredWorker({ ...PARTTIME, payBasis, baseSalary });

      await scheduleShifts(worker, ['2026-03-03', '2026-03-04'], '12:00');

      const alerts = await listAlerts('below_minimum_wage');
      assert.deepEqual(
        alerts.map(alert => alert.amountAtRisk),
        expectedShortfalls,
      );
    });
  }

  test('below_minimum_wage subtracts the contributions on a declared base', async () => {
    await createSimpleRates(admin);
    const { id: employeeId } = await backend.createEmployee(admin, { baseSalary: '6000' });

    await admin.post('/contribution-bases', { employeeId, fromMonth: '2026-01', siBase: '20000' });

    // 2,740 - (6,000 - 17.5% of 20,000).
    assert.equal((await listAlerts('below_minimum_wage'))[0].amountAtRisk, '240.00');
  });

  test('below_minimum_wage counts a recurring allowance', async () => {
    const { id: employeeId } = await backend.createEmployee(admin, { taxCity: '杭州', baseSalary: '2000' });

    await admin.post('/pay-items', {
      employeeId,
      month: '2026-02',
      kind: 'allowance',
      name: 'Post',
      amount: '600',
      isRecurring: true,
    });

    assert.equal((await listAlerts('below_minimum_wage'))[0].amountAtRisk, '60.00');
  });

  test('below_minimum_wage appears when an allowance moves to another employee', async () => {
    const employee = await backend.createEmployee(admin, { taxCity: '杭州', baseSalary: '2000' });
    const otherEmployee = await backend.createEmployee(admin);
    const allowance = { month: '2026-03', kind: 'allowance', name: 'Post', amount: '1000' };
    const { id } = await admin.post('/pay-items', { ...allowance, employeeId: employee.id });
    assert.deepEqual(await listAlerts('below_minimum_wage'), []);

    await admin.put(`/pay-items/${id}`, { ...allowance, employeeId: otherEmployee.id });

    assert.equal((await listAlerts('below_minimum_wage')).length, 1);
  });
});

describe('working hours', () => {
  for (const [end, expectedDetails] of [
    ['19:00', []],
    ['19:01', ['2 Mar: 3 h 1 min of overtime.']],
  ]) {
    test(`a day from 08:00 to ${end} gives ${expectedDetails.length} overtime_limit_exceeded`, async () => {
      const worker = await createRosteredWorker();
      await setDate('2026-03-04');

      await clockShifts(worker, ['2026-03-02'], end);

      assert.deepEqual(await listDetails('overtime_limit_exceeded'), expectedDetails);
    });
  }

  for (const [lastEnd, expectedDetails] of [
    ['16:00', []],
    ['16:01', ['1 Mar – 31 Mar: 36 h 1 min of overtime.']],
  ]) {
    test(`12 days of 11 hours and one until ${lastEnd} give ${expectedDetails.length} overtime_limit_exceeded`, async () => {
      const worker = await createRosteredWorker();
      await setDate('2026-04-01');
      const longDates = listDates('2026-03-02', '2026-03-29').filter((date, index) => index % 7 < 3);

      await clockShifts(worker, longDates, '19:00');
      await clockShifts(worker, ['2026-03-30'], lastEnd);
      await approvePendingRequests(admin);

      assert.deepEqual(await listDetails('overtime_limit_exceeded'), expectedDetails);
    });
  }

  test('overtime_limit_exceeded counts the excess of a one-month comprehensive period', async () => {
    const worker = await createRosteredWorker({}, { system: 'comprehensive', periodMonths: 1 });
    const dates = listDates('2026-03-02', '2026-03-21');
    await scheduleShifts(worker, dates, '19:00');
    await setDate('2026-04-01');

    await clockShifts(worker, dates, '19:00');

    // 20 days of 11 hours, less 22 workdays of 8.
    assert.deepEqual(await listDetails('overtime_limit_exceeded'), ['1 Mar – 31 Mar: 44 h of overtime.']);
  });

  test('an alert lapses when its period is more than 30 days past', async () => {
    const worker = await createRosteredWorker();
    await setDate('2026-04-01');
    await clockShifts(worker, ['2026-03-02'], '20:00');
    assert.equal((await listAlerts('overtime_limit_exceeded')).length, 1);

    await setDate('2026-04-02');

    assert.deepEqual(await listAlerts('overtime_limit_exceeded'), []);
  });

  test('weekly_rest_missing appears with the seventh worked day of a week', async () => {
    const worker = await createRosteredWorker();
    await setDate('2026-03-10');
    await clockShifts(worker, listDates('2026-03-01', '2026-03-07'), '12:00');
    assert.deepEqual(await listAlerts('weekly_rest_missing'), []);

    await clockShifts(worker, ['2026-03-08'], '12:00');

    assert.deepEqual(await listDetails('weekly_rest_missing'), ['2 Mar – 8 Mar: work on all seven days.']);
  });

  test('weekly_rest_missing for published shifts lasts until one is removed', async () => {
    const worker = await createRosteredWorker();
    await scheduleShifts(worker, listDates('2026-03-09', '2026-03-15'), '12:00');
    assert.equal((await listAlerts('weekly_rest_missing'))[0].action.screen, 'Schedule');

    await admin.post('/shift-assignments', {
      assignments: [],
      removals: [{ employeeId: worker.employee.id, date: '2026-03-15' }],
    });
    await admin.post('/shift-assignments/publish', { from: '2026-03-15', to: '2026-03-15' });

    assert.deepEqual(await listAlerts('weekly_rest_missing'), []);
  });

  for (const [workerType, lastEnd, expectedDetails] of [
    ['parttime', '16:00', []],
    ['parttime', '16:01', ['2 Mar – 8 Mar: 24 h 1 min of work.']],
    ['temp', '16:01', []],
  ]) {
    test(`a ${workerType} week of 16 hours and a day until ${lastEnd} gives ${expectedDetails.length} parttime_hours_exceeded`, async () => {
      const worker = await createRosteredWorker({ ...PARTTIME, workerType });
      await setDate('2026-03-06');

      await clockShifts(worker, ['2026-03-02', '2026-03-03'], '16:00');
      await clockShifts(worker, ['2026-03-04'], lastEnd);

      assert.deepEqual(await listDetails('parttime_hours_exceeded'), expectedDetails);
    });
  }
});

describe('parttime_pay_overdue', () => {
  let worker;

  beforeEach(async () => {
    await createSimpleRates(admin);
    worker = await createRosteredWorker(PARTTIME);
    await scheduleShifts(worker, ['2026-03-02', '2026-03-10'], '12:00');
    await setDate('2026-03-18');
    await clockShifts(worker, ['2026-03-02', '2026-03-10'], '12:00');
  });

  async function approveOffCycleRun(throughDate) {
    const fields = { kind: 'off_cycle', month: '2026-03', employeeIds: [worker.employee.id], throughDate };
    return approveRun(admin, await admin.post('/payroll-runs', fields));
  }

  test('is absent 15 days after the first unpaid day', async () => {
    await setDate('2026-03-17');

    assert.deepEqual(await listAlerts('parttime_pay_overdue'), []);
  });

  test('appears after 16 days, with the unpaid wages', async () => {
    const [{ dueDate, amountAtRisk }] = await listAlerts('parttime_pay_overdue');

    assert.deepEqual([dueDate, amountAtRisk], ['2026-03-17', '240.00']);
  });

  test('counts a whole daily rate for each 4-hour shift', async () => {
    await admin.post(`/employees/${worker.employee.id}/pay-rates`, {
      effectiveFrom: '2026-03-02',
      payBasis: 'daily',
      baseSalary: '150',
    });

    assert.equal((await listAlerts('parttime_pay_overdue'))[0].amountAtRisk, '300.00');
  });

  test('opens an approved run that has not been sent', async () => {
    const run = await approveOffCycleRun('2026-03-15');

    assert.deepEqual((await listAlerts('parttime_pay_overdue'))[0].action.params, { runId: run.id });
  });

  test('disappears once the overdue days are paid', async () => {
    await recordPayment(await approveOffCycleRun('2026-03-05'));

    assert.deepEqual(await listAlerts('parttime_pay_overdue'), []);
  });

  test('counts monthly pay from the hire date, without clock-ins', async () => {
    const { id } = await backend.createEmployee(admin, { workerType: 'parttime', hireDate: '2026-03-01' });

    const alerts = await listAlerts('parttime_pay_overdue');

    assert.equal(alerts.find(alert => alert.employeeId === id).dueDate, '2026-03-16');
  });
});

describe('final_pay_overdue', () => {
  let exitPath;

  beforeEach(async () => {
    await createSimpleRates(admin);
    const { id } = await backend.createEmployee(admin, { hireDate: '2026-03-01' });
    exitPath = `/employees/${id}/exit`;
    await admin.post(exitPath, { exitDate: '2026-03-10', exitReason: 'mutual_agreement' });
    await setDate('2026-03-11');
  });

  async function confirmSettlement() {
    const { settlement } = await admin.get(exitPath);
    await admin.put(`${exitPath}/settlement`, settlement.inputs);
  }

  async function approveFinalPay() {
    await confirmSettlement();
    await admin.post(`${exitPath}/final-pay`);
    return approveRun(admin, (await admin.get('/payroll-runs')).items[0]);
  }

  test('is absent on the last day', async () => {
    await setDate('2026-03-10');

    assert.deepEqual(await listAlerts('final_pay_overdue'), []);
  });

  test('appears on the day after the last day', async () => {
    assert.equal((await listAlerts('final_pay_overdue'))[0].dueDate, '2026-03-10');
  });

  test('puts the confirmed severance at risk', async () => {
    await confirmSettlement();

    assert.equal((await listAlerts('final_pay_overdue'))[0].amountAtRisk, '5000.00');
  });

  test('puts the approved transfer at risk', async () => {
    const run = await approveFinalPay();

    assert.equal((await listAlerts('final_pay_overdue'))[0].amountAtRisk, run.transferTotal);
  });

  test('stays for the severance when the regular run has paid only the wages', async () => {
    await recordPayment(await approveMonth(backend, admin, '2026-03'));

    assert.match((await listDetails('final_pay_overdue'))[0], /severance/);
  });

  test('disappears for a resignation when the regular run has paid the wages', async () => {
    await admin.post(exitPath, { exitDate: '2026-03-10', exitReason: 'resignation' });

    await recordPayment(await approveMonth(backend, admin, '2026-03'));

    assert.deepEqual(await listAlerts('final_pay_overdue'), []);
  });

  test('disappears once the final pay is sent', async () => {
    await recordPayment(await approveFinalPay());

    assert.deepEqual(await listAlerts('final_pay_overdue'), []);
  });
});

test('dispatch_ratio_exceeded lasts until the dispatched person is hired directly', async () => {
  await backend.createEmployee(admin);
  const { id } = await backend.createEmployee(admin, { workerType: 'dispatched' });
  assert.deepEqual(await listDetails('dispatch_ratio_exceeded'), [
    'Dispatched staff make up 1 of 2, which is 1 too many.',
  ]);

  await admin.patch(`/employees/${id}`, { workerType: 'fulltime' });

  assert.deepEqual(await listAlerts('dispatch_ratio_exceeded'), []);
});

describe('calendar_year_missing', () => {
  test('is absent on 30 November', async () => {
    await setDate('2027-11-30');

    assert.deepEqual(await listAlerts(), []);
  });

  test('lasts from 1 December until the next year is entered', async () => {
    await setDate('2027-12-01');
    assert.equal((await listAlerts('calendar_year_missing'))[0].dueDate, '2027-12-31');

    await admin.put('/calendar-days', { days: [{ date: '2028-01-01', dayType: 'statutory_holiday' }] });
    await admin.post('/calendar-years/2028/complete');

    assert.deepEqual(await listAlerts(), []);
  });
});

test("fixing one person's alert keeps those of the others and of the company", async () => {
  const employee = await backend.createEmployee(admin);
  await backend.createEmployee(admin);
  await backend.createEmployee(admin, { workerType: 'dispatched' });
  const alerts = await listAlerts();

  await uploadPaperContract(admin, employee.id);

  assert.deepEqual(
    await listAlerts(),
    alerts.filter(alert => alert.id !== `contract_unsigned:${employee.id}`),
  );
});

test('totalCount matches the page when another request refreshes the alerts meanwhile', async () => {
  await listAlerts();

  const { items, totalCount } = await backend.runAsUser(admin, context => {
    async function queryValueAfterRefresh(statement) {
      await backend.createEmployee(admin);
      await listAlerts();
      return context.db.queryValue(statement);
    }
    const db = { ...context.db, queryValue: queryValueAfterRefresh };
    return listComplianceAlerts({ ...context, db }, { limit: 50 });
  });

  assert.notEqual(totalCount, 0);
  assert.equal(items.length, totalCount);
});
