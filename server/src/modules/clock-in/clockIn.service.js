import { addDays } from '@lingban/domain/dates';
import { listEventsAndCorrections, recordAttendanceEvent } from '../clock-events/clockEvents.service.js';
import { listDayPlans } from '../day-plans/dayPlans.service.js';
import { recordGigEvent } from '../gigs/gigWork.service.js';

const PAST_DAY_COUNT = 2;
const OFFLINE_DAY_COUNT = 14;

export function submitClockEvent(context, event) {
  return event.gigTaskId ? recordGigEvent(context, event) : recordAttendanceEvent(context, event);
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
