import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { approvePendingRequests, clockShift } from '@lingban/dev/testing/attendanceBuilders';
import { createAcceptedTask, savePayeeProfile } from '@lingban/dev/testing/gigBuilders';
import { approveMonth, approveRun, createMonthEndDraft } from '@lingban/dev/testing/payrollBuilders';
import {
  addCandidate,
  createPosition,
  hireCandidate,
  sendOffer,
} from '@lingban/dev/testing/recruitingBuilders';
import { createAttendanceRule } from '@lingban/dev/testing/schedulingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { findCityPreset } from '@lingban/domain/contributions/presets';
import { listDates } from '@lingban/domain/dates';
import { sumAmounts } from '@lingban/domain/money';
import sql from 'sql-template-tag';

const backend = await startTestBackend({ now: '2026-03-20T10:00:00+08:00' });
let admin;

beforeEach(async () => {
  admin = await backend.createCompany();
  await admin.post('/contribution-rates', findCityPreset('上海'));
});

async function getMonthRow(report, month = '2026-03') {
  return (await admin.get(`/reports/${report}`)).months.find(row => row.month === month);
}

test('gives a new company 12 months without cost', async () => {
  const { months, totals } = (await admin.get('/reports')).labourCost;

  assert.deepEqual([months.length, months[0].month, totals.total], [12, '2025-04', '0.00']);
});

test('refuses the reports to an interviewer', async () => {
  const interviewer = await backend.inviteUser(admin, { role: 'interviewer' });

  await interviewer.sendRequest('get', '/reports').expect(403);
});

describe('labour cost', () => {
  let worker;

  beforeEach(async () => {
    worker = await backend.createWorker(admin, { hireDate: '2026-03-01', baseSalary: '10000' });
  });

  /** The task's workers are the employee and someone who is not on the staff. */
  async function acceptGigTask(fee) {
    const leader = await backend.inviteUser(admin, { role: 'leader' });
    await savePayeeProfile(leader, { legalName: '马国强' });
    return createAcceptedTask(backend, admin, [worker, leader], { fee });
  }

  async function payGigTask(fee) {
    const task = await acceptGigTask(fee);
    await admin.post(`/payment-batches/${task.id}/external-payments`, { note: 'Cash' });
  }

  test("equals the month's approved runs plus its gig payments, to the fen", async () => {
    const { id } = await backend.createEmployee(admin, { hireDate: '2026-03-04', baseSalary: '8333.33' });
    await payGigTask('1234.56');
    const offCycleFields = {
      kind: 'off_cycle',
      month: '2026-03',
      employeeIds: [id],
      throughDate: '2026-03-15',
    };
    const offCycleRun = await approveRun(admin, await admin.post('/payroll-runs', offCycleFields));
    const regularRun = await approveMonth(backend, admin, '2026-03');

    const { total } = await getMonthRow('labour-cost');

    assert.equal(
      total,
      sumAmounts([offCycleRun.employerCostTotal, regularRun.employerCostTotal, '1234.56']).toFixed(2),
    );
  });

  test("counts an employee's gig fee once, as wages", async () => {
    await payGigTask('1000');
    await approveMonth(backend, admin, '2026-03');

    const { wages, employerContributions, gigFees } = await getMonthRow('labour-cost');

    assert.deepEqual([wages, employerContributions, gigFees], ['11000.00', '3270.00', '1000.00']);
  });

  test('omits a gig fee that is not paid yet', async () => {
    await acceptGigTask('1000');

    assert.equal((await getMonthRow('labour-cost')).total, '0.00');
  });

  test('omits a draft run', async () => {
    await createMonthEndDraft(backend, admin, '2026-03');

    assert.equal((await getMonthRow('labour-cost')).total, '0.00');
  });

  test('omits a voided run', async () => {
    const run = await approveMonth(backend, admin, '2026-03');

    await admin.post(`/payroll-runs/${run.id}/void`, { reason: 'Wrong salary' });

    assert.equal((await getMonthRow('labour-cost')).total, '0.00');
  });

  test('has the same totals in its breakdown', async () => {
    await payGigTask('1234.56');
    await approveMonth(backend, admin, '2026-03');

    const { totals } = await admin.get('/reports/labour-cost/breakdown');

    assert.deepEqual(totals, (await admin.get('/reports/labour-cost')).totals);
  });

  test('breaks a month down by the department and worker type that each person had then', async () => {
    const kitchen = await admin.post('/departments', { name: 'Kitchen' });
    await backend.createEmployee(admin, {
      departmentId: kitchen.id,
      workerType: 'temp',
      hireDate: '2026-03-01',
      baseSalary: '8000',
    });
    await approveMonth(backend, admin, '2026-03');
    await admin.patch(`/employees/${worker.employee.id}`, { departmentId: kitchen.id });
    await approveMonth(backend, admin, '2026-04');

    const { byDepartment, byWorkerType } = await admin.get('/reports/labour-cost/breakdown', {
      month: '2026-03',
    });

    assert.deepEqual(
      byDepartment.map(row => `${row.departmentName} ${row.total}`),
      ['Operations 13270.00', 'Kitchen 10616.00'],
    );
    assert.deepEqual(
      byWorkerType.map(row => `${row.workerType} ${row.total}`),
      ['fulltime 13270.00', 'temp 10616.00'],
    );
  });
});

describe('turnover', () => {
  async function createLeaver(hireDate, exitDate) {
    const { id } = await backend.createEmployee(admin, { hireDate });
    await admin.post(`/employees/${id}/exit`, { exitDate, exitReason: 'resignation' });
  }

  test('divides leavers by the opening headcount plus joiners', async () => {
    await createLeaver('2020-01-01', '2021-06-30');
    await createLeaver('2020-01-01', '2026-02-28');
    for (const hireDate of ['2020-01-01', '2025-04-01', '2026-02-10']) {
      await backend.createEmployee(admin, { hireDate });
    }

    assert.deepEqual(await getMonthRow('turnover', '2026-02'), {
      month: '2026-02',
      joinerCount: 1,
      leaverCount: 1,
      headcount: 3,
      turnoverRate: 0.25,
    });
  });

  test("ends with today's headcount, which has someone on their last day and no future joiner", async () => {
    await createLeaver('2026-01-01', '2026-03-20');
    await backend.createEmployee(admin, { hireDate: '2026-03-21' });

    const { headcount, joinerCount } = await getMonthRow('turnover');

    assert.deepEqual([headcount, joinerCount], [1, 0]);
  });
});

describe('overtime', () => {
  async function createRosteredWorker(ruleFields) {
    const rule = await createAttendanceRule(admin, ruleFields);
    return backend.createWorker(admin, {
      attendanceRuleId: rule.id,
      hireDate: '2026-03-01',
      baseSalary: '8700',
    });
  }

  test('has the approved minutes and their pay', async () => {
    await clockShift(backend, await createRosteredWorker(), '2026-03-02', '08:00', '18:00');
    await approvePendingRequests(admin);
    await approveMonth(backend, admin, '2026-03');

    const { workdayOvertimeMin, overtimePay } = await getMonthRow('overtime');

    // 2 hours at 150% of 8,700 / 174.
    assert.deepEqual([workdayOvertimeMin, overtimePay], [120, '150.00']);
  });

  test('includes the excess of a comprehensive period after the nightly job', async () => {
    const worker = await createRosteredWorker({ system: 'comprehensive', periodMonths: 1 });
    for (const date of listDates('2026-03-01', '2026-03-03')) {
      await clockShift(backend, worker, date, '08:00', '16:00');
    }
    await admin.post(`/employees/${worker.employee.id}/exit`, {
      exitDate: '2026-03-03',
      exitReason: 'resignation',
    });

    await backend.runJob('store-period-overtime');

    // 3 days worked in a period of 2 workdays.
    assert.equal((await getMonthRow('overtime')).workdayOvertimeMin, 480);
  });
});

describe('the recruiting funnel', () => {
  async function getFunnelCounts() {
    const { appliedCount, interviewCount, offerCount, hiredCount } = await getMonthRow('recruiting');
    return [appliedCount, interviewCount, offerCount, hiredCount];
  }

  test('counts each candidate in every stage up to the furthest reached', async () => {
    const position = await createPosition(admin);
    await addCandidate(admin, position);
    await sendOffer(admin, (await addCandidate(admin, position)).id, { hireDate: '2026-04-01' });
    await hireCandidate(admin, (await addCandidate(admin, position)).id, { hireDate: '2026-04-01' });

    assert.deepEqual(await getFunnelCounts(), [3, 2, 2, 1]);
  });

  test('still counts a candidate whose data is deleted', async () => {
    await addCandidate(admin, await createPosition(admin));

    await backend.runAsUser(admin, ({ db }) => db.executeStatement(sql`DELETE FROM candidates`));

    assert.deepEqual(await getFunnelCounts(), [1, 0, 0, 0]);
  });
});
