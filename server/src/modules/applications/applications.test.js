import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { generatePhone } from '@lingban/dev/testing/fictionalData';
import {
  addCandidate,
  buildInterviewTimes,
  buildOnboardingForm,
  createPosition,
  openCandidateSession,
  sendOffer,
  submitApplicationForm,
} from '@lingban/dev/testing/recruitingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';

const RESUME = { name: '简历.pdf', content: Buffer.from('%PDF-1.7 resume') };
const UNSUPPORTED_FILE = { name: 'resume.pdf', content: Buffer.from('not a PDF') };
const MARKUP = '"></textarea><b>x</b>';

const backend = await startTestBackend();
let admin;
let position;
let phone;

beforeEach(async () => {
  admin = await backend.createCompany();
  position = await createPosition(admin);
  phone = generatePhone();
});

function submitApplication(fields) {
  return submitApplicationForm(backend, position.applicationUrl, { name: '许安然', phone, ...fields });
}

function getPage(pathSuffix = '') {
  return backend.anonymous.sendRequest('get', position.applicationPath + pathSuffix);
}

function submitAnonymousForm(pathSuffix, fields) {
  return backend.anonymous
    .sendRequest('post', position.applicationPath + pathSuffix)
    .type('form')
    .send(fields);
}

async function listCandidates() {
  return (await admin.get('/candidates', { positionId: position.id })).items;
}

async function createVerifiedCandidate(fields) {
  const { id } = await addCandidate(admin, position, { phone, ...fields });
  const session = await openCandidateSession(backend, position, phone);
  return { ...session, id, getDetail: () => admin.get(`/candidates/${id}`) };
}

async function createAcceptedCandidate() {
  const candidate = await createVerifiedCandidate();
  const offer = await sendOffer(admin, candidate.id);
  await candidate.submitForm('/offer', { offerId: offer.id, status: 'accepted' });
  return { ...candidate, offer };
}

function scheduleInterview(candidateId, date = '2026-03-02', place = 'Room 1') {
  const times = buildInterviewTimes(date, '10:00', '10:30');
  return admin.post('/interviews', { candidateId, interviewerIds: [admin.session.user.id], place, ...times });
}

test('puts an applicant in the applied stage, with a normalized phone and the time of consent', async () => {
  await submitApplication({ phone: '+86 137-0013-7000' });

  const [candidate] = await listCandidates();

  assert.deepEqual([candidate.name, candidate.phone, candidate.stage], ['许安然', '13700137000', 'applied']);
  assert.match(candidate.consentedAt, /^2026-03-02/);
});

test('stores the résumé for HR, and not for a worker', async () => {
  const worker = await backend.createWorker(admin);
  await submitApplication({ resume: RESUME });

  const [{ resumeUrl }] = await listCandidates();

  assert.deepEqual(await admin.downloadFile(resumeUrl), RESUME.content);
  assert.equal((await worker.sendRequest('get', resumeUrl)).status, 404);
});

test('deletes a résumé that HR removes', async () => {
  await submitApplication({ resume: RESUME });
  const [{ id, resumeUrl }] = await listCandidates();

  await admin.patch(`/candidates/${id}`, { resumeUrl: null });

  assert.equal((await admin.sendRequest('get', resumeUrl)).status, 404);
});

test('notifies HR of an application', async () => {
  await submitApplication();

  const { items } = await admin.get('/notifications');

  assert.deepEqual([items[0].title, items[0].body], ['New application', '许安然 · Waiter']);
});

test('shows the form in the language of the lang parameter', async () => {
  assert.match((await getPage('?lang=zh')).text, /提交申请/);
  assert.match((await getPage('?lang=en')).text, /Send application/);
});

test('keeps the first application when a phone applies again', async () => {
  await submitApplication();
  const candidates = await listCandidates();

  await submitApplication({ name: 'Someone Else', resume: RESUME });

  assert.deepEqual(await listCandidates(), candidates);
});

test('answers a repeat with the same page as a first application', async () => {
  const first = await submitApplication();

  const repeat = await submitApplication({ name: 'Someone Else' });

  assert.deepEqual([repeat.status, repeat.text], [200, first.text]);
});

test('refuses an unsupported résumé in the same way before and after a first application', async () => {
  const before = await submitApplication({ resume: UNSUPPORTED_FILE });
  await submitApplication();

  const after = await submitApplication({ resume: UNSUPPORTED_FILE });

  assert.deepEqual([after.status, after.text], [422, before.text]);
});

test('stores one candidate for simultaneous submissions', async () => {
  await Promise.all([submitApplication(), submitApplication(), submitApplication()]);

  assert.equal((await listCandidates()).length, 1);
});

test('refuses an application without consent', async () => {
  const response = await submitAnonymousForm('', { name: '许安然', phone });

  assert.match(response.text, /Tick the box to continue/);
  assert.deepEqual(await listCandidates(), []);
});

test('keeps the typed values after an invalid phone', async () => {
  const response = await submitApplication({ phone: '123', introduction: 'Two years' });

  assert.equal(response.status, 422);
  assert.match(
    response.text,
    /value="许安然".*value="123".*valid mobile number.*Two years.*"consent" checked/s,
  );
});

test('keeps the typed values after a résumé of over 20 MB', async () => {
  const response = await submitApplication({
    resume: { ...RESUME, content: Buffer.alloc(20 * 1024 * 1024 + 1) },
  });

  assert.equal(response.status, 413);
  assert.match(response.text, /value="许安然"/);
});

test('refuses a nested form field with 422', async () => {
  const response = await submitApplication({ 'introduction[key]': 'value' });

  assert.equal(response.status, 422);
});

test('keeps markup as text in a refused form', async () => {
  const response = await submitApplication({ name: MARKUP, phone: MARKUP, introduction: MARKUP });

  assert.doesNotMatch(response.text, /<b>/);
  assert.match(response.text, /&lt;b&gt;x/);
});

test('keeps markup as text on the status page', async () => {
  const candidate = await createVerifiedCandidate({ name: MARKUP });
  const interview = await scheduleInterview(candidate.id, '2026-03-02', MARKUP);
  await candidate.submitForm(`/interviews/${interview.id}/note`, { note: MARKUP });

  const { text } = await candidate.getStatusPage();

  assert.doesNotMatch(text, /<b>/);
  assert.match(text, /&lt;b&gt;x/);
});

test('says that a position is closed, and takes no application', async () => {
  await admin.patch(`/positions/${position.id}`, { status: 'closed' });

  assert.match((await getPage()).text, /closed to new applications/);
  assert.equal((await submitApplication()).status, 409);
});

test('lets an existing candidate continue after the position closes', async () => {
  await submitApplication();
  await admin.patch(`/positions/${position.id}`, { status: 'closed' });

  const session = await openCandidateSession(backend, position, phone);

  assert.match((await session.getStatusPage()).text, /许安然/);
});

test('answers 404 for an unknown application code', async () => {
  const response = await backend.anonymous.sendRequest('get', '/apply/UNKNOWN');

  assert.equal(response.status, 404);
  assert.match(response.text, /link is not valid/);
});

test('answers 429 once a client address has used its applications for the hour', async t => {
  const { pool } = backend.dependencies;
  t.after(() => pool.query('DELETE FROM rate_limits'));
  await submitApplication();
  await pool.query("UPDATE rate_limits SET points = 300 WHERE key LIKE 'post /apply/%'");

  assert.equal((await submitApplication()).status, 429);
});

test('answers a code request in the same way before and after the phone applies', async () => {
  const before = await submitAnonymousForm('/code', { phone });
  await submitApplication();

  const after = await submitAnonymousForm('/code', { phone });

  assert.deepEqual([after.status, after.text], [200, before.text]);
});

test('answers a wrong code in the same way before and after the phone applies', async () => {
  const before = await submitAnonymousForm('/verify', { phone, code: '000000' });
  await submitApplication();

  const after = await submitAnonymousForm('/verify', { phone, code: '000000' });

  assert.deepEqual([after.status, after.text], [422, before.text]);
});

test('tells the verified owner of a phone that it has not applied', async () => {
  await submitAnonymousForm('/code', { phone });

  const response = await submitAnonymousForm('/verify', { phone, code: backend.getLatestCode(phone) });

  assert.match(response.text, /has not applied for this position/);
});

test('refuses an offer response without an SMS code', async () => {
  const candidate = await addCandidate(admin, position);
  const offer = await sendOffer(admin, candidate.id);

  const response = await submitAnonymousForm('/offer', { offerId: offer.id, status: 'accepted' });

  assert.equal(response.status, 401);
});

for (const [cause, endSession] of [
  ['after two hours', () => backend.setTime('2026-03-02T10:05:00+08:00')],
  ['at sign-out', candidate => candidate.submitForm('/sign-out')],
  ['when HR changes the phone', ({ id }) => admin.patch(`/candidates/${id}`, { phone: generatePhone() })],
]) {
  test(`ends a candidate's session ${cause}`, async () => {
    const candidate = await createVerifiedCandidate();

    await endSession(candidate);

    assert.match((await candidate.getStatusPage()).text, /Get the code/);
  });
}

test("shows the interviewer the candidate's sign-in and note", async () => {
  const candidate = await createVerifiedCandidate();
  const { id } = await scheduleInterview(candidate.id);

  await candidate.submitForm(`/interviews/${id}/sign-in`);
  await candidate.submitForm(`/interviews/${id}/note`, { note: 'I can work weekends' });

  const interview = await admin.get(`/interviews/${id}`);
  assert.match(interview.signedInAt, /^2026-03-02/);
  assert.equal(interview.candidateNote, 'I can work weekends');
});

test('refuses a sign-in on the day before the interview', async () => {
  const candidate = await createVerifiedCandidate();
  const { id } = await scheduleInterview(candidate.id, '2026-03-03');

  assert.equal((await candidate.submitForm(`/interviews/${id}/sign-in`)).status, 409);
});

test("refuses a sign-in for another candidate's interview", async () => {
  const candidate = await createVerifiedCandidate();
  const { id } = await scheduleInterview((await addCandidate(admin, position)).id);

  assert.equal((await candidate.submitForm(`/interviews/${id}/sign-in`)).status, 404);
});

test("hides the interviewers' feedback from the candidate", async () => {
  const candidate = await createVerifiedCandidate();
  const { id } = await scheduleInterview(candidate.id);
  await admin.put(`/interviews/${id}/feedback`, { score: 2, notes: 'Too slow' });

  const { text } = await candidate.getStatusPage();

  assert.match(text, /Room 1/);
  assert.doesNotMatch(text, /Too slow/);
});

test("shows the offer's worker type, pay and start date", async () => {
  const candidate = await createVerifiedCandidate();
  await sendOffer(admin, candidate.id);

  assert.match((await candidate.getStatusPage()).text, /Full-time.*¥6,000\.00 a month.*9 Mar 2026/s);
});

test('refuses the acceptance of an offer that HR has since changed', async () => {
  const candidate = await createVerifiedCandidate();
  const firstOffer = await sendOffer(admin, candidate.id);
  await sendOffer(admin, candidate.id, { baseSalary: '5000' });

  const response = await candidate.submitForm('/offer', { offerId: firstOffer.id, status: 'accepted' });

  assert.deepEqual([response.status, (await candidate.getDetail()).offer.status], [409, 'sent']);
});

test('refuses onboarding details before the offer is accepted', async () => {
  const candidate = await createVerifiedCandidate();
  await sendOffer(admin, candidate.id);

  assert.equal((await candidate.submitForm('/details', buildOnboardingForm())).status, 409);
});

for (const consentField of ['idNumberConsent', 'bankAccountConsent']) {
  test(`refuses onboarding details without ${consentField}`, async () => {
    const candidate = await createAcceptedCandidate();

    const response = await candidate.submitForm('/details', {
      ...buildOnboardingForm(),
      [consentField]: undefined,
    });

    assert.deepEqual([response.status, (await candidate.getDetail()).onboardingDetails], [422, null]);
  });
}

test('records a consent for each number that is given', async () => {
  const candidate = await createAcceptedCandidate();

  await candidate.submitForm('/details', { ...buildOnboardingForm(), bankAccount: '' });

  const { onboardingDetails } = await candidate.getDetail();
  assert.match(onboardingDetails.idNumberConsentedAt, /^2026-03-02/);
  assert.equal(onboardingDetails.bankAccountConsentedAt, null);
});

test('shows the stored numbers only masked, to the candidate and to HR', async () => {
  const candidate = await createAcceptedCandidate();
  const form = buildOnboardingForm();

  await candidate.submitForm('/details', form);

  for (const text of [(await candidate.getStatusPage()).text, JSON.stringify(await candidate.getDetail())]) {
    assert.match(text, /\*{4}5220/);
    assert.doesNotMatch(text, new RegExp(`${form.idNumber}|${form.bankAccount}`));
  }
});

test('keeps the onboarding form filled after an invalid ID number', async () => {
  const candidate = await createAcceptedCandidate();

  const response = await candidate.submitForm('/details', {
    ...buildOnboardingForm(),
    idNumber: '310101198501',
  });

  assert.match(response.text, /value="310101198501".*not a valid resident ID.*value="6217001210024455220"/s);
});

test('deletes the onboarding details when the candidate declines after all', async () => {
  const candidate = await createAcceptedCandidate();
  await candidate.submitForm('/details', buildOnboardingForm());

  await candidate.submitForm('/offer', { offerId: candidate.offer.id, status: 'declined' });

  const { offer, onboardingDetails } = await candidate.getDetail();
  assert.deepEqual([offer.status, onboardingDetails], ['declined', null]);
});
