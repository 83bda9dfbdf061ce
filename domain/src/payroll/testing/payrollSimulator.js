import { buildCalendar } from '../../calendar/calendar.js';
import { contributionRatesSchema } from '../../contributions/schemas.js';
import { addMonths, getMonthEnd, getYear } from '../../dates.js';
import { toAmount } from '../../money.js';
import { sumItems } from '../itemDifferences.js';
import { planPayMonths } from '../monthPlans.js';
import { calculatePayLine, NO_PAY_HISTORY } from '../payLine.js';
import { buildPayMonth } from '../paySegments.js';
import { NO_ATTENDANCE } from '../wageItems.js';

const calendar = buildCalendar();

const SIMPLE_RATES = contributionRatesSchema.parse({
  city: '上海',
  effectiveFrom: '2026-01-01',
  siRate: '0.105',
  hfRate: '0.07',
  baseMin: '0',
  baseMax: '100000',
});

function sumLineAmounts(lines, field) {
  return toAmount(sumItems(lines, field));
}

function buildHistory(lines, { month, taxMonth }) {
  const yearLines = lines.filter(line => getYear(line.taxMonth) === getYear(taxMonth));
  const previousLine = yearLines.findLast(line => line.taxMonth < taxMonth);
  return {
    ...NO_PAY_HISTORY,
    firstMonth: lines[0]?.month,
    carriedBalance: lines.at(-1)?.carriedForward ?? '0.00',
    wages: {
      taxMonths: yearLines.map(line => line.taxMonth),
      income: sumLineAmounts(yearLines, 'wageIncome'),
      contributions: sumItems(yearLines, 'siEmployee').plus(sumItems(yearLines, 'hfEmployee')),
      tax: sumLineAmounts(yearLines, 'wageTax'),
      previousMonth: previousLine && {
        income: previousLine.wageIncome,
        tax: previousLine.wageTax,
        taxable: previousLine.ytdTaxable,
      },
    },
    annualBonus: {
      income: sumLineAmounts(yearLines, 'annualBonus'),
      tax: sumLineAmounts(yearLines, 'annualBonusTax'),
    },
    annualBonusTaxMonth: yearLines.find(line => Number(line.annualBonus) > 0)?.taxMonth,
    previousMonthPay: lines.find(line => line.month === addMonths(month, -1)),
  };
}

function sumAttendance(days, { from, to }) {
  const totals = { ...NO_ATTENDANCE };
  for (const { date, ...values } of days) {
    for (const [field, value] of date >= from && date <= to ? Object.entries(values) : []) {
      totals[field] = typeof value === 'boolean' ? value : totals[field] + value;
    }
  }
  return totals;
}

/**
 * Keeps one employee's approved lines in memory. `days` holds `{ date, ...attendance totals }` entries.
 * A test may change `employee` between calls of `approveRun`, which returns the line.
 */
export function createPayrollSimulator({
  hireDate = '2026-01-01',
  exitDate = null,
  payBasis = 'monthly',
  baseSalary = '10000.00',
  workerType = 'fulltime',
  payrollTreatment = 'full',
  companyRates = [SIMPLE_RATES],
  days = [],
  ...employeeFields
} = {}) {
  const approvedLines = [];
  const closedMonths = [];
  const employee = {
    id: 'employee-1',
    employmentPeriods: [{ hireDate, exitDate }],
    payRates: [{ effectiveFrom: hireDate, payBasis, baseSalary }],
    terms: [{ fromMonth: '2026-01', workerType, payrollTreatment, taxCity: '上海' }],
    declaredBases: [],
    contributionOverrides: [],
    payItems: [],
    taxDeductions: [],
    openingBalances: [],
    invalidatedMonths: [],
    ...employeeFields,
  };

  function approveRun(month, { taxMonth = month, throughDate } = {}) {
    const kind = throughDate ? 'off_cycle' : 'regular';
    const run = {
      kind,
      month,
      taxMonth,
      throughDate: throughDate ?? getMonthEnd(month),
      companyRates,
      closedMonths,
      confirmedNets: {},
    };
    const inputs = {
      ...employee,
      history: buildHistory(approvedLines, run),
      approvedMonths: approvedLines.flatMap(line => line.breakdown.months),
    };
    const monthPlans = planPayMonths(run, inputs, planMonth => buildPayMonth(calendar, planMonth));
    for (const segment of monthPlans.flatMap(plan => plan.segments)) {
      segment.attendance = sumAttendance(days, segment);
    }
    const line = calculatePayLine(run, inputs, monthPlans);
    if (line) {
      approvedLines.push({ ...line, month, taxMonth });
    }
    if (kind === 'regular') {
      closedMonths.push(month);
    }
    return line;
  }

  return { employee, approveRun };
}
