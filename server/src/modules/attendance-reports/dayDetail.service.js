import { getUnrecordedStatus } from '@lingban/domain/attendance/attendanceDay';
import { getInputRange } from '@lingban/domain/attendance/attendanceDays';
import { listEventsOfWorkDate } from '@lingban/domain/clock/pairing';
import { listAttendanceDays } from '../attendance-days/attendanceDays.service.js';
import { listEmployeeRequests } from '../attendance-requests/attendanceRequests.service.js';
import { listEventsAndCorrections } from '../clock-events/clockEvents.service.js';
import { listDayPlans } from '../day-plans/dayPlans.service.js';
import { getEmployee } from '../employees/employees.service.js';

/** Returns one day's plan, result and records. `day` is null while nothing is recorded. */
export async function getDayDetail(context, employeeId, date) {
  const employee = await getEmployee(context, employeeId);
  const dayFilter = { employeeId, from: date, to: date };
  const inputRange = getInputRange(date, date);
  const { items: days } = await listAttendanceDays(context, { ...dayFilter, limit: 1 });
  const plans = (await listDayPlans(context, { employeeIds: [employeeId], ...inputRange })).get(employeeId);
  const plan = plans.find(candidate => candidate.date === date);
  const events = await listEventsAndCorrections(context, { employeeId, ...inputRange });
  return {
    employeeId,
    employeeName: employee.name,
    date,
    status: days[0]?.status ?? (date === context.today ? getUnrecordedStatus(plan, context.now) : null),
    plan,
    day: days[0] ?? null,
    events: listEventsOfWorkDate(events, plans, date),
    requests: await listEmployeeRequests(context, { ...dayFilter, kinds: ['leave', 'overtime'] }),
  };
}
