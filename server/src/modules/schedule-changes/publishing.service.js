import { splitIntoBatches } from '@lingban/domain/collections';
import { countDaysBetween, getEarlierDate, getLaterDate } from '@lingban/domain/dates';
import { formatDateRange } from '@lingban/domain/formatting';
import { describeChanges, recordAuditEntries } from '../audit/audit.service.js';
import { listDayPlans, PLAN_BATCH_SIZE } from '../day-plans/dayPlans.service.js';
import { applyPlanChanges } from '../leave/planChanges.service.js';
import { countChanges, listEmployeesWithDrafts, publishDrafts } from '../shift-assignments/drafts.service.js';
import { describePlans, isShortNotice, sendShiftNotices } from './shiftNotices.js';

const MAX_AUDITED_NEW_DAYS = 7;

// A long new schedule is audited by its dates alone. Replaced work is always listed.
function buildAuditEntry({ id, dates }, changedDays, language) {
  const listedDays = changedDays.filter(
    day => changedDays.length <= MAX_AUDITED_NEW_DAYS || day.previousPlan.isWorkExpected,
  );
  const previousPlans = listedDays.map(day => day.previousPlan).filter(plan => plan.isWorkExpected);
  const plans = listedDays.map(day => day.plan);
  return {
    action: 'shifts_published',
    recordType: 'schedule',
    recordName: formatDateRange(dates[0], dates.at(-1), language),
    employeeId: id,
    changes: describeChanges(
      { shifts: describePlans(previousPlans, language) || null },
      { shifts: describePlans(plans, language) || null },
    ),
  };
}

/** Compares each employee's published and drafted plans, and adds `auditEntry` and `shortNoticePlans`. */
async function describeDrafts(context, employees) {
  const from = employees.map(({ dates }) => dates[0]).reduce(getEarlierDate);
  const to = employees.map(({ dates }) => dates.at(-1)).reduce(getLaterDate);
  const selection = { employeeIds: employees.map(employee => employee.id), from, to };
  const publishedPlans = await listDayPlans(context, selection);
  const draftedPlans = await listDayPlans(context, { ...selection, includesDrafts: true });
  return employees.map(employee => {
    const changedDays = employee.dates.map(date => {
      const index = countDaysBetween(from, date);
      return {
        previousPlan: publishedPlans.get(employee.id)[index],
        plan: draftedPlans.get(employee.id)[index],
      };
    });
    return {
      ...employee,
      auditEntry: buildAuditEntry(employee, changedDays, context.language),
      shortNoticePlans: changedDays.filter(day => isShortNotice(day, context.now)).map(day => day.plan),
    };
  });
}

export async function publishSchedule(context, scope) {
  await context.db.acquireLock('schedule');
  const employees = [];
  for (const batch of splitIntoBatches(await listEmployeesWithDrafts(context, scope), PLAN_BATCH_SIZE)) {
    employees.push(...(await describeDrafts(context, batch)));
  }
  await publishDrafts(context, scope, employees);

  const ranges = employees.map(({ id, dates }) => ({ employeeId: id, from: dates[0], to: dates.at(-1) }));
  await applyPlanChanges(context, ranges);
  await recordAuditEntries(
    context,
    employees.map(employee => employee.auditEntry),
  );
  await sendShiftNotices(context, employees);
  return countChanges(employees);
}
