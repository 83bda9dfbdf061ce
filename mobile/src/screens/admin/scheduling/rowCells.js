import { listLeavesOn, sumDayFractions } from '@lingban/domain/leave/leaveTime';
import { findEmploymentPeriod } from '@lingban/domain/scheduling/dayPlans';
import { sortShifts } from '@lingban/domain/scheduling/shifts';

function getCellContent({ assignedDays, defaultDays, employmentPeriods }, date, getShift, t) {
  if (!findEmploymentPeriod(employmentPeriods, date)) {
    return { kind: 'unemployed', lines: [] };
  }
  if (assignedDays[date]?.length === 0) {
    return { kind: 'rest', lines: [t('scheduling.grid.restMark')] };
  }
  if (assignedDays[date]) {
    const shifts = sortShifts(assignedDays[date].map(templateId => getShift(templateId, date)));
    return { kind: 'assigned', lines: shifts.map(shift => shift.name) };
  }
  if (defaultDays[date] === undefined) {
    return { kind: 'empty', lines: [] };
  }
  return {
    kind: 'default',
    lines: [defaultDays[date] ? getShift(defaultDays[date], date).name : t('scheduling.grid.flexible')],
  };
}

function getLeaveLabel({ leaves }, date, t) {
  const dayFraction = sumDayFractions(listLeavesOn(leaves, date));
  if (dayFraction === 0) {
    return null;
  }
  return dayFraction === 1 ? t('scheduling.grid.leaveMark') : t('scheduling.grid.halfLeaveMark');
}

/** Returns `{ columnIndex, date, kind, lines, leaveLabel, isDraft }` for each of `dates`, with one line per shift. */
export function buildRowCells(row, dates, getShift, t) {
  return dates.map((date, columnIndex) => ({
    columnIndex,
    date,
    isDraft: row.draftDates.includes(date),
    leaveLabel: getLeaveLabel(row, date, t),
    ...getCellContent(row, date, getShift, t),
  }));
}

function getTextLength({ lines, leaveLabel }) {
  return [...lines, leaveLabel].join('\n').length;
}

/** The cell with the longest text is always mounted, so that the row keeps its height as more columns mount. */
export function listMountedCells(cells, { firstIndex, lastIndex }) {
  const textLengths = cells.map(getTextLength);
  const longestTextIndex = textLengths.indexOf(Math.max(...textLengths));
  return cells.filter(
    ({ columnIndex }) =>
      columnIndex === longestTextIndex || (columnIndex >= firstIndex && columnIndex <= lastIndex),
  );
}

/** Returns the entry of `assignedDays` that dragging from `date` repeats. An empty cell clears the others. */
export function getRepeatedTemplateIds({ assignedDays, defaultDays }, date) {
  return assignedDays[date] ?? (defaultDays[date] ? [defaultDays[date]] : undefined);
}
