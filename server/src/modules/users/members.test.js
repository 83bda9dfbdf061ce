import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { buildClockEvent } from '@lingban/dev/testing/attendanceBuilders';
import { uploadPaperContract } from '@lingban/dev/testing/documentBuilders';
import { generatePhone } from '@lingban/dev/testing/fictionalData';
import { startTestBackend } from '@lingban/dev/testing/testBackend';

const backend = await startTestBackend({ now: '2026-03-02T08:00:00+08:00' });
let admin;

beforeEach(async () => {
  admin = await backend.createCompany();
});

function getUserPath(client) {
  return `/users/${client.session.user.id}`;
}

function startExit(employee) {
  return admin.post(`/employees/${employee.id}/exit`, { exitDate: '2026-03-31', exitReason: 'resignation' });
}

function sendInvitation(client, fields) {
  return client.sendRequest('post', '/invitations', { phone: generatePhone(), role: 'employee', ...fields });
}

async function acceptInvitation({ phone, code }) {
  const account = await backend.signIn(phone);
  return account.sendRequest('post', '/invitations/accept', { code });
}

describe('users', () => {
  test('pages users in role order', async () => {
    await backend.createWorker(admin);
    await backend.inviteUser(admin, { role: 'hr' });

    const firstPage = await admin.get('/users', { limit: 2 });
    const secondPage = await admin.get('/users', { cursor: firstPage.nextCursor });

    assert.deepEqual(
      [...firstPage.items, ...secondPage.items].map(user => user.role),
      ['admin', 'hr', 'employee'],
    );
  });

  test('finds a user by the pinyin of the employee name', async () => {
    await backend.createWorker(admin, { name: '王喆' });

    const { items } = await admin.get('/users', { search: 'wangzhe' });

    assert.deepEqual(
      items.map(user => user.name),
      ['王喆'],
    );
  });

  test('applies a role change to the next request', async () => {
    const worker = await backend.createWorker(admin);

    await admin.patch(getUserPath(worker), { role: 'hr' });

    assert.equal((await worker.sendRequest('get', '/users')).status, 200);
  });

  test('refuses an HR user who grants the hr role', async () => {
    const hr = await backend.inviteUser(admin, { role: 'hr' });
    const worker = await backend.createWorker(admin);

    assert.equal((await hr.sendRequest('patch', getUserPath(worker), { role: 'hr' })).status, 403);
  });

  test('refuses an HR user who unlinks their own employee record', async () => {
    const hr = await backend.createWorker(admin, { role: 'hr' });

    assert.equal((await hr.sendRequest('patch', getUserPath(hr), { employeeId: null })).status, 403);
  });

  test('refuses an HR user who removes an Admin', async () => {
    const hr = await backend.inviteUser(admin, { role: 'hr' });

    assert.equal((await hr.sendRequest('delete', getUserPath(admin))).status, 403);
  });

  test("links the Admin's own employee record", async () => {
    const employee = await backend.createEmployee(admin);

    await admin.patch(getUserPath(admin), { employeeId: employee.id });

    assert.equal((await admin.get('/auth/session')).user.employeeId, employee.id);
  });

  test('removes access to an unlinked employee record', async () => {
    const worker = await backend.createWorker(admin);

    await admin.patch(getUserPath(worker), { employeeId: null });

    assert.equal((await worker.sendRequest('get', `/employees/${worker.employee.id}`)).status, 403);
  });

  test("refuses a link to another user's employee record", async () => {
    const { employee } = await backend.createWorker(admin);

    const response = await admin.sendRequest('patch', getUserPath(admin), { employeeId: employee.id });

    assert.equal(response.body.code, 'employee_already_linked');
  });

  test("refuses a link to another company's employee", async () => {
    const employee = await backend.createEmployee(await backend.createCompany());

    assert.equal(
      (await admin.sendRequest('patch', getUserPath(admin), { employeeId: employee.id })).status,
      404,
    );
  });

  test("revokes a removed user's token", async () => {
    const worker = await backend.createWorker(admin);

    await admin.delete(getUserPath(worker));

    assert.equal((await worker.sendRequest('get', '/auth/session')).status, 401);
  });

  test("sets the caller's display name", async () => {
    await admin.patch('/users/me', { name: '陈思远' });

    assert.equal((await admin.get('/auth/session')).user.name, '陈思远');
  });
});

describe('the last Admin', () => {
  test('cannot be demoted', async () => {
    assert.equal(
      (await admin.sendRequest('patch', getUserPath(admin), { role: 'hr' })).body.code,
      'last_admin',
    );
  });

  test('cannot be removed', async () => {
    assert.equal((await admin.sendRequest('delete', getUserPath(admin))).body.code, 'last_admin');
  });

  test('cannot be demoted in favour of an Admin whose exit is pending', async () => {
    const { employee } = await backend.createWorker(admin, { role: 'admin' });
    await startExit(employee);

    assert.equal(
      (await admin.sendRequest('patch', getUserPath(admin), { role: 'hr' })).body.code,
      'last_admin',
    );
  });

  test('cannot be linked to an employee whose exit is pending', async () => {
    const employee = await backend.createEmployee(admin);
    await startExit(employee);

    const response = await admin.sendRequest('patch', getUserPath(admin), { employeeId: employee.id });

    assert.equal(response.body.code, 'last_admin');
  });

  test('remains when two Admins demote themselves concurrently', async () => {
    const admins = [admin, await backend.inviteUser(admin, { role: 'admin' })];

    const responses = await Promise.all(
      admins.map(client => client.sendRequest('patch', getUserPath(client), { role: 'hr' })),
    );

    assert.deepEqual(responses.map(response => response.status).sort(), [200, 409]);
  });
});

describe('an employee who has left', () => {
  async function signInAfterExit({ employee }) {
    await startExit(employee);
    await backend.setTime('2026-04-07T09:00:00+08:00');
    return backend.signIn(employee.phone);
  }

  test('signs in and lists their documents', async () => {
    const worker = await backend.createWorker(admin);
    await uploadPaperContract(admin, worker.employee.id);

    const formerWorker = await signInAfterExit(worker);

    assert.equal((await formerWorker.get('/documents')).items.length, 1);
  });

  test('does not regain the hr role when the employee record is unlinked', async () => {
    const formerHr = await signInAfterExit(await backend.createWorker(admin, { role: 'hr' }));

    await admin.patch(getUserPath(formerHr), { employeeId: null });

    assert.equal((await formerHr.sendRequest('get', '/employees')).status, 403);
  });

  test('cannot clock in', async () => {
    const formerWorker = await signInAfterExit(await backend.createWorker(admin));

    const response = await formerWorker.sendRequest(
      'post',
      '/clock-events',
      buildClockEvent(backend, 'in', '2026-04-07T09:00'),
    );

    assert.equal(response.status, 403);
  });
});

describe('invitations', () => {
  test('sends the code by SMS', async () => {
    const { body: invitation } = await sendInvitation(admin);

    await backend.runPendingJobs();

    const [smsMessage] = backend.dependencies.smsSender.listMessages(invitation.phone);
    assert.match(smsMessage.text, new RegExp(invitation.code));
  });

  test('grants the role and links the employee record', async () => {
    const { session, employee } = await backend.createWorker(admin, { role: 'interviewer' });

    assert.deepEqual([session.user.role, session.user.employeeId], ['interviewer', employee.id]);
  });

  test('keeps the role of a member who is invited as an employee', async () => {
    const leader = await backend.inviteUser(admin, { role: 'leader' });

    const { session } = await backend.createWorker(admin, { phone: leader.session.phone });

    assert.equal(session.user.role, 'leader');
  });

  test('grants any other invited role to an existing member', async () => {
    const leader = await backend.inviteUser(admin, { role: 'leader' });

    const { session } = await backend.createWorker(admin, { phone: leader.session.phone, role: 'hr' });

    assert.equal(session.user.role, 'hr');
  });

  test('accepts a code in lower case with spaces', async () => {
    const { phone, code } = (await sendInvitation(admin)).body;

    assert.equal((await acceptInvitation({ phone, code: ` ${code.toLowerCase()} ` })).status, 200);
  });

  test('refuses a code from another phone', async () => {
    const { code } = (await sendInvitation(admin)).body;

    assert.equal((await acceptInvitation({ phone: generatePhone(), code })).body.code, 'invitation_invalid');
  });

  test('refuses a used code', async () => {
    const { body: invitation } = await sendInvitation(admin);
    await acceptInvitation(invitation);

    assert.equal((await acceptInvitation(invitation)).body.code, 'invitation_invalid');
  });

  test('refuses a code after 7 days', async () => {
    const { body: invitation } = await sendInvitation(admin);
    await backend.setTime('2026-03-09T08:05:00+08:00');

    assert.equal((await acceptInvitation(invitation)).body.code, 'invitation_invalid');
  });

  test('refuses a revoked code', async () => {
    const { body: invitation } = await sendInvitation(admin);
    await admin.delete(`/invitations/${invitation.id}`);

    assert.equal((await acceptInvitation(invitation)).body.code, 'invitation_invalid');
  });

  test("replaces a phone's earlier invitation", async () => {
    const { phone } = (await sendInvitation(admin)).body;

    const { body: newInvitation } = await sendInvitation(admin, { phone });

    assert.deepEqual((await admin.get('/invitations')).items, [newInvitation]);
  });

  test('refuses an HR user who invites an Admin', async () => {
    const hr = await backend.inviteUser(admin, { role: 'hr' });

    assert.equal((await sendInvitation(hr, { role: 'admin' })).status, 403);
  });

  test('refuses an HR user who replaces an Admin invitation', async () => {
    const hr = await backend.inviteUser(admin, { role: 'hr' });
    const { phone } = (await sendInvitation(admin, { role: 'admin' })).body;

    assert.equal((await sendInvitation(hr, { phone })).status, 403);
  });

  test('refuses an Admin invitation whose inviter has been removed', async () => {
    const inviter = await backend.inviteUser(admin, { role: 'admin' });
    const { body: invitation } = await sendInvitation(inviter, { role: 'admin' });
    await admin.delete(getUserPath(inviter));

    assert.equal((await acceptInvitation(invitation)).status, 403);
  });

  test("refuses a member's phone", async () => {
    assert.equal(
      (await sendInvitation(admin, { phone: admin.session.phone })).body.code,
      'phone_already_member',
    );
  });

  test('lets a removed user join again', async () => {
    const worker = await backend.createWorker(admin);
    await admin.delete(getUserPath(worker));

    const { body: invitation } = await sendInvitation(admin, {
      phone: worker.session.phone,
      employeeId: worker.employee.id,
    });

    assert.equal((await acceptInvitation(invitation)).body.user.employeeId, worker.employee.id);
  });
});

describe('department invitations', () => {
  test('cover the subtree and no other department', async () => {
    const store = await admin.post('/departments', { name: 'Store' });
    const kitchen = await admin.post('/departments', { name: 'Kitchen', parentId: store.id });
    const office = await admin.post('/departments', { name: 'Office' });
    await backend.createEmployee(admin, { name: 'Cook', departmentId: kitchen.id });
    await backend.createEmployee(admin, { name: 'Clerk', departmentId: office.id });

    await admin.post(`/departments/${store.id}/invitations`);

    assert.deepEqual(
      (await admin.get('/invitations')).items.map(invitation => invitation.name),
      ['Cook'],
    );
  });

  test('report each skipped employee with the reason', async () => {
    const hr = await backend.inviteUser(admin, { role: 'hr' });
    const { employee } = await backend.createWorker(admin, { name: 'A' });
    await sendInvitation(admin, { employeeId: (await backend.createEmployee(admin, { name: 'B' })).id });
    await backend.createEmployee(admin, { name: 'C', phone: null });
    await backend.createEmployee(admin, { name: 'D', phone: admin.session.phone });

    const { skipped } = await hr.post(`/departments/${employee.departmentId}/invitations`);

    assert.deepEqual(
      skipped.map(({ name, reason }) => `${name} ${reason}`),
      ['A has_account', 'B already_invited', 'C no_phone', 'D admin_required'],
    );
  });
});

test('keeps the company settings that a change omits', async () => {
  await admin.patch('/company', { address: '青禾路 18 号' });

  const { name, address } = await admin.get('/company');

  assert.deepEqual({ name, address }, { name: 'Test Company', address: '青禾路 18 号' });
});

test("revokes the invitation to an employee's phone when HR corrects that phone", async () => {
  const admin = await backend.createCompany();
  const { id: employeeId, phone } = await backend.createEmployee(admin);
  const { code } = await admin.post('/invitations', { phone, role: 'employee', employeeId });

  await admin.patch(`/employees/${employeeId}`, { phone: '13500000009' });

  const account = await backend.signIn(phone);
  await assert.rejects(account.post('/invitations/accept', { code }), /invitation_invalid/);
});
