import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RootNavigator } from '../../../navigation/RootNavigator';
import { buildList } from '../../../testing/apiStub';
import { createFakeDevice } from '../../../testing/fakeDevice';
import { buildSession, renderScreen, renderWithProviders } from '../../../testing/renderScreen';
import { GigProofScreen } from '../../employee/gigs/GigProofScreen';
import { InspectionFormScreen } from '../../employee/gigs/InspectionFormScreen';
import { MyHomeScreen } from '../../employee/home/MyHomeScreen';
import { MyReferralsScreen } from '../../employee/referrals/MyReferralsScreen';
import { PoolMembershipScreen } from '../../employee/talentPool/PoolMembershipScreen';
import { FeePaymentScreen } from './FeePaymentScreen';
import { GigSettlementScreen } from './GigSettlementScreen';
import { GigTaskScreen } from './GigTaskScreen';
import { InvoicesScreen } from './InvoicesScreen';
import { ServiceFeesScreen } from './ServiceFeesScreen';

const FILE_URL = '/files/0b9f1c3e-5a57-4c0e-9d57-3f3c1a2b4c5d';
const MEMBER_SESSION = buildSession({ role: 'employee' });
const LOCATION_CONSENTS = buildList([{ kind: 'location' }]);
const ASSIGNMENT = {
  id: 'assignment-1',
  taskId: 'task-1',
  status: 'assigned',
  title: 'Stocktake',
  start: '2026-03-02',
  end: '2026-03-02',
  site: { name: 'the depot', lat: 31.2304, lng: 121.4737, radiusM: 200 },
  clockEvents: [],
  proofUrls: [],
};
const TASK = {
  id: 'task-1',
  title: 'Stocktake',
  mode: 'crowdsource',
  status: 'submitted',
  siteName: 'the depot',
  fee: '260.50',
  headcount: 15,
  workerCount: 13,
  start: '2026-03-02',
  end: '2026-03-02',
  assignment: ASSIGNMENT,
  assignmentCounts: { submitted: 12, in_progress: 1 },
  flaggedCount: 2,
  duplicateWorkers: [],
  inspectionCounts: { pass: 0, fail: 0 },
  feeTotals: { feeCount: 0, unpaidCount: 0, invoiceableAmount: '3126.00', payrollAmount: '0.00' },
};

function renderTaskScreen(Screen, responses, options) {
  return renderScreen(Screen, {
    params: { taskId: 'task-1' },
    responses: { 'GET /gig-tasks/task-1': TASK, ...responses },
    ...options,
  });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

async function waitForRequestBody(api, key) {
  await waitFor(() => expect(api.listRequests(key)).toHaveLength(1));
  return api.listRequests(key)[0].body;
}

test('accepting all work first names the total and the number of people', async () => {
  const { api } = await renderTaskScreen(GigTaskScreen, { 'GET /gig-assignments': buildList([]) });

  await pressButton('Accept all (12)');

  expect(screen.getByText(/owe ¥3,126\.00 before tax to 12 people/)).toBeOnTheScreen();
  expect(api.listRequests('POST /gig-tasks/task-1/accept')).toEqual([]);
});

test('accepting all work warns of flagged workers, and covers only the submissions shown', async () => {
  const acceptKey = 'POST /gig-tasks/task-1/accept';
  const { api } = await renderTaskScreen(GigTaskScreen, {
    'GET /gig-assignments': buildList([]),
    [acceptKey]: TASK,
  });

  await pressButton('Accept all (12)');
  await screen.findByText(/2 people have a missing or flagged clock-in/);
  await pressButton('Accept');

  expect(await waitForRequestBody(api, acceptKey)).toEqual({ submittedCount: 12 });
});

test("a tap on a worker's evidence opens their review", async () => {
  const assignment = { ...ASSIGNMENT, workerName: 'Leon Liu', inspections: [] };
  const { onNavigate } = await renderTaskScreen(GigTaskScreen, {
    'GET /gig-assignments': buildList([assignment]),
  });

  fireEvent.press(await screen.findByText('Photos'));

  expect(onNavigate.mock.calls[0][0].payload.name).toBe('GigReview');
});

test.each([
  ['invoice', InvoicesScreen],
  ['fee', ServiceFeesScreen],
])('an empty %s list offers a new gig task', async (listName, Screen) => {
  await renderScreen(Screen, {
    responses: { 'GET /gig-tasks': buildList([]), 'GET /service-fees': buildList([]) },
  });

  expect(await screen.findByRole('button', { name: 'New gig task' })).toBeOnTheScreen();
});

describe('fee payment', () => {
  function renderFeeBatch(batch, responses) {
    const amounts = { gross: '600.00', payrollAmount: '0.00', tax: '0.00', transferAmount: '600.00' };
    const progress = { paymentCount: 2, sentCount: 0, sentAmount: '0.00', totalAmount: '600.00' };
    return renderScreen(FeePaymentScreen, {
      params: { batchId: 'task-1' },
      responses: {
        'POST /fee-batches/task-1/recalculate': { batchId: 'task-1', ...amounts },
        'GET /service-fees': buildList([]),
        'GET /bank-files': buildList([]),
        'GET /payment-batches/task-1': { batchId: 'task-1', ...progress, ...batch },
        ...responses,
      },
    });
  }

  test('a later fee can be disbursed while earlier transfers are unconfirmed', async () => {
    await renderFeeBatch({ status: 'disbursing', payableCount: 1 });

    expect(await screen.findByRole('button', { name: 'Disburse the rest' })).toBeOnTheScreen();
  });

  test("a failed fee's row offers a retry", async () => {
    const payment = { id: 'fee-1', payeeName: 'Leon Liu', amount: '300.00', status: 'failed' };
    const fee = { ...payment, method: 'individual', gross: '300.00', tax: '0.00', net: '300.00' };
    await renderFeeBatch(
      { status: 'failed' },
      { 'GET /service-fees': buildList([fee]), 'GET /payments/fee-1': payment },
    );

    await pressButton(/Leon Liu/);

    expect(await screen.findByRole('button', { name: /Retry payment/ })).toBeOnTheScreen();
  });
});

describe('settlement', () => {
  async function scanInvoice(text) {
    await pressButton("Scan the invoice's QR code");
    const scanner = await screen.findByTestId('QrScanner');
    await act(async () => fireEvent(scanner, 'scan', text));
  }

  test('sends the fields of a scanned invoice, after a warning about unfinished workers', async () => {
    const { api } = await renderTaskScreen(GigSettlementScreen, { 'POST /gig-tasks/task-1/settle': TASK });
    await scanInvoice('01,31,,26312000000012345678,3126.00,20260309,,A1B2');

    await pressButton('Settle the task');
    await screen.findByText(/1 person has no accepted work/);
    await pressButton('Confirm');

    expect(await waitForRequestBody(api, 'POST /gig-tasks/task-1/settle')).toMatchObject({
      invoiceNo: '26312000000012345678',
      invoiceType: 'special',
      amount: '3126.00',
    });
  });

  test('keeps the typed number when another kind of QR code is scanned', async () => {
    await renderTaskScreen(GigSettlementScreen);
    fireEvent.changeText(await screen.findByLabelText('Invoice number'), '00123456');

    await scanInvoice('https://example.com');

    expect(screen.getByText(/Type the details instead/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('00123456')).toBeOnTheScreen();
  });
});

test('proof with a failed photo upload is sent only after a retry', async () => {
  const submitKey = 'POST /gig-assignments/assignment-1/submit';
  const { api, device } = await renderTaskScreen(GigProofScreen, { [submitKey]: ASSIGNMENT });
  device.files.pickPhoto.mockResolvedValue({ uri: 'file:///proof.jpg', name: 'proof.jpg' });
  device.files.uploadFile.mockRejectedValueOnce(new Error('Network failure'));
  device.files.uploadFile.mockResolvedValue({ status: 201, body: { url: FILE_URL } });
  await pressButton('Camera');

  await pressButton('Send for review');
  await screen.findByText(/A photo is not uploaded yet/);
  await pressButton('Try again');
  await waitFor(() => expect(screen.queryByText(/A photo is not uploaded yet/)).not.toBeOnTheScreen());
  await pressButton('Send for review');

  expect((await waitForRequestBody(api, submitKey)).proofUrls).toEqual([FILE_URL]);
});

test("a failed inspection needs notes, and is sent with the inspector's position", async () => {
  const inspectionKey = 'POST /gig-tasks/task-1/inspections';
  const { api } = await renderTaskScreen(InspectionFormScreen, {
    'GET /consents': LOCATION_CONSENTS,
    [inspectionKey]: {},
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Failed' }));

  await pressButton('Save');
  await screen.findByText('Describe the problem');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'No gloves');
  await pressButton('Save');

  expect(await waitForRequestBody(api, inspectionKey)).toMatchObject({
    result: 'fail',
    notes: 'No gloves',
    lat: 31.2304,
  });
});

test('a pool member clocks in for a gig from a cold start without a connection', async () => {
  const device = createFakeDevice();
  const responses = {
    'GET /gig-overview': { isParticipant: true, poolStatus: 'active', assignments: [ASSIGNMENT] },
    'GET /consents': LOCATION_CONSENTS,
    'POST /clock-events': ({ body }) => body,
  };
  await renderScreen(MyHomeScreen, { device, session: MEMBER_SESSION, responses });
  await waitFor(async () => {
    const cacheText = await device.storage.getItem('lingban.queryCache');
    expect(cacheText).toContain('the depot');
    expect(cacheText).toContain('/consents');
  });
  await screen.unmountAsync();
  device.network.setOnline(false);

  const { api } = await renderWithProviders(<RootNavigator />, {
    device,
    session: MEMBER_SESSION,
    responses,
  });
  await pressButton('Clock in or out');
  await screen.findByText('0 m from the depot');
  await pressButton('Clock in');
  act(() => device.network.setOnline(true));

  expect(await waitForRequestBody(api, 'POST /clock-events')).toMatchObject({
    kind: 'in',
    gigTaskId: 'task-1',
  });
});

test('someone who has left is offered the talent pool instead of gigs', async () => {
  await renderScreen(MyHomeScreen, {
    session: buildSession({ role: 'employee', employeeId: 'employee-1', hasLeft: true }),
    responses: { 'GET /gig-overview': { isParticipant: false, poolStatus: null, assignments: [] } },
  });

  expect(await screen.findByRole('button', { name: 'Join the talent pool' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Gigs' })).toBeNull();
});

test('a leader shares their personal link', async () => {
  const url = 'https://example.com/refer/ABCD2345';
  const { device } = await renderScreen(MyReferralsScreen, {
    session: buildSession({ role: 'leader' }),
    responses: { 'GET /referral-link': { url }, 'GET /referrals': buildList([]) },
  });

  await pressButton('Share the link');

  expect(device.sharing.shareText).toHaveBeenCalledWith(`Find gigs and jobs with Test Company: ${url}`);
});

test('leaving the pool discards edited skills', async () => {
  await renderScreen(PoolMembershipScreen, {
    session: MEMBER_SESSION,
    responses: {
      'GET /gig-overview': { poolStatus: 'active', skillTags: ['Serving'] },
      'DELETE /pool-membership': {},
    },
  });
  fireEvent.changeText(await screen.findByDisplayValue('Serving'), 'Cashier');

  await pressButton(/Leave the talent pool/);
  await pressButton('Confirm');

  expect(await screen.findByDisplayValue('Serving')).toBeOnTheScreen();
});
