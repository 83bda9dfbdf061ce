import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCalendar } from '../calendar/calendar.js';
import { toInstant } from '../dates.js';
import { buildDayPlans } from './dayPlans.js';
import { attendanceRuleSchema, shiftTemplateSchema } from './ruleSchemas.js';
import { getEffectiveDate } from './versions.js';

const TEMPLATE_VERSIONS = [
  { id: 'day', effectiveFrom: '2026-02-01', start: '09:00', end: '18:00', breakMin: 60 },
  { id: 'night', effectiveFrom: '2026-02-01', start: '22:00', end: '06:00', breakMin: 0 },
  { id: 'day', effectiveFrom: '2026-11-03', start: '08:30', end: '17:30', breakMin: 60 },
];
const RULE_VERSIONS = [
  { id: 'office', effectiveFrom: '2026-02-01', system: 'standard', defaultShiftTemplateId: 'day' },
  { id: 'flexible', effectiveFrom: '2026-02-01', system: 'flexible', dailyHours: 7.5 },
  { id: 'rostered', effectiveFrom: '2026-02-01', system: 'standard', defaultShiftTemplateId: null },
];
const RULE_FIELDS = { name: 'Office', system: 'standard', lat: 31.2304, lng: 121.4737 };

function buildPlan(date, { ruleId = 'office', ...fields } = {}) {
  const employee = {
    id: 'employee',
    employmentPeriods: [{ hireDate: '2026-01-01', exitDate: null, isArrivalConfirmed: true }],
    ruleAssignments: [{ effectiveFrom: '2026-03-01', ruleId }],
    assignments: [],
    ...fields,
  };
  const plansByEmployeeId = buildDayPlans({
    employees: [employee],
    ruleVersions: RULE_VERSIONS,
    templateVersions: TEMPLATE_VERSIONS,
    calendar: buildCalendar(),
    from: date,
    to: date,
  });
  return plansByEmployeeId.get('employee')[0];
}

function listInvalidFields(schema, input) {
  return schema.safeParse(input).error.issues.map(issue => issue.path.join('.'));
}

test('applies the default shift on a make-up Sunday', () => {
  assert.equal(buildPlan('2026-09-20').scheduledMin, 480);
});

test('applies no default shift on a statutory holiday', () => {
  assert.equal(buildPlan('2026-10-01').isWorkExpected, false);
});

test('expects the daily hours of a flexible rule without a shift', () => {
  const { shifts, scheduledMin } = buildPlan('2026-03-02', { ruleId: 'flexible' });

  assert.deepEqual({ shifts, scheduledMin }, { shifts: [], scheduledMin: 450 });
});

test('expects no work from rostered staff on an unassigned workday', () => {
  assert.equal(buildPlan('2026-03-02', { ruleId: 'rostered' }).isWorkExpected, false);
});

test('replaces the default shift with a night shift that ends on the next day', () => {
  const { shifts } = buildPlan('2026-03-02', { assignments: [{ date: '2026-03-02', templateId: 'night' }] });

  assert.deepEqual(
    shifts.map(shift => shift.endAt),
    [toInstant('2026-03-03', '06:00')],
  );
});

test('replaces the default shift with a rest day', () => {
  assert.equal(
    buildPlan('2026-03-02', { assignments: [{ date: '2026-03-02', templateId: null }] }).isWorkExpected,
    false,
  );
});

test('evaluates a day before the first assignment with the earliest rule, unassigned', () => {
  const { rule, isRuleAssigned } = buildPlan('2026-01-05');

  assert.deepEqual([rule.id, isRuleAssigned], ['office', false]);
});

test('has no rule after the assignment has ended', () => {
  const ruleAssignments = [
    { effectiveFrom: '2026-03-01', ruleId: 'office' },
    { effectiveFrom: '2026-03-10', ruleId: null },
  ];

  assert.equal(buildPlan('2026-03-10', { ruleAssignments }).rule, null);
});

test('expects no work between an exit and a rehire', () => {
  const employmentPeriods = [
    { hireDate: '2026-01-01', exitDate: '2026-03-31' },
    { hireDate: '2026-07-01', exitDate: null },
  ];

  assert.equal(buildPlan('2026-04-01', { employmentPeriods }).isWorkExpected, false);
});

test("uses each date's version of a template", () => {
  assert.deepEqual(
    ['2026-11-02', '2026-11-03'].map(date => buildPlan(date).shifts[0].start),
    ['09:00', '08:30'],
  );
});

test('applies edited hours today while both starts are ahead', () => {
  assert.equal(getEffectiveDate(toInstant('2026-03-02', '07:59'), ['09:00', '08:00']), '2026-03-02');
});

test('applies edited hours tomorrow once either start has passed', () => {
  assert.equal(getEffectiveDate(toInstant('2026-03-02', '08:00'), ['09:00', '08:00']), '2026-03-03');
});

test("accepts a rule schema's own output", () => {
  const rule = attendanceRuleSchema.parse({ ...RULE_FIELDS, dailyHours: '7.50' });

  assert.deepEqual(attendanceRuleSchema.parse(rule), { ...rule, dailyHours: 7.5 });
});

for (const [description, fields, expectedField] of [
  ['no site', { lat: null }, 'lat'],
  ['a period that does not divide the year', { system: 'comprehensive', periodMonths: 5 }, 'periodMonths'],
  ['one end of its core hours', { system: 'flexible', coreStart: '10:00' }, 'coreEnd'],
  ['reversed core hours', { system: 'flexible', coreStart: '16:00', coreEnd: '10:00' }, 'coreEnd'],
]) {
  test(`refuses a rule with ${description}`, () => {
    assert.deepEqual(listInvalidFields(attendanceRuleSchema, { ...RULE_FIELDS, ...fields }), [expectedField]);
  });
}

test('refuses a break as long as its shift', () => {
  const template = { name: 'Short', start: '09:00', end: '10:00', breakMin: 60 };

  assert.deepEqual(listInvalidFields(shiftTemplateSchema, template), ['breakMin']);
});
