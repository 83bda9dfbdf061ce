import { buildContractEmployeeFields } from '@lingban/dev/testing/documentBuilders';
import { generatePhone } from '@lingban/dev/testing/fictionalData';
import { createSimpleRates } from '@lingban/dev/testing/payrollBuilders';
import { findButton, findText, pickDate } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test('an exit leads through severance and final pay to the leaving certificate', async ({
  page,
  backend,
  openApp,
}) => {
  await backend.setTime('2026-01-31T10:00:00+08:00');
  const admin = await backend.createCompany();
  const alipayAccount = generatePhone();
  await backend.createEmployee(admin, {
    ...buildContractEmployeeFields(),
    name: 'Jack Wang',
    hireDate: '2025-08-01',
    alipayAccount,
  });
  await createSimpleRates(admin);
  await admin.post('/dev/payment-credentials');
  await openApp(page, { session: admin.session });

  await page.getByRole('tab', { name: 'Manage' }).click();
  await findButton(page, 'Exits').click();
  await findButton(page, 'Start exit').first().click();
  await findText(page, 'Jack Wang').click();
  await pickDate(findButton(page, /^Last day/), '2026-01-31');
  await findButton(page, /reason/i).click();
  await findText(page, 'No-fault dismissal without notice').click();
  await findButton(page, 'Confirm exit').click();
  await findButton(page, 'Confirm ¥20,000.00').click();
  await findButton(page, 'Calculate final pay').click();
  await findButton(page, 'Approve').click();
  await findButton(page, 'Approve and lock').click();
  await findButton(page, 'Disburse').click();
  await findButton(page, /^Alipay/).click();
  await findButton(page, 'Confirm payment').click();
  await expect(findText(page, 'Paid')).toBeVisible();

  await findButton(page, 'Back').click();
  await findButton(page, 'Issue the certificate').click();
  await findButton(page, 'Send for signing').click();
  await findButton(page, 'Send').click();
  await expect(findText(page, 'To sign')).toBeVisible();
  await findButton(page, 'Back').click();

  await expect(findButton(page, /Jack Wang.*Complete/)).toBeVisible();
  // January's net of 8,152.50, and tax-free severance.
  expect(
    (await admin.get('/dev/transfers')).items.filter(({ account }) => account === alipayAccount),
  ).toMatchObject([{ amount: '28152.50' }]);
});
