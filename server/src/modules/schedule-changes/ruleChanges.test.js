import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_SITE } from '@lingban/dev/seed/demoSite';
import {
  clockShift,
  createAttendanceCompany,
  findAttendanceDay,
  postClockEvent,
} from '@lingban/dev/testing/attendanceBuilders';
import {
  createAttendanceRule,
  createShiftTemplate,
  publishShifts,
} from '@lingban/dev/testing/schedulingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { convertPastedCoordinates } from '@lingban/domain/sites/coordinates';
import sql from 'sql-template-tag';
import { listMissingCalendarYears } from '../calendar/calendar.service.js';
import { listDayPlans } from '../day-plans/dayPlans.service.js';

const backend = await startTestBackend({ now: '2026-03-02T08:00:00+08:00' });

async function createOfficeCompany() {
  const company = await createAttendanceCompany(backend);
  const { items } = await company.admin.get('/attendance-rules');
  return { ...company, rule: items[0], rulePath: `/attendance-rules/${items[0].id}` };
}

async function listPlans({ admin, employeeId }, from, to) {
  const plans = await backend.runAsUser(admin, context =>
    listDayPlans(context, { employeeIds: [employeeId], from, to }),
  );
  return plans.get(employeeId);
}

test('gives a flat site the default radius of 200 m', async () => {
  const { radiusM, sites } = await createAttendanceRule(await backend.createCompany());

  assert.deepEqual({ radiusM, sites }, { radiusM: 200, sites: [{ name: null, ...DEMO_SITE, radiusM: 200 }] });
});

test('accepts a clock-in on a site pasted from Amap', async () => {
  const site = convertPastedCoordinates({ source: 'amap', text: '121.478223,31.228458' });
  const { worker } = await createAttendanceCompany(backend, admin => createAttendanceRule(admin, site));

  assert.equal((await postClockEvent(backend, worker, 'in', '2026-03-02T08:00')).valid, true);
});

test("refuses another company's template as the default shift", async () => {
  const { admin, rulePath } = await createOfficeCompany();
  const template = await createShiftTemplate(await backend.createCompany());

  const response = await admin.sendRequest('patch', rulePath, { defaultShiftTemplateId: template.id });

  assert.equal(response.status, 404);
});

test('changes only the first site for a flat radiusM', async () => {
  const admin = await backend.createCompany();
  const rule = await createAttendanceRule(admin, { sites: [DEMO_SITE, { lat: 31.3, lng: 121.5 }] });

  const { sites } = await admin.patch(`/attendance-rules/${rule.id}`, { radiusM: 500 });

  assert.deepEqual(
    sites.map(site => site.radiusM),
    [500, 200],
  );
});

test('judges a late-synced day by the rule as it stood on that day', async () => {
  const { admin, worker, employeeId, rulePath } = await createOfficeCompany();
  await backend.setTime('2026-03-03T08:00:00+08:00');
  await admin.patch(rulePath, { graceMin: 30 });

  await clockShift(backend, worker, '2026-03-02', '09:07', '18:00');

  assert.equal((await findAttendanceDay(admin, employeeId, '2026-03-02')).lateMin, 7);
});

test('changes the site at once and the hours tomorrow when the day has started', async () => {
  const company = await createOfficeCompany();
  await backend.setTime('2026-03-03T10:00:00+08:00');

  await company.admin.patch(company.rulePath, { graceMin: 0, radiusM: 500 });

  const plans = await listPlans(company, '2026-03-02', '2026-03-04');
  assert.deepEqual(
    plans.map(({ rule }) => `${rule.graceMin} min, ${rule.sites[0].radiusM} m`),
    ['5 min, 200 m', '5 min, 500 m', '0 min, 500 m'],
  );
});

test('recalculates today when a rule is corrected on the day of its creation', async () => {
  const { admin, worker, employeeId, rulePath } = await createOfficeCompany();
  await backend.setTime('2026-03-02T10:00:00+08:00');
  await postClockEvent(backend, worker, 'in', '2026-03-02T09:07');

  await admin.patch(rulePath, { graceMin: 10 });

  assert.equal((await findAttendanceDay(admin, employeeId, '2026-03-02')).status, 'normal');
});

test('leaves earlier days alone when a rule and its shift are edited on the day of their creation', async () => {
  const company = await createOfficeCompany();

  await company.admin.patch(company.rulePath, { graceMin: 10 });
  await company.admin.patch(`/shift-templates/${company.rule.defaultShiftTemplateId}`, { start: '10:00' });

  const [{ rule, shifts }] = await listPlans(company, '2026-02-27', '2026-02-27');
  assert.deepEqual([rule.graceMin, shifts[0].start], [5, '09:00']);
});

test('gives a backdated shift the corrected hours of a template that was unused', async () => {
  const company = await createOfficeCompany();
  const { admin, employeeId } = company;
  const template = await createShiftTemplate(admin, { start: '07:00' });
  await admin.patch(`/shift-templates/${template.id}`, { start: '06:00' });

  await publishShifts(admin, [{ employeeId, date: '2026-02-27', templateId: template.id }]);

  assert.equal((await listPlans(company, '2026-02-27', '2026-02-27'))[0].shifts[0].start, '06:00');
});

test('refuses to delete a rule that an employee has', async () => {
  const { admin, rulePath } = await createOfficeCompany();

  assert.equal((await admin.sendRequest('delete', rulePath)).body.code, 'attendance_rule_has_employees');
});

test('keeps a deleted rule on past days', async () => {
  const company = await createOfficeCompany();
  const { admin, employeeId, rulePath } = company;
  await backend.setTime('2026-03-03T08:00:00+08:00');
  await admin.post('/attendance-rule-assignments', { attendanceRuleId: null, employeeIds: [employeeId] });

  await admin.delete(rulePath);

  assert.deepEqual((await admin.get('/attendance-rules')).items, []);
  assert.equal((await listPlans(company, '2026-03-02', '2026-03-02'))[0].rule.name, 'Office');
});

test("applies a template's new hours only to shifts that have not started", async () => {
  const company = await createOfficeCompany();
  await backend.setTime('2026-03-03T10:00:00+08:00');

  await company.admin.patch(`/shift-templates/${company.rule.defaultShiftTemplateId}`, { start: '08:00' });

  const plans = await listPlans(company, '2026-03-02', '2026-03-04');
  assert.deepEqual(
    plans.map(plan => plan.shifts[0].start),
    ['09:00', '09:00', '08:00'],
  );
});

test("sends a template's new hours by SMS to someone who has it tomorrow", async () => {
  const { admin, worker, employeeId } = await createAttendanceCompany(backend, createAttendanceRule);
  const template = await createShiftTemplate(admin);
  await publishShifts(admin, [{ employeeId, date: '2026-03-10', templateId: template.id }]);
  await backend.setTime('2026-03-09T12:00:00+08:00');

  await admin.patch(`/shift-templates/${template.id}`, { start: '07:00' });
  await backend.runPendingJobs();

  const smsMessages = backend.dependencies.smsSender.listMessages(worker.employee.phone);
  assert.ok(smsMessages.some(({ text }) => text.includes('10 Mar 07:00–18:00')));
});

test('refuses template hours that would break the rest rule', async () => {
  const { admin, employeeId } = await createAttendanceCompany(backend, createAttendanceRule);
  const template = await createShiftTemplate(admin);
  await admin.put('/schedule-rule', { maxConsecutiveDays: 6, minRestHours: 11 });
  await publishShifts(
    admin,
    ['2026-03-10', '2026-03-11'].map(date => ({ employeeId, date, templateId: template.id })),
  );

  const response = await admin.sendRequest('patch', `/shift-templates/${template.id}`, { end: '23:00' });

  assert.equal(response.body.code, 'schedule_min_rest_hours');
});

test("refuses to delete a rule's default shift", async () => {
  const { admin, rule } = await createOfficeCompany();

  const response = await admin.sendRequest('delete', `/shift-templates/${rule.defaultShiftTemplateId}`);

  assert.equal(response.body.code, 'shift_template_is_default');
});

test('refuses to delete a template with an upcoming shift', async () => {
  const { admin, employeeId } = await createOfficeCompany();
  const template = await createShiftTemplate(admin);
  await publishShifts(admin, [{ employeeId, date: '2026-03-10', templateId: template.id }]);

  assert.equal(
    (await admin.sendRequest('delete', `/shift-templates/${template.id}`)).body.code,
    'shift_template_is_scheduled',
  );
});

test('removes an absence when its date becomes a day off', async () => {
  const { admin, employeeId } = await createOfficeCompany();
  await backend.setTime('2026-03-03T02:00:00+08:00');
  await backend.runJob('finalize-attendance');
  assert.equal((await findAttendanceDay(admin, employeeId, '2026-03-02')).status, 'absent');

  await admin.put('/calendar-days', { days: [{ date: '2026-03-02', dayType: 'rest_day' }] });

  assert.equal(await findAttendanceDay(admin, employeeId, '2026-03-02'), undefined);
});

test('invalidates the month of a changed day for someone hired later in that month', async () => {
  const admin = await backend.createCompany();
  await backend.createEmployee(admin, { hireDate: '2026-02-25' });
  await backend.runAsUser(admin, ({ db }) => db.executeStatement(sql`DELETE FROM payroll_invalidations`));

  await admin.put('/calendar-days', { days: [{ date: '2026-02-10', dayType: 'rest_day' }] });

  const firstMonth = await backend.runAsUser(admin, ({ db }) =>
    db.queryValue(sql`SELECT min(month) FROM payroll_invalidations`),
  );
  assert.equal(firstMonth, '2026-02');
});

test('refuses calendar days that span more than a year', async () => {
  const admin = await backend.createCompany();
  const days = ['2026-03-02', '2027-03-03'].map(date => ({ date, dayType: 'rest_day' }));

  assert.equal((await admin.sendRequest('put', '/calendar-days', { days })).status, 422);
});

test('lists a year as missing until the Admin completes it', async () => {
  await backend.setTime('2028-01-05T08:00:00+08:00');
  const admin = await backend.createCompany();
  await admin.put('/calendar-days', { days: [{ date: '2028-01-01', dayType: 'statutory_holiday' }] });
  assert.deepEqual(await backend.runAsUser(admin, listMissingCalendarYears), [2028]);

  await admin.post('/calendar-years/2028/complete');

  assert.deepEqual(await backend.runAsUser(admin, listMissingCalendarYears), []);
});

test('refuses to complete a year without a statutory holiday', async () => {
  const admin = await backend.createCompany();

  assert.equal(
    (await admin.sendRequest('post', '/calendar-years/2028/complete')).body.code,
    'calendar_year_without_holidays',
  );
});
