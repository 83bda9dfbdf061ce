import { buildResidentId, generatePhone } from '@lingban/dev/testing/fictionalData';
import { createAcceptedTask, createPoolMember, drawProofPhoto } from '@lingban/dev/testing/gigBuilders';
import { findButton, findText } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const INVOICE_NO = '26312000000012345678';

async function openGigTasks(page) {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await findButton(page, 'Gig tasks').click();
}

test('gig settlement: an accepted task is not settled without an invoice number', async ({
  page,
  backend,
  openApp,
}) => {
  const admin = await backend.createCompany();
  const task = await createAcceptedTask(backend, admin, [await createPoolMember(backend, admin)]);
  await admin.post(`/payment-batches/${task.id}/external-payments`, { note: 'Cash' });
  await openApp(page, { session: admin.session });
  await openGigTasks(page);
  await findButton(page, /Stocktake/).click();
  await findButton(page, 'Settle').click();

  await findButton(page, 'Settle the task').click();

  await expect(page.getByRole('alert').first()).toHaveText('Enter the invoice number to settle this task.');
  expect((await admin.get(`/gig-tasks/${task.id}`)).status).toBe('accepted');

  await page.getByLabel('Invoice number').fill(INVOICE_NO);
  await findButton(page, 'Settle the task').click();
  await findButton(page, 'Confirm').click();
  await expect(findText(page, 'Settled')).toBeVisible();
});

test("a new person goes from a leader's QR code to a paid gig", async ({ page, backend, openApp }) => {
  test.slow();
  const admin = await backend.createCompany();
  await admin.post('/dev/payment-credentials');
  const leader = await backend.inviteUser(admin, { role: 'leader', name: 'Mark Ma' });
  const phone = generatePhone();

  await test.step('HR posts the task', async () => {
    await openApp(page, { session: admin.session });
    await openGigTasks(page);
    await findButton(page, 'New gig task').first().click();
    await page.getByLabel('Title').fill('Stocktake');
    await page.getByLabel('Fee per worker').fill('3000');
    await page.getByRole('textbox', { name: 'Headcount' }).fill('12');
    await findButton(page, /current location/).click();
    await findButton(page, 'I agree').click();
    await expect(findText(page, /31\.23/)).toBeVisible();
    await findButton(page, 'Post the task').click();
    await expect(findText(page, 'Nobody has signed up yet')).toBeVisible();
  });

  await test.step("the person joins on the page of the leader's code", async () => {
    await page.goto(`${(await leader.get('/referral-link')).url}?lang=en`);
    await page.getByLabel('Full name').fill('Liu Yang');
    await page.getByLabel('Mobile number').fill(phone);
    await page.getByRole('checkbox').check();
    await page.getByRole('button').click();
    await expect(page.getByLabel('Code')).toBeVisible();
    await page.getByLabel('Code').fill(backend.getLatestCode(phone));
    await findButton(page, 'Join the talent pool').click();
    await expect(page.getByRole('status')).toHaveText('You are in the talent pool.');
  });

  const member = await backend.signIn(phone);
  await member.put('/payee-profile', {
    legalName: 'Liu Yang',
    idNumber: buildResidentId(1),
    alipayAccount: phone,
  });

  await test.step('they take the gig, clock in and submit a photo', async () => {
    await openApp(page, { session: member.session });
    await findButton(page, 'Gigs').click();
    await findButton(page, /Stocktake/).click();
    await findButton(page, 'Take this gig').click();
    await findButton(page, 'Clock in or out').click();
    await findButton(page, 'Clock in').click();
    await findButton(page, 'I agree').click();
    await expect(findText(page, 'In progress')).toBeVisible();
    await findButton(page, 'Back').click();
    await findButton(page, 'Submit proof').click();
    const fileChooser = page.waitForEvent('filechooser');
    await findButton(page, 'Camera').click();
    await (
      await fileChooser
    ).setFiles({ name: 'proof.png', mimeType: 'image/png', buffer: drawProofPhoto() });
    await expect(findButton(page, 'Remove the photo')).toBeVisible();
    await expect(page.getByRole('progressbar')).toBeHidden();
    await findButton(page, 'Send for review').click();
    await expect(findText(page, 'Submitted')).toBeVisible();
  });

  await test.step('HR accepts the work and pays it less tax', async () => {
    await openApp(page, { session: admin.session });
    await openGigTasks(page);
    await findButton(page, /Stocktake/).click();
    await findButton(page, 'Accept all (1)').click();
    await findButton(page, 'Accept').click();
    await findButton(page, 'Pay the fees').click();
    await findButton(page, 'Disburse').click();
    await findButton(page, /^Alipay/).click();
    await expect(findText(page, 'Pay ¥2,560.00 to 1 person')).toBeVisible();
    await findButton(page, 'Confirm payment').click();
    await expect(findText(page, '1 of 1 sent')).toBeVisible();
  });

  await openApp(page, { session: member.session });
  await findButton(page, 'Fees and rewards').click();
  await expect(findButton(page, /Stocktake/)).toHaveAccessibleName(/less ¥440\.00 tax ¥2,560\.00 Paid/);
});
