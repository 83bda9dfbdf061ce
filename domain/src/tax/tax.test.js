import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMonths } from '../dates.js';
import { sumAmounts } from '../money.js';
import { calculateLabourRemunerationTax } from './labourRemuneration.js';
import { calculateAnnualBonusTax, calculateSeveranceTax, canTaxBonusSeparately } from './separateTaxes.js';
import { calculateWageTax } from './wageTax.js';

const NO_HISTORY = { income: '0.00', tax: '0.00' };
const NINE_MONTHS = { monthCount: 9, gross: '180000', contributions: '31500', tax: '7830' };

function calculateTaxes(fromMonth, toMonth, { income = 20_000, contributions = 3500, ...fields } = {}) {
  const taxMonths = listMonths(fromMonth, toMonth);
  const taxes = [];
  for (const [index, taxMonth] of taxMonths.entries()) {
    const previousTax = taxes.at(-1);
    const history = {
      taxMonths: taxMonths.slice(0, index),
      income: income * index,
      contributions: contributions * index,
      tax: sumAmounts(taxes.map(tax => tax.amount)),
      previousMonth: previousTax && { income, tax: previousTax.amount, taxable: previousTax.taxable },
    };
    taxes.push(calculateWageTax({ taxMonth, income, contributions, history, ...fields }));
  }
  return taxes;
}

function listTaxAmounts(fromMonth, toMonth, fields) {
  return calculateTaxes(fromMonth, toMonth, fields).map(tax => tax.amount);
}

function buildDeductions(fields) {
  return [{ category: 'child_education', monthlyAmount: '2000', fromMonth: '2026-01', ...fields }];
}

test('matches the published cumulative withholding example', () => {
  const amounts = listTaxAmounts('2026-01', '2026-03', {
    income: 30_000,
    contributions: 4500,
    deductions: buildDeductions(),
  });

  assert.deepEqual(amounts, ['555.00', '625.00', '1850.00']);
});

test('attributes the rise from 345.00 to 1,045.00 in April to the bracket', () => {
  const { amount, increase } = calculateTaxes('2026-01', '2026-04').at(-1);

  assert.equal(amount, '1045.00');
  assert.deepEqual(increase, { cause: 'bracket', previousTax: '345.00', previousRate: '0.03' });
});

test('deducts one month for someone first paid in July', () => {
  assert.deepEqual(listTaxAmounts('2026-07', '2026-07', { income: 10_000, contributions: 1750 }), ['97.50']);
});

test('deducts every calendar month for a first job of the year', () => {
  assert.equal(
    calculateTaxes('2026-07', '2026-07', { basicDeductionMethod: 'first_job' })[0].basicDeduction,
    '35000.00',
  );
});

test('withholds nothing under the up-front deduction until 60,000 is used', () => {
  assert.deepEqual(listTaxAmounts('2026-01', '2026-04', { basicDeductionMethod: 'upfront' }), [
    '0.00',
    '0.00',
    '0.00',
    '180.00',
  ]);
});

test('continues from an opening balance of 9 months', () => {
  assert.deepEqual(listTaxAmounts('2026-10', '2026-10', { openingBalance: NINE_MONTHS }), ['1150.00']);
});

test('applies a declared deduction to the months of an opening balance without a total', () => {
  const [tax] = calculateTaxes('2026-10', '2026-10', {
    openingBalance: NINE_MONTHS,
    deductions: buildDeductions({ fromMonth: '2026-08' }),
  });

  assert.equal(tax.specialDeductions, '6000.00');
});

test('refunds nothing when more than the cumulative tax is already withheld', () => {
  assert.deepEqual(
    listTaxAmounts('2026-10', '2026-10', { openingBalance: { ...NINE_MONTHS, tax: '9500' } }),
    ['0.00'],
  );
});

for (const [income, expectedTax] of [
  ['36000', '1080.00'],
  ['36001', '3390.10'],
]) {
  test(`taxes an annual bonus of ${income} at ${expectedTax}`, () => {
    assert.equal(calculateAnnualBonusTax({ income, history: NO_HISTORY }).amount, expectedTax);
  });
}

test('ends the separate annual bonus method after 2027', () => {
  assert.equal(canTaxBonusSeparately('2028-01'), false);
});

test('taxes only the severance above the exemption, on the annual table', () => {
  assert.equal(
    calculateSeveranceTax({ income: '500000', exemptAmount: '452772', history: NO_HISTORY }).amount,
    '2202.80',
  );
});

for (const [monthTotal, expectedTax] of [
  ['500', '0.00'],
  ['3000', '440.00'],
  ['30000', '5200.00'],
  ['40000', '7600.00'],
]) {
  test(`taxes labour remuneration of ${monthTotal} at ${expectedTax}`, () => {
    assert.equal(calculateLabourRemunerationTax(monthTotal), expectedTax);
  });
}
