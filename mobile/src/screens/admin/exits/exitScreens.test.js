import { calculateSettlement } from '@lingban/domain/exits/settlement';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildRefusal } from '../../../testing/apiStub';
import { renderScreen } from '../../../testing/renderScreen';
import { ExitScreen } from './ExitScreen';
import { SettlementFormScreen } from './SettlementFormScreen';

const terms = {
  workerType: 'fulltime',
  exitReason: 'unlawful_dismissal',
  hireDate: '2024-03-01',
  exitDate: '2026-03-13',
};
const inputs = {
  averageMonthlyWage: '8700.00',
  lastMonthWage: '8700.00',
  localAverageWage: '12000.00',
  unusedLeaveDays: 2,
  averageWithoutOvertime: '8700.00',
};
const exit = {
  ...terms,
  employeeId: 'employee-1',
  name: 'Jack Wang',
  stage: 'settlement',
  isOnPayroll: true,
  settlementStatus: 'suggested',
  settlement: calculateSettlement(terms, inputs),
  suggestion: calculateSettlement(terms, inputs),
};

function renderExit(response) {
  return renderScreen(ExitScreen, {
    params: { employeeId: 'employee-1' },
    responses: { 'GET /employees/employee-1/exit': response },
  });
}

test('an exit shows how each amount is calculated', async () => {
  await renderExit(exit);

  expect(await screen.findByText('¥8,700.00 × 2.5 × 2')).toBeOnTheScreen();
  expect(screen.getByText('¥8,700.00 ÷ 21.75 × 200% × 2')).toBeOnTheScreen();
});

test('approved amounts cannot be edited', async () => {
  await renderExit({ ...exit, stage: 'certificate', settlementStatus: 'approved' });

  await screen.findByRole('button', { name: 'Issue the certificate' });

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('outdated amounts are reviewed with the new leave days and the agreed severance', async () => {
  const settlement = calculateSettlement(terms, {
    ...inputs,
    unusedLeaveDays: 5,
    agreedSeverance: '30000.00',
  });
  const { onNavigate } = await renderExit({
    ...exit,
    settlement,
    stage: 'final_pay',
    settlementStatus: 'outdated',
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Review the new figures' }));

  expect(onNavigate.mock.calls[0][0].payload).toMatchObject({
    name: 'ExitSettlementForm',
    params: { initialInputs: { unusedLeaveDays: 2, agreedSeverance: '30000.00' } },
  });
});

test('a removed exit says that the person is employed', async () => {
  await renderExit(buildRefusal(404, { code: 'exit_not_found', message: 'No exit.' }));

  expect(await screen.findByText('This person is employed and is not leaving')).toBeOnTheScreen();
});

test('the total follows an edited amount before it is saved', async () => {
  await renderScreen(SettlementFormScreen, { params: { exit, initialInputs: inputs } });

  fireEvent.changeText(await screen.findByLabelText('Agreed severance'), '30000');

  expect(screen.getByRole('button', { name: 'Confirm ¥31,600.00' })).toBeOnTheScreen();
});
