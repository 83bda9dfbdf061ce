import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { attachUpload } from './files.service.js';

const backend = await startTestBackend();
const PDF_CONTENT = Buffer.from('%PDF-1.7\n%%EOF\n');

function sendUpload(client, name, content) {
  return client.sendRequest('post', '/files').attach('file', content, name);
}

test('returns an upload to its uploader unchanged', async () => {
  const admin = await backend.createCompany();

  const { url } = await admin.uploadFile('contract.pdf', PDF_CONTENT);

  assert.deepEqual(await admin.downloadFile(url), PDF_CONTENT);
});

test('keeps a Chinese file name', async () => {
  const admin = await backend.createCompany();

  assert.equal((await admin.uploadFile('劳动合同.pdf', PDF_CONTENT)).name, '劳动合同.pdf');
});

test('hides an unattached upload from other users', async () => {
  const admin = await backend.createCompany();
  const worker = await backend.createWorker(admin);
  const { url } = await worker.uploadFile('note.pdf', PDF_CONTENT);

  assert.equal((await admin.sendRequest('get', url)).status, 404);
});

test('lets the readers of an attached file download it', async () => {
  const admin = await backend.createCompany();
  const worker = await backend.createWorker(admin);
  const { url } = await admin.uploadFile('contract.pdf', PDF_CONTENT);

  await backend.runAsUser(admin, context =>
    attachUpload(context, url, { readers: { employeeIds: [worker.employee.id] } }),
  );

  assert.deepEqual(await worker.downloadFile(url), PDF_CONTENT);
});

test("refuses to attach another user's upload", async () => {
  const admin = await backend.createCompany();
  const worker = await backend.createWorker(admin);
  const { url } = await admin.uploadFile('contract.pdf', PDF_CONTENT);

  await assert.rejects(
    backend.runAsUser(worker, context => attachUpload(context, url, { readers: {} })),
    { status: 404 },
  );
});

test('checks the type by content, not by extension', async () => {
  const response = await sendUpload(await backend.createCompany(), 'page.pdf', Buffer.from('<html></html>'));

  assert.equal(response.body.code, 'file_type_unsupported');
});

test('refuses a file over 20 MB', async () => {
  const response = await sendUpload(
    await backend.createCompany(),
    'large.csv',
    Buffer.alloc(20 * 1024 * 1024 + 1, 'a'),
  );

  assert.equal(response.status, 413);
});
