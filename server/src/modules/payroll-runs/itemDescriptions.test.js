import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCityPreset } from '@lingban/domain/contributions/presets';
import { createPayrollSimulator } from '@lingban/domain/payroll/testing/payrollSimulator';
import { describePayslipItems } from './itemDescriptions.js';

const MONTH = '2026-03';

function buildDays(totals) {
  return { days: [{ date: '2026-03-20', ...totals }] };
}

function buildPayItems(kind, amount, fields) {
  return { payItems: [{ id: kind, kind, name: kind, month: MONTH, amount, ...fields }] };
}

function explainLine(language, employeeFields) {
  const line = { ...createPayrollSimulator(employeeFields).approveRun(MONTH), month: MONTH };
  return describePayslipItems(language, line)
    .flatMap(item => item.explanation)
    .join('\n');
}

const HOURLY = { payBasis: 'hourly', baseSalary: '25.00' };
const CASES = [
  ['a joiner', { hireDate: '2026-03-17' }, '¥10,000.00 ÷ 21.75 days × 11 days = ¥5,057.47'],
  ['half an unpaid day', buildDays({ unpaidDayCount: 0.5 }), '÷ 21.75 days × 0.5 days = ¥229.89'],
  ['a mostly unpaid month', buildDays({ unpaidDayCount: 21 }), '÷ 21.75 days × 1 day = ¥459.77'],
  [
    'a rostered absence',
    buildDays({ scheduledMin: 9600, rosteredUnpaidMin: 600 }),
    '¥10,000.00 ÷ 160 h × 10 h = ¥625.00',
  ],
  ['the sick pay floor', buildDays({ sickMin: 480, sickDayCount: 1 }), 'adds ¥100.78 for your 8 h'],
  [
    'daily pay',
    { payBasis: 'daily', baseSalary: '200.00', ...buildDays({ paidShiftCount: 12 }) },
    '¥200.00 × 12 days = ¥2,400.00',
  ],
  ['hourly pay', { ...HOURLY, ...buildDays({ paidMin: 2430 }) }, '¥25.00 × 40 h 30 min = ¥1,012.50'],
  [
    'hours moved to overtime',
    { ...HOURLY, ...buildDays({ periodOvertimeMin: 240 }) },
    '¥25.00 × 4 h = ¥100.00',
  ],
  ['holiday overtime', buildDays({ holidayOvertimeMin: 480 }), '÷ 174 h × 8 h × 300% = ¥1,379.31'],
  [
    'a fixed medical amount',
    { baseSalary: '50000.00', companyRates: [{ ...findCityPreset('北京'), city: '上海' }] },
    '¥36,348.00 × 2% + ¥3.00 = ¥729.96',
  ],
  ['annual bonus tax', buildPayItems('annual_bonus', '36001.00'), '¥36,001.00 × 10% tax rate\n− ¥210.00'],
  [
    'severance tax',
    buildPayItems('severance', '20000.00', { taxExemptAmount: '452772.00' }),
    'Up to ¥452,772.00 is tax-free',
  ],
];

for (const [subject, employeeFields, expectedText] of CASES) {
  test(`explains ${subject} in both languages`, () => {
    const englishText = explainLine('en', employeeFields);

    assert.ok(englishText.includes(expectedText), englishText);
    assert.doesNotMatch(explainLine('zh', employeeFields), /[a-z]/i);
  });
}
