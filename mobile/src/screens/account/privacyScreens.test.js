import { PRIVACY_NOTICE_DATE } from '@lingban/domain/privacy/notice';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PRIVACY_NOTICE_STORAGE_KEY, PrivacyNoticeBoundary } from '../../navigation/PrivacyNoticeBoundary';
import { AppText } from '../../components/ui';
import { buildList, buildRefusal, DROP_CONNECTION } from '../../testing/apiStub';
import { createFakeDevice } from '../../testing/fakeDevice';
import { renderScreen, renderWithProviders } from '../../testing/renderScreen';
import { EvidenceExportScreen } from '../admin/evidence/EvidenceExportScreen';
import { CandidateErasureSection } from '../admin/recruiting/CandidateErasureSection';
import { useLivePosition } from '../employee/clock/useLivePosition';
import { AccountClosureScreen } from './AccountClosureScreen';
import { ConsentsScreen } from './ConsentsScreen';

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('privacy notice', () => {
  async function renderBoundary(agreedDate) {
    const device = createFakeDevice();
    if (agreedDate) {
      await device.storage.setItem(PRIVACY_NOTICE_STORAGE_KEY, agreedDate);
    }
    return renderWithProviders(
      <PrivacyNoticeBoundary>
        <AppText>App content</AppText>
      </PrivacyNoticeBoundary>,
      {
        device,
        session: null,
        responses: { 'GET /operator': { name: 'Acme Ltd', contact: '400-000-0000' } },
      },
    );
  }

  test('names the operator before agreement', async () => {
    await renderBoundary();

    expect(await screen.findByText(/run by Acme Ltd/)).toBeOnTheScreen();
  });

  test('keeps the app closed when it is declined', async () => {
    await renderBoundary();

    await pressButton('I do not agree');

    expect(screen.getByText(/cannot be used without/)).toBeOnTheScreen();
    expect(screen.queryByText('App content')).toBeNull();
  });

  test('requests agreement again after an older notice, and stores it', async () => {
    const { device } = await renderBoundary('2020-01-01');

    await pressButton('Agree and continue');

    expect(screen.getByText('App content')).toBeOnTheScreen();
    expect(await device.storage.getItem(PRIVACY_NOTICE_STORAGE_KEY)).toBe(PRIVACY_NOTICE_DATE);
  });
});

describe('consents', () => {
  function ConsentsWithLivePosition() {
    useLivePosition();
    return <ConsentsScreen />;
  }

  test('stops reading the position at withdrawal, also when the refetch fails', async () => {
    const device = createFakeDevice();
    const stopWatching = jest.fn();
    device.location.watchPosition.mockReturnValue(stopWatching);
    const { api } = await renderScreen(ConsentsWithLivePosition, {
      device,
      responses: {
        'GET /consents': buildList([{ kind: 'location', grantedAt: '2026-03-01T00:00:00Z' }]),
        'DELETE /consents/location': {},
      },
    });
    await waitFor(() => expect(device.location.watchPosition).toHaveBeenCalled());
    api.responses['GET /consents'] = DROP_CONNECTION;

    await pressButton('Withdraw consent: Location');
    await pressButton('Withdraw consent');

    await waitFor(() => expect(stopWatching).toHaveBeenCalled());
  });
});

test('deletes a rejected candidate after a confirmation, and leaves their screen', async () => {
  const { onNavigate } = await renderScreen(
    () => <CandidateErasureSection candidate={{ id: 'candidate-1', name: 'Ann Xu' }} />,
    {
      responses: { 'DELETE /candidates/candidate-1': {} },
    },
  );

  await pressButton(/Delete this application/);
  await pressButton('Delete');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ type: 'GO_BACK' })));
});

describe('evidence export', () => {
  function buildExportList(fields) {
    return buildList([
      {
        id: 'export-1',
        from: '2026-01-01',
        to: '2026-01-31',
        createdAt: '2026-03-02T00:00:00Z',
        expiresAt: '2026-03-09T00:00:00Z',
        ...fields,
      },
    ]);
  }

  function renderEvidence(fields) {
    return renderScreen(EvidenceExportScreen, {
      params: {
        employeeId: '5f0c1f7e-3b0a-4c57-9d0e-2f4a6b8c1d3e',
        name: 'Leo Wang',
        startDate: '2026-01-01',
      },
      responses: {
        'GET /evidence-exports': buildExportList(fields),
        'POST /data-exports/export-1/retry': {},
      },
    });
  }

  test('shows the progress, and polls until the zip is ready', async () => {
    const { api } = await renderEvidence({ status: 'running', progressPercent: 43 });
    await screen.findByText('43%');

    api.responses['GET /evidence-exports'] = buildExportList({ status: 'ready' });

    expect(await screen.findByRole('button', { name: /Save or share/ })).toBeOnTheScreen();
  });

  test('retries a failed export', async () => {
    const { api } = await renderEvidence({ status: 'failed' });

    await pressButton(/Try again/);

    await waitFor(() => expect(api.listRequests('POST /data-exports/export-1/retry')).toHaveLength(1));
  });
});

describe('account closure', () => {
  test('shows the refusal and disables closing', async () => {
    const refusal = { code: 'closure_last_admin', message: 'You are the only Admin.' };
    await renderScreen(AccountClosureScreen, {
      responses: { 'GET /account-closure': { refusal, retainedData: [] } },
    });

    await screen.findByText(refusal.message);

    expect(screen.getByRole('button', { name: 'Send a code to close' })).toBeDisabled();
  });

  test('keeps the code sheet open after a wrong code', async () => {
    await renderScreen(AccountClosureScreen, {
      responses: {
        'GET /account-closure': {
          refusal: null,
          retainedData: [{ category: 'pay', keepUntil: '2036-12-31' }],
        },
        'POST /account-closure/code': {},
        'POST /account-closure': buildRefusal(422, {
          code: 'code_incorrect',
          fields: { code: 'Wrong code' },
        }),
      },
    });
    await screen.findByText(/Kept until .*2036/);
    await pressButton('Send a code to close');

    fireEvent.changeText(await screen.findByLabelText('Code'), '123456');
    await pressButton('Close my account permanently');

    expect(await screen.findByText('Wrong code')).toBeOnTheScreen();
  });
});
