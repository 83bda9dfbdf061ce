import {
  buildCalendar,
  getDayType,
  hasCalendarYear,
  listMissingYears,
} from '@lingban/domain/calendar/calendar';
import { indexBy } from '@lingban/domain/collections';
import { listDates } from '@lingban/domain/dates';
import { formatDate } from '@lingban/domain/formatting';
import { ValidationError } from '../../http/errors.js';
import { describeChanges, recordAuditEntries, recordAuditEntry } from '../audit/audit.service.js';
import {
  insertCalendarYear,
  selectCalendarDays,
  selectCalendarYears,
  upsertCalendarDays,
} from './calendar.queries.js';

export async function getCompanyCalendar({ db }) {
  return buildCalendar(await selectCalendarDays(db));
}

export async function listMissingCalendarYears({ db, today }) {
  return listMissingYears(today, await selectCalendarYears(db));
}

export async function getCalendarYear(context, year) {
  const calendar = await getCompanyCalendar(context);
  const companyYears = await selectCalendarYears(context.db);
  return {
    year,
    isComplete: hasCalendarYear(year, companyYears),
    missingYears: listMissingYears(context.today, companyYears),
    days: listDates(`${year}-01-01`, `${year}-12-31`).map(date => ({
      date,
      dayType: getDayType(calendar, date),
    })),
  };
}

/** Returns the days whose type changed. The caller recalculates what depends on them. */
export async function saveCalendarDays(context, days) {
  await context.db.acquireLock('schedule');
  const calendar = await getCompanyCalendar(context);
  const changedDays = [...indexBy(days, day => day.date).values()].filter(
    ({ date, dayType }) => dayType !== getDayType(calendar, date),
  );
  await upsertCalendarDays(context.db, changedDays);
  await recordAuditEntries(
    context,
    changedDays.map(({ date, dayType }) => ({
      action: 'calendar_day_changed',
      recordType: 'calendar',
      recordName: formatDate(date, context.language),
      changes: describeChanges({ dayType: getDayType(calendar, date) }, { dayType }),
    })),
  );
  return changedDays;
}

/** Records that the holidays of a year outside the national calendar have been entered. */
export async function completeCalendarYear(context, year) {
  const { days } = await getCalendarYear(context, year);
  if (!days.some(day => day.dayType === 'statutory_holiday')) {
    throw new ValidationError('calendar_year_without_holidays', { year });
  }
  if (await insertCalendarYear(context.db, year)) {
    await recordAuditEntry(context, {
      action: 'calendar_year_completed',
      recordType: 'calendar',
      recordName: String(year),
    });
  }
  return getCalendarYear(context, year);
}
