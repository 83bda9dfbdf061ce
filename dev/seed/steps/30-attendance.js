import { addDays, getMonth, getMonthEnd, getMonthStart, listMonths, toInstant } from '@lingban/domain/dates';
import {
  finalizeAttendance,
  recalculateAttendance,
} from '@lingban/server/modules/attendance-days/recalculation.service';
import {
  recordAttendanceEvents,
  storeClockEvent,
} from '@lingban/server/modules/clock-events/clockEvents.service';
import { listDayPlans } from '@lingban/server/modules/day-plans/dayPlans.service';
import { findLeaveType } from '../../testing/attendanceBuilders.js';
import { buildDemoClockEvents } from '../demoClockEvents.js';

const PLANNED_DAY_COUNT = 14;

// `dayIndex` is an index into the person's past workdays; -1 is the latest.
const INCIDENTS = [
  { key: 'employee', dayIndex: 12, kinds: [], leave: ['年假', 'Annual leave'] },
  { key: 'employee', dayIndex: -3, inOffsetMin: 12 },
  { key: 'employee', dayIndex: -1, outOffsetMin: 95 },
  { key: 'waiter', dayIndex: 30, kinds: [], leave: ['病假', 'Sick leave'] },
  { key: 'cook', dayIndex: 25, kinds: [], leave: ['事假', 'Personal leave'] },
  { key: 'headWaiter', dayIndex: 20, kinds: [] },
  { key: 'kitchenHand', dayIndex: -2, kinds: [] },
  { key: 'interviewer', dayIndex: -1, kinds: ['in'] },
  { key: 'cleaner', dayIndex: -1, distanceM: 350 },
  { key: 'buyer', dayIndex: -2, outOffsetMin: -50 },
];

async function listPlansByKey({ admin, backend, employees, startDate, today }) {
  const employeeIds = Object.values(employees).map(employee => employee.id);
  const plansByEmployeeId = await backend.runAsUser(admin, context =>
    listDayPlans(context, { employeeIds, from: startDate, to: addDays(today, PLANNED_DAY_COUNT) }),
  );
  return Object.fromEntries(
    Object.entries(employees).map(([key, { id }]) => [
      key,
      plansByEmployeeId.get(id).filter(plan => plan.isWorkExpected),
    ]),
  );
}

function listEvents({ key, plans, employeeIndex, incidents }) {
  return plans.flatMap(({ date, shifts, rule }, planIndex) =>
    buildDemoClockEvents({
      shifts:
        shifts.length > 0 ? shifts : [{ startAt: toInstant(date, '09:30'), endAt: toInstant(date, '18:30') }],
      site: rule.sites[0],
      variant: employeeIndex * 101 + planIndex * 7 + 1,
      incident: incidents.find(incident => incident.key === key && incident.plan.date === date),
    }),
  );
}

// `employee` has no event today, so that clocking in can be tried by hand.
async function storeEvents({ backend, clients, now, today }, plansByKey, incidents) {
  for (const [employeeIndex, [key, plans]] of Object.entries(plansByKey).entries()) {
    const cutoff = key === 'employee' ? toInstant(today) : now;
    const events = listEvents({ key, plans, employeeIndex, incidents }).filter(event => event.at < cutoff);
    await backend.runAsUser(clients[key], async context => {
      for (const event of events) {
        const { valid } = await storeClockEvent({ ...context, now: event.at }, event, plans[0].rule.sites);
        // Days are calculated later in bulk, so only an invalid event needs the full service, for its review.
        if (!valid) {
          await recordAttendanceEvents(context, [{ actor: context.actor, event, receivedAt: event.at }]);
        }
      }
    });
  }
}

async function requestLeave({ backend, clients, selectText }, { key, plan, leave, requestedAt, reason }) {
  await backend.setTime(requestedAt ?? toInstant(addDays(plan.date, -1), '17:20'));
  const leaveType = await findLeaveType(clients[key], selectText(...leave));
  await clients[key].post('/leave-requests', {
    leaveTypeId: leaveType.id,
    fromDate: plan.date,
    toDate: plan.date,
    reason,
  });
}

async function requestCorrection({ backend, clients, selectText }, { key, plan }) {
  await backend.setTime(toInstant(plan.date, '23:40'));
  await clients[key].post('/clock-corrections', {
    clockKind: 'out',
    date: plan.date,
    time: plan.shifts.at(-1).end,
    reason: selectText('手机没电了，没打上下班卡', 'My phone died before I could clock out'),
  });
}

/** Decides everything in a past month, so that its payroll has no attendance blocker. */
async function closeMonth({ admin, backend, clients, now }, month) {
  const range = { from: getMonthStart(month), to: getMonthEnd(month) };
  await backend.setTime(new Date(Math.min(now, toInstant(addDays(range.to, 1), '09:30'))));
  await backend.runAsUser(admin, finalizeAttendance);
  for (const reviewer of [clients.hr, admin]) {
    const { items } = await reviewer.get('/attendance-requests', { status: 'pending', limit: 500, ...range });
    const ids = items.filter(request => request.canReview).map(request => request.id);
    if (ids.length > 0) {
      await reviewer.post('/attendance-requests/reviews', { ids, decision: 'approved' });
    }
  }
  await clients.hr.post('/attendance-days/decisions', { decision: 'dock', ...range });
}

export async function seedStep(demo) {
  const { admin, backend, employees, now, selectText, startDate, today } = demo;
  const plansByKey = await listPlansByKey(demo);
  const listWorkdayPlans = key => plansByKey[key].filter(plan => plan.dayType === 'workday');
  const incidents = INCIDENTS.map(incident => ({
    ...incident,
    plan: listWorkdayPlans(incident.key)
      .filter(plan => plan.date < today)
      .at(incident.dayIndex),
  }));

  await storeEvents(demo, plansByKey, incidents);
  for (const incident of incidents.filter(({ leave }) => leave)) {
    await requestLeave(demo, incident);
  }
  await requestCorrection(
    demo,
    incidents.find(incident => incident.key === 'interviewer'),
  );
  for (const month of listMonths(getMonth(startDate), getMonth(today)).slice(0, -1)) {
    await closeMonth(demo, month);
  }

  await requestLeave(demo, {
    key: 'headWaiter',
    plan: plansByKey.headWaiter.findLast(plan => plan.dayType !== 'statutory_holiday'),
    leave: ['年假', 'Annual leave'],
    requestedAt: now,
    reason: selectText('回老家参加婚礼', 'A family wedding'),
  });
  await backend.runAsUser(admin, async context => {
    await finalizeAttendance(context);
    await recalculateAttendance(
      context,
      Object.values(employees).map(({ id }) => ({ employeeId: id, from: today, to: today })),
    );
  });
}
