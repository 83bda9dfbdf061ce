import { expect, test } from './support/fixtures.js';

test('a hidden widget stays hidden after signing out and in', async ({ page, backend, openApp }) => {
  const { session } = await backend.createCompany();
  await openApp(page, { session });
  const interviewsHeading = page.getByRole('heading', { name: "Today's interviews" });
  await expect(interviewsHeading).toBeVisible();

  await page.getByRole('button', { name: 'Edit dashboard' }).click();
  await page.getByRole('checkbox', { name: "Today's interviews" }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByLabel('Account', { exact: true }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(session.phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(backend.getLatestCode(session.phone));
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Headcount', exact: true })).toBeVisible();
  await expect(interviewsHeading).toBeHidden();
});
