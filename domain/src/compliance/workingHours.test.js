import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCalendar, listWorkdays } from '../calendar/calendar.js';
import { listDates } from '../dates.js';
import { buildDayPlans } from '../scheduling/dayPlans.js';
import { findScheduleWarnings, getWarningInputRange } from './scheduleWarnings.js';
import { findWorkingHourFindings } from './workingHours.js';

const MARCH_WORKDAYS = listWorkdays(buildCalendar(), '2026-03-01', '2026-03-31');

function buildDays(dates, workedMin, overtimeMin = 0) {
  return dates.map(date => ({ date, workedMin, overtimeMin }));
}

function listFindings(days, workerType = 'fulltime') {
  return findWorkingHourFindings({ workerType, days }).map(({ kind, period }) => `${kind} ${period}`);
}

function listPlanWarnings({ rule, start, end, dates, changedDates = dates }) {
  const employee = {
    id: 'employee',
    employmentPeriods: [{ hireDate: '2026-01-01', exitDate: null, isArrivalConfirmed: true }],
    ruleAssignments: [{ effectiveFrom: '2026-01-01', ruleId: 'rule' }],
    assignments: dates.map(date => ({ date, templateId: 'planned' })),
  };
  const plansByEmployeeId = buildDayPlans({
    employees: [employee],
    ruleVersions: [{ id: 'rule', system: 'standard', dailyHours: 8, graceMin: 0, periodMonths: 1, ...rule }],
    templateVersions: [
      { id: 'planned', start, end, breakMin: 0 },
      { id: 'office', start: '09:00', end: '18:00', breakMin: 60 },
    ],
    calendar: buildCalendar(),
    ...getWarningInputRange('2026-03-01', '2026-03-31'),
  });
  return findScheduleWarnings({
    plans: plansByEmployeeId.get('employee'),
    workerType: 'fulltime',
    scheduleRule: { maxConsecutiveDays: null, minRestHours: 11 },
    changedDates,
  }).map(({ kind, actualMin, restMin }) => [kind, actualMin ?? restMin]);
}

test('accepts 3 hours of overtime in a day', () => {
  assert.deepEqual(listFindings(buildDays(['2026-03-02'], 660, 180)), []);
});

test('reports one minute more than 3 hours of overtime in a day', () => {
  assert.deepEqual(listFindings(buildDays(['2026-03-02'], 661, 181)), ['overtime_limit_exceeded day']);
});

test('accepts 8 hours on a rest day under the daily limit', () => {
  assert.deepEqual(listFindings(buildDays(['2026-03-07'], 480, 480)), []);
});

test('accepts 36 hours of overtime in a month', () => {
  const days = [...buildDays(MARCH_WORKDAYS.slice(0, 18), 600, 120), ...buildDays(['2026-04-01'], 481, 1)];

  assert.deepEqual(listFindings(days), []);
});

test('reports one minute more than 36 hours of overtime in a month', () => {
  const days = [...buildDays(MARCH_WORKDAYS.slice(0, 18), 600, 120), ...buildDays(['2026-03-31'], 481, 1)];

  assert.deepEqual(listFindings(days), ['overtime_limit_exceeded month']);
});

test('accepts 12 consecutive days that leave each week a rest day', () => {
  assert.deepEqual(listFindings(buildDays(listDates('2026-03-03', '2026-03-14'), 240)), []);
});

test('reports work on all seven days of a week', () => {
  assert.deepEqual(listFindings(buildDays(listDates('2026-03-02', '2026-03-08'), 240)), [
    'weekly_rest_missing week',
  ]);
});

test("accepts 24 hours in a part-timer's week", () => {
  assert.deepEqual(listFindings(buildDays(listDates('2026-03-02', '2026-03-07'), 240), 'parttime'), []);
});

test("reports one minute more than 24 hours in a part-timer's week", () => {
  const days = [...buildDays(listDates('2026-03-02', '2026-03-06'), 240), ...buildDays(['2026-03-08'], 241)];

  assert.deepEqual(listFindings(days, 'parttime'), ['parttime_hours_exceeded week']);
});

test('warns of the monthly overtime in planned 10-hour days', () => {
  assert.deepEqual(listPlanWarnings({ start: '08:00', end: '18:00', dates: MARCH_WORKDAYS }), [
    ['overtime_limit_exceeded', 44 * 60],
  ]);
});

test("warns of planned comprehensive hours over a one-month period's limit", () => {
  const plan = {
    rule: { system: 'comprehensive' },
    start: '08:00',
    end: '19:00',
    dates: MARCH_WORKDAYS.slice(0, 20),
  };

  assert.deepEqual(listPlanWarnings(plan), [['overtime_limit_exceeded', (20 * 11 - 22 * 8) * 60]]);
});

test('warns of short rest before a default shift', () => {
  const plan = {
    rule: { defaultShiftTemplateId: 'office' },
    start: '15:00',
    end: '23:00',
    dates: ['2026-03-02'],
  };

  assert.deepEqual(listPlanWarnings(plan), [['min_rest_hours', 600]]);
});

test('omits a warning to which no changed date contributes', () => {
  assert.deepEqual(
    listPlanWarnings({ start: '08:00', end: '20:00', dates: ['2026-03-02'], changedDates: ['2026-03-03'] }),
    [],
  );
});
