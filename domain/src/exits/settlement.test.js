import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatServiceLength, getServiceLength } from './serviceLength.js';
import { calculateSettlement } from './settlement.js';

function calculateSeverance(exit, inputs) {
  return calculateSettlement(
    {
      workerType: 'fulltime',
      exitReason: 'mutual_agreement',
      hireDate: '2026-01-01',
      exitDate: '2026-06-30',
      ...exit,
    },
    {
      averageMonthlyWage: '10000',
      lastMonthWage: '10000',
      localAverageWage: '5451',
      unusedLeaveDays: 0,
      averageWithoutOvertime: '10000',
      ...inputs,
    },
  ).severance.amount;
}

test('pays 20,000.00 as N + 1 for 6 months at 10,000', () => {
  assert.equal(calculateSeverance({ exitReason: 'no_fault_dismissal_without_notice' }), '20000.00');
});

test('pays 114,471.00 as N for 84 months at 40,000 when the local average wage is 5,451', () => {
  assert.equal(calculateSeverance({ hireDate: '2019-07-01' }, { averageMonthlyWage: '40000' }), '114471.00');
});

for (const [exitDate, expected] of [
  ['2026-01-01', '5000.00'],
  ['2026-06-29', '5000.00'],
  ['2026-06-30', '10000.00'],
  ['2026-12-31', '10000.00'],
  ['2027-01-01', '15000.00'],
]) {
  test(`pays ${expected} at 10,000 for service from 2026-01-01 to ${exitDate}`, () => {
    assert.equal(calculateSeverance({ exitDate }), expected);
  });
}

for (const [exitReason, expected] of [
  ['resignation', '0.00'],
  ['misconduct_dismissal', '0.00'],
  ['retirement', '0.00'],
  ['contract_end', '10000.00'],
  ['no_fault_dismissal', '10000.00'],
  ['unlawful_dismissal', '20000.00'],
]) {
  test(`pays ${expected} for ${exitReason} when N is 10,000`, () => {
    assert.equal(calculateSeverance({ exitReason }), expected);
  });
}

test('limits the years to 12 only for a wage above the cap', () => {
  const exit = { hireDate: '2011-07-01' };

  assert.equal(calculateSeverance(exit, { averageMonthlyWage: '16353.00' }), '245295.00');
  assert.equal(calculateSeverance(exit, { averageMonthlyWage: '16353.01' }), '196236.00');
});

test('does not cap the pay in lieu of notice', () => {
  const inputs = { averageMonthlyWage: '40000', lastMonthWage: '42000' };

  assert.equal(calculateSeverance({ exitReason: 'no_fault_dismissal_without_notice' }, inputs), '58353.00');
});

test('raises a wage below the minimum wage to it', () => {
  assert.equal(calculateSeverance({ minimumWage: '2740' }, { averageMonthlyWage: '2200' }), '2740.00');
});

test('pays a part-timer no severance', () => {
  assert.equal(
    calculateSeverance({ workerType: 'parttime', exitReason: 'no_fault_dismissal_without_notice' }),
    '0.00',
  );
});

test('pays an agreed amount of zero instead of the calculated one', () => {
  assert.equal(calculateSeverance({}, { agreedSeverance: '0.00' }), '0.00');
});

for (const [hireDate, lastDate, expected] of [
  ['2025-08-31', '2026-02-27', '5 months 28 days'],
  ['2025-08-31', '2026-02-28', '6 months'],
  ['2024-02-29', '2025-03-01', '1 year 1 day'],
]) {
  test(`counts service from ${hireDate} to ${lastDate} as ${expected}`, () => {
    assert.equal(formatServiceLength(getServiceLength(hireDate, lastDate), 'en'), expected);
  });
}
