import { splitIntoBatches } from '@lingban/domain/collections';
import { findScheduleWarnings, getWarningInputRange } from '@lingban/domain/compliance/scheduleWarnings';
import { getViolationCode } from '@lingban/domain/scheduling/violationMessages';
import { translateMessage } from '../../i18n/translate.js';
import { listDayPlans, PLAN_BATCH_SIZE } from '../day-plans/dayPlans.service.js';
import { getScheduleRule } from '../schedule-rule/scheduleRule.service.js';
import { countChanges, listEmployeesWithDrafts } from '../shift-assignments/drafts.service.js';

const MAX_LISTED_WARNINGS = 50;

/** Returns what publishing `scope` would change, with warnings that do not prevent it. */
export async function reviewDrafts(context, scope) {
  const employees = await listEmployeesWithDrafts(context, scope);
  const scheduleRule = await getScheduleRule(context);
  const warnings = [];
  for (const batch of splitIntoBatches(employees, PLAN_BATCH_SIZE)) {
    const plansByEmployeeId = await listDayPlans(context, {
      employeeIds: batch.map(employee => employee.id),
      ...getWarningInputRange(scope.from, scope.to),
      includesDrafts: true,
    });
    for (const { id, name, workerType, dates } of batch) {
      const findings = findScheduleWarnings({
        plans: plansByEmployeeId.get(id),
        workerType,
        scheduleRule,
        changedDates: dates,
      });
      warnings.push(...findings.map(finding => ({ ...finding, employeeId: id, employeeName: name })));
    }
  }
  return {
    ...countChanges(employees),
    warningCount: warnings.length,
    warnings: warnings.slice(0, MAX_LISTED_WARNINGS).map(warning => ({
      ...warning,
      message: translateMessage(context.language, getViolationCode(warning), warning),
    })),
  };
}
