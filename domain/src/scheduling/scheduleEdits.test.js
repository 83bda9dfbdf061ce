import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, HOUR_MS, listDates } from '../dates.js';
import { applyScheduleEdits, buildReplacementEdits, findEditViolation } from './scheduleEdits.js';
import { getCheckMarginDays } from './scheduleRules.js';
import { buildShift } from './shifts.js';
import { describeViolation } from './violationMessages.js';

const SCHEDULE_RULE = { maxConsecutiveDays: 6, minRestHours: 11 };
const DAY = '09:00-18:00';
const NIGHT = '22:00-06:00';

// A template's ID is its hours.
function getShift(id, date) {
  const [start, end] = id.split('-');
  return buildShift({ id, start, end, breakMin: 0 }, date);
}

function checkEdits(assignedDays, edits, scheduleRule = SCHEDULE_RULE) {
  const employee = { assignedDays, employmentPeriods: [{ hireDate: '2026-01-01', exitDate: '2026-12-31' }] };
  return findEditViolation({ employee, edits, getShift, scheduleRule });
}

function checkAssignment(assignedDays, date, templateId, scheduleRule) {
  return checkEdits(assignedDays, { assignments: [{ date, templateId }] }, scheduleRule);
}

function buildDayShifts(from, to) {
  return Object.fromEntries(listDates(from, to).map(date => [date, [DAY]]));
}

for (const [templateId, expectedKind] of [
  ['05:00-13:00', 'shifts_overlap'],
  ['16:59-23:00', 'min_rest_hours'],
  ['17:00-23:00', undefined],
]) {
  test(`${expectedKind ? 'refuses' : 'accepts'} ${templateId} after a night shift that ends at 06:00`, () => {
    assert.equal(checkAssignment({ '2026-03-02': [NIGHT] }, '2026-03-03', templateId)?.kind, expectedKind);
  });
}

test('checks the rest before a later assignment in the next month', () => {
  assert.equal(checkAssignment({ '2026-04-01': ['08:00-16:00'] }, '2026-03-31', '15:00-23:00').restMin, 540);
});

test('names the employee, the dates, the rule and the figures', () => {
  const violation = checkAssignment({ '2026-03-02': ['15:00-23:00'] }, '2026-03-03', '08:00-16:00');

  assert.equal(
    describeViolation(violation, '王喆', 'zh'),
    '王喆在3月2日至3月3日的两个班次之间只休息 9 小时，不符合“至少休息 11 小时”的规则',
  );
});

for (const [templateId, expectedKind] of [
  ['17:00-21:00', undefined],
  ['17:00-23:00', undefined],
  ['17:00-23:01', 'split_shift_span'],
  ['13:59-18:00', 'shifts_overlap'],
]) {
  test(`${expectedKind ? 'refuses' : 'accepts'} a split shift of 10:00-14:00 and ${templateId}`, () => {
    assert.equal(
      checkAssignment({ '2026-03-02': ['10:00-14:00'] }, '2026-03-02', templateId)?.kind,
      expectedKind,
    );
  });
}

test('accepts exactly maxConsecutiveDays', () => {
  assert.equal(checkAssignment(buildDayShifts('2026-03-02', '2026-03-06'), '2026-03-07', DAY), undefined);
});

test('refuses a day that joins two runs across a month boundary', () => {
  const assignedDays = {
    ...buildDayShifts('2026-03-28', '2026-03-30'),
    ...buildDayShifts('2026-04-01', '2026-04-03'),
  };

  assert.deepEqual(checkAssignment(assignedDays, '2026-03-31', DAY), {
    kind: 'max_consecutive_days',
    from: '2026-03-28',
    to: '2026-04-03',
    dayCount: 7,
    maxConsecutiveDays: 6,
  });
});

test('ends a run at a rest day', () => {
  const assignedDays = { ...buildDayShifts('2026-03-02', '2026-03-07'), '2026-03-08': [] };

  assert.equal(checkAssignment(assignedDays, '2026-03-09', DAY), undefined);
});

test('accepts a rest day that only partly repairs an older violation', () => {
  assert.equal(checkAssignment(buildDayShifts('2026-03-01', '2026-03-20'), '2026-03-03', null), undefined);
});

test('refuses an overlap when no limit is set', () => {
  const unlimitedRule = { maxConsecutiveDays: null, minRestHours: null };

  assert.equal(
    checkAssignment({ '2026-03-02': [NIGHT] }, '2026-03-03', '05:00-13:00', unlimitedRule).kind,
    'shifts_overlap',
  );
});

test('refuses a shift after the exit date', () => {
  assert.equal(checkAssignment({}, '2027-01-01', DAY).kind, 'not_employed');
});

test('ignores a repeated assignment', () => {
  const assignedDays = { '2026-03-02': [DAY] };

  assert.deepEqual(
    applyScheduleEdits(assignedDays, { assignments: [{ date: '2026-03-02', templateId: DAY }] }),
    assignedDays,
  );
});

// Compares every pair of shifts, independently of findScheduleViolations.
function assertScheduleValid(assignedDays, { maxConsecutiveDays, minRestHours }) {
  const shifts = Object.entries(assignedDays).flatMap(([date, ids]) =>
    ids.map(id => ({ date, ...getShift(id, date) })),
  );
  for (const first of shifts) {
    const followingDates = listDates(first.date, addDays(first.date, maxConsecutiveDays));
    assert.ok(followingDates.some(date => !assignedDays[date]?.length));
    for (const second of shifts.filter(shift => shift !== first && shift.startAt >= first.startAt)) {
      const isSameDate = first.date === second.date;
      assert.ok(second.startAt - first.endAt >= (isSameDate ? 0 : minRestHours * HOUR_MS));
      assert.ok(!isSameDate || second.endAt - first.startAt <= (24 - minRestHours) * HOUR_MS);
    }
  }
}

function selectNearbyDays(assignedDays, dates, scheduleRule) {
  const marginDays = getCheckMarginDays(scheduleRule);
  const [from, to] = [addDays(dates[0], -marginDays), addDays(dates.at(-1), marginDays)];
  return Object.fromEntries(Object.entries(assignedDays).filter(([date]) => date >= from && date <= to));
}

test('no sequence of accepted edits breaks a rule, when each check sees only its margin', () => {
  const timeArbitrary = fc.nat(23).map(hour => `${String(hour).padStart(2, '0')}:00`);
  const stepArbitrary = fc.record({
    dayIndex: fc.nat(14),
    extraDayCount: fc.nat(2),
    templateIds: fc.array(
      fc.tuple(timeArbitrary, timeArbitrary).map(times => times.join('-')),
      { maxLength: 2 },
    ),
    isReplacement: fc.boolean(),
  });
  const ruleArbitrary = fc.record({
    maxConsecutiveDays: fc.integer({ min: 1, max: 6 }),
    minRestHours: fc.nat(30),
  });
  let acceptedCount = 0;

  const property = fc.property(
    ruleArbitrary,
    fc.array(stepArbitrary, { minLength: 20 }),
    (scheduleRule, steps) => {
      let assignedDays = {};
      for (const { dayIndex, extraDayCount, templateIds, isReplacement } of steps) {
        const dates = listDates(
          addDays('2026-03-24', dayIndex),
          addDays('2026-03-24', dayIndex + extraDayCount),
        );
        const { assignments, removals } = buildReplacementEdits(['employee'], dates, templateIds);
        const edits = { assignments, removals: isReplacement ? removals : [] };
        if (!checkEdits(selectNearbyDays(assignedDays, dates, scheduleRule), edits, scheduleRule)) {
          assignedDays = applyScheduleEdits(assignedDays, edits);
          acceptedCount += templateIds.length;
          assertScheduleValid(assignedDays, scheduleRule);
        }
      }
    },
  );
  fc.assert(property, { seed: 20260302, numRuns: 300 });

  assert.ok(acceptedCount > 500, `Only ${acceptedCount} shifts were accepted`);
});
