import { groupBy } from '@lingban/domain/collections';
import { getEarlierDate, getYear } from '@lingban/domain/dates';
import { planPayMonths } from '@lingban/domain/payroll/monthPlans';
import { NO_PAY_HISTORY } from '@lingban/domain/payroll/payLine';
import { waitForAll } from '../../db/waitForAll.js';
import { listPeriodSettlements } from '../attendance-days/periodBalances.service.js';
import { listPayItemsInMonths } from '../pay-items/payItems.service.js';
import { getPaySettings } from '../pay-settings/paySettings.service.js';
import {
  selectLineBreakdowns,
  selectAttendanceTotals,
  selectContributionOverrides,
  selectEmploymentPeriods,
  selectPayees,
  selectPayHistories,
  selectPayRates,
  selectTerms,
  selectUndecidedAttendance,
} from './payInputs.queries.js';

/** Returns a function of an employee ID that gives that employee's `rows`. */
function createRowLookup(rows) {
  const rowsByEmployee = groupBy(rows, row => row.employeeId);
  return employeeId => rowsByEmployee.get(employeeId) ?? [];
}

/** Returns a row look-up for each property of `rowPromises`. */
async function loadRowLookups(rowPromises) {
  const results = await waitForAll(Object.values(rowPromises));
  return Object.fromEntries(
    Object.keys(rowPromises).map((key, index) => [key, createRowLookup(results[index])]),
  );
}

function buildPayHistory(row, approvedRuns) {
  if (!row) {
    return NO_PAY_HISTORY;
  }
  return {
    firstMonth: row.firstMonth,
    lastApprovedAt: approvedRuns[row.lastRunIndex].approvedAt,
    carriedBalance: row.carriedBalance,
    wages: {
      taxMonths: row.taxMonths?.split(',') ?? [],
      income: row.wageIncome,
      contributions: row.contributions,
      tax: row.wageTax,
      previousMonth: row.previousTax && {
        income: row.previousIncome,
        tax: row.previousTax,
        taxable: row.previousTaxable,
      },
    },
    annualBonus: { income: row.annualBonus, tax: row.annualBonusTax },
    severance: { income: row.severance, tax: row.severanceTax },
    annualBonusTaxMonth: row.annualBonusTaxMonth,
    previousMonthPay: row.previousGross && {
      gross: row.previousGross,
      overtimePay: row.previousOvertimePay,
      payItemTotal: row.previousPayItemTotal,
    },
    sameMonthPay: row.gross && {
      gross: row.gross,
      overtimePay: row.overtimePay,
      payItemTotal: row.payItemTotal,
    },
  };
}

async function loadEmployees(context, run, employeeIds, invalidationsByEmployeeId) {
  const { db } = context;
  const listInvalidatedMonths = id => invalidationsByEmployeeId.get(id)?.map(({ month }) => month) ?? [];
  const monthsByEmployee = Object.fromEntries(
    employeeIds.map(id => [id, [run.month, ...listInvalidatedMonths(id)]]),
  );
  const fromMonth = employeeIds.flatMap(listInvalidatedMonths).reduce(getEarlierDate, run.month);
  const laterRunIds = run.approvedRuns.filter(({ month }) => month >= fromMonth).map(({ id }) => id);

  const [settings, payees, lookups] = await waitForAll([
    getPaySettings(context, employeeIds),
    selectPayees(db, employeeIds),
    loadRowLookups({
      listPeriods: selectEmploymentPeriods(db, employeeIds),
      listPayRates: selectPayRates(db, employeeIds),
      listTerms: selectTerms(db, employeeIds),
      listOverrides: selectContributionOverrides(db, employeeIds),
      listPayItems: listPayItemsInMonths(context, { employeeIds, fromMonth, toMonth: run.month }),
      listApprovedLines:
        laterRunIds.length > 0 ? selectLineBreakdowns(db, monthsByEmployee, laterRunIds) : [],
      listHistories: selectPayHistories(db, employeeIds, run),
    }),
  ]);
  const listBases = createRowLookup(settings.contributionBases);
  const listTaxDeductions = createRowLookup(settings.taxDeductions);
  const listBasicDeductions = createRowLookup(settings.basicDeductions);
  const listOpeningBalances = createRowLookup(settings.openingBalances);

  return payees.map(payee => ({
    employmentPeriods: lookups.listPeriods(payee.id),
    payRates: lookups.listPayRates(payee.id),
    terms: lookups.listTerms(payee.id),
    declaredBases: listBases(payee.id),
    contributionOverrides: lookups.listOverrides(payee.id),
    payItems: lookups.listPayItems(payee.id),
    taxDeductions: listTaxDeductions(payee.id),
    basicDeductionMethod: listBasicDeductions(payee.id).find(
      ({ taxYear }) => taxYear === getYear(run.taxMonth),
    )?.method,
    openingBalances: listOpeningBalances(payee.id),
    invalidatedMonths: listInvalidatedMonths(payee.id),
    approvedMonths: lookups.listApprovedLines(payee.id).flatMap(line => line.breakdown.months),
    history: buildPayHistory(lookups.listHistories(payee.id)[0], run.approvedRuns),
    ...payee,
  }));
}

/** Sets `attendance` on each segment of the month plans of `inputs`. */
async function addAttendance(context, run, inputs) {
  const entries = inputs.flatMap(({ employee, monthPlans }) =>
    monthPlans.flatMap(plan =>
      plan.segments.map(segment => ({ employeeId: employee.id, segment, ...segment })),
    ),
  );
  const range = {
    employeeIds: inputs.map(({ employee }) => employee.id),
    from: entries.map(entry => entry.from).reduce(getEarlierDate, run.throughDate),
    to: run.getPayMonth(run.month).endDate,
  };
  const [totals, { listSettlements, listUndecided }] = await waitForAll([
    selectAttendanceTotals(context.db, entries, context.today),
    loadRowLookups({
      listSettlements: listPeriodSettlements(context, range),
      listUndecided: selectUndecidedAttendance(context.db, range),
    }),
  ]);

  entries.forEach(({ employeeId, from, to, segment }, index) => {
    const settlements = listSettlements(employeeId).filter(({ date }) => date >= from && date <= to);
    const undecided = listUndecided(employeeId).filter(
      ({ fromDate, toDate }) => fromDate <= to && toDate >= from,
    );
    segment.attendance = {
      periodOvertimeMin: settlements.reduce((total, { overtimeMin }) => total + overtimeMin, 0),
      hasUndecidedDay: undecided.some(({ kind }) => kind === 'day'),
      hasPendingRequest: undecided.some(({ kind }) => kind === 'request'),
      ...totals[index],
    };
  });
}

/** Returns the `{ employee, monthPlans }` arguments of calculatePayLine for a batch of employees, in order of ID. */
export async function loadPayInputs(context, run, employeeIds, invalidationsByEmployeeId) {
  const employees = await loadEmployees(context, run, employeeIds, invalidationsByEmployeeId);
  const inputs = employees.map(employee => ({
    employee,
    monthPlans: planPayMonths(run, employee, run.getPayMonth),
  }));
  await addAttendance(context, run, inputs);
  return inputs;
}
