import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { createApiClient } from '@lingban/dev/testing/apiClient';
import { clockShift, createAttendanceCompany, postClockEvent } from '@lingban/dev/testing/attendanceBuilders';
import {
  buildContractEmployeeFields,
  CONTRACT_COMPANY_FIELDS,
  draftContract,
  sendContract,
  uploadPaperContract,
} from '@lingban/dev/testing/documentBuilders';
import { createSimpleRates } from '@lingban/dev/testing/payrollBuilders';
import { createAttendanceRule } from '@lingban/dev/testing/schedulingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { MINUTE_MS } from '@lingban/domain/dates';
import { describeChanges, recordAuditEntry } from './audit.service.js';

const backend = await startTestBackend({ now: '2026-03-02T08:00:00+08:00' });
let admin;

beforeEach(async () => {
  admin = await backend.createCompany();
});

async function getLatestEntry() {
  return (await admin.get('/audit-entries', { limit: 1 })).items[0];
}

async function searchActions(search) {
  return (await admin.get('/audit-entries', { search })).items.map(entry => entry.action);
}

test('describes a changed enum field with labels', async () => {
  const worker = await backend.createWorker(admin);

  await admin.patch(`/users/${worker.session.user.id}`, { role: 'leader' });

  assert.deepEqual((await getLatestEntry()).changes, [
    { field: 'role', label: 'Role', from: 'Employee', to: 'Group leader' },
  ]);
});

for (const [description, value, expectedText] of [
  ['a date', '2026-03-02', '2 Mar 2026'],
  ['a month', '2026-03', 'Mar 2026'],
  ['an instant', '2026-03-02T01:07:00.000Z', '2 Mar 2026 09:07'],
  ['an amount', '10000.00', '¥10,000.00'],
  ['a rate', '0.08', '0.08'],
  ['a boolean', false, 'No'],
  ['an array', ['2026-03', '2026-04'], 'Mar 2026, Apr 2026'],
  ['a record ID', randomUUID(), null],
]) {
  test(`formats ${description} as ${expectedText}`, async () => {
    const changes = describeChanges({}, { name: value });
    await backend.runAsUser(admin, context =>
      recordAuditEntry(context, { action: 'company_updated', recordType: 'company', changes }),
    );

    assert.equal((await getLatestEntry()).changes[0].to, expectedText);
  });
}

test('translates a changed tax city', async () => {
  const employee = await backend.createEmployee(admin, { taxCity: '上海' });

  await admin.patch(`/employees/${employee.id}`, { taxCity: '北京' });

  const { from, to } = (await getLatestEntry()).changes.find(change => change.field === 'taxCity');
  assert.deepEqual([from, to], ['Shanghai', 'Beijing']);
});

test('translates the city of contribution rates that were saved in Chinese', async () => {
  await createSimpleRates(createApiClient(backend.url, { session: admin.session, language: 'zh' }));

  assert.equal((await getLatestEntry()).recordName, 'Shanghai');
});

test("translates the title of a built-in template's document", async () => {
  await draftContract(admin, (await backend.createEmployee(admin)).id);

  assert.equal((await getLatestEntry()).recordName, 'Fixed-term contract');
});

test("translates that title in a download's entry too", async () => {
  admin = await backend.createCompany(CONTRACT_COMPANY_FIELDS);
  const employee = await backend.createEmployee(admin, buildContractEmployeeFields());
  const document = await sendContract(admin, employee.id);

  await admin.downloadFile(document.fileUrl);

  const { action, recordName } = await getLatestEntry();
  assert.deepEqual([action, recordName], ['document_downloaded', 'Fixed-term contract']);
});

test('finds an entry by the translated title of its document', async () => {
  await draftContract(admin, (await backend.createEmployee(admin)).id);

  assert.deepEqual(await searchActions('fixed-term'), ['document_drafted']);
});

test('formats the month of a fee export', async () => {
  await admin.downloadFile('/service-fees/export?month=2026-03');

  assert.equal((await getLatestEntry()).recordName, 'Fees and rewards · Mar 2026');
});

test('keeps the title of a paper document', async () => {
  await uploadPaperContract(admin, (await backend.createEmployee(admin)).id);

  assert.equal((await getLatestEntry()).recordName, '劳动合同');
});

test('names an assigned attendance rule that the employee already has', async () => {
  const { id: attendanceRuleId } = await createAttendanceRule(admin, { name: 'Warehouse' });
  const employee = await backend.createEmployee(admin, { attendanceRuleId });

  await admin.post('/attendance-rule-assignments', { attendanceRuleId, employeeIds: [employee.id] });

  const { changes } = await getLatestEntry();
  assert.equal(changes.find(change => change.field === 'attendanceRuleName').to, 'Warehouse');
});

test('lists the changed fields in the order of their labels', async () => {
  const changes = describeChanges({}, { end: '2026-03-03', title: 'Stocktake', start: '2026-03-02' });
  await backend.runAsUser(admin, context =>
    recordAuditEntry(context, { action: 'gig_task_created', recordType: 'gig_task', changes }),
  );

  const fields = (await getLatestEntry()).changes.map(change => change.field);

  assert.deepEqual(fields, ['title', 'start', 'end']);
});

test('masks a phone number', async () => {
  await admin.post('/invitations', { phone: '13700137000', role: 'employee' });

  const { changes } = await getLatestEntry();

  assert.equal(changes.find(change => change.field === 'phone').to, '****7000');
});

test('finds entries by the label of the action', async () => {
  await admin.post('/departments', { name: 'Kitchen' });

  assert.deepEqual(await searchActions('created the COMPANY'), ['company_created']);
});

test('pages entries by their time, not by the order of their insertion', async () => {
  const nowMs = backend.dependencies.clock.getTime().getTime();
  await backend.setTime(new Date(nowMs + 2 * MINUTE_MS));
  await admin.post('/departments', { name: 'Later' });
  await backend.setTime(new Date(nowMs + MINUTE_MS));
  await admin.post('/departments', { name: 'Earlier' });

  const firstPage = await admin.get('/audit-entries', { limit: 1 });
  const secondPage = await admin.get('/audit-entries', { limit: 1, cursor: firstPage.nextCursor });

  assert.deepEqual([firstPage.items[0].recordName, secondPage.items[0].recordName], ['Later', 'Earlier']);
});

test('finds entries by record name', async () => {
  await admin.post('/departments', { name: 'Kitchen' });

  assert.deepEqual(await searchActions('kitchen'), ['department_created']);
});

test('finds entries by actor name', async () => {
  await backend.inviteUser(admin, { role: 'hr', name: '林雨桐' });

  assert.deepEqual(await searchActions('雨桐'), ['invitation_accepted', 'invitation_created']);
});

test("pages an employee's activity, newest first", async () => {
  const worker = await backend.createWorker(admin);
  const path = `/employees/${worker.employee.id}/activity`;

  const firstPage = await worker.get(path, { limit: 2 });
  const secondPage = await worker.get(path, { cursor: firstPage.nextCursor });

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(item => item.auditEntry.action),
    ['invitation_accepted', 'invitation_created', 'employee_created'],
  );
});

test("refuses a worker who reads another employee's activity", async () => {
  const worker = await backend.createWorker(admin);
  const colleague = await backend.createEmployee(admin);

  assert.equal((await worker.sendRequest('get', `/employees/${colleague.id}/activity`)).status, 404);
});

test("merges clock events into an employee's activity by time", async () => {
  const worker = await backend.createWorker(admin);
  await backend.setTime('2026-03-02T10:00:00+08:00');
  await admin.patch(`/users/${worker.session.user.id}`, { role: 'leader' });
  await postClockEvent(backend, worker, 'in', '2026-03-02T09:00');

  const { items } = await admin.get(`/employees/${worker.employee.id}/activity`, { limit: 3 });

  assert.deepEqual(
    items.map(item => item.auditEntry?.action ?? item.clockEvent.kind),
    ['user_access_changed', 'in', 'invitation_accepted'],
  );
});

test("dates a night shift's clock-out on the day of its clock-in", async () => {
  const { worker, employeeId } = await createAttendanceCompany(backend);
  await backend.setTime('2026-03-03T07:00:00+08:00');
  await clockShift(backend, worker, '2026-03-02', '17:00', '01:00');

  const { items } = await worker.get(`/employees/${employeeId}/activity`);

  assert.deepEqual([items[0].clockEvent.kind, items[0].workDate], ['out', '2026-03-02']);
});

test("omits a draft document from the worker's own activity", async () => {
  const worker = await backend.createWorker(admin);
  await draftContract(admin, worker.employee.id);

  const { items } = await worker.get(`/employees/${worker.employee.id}/activity`);

  assert.equal(items[0].auditEntry.action, 'invitation_accepted');
});
