import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchPlaceholder } from '../../../components/SearchPlaceholder';
import { SearchInput } from '../../../components/ui';
import { useFormatters } from '../../../i18n/useFormatters';
import { useUndecidedDays } from '../../../services/attendance.service';
import { joinDetails } from '../../../utils/joinDetails';
import { AttendanceStatus } from '../../employee/attendance/AttendanceStatus';
import { describeDay } from '../../employee/attendance/attendanceText';
import { DayDecisionActions } from './DayDecisionActions';
import { SelectionList } from './SelectionList';

export function UndecidedDayQueue({ range, tabs, ...layoutProps }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormatters();
  const [search, setSearch] = useState('');
  const query = useUndecidedDays({ search, ...range });

  function describeItem(day) {
    const { employeeId, employeeName, date, status } = day;
    return {
      title: employeeName,
      subtitle: joinDetails(formatMonthDay(date), describeDay(t, day)),
      status: <AttendanceStatus status={status} />,
      isSelectable: true,
      screen: 'AttendanceDay',
      params: { employeeId, date },
    };
  }

  const toolbar = (
    <>
      {tabs}
      <SearchInput placeholder={t('attendance.searchName')} onSearch={setSearch} />
    </>
  );
  return (
    <SelectionList
      {...layoutProps}
      toolbar={toolbar}
      query={query}
      empty={
        <SearchPlaceholder
          isFiltered={Boolean(search)}
          icon="check-circle"
          title={t('approvals.days.emptyTitle')}
          message={t('approvals.days.emptyMessage')}
        />
      }
      getItemKey={day => `${day.employeeId} ${day.date}`}
      describeItem={describeItem}
      renderActions={(days, onDone) => <DayDecisionActions days={days} onDecided={onDone} />}
    />
  );
}
