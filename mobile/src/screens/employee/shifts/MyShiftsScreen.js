import { addDays, getMonth, getMonthEnd, getMonthStart } from '@lingban/domain/dates';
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
import { useFormatters } from '../../../i18n/useFormatters';
import { useMyShifts } from '../../../services/schedule.service';
import { useToday } from '../../../utils/useToday';

const LISTED_DAY_COUNT = 7;

function getDayName(t, { shifts, scheduledMin }) {
  if (shifts.length > 0) {
    return shifts.map(shift => shift.name).join(' + ');
  }
  return scheduledMin > 0 ? t('scheduling.grid.flexible') : t('scheduling.grid.noShift');
}

function ShiftDayItem({ day, today }) {
  const { t } = useTranslation();
  const { formatDuration, formatMonthDay, formatShiftHours, formatWeekday } = useFormatters();
  const { date, dayType, shifts, coreHours, scheduledMin } = day;
  const lines = [
    ...shifts.map(formatShiftHours),
    ...(coreHours ? [t('scheduling.myShifts.coreHours', { hours: formatShiftHours(coreHours) })] : []),
  ];
  return (
    <ListItem
      title={t('scheduling.dayTitle', {
        date: formatMonthDay(date),
        weekday: date === today ? t('scheduling.myShifts.today') : formatWeekday(date),
      })}
      subtitle={scheduledMin > 0 && `${getDayName(t, day)} · ${formatDuration(scheduledMin)}`}
      value={scheduledMin > 0 ? lines.join('\n') : getDayName(t, day)}
      status={
        dayType === 'statutory_holiday' && (
          <StatusIndicator color="danger" label={t('scheduling.dayTypes.statutory_holiday')} />
        )
      }
    />
  );
}

function ShiftMonth({ days, selectedDate, today, onSelectDate }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const month = getMonth(selectedDate);
  const workingDays = days.filter(day => getMonth(day.date) === month && day.scheduledMin > 0);
  const totalMin = workingDays.reduce((total, day) => total + day.scheduledMin, 0);

  function renderDay(date) {
    const day = days.find(candidate => candidate.date === date);
    const caption = day.shifts.length > 1 ? t('scheduling.myShifts.splitShift') : getDayName(t, day);
    return (
      <CalendarDay
        date={date}
        description={getDayName(t, day)}
        caption={day.scheduledMin > 0 && caption}
        captionColor={date < today ? 'tertiary' : 'accent'}
        isMuted={day.scheduledMin === 0}
        isSelected={date === selectedDate}
        onPress={() => onSelectDate(date)}
      />
    );
  }

  return (
    <>
      {workingDays.length === 0 && (
        <InlineAlert
          title={t('scheduling.myShifts.emptyTitle')}
          message={t('scheduling.myShifts.emptyMessage')}
        />
      )}
      <View className="rounded-xl bg-surface px-1 py-3">
        <MonthGrid month={month} renderDay={renderDay} />
      </View>
      <ListSection>
        {days
          .filter(day => day.date >= selectedDate)
          .slice(0, LISTED_DAY_COUNT)
          .map(day => (
            <ShiftDayItem key={day.date} day={day} today={today} />
          ))}
      </ListSection>
      <MetricPanel
        metrics={[
          { label: t('scheduling.myShifts.dayTotal'), value: workingDays.length },
          { label: t('scheduling.myShifts.hourTotal'), value: formatDuration(totalMin) },
        ]}
      />
    </>
  );
}

/** `route.params.date` is the selected day, so that a notification can open its own. */
export function MyShiftsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const selectedDate = route.params?.date ?? today;
  const month = getMonth(selectedDate);
  const shiftsQuery = useMyShifts({
    from: getMonthStart(month),
    to: addDays(getMonthEnd(month), LISTED_DAY_COUNT - 1),
  });
  const selectDate = date => navigation.setParams({ date });

  function selectMonth(nextMonth) {
    selectDate(nextMonth === getMonth(today) ? today : getMonthStart(nextMonth));
  }

  return (
    <ScreenLayout
      title={t('menu.myShifts')}
      toolbar={<MonthSelector month={month} onChange={selectMonth} />}
      onRefresh={shiftsQuery.refetch}
    >
      <QueryBoundary query={shiftsQuery}>
        {({ items }) => (
          <ShiftMonth days={items} selectedDate={selectedDate} today={today} onSelectDate={selectDate} />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
