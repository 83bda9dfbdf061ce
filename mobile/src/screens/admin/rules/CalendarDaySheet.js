import { DAY_TYPES } from '@lingban/domain/calendar/calendar';
import { calendarPeriodSchema } from '@lingban/domain/calendar/schemas';
import { listDates } from '@lingban/domain/dates';
import { useTranslation } from 'react-i18next';
import { FormDateInput, FormSegmentedControl, FormSheet, useSchemaForm } from '../../../components/form';
import { InlineAlert } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSaveCalendarDays } from '../../../services/calendar.service';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { useToday } from '../../../utils/useToday';

/** Sets the type of `day`, or of a period that starts on it. */
export function CalendarDaySheet({ day, onClose }) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const today = useToday();
  const form = useSchemaForm(calendarPeriodSchema, { from: day.date, to: day.date, dayType: day.dayType });
  const saveDays = useSaveCalendarDays();
  return (
    <FormSheet
      title={t('scheduling.dayTitle', { date: formatDate(day.date), weekday: formatWeekday(day.date) })}
      form={form}
      onSubmit={({ from, to, dayType }) =>
        saveDays.mutateAsync(listDates(from, to).map(date => ({ date, dayType })))
      }
      onClose={onClose}
    >
      <FormSegmentedControl
        name="dayType"
        label={t('scheduling.calendar.dayType')}
        hint={t('scheduling.calendar.payHint')}
        options={buildTranslatedOptions(t, 'scheduling.dayTypes', DAY_TYPES)}
      />
      <FormDateInput name="to" label={t('scheduling.calendar.through')} />
      {day.date <= today && <InlineAlert color="warning" message={t('scheduling.calendar.pastWarning')} />}
    </FormSheet>
  );
}
