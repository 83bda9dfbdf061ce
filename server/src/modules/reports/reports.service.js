// Each report is `{ months, totals }`: one row for each of the last 12 months, oldest first, and their totals.
import { sumField } from '@lingban/domain/collections';
import { addDays, getMonth, getMonthStart } from '@lingban/domain/dates';
import { sumAmounts, toAmount } from '@lingban/domain/money';
import { FUNNEL_FIELDS, OVERTIME_FIELDS } from '@lingban/domain/reports/fields';
import { listReportMonths, mergeMonthRows } from '@lingban/domain/reports/months';
import { buildTurnoverReport } from '@lingban/domain/reports/turnover';
import { listPeriodSettlements } from '../attendance-days/periodBalances.service.js';
import { getLabourCostReport } from './labourCost.service.js';
import {
  selectFunnelCounts,
  selectOvertimeMinutes,
  selectOvertimePay,
  selectPeriodOvertime,
  selectStaffChangeCounts,
  upsertPeriodOvertime,
} from './reports.queries.js';

function sumFields(rows, fields) {
  return Object.fromEntries(fields.map(field => [field, sumField(rows, field)]));
}

export async function getTurnoverReport({ db, today }) {
  const months = listReportMonths(today);
  const changes = await selectStaffChangeCounts(db, months[0]);
  const noChange = { joinerCount: 0, leaverCount: 0 };
  const { joinerCount, leaverCount } = changes.find(change => change.month === null) ?? noChange;
  return buildTurnoverReport(joinerCount - leaverCount, mergeMonthRows(months, noChange, changes));
}

export async function getOvertimeReport({ db, today }) {
  const reportMonths = listReportMonths(today);
  const rows = mergeMonthRows(
    reportMonths,
    { ...sumFields([], OVERTIME_FIELDS), periodOvertimeMin: 0, overtimePay: '0.00' },
    await selectOvertimeMinutes(db, reportMonths[0]),
    await selectPeriodOvertime(db),
    await selectOvertimePay(db, reportMonths[0]),
  );
  // A comprehensive period's excess is paid at the workday rate.
  const months = rows.map(({ periodOvertimeMin, ...row }) => ({
    ...row,
    workdayOvertimeMin: row.workdayOvertimeMin + periodOvertimeMin,
  }));
  const overtimePay = toAmount(sumAmounts(months.map(month => month.overtimePay)));
  return { months, totals: { ...sumFields(months, OVERTIME_FIELDS), overtimePay } };
}

/** Stores the overtime of the comprehensive periods that have ended, for getOvertimeReport. */
export async function storePeriodOvertime(context) {
  const months = listReportMonths(context.today);
  const settlements = await listPeriodSettlements(context, {
    from: getMonthStart(months[0]),
    to: addDays(context.today, -1),
  });
  const totals = months.map(month => {
    const monthSettlements = settlements.filter(({ date }) => getMonth(date) === month);
    return { month, overtimeMin: sumField(monthSettlements, 'overtimeMin') };
  });
  await upsertPeriodOvertime(context.db, totals);
}

export async function getRecruitingReport({ db, today }) {
  const reportMonths = listReportMonths(today);
  const counts = await selectFunnelCounts(db, reportMonths[0]);
  const months = mergeMonthRows(reportMonths, sumFields([], FUNNEL_FIELDS), counts);
  return { months, totals: sumFields(months, FUNNEL_FIELDS) };
}

export async function getAllReports(context) {
  return {
    labourCost: await getLabourCostReport(context),
    turnover: await getTurnoverReport(context),
    overtime: await getOvertimeReport(context),
    recruiting: await getRecruitingReport(context),
  };
}
