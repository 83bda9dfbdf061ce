import { findCityPreset, listCityPresets } from '@lingban/domain/contributions/presets';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildList, buildRefusal } from '../../../testing/apiStub';
import { buildSession, renderScreen } from '../../../testing/renderScreen';
import { PayslipScreen } from '../../employee/payslips/PayslipScreen';
import { PayslipsScreen } from '../../employee/payslips/PayslipsScreen';
import { ContributionRatesScreen } from '../payrollSettings/ContributionRatesScreen';
import { PayItemFormScreen } from '../payrollSettings/PayItemFormScreen';
import { SchemeRatesFormScreen } from '../payrollSettings/SchemeRatesFormScreen';
import { SimpleRatesFormScreen } from '../payrollSettings/SimpleRatesFormScreen';
import { ExcludedEmployeesScreen } from './ExcludedEmployeesScreen';
import { PayrollRunFormScreen } from './PayrollRunFormScreen';
import { PayrollRunScreen } from './PayrollRunScreen';
import { PayrollRunsScreen } from './PayrollRunsScreen';

const DRAFT = {
  id: 'run-1',
  kind: 'regular',
  status: 'draft',
  revision: 3,
  month: '2026-03',
  taxMonth: '2026-03',
  payDate: '2026-03-31',
  fromDate: '2026-02-01',
  throughDate: '2026-03-31',
  lineCount: 2,
  payeeCount: 2,
  excludedCount: 0,
  omittedItemCount: 0,
  grossTotal: '20000.00',
  siEmployeeTotal: '2100.00',
  hfEmployeeTotal: '1400.00',
  taxTotal: '195.00',
  netTotal: '16305.00',
  transferTotal: '16305.00',
  employerCostTotal: '26540.00',
  previousGrossTotal: '10000.00',
  flagCounts: { joiner: 1 },
  blockers: [],
};

const PAYSLIP = {
  id: 'line-1',
  month: '2026-03',
  payDate: '2026-03-31',
  gross: '1000.00',
  siEmployee: '0.00',
  hfEmployee: '0.00',
  tax: '0.00',
  net: '1000.00',
  transferAmount: '1000.00',
  confirmedAt: null,
  questions: [],
  items: [{ section: 'earnings', label: 'Base pay', amount: '1000.00', explanation: ['¥200.00 × 5 days'] }],
};

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function waitForRequestBody(api, key) {
  await waitFor(() => expect(api.listRequests(key)).toHaveLength(1));
  return api.listRequests(key)[0].body;
}

function renderDraft(fields, responses, user) {
  const run = { ...DRAFT, ...fields };
  return renderScreen(PayrollRunScreen, {
    params: { runId: run.id },
    session: buildSession(user),
    responses: { 'GET /payroll-runs/run-1': run, 'POST /payroll-runs/run-1/recalculate': run, ...responses },
  });
}

describe('runs', () => {
  test('an empty list explains the first run', async () => {
    await renderScreen(PayrollRunsScreen, { responses: { 'GET /payroll-runs': buildList([]) } });

    expect(await screen.findByText('No payroll runs yet')).toBeOnTheScreen();
  });

  test('an off-cycle run asks for its employees', async () => {
    await renderScreen(PayrollRunFormScreen, { params: { kind: 'off_cycle' } });

    await pressButton('Calculate pay');

    expect(await screen.findByText('Choose at least one employee')).toBeOnTheScreen();
  });

  test('the review shows the change in gross and its reasons', async () => {
    await renderDraft();

    expect(await screen.findByText('+¥10,000.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Joined this month/ })).toBeOnTheScreen();
  });

  test("a blocker disables approval, and its action opens the run's dates", async () => {
    const { onNavigate } = await renderDraft({
      blockers: [{ code: 'undecided_days', employeeCount: 1, message: 'Undecided' }],
    });

    await pressButton('Decide these days');

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    expect(onNavigate.mock.calls[0][0].payload).toMatchObject({
      name: 'Approvals',
      params: { tab: 'days', from: '2026-02-01', to: '2026-03-31' },
    });
  });

  test('HR is referred to an Admin for missing contribution rates', async () => {
    const blockers = [{ code: 'missing_contribution_rates', message: 'No rates' }];

    await renderDraft({ blockers, citiesWithoutRates: ['上海'] }, {}, { role: 'hr' });

    await screen.findByText(/^Only an Admin/);
    expect(screen.queryByText('Add the rates')).toBeNull();
  });

  test('a draft whose tax month has ended asks for a new pay date', async () => {
    await renderDraft({ payDate: '2025-12-31', taxMonth: '2025-12' });

    expect(await screen.findByText(/31 Dec 2025, has passed/)).toBeOnTheScreen();
  });

  test('a draft names the month before it that has no run', async () => {
    await renderDraft({ previousRunMonth: '2026-01' });

    expect(await screen.findByText(/Feb 2026 has no monthly run/)).toBeOnTheScreen();
  });

  test("the excluded employees link to the attendance summary of the run's month", async () => {
    const { onNavigate } = await renderScreen(ExcludedEmployeesScreen, {
      params: { runId: 'run-1', month: '2026-03' },
      responses: { 'GET /payroll-runs/run-1/excluded-employees': buildList([]) },
    });

    await pressButton('Monthly summary');

    expect(onNavigate.mock.calls[0][0].payload.params).toEqual({ month: '2026-03' });
  });

  test('approval names the total, and sends the revision that was shown', async () => {
    const { api } = await renderDraft({}, { 'POST /payroll-runs/run-1/approve': DRAFT });

    await pressButton('Approve');
    expect(await screen.findByText(/locks ¥16,305\.00 for 2 people/)).toBeOnTheScreen();
    await pressButton('Approve and lock');

    expect(await waitForRequestBody(api, 'POST /payroll-runs/run-1/approve')).toEqual({ revision: 3 });
  });
});

describe('payslip', () => {
  function renderPayslip(responses) {
    return renderScreen(PayslipScreen, {
      params: { payslipId: PAYSLIP.id },
      responses: { 'GET /payslips/line-1': PAYSLIP, ...responses },
    });
  }

  test('a refused question keeps its text', async () => {
    await renderPayslip({
      'POST /payslips/line-1/questions': buildRefusal(409, {
        code: 'payslip_question_open',
        message: 'Still waiting.',
      }),
    });
    await pressButton('Ask HR a question');
    fireEvent.changeText(screen.getByLabelText('Your question'), 'I worked 6 days');

    await pressButton('Send');

    expect(await screen.findAllByText('Still waiting.')).not.toHaveLength(0);
    expect(screen.getByDisplayValue('I worked 6 days')).toBeOnTheScreen();
  });

  test('a payslip without a payment is not listed as sent', async () => {
    const payslip = { ...PAYSLIP, transferAmount: '0.00', payStatus: 'sent', hasPayment: false };

    await renderScreen(PayslipsScreen, { responses: { 'GET /payslips': buildList([payslip]) } });

    expect(await screen.findByText('Nothing due')).toBeOnTheScreen();
  });

  test('confirming a payslip first names its amount', async () => {
    const { api } = await renderPayslip();

    await pressButton('Confirm this payslip');

    expect(await screen.findByText(/take-home pay of ¥1,000\.00/)).toBeOnTheScreen();
    expect(api.listRequests('POST /payslips/line-1/confirm')).toEqual([]);
  });

  test('a confirmed payslip has no confirm button', async () => {
    await renderPayslip({ 'GET /payslips/line-1': { ...PAYSLIP, confirmedAt: '2026-04-01T02:00:00Z' } });

    expect(await screen.findByText('1 Apr 2026 10:00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm this payslip' })).toBeNull();
  });
});

describe('settings', () => {
  test('the simple form sends typed percentages as rates', async () => {
    const { api } = await renderScreen(SimpleRatesFormScreen, {
      params: { city: '苏州' },
      responses: { 'POST /contribution-rates': {} },
    });
    const values = {
      'Insurance (%)': '10.5',
      'Housing (%)': '7',
      'Lowest base': '4000',
      'Highest base': '24000',
    };
    for (const [label, value] of Object.entries(values)) {
      fireEvent.changeText(screen.getByLabelText(label), value);
    }

    await pressButton('Save');

    expect(await waitForRequestBody(api, 'POST /contribution-rates')).toMatchObject({
      city: '苏州',
      siRate: '0.105',
      hfRate: '0.07',
    });
  });

  test('saving a preset unchanged sends all of its figures', async () => {
    const preset = findCityPreset('北京');
    const { api } = await renderScreen(SchemeRatesFormScreen, {
      params: { rates: preset },
      responses: { 'POST /contribution-rates': {} },
    });

    await pressButton('Save');

    expect(await waitForRequestBody(api, 'POST /contribution-rates')).toMatchObject(preset);
  });

  test("saving a preset opens the city's next one with the company's housing fund rate", async () => {
    const [rates, ...laterPresets] = listCityPresets('深圳');
    const schemes = rates.schemes.map(scheme => ({ ...scheme, employeeRate: '0.12' }));
    const { onNavigate } = await renderScreen(SchemeRatesFormScreen, {
      params: { rates, laterPresets },
      responses: { 'POST /contribution-rates': { schemes } },
    });

    await pressButton('Save');

    await waitFor(() => expect(onNavigate).toHaveBeenCalled());
    const nextSchemes = onNavigate.mock.calls[0][0].payload.params.rates.schemes;
    const findScheme = name => nextSchemes.find(({ scheme }) => scheme === name);
    expect(findScheme('medical')).toMatchObject({ employeeRate: '0.02', baseMin: '7188.00' });
    expect(findScheme('housing_fund').employeeRate).toBe('0.12');
  });

  test('HR can read contribution rates but not add them', async () => {
    await renderScreen(ContributionRatesScreen, {
      session: buildSession({ role: 'hr' }),
      responses: { 'GET /contribution-rates': buildList([]) },
    });

    expect(await screen.findByText('No contribution rates yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a city' })).toBeNull();
  });

  test('a paid one-off item is read-only', async () => {
    const payItem = {
      id: 'item-1',
      employeeName: 'Jack Wang',
      kind: 'bonus',
      name: 'Award',
      amount: '600.00',
      month: '2026-03',
      status: 'paid',
    };

    await renderScreen(PayItemFormScreen, { params: { payItem } });

    expect(screen.getByText('¥600.00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});
