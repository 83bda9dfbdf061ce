import { getUnrecordedStatus } from '@lingban/domain/attendance/attendanceDay';
import { buildPage } from '../../http/pagination.js';
import { listDayPlans } from '../day-plans/dayPlans.service.js';
import { countDaysByStatus, selectDailyRows, selectUnrecordedGroups } from './attendanceReports.queries.js';

const PRESENT_STATUSES = ['normal', 'late', 'early', 'missing'];
const UNRECORDED_STATUSES = ['absent', 'not_clocked_in'];
const SCAN_GROWTH_FACTOR = 2;

export function getEmployeeSortKey(row) {
  return [row.namePinyin, row.employeeId];
}

/** Returns a Map of employee ID to `{ status, shifts }`. `status` is null for someone who is not expected. */
async function getUnrecordedDays(context, employeeIds, date) {
  if (employeeIds.length === 0) {
    return new Map();
  }
  const plansByEmployeeId = await listDayPlans(context, { employeeIds, from: date, to: date });
  return new Map(
    [...plansByEmployeeId].map(([employeeId, [plan]]) => [
      employeeId,
      {
        status: getUnrecordedStatus(plan, context.now),
        shifts: plan.shifts.map(({ start, end }) => ({ start, end })),
      },
    ]),
  );
}

export async function getAttendanceCounts(context, date) {
  const storedCounts = await countDaysByStatus(context.db, date);
  const groups = await selectUnrecordedGroups(context.db, date);
  const unrecordedDays = await getUnrecordedDays(
    context,
    groups.map(group => group.employeeId),
    date,
  );
  const counts = [
    ...storedCounts,
    ...groups.map(({ employeeId, dayCount }) => ({
      status: unrecordedDays.get(employeeId).status,
      dayCount,
    })),
  ];
  const countStatuses = statuses =>
    counts.reduce((total, { status, dayCount }) => total + (statuses.includes(status) ? dayCount : 0), 0);
  return {
    expectedCount: countStatuses([...PRESENT_STATUSES, ...UNRECORDED_STATUSES]),
    presentCount: countStatuses(PRESENT_STATUSES),
    lateCount: countStatuses(['late']),
    absentCount: countStatuses(['absent']),
    notClockedInCount: countStatuses(['not_clocked_in']),
    leaveCount: countStatuses(['leave']),
  };
}

/** Lists everyone who has a record on `date` or is expected on it. Only the latter have `shifts`. */
export async function listDailyAttendance(context, { date, status, search, cursor, limit }) {
  const statuses = status && (status === 'present' ? PRESENT_STATUSES : [status]);
  const storedStatuses = UNRECORDED_STATUSES.includes(status) ? [status, 'none'] : statuses;
  const matches = [];
  let scan = { cursor, limit: limit * SCAN_GROWTH_FACTOR };

  // Only a day plan tells who is expected, so employees are scanned in growing batches until the page is full.
  while (matches.length <= limit) {
    const rows = await selectDailyRows(context.db, { date, search, statuses: storedStatuses, ...scan });
    const unrecordedIds = rows.filter(row => !row.status).map(row => row.employeeId);
    const unrecordedDays = await getUnrecordedDays(context, unrecordedIds, date);
    const resolvedRows = rows.map(row => ({ ...row, shifts: [], ...unrecordedDays.get(row.employeeId) }));
    matches.push(...resolvedRows.filter(row => (statuses ? statuses.includes(row.status) : row.status)));
    if (rows.length < scan.limit) {
      break;
    }
    scan = { cursor: getEmployeeSortKey(rows.at(-1)), limit: scan.limit * SCAN_GROWTH_FACTOR };
  }
  return buildPage(matches, limit, getEmployeeSortKey);
}
