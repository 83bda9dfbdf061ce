import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockShift, createAttendanceCompany } from '@lingban/dev/testing/attendanceBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';

const backend = await startTestBackend();

test('pages more clock events than one page holds', async () => {
  const { worker, employeeId } = await createAttendanceCompany(backend);
  await backend.setTime('2026-03-03T19:00:00+08:00');
  await clockShift(backend, worker, '2026-03-02', '09:00', '18:00');
  await clockShift(backend, worker, '2026-03-03', '09:00', '18:00');
  const path = `/employees/${employeeId}/activity`;

  const firstPage = await worker.get(path, { limit: 2 });
  const secondPage = await worker.get(path, { limit: 2, cursor: firstPage.nextCursor });

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map(item => `${item.workDate} ${item.clockEvent.kind}`),
    ['2026-03-03 out', '2026-03-03 in', '2026-03-02 out', '2026-03-02 in'],
  );
});
