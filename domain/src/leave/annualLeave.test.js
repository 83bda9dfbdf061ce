import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateAnnualLeave, calculateUnusedLeavePay } from './annualLeave.js';

for (const [careerStartDate, expectedDays] of [
  ['2025-07-02', 0],
  ['2025-07-01', 5],
  ['2016-07-02', 5],
  ['2016-07-01', 10],
  ['2006-07-01', 15],
]) {
  test(`a career since ${careerStartDate} earns ${expectedDays} days on 2026-07-01`, () => {
    const leave = calculateAnnualLeave({ date: '2026-07-01', careerStartDate, hireDate: '2025-12-01' });

    assert.equal(leave.entitlementDays, expectedDays);
  });
}

test('5 days a year give 3 days to someone hired on 1 April', () => {
  const leave = calculateAnnualLeave({
    date: '2026-04-01',
    careerStartDate: '2022-01-01',
    hireDate: '2026-04-01',
  });

  assert.equal(leave.entitlementDays, 3);
});

test('15 days a year give 2 days to someone whose last day is 13 March', () => {
  const leave = calculateAnnualLeave({ date: '2026-03-13', hireDate: '2000-01-01', exitDate: '2026-03-13' });

  assert.equal(leave.remainingDays, 2);
});

test('half days reduce the balance', () => {
  assert.equal(
    calculateAnnualLeave({ date: '2026-07-01', hireDate: '2022-01-01', takenDays: 1.5 }).remainingDays,
    3.5,
  );
});

test('leave taken beyond the prorated entitlement is not reclaimed', () => {
  const leave = calculateAnnualLeave({
    date: '2026-03-13',
    hireDate: '2022-01-01',
    exitDate: '2026-03-13',
    takenDays: 5,
  });

  assert.equal(leave.remainingDays, 0);
});

test('2 unused days at an average wage of 43,500 pay 8,000.00', () => {
  assert.equal(calculateUnusedLeavePay(2, '43500'), '8000.00');
});
