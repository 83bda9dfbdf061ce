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

export function getAlertId({ kind, employee, period, city, year }) {
  return [kind, employee?.id, period, city, year].filter(Boolean).join(':');
}

/** Returns a unique key that sorts overdue alerts first, then by kind and deadline. */
export function buildAlertSortKey(alert, today) {
  const kindIndex = String(ALERT_KINDS.indexOf(alert.kind)).padStart(2, '0');
  return [isAlertOverdue(alert, today) ? 0 : 1, kindIndex, alert.dueDate, getAlertId(alert)].join();
}
