import assert from 'node:assert/strict';
import { test } from 'node:test';
import { drawSignature, uploadPaperContract } from '@lingban/dev/testing/documentBuilders';
import { buildResidentId, generatePhone } from '@lingban/dev/testing/fictionalData';
import { createPaymentDriver } from '@lingban/dev/testing/paymentBuilders';
import { isFileStored, listTablesContaining } from '@lingban/dev/testing/privacyBuilders';
import {
  addCandidate,
  buildOnboardingForm,
  createPosition,
  openCandidateSession,
  sendOffer,
  submitApplicationForm,
} from '@lingban/dev/testing/recruitingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { addDays, toInstant } from '@lingban/domain/dates';

const backend = await startTestBackend({ now: '2026-03-02T08:00:00+08:00' });

async function runJobAfterDays(jobName, dayCount) {
  await backend.setTime(toInstant(addDays('2026-03-02', dayCount), '09:00'));
  await backend.runJob(jobName);
}

function isUrlStored(client, fileUrl) {
  return isFileStored(backend, client, fileUrl.split('/').at(-1));
}

async function listConsentKinds(client) {
  return (await client.get('/consents')).items.map(consent => consent.kind);
}

async function withdrawConsent(client, kind) {
  await client.post('/consents', { kind });
  await client.delete(`/consents/${kind}`);
}

async function createPayee(admin) {
  const payee = await backend.inviteUser(admin, { role: 'leader' });
  await payee.put('/payee-profile', {
    legalName: '马会',
    idNumber: buildResidentId(0),
    alipayAccount: generatePhone(),
  });
  return payee;
}

async function createApplicant(name) {
  const admin = await backend.createCompany();
  const position = await createPosition(admin);
  const resume = { name: `${name}.png`, content: drawSignature() };
  await submitApplicationForm(backend, position.applicationUrl, { name, phone: generatePhone(), resume });
  const { items } = await admin.get('/candidates', { positionId: position.id });
  return { admin, candidate: await admin.get(`/candidates/${items[0].id}`) };
}

async function createRejectedApplicant(name) {
  const { admin, candidate } = await createApplicant(name);
  await admin.put(`/candidates/${candidate.id}/stage`, { stage: 'rejected' });
  return { admin, candidate };
}

test('serves the privacy notice without a token, in the requested language', async () => {
  const response = await backend.anonymous.sendRequest('get', '/privacy?lang=zh');

  assert.match(response.text, /<h1>隐私政策<\/h1>[^]*180 天后删除/);
});

test("shows the operator's name and contact on the privacy notice", async () => {
  const response = await backend.anonymous.sendRequest('get', '/privacy');

  assert.match(response.text, /Example Technology Ltd[^]*privacy@example\.com/);
});

test('lists a consent until it is withdrawn', async () => {
  const worker = await backend.createWorker(await backend.createCompany());
  await worker.post('/consents', { kind: 'id_number' });

  await withdrawConsent(worker, 'location');

  assert.deepEqual(await listConsentKinds(worker), ['id_number']);
});

test('lists the consents of the onboarding form once the hired candidate joins', async () => {
  const admin = await backend.createCompany();
  const position = await createPosition(admin);
  const { id, phone } = await addCandidate(admin, position);
  const offer = await sendOffer(admin, id);
  const { submitForm } = await openCandidateSession(backend, position, phone);
  await submitForm('/offer', { offerId: offer.id, status: 'accepted' });
  await submitForm('/details', buildOnboardingForm());
  const { employeeId } = await admin.post(`/candidates/${id}/hire`);

  const worker = await backend.inviteUser(admin, { phone, role: 'employee', employeeId });

  assert.deepEqual(await listConsentKinds(worker), ['id_number', 'payout_account']);
});

test("deletes only the withdrawing employee's payout accounts", async () => {
  const admin = await backend.createCompany();
  const worker = await backend.createWorker(admin, { alipayAccount: generatePhone() });
  const colleague = await backend.createEmployee(admin, { alipayAccount: generatePhone() });

  await withdrawConsent(worker, 'payout_account');

  assert.equal((await admin.get(`/employees/${worker.employee.id}`)).alipayAccount, null);
  assert.equal((await admin.get(`/employees/${colleague.id}`)).alipayAccount, colleague.alipayAccount);
});

test('notifies HR of a withdrawn payout account consent', async () => {
  const admin = await backend.createCompany();

  await withdrawConsent(await backend.createWorker(admin), 'payout_account');

  assert.equal((await admin.get('/notifications')).items[0].kind, 'payout_consent_withdrawn');
});

test('deletes the ID number of a payee without payments at withdrawal', async () => {
  const payee = await createPayee(await backend.createCompany());

  await withdrawConsent(payee, 'id_number');

  assert.equal((await payee.get('/payee-profile')).idNumber, null);
});

test('keeps the ID number of a payee with a payment at withdrawal', async () => {
  const admin = await backend.createCompany();
  const payee = await createPayee(admin);
  await createPaymentDriver(backend).createPaymentTo(admin, { userId: payee.session.user.id });

  await withdrawConsent(payee, 'id_number');

  assert.notEqual((await payee.get('/payee-profile')).idNumber, null);
});

test('keeps a rejected candidate for 179 days', async () => {
  const { admin, candidate } = await createRejectedApplicant('许安然');

  await runJobAfterDays('delete-rejected-candidates', 179);

  assert.equal(await isUrlStored(admin, candidate.resumeUrl), true);
});

test('deletes a rejected candidate from every table and from file storage after 180 days', async () => {
  const { admin, candidate } = await createRejectedApplicant('慕容秋');

  await runJobAfterDays('delete-rejected-candidates', 180);

  assert.deepEqual(await listTablesContaining(backend, '慕容秋'), []);
  assert.equal(await isUrlStored(admin, candidate.resumeUrl), false);
});

test('keeps a candidate who was not rejected', async () => {
  const { admin, candidate } = await createApplicant('许安然');

  await runJobAfterDays('delete-rejected-candidates', 400);

  assert.equal((await admin.get(`/candidates/${candidate.id}`)).name, '许安然');
});

test("deletes a rejected candidate at once at HR's request", async () => {
  const { admin, candidate } = await createRejectedApplicant('许安然');

  await admin.delete(`/candidates/${candidate.id}`);

  await assert.rejects(admin.get(`/candidates/${candidate.id}`), /404/);
});

test('refuses to delete a candidate who was not rejected', async () => {
  const { admin, candidate } = await createApplicant('许安然');

  await assert.rejects(admin.delete(`/candidates/${candidate.id}`), /409/);
});

test('keeps an unattached upload for 6 days', async () => {
  const admin = await backend.createCompany();
  const upload = await admin.uploadFile('photo.png', drawSignature());

  await runJobAfterDays('delete-unattached-uploads', 6);

  assert.equal(await isUrlStored(admin, upload.url), true);
});

test('deletes only unattached uploads from file storage after 7 days', async () => {
  const admin = await backend.createCompany();
  const upload = await admin.uploadFile('photo.png', drawSignature());
  const employee = await backend.createEmployee(admin);
  const contract = await uploadPaperContract(admin, employee.id, { termStart: '2026-01-01' });

  await runJobAfterDays('delete-unattached-uploads', 7);

  assert.equal(await isUrlStored(admin, upload.url), false);
  assert.equal(await isUrlStored(admin, contract.fileUrl), true);
});
