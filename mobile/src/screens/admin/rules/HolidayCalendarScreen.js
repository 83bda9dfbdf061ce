import { getOrdinaryDayType } from '@lingban/domain/calendar/calendar';
import { getMonth, getYear } from '@lingban/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CalendarDay } from '../../../components/CalendarDay';
import { MonthSelector } from '../../../components/MonthSelector';
import {
  InlineAlert,
  ListItem,
  ListSection,
  MetricPanel,
  MonthGrid,
  QueryBoundary,
  ScreenLayout,
  StatusIndicator,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useCalendarYear, useCompleteCalendarYear } from '../../../services/calendar.service';
import { useToday } from '../../../utils/useToday';
import { CalendarDaySheet } from './CalendarDaySheet';

const EXCEPTION_COLORS = { workday: 'warning', rest_day: 'success', statutory_holiday: 'danger' };

function isException({ date, dayType }) {
  return dayType !== getOrdinaryDayType(date);
}

function MissingYearAlert({ calendarYear, isAdmin, onOpenYear }) {
  const { t } = useTranslation();
  const completeYear = useCompleteCalendarYear();
  const year = calendarYear.isComplete ? calendarYear.missingYears[0] : calendarYear.year;
  if (!year) {
    return null;
  }
  const action = calendarYear.isComplete
    ? { label: t('scheduling.calendar.openYear', { year }), onPress: () => onOpenYear(year) }
    : { label: t('scheduling.calendar.completeYear', { year }), onPress: () => completeYear.mutate(year) };
  return (
    <InlineAlert
      color="warning"
      title={t('scheduling.calendar.missingTitle', { year })}
      message={isAdmin ? t('scheduling.calendar.missingMessage') : t('scheduling.calendar.adminOnly')}
      action={isAdmin && action}
    />
  );
}

function CalendarMonth({ month, days, onSelectDay }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const exceptions = days.filter(isException);
  const metrics = Object.keys(EXCEPTION_COLORS).map(dayType => ({
    label: t(`scheduling.calendar.counts.${dayType}`),
    value: days.filter(day => day.dayType === dayType).length,
  }));

  function renderDay(date) {
    const day = days.find(candidate => candidate.date === date);
    return (
      <CalendarDay
        date={date}
        description={t(`scheduling.dayTypes.${day.dayType}`)}
        caption={isException(day) && t(`scheduling.calendar.marks.${day.dayType}`)}
        captionColor={EXCEPTION_COLORS[day.dayType]}
        isMuted={day.dayType !== 'workday'}
        onPress={onSelectDay && (() => onSelectDay(day))}
      />
    );
  }

  return (
    <>
      <View className="rounded-xl bg-surface px-1 py-3">
        <MonthGrid month={month} renderDay={renderDay} />
      </View>
      <MetricPanel metrics={metrics} />
      <ListSection
        title={t('scheduling.calendar.exceptions')}
        note={onSelectDay ? t('scheduling.calendar.editHint') : t('scheduling.calendar.adminOnly')}
      >
        {exceptions.length === 0 && <ListItem title={t('scheduling.calendar.noExceptions')} />}
        {exceptions.map(day => (
          <ListItem
            key={day.date}
            title={formatWeekdayDate(day.date)}
            status={
              <StatusIndicator
                color={EXCEPTION_COLORS[day.dayType]}
                label={
                  day.dayType === 'workday'
                    ? t('scheduling.calendar.makeUpWorkday')
                    : t(`scheduling.dayTypes.${day.dayType}`)
                }
              />
            }
          />
        ))}
      </ListSection>
    </>
  );
}

export function HolidayCalendarScreen() {
  const { t } = useTranslation();
  const { isAdmin } = useSession();
  const [month, setMonth] = useState(getMonth(useToday()));
  const [editedDay, setEditedDay] = useState(null);
  const yearQuery = useCalendarYear(getYear(month));
  return (
    <ScreenLayout
      title={t('menu.holidayCalendar')}
      toolbar={<MonthSelector month={month} onChange={setMonth} />}
      onRefresh={yearQuery.refetch}
    >
      <QueryBoundary query={yearQuery}>
        {calendarYear => (
          <>
            <MissingYearAlert
              calendarYear={calendarYear}
              isAdmin={isAdmin}
              onOpenYear={year => setMonth(`${year}-01`)}
            />
            <CalendarMonth
              month={month}
              days={calendarYear.days.filter(day => getMonth(day.date) === month)}
              onSelectDay={isAdmin ? setEditedDay : undefined}
            />
          </>
        )}
      </QueryBoundary>
      {editedDay && <CalendarDaySheet day={editedDay} onClose={() => setEditedDay(null)} />}
    </ScreenLayout>
  );
}
