import { getDayType } from '../calendar/calendar.js';
import { groupBy } from '../collections.js';
import { listDates } from '../dates.js';
import { sortShifts, sumWorkMin } from './shifts.js';
import { createShiftResolver, findVersion } from './versions.js';

const NO_WORK = { shifts: [], scheduledMin: 0 };

export function findEmploymentPeriod(employmentPeriods, date) {
  return employmentPeriods.find(({ hireDate, exitDate }) => hireDate <= date && (exitDate ?? date) >= date);
}

/** Rostered staff are expected only for published shifts. */
function isRosteredRule(rule) {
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

// Many employees work the same shifts on a date, so their plans share one result.
function createWorkResolver(getShift, date, isPublished) {
  const workByKey = new Map();
  return function getWork(templateIds) {
    const key = templateIds.join();
    if (!workByKey.has(key)) {
      const shifts = templateIds.filter(Boolean).map(id => ({ isPublished, ...getShift(id, date) }));
      workByKey.set(key, { shifts: sortShifts(shifts), scheduledMin: sumWorkMin(shifts) });
    }
    return workByKey.get(key);
  };
}

function getPlannedWork({ dayType, getAssignedWork, getDefaultWork }, rule, assignments) {
  if (assignments) {
    return getAssignedWork(assignments.map(assignment => assignment.templateId));
  }
  if (dayType !== 'workday' || isRosteredRule(rule)) {
    return NO_WORK;
  }
  if (rule.system === 'flexible') {
    return { shifts: [], scheduledMin: Math.round(rule.dailyHours * 60) };
  }
  return getDefaultWork([rule.defaultShiftTemplateId]);
}

/**
 * Returns a Map of employee ID to one plan per date from `from` to `to`.
 * Each employee is `{ id, employmentPeriods, ruleAssignments, assignments }`, where an assignment is
 * `{ date, templateId }` and a null `templateId` is a rest day. Dated lists are sorted by `effectiveFrom`.
 */
export function buildDayPlans({ employees, ruleVersions, templateVersions, calendar, from, to }) {
  const versionsByRuleId = groupBy(ruleVersions, version => version.id);
  const getShift = createShiftResolver(templateVersions);
  const days = listDates(from, to).map(date => ({
    date,
    dayType: getDayType(calendar, date),
    getAssignedWork: createWorkResolver(getShift, date, true),
    getDefaultWork: createWorkResolver(getShift, date, false),
  }));

  function buildEmployeePlans(employee) {
    const assignmentsByDate = groupBy(employee.assignments, assignment => assignment.date);
    return days.map(day => {
      const { date, dayType } = day;
      const period = findEmploymentPeriod(employee.employmentPeriods, date);
      const { ruleId, isRuleAssigned } = findRuleAssignment(employee.ruleAssignments, date);
      const rule = ruleId ? findVersion(versionsByRuleId.get(ruleId), date) : null;
      const { shifts, scheduledMin } = period
        ? getPlannedWork(day, rule, assignmentsByDate.get(date))
        : NO_WORK;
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
