import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAttendanceCompany, postClockEvent } from '@lingban/dev/testing/attendanceBuilders';
import { buildResidentId } from '@lingban/dev/testing/fictionalData';
import { approveMonth, createMonthEndDraft, createSimpleRates } from '@lingban/dev/testing/payrollBuilders';
import {
  createShiftTemplate,
  createStandardRule,
  publishShifts,
} from '@lingban/dev/testing/schedulingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql from 'sql-template-tag';

const backend = await startTestBackend();

async function setUpEmployee(fields) {
  const admin = await backend.createCompany();
  const employee = await backend.createEmployee(admin, fields);
  return { admin, employee, path: `/employees/${employee.id}` };
}

function startExit(client, employee, exitDate) {
  return client.post(`/employees/${employee.id}/exit`, { exitDate, exitReason: 'resignation' });
}

test('changes the status from leaving to left at the end of the last day', async () => {
  const { admin, employee, path } = await setUpEmployee();
  assert.equal((await startExit(admin, employee, '2026-03-02')).status, 'leaving');

  await backend.setTime('2026-03-03T00:00:00+08:00');

  assert.equal((await admin.get(path)).status, 'left');
});

test('refuses a last day before the hire date', async () => {
  const { admin, employee } = await setUpEmployee();

  await assert.rejects(startExit(admin, employee, '2025-12-31'), /exit_before_hire_date/);
});

test('cancels an exit on its last day', async () => {
  const { admin, employee, path } = await setUpEmployee();
  await startExit(admin, employee, '2026-03-02');

  assert.deepEqual(await admin.delete(`${path}/exit`), employee);
});

test('refuses to cancel an exit after its last day', async () => {
  const { admin, employee, path } = await setUpEmployee();
  await startExit(admin, employee, '2026-03-01');

  await assert.rejects(admin.delete(`${path}/exit`), /exit_already_effective/);
});

test('corrects a last day that has passed', async () => {
  const { admin, employee } = await setUpEmployee();
  await startExit(admin, employee, '2026-01-31');

  assert.equal((await startExit(admin, employee, '2026-03-31')).status, 'leaving');
});

test('refuses the exit of the last Admin', async () => {
  const { admin, employee } = await setUpEmployee();
  const linkedAdmin = await backend.inviteUser(admin, {
    phone: admin.session.user.phone,
    role: 'admin',
    employeeId: employee.id,
  });

  await assert.rejects(startExit(linkedAdmin, employee, '2026-03-31'), /last_admin/);
});

test('refuses to let HR restore the access of a former Admin by a rehire', async () => {
  const owner = await backend.createCompany();
  const { employee } = await backend.createWorker(owner, { role: 'admin' });
  const hr = await backend.inviteUser(owner, { role: 'hr' });
  await startExit(owner, employee, '2026-02-01');

  await assert.rejects(
    hr.post(`/employees/${employee.id}/rehire`, { hireDate: '2026-03-01' }),
    /manager_employment_requires_admin/,
  );
});

test('keeps one record with two periods and two pay rates after a rehire', async () => {
  const { admin, employee, path } = await setUpEmployee({ idNumber: buildResidentId(1) });
  await admin.post(`${path}/pay-rates`, { effectiveFrom: '2026-09-01', baseSalary: '15000' });
  await startExit(admin, employee, '2026-03-31');
  await backend.setTime('2026-07-01T08:00:00+08:00');

  await admin.post(`${path}/rehire`, { hireDate: '2026-07-01', baseSalary: '12000' });

  const { periods } = await admin.get(`${path}/employment-history`);
  const { items: payRates } = await admin.get(`${path}/pay-rates`);
  assert.deepEqual(
    periods.map(period => [period.hireDate, period.exitDate]),
    [
      ['2026-07-01', null],
      ['2026-01-01', '2026-03-31'],
    ],
  );
  assert.deepEqual(
    payRates.map(rate => rate.baseSalary),
    ['12000.00', '10000.00'],
  );
});

test('refuses a rehire on the previous last day', async () => {
  const { admin, employee, path } = await setUpEmployee();
  await startExit(admin, employee, '2026-02-01');

  await assert.rejects(admin.post(`${path}/rehire`, { hireDate: '2026-02-01' }), /hire_date_overlaps_period/);
});

test('refuses a rehire with a phone that a colleague has taken over', async () => {
  const { admin, employee, path } = await setUpEmployee();
  await startExit(admin, employee, '2026-02-01');
  await backend.createEmployee(admin, { phone: employee.phone });

  await assert.rejects(admin.post(`${path}/rehire`, { hireDate: '2026-03-01' }), /employee_phone_taken/);
});

test('removes the shifts after the last day', async () => {
  const { admin, employee } = await setUpEmployee();
  const { id: templateId } = await createShiftTemplate(admin);
  await publishShifts(
    admin,
    ['2026-03-10', '2026-03-11'].map(date => ({ employeeId: employee.id, date, templateId })),
  );

  await startExit(admin, employee, '2026-03-10');

  const shifts = await backend.runAsUser(admin, ({ db }) =>
    db.queryRows(sql`SELECT date FROM shift_assignments`),
  );
  assert.deepEqual(shifts, [{ date: '2026-03-10' }]);
});

test('leaves no absence between a backdated exit on 31 March and a rehire on 1 July', async () => {
  const { admin, employee, path } = await setUpEmployee();
  await admin.patch(path, { attendanceRuleId: (await createStandardRule(admin)).id });
  await backend.setTime('2026-07-02T08:00:00+08:00');
  await backend.runJob('finalize-attendance');

  await startExit(admin, employee, '2026-03-31');
  await admin.post(`${path}/rehire`, { hireDate: '2026-07-01' });

  const { items } = await admin.get('/attendance-days', {
    employeeId: employee.id,
    from: '2026-03-31',
    to: '2026-07-01',
  });
  assert.deepEqual(items.map(day => day.date).sort(), ['2026-03-31', '2026-07-01']);
});

test('gives no pay line for a month between an exit and a rehire', async () => {
  const { admin, employee, path } = await setUpEmployee();
  const colleague = await backend.createEmployee(admin);
  await startExit(admin, employee, '2026-03-31');
  await backend.setTime('2026-05-10T08:00:00+08:00');
  await admin.post(`${path}/rehire`, { hireDate: '2026-07-01' });

  const { lines } = await createMonthEndDraft(backend, admin, '2026-05');

  assert.deepEqual(
    lines.map(line => line.employeeId),
    [colleague.id],
  );
});

test('deletes an employee with their shifts, invitation and exit', async () => {
  const { admin, employee, path } = await setUpEmployee();
  const template = await createShiftTemplate(admin);
  await publishShifts(admin, [{ employeeId: employee.id, date: '2026-03-05', templateId: template.id }]);
  await admin.post('/invitations', { phone: employee.phone, role: 'employee', employeeId: employee.id });
  await startExit(admin, employee, '2026-03-31');

  await admin.delete(path);

  assert.deepEqual((await admin.get('/employees')).items, []);
});

test("keeps a deleted employee's audit entries under their name", async () => {
  const { admin, path } = await setUpEmployee({ name: '顾北' });

  await admin.delete(path);

  const { items } = await admin.get('/audit-entries?search=顾北');
  assert.deepEqual(
    items.map(entry => `${entry.action} ${entry.employeeName}`),
    ['employee_deleted 顾北', 'employee_created 顾北'],
  );
});

test('recalculates a draft payroll run without a deleted employee', async () => {
  const { admin, path } = await setUpEmployee();
  await backend.createEmployee(admin);
  const run = await createMonthEndDraft(backend, admin, '2026-03');

  await admin.delete(path);

  assert.equal((await admin.get(`/payroll-runs/${run.id}`)).lineCount, 1);
});

test('refuses to delete an employee with approved pay', async () => {
  const { admin, path } = await setUpEmployee();
  await createSimpleRates(admin);
  await approveMonth(backend, admin, '2026-01');

  await assert.rejects(admin.delete(path), /employee_has_pay/);
});

test('refuses to delete an employee who has clocked in', async () => {
  const { admin, worker, employeeId } = await createAttendanceCompany(backend);
  await postClockEvent(backend, worker, 'in', '2026-03-02T07:59');

  await assert.rejects(admin.delete(`/employees/${employeeId}`), /employee_has_attendance/);
});

test('deletes an employee only once their user is removed', async () => {
  const admin = await backend.createCompany();
  const { employee, session } = await backend.createWorker(admin);
  await assert.rejects(admin.delete(`/employees/${employee.id}`), /employee_has_user/);
  await admin.delete(`/users/${session.user.id}`);

  await admin.delete(`/employees/${employee.id}`);

  assert.deepEqual((await admin.get('/employees')).items, []);
});
