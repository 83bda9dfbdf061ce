import { findButton, findText } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test("HR downloads a person's evidence from their profile", async ({ page, backend, openApp }) => {
  const admin = await backend.createCompany();
  await backend.createEmployee(admin, { name: 'Leo Wang' });
  await openApp(page, { session: admin.session });
  await page.getByLabel('People', { exact: true }).click();
  await page.getByRole('button', { name: /Leo Wang/ }).click();
  await page.getByRole('button', { name: /Export evidence/ }).click();

  await findButton(page, 'Create zip file').click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: /Save or share/ }).click();

  expect((await downloadPromise).suggestedFilename()).toMatch(/^Evidence Leo Wang 2026-01-01 to .*\.zip$/);
});

test('a worker closes their account, reads what is kept and returns to sign-in', async ({
  page,
  backend,
  openApp,
}) => {
  const { session } = await backend.createWorker(await backend.createCompany());
  await openApp(page, { session });
  await page.getByLabel('Account', { exact: true }).click();
  await page.getByRole('button', { name: /Close my account/ }).click();
  await findButton(page, 'Send a code to close').click();
  const codeInput = page.getByRole('textbox', { name: 'Code' });
  await expect(codeInput).toBeVisible();

  await codeInput.fill(backend.getLatestCode(session.phone));
  await findButton(page, 'Close my account permanently').click();

  await expect(page.getByRole('heading', { name: 'Account closed' })).toBeVisible();
  await expect(findText(page, 'Kept for 2 years after your work ends')).toBeVisible();
  await findButton(page, 'Done').click();
  await expect(findButton(page, 'Send code')).toBeVisible();
});
