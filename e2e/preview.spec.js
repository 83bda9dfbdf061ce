import { listTestLogins } from '@lingban/dev/seed/testLogins';
import { generatePhone } from '@lingban/dev/testing/fictionalData';
import { expect, test } from './support/fixtures.js';

test.use({ viewport: { width: 1280, height: 900 } });

test.beforeEach(({ page }) => page.goto('/'));

function getAppFrame(page) {
  return page.frameLocator('iframe[title="App"]');
}

async function requestSignInCode(page, phone) {
  await getAppFrame(page).getByRole('button', { name: 'Agree and continue' }).click();
  await getAppFrame(page).getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await getAppFrame(page).getByRole('button', { name: 'Send code' }).click();
}

test('a test login signs the app in with one click', async ({ page, backend }) => {
  const { phone } = listTestLogins().find(login => login.language === 'en');
  await backend.createCompany({ phone });

  await page.getByRole('button', { name: phone }).click();

  await expect(getAppFrame(page).getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('the SMS log shows the code that the app requested', async ({ page, backend }) => {
  const phone = generatePhone();

  await requestSignInCode(page, phone);

  const smsLog = page.getByRole('region', { name: 'SMS log' });
  await expect(smsLog).toContainText(phone);
  await expect(smsLog).toContainText(backend.getLatestCode(phone));
});

test('the offline switch keeps requests from reaching the server', async ({ page, backend }) => {
  const phone = generatePhone();
  await page.getByRole('checkbox', { name: 'Offline' }).check();

  await requestSignInCode(page, phone);

  await expect(getAppFrame(page).getByText('Cannot connect.').first()).toBeVisible();
  expect(await backend.anonymous.get('/dev/sms-messages', { phone })).toEqual({ items: [] });
});

test("the time control sets the server's clock in UTC+8", async ({ page, backend }) => {
  await page.getByLabel('Date', { exact: true }).fill('2026-03-02');
  await page.getByLabel('Time of day').fill('09:00');

  await page.getByRole('button', { name: 'Set time' }).click();

  await expect.poll(() => backend.dependencies.clock.getTime().toISOString()).toContain('2026-03-02T01:0');
});
