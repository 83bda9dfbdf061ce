import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { buildCalendar, listWorkdays } from '../calendar/calendar.js';
import { getClockState } from '../clock/pairing.js';
import { addDays, listDates, MINUTE_MS, toInstant } from '../dates.js';
import { calculateLeaveCharge, reviseChargedDates } from '../leave/leaveTime.js';
import { buildDayPlans } from '../scheduling/dayPlans.js';
import { calculateAttendanceDays, getInputRange } from './attendanceDays.js';
import { calculatePeriodBalance, getAccountingPeriod } from './periods.js';

const MONDAY = '2026-03-02';
const TUESDAY = '2026-03-03';
const SATURDAY = '2026-03-07';
const SUNDAY = '2026-03-08';
const TEMPLATES = [
  ['day', '09:00', '18:00', 60],
  ['long', '08:00', '20:00', 60],
  ['night', '22:00', '06:00', 0],
  ['evening', '18:00', '23:00', 0],
  ['lunch', '10:00', '14:00', 0],
  ['dinner', '17:00', '21:00', 0],
  ['midnight', '00:00', '08:00', 0],
].map(([id, start, end, breakMin]) => ({ id, start, end, breakMin }));
const STANDARD = {
  id: 'rule',
  system: 'standard',
  dailyHours: 8,
  graceMin: 5,
  defaultShiftTemplateId: 'day',
};
const ROSTERED = { ...STANDARD, defaultShiftTemplateId: null };
const FLEXIBLE = { ...ROSTERED, system: 'flexible', coreStart: '10:00', coreEnd: '16:00', breakMin: 60 };
const COMPREHENSIVE = { ...ROSTERED, system: 'comprehensive', periodMonths: 1 };

function buildPlans({ from = MONDAY, to = from, rule = STANDARD, shifts = [], assignedFrom = '2026-01-01' }) {
  const employee = {
    id: 'employee',
    employmentPeriods: [{ hireDate: '2026-01-01', exitDate: null, isArrivalConfirmed: true }],
    ruleAssignments: [{ effectiveFrom: assignedFrom, ruleId: rule.id }],
    assignments: shifts.map(([date, templateId]) => ({ date, templateId })),
  };
  const inputs = { employees: [employee], ruleVersions: [rule], templateVersions: TEMPLATES };
  return buildDayPlans({ ...inputs, calendar: buildCalendar(), ...getInputRange(from, to) }).get('employee');
}

/** `text` is like "in 09:00, out 18:00". */
function buildEvents(text, date = MONDAY) {
  return text.split(', ').map(entry => {
    const [kind, time] = entry.split(' ');
    return { id: `${date} ${entry}`, kind, at: toInstant(date, time) };
  });
}

function buildCorrections(text) {
  return buildEvents(text).map(event => ({ ...event, isCorrection: true }));
}

function buildLeave(portion, payPercent, fields) {
  return { fromDate: MONDAY, toDate: MONDAY, chargedDates: [MONDAY], portion, payPercent, ...fields };
}

function buildOvertime(start, end, { date = MONDAY, status = 'approved' } = {}) {
  return { status, fromDate: date, startAt: toInstant(date, start), endAt: toInstant(date, end) };
}

function calculateDays({ from = MONDAY, to = from, workerType = 'fulltime', ...options }) {
  return calculateAttendanceDays({
    events: [],
    leaves: [],
    overtimeRequests: [],
    storedDays: [],
    now: toInstant('2026-12-31'),
    ...options,
    from,
    to,
    plans: buildPlans({ ...options, from, to }),
    terms: [{ fromMonth: '2026-01', workerType }],
  });
}

/** Asserts the fields of `expected` on the first calculated day. */
function assertDay(options, expected) {
  const [day] = calculateDays(options);
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map(field => [field, day[field]])), expected);
}

describe('a shift from 09:00 to 18:00 with breakMin 60 and graceMin 5', () => {
  const cases = [
    ['in 09:00, out 18:00', { status: 'normal', workedMin: 480, regularMin: 480 }],
    ['in 09:00, out 12:00, in 13:00, out 18:00', { status: 'normal', workedMin: 480 }],
    ['in 09:00, out 12:00, in 12:20, out 18:00', { workedMin: 480 }],
    ['in 08:58:00, out 08:58:02, out 18:00', { status: 'normal', regularMin: 480 }],
    ['in 08:58:00, in 08:58:02, out 18:00', { status: 'normal' }],
    ['in 09:00, in 11:00, out 18:00', { status: 'normal', workedMin: 480 }],
    ['in 09:05:59, out 18:00', { status: 'normal', lateMin: 0 }],
    ['in 09:07, out 18:00', { status: 'late', lateMin: 7, regularMin: 473, unpaidMin: 0 }],
    ['in 09:00, out 17:30', { status: 'early', earlyMin: 30 }],
    ['in 09:10, out 17:30', { status: 'late', lateMin: 10, earlyMin: 30 }],
    ['in 09:00, out 13:30', { workedMin: 240 }],
    ['in 09:00, out 12:00', { workedMin: 180 }],
    ['in 08:00, out 18:00', { regularMin: 480, workdayOvertimeMin: 0, detectedOvertimeMin: 0 }],
    ['in 09:00, out 18:29', { detectedOvertimeMin: 0 }],
    ['in 09:00, out 18:30', { detectedOvertimeMin: 30, workdayOvertimeMin: 0 }],
    ['in 09:20', { status: 'missing', workedMin: 0 }],
    ['out 18:00', { status: 'missing' }],
    ['in 09:00, out 12:00, out 18:00', { status: 'missing' }],
    ['in 09:00, out 18:00, out 18:05', { status: 'normal' }],
    ['out 08:55:00, in 08:55:10, out 18:00', { status: 'normal' }],
  ];
  for (const [text, expected] of cases) {
    test(`${text} gives ${JSON.stringify(expected)}`, () =>
      assertDay({ events: buildEvents(text) }, expected));
  }

  test('a corrected clock-in pairs with an unmatched clock-out', () => {
    assertDay(
      { events: [...buildEvents('out 18:00'), ...buildCorrections('in 09:20')] },
      { status: 'late', lateMin: 20 },
    );
  });

  test('a corrected clock-out replaces an earlier one', () => {
    const events = [...buildEvents('in 09:00, out 10:00'), ...buildCorrections('out 18:00')];

    assertDay({ events }, { status: 'normal', workedMin: 480 });
  });

  test('a corrected clock-out supersedes a clock-in that was tapped when leaving', () => {
    const events = [...buildEvents('in 18:02'), ...buildCorrections('in 09:00, out 18:00')];

    assertDay({ events }, { status: 'normal', regularMin: 480 });
  });

  test('a corrected clock-out at lunch leaves the afternoon missing', () => {
    const events = [...buildEvents('in 09:00, in 13:00'), ...buildCorrections('out 12:00')];

    assertDay({ events }, { status: 'missing' });
  });

  test('a clock-out over 8 hours after the shift is unmatched', () => {
    assertDay(
      { events: [...buildEvents('in 09:00'), ...buildEvents('out 02:01', TUESDAY)] },
      { status: 'missing' },
    );
  });

  test('a make-up workday without events is absent', () =>
    assertDay({ from: '2026-09-20' }, { status: 'absent' }));

  test('a statutory holiday without events has no status', () =>
    assertDay({ from: '2026-10-01' }, { status: null }));

  test('a day before the rule assignment is not absent', () =>
    assertDay({ assignedFrom: TUESDAY }, { status: null }));

  test('the earliest rule evaluates events before its assignment', () => {
    assertDay({ assignedFrom: TUESDAY, events: buildEvents('in 09:07, out 18:00') }, { status: 'late' });
  });
});

describe('night and split shifts', () => {
  const nightShift = {
    rule: ROSTERED,
    shifts: [
      [MONDAY, 'night'],
      [TUESDAY, 'evening'],
    ],
  };
  const splitShift = {
    rule: ROSTERED,
    shifts: [
      [MONDAY, 'lunch'],
      [MONDAY, 'dinner'],
    ],
  };

  test('a night shift counts on its start date only', () => {
    const events = [...buildEvents('in 22:00'), ...buildEvents('out 06:00', TUESDAY)];

    const days = calculateDays({ ...nightShift, to: TUESDAY, events, now: toInstant(TUESDAY, '07:00') });

    assert.deepEqual(
      days.map(day => [day.status, day.workedMin]),
      [
        ['normal', 480],
        [null, 0],
      ],
    );
  });

  test('a running night shift is not missing', () => {
    assertDay(
      { ...nightShift, events: buildEvents('in 22:00'), now: toInstant(TUESDAY, '02:00') },
      { status: 'normal' },
    );
  });

  test('a running night shift is not absent', () => {
    assertDay(
      { ...nightShift, now: toInstant(TUESDAY, '02:00') },
      { status: null, openUntil: toInstant(TUESDAY, '06:00') },
    );
  });

  test('a clock-in before midnight belongs to the shift that starts at midnight', () => {
    const events = [...buildEvents('in 23:50'), ...buildEvents('out 08:00', TUESDAY)];

    assertDay(
      { rule: ROSTERED, shifts: [[TUESDAY, 'midnight']], from: TUESDAY, events },
      { status: 'normal', regularMin: 480 },
    );
  });

  test('the second part of a split shift can be late', () => {
    const events = buildEvents('in 10:00, out 14:00, in 17:10, out 21:00');

    assertDay({ ...splitShift, events }, { status: 'late', lateMin: 10, workedMin: 470 });
  });

  test('the gap of a split shift is not an early departure', () => {
    const events = buildEvents('in 10:00, out 14:00');

    assertDay({ ...splitShift, events, now: toInstant(MONDAY, '15:00') }, { status: 'normal' });
  });

  test('arriving early for the second part is not detected as overtime', () => {
    assertDay(
      { ...splitShift, events: buildEvents('in 10:00, out 14:00, in 16:00, out 21:00') },
      { detectedOvertimeMin: 0 },
    );
  });
});

describe('flexible hours with a core from 10:00 to 16:00 and breakMin 60', () => {
  const cases = [
    ['in 07:30, out 16:30', { status: 'normal', regularMin: 480 }],
    ['in 10:20, out 19:20', { status: 'late', lateMin: 20 }],
    ['in 06:00, out 15:00', { status: 'early', earlyMin: 60 }],
    ['in 10:00, out 17:00', { status: 'early', earlyMin: 120 }],
    ['in 08:00, out 12:00, in 13:00, out 17:00', { status: 'normal' }],
    ['in 08:00, out 11:00, in 14:00, out 19:00', { status: 'early', earlyMin: 120 }],
    ['in 08:00, out 19:00', { regularMin: 480, detectedOvertimeMin: 120 }],
  ];
  for (const [text, expected] of cases) {
    test(`${text} gives ${JSON.stringify(expected)}`, () =>
      assertDay({ rule: FLEXIBLE, events: buildEvents(text) }, expected));
  }
});

describe('overtime', () => {
  const lateEvening = buildEvents('in 09:00, out 20:00');
  const sixDayWeek = {
    rule: ROSTERED,
    shifts: listDates(MONDAY, SATURDAY).map(date => [date, 'day']),
    events: listDates(MONDAY, SATURDAY).flatMap(date => buildEvents('in 09:00, out 18:00', date)),
  };

  test('approved detected time is paid at 150%', () => {
    const overtimeRequests = [{ status: 'approved', fromDate: MONDAY, overtimeMin: 120 }];

    assertDay({ events: lateEvening, overtimeRequests }, { workdayOvertimeMin: 120, detectedOvertimeMin: 0 });
  });

  test('rejected time is neither paid nor detected again', () => {
    const overtimeRequests = [{ status: 'rejected', fromDate: MONDAY, overtimeMin: 120 }];

    assertDay({ events: lateEvening, overtimeRequests }, { workdayOvertimeMin: 0, detectedOvertimeMin: 0 });
  });

  test('a request pays only clocked time', () => {
    assertDay(
      { events: lateEvening, overtimeRequests: [buildOvertime('18:00', '22:00')] },
      { workdayOvertimeMin: 120 },
    );
  });

  test('overlapping requests pay each minute once, and the rest is detected', () => {
    const overtimeRequests = [buildOvertime('18:00', '19:00'), buildOvertime('18:30', '19:00')];

    assertDay({ events: lateEvening, overtimeRequests }, { workdayOvertimeMin: 60, detectedOvertimeMin: 60 });
  });

  test('a requested early start is paid', () => {
    const overtimeRequests = [buildOvertime('08:00', '09:00')];

    assertDay({ events: buildEvents('in 08:00, out 18:00'), overtimeRequests }, { workdayOvertimeMin: 60 });
  });

  test('a published shift over 8 hours needs no request', () => {
    const events = buildEvents('in 08:00, out 20:00');

    assertDay({ shifts: [[MONDAY, 'long']], events }, { regularMin: 480, workdayOvertimeMin: 180 });
  });

  test('approved work from 1 to 7 October is 3 days at 300% and 4 days at 200%', () => {
    const dates = listDates('2026-10-01', '2026-10-07');

    const days = calculateDays({
      from: dates[0],
      to: dates.at(-1),
      events: dates.flatMap(date => buildEvents('in 09:00, out 17:00', date)),
      overtimeRequests: dates.map(date => buildOvertime('09:00', '17:00', { date })),
    });

    assert.deepEqual(
      days.map(day => day.holidayOvertimeMin),
      [480, 480, 480, 0, 0, 0, 0],
    );
    assert.deepEqual(
      days.map(day => day.restDayOvertimeMin),
      [0, 0, 0, 480, 480, 480, 480],
    );
  });

  test('a night shift into a statutory holiday is split at midnight', () => {
    const from = '2026-09-30';
    const events = [...buildEvents('in 22:00', from), ...buildEvents('out 06:00', '2026-10-01')];

    assertDay(
      { rule: ROSTERED, shifts: [[from, 'night']], from, events },
      { regularMin: 120, holidayOvertimeMin: 360 },
    );
  });

  test('the sixth day of a rostered week is paid at 200%', () => {
    const days = calculateDays({ ...sixDayWeek, to: SATURDAY });

    assert.deepEqual(
      days.map(day => day.restDayOvertimeMin),
      [0, 0, 0, 0, 0, 480],
    );
  });

  test('a rostered Saturday within the weekly limit is regular time', () => {
    const events = buildEvents('in 09:00, out 18:00', SATURDAY);

    assertDay({ rule: ROSTERED, shifts: [[SATURDAY, 'day']], from: SATURDAY, events }, { regularMin: 480 });
  });

  test('a part-timer has no weekly overtime', () => {
    assert.equal(
      calculateDays({ ...sixDayWeek, to: SATURDAY, workerType: 'parttime' }).at(-1).regularMin,
      480,
    );
  });

  test('18 comprehensive days of 10 hours in March give 240 overtime minutes', () => {
    const period = getAccountingPeriod(MONDAY, 1);
    const events = listDates(MONDAY, addDays(MONDAY, 17)).flatMap(date =>
      buildEvents('in 08:00, out 18:00', date),
    );
    const days = calculateDays({ rule: COMPREHENSIVE, ...period, events });

    const balance = calculatePeriodBalance({
      creditedMin: days.reduce((total, day) => total + day.regularMin, 0),
      workdayCount: listWorkdays(buildCalendar(), period.from, period.to).length,
      dailyMin: 480,
    });

    assert.equal(balance.overtimeMin, 240);
  });

  test('accounting periods align to January', () => {
    assert.deepEqual(getAccountingPeriod('2026-05-20', 3), { from: '2026-04-01', to: '2026-06-30' });
  });
});

describe('leave', () => {
  const halves = [buildLeave('first_half', 100), buildLeave('second_half', 0)];
  for (const leaves of [halves, halves.toReversed()]) {
    test(`a paid and an unpaid half, ${leaves[0].portion} first, leave half a day unpaid`, () => {
      assertDay({ leaves }, { status: 'leave', paidLeaveMin: 240, unpaidMin: 240 });
    });
  }

  test('lateness after morning leave counts from 14:00', () => {
    const leaves = [buildLeave('first_half', 100)];

    assertDay({ leaves, events: buildEvents('in 14:10, out 18:00') }, { status: 'late', lateMin: 10 });
  });

  test('the worked half of a long shift has no break', () => {
    const options = { shifts: [[MONDAY, 'long']], leaves: [buildLeave('second_half', 100)] };

    assertDay(
      { ...options, events: buildEvents('in 08:00, out 13:30') },
      { status: 'normal', regularMin: 330 },
    );
  });

  test('the other half is absent without events', () => {
    assertDay({ leaves: [buildLeave('first_half', 100)] }, { status: 'absent' });
  });

  test('sick leave is kept out of the other pay fields', () => {
    const leaves = [buildLeave('full', 60, { isSick: true })];

    assertDay({ leaves }, { sickLeaveMin: 480, paidSickLeaveMin: 288, paidLeaveMin: 0, unpaidMin: 0 });
  });

  test('unpaid leave on an unpublished rostered day is one day of the daily hours', () => {
    assertDay(
      { rule: ROSTERED, leaves: [buildLeave('full', 0)] },
      { scheduledMin: 480, unpaidMin: 480, isRostered: false },
    );
  });

  test('approved work during unpaid leave is not docked', () => {
    const work = {
      events: buildEvents('in 15:00, out 18:00'),
      overtimeRequests: [buildOvertime('15:00', '18:00')],
    };

    assertDay(
      { ...work, leaves: [buildLeave('full', 0)] },
      { regularMin: 180, leaveMin: 300, unpaidMin: 300 },
    );
  });

  test('the worked half of a day does not replace the unpaid half', () => {
    assertDay(
      { events: buildEvents('in 13:00, out 18:00'), leaves: [buildLeave('first_half', 0)] },
      { regularMin: 240, unpaidMin: 240 },
    );
  });

  const chargeCases = [
    ['skips the weekend under a default shift', {}, '2026-03-06', ['2026-03-06']],
    ['uses the published shifts', { rule: ROSTERED, shifts: [[SUNDAY, 'day']] }, MONDAY, [SUNDAY]],
    ['uses five days of an unpublished week', { rule: ROSTERED }, MONDAY, listDates(MONDAY, '2026-03-06')],
    ['can use an unpublished weekend', { rule: ROSTERED }, SATURDAY, [SATURDAY, SUNDAY]],
  ];
  for (const [title, options, fromDate, expectedDates] of chargeCases) {
    test(`leave until Sunday ${title}`, () => {
      const { chargedDates } = calculateLeaveCharge(buildPlans(options), { fromDate, toDate: SUNDAY });

      assert.deepEqual(chargedDates, expectedDates);
    });
  }

  // Days of March. The leave runs from Friday the 6th to Sunday the 8th.
  const revisionCases = [
    ['only the shifts published inside it', { before: [], after: [3, 4, 5, 7, 8], charged: [7, 8] }],
    ['one day once four other days are published', { before: [], after: [2, 3, 4, 5], charged: [6] }],
    ['a shift that was removed', { before: [2, 3, 4, 5, 6, 7], after: [2, 3, 4, 5], charged: [6, 7] }],
    ['a moved shift once', { before: [6], after: [7], charged: [7] }],
  ];
  for (const [title, { before, after, charged }] of revisionCases) {
    test(`a rostered leave is revised to charge ${title}`, () => {
      const toDate = day => `2026-03-0${day}`;
      const buildRoster = days =>
        buildPlans({ rule: ROSTERED, shifts: days.map(day => [toDate(day), 'day']) });
      const range = { fromDate: toDate(6), toDate: SUNDAY };
      const leave = { ...range, ...calculateLeaveCharge(buildRoster(before), range) };

      assert.deepEqual(reviseChargedDates(buildRoster(after), leave), charged.map(toDate));
    });
  }
});

describe('decisions', () => {
  const buildDecision = (status, decision, date = MONDAY) => [{ date, status, decision }];

  test('an undecided absence is neither paid nor docked', () =>
    assertDay({}, { regularMin: 0, unpaidMin: 0 }));

  test('a docked absence is unpaid', () => {
    assertDay({ storedDays: buildDecision('absent', 'dock') }, { regularMin: 0, unpaidMin: 480 });
  });

  test('a paid missing day counts as its whole shift', () => {
    const options = { shifts: [[MONDAY, 'long']], events: buildEvents('in 08:00') };

    assertDay(
      { ...options, storedDays: buildDecision('missing', 'pay') },
      { regularMin: 480, workdayOvertimeMin: 180 },
    );
  });

  test('a paid absence earns no overtime', () => {
    const storedDays = buildDecision('absent', 'pay');

    assertDay({ shifts: [[MONDAY, 'long']], storedDays }, { regularMin: 480, workdayOvertimeMin: 0 });
  });

  test('absence from an extra shift on a rest day does not reduce the salary', () => {
    const storedDays = buildDecision('absent', 'dock', SATURDAY);

    assertDay(
      { from: SATURDAY, shifts: [[SATURDAY, 'day']], storedDays },
      { status: 'absent', unpaidMin: 0 },
    );
  });

  test('a decision ends when late events change the status', () => {
    const events = buildEvents('in 09:00, out 18:00');

    assertDay({ events, storedDays: buildDecision('absent', 'dock') }, { decision: null, unpaidMin: 0 });
  });
});

describe('the next clock action', () => {
  test('is a clock-in on the morning after a missing clock-out', () => {
    const state = getClockState({
      events: buildEvents('in 09:00'),
      plans: buildPlans({}),
      now: toInstant(TUESDAY, '08:55'),
    });

    assert.deepEqual([state.nextKind, state.workDate], ['in', TUESDAY]);
  });

  test('is a clock-out at the end of a night shift', () => {
    const plans = buildPlans({ rule: ROSTERED, shifts: [[MONDAY, 'night']] });

    const state = getClockState({ events: buildEvents('in 22:00'), plans, now: toInstant(TUESDAY, '06:05') });

    assert.deepEqual([state.nextKind, state.workDate], ['out', MONDAY]);
  });
});

describe('any events', () => {
  const eventArbitrary = fc.record({
    id: fc.uuid(),
    kind: fc.constantFrom('in', 'out'),
    isCorrection: fc.boolean(),
    // Few distinct instants, so that equal times and repeated taps are common.
    at: fc
      .tuple(fc.nat(60), fc.constantFrom(0, 0.5, 1, 7))
      .map(([hours, minutes]) => new Date(toInstant(MONDAY).getTime() + (hours * 60 + minutes) * MINUTE_MS)),
  });
  const optionsArbitrary = fc.record({
    to: fc.constant(addDays(MONDAY, 2)),
    rule: fc.constantFrom(STANDARD, ROSTERED, FLEXIBLE, COMPREHENSIVE),
    shifts: fc.subarray([
      [MONDAY, 'night'],
      [TUESDAY, 'lunch'],
      [TUESDAY, 'dinner'],
    ]),
    leaves: fc.subarray([buildLeave('first_half', 100)]),
    overtimeRequests: fc.subarray([buildOvertime('06:00', '23:00')]),
    events: fc.array(eventArbitrary, { maxLength: 16, size: 'max' }),
  });
  const settings = { seed: 20260302, numRuns: 500 };

  test('give the same days in any order and with any repetition', () => {
    const property = fc.property(optionsArbitrary, fc.gen(), (options, generateValue) => {
      const repeated = [...options.events, ...generateValue(fc.subarray, options.events)];
      const events = generateValue(fc.shuffledSubarray, repeated, { minLength: repeated.length });

      assert.deepEqual(calculateDays({ ...options, events }), calculateDays(options));
    });
    fc.assert(property, settings);
  });

  test('never give negative minutes, or more paid than worked minutes', () => {
    const property = fc.property(optionsArbitrary, options =>
      calculateDays(options).every(day => {
        const parts = [
          day.regularMin,
          day.workdayOvertimeMin,
          day.restDayOvertimeMin,
          day.detectedOvertimeMin,
        ];
        return (
          Math.min(...parts, day.lateMin, day.earlyMin) >= 0 &&
          parts.reduce((total, part) => total + part) <= day.workedMin
        );
      }),
    );
    fc.assert(property, settings);
  });
});
