import { calculateAttendanceDays } from '@lingban/domain/attendance/attendanceDays';
import { indexBy } from '@lingban/domain/collections';

const PAID_MINUTE_FIELDS = [
  'regularMin',
  'workdayOvertimeMin',
  'restDayOvertimeMin',
  'holidayOvertimeMin',
  'paidLeaveMin',
  'sickLeaveMin',
  'paidSickLeaveMin',
  'unpaidMin',
];
const INSTANT_FIELDS = ['openUntil', 'firstInAt', 'lastOutAt'];

function calculateDays({ events, requests, storedDays, terms }, options) {
  const approvedRequests = requests.filter(request => request.status === 'approved');
  const approvedEvents = approvedRequests
    .filter(request => request.clockKind)
    .map(({ id, kind, clockKind, startAt }) => ({
      id,
      kind: clockKind,
      at: startAt,
      isCorrection: kind === 'correction',
    }));
  return calculateAttendanceDays({
    // Parsed once, because pairing reads each time repeatedly.
    events: [...events, ...approvedEvents].map(event => ({ ...event, at: new Date(event.at) })),
    leaves: approvedRequests.filter(request => request.kind === 'leave'),
    overtimeRequests: requests.filter(request => request.kind === 'overtime'),
    storedDays,
    terms,
    ...options,
  });
}

// A day without a status is stored when payroll needs its rostered minutes, or when its night shift is still
// running and finalizeAttendance must return to it.
function shouldStoreDay({ date, status, isRostered, openUntil }, today) {
  return status !== null || isRostered || (openUntil !== null && date < today);
}

function isSameDay(storedDay, day) {
  return Object.keys(storedDay).every(field =>
    INSTANT_FIELDS.includes(field)
      ? new Date(storedDay[field]).getTime() === new Date(day[field]).getTime()
      : storedDay[field] === day[field],
  );
}

function serializePayInputs(day) {
  const affectsPay = day && (day.isRostered || PAID_MINUTE_FIELDS.some(field => day[field] > 0));
  return affectsPay
    ? [day.scheduledMin, day.isRostered, day.periodEnd, ...PAID_MINUTE_FIELDS.map(field => day[field])].join()
    : '';
}

/**
 * Compares one employee's stored days with a new calculation. Returns one entry per date:
 * what changed on it, and the new `day`, which is
 * undefined if the date needs no row.
 */
export function compareDays(records, { from, to, plans, now, today }) {
  const { employeeId, requests, storedDays } = records;
  const days = calculateDays(records, { from, to, plans, now }).filter(day => shouldStoreDay(day, today));
  const daysByDate = indexBy(days, day => day.date);
  const storedDaysByDate = indexBy(
    storedDays.filter(({ date }) => date >= from && date <= to),
    day => day.date,
  );
  const detectedRequests = indexBy(
    requests.filter(({ kind, status, startAt }) => kind === 'overtime' && status === 'pending' && !startAt),
    request => request.fromDate,
  );

  return [...new Set([...daysByDate.keys(), ...storedDaysByDate.keys()])].map(date => {
    const day = daysByDate.get(date);
    const storedDay = storedDaysByDate.get(date);
    const overtimeMin = day?.detectedOvertimeMin ?? 0;
    return {
      employeeId,
      date,
      day,
      periodEnd: day?.periodEnd ?? storedDay?.periodEnd,
      isChanged: !day || !storedDay || !isSameDay(storedDay, day),
      isPayChanged: serializePayInputs(day) !== serializePayInputs(storedDay),
      overtimeMin,
      isOvertimeChanged: overtimeMin !== (detectedRequests.get(date)?.overtimeMin ?? 0),
    };
  });
}
