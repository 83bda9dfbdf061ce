import { getDayType } from '../calendar/calendar.js';
import { groupBy } from '../collections.js';
import { listDates } from '../dates.js';
import { sortShifts, sumWorkMin } from './shifts.js';
import { createShiftResolver, findVersion } from './versions.js';

export function findEmploymentPeriod(employmentPeriods, date) {
  return employmentPeriods.find(({ hireDate, exitDate }) => hireDate <= date && (exitDate ?? date) >= date);
}

/** Rostered staff are expected only for published shifts. */
export function isRosteredRule(rule) {
  return !rule || (rule.system !== 'flexible' && !rule.defaultShiftTemplateId);
}

// The earliest rule also evaluates earlier days, on which `isRuleAssigned` is false.
function findRuleAssignment(ruleAssignments, date) {
  const assignment = ruleAssignments.findLast(({ effectiveFrom }) => effectiveFrom <= date);
  if (assignment) {
    return { ruleId: assignment.ruleId, isRuleAssigned: assignment.ruleId !== null };
  }
  return { ruleId: ruleAssignments.find(({ ruleId }) => ruleId)?.ruleId, isRuleAssigned: false };
}

function getExpectedWork({ date, dayType, rule, assignments, getShift }) {
  if (assignments) {
    const shifts = assignments
      .filter(({ templateId }) => templateId)
      .map(({ templateId }) => ({ isPublished: true, ...getShift(templateId, date) }));
    return { shifts: sortShifts(shifts), scheduledMin: sumWorkMin(shifts) };
  }
  if (dayType !== 'workday' || isRosteredRule(rule)) {
    return { shifts: [], scheduledMin: 0 };
  }
  if (rule.system === 'flexible') {
    return { shifts: [], scheduledMin: Math.round(rule.dailyHours * 60) };
  }
  const shift = { isPublished: false, ...getShift(rule.defaultShiftTemplateId, date) };
  return { shifts: [shift], scheduledMin: shift.workMin };
}

/**
 * Returns a Map of employee ID to one plan per date from `from` to `to`.
 * Each employee is `{ id, employmentPeriods, ruleAssignments, assignments }`, where an assignment is
 * `{ date, templateId }` and a null `templateId` is a rest day. Dated lists are sorted by `effectiveFrom`.
 */
export function buildDayPlans({ employees, ruleVersions, templateVersions, calendar, from, to }) {
  const days = listDates(from, to).map(date => ({ date, dayType: getDayType(calendar, date) }));
  const versionsByRuleId = groupBy(ruleVersions, version => version.id);
  const getShift = createShiftResolver(templateVersions);

  function buildEmployeePlans(employee) {
    const assignmentsByDate = groupBy(employee.assignments, assignment => assignment.date);
    return days.map(({ date, dayType }) => {
      const period = findEmploymentPeriod(employee.employmentPeriods, date);
      const { ruleId, isRuleAssigned } = findRuleAssignment(employee.ruleAssignments, date);
      const rule = ruleId ? findVersion(versionsByRuleId.get(ruleId), date) : null;
      const { shifts, scheduledMin } = period
        ? getExpectedWork({ date, dayType, rule, assignments: assignmentsByDate.get(date), getShift })
        : { shifts: [], scheduledMin: 0 };
      return {
        date,
        dayType,
        isEmployed: Boolean(period),
        isArrivalConfirmed: Boolean(period?.isArrivalConfirmed),
        rule,
        isRuleAssigned,
        isRostered: isRosteredRule(rule),
        isWorkExpected: scheduledMin > 0,
        scheduledMin,
        shifts,
      };
    });
  }

  return new Map(employees.map(employee => [employee.id, buildEmployeePlans(employee)]));
}

/** A rule's default shift or flexible hours are on the schedule only from the day it is assigned. */
export function isScheduledToWork({ isWorkExpected, isRuleAssigned, shifts }) {
  return isWorkExpected && (isRuleAssigned || shifts.some(shift => shift.isPublished));
}
