import { toBusinessTime } from '@lingban/domain/dates';
import { formatDocumentTitle } from '@lingban/domain/documents/documentTitles';
import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatDuration,
  formatMonth,
  formatMonthDay,
  formatWeekday,
  formatWeekdayDate,
} from '@lingban/domain/formatting';
import { formatShiftHours } from '@lingban/domain/scheduling/shifts';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/** Replaces the space after each number with a no-break space, so that a line never wraps before a unit. */
function joinUnits(text) {
  return text.replace(/(\d) /g, '$1\u00a0');
}

export function useFormatters() {
  const { language } = useTranslation().i18n;
  return useMemo(
    () => ({
      formatDate: date => formatDate(date, language),
      formatDateRange: (from, to) => formatDateRange(from, to, language),
      formatDateTime: instant => formatDateTime(instant, language),
      formatDocumentTitle: document => formatDocumentTitle(document, language),
      formatDuration: minutes => joinUnits(formatDuration(minutes, language)),
      formatMonth: month => formatMonth(month, language),
      formatMonthDay: date => formatMonthDay(date, language),
      formatShiftHours: shift => formatShiftHours(shift, language),
      formatTime: toBusinessTime,
      formatWeekday: date => formatWeekday(date, language),
      formatWeekdayDate: date => formatWeekdayDate(date, language),
    }),
    [language],
  );
}
