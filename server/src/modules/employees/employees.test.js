import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildResidentId, generatePhone } from '@lingban/dev/testing/fictionalData';
import { approveMonth, createMonthEndDraft, createSimpleRates } from '@lingban/dev/testing/payrollBuilders';
import { createStandardRule } from '@lingban/dev/testing/schedulingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql from 'sql-template-tag';
import { listEmployees } from './employees.service.js';

const backend = await startTestBackend();
const ID_NUMBER = buildResidentId(1);
const BANK_ACCOUNT = '6217001210001000007';

async function setUpEmployee(fields) {
  const admin = await backend.createCompany();
  const employee = await backend.createEmployee(admin, fields);
  return { admin, employee, path: `/employees/${employee.id}` };
}

function queryRows(client, statement) {
  return backend.runAsUser(client, ({ db }) => db.queryRows(statement));
}

async function listInvalidatedMonths(admin) {
  const rows = await queryRows(admin, sql`SELECT month FROM payroll_invalidations ORDER BY month`);
  return rows.map(row => row.month);
}

async function getLatestAuditEntry(admin) {
  const [entry] = await queryRows(admin, sql`SELECT action, changes FROM audit_entries ORDER BY id DESC`);
  return entry;
}

async function listNames(admin, query) {
  return (await admin.get('/employees', query)).items.map(employee => employee.name);
}

async function listPayRates(admin, path) {
  const { items } = await admin.get(`${path}/pay-rates`);
  return items.map(rate => `${rate.effectiveFrom} ${rate.baseSalary}`);
}

async function listTerms(admin, path) {
  const { terms } = await admin.get(`${path}/employment-history`);
  return terms.map(entry => Object.values(entry).join(' '));
}

describe('the directory', async () => {
  const admin = await backend.createCompany();
  const office = await admin.post('/departments', { name: 'Office' });
  const store = await admin.post('/departments', { name: 'Store' });
  const kitchen = await admin.post('/departments', { name: 'Kitchen', parentId: store.id });
  const agency = await admin.post('/partners', { name: 'Agency', kind: 'agency' });
  await backend.createEmployee(admin, { name: '王喆', departmentId: store.id, hireDate: '2026-04-01' });
  await backend.createEmployee(admin, { name: '单文静', departmentId: office.id, phone: '13512345678' });
  await backend.createEmployee(admin, {
    name: '陈思远',
    departmentId: kitchen.id,
    workerType: 'dispatched',
    partnerId: agency.id,
  });

  for (const search of ['文静', 'Shan Wen', 'SWJ', '345678', '+86 135 1234 5678']) {
    test(`finds 单文静 by "${search}"`, async () => {
      assert.deepEqual(await listNames(admin, { search }), ['单文静']);
    });
  }

  for (const [description, query, expectedNames] of [
    ['a literal percent sign', { search: '%' }, []],
    ['worker type', { workerType: 'dispatched' }, ['陈思远']],
    ['onboarding status', { status: 'onboarding' }, ['王喆']],
    ['active status', { status: 'active' }, ['陈思远', '单文静']],
    ['any status but left', { status: 'current' }, ['陈思远', '单文静', '王喆']],
    ['partner', { partnerId: agency.id }, ['陈思远']],
    ['department subtree', { departmentId: store.id }, ['陈思远', '王喆']],
    ['one department', { departmentId: store.id, includesSubdepartments: false }, ['王喆']],
  ]) {
    test(`filters by ${description}`, async () => {
      assert.deepEqual(await listNames(admin, query), expectedNames);
    });
  }

  test('has a next page if an employee is deleted while the page is read', async () => {
    const { admin, path } = await setUpEmployee({ name: '安然' });
    await backend.createEmployee(admin, { name: '赵敏' });

    const { nextCursor } = await backend.runAsUser(admin, context => {
      async function queryAfterDeletion(statement) {
        await admin.delete(path);
        return context.db.queryRows(statement);
      }
      const db = { ...context.db, prepared: { queryRows: queryAfterDeletion } };
      return listEmployees({ ...context, db }, { limit: 1 });
    });

    assert.notEqual(nextCursor, null);
  });

  test('pages in pinyin order', async () => {
    const { nextCursor } = await admin.get('/employees', { limit: 1 });

    assert.deepEqual(await listNames(admin, { cursor: nextCursor }), ['单文静', '王喆']);
  });
});

describe('identity', () => {
  test('refuses a second employee with the same ID number', async () => {
    const { admin } = await setUpEmployee({ idNumber: ID_NUMBER });

    await assert.rejects(backend.createEmployee(admin, { idNumber: ID_NUMBER }), /employee_id_number_taken/);
  });

  test("refuses a change to a colleague's phone", async () => {
    const { admin, path } = await setUpEmployee();
    const { phone } = await backend.createEmployee(admin);

    await assert.rejects(admin.patch(path, { phone }), /employee_phone_taken/);
  });

  test('refuses a hire date on which the stored ID number shows an age under 16', async () => {
    const { admin, path } = await setUpEmployee({ idNumber: ID_NUMBER });

    await assert.rejects(admin.patch(path, { hireDate: '2000-01-01' }), /under 16/);
  });

  test('keeps the fields that a change leaves out', async () => {
    const { admin, employee, path } = await setUpEmployee({
      idType: 'passport',
      idNumber: 'E12345678',
      payBasis: 'daily',
      bankAccount: BANK_ACCOUNT,
    });

    assert.deepEqual(await admin.patch(path, { jobTitle: 'Cook' }), { ...employee, jobTitle: 'Cook' });
  });

  test('audits a change with department names and masked numbers', async () => {
    const { admin, path } = await setUpEmployee();
    const { id: departmentId } = await admin.post('/departments', { name: 'Kitchen' });

    await admin.patch(path, { departmentId, bankAccount: BANK_ACCOUNT });

    assert.deepEqual((await getLatestAuditEntry(admin)).changes, {
      departmentName: { from: 'Operations', to: 'Kitchen' },
      bankAccount: { from: null, to: '****0007' },
    });
  });

  test("gives no access to a phone that HR writes into the Admin's employee record", async () => {
    const owner = await backend.createCompany();
    const admin = await backend.createWorker(owner, { role: 'admin' });
    const hr = await backend.inviteUser(owner, { role: 'hr' });
    const phone = generatePhone();

    await hr.patch(`/employees/${admin.employee.id}`, { phone });

    assert.equal((await backend.signIn(phone)).session.user, null);
    assert.equal((await admin.get('/auth/session')).user.phone, admin.employee.phone);
  });
});

describe('ID and account numbers', () => {
  test('are masked in the record', async () => {
    const { employee } = await setUpEmployee({ idNumber: ID_NUMBER, bankAccount: BANK_ACCOUNT });

    assert.deepEqual([employee.idNumber, employee.bankAccount], [`****${ID_NUMBER.slice(-4)}`, '****0007']);
  });

  test('are revealed with an audit entry', async () => {
    const { admin, path } = await setUpEmployee({ idNumber: ID_NUMBER });

    assert.deepEqual(await admin.post(`${path}/reveal`, { field: 'idNumber' }), { value: ID_NUMBER });
    assert.equal((await getLatestAuditEntry(admin)).action, 'id_number_revealed');
  });

  test('cannot be read or changed by a colleague', async () => {
    const { admin, path } = await setUpEmployee();
    const colleague = await backend.createWorker(admin);

    await assert.rejects(colleague.get(path), /not_found/);
    await assert.rejects(colleague.get(`${path}/pay-rates`), /not_found/);
    await assert.rejects(colleague.post(`${path}/reveal`, { field: 'idNumber' }), /not_found/);
    await assert.rejects(
      colleague.patch(`${path}/payout-accounts`, { bankAccount: BANK_ACCOUNT }),
      /not_found/,
    );
  });
});

describe('payout accounts', () => {
  test('are the only fields that a worker can change', async () => {
    const worker = await backend.createWorker(await backend.createCompany());

    const employee = await worker.patch(`/employees/${worker.employee.id}/payout-accounts`, {
      bankAccount: BANK_ACCOUNT,
      baseSalary: '99999',
    });

    assert.deepEqual([employee.bankAccount, employee.baseSalary], ['****0007', '10000.00']);
  });

  test("are announced to the sign-in phone after HR has changed the record's phone", async () => {
    const admin = await backend.createCompany();
    const { employee } = await backend.createWorker(admin);
    await admin.patch(`/employees/${employee.id}`, { phone: generatePhone() });

    await admin.patch(`/employees/${employee.id}`, { bankAccount: BANK_ACCOUNT });
    await backend.runPendingJobs();

    const [smsMessage] = backend.dependencies.smsSender.listMessages(employee.phone);
    assert.match(smsMessage.text, /payout accounts were changed. Bank: \*{4}0007/);
  });

  test('are marked for the payroll review when they change', async () => {
    const { admin, path } = await setUpEmployee();

    await admin.patch(`${path}/payout-accounts`, { alipayAccount: 'wang@example.com' });

    const markedRows = await queryRows(
      admin,
      sql`SELECT id FROM employees WHERE payout_account_changed_at IS NOT NULL`,
    );
    assert.equal(markedRows.length, 1);
  });
});

describe('pay rates', () => {
  test('a future raise leaves the current pay unchanged', async () => {
    const { admin, path } = await setUpEmployee();

    await admin.post(`${path}/pay-rates`, { effectiveFrom: '2026-03-17', baseSalary: '11000' });

    assert.equal((await admin.get(path)).baseSalary, '10000.00');
  });

  test('a backdated raise invalidates payroll from its month', async () => {
    const { admin, path } = await setUpEmployee();

    await admin.post(`${path}/pay-rates`, { effectiveFrom: '2026-02-10', baseSalary: '11000' });

    assert.deepEqual(await listInvalidatedMonths(admin), ['2026-02', '2026-03']);
  });

  test('a rate cannot start before the hire date', async () => {
    const { admin, path } = await setUpEmployee();

    await assert.rejects(
      admin.post(`${path}/pay-rates`, { effectiveFrom: '2025-12-31', baseSalary: '1' }),
      /pay_rate_outside_employment/,
    );
  });

  test('a changed baseSalary starts in the current month', async () => {
    const { admin, path } = await setUpEmployee();

    await admin.patch(path, { baseSalary: '11000' });

    assert.deepEqual(await listPayRates(admin, path), ['2026-03-01 11000.00', '2026-01-01 10000.00']);
  });

  test('deleting a raise restores the previous rate', async () => {
    const { admin, path } = await setUpEmployee();
    await admin.post(`${path}/pay-rates`, { effectiveFrom: '2026-02-10', baseSalary: '11000' });

    await admin.delete(`${path}/pay-rates/2026-02-10`);

    assert.equal((await admin.get(path)).baseSalary, '10000.00');
  });

  test('the starting rate cannot be deleted', async () => {
    const { admin, path } = await setUpEmployee();

    await assert.rejects(admin.delete(`${path}/pay-rates/2026-01-01`), /starting_pay_rate_required/);
  });

  test('an earlier hire date extends the starting rate and terms', async () => {
    const { admin, path } = await setUpEmployee();

    await admin.patch(path, { hireDate: '2025-11-15' });

    assert.deepEqual(await listPayRates(admin, path), ['2025-11-15 10000.00']);
    assert.deepEqual(await listTerms(admin, path), ['2025-11 fulltime full 上海']);
  });

  test('a hire date moved to the date of a raise makes that raise the starting rate', async () => {
    const { admin, path } = await setUpEmployee();
    await admin.post(`${path}/pay-rates`, { effectiveFrom: '2026-02-10', baseSalary: '11000' });

    await admin.patch(path, { hireDate: '2026-02-10' });

    assert.deepEqual(await listPayRates(admin, path), ['2026-02-10 11000.00']);
  });
});

describe('worker type, payroll treatment and city', () => {
  test('change from the current month and leave earlier months alone', async () => {
    const { admin, path } = await setUpEmployee();

    await admin.patch(path, { workerType: 'dispatched' });

    assert.deepEqual(await listTerms(admin, path), [
      '2026-03 dispatched excluded 上海',
      '2026-01 fulltime full 上海',
    ]);
    assert.deepEqual(await listInvalidatedMonths(admin), ['2026-03']);
  });

  test('change from the next month if the current one is approved, with no difference to pay', async () => {
    await backend.setTime('2026-01-05T08:00:00+08:00');
    const { admin, path } = await setUpEmployee();
    await createSimpleRates(admin);
    await approveMonth(backend, admin, '2026-01');

    await admin.patch(path, { payrollTreatment: 'injury_only' });

    const { lines } = await createMonthEndDraft(backend, admin, '2026-02');
    assert.deepEqual([lines[0].gross, lines[0].siEmployee], ['10000.00', '0.00']);
  });

  test('start earlier when the latest value is sent again with an earlier effectiveMonth', async () => {
    const { admin, path } = await setUpEmployee();
    await admin.patch(path, { taxCity: '北京' });

    await admin.patch(path, { taxCity: '北京', effectiveMonth: '2026-01' });

    assert.deepEqual(await listTerms(admin, path), ['2026-01 fulltime full 北京']);
  });

  test('backdate only the changed field to effectiveMonth', async () => {
    const { admin, path } = await setUpEmployee();
    await admin.patch(path, { workerType: 'parttime' });

    await admin.patch(path, { taxCity: '北京', effectiveMonth: '2026-02' });

    assert.deepEqual(await listTerms(admin, path), [
      '2026-03 parttime injury_only 北京',
      '2026-02 fulltime full 北京',
      '2026-01 fulltime full 上海',
    ]);
  });
});

describe('attendance rule assignment', () => {
  test('covers a department subtree and nobody else', async () => {
    const { admin, employee } = await setUpEmployee({ name: 'Ann' });
    const child = await admin.post('/departments', { name: 'Child', parentId: employee.departmentId });
    const other = await admin.post('/departments', { name: 'Other' });
    await backend.createEmployee(admin, { name: 'Bob', departmentId: child.id });
    await backend.createEmployee(admin, { name: 'Cat', departmentId: other.id });
    const rule = await createStandardRule(admin);

    await admin.post('/attendance-rule-assignments', {
      attendanceRuleId: rule.id,
      departmentId: employee.departmentId,
    });

    const { items } = await admin.get('/employees');
    assert.deepEqual(
      items.map(item => item.attendanceRuleId),
      [rule.id, rule.id, null],
    );
  });

  test('from a past date calculates the days since then, until a later hire date removes them', async () => {
    const { admin, employee, path } = await setUpEmployee();
    const { id: attendanceRuleId } = await createStandardRule(admin);
    await admin.post('/attendance-rule-assignments', {
      attendanceRuleId,
      employeeIds: [employee.id],
      effectiveFrom: '2026-02-25',
    });

    await admin.patch(path, { hireDate: '2026-02-27' });

    const { items } = await admin.get('/attendance-days', {
      employeeId: employee.id,
      from: '2026-02-01',
      to: '2026-02-27',
    });
    assert.deepEqual(
      items.map(day => day.date),
      ['2026-02-27'],
    );
  });

  test("refuses another company's employee", async () => {
    const { employee } = await setUpEmployee();
    const otherAdmin = await backend.createCompany();

    await assert.rejects(
      otherAdmin.post('/attendance-rule-assignments', { attendanceRuleId: null, employeeIds: [employee.id] }),
      /not_found/,
    );
  });
});

describe('partners', () => {
  test('keep their masked account when another field changes', async () => {
    const admin = await backend.createCompany();
    const { id } = await admin.post('/partners', {
      name: 'Agency',
      kind: 'agency',
      bankAccount: BANK_ACCOUNT,
    });

    const partner = await admin.patch(`/partners/${id}`, { name: 'Renamed' });

    assert.deepEqual([partner.name, partner.bankAccount], ['Renamed', '****0007']);
  });

  test('have unique names', async () => {
    const admin = await backend.createCompany();
    await admin.post('/partners', { name: 'Agency', kind: 'agency' });

    await assert.rejects(admin.post('/partners', { name: 'Agency', kind: 'vendor' }), /partner_name_taken/);
  });

  test('cannot be deleted while an employee refers to them', async () => {
    const admin = await backend.createCompany();
    const { id } = await admin.post('/partners', { name: 'Agency', kind: 'agency' });
    await backend.createEmployee(admin, { workerType: 'dispatched', partnerId: id });

    await assert.rejects(admin.delete(`/partners/${id}`), /record_in_use/);
  });
});
