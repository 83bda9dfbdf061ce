import { createShiftTemplate } from '@lingban/dev/testing/schedulingBuilders';
import { expect, test } from './support/fixtures.js';

async function createRestaurant(backend) {
  await backend.setTime('2026-03-02T07:00:00+08:00');
  const admin = await backend.createCompany();
  const worker = await backend.createWorker(admin, { name: 'Leo Zhao' });
  await createShiftTemplate(admin, { name: 'Early', start: '08:00', end: '16:00' });
  await createShiftTemplate(admin, { name: 'Late', start: '15:00', end: '23:00' });
  return { admin, worker };
}

async function openSchedule(page) {
  await page.getByText('Manage', { exact: true }).click();
  await page.getByRole('button', { name: 'Scheduling' }).click();
}

function getCell(page, monthDay) {
  return page.getByRole('button', { name: `Leo Zhao, ${monthDay}:` });
}

async function assignShift(page, monthDay, templateName) {
  await getCell(page, monthDay).click();
  await page.getByRole('radio', { name: templateName }).click();
}

test('rejects an 08:00 shift after one that ends at 23:00 when minRestHours is 11', async ({
  page,
  backend,
  openApp,
}) => {
  const { admin } = await createRestaurant(backend);
  await openApp(page, { session: admin.session });
  await openSchedule(page);
  await page.getByRole('button', { name: 'Set scheduling rules' }).click();
  await page.getByLabel('Minimum rest in hours').fill('11');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Set scheduling rules')).toBeHidden();
  await assignShift(page, '2 Mar', 'Late');
  await expect(page.getByRole('button', { name: 'Publish 1 change' })).toBeVisible();

  await assignShift(page, '3 Mar', 'Early');

  await expect(page.getByRole('alert')).toContainText(
    'Leo Zhao, 2 Mar – 3 Mar: only 9 h of rest between shifts. The minimum rest is 11 h.',
  );
  expect((await admin.get('/shift-assignments')).items.map(item => item.date)).toEqual(['2026-03-02']);
});

test('a shift repeated by dragging reaches My Shifts once it is published', async ({
  page,
  backend,
  openApp,
}) => {
  const { admin, worker } = await createRestaurant(backend);
  await openApp(page, { session: admin.session });
  await openSchedule(page);
  await assignShift(page, '2 Mar', 'Early');

  await getCell(page, '2 Mar').filter({ hasText: 'Early' }).hover();
  await page.mouse.down();
  await expect(page.getByTestId('drag-selection')).toBeVisible();
  await getCell(page, '4 Mar').hover({ force: true });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Publish 3 changes' }).click();
  await page.getByRole('button', { name: 'Publish and notify' }).click();
  await expect.poll(async () => (await worker.get('/shift-assignments')).items).toHaveLength(3);

  await openApp(page, { session: worker.session });
  await page.getByRole('button', { name: 'My shifts' }).click();
  await expect(page.getByText('08:00–16:00').filter({ visible: true })).toHaveCount(3);
});
