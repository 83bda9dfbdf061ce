import { addMonthsToDate, getIsoWeekday, getYear, listDates } from '../dates.js';
import { NATIONAL_CALENDAR_DAYS, NATIONAL_CALENDAR_YEARS } from './nationalCalendar.js';

export const DAY_TYPES = ['workday', 'rest_day', 'statutory_holiday'];

/** Returns a Map of date to day type: the national calendar, overridden by `companyDays`. */
export function buildCalendar(companyDays = []) {
  return new Map([...NATIONAL_CALENDAR_DAYS, ...companyDays].map(day => [day.date, day.dayType]));
}

export function getOrdinaryDayType(date) {
  return getIsoWeekday(date) <= 5 ? 'workday' : 'rest_day';
}

export function getDayType(calendar, date) {
  return calendar.get(date) ?? getOrdinaryDayType(date);
}

export function listWorkdays(calendar, from, to) {
  return listDates(from, to).filter(date => getDayType(calendar, date) === 'workday');
}

/** Paid days are workdays and statutory holidays. */
export function listPaidDays(calendar, from, to) {
  return listDates(from, to).filter(date => getDayType(calendar, date) !== 'rest_day');
}

export function hasCalendarYear(year, companyYears) {
  return NATIONAL_CALENDAR_YEARS.includes(year) || companyYears.includes(year);
}

/** The next year counts from December, by when the State Council has announced its holidays. */
export function listMissingYears(today, companyYears) {
  const requiredYears = new Set([getYear(today), getYear(addMonthsToDate(today, 1))]);
  return [...requiredYears].filter(year => !hasCalendarYear(year, companyYears));
}
