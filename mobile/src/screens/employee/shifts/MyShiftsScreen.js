import { addDays, getMonth, getMonthEnd, getMonthStart } from '@lingban/domain/dates';
import { listLeavesOn } from '@lingban/domain/leave/leaveTime';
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
import { useApprovedLeave } from '../../../services/attendanceRequests.service';
import { useMyShifts } from '../../../services/schedule.service';
import { useRefetchOnFocus } from '../../../services/useRefetchOnFocus';
import { useToday } from '../../../utils/useToday';

const LISTED_DAY_COUNT = 7;

function getDayName(t, { shifts, scheduledMin }) {
  if (shifts.length > 0) {
    return shifts.map(shift => shift.name).join(' + ');
  }
  return scheduledMin > 0 ? t('scheduling.grid.flexible') : t('scheduling.grid.noShift');
}

/** Adds `leavePortion` to a working day with leave. Requests for both halves count as "full". */
function addLeavePortion(day, leaveRequests = []) {
  const requests = listLeavesOn(leaveRequests, day.date);
  if (day.scheduledMin === 0 || requests.length === 0) {
    return day;
  }
  return { ...day, leavePortion: requests.length > 1 ? 'full' : requests[0].portion };
}

function renderDayStatus(t, { dayType, leavePortion }) {
  if (dayType === 'statutory_holiday') {
    return <StatusIndicator color="danger" label={t('scheduling.dayTypes.statutory_holiday')} />;
  }
  return (
    leavePortion && <StatusIndicator color="warning" label={t(`scheduling.myShifts.leave.${leavePortion}`)} />
  );
}

function ShiftDayCell({ day, today, isSelected, onPress }) {
  const { t } = useTranslation();
  const { date, shifts, scheduledMin, leavePortion } = day;
  const isOnLeave = leavePortion === 'full';
  const description = isOnLeave ? t('scheduling.myShifts.leave.full') : getDayName(t, day);
  const caption = shifts.length > 1 && !isOnLeave ? t('scheduling.myShifts.splitShift') : description;
  const upcomingColor = leavePortion ? 'warning' : 'accent';
  return (
    <CalendarDay
      date={date}
      description={description}
      caption={scheduledMin > 0 && caption}
      captionColor={date < today ? 'tertiary' : upcomingColor}
      isMuted={scheduledMin === 0}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

function ShiftDayItem({ day, today }) {
  const { t } = useTranslation();
  const { formatDuration, formatMonthDay, formatShiftHours, formatWeekday } = useFormatters();
  const { date, shifts, coreHours, scheduledMin } = day;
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
      status={renderDayStatus(t, day)}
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
    return (
      <ShiftDayCell
        day={days.find(day => day.date === date)}
        today={today}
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
  const range = {
    from: getMonthStart(month),
    to: addDays(getMonthEnd(month), LISTED_DAY_COUNT - 1),
  };
  const shiftsQuery = useMyShifts(range);
  const leaveQuery = useApprovedLeave(useSession().user.employeeId, range);
  useRefetchOnFocus(leaveQuery);
  const selectDate = date => navigation.setParams({ date });

  function selectMonth(nextMonth) {
    selectDate(nextMonth === getMonth(today) ? today : getMonthStart(nextMonth));
  }

  return (
    <ScreenLayout
      title={t('menu.myShifts')}
      toolbar={<MonthSelector month={month} onChange={selectMonth} />}
      onRefresh={() => Promise.all([shiftsQuery.refetch(), leaveQuery.refetch()])}
    >
      <QueryBoundary query={shiftsQuery}>
        {({ items }) => (
          <ShiftMonth
            days={items.map(day => addLeavePortion(day, leaveQuery.data))}
            selectedDate={selectedDate}
            today={today}
            onSelectDate={selectDate}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
