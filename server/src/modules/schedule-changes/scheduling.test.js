import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAttendanceCompany, findLeaveType } from '@lingban/dev/testing/attendanceBuilders';
import {
  createAttendanceRule,
  createShiftTemplate,
  createStandardRule,
  publishShifts,
} from '@lingban/dev/testing/schedulingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { listDates } from '@lingban/domain/dates';
import { removeShiftsAfter } from '../shift-assignments/shiftAssignments.service.js';

const backend = await startTestBackend({ now: '2026-03-02T08:00:00+08:00' });
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

async function createSchedule(createRule = createAttendanceRule, employeeFields) {
  const { admin, worker, employeeId } = await createAttendanceCompany(backend, createRule, employeeFields);
  await admin.put('/schedule-rule', { maxConsecutiveDays: 6, minRestHours: 11 });
  const templates = [
    await createShiftTemplate(admin, { name: 'Early', start: '08:00', end: '16:00', breakMin: 0 }),
    await createShiftTemplate(admin, { name: 'Late', start: '15:00', end: '23:00', breakMin: 0 }),
    await createShiftTemplate(admin, { name: 'Dinner', start: '17:00', end: '21:00', breakMin: 0 }),
  ];

  /** Without `templateName`, the assignment is a rest day. */
  function buildAssignment(date, templateName) {
    return { employeeId, date, templateId: templates.find(({ name }) => name === templateName)?.id ?? null };
  }

  function sendEdits(assignments, removalDates = []) {
    const removals = removalDates.map(date => ({ employeeId, date }));
    return admin.sendRequest('post', '/shift-assignments', { assignments, removals });
  }

  async function listShifts(client) {
    const { items } = await client.get('/shift-assignments', MARCH);
    return items
      .map(({ date, templateId }) => `${date} ${templates.find(({ id }) => id === templateId).name}`)
      .sort();
  }

  return { admin, worker, employeeId, buildAssignment, sendEdits, listShifts };
}

async function listShiftSmsTexts(worker) {
  await backend.runPendingJobs();
  const smsMessages = backend.dependencies.smsSender.listMessages(worker.employee.phone);
  return smsMessages.map(({ text }) => text).filter(text => text.includes('shifts'));
}

test('saves none of the assignments when one breaks the rest rule', async () => {
  const { admin, buildAssignment, sendEdits, listShifts } = await createSchedule();

  const response = await sendEdits([
    buildAssignment('2026-03-10', 'Late'),
    buildAssignment('2026-03-11', 'Early'),
  ]);

  assert.deepEqual([response.status, response.body.code], [422, 'schedule_min_rest_hours']);
  assert.deepEqual(await listShifts(admin), []);
});

test("counts the previous month's drafts as consecutive days", async () => {
  const { buildAssignment, sendEdits } = await createSchedule();
  await sendEdits(listDates('2026-03-26', '2026-03-31').map(date => buildAssignment(date, 'Early')));

  const response = await sendEdits([buildAssignment('2026-04-01', 'Early')]);

  assert.equal(response.body.message, '王喆, 26 Mar – 1 Apr: 7 consecutive days of work. The maximum is 6.');
});

test('accepts only one of two concurrent edits that conflict', async () => {
  const { buildAssignment, sendEdits } = await createSchedule();

  const responses = await Promise.all([
    sendEdits([buildAssignment('2026-03-10', 'Late')]),
    sendEdits([buildAssignment('2026-03-11', 'Early')]),
  ]);

  assert.deepEqual(responses.map(response => response.status).sort(), [201, 422]);
});

test('adds a later assignment on the same date as a split shift', async () => {
  const { admin, buildAssignment, sendEdits, listShifts } = await createSchedule();
  await sendEdits([buildAssignment('2026-03-10', 'Early')]);

  await sendEdits([buildAssignment('2026-03-10', 'Dinner')]);

  assert.deepEqual(await listShifts(admin), ['2026-03-10 Dinner', '2026-03-10 Early']);
});

test('refuses a shift more than two years ahead', async () => {
  const { buildAssignment, sendEdits } = await createSchedule();

  assert.equal(
    (await sendEdits([buildAssignment('2028-03-03', 'Early')])).body.code,
    'schedule_too_far_ahead',
  );
});

for (const field of ['employeeId', 'templateId']) {
  test(`refuses another company's ${field}`, async () => {
    const { buildAssignment, sendEdits } = await createSchedule();
    const foreignAssignment = (await createSchedule()).buildAssignment('2026-03-10', 'Early');

    const response = await sendEdits([
      { ...buildAssignment('2026-03-10', 'Early'), [field]: foreignAssignment[field] },
    ]);

    assert.equal(response.status, 404);
  });
}

test("hides a colleague's shifts from a worker", async () => {
  const { admin, employeeId, buildAssignment, listShifts } = await createSchedule();
  await publishShifts(admin, [buildAssignment('2026-03-10', 'Early')]);
  const colleague = await backend.createWorker(admin);

  assert.deepEqual(await listShifts(colleague), []);
  assert.equal(
    (await colleague.sendRequest('get', `/shift-assignments?employeeId=${employeeId}`)).status,
    404,
  );
});

test('shows a worker the published shift until its replacement is published', async () => {
  const { admin, worker, buildAssignment, sendEdits, listShifts } = await createSchedule();
  await publishShifts(admin, [buildAssignment('2026-03-10', 'Early')]);

  await sendEdits([buildAssignment('2026-03-10', 'Late')], ['2026-03-10']);
  assert.deepEqual(await listShifts(worker), ['2026-03-10 Early']);

  await admin.post('/shift-assignments/publish', MARCH);
  assert.deepEqual(await listShifts(worker), ['2026-03-10 Late']);
});

test('leaves no draft when a day is changed back to its published shift', async () => {
  const { admin, buildAssignment, sendEdits } = await createSchedule();
  await publishShifts(admin, [buildAssignment('2026-03-10', 'Early')]);
  await sendEdits([buildAssignment('2026-03-10', 'Late')], ['2026-03-10']);

  await sendEdits([buildAssignment('2026-03-10', 'Early')], ['2026-03-10']);

  assert.equal((await admin.get('/schedule/summary', MARCH)).draftDayCount, 0);
});

test('restores the published shifts when drafts are discarded', async () => {
  const { admin, buildAssignment, sendEdits, listShifts } = await createSchedule();
  await publishShifts(admin, [buildAssignment('2026-03-10', 'Early')]);
  await sendEdits([buildAssignment('2026-03-12', 'Late')], ['2026-03-10']);

  await admin.post('/shift-assignments/discard', MARCH);

  assert.deepEqual(await listShifts(admin), ['2026-03-10 Early']);
});

test('refuses to publish a shift without the removal that it depends on', async () => {
  const { admin, buildAssignment, sendEdits } = await createSchedule();
  await publishShifts(admin, [buildAssignment('2026-03-10', 'Late')]);
  await sendEdits([buildAssignment('2026-03-11', 'Early')], ['2026-03-10']);

  const response = await admin.sendRequest('post', '/shift-assignments/publish', {
    from: '2026-03-11',
    to: '2026-03-11',
  });

  assert.equal(response.body.code, 'schedule_min_rest_hours');
});

test("leaves other departments' drafts unpublished", async () => {
  const { admin, worker, buildAssignment, sendEdits, listShifts } = await createSchedule();
  const department = await admin.post('/departments', { name: 'Kitchen' });
  await sendEdits([buildAssignment('2026-03-10', 'Early')]);

  await admin.post('/shift-assignments/publish', { ...MARCH, departmentId: department.id });

  assert.deepEqual(await listShifts(worker), []);
});

test('notifies an employee once, however often the period is published', async () => {
  const { admin, worker, buildAssignment } = await createSchedule();
  await publishShifts(admin, [
    buildAssignment('2026-03-10', 'Early'),
    buildAssignment('2026-03-12', 'Early'),
  ]);

  await admin.post('/shift-assignments/publish', MARCH);

  const { items } = await worker.get('/notifications');
  assert.deepEqual(
    items.map(notification => notification.body),
    ['Check your shifts for 10 Mar – 12 Mar.'],
  );
});

test('sends an SMS for a shift that starts in 48 hours', async () => {
  const { admin, worker, buildAssignment } = await createSchedule();

  await publishShifts(admin, [
    buildAssignment('2026-03-04', 'Early'),
    buildAssignment('2026-03-05', 'Early'),
  ]);

  assert.deepEqual(await listShiftSmsTexts(worker), [
    '[Lingban] Your shifts have changed: 4 Mar 08:00–16:00. Open Lingban for details.',
  ]);
});

test('sends no SMS for shifts that have ended or start after 48 hours', async () => {
  const { admin, worker, buildAssignment } = await createSchedule();

  await publishShifts(admin, [buildAssignment('2026-03-01', 'Late'), buildAssignment('2026-03-04', 'Late')]);

  assert.deepEqual(await listShiftSmsTexts(worker), []);
});

test("sends an SMS when a rest day replaces tomorrow's default shift", async () => {
  const { admin, worker, buildAssignment } = await createSchedule(createStandardRule);

  await publishShifts(admin, [buildAssignment('2026-03-03')]);

  assert.match((await listShiftSmsTexts(worker))[0], /3 Mar off/);
});

test("records a replaced shift in the employee's activity", async () => {
  const { admin, employeeId, buildAssignment } = await createSchedule(createStandardRule);

  await publishShifts(admin, [buildAssignment('2026-03-13', 'Late')]);

  const { items } = await admin.get(`/employees/${employeeId}/activity`);
  assert.deepEqual(
    items[0].auditEntry.changes.map(({ from, to }) => [from, to]),
    [['13 Mar 09:00–18:00', '13 Mar 15:00–23:00']],
  );
});

test("lists a worker's default and published shifts without drafts", async () => {
  const { admin, worker, buildAssignment, sendEdits } = await createSchedule(createStandardRule);
  await publishShifts(admin, [buildAssignment('2026-03-13', 'Late')]);
  await sendEdits([buildAssignment('2026-03-14', 'Late')]);

  const { items } = await worker.get('/my-shifts', { from: '2026-03-12', to: '2026-03-14' });

  assert.deepEqual(
    items.map(day => day.shifts.map(shift => shift.name)),
    [['Day'], ['Late'], []],
  );
});

test('copies last week into the unassigned days', async () => {
  const { admin, buildAssignment, sendEdits, listShifts } = await createSchedule();
  await sendEdits([
    buildAssignment('2026-03-02', 'Early'),
    buildAssignment('2026-03-04', 'Early'),
    buildAssignment('2026-03-11', 'Late'),
  ]);

  await admin.post('/shift-assignments/copy-week', { date: '2026-03-12' });

  assert.deepEqual((await listShifts(admin)).slice(2), ['2026-03-09 Early', '2026-03-11 Late']);
});

test('skips and reports an employee whose copied week would break a rule', async () => {
  const { admin, employeeId, buildAssignment, sendEdits } = await createSchedule();
  await sendEdits([buildAssignment('2026-03-02', 'Early'), buildAssignment('2026-03-08', 'Late')]);

  const { dayCount, skipped } = await admin.post('/shift-assignments/copy-week', { date: '2026-03-09' });

  assert.deepEqual([dayCount, skipped.map(entry => entry.employeeId)], [0, [employeeId]]);
});

test('totals drafts and default shifts, counting a split shift once', async () => {
  const { admin, buildAssignment, sendEdits } = await createSchedule(createStandardRule);
  await sendEdits([
    buildAssignment('2026-03-13'),
    buildAssignment('2026-03-14', 'Early'),
    buildAssignment('2026-03-14', 'Dinner'),
  ]);

  const { days } = await admin.get('/schedule/summary', { from: '2026-03-12', to: '2026-03-15' });

  assert.deepEqual(
    days.map(day => day.employeeCount),
    [1, 0, 1, 0],
  );
});

async function addLeave(client, employeeId, date, portion) {
  const { id: leaveTypeId } = await findLeaveType(client, 'Sick leave');
  await client.post('/leave-requests', { employeeId, leaveTypeId, fromDate: date, toDate: date, portion });
}

test('omits a whole day of leave, but not a half, from the daily totals', async () => {
  const { admin, employeeId } = await createAttendanceCompany(backend);
  await addLeave(admin, employeeId, '2026-03-12', 'full');
  await addLeave(admin, employeeId, '2026-03-13', 'first_half');

  const { days } = await admin.get('/schedule/summary', { from: '2026-03-12', to: '2026-03-13' });

  assert.deepEqual(
    days.map(day => day.employeeCount),
    [0, 1],
  );
});

test('stops charging leave for a date that the published week makes a day off', async () => {
  const { admin, employeeId, buildAssignment } = await createSchedule();
  await addLeave(admin, employeeId, '2026-03-15', 'full');

  await publishShifts(
    admin,
    listDates('2026-03-09', '2026-03-13').map(date => buildAssignment(date, 'Early')),
  );

  const { summary } = await admin.get(`/employees/${employeeId}/attendance-months/2026-03`);
  assert.equal(summary.leaveMin, 0);
});

test('lists only approved leave in a grid row', async () => {
  const { admin, worker, employeeId } = await createAttendanceCompany(backend);
  await addLeave(admin, employeeId, '2026-03-12', 'full');
  await addLeave(worker, employeeId, '2026-03-13', 'full');

  const { items } = await admin.get('/schedule', MARCH);

  assert.deepEqual(items[0].leaves, [
    { employeeId, fromDate: '2026-03-12', toDate: '2026-03-12', portion: 'full' },
  ]);
});

test("includes the previous month's last shifts in a grid row", async () => {
  const { admin, buildAssignment, sendEdits } = await createSchedule();
  await sendEdits([buildAssignment('2026-02-23', 'Early')]);

  const { items } = await admin.get('/schedule', MARCH);

  assert.deepEqual(Object.keys(items[0].assignedDays), ['2026-02-23']);
});

test('filters the grid by a department and its descendants', async () => {
  const { admin } = await createSchedule();
  const store = await admin.post('/departments', { name: 'Store' });
  const kitchen = await admin.post('/departments', { name: 'Kitchen', parentId: store.id });
  await backend.createEmployee(admin, { name: '赵磊', departmentId: kitchen.id });

  const { items } = await admin.get('/schedule', { ...MARCH, departmentId: store.id });

  assert.deepEqual(
    items.map(row => row.name),
    ['赵磊'],
  );
});

test("warns when a draft takes a part-timer's published week over 24 hours", async () => {
  const { admin, buildAssignment, sendEdits } = await createSchedule(createAttendanceRule, {
    workerType: 'parttime',
  });
  await publishShifts(
    admin,
    listDates('2026-03-09', '2026-03-11').map(date => buildAssignment(date, 'Early')),
  );
  await sendEdits([buildAssignment('2026-03-13', 'Dinner')]);

  const { warnings } = await admin.get('/schedule/draft-review', { from: '2026-03-13', to: '2026-03-13' });

  assert.deepEqual(
    warnings.map(warning => warning.message),
    ['王喆, 9 Mar – 15 Mar: 28 h of work. The legal limit for a part-timer is 24 h a week.'],
  );
});

test('removes drafts and published shifts after a date', async () => {
  const { admin, employeeId, buildAssignment, sendEdits, listShifts } = await createSchedule();
  await publishShifts(admin, [
    buildAssignment('2026-03-10', 'Early'),
    buildAssignment('2026-03-11', 'Early'),
  ]);
  await sendEdits([buildAssignment('2026-03-12', 'Early')]);

  await backend.runAsUser(admin, context => removeShiftsAfter(context, employeeId, '2026-03-10'));

  assert.deepEqual(await listShifts(admin), ['2026-03-10 Early']);
});
