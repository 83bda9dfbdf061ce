import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findLeaveType } from '@lingban/dev/testing/attendanceBuilders';
import {
  buildContractEmployeeFields,
  CONTRACT_COMPANY_FIELDS,
  sendContract,
  signDocument,
  uploadPaperContract,
} from '@lingban/dev/testing/documentBuilders';
import {
  approveMonth,
  approveRun,
  createMonthEndDraft,
  createSimpleRates,
  listRunLines,
  setZeroOpeningBalances,
} from '@lingban/dev/testing/payrollBuilders';
import { extractPdfText } from '@lingban/dev/testing/pdfText';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { listExits } from './exits.service.js';

const backend = await startTestBackend({ now: '2026-03-13T18:00:00+08:00' });
const EXIT = { exitDate: '2026-03-13', exitReason: 'mutual_agreement' };

/** The leaver has served 2 years and 13 days at 8,700, and has no unused leave. */
async function createLeaver(employeeFields, exitFields) {
  const admin = await backend.createCompany();
  await createSimpleRates(admin, { baseMax: '36000' });
  const worker = await backend.createWorker(admin, {
    ...buildContractEmployeeFields(),
    hireDate: '2024-03-01',
    baseSalary: '8700',
    ...employeeFields,
  });
  const path = `/employees/${worker.employee.id}/exit`;
  await admin.post(path, { ...EXIT, ...exitFields });
  return { admin, worker, path };
}

async function confirmSettlement({ admin, path }, inputs) {
  const { settlement } = await admin.get(path);
  return admin.put(`${path}/settlement`, { ...settlement.inputs, ...inputs });
}

async function approveFinalPay({ admin, path }) {
  return approveRun(admin, await setZeroOpeningBalances(admin, await admin.post(`${path}/final-pay`)));
}

/** January is approved, and February, with a bonus of 500, is not. */
async function createLeaverWithUnpaidMonth() {
  const leaver = await createLeaver({ hireDate: '2026-01-01' }, { exitReason: 'resignation' });
  const { admin, worker } = leaver;
  await admin.post('/pay-items', {
    employeeId: worker.employee.id,
    month: '2026-02',
    kind: 'bonus',
    name: 'Bonus',
    amount: '500',
  });
  await approveRun(admin, await admin.post('/payroll-runs', { month: '2026-01' }));
  await confirmSettlement(leaver);
  return leaver;
}

async function sendCertificate({ admin, path }) {
  return admin.post(`/documents/${(await admin.get(path)).certificateId}/send`);
}

async function listValues(client, path, field) {
  return (await client.get(path)).items.map(item => item[field]);
}

describe('severance and unused leave', () => {
  test('suggests 2 days, paid 8,000.00, for 15 days a year at 43,500 with a last day of 13 March', async () => {
    const { admin, path } = await createLeaver({ careerStartDate: '2005-01-01', baseSalary: '43500' });

    const { settlement } = await admin.get(path);

    assert.deepEqual([settlement.inputs.unusedLeaveDays, settlement.unusedLeave.amount], [2, '8000.00']);
  });

  test('suggests severance from the record, and pays none before HR confirms it', async () => {
    const { admin, path } = await createLeaver();

    const { settlement } = await admin.get(path);

    assert.deepEqual(
      [settlement.severance.amount, settlement.inputs.localAverageWage],
      ['21750.00', '12000.00'],
    );
    assert.deepEqual(await listValues(admin, '/pay-items', 'amount'), []);
    await assert.rejects(admin.post(`${path}/final-pay`), /409.*exit_settlement_unconfirmed/);
  });

  test('replaces the pay items and recalculates the draft run when the amounts are edited', async () => {
    const leaver = await createLeaver();
    await confirmSettlement(leaver);
    const run = await leaver.admin.post(`${leaver.path}/final-pay`);

    await confirmSettlement(leaver, { agreedSeverance: '30000', unusedLeaveDays: 1 });

    const [line] = await listRunLines(leaver.admin, run);
    assert.equal(line.gross, '34800.00');
  });

  test('includes a paid bonus in the average wage', async () => {
    const { admin, worker, path } = await createLeaver({ hireDate: '2026-01-01' });
    await admin.post('/pay-items', {
      employeeId: worker.employee.id,
      month: '2026-01',
      kind: 'bonus',
      name: 'Bonus',
      amount: '2000',
    });
    await approveRun(admin, await admin.post('/payroll-runs', { month: '2026-01' }));

    assert.equal((await admin.get(path)).settlement.inputs.averageMonthlyWage, '9700.00');
  });

  test('counts a half-paid month at its pay rate in the average wage', async () => {
    const { admin, worker, path } = await createLeaver({ hireDate: '2026-02-01' });
    const run = await admin.post('/payroll-runs', {
      kind: 'off_cycle',
      month: '2026-02',
      throughDate: '2026-02-13',
      employeeIds: [worker.employee.id],
    });
    await approveRun(admin, run);

    assert.equal((await admin.get(path)).settlement.inputs.averageMonthlyWage, '8700.00');
  });

  test('refuses final pay if annual leave was taken after the amounts were confirmed', async () => {
    const leaver = await createLeaver({ careerStartDate: '2005-01-01' });
    const { admin, worker, path } = leaver;
    await confirmSettlement(leaver);

    const { id: leaveTypeId } = await findLeaveType(admin, 'Annual leave');
    await admin.post('/leave-requests', {
      employeeId: worker.employee.id,
      leaveTypeId,
      fromDate: '2026-03-13',
      toDate: '2026-03-13',
    });

    await assert.rejects(admin.post(`${path}/final-pay`), /409.*exit_settlement_outdated/);
  });

  test('asks for the local average wage of an unknown city', async () => {
    await assert.rejects(
      confirmSettlement(await createLeaver({ taxCity: '鹤岗' })),
      /422.*"localAverageWage"/,
    );
  });

  test('refuses to change amounts that an approved run holds', async () => {
    const leaver = await createLeaver();
    await confirmSettlement(leaver);
    await approveFinalPay(leaver);

    await assert.rejects(
      confirmSettlement(leaver, { agreedSeverance: '30000' }),
      /409.*exit_settlement_approved/,
    );
  });

  test('prepares nothing for a dispatched worker', async () => {
    const { admin, path } = await createLeaver({ workerType: 'dispatched' });

    const { stage, settlement, certificateId } = await admin.get(path);

    assert.deepEqual([stage, settlement, certificateId], ['complete', null, null]);
  });
});

describe('final pay', () => {
  test('holds wages through the last day and tax-free severance', async () => {
    const leaver = await createLeaver();
    await confirmSettlement(leaver);

    const run = await approveFinalPay(leaver);

    const [line] = await listRunLines(leaver.admin, run);
    assert.deepEqual(
      [run.kind, line.gross, line.tax, line.net],
      ['off_cycle', '25750.00', '0.00', '25750.00'],
    );
  });

  test('is not paid again by the regular run', async () => {
    const leaver = await createLeaver();
    await confirmSettlement(leaver);
    await approveFinalPay(leaver);

    const { transferTotal } = await createMonthEndDraft(backend, leaver.admin, '2026-03');

    assert.equal(transferTotal, '0.00');
  });

  test('includes the previous month while its regular run is not approved', async () => {
    const leaver = await createLeaverWithUnpaidMonth();

    const [line] = await listRunLines(leaver.admin, await approveFinalPay(leaver));

    // February's 8,700 and bonus, and 10 days of March. Only February has contributions.
    assert.deepEqual([line.gross, line.siEmployee, line.hfEmployee], ['13200.00', '913.50', '609.00']);
  });

  test('leaves nothing for the regular run of the previous month', async () => {
    const leaver = await createLeaverWithUnpaidMonth();
    await approveFinalPay(leaver);

    const run = await leaver.admin.post('/payroll-runs', { month: '2026-02' });

    assert.deepEqual(await listRunLines(leaver.admin, run), []);
  });

  test('needs no run if one that was paid before the exit was recorded holds everything', async () => {
    const leaver = await createLeaver({ hireDate: '2026-03-01', alipayAccount: 'paid@example.com' });
    const { admin, path } = leaver;
    await admin.delete(path);
    await admin.post('/dev/payment-credentials');
    const run = await approveMonth(backend, admin, '2026-03');
    await admin.post(`/payroll-runs/${run.id}/disburse`, { channel: 'alipay' });
    await backend.runPendingJobs();
    await backend.setTime('2026-04-01T09:00:00+08:00');
    await admin.post(path, { exitDate: '2026-03-31', exitReason: 'resignation' });
    await confirmSettlement(leaver);

    await admin.post(`${path}/final-pay`);

    const { stage, finalPayRun } = await admin.get(path);
    assert.deepEqual([stage, finalPayRun.id], ['certificate', run.id]);
  });

  test('moves the exit through its stages as each step is done', async () => {
    const leaver = await createLeaver({ alipayAccount: 'leaver@example.com' });
    const { admin } = leaver;
    const stages = [];
    const recordStage = async () => stages.push(...(await listValues(admin, '/exits', 'stage')));
    await admin.post('/dev/payment-credentials');

    await recordStage();
    await confirmSettlement(leaver);
    const run = await approveFinalPay(leaver);
    await recordStage();
    await admin.post(`/payroll-runs/${run.id}/disburse`, { channel: 'alipay' });
    await backend.runPendingJobs();
    await recordStage();
    await sendCertificate(leaver);
    await recordStage();

    assert.deepEqual(stages, ['settlement', 'final_pay', 'certificate', 'complete']);
  });

  test('does not count an hourly run that was approved before the last day', async () => {
    const leaver = await createLeaver({ payBasis: 'hourly', baseSalary: '30' }, { exitDate: '2026-03-14' });
    await confirmSettlement(leaver);

    await approveFinalPay(leaver);

    assert.equal((await leaver.admin.get(leaver.path)).finalPayRun, null);
  });

  test('stays a dashboard task after the last day, until the exit is closed', async () => {
    const { admin, path } = await createLeaver({}, { exitDate: '2026-03-06' });
    const hasTask = async () => JSON.stringify(await admin.get('/dashboard')).includes('"screen":"Exit"');
    assert.equal(await hasTask(), true);

    await admin.post(`${path}/close`);

    assert.equal(await hasTask(), false);
  });

  test('omits confirmed severance once the exit is closed as paid outside the app', async () => {
    const leaver = await createLeaver();
    await confirmSettlement(leaver);

    await leaver.admin.post(`${leaver.path}/close`);

    assert.deepEqual(await listValues(leaver.admin, '/pay-items', 'amount'), []);
  });
});

describe('the leaving certificate', () => {
  test('states the contract term, the last day, the post and the length of service', async () => {
    const leaver = await createLeaver();
    await uploadPaperContract(leaver.admin, leaver.worker.employee.id, { termEnd: '2027-02-28' });

    const { fileUrl } = await sendCertificate(leaver);

    const text = (await extractPdfText(await leaver.worker.downloadFile(fileUrl))).replace(/\s/g, '');
    assert.match(text, /2026年3月13日解除.*2024年3月1日至2027年2月28日.*会计.*2年13天/);
  });

  test('is sent on the day after the last day, and not before', async () => {
    const { worker } = await createLeaver();

    await backend.runJob('send-leaving-certificates');
    assert.deepEqual(await listValues(worker, '/documents', 'title'), []);

    await backend.setTime('2026-03-14T09:00:00+08:00');
    await backend.runJob('send-leaving-certificates');
    assert.deepEqual(await listValues(worker, '/documents', 'title'), ['离职证明']);
  });

  test('is deleted by a rehire while it is a draft', async () => {
    const { admin, worker } = await createLeaver({}, { exitDate: '2026-03-06' });

    await admin.post(`/employees/${worker.employee.id}/rehire`, { hireDate: '2026-03-13' });

    assert.deepEqual(await listValues(admin, '/documents', 'title'), []);
  });

  test('can be signed and read by someone who has left', async () => {
    const leaver = await createLeaver({}, { exitDate: '2026-03-06' });

    const { fileUrl } = await signDocument(backend, leaver.worker, await sendCertificate(leaver));

    assert.match(await extractPdfText(await leaver.worker.downloadFile(fileUrl)), /签署记录/);
  });
});

test('an exit withdraws an unsigned renewal, and leaves the contract for the days worked', async () => {
  const admin = await backend.createCompany(CONTRACT_COMPANY_FIELDS);
  const worker = await backend.createWorker(admin, buildContractEmployeeFields());
  await sendContract(admin, worker.employee.id, { termEnd: EXIT.exitDate });
  await sendContract(admin, worker.employee.id, { termStart: '2026-03-14' });

  await admin.post(`/employees/${worker.employee.id}/exit`, EXIT);

  assert.deepEqual(await listValues(worker, '/documents', 'termEnd'), [EXIT.exitDate]);
});

describe('changing an exit', () => {
  test('cancelling removes the pay items, the draft run and the sent certificate', async () => {
    const leaver = await createLeaver();
    const { admin, path } = leaver;
    await confirmSettlement(leaver);
    await admin.post(`${path}/final-pay`);
    await sendCertificate(leaver);

    await admin.delete(path);

    for (const listPath of ['/pay-items', '/payroll-runs', '/documents', '/exits']) {
      assert.deepEqual((await admin.get(listPath)).items, [], listPath);
    }
  });

  test('cancelling voids a signed certificate', async () => {
    const leaver = await createLeaver();
    await signDocument(backend, leaver.worker, await sendCertificate(leaver));

    await leaver.admin.delete(leaver.path);

    assert.deepEqual(await listValues(leaver.admin, '/documents', 'status'), ['voided']);
  });

  test('cancelling is refused until the run with the severance is voided', async () => {
    const leaver = await createLeaver();
    const { admin, path } = leaver;
    await confirmSettlement(leaver);
    const run = await approveFinalPay(leaver);
    await assert.rejects(admin.delete(path), /409.*exit_cancellation_too_late/);

    await admin.post(`/payroll-runs/${run.id}/void`, { reason: 'The employee stays' });

    assert.equal((await admin.delete(path)).status, 'active');
  });

  test('another reason discards the confirmed amounts', async () => {
    const leaver = await createLeaver();
    await confirmSettlement(leaver);

    await leaver.admin.post(leaver.path, { ...EXIT, exitReason: 'resignation' });

    assert.equal((await leaver.admin.get(leaver.path)).stage, 'settlement');
    assert.deepEqual(await listValues(leaver.admin, '/pay-items', 'amount'), []);
  });

  test('another last day replaces a signed certificate with a draft', async () => {
    const leaver = await createLeaver();
    await signDocument(backend, leaver.worker, await sendCertificate(leaver));

    await leaver.admin.post(leaver.path, { ...EXIT, exitDate: '2026-03-20' });

    assert.deepEqual(await listValues(leaver.admin, '/documents', 'status'), ['draft', 'voided']);
  });

  test('a later last day after approval pays the added days and no second severance', async () => {
    const leaver = await createLeaver({}, { exitDate: '2026-03-12' });
    const { admin, path } = leaver;
    await confirmSettlement(leaver);
    await approveFinalPay(leaver);

    await admin.post(path, EXIT);

    assert.equal((await admin.get(path)).finalPayRun, null);
    const [line] = await listRunLines(admin, await admin.post(`${path}/final-pay`));
    assert.equal(line.gross, '400.00');
  });
});

test('the list has a next page if an exit is cancelled while the page is read', async () => {
  const admin = await backend.createCompany();
  const earlierLeaver = await backend.createEmployee(admin);
  const laterLeaver = await backend.createEmployee(admin);
  await admin.post(`/employees/${earlierLeaver.id}/exit`, EXIT);
  await admin.post(`/employees/${laterLeaver.id}/exit`, { ...EXIT, exitDate: '2026-03-31' });

  const { nextCursor } = await backend.runAsUser(admin, ({ db }) => {
    async function queryAfterCancellation(statement) {
      await admin.delete(`/employees/${laterLeaver.id}/exit`);
      return db.queryRows(statement);
    }
    return listExits({ db: { ...db, prepared: { queryRows: queryAfterCancellation } } }, { limit: 1 });
  });

  assert.notEqual(nextCursor, null);
});
