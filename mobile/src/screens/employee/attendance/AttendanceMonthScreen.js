import { indexBy } from '@lingban/domain/collections';
import { getMonth, getYear } from '@lingban/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthSelector } from '../../../components/MonthSelector';
import {
  ListItem,
  ListSection,
  MetricPanel,
  MonthGrid,
  QueryBoundary,
  ScreenLayout,
} from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAttendanceMonth } from '../../../services/attendance.service';
import { useAnnualLeave } from '../../../services/leave.service';
import { useToday } from '../../../utils/useToday';
import { sumOvertimeMin, toHours } from '../../../utils/workHours';
import { AnnualLeaveSection } from '../requests/AnnualLeaveSection';
import { AttendanceStatus } from './AttendanceStatus';
import { describeDay } from './attendanceText';
import { AttendanceDayCell } from './AttendanceDayCell';
import { MinutesSection, PAID_TIME_FIELDS } from './MinutesSection';

function MonthContent({ attendance, leaveBalance, today, onOpenDay }) {
  const { t } = useTranslation();
  const { formatDateRange, formatWeekdayDate } = useFormatters();
  const { month, days, summary, periodBalances } = attendance;
  const daysByDate = indexBy(days, day => day.date);
  const exceptions = days.filter(day => day.status !== 'normal');
  return (
    <>
      {summary && (
        <MetricPanel
          metrics={[
            { label: t('attendance.month.workedDays'), value: summary.workedDayCount },
            { label: t('attendance.month.workedHours'), value: toHours(summary.workedMin) },
            { label: t('attendance.month.overtimeHours'), value: toHours(sumOvertimeMin(summary)) },
          ]}
        />
      )}
      <View className="rounded-xl bg-surface px-1 pb-1 pt-3">
        <MonthGrid
          month={month}
          renderDay={date => (
            <AttendanceDayCell
              date={date}
              status={daysByDate.get(date)?.status}
              isToday={date === today}
              onPress={() => onOpenDay(date)}
            />
          )}
        />
      </View>
      {exceptions.length > 0 && (
        <ListSection title={t('attendance.month.exceptions')}>
          {exceptions.map(day => (
            <ListItem
              key={day.date}
              title={formatWeekdayDate(day.date)}
              subtitle={describeDay(t, day)}
              status={<AttendanceStatus status={day.status} />}
              onPress={() => onOpenDay(day.date)}
            />
          ))}
        </ListSection>
      )}
      {summary && (
        <MinutesSection
          title={t('attendance.day.hours')}
          note={
            summary.workedMin > summary.regularMin + sumOvertimeMin(summary) &&
            t('attendance.month.hoursHint')
          }
          record={summary}
          fields={['workedMin', ...PAID_TIME_FIELDS, 'leaveMin']}
        />
      )}
      {periodBalances.map(balance => (
        <MinutesSection
          key={balance.from}
          title={t('attendance.month.period', { range: formatDateRange(balance.from, balance.to) })}
          note={t('attendance.month.periodHint')}
          record={balance}
          fields={['requiredMin', 'creditedMin', 'overtimeMin']}
        />
      ))}
      {summary && <AnnualLeaveSection balance={leaveBalance} year={getYear(month)} />}
    </>
  );
}

export function AttendanceMonthScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const today = useToday();
  const employeeId = route.params?.employeeId ?? user.employeeId;
  const [month, setMonth] = useState(route.params?.month ?? getMonth(today));
  const query = useAttendanceMonth(employeeId, month);
  const balanceQuery = useAnnualLeave(employeeId, getYear(month));
  const title = route.params?.employeeId
    ? (query.data?.employeeName ?? t('menu.attendance'))
    : t('menu.myAttendance');
  return (
    <ScreenLayout
      title={title}
      toolbar={<MonthSelector month={month} onChange={setMonth} />}
      onRefresh={() => Promise.all([query.refetch(), balanceQuery.refetch()])}
    >
      <QueryBoundary query={query}>
        {attendance => (
          <MonthContent
            attendance={attendance}
            leaveBalance={balanceQuery.data}
            today={today}
            onOpenDay={date => navigation.navigate('AttendanceDay', { employeeId, date })}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
