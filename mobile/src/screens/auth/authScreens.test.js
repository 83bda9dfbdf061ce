import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildRefusal, DROP_CONNECTION } from '../../testing/apiStub';
import { createFakeDevice } from '../../testing/fakeDevice';
import { renderScreen } from '../../testing/renderScreen';
import { CodeEntryScreen } from './CodeEntryScreen';
import { CompanySetupScreen } from './CompanySetupScreen';
import { CreateCompanyScreen } from './CreateCompanyScreen';
import { JoinCompanyScreen } from './JoinCompanyScreen';
import { SignInScreen } from './SignInScreen';

function submitPhone(phone) {
  fireEvent.changeText(screen.getByLabelText('Mobile number'), phone);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function submitCodeOfInactiveUser() {
  const refusal = buildRefusal(422, { code: 'id_number_suffix_required', message: 'Enter your ID number.' });
  const { api } = await renderScreen(CodeEntryScreen, {
    session: null,
    params: { phone: '13800138000' },
    responses: { 'POST /auth/verify': refusal },
  });
  fireEvent.changeText(screen.getByLabelText('Code'), '123456');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  return api;
}

test("uses the phone's language by default", async () => {
  await renderScreen(SignInScreen, {
    session: null,
    device: createFakeDevice({ languageTag: 'zh-Hans-CN' }),
  });

  expect(screen.getByRole('button', { name: '获取验证码' })).toBeOnTheScreen();
});

test('shows a validation error at the field', async () => {
  await renderScreen(SignInScreen, { session: null });

  submitPhone('123');

  expect(await screen.findByText('Enter a valid mobile number')).toBeOnTheScreen();
});

test('sends one request for a double tap', async () => {
  const { api, onNavigate } = await renderScreen(SignInScreen, {
    session: null,
    responses: { 'POST /auth/code': {} },
  });

  submitPhone('138 0013 8000');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(api.listRequests('POST /auth/code').map(request => request.body)).toEqual([
    { phone: '13800138000' },
  ]);
});

test("shows the server's refusal unchanged", async () => {
  const refusal = buildRefusal(429, { code: 'phone_locked', message: 'Try again in 7 min.' });
  await renderScreen(SignInScreen, { session: null, responses: { 'POST /auth/code': refusal } });

  submitPhone('13800138000');

  expect(await screen.findByText('Try again in 7 min.')).toBeOnTheScreen();
});

test('shows the offline banner when the server is unreachable', async () => {
  await renderScreen(SignInScreen, { session: null, responses: { 'POST /auth/code': DROP_CONNECTION } });

  submitPhone('13800138000');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

test('shows the offline banner when the device loses its network', async () => {
  const { device } = await renderScreen(SignInScreen, { session: null });

  act(() => device.network.setOnline(false));

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('adds the ID number input when the server requires it', async () => {
  await submitCodeOfInactiveUser();

  expect(await screen.findByLabelText('Last 6 characters of your ID number')).toBeOnTheScreen();
});

test('lets the new owner of a recycled number skip the ID check', async () => {
  const api = await submitCodeOfInactiveUser();

  fireEvent.press(await screen.findByRole('button', { name: 'I recently got this number' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Confirm' }));

  await waitFor(() => expect(api.listRequests('POST /auth/verify')).toHaveLength(2));
  expect(api.listRequests('POST /auth/verify')[1].body.isNewPhoneOwner).toBe(true);
});

test('requests confirmation of a tax ID that fails its checksum', async () => {
  await renderScreen(CreateCompanyScreen);

  fireEvent.changeText(screen.getByLabelText('Company name'), 'Green Field');
  fireEvent.changeText(screen.getByLabelText('Tax ID'), '91350100M000100Y44');
  fireEvent.press(screen.getByRole('button', { name: 'Create' }));

  expect(await screen.findByRole('button', { name: 'Continue anyway' })).toBeOnTheScreen();
});

test('fills the invitation code from a scanned link', async () => {
  await renderScreen(JoinCompanyScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Scan the invitation QR code' }));
  fireEvent(await screen.findByTestId('QrScanner'), 'scan', 'lingban://join/ABCD2345');

  expect(await screen.findByDisplayValue('ABCD2345')).toBeOnTheScreen();
});

test("opens the joining page for a scanned group leader's code", async () => {
  const { api, device } = await renderScreen(JoinCompanyScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Scan the invitation QR code' }));
  fireEvent(await screen.findByTestId('QrScanner'), 'scan', `${api.url}/refer/ABCD2345`);

  expect(device.links.openUrl).toHaveBeenCalledWith(`${api.url}/refer/ABCD2345`);
});

test('offers a company whose pool the phone joined after signing in', async () => {
  await renderScreen(CompanySetupScreen, {
    responses: { 'GET /auth/companies': { items: [{ id: 'company-2', name: 'Second Company' }] } },
  });

  expect(await screen.findByRole('button', { name: 'Second Company' })).toBeOnTheScreen();
});

test('offers typed entry when the camera permission is denied', async () => {
  const { device } = await renderScreen(JoinCompanyScreen);
  device.permissions.requestPermission.mockResolvedValue('blocked');

  fireEvent.press(screen.getByRole('button', { name: 'Scan the invitation QR code' }));

  expect(await screen.findByText(/Type the code instead/)).toBeOnTheScreen();
});
