// Business dates (YYYY-MM-DD), months (YYYY-MM) and times (HH:mm) are strings in UTC+8, whatever the
// time zone of the process. China has no daylight saving time, so a fixed offset needs no Intl support.
import { UTCDate } from '@date-fns/utc';
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const BUSINESS_OFFSET_MS = 8 * HOUR_MS;

function padNumber(value) {
  return String(value).padStart(2, '0');
}

// Several times faster than toISOString, and called for every date of a calculation.
function formatUtcDate(timestamp) {
  const date = new Date(timestamp);
  if (Number.isNaN(date.getTime())) {
    throw new RangeError(`timestamp is not a valid time: ${timestamp}`);
  }
  return `${date.getUTCFullYear()}-${padNumber(date.getUTCMonth() + 1)}-${padNumber(date.getUTCDate())}`;
}

/** `instant` is a Date, an ISO timestamp or epoch milliseconds. */
export function toBusinessDate(instant) {
  return formatUtcDate(new Date(instant).getTime() + BUSINESS_OFFSET_MS);
}

export function toBusinessTime(instant) {
  return new Date(new Date(instant).getTime() + BUSINESS_OFFSET_MS).toISOString().slice(11, 16);
}

/** Returns the Date at which `date` reaches `time` (HH:mm or HH:mm:ss) in UTC+8. */
export function toInstant(date, time = '00:00') {
  return new Date(`${date}T${time}+08:00`);
}

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Clamps to the end of a shorter month: 2026-01-31 plus one month is 2026-02-28. */
export function addMonthsToDate(date, monthCount) {
  return formatUtcDate(addCalendarMonths(new UTCDate(date), monthCount));
}

/** Returns `to` minus `from`, so equal dates give 0. */
export function countDaysBetween(from, to) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Both `from` and `to` are included. */
export function listDates(from, to) {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date) {
  return new Date(date).getUTCDay() || 7;
}

export function getWeekStart(date) {
  return addDays(date, 1 - getIsoWeekday(date));
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth) {
  return Number(dateOrMonth.slice(0, 4));
}

export function getMonthStart(month) {
  return `${month}-01`;
}

export function getMonthEnd(month) {
  return addDays(getMonthStart(addMonths(month, 1)), -1);
}

export function addMonths(month, monthCount) {
  return getMonth(addMonthsToDate(getMonthStart(month), monthCount));
}

/** Both `fromMonth` and `toMonth` are included. */
export function listMonths(fromMonth, toMonth) {
  const difference = differenceInCalendarMonths(
    new UTCDate(getMonthStart(toMonth)),
    new UTCDate(getMonthStart(fromMonth)),
  );
  return Array.from({ length: difference + 1 }, (_, index) => addMonths(fromMonth, index));
}

export function getEarlierDate(first, second) {
  return first < second ? first : second;
}

export function getLaterDate(first, second) {
  return first > second ? first : second;
}
