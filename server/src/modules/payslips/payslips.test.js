import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { read as readWorkbook, utils as sheetUtils } from '@e965/xlsx';
import { buildResidentId } from '@lingban/dev/testing/fictionalData';
import { approveMonth, createMonthEndDraft, createSimpleRates } from '@lingban/dev/testing/payrollBuilders';
import { extractPdfText } from '@lingban/dev/testing/pdfText';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { findCityPreset } from '@lingban/domain/contributions/presets';
import { listMonths } from '@lingban/domain/dates';
import sql from 'sql-template-tag';

const backend = await startTestBackend({ now: '2026-01-01T08:00:00+08:00' });

async function createPayrollCompany(employeeFields) {
  const admin = await backend.createCompany();
  await createSimpleRates(admin);
  const worker = await backend.createWorker(admin, employeeFields);
  return { admin, worker, employeeId: worker.employee.id };
}

async function createPayslip(employeeFields) {
  const company = await createPayrollCompany(employeeFields);
  const run = await approveMonth(backend, company.admin, '2026-01');
  return { ...company, run, path: `/payslips/${run.lines[0].id}` };
}

describe('payslips', () => {
  test("hides a draft's line from its worker", async () => {
    const { admin, worker } = await createPayrollCompany();
    const { lines } = await createMonthEndDraft(backend, admin, '2026-01');

    assert.equal((await worker.sendRequest('get', `/payslips/${lines[0].id}`)).status, 404);
  });

  test('hides a payslip, its PDF and its list from a colleague', async () => {
    const { admin, employeeId, path } = await createPayslip();
    const colleague = await backend.createWorker(admin);

    for (const hiddenPath of [path, `${path}/pdf`, `/payslips?employeeId=${employeeId}`]) {
      assert.equal((await colleague.sendRequest('get', hiddenPath)).status, 404);
    }
  });

  test('someone who has left still lists their payslips', async () => {
    const { admin, worker, employeeId } = await createPayslip();
    await admin.post(`/employees/${employeeId}/exit`, { exitDate: '2026-01-31', exitReason: 'resignation' });
    await backend.setTime('2026-02-10T10:00:00+08:00');

    assert.equal((await worker.get('/payslips')).items[0].net, '8152.50');
  });

  test('withdraws the payslip of a voided run', async () => {
    const { admin, worker, run } = await createPayslip();

    await admin.post(`/payroll-runs/${run.id}/void`, { reason: 'Mistake' });

    assert.deepEqual((await worker.get('/payslips')).items, []);
  });

  test("April's payslip explains the bracket change", async () => {
    const { admin, worker } = await createPayrollCompany({ baseSalary: '20000' });
    for (const month of listMonths('2026-01', '2026-04')) {
      await approveMonth(backend, admin, month);
    }
    const [april] = (await worker.get('/payslips')).items;

    const { items } = await worker.get(`/payslips/${april.id}`);

    assert.match(
      items.find(item => item.section === 'tax').notice,
      /up from ¥345\.00 .* ¥46,000\.00, .* 3% bracket to 10%/,
    );
  });

  test('the PDF holds the name and each calculation as text', async () => {
    const { worker, path } = await createPayslip();

    const text = await extractPdfText(await worker.downloadFile(`${path}/pdf`));

    assert.match(text, /王喆[^]*¥8,152\.50[^]*¥10,000\.00 × 10\.5% = ¥1,050\.00/);
  });

  test('only its worker confirms a payslip', async () => {
    const { admin, worker, path } = await createPayslip();
    const manager = await backend.createWorker(admin, { role: 'hr' });

    assert.equal((await manager.sendRequest('post', `${path}/confirm`)).status, 404);
    assert.notEqual((await worker.post(`${path}/confirm`)).confirmedAt, null);
  });

  test("shows HR's answer to the worker", async () => {
    const { admin, worker, path } = await createPayslip();
    const question = await worker.post(`${path}/questions`, { question: 'Where is my overtime?' });

    await admin.post(`/payslip-questions/${question.id}/answer`, { answer: 'In next month’s pay.' });

    assert.equal((await worker.get(path)).questions[0].answer, 'In next month’s pay.');
  });

  test('refuses a second question while the first is unanswered', async () => {
    const { worker, path } = await createPayslip();
    await worker.post(`${path}/questions`, { question: 'Why?' });

    assert.equal((await worker.sendRequest('post', `${path}/questions`, { question: 'Why?' })).status, 409);
  });
});

describe('exports', () => {
  async function downloadRows(admin, run, kind) {
    const workbook = readWorkbook(await admin.downloadFile(`/payroll-runs/${run.id}/exports/${kind}`));
    return workbook.SheetNames.flatMap(name => sheetUtils.sheet_to_json(workbook.Sheets[name]));
  }

  test('the register keeps a name that starts with = as text, and amounts as numbers', async () => {
    const { admin, run } = await createPayslip({ name: '=SUM(A1)' });

    const [row] = await downloadRows(admin, run, 'register');

    assert.deepEqual([row.Name, row['Net pay']], ['=SUM(A1)', 8152.5]);
  });

  test('the tax sheet merges the runs of a tax month, and lists the annual bonus apart', async () => {
    const idNumber = buildResidentId(1);
    const { admin, employeeId } = await createPayrollCompany({ idNumber });
    await admin.post('/contribution-rates', { ...findCityPreset('上海'), effectiveFrom: '2026-01-01' });
    await admin.post('/tax-deductions', {
      employeeId,
      category: 'rent',
      monthlyAmount: '1500',
      fromMonth: '2026-01',
    });
    await admin.post('/pay-items', {
      employeeId,
      month: '2026-01',
      kind: 'annual_bonus',
      name: '年终奖',
      amount: '36000',
    });
    await approveMonth(backend, admin, '2026-01', {
      kind: 'off_cycle',
      employeeIds: [employeeId],
      throughDate: '2026-01-15',
    });

    const [wages, bonus] = await downloadRows(admin, await approveMonth(backend, admin, '2026-01'), 'tax');

    assert.deepEqual(
      [
        wages['*证件号码'],
        wages['本期收入'],
        wages['基本养老保险费'],
        wages['累计住房租金'],
        bonus['*全年一次性奖金额'],
      ],
      [idNumber, 10_000, 800, 1500, 36_000],
    );
  });

  test('the contributions sheet has the base and both shares of each scheme', async () => {
    const { admin, run } = await createPayslip();

    const [row] = await downloadRows(admin, run, 'contributions');

    assert.deepEqual(
      [row['Housing fund: base'], row['Housing fund: employee'], row['Housing fund: employer']],
      [10_000, 700, 700],
    );
  });

  test('the cost by department keeps the name that the department had in the run', async () => {
    const { admin, worker, run } = await createPayslip();
    await admin.patch(`/departments/${worker.employee.departmentId}`, { name: 'Renamed' });

    const [row] = await downloadRows(admin, run, 'departments');

    assert.deepEqual([row.Department, row['Employer cost']], ['Operations', 10_700]);
  });

  test('audits an export', async () => {
    const { admin, run } = await createPayslip();

    await downloadRows(admin, run, 'tax');

    const changes = await backend.runAsUser(admin, ({ db }) =>
      db.queryValue(sql`SELECT changes FROM audit_entries WHERE action = 'payroll_run_exported'`),
    );
    assert.equal(changes.exportName.to, 'Tax client sheet');
  });
});
