import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCalendar, listMissingYears, getDayType, listPaidDays, listWorkdays } from './calendar.js';
import { NATIONAL_CALENDAR_YEARS } from './nationalCalendar.js';

for (const year of NATIONAL_CALENDAR_YEARS) {
  test(`counts 248 workdays in ${year}`, () => {
    assert.equal(listWorkdays(buildCalendar(), `${year}-01-01`, `${year}-12-31`).length, 248);
  });
}

test('classifies a make-up Sunday as a workday', () => {
  assert.equal(getDayType(buildCalendar(), '2026-09-20'), 'workday');
});

test('counts only the statutory days of a break as paid days', () => {
  assert.deepEqual(listPaidDays(buildCalendar(), '2026-10-01', '2026-10-07'), [
    '2026-10-01',
    '2026-10-02',
    '2026-10-03',
  ]);
});

test('overrides the national calendar with a company day', () => {
  const calendar = buildCalendar([{ date: '2026-09-20', dayType: 'rest_day' }]);

  assert.equal(getDayType(calendar, '2026-09-20'), 'rest_day');
});

test('asks for the next year from December', () => {
  assert.deepEqual(
    ['2027-11-30', '2027-12-01'].map(today => listMissingYears(today, [])),
    [[], [2028]],
  );
});
