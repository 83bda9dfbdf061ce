import { generatePhone } from '@lingban/dev/testing/fictionalData';
import { waitForToast } from './support/app.js';
import { expect, test } from './support/fixtures.js';

function pressButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

async function openOrgTree(page) {
  await page.getByRole('tab', { name: 'People' }).click();
  await page.getByRole('tab', { name: 'Org tree' }).click();
}

test('a new Admin sees zero headcount and is offered Add department', async ({ page, backend, openApp }) => {
  const phone = generatePhone();
  await openApp(page, { session: null });

  await page.getByLabel('Mobile number').fill(phone);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
  await page.getByLabel('Code', { exact: true }).fill(backend.getLatestCode(phone));
  await pressButton(page, 'Sign in');
  await page.getByRole('button', { name: 'Create a company' }).click();
  await page.getByLabel('Company name').fill('Green Field Dining');
  await page.getByLabel('Tax ID').fill('91350100M000100Y43');
  await pressButton(page, 'Create');

  await expect(page.getByRole('button', { name: 'Total headcount 0' })).toBeVisible();
  await openOrgTree(page);
  await expect(page.getByRole('button', { name: 'Add department' })).toBeVisible();
});

test('a department with one employee cannot be deleted', async ({ page, backend, openApp }) => {
  const admin = await backend.createCompany();
  await backend.createEmployee(admin);
  await openApp(page, { session: admin.session });
  await openOrgTree(page);

  await pressButton(page, 'Actions for Operations');
  await pressButton(page, 'Delete department');
  const toastPromise = waitForToast(page, '"Operations" still has 1 employee.');
  await pressButton(page, 'Delete');

  await toastPromise;
  await expect(page.getByRole('button', { name: 'Operations 1 person' })).toBeVisible();
});

test('a long form scrolls to a picker that was left empty', async ({ page, backend, openApp }) => {
  const admin = await backend.createCompany();
  await admin.post('/departments', { name: 'Kitchen' });
  await openApp(page, { session: admin.session });
  await page.getByRole('tab', { name: 'People' }).click();
  await pressButton(page, 'Add the first employee');
  await page.getByLabel('Name', { exact: true }).fill('Nina Li');
  await page.getByLabel('Bank name').fill('ICBC');

  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Department: Select' })).toBeInViewport();
});

test('an empty company adds its first employee and department in one form', async ({
  page,
  backend,
  openApp,
}) => {
  const admin = await backend.createCompany();
  await openApp(page, { session: admin.session });
  await page.getByRole('tab', { name: 'People' }).click();

  await pressButton(page, 'Add the first employee');
  await page.getByLabel('Name', { exact: true }).fill('Nina Li');
  await pressButton(page, 'Add department');
  await page.getByLabel('Department name').fill('Kitchen');
  await pressButton(page.getByRole('dialog'), 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel('Tax city').fill('Shanghai');
  await page.getByLabel('Base pay').fill('7500');
  await pressButton(page, 'Save');

  await page.getByRole('tab', { name: 'Job' }).click();
  await expect(page.getByRole('heading', { name: 'Nina Li' })).toBeVisible();
  await expect(page.getByRole('button', { name: '¥7,500.00 a month' })).toBeVisible();
});
