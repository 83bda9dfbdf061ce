import { getMonth } from '@lingban/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthSelector } from '../../../components/MonthSelector';
import { NavigationItem } from '../../../components/NavigationItem';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import {
  FilterChip,
  IconAction,
  ListSection,
  PagedList,
  ScreenLayout,
  SearchInput,
} from '../../../components/ui';
import { useAttendanceSummaries } from '../../../services/attendance.service';
import { useDepartments } from '../../../services/departments.service';
import { buildDepartmentOptions } from '../../../utils/departmentOptions';
import { joinDetails } from '../../../utils/joinDetails';
import { useToday } from '../../../utils/useToday';
import { sumOvertimeMin, toHours } from '../../../utils/workHours';
import { useAttendanceExport } from './useAttendanceExport';

function SummaryItem({ summary, month }) {
  const { t } = useTranslation();
  const figures = {
    overtime: toHours(sumOvertimeMin(summary)),
    leave: toHours(summary.leaveMin),
    late: summary.lateCount,
    early: summary.earlyCount,
    missing: summary.missingCount,
    absent: summary.absentCount,
  };
  const details = Object.entries(figures)
    .filter(([, value]) => value > 0)
    .map(([name, value]) => t(`attendance.summary.figures.${name}`, { value }));
  return (
    <NavigationItem
      title={summary.employeeName}
      subtitle={joinDetails(
        t('attendance.summary.workedDays', { count: summary.workedDayCount }),
        ...details,
      )}
      value={t('attendance.summary.hours', { value: toHours(summary.workedMin) })}
      screen="EmployeeAttendance"
      params={{ employeeId: summary.employeeId, month }}
    />
  );
}

export function AttendanceSummaryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(route.params?.month ?? currentMonth);
  const [search, setSearch] = useState('');
  const [departmentId, setDepartmentId] = useState();
  const query = useAttendanceSummaries({ month, search, departmentId });
  const { data: departments } = useDepartments();
  const { exportAttendance, isExporting } = useAttendanceExport();

  const toolbar = (
    <>
      <MonthSelector month={month} maxMonth={currentMonth} onChange={setMonth} />
      <View className="flex-row items-center gap-2">
        <View className="min-w-[50%] flex-1">
          <SearchInput placeholder={t('attendance.searchName')} onSearch={setSearch} />
        </View>
        <FilterChip
          label={t('attendance.summary.department')}
          options={buildDepartmentOptions(departments)}
          value={departmentId}
          onChange={setDepartmentId}
        />
      </View>
    </>
  );
  const empty = (
    <SearchPlaceholder
      isFiltered={Boolean(search || departmentId)}
      icon="users"
      title={t('attendance.summary.emptyTitle')}
      action={{
        label: t('attendance.summary.addEmployee'),
        onPress: () => navigation.navigate('EmployeeForm'),
      }}
    />
  );
  return (
    <ScreenLayout
      title={t('menu.attendanceSummary')}
      actions={
        <IconAction
          icon="share"
          label={t('common.export')}
          isDisabled={isExporting}
          onPress={() =>
            exportAttendance({ month, departmentId }, t('attendance.summary.fileName', { month }))
          }
        />
      }
      toolbar={toolbar}
      isScrollable={false}
    >
      <PagedList
        query={query}
        getItemKey={summary => summary.employeeId}
        renderItem={summary => <SummaryItem summary={summary} month={month} />}
        empty={empty}
        header={
          <ListSection>
            <NavigationItem
              icon="link"
              title={t('attendance.partners.title')}
              screen="PartnerHours"
              params={{ month }}
            />
          </ListSection>
        }
      />
    </ScreenLayout>
  );
}
