import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '@lingban/dev/testing/apiClient';
import { buildResidentId } from '@lingban/dev/testing/fictionalData';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql from 'sql-template-tag';
import { writeSpreadsheet } from '../../adapters/spreadsheets/writeSpreadsheet.js';

const backend = await startTestBackend();
const DEFAULT_ROW = {
  姓名: '沈一诺',
  手机号: '13500000001',
  身份证号: buildResidentId(1),
  部门: '门店/前厅',
  用工类型: '全职',
  入职日期: '2026-01-05',
  基本工资: '8000',
  纳税城市: '上海市',
  银行卡号: '6217001210001000007',
};
const SECOND_PERSON = { 姓名: '顾北', 手机号: '13500000002', 身份证号: buildResidentId(2) };

/** Each entry overrides cells of DEFAULT_ROW. An undefined cell in the first entry removes its column. */
function buildCsv(...overrides) {
  const rows = overrides.map(override => ({ ...DEFAULT_ROW, ...override }));
  const headers = Object.keys(rows[0]).filter(header => rows[0][header] !== undefined);
  return Buffer.from([headers, ...rows.map(row => headers.map(header => row[header]))].join('\n'));
}

async function importFile(admin, content, { name = 'roster.csv', ...options } = {}) {
  const { url } = await admin.uploadFile(name, content);
  return admin.post('/employee-imports', { fileUrl: url, dryRun: false, ...options });
}

async function setUpImportedCompany() {
  const admin = await backend.createCompany();
  await importFile(admin, buildCsv({}));
  return admin;
}

async function listEmployees(admin) {
  return (await admin.get('/employees')).items;
}

function listErrorCells(report) {
  return report.errors.map(error => `${error.rowNumber} ${error.columnName}`);
}

test('creates an employee and the departments of the path', async () => {
  const admin = await setUpImportedCompany();

  const [{ name, departmentName, workerType, hireDate, baseSalary, taxCity }] = await listEmployees(admin);

  assert.deepEqual(
    [name, departmentName, workerType, hireDate, baseSalary, taxCity],
    ['沈一诺', '前厅', 'fulltime', '2026-01-05', '8000.00', '上海'],
  );
});

test('writes nothing in a dry run', async () => {
  const admin = await backend.createCompany();

  const report = await importFile(admin, buildCsv({}), { dryRun: true });

  assert.deepEqual([report.createdCount, report.newDepartments], [1, ['门店', '门店/前厅']]);
  assert.deepEqual((await admin.get('/departments')).items, []);
});

test('reports only the nonexistent date among a blank account, 2026/3/2 and 2026-02-30', async () => {
  const content = buildCsv(
    { 银行卡号: '' },
    { ...SECOND_PERSON, 入职日期: '2026/3/2' },
    { 姓名: '陆川', 手机号: '', 身份证号: '', 入职日期: '2026-02-30' },
  );

  const report = await importFile(await backend.createCompany(), content, { dryRun: true });

  assert.deepEqual(listErrorCells(report), ['4 入职日期']);
});

test('writes no row if one has an error', async () => {
  const admin = await backend.createCompany();

  const report = await importFile(admin, buildCsv({}, { ...SECOND_PERSON, 基本工资: '' }));

  assert.equal(report.createdCount, 0);
  assert.deepEqual(await listEmployees(admin), []);
});

test('adds no duplicate when one file is imported twice at once', async () => {
  const admin = await backend.createCompany();
  const content = buildCsv({ 手机号: '', 身份证号: '' });

  await Promise.all([importFile(admin, content), importFile(admin, content)]);

  assert.equal((await listEmployees(admin)).length, 1);
});

test('updates changed cells and erases nothing for blank ones', async () => {
  const admin = await setUpImportedCompany();
  const [employee] = await listEmployees(admin);

  const report = await importFile(
    admin,
    buildCsv({ 手机号: '13500000009', 银行卡号: '', 部门: '', 基本工资: '' }),
  );

  assert.deepEqual(report.rows[0].changedColumns, ['手机号']);
  assert.deepEqual(await listEmployees(admin), [{ ...employee, phone: '13500000009' }]);
});

test('dates a changed salary from effectiveMonth', async () => {
  const admin = await setUpImportedCompany();

  await importFile(admin, buildCsv({ 基本工资: '9000' }), { effectiveMonth: '2026-02' });

  const [{ baseSalary, payRateEffectiveFrom }] = await listEmployees(admin);
  assert.deepEqual([baseSalary, payRateEffectiveFrom], ['9000.00', '2026-02-01']);
});

test('finds no change in a salary that is already scheduled', async () => {
  const admin = await setUpImportedCompany();
  await importFile(admin, buildCsv({ 基本工资: '9000' }), { effectiveMonth: '2026-04' });

  assert.equal((await importFile(admin, buildCsv({ 基本工资: '9000' }))).updatedCount, 0);
});

test('finds an existing department by the end of its path', async () => {
  const admin = await setUpImportedCompany();

  const report = await importFile(admin, buildCsv({ ...SECOND_PERSON, 部门: '前厅' }));

  assert.deepEqual([report.createdCount, report.newDepartments], [1, []]);
});

test('fills missing columns from the defaults', async () => {
  const admin = await backend.createCompany();

  await importFile(admin, buildCsv({ 用工类型: undefined, 纳税城市: undefined }), {
    defaults: { taxCity: '杭州' },
  });

  const [{ workerType, taxCity }] = await listEmployees(admin);
  assert.deepEqual([workerType, taxCity], ['fulltime', '杭州']);
});

test('adds someone with a past last day as having left', async () => {
  const admin = await backend.createCompany();

  await importFile(admin, buildCsv({ 离职日期: '2026-02-01' }));

  assert.equal((await listEmployees(admin))[0].status, 'left');
});

for (const [description, cells, expected] of [
  ['a unit after the amount', { 基本工资: '25元/小时' }, { payBasis: 'hourly', baseSalary: '25.00' }],
  [
    'a column per pay basis',
    { 基本工资: undefined, 月薪: '0', 日薪: '200' },
    { payBasis: 'daily', baseSalary: '200.00' },
  ],
  [
    'a low salary that is stated as monthly',
    { 基本工资: '800', 计薪方式: '月薪' },
    { payBasis: 'monthly', baseSalary: '800.00' },
  ],
]) {
  test(`reads the pay rate from ${description}`, async () => {
    const report = await importFile(await backend.createCompany(), buildCsv(cells), { dryRun: true });

    const [{ payBasis, baseSalary }] = report.rows;
    assert.deepEqual({ payBasis, baseSalary }, expected);
  });
}

test('builds the department path from a column per level', async () => {
  const content = buildCsv({ 部门: undefined, 一级部门: '门店', 二级部门: '后厨' });

  const report = await importFile(await backend.createCompany(), content);

  assert.deepEqual(report.newDepartments, ['门店', '门店/后厨']);
});

test("reads a second phone column after the emergency contact as that contact's", async () => {
  const admin = await setUpImportedCompany();

  await importFile(
    admin,
    Buffer.from('姓名,联系电话,紧急联系人,关系,联系电话\n沈一诺,13500000001,沈建国,父亲,13500000008'),
  );

  const [{ phone, emergencyContactPhone }] = await listEmployees(admin);
  assert.deepEqual([phone, emergencyContactPhone], ['13500000001', '13500000008']);
});

test('omits people who have left, and their errors, with skipsLeavers', async () => {
  const content = buildCsv({ 状态: '在职' }, { ...SECOND_PERSON, 状态: '离职', 入职日期: '不详' });

  const report = await importFile(await backend.createCompany(), content, { skipsLeavers: true });

  assert.deepEqual([report.createdCount, report.leaverCount, report.errors], [1, 1, []]);
});

for (const [description, sheetName, expectedName] of [
  ['the first sheet, although the sheet of leavers has more columns', undefined, '沈一诺'],
  ['the sheet that sheetName selects', '离职', '顾北'],
]) {
  test(`imports ${description}`, async () => {
    const buildSheet = (name, row) => ({
      name,
      columns: Object.keys(row).map(key => ({ key, header: key })),
      rows: [row],
    });
    const { name, content } = await writeSpreadsheet('roster', [
      buildSheet('在职', DEFAULT_ROW),
      buildSheet('离职', { ...DEFAULT_ROW, ...SECOND_PERSON, 离职日期: '2026-02-01' }),
    ]);

    const report = await importFile(await backend.createCompany(), content, { name, sheetName });

    assert.deepEqual(
      report.rows.map(row => row.name),
      [expectedName],
    );
  });
}

for (const [description, rows, expectedCell, expectedMessage] of [
  ['a phone repeated in the file', [{}, { ...SECOND_PERSON, 手机号: '13500000001' }], '3 手机号', /row 2/],
  ["a stored employee's phone", [{ ...SECOND_PERSON, 手机号: '13500000001' }], '2 手机号', /沈一诺/],
  ['a repeated row without phone or ID number', [{}, { 手机号: '', 身份证号: '' }], '3 姓名', /row 2/],
  ['an age under 16', [{ ...SECOND_PERSON, 入职日期: '2000-01-01' }], '2 身份证号', /under 16/],
  [
    'a bank account rounded before saving',
    [{ 银行卡号: '6217001210001000000' }],
    '2 银行卡号',
    /digits are lost/,
  ],
  ['21 department levels', [{ 部门: 'A/'.repeat(21) }], '2 部门', /20 levels/],
  ['an unknown partner', [{ 合作方: '远方人力' }], '2 合作方', /no partner/],
  ['a new exit of a stored employee', [{ 离职日期: '2026-02-01' }], '2 离职日期', /profile/],
  [
    'an amount too low for a month, without a pay basis',
    [{ ...SECOND_PERSON, 基本工资: '25' }],
    '2 基本工资',
    /25\/hour/,
  ],
  [
    'a monthly column for an hourly pay basis',
    [{ 基本工资: undefined, 月薪: '4000', 计薪方式: '时薪' }],
    '2 月薪',
    /4000\/month/,
  ],
  [
    'a leaver who is marked only in a remark',
    [{ ...SECOND_PERSON, 备注: '2月已离职' }],
    '2 Status',
    /Last day/,
  ],
  [
    'a past last day of someone active',
    [{ ...SECOND_PERSON, 状态: '在职', 离职日期: '2026-02-01' }],
    '2 离职日期',
    /has passed/,
  ],
  ['a leaver without a last day', [{ ...SECOND_PERSON, 状态: '离职' }], '2 状态', /Last day/],
]) {
  test(`reports ${description}`, async () => {
    const admin = await backend.createCompany();
    await backend.createEmployee(admin, {
      name: '沈一诺',
      phone: '13500000001',
      idNumber: buildResidentId(1),
    });

    const report = await importFile(admin, buildCsv(...rows));

    assert.deepEqual(listErrorCells(report), [expectedCell]);
    assert.match(report.errors[0].message, expectedMessage);
  });
}

for (const language of ['zh', 'en']) {
  test(`imports its own ${language} export with no change`, async () => {
    const admin = createApiClient(backend.url, { session: (await setUpImportedCompany()).session, language });
    const partner = await admin.post('/partners', { name: '远方人力（上海）', kind: 'agency' });
    const leaver = await backend.createEmployee(admin, {
      name: '=1+1',
      idType: 'passport',
      idNumber: 'E12345678',
    });
    await admin.post(`/employees/${leaver.id}/exit`, { exitDate: '2026-02-01', exitReason: 'resignation' });
    await backend.createEmployee(admin, {
      phone: leaver.phone,
      workerType: 'dispatched',
      payrollTreatment: 'full',
      partnerId: partner.id,
      address: '１８号 <A&B>',
    });
    await backend.createEmployee(admin, {
      name: '张伟',
      phone: null,
      payBasis: 'hourly',
      baseSalary: '26.5',
    });
    await backend.createEmployee(admin, { name: '张伟', phone: null });

    const report = await importFile(admin, await admin.downloadFile('/employees/export'), {
      name: 'roster.xlsx',
    });

    assert.deepEqual([report.errors, report.rows, report.unchangedCount], [[], [], 5]);
  });
}

test('audits an export', async () => {
  const admin = await backend.createCompany();

  await admin.downloadFile('/employees/export');

  const latestAction = await backend.runAsUser(admin, ({ db }) =>
    db.queryValue(sql`SELECT action FROM audit_entries ORDER BY id DESC`),
  );
  assert.equal(latestAction, 'roster_exported');
});

test('recognizes the unfilled template as a roster without rows', async () => {
  const admin = await backend.createCompany();
  const template = await admin.downloadFile('/employee-imports/template');

  await assert.rejects(importFile(admin, template, { name: 'roster.xlsx' }), /spreadsheet_empty/);
});

test("refuses another user's upload", async () => {
  const admin = await backend.createCompany();
  const hr = await backend.inviteUser(admin, { role: 'hr' });
  const { url } = await admin.uploadFile('roster.csv', buildCsv({}));

  await assert.rejects(hr.post('/employee-imports', { fileUrl: url, dryRun: true }), /not_found/);
});
