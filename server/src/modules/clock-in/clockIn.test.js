// These tests call the service, because only calls in one turn of the event loop are certain to share a transaction.
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  buildClockEvent,
  createAttendanceCompany,
  findAttendanceDay,
  listPendingRequests,
} from '@lingban/dev/testing/attendanceBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import sql from 'sql-template-tag';
import { submitClockEvent } from './clockIn.service.js';

const backend = await startTestBackend({ now: '2026-03-02T18:00:00+08:00' });
let admin;
let worker;
let colleague;

beforeEach(async () => {
  ({ admin, worker } = await createAttendanceCompany(backend));
  colleague = await backend.createWorker(admin, { attendanceRuleId: worker.employee.attendanceRuleId });
});

function buildEvent(kind, time, fields) {
  return buildClockEvent(backend, kind, `2026-03-02T${time}`, fields);
}

function submitAs({ session: { user } }, event) {
  const actor = { userId: user.id, employeeId: user.employeeId };
  return submitClockEvent({ ...backend.dependencies, companyId: user.companyId, actor }, event);
}

function findDay({ employee }) {
  return findAttendanceDay(admin, employee.id, '2026-03-02');
}

// A failed group is retried event by event, so the other tests would pass even if every group failed.
test('simultaneous valid, invalid and repeated clock-ins share one transaction', async () => {
  const invalidEvent = buildEvent('in', '09:00', { isLocationMocked: true });

  await Promise.all([
    submitAs(worker, buildEvent('in', '09:00')),
    submitAs(colleague, invalidEvent),
    submitAs(colleague, invalidEvent),
  ]);

  const transactionCount = await backend.runAsUser(admin, ({ db }) =>
    db.queryValue(sql`SELECT count(DISTINCT xmin::text)::integer FROM clock_events`),
  );
  assert.equal(transactionCount, 1);
});

test("simultaneous clock-ins each change their own employee's day", async () => {
  await Promise.all([
    submitAs(worker, buildEvent('in', '09:07')),
    submitAs(colleague, buildEvent('in', '09:20')),
  ]);

  assert.deepEqual([(await findDay(worker)).lateMin, (await findDay(colleague)).lateMin], [7, 20]);
});

test("an employee's simultaneous clock-in and clock-out both count", async () => {
  await Promise.all([
    submitAs(worker, buildEvent('out', '18:00')),
    submitAs(worker, buildEvent('in', '09:00')),
  ]);

  assert.equal((await findDay(worker)).workedMin, 480);
});

test('an invalid event that is submitted twice at once gets one review', async () => {
  const event = buildEvent('in', '09:00', { isLocationMocked: true });

  const storedEvents = await Promise.all([submitAs(worker, event), submitAs(worker, event)]);

  const requestIds = (await listPendingRequests(admin)).map(request => request.id);
  assert.deepEqual(
    storedEvents.map(({ requestId }) => requestId),
    [...requestIds, ...requestIds],
  );
});

test('of two users who submit one event ID at once, one is refused', async () => {
  const event = buildEvent('in', '09:00');

  const outcomes = await Promise.allSettled([submitAs(worker, event), submitAs(colleague, event)]);

  assert.deepEqual(outcomes.map(({ reason }) => reason?.code).sort(), ['duplicate_record', undefined]);
});

test('a clock-in is stored although a simultaneous one is refused', async () => {
  const futureWorker = await backend.createWorker(admin, { hireDate: '2026-04-01' });

  const outcomes = await Promise.allSettled([
    submitAs(futureWorker, buildEvent('in', '09:00')),
    submitAs(worker, buildEvent('in', '09:00')),
  ]);

  assert.deepEqual(
    outcomes.map(outcome => outcome.status),
    ['rejected', 'fulfilled'],
  );
});
