import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  approvePendingRequests,
  clockShift,
  createAttendanceCompany,
  findAttendanceDay,
  findLeaveType,
  listPendingRequests,
  postClockEvent,
} from '@lingban/dev/testing/attendanceBuilders';
import { createStandardRule } from '@lingban/dev/testing/schedulingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';

const MONDAY = '2026-03-02';
const NO_POSITION = { lat: null, lng: null };
const CORRECTION = { clockKind: 'in', date: MONDAY, time: '09:20', reason: 'Flat battery' };

const backend = await startTestBackend({ now: '2026-03-02T22:00:00+08:00' });

function createCompany(employeeFields) {
  return createAttendanceCompany(backend, createStandardRule, { hireDate: '2024-01-01', ...employeeFields });
}

async function buildLeave(client, typeName, fields) {
  const leaveType = await findLeaveType(client, typeName);
  return { leaveTypeId: leaveType.id, fromDate: MONDAY, toDate: MONDAY, ...fields };
}

async function requestLeave(client, typeName, fields) {
  return client.post('/leave-requests', await buildLeave(client, typeName, fields));
}

async function getRefusalCode(client, path, body) {
  const response = await client.sendRequest('post', path, body);
  return response.body.code;
}

function getReviewRefusalCode(client, ids) {
  return getRefusalCode(client, '/attendance-requests/reviews', { ids, decision: 'approved' });
}

test('an invalid event counts only once it is approved', async () => {
  const { admin, worker, employeeId } = await createCompany();
  await postClockEvent(backend, worker, 'in', '2026-03-02T09:00', NO_POSITION);
  assert.equal(await findAttendanceDay(admin, employeeId, MONDAY), undefined);

  await approvePendingRequests(admin);

  assert.equal((await findAttendanceDay(admin, employeeId, MONDAY)).status, 'normal');
});

test('an HR user cannot review their own event while an Admin exists', async () => {
  const { worker: hrUser } = await createCompany({ role: 'hr' });
  const { requestId } = await postClockEvent(backend, hrUser, 'in', '2026-03-02T09:00', NO_POSITION);

  assert.equal(await getReviewRefusalCode(hrUser, [requestId]), 'own_attendance_review');
});

test("a company's only Admin reviews their own event", async () => {
  const { admin: firstAdmin, worker: admin } = await createCompany({ role: 'admin' });
  await admin.delete(`/users/${firstAdmin.session.user.id}`);
  await postClockEvent(backend, admin, 'in', '2026-03-02T09:00', NO_POSITION);

  const { items } = await approvePendingRequests(admin);

  assert.equal(items[0].status, 'approved');
});

test("an HR user's entry for themselves waits for review", async () => {
  const { worker: hrUser } = await createCompany({ role: 'hr' });

  assert.equal((await hrUser.post('/clock-corrections', CORRECTION)).status, 'pending');
});

test('an employee cannot file or cancel a request for a colleague', async () => {
  const { admin, worker, employeeId } = await createCompany();
  const colleague = await backend.createWorker(admin);
  const { id } = await worker.post('/clock-corrections', CORRECTION);

  assert.equal(
    await getRefusalCode(colleague, '/clock-corrections', { ...CORRECTION, employeeId }),
    'not_found',
  );
  assert.equal(await getRefusalCode(colleague, `/attendance-requests/${id}/cancel`), 'not_found');
});

test("another company's request or employee is not found", async () => {
  const { worker, employeeId } = await createCompany();
  const { id } = await worker.post('/clock-corrections', CORRECTION);
  const otherAdmin = await backend.createCompany();

  assert.equal(await getReviewRefusalCode(otherAdmin, [id]), 'not_found');
  assert.equal(
    await getRefusalCode(otherAdmin, '/clock-corrections', { ...CORRECTION, employeeId }),
    'not_found',
  );
});

test('an approved correction changes the day and keeps the original events', async () => {
  const { admin, worker, employeeId } = await createCompany();
  const clockOut = await postClockEvent(backend, worker, 'out', '2026-03-02T18:00');
  await worker.post('/clock-corrections', CORRECTION);

  await approvePendingRequests(admin);

  const { day, events } = await worker.get(`/employees/${employeeId}/attendance-days/${MONDAY}`);
  assert.deepEqual([day.status, day.lateMin], ['late', 20]);
  assert.deepEqual(
    events.filter(event => !event.isCorrection),
    [clockOut],
  );
});

test('a correction in the future is refused', async () => {
  const { worker } = await createCompany();

  assert.equal(
    await getRefusalCode(worker, '/clock-corrections', { ...CORRECTION, time: '23:00' }),
    'correction_in_future',
  );
});

test('a repeated correction is refused', async () => {
  const { worker } = await createCompany();
  await worker.post('/clock-corrections', CORRECTION);

  assert.equal(await getRefusalCode(worker, '/clock-corrections', CORRECTION), 'attendance_request_exists');
});

test('time after the shift enters the queue, and is paid once approved', async () => {
  const { admin, worker, employeeId } = await createCompany();
  await clockShift(backend, worker, MONDAY, '09:00', '20:00');

  await approvePendingRequests(admin);

  assert.equal((await findAttendanceDay(admin, employeeId, MONDAY)).workdayOvertimeMin, 120);
  assert.deepEqual(await listPendingRequests(admin), []);
});

test('overtime that HR enters leaves only the rest in the queue', async () => {
  const { admin, worker, employeeId } = await createCompany();
  await clockShift(backend, worker, MONDAY, '09:00', '21:00');

  await admin.post('/overtime-requests', { employeeId, date: MONDAY, start: '18:00', end: '20:00' });

  assert.deepEqual(
    (await listPendingRequests(admin)).map(request => request.overtimeMin),
    [60],
  );
});

test('undoing the approval of detected overtime returns it to the queue unpaid', async () => {
  const { admin, worker, employeeId } = await createCompany();
  await clockShift(backend, worker, MONDAY, '09:00', '20:00');
  const { items } = await approvePendingRequests(admin);

  await admin.post(`/attendance-requests/${items[0].id}/cancel`);

  assert.equal((await findAttendanceDay(admin, employeeId, MONDAY)).workdayOvertimeMin, 0);
  assert.equal((await listPendingRequests(admin))[0].overtimeMin, 120);
});

test('a bulk review that includes a withdrawn request changes nothing', async () => {
  const { admin, worker } = await createCompany();
  const leave = await requestLeave(worker, 'Personal leave');
  const correction = await worker.post('/clock-corrections', CORRECTION);
  await worker.post(`/attendance-requests/${leave.id}/cancel`);

  assert.equal(await getReviewRefusalCode(admin, [correction.id, leave.id]), 'attendance_request_closed');
  assert.equal((await worker.get(`/attendance-requests/${correction.id}`)).status, 'pending');
});

test('a rejection notifies the employee with its note', async () => {
  const { admin, worker } = await createCompany();
  const { id } = await requestLeave(worker, 'Personal leave');

  await admin.post('/attendance-requests/reviews', { ids: [id], decision: 'rejected', note: 'Stocktaking' });

  const [{ title, body }] = (await worker.get('/notifications')).items;
  assert.deepEqual([title, body], ['Leave rejected', 'For 2 Mar. Stocktaking']);
});

test('an employee cannot cancel approved leave', async () => {
  const { admin, worker, employeeId } = await createCompany();
  const { id } = await requestLeave(admin, 'Personal leave', { employeeId });

  assert.equal(
    await getRefusalCode(worker, `/attendance-requests/${id}/cancel`),
    'attendance_reversal_forbidden',
  );
});

test('the two halves of a day can have different leave types', async () => {
  const { admin, employeeId } = await createCompany();

  await requestLeave(admin, 'Personal leave', { employeeId, portion: 'second_half' });
  await requestLeave(admin, 'Annual leave', { employeeId, portion: 'first_half' });

  const { status, leaveMin, unpaidMin } = await findAttendanceDay(admin, employeeId, MONDAY);
  assert.deepEqual({ status, leaveMin, unpaidMin }, { status: 'leave', leaveMin: 480, unpaidMin: 240 });
});

test('overlapping leave is refused', async () => {
  const { worker } = await createCompany();
  await requestLeave(worker, 'Personal leave', { portion: 'second_half' });

  assert.equal(
    await getRefusalCode(worker, '/leave-requests', await buildLeave(worker, 'Sick leave')),
    'leave_overlaps',
  );
});

test('leave on days off only is refused', async () => {
  const { worker } = await createCompany();
  const leave = await buildLeave(worker, 'Personal leave', { fromDate: '2026-03-07', toDate: '2026-03-08' });

  assert.equal(await getRefusalCode(worker, '/leave-requests', leave), 'leave_has_no_workday');
});

test('annual leave over the new year is charged to each year', async () => {
  const { admin, worker, employeeId } = await createCompany();

  await requestLeave(admin, 'Annual leave', { employeeId, fromDate: '2026-12-30', toDate: '2027-01-04' });

  const getBalance = year => worker.get(`/employees/${employeeId}/annual-leave`, { year });
  assert.deepEqual(await getBalance(2026), {
    year: 2026,
    entitlementDays: 5,
    takenDays: 2,
    pendingDays: 0,
    remainingDays: 3,
  });
  assert.equal((await getBalance(2027)).takenDays, 1);
});

test('annual leave is returned when its date becomes a day off', async () => {
  const { admin, employeeId } = await createAttendanceCompany(backend, undefined, { hireDate: '2020-01-01' });
  const { id: leaveTypeId } = await findLeaveType(admin, 'Annual leave');
  await admin.post('/leave-requests', {
    employeeId,
    leaveTypeId,
    fromDate: '2026-03-05',
    toDate: '2026-03-09',
  });

  await admin.put('/calendar-days', { days: [{ date: '2026-03-06', dayType: 'rest_day' }] });

  assert.equal((await admin.get(`/employees/${employeeId}/annual-leave`)).takenDays, 2);
});

test('concurrent requests cannot exceed the annual leave balance', async () => {
  const { worker } = await createCompany();
  const firstLeave = await buildLeave(worker, 'Annual leave', { toDate: '2026-03-04' });
  const leaves = [firstLeave, { ...firstLeave, fromDate: '2026-03-09', toDate: '2026-03-11' }];

  const codes = await Promise.all(leaves.map(leave => getRefusalCode(worker, '/leave-requests', leave)));

  assert.deepEqual(codes.filter(Boolean), ['annual_leave_exceeded']);
});

test("changing a leave type's pay leaves existing requests alone", async () => {
  const { admin, worker, employeeId } = await createCompany();
  const { leaveTypeId } = await requestLeave(worker, 'Personal leave');
  await admin.put(`/leave-types/${leaveTypeId}`, { name: 'Personal leave', payPercent: 50 });

  await approvePendingRequests(admin);

  assert.equal((await findAttendanceDay(admin, employeeId, MONDAY)).unpaidMin, 480);
});

test('a leave type keeps its category when an update omits it', async () => {
  const admin = await backend.createCompany();
  const { id } = await findLeaveType(admin, 'Annual leave');

  const leaveType = await admin.put(`/leave-types/${id}`, { name: 'Holiday', payPercent: 100 });

  assert.equal(leaveType.category, 'annual');
});

test('annual leave stays fully paid when an update omits its category', async () => {
  const admin = await backend.createCompany();
  const { id, name } = await findLeaveType(admin, 'Annual leave');

  const { body } = await admin.sendRequest('put', `/leave-types/${id}`, { name, payPercent: 50 });

  assert.deepEqual(body.fields, { payPercent: 'Statutory annual leave is paid in full' });
});

test('a disabled leave type cannot be requested', async () => {
  const { admin, worker } = await createCompany();
  await admin.post('/leave-types', { name: 'Study leave', payPercent: 50, isEnabled: false });

  assert.equal(
    await getRefusalCode(worker, '/leave-requests', await buildLeave(worker, 'Study leave')),
    'leave_type_disabled',
  );
});

test('a leave type cannot take the name of a default type', async () => {
  const admin = await backend.createCompany();

  assert.equal(
    await getRefusalCode(admin, '/leave-types', { name: 'Sick leave', payPercent: 60 }),
    'leave_type_name_taken',
  );
});
