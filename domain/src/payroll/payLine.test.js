import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { findCityPreset, listCityPresets } from '../contributions/presets.js';
import { addDays, listDates } from '../dates.js';
import { toAmount } from '../money.js';
import { sumItems } from './itemDifferences.js';
import { PAY_ITEM_KINDS } from './payItemKinds.js';
import { listPayslipItems } from './payslipItems.js';
import { createPayrollSimulator } from './testing/payrollSimulator.js';

function calculateMonth(month, fields) {
  return createPayrollSimulator(fields).approveRun(month);
}

function listAmounts(line, code) {
  return listPayslipItems(line)
    .filter(({ item }) => item.code === code)
    .map(entry => entry.amount);
}

function buildUnpaidDays(dayCount, date = '2026-03-02') {
  return [{ date, unpaidDayCount: dayCount }];
}

function buildPayItem(kind, amount, fields) {
  return { id: `${kind}-${amount}`, kind, name: kind, month: '2026-03', amount, ...fields };
}

describe('monthly pay', () => {
  test('pays a joiner on 17 March for 11 paid days', () => {
    assert.equal(calculateMonth('2026-03', { hireDate: '2026-03-17' }).gross, '5057.47');
  });

  test('pays the full salary to a joiner on the first paid day of a month with 21 paid days', () => {
    assert.equal(calculateMonth('2026-11', { hireDate: '2026-11-02' }).gross, '10000.00');
  });

  test('caps a joiner with 22 paid days at the salary', () => {
    assert.equal(calculateMonth('2026-07', { hireDate: '2026-07-02' }).gross, '10000.00');
  });

  test('pays a joiner for the days worked when they exceed the paid days', () => {
    const line = calculateMonth('2026-03', {
      hireDate: '2026-03-28',
      days: [{ date: '2026-03-28', workedDayCount: 4 }],
    });

    assert.equal(line.gross, '1839.08');
  });

  test('pays a leaver on 2 March for one day, and nothing in April', () => {
    const { approveRun } = createPayrollSimulator({ baseSalary: '11000.00', exitDate: '2026-03-02' });

    assert.equal(approveRun('2026-03').gross, '505.75');
    assert.equal(approveRun('2026-04'), null);
  });

  test('pays nothing between an exit and a rehire', () => {
    const employmentPeriods = [
      { hireDate: '2026-01-01', exitDate: '2026-03-31' },
      { hireDate: '2026-07-01', exitDate: null },
    ];

    assert.equal(calculateMonth('2026-05', { employmentPeriods }), null);
  });

  test('shows both parts of a raise on 17 March', () => {
    const { employee, approveRun } = createPayrollSimulator({ baseSalary: '8000.00' });
    employee.payRates.push({ effectiveFrom: '2026-03-17', payBasis: 'monthly', baseSalary: '10000.00' });

    const line = approveRun('2026-03');

    assert.equal(line.gross, '9000.00');
    assert.deepEqual(listAmounts(line, 'base_pay'), ['4000.00', '5000.00']);
  });

  test('deducts salary / 21.75 for an unpaid day', () => {
    assert.equal(calculateMonth('2026-03', { days: buildUnpaidDays(1) }).gross, '9540.23');
  });

  test('adds up the paid days when over half the month is unpaid', () => {
    assert.equal(calculateMonth('2026-03', { days: buildUnpaidDays(21) }).gross, '459.77');
  });

  test('deducts the unpaid share of scheduled minutes for rostered staff', () => {
    const days = [{ date: '2026-03-02', scheduledMin: 9600, rosteredUnpaidMin: 600 }];

    assert.equal(calculateMonth('2026-03', { days }).gross, '9375.00');
  });

  test('raises unpaid sick leave to 80% of the minimum wage', () => {
    const days = [...buildUnpaidDays(2), { date: '2026-03-02', sickMin: 960, sickDayCount: 2 }];

    assert.deepEqual(listAmounts(calculateMonth('2026-03', { days }), 'sick_pay_supplement'), ['201.56']);
  });

  test('adds nothing to sick pay that is above the floor', () => {
    const days = [
      ...buildUnpaidDays(0.4),
      { date: '2026-03-02', sickMin: 480, paidSickMin: 288, sickDayCount: 1 },
    ];

    assert.equal(calculateMonth('2026-03', { days }).gross, '9816.09');
  });
});

describe('overtime, daily and hourly pay', () => {
  test('pays 862.07 for 1,200 minutes at 150% of a 5,000 salary', () => {
    const line = calculateMonth('2026-03', {
      baseSalary: '5000.00',
      days: [{ date: '2026-03-02', workdayOvertimeMin: 1200 }],
    });

    assert.equal(line.overtimePay, '862.07');
  });

  test('pays 1 to 7 October as 4 rest days and 3 statutory holidays', () => {
    const days = [{ date: '2026-10-01', holidayOvertimeMin: 3 * 480, restDayOvertimeMin: 4 * 480 }];

    assert.deepEqual(listAmounts(calculateMonth('2026-10', { baseSalary: '9000.00', days }), 'overtime'), [
      '3310.34',
      '3724.14',
    ]);
  });

  test('pays 2,400.00 for 12 days at 200', () => {
    const days = [{ date: '2026-03-02', paidShiftCount: 12 }];

    assert.equal(
      calculateMonth('2026-03', { payBasis: 'daily', baseSalary: '200.00', days }).gross,
      '2400.00',
    );
  });

  test("charges a part-timer's line only the employer's injury insurance", () => {
    const { gross, net, siEmployer, hfEmployer } = calculateMonth('2026-03', {
      payBasis: 'hourly',
      baseSalary: '25.00',
      payrollTreatment: 'injury_only',
      companyRates: [findCityPreset('上海')],
      days: [{ date: '2026-03-02', paidMin: 2430 }],
    });

    assert.deepEqual([gross, net, siEmployer, hfEmployer], ['1012.50', '1012.50', '15.09', '0.00']);
  });

  test("pays an hourly worker's comprehensive excess at 150% in total", () => {
    const days = [{ date: '2026-03-31', paidMin: 180 * 60, periodOvertimeMin: 240 }];

    assert.equal(
      calculateMonth('2026-03', { payBasis: 'hourly', baseSalary: '30.00', days }).gross,
      '5460.00',
    );
  });
});

describe('contributions', () => {
  function calculateWithPreset(city, fields) {
    return calculateMonth('2026-09', {
      companyRates: [{ ...findCityPreset(city), city: '上海' }],
      ...fields,
    });
  }

  test('leaves exactly the minimum wage of a 3,798.33 salary under the Shanghai preset', () => {
    const { siEmployee, hfEmployee, net, flags } = calculateWithPreset('上海', { baseSalary: '3798.33' });

    assert.deepEqual([siEmployee, hfEmployee, net, flags], ['792.33', '266.00', '2740.00', []]);
  });

  test("clamps to the ceiling and adds Beijing's fixed medical amount", () => {
    assert.equal(calculateWithPreset('北京', { baseSalary: '50000.00' }).siEmployee, '3819.54');
  });

  test("raises Shenzhen's medical floor from 6,727 to 7,188 in January 2027", () => {
    const { approveRun } = createPayrollSimulator({
      baseSalary: '5000.00',
      companyRates: listCityPresets('深圳').map(preset => ({ ...preset, city: '上海' })),
    });

    assert.deepEqual(
      ['2026-12', '2027-01'].map(month => approveRun(month).siEmployee),
      ['586.22', '595.44'],
    );
  });

  test('uses a declared base instead of the salary', () => {
    const line = calculateMonth('2026-03', {
      declaredBases: [{ fromMonth: '2026-02', siBase: '8000.00', hfBase: '6000.00' }],
    });

    assert.deepEqual([line.siEmployee, line.hfEmployee], ['840.00', '420.00']);
  });

  test('charges nothing for someone hired after the 15th', () => {
    assert.equal(calculateMonth('2026-03', { hireDate: '2026-03-16' }).siEmployee, '0.00');
  });
});

describe('pay items', () => {
  test('adds a reimbursement to the transfer without changing net pay', () => {
    const line = calculateMonth('2026-03', { payItems: [buildPayItem('reimbursement', '300.00')] });

    assert.deepEqual([line.net, line.transferAmount], ['8152.50', '8452.50']);
  });

  test('repeats a recurring item through its last month', () => {
    const payItems = [buildPayItem('allowance', '500.00', { isRecurring: true, toMonth: '2026-04' })];
    const { approveRun } = createPayrollSimulator({ payItems });

    assert.deepEqual(
      ['2026-02', '2026-03', '2026-04', '2026-05'].map(month => approveRun(month).gross),
      ['10000.00', '10500.00', '10500.00', '10000.00'],
    );
  });

  test('taxes a second annual bonus in one year as wages', () => {
    const payItems = [
      buildPayItem('annual_bonus', '36000.00'),
      buildPayItem('annual_bonus', '6000.00', { month: '2026-04' }),
    ];
    const { approveRun } = createPayrollSimulator({ payItems });

    assert.equal(approveRun('2026-03').wageIncome, '10000.00');
    assert.equal(approveRun('2026-04').wageIncome, '16000.00');
  });
});

describe('several runs', () => {
  test('pays a backdated raise once, in the next run', () => {
    const { employee, approveRun } = createPayrollSimulator();
    approveRun('2026-01');
    employee.payRates[0].baseSalary = '11000.00';
    employee.invalidatedMonths = ['2026-01', '2026-02'];

    assert.equal(approveRun('2026-02').gross, '12000.00');
    assert.equal(approveRun('2026-03').gross, '11000.00');
  });

  test('takes nothing back in an off-cycle run that ends before a day already paid', () => {
    const { approveRun } = createPayrollSimulator();
    approveRun('2026-03', { throughDate: '2026-03-20' });

    assert.equal(approveRun('2026-03', { throughDate: '2026-03-10' }), null);
  });

  test('an off-cycle run after the regular run pays through the end of the month', () => {
    const { employee, approveRun } = createPayrollSimulator({ employmentPeriods: [] });
    approveRun('2026-03');
    employee.employmentPeriods.push({ hireDate: '2026-03-17', exitDate: null });

    assert.equal(approveRun('2026-03', { throughDate: '2026-03-20' }).gross, '5057.47');
  });

  test('carries a negative net forward to the next transfer', () => {
    const { approveRun } = createPayrollSimulator({ days: buildUnpaidDays(22) });

    const { gross, net, transferAmount } = approveRun('2026-03');

    assert.deepEqual([gross, net, transferAmount], ['0.00', '-1750.00', '0.00']);
    assert.equal(approveRun('2026-04').transferAmount, '6500.00');
  });
});

describe('review flags', () => {
  test('flags pay that is below the minimum wage after contributions in Shanghai', () => {
    assert.deepEqual(calculateMonth('2026-03', { baseSalary: '3000.00' }).flags, ['below_minimum_wage']);
  });

  test('flags a part-timer below the hourly minimum wage', () => {
    const line = calculateMonth('2026-03', {
      workerType: 'parttime',
      payBasis: 'hourly',
      baseSalary: '24.00',
    });

    assert.deepEqual(line.flags, ['below_minimum_wage']);
  });

  test('flags a leaver whose last pay does not cover a carried shortfall', () => {
    const { approveRun } = createPayrollSimulator({ days: buildUnpaidDays(22), exitDate: '2026-04-01' });
    assert.deepEqual(approveRun('2026-03').flags, []);

    const { carriedForward, flags } = approveRun('2026-04');

    assert.deepEqual([carriedForward, flags], ['-1290.23', ['leaver', 'leaver_owes_balance']]);
  });

  test('names overtime as the cause of a large difference', () => {
    const { approveRun } = createPayrollSimulator({
      days: [{ date: '2026-03-07', restDayOvertimeMin: 1440 }],
    });
    approveRun('2026-02');

    assert.deepEqual(approveRun('2026-03').flags, ['overtime_difference']);
  });
});

test('pays 149.38 for 478 of 480 minutes at 150 a day, rounding half a fen up', () => {
  const days = [{ date: '2026-03-02', paidShiftCount: 478 / 480 }];
  const { approveRun } = createPayrollSimulator({ payBasis: 'daily', baseSalary: '150.00', days });

  assert.equal(approveRun('2026-03').gross, '149.38');
});

describe('properties', () => {
  const PROPERTY_OPTIONS = { seed: 20260331, numRuns: 300 };
  const MARCH_DATES = listDates('2026-03-01', '2026-03-31');
  const dateArbitrary = fc.constantFrom(...MARCH_DATES);
  const minutesArbitrary = fc.integer({ min: 0, max: 480 });

  function buildAmountArbitrary(maxYuan) {
    return fc.integer({ min: 1, max: maxYuan * 100 }).map(fen => toAmount(fen / 100));
  }

  function buildEmployeeArbitrary(dayFields) {
    const dayArbitrary = fc.record({
      date: dateArbitrary,
      paidMin: minutesArbitrary,
      paidShiftCount: minutesArbitrary.map(minutes => minutes / 480),
      workdayOvertimeMin: minutesArbitrary,
      holidayOvertimeMin: minutesArbitrary,
      ...dayFields,
    });
    const payRateFields = {
      payBasis: fc.constantFrom('monthly', 'daily', 'hourly'),
      baseSalary: buildAmountArbitrary(60_000),
    };
    const payItemArbitrary = fc
      .tuple(fc.constantFrom(...Object.keys(PAY_ITEM_KINDS)), buildAmountArbitrary(50_000))
      .map(([kind, amount]) => buildPayItem(kind, amount));
    return fc
      .record({
        ...payRateFields,
        hireDate: fc.oneof(fc.constant('2026-01-01'), dateArbitrary),
        raiseDayCount: fc.integer({ min: 1, max: 90 }),
        raiseAmount: fc.integer({ min: 0, max: 3000 }),
        companyRates: fc.constant([findCityPreset('上海')]),
        days: fc.uniqueArray(dayArbitrary, { selector: day => day.date, maxLength: 22, size: 'max' }),
        payItems: fc.uniqueArray(payItemArbitrary, { selector: payItem => payItem.id, maxLength: 4 }),
      })
      .map(({ payBasis, baseSalary, raiseDayCount, raiseAmount, ...fields }) => ({
        ...fields,
        payRates: [
          { effectiveFrom: fields.hireDate, payBasis, baseSalary },
          {
            effectiveFrom: addDays(fields.hireDate, raiseDayCount),
            payBasis,
            baseSalary: toAmount(Number(baseSalary) + raiseAmount),
          },
        ],
      }));
  }

  function splitMarch(fields, throughDates) {
    const { approveRun } = createPayrollSimulator(fields);
    return [...throughDates.toSorted(), undefined]
      .map(throughDate => approveRun('2026-03', { throughDate }))
      .filter(Boolean);
  }

  function sumSections(line, ...sections) {
    return toAmount(sumItems(listPayslipItems(line).filter(entry => sections.includes(entry.section))));
  }

  function sumLines(lines) {
    const fields = ['gross', 'siEmployee', 'hfEmployee', 'siEmployer', 'hfEmployer', 'tax', 'net'];
    const balance = sumItems(lines, 'transferAmount').plus(lines.at(-1).carriedForward);
    return [...fields.map(field => sumItems(lines, field)), balance].map(toAmount);
  }

  test('payslip items add up to gross, net and the transfer of their line', () => {
    const employeeArbitrary = buildEmployeeArbitrary({ unpaidDayCount: fc.constantFrom(0, 0.5, 1) });

    fc.assert(
      fc.property(employeeArbitrary, fc.array(dateArbitrary, { maxLength: 2 }), (fields, throughDates) => {
        for (const line of splitMarch(fields, throughDates)) {
          assert.equal(sumSections(line, 'earnings'), line.gross);
          assert.equal(sumSections(line, 'earnings', 'contributions', 'tax'), line.net);
          assert.equal(
            sumSections(line, 'earnings', 'contributions', 'tax', 'adjustments'),
            line.transferAmount,
          );
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  // Without unpaid days: withheld tax is never refunded, so a later run that lowers gross would keep it.
  test('splitting a month into several runs in one tax month changes no total', () => {
    fc.assert(
      fc.property(
        buildEmployeeArbitrary(),
        fc.array(dateArbitrary, { minLength: 1, maxLength: 3 }),
        (fields, throughDates) => {
          assert.deepEqual(sumLines(splitMarch(fields, throughDates)), sumLines(splitMarch(fields, [])));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  describe('splitting a month that has unpaid days', () => {
    function assertForEachSplit(assertLines) {
      const property = fc.property(
        buildEmployeeArbitrary({ unpaidDayCount: fc.constantFrom(0, 0.5, 1) }),
        fc.array(dateArbitrary, { minLength: 1, maxLength: 3 }),
        (fields, throughDates) => assertLines(splitMarch(fields, throughDates), splitMarch(fields, [])),
      );
      fc.assert(property, PROPERTY_OPTIONS);
    }

    function sumPretaxFields(lines) {
      return ['gross', 'siEmployee', 'hfEmployee', 'siEmployer', 'hfEmployer'].map(field =>
        toAmount(sumItems(lines, field)),
      );
    }

    test('changes neither gross nor contributions', () => {
      assertForEachSplit((splitLines, wholeLines) => {
        assert.deepEqual(sumPretaxFields(splitLines), sumPretaxFields(wholeLines));
      });
    });

    test("does not change the year's taxable income, from which later months offset any excess tax", () => {
      assertForEachSplit((splitLines, wholeLines) => {
        assert.equal(splitLines.at(-1).ytdTaxable, wholeLines.at(-1).ytdTaxable);
      });
    });

    test('changes no total unless a later run takes pay back', () => {
      assertForEachSplit((splitLines, wholeLines) => {
        fc.pre(splitLines.slice(1).every(line => Number(line.gross) >= 0));
        assert.deepEqual(sumLines(splitLines), sumLines(wholeLines));
      });
    });
  });
});
