// An alert is `{ kind, employee?, dueDate? }` with the figures of its kind. Without `dueDate`, it is due at once.
import { countDaysBetween } from '../dates.js';

export const WORKING_HOUR_KINDS = [
  'parttime_hours_exceeded',
  'overtime_limit_exceeded',
  'weekly_rest_missing',
];

/** In order of urgency. */
export const ALERT_KINDS = [
  'final_pay_overdue',
  'parttime_pay_overdue',
  'below_minimum_wage',
  'contract_unsigned',
  'contributions_missing',
  'dispatch_ratio_exceeded',
  'contribution_rates_outdated',
  'calendar_year_missing',
  ...WORKING_HOUR_KINDS,
  'contract_expiring',
  'probation_ending',
];

const DEFAULT_NOTICE_DAYS = 15;

/** Also true after `dueDate`. */
export function isWithinNotice(dueDate, today, noticeDays = DEFAULT_NOTICE_DAYS) {
  return countDaysBetween(today, dueDate) <= noticeDays;
}

export function isAlertOverdue({ dueDate }, today) {
  return !dueDate || dueDate < today;
}

function compareText(first = '', second = '') {
  return Number(first > second) - Number(first < second);
}

/** Puts overdue alerts first, then orders by kind and deadline. */
export function sortAlerts(alerts, today) {
  return alerts.toSorted(
    (first, second) =>
      isAlertOverdue(second, today) - isAlertOverdue(first, today) ||
      ALERT_KINDS.indexOf(first.kind) - ALERT_KINDS.indexOf(second.kind) ||
      compareText(first.dueDate, second.dueDate) ||
      compareText(first.employee?.id, second.employee?.id),
  );
}
