import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findMinimumWage } from '../contributions/cityRates.js';
import { findCityPreset } from '../contributions/presets.js';
import { buildAlertSortKey } from './alerts.js';
import { calculateDoubleWages, findContractAlert, findProbationAlert } from './contracts.js';
import {
  calculateMissingContributions,
  findContributionAlert,
  findOutdatedRatesAlert,
} from './contributions.js';
import { calculateWageShortfall, findMinimumWageAlert } from './minimumWage.js';
import { calculateDispatchFine, findDispatchAlert } from './workforce.js';
import { buildWorkingHourAlert } from './workingHours.js';

const SHANGHAI_RATES = [findCityPreset('上海')];
const DISPATCHED = { workerType: 'dispatched', payrollTreatment: 'excluded' };
const PARTTIME = { workerType: 'parttime', payrollTreatment: 'injury_only', payBasis: 'hourly' };

function buildEmployee(fields) {
  return {
    workerType: 'fulltime',
    payrollTreatment: 'full',
    taxCity: '上海',
    hireDate: '2026-03-01',
    payBasis: 'monthly',
    baseSalary: '10000.00',
    payItemTotal: '0',
    hasContract: false,
    ...fields,
  };
}

describe('contract_unsigned', () => {
  test('is absent 16 days before the deadline', () => {
    assert.equal(findContractAlert(buildEmployee(), '2026-03-15'), null);
  });

  test('appears 15 days before the end of the first month', () => {
    const { kind, dueDate } = findContractAlert(buildEmployee(), '2026-03-16');

    assert.deepEqual([kind, dueDate], ['contract_unsigned', '2026-03-31']);
  });

  test('counts the month from the end of an expired contract', () => {
    const employee = buildEmployee({ hasContract: true, contractEnd: '2026-08-31' });

    assert.equal(findContractAlert(employee, '2026-09-01').dueDate, '2026-09-30');
  });

  for (const [description, fields] of [
    ['a part-timer', PARTTIME],
    ["an agency's employee", DISPATCHED],
    ['someone who leaves by the deadline', { exitDate: '2026-03-31' }],
  ]) {
    test(`is absent for ${description}`, () => {
      assert.equal(findContractAlert(buildEmployee(fields), '2026-03-30'), null);
    });
  }

  for (const [description, today, expectedAmount] of [
    ["one month's wage before the deadline", '2026-03-20', '10000.00'],
    ['2 months and 15 of 30 days', '2026-06-16', '25000.00'],
    ['at most 11 months', '2029-01-01', '110000.00'],
  ]) {
    test(`puts at risk ${description}`, () => {
      assert.equal(calculateDoubleWages(findContractAlert(buildEmployee(), today), today), expectedAmount);
    });
  }
});

describe('contract_expiring', () => {
  const employee = buildEmployee({ hasContract: true, contractEnd: '2026-08-31' });

  test('is absent 31 days before the end', () => {
    assert.equal(findContractAlert(employee, '2026-07-31'), null);
  });

  test('appears 30 days before the end', () => {
    assert.equal(findContractAlert(employee, '2026-08-01').kind, 'contract_expiring');
  });

  test('is absent once an exit by that date is recorded', () => {
    assert.equal(findContractAlert({ ...employee, exitDate: '2026-08-31' }, '2026-08-01'), null);
  });
});

describe('probation_ending', () => {
  const employee = buildEmployee({ probationEnd: '2026-04-30' });

  test('is absent 16 days before the end', () => {
    assert.equal(findProbationAlert(employee, '2026-04-14'), null);
  });

  test('appears 15 days before the end', () => {
    assert.equal(findProbationAlert(employee, '2026-04-15').dueDate, '2026-04-30');
  });

  test('lapses after the end', () => {
    assert.equal(findProbationAlert(employee, '2026-05-01'), null);
  });
});

describe('contributions_missing', () => {
  test('is absent 16 days before the registration deadline', () => {
    assert.equal(findContributionAlert(buildEmployee(), [], '2026-03-15'), null);
  });

  test('appears 15 days before the registration deadline in a city without rates', () => {
    assert.equal(findContributionAlert(buildEmployee(), [], '2026-03-16').dueDate, '2026-03-31');
  });

  test('is absent for a part-timer with injury insurance only', () => {
    assert.equal(findContributionAlert(buildEmployee(PARTTIME), SHANGHAI_RATES, '2026-08-01'), null);
  });

  test("puts at risk the employer's other contributions for a full-timer with injury insurance only", () => {
    const alert = findContributionAlert(
      buildEmployee({ payrollTreatment: 'injury_only' }),
      SHANGHAI_RATES,
      '2026-08-01',
    );

    // 16% + 9% + 0.5% + 7% of 10,000.
    assert.equal(calculateMissingContributions(alert, SHANGHAI_RATES, '2026-08-01'), '3250.00');
  });

  test('has no amount in a city without a preset', () => {
    const alert = findContributionAlert(buildEmployee({ taxCity: '拉萨' }), [], '2026-08-01');

    assert.equal(calculateMissingContributions(alert, [], '2026-08-01'), null);
  });

  test('accepts zero insurance in the hire month', () => {
    assert.equal(
      findContributionAlert(buildEmployee({ zeroOverrideMonth: '2026-03' }), SHANGHAI_RATES, '2026-04-01'),
      null,
    );
  });
});

describe('contribution_rates_outdated', () => {
  const companyRates = [
    { city: '上海', effectiveFrom: '2026-01-01' },
    { city: '南京', effectiveFrom: '2026-01-01' },
  ];

  test('is absent on the last day of 12 months', () => {
    assert.equal(findOutdatedRatesAlert('南京', companyRates, '2026-12-31'), null);
  });

  test('appears after 12 months', () => {
    assert.equal(findOutdatedRatesAlert('南京', companyRates, '2027-01-01').dueDate, '2027-01-01');
  });

  test('appears once a newer preset is in force', () => {
    assert.equal(findOutdatedRatesAlert('上海', companyRates, '2026-07-01').dueDate, '2026-07-01');
  });
});

describe('findMinimumWage', () => {
  const companyRates = [{ city: '上海', effectiveFrom: '2026-01-01', monthlyMinimumWage: '2800.00' }];

  test("prefers the company's figure", () => {
    assert.equal(findMinimumWage(companyRates, '上海', '2026-03-01').monthly, '2800.00');
  });

  test('uses the preset of a city without company rates', () => {
    assert.equal(findMinimumWage(companyRates, '北京', '2026-03-01').monthly, '2540.00');
  });

  test('returns null for an unknown city', () => {
    assert.equal(findMinimumWage(companyRates, '拉萨', '2026-03-01'), null);
  });
});

describe('below_minimum_wage', () => {
  function findShortfall(fields) {
    const employee = buildEmployee(fields);
    const rates = findCityPreset(employee.taxCity);
    const minimumWage = findMinimumWage([rates], employee.taxCity, '2026-08-01');
    const alert = findMinimumWageAlert(employee, { minimumWage, schemes: rates.schemes });
    return alert && calculateWageShortfall(alert);
  }

  test('is absent at the monthly minimum', () => {
    assert.equal(findShortfall({ taxCity: '杭州', baseSalary: '2660.00' }), null);
  });

  test('appears one fen below the monthly minimum', () => {
    assert.equal(findShortfall({ taxCity: '杭州', baseSalary: '2659.99' }), '0.01');
  });

  test("subtracts the employee's contributions in Shanghai", () => {
    // 2,740 - (3,000 - 10.5% of 7,546 - 7% of 3,000).
    assert.equal(findShortfall({ baseSalary: '3000.00' }), '742.33');
  });

  test('appears when a deduction takes a high salary below the minimum', () => {
    assert.equal(findShortfall({ taxCity: '杭州', payItemTotal: '-7340.01' }), '0.01');
  });

  test('is absent for a part-timer at the hourly minimum', () => {
    assert.equal(findShortfall({ ...PARTTIME, baseSalary: '25.00' }), null);
  });

  test('appears for a part-timer one fen below the hourly minimum', () => {
    assert.equal(findShortfall({ ...PARTTIME, baseSalary: '24.99' }), '0.01');
  });
});

describe('dispatch_ratio_exceeded', () => {
  function buildGroup(headcount, terms) {
    return { workerType: 'fulltime', payrollTreatment: 'full', ...terms, headcount };
  }

  test('is absent at 1 of 10', () => {
    assert.equal(findDispatchAlert([buildGroup(9), buildGroup(1, DISPATCHED)]), null);
  });

  test('appears at 1 of 9, whatever the number of outsourced staff', () => {
    const outsourced = buildGroup(5, { workerType: 'outsourced', payrollTreatment: 'excluded' });

    assert.equal(findDispatchAlert([buildGroup(8), outsourced, buildGroup(1, DISPATCHED)]).totalCount, 9);
  });

  test('puts at risk 10,000 for each person over the limit', () => {
    const alert = findDispatchAlert([buildGroup(9), buildGroup(3, DISPATCHED)]);

    assert.equal(calculateDispatchFine(alert), '20000.00');
  });
});

test('merges repeats of a working hours finding into the next one that can be changed', () => {
  const findings = ['2026-03-29', '2026-03-08', '2026-03-22'].map(to => ({
    kind: 'weekly_rest_missing',
    period: 'week',
    to,
  }));

  const { dueDate, occurrenceCount } = buildWorkingHourAlert(buildEmployee(), findings, '2026-03-10');

  assert.deepEqual([dueDate, occurrenceCount], ['2026-03-22', 3]);
});

test('sorts overdue alerts first, then by kind', () => {
  const upcoming = { kind: 'contract_unsigned', dueDate: '2026-03-31' };
  const overdue = { kind: 'dispatch_ratio_exceeded' };
  const mostUrgent = { kind: 'final_pay_overdue', dueDate: '2026-03-19' };

  const sortKeys = [mostUrgent, overdue, upcoming].map(alert => buildAlertSortKey(alert, '2026-03-20'));

  assert.deepEqual(sortKeys.toSorted(), sortKeys);
});
