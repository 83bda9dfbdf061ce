import { CONTRACT_COMPANY_FIELDS, signDocument } from '@lingban/dev/testing/documentBuilders';
import { buildResidentId, generatePhone } from '@lingban/dev/testing/fictionalData';
import { approveMonth, createSimpleRates } from '@lingban/dev/testing/payrollBuilders';
import { addCandidate, createPosition } from '@lingban/dev/testing/recruitingBuilders';
import { findButton, findText, pickDate, pickTime } from './support/app.js';
import { expect, test } from './support/fixtures.js';

async function pressButtons(page, ...names) {
  for (const name of names) {
    await findButton(page, name).click();
  }
}

function findInput(page, name) {
  return page.getByRole('textbox', { name });
}

async function openRecruiting(page) {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await findButton(page, 'Recruiting').click();
}

/** `form` is the page or frame that shows the public form. */
async function submitApplication(form, phone) {
  await findInput(form, 'Full name').fill('Anna Xu');
  await findInput(form, 'Mobile number').fill(phone);
  await form.getByRole('checkbox').check();
  await findButton(form, 'Send application').click();
  await expect(form.getByRole('status')).toContainText('has been received');
}

async function scheduleInterview(page) {
  await pressButtons(page, 'New interview', /^Interviewers/);
  await page.getByRole('checkbox', { name: /Admin/ }).click();
  await findButton(page, 'Done').click();
  await pickTime(findButton(page, /^Start/), '10:00');
  await pickTime(findButton(page, /^End/), '10:30');
  await findInput(page, 'Location or meeting link').fill('Room 1');
  await pressButtons(page, 'Save', 'Write feedback');
  await page.getByRole('tab', { name: '5' }).click();
  await pressButtons(page, 'Save', /Anna Xu/);
}

async function sendOffer(page) {
  await findButton(page, 'Make an offer').click();
  await findInput(page, /^Base pay/).fill('10000');
  await pickDate(findButton(page, /^Start date/), '2026-01-01');
  await findInput(page, 'Tax city').fill('Shanghai');
  await findButton(page, 'Send the offer').click();
  await expect(findButton(page, 'Hire')).toBeVisible();
}

async function acceptOffer(form, backend, phone) {
  await form.getByRole('link', { name: 'Open my application' }).click();
  await findInput(form, 'Mobile number').fill(phone);
  await findButton(form, 'Get the code').click();
  await expect(findInput(form, 'Code')).toBeVisible();
  await findInput(form, 'Code').fill(backend.getLatestCode(phone));
  await pressButtons(form, 'Continue', 'I have arrived', 'Accept the offer');
  await findInput(form, 'ID number').fill(buildResidentId(1));
  await form.getByRole('checkbox', { name: /my ID number/ }).check();
  await findInput(form, 'Home address').fill('6 Shili Road, Shanghai');
  await findInput(form, /^Bank account/).fill('6217001210024455220');
  await form.getByRole('checkbox', { name: /my bank account/ }).check();
  await findInput(form, /contact's name/).fill('Susan Liu');
  await findInput(form, /contact's mobile/).fill('13600136000');
  await findButton(form, 'Send my details').click();
  await expect(form.getByText('Your details have been received.')).toBeVisible();
}

test('candidate self-service: a submitted form appears in the applied stage', async ({
  page,
  backend,
  openApp,
}) => {
  const admin = await backend.createCompany();
  await admin.post('/departments', { name: 'Front of House' });
  await openApp(page, { session: admin.session });

  await openRecruiting(page);
  await findButton(page, 'New position').first().click();
  await findInput(page, 'Job title').fill('Waiter');
  await findButton(page, /^Department/).click();
  await page.getByRole('radio', { name: /Front of House/ }).click();
  await pressButtons(page, 'Save', 'Show the QR code');
  await expect(page.getByRole('img', { name: 'Application QR code' })).toBeVisible();
  await findButton(page, /Open the form on this phone/).click();
  await submitApplication(page.frameLocator('iframe[title="Web view"]'), generatePhone());
  await pressButtons(page, 'Back', 'Back');

  await expect(page.getByRole('tab', { name: 'Applied 1', selected: true })).toBeVisible();
  await expect(findText(page, 'Anna Xu')).toBeVisible();
});

test('a swipe to the right moves an applicant to the interview stage', async ({ page, backend, openApp }) => {
  const admin = await backend.createCompany();
  await addCandidate(admin, await createPosition(admin), { name: 'Anna Xu' });
  await openApp(page, { session: admin.session });
  await openRecruiting(page);
  await findButton(page, /Waiter/).click();

  await findText(page, 'Anna Xu').hover();
  const { x: left, y: top } = await findText(page, 'Anna Xu').boundingBox();
  await page.mouse.move(left, top);
  await page.mouse.down();
  await page.mouse.move(left + 200, top, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('tab', { name: 'Interview 1' })).toBeVisible();
});

test('a person goes from the QR code to a first payslip', async ({ page, browser, backend, openApp }) => {
  test.slow();
  await backend.setTime('2025-12-29T09:00:00+08:00');
  const admin = await backend.createCompany(CONTRACT_COMPANY_FIELDS);
  const { applicationUrl } = await createPosition(admin);
  await createSimpleRates(admin);
  const phone = generatePhone();
  const form = await browser.newPage({ javaScriptEnabled: false, locale: 'en-US' });

  await form.goto(applicationUrl);
  await submitApplication(form, phone);
  await openApp(page, { session: admin.session });
  await openRecruiting(page);
  await pressButtons(page, /Waiter/, /^Anna Xu/);
  await scheduleInterview(page);
  await sendOffer(page);
  await acceptOffer(form, backend, phone);
  await form.close();

  await pressButtons(page, 'Hire', 'Confirm the hire', /^Contract/, 'Send for signing', 'Send');
  await expect(findButton(page, /Send a reminder/)).toBeVisible();
  const [{ code }] = (await admin.get('/invitations')).items;
  const worker = backend.createClient(
    await (await backend.signIn(phone)).post('/invitations/accept', { code }),
  );
  await signDocument(backend, worker, (await worker.get('/documents')).items[0]);

  await openApp(page, { session: admin.session, now: '2026-01-01T09:00:00+08:00' });
  await pressButtons(page, /Anna Xu.*Arrival to confirm/, 'Confirm arrival', 'Confirm');
  await expect(findText(page, 'Ready')).toBeVisible();
  await approveMonth(backend, admin, '2026-01');

  await openApp(page, { session: worker.session });
  await findButton(page, 'Payslips').click();
  await expect(findButton(page, /Jan 2026.*¥8,152\.50/)).toBeVisible();
});
