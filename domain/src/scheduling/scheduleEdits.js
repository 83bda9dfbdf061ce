// `assignedDays` maps one employee's dates to template IDs. An empty array is a rest day, and a date
// without an entry follows the attendance rule.
import { findEmploymentPeriod } from './dayPlans.js';
import { findScheduleViolations } from './scheduleRules.js';
import { sortShifts } from './shifts.js';

/**
 * Clears the dates of `removals`, then adds `assignments`. A second template on a date makes a split
 * shift, and a null `templateId` makes the date a rest day.
 */
export function applyScheduleEdits(assignedDays, { assignments = [], removals = [] }) {
  const editedDays = { ...assignedDays };
  for (const { date } of removals) {
    delete editedDays[date];
  }
  for (const { date, templateId } of assignments) {
    const otherTemplateIds = editedDays[date]?.filter(id => id !== templateId) ?? [];
    editedDays[date] = templateId ? [...otherTemplateIds, templateId] : [];
  }
  return editedDays;
}

export function buildAssignedDays(assignments) {
  return applyScheduleEdits({}, { assignments });
}

/** Returns the assignments of one entry of `assignedDays`; undefined `templateIds` has none. */
export function listDayAssignments(employeeId, date, templateIds) {
  const ids = templateIds?.length === 0 ? [null] : (templateIds ?? []);
  return ids.map(templateId => ({ employeeId, date, templateId }));
}

/** Returns the edits that set each employee's `dates` to `templateIds`, an entry of `assignedDays`. */
export function buildReplacementEdits(employeeIds, dates, templateIds) {
  const removals = employeeIds.flatMap(employeeId => dates.map(date => ({ employeeId, date })));
  return {
    removals,
    assignments: removals.flatMap(({ employeeId, date }) =>
      listDayAssignments(employeeId, date, templateIds),
    ),
  };
}

/**
 * Returns the first violation that involves a shift on one of `changedDates`, or undefined. Other
 * violations date from an earlier schedule rule, and must not block the edits that repair them.
 */
export function findChangeViolation({ assignedDays, changedDates, getShift, scheduleRule }) {
  const workingDates = changedDates.filter(date => assignedDays[date]?.length > 0);
  const days = Object.keys(assignedDays)
    .sort()
    .map(date => ({ date, shifts: sortShifts(assignedDays[date].map(id => getShift(id, date))) }));
  return findScheduleViolations(days, scheduleRule).find(({ from, to }) =>
    workingDates.some(date => date >= from && date <= to),
  );
}

/** Checks `edits` for `employee`, which has `assignedDays` and `employmentPeriods`. */
export function findEditViolation({ employee, edits, getShift, scheduleRule }) {
  const changedDates = edits.assignments.map(assignment => assignment.date);
  const unemployedDate = changedDates.find(date => !findEmploymentPeriod(employee.employmentPeriods, date));
  if (unemployedDate) {
    return { kind: 'not_employed', from: unemployedDate, to: unemployedDate };
  }
  const assignedDays = applyScheduleEdits(employee.assignedDays, edits);
  return findChangeViolation({ assignedDays, changedDates, getShift, scheduleRule });
}
