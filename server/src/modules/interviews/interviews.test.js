import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  addCandidate,
  buildInterviewTimes,
  createPosition,
  sendOffer,
} from '@lingban/dev/testing/recruitingBuilders';
import { startTestBackend } from '@lingban/dev/testing/testBackend';

const DATE = '2026-03-03';
const PLANNED_TIME = '2026-03-02T18:00:00+08:00';
const RESUME_CONTENT = Buffer.from('%PDF-1.7 resume');

const backend = await startTestBackend();
let admin;
let interviewer;
let position;
let candidate;

beforeEach(async () => {
  admin = await backend.createCompany();
  interviewer = await backend.inviteUser(admin, { role: 'interviewer', name: 'James Zhou' });
  position = await createPosition(admin);
  const { url: resumeUrl } = await admin.uploadFile('resume.pdf', RESUME_CONTENT);
  candidate = await addCandidate(admin, position, { resumeUrl });
});

function listUserIds(...clients) {
  return clients.map(client => client.session.user.id);
}

function buildInterview(fields) {
  return {
    candidateId: candidate.id,
    interviewerIds: listUserIds(interviewer),
    place: 'Room 1',
    ...buildInterviewTimes(DATE, '10:00', '10:30'),
    ...fields,
  };
}

function scheduleInterview(fields) {
  return admin.post('/interviews', buildInterview(fields));
}

function requestInterview(fields) {
  return admin.sendRequest('post', '/interviews', buildInterview(fields));
}

async function listCandidateSmsTexts() {
  await backend.runJob('send-interview-invitations');
  return backend.dependencies.smsSender.listMessages(candidate.phone).map(smsMessage => smsMessage.text);
}

test('moves an applicant to the interview stage', async () => {
  assert.equal((await scheduleInterview()).candidateStage, 'interview');
});

test('invites the candidate at once, with the place, the time and the link', async () => {
  await scheduleInterview();

  const [text] = await listCandidateSmsTexts();

  assert.match(text, /Waiter at Room 1 on Tue 3 Mar 10:00–10:30/);
  assert.ok(text.endsWith(`${position.applicationUrl}/status`));
});

test('notifies the interviewer', async () => {
  const { id } = await scheduleInterview();

  const { items } = await interviewer.get('/notifications');

  assert.deepEqual(items[0].target, { screen: 'Interview', params: { interviewId: id } });
});

test('sends no planned invitation before its time', async () => {
  await scheduleInterview({ inviteAt: PLANNED_TIME });

  assert.deepEqual(await listCandidateSmsTexts(), []);
});

test('sends a planned invitation once, at its time', async () => {
  await scheduleInterview({ inviteAt: PLANNED_TIME });
  await backend.setTime(PLANNED_TIME);

  await backend.runJob('send-interview-invitations');

  assert.equal((await listCandidateSmsTexts()).length, 1);
});

test('sends nothing for an interview that is cancelled before its planned invitation', async () => {
  const { id } = await scheduleInterview({ inviteAt: PLANNED_TIME });

  await admin.post(`/interviews/${id}/cancel`);
  await backend.setTime(PLANNED_TIME);

  assert.deepEqual(await listCandidateSmsTexts(), []);
});

test('tells an invited candidate of a cancellation', async () => {
  const { id } = await scheduleInterview();

  await admin.post(`/interviews/${id}/cancel`);

  assert.match((await listCandidateSmsTexts())[0], /has cancelled your interview/);
});

test('tells an invited candidate of a new time, which may overlap the old one', async () => {
  const { id } = await scheduleInterview();

  await admin.put(`/interviews/${id}`, buildInterview(buildInterviewTimes(DATE, '10:15', '10:45')));

  assert.match((await listCandidateSmsTexts())[0], /has moved your interview.*10:15–10:45/);
});

test('sends the candidate nothing when only the interviewers change', async () => {
  const { id } = await scheduleInterview();

  await admin.put(`/interviews/${id}`, buildInterview({ interviewerIds: listUserIds(admin) }));

  assert.equal((await listCandidateSmsTexts()).length, 1);
});

test('refuses an overlap, naming the interviewer, the candidate and the time', async () => {
  await scheduleInterview();

  const { status, body } = await requestInterview({
    interviewerIds: listUserIds(admin, interviewer),
    ...buildInterviewTimes(DATE, '10:29', '11:00'),
  });

  assert.deepEqual(
    [status, body.message],
    [409, 'James Zhou already interviews 许安然 on Tue 3 Mar 10:00–10:30.'],
  );
});

test('accepts one of four simultaneous overlapping interviews, and names the overlap to the rest', async () => {
  const responses = await Promise.all(Array.from({ length: 4 }, () => requestInterview()));

  const refusalCodes = responses.filter(response => !response.ok).map(response => response.body.code);

  assert.deepEqual(refusalCodes, Array(3).fill('interview_overlaps'));
});

test('accepts an interview that starts when the previous one ends', async () => {
  await scheduleInterview();

  assert.equal((await requestInterview(buildInterviewTimes(DATE, '10:30', '11:00'))).status, 201);
});

test('frees the time of a cancelled interview', async () => {
  await admin.post(`/interviews/${(await scheduleInterview()).id}/cancel`);

  assert.equal((await requestInterview()).status, 201);
});

test('refuses a time that has passed', async () => {
  const { body } = await requestInterview(buildInterviewTimes('2026-03-01', '10:00', '10:30'));

  assert.equal(body.code, 'interview_in_past');
});

test('refuses a worker as an interviewer', async () => {
  const { body } = await requestInterview({ interviewerIds: listUserIds(await backend.createWorker(admin)) });

  assert.equal(body.code, 'interviewer_not_eligible');
});

test("cancels a rejected candidate's upcoming interview", async () => {
  await scheduleInterview();

  await admin.put(`/candidates/${candidate.id}/stage`, { stage: 'rejected' });

  assert.deepEqual((await admin.get('/interviews')).items, []);
});

test('pages the interviews of one date in UTC+8 by start time', async () => {
  const late = await scheduleInterview(buildInterviewTimes(DATE, '23:00', '23:30'));
  const early = await scheduleInterview(buildInterviewTimes(DATE, '07:00', '07:30'));
  await scheduleInterview(buildInterviewTimes('2026-03-04', '00:00', '00:30'));
  const query = { from: DATE, to: DATE, limit: 1 };

  const firstPage = await admin.get('/interviews', query);
  const lastPage = await admin.get('/interviews', { ...query, cursor: firstPage.nextCursor });

  assert.deepEqual(
    [firstPage.items[0].id, lastPage.items[0].id, lastPage.nextCursor],
    [early.id, late.id, null],
  );
});

test("keeps each interviewer's feedback, and averages the scores", async () => {
  const { id } = await scheduleInterview({ interviewerIds: listUserIds(admin, interviewer) });

  await admin.put(`/interviews/${id}/feedback`, { score: 5, notes: 'Friendly' });
  const interview = await interviewer.put(`/interviews/${id}/feedback`, { score: 2, notes: 'Late' });

  assert.equal(interview.averageScore, 3.5);
  assert.deepEqual(interview.interviewers.map(({ notes }) => notes).sort(), ['Friendly', 'Late']);
});

test('refuses feedback from a manager who is not an interviewer', async () => {
  const { id } = await scheduleInterview();

  assert.equal((await admin.sendRequest('put', `/interviews/${id}/feedback`, { score: 5 })).status, 403);
});

test('refuses to remove an interviewer who has given feedback', async () => {
  const { id } = await scheduleInterview();
  await interviewer.put(`/interviews/${id}/feedback`, { score: 4 });
  const schedule = buildInterview({ interviewerIds: listUserIds(admin) });

  const { body } = await admin.sendRequest('put', `/interviews/${id}`, schedule);

  assert.equal(body.code, 'interviewer_has_feedback');
});

test('lets an interviewer set the result', async () => {
  const { id } = await scheduleInterview();

  assert.equal((await interviewer.put(`/interviews/${id}/result`, { result: 'pass' })).result, 'pass');
});

test("hides another interviewer's interview, with its résumé and result", async () => {
  const { id, resumeUrl } = await scheduleInterview({ interviewerIds: listUserIds(admin) });

  const responses = await Promise.all([
    interviewer.sendRequest('get', `/interviews/${id}`),
    interviewer.sendRequest('get', resumeUrl),
    interviewer.sendRequest('put', `/interviews/${id}/result`, { result: 'fail' }),
  ]);

  assert.deepEqual(
    responses.map(response => response.status),
    [404, 404, 404],
  );
});

test('gives an interviewer the résumé', async () => {
  const { resumeUrl } = await scheduleInterview();

  assert.deepEqual(await interviewer.downloadFile(resumeUrl), RESUME_CONTENT);
});

test('gives an interviewer no pay and no candidate record', async () => {
  const { id } = await scheduleInterview();
  await sendOffer(admin, candidate.id, { baseSalary: '6543.21' });

  assert.doesNotMatch(JSON.stringify(await interviewer.get(`/interviews/${id}`)), /6543\.21/);
  assert.equal((await interviewer.sendRequest('get', `/candidates/${candidate.id}`)).status, 403);
});

test("shows only their own interviews of today on an interviewer's dashboard", async () => {
  const todaysTimes = buildInterviewTimes('2026-03-02', '14:00', '14:30');
  const ownInterview = await scheduleInterview(todaysTimes);
  await scheduleInterview({ ...todaysTimes, interviewerIds: listUserIds(admin) });
  await scheduleInterview();

  const { widgets } = await interviewer.get('/dashboard');

  assert.deepEqual(
    widgets.interviews.map(interview => interview.id),
    [ownInterview.id],
  );
});
