import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { gigTaskFormSchema } from './schemas.js';
import { findUnavailableReason, getTaskStatus } from './statuses.js';
import { applyWithholding } from './withholding.js';

describe('getTaskStatus with a headcount of 3', () => {
  const cases = [
    ['open', 'while it has a vacancy and nobody has started', { assigned: 2, withdrawn: 1 }],
    ['in_progress', 'once it is full', { assigned: 3 }],
    ['in_progress', 'once a worker has clocked in', { in_progress: 1 }],
    ['submitted', 'while any work awaits review', { submitted: 1, accepted: 1 }, true],
    ['rejected', 'when all reviewed work is rejected', { rejected: 1, assigned: 1 }],
    ['in_progress', "after one worker's work is accepted", { accepted: 1 }],
    ['accepted', 'when the work of the whole headcount is accepted', { accepted: 3 }],
    ['accepted', 'when HR accepts it despite a no-show', { accepted: 1, assigned: 1 }, true],
  ];
  for (const [expectedStatus, condition, assignmentCounts, isClosed] of cases) {
    test(`is ${expectedStatus} ${condition}`, () => {
      assert.equal(getTaskStatus({ assignmentCounts, headcount: 3, isClosed }), expectedStatus);
    });
  }
});

test('a task can be taken through its last day', () => {
  const task = { isClosed: false, end: '2026-03-07', workerCount: 0, headcount: 1 };

  assert.equal(findUnavailableReason(task, '2026-03-07'), null);
  assert.equal(findUnavailableReason(task, '2026-03-08'), 'ended');
});

test("gigTaskFormSchema requires a subcontract's partnerId", () => {
  const fields = { title: 'Stocktake', siteLat: 31.2, siteLng: 121.4, fee: '300', headcount: 1 };

  const { error } = gigTaskFormSchema.safeParse({
    ...fields,
    mode: 'subcontract',
    start: '2026-03-07',
    end: '2026-03-07',
  });

  assert.deepEqual(error.issues[0].path, ['partnerId']);
});

describe('applyWithholding', () => {
  function listTaxes(grossAmounts, paidTotals) {
    const fees = grossAmounts.map(gross => ({ taxpayerKey: 'first', gross }));
    const totals = paidTotals ? [{ taxpayerKey: 'first', ...paidTotals }] : [];
    return applyWithholding(fees, totals).map(fee => fee.tax);
  }

  test('leaves 2,560.00 of a fee of 3,000, and 24,800.00 of a fee of 30,000', () => {
    const fees = applyWithholding(
      [
        { taxpayerKey: 'first', gross: '3000.00' },
        { taxpayerKey: 'second', gross: '30000.00' },
      ],
      [],
    );

    assert.deepEqual(
      fees.map(({ tax, net }) => [tax, net]),
      [
        ['440.00', '2560.00'],
        ['5200.00', '24800.00'],
      ],
    );
  });

  test('allows the 800 expense once a month', () => {
    assert.deepEqual(listTaxes(['500.00', '500.00']), ['0.00', '40.00']);
  });

  test('makes up for tax that earlier fees of the month did not withhold', () => {
    assert.deepEqual(listTaxes(['500.00'], { gross: '1000.00', tax: '0.00' }), ['140.00']);
  });

  test('leaves the minimum transfer when the tax due exceeds the fee', () => {
    assert.deepEqual(listTaxes(['100.00'], { gross: '40000.00', tax: '6400.00' }), ['99.90']);
  });

  test('refunds nothing when earlier fees withheld too much', () => {
    assert.deepEqual(listTaxes(['100.00'], { gross: '500.00', tax: '40.00' }), ['0.00']);
  });
});
