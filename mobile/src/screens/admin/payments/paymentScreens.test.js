import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DisburseAction, DisbursementPanel } from '../../../components/payments';
import { buildList, buildRefusal } from '../../../testing/apiStub';
import { buildSession, renderScreen } from '../../../testing/renderScreen';
import { PayeeProfileScreen } from '../../employee/payments/PayeeProfileScreen';
import { PaymentDetailScreen } from '../../employee/payments/PaymentDetailScreen';
import { AlipayMerchantScreen } from './AlipayMerchantScreen';
import { BankFileScreen } from './BankFileScreen';
import { BankResultImportScreen } from './BankResultImportScreen';

const FILE_URL = '/files/0b9f1c3e-5a57-4c0e-9d57-3f3c1a2b4c5d';
const BATCH = {
  batchId: 'batch-1',
  status: 'unpaid',
  paymentCount: 86,
  totalAmount: '412380.50',
  sentCount: 0,
  sentAmount: '0.00',
  failedCount: 0,
  payableCount: 86,
};
const CHANNELS = buildList([
  { channel: 'alipay', isAvailable: true, amount: '412380.50', payeeCount: 86, blockedCount: 0 },
  { channel: 'wechat', isAvailable: false, reason: 'WeChat Pay is not connected.' },
]);
const FAILED_PAYMENT = {
  id: 'payment-1',
  batchId: 'batch-1',
  employeeId: 'employee-1',
  title: 'Pay for March',
  payeeName: 'Wang Zhe',
  amount: '8152.50',
  status: 'failed',
  reason: 'The account does not exist.',
};

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

function stubUpload(device, name, body) {
  device.files.pickDocument.mockResolvedValue({ uri: `file:///${name}`, name });
  device.files.uploadFile.mockResolvedValue({ status: 201, body });
}

function waitForUpload(device) {
  return waitFor(() => {
    expect(device.files.uploadFile).toHaveBeenCalled();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
}

describe('DisburseAction', () => {
  async function openChannelSheet(role = 'admin') {
    const onDisburse = jest.fn(async () => {});
    const { onNavigate } = await renderScreen(
      () => <DisburseAction batchId="batch-1" onDisburse={onDisburse} />,
      {
        session: buildSession({ role }),
        responses: {
          'GET /payment-batches/batch-1': BATCH,
          'GET /payment-batches/batch-1/channels': CHANNELS,
        },
      },
    );
    await pressButton('Disburse');
    return { onDisburse, onNavigate };
  }

  test('pays only after a confirmation that names the total and the headcount', async () => {
    const { onDisburse } = await openChannelSheet();

    await pressButton(/Alipay/);
    expect(screen.getByText('Pay ¥412,380.50 to 86 people')).toBeOnTheScreen();
    expect(onDisburse).not.toHaveBeenCalled();
    await pressButton('Confirm payment');

    await waitFor(() => expect(screen.queryByText('Choose how to pay')).toBeNull());
    expect(onDisburse.mock.calls).toEqual([['alipay']]);
  });

  test('a channel without credentials shows its reason and cannot be pressed', async () => {
    await openChannelSheet();

    expect(await screen.findByText('WeChat Pay is not connected.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /WeChat Pay/ })).toBeNull();
  });

  test('opens the payment settings for an Admin', async () => {
    const { onNavigate } = await openChannelSheet();

    await pressButton(/Payment channels/);

    expect(onNavigate.mock.lastCall[0].payload.name).toBe('PaymentSettings');
  });

  test('offers HR no link to the payment settings', async () => {
    await openChannelSheet('hr');

    await screen.findByText('WeChat Pay is not connected.');
    expect(screen.queryByText('Payment channels')).toBeNull();
  });
});

describe('DisbursementPanel', () => {
  function renderPanel(batch, payment) {
    return renderScreen(() => <DisbursementPanel batchId="batch-1" onRetry={jest.fn()} />, {
      responses: {
        'GET /payment-batches/batch-1': { ...BATCH, ...batch },
        'GET /payments': buildList([FAILED_PAYMENT]),
        'GET /payments/payment-1': { ...FAILED_PAYMENT, ...payment },
        'GET /bank-files': buildList([]),
      },
    });
  }

  test('follows the progress without a user action', async () => {
    const { api } = await renderPanel({ status: 'disbursing', sentCount: 40, sendingCount: 46 });
    await screen.findByText('40 of 86 sent');

    api.responses['GET /payment-batches/batch-1'] = { ...BATCH, status: 'paid', sentCount: 86 };

    expect(await screen.findByText('86 of 86 sent')).toBeOnTheScreen();
  });

  test('warns against paying elsewhere while a failed transfer may still arrive', async () => {
    await renderPanel({ status: 'failed', failedCount: 1 }, { isUnresolved: true });

    await pressButton(/Wang Zhe/);

    expect(await screen.findByText(/may still arrive/)).toBeOnTheScreen();
    expect(screen.queryByText('Already paid elsewhere')).toBeNull();
  });

  test("a failed payment leads to the employee's payout accounts", async () => {
    const { onNavigate } = await renderPanel({ status: 'failed', sentCount: 85, failedCount: 1 });

    await pressButton(/The account does not exist/);
    await pressButton(/Correct the account/);

    expect(onNavigate.mock.calls[0][0].payload).toMatchObject({
      name: 'PayoutAccounts',
      params: { employeeId: 'employee-1' },
    });
  });
});

test('a payee shares the WeChat confirmation link', async () => {
  const confirmationUrl = 'https://lingban.example/wechat/transfers/CODE';
  const { device } = await renderScreen(PaymentDetailScreen, {
    params: { paymentId: 'payment-1' },
    responses: { 'GET /payments/payment-1': { ...FAILED_PAYMENT, status: 'pending', confirmationUrl } },
  });

  await pressButton('Send the link to WeChat');

  expect(device.sharing.shareText).toHaveBeenCalledWith(confirmationUrl);
});

describe('AlipayMerchantScreen', () => {
  const settings = { appId: '2021000000000001', transferScene: null, isBankCardEnabled: false };

  test('sends a picked key as its token, and no other secret', async () => {
    const { api, device, onNavigate } = await renderScreen(AlipayMerchantScreen, {
      params: { settings },
      responses: { 'PUT /merchant-accounts/alipay': {} },
    });
    stubUpload(device, 'key.txt', { token: 'token-1' });

    await pressButton('Choose a file: App private key');
    await waitForUpload(device);
    await pressButton('Save and test');

    await waitFor(() => expect(onNavigate).toHaveBeenCalled());
    expect(api.listRequests('PUT /merchant-accounts/alipay')[0].body).toEqual({
      ...settings,
      privateKey: { token: 'token-1' },
    });
  });

  test("deletes the app's copy of a picked key", async () => {
    const { device } = await renderScreen(AlipayMerchantScreen, { params: { settings } });
    stubUpload(device, 'key.txt', { token: 'token-1' });

    await pressButton('Choose a file: App private key');

    await waitFor(() => expect(device.files.clearDownloads).toHaveBeenCalledTimes(1));
  });

  test('keeps a pasted key that the server refuses, with the error at its field', async () => {
    const refusal = buildRefusal(422, {
      message: 'Refused',
      fields: { privateKey: 'This is not a private key.' },
    });
    await renderScreen(AlipayMerchantScreen, {
      params: { settings },
      responses: { 'PUT /merchant-accounts/alipay': refusal },
    });

    fireEvent.changeText(screen.getByLabelText('App private key'), 'MIIE');
    await pressButton('Save and test');

    expect(await screen.findByText('This is not a private key.')).toBeOnTheScreen();
    expect(screen.getByLabelText('App private key')).toHaveDisplayValue('MIIE');
  });
});

describe('bank files', () => {
  test('a file that has a result cannot be exported again', async () => {
    const counts = { lineCount: 2, pendingCount: 1, sentCount: 1, failedCount: 0 };
    const bankFile = {
      reference: 'LB0B9F1C3E',
      layout: 'ccb',
      createdAt: '2026-03-02T01:00:00Z',
      totalAmount: '20.00',
    };
    await renderScreen(BankFileScreen, {
      params: { bankFileId: 'file-1' },
      responses: {
        'GET /bank-files/file-1': { ...bankFile, ...counts },
        'GET /bank-files/file-1/lines': buildList([]),
      },
    });

    await screen.findByText('File LB0B9F1C3E');

    expect(screen.queryByText('Export the file')).toBeNull();
  });

  test('a result file is previewed before it is recorded', async () => {
    const route = 'POST /bank-files/file-1/result-imports';
    const preview = {
      sentCount: 2,
      sentAmount: '20.00',
      failedCount: 0,
      pendingCount: 0,
      failures: [],
      errors: [],
    };
    const { api, device, onNavigate } = await renderScreen(BankResultImportScreen, {
      params: { bankFileId: 'file-1' },
      responses: { [route]: preview },
    });
    stubUpload(device, 'result.csv', { url: FILE_URL });

    await pressButton(/Choose a file/);
    await waitForUpload(device);
    await pressButton('Preview');
    await pressButton('Record these results');

    await waitFor(() => expect(onNavigate).toHaveBeenCalled());
    expect(api.listRequests(route).map(request => request.body.dryRun)).toEqual([true, false]);
  });
});

test('the payee profile asks for consent before the ID number', async () => {
  await renderScreen(PayeeProfileScreen, {
    responses: {
      'GET /payee-profile': { legalName: null },
      'GET /consents': buildList([]),
      'POST /consents': {},
    },
  });

  await pressButton('Add details');
  expect(screen.queryByLabelText('ID number')).toBeNull();
  await pressButton('I agree');

  expect(await screen.findByLabelText('ID number')).toBeOnTheScreen();
});

test('the payee profile tells a former employee that wages use another account', async () => {
  await renderScreen(PayeeProfileScreen, {
    session: buildSession({ role: 'employee', employeeId: 'employee-1', hasLeft: true }),
    responses: { 'GET /payee-profile': { legalName: null }, 'GET /consents': buildList([]) },
  });

  expect(await screen.findByText(/Wages go to the account in your employee record/)).toBeOnTheScreen();
});

describe("a payee's accounts", () => {
  const SAVE_KEY = 'PUT /payee-profile';
  const identity = { legalName: 'Leon Liu', idType: 'passport' };

  async function openAlipaySheet() {
    const { api } = await renderScreen(PayeeProfileScreen, {
      responses: {
        'GET /payee-profile': { ...identity, alipayAccount: '****2301' },
        'GET /consents': buildList([]),
        'POST /consents': {},
        [SAVE_KEY]: {},
      },
    });
    await pressButton(/Alipay/);
    await pressButton('I agree');
    return api;
  }

  test('a blank account is refused', async () => {
    await openAlipaySheet();

    await pressButton('Save');

    expect(await screen.findByText('This is required')).toBeOnTheScreen();
  });

  test('a new account is sent with only the legal name', async () => {
    const api = await openAlipaySheet();
    fireEvent.changeText(await screen.findByLabelText('Alipay phone number or email'), '13800138000');

    await pressButton('Save');

    await waitFor(() => expect(api.listRequests(SAVE_KEY)).toHaveLength(1));
    expect(api.listRequests(SAVE_KEY)[0].body).toEqual({
      legalName: 'Leon Liu',
      alipayAccount: '13800138000',
    });
  });

  test('an account is removed after a confirmation', async () => {
    const api = await openAlipaySheet();

    await pressButton(/Remove \*+2301/);
    await pressButton('Remove');

    await waitFor(() => expect(api.listRequests(SAVE_KEY)).toHaveLength(1));
    expect(api.listRequests(SAVE_KEY)[0].body.alipayAccount).toBeNull();
  });
});
