import { getOrdinaryDayType } from '@lingban/domain/calendar/calendar';
import { listDates } from '@lingban/domain/dates';
import { applyScheduleEdits } from '@lingban/domain/scheduling/scheduleEdits';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildList, buildRefusal } from '../../../testing/apiStub';
import { buildSession, renderScreen } from '../../../testing/renderScreen';
import { MyShiftsScreen } from '../../employee/shifts/MyShiftsScreen';
import { AttendanceRuleFormScreen } from '../rules/AttendanceRuleFormScreen';
import { AttendanceRulesScreen } from '../rules/AttendanceRulesScreen';
import { HolidayCalendarScreen } from '../rules/HolidayCalendarScreen';
import { getColumnWidths, getMinCellWidth } from './gridLayout';
import * as rowCells from './rowCells';
import { ScheduleScreen } from './ScheduleScreen';

const EARLY = {
  id: '11111111-1111-4111-8111-111111111111',
  name: 'Early',
  start: '08:00',
  end: '16:00',
  breakMin: 0,
};
const LATE = {
  id: '22222222-2222-4222-8222-222222222222',
  name: 'Late',
  start: '15:00',
  end: '23:00',
  breakMin: 0,
};

function buildDays(from, to, fields) {
  return listDates(from, to).map(date => ({ date, dayType: getOrdinaryDayType(date), ...fields }));
}

function buildRow(index, assignedDays = {}) {
  return {
    id: `employee-${index}`,
    name: `Person ${index}`,
    employmentPeriods: [{ hireDate: '2026-01-01', exitDate: null }],
    assignedDays,
    defaultDays: {},
    draftDates: [],
    leaves: [],
  };
}

/** The stub applies each edit to `rows`, as the server does. */
async function renderSchedule(rows, responses) {
  const rendered = await renderScreen(ScheduleScreen, {
    responses: {
      'GET /departments': buildList([]),
      'GET /schedule': {
        ...buildList(rows),
        scheduleRule: { id: 'rule-1', maxConsecutiveDays: 6, minRestHours: 11 },
        templateVersions: [EARLY, LATE],
        days: buildDays('2026-03-01', '2026-03-07'),
      },
      'GET /schedule/summary': () => {
        const draftDayCount = rows.flatMap(row => row.draftDates).length;
        return {
          days: buildDays('2026-03-01', '2026-03-07', { employeeCount: draftDayCount }),
          draftDayCount,
        };
      },
      'POST /shift-assignments': ({ body }) => {
        const row = rows.find(({ id }) => id === body.removals[0].employeeId);
        row.assignedDays = applyScheduleEdits(row.assignedDays, body);
        row.draftDates = body.removals.map(removal => removal.date);
        return buildList([]);
      },
      ...responses,
    },
  });
  await screen.findByText('Person 0');
  return rendered;
}

function assignShift(cellLabel, templateName) {
  fireEvent.press(screen.getByLabelText(cellLabel));
  fireEvent.press(screen.getByRole('radio', { name: new RegExp(templateName) }));
}

function dragColumns(startIndex, endIndex) {
  const { width } = screen.getByLabelText(/Person 0, 1 Mar/).props.style;
  const buildEvent = (state, index) => ({ state, x: (index + 0.5) * width, absoluteX: 300 });
  act(() =>
    fireGestureHandler(getByGestureTestId('repeat-employee-0'), [
      buildEvent(State.BEGAN, startIndex),
      buildEvent(State.ACTIVE, startIndex),
      buildEvent(State.ACTIVE, endIndex),
      buildEvent(State.END, endIndex),
    ]),
  );
}

function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

async function waitForRequestBody(api, key) {
  await waitFor(() => expect(api.listRequests(key)).toHaveLength(1));
  return api.listRequests(key)[0].body;
}

afterEach(() => jest.restoreAllMocks());

describe('schedule grid', () => {
  const buildRows = rowCount => Array.from({ length: rowCount }, (_, index) => buildRow(index));

  test('shows the rows before the daily totals have loaded', async () => {
    await renderSchedule([buildRow(0)], { 'GET /schedule/summary': () => new Promise(() => {}) });

    expect(screen.getByLabelText(/Person 0, 1 Mar/)).toBeOnTheScreen();
  });

  test('mounts only the visible rows of 500', async () => {
    await renderSchedule(buildRows(500));

    expect(screen.getAllByText(/^Person \d+$/).length).toBeLessThan(30);
  });

  describe('with 31 columns', () => {
    async function renderMonth(row) {
      const days = buildDays('2026-03-01', '2026-03-31', { employeeCount: 0 });
      await renderSchedule([row], { 'GET /schedule/summary': { days, draftDayCount: 0 } });
      await screen.findByText('31');
    }

    function scrollToColumn(columnIndex) {
      const { width } = screen.getByLabelText(/Person 0, 1 Mar/).props.style;
      fireEvent.scroll(screen.getByTestId('schedule-grid'), {
        nativeEvent: { contentOffset: { x: columnIndex * width } },
      });
    }

    test('does not mount the cells far outside the window', async () => {
      await renderMonth(buildRow(0));

      expect(screen.queryByLabelText(/Person 0, 25 Mar/)).toBeNull();
    });

    test('mounts a cell when its column is scrolled into the window', async () => {
      await renderMonth(buildRow(0));

      scrollToColumn(24);

      expect(screen.getByLabelText(/Person 0, 25 Mar/)).toBeOnTheScreen();
    });

    test("mounts the cell that sets the row's height, even outside the window", async () => {
      await renderMonth(buildRow(0, { '2026-03-25': [EARLY.id, LATE.id] }));

      expect(screen.getByLabelText('Person 0, 25 Mar: Early + Late')).toBeOnTheScreen();
    });
  });

  test('renders only the edited row, through the save and the refetch', async () => {
    await renderSchedule(buildRows(8));
    await screen.findByText('Person 7');
    const rowRenderSpy = jest.spyOn(rowCells, 'listMountedCells');

    assignShift('Person 2, 3 Mar: No shift', 'Early');
    await screen.findByText('Publish 1 change');

    // Only the edited row has a draft.
    const draftFlags = rowRenderSpy.mock.calls.map(([cells]) => cells.some(cell => cell.isDraft));
    expect(new Set(draftFlags)).toEqual(new Set([true]));
  });

  test("refuses a shift too soon after the previous month's last one, without a request", async () => {
    const { api } = await renderSchedule([buildRow(0, { '2026-02-28': [LATE.id] })]);

    assignShift('Person 0, 1 Mar: No shift', 'Early');

    expect(screen.getByText(/only 9 h of rest/)).toBeOnTheScreen();
    expect(api.listRequests('POST /shift-assignments')).toEqual([]);
  });

  test('restores the cell when the save fails and no refetch succeeds', async () => {
    let sendResponse;
    const response = new Promise(resolve => (sendResponse = resolve));
    const { api } = await renderSchedule([buildRow(0)], { 'POST /shift-assignments': () => response });
    api.responses['GET /schedule'] = buildRefusal(429, { code: 'too_many_requests' });
    assignShift('Person 0, 3 Mar: No shift', 'Early');
    await screen.findByLabelText('Person 0, 3 Mar: Early, Draft');

    sendResponse(buildRefusal(422, { code: 'schedule_min_rest_hours', message: 'Too little rest.' }));

    expect(await screen.findByLabelText('Person 0, 3 Mar: No shift')).toBeOnTheScreen();
  });

  test('repeats a shift over a backward drag', async () => {
    const { api } = await renderSchedule([buildRow(0, { '2026-03-04': [EARLY.id] })]);

    dragColumns(3, 1);

    const { assignments } = await waitForRequestBody(api, 'POST /shift-assignments');
    expect(assignments).toEqual(
      ['2026-03-02', '2026-03-03'].map(date => ({ employeeId: 'employee-0', date, templateId: EARLY.id })),
    );
  });

  test('refuses a drag over too many consecutive days', async () => {
    await renderSchedule([buildRow(0, { '2026-03-01': [EARLY.id] })]);

    dragColumns(0, 6);

    expect(screen.getByText(/7 consecutive days of work/)).toBeOnTheScreen();
  });

  test('marks the days of approved leave', async () => {
    const leaves = [{ fromDate: '2026-03-03', toDate: '2026-03-04', portion: 'full' }];

    await renderSchedule([{ ...buildRow(0, { '2026-03-04': [EARLY.id] }), leaves }]);

    expect(screen.getByLabelText('Person 0, 4 Mar: Early, Leave')).toBeOnTheScreen();
    expect(screen.getAllByText('Leave')).toHaveLength(2);
  });

  test('widens the cells for the longest word of a shift name, times the font scale', () => {
    const minCellWidth = getMinCellWidth(['仓库夜班', 'Weekends late']);

    expect(
      getColumnWidths({ width: 360, fontScale: 1.3, columnCount: 7, minCellWidth }).cellWidth,
    ).toBeCloseTo(75.4);
  });

  test('shows the warnings before publishing', async () => {
    const review = {
      dayCount: 1,
      employeeCount: 1,
      warningCount: 1,
      warnings: [{ message: 'No rest day.' }],
    };
    await renderSchedule([{ ...buildRow(0), draftDates: ['2026-03-03'] }], {
      'GET /schedule/draft-review': review,
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Publish 1 change' }));

    expect(await screen.findByText('No rest day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Publish anyway' })).toBeEnabled();
  });
});

describe('attendance rules', () => {
  async function renderRuleForm() {
    const rendered = await renderScreen(AttendanceRuleFormScreen, {
      responses: {
        'GET /shift-templates': buildList([]),
        'GET /consents': buildList([]),
        'POST /consents': {},
        'POST /shift-templates': EARLY,
        'POST /attendance-rules': { id: 'rule-1' },
      },
    });
    fireEvent.changeText(screen.getByLabelText('Rule name'), 'Office');
    return rendered;
  }

  async function requestCurrentLocation() {
    pressButton('Use my current location');
    fireEvent.press(await screen.findByRole('button', { name: 'I agree' }));
  }

  test('offers HR no action to add a rule', async () => {
    await renderScreen(AttendanceRulesScreen, {
      session: buildSession({ role: 'hr' }),
      responses: { 'GET /attendance-rules': buildList([]) },
    });

    expect(await screen.findByText('Ask an Admin to add one.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add rule' })).toBeNull();
  });

  test('creates the default shift without losing the form', async () => {
    const { api } = await renderRuleForm();
    await requestCurrentLocation();
    await screen.findByText('31.23040, 121.47370');

    pressButton('New shift');
    fireEvent.changeText(screen.getByLabelText('Shift name'), 'Early');
    pressButton('Save');
    await waitFor(() => expect(screen.queryByLabelText('Shift name')).not.toBeOnTheScreen());
    pressButton('Save');

    expect(await waitForRequestBody(api, 'POST /attendance-rules')).toMatchObject({
      name: 'Office',
      defaultShiftTemplateId: EARLY.id,
      sites: [{ lat: 31.2304, lng: 121.4737, radiusM: 200 }],
    });
  });

  test('asks for the site at its field', async () => {
    await renderRuleForm();

    pressButton('Save');

    expect(await screen.findByText('Use your current location, or paste coordinates')).toBeOnTheScreen();
  });

  test('shows pasted coordinates as converted for the chosen map', async () => {
    await renderRuleForm();

    pressButton('Paste map coordinates');
    fireEvent.press(screen.getByRole('tab', { name: 'Amap' }));
    fireEvent.changeText(screen.getByLabelText('Coordinates'), '121.478223,31.228458');
    pressButton('Confirm');

    expect(await screen.findByText('31.23040, 121.47370')).toBeOnTheScreen();
  });

  test("offers the phone's settings when location is blocked", async () => {
    const { device } = await renderRuleForm();
    device.permissions.requestPermission.mockResolvedValue('blocked');

    await requestCurrentLocation();
    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(device.permissions.openSettings).toHaveBeenCalled();
  });

  test('reads no position without location consent', async () => {
    const { device } = await renderRuleForm();

    pressButton('Use my current location');
    await fireEventAsync.press(await screen.findByRole('button', { name: 'Cancel' }));

    expect(device.location.getPosition).not.toHaveBeenCalled();
  });

  test('says when there is no position fix', async () => {
    const { device } = await renderRuleForm();
    device.location.getPosition.mockResolvedValue(null);

    await requestCurrentLocation();

    expect(await screen.findByText(/Your position was not found/)).toBeOnTheScreen();
  });
});

describe('holiday calendar', () => {
  function renderCalendar(fields) {
    const calendarYear = {
      year: 2026,
      isComplete: true,
      missingYears: [],
      days: buildDays('2026-01-01', '2026-12-31'),
      ...fields,
    };
    return renderScreen(HolidayCalendarScreen, {
      responses: { 'GET /calendar-years/2026': calendarYear, 'PUT /calendar-days': buildList([]) },
    });
  }

  test('asks for a missing year', async () => {
    await renderCalendar({ missingYears: [2027] });

    expect(await screen.findByRole('button', { name: 'Enter 2027' })).toBeOnTheScreen();
  });

  test("saves a tapped day's new type", async () => {
    const { api } = await renderCalendar();

    fireEvent.press(await screen.findByLabelText('9 Mar: Workday'));
    fireEvent.press(screen.getByRole('tab', { name: 'Day off' }));
    pressButton('Save');

    expect(await waitForRequestBody(api, 'PUT /calendar-days')).toEqual({
      days: [{ date: '2026-03-09', dayType: 'rest_day' }],
    });
  });
});

test("opens My Shifts at a notification's date", async () => {
  const days = buildDays('2026-04-01', '2026-05-06', { shifts: [], scheduledMin: 0 });
  Object.assign(days[19], { shifts: [{ name: 'Night', start: '22:00', end: '06:00' }], scheduledMin: 480 });

  await renderScreen(MyShiftsScreen, {
    params: { date: '2026-04-20' },
    responses: { 'GET /my-shifts': buildList(days) },
  });

  expect(await screen.findByText('22:00–06:00 next day')).toBeOnTheScreen();
});
