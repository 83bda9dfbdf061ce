import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../dates.js';
import { moveContractTerm } from './contractTerm.js';
import { findProbationViolation } from './probation.js';

for (const [termStart, termEnd, latestEnd] of [
  ['2026-03-01', '2026-05-31', '2026-03-31'],
  ['2026-03-01', '2027-02-27', '2026-03-31'],
  ['2026-03-01', '2027-02-28', '2026-04-30'],
  ['2026-03-01', '2029-02-27', '2026-04-30'],
  ['2026-03-01', '2029-02-28', '2026-08-31'],
  ['2026-03-01', null, '2026-08-31'],
  ['2026-01-31', '2026-12-31', '2026-02-28'],
]) {
  test(`allows probation until ${latestEnd} for a term from ${termStart} to ${termEnd}`, () => {
    const contract = { workerType: 'fulltime', termStart, termEnd };

    assert.equal(findProbationViolation({ ...contract, probationEnd: latestEnd }), null);
    assert.equal(
      findProbationViolation({ ...contract, probationEnd: addDays(latestEnd, 1) }).code,
      'probation_too_long',
    );
  });
}

test('allows no probation in a term one day short of 3 months', () => {
  const contract = {
    workerType: 'fulltime',
    termStart: '2026-03-01',
    termEnd: '2026-05-30',
    probationEnd: '2026-03-02',
  };

  assert.equal(findProbationViolation(contract).code, 'probation_for_short_term');
});

test('allows no probation for a part-timer', () => {
  const contract = {
    workerType: 'parttime',
    termStart: '2026-03-01',
    termEnd: null,
    probationEnd: '2026-03-02',
  };

  assert.equal(findProbationViolation(contract).code, 'probation_for_parttime');
});

test('keeps a 12-month term and a 2-month probation when the start moves to 31 December', () => {
  const contract = { termStart: '2026-12-01', termEnd: '2027-11-30', probationEnd: '2027-01-31' };

  assert.deepEqual(moveContractTerm(contract, '2026-12-31'), {
    termStart: '2026-12-31',
    termEnd: '2027-12-30',
    probationEnd: '2027-02-28',
  });
});
