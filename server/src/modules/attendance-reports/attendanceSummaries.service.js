import { groupBy, sumField } from '@lingban/domain/collections';
import { getMonthEnd, getMonthStart } from '@lingban/domain/dates';
import { buildPage } from '../../http/pagination.js';
import { listAttendanceDays } from '../attendance-days/attendanceDays.service.js';
import { listPeriodBalances, listPeriodSettlements } from '../attendance-days/periodBalances.service.js';
import { listSubtreeIds } from '../departments/departments.service.js';
import { getEmployee } from '../employees/employees.service.js';
import { selectSummaries } from './attendanceReports.queries.js';
import { getEmployeeSortKey } from './dailyAttendance.service.js';

const MAX_MONTH_DAY_COUNT = 31;
export const WORK_TIME_FIELDS = [
  'workedMin',
  'regularMin',
  'workdayOvertimeMin',
  'restDayOvertimeMin',
  'holidayOvertimeMin',
];

export async function resolveSummaryFilter(context, { month, departmentId, ...filter }) {
  const departmentIds = departmentId && (await listSubtreeIds(context, departmentId));
  return { ...filter, departmentIds, from: getMonthStart(month), to: getMonthEnd(month) };
}

/** A comprehensive period that ends in the month moves its excess from regular time to workday overtime. */
export async function calculateSummaries(context, filter) {
  const summaries = await selectSummaries(context.db, filter);
  const employeeIds = summaries.map(summary => summary.employeeId);
  const settlements = await listPeriodSettlements(context, { from: filter.from, to: filter.to, employeeIds });
  const settlementsByEmployeeId = groupBy(settlements, settlement => settlement.employeeId);
  return summaries.map(summary => {
    const excessMin = sumField(settlementsByEmployeeId.get(summary.employeeId) ?? [], 'overtimeMin');
    return {
      ...summary,
      regularMin: summary.regularMin - excessMin,
      workdayOvertimeMin: summary.workdayOvertimeMin + excessMin,
    };
  });
}

export async function listSummaries(context, query) {
  const summaries = await calculateSummaries(context, await resolveSummaryFilter(context, query));
  return buildPage(summaries, query.limit, getEmployeeSortKey);
}

export function sumByPartner(summaries) {
  const groups = groupBy(
    summaries.filter(summary => summary.partnerId),
    summary => summary.partnerId,
  );
  return [...groups].map(([partnerId, rows]) => ({
    partnerId,
    partnerName: rows[0].partnerName,
    employeeCount: rows.length,
    ...Object.fromEntries(WORK_TIME_FIELDS.map(field => [field, sumField(rows, field)])),
  }));
}

export async function listPartnerHours(context, month) {
  const filter = await resolveSummaryFilter(context, { month, hasPartner: true });
  return sumByPartner(await calculateSummaries(context, filter));
}

/** `summary` is null for a month outside the employment. */
export async function getEmployeeMonth(context, employeeId, month) {
  const employee = await getEmployee(context, employeeId);
  const filter = await resolveSummaryFilter(context, { month, employeeId });
  const { items: days } = await listAttendanceDays(context, { ...filter, limit: MAX_MONTH_DAY_COUNT });
  const [summary = null] = await calculateSummaries(context, filter);
  const periodBalances = await listPeriodBalances(context, { ...filter, employeeIds: [employeeId] });
  return { employeeId, employeeName: employee.name, month, days, summary, periodBalances };
}
