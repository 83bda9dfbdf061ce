import { fireEvent, screen } from '@testing-library/react-native';
import { buildRefusal } from '../../../testing/apiStub';
import { buildSession, renderScreen } from '../../../testing/renderScreen';
import { PayslipScreen } from './PayslipScreen';
import { PayslipsScreen } from './PayslipsScreen';

function renderForUnlinkedUser(Screen) {
  const refusal = buildRefusal(403, { code: 'forbidden', message: 'No permission.' });
  return renderScreen(Screen, {
    params: { payslipId: 'line-1' },
    session: buildSession({ role: 'employee' }),
    responses: { 'GET /payslips': refusal, 'GET /payslips/line-1': refusal },
  });
}

describe('a user whose employee record was unlinked', () => {
  test.each([
    ['a payslip', PayslipScreen],
    ['the list of payslips', PayslipsScreen],
  ])('is told to ask HR on opening %s', async (name, Screen) => {
    await renderForUnlinkedUser(Screen);

    expect(await screen.findByText('To see your payslips, ask HR to link it again.')).toBeOnTheScreen();
  });

  test('can go back from the message', async () => {
    const { onNavigate } = await renderForUnlinkedUser(PayslipScreen);

    fireEvent.press(await screen.findByText('Back'));

    expect(onNavigate.mock.lastCall[0].type).toBe('GO_BACK');
  });
});
