import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildList, buildRefusal } from '../../../testing/apiStub';
import { buildSession, renderScreen } from '../../../testing/renderScreen';
import { InterviewFormScreen } from '../interviews/InterviewFormScreen';
import { InterviewScreen } from '../interviews/InterviewScreen';
import { InterviewsScreen } from '../interviews/InterviewsScreen';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { ApplicationFormScreen } from './ApplicationFormScreen';
import { HireScreen } from './HireScreen';
import { PositionScreen } from './PositionScreen';
import { PositionsScreen } from './PositionsScreen';

const RECORD_ID = '00000000-0000-4000-8000-000000000001';
const INTERVIEWER_SESSION = buildSession({ id: RECORD_ID, role: 'interviewer' });
const CANDIDATE = {
  id: '1',
  name: 'Anna Xu',
  phone: '13700137000',
  positionTitle: 'Waiter',
  stage: 'applied',
  stageChangedAt: '2026-03-01T02:00:00Z',
};
const OFFER = {
  workerType: 'fulltime',
  payBasis: 'monthly',
  baseSalary: '6000.00',
  hireDate: '2026-03-09',
  taxCity: '上海',
};
const INTERVIEW = {
  id: '1',
  candidateId: RECORD_ID,
  candidateName: 'Anna Xu',
  candidateStage: 'interview',
  interviewerIds: [RECORD_ID],
  interviewers: [{ userId: RECORD_ID, name: 'James Zhou', score: null, notes: null }],
  startAt: '2026-03-03T02:00:00Z',
  endAt: '2026-03-03T02:30:00Z',
  place: 'Room 1',
  result: 'pending',
};

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function expectRequestBody(api, key, expectedBody) {
  await waitFor(() => expect(api.listRequests(key).map(request => request.body)).toEqual([expectedBody]));
}

function renderPosition({ candidate = CANDIDATE, hiredCount = 0 } = {}) {
  const stageCounts = { applied: 1, interview: 0, offer: 0, hired: hiredCount, rejected: 0 };
  return renderScreen(PositionScreen, {
    params: { positionId: '1' },
    responses: {
      'GET /positions/1': { id: '1', title: 'Waiter', status: 'open', openings: 2, stageCounts },
      'GET /candidates': buildList([candidate]),
    },
  });
}

function renderHire(offerStatus, fields) {
  const candidate = {
    ...CANDIDATE,
    stage: 'offer',
    offerStatus,
    offer: { ...OFFER, status: offerStatus },
    ...fields,
  };
  return renderScreen(HireScreen, {
    params: { candidateId: '1' },
    responses: { 'GET /candidates/1': candidate, 'GET /employees/2/exit': { stage: 'settlement' } },
  });
}

function renderOwnInterview() {
  return renderScreen(InterviewScreen, {
    session: INTERVIEWER_SESSION,
    params: { interviewId: '1' },
    responses: { 'GET /interviews/1': INTERVIEW, 'PUT /interviews/1/feedback': INTERVIEW },
  });
}

function renderChecklist() {
  const checklist = {
    employeeId: '1',
    name: 'Anna Xu',
    status: 'onboarding',
    hireDate: '2026-03-09',
    missingFields: ['idNumber', 'payoutAccount'],
    openSteps: ['details', 'invitation', 'contract', 'arrival'],
  };
  return renderScreen(OnboardingScreen, {
    params: { employeeId: '1' },
    responses: {
      'GET /employees/1/onboarding-checklist': checklist,
      'POST /employees/1/confirm-arrival': {},
    },
  });
}

test('explains the QR code when there is no position', async () => {
  await renderScreen(PositionsScreen, { responses: { 'GET /positions': buildList([]) } });

  expect(await screen.findByText(/Each position gets a QR code/)).toBeOnTheScreen();
});

test('offers to close a position whose openings are filled', async () => {
  await renderPosition({ hiredCount: 2 });

  expect(await screen.findByRole('button', { name: 'Close the position' })).toBeOnTheScreen();
});

test('names the withdrawal of the offer before a rejection from the menu', async () => {
  const { api } = await renderPosition({
    candidate: { ...CANDIDATE, stage: 'offer', offerStatus: 'accepted' },
  });

  await pressButton('Change the stage of Anna Xu');
  await pressButton('Reject');

  expect(await screen.findByText(/The offer is withdrawn by SMS/)).toBeOnTheScreen();
  expect(api.listRequests('PUT /candidates/1/stage')).toEqual([]);
});

test('offers a new offer instead of hiring after a refusal', async () => {
  await renderHire('declined');

  await screen.findByRole('button', { name: 'Make an offer' });

  expect(screen.queryByRole('button', { name: 'Confirm the hire' })).toBeNull();
});

test("warns before a hire that continues a former employee's record", async () => {
  await renderHire('accepted', { formerEmployee: { id: '2', name: 'Anna Xu' } });

  expect(await screen.findByText(/Anna Xu has worked here before/)).toBeOnTheScreen();
});

test('warns before a rehire while the earlier exit is open', async () => {
  await renderHire('accepted', { formerEmployee: { id: '2', name: 'Anna Xu' } });

  expect(await screen.findByText(/The earlier exit is not complete/)).toBeOnTheScreen();
});

test('reloads the application form after a failure', async () => {
  await renderScreen(ApplicationFormScreen, { params: { url: 'https://hr.example.com/apply/CODE' } });

  fireEvent(await screen.findByTestId('WebView'), 'error');
  await pressButton('Try again');

  expect(screen.getByTestId('WebView')).toHaveProp('url', 'https://hr.example.com/apply/CODE?lang=en');
});

test('requests Monday through Sunday for the week list', async () => {
  const { api } = await renderScreen(InterviewsScreen, { responses: { 'GET /interviews': buildList([]) } });

  await pressButton('Next');
  fireEvent.press(screen.getByRole('tab', { name: 'Week' }));
  await screen.findByText('No interviews in this week');

  const queries = api.listRequests('GET /interviews').map(request => request.query);
  expect(queries).toContainEqual({ from: '2026-03-02', to: '2026-03-08' });
});

test('shows an overlap at the interviewers, and keeps the form', async () => {
  const fields = { interviewerIds: 'James Zhou already interviews Joy Tang.' };
  await renderScreen(InterviewFormScreen, {
    params: { interview: INTERVIEW },
    responses: {
      'GET /interviewers': buildList([]),
      'PUT /interviews/1': buildRefusal(409, { code: 'interview_overlaps', message: 'Overlap', fields }),
    },
  });

  fireEvent.changeText(await screen.findByDisplayValue('Room 1'), 'Room 2');
  await pressButton('Save');

  expect(await screen.findByText(fields.interviewerIds)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Room 2')).toBeOnTheScreen();
});

test('shows an interviewer no scheduling action and no link to the candidate', async () => {
  await renderOwnInterview();

  await screen.findByRole('button', { name: 'Write feedback' });

  expect(screen.queryAllByRole('button', { name: /Reschedule|Cancel the interview|Anna Xu/ })).toEqual([]);
});

test("saves the interviewer's score", async () => {
  const { api } = await renderOwnInterview();

  await pressButton('Write feedback');
  fireEvent.press(screen.getByRole('tab', { name: '4' }));
  await pressButton('Save');

  await expectRequestBody(api, 'PUT /interviews/1/feedback', { score: 4, notes: null });
});

test('names the missing details on the checklist', async () => {
  await renderChecklist();

  expect(await screen.findByText('Missing: ID number, payout account')).toBeOnTheScreen();
});

test('proposes today as the first day of someone who arrives early', async () => {
  const { api } = await renderChecklist();

  await pressButton('Confirm arrival');
  await pressButton('Confirm');

  await expectRequestBody(api, 'POST /employees/1/confirm-arrival', { hireDate: '2026-03-02' });
});
