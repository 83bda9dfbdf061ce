import { DAILY_FILTERS } from '@lingban/domain/attendance/schemas';
import { addDays } from '@lingban/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NavigationItem } from '../../../components/NavigationItem';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import {
  FilterChip,
  MetricPanel,
  NameBadge,
  PagedList,
  PeriodSelector,
  ScreenLayout,
  SearchInput,
} from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAttendanceCounts, useDailyAttendance } from '../../../services/attendance.service';
import { joinDetails } from '../../../utils/joinDetails';
import { buildTranslatedOptions } from '../../../utils/translatedOptions';
import { useToday } from '../../../utils/useToday';
import { AttendanceStatus, STATUS_COLORS } from '../../employee/attendance/AttendanceStatus';
import { describeDay } from '../../employee/attendance/attendanceText';

const COUNT_FIELDS = {
  present: 'presentCount',
  late: 'lateCount',
  not_clocked_in: 'notClockedInCount',
  absent: 'absentCount',
};

function CountPanel({ counts, onSelect }) {
  const { t } = useTranslation();
  const metrics = Object.entries(COUNT_FIELDS).map(([status, field]) => ({
    label: t(`attendance.statuses.${status}`),
    value: counts[field],
    color: counts[field] > 0 ? STATUS_COLORS[status] : undefined,
    onPress: () => onSelect(status),
  }));
  return <MetricPanel metrics={metrics} />;
}

export function DailyAttendanceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatShiftHours, formatWeekdayDate } = useFormatters();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [status, setStatus] = useState(route.params?.status);
  const [search, setSearch] = useState('');
  const query = useDailyAttendance({ date, status, search });
  const countsQuery = useAttendanceCounts(date);

  const toolbar = (
    <>
      <PeriodSelector
        label={formatWeekdayDate(date)}
        hasNext={date < today}
        onStep={step => setDate(addDays(date, step))}
      />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchInput placeholder={t('attendance.searchName')} onSearch={setSearch} />
        </View>
        <FilterChip
          label={t('attendance.daily.status')}
          options={buildTranslatedOptions(t, 'attendance.statuses', DAILY_FILTERS)}
          value={status}
          onChange={setStatus}
        />
      </View>
    </>
  );
  const empty = (
    <SearchPlaceholder
      isFiltered={Boolean(search || status)}
      icon="coffee"
      title={t('attendance.daily.emptyTitle')}
      message={t('attendance.daily.emptyMessage')}
      action={{ label: t('menu.attendanceRules'), onPress: () => navigation.navigate('AttendanceRules') }}
    />
  );
  return (
    <ScreenLayout
      title={date === today ? t('menu.dailyAttendance') : t('menu.attendance')}
      toolbar={toolbar}
      isScrollable={false}
    >
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), countsQuery.refetch()]) }}
        getItemKey={row => row.employeeId}
        header={countsQuery.data && <CountPanel counts={countsQuery.data} onSelect={setStatus} />}
        empty={empty}
        renderItem={row => (
          <NavigationItem
            leading={<NameBadge name={row.employeeName} />}
            title={row.employeeName}
            subtitle={
              describeDay(t, row) || joinDetails(...row.shifts.map(formatShiftHours), row.departmentName)
            }
            status={<AttendanceStatus status={row.status} />}
            screen="AttendanceDay"
            params={{ employeeId: row.employeeId, date }}
          />
        )}
      />
    </ScreenLayout>
  );
}
