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

  assert.equal((await admin.sendRequest('get', '/auth/session')).status, 401);
});

test('extends a token when it is used', async () => {
  const admin = await backend.createCompany();
  clock.setTime('2026-03-20T09:00:00+08:00');
  await admin.get('/auth/session');
  clock.setTime('2026-04-10T09:00:00+08:00');

  assert.equal((await admin.sendRequest('get', '/auth/session')).status, 200);
});

test('revokes the token at sign-out', async () => {
  const admin = await backend.createCompany();

  await admin.delete('/auth/session');

  assert.equal((await admin.sendRequest('get', '/auth/session')).status, 401);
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
