import { describeChanges, recordAuditEntry } from '../audit/audit.service.js';
import { selectScheduleRule, upsertScheduleRule } from './scheduleRule.queries.js';

const UNLIMITED_RULE = { id: null, maxConsecutiveDays: null, minRestHours: null };

export async function getScheduleRule({ db }) {
  return (await selectScheduleRule(db)) ?? UNLIMITED_RULE;
}

/** The limits apply to later edits and publishing. Published shifts stay as they are. */
export async function saveScheduleRule(context, limits) {
  await context.db.acquireLock('schedule');
  const previous = await getScheduleRule(context);
  const scheduleRule = await upsertScheduleRule(context.db, limits);
  await recordAuditEntry(context, {
    action: 'schedule_rule_updated',
    recordType: 'schedule_rule',
    recordId: scheduleRule.id,
    changes: describeChanges(previous, limits),
  });
  return scheduleRule;
}
