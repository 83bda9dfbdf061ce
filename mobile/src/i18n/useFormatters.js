import { toBusinessTime } from '@lingban/domain/dates';
import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatMonth,
  formatMonthDay,
  formatWeekday,
} from '@lingban/domain/formatting';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

export function useFormatters() {
  const { language } = useTranslation().i18n;
  return useMemo(
    () => ({
      formatDate: date => formatDate(date, language),
      formatDateTime: instant => formatDateTime(instant, language),
      formatDuration: minutes => formatDuration(minutes, language),
      formatMonth: month => formatMonth(month, language),
      formatMonthDay: date => formatMonthDay(date, language),
      formatTime: toBusinessTime,
      formatWeekday: date => formatWeekday(date, language),
    }),
    [language],
  );
}
