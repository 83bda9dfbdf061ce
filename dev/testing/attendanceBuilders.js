import { randomUUID } from 'node:crypto';
import { buildShift } from '@lingban/domain/scheduling/shifts';
import { DEMO_SITE } from '../seed/demoSite.js';
import { createStandardRule } from './schedulingBuilders.js';

/** Returns `{ admin, worker, employeeId }` of a new company, whose worker has the rule that `createRule` creates. */
export async function createAttendanceCompany(backend, createRule = createStandardRule, employeeFields = {}) {
  const admin = await backend.createCompany();
  const rule = await createRule(admin);
  const worker = await backend.createWorker(admin, { attendanceRuleId: rule.id, ...employeeFields });
  return { admin, worker, employeeId: worker.employee.id };
}

/** Returns the body of an event at DEMO_SITE that is sent now. `at` is a Date, or "YYYY-MM-DDTHH:mm" in UTC+8. */
export function buildClockEvent(backend, kind, at, fields = {}) {
  const sentAt = backend.dependencies.clock.getTime();
  return {
    id: randomUUID(),
    kind,
    at: at instanceof Date ? at : new Date(`${at}+08:00`),
    sentAt,
    ...DEMO_SITE,
    ...fields,
  };
}

/** The event is valid only if the server's time is not before `at`. */
export function postClockEvent(backend, worker, kind, at, fields) {
  return worker.post('/clock-events', buildClockEvent(backend, kind, at, fields));
}

/** Clocks in at `start` and out at `end`, which is on the next day if it is not after `start`. */
export async function clockShift(backend, worker, date, start, end) {
  const { startAt, endAt } = buildShift({ start, end, breakMin: 0 }, date);
  await postClockEvent(backend, worker, 'in', startAt);
  await postClockEvent(backend, worker, 'out', endAt);
}

export async function listPendingRequests(manager) {
  const { items } = await manager.get('/attendance-requests', { status: 'pending', limit: 500 });
  return items;
}

export async function approvePendingRequests(manager) {
  const requests = await listPendingRequests(manager);
  return manager.post('/attendance-requests/reviews', {
    ids: requests.map(request => request.id),
    decision: 'approved',
  });
}

export async function findLeaveType(client, name) {
  const { items } = await client.get('/leave-types');
  return items.find(leaveType => leaveType.name === name);
}

export async function findAttendanceDay(client, employeeId, date) {
  const { items } = await client.get('/attendance-days', { employeeId, from: date, to: date });
  return items[0];
}
