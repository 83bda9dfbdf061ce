import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { startTestBackend } from '@lingban/dev/testing/testBackend';

const backend = await startTestBackend();
let admin;
let worker;

// Each role change notifies the worker.
beforeEach(async () => {
  admin = await backend.createCompany();
  worker = await backend.createWorker(admin);
  await admin.patch(`/users/${worker.session.user.id}`, { role: 'leader' });
  await admin.patch(`/users/${worker.session.user.id}`, { role: 'interviewer' });
});

async function getLatestNotification(query) {
  return (await worker.get('/notifications', query)).items[0];
}

async function getUnreadCount() {
  return (await worker.get('/notifications/summary')).unreadCount;
}

test('lists the newest notification first', async () => {
  assert.equal((await getLatestNotification()).body, 'Your role is now Interviewer.');
});

test("renders a notification in the reader's language", async () => {
  assert.equal((await getLatestNotification({ lang: 'zh' })).body, '你现在的角色是面试官。');
});

test("omits another user's notifications", async () => {
  assert.deepEqual((await admin.get('/notifications')).items, []);
});

test('decreases unreadCount when a notification is read', async () => {
  await worker.post(`/notifications/${(await getLatestNotification()).id}/read`);

  assert.equal(await getUnreadCount(), 1);
});

test('marks every notification as read', async () => {
  await worker.post('/notifications/read');

  assert.equal(await getUnreadCount(), 0);
});

test("refuses to mark another user's notification", async () => {
  const { id } = await getLatestNotification();

  assert.equal((await admin.sendRequest('post', `/notifications/${id}/read`)).status, 404);
});
