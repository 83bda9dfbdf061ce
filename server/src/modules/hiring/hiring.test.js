import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { postClockEvent } from '@lingban/dev/testing/attendanceBuilders';
import { uploadPaperContract } from '@lingban/dev/testing/documentBuilders';
import { createMonthEndDraft } from '@lingban/dev/testing/payrollBuilders';
import {
  addCandidate,
  buildOnboardingForm,
  createPosition,
  hireCandidate,
  openCandidateSession,
  sendOffer,
} from '@lingban/dev/testing/recruitingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';

const ONBOARDING_FORM = buildOnboardingForm();

const backend = await startTestBackend();
let admin;
let position;
let candidate;

beforeEach(async () => {
  admin = await backend.createCompany();
  position = await createPosition(admin);
  candidate = await addCandidate(admin, position);
});

function requestStage(stage) {
  return admin.sendRequest('put', `/candidates/${candidate.id}/stage`, { stage });
}

function requestHire() {
  return admin.sendRequest('post', `/candidates/${candidate.id}/hire`);
}

async function respondToOffer(status) {
  const offer = await sendOffer(admin, candidate.id);
  const session = await openCandidateSession(backend, position, candidate.phone);
  await session.submitForm('/offer', { offerId: offer.id, status });
  return session;
}

async function hireWithDetails() {
  await (await respondToOffer('accepted')).submitForm('/details', ONBOARDING_FORM);
  return (await requestHire()).body;
}

async function createFormerWorker(fields) {
  const { name, idNumber } = ONBOARDING_FORM;
  const worker = await backend.createWorker(admin, { name, idNumber, phone: candidate.phone, ...fields });
  await admin.post(`/employees/${worker.employee.id}/exit`, {
    exitDate: '2026-01-31',
    exitReason: 'resignation',
  });
  return worker;
}

function getChecklist(employeeId) {
  return admin.get(`/employees/${employeeId}/onboarding-checklist`);
}

async function acceptInvitation(employeeId) {
  const { code } = await admin.get(`/invitations/${(await getChecklist(employeeId)).invitationId}`);
  const account = await backend.signIn(candidate.phone);
  return backend.createClient(await account.post('/invitations/accept', { code }));
}

async function listItems(path, query) {
  return (await admin.get(path, query)).items;
}

test('counts the candidates of a position by stage', async () => {
  await addCandidate(admin, position);
  await requestStage('rejected');

  const [{ stageCounts }] = await listItems('/positions');

  assert.deepEqual(stageCounts, { applied: 1, interview: 0, offer: 0, hired: 0, rejected: 1 });
});

test('finds a candidate by name, pinyin, initials or phone', async () => {
  await addCandidate(admin, position, { name: '王喆' });

  for (const search of ['安然', 'Xu An', 'xar', candidate.phone]) {
    assert.deepEqual(
      (await listItems('/candidates', { search })).map(({ id }) => id),
      [candidate.id],
    );
  }
});

test('tells HR who has already applied with a phone', async () => {
  await assert.rejects(
    addCandidate(admin, position, { phone: candidate.phone }),
    /409.*许安然 has already applied/,
  );
});

test('keeps the time at which a stage was first reached', async () => {
  const { body: first } = await requestStage('interview');
  await requestStage('applied');
  await backend.setTime('2026-03-05T08:00:00+08:00');

  const { body: second } = await requestStage('interview');

  assert.equal(second.interviewAt, first.interviewAt);
});

test('withdraws the offer and deletes the details on rejection', async () => {
  await (await respondToOffer('accepted')).submitForm('/details', ONBOARDING_FORM);

  const { body } = await requestStage('rejected');

  assert.deepEqual([body.offer, body.onboardingDetails], [null, null]);
});

test('refuses to move a hired candidate', async () => {
  await hireCandidate(admin, candidate.id);

  assert.equal((await requestStage('rejected')).body.code, 'candidate_already_hired');
});

test('refuses to hire without an offer', async () => {
  assert.equal((await requestHire()).body.code, 'candidate_has_no_offer');
});

test('refuses to hire after the offer is declined', async () => {
  await respondToOffer('declined');

  assert.equal((await requestHire()).body.code, 'offer_declined');
});

test("refuses to hire while the position's department is deleted", async () => {
  await admin.delete(`/departments/${position.departmentId}`);

  await assert.rejects(hireCandidate(admin, candidate.id), /position_has_no_department/);
});

test('creates the onboarding employee from the position, the offer and the details', async () => {
  const { employeeId } = await hireWithDetails();

  const employee = await admin.get(`/employees/${employeeId}`);

  assert.deepEqual(employee, {
    ...employee,
    status: 'onboarding',
    name: '许安然',
    phone: candidate.phone,
    jobTitle: 'Waiter',
    departmentId: position.departmentId,
    workerType: 'fulltime',
    baseSalary: '6000.00',
    hireDate: '2026-03-09',
    taxCity: '上海',
    idNumber: `****${ONBOARDING_FORM.idNumber.slice(-4)}`,
    bankAccount: '****5220',
    address: ONBOARDING_FORM.address,
    emergencyContactPhone: ONBOARDING_FORM.emergencyContactPhone,
  });
});

test('creates one employee, invitation and draft contract for simultaneous hires', async () => {
  await sendOffer(admin, candidate.id);

  await Promise.all([requestHire(), requestHire(), requestHire()]);

  for (const path of ['/employees', '/invitations', '/documents?status=draft']) {
    assert.equal((await listItems(path)).length, 1, path);
  }
});

test('continues the record and the user of a former employee with the same ID number', async () => {
  const worker = await createFormerWorker();

  const { employeeId } = await hireWithDetails();

  assert.equal(employeeId, worker.employee.id);
  assert.deepEqual((await getChecklist(employeeId)).openSteps, ['contract', 'arrival']);
});

test('continues the record of a former employee with the same name and phone and no ID number', async () => {
  const worker = await createFormerWorker({ idNumber: null });

  assert.equal((await hireCandidate(admin, candidate.id)).employeeId, worker.employee.id);
});

test("refuses a former employee's ID number under another name", async () => {
  await createFormerWorker({ name: '王喆' });

  assert.equal((await hireWithDetails()).code, 'rehire_name_mismatch');
});

test("asks for the ID number before hiring with a former employee's phone", async () => {
  await createFormerWorker();

  await assert.rejects(hireCandidate(admin, candidate.id), /rehire_needs_id_number/);
});

test("refuses a current employee's ID number", async () => {
  await backend.createEmployee(admin, { idNumber: ONBOARDING_FORM.idNumber });

  assert.equal((await hireWithDetails()).code, 'employee_id_number_taken');
});

test('refuses the ID number of someone who is under 16 on the start date', async () => {
  const offer = await sendOffer(admin, candidate.id, { hireDate: '2000-12-31' });
  const session = await openCandidateSession(backend, position, candidate.phone);
  await session.submitForm('/offer', { offerId: offer.id, status: 'accepted' });

  assert.match((await session.submitForm('/details', ONBOARDING_FORM)).text, /Nobody under 16/);
});

test('takes the details once after hiring, into the employee record', async () => {
  const { employeeId } = await hireCandidate(admin, candidate.id);
  const session = await openCandidateSession(backend, position, candidate.phone);

  await session.submitForm('/details', ONBOARDING_FORM);
  await session.submitForm('/details', { ...ONBOARDING_FORM, bankAccount: '6217001210020000000' });

  assert.equal((await admin.get(`/employees/${employeeId}`)).bankAccount, '****5220');
});

test('does not tell a hired candidate whose ID number they entered', async () => {
  await backend.createEmployee(admin, { name: '王喆', idNumber: ONBOARDING_FORM.idNumber });
  await hireCandidate(admin, candidate.id);
  const session = await openCandidateSession(backend, position, candidate.phone);

  const response = await session.submitForm('/details', ONBOARDING_FORM);

  assert.equal(response.status, 409);
  assert.doesNotMatch(response.text, /王喆/);
});

test('lists every step as open for a hire without details', async () => {
  await hireCandidate(admin, candidate.id);

  const [{ openSteps }] = await listItems('/onboarding-checklists');

  assert.deepEqual(openSteps, ['details', 'invitation', 'contract', 'arrival']);
});

test('asks for no contract from a dispatched worker', async () => {
  const { employeeId } = await hireCandidate(admin, candidate.id, { workerType: 'dispatched' });

  assert.deepEqual((await getChecklist(employeeId)).openSteps, ['details', 'invitation', 'arrival']);
});

test('keeps a checklist pending after arrival, until its last step is done', async () => {
  const { employeeId } = await hireWithDetails();
  await acceptInvitation(employeeId);
  await admin.post(`/employees/${employeeId}/confirm-arrival`, { hireDate: '2026-03-02' });
  const [pendingChecklist] = await listItems('/onboarding-checklists');

  await uploadPaperContract(admin, employeeId, { termStart: '2026-03-02' });

  assert.deepEqual(pendingChecklist.openSteps, ['contract']);
  assert.deepEqual(await listItems('/onboarding-checklists'), []);
});

test('removes the invitation, draft contract and checklist of a withdrawn hire, and records no exit', async () => {
  const { employeeId } = await hireCandidate(admin, candidate.id);

  await admin.post(`/employees/${employeeId}/withdraw-hire`);

  for (const path of ['/invitations', '/documents', '/onboarding-checklists', '/exits']) {
    assert.deepEqual(await listItems(path), [], path);
  }
});

test('marks a withdrawn hire as left and the candidate as rejected', async () => {
  const { employeeId } = await hireCandidate(admin, candidate.id);

  const { status } = await admin.post(`/employees/${employeeId}/withdraw-hire`);

  assert.deepEqual([status, (await admin.get(`/candidates/${candidate.id}`)).stage], ['left', 'rejected']);
});

test('voids the signed contract of a withdrawn hire', async () => {
  const { employeeId } = await hireCandidate(admin, candidate.id);
  const contract = await uploadPaperContract(admin, employeeId, { termStart: '2026-03-09' });

  await admin.post(`/employees/${employeeId}/withdraw-hire`);

  assert.equal((await admin.get(`/documents/${contract.id}`)).status, 'voided');
});

test('gives a withdrawn hire no pay line, even after a late confirmation of arrival', async () => {
  const { employeeId } = await hireCandidate(admin, candidate.id);
  await backend.setTime('2026-03-11T09:00:00+08:00');

  await admin.post(`/employees/${employeeId}/withdraw-hire`);
  await admin.sendRequest('post', `/employees/${employeeId}/confirm-arrival`);

  assert.deepEqual((await createMonthEndDraft(backend, admin, '2026-03')).lines, []);
});

test('restores the earlier exit and pay when a rehire is withdrawn', async () => {
  await createFormerWorker();
  const { employeeId } = await hireWithDetails();

  const { status, exitDate, baseSalary } = await admin.post(`/employees/${employeeId}/withdraw-hire`);

  assert.deepEqual([status, exitDate, baseSalary], ['left', '2026-01-31', '10000.00']);
});

test('restores the earlier job when a rehire is withdrawn', async () => {
  const { id: departmentId } = await admin.post('/departments', { name: 'Kitchen' });
  const job = { departmentId, jobTitle: 'Cook', workerType: 'parttime', taxCity: '北京' };
  await createFormerWorker(job);
  const { employeeId } = await hireWithDetails();

  const employee = await admin.post(`/employees/${employeeId}/withdraw-hire`);

  assert.deepEqual(employee, { ...employee, ...job, payrollTreatment: 'injury_only' });
});

test('withdraws a rehire whose earlier department has been deleted', async () => {
  const { id: departmentId } = await admin.post('/departments', { name: 'Kitchen' });
  await createFormerWorker({ departmentId });
  const { employeeId } = await hireWithDetails();
  await admin.delete(`/departments/${departmentId}`);

  assert.equal((await admin.post(`/employees/${employeeId}/withdraw-hire`)).departmentId, null);
});

for (const [method, pathSuffix] of [
  ['patch', ''],
  ['post', '/confirm-arrival'],
]) {
  test(`moves the draft contract to the hireDate of ${method} /employees/:id${pathSuffix}`, async () => {
    const { employeeId } = await hireCandidate(admin, candidate.id);

    await admin[method](`/employees/${employeeId}${pathSuffix}`, { hireDate: '2026-03-02' });

    const [{ termStart, termEnd }] = await listItems('/documents');
    assert.deepEqual([termStart, termEnd], ['2026-03-02', '2027-03-01']);
  });
}

for (const [action, expectedGrossAmounts] of [
  // 17 paid days from 9 March, at 6,000 / 21.75.
  ['confirm-arrival', ['4689.66']],
  ['withdraw-hire', []],
]) {
  test(`pays none of the agency's days after a rehire in the exit month and ${action}`, async () => {
    const { name, phone } = candidate;
    const { id } = await backend.createEmployee(admin, { name, phone, workerType: 'dispatched' });
    await admin.post(`/employees/${id}/exit`, { exitDate: '2026-03-04', exitReason: 'resignation' });
    await backend.setTime('2026-03-06T09:00:00+08:00');
    await hireCandidate(admin, candidate.id);

    await admin.post(`/employees/${id}/${action}`);

    const { lines } = await createMonthEndDraft(backend, admin, '2026-03');
    assert.deepEqual(
      lines.map(line => line.gross),
      expectedGrossAmounts,
    );
  });
}

test("applies a rehire's worker type in the month of a withdrawn hire", async () => {
  const { employeeId } = await hireCandidate(admin, candidate.id);
  await admin.post(`/employees/${employeeId}/withdraw-hire`);

  await admin.post(`/employees/${employeeId}/rehire`, { hireDate: '2026-03-09', workerType: 'dispatched' });

  assert.deepEqual((await createMonthEndDraft(backend, admin, '2026-03')).lines, []);
});

test('refuses an exit until the arrival is confirmed', async () => {
  const { employeeId } = await hireCandidate(admin, candidate.id, { hireDate: '2026-03-02' });
  const exit = { exitDate: '2026-03-04', exitReason: 'resignation' };

  await assert.rejects(admin.post(`/employees/${employeeId}/exit`, exit), /409.*exit_before_arrival/);
});

test('refuses to withdraw a hire after arrival', async () => {
  const { employeeId } = await hireCandidate(admin, candidate.id, { hireDate: '2026-03-02' });
  await admin.post(`/employees/${employeeId}/confirm-arrival`);

  await assert.rejects(admin.post(`/employees/${employeeId}/withdraw-hire`), /onboarding_work_started/);
});

test('refuses to withdraw a hire after a clock-in', async () => {
  const { employeeId } = await hireCandidate(admin, candidate.id, { hireDate: '2026-03-02' });
  await postClockEvent(backend, await acceptInvitation(employeeId), 'in', '2026-03-02T07:55');

  await assert.rejects(admin.post(`/employees/${employeeId}/withdraw-hire`), /onboarding_work_started/);
});
