import { buildContractEmployeeFields, CONTRACT_COMPANY_FIELDS } from '@lingban/dev/testing/documentBuilders';
import { findButton, pickDate } from './support/app.js';
import { expect, test } from './support/fixtures.js';

async function drawSignature(page) {
  const { x: left, y: top } = await page.locator('canvas').boundingBox();
  await page.mouse.move(left + 40, top + 60);
  await page.mouse.down();
  await page.mouse.move(left + 140, top + 160, { steps: 5 });
  await page.mouse.move(left + 260, top + 60, { steps: 5 });
  await page.mouse.up();
}

test('a contract that the employee signs is filed under Documents as signed', async ({
  page,
  backend,
  openApp,
}) => {
  const admin = await backend.createCompany(CONTRACT_COMPANY_FIELDS);
  const worker = await backend.createWorker(admin, { name: 'Jack Wang', ...buildContractEmployeeFields() });
  const pressButton = name => findButton(page, name).click();

  async function openDocumentsTab() {
    await openApp(page, { session: admin.session });
    await page.getByRole('tab', { name: 'People' }).click();
    await pressButton(/Jack Wang/);
    await page.getByRole('tab', { name: 'Documents' }).click();
  }

  await openDocumentsTab();
  await pressButton(/New document/);
  await pressButton(/^Template/);
  await page.getByText('Fixed-term contract').click();
  await pickDate(page.getByRole('button', { name: /^End date/ }), '2030-12-31');
  await pressButton('Create draft');
  await pressButton('Send for signing');
  await pressButton('Send');
  await expect(page.getByRole('button', { name: /Send a reminder/ })).toBeVisible();

  await openApp(page, { session: worker.session });
  await pressButton(/My documents/);
  await pressButton(/Fixed-term contract.*To sign/);
  await pressButton('Read and sign');
  await expect(page.getByTitle('PDF')).toBeVisible();
  await page.getByRole('switch', { name: /agree to sign it electronically/ }).click();
  await pressButton('Continue');
  await drawSignature(page);
  await pressButton('Get the code');
  const codeInput = page.getByRole('textbox', { name: 'Code' });
  await expect(codeInput).toBeVisible();
  await codeInput.fill(backend.getLatestCode(worker.employee.phone));
  await pressButton('Sign');
  await expect(page.getByText('Signed on')).toBeVisible();

  await openDocumentsTab();
  await pressButton(/Fixed-term contract.*Signed/);
  await pressButton(/Open the file/);
  await expect(page.getByTitle('PDF')).toBeVisible();
});
