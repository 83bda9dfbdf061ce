import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { generatePhone } from '@lingban/dev/testing/fictionalData';
import {
  createAcceptedTask,
  createPoolMember,
  savePayeeProfile,
  submitJoiningForm,
} from '@lingban/dev/testing/gigBuilders';
import { createPaymentDriver } from '@lingban/dev/testing/paymentBuilders';
import {
  buildOnboardingForm,
  createPosition,
  hireCandidate,
  openCandidateSession,
  sendOffer,
  submitApplicationForm,
} from '@lingban/dev/testing/recruitingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';

const backend = await startTestBackend();
const HIRE_DATE = '2026-03-02';
const DAY_29 = '2026-03-31T23:59:00+08:00';
const DAY_30 = '2026-04-01T00:00:00+08:00';

async function createLeader(admin, name = 'Mark Ma') {
  const leader = await backend.inviteUser(admin, { role: 'leader', name });
  return { ...leader, ...(await leader.get('/referral-link')) };
}

async function createCompanyWithLeader() {
  const admin = await backend.createCompany();
  return { admin, leader: await createLeader(admin), phone: generatePhone() };
}

async function listNames(client, path, query) {
  const { items } = await client.get(path, query);
  return items.map(item => item.name);
}

async function readSmsLink(phone) {
  await backend.runPendingJobs();
  return backend.dependencies.smsSender.listMessages(phone)[0].text.match(/http\S+/)[0];
}

async function applyThroughLink(admin, referrer, position, phone) {
  await submitApplicationForm(backend, `${referrer.url}/positions/${position.id}`, {
    name: 'Liu Yang',
    phone,
  });
  return (await admin.get('/candidates', { positionId: position.id })).items[0];
}

async function getOnlyReferral(client) {
  const { items } = await client.get('/referrals');
  assert.equal(items.length, 1);
  return items[0];
}

describe('joining the pool', () => {
  test('creates a user without an employee record, credited to the leader', async () => {
    const { leader } = await createCompanyWithLeader();

    const { role, employeeId } = (await createPoolMember(backend, leader)).session.user;

    assert.deepEqual([role, employeeId], ['employee', null]);
    assert.equal((await getOnlyReferral(leader)).status, 'in_pool');
  });

  test('ends with a link to appDownloadUrl', async testContext => {
    const { leader, phone } = await createCompanyWithLeader();
    const { config } = backend.dependencies;
    config.appDownloadUrl = 'https://example.com/download';
    testContext.after(() => delete config.appDownloadUrl);

    const response = await submitJoiningForm(backend, leader.url, { phone });

    assert.match(response.text, /href="https:\/\/example\.com\/download"/);
  });

  test('sends no code without consent, and keeps the typed name as text', async () => {
    const { leader, phone } = await createCompanyWithLeader();

    const response = await backend.anonymous.sendRequest('post', new URL(leader.url).pathname, {
      name: '"><b>',
      phone,
    });

    assert.match(response.text, /Tick the box[^]*value="&quot;&gt;&lt;b&gt;"/);
    assert.deepEqual(backend.dependencies.smsSender.listMessages(phone), []);
  });

  test('adds nobody for a code that was sent for signing in', async () => {
    const { admin, leader, phone } = await createCompanyWithLeader();
    await backend.anonymous.post('/auth/code', { phone });

    const response = await submitJoiningForm(backend, leader.url, {
      phone,
      code: backend.getLatestCode(phone),
    });

    assert.equal(response.status, 422);
    assert.deepEqual(await listNames(admin, '/pool-members'), []);
  });

  test('does not link the employee record that has the same phone', async () => {
    const { admin, leader, phone } = await createCompanyWithLeader();
    await backend.createEmployee(admin, { phone });

    const member = await createPoolMember(backend, leader, { phone });

    assert.equal(member.session.user.employeeId, null);
  });

  test("gives a removed HR user's phone a new user without their role or record", async () => {
    const { admin, leader, phone } = await createCompanyWithLeader();
    const removedUser = (await backend.createWorker(admin, { role: 'hr', phone })).session.user;
    await admin.delete(`/users/${removedUser.id}`);

    const { id, role, employeeId } = (await createPoolMember(backend, leader, { phone })).session.user;

    assert.notEqual(id, removedUser.id);
    assert.deepEqual([role, employeeId], ['employee', null]);
  });

  test("does not bypass the ID check of a dormant member's phone", async () => {
    const { leader, phone } = await createCompanyWithLeader();
    await createPoolMember(backend, leader, { phone });
    backend.dependencies.clock.setTime('2026-07-01T08:00:00+08:00');

    const response = await submitJoiningForm(backend, leader.url, { phone });

    assert.equal(response.status, 409);
    await assert.rejects(backend.signIn(phone), /id_number_suffix_required/);
  });

  test('someone whom HR removed joins again only after an invitation', async () => {
    const { admin, leader, phone } = await createCompanyWithLeader();
    const member = await createPoolMember(backend, leader, { phone });
    await admin.delete(`/pool-members/${member.session.user.id}`);

    assert.equal((await submitJoiningForm(backend, leader.url, { phone })).status, 403);
    await admin.post('/pool-invitations', { phone });
    assert.deepEqual(await listNames(admin, '/pool-members'), []);
    await submitJoiningForm(backend, await readSmsLink(phone), { phone });
    assert.deepEqual(await listNames(admin, '/pool-members'), ['Liu Yang']);
  });

  test("a member's link ends when they leave the pool", async () => {
    const { leader } = await createCompanyWithLeader();
    const member = await createPoolMember(backend, leader);
    const { url } = await member.get('/referral-link');

    await member.delete('/pool-membership');

    assert.equal((await backend.anonymous.sendRequest('get', new URL(url).pathname)).status, 404);
  });
});

test('a pool member keeps their skillTags when an update omits them', async () => {
  const { leader } = await createCompanyWithLeader();
  const member = await createPoolMember(backend, leader, { skillTags: '收银' });

  const { skillTags } = await member.put('/pool-membership', {});

  assert.deepEqual(skillTags, ['收银']);
});

test('HR finds pool members by name, pinyin, skill tag and leader', async () => {
  const { admin, leader } = await createCompanyWithLeader();
  await createPoolMember(backend, leader, { name: '刘洋', skillTags: '搬运，叉车、 搬运' });
  await createPoolMember(backend, admin, { name: '张敏', skillTags: '收银' });

  for (const query of [
    { search: '刘' },
    { search: 'Liu Y' },
    { skillTag: '叉车' },
    { referrerUserId: leader.session.user.id },
  ]) {
    assert.deepEqual(await listNames(admin, '/pool-members', query), ['刘洋']);
  }
  assert.equal((await admin.get('/pool-members/filters')).skillTags.length, 3);
});

describe('credit', () => {
  test('the leader who brought someone into the pool is credited with their application', async () => {
    const { admin, leader, phone } = await createCompanyWithLeader();
    const laterLeader = await createLeader(admin, 'Later Leader');
    await createPoolMember(backend, leader, { phone });

    const candidate = await applyThroughLink(
      admin,
      laterLeader,
      await createPosition(admin, { referralReward: 500 }),
      phone,
    );

    assert.equal(candidate.referrerUserId, leader.session.user.id);
    assert.equal((await getOnlyReferral(leader)).reward, '500.00');
    assert.deepEqual(await listNames(laterLeader, '/referrals'), []);
  });

  test('nobody refers themselves', async () => {
    const { admin, leader } = await createCompanyWithLeader();

    await applyThroughLink(admin, leader, await createPosition(admin), leader.session.phone);
    await submitJoiningForm(backend, leader.url, { phone: leader.session.phone });

    assert.deepEqual(await listNames(admin, '/pool-members'), ['Mark Ma']);
    assert.deepEqual(await listNames(admin, '/referrals'), []);
  });

  test('repeating a direct application through a link credits nobody', async () => {
    const { admin, leader, phone } = await createCompanyWithLeader();
    const position = await createPosition(admin);
    await submitApplicationForm(backend, position.applicationUrl, { name: 'Liu Yang', phone });

    await applyThroughLink(admin, leader, position, phone);

    assert.deepEqual(await listNames(admin, '/referrals'), []);
  });

  test("the reward stays as it was at the referral when the position's reward changes", async () => {
    const { admin, leader, phone } = await createCompanyWithLeader();
    const position = await createPosition(admin, { referralReward: 500 });
    await applyThroughLink(admin, leader, position, phone);

    await admin.patch(`/positions/${position.id}`, { referralReward: 100 });

    assert.equal((await leader.get('/referrals/totals')).pending, '500.00');
  });

  test('of two applications, the one that leads to the hire sets the only reward', async () => {
    const { admin, leader, phone } = await createCompanyWithLeader();
    const candidate = await applyThroughLink(
      admin,
      leader,
      await createPosition(admin, { referralReward: 500 }),
      phone,
    );
    await applyThroughLink(admin, leader, await createPosition(admin, { referralReward: 900 }), phone);

    await hireCandidate(admin, candidate.id, { hireDate: HIRE_DATE });

    assert.equal((await getOnlyReferral(leader)).reward, '500.00');
  });
});

describe('rewards', () => {
  async function hireReferredPerson(admin, referrer) {
    const position = await createPosition(admin, { referralReward: 1000 });
    const candidate = await applyThroughLink(
      admin,
      await referrer.get('/referral-link'),
      position,
      generatePhone(),
    );
    const { employeeId } = await hireCandidate(admin, candidate.id, { hireDate: HIRE_DATE });
    await admin.post(`/employees/${employeeId}/confirm-arrival`);
    return { employeeId, referralId: (await getOnlyReferral(admin)).id };
  }

  test('a reward is not earned on day 29, and is earned on day 30', async () => {
    const { admin, leader } = await createCompanyWithLeader();
    const { referralId } = await hireReferredPerson(admin, leader);

    await backend.setTime(DAY_29);
    assert.equal(
      (await admin.sendRequest('post', `/referrals/${referralId}/approve`)).body.code,
      'reward_not_earned',
    );
    await backend.setTime(DAY_30);
    assert.equal((await getOnlyReferral(leader)).rewardStatus, 'earned');
  });

  for (const [description, exitDate, expectedStatus] of [
    ['on day 29 forfeits', '2026-03-31', 'pending'],
    ['on day 30 keeps', '2026-04-01', 'earned'],
  ]) {
    test(`a last day ${description} the reward`, async () => {
      const { admin, leader } = await createCompanyWithLeader();
      const { employeeId } = await hireReferredPerson(admin, leader);
      await admin.post(`/employees/${employeeId}/exit`, { exitDate, exitReason: 'resignation' });

      await backend.setTime('2026-04-10T08:00:00+08:00');

      assert.equal((await getOnlyReferral(leader)).rewardStatus, expectedStatus);
    });
  }

  test('a rehire under a new phone number earns no second reward', async () => {
    const { admin, leader, phone } = await createCompanyWithLeader();
    const details = { ...buildOnboardingForm(), name: 'Liu Yang' };
    const { employeeId } = await hireReferredPerson(admin, leader);
    await admin.patch(`/employees/${employeeId}`, { idNumber: details.idNumber });
    await admin.post(`/employees/${employeeId}/exit`, { exitDate: '2026-04-01', exitReason: 'resignation' });
    await backend.setTime('2026-04-10T08:00:00+08:00');
    const position = await createPosition(admin, { referralReward: 1000 });
    const candidate = await applyThroughLink(admin, leader, position, phone);
    const offer = await sendOffer(admin, candidate.id, { hireDate: '2026-04-10' });
    const session = await openCandidateSession(backend, position, phone);
    await session.submitForm('/offer', { offerId: offer.id, status: 'accepted' });
    await session.submitForm('/details', details);

    await admin.post(`/candidates/${candidate.id}/hire`);
    await admin.post(`/employees/${employeeId}/confirm-arrival`);
    await backend.setTime('2026-05-10T07:00:00+08:00');

    assert.equal((await leader.get('/referrals/totals')).earned, '1000.00');
  });

  test('an earned reward is a dashboard task', async () => {
    const { admin, leader } = await createCompanyWithLeader();
    await hireReferredPerson(admin, leader);

    await backend.setTime(DAY_30);

    const group = (await admin.get('/dashboard')).widgets.tasks.find(({ kind }) => kind === 'earned_rewards');
    assert.equal(group.records[0].detail, 'Referred Liu Yang · ¥1,000.00');
  });

  test("a leader's reward is paid once, and taxed together with the month's gig fees", async () => {
    const { createPayingCompany, listTransfers } = createPaymentDriver(backend);
    const admin = await createPayingCompany();
    const leader = await createLeader(admin);
    await savePayeeProfile(leader);
    const { referralId } = await hireReferredPerson(admin, leader);
    await backend.setTime(DAY_30);
    const task = await createAcceptedTask(backend, admin, [leader], { fee: 500 });
    await admin.post(`/gig-tasks/${task.id}/disburse`, { channel: 'alipay' });

    for (const path of [`/referrals/${referralId}/approve`, `/fee-batches/${referralId}/disburse`]) {
      const sendRequest = () => admin.sendRequest('post', path, { channel: 'alipay' });
      await Promise.all([sendRequest(), sendRequest()]);
    }
    await backend.runPendingJobs();

    const transfers = await listTransfers({ alipayAccount: leader.session.phone });
    assert.deepEqual(transfers.map(transfer => transfer.amount).sort(), ['500.00', '860.00']);
    assert.equal((await getOnlyReferral(leader)).rewardStatus, 'paid');
  });

  test("an employee's reward becomes a pay item", async () => {
    const admin = await backend.createCompany();
    const worker = await backend.createWorker(admin);
    const { referralId } = await hireReferredPerson(admin, worker);
    await backend.setTime(DAY_30);

    await admin.post(`/referrals/${referralId}/approve`);

    const { items } = await admin.get('/pay-items', { employeeId: worker.employee.id });
    assert.deepEqual(
      items.map(({ kind, month, amount }) => [kind, month, amount]),
      [['referral_reward', '2026-04', '1000.00']],
    );
  });
});

test("HR's invitation to a position credits the member's referrer", async () => {
  const { admin, leader, phone } = await createCompanyWithLeader();
  const member = await createPoolMember(backend, leader, { phone });
  const position = await createPosition(admin);

  await admin.post(`/pool-members/${member.session.user.id}/position-invitations`, {
    positionId: position.id,
  });
  await submitApplicationForm(backend, await readSmsLink(phone), { name: 'Liu Yang', phone });

  assert.equal((await getOnlyReferral(leader)).status, 'applied');
});

test('every list of gigs and referrals accepts its filters together with a cursor', async () => {
  const admin = await backend.createCompany();
  const { id } = admin.session.user;
  const cursor = Buffer.from('["9"]').toString('base64url');

  for (const [path, filters] of [
    ['/gig-tasks', { status: 'open', hasVacancy: true, needsInvoice: true }],
    ['/gig-tasks', { scope: 'available' }],
    ['/gig-assignments', { taskId: id, status: 'accepted' }],
    ['/gig-assignments', { workerId: id }],
    ['/service-fees', { month: '2026-03', isPayable: true }],
    ['/invoices', {}],
    ['/pool-members', { skillTag: 'Serving' }],
    ['/referrals', { rewardStatus: 'pending' }],
  ]) {
    assert.deepEqual(await listNames(admin, path, { ...filters, search: "100%'", cursor }), []);
  }
});
