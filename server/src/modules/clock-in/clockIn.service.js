import { addDays, toBusinessDate } from '@lingban/domain/dates';
import { createGroupCommit } from '../../db/groupCommit.js';
import { runInCompany } from '../../db/transaction.js';
import { ForbiddenError } from '../../http/errors.js';
import { listEventsAndCorrections, recordAttendanceEvents } from '../clock-events/clockEvents.service.js';
import { listDayPlans } from '../day-plans/dayPlans.service.js';
import { recordGigEvent } from '../gigs/gigWork.service.js';

const PAST_DAY_COUNT = 2;
const OFFLINE_DAY_COUNT = 14;

// A whole shift clocks in at once, and many events need no more statements than one.
const commitAttendanceEvent = createGroupCommit(recordAttendanceEvents);

export function submitClockEvent(context, event) {
  const { actor, clock, companyId } = context;
  if (event.gigTaskId) {
    return runInCompany(context, companyId, companyContext => recordGigEvent(companyContext, event));
  }
  if (!actor.employeeId) {
    throw new ForbiddenError('employee_record_required');
  }
  const submission = { actor, event, receivedAt: clock.getTime() };
  return commitAttendanceEvent(context, toBusinessDate(event.at), submission);
}

/** Returns what the app caches to clock in without a connection. It holds none of the user's positions. */
export async function getClockStatus(context) {
  const { employeeId } = context.actor;
  const range = {
    from: addDays(context.today, -PAST_DAY_COUNT),
    to: addDays(context.today, OFFLINE_DAY_COUNT),
  };
  const plansByEmployeeId = await listDayPlans(context, { employeeIds: [employeeId], ...range });
  const events = await listEventsAndCorrections(context, { employeeId, ...range });
  return {
    plans: plansByEmployeeId.get(employeeId),
    events: events.map(({ id, kind, at, isCorrection, reviewReason, reviewStatus }) => ({
      id,
      kind,
      at,
      isCorrection,
      reviewReason,
      reviewStatus,
    })),
  };
}
