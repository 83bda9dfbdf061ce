import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApiClient } from '@lingban/dev/testing/apiClient';
import { generatePhone } from '@lingban/dev/testing/fictionalData';
import { startTestBackend } from '@lingban/dev/testing/testBackend';

const backend = await startTestBackend({ now: '2026-03-02T08:00:00+08:00' });
const { anonymous } = backend;
const { clock } = backend.dependencies;

async function requestCode(phone) {
  await anonymous.post('/auth/code', { phone });
  return backend.getLatestCode(phone);
}

function verifyCode(body) {
  return anonymous.sendRequest('post', '/auth/verify', body);
}

async function submitWrongCodes(phone, attemptCount) {
  const code = (await requestCode(phone)) === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode({ phone, code })));
}

async function createInactiveWorker() {
  const worker = await backend.createWorker(await backend.createCompany(), {
    idNumber: '31010119770304906X',
  });
  clock.setTime('2026-06-01T08:00:00+08:00');
  const { phone } = worker.session;
  return { phone, code: await requestCode(phone) };
}

async function getSessionStatus(client) {
  return (await client.sendRequest('get', '/auth/session')).status;
}

async function createAnotherCompany(client) {
  return backend.createClient(await client.post('/companies', { name: 'Second Company', taxId: '1' }));
}

async function signInAsNewPhoneOwner() {
  const response = await verifyCode({ ...(await createInactiveWorker()), isNewPhoneOwner: true });
  const client = backend.createClient(response.body);
  const { items } = await client.get('/auth/companies');
  return { client, previousCompany: items[0] };
}

async function changePhone(client, phone = generatePhone()) {
  await client.post('/auth/phone/code', { phone });
  return client.sendRequest('post', '/auth/phone', { phone, code: backend.getLatestCode(phone) });
}

test('signs a new phone in without a company', async () => {
  const { session } = await backend.signIn();

  assert.equal(session.company, null);
});

test('makes the creator of a company its admin', async () => {
  const { session } = await backend.createCompany();

  assert.equal(session.user.role, 'admin');
});

test('signs a returning phone in to its company, however the number is typed', async () => {
  const { session } = await backend.createCompany({ phone: '13700137000' });

  const response = await verifyCode({ phone: '+86 137-0013-7000', code: await requestCode('13700137000') });

  assert.equal(response.body.company.id, session.company.id);
});

test('accepts a code once under concurrent requests', async () => {
  const phone = generatePhone();
  const code = await requestCode(phone);

  const responses = await Promise.all([verifyCode({ phone, code }), verifyCode({ phone, code })]);

  assert.deepEqual(responses.map(response => response.status).sort(), [200, 422]);
});

test('refuses a code after 5 minutes', async () => {
  const phone = generatePhone();
  const code = await requestCode(phone);
  clock.setTime('2026-03-02T08:05:30+08:00');

  assert.equal((await verifyCode({ phone, code })).body.code, 'code_incorrect');
});

test('locks the phone after five concurrent wrong codes', async () => {
  const responses = await submitWrongCodes(generatePhone(), 7);

  assert.equal(responses.filter(response => response.body.code === 'phone_locked').length, 2);
});

test('keeps the failure count when a new code is sent', async () => {
  const phone = generatePhone();
  await submitWrongCodes(phone, 4);
  await submitWrongCodes(phone, 1);

  assert.equal((await verifyCode({ phone, code: backend.getLatestCode(phone) })).status, 429);
});

test('unlocks the phone after 10 minutes', async () => {
  const phone = generatePhone();
  await submitWrongCodes(phone, 5);
  clock.setTime('2026-03-02T08:10:30+08:00');

  assert.equal((await verifyCode({ phone, code: await requestCode(phone) })).status, 200);
});

test('refuses an eleventh code for one phone in an hour', async () => {
  const phone = generatePhone();
  await Promise.all(Array.from({ length: 10 }, () => requestCode(phone)));

  const response = await anonymous.sendRequest('post', '/auth/code', { phone });

  assert.equal(response.body.code, 'too_many_codes');
});

test('expires a token after 30 idle days', async () => {
  const admin = await backend.createCompany();
  clock.setTime('2026-04-01T09:00:00+08:00');

  assert.equal(await getSessionStatus(admin), 401);
});

test('extends a token when it is used', async () => {
  const admin = await backend.createCompany();
  clock.setTime('2026-03-20T09:00:00+08:00');
  await admin.get('/auth/session');
  clock.setTime('2026-04-10T09:00:00+08:00');

  assert.equal(await getSessionStatus(admin), 200);
});

test('revokes the token at sign-out', async () => {
  const admin = await backend.createCompany();

  await admin.delete('/auth/session');

  assert.equal(await getSessionStatus(admin), 401);
});

test('requires idNumberSuffix after 90 inactive days', async () => {
  const response = await verifyCode(await createInactiveWorker());

  assert.equal(response.body.code, 'id_number_suffix_required');
});

test('accepts the same code after a wrong idNumberSuffix is corrected', async () => {
  const credentials = await createInactiveWorker();

  const wrongResponse = await verifyCode({ ...credentials, idNumberSuffix: '123456' });
  const correctedResponse = await verifyCode({ ...credentials, idNumberSuffix: '04906x' });

  assert.deepEqual([wrongResponse.status, correctedResponse.status], [422, 200]);
});

test('describes an invalid field in the language of Accept-Language', async () => {
  const client = createApiClient(backend.url, { language: 'zh-CN' });

  const response = await client.sendRequest('post', '/auth/code', { phone: '123' });

  assert.deepEqual(response.body.fields, { phone: '请输入有效的手机号' });
});

test('switches to another company of the phone', async () => {
  const firstAdmin = await backend.createCompany();
  const secondAdmin = await createAnotherCompany(firstAdmin);

  const session = await secondAdmin.post('/auth/switch', { companyId: firstAdmin.session.company.id });

  assert.equal(session.user.id, firstAdmin.session.user.id);
});

test('keeps the earlier token valid after a switch', async () => {
  const firstAdmin = await backend.createCompany();
  const secondAdmin = await createAnotherCompany(firstAdmin);

  await secondAdmin.post('/auth/switch', { companyId: firstAdmin.session.company.id });

  assert.equal(await getSessionStatus(secondAdmin), 200);
});

test('refuses a switch to a company without a membership', async () => {
  const admin = await backend.createCompany();
  const { company } = (await backend.createCompany()).session;

  assert.equal((await admin.sendRequest('post', '/auth/switch', { companyId: company.id })).status, 404);
});

test("revokes the device's tokens for other companies at sign-out", async () => {
  const firstAdmin = await backend.createCompany();
  const secondAdmin = await createAnotherCompany(firstAdmin);

  await secondAdmin.delete('/auth/session');

  assert.equal(await getSessionStatus(firstAdmin), 401);
});

test("keeps another device's token at sign-out", async () => {
  const admin = await backend.createCompany();
  const otherDevice = await backend.signIn(admin.session.phone);

  await admin.delete('/auth/session');

  assert.equal(await getSessionStatus(otherDevice), 200);
});

test("revokes another device's token when signing out everywhere", async () => {
  const admin = await backend.createCompany();
  const otherDevice = await backend.signIn(admin.session.phone);

  await admin.delete('/auth/sessions');

  assert.equal(await getSessionStatus(otherDevice), 401);
});

test('signs the new owner of a recycled number in without a company', async () => {
  const { client } = await signInAsNewPhoneOwner();

  assert.equal(client.session.company, null);
});

test('masks the name of a company that needs idNumberSuffix', async () => {
  const { previousCompany } = await signInAsNewPhoneOwner();

  assert.equal(previousCompany.name, 'T****');
});

test('requires idNumberSuffix to switch to a company after 90 inactive days', async () => {
  const { client, previousCompany } = await signInAsNewPhoneOwner();

  const response = await client.sendRequest('post', '/auth/switch', { companyId: previousCompany.id });

  assert.equal(response.body.code, 'id_number_suffix_required');
});

test('switches to an inactive membership with the correct idNumberSuffix', async () => {
  const { client, previousCompany } = await signInAsNewPhoneOwner();

  const session = await client.post('/auth/switch', {
    companyId: previousCompany.id,
    idNumberSuffix: '04906X',
  });

  assert.equal(session.company.id, previousCompany.id);
});

test('changes the phone in each company', async () => {
  const admin = await createAnotherCompany(await backend.createCompany());

  const { body: session } = await changePhone(admin);

  const client = await backend.signIn(session.phone);
  assert.equal((await client.get('/auth/companies')).items.length, 2);
});

test('revokes earlier tokens at a phone change', async () => {
  const admin = await backend.createCompany();

  await changePhone(admin);

  assert.equal(await getSessionStatus(admin), 401);
});

test('refuses a sign-in code for a phone change', async () => {
  const admin = await backend.createCompany();
  const phone = generatePhone();

  const response = await admin.sendRequest('post', '/auth/phone', { phone, code: await requestCode(phone) });

  assert.equal(response.body.code, 'code_incorrect');
});

test("refuses a change to another member's phone", async () => {
  const admin = await backend.createCompany();
  const worker = await backend.createWorker(admin);

  assert.equal((await changePhone(admin, worker.session.phone)).body.code, 'phone_taken_in_company');
});

test("excludes the previous owner's membership from a phone change", async () => {
  const { client } = await signInAsNewPhoneOwner();

  const { body: session } = await changePhone(await createAnotherCompany(client));

  const { items } = await backend.createClient(session).get('/auth/companies');
  assert.deepEqual(
    items.map(company => company.name),
    ['Second Company'],
  );
});
