import assert from 'node:assert/strict';
import { test } from 'node:test';
import { read, utils } from '@e965/xlsx';
import { DEMO_SITE } from '@lingban/dev/seed/demoSite';
import {
  buildClockEvent,
  clockShift,
  createAttendanceCompany,
  findAttendanceDay,
  listPendingRequests,
  postClockEvent,
} from '@lingban/dev/testing/attendanceBuilders';
import {
  createAttendanceRule,
  createShiftTemplate,
  publishShifts,
} from '@lingban/dev/testing/schedulingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { listDates } from '@lingban/domain/dates';
import { convertPastedCoordinates } from '@lingban/domain/sites/coordinates';
import sql from 'sql-template-tag';
import { listPeriodSettlements } from './periodBalances.service.js';
import { recalculateAttendance } from './recalculation.service.js';

const MONDAY = '2026-03-02';
const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const NIGHT_SHIFT = { name: 'Night', start: '22:00', end: '06:00', breakMin: 0 };

const backend = await startTestBackend();

function setTime(localTime) {
  return backend.setTime(`${localTime}:00+08:00`);
}

function queryRows(admin, statement) {
  return backend.runAsUser(admin, ({ db }) => db.queryRows(statement));
}

/** Lists the whole company's days, which finalizes none of them. */
async function listStoredStatuses(admin) {
  const { items } = await admin.get('/attendance-days');
  return items.map(day => `${day.date} ${day.status}`);
}

async function createRosteredCompany(dates, templateFields) {
  const company = await createAttendanceCompany(backend, createAttendanceRule);
  const { id: templateId } = await createShiftTemplate(company.admin, templateFields);
  await publishShifts(
    company.admin,
    dates.map(date => ({ employeeId: company.employeeId, date, templateId })),
  );
  return company;
}

function createComprehensiveCompany(periodMonths) {
  return createAttendanceCompany(backend, admin =>
    createAttendanceRule(admin, { system: 'comprehensive', periodMonths }),
  );
}

function recordExit({ admin, employeeId }, exitDate) {
  return admin.post(`/employees/${employeeId}/exit`, { exitDate, exitReason: 'resignation' });
}

async function clockShifts(worker, dates, start, end) {
  for (const date of dates) {
    await clockShift(backend, worker, date, start, end);
  }
}

test('the day is readable as soon as a clock-in returns', async () => {
  const { worker, employeeId } = await createAttendanceCompany(backend);
  await setTime('2026-03-02T09:07');

  await postClockEvent(backend, worker, 'in', '2026-03-02T09:07');

  const { status, lateMin, isFinal } = await findAttendanceDay(worker, employeeId, MONDAY);
  assert.deepEqual({ status, lateMin, isFinal }, { status: 'late', lateMin: 7, isFinal: false });
});

test('an event posted three times, twice concurrently, is stored and queued once', async () => {
  const { admin, worker, employeeId } = await createAttendanceCompany(backend);
  const event = buildClockEvent(backend, 'in', '2026-03-02T08:00', { isLocationMocked: true });

  const responses = await Promise.all([
    worker.post('/clock-events', event),
    worker.post('/clock-events', event),
  ]);
  responses.push(await worker.post('/clock-events', event));

  const { items } = await admin.get('/clock-events', { employeeId, ...MARCH });
  assert.deepEqual(responses, [...items, ...items, ...items]);
  assert.equal((await listPendingRequests(admin)).length, 1);
});

test('a concurrent clock-in and clock-out both count', async () => {
  const { worker, employeeId } = await createAttendanceCompany(backend);
  await setTime('2026-03-02T18:00');

  await Promise.all([
    postClockEvent(backend, worker, 'out', '2026-03-02T18:00'),
    postClockEvent(backend, worker, 'in', '2026-03-02T09:00'),
  ]);

  assert.equal((await findAttendanceDay(worker, employeeId, MONDAY)).workedMin, 480);
});

test("reusing another user's event ID is refused", async () => {
  const { admin, worker } = await createAttendanceCompany(backend);
  const colleague = await backend.createWorker(admin);
  const event = buildClockEvent(backend, 'in', '2026-03-02T08:00');
  await worker.post('/clock-events', event);

  assert.equal((await colleague.sendRequest('post', '/clock-events', event)).status, 409);
});

test('an event on a site pasted from Amap is valid', async () => {
  const site = convertPastedCoordinates({ source: 'amap', text: '121.478223,31.228458' });
  const { worker } = await createAttendanceCompany(backend, admin => createAttendanceRule(admin, site));

  assert.equal((await postClockEvent(backend, worker, 'in', '2026-03-02T08:00', DEMO_SITE)).valid, true);
});

test('a user without an employee record cannot clock in for attendance', async () => {
  const admin = await backend.createCompany();

  const response = await admin.sendRequest(
    'post',
    '/clock-events',
    buildClockEvent(backend, 'in', '2026-03-02T08:00'),
  );

  assert.equal(response.body.code, 'employee_record_required');
});

test('a former employee can still sync the last night shift', async () => {
  const company = await createRosteredCompany([MONDAY], NIGHT_SHIFT);
  await recordExit(company, MONDAY);
  await setTime('2026-03-04T09:00');

  await clockShift(backend, company.worker, MONDAY, '22:00', '06:00');

  assert.deepEqual(await listStoredStatuses(company.admin), ['2026-03-02 normal']);
});

test('unscheduled work on the last day can be clocked out after midnight', async () => {
  const company = await createAttendanceCompany(backend, createAttendanceRule);
  await recordExit(company, MONDAY);
  await setTime('2026-03-03T01:00');

  await clockShift(backend, company.worker, MONDAY, '20:00', '01:00');

  assert.equal((await findAttendanceDay(company.admin, company.employeeId, MONDAY)).workedMin, 300);
});

test('a clock-in after the last day is refused', async () => {
  const company = await createAttendanceCompany(backend);
  await recordExit(company, MONDAY);
  await setTime('2026-03-03T09:00');

  const response = await company.worker.sendRequest(
    'post',
    '/clock-events',
    buildClockEvent(backend, 'in', '2026-03-03T09:00'),
  );

  assert.equal(response.body.code, 'date_outside_employment');
});

test("an employee cannot read a colleague's attendance", async () => {
  const { admin, employeeId } = await createAttendanceCompany(backend);
  const colleague = await backend.createWorker(admin);
  const paths = [
    `/attendance-days?employeeId=${employeeId}`,
    `/attendance-requests?employeeId=${employeeId}`,
    `/clock-events?employeeId=${employeeId}&from=${MONDAY}&to=${MONDAY}`,
    `/employees/${employeeId}/attendance-days/${MONDAY}`,
    `/employees/${employeeId}/attendance-months/2026-03`,
    `/employees/${employeeId}/annual-leave`,
  ];

  for (const path of paths) {
    assert.equal((await colleague.sendRequest('get', path)).status, 404, path);
  }
});

test('the clock status, which the app caches, has no position of the user', async () => {
  const { worker } = await createAttendanceCompany(backend);
  await postClockEvent(backend, worker, 'in', '2026-03-02T08:00');

  const { events } = await worker.get('/clock-status');

  assert.deepEqual(Object.keys(events[0]), ['id', 'kind', 'at', 'reviewReason', 'reviewStatus']);
});

test('the nightly job catches up on every finished day since the rule was assigned', async () => {
  const { admin, worker } = await createAttendanceCompany(backend);
  await postClockEvent(backend, worker, 'in', '2026-03-02T08:00');
  await setTime('2026-03-05T02:00');

  await backend.runJob('finalize-attendance');

  assert.deepEqual(await listStoredStatuses(admin), [
    '2026-03-02 missing',
    '2026-03-03 absent',
    '2026-03-04 absent',
  ]);
});

test('the nightly job returns to a night shift that was still running', async () => {
  const { admin } = await createRosteredCompany([MONDAY], NIGHT_SHIFT);
  await setTime('2026-03-03T02:00');
  await backend.runJob('finalize-attendance');
  assert.deepEqual(await listStoredStatuses(admin), []);

  await setTime('2026-03-03T06:00');
  await backend.runJob('finalize-attendance');

  assert.deepEqual(await listStoredStatuses(admin), ['2026-03-02 absent']);
});

test('publishing a shift recalculates its day', async () => {
  const { admin, worker, employeeId } = await createAttendanceCompany(backend);
  await setTime('2026-03-02T19:00');
  await clockShift(backend, worker, MONDAY, '10:00', '19:00');
  const template = await createShiftTemplate(admin, { name: 'Late', start: '10:00', end: '19:00' });

  await publishShifts(admin, [{ employeeId, date: MONDAY, templateId: template.id }]);

  assert.deepEqual(await listStoredStatuses(admin), ['2026-03-02 normal']);
  assert.deepEqual(await listPendingRequests(admin), []);
});

test('recalculation deletes the days after a backdated exit', async () => {
  const company = await createAttendanceCompany(backend);
  const { admin, employeeId } = company;
  await setTime('2026-03-06T02:00');
  await findAttendanceDay(admin, employeeId, MONDAY);
  await recordExit(company, MONDAY);

  await backend.runAsUser(admin, context => recalculateAttendance(context, [{ employeeId, from: MONDAY }]));

  assert.deepEqual(await listStoredStatuses(admin), ['2026-03-02 absent']);
});

test("a Monday that syncs last turns a rostered week's Saturday into overtime", async () => {
  const dates = listDates(MONDAY, '2026-03-07');
  const { worker, employeeId } = await createRosteredCompany(dates);
  await setTime('2026-03-09T09:00');

  await clockShifts(worker, dates.toReversed(), '09:00', '18:00');

  assert.equal((await findAttendanceDay(worker, employeeId, '2026-03-07')).restDayOvertimeMin, 480);
});

test('the stored days do not depend on the order in which events arrive', async () => {
  const dates = listDates(MONDAY, '2026-03-09');
  const companies = [
    await createRosteredCompany(dates, NIGHT_SHIFT),
    await createRosteredCompany(dates, NIGHT_SHIFT),
  ];
  const events = dates.flatMap(date => [
    ['out', `${date}T06:45`],
    ['in', `${date}T22:10`],
  ]);
  // 7 is coprime with the 16 events, so this is a permutation.
  const arrivalOrders = [events, events.map((_, index) => events[(index * 7) % events.length])];
  await setTime('2026-03-11T09:00');

  const results = [];
  for (const [index, { worker }] of companies.entries()) {
    for (const [kind, at] of arrivalOrders[index]) {
      await postClockEvent(backend, worker, kind, at);
    }
    const { items } = await worker.get('/attendance-days');
    results.push(items.map(day => ({ ...day, employeeId: null })));
  }

  assert.deepEqual(results[1], results[0]);
});

test('a comprehensive month settles on its last day', async () => {
  const { admin, worker, employeeId } = await createComprehensiveCompany(1);
  await setTime('2026-04-01T09:00');
  await clockShifts(worker, listDates(MONDAY, '2026-03-13'), '07:00', '22:00');

  const settlements = await backend.runAsUser(admin, context => listPeriodSettlements(context, MARCH));

  assert.deepEqual(settlements, [{ employeeId, date: '2026-03-31', overtimeMin: 12 * 900 - 22 * 480 }]);
});

test('a comprehensive period settles at the exit, for the days employed', async () => {
  const company = await createComprehensiveCompany(2);
  await setTime('2026-03-03T20:00');
  await clockShifts(company.worker, [MONDAY, '2026-03-03'], '08:00', '18:00');
  await recordExit(company, '2026-03-03');

  const settlements = await backend.runAsUser(company.admin, context =>
    listPeriodSettlements(context, MARCH),
  );

  assert.deepEqual(settlements, [{ employeeId: company.employeeId, date: '2026-03-03', overtimeMin: 240 }]);
});

test("a change in paid minutes invalidates payroll until the end of the day's period", async () => {
  const { admin, worker } = await createComprehensiveCompany(2);
  const listInvalidations = () =>
    queryRows(admin, sql`SELECT month FROM payroll_invalidations ORDER BY month`);
  await setTime('2026-03-02T18:00');
  await postClockEvent(backend, worker, 'in', '2026-03-02T09:00');
  assert.deepEqual(await listInvalidations(), []);

  await postClockEvent(backend, worker, 'out', '2026-03-02T18:00');

  assert.deepEqual(await listInvalidations(), [{ month: '2026-03' }, { month: '2026-04' }]);
});

test('lists only the undecided days of the employees who match search', async () => {
  const { admin, worker, employeeId } = await createAttendanceCompany(backend);
  const { attendanceRuleId } = worker.employee;
  const colleague = await backend.createEmployee(admin, { name: '李娜', attendanceRuleId });
  await setTime('2026-03-03T08:00');
  await findAttendanceDay(admin, employeeId, MONDAY);
  await findAttendanceDay(admin, colleague.id, MONDAY);

  const { items } = await admin.get('/attendance-days', { isUndecided: true, search: 'Li Na' });

  assert.deepEqual(
    items.map(day => day.employeeName),
    ['李娜'],
  );
});

test('a range decision docks the undecided days and keeps an earlier decision', async () => {
  const { admin, employeeId } = await createAttendanceCompany(backend);
  await setTime('2026-03-04T08:00');
  await findAttendanceDay(admin, employeeId, MONDAY);
  await admin.put('/attendance-days/decisions', { decision: 'pay', days: [{ employeeId, date: MONDAY }] });

  await admin.post('/attendance-days/decisions', { decision: 'dock', ...MARCH });

  const { items } = await admin.get('/attendance-days', { employeeId });
  assert.deepEqual(
    items.map(day => [day.regularMin, day.unpaidMin]),
    [
      [480, 0],
      [0, 480],
    ],
  );
  assert.deepEqual(await queryRows(admin, sql`SELECT FROM undecided_attendance`), []);
});

test("a range decision skips the reviewer's own days", async () => {
  const { worker: hrUser } = await createAttendanceCompany(backend, undefined, { role: 'hr' });
  await setTime('2026-03-03T08:00');

  const result = await hrUser.post('/attendance-days/decisions', { decision: 'pay', ...MARCH });

  assert.deepEqual(result, { decidedCount: 0, skippedCount: 1 });
});

test("a decision on only the reviewer's own day is refused", async () => {
  const { worker: hrUser, employeeId } = await createAttendanceCompany(backend, undefined, { role: 'hr' });

  const response = await hrUser.sendRequest('put', '/attendance-days/decisions', {
    decision: 'pay',
    days: [{ employeeId, date: MONDAY }],
  });

  assert.equal(response.body.code, 'own_attendance_review');
});

test('nobody is absent between an exit and a rehire', async () => {
  const company = await createAttendanceCompany(backend);
  await recordExit(company, MONDAY);
  await setTime('2026-03-05T08:00');
  await company.admin.post(`/employees/${company.employeeId}/rehire`, { hireDate: '2026-03-05' });
  await setTime('2026-03-06T02:00');

  await backend.runJob('finalize-attendance');

  assert.deepEqual(await listStoredStatuses(company.admin), ['2026-03-02 absent', '2026-03-05 absent']);
});

test("today's counts show a no-show as absent only after the shift", async () => {
  const { admin, worker } = await createAttendanceCompany(backend);
  await backend.createEmployee(admin, { attendanceRuleId: worker.employee.attendanceRuleId });
  await setTime('2026-03-02T09:30');
  await postClockEvent(backend, worker, 'in', '2026-03-02T09:30');
  const counts = { expectedCount: 2, presentCount: 1, lateCount: 1, leaveCount: 0 };
  const getCounts = () => admin.get('/daily-attendance/counts', { date: MONDAY });
  assert.deepEqual(await getCounts(), { ...counts, absentCount: 0, notClockedInCount: 1 });

  await setTime('2026-03-02T18:00');

  assert.deepEqual(await getCounts(), { ...counts, absentCount: 1, notClockedInCount: 0 });
});

test('the daily list pages past employees who are not expected', async () => {
  const { admin, employeeId } = await createAttendanceCompany(backend);
  for (const name of ['安一', '安二', '安三']) {
    await backend.createEmployee(admin, { name });
  }

  const page = await admin.get('/daily-attendance', { date: MONDAY, status: 'not_clocked_in', limit: 1 });

  assert.deepEqual([page.items.map(row => row.employeeId), page.nextCursor], [[employeeId], null]);
});

test('the daily list gives the shift of someone who has not clocked in', async () => {
  const { admin } = await createRosteredCompany([MONDAY], NIGHT_SHIFT);

  const { items } = await admin.get('/daily-attendance', { date: MONDAY });

  assert.deepEqual(items[0].shifts, [{ start: '22:00', end: '06:00' }]);
});

async function createDispatchedCompany() {
  const { admin, worker: ownWorker } = await createAttendanceCompany(backend);
  const partner = await admin.post('/partners', { name: 'Agency', kind: 'agency' });
  const { attendanceRuleId } = ownWorker.employee;
  const worker = await backend.createWorker(admin, {
    name: '=Li',
    workerType: 'dispatched',
    partnerId: partner.id,
    attendanceRuleId,
  });
  await setTime('2026-03-03T18:00');
  await clockShifts(worker, [MONDAY, '2026-03-03'], '09:15', '18:00');
  await clockShift(backend, ownWorker, MONDAY, '09:00', '18:00');
  return { admin, partnerId: partner.id };
}

test('the monthly summary totals the employees that a search finds', async () => {
  const { admin } = await createDispatchedCompany();

  const { items } = await admin.get('/attendance-summaries', { month: '2026-03', search: '=li' });

  assert.deepEqual(
    items.map(row => [row.workedDayCount, row.workedMin, row.lateCount, row.lateMin]),
    [[2, 930, 2, 30]],
  );
});

test("partner hours count only that partner's workers", async () => {
  const { admin } = await createDispatchedCompany();

  const { items } = await admin.get('/partner-hours', { month: '2026-03' });

  assert.deepEqual(
    items.map(row => [row.partnerName, row.employeeCount, row.regularMin]),
    [['Agency', 1, 930]],
  );
});

test("a partner's export lists its workers' days", async () => {
  const { admin, partnerId } = await createDispatchedCompany();

  const workbook = read(
    await admin.downloadFile(`/attendance-summaries/export?month=2026-03&partnerId=${partnerId}`),
  );

  const rows = utils.sheet_to_json(workbook.Sheets.Days);
  assert.deepEqual(
    rows.map(row => [row.Name, row.Status, row['Clock-in'], row['Clocked hours']]),
    Array(2).fill(['=Li', 'Late', '09:15', 7.75]),
  );
});
