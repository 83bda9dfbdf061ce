import { ConflictError, ForbiddenError } from '../../http/errors.js';
import { describeChanges, recordAuditEntries } from '../audit/audit.service.js';
import { listOtherManagers } from '../notifications/notifications.service.js';
import { selectUndecidedDays, updateDecisions } from './attendanceDays.queries.js';
import { finalizeAttendance, lockAttendance, recalculateAttendance } from './recalculation.service.js';

const AUDIT_ACTIONS = { pay: 'attendance_day_paid', dock: 'attendance_day_docked' };

/** Returns the `records` that the actor may review. Only a company's sole Admin or HR user reviews their own. */
export async function filterReviewable(context, records) {
  const otherRecords = records.filter(record => record.employeeId !== context.actor.employeeId);
  const isRestricted = otherRecords.length < records.length && (await listOtherManagers(context)).length > 0;
  return isRestricted ? otherRecords : records;
}

async function saveDecisions(context, days, decision) {
  await lockAttendance(
    context,
    days.map(day => day.employeeId),
  );
  const decidedDays = await updateDecisions(context.db, days, decision);
  await recalculateAttendance(
    context,
    decidedDays.map(({ employeeId, date }) => ({ employeeId, from: date, to: date })),
  );
  await recordAuditEntries(
    context,
    decidedDays.map(({ employeeId, date }) => ({
      action: AUDIT_ACTIONS[decision],
      recordType: 'attendance_day',
      employeeId,
      changes: describeChanges({}, { date }),
    })),
  );
  return decidedDays.length;
}

/** Pays or docks every undecided absent or missing day of `{ from, to, employeeIds? }`. */
export async function decideAttendanceDays(context, { decision, ...filter }) {
  await finalizeAttendance(context, filter);
  const days = await selectUndecidedDays(context.db, filter);
  const reviewableDays = await filterReviewable(context, days);
  const decidedCount = await saveDecisions(context, reviewableDays, decision);
  return { decidedCount, skippedCount: days.length - reviewableDays.length };
}

/** Pays or docks each `{ employeeId, date }` of `days`, replacing an earlier decision. */
export async function decideListedDays(context, { decision, days }) {
  const reviewableDays = await filterReviewable(context, days);
  if (reviewableDays.length === 0) {
    throw new ForbiddenError('own_attendance_review');
  }
  const decidedCount = await saveDecisions(context, reviewableDays, decision);
  if (decidedCount === 0) {
    throw new ConflictError('attendance_day_needs_no_decision');
  }
  return { decidedCount, skippedCount: days.length - decidedCount };
}
