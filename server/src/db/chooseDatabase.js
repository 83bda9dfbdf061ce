import { countDaysBetween } from '@lingban/domain/dates';

// A group of clock-ins and a page of the schedule are within both limits.
const MAX_PREPARED_EMPLOYEE_COUNT = 100;
const MAX_PREPARED_EMPLOYEE_DAYS = 5000;

/**
 * Returns `db.prepared` for a small selection, and `db` for a batch of bulk work. A plan that was cached while a table
 * was nearly empty scans the whole table for each employee, and bulk work fills it before ANALYZE can replace the plan.
 */
export function chooseDatabase(db, { employeeIds, from, to }) {
  const dayCount = from ? countDaysBetween(from, to) + 1 : 1;
  const isSmall =
    employeeIds.length <= MAX_PREPARED_EMPLOYEE_COUNT &&
    employeeIds.length * dayCount <= MAX_PREPARED_EMPLOYEE_DAYS;
  return isSmall ? db.prepared : db;
}
