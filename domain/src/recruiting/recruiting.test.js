import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateAverageScore, formatInterviewTime, isMeetingLink, isSignInOpen } from './interviews.js';
import { interviewFormSchema } from './interviewSchemas.js';

const RECORD_ID = '00000000-0000-4000-8000-000000000001';
const EARLY_INTERVIEW = { startAt: '2026-03-02T23:00:00Z', endAt: '2026-03-02T23:45:00Z' };

function parseForm(fields) {
  return interviewFormSchema.safeParse({
    candidateId: RECORD_ID,
    interviewerIds: [RECORD_ID],
    date: '2026-03-03',
    startAt: '10:00',
    endAt: '10:30',
    place: 'Room 1',
    isInvitationPlanned: false,
    ...fields,
  });
}

function listInvalidFields(fields) {
  return parseForm(fields).error.issues.map(issue => issue.path.join('.'));
}

test('averages scores of 5, 4 and 4 to 4.3, and ignores a missing score', () => {
  assert.equal(calculateAverageScore([{ score: 5 }, { score: 4 }, { score: 4 }, { score: null }]), 4.3);
});

test('has no average before the first score', () => {
  assert.equal(calculateAverageScore([{ score: null }]), null);
});

test('opens sign-in only on the date of the interview in UTC+8', () => {
  const results = ['2026-03-02', '2026-03-03', '2026-03-04'].map(date => isSignInOpen(EARLY_INTERVIEW, date));

  assert.deepEqual(results, [false, true, false]);
});

test('formats the time of an interview in UTC+8', () => {
  assert.equal(formatInterviewTime(EARLY_INTERVIEW, 'en'), 'Tue 3 Mar 07:00–07:45');
});

test('treats only an http or https address as a meeting link', () => {
  const places = ['https://meeting.example.com/1', 'data:text/html,x', 'Room 1, see https://example.com'];

  assert.deepEqual(places.map(isMeetingLink), [true, false, false]);
});

test("converts the form's date and times to instants", () => {
  const { data } = parseForm({ isInvitationPlanned: true, inviteDate: '2026-03-02', inviteAt: '18:00' });

  assert.deepEqual(
    [data.startAt, data.endAt, data.inviteAt],
    ['2026-03-03T02:00:00.000Z', '2026-03-03T02:30:00.000Z', '2026-03-02T10:00:00.000Z'],
  );
});

test('drops the invitation time once planning is switched off', () => {
  assert.equal(parseForm({ inviteDate: '2026-03-02', inviteAt: '18:00' }).data.inviteAt, null);
});

test('counts a repeated interviewer once', () => {
  assert.deepEqual(parseForm({ interviewerIds: [RECORD_ID, RECORD_ID] }).data.interviewerIds, [RECORD_ID]);
});

test('refuses an interview that ends at its start', () => {
  assert.deepEqual(listInvalidFields({ endAt: '10:00' }), ['endAt']);
});

test('refuses an interview of more than 12 hours', () => {
  assert.deepEqual(listInvalidFields({ endAt: '22:01' }), ['endAt']);
});

test('refuses a planned invitation without a time', () => {
  assert.deepEqual(listInvalidFields({ isInvitationPlanned: true, inviteDate: '2026-03-02' }), ['inviteAt']);
});

test('refuses an invitation planned for the start of the interview', () => {
  const fields = { isInvitationPlanned: true, inviteDate: '2026-03-03', inviteAt: '10:00' };

  assert.deepEqual(listInvalidFields(fields), ['inviteAt']);
});
