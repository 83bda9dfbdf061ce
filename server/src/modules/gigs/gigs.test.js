import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  buildClockEvent,
  createAttendanceCompany,
  findAttendanceDay,
  postClockEvent,
} from '@lingban/dev/testing/attendanceBuilders';
import { buildResidentId } from '@lingban/dev/testing/fictionalData';
import {
  createAcceptedTask,
  createGigTask,
  createPoolMember,
  drawProofPhoto,
  savePayeeProfile,
  submitWork,
  takeTask,
} from '@lingban/dev/testing/gigBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';
import { clearGigRecords } from '../erasure/erasure.queries.js';

const backend = await startTestBackend();
const CLOCK_TIME = '2026-03-02T07:59';
const DISTANT_SITE = { siteLat: 31.3, siteLng: 121.5 };

async function createTakenTask(fields) {
  const admin = await backend.createCompany();
  const worker = await createPoolMember(backend, admin);
  const task = await createGigTask(backend, admin, fields);
  return { admin, worker, task, assignment: await takeTask(worker, task) };
}

async function getRefusalCode(client, method, path, body) {
  return (await client.sendRequest(method, path, body)).body.code;
}

function requestTask(worker, task) {
  return worker.sendRequest('post', `/gig-tasks/${task.id}/assignments`);
}

describe('taking a task', () => {
  test('30 concurrent requests for a headcount of 5 create 5 assignments', async () => {
    const admin = await backend.createCompany();
    const task = await createGigTask(backend, admin, { headcount: 5 });
    const workers = await Promise.all(
      Array.from({ length: 30 }, () => backend.inviteUser(admin, { role: 'employee' })),
    );

    const responses = await Promise.all(workers.map(worker => requestTask(worker, task)));

    const expectedStatuses = [...Array(5).fill(201), ...Array(25).fill(409)];
    assert.deepEqual(responses.map(response => response.status).sort(), expectedStatuses);
  });

  test('a worker takes a task once', async () => {
    const { worker, task } = await createTakenTask();

    assert.equal((await requestTask(worker, task)).body.code, 'gig_task_already_taken');
  });

  test('a withdrawal makes a full task available again', async () => {
    const { worker, task, assignment } = await createTakenTask({ headcount: 1 });

    await worker.post(`/gig-assignments/${assignment.id}/withdraw`);

    assert.equal((await worker.get('/gig-tasks')).items[0].status, 'open');
    assert.equal((await takeTask(worker, task)).status, 'assigned');
  });

  test('a removed worker returns only if HR restores them', async () => {
    const { admin, worker, task, assignment } = await createTakenTask();
    await admin.post(`/gig-assignments/${assignment.id}/remove`);

    assert.equal((await requestTask(worker, task)).body.code, 'gig_work_is_removed');
    assert.equal((await admin.post(`/gig-assignments/${assignment.id}/restore`)).status, 'assigned');
  });

  test('someone who has left takes tasks only after joining the pool', async () => {
    const admin = await backend.createCompany();
    const leaver = await backend.createWorker(admin);
    await admin.post(`/employees/${leaver.employee.id}/exit`, {
      exitDate: '2026-02-27',
      exitReason: 'resignation',
    });
    const task = await createGigTask(backend, admin);

    assert.equal((await requestTask(leaver, task)).body.code, 'pool_membership_required');
    await leaver.post('/pool-membership');
    assert.equal((await requestTask(leaver, task)).status, 201);
  });
});

describe('adding pool members', () => {
  function requestAddition(admin, task, members) {
    const userIds = members.map(member => member.session.user.id);
    return admin.sendRequest('post', `/gig-tasks/${task.id}/workers`, { userIds });
  }

  test('adds someone after the last day, and leaves accepted work as it is', async () => {
    const admin = await backend.createCompany();
    const members = [await createPoolMember(backend, admin), await createPoolMember(backend, admin)];
    const task = await createAcceptedTask(backend, admin, [members[0]]);
    await backend.setTime('2026-03-03T00:30:00+08:00');

    const response = await requestAddition(admin, task, members);

    assert.deepEqual(response.body.assignmentCounts, { accepted: 1, assigned: 1 });
  });

  test('adds nobody if the selection exceeds the headcount', async () => {
    const { admin, task } = await createTakenTask({ headcount: 2 });
    const members = [await createPoolMember(backend, admin), await createPoolMember(backend, admin)];

    const response = await requestAddition(admin, task, members);

    assert.equal(response.body.code, 'gig_headcount_exceeded');
    assert.equal((await admin.get('/gig-assignments', { taskId: task.id })).items.length, 1);
  });
});

describe('a worker without a payout account', () => {
  test("is marked in the task's list until they add one", async () => {
    const { admin, worker, task } = await createTakenTask();
    const getAssignment = async () => (await admin.get('/gig-assignments', { taskId: task.id })).items[0];

    await savePayeeProfile(worker, { alipayAccount: '' });
    assert.equal((await getAssignment()).needsPayeeProfile, true);
    await savePayeeProfile(worker);
    assert.equal((await getAssignment()).needsPayeeProfile, false);
  });

  test('is asked for one by SMS when their work is accepted', async () => {
    const admin = await backend.createCompany();
    const worker = await backend.inviteUser(admin, { role: 'employee' });

    await createAcceptedTask(backend, admin, [worker]);
    await backend.runPendingJobs();

    const messages = backend.dependencies.smsSender.listMessages(worker.session.phone);
    assert.equal(messages.filter(({ text }) => text.includes('Add your payee details')).length, 1);
  });
});

describe('a subcontract', () => {
  async function createSubcontract() {
    const admin = await backend.createCompany();
    const { id: partnerId } = await admin.post('/partners', { name: 'Vendor', kind: 'vendor' });
    return {
      admin,
      partnerId,
      task: await createGigTask(backend, admin, { mode: 'subcontract', partnerId }),
    };
  }

  test("is offered to the partner's workers, without the partner's fee", async () => {
    const { admin, partnerId, task } = await createSubcontract();
    const worker = await backend.createWorker(admin, { workerType: 'outsourced', partnerId });

    const { items } = await worker.get('/gig-tasks');

    assert.deepEqual(
      items.map(({ id, fee }) => ({ id, fee })),
      [{ id: task.id, fee: null }],
    );
  });

  test('without a partner is not listed, but can be taken by its ID', async () => {
    const admin = await backend.createCompany();
    const member = await createPoolMember(backend, admin);
    const task = await createGigTask(backend, admin, { mode: 'subcontract' });

    assert.deepEqual((await member.get('/gig-tasks')).items, []);
    assert.equal((await requestTask(member, task)).status, 201);
  });

  test('admits another pool member only by invitation', async () => {
    const { admin, task } = await createSubcontract();
    const member = await createPoolMember(backend, admin);

    assert.equal((await requestTask(member, task)).body.code, 'gig_task_not_offered');
    await admin.post(`/gig-tasks/${task.id}/invitations`, { userIds: [member.session.user.id] });
    assert.equal((await requestTask(member, task)).status, 201);
  });
});

describe('changing a task', () => {
  test('the fee can rise but not fall once a worker has taken the task', async () => {
    const { admin, task } = await createTakenTask();

    assert.equal(
      await getRefusalCode(admin, 'patch', `/gig-tasks/${task.id}`, { fee: 299 }),
      'gig_fee_locked',
    );
    assert.equal((await admin.patch(`/gig-tasks/${task.id}`, { fee: 350 })).fee, '350.00');
  });

  test('refuses a start after the stored end', async () => {
    const { admin, task } = await createTakenTask();

    const response = await admin.sendRequest('patch', `/gig-tasks/${task.id}`, { start: '2026-03-09' });

    assert.deepEqual(Object.keys(response.body.fields), ['end']);
  });

  test('cancelling tells the workers by SMS', async () => {
    const { admin, worker, task } = await createTakenTask();

    await admin.delete(`/gig-tasks/${task.id}`);
    await backend.runPendingJobs();

    const [message] = backend.dependencies.smsSender.listMessages(worker.session.phone);
    assert.match(message.text, /cancelled a gig: Stocktake, 2 Mar/);
  });

  test('a task with work that was accepted without proof cannot be cancelled', async () => {
    const { admin, task, assignment } = await createTakenTask();
    await admin.post(`/gig-assignments/${assignment.id}/accept`);

    assert.equal(await getRefusalCode(admin, 'delete', `/gig-tasks/${task.id}`), 'gig_task_has_work');
  });

  test('a task with a clock-in cannot be cancelled', async () => {
    const { admin, worker, task } = await createTakenTask();
    await postClockEvent(backend, worker, 'in', CLOCK_TIME, { gigTaskId: task.id });

    assert.equal(await getRefusalCode(admin, 'delete', `/gig-tasks/${task.id}`), 'gig_task_has_work');
  });
});

describe('clock events', () => {
  test('a clock-in at the site is valid and starts the task', async () => {
    const { admin, worker, task } = await createTakenTask();

    const event = await postClockEvent(backend, worker, 'in', CLOCK_TIME, { gigTaskId: task.id });

    assert.equal(event.valid, true);
    assert.equal((await admin.get(`/gig-tasks/${task.id}`)).status, 'in_progress');
  });

  test("an employee's gig event uses the task's site and is not attendance", async () => {
    const { admin, worker, employeeId } = await createAttendanceCompany(backend);
    const task = await createGigTask(backend, admin, DISTANT_SITE);
    await takeTask(worker, task);

    const event = await postClockEvent(backend, worker, 'in', CLOCK_TIME, { gigTaskId: task.id });
    await backend.setTime('2026-03-03T02:00:00+08:00');

    assert.equal(event.reviewReason, 'outside_radius');
    assert.equal((await findAttendanceDay(worker, employeeId, '2026-03-02')).status, 'absent');
  });

  test('an event that was queued offline is stored after acceptance, and reopens nothing', async () => {
    const admin = await backend.createCompany();
    const worker = await createPoolMember(backend, admin);
    const task = await createAcceptedTask(backend, admin, [worker]);

    await postClockEvent(backend, worker, 'in', CLOCK_TIME, { gigTaskId: task.id });

    const { status, assignment } = await worker.get(`/gig-tasks/${task.id}`);
    assert.deepEqual([status, assignment.clockEvents.length], ['accepted', 1]);
  });

  test('refuses an event from someone who has not taken the task', async () => {
    const { admin, task } = await createTakenTask();
    const event = buildClockEvent(backend, 'in', CLOCK_TIME, { gigTaskId: task.id });

    assert.equal(await getRefusalCode(admin, 'post', '/clock-events', event), 'gig_task_not_taken');
  });
});

describe('reviews', () => {
  test('rejected work can be resubmitted and accepted', async () => {
    const { admin, worker, task, assignment } = await createTakenTask({ headcount: 1 });
    await submitWork(worker, assignment);

    const rejectedTask = await admin.post(`/gig-tasks/${task.id}/reject`, { reason: 'Aisle 3 is missing' });
    const resubmission = await submitWork(worker, assignment);
    await admin.post(`/gig-assignments/${assignment.id}/accept`);

    assert.equal(rejectedTask.status, 'rejected');
    assert.equal(resubmission.rejectionReason, 'Aisle 3 is missing');
    assert.equal((await admin.get(`/gig-tasks/${task.id}`)).status, 'accepted');
  });

  test('erasure also covers the photo that a resubmission replaced', async () => {
    const { admin, worker, assignment } = await createTakenTask();
    await submitWork(worker, assignment);
    await submitWork(worker, assignment);

    const fileIds = await backend.runAsUser(admin, ({ db }) =>
      clearGigRecords(db, { userIds: [assignment.workerId] }),
    );

    assert.equal(fileIds.length, 2);
  });

  test('a no-show neither blocks acceptance nor gets a fee', async () => {
    const { admin, worker, task, assignment } = await createTakenTask();
    await takeTask(await createPoolMember(backend, admin), task);
    await submitWork(worker, assignment);

    const { status, feeTotals } = await admin.post(`/gig-tasks/${task.id}/accept`);

    assert.deepEqual([status, feeTotals.gross], ['accepted', '300.00']);
  });

  test('a worker who finishes after the acceptance of the others is still paid', async () => {
    const { admin, worker, task, assignment } = await createTakenTask();
    const earlyWorker = await createPoolMember(backend, admin);
    await submitWork(earlyWorker, await takeTask(earlyWorker, task));
    await admin.post(`/gig-tasks/${task.id}/accept`);

    await submitWork(worker, assignment);

    assert.equal((await admin.post(`/gig-tasks/${task.id}/accept`)).feeTotals.gross, '600.00');
  });

  test('a worker who sent no proof gets their fee when HR accepts them singly', async () => {
    const { admin, task, assignment } = await createTakenTask();

    await admin.post(`/gig-assignments/${assignment.id}/accept`);

    assert.equal((await admin.get(`/gig-tasks/${task.id}`)).feeTotals.gross, '300.00');
  });

  test('refuses to accept more submissions than the reviewer saw', async () => {
    const { admin, worker, task, assignment } = await createTakenTask();
    await submitWork(worker, assignment);

    const code = await getRefusalCode(admin, 'post', `/gig-tasks/${task.id}/accept`, { submittedCount: 0 });

    assert.equal(code, 'gig_submissions_changed');
  });

  for (const [description, expectedCount, { fields, result = 'pass' }] of [
    ['a clock-in at the site', 0, {}],
    ['a clock-in outside the radius', 1, { fields: DISTANT_SITE }],
    ["no clock-in on the task's dates", 1, { fields: { start: '2026-03-03', end: '2026-03-03' } }],
    ['a failed inspection', 1, { result: 'fail' }],
  ]) {
    test(`flaggedCount is ${expectedCount} for a submission with ${description}`, async () => {
      const { admin, worker, task, assignment } = await createTakenTask(fields);
      await postClockEvent(backend, worker, 'in', CLOCK_TIME, { gigTaskId: task.id });
      const { workerId } = await submitWork(worker, assignment);
      await admin.post(`/gig-tasks/${task.id}/inspections`, { workerId, result, notes: 'Aisle 3' });

      assert.equal((await admin.get(`/gig-tasks/${task.id}`)).flaggedCount, expectedCount);
    });
  }

  test('names two workers who have the same ID number', async () => {
    const { admin, worker, task } = await createTakenTask();
    const secondWorker = await createPoolMember(backend, admin, { name: 'Leo Liu' });
    await takeTask(secondWorker, task);

    for (const client of [worker, secondWorker]) {
      await savePayeeProfile(client, { idNumber: buildResidentId(7) });
    }

    const { duplicateWorkers } = await admin.get(`/gig-tasks/${task.id}`);
    assert.deepEqual(duplicateWorkers, [{ names: ['Liu Yang', 'Leo Liu'] }]);
  });

  test('refuses to accept a task without submitted work', async () => {
    const { admin, task } = await createTakenTask();

    assert.equal(
      await getRefusalCode(admin, 'post', `/gig-tasks/${task.id}/accept`),
      'gig_nothing_submitted',
    );
  });

  test('accepted work cannot be rejected', async () => {
    const { admin, worker, assignment } = await createTakenTask();
    await submitWork(worker, assignment);
    await admin.post(`/gig-assignments/${assignment.id}/accept`);

    const code = await getRefusalCode(admin, 'post', `/gig-assignments/${assignment.id}/reject`, {
      reason: 'Late',
    });

    assert.equal(code, 'gig_work_is_accepted');
  });

  test('HR cannot accept their own work while the company has another reviewer', async () => {
    const { admin, task } = await createTakenTask();
    const hr = await backend.createWorker(admin, { role: 'hr' });
    await submitWork(hr, await takeTask(hr, task));

    assert.equal(await getRefusalCode(hr, 'post', `/gig-tasks/${task.id}/accept`), 'gig_own_review');
  });

  test("refuses someone else's photo as proof", async () => {
    const { admin, worker, assignment } = await createTakenTask();
    const { url } = await admin.uploadFile('proof.png', drawProofPhoto());

    const code = await getRefusalCode(worker, 'post', `/gig-assignments/${assignment.id}/submit`, {
      proofUrls: [url],
    });

    assert.equal(code, 'not_found');
  });
});

describe('supervisors', () => {
  async function createSupervisedTask() {
    const gig = await createTakenTask();
    const supervisor = await backend.inviteUser(gig.admin, { role: 'leader', name: 'Mark Ma' });
    await gig.admin.patch(`/gig-tasks/${gig.task.id}`, { supervisorIds: [supervisor.session.user.id] });
    return { ...gig, supervisor };
  }

  test("an inspection reaches HR's review with its inspector, distance, notes and photo", async () => {
    const { admin, supervisor, task, assignment } = await createSupervisedTask();
    const { url } = await supervisor.uploadFile('aisle.png', drawProofPhoto());

    await supervisor.post(`/gig-tasks/${task.id}/inspections`, {
      workerId: assignment.workerId,
      result: 'fail',
      notes: 'No gloves',
      photoUrls: [url],
      lat: task.siteLat + 0.001,
      lng: task.siteLng,
    });

    const {
      inspectionNotes,
      inspections: [inspection],
    } = await admin.get(`/gig-assignments/${assignment.id}`);
    assert.deepEqual(
      [inspectionNotes, inspection.inspectorName, inspection.distanceM],
      ['No gloves', 'Mark Ma', 111],
    );
    assert.deepEqual(await admin.downloadFile(inspection.photoUrls[0]), drawProofPhoto());
  });

  test("a supervisor sees the task's workers but not its fee", async () => {
    const { supervisor, task } = await createSupervisedTask();

    const { items } = await supervisor.get('/gig-assignments', { taskId: task.id });

    assert.equal(items[0].workerName, 'Liu Yang');
    assert.equal((await supervisor.get(`/gig-tasks/${task.id}`)).fee, null);
  });

  test('a supervisor cannot inspect another task', async () => {
    const { admin, supervisor } = await createSupervisedTask();
    const otherTask = await createGigTask(backend, admin);

    const code = await getRefusalCode(supervisor, 'post', `/gig-tasks/${otherTask.id}/inspections`, {
      result: 'pass',
    });

    assert.equal(code, 'not_found');
  });
});

for (const [description, createOutsider] of [
  ['pool member', admin => createPoolMember(backend, admin)],
  ['group leader', admin => backend.inviteUser(admin, { role: 'leader' })],
]) {
  test(`a ${description} reads no employee, payroll or other worker's data`, async () => {
    const { admin, worker, task, assignment } = await createTakenTask();
    const { proofUrls, workerId } = await submitWork(worker, assignment);
    await admin.post(`/gig-tasks/${task.id}/accept`);
    const employee = await backend.createEmployee(admin);
    const outsider = await createOutsider(admin);

    const readablePaths = [];
    for (const path of [
      '/employees',
      `/employees/${employee.id}`,
      `/attendance-days?employeeId=${employee.id}&from=2026-03-01&to=2026-03-02`,
      '/users',
      '/payroll-runs',
      '/payslips',
      '/pool-members',
      `/pool-members/${workerId}`,
      `/referrals?referrerUserId=${admin.session.user.id}`,
      `/gig-assignments?taskId=${task.id}&workerId=${workerId}`,
      `/gig-assignments/${assignment.id}`,
      `/service-fees?userId=${workerId}`,
      `/payments/${assignment.id}`,
      proofUrls[0],
    ]) {
      const response = await outsider.sendRequest('get', path);
      if (![403, 404].includes(response.status) && response.body.items?.length !== 0) {
        readablePaths.push(path);
      }
    }

    assert.deepEqual(readablePaths, []);
  });
}
