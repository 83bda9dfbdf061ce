import { createAttendanceCompany, findAttendanceDay } from '@lingban/dev/testing/attendanceBuilders';
import { buildPositionNearSite } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const MONDAY = '2026-03-02';

async function openClockIn(page) {
  await page.getByRole('button', { name: 'Go to clock-in' }).click();
  await page.getByRole('button', { name: 'Allow location' }).click();
  await page.getByRole('button', { name: 'I agree' }).click();
  await expect(page.getByText(/m from the site/)).toBeVisible();
}

function pressClockIn(page) {
  return page.getByRole('button', { name: 'Clock in', exact: true }).click();
}

async function listEvents({ admin, employeeId }) {
  const { items } = await admin.get('/clock-events', { employeeId, from: MONDAY, to: MONDAY });
  return items;
}

test('a clock-in 350 m from the site is saved as invalid and flagged for HR', async ({
  page,
  backend,
  openApp,
}) => {
  const company = await createAttendanceCompany(backend);
  await openApp(page, { session: company.worker.session, position: buildPositionNearSite(350) });
  await openClockIn(page);

  await pressClockIn(page);

  await expect(page.getByText('Under review')).toBeVisible();
  expect(await listEvents(company)).toMatchObject([{ valid: false, distanceM: 350 }]);
  await openApp(page, { session: company.admin.session });
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('button', { name: 'Approvals', exact: true }).click();
  await expect(page.getByRole('button', { name: /Flagged clock event.*Outside the site/ })).toBeVisible();
});

test('a clock-in at 09:07 makes the day 7 minutes late', async ({ page, backend, openApp, setTime }) => {
  const { worker, employeeId } = await createAttendanceCompany(backend);
  await openApp(page, { session: worker.session });
  await openClockIn(page);
  await setTime(page, '2026-03-02T09:07:01+08:00');

  await pressClockIn(page);

  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'My attendance' }).click();
  await expect(page.getByText('In 09:07 · 7 min late')).toBeVisible();
  expect(await findAttendanceDay(worker, employeeId, MONDAY)).toMatchObject({ status: 'late', lateMin: 7 });
});

test('an offline clock-in is queued, then syncs with its original time', async ({
  page,
  backend,
  openApp,
  setTime,
}) => {
  const company = await createAttendanceCompany(backend);
  await openApp(page, { session: company.worker.session });
  await openClockIn(page);
  await setTime(page, '2026-03-02T08:55:01+08:00');
  await page.context().setOffline(true);

  await pressClockIn(page);
  await expect(page.getByText('Queued').filter({ visible: true })).toBeVisible();
  expect(await listEvents(company)).toEqual([]);
  await setTime(page, '2026-03-02T11:30:00+08:00');
  await page.context().setOffline(false);

  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  expect(await listEvents(company)).toMatchObject([
    { valid: true, at: expect.stringMatching(/^2026-03-02T00:55/) },
  ]);
});
