import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../testing/renderScreen';
import { formatCompactNumber } from './formatFigures';
import { LabourCostScreen } from './LabourCostScreen';
import { ReportsScreen } from './ReportsScreen';
import { TurnoverScreen } from './TurnoverScreen';

const COST = { wages: '10000.00', employerContributions: '3270.00', gigFees: '500.00', total: '13770.00' };
const STAFF = { headcount: 7, joinerCount: 2, leaverCount: 1, turnoverRate: 0.125 };

function buildReport(totals) {
  return { months: [{ month: '2026-03', ...totals }], totals };
}

function renderOverview() {
  const reports = {
    labourCost: buildReport(COST),
    turnover: buildReport(STAFF),
    overtime: buildReport({ workdayOvertimeMin: 0, restDayOvertimeMin: 0, holidayOvertimeMin: 0 }),
    recruiting: buildReport({ appliedCount: 0 }),
  };
  return renderScreen(ReportsScreen, { responses: { 'GET /reports': reports } });
}

test('opens the table of a chart, whose label holds its figures', async () => {
  const { onNavigate } = await renderOverview();
  const [costChart] = await screen.findAllByTestId('report-chart');
  fireEvent(costChart, 'layout', { nativeEvent: { layout: { width: 328 } } });

  fireEvent.press(screen.getByRole('image', { name: 'Mar 2026: ¥13,770.00' }));

  expect(onNavigate.mock.lastCall[0].payload.name).toBe('LabourCostReport');
});

test('explains a report that has no data', async () => {
  await renderOverview();

  expect(await screen.findByText('The funnel appears once a candidate applies')).toBeOnTheScreen();
});

test('labels each figure of a table row for a screen reader', async () => {
  await renderScreen(TurnoverScreen, { responses: { 'GET /reports/turnover': buildReport(STAFF) } });

  expect(
    await screen.findByLabelText('Mar 2026: Staff 7, Joined 2, Left 1, Turnover 12.5%'),
  ).toBeOnTheScreen();
});

test("lists the departments' costs for a chosen month", async () => {
  const responses = {
    'GET /reports/labour-cost': buildReport(COST),
    'GET /reports/labour-cost/breakdown': ({ query }) => ({
      byDepartment: query.month ? [{ departmentId: 'kitchen', departmentName: 'Kitchen', ...COST }] : [],
      totals: COST,
    }),
  };
  await renderScreen(LabourCostScreen, { responses });

  fireEvent.press(await screen.findByRole('tab', { name: 'Department' }));
  fireEvent.press(await screen.findByText('Choose period'));
  fireEvent.press(screen.getByRole('radio', { name: /Mar 2026/ }));

  expect(await screen.findByText('Kitchen')).toBeOnTheScreen();
});

test.each([
  [125_000, 'zh', '12.5万'],
  [125_000, 'en', '125k'],
  [800, 'en', '800'],
])('labels %d on an axis in %s as %s', (value, language, expectedLabel) => {
  expect(formatCompactNumber(value, language)).toBe(expectedLabel);
});
