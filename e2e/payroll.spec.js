import { generatePhone } from '@lingban/dev/testing/fictionalData';
import { approveMonth, createSimpleRates } from '@lingban/dev/testing/payrollBuilders';
import { findButton, findText } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const MONTH_END = '2026-01-31T10:00:00+08:00';

async function openPayrollRuns(page) {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await findButton(page, 'Payroll runs').click();
}

test('payroll figures: a January salary of 10,000 nets 8,152.50, on the run and on the payslip', async ({
  page,
  backend,
  openApp,
}) => {
  await backend.setTime(MONTH_END);
  const admin = await backend.createCompany();
  const worker = await backend.createWorker(admin, { name: 'Jack Wang' });
  await openApp(page, { session: admin.session });

  await openPayrollRuns(page);
  await findButton(page, 'New payroll run').first().click();
  await findButton(page, 'Calculate pay').click();
  await findButton(page, 'Add the rates').click();
  await findButton(page, 'Shanghai preset').click();
  await findButton(page, 'Save').click();
  await expect(findButton(page, 'Edit')).toBeVisible();
  await findButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Employees' }).click();
  await expect(findButton(page, /Jack Wang/)).toHaveAccessibleName(
    /Net ¥8,152\.50 Gross ¥10,000\.00 Insurance ¥1,050\.00 Housing ¥700\.00 Tax ¥97\.50/,
  );
  await findButton(page, 'Approve').click();
  await findButton(page, 'Approve and lock').click();
  await expect(findButton(page, 'Disburse')).toBeVisible();

  await openApp(page, { session: worker.session });
  await findButton(page, 'Payslips').click();
  await findButton(page, /Jan 2026.*¥8,152\.50/).click();
  await findButton(page, /Income tax/).click();
  await expect(page.getByText('¥3,250.00 × 3% tax rate')).toBeVisible();
});

test('failed pay line: a retry sends it, and the run becomes paid', async ({ page, backend, openApp }) => {
  await backend.setTime(MONTH_END);
  const admin = await backend.createCompany();
  const alipayAccount = generatePhone();
  await backend.createEmployee(admin, { name: 'Jack Wang', alipayAccount });
  await backend.createEmployee(admin, { name: 'Nina Li', alipayAccount: generatePhone() });
  await createSimpleRates(admin);
  await admin.post('/dev/payment-credentials');
  await admin.put(`/dev/payment-accounts/${alipayAccount}`, { behavior: 'refuse' });
  await approveMonth(backend, admin, '2026-01');
  await openApp(page, { session: admin.session });

  await openPayrollRuns(page);
  await findButton(page, /Jan 2026/).click();
  await page.getByRole('tab', { name: 'Employees' }).click();
  await findButton(page, 'Disburse').click();
  await findButton(page, /^Alipay/).click();
  await findButton(page, 'Confirm payment').click();
  await expect(findText(page, '1 of 2 sent')).toBeVisible();
  await expect(findText(page, 'Failed (1)')).toBeVisible();

  await admin.put(`/dev/payment-accounts/${alipayAccount}`, { behavior: 'succeed' });
  await findButton(page, /Jack Wang/).click();
  await findButton(page, /Retry payment/).click();
  await findButton(page, /^Alipay/).click();
  await findButton(page, 'Confirm payment').click();

  await expect(findText(page, '2 of 2 sent')).toBeVisible();
  await expect(findText(page, 'Paid')).toBeVisible();
});
